"""Assembles the staff CLI from the commands of all features."""

from collections.abc import Callable
from functools import cache
from typing import Any

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from typer.core import TyperGroup

from spalla.context import AppContext
from spalla.errors import DomainError, describe_validation_errors
from spalla.media.store import MediaStoreError
from spalla.meshes import commands as meshes
from spalla.orders import commands as orders
from spalla.placement import commands as placement
from spalla.retention import commands as retention
from spalla.staff import commands as staff
from spalla.unlock import commands as unlock
from spalla.uploads import commands as uploads


class ErrorReportingGroup(TyperGroup):
    """Reports an expected failure as one line on stderr and exit code 1."""

    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except (DomainError, MediaStoreError) as error:
            message = str(error)
        except ValidationError as error:
            message = describe_validation_errors(error.errors())
        except OperationalError as error:
            cause = str(error.orig).partition("\n")[0]
            message = f"The database at DATABASE_URL is unavailable: {cause}"
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1)


def create_cli(load_context: Callable[[], AppContext]) -> typer.Typer:
    cli = typer.Typer(
        cls=ErrorReportingGroup,
        help="Manage Spalla orders.",
        context_settings={"obj": cache(load_context)},
        no_args_is_help=True,
        add_completion=False,
        rich_markup_mode=None,
        pretty_exceptions_enable=False,
    )
    for feature in (orders, unlock, uploads, meshes, placement, retention, staff):
        cli.add_typer(feature.commands)
    return cli
