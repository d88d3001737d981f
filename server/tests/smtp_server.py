from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.processes import find_free_port


class Inbox:
    """An aiosmtpd handler that keeps each message."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@contextmanager
def run_smtp_server(**options):
    inbox = Inbox()
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=30, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
