"""Adds the canned orders of dev/orders.json that the database does not have yet."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from dev.context import REPOSITORY_DIRECTORY
from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.orders.fulfilment import start_processing, update_status
from spalla.orders.models import Order
from spalla.orders.schemas import StatusUpdate
from spalla.orders.service import lock_order, record_status_date
from spalla.orders.sizes import Instrument
from spalla.orders.status import OrderStatus
from spalla.schemas import Schema
from spalla.unlock.credentials import compute_digest, store_code

ORDERS_PATH = REPOSITORY_DIRECTORY / "dev" / "orders.json"
TIME_PER_STATUS = timedelta(days=1)


class CannedOrder(Schema):
    code: str
    order_reference: str
    instrument: Instrument
    size: str
    status: OrderStatus
    device_id: str | None = None
    rescan_reason: str | None = None
    is_cancelled: bool = False


def seed_orders(context: AppContext) -> None:
    canned_orders = TypeAdapter(list[CannedOrder]).validate_json(ORDERS_PATH.read_bytes())
    with context.begin() as session:
        existing_references = set(session.scalars(select(Order.order_reference)))
    for canned in canned_orders:
        if canned.order_reference not in existing_references:
            order_id = _insert_order(context, canned)
            if canned.status is not OrderStatus.UNLOCKED:
                _advance_order(context, order_id, canned.status)
                _backdate_order(context, order_id)


def _insert_order(context: AppContext, canned: CannedOrder) -> UUID:
    order = Order(
        order_reference=canned.order_reference,
        email=f"player-{canned.order_reference}@example.com",
        instrument=canned.instrument,
        size=canned.size,
        rescan_reason=canned.rescan_reason,
        cancelled_at=get_current_time() if canned.is_cancelled else None,
    )
    store_code(context.settings, order, canned.code)
    if canned.device_id:
        order.device_digest = compute_digest(context.settings, "device", canned.device_id)
    with context.begin() as session:
        session.add(order)
    return order.id


def _advance_order(context: AppContext, order_id: UUID, final_status: OrderStatus) -> None:
    # Imported on first use: the media libraries load slowly, and most runs add no order.
    from dev import seed_media

    steps: dict[OrderStatus, Callable[[AppContext, UUID], object]] = {
        OrderStatus.SCANNED: seed_media.start_sample_upload,
        OrderStatus.UPLOADED: seed_media.store_sample_scan,
        OrderStatus.PROCESSING: start_processing,
        OrderStatus.READY_TO_PLACE: seed_media.publish_sample_mesh,
        OrderStatus.PLACEMENT_CONFIRMED: seed_media.confirm_sample_placement,
    }
    for status in _list_statuses_up_to(final_status)[1:]:
        if status in steps:
            steps[status](context, order_id)
        else:
            update_status(context, order_id, StatusUpdate(status=status))


def _backdate_order(context: AppContext, order_id: UUID) -> None:
    """Spread the timeline over the past days, ending now."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        statuses = _list_statuses_up_to(order.status)
        order.created_at = get_current_time() - TIME_PER_STATUS * (len(statuses) - 1)
        order.scanned_at = order.created_at + TIME_PER_STATUS
        for index, status in enumerate(statuses):
            record_status_date(order, status, order.created_at + TIME_PER_STATUS * index)


def _list_statuses_up_to(final_status: OrderStatus) -> list[OrderStatus]:
    return [status for status in OrderStatus if final_status.is_at_least(status)]
