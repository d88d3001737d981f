from typing import Annotated
from uuid import UUID

import typer

from spalla.cli import OrderArgument, get_context, get_operator_name, print_json, resolve_order_id
from spalla.orders.schemas import StaffOrder
from spalla.retention import copies, service, stored_items
from spalla.retention.models import DeletionCause, DeletionStatus
from spalla.retention.schemas import DeletionFilter, StaffDeletion

commands = typer.Typer()

YesOption = Annotated[bool, typer.Option("--yes", help="Do not ask for confirmation.")]


@commands.command()
def delete_videos(cli_context: typer.Context, order: OrderArgument, yes: YesOption = False) -> None:
    """Delete an order's videos, for a player who asked by email."""
    context = get_context(cli_context)
    order_id = resolve_order_id(context, order)
    if not yes:
        if stored_items.list_stored_items(context, order_id).deletion_requires_rescan:
            typer.echo("The order has no mesh, so the player will need to scan again.", err=True)
        typer.confirm(f"Permanently delete the videos of order {order}?", abort=True, err=True)
    deletion = service.request_deletion(context, order_id, DeletionCause.STAFF_REQUEST)
    print_json(StaffDeletion.model_validate(deletion))


@commands.command()
def cancel_order(cli_context: typer.Context, order: OrderArgument, yes: YesOption = False) -> None:
    """Cancel an order and delete its videos and mesh."""
    context = get_context(cli_context)
    order_id = resolve_order_id(context, order)
    if not yes:
        typer.confirm(f"Cancel order {order} and delete its media?", abort=True, err=True)
    print_json(StaffOrder.model_validate(service.cancel_order(context, order_id)))


@commands.command()
def list_deletions(
    cli_context: typer.Context,
    status: Annotated[DeletionStatus | None, typer.Option(case_sensitive=False)] = None,
    limit: int = 50,
    offset: int = 0,
) -> None:
    """List deletions, newest first. Failed ones are retried every minute."""
    deletion_filter = DeletionFilter(status=status, limit=limit, offset=offset)
    print_json(service.list_deletions(get_context(cli_context), deletion_filter))


@commands.command()
def list_copies(
    cli_context: typer.Context,
    order: Annotated[
        str | None, typer.Option(help="List every download of this order instead.")
    ] = None,
) -> None:
    """List the downloaded videos that staff must erase."""
    context = get_context(cli_context)
    if order is None:
        print_json(copies.list_copies_to_erase(context))
    else:
        print_json(copies.list_order_copies(context, resolve_order_id(context, order)))


@commands.command()
def confirm_erasure(
    cli_context: typer.Context,
    copy_ids: Annotated[list[UUID], typer.Argument(help="Ids from list-copies.")],
) -> None:
    """Confirm that downloaded videos are erased."""
    context = get_context(cli_context)
    staff_name = get_operator_name()
    print_json([copies.confirm_erasure(context, copy_id, staff_name) for copy_id in copy_ids])
