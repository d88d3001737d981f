"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import shutil
import sys
from typing import Annotated

import psycopg
import typer
from sqlalchemy.exc import ArgumentError

from dev import databases
from dev.context import create_dev_context, get_data_directory, get_database_url
from dev.seed import seed_orders

DATA_SUBDIRECTORIES = ("media", "staging", "mail")


def prepare_environment(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database and data.")] = False,
    seed: Annotated[bool, typer.Option(help="Add the orders of dev/orders.json.")] = True,
) -> None:
    database_url = get_database_url()
    try:
        if reset:
            databases.drop_database(database_url)
            for name in DATA_SUBDIRECTORIES:
                shutil.rmtree(get_data_directory() / name, ignore_errors=True)
        databases.create_database(database_url)
    except (psycopg.Error, ArgumentError) as error:
        cause = str(error).partition("\n")[0]
        sys.exit(
            "Cannot use PostgreSQL: start it, or set DATABASE_URL to "
            f"postgresql://USER:PASSWORD@HOST/spalla_dev for a user with CREATEDB ({cause})"
        )
    databases.migrate_database(database_url)
    context = create_dev_context()
    databases.create_broker_queue(context.settings.broker_url.get_secret_value())
    if seed:
        seed_orders(context)
        print("Test codes are in dev/orders.json, and beside the preview at http://localhost:3000")


if __name__ == "__main__":
    typer.run(prepare_environment)
