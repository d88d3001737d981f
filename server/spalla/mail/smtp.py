import asyncio
from dataclasses import dataclass
from typing import Literal

from pydantic import NameEmail, SecretStr

from spalla.mail.mailer import MailError
from spalla.mail.rendering import Email

SmtpSecurity = Literal["starttls", "tls", "none"]

SENDER_NAME = "Spalla"
TIMEOUT_S = 10


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    username: str
    password: SecretStr
    sender: str
    reply_to: str

    def send_email(self, email: Email) -> None:
        # Imported on first use, to keep them off the CLI's start-up path.
        from aiosmtplib import SMTPException
        from email_validator import validate_email
        from fastapi_mail import (
            ConnectionConfig,
            FastMail,
            MessageSchema,
            MessageType,
            MultipartSubtypeEnum,
        )
        from fastapi_mail.errors import ConnectionErrors

        config = ConnectionConfig(
            MAIL_SERVER=self.host,
            MAIL_PORT=self.port,
            MAIL_STARTTLS=self.security == "starttls",
            MAIL_SSL_TLS=self.security == "tls",
            USE_CREDENTIALS=bool(self.username),
            MAIL_USERNAME=self.username,
            MAIL_PASSWORD=self.password,
            MAIL_FROM=self.sender,
            MAIL_FROM_NAME=SENDER_NAME,
            TIMEOUT=TIMEOUT_S,
        )
        # Many servers lack SMTPUTF8, so an international domain is sent in its ASCII form.
        address = validate_email(email.recipient, check_deliverability=False)
        # Mail clients prefer the last alternative, so the HTML goes second.
        message = MessageSchema(
            recipients=[NameEmail("", address.ascii_email or address.normalized)],
            reply_to=[NameEmail("", self.reply_to)],
            subject=email.subject,
            subtype=MessageType.plain,
            body=email.text,
            alternative_body=email.html,
            multipart_subtype=MultipartSubtypeEnum.alternative,
        )
        try:
            asyncio.run(FastMail(config).send_message(message))
        except (ConnectionErrors, SMTPException, OSError) as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}.") from error
