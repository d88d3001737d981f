"""Creating, finding and correcting orders, for the staff API and the CLI."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import or_, select
from sqlalchemy.exc import IntegrityError

from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.orders.emails import send_code_email
from spalla.orders.models import Order
from spalla.orders.schemas import (
    CorrectedOrder,
    IssuedCode,
    OrderCorrection,
    OrderCreation,
    OrderFilter,
    StaffOrder,
)
from spalla.orders.service import get_order, lock_order, require_active
from spalla.orders.sizes import parse_size
from spalla.unlock.credentials import replace_code


def create_order(context: AppContext, creation: OrderCreation) -> IssuedCode:
    order = Order(
        order_reference=creation.order_reference,
        email=creation.email,
        instrument=creation.instrument,
        size=parse_size(creation.instrument, creation.size),
        token_version=0,
    )
    code = replace_code(context.settings, order)
    try:
        with context.begin() as session:
            session.add(order)
    except IntegrityError as error:
        if not _is_duplicate_reference(error):
            raise
        raise DomainError(
            ErrorCode.ALREADY_EXISTS,
            f"An order with orderReference {creation.order_reference!r} already exists.",
        ) from error
    email_status = send_code_email(context, order, code)
    return IssuedCode(order=StaffOrder.model_validate(order), code=code, email_status=email_status)


def read_order(context: AppContext, order_id: UUID) -> StaffOrder:
    with context.begin() as session:
        return StaffOrder.model_validate(get_order(session, order_id))


def list_orders(context: AppContext, order_filter: OrderFilter) -> list[StaffOrder]:
    """Return the matching orders, newest first. A cancelled order matches no status."""
    query = select(Order).order_by(Order.created_at.desc(), Order.id)
    if order_filter.status:
        query = query.where(Order.status == order_filter.status, Order.cancelled_at.is_(None))
    if order_filter.search:
        query = query.where(
            or_(
                Order.email.icontains(order_filter.search, autoescape=True),
                Order.order_reference.icontains(order_filter.search, autoescape=True),
            )
        )
    with context.begin() as session:
        orders = session.scalars(query.limit(order_filter.limit).offset(order_filter.offset))
        return [StaffOrder.model_validate(order) for order in orders]


def correct_order(
    context: AppContext, order_id: UUID, correction: OrderCorrection
) -> CorrectedOrder:
    """Apply `correction`. A new email address replaces the code, which went to the wrong one."""
    if not correction.model_dump(exclude_none=True):
        raise DomainError(
            ErrorCode.INVALID_REQUEST, "Give at least one of email, instrument and size."
        )
    code = None
    with context.begin() as session:
        order = lock_order(session, order_id)
        require_active(order)
        _correct_size(order, correction)
        if correction.email and correction.email != order.email:
            order.email = correction.email
            code = replace_code(context.settings, order)
    email_status = send_code_email(context, order, code) if code else None
    return CorrectedOrder(
        order=StaffOrder.model_validate(order), code=code, email_status=email_status
    )


def _correct_size(order: Order, correction: OrderCorrection) -> None:
    instrument = correction.instrument or order.instrument
    size = parse_size(instrument, correction.size or order.size)
    if (instrument, size) == (order.instrument, order.size):
        return
    if order.placement_locked:
        raise DomainError(
            ErrorCode.INVALID_STATUS,
            f"Order {order.id} has status {order.status}: the player placed a rest of the current "
            "size. Before printing, reopen the placement to change the size.",
        )
    order.instrument = instrument
    order.size = size


def _is_duplicate_reference(error: IntegrityError) -> bool:
    return (
        isinstance(error.orig, UniqueViolation)
        and error.orig.diag.constraint_name == "uq_orders_order_reference"
    )
