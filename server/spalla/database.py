from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Engine, Enum, MetaData, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_S = 5


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
    }


def parse_database_url(database_url: str) -> URL:
    """Parse a `postgres://` or `postgresql://` URL for the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def convert_to_libpq_url(url: str | URL) -> str:
    """Return `url` without a driver name, for connections that bypass SQLAlchemy."""
    return make_url(url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Exceptions are logged, and bound parameters hold personal data.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )
