from enum import StrEnum
from typing import Protocol

from spalla.mail.rendering import Email


class EmailStatus(StrEnum):
    SENT = "sent"
    FAILED = "failed"


class MailError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Block until the message is accepted, or raise `MailError`."""
