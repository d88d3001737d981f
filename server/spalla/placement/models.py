from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from spalla.database import Base


class Placement(Base):
    __tablename__ = "placements"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    mesh_id: Mapped[UUID]
    anchor_x: Mapped[float]
    anchor_y: Mapped[float]
    anchor_z: Mapped[float]
    rotation_deg: Mapped[float]
    tilt_deg: Mapped[float]
    # Kept so that the rest's frame can still be computed after the mesh is deleted.
    surface_normal: Mapped[list[float]] = mapped_column(JSONB)
    # Null while staff have reopened the placement.
    confirmed_at: Mapped[datetime | None]
