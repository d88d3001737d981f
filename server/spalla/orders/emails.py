"""The emails that a player receives. Send them after the transaction has committed."""

import logging

from spalla.context import AppContext
from spalla.mail.mailer import EmailStatus, MailError
from spalla.mail.rendering import Email, EmailContent
from spalla.orders.models import Order
from spalla.orders.status import OrderStatus
from spalla.unlock.codes import format_code

logger = logging.getLogger(__name__)

_ENTER_CODE_STEP = "Open the Spalla app on your phone and enter the code."
_CODE_NOTE = "The code works on one phone at a time. Keep it private: it opens your order."
_PLACEMENT_STEPS = (
    "Open the Spalla app and go to Placement.",
    "Move, rotate and tilt the rest until it sits where you like it.",
    "Confirm, and we will print it.",
)


def send_code_email(context: AppContext, order: Order, code: str) -> EmailStatus:
    """A player who never unlocked the app may not have received the first email's instructions."""
    has_unlocked = OrderStatus.UNLOCKED in order.status_dates
    send_email = _send_new_code_email if has_unlocked else _send_order_email
    return send_email(context, order, code)


def _send_order_email(context: AppContext, order: Order, code: str) -> EmailStatus:
    content = EmailContent(
        subject="Your Spalla unlock code",
        heading="Let’s measure your shoulder",
        introduction=(
            f"Thank you for your order. We build your {order.instrument} shoulder rest from a "
            "short video scan, which you make at home with a helper."
        ),
        code=format_code(code),
        steps=(
            _ENTER_CODE_STEP,
            "Print the sheet from the app and tape its board to a hardcover book.",
            "Ask your helper to film two slow passes. The app guides them.",
        ),
        note=_CODE_NOTE,
    )
    return _send_email(context, order, content)


def _send_new_code_email(context: AppContext, order: Order, code: str) -> EmailStatus:
    content = EmailContent(
        subject="Your new Spalla unlock code",
        heading="Here is your new code",
        introduction="It replaces any code that we sent before. Your order is unchanged.",
        code=format_code(code),
        steps=(_ENTER_CODE_STEP, "Carry on from where you left off."),
        note=_CODE_NOTE,
    )
    return _send_email(context, order, content)


def send_rescan_email(context: AppContext, order: Order) -> EmailStatus:
    content = EmailContent(
        subject="We need a new scan of your shoulder",
        heading="Please scan once more",
        introduction="We need a new scan before we can build your rest.",
        quotation=order.rescan_reason,
        steps=(
            "Open the Spalla app. You do not need a new code.",
            "Follow its steps to send a new scan.",
        ),
        note="The new scan replaces any earlier one.",
    )
    return _send_email(context, order, content)


def send_ready_to_place_email(context: AppContext, order: Order) -> EmailStatus:
    content = EmailContent(
        subject="Choose where your shoulder rest sits",
        heading="Your 3D shoulder is ready",
        introduction="We have built a 3D shape from your scan, with the face removed.",
        steps=_PLACEMENT_STEPS,
    )
    return _send_email(context, order, content)


def send_placement_reopened_email(context: AppContext, order: Order) -> EmailStatus:
    content = EmailContent(
        subject="You can change where your shoulder rest sits",
        heading="Your placement is open again",
        introduction="We will wait to print your rest until you have confirmed it again.",
        steps=_PLACEMENT_STEPS,
    )
    return _send_email(context, order, content)


def _send_email(context: AppContext, order: Order, content: EmailContent) -> EmailStatus:
    summary = f"{order.instrument.title()} {order.size}"
    if order.order_reference:
        summary = f"Order {order.order_reference} · {summary}"
    email = Email(
        recipient=order.email,
        content=content,
        order_summary=summary,
        support_email=context.settings.support_email,
    )
    try:
        context.mailer.send_email(email)
    except MailError as error:
        # No traceback: a mail server's reply can quote the address or the message.
        logger.error("Email not sent: %s", error, extra={"order_id": str(order.id)})
        return EmailStatus.FAILED
    return EmailStatus.SENT
