from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from spalla.orders.sizes import Instrument
from spalla.schemas import Schema
from spalla.sheet import board
from spalla.uploads.models import ConsentSubject, UploadStatus
from spalla.uploads.rejection import RejectionReason


def _check_year(timestamp: datetime) -> datetime:
    """Allow a wrong phone clock, but no year that overflows when converted to UTC."""
    if not 1900 <= timestamp.year <= 9000:
        raise ValueError("year must be between 1900 and 9000")
    return timestamp


class Consent(Schema):
    subject: ConsentSubject
    confirmed: bool
    confirmed_at: Annotated[AwareDatetime, AfterValidator(_check_year)]


class UploadCreation(Schema):
    session_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
    pass_number: Literal[1, 2]
    bytes_total: int = Field(ge=0)
    sha256: Annotated[str, Field(pattern=r"^[0-9a-fA-F]{64}$"), AfterValidator(str.lower)]
    duration_s: float = Field(ge=0)
    board_coverage_pct: float = Field(ge=0, le=100)
    consent: Consent


class CreatedUpload(Schema):
    remote_file_id: UUID


class UploadState(Schema):
    status: UploadStatus
    rejection_reason: RejectionReason | None


class BoardGeometry(Schema):
    pattern: Literal["charuco"] = "charuco"
    dictionary: str = board.DICTIONARY_NAME
    column_count: int = board.COLUMN_COUNT
    row_count: int = board.ROW_COUNT
    square_size_mm: int = board.SQUARE_SIZE_MM
    marker_size_mm: int = board.MARKER_SIZE_MM


class ScanVideo(Schema):
    id: UUID
    pass_number: int
    file_name: str
    url: str = Field(description="An API path that needs a staff API key.")
    size_bytes: int
    sha256: str
    duration_s: float
    measured_coverage_pct: float
    analysed_frame_count: int
    reported_coverage_pct: float = Field(description="The phone's own estimate.")


class ScanManifest(Schema):
    format_version: Literal[1] = 1
    order_id: UUID
    order_reference: str | None
    instrument: Instrument
    size: str
    session_id: str
    scanned_at: datetime
    video_delete_by: date
    consent: Consent
    board: BoardGeometry
    videos: list[ScanVideo]
