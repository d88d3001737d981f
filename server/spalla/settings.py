"""Settings that every environment has. Each is read from the variable of the same name."""

from pathlib import Path

from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: PositiveInt = 10
    broker_url: SecretStr
    token_signing_key: SecretStr
    code_lookup_key: SecretStr
    staging_directory: Path
    support_email: str
    address_failure_limit: PositiveInt = 100
