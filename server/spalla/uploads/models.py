"""Scan sessions and their uploads. Change them only under the order's row lock."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from spalla.clock import get_current_time
from spalla.database import Base
from spalla.uploads.rejection import RejectionReason


class ConsentSubject(StrEnum):
    SELF = "self"
    OTHER_ADULT = "other_adult"
    CHILD = "child"


class ScanState(StrEnum):
    INCOMPLETE = "incomplete"
    STORED = "stored"
    SUPERSEDED = "superseded"
    DELETED = "deleted"


ACTIVE_SCAN_STATES = (ScanState.INCOMPLETE, ScanState.STORED)


class UploadStatus(StrEnum):
    RECEIVING = "receiving"
    VERIFYING = "verifying"
    STORED = "stored"
    REJECTED = "rejected"


class ScanSession(Base):
    __tablename__ = "scan_sessions"
    __table_args__ = (
        UniqueConstraint("order_id", "client_session_id"),
        # An order has at most one incomplete and one stored session.
        Index(
            None,
            "state",
            "order_id",
            unique=True,
            postgresql_where=text("state IN ('incomplete', 'stored')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    client_session_id: Mapped[str] = mapped_column(String(64))
    state: Mapped[ScanState]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set while an incomplete session has uploads.
    expires_at: Mapped[datetime | None]

    consent_subject: Mapped[ConsentSubject]
    consent_confirmed: Mapped[bool]
    consent_confirmed_at: Mapped[datetime]

    uploads: Mapped[list["Upload"]] = relationship(
        back_populates="scan", order_by="Upload.pass_number"
    )

    @property
    def active_uploads(self) -> list["Upload"]:
        return [upload for upload in self.uploads if upload.discarded_at is None]


class Upload(Base):
    __tablename__ = "uploads"
    __table_args__ = (
        Index(
            "ix_uploads_unfinished",
            "id",
            postgresql_where=text("status <> 'stored' AND discarded_at IS NULL"),
        ),
        Index(
            "ix_uploads_awaiting_purge",
            "scan_id",
            postgresql_where=text("discarded_at IS NOT NULL AND purged_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scan_sessions.id"), index=True)
    pass_number: Mapped[int]
    status: Mapped[UploadStatus] = mapped_column(default=UploadStatus.RECEIVING)
    rejection_reason: Mapped[RejectionReason | None]
    # Verification attempts that crashed or timed out, or are still running.
    unfinished_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # A discarded upload is never served or written again. It is purged once its bytes are gone.
    discarded_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]

    # As the phone declared them.
    bytes_total: Mapped[int] = mapped_column(BigInteger)
    sha256: Mapped[str] = mapped_column(String(64))
    reported_duration_s: Mapped[float]
    reported_coverage_pct: Mapped[float]

    # As the worker measured them on the stripped file.
    stored_size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    stored_sha256: Mapped[str | None] = mapped_column(String(64))
    measured_duration_s: Mapped[float | None]
    measured_coverage_pct: Mapped[float | None]
    analysed_frame_count: Mapped[int | None]

    scan: Mapped[ScanSession] = relationship(
        back_populates="uploads", lazy="joined", innerjoin=True
    )

    @property
    def object_key(self) -> str:
        return f"videos/{self.scan.order_id}/{self.id}.mp4"

    @property
    def file_name(self) -> str:
        return f"pass-{self.pass_number}.mp4"


class VideoDownload(Base):
    """The audit record of one download, and so of one copy that staff must later erase."""

    __tablename__ = "video_downloads"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)
    downloaded_by: Mapped[str]
    downloaded_at: Mapped[datetime] = mapped_column(default=get_current_time)
    erasure_confirmed_by: Mapped[str | None]
    erasure_confirmed_at: Mapped[datetime | None]

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)
