"""Keeps slow libraries off the start-up paths, and development code out of the package."""

import subprocess
import sys

import pytest

from spalla.commands import FEATURE_NAMES
from tests.processes import SERVER_DIRECTORY

CLI_MODULES = ", ".join(["spalla.admin", *(f"spalla.{name}.commands" for name in FEATURE_NAMES)])
MEDIA_LIBRARIES = {"av", "cv2", "numpy", "scipy", "trimesh"}
SERVER_LIBRARIES = {"boto3", "celery", "fastapi", "fastapi_mail", "jinja2", "jwt", "reportlab"}


@pytest.mark.parametrize(
    ("modules", "forbidden"),
    [
        (CLI_MODULES, {*MEDIA_LIBRARIES, *SERVER_LIBRARIES, "dev"}),
        ("spalla.production.api", {*MEDIA_LIBRARIES, "dev"}),
        ("spalla.placement.geometry", MEDIA_LIBRARIES - {"numpy"}),
    ],
    ids=["cli", "api", "show-placement"],
)
def test_start_up_does_not_import(modules, forbidden):
    script = f"import sys, {modules}; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert forbidden.intersection(output.split()) == set()
