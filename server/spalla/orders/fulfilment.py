"""The status changes that staff make as they build and ship a rest."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.meshes.models import Mesh
from spalla.orders.emails import send_rescan_email
from spalla.orders.models import Order
from spalla.orders.schemas import RescanRequest, RescanResult, StaffOrder, StatusUpdate
from spalla.orders.service import change_status, lock_order, record_status_date, require_active
from spalla.orders.status import OrderStatus
from spalla.placement.models import Placement

# Local dates run up to 14 hours ahead of UTC.
MAX_UTC_OFFSET = timedelta(hours=14)
# A date without a time is stored as noon UTC, which is the same date in most time zones.
DEFAULT_TIME_OF_DAY = time(12, tzinfo=UTC)


def start_processing(context: AppContext, order_id: UUID) -> StaffOrder:
    """Fix the stored scan as the one to build from. Later uploads are refused."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        require_active(order)
        if order.status is OrderStatus.UNLOCKED and order.stored_session_id is not None:
            _withdraw_rescan_request(order)
        if order.status is not OrderStatus.PROCESSING:
            change_status(order, OrderStatus.PROCESSING)
    return StaffOrder.model_validate(order)


def request_rescan(context: AppContext, order_id: UUID, request: RescanRequest) -> RescanResult:
    """Return the order to Unlocked. The stored scan stays until a new one replaces it."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        require_active(order)
        if order.status is OrderStatus.PLACEMENT_CONFIRMED:
            _discard_expired_placement(session, order)
        is_repeat = order.status is OrderStatus.UNLOCKED and order.rescan_reason is not None
        if order.status.is_at_least(OrderStatus.UPLOADED):
            change_status(order, OrderStatus.UNLOCKED)
        elif not is_repeat:
            raise DomainError(
                ErrorCode.INVALID_STATUS,
                f"Order {order.id} has status {order.status}, so there is no scan to replace.",
            )
        order.rescan_reason = request.reason
    email_status = send_rescan_email(context, order)
    return RescanResult(order=StaffOrder.model_validate(order), email_status=email_status)


def update_status(context: AppContext, order_id: UUID, update: StatusUpdate) -> StaffOrder:
    """Advance to `update.status`, or correct its date if the order has already reached it."""
    status = OrderStatus(update.status)
    with context.begin() as session:
        order = lock_order(session, order_id)
        require_active(order)
        reached_at = _resolve_time(order, update.reached_at) if update.reached_at else None
        if reached_at and status is OrderStatus.DELIVERED:
            _require_shipped_by(order, reached_at.date())
        if not order.status.is_at_least(status):
            change_status(order, status, reached_at)
        elif reached_at:
            record_status_date(order, status, reached_at)
        elif order.status is not status:
            raise DomainError(
                ErrorCode.INVALID_STATUS,
                f"Order {order.id} has status {order.status}, which is past {status}. "
                "Give a date to correct when it was reached.",
            )
    return StaffOrder.model_validate(order)


def _withdraw_rescan_request(order: Order) -> None:
    for status in (OrderStatus.SCANNED, OrderStatus.UPLOADED):
        change_status(order, status, order.scanned_at)


def _discard_expired_placement(session: Session, order: Order) -> None:
    """A confirmed placement cannot be reopened without its mesh, so only a new scan helps."""
    mesh = session.get(Mesh, order.id)
    if mesh is None or mesh.deleted_at is None:
        raise DomainError(
            ErrorCode.INVALID_STATUS,
            f"Order {order.id} has a confirmed placement. Reopen it before requesting a re-scan.",
        )
    session.execute(delete(Placement).filter_by(order_id=order.id))
    # The videos were deleted with the mesh, so the new scan starts a new retention period.
    order.scanned_at = None


def _resolve_time(order: Order, reached_at: datetime | date) -> datetime:
    """Refuse an impossible date: a mistyped one would move the deletion of the videos."""
    day = reached_at.date() if isinstance(reached_at, datetime) else reached_at
    earliest_day = ((order.scanned_at or order.created_at) - MAX_UTC_OFFSET).astimezone(UTC).date()
    if day > (get_current_time() + MAX_UTC_OFFSET).date():
        raise DomainError(ErrorCode.INVALID_REQUEST, f"The date {day} is in the future.")
    if day < earliest_day:
        raise DomainError(ErrorCode.INVALID_REQUEST, f"The date {day} is before the scan.")
    if isinstance(reached_at, datetime):
        return reached_at.astimezone(UTC)
    return datetime.combine(day, DEFAULT_TIME_OF_DAY)


def _require_shipped_by(order: Order, delivery_day: date) -> None:
    """A mistyped delivery date more than 90 days ago would delete the videos at once."""
    if OrderStatus.SHIPPED not in order.status_dates:
        return
    shipped_at = datetime.fromisoformat(order.status_dates[OrderStatus.SHIPPED])
    if delivery_day < (shipped_at - MAX_UTC_OFFSET).date():
        raise DomainError(
            ErrorCode.INVALID_REQUEST,
            f"The date {delivery_day} is before shipping on {shipped_at.date()}. "
            "If the shipping date is wrong, correct it first.",
        )
