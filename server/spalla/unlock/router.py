from uuid import UUID

from fastapi import APIRouter, Request

from spalla.dependencies import Context, PlayerOrder
from spalla.orders.schemas import IssuedCode, StaffOrder
from spalla.unlock import recovery, service
from spalla.unlock.schemas import UnlockRequest, UnlockResponse

router = APIRouter(tags=["unlock"])
staff_router = APIRouter()


@router.post("/unlock")
def redeem_code(context: Context, request: Request, body: UnlockRequest) -> UnlockResponse:
    """Bind a code to a device and return the order's token.

    404 `not_recognised` and 409 `already_used` carry `attemptsRemaining`, and `retryAfterS` when
    it is 0. 429 `locked` carries `retryAfterS`. A malformed code gets 422 and is not counted.
    """
    return service.redeem_code(context, body, request.client.host if request.client else "")


@router.delete("/orders/{order_id}/device", status_code=204)
def release_device(context: Context, order: PlayerOrder) -> None:
    """Free the code for another device and revoke the token."""
    service.release_device(context, order)


@staff_router.post("/orders/{order_id}/code")
def reissue_code(context: Context, order_id: UUID) -> IssuedCode:
    """Email a new code. The old code and its token stop working."""
    return recovery.reissue_code(context, order_id)


@staff_router.delete("/orders/{order_id}/device")
def reset_device(context: Context, order_id: UUID) -> StaffOrder:
    """Free the code for another device and revoke the token."""
    return recovery.reset_device(context, order_id)
