"""Order lookup, locking and status changes, for use inside a caller's transaction."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.errors import DomainError, ErrorCode
from spalla.orders.models import Order
from spalla.orders.status import TRANSITIONS, OrderStatus


def get_order(session: Session, order_id: UUID) -> Order:
    return _require_found(session.get(Order, order_id), order_id)


def lock_order(session: Session, order_id: UUID) -> Order:
    """Read the order's current row and lock it until the transaction ends."""
    order = session.get(Order, order_id, with_for_update=True, populate_existing=True)
    return _require_found(order, order_id)


def find_order(session: Session, id_or_reference: str) -> Order:
    text = id_or_reference.strip()
    order = session.scalar(select(Order).where(Order.order_reference == text))
    if order is None and (order_id := _parse_uuid(text)):
        order = session.get(Order, order_id)
    return _require_found(order or _find_reference_in_any_case(session, text), text)


def require_active(order: Order) -> None:
    if order.cancelled_at is not None:
        raise DomainError(ErrorCode.ORDER_CANCELLED, f"Order {order.id} is cancelled.")


def change_status(order: Order, status: OrderStatus, reached_at: datetime | None = None) -> None:
    """Apply one transition to a locked order. Going back discards the later statuses' dates."""
    if status not in TRANSITIONS[order.status]:
        allowed = ", ".join(sorted(TRANSITIONS[order.status])) or "none"
        raise DomainError(
            ErrorCode.INVALID_STATUS,
            f"Order {order.id} has status {order.status} and cannot change to {status}. "
            f"Allowed next statuses: {allowed}.",
        )
    is_forward = status.is_at_least(order.status)
    order.status = status
    if is_forward:
        record_status_date(order, status, reached_at or get_current_time())
    else:
        order.status_dates = {
            name: timestamp
            for name, timestamp in order.status_dates.items()
            if status.is_at_least(OrderStatus(name))
        }
    if status is OrderStatus.UPLOADED:
        order.rescan_reason = None


def record_status_date(order: Order, status: OrderStatus, reached_at: datetime) -> None:
    order.status_dates = {**order.status_dates, status: reached_at.astimezone(UTC).isoformat()}
    if status is OrderStatus.DELIVERED:
        order.delivered_at = reached_at


def _find_reference_in_any_case(session: Session, reference: str) -> Order | None:
    is_match = func.lower(Order.order_reference) == func.lower(reference)
    orders = session.scalars(select(Order).where(is_match).order_by(Order.created_at)).all()
    if len(orders) > 1:
        references = ", ".join(repr(order.order_reference) for order in orders)
        raise DomainError(
            ErrorCode.INVALID_REQUEST,
            f"The references {references} differ only in case. Type one of them exactly.",
        )
    return orders[0] if orders else None


def _require_found(order: Order | None, identifier: UUID | str) -> Order:
    if order is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"Order {identifier} does not exist.")
    return order


def _parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None
