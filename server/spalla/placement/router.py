from uuid import UUID

from fastapi import APIRouter

from spalla.dependencies import Context, PlayerOrder
from spalla.placement import service
from spalla.placement.schemas import Placement, PlacementRequest, Reopening, StaffPlacement

router = APIRouter(tags=["placement"])
staff_router = APIRouter()


@router.get("/orders/{order_id}/placement")
def get_placement(order: PlayerOrder, context: Context) -> Placement:
    return service.load_placement(context, order.id)


@router.post("/orders/{order_id}/placement")
def confirm_placement(order: PlayerOrder, body: PlacementRequest, context: Context) -> Placement:
    return service.confirm_placement(context, order.id, body)


@staff_router.get("/orders/{order_id}/placement")
def get_staff_placement(order_id: UUID, context: Context) -> StaffPlacement:
    return service.load_staff_placement(context, order_id)


@staff_router.post("/orders/{order_id}/placement/reopening")
def reopen_placement(order_id: UUID, context: Context) -> Reopening:
    return service.reopen_placement(context, order_id)
