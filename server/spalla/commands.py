"""Assembles the staff CLI from the commands of all features."""

from collections.abc import Callable, Mapping
from functools import cache
from importlib import import_module
from typing import Any

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from typer.core import TyperGroup

from spalla.command_index import COMMAND_FEATURES, FEATURE_COMMANDS
from spalla.context import AppContext
from spalla.errors import DomainError, describe_validation_errors
from spalla.media.store import MediaStoreError


@cache
def load_feature_commands(feature_name: str) -> Mapping[str, Any]:
    cli = typer.Typer(rich_markup_mode=None)
    cli.add_typer(import_module(f"spalla.{feature_name}.commands").commands)
    return typer.main.get_group(cli).commands


class LazyGroup(TyperGroup):
    """Imports only the feature that has the requested command."""

    def get_command(self, ctx: Any, cmd_name: str) -> Any:
        feature_names = (
            [COMMAND_FEATURES[cmd_name]] if cmd_name in COMMAND_FEATURES else FEATURE_COMMANDS
        )
        # An unknown name loads every feature, so that the error can suggest a similar one.
        for feature_name in feature_names:
            self.commands.update(load_feature_commands(feature_name))
        return super().get_command(ctx, cmd_name)

    def list_commands(self, ctx: Any) -> list[str]:
        return list(COMMAND_FEATURES)


class ErrorReportingGroup(LazyGroup):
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
    return typer.Typer(
        cls=ErrorReportingGroup,
        # Typer needs a callback to build a group that has no commands yet.
        callback=lambda: None,
        help="Manage Spalla orders.",
        context_settings={"obj": cache(load_context)},
        no_args_is_help=True,
        add_completion=False,
        rich_markup_mode=None,
        pretty_exceptions_enable=False,
    )
