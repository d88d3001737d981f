from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from spalla.clock import get_current_time
from spalla.database import Base
from spalla.orders.models import Order


class DeletionCause(StrEnum):
    PLAYER_REQUEST = "player_request"
    STAFF_REQUEST = "staff_request"
    SCHEDULE = "schedule"
    CANCELLATION = "cancellation"
    # Superseded, rejected or expired uploads. Recorded only if their purge fails.
    CLEANUP = "cleanup"


class DeletionStatus(StrEnum):
    REQUESTED = "requested"
    COMPLETED = "completed"
    FAILED = "failed"


class Deletion(Base):
    """Tracks discarded media until the server's bytes and the staff's copies are all gone."""

    __tablename__ = "deletions"
    __table_args__ = (
        Index("ix_deletions_awaiting_purge", "id", postgresql_where=text("purged_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Orders deletions regardless of the clocks of the processes that created them.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    cause: Mapped[DeletionCause]
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.REQUESTED)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    purged_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]

    order: Mapped[Order] = relationship(lazy="joined", innerjoin=True)

    @property
    def order_reference(self) -> str | None:
        return self.order.order_reference
