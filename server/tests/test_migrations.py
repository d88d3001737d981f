from alembic import command
from sqlalchemy import inspect

from dev.databases import create_alembic_config, use_temporary_database
from spalla.database import create_database_engine


def test_migrations_match_the_models(database_url):
    # Raises if autogenerate finds a difference.
    command.check(create_alembic_config(database_url))


def test_downgrade_removes_every_table():
    with use_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        assert inspect(create_database_engine(database_url)).get_table_names() == [
            "alembic_version"
        ]
