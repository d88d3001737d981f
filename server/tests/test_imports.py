"""Keeps slow libraries off the start-up paths, and development code out of the package."""

import subprocess
import sys

import pytest

from tests.processes import SERVER_DIRECTORY

MEDIA_LIBRARIES = {"av", "cv2", "numpy", "scipy", "trimesh"}
SERVER_LIBRARIES = {"boto3", "celery", "fastapi", "fastapi_mail", "jinja2", "jwt", "reportlab"}


@pytest.mark.parametrize(
    ("module", "forbidden"),
    [
        ("spalla.admin", {*MEDIA_LIBRARIES, *SERVER_LIBRARIES, "dev"}),
        ("spalla.production.api", {*MEDIA_LIBRARIES, "dev"}),
    ],
    ids=["cli", "api"],
)
def test_start_up_does_not_import(module, forbidden):
    script = f"import sys, {module}; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert forbidden.intersection(output.split()) == set()
