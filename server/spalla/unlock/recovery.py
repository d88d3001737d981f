"""What staff do for a player who lost a code or a phone."""

from uuid import UUID

from spalla.context import AppContext
from spalla.orders.emails import send_code_email
from spalla.orders.schemas import IssuedCode, StaffOrder
from spalla.orders.service import lock_order, require_active
from spalla.unlock.credentials import replace_code, unbind_device


def reset_device(context: AppContext, order_id: UUID) -> StaffOrder:
    with context.begin() as session:
        order = lock_order(session, order_id)
        unbind_device(order)
    return StaffOrder.model_validate(order)


def reissue_code(context: AppContext, order_id: UUID) -> IssuedCode:
    with context.begin() as session:
        order = lock_order(session, order_id)
        require_active(order)
        code = replace_code(context.settings, order)
    email_status = send_code_email(context, order, code)
    return IssuedCode(order=StaffOrder.model_validate(order), code=code, email_status=email_status)
