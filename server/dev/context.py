"""Development settings and resources, configured by DATABASE_URL and DEV_DATA_DIRECTORY."""

import os
from pathlib import Path

from dev.directory_store import DirectoryMediaStore
from dev.file_mailer import FileMailer
from spalla.context import AppContext, create_context
from spalla.database import parse_database_url
from spalla.settings import Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = "postgresql:///spalla_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_data_directory() -> Path:
    """A relative DEV_DATA_DIRECTORY starts at the repository root, for every command alike."""
    return REPOSITORY_DIRECTORY / (os.environ.get("DEV_DATA_DIRECTORY") or "artifacts/dev")


def create_dev_settings(database_url: str, data_directory: Path) -> Settings:
    staging_directory = data_directory / "staging"
    staging_directory.mkdir(parents=True, exist_ok=True)
    broker_url = parse_database_url(database_url).render_as_string(hide_password=False)
    return Settings(
        database_url=database_url,
        broker_url=f"sqla+{broker_url}",
        token_signing_key="development-only-token-signing-key",
        code_lookup_key="development-only-code-lookup-key",
        staging_directory=staging_directory,
        support_email="support@example.com",
    )


def create_dev_context() -> AppContext:
    data_directory = get_data_directory()
    return create_context(
        create_dev_settings(get_database_url(), data_directory),
        DirectoryMediaStore(data_directory / "media"),
        FileMailer(data_directory / "mail"),
    )
