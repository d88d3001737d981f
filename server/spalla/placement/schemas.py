from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from spalla.mail.mailer import EmailStatus
from spalla.meshes.schemas import StaffMesh
from spalla.schemas import Schema

Coordinate = Annotated[
    float, Field(strict=True, ge=-1000, le=1000, description="Millimetres in mesh space.")
]


class PlacementRequest(Schema):
    mesh_id: UUID
    anchor_x: Coordinate
    anchor_y: Coordinate
    anchor_z: Coordinate
    rotation_deg: float = Field(strict=True, ge=-30, le=30)
    tilt_deg: float = Field(strict=True, ge=0, le=20)

    @property
    def anchor(self) -> list[float]:
        return [self.anchor_x, self.anchor_y, self.anchor_z]


class Placement(PlacementRequest):
    confirmed_at: datetime | None = Field(description="Null after staff reopened the placement.")


class RestFrame(Schema):
    """The anchor, and unit vectors with the rotation and tilt applied."""

    anchor: list[float]
    surface_normal: list[float]
    length_axis: list[float] = Field(description="From the chest end to the shoulder end.")
    top_normal: list[float] = Field(description="Normal of the side that faces the instrument.")


class StaffPlacement(Schema):
    placement: Placement
    mesh: StaffMesh
    frame_in_mesh: RestFrame
    frame_in_source: RestFrame = Field(description="In the source file's units and axes.")


class Reopening(Schema):
    email_status: EmailStatus
