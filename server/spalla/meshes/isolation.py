"""Runs mesh preparation in a child process.

Preparation holds the GIL and gigabytes of memory for up to a minute. In its own process it
cannot stall the API, it can be killed at a timeout, and a parser's crash ends only that publish.
"""

import logging
import subprocess
import sys
from pathlib import Path

from pydantic import TypeAdapter

import spalla
from spalla.errors import DomainError, ErrorCode
from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.schemas import MeshSummary
from spalla.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_SOURCE_MEGABYTES = 200
MAX_SOURCE_BYTES = MAX_SOURCE_MEGABYTES * 1024 * 1024
PREPARATION_TIMEOUT_S = 300

_OUTCOME = TypeAdapter[MeshSummary | ErrorResponse](MeshSummary | ErrorResponse)


def run_preparation(
    source_path: Path, output_path: Path, options: PreparationOptions
) -> MeshSummary:
    """Write the face-free GLB to `output_path`, or raise `DomainError` and write nothing."""
    if source_path.stat().st_size > MAX_SOURCE_BYTES:
        raise DomainError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"The mesh exceeds the limit of {MAX_SOURCE_MEGABYTES} MB."
        )
    arguments = [source_path.absolute(), output_path.absolute(), options.model_dump_json()]
    try:
        process = subprocess.run(
            [sys.executable, "-m", "spalla.meshes.preparation", *map(str, arguments)],
            cwd=Path(spalla.__file__).parents[1],
            capture_output=True,
            timeout=PREPARATION_TIMEOUT_S,
            check=True,
        )
    except subprocess.TimeoutExpired as error:
        raise DomainError(
            ErrorCode.MESH_REJECTED,
            f"Preparation exceeded the timeout of {PREPARATION_TIMEOUT_S} s. "
            "Crop the background or reduce the triangle count.",
        ) from error
    except subprocess.CalledProcessError as error:
        logger.error("Mesh preparation failed: %s", error.stderr.decode(errors="replace"))
        raise DomainError(
            ErrorCode.INTERNAL_ERROR, f"Mesh preparation failed with exit code {error.returncode}."
        ) from error

    outcome = _OUTCOME.validate_json(process.stdout)
    if isinstance(outcome, ErrorResponse):
        raise DomainError(outcome.error, outcome.message)
    return outcome
