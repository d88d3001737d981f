from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from spalla.orders.schemas import StaffRequest
from spalla.retention.models import DeletionCause, DeletionStatus
from spalla.schemas import Schema


class StoredItemKind(StrEnum):
    VIDEOS = "videos"
    UNFINISHED_UPLOAD = "unfinished_upload"
    MESH = "mesh"


class DeletionRule(StrEnum):
    AFTER_DELIVERY = "after_delivery"
    AFTER_SCAN = "after_scan"
    UNFINISHED_UPLOAD = "unfinished_upload"


class StoredItem(Schema):
    kind: StoredItemKind
    file_count: int
    size_bytes: int
    delete_by: date = Field(description="A UTC calendar date.")
    rule: DeletionRule


class StoredItems(Schema):
    items: list[StoredItem]
    deletion_requires_rescan: bool = Field(
        description="Whether deleting the videos now leaves the order in need of a new scan."
    )


class DeletionRequest(Schema):
    status: DeletionStatus
    requested_at: datetime


class StaffDeletion(DeletionRequest):
    id: UUID
    order_id: UUID
    order_reference: str | None
    cause: DeletionCause
    purged_at: datetime | None = Field(description="When the server's own copies were gone.")
    completed_at: datetime | None
    failure_count: int
    last_error: str | None


class DeletionFilter(StaffRequest):
    status: DeletionStatus | None = None
    limit: int = Field(default=50, ge=1, le=500)
    offset: int = Field(default=0, ge=0, le=1_000_000)


class StaffCopy(Schema):
    """One downloaded video."""

    id: UUID
    order_id: UUID
    order_reference: str | None
    session_id: str
    file_name: str
    downloaded_by: str
    downloaded_at: datetime
    erasure_due_at: datetime | None = Field(description="When the server's copy was discarded.")
    erasure_confirmed_by: str | None
    erasure_confirmed_at: datetime | None
