from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    # The bodies may hold an unlock code.
    text: str = field(repr=False)
    html: str = field(repr=False)


class EmailStatus(StrEnum):
    SENT = "sent"
    FAILED = "failed"


class MailError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Block until the message is accepted, or raise `MailError`."""
