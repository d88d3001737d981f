import typer

from spalla.cli import OrderArgument, get_context, print_json, resolve_order_id, warn_if_unsent
from spalla.unlock import recovery

commands = typer.Typer()


@commands.command()
def reissue_code(cli_context: typer.Context, order: OrderArgument) -> None:
    """Email a new unlock code. The old one stops working."""
    context = get_context(cli_context)
    result = recovery.reissue_code(context, resolve_order_id(context, order))
    print_json(result)
    warn_if_unsent(result.email_status)


@commands.command()
def reset_device(cli_context: typer.Context, order: OrderArgument) -> None:
    """Sign the phone out, so that the same code works on another."""
    context = get_context(cli_context)
    print_json(recovery.reset_device(context, resolve_order_id(context, order)))
