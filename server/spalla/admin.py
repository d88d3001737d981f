"""The staff CLI with production settings: `python -m spalla.admin`."""

import sys
from dataclasses import replace

from spalla.command_index import EMAIL_COMMANDS
from spalla.mail.child_process import ChildProcessMailer, start_mail_process
from spalla.startup import skip_garbage_collection


def run_cli() -> None:
    mail_process = start_mail_process() if EMAIL_COMMANDS.intersection(sys.argv[1:2]) else None

    # Imported after the mail process has started, so that both processes import at once.
    from spalla.commands import create_cli
    from spalla.context import AppContext
    from spalla.production.context import create_production_context

    def load_context() -> AppContext:
        context = create_production_context()
        if mail_process is None:
            return context
        return replace(context, mailer=ChildProcessMailer(mail_process, context.mailer))

    create_cli(load_context)()


if __name__ == "__main__":
    with skip_garbage_collection():
        run_cli()
