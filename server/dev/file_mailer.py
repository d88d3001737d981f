from email.message import EmailMessage
from email.utils import format_datetime
from pathlib import Path
from uuid import uuid4

from spalla.clock import get_current_time
from spalla.mail.mailer import MailError
from spalla.mail.rendering import Email

SENDER = "Spalla <orders@example.com>"


class FileMailer:
    """Writes each message to an .eml file, named so that the newest sorts last."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def send_email(self, email: Email) -> None:
        now = get_current_time()
        message = EmailMessage()
        message["From"] = SENDER
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = format_datetime(now)
        message.set_content(email.text, cte="8bit")
        message.add_alternative(email.html, subtype="html")
        path = self._directory / f"{now:%Y%m%dT%H%M%S.%f}-{uuid4().hex[:8]}.eml"
        try:
            self._directory.mkdir(parents=True, exist_ok=True)
            path.write_bytes(message.as_bytes())
        except OSError as error:
            raise MailError(f"Could not write {path}: {error.strerror}") from error
