from datetime import date, datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import Computed, Connection, Index, String, event, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from spalla.clock import get_current_time
from spalla.database import Base
from spalla.orders.notifications import notify_order_changed
from spalla.orders.sizes import Instrument
from spalla.orders.status import OrderStatus

RETENTION_DAYS_AFTER_DELIVERY = 90
RETENTION_DAYS_AFTER_SCAN = 180


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        Index(
            "ix_orders_with_videos",
            "video_delete_by",
            postgresql_where=text("stored_session_id IS NOT NULL"),
        ),
    )
    # Reads the generated column back in the same statement.
    __mapper_args__: ClassVar[dict[str, Any]] = {"eager_defaults": True}  # type: ignore[misc]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_reference: Mapped[str | None] = mapped_column(String(64), unique=True)
    email: Mapped[str] = mapped_column(String(254))
    instrument: Mapped[Instrument]
    size: Mapped[str] = mapped_column(String(8))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    cancelled_at: Mapped[datetime | None]

    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.UNLOCKED, index=True)
    # Maps each status reached to an ISO 8601 timestamp.
    status_dates: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    stored_session_id: Mapped[str | None] = mapped_column(String(64))
    rescan_reason: Mapped[str | None]

    scanned_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    video_delete_by: Mapped[date | None] = mapped_column(
        Computed(
            f"COALESCE((delivered_at AT TIME ZONE 'UTC')::date + {RETENTION_DAYS_AFTER_DELIVERY},"
            f" (scanned_at AT TIME ZONE 'UTC')::date + {RETENTION_DAYS_AFTER_SCAN})",
            persisted=True,
        ),
        index=True,
    )

    code_digest: Mapped[str] = mapped_column(String(64), unique=True)
    code_hash: Mapped[str]
    device_digest: Mapped[str | None] = mapped_column(String(64))
    # Tokens carry this number, so incrementing it revokes them.
    token_version: Mapped[int] = mapped_column(default=1)

    @property
    def placement_locked(self) -> bool:
        return self.status.is_at_least(OrderStatus.PLACEMENT_CONFIRMED)

    @property
    def is_device_bound(self) -> bool:
        return self.device_digest is not None


@event.listens_for(Order, "after_update")
def _notify_after_update(_: Mapper[Order], connection: Connection, order: Order) -> None:
    notify_order_changed(connection, order.id)
