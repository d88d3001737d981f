"""Temporary directories for source meshes, which still have a face."""

import shutil
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from spalla.clock import get_current_time
from spalla.context import AppContext

MAX_DIRECTORY_AGE = timedelta(minutes=15)


def create_work_directory(context: AppContext) -> TemporaryDirectory[str]:
    parent = _get_parent_directory(context)
    parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    return TemporaryDirectory(dir=parent)


def remove_abandoned_directories(context: AppContext) -> None:
    """Remove what a process left behind when it was killed during a publish."""
    oldest_timestamp = (get_current_time() - MAX_DIRECTORY_AGE).timestamp()
    for directory in _get_parent_directory(context).glob("*"):
        if directory.stat().st_mtime < oldest_timestamp:
            shutil.rmtree(directory)


def _get_parent_directory(context: AppContext) -> Path:
    return context.settings.staging_directory / "meshes"
