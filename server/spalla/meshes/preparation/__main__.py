"""The child process of `spalla.meshes.isolation`. Arguments: SOURCE OUTPUT OPTIONS_JSON."""

import sys
from pathlib import Path

from spalla.errors import DomainError
from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.preparation.pipeline import prepare_mesh
from spalla.schemas import ErrorResponse

source_path, output_path, options_json = sys.argv[1:]
try:
    prepared = prepare_mesh(Path(source_path), PreparationOptions.model_validate_json(options_json))
except DomainError as refusal:
    print(ErrorResponse(error=refusal.code, message=refusal.message).model_dump_json())
else:
    Path(output_path).write_bytes(prepared.glb)
    print(prepared.summary.model_dump_json())
