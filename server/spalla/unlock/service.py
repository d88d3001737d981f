"""Redeeming a code on a device, and releasing it again."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.orders import schemas as order_schemas
from spalla.orders.models import Order
from spalla.orders.service import lock_order, record_status_date
from spalla.orders.status import OrderStatus
from spalla.settings import Settings
from spalla.unlock import lockout
from spalla.unlock.credentials import compute_digest, unbind_device, verify_code
from spalla.unlock.schemas import UnlockRequest, UnlockResponse
from spalla.unlock.tokens import issue_token

_FAILURE_MESSAGES = {
    ErrorCode.NOT_RECOGNISED: "Code not recognised.",
    ErrorCode.ALREADY_USED: "Already used on another device.",
}


def redeem_code(context: AppContext, request: UnlockRequest, client_address: str) -> UnlockResponse:
    settings = context.settings
    attempt = _identify_attempt(settings, request, client_address)
    with context.begin() as session:
        lockout.lock_counters(session, attempt)
        _require_allowance(session, settings, attempt)
        order = _lock_order_by_code(session, settings, request.code)
        if order is not None and order.device_digest in (None, attempt.device_digest):
            _bind_device(order, attempt.device_digest)
            lockout.reset_device_count(session, attempt)
            return UnlockResponse(
                token=issue_token(settings, order), order=order_schemas.Order.model_validate(order)
            )
        lockout.record_failure(session, attempt)
        allowance = lockout.compute_allowance(session, attempt, settings.address_failure_limit)
    # Raised outside the transaction, so that the failure is committed.
    error_code = ErrorCode.NOT_RECOGNISED if order is None else ErrorCode.ALREADY_USED
    raise DomainError(
        error_code,
        _FAILURE_MESSAGES[error_code],
        attempts_remaining=allowance.attempts_remaining,
        retry_after_s=allowance.retry_after_s,
    )


def release_device(context: AppContext, authorised_order: Order) -> None:
    """Release the binding that the player's token belongs to, and never a later one."""
    with context.begin() as session:
        order = lock_order(session, authorised_order.id)
        if order.token_version == authorised_order.token_version:
            unbind_device(order)


def _identify_attempt(
    settings: Settings, request: UnlockRequest, client_address: str
) -> lockout.Attempt:
    return lockout.Attempt(
        device_digest=compute_digest(settings, "device", request.device_id),
        client_network=lockout.get_client_network(client_address),
        attempt_digest=request.attempt_id
        and compute_digest(settings, "attempt", request.code + request.attempt_id),
    )


def _require_allowance(session: Session, settings: Settings, attempt: lockout.Attempt) -> None:
    allowance = lockout.compute_allowance(session, attempt, settings.address_failure_limit)
    if allowance.retry_after_s is not None:
        raise DomainError(
            ErrorCode.LOCKED,
            f"Too many failed attempts. Retry in {allowance.retry_after_s} s.",
            retry_after_s=allowance.retry_after_s,
            headers={"Retry-After": str(allowance.retry_after_s)},
        )


def _lock_order_by_code(session: Session, settings: Settings, code: str) -> Order | None:
    code_digest = compute_digest(settings, "code", code)
    order = session.scalar(select(Order).where(Order.code_digest == code_digest).with_for_update())
    return order if order is not None and verify_code(order, code) else None


def _bind_device(order: Order, device_digest: str) -> None:
    order.device_digest = device_digest
    if OrderStatus.UNLOCKED not in order.status_dates:
        record_status_date(order, OrderStatus.UNLOCKED, get_current_time())
