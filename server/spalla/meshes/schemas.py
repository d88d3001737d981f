from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from spalla.mail.mailer import EmailStatus
from spalla.schemas import Schema


class Model3D(Schema):
    mesh_id: UUID
    mesh_url: str = Field(description="An API path that needs the bearer token.")
    format: Literal["glb"]
    face_removed: Literal[True]
    published_at: datetime


class MeshSummary(Schema):
    size_bytes: int
    triangle_count: int
    shoulder_width_mm: int
    source_sha256: str = Field(description="Identifies the file that `meshToSource` refers to.")
    mesh_to_source: list[list[float]] = Field(
        description="Row-major 4x4 matrix from mesh space to the source file's coordinates."
    )


class StaffMesh(MeshSummary):
    id: UUID
    published_at: datetime
    deleted_at: datetime | None


class Publication(Schema):
    mesh: StaffMesh
    email_status: EmailStatus
