"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

import os
from importlib import import_module

from alembic import context

from spalla.database import Base, create_database_engine

for feature in ("orders", "unlock", "staff", "uploads", "meshes", "placement", "retention"):
    import_module(f"spalla.{feature}.models")


def is_application_object(name: str | None, object_type: str, _: object) -> bool:
    """Leave out the tables of Celery's PostgreSQL broker."""
    return not (object_type == "table" and name and name.startswith("kombu_"))


engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
