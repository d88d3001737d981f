"""Creates, migrates and drops development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import cast
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from kombu import Connection
from kombu.transport.sqlalchemy import Channel
from psycopg import sql

from dev.context import get_database_url
from spalla.database import CONNECT_TIMEOUT_S, convert_to_libpq_url, parse_database_url

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def create_broker_queue(broker_url: str) -> None:
    """Create the PostgreSQL broker's tables, which the API and the worker would race to create."""
    with Connection(broker_url) as connection:
        connection.SimpleQueue("celery").close()
        # Closing the connection leaves the transport's transaction open.
        cast(Channel, connection.default_channel).session.close()


@contextmanager
def use_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    database_url = _replace_database_name(get_database_url(), f"spalla_test_{uuid4().hex[:12]}")
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).database
    if not name:
        raise psycopg.ProgrammingError("DATABASE_URL has no database name")
    return name


def _replace_database_name(database_url: str, name: str) -> str:
    return convert_to_libpq_url(parse_database_url(database_url).set(database=name))


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = _replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_S)
