"""Adds the canned orders of dev/orders.json that the database does not have yet."""

from datetime import timedelta
from uuid import uuid4

from pydantic import TypeAdapter
from sqlalchemy import select

from dev.context import REPOSITORY_DIRECTORY
from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.orders.models import Order
from spalla.orders.service import change_status, record_status_date
from spalla.orders.sizes import Instrument
from spalla.orders.status import OrderStatus
from spalla.schemas import Schema
from spalla.settings import Settings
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
                session.add(_build_order(context.settings, canned))


def _build_order(settings: Settings, canned: CannedOrder) -> Order:
    order = Order(
        id=uuid4(),
        order_reference=canned.order_reference,
        email=f"player-{canned.order_reference}@example.com",
        instrument=canned.instrument,
        size=canned.size,
        status=OrderStatus.UNLOCKED,
        status_dates={},
        rescan_reason=canned.rescan_reason,
        cancelled_at=get_current_time() if canned.is_cancelled else None,
        device_digest=canned.device_id and compute_digest(settings, "device", canned.device_id),
    )
    store_code(settings, order, canned.code)
    if canned.status is not OrderStatus.UNLOCKED:
        _advance_order(order, canned.status)
    return order


def _advance_order(order: Order, final_status: OrderStatus) -> None:
    """Take the order through each status up to `final_status`, which it reaches now."""
    statuses = [status for status in OrderStatus if final_status.is_at_least(status)]
    order.created_at = get_current_time() - TIME_PER_STATUS * (len(statuses) - 1)
    record_status_date(order, OrderStatus.UNLOCKED, order.created_at)
    for index, status in enumerate(statuses[1:], start=1):
        change_status(order, status, order.created_at + TIME_PER_STATUS * index)
    order.scanned_at = order.created_at + TIME_PER_STATUS
