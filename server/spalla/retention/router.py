from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from spalla.dependencies import Context, PlayerOrder, StaffName
from spalla.orders.schemas import StaffOrder
from spalla.retention import copies, service, stored_items
from spalla.retention.models import DeletionCause
from spalla.retention.schemas import (
    DeletionFilter,
    DeletionRequest,
    StaffCopy,
    StaffDeletion,
    StoredItems,
)

router = APIRouter(tags=["retention"])
staff_router = APIRouter()


@router.get("/orders/{order_id}/stored-items")
def list_stored_items(context: Context, order: PlayerOrder) -> StoredItems:
    return stored_items.list_stored_items(context, order.id)


@router.post("/orders/{order_id}/deletion")
def request_deletion(context: Context, order: PlayerOrder) -> DeletionRequest:
    """Delete the videos now. A repeat returns the same request, and retries a failed one."""
    deletion = service.request_deletion(context, order.id, DeletionCause.PLAYER_REQUEST)
    return DeletionRequest.model_validate(deletion)


@router.get("/orders/{order_id}/deletion")
def get_deletion(context: Context, order: PlayerOrder) -> DeletionRequest:
    """Return the latest request, or 404 if there is none or a scan has started since."""
    return DeletionRequest.model_validate(service.get_current_request(context, order.id))


@staff_router.post("/orders/{order_id}/deletion")
def delete_videos(context: Context, order_id: UUID) -> StaffDeletion:
    """Delete the videos for a player who asked outside the app."""
    deletion = service.request_deletion(context, order_id, DeletionCause.STAFF_REQUEST)
    return StaffDeletion.model_validate(deletion)


@staff_router.post("/orders/{order_id}/cancellation")
def cancel_order(context: Context, order_id: UUID) -> StaffOrder:
    """Cancel the order and delete its videos and mesh. This cannot be undone."""
    return StaffOrder.model_validate(service.cancel_order(context, order_id))


@staff_router.get("/deletions")
def list_deletions(
    context: Context, deletion_filter: Annotated[DeletionFilter, Query()]
) -> list[StaffDeletion]:
    """List deletions, newest first."""
    return service.list_deletions(context, deletion_filter)


@staff_router.get("/copies")
def list_copies_to_erase(context: Context) -> list[StaffCopy]:
    """List the downloaded videos that staff must erase, oldest download first."""
    return copies.list_copies_to_erase(context)


@staff_router.get("/orders/{order_id}/copies")
def list_order_copies(context: Context, order_id: UUID) -> list[StaffCopy]:
    """List every download of the order's videos."""
    return copies.list_order_copies(context, order_id)


@staff_router.post("/copies/{copy_id}/erasure")
def confirm_erasure(context: Context, staff_name: StaffName, copy_id: UUID) -> StaffCopy:
    return copies.confirm_erasure(context, copy_id, staff_name)
