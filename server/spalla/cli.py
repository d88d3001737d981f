"""What the staff commands of all features share."""

import getpass
import json
from collections.abc import Callable, Sequence
from typing import Annotated
from uuid import UUID

import typer

from spalla.context import AppContext
from spalla.mail.mailer import EmailStatus
from spalla.orders.service import find_order
from spalla.schemas import Schema

OrderArgument = Annotated[
    str, typer.Argument(metavar="ORDER", help="The order's id or its shop reference.")
]


def get_context(cli_context: typer.Context) -> AppContext:
    """Load the settings and resources. A command that never calls this needs neither."""
    load_context: Callable[[], AppContext] = cli_context.obj
    return load_context()


def resolve_order_id(context: AppContext, id_or_reference: str) -> UUID:
    with context.begin() as session:
        return find_order(session, id_or_reference).id


def get_operator_name() -> str:
    """Return the name that audit records hold in place of an API key's name."""
    return f"cli:{getpass.getuser()}"


def print_json(value: Schema | Sequence[Schema]) -> None:
    document = (
        value.model_dump(mode="json")
        if isinstance(value, Schema)
        else [item.model_dump(mode="json") for item in value]
    )
    typer.echo(json.dumps(document, indent=2, ensure_ascii=False))


def warn_if_unsent(email_status: EmailStatus | None) -> None:
    if email_status is EmailStatus.FAILED:
        typer.echo("Warning: the change is saved, but the email was not sent.", err=True)
