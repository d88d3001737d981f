from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)

from spalla.mail.mailer import EmailStatus
from spalla.orders.sizes import Instrument
from spalla.orders.status import OrderStatus
from spalla.schemas import Schema, Text


def _normalise_name(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def _convert_number_to_text(value: object) -> object:
    """Shops send order numbers and viola sizes as JSON numbers too."""
    return str(value) if type(value) in (int, float) else value


InstrumentName = Annotated[Instrument, BeforeValidator(_normalise_name)]
ShortText = Annotated[Text, Field(max_length=64), BeforeValidator(_convert_number_to_text)]


class Order(Schema):
    id: UUID
    order_reference: str | None
    instrument: Instrument
    size: str
    status: OrderStatus
    status_dates: dict[OrderStatus, datetime] = Field(
        description="When each status so far was reached. `unlocked` is the first redemption."
    )
    scanned_at: datetime | None
    delivered_at: datetime | None
    video_delete_by: date | None = Field(description="A UTC calendar date.")
    placement_locked: bool
    stored_session_id: str | None
    rescan_reason: str | None
    cancelled_at: datetime | None


class StaffOrder(Order):
    email: str
    created_at: datetime
    is_device_bound: bool


class StaffRequest(Schema):
    """Refuses unknown fields, so that a misspelt optional field is not silently ignored."""

    model_config = ConfigDict(extra="forbid")


class OrderCreation(StaffRequest):
    instrument: InstrumentName
    size: ShortText
    email: EmailStr
    order_reference: ShortText | None = None


class OrderCorrection(StaffRequest):
    instrument: InstrumentName | None = None
    size: ShortText | None = None
    email: EmailStr | None = None


class OrderFilter(StaffRequest):
    status: OrderStatus | None = None
    search: Annotated[Text, Field(max_length=254)] | None = Field(
        default=None, description="Part of an email address or of an order reference."
    )
    limit: int = Field(default=50, ge=1, le=500)
    offset: int = Field(default=0, ge=0, le=1_000_000_000)


class RescanRequest(StaffRequest):
    reason: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class StatusUpdate(StaffRequest):
    status: Literal["printing", "shipped", "delivered"]
    reached_at: AwareDatetime | date | None = Field(
        default=None, description="A UTC calendar date or a time with its offset. Default: now."
    )


class IssuedCode(Schema):
    order: StaffOrder
    code: str = Field(description="Returned once; the server stores only its hashes.")
    email_status: EmailStatus


class CorrectedOrder(Schema):
    order: StaffOrder
    code: str | None = Field(description="The new code, if the email address changed.")
    email_status: EmailStatus | None


class RescanResult(Schema):
    order: StaffOrder
    email_status: EmailStatus
