from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from spalla.database import Base


class Mesh(Base):
    """An order's latest face-free mesh. Republishing overwrites the row with a new `id`."""

    __tablename__ = "meshes"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    id: Mapped[UUID]
    published_at: Mapped[datetime]
    size_bytes: Mapped[int]
    triangle_count: Mapped[int]
    shoulder_width_mm: Mapped[int]
    source_sha256: Mapped[str] = mapped_column(String(64))
    mesh_to_source: Mapped[list[list[float]]] = mapped_column(JSONB)
    # The row outlives the object, since a confirmed placement needs `mesh_to_source`.
    deleted_at: Mapped[datetime | None]
    # Whether the media store may still hold a replaced or deleted object of this order.
    needs_purge: Mapped[bool] = mapped_column(default=False)

    @property
    def object_key(self) -> str:
        return f"{build_key_prefix(self.order_id)}{self.id}.glb"


def build_key_prefix(order_id: UUID) -> str:
    return f"meshes/{order_id}/"
