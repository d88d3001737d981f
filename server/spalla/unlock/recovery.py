"""What staff do for a player who lost a code or a phone."""

from uuid import UUID

from spalla.context import AppContext
from spalla.orders.emails import send_new_code_email, send_order_email
from spalla.orders.schemas import IssuedCode, StaffOrder
from spalla.orders.service import lock_order, require_active
from spalla.orders.status import OrderStatus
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
    # A player who never unlocked the app may not have received the first email's instructions.
    has_unlocked = OrderStatus.UNLOCKED in order.status_dates
    send_email = send_new_code_email if has_unlocked else send_order_email
    email_status = send_email(context, order, code)
    return IssuedCode(order=StaffOrder.model_validate(order), code=code, email_status=email_status)
