from typing import Annotated

import typer

from spalla.cli import get_context, print_json
from spalla.staff import service

commands = typer.Typer()

KeyName = Annotated[str, typer.Argument(help="The person or system that holds the key.")]


@commands.command()
def create_api_key(cli_context: typer.Context, name: KeyName) -> None:
    """Print a new staff API key. It is shown only once."""
    typer.echo(service.create_api_key(get_context(cli_context), name))


@commands.command()
def list_api_keys(cli_context: typer.Context) -> None:
    """List the names of all staff API keys."""
    print_json(service.list_api_keys(get_context(cli_context)))


@commands.command()
def revoke_api_key(cli_context: typer.Context, name: KeyName) -> None:
    """Revoke a staff API key."""
    print_json(service.revoke_api_key(get_context(cli_context), name))
