import typer

from spalla.cli import OrderArgument, get_context, print_json, resolve_order_id, warn_if_unsent
from spalla.placement import service

commands = typer.Typer()


@commands.command()
def show_placement(cli_context: typer.Context, order: OrderArgument) -> None:
    """Print the placement, in mesh space and in the source file's coordinates."""
    context = get_context(cli_context)
    print_json(service.load_staff_placement(context, resolve_order_id(context, order)))


@commands.command()
def reopen_placement(cli_context: typer.Context, order: OrderArgument) -> None:
    """Let the player change a confirmed placement before printing, and email them."""
    context = get_context(cli_context)
    reopening = service.reopen_placement(context, resolve_order_id(context, order))
    print_json(reopening)
    warn_if_unsent(reopening.email_status)
