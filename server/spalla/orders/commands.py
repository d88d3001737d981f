from datetime import datetime
from typing import Annotated

import typer

from spalla.cli import OrderArgument, get_context, print_json, resolve_order_id, warn_if_unsent
from spalla.orders import fulfilment, management
from spalla.orders.schemas import (
    OrderCorrection,
    OrderCreation,
    OrderFilter,
    RescanRequest,
    StatusUpdate,
)
from spalla.orders.status import OrderStatus

commands = typer.Typer()

_INSTRUMENT_OPTION = typer.Option(help="violin or viola.")
_SIZE_OPTION = typer.Option(help="For example 4/4, 1/8, 16 or 15.5.")
_EMAIL_OPTION = typer.Option(help="The address that receives the code.")


@commands.command()
def create_order(
    cli_context: typer.Context,
    instrument: Annotated[str, _INSTRUMENT_OPTION],
    size: Annotated[str, _SIZE_OPTION],
    email: Annotated[str, _EMAIL_OPTION],
    order_reference: Annotated[str | None, typer.Option(help="The shop's order number.")] = None,
) -> None:
    """Create an order and email its unlock code."""
    creation = OrderCreation(
        instrument=instrument, size=size, email=email, order_reference=order_reference
    )
    result = management.create_order(get_context(cli_context), creation)
    print_json(result)
    warn_if_unsent(result.email_status)


@commands.command()
def list_orders(
    cli_context: typer.Context,
    status: Annotated[OrderStatus | None, typer.Option(case_sensitive=False)] = None,
    search: Annotated[str | None, typer.Option(help="Part of an email or a reference.")] = None,
    limit: int = 50,
    offset: int = 0,
) -> None:
    """List or find orders, newest first."""
    order_filter = OrderFilter(status=status, search=search, limit=limit, offset=offset)
    print_json(management.list_orders(get_context(cli_context), order_filter))


@commands.command()
def show_order(cli_context: typer.Context, order: OrderArgument) -> None:
    """Show one order."""
    context = get_context(cli_context)
    print_json(management.read_order(context, resolve_order_id(context, order)))


@commands.command()
def correct_order(
    cli_context: typer.Context,
    order: OrderArgument,
    instrument: Annotated[str | None, _INSTRUMENT_OPTION] = None,
    size: Annotated[str | None, _SIZE_OPTION] = None,
    email: Annotated[str | None, _EMAIL_OPTION] = None,
) -> None:
    """Correct the size or the email. A new address gets a new code."""
    correction = OrderCorrection(instrument=instrument, size=size, email=email)
    context = get_context(cli_context)
    result = management.correct_order(context, resolve_order_id(context, order), correction)
    print_json(result)
    warn_if_unsent(result.email_status)


@commands.command()
def start_processing(cli_context: typer.Context, order: OrderArgument) -> None:
    """Start work on the stored scan. Later uploads are refused."""
    context = get_context(cli_context)
    print_json(fulfilment.start_processing(context, resolve_order_id(context, order)))


@commands.command()
def request_rescan(
    cli_context: typer.Context,
    order: OrderArgument,
    reason: Annotated[str, typer.Option(help="Shown to the player, by email and in the app.")],
) -> None:
    """Ask the player for a new scan."""
    request = RescanRequest(reason=reason)
    context = get_context(cli_context)
    result = fulfilment.request_rescan(context, resolve_order_id(context, order), request)
    print_json(result)
    warn_if_unsent(result.email_status)


@commands.command()
def set_status(
    cli_context: typer.Context,
    order: OrderArgument,
    status: Annotated[str, typer.Argument(help="printing, shipped or delivered.")],
    date: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], metavar="YYYY-MM-DD", help="Default: now."),
    ] = None,
) -> None:
    """Set Printing, Shipped or Delivered, or correct its date."""
    update = StatusUpdate(status=status.lower(), reached_at=date.date() if date else None)
    context = get_context(cli_context)
    print_json(fulfilment.update_status(context, resolve_order_id(context, order), update))
