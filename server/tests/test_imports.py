"""Keeps slow libraries off the start-up paths, and development code out of the package."""

import subprocess
import sys

import pytest

from spalla.command_index import FEATURE_COMMANDS
from tests.processes import SERVER_DIRECTORY

COMMAND_MODULES = [f"spalla.{name}.commands" for name in FEATURE_COMMANDS]
CLI_MODULES = ", ".join(["spalla.commands", "spalla.production.context", *COMMAND_MODULES])
MEDIA_LIBRARIES = {"av", "cv2", "numpy", "scipy", "trimesh"}
SERVER_LIBRARIES = {"boto3", "celery", "fastapi", "fastapi_mail", "jinja2", "jwt", "reportlab"}


@pytest.mark.parametrize(
    ("modules", "forbidden"),
    [
        (CLI_MODULES, {*MEDIA_LIBRARIES, *SERVER_LIBRARIES, "dev"}),
        ("spalla.admin", {"psycopg", "pydantic", "sqlalchemy", "typer"}),
        ("spalla.production.api", {*MEDIA_LIBRARIES, "dev"}),
        ("spalla.placement.geometry", MEDIA_LIBRARIES - {"numpy"}),
    ],
    ids=["cli", "before-mail-process", "api", "show-placement"],
)
def test_start_up_does_not_import(modules, forbidden):
    script = f"import sys, {modules}; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert forbidden.intersection(output.split()) == set()
