from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from spalla.dependencies import Context, PlayerOrder
from spalla.orders import fulfilment, management
from spalla.orders.schemas import (
    CorrectedOrder,
    IssuedCode,
    Order,
    OrderCorrection,
    OrderCreation,
    OrderFilter,
    RescanRequest,
    RescanResult,
    StaffOrder,
    StatusUpdate,
)

router = APIRouter(tags=["orders"])
staff_router = APIRouter()


@router.get("/orders/{order_id}")
async def get_order(order: PlayerOrder) -> Order:
    return Order.model_validate(order)


@staff_router.post("/orders", status_code=201)
def create_order(context: Context, creation: OrderCreation) -> IssuedCode:
    """Create an order and email its code. The order exists even if `emailStatus` is `failed`."""
    return management.create_order(context, creation)


@staff_router.get("/orders")
def list_orders(
    context: Context, order_filter: Annotated[OrderFilter, Query()]
) -> list[StaffOrder]:
    """List orders, newest first."""
    return management.list_orders(context, order_filter)


@staff_router.get("/orders/{order_id}")
def get_staff_order(context: Context, order_id: UUID) -> StaffOrder:
    return management.read_order(context, order_id)


@staff_router.patch("/orders/{order_id}")
def correct_order(context: Context, order_id: UUID, correction: OrderCorrection) -> CorrectedOrder:
    """Correct an order. A new email address gets a new code, and the old token is revoked."""
    return management.correct_order(context, order_id, correction)


@staff_router.post("/orders/{order_id}/processing")
def start_processing(context: Context, order_id: UUID) -> StaffOrder:
    """Start work on the stored scan. Later uploads are refused."""
    return fulfilment.start_processing(context, order_id)


@staff_router.post("/orders/{order_id}/rescan")
def request_rescan(context: Context, order_id: UUID, request: RescanRequest) -> RescanResult:
    """Return the order to Unlocked and email the reason to the player."""
    return fulfilment.request_rescan(context, order_id, request)


@staff_router.post("/orders/{order_id}/status")
def set_status(context: Context, order_id: UUID, update: StatusUpdate) -> StaffOrder:
    """Set Printing, Shipped or Delivered, or correct the date of one already reached."""
    return fulfilment.update_status(context, order_id, update)
