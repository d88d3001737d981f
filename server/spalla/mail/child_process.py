"""Sends the staff CLI's email from a child process.

fastapi-mail and Jinja take half as long to load as the rest of the CLI. The child loads them while
the parent imports the database libraries and runs the command.
"""

import multiprocessing
import signal
from dataclasses import dataclass
from importlib import import_module
from typing import TYPE_CHECKING

from spalla.mail.mailer import Mailer, MailError
from spalla.mail.rendering import Email, load_templates

if TYPE_CHECKING:
    from multiprocessing.pool import Pool

# Longer than the SMTP timeouts together, so it expires only if the child has died.
REPLY_TIMEOUT_S = 120


def _load_mail_libraries() -> None:
    import_module("fastapi_mail")
    load_templates()


def start_mail_process() -> "Pool":
    """Call this before opening a connection, which a forked child would share."""
    # The parent handles Ctrl-C. If it is killed, a Pool's child exits after the current task,
    # whereas a ProcessPoolExecutor's would wait for ever.
    pool = multiprocessing.Pool(1, signal.signal, (signal.SIGINT, signal.SIG_IGN))
    pool.apply_async(_load_mail_libraries)
    return pool


@dataclass(frozen=True)
class ChildProcessMailer:
    pool: "Pool"
    mailer: Mailer

    def send_email(self, email: Email) -> None:
        try:
            self.pool.apply_async(self.mailer.send_email, (email,)).get(REPLY_TIMEOUT_S)
        except multiprocessing.TimeoutError as error:
            raise MailError(f"The mail process did not reply in {REPLY_TIMEOUT_S} s.") from error
