from datetime import datetime

from sqlalchemy import BigInteger, Identity, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from spalla.database import Base


class UnlockFailure(Base):
    __tablename__ = "unlock_failures"
    __table_args__ = (Index(None, "client_network", "failed_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Cleared when the device's count resets. The row then counts for the network only.
    device_digest: Mapped[str | None] = mapped_column(String(64), index=True)
    client_network: Mapped[str] = mapped_column(String(64))
    # Digest of the attempt's id and code, by which a retry is recognised.
    attempt_digest: Mapped[str | None] = mapped_column(String(64))
    failed_at: Mapped[datetime] = mapped_column(index=True)
