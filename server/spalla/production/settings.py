"""Production settings. No secret has a default, and every remote connection needs TLS."""

import re
from ipaddress import ip_address, ip_network
from typing import Annotated, Self
from urllib.parse import parse_qs, urlsplit

from pydantic import AfterValidator, EmailStr, Field, SecretStr, field_validator, model_validator
from pydantic_settings import NoDecode

from spalla.mail.smtp import SmtpSecurity
from spalla.settings import Settings

MIN_KEY_LENGTH = 32
MIN_KEY_DISTINCT_CHARACTERS = 10

_PLACEHOLDER = re.compile(
    r"change[-_ ]?(me|this)|replace[-_ ]?me|placeholder|example|development|insecure"
    r"|your[-_ ]|^(secret|password|todo|x+|<.*>)$",
    re.IGNORECASE,
)
_POSTGRESQL_TLS_MODES = {"require", "verify-ca", "verify-full"}


def _reject_placeholder(secret: SecretStr) -> SecretStr:
    if _PLACEHOLDER.search(secret.get_secret_value()):
        raise ValueError("must not be a placeholder")
    return secret


def _require_strong_key(key: SecretStr) -> SecretStr:
    value = key.get_secret_value()
    if len(value) < MIN_KEY_LENGTH or len(set(value)) < MIN_KEY_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_KEY_LENGTH} random characters (openssl rand -hex 32)"
        )
    return key


def _is_local(host: str | None) -> bool:
    """Return whether `host` is a loopback address or a Unix socket."""
    if not host or host == "localhost" or host.startswith("/"):
        return True
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return False


Secret = Annotated[SecretStr, AfterValidator(_reject_placeholder)]
Key = Annotated[Secret, AfterValidator(_require_strong_key)]
Required = Annotated[str, Field(min_length=1)]


class ProductionSettings(Settings):
    token_signing_key: Key
    code_lookup_key: Key
    support_email: EmailStr
    trusted_proxies: Annotated[list[str], NoDecode]

    s3_bucket: Required
    s3_region: Required
    s3_access_key_id: Required
    s3_secret_access_key: Annotated[Secret, Field(min_length=1)]
    s3_endpoint_url: str | None = None

    smtp_host: Required
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str = ""
    smtp_password: Secret = SecretStr("")
    mail_sender: EmailStr

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def parse_trusted_proxies(cls, text: str) -> list[str]:
        networks = [ip_network(item.strip()) for item in text.split(",")]
        if any(network.prefixlen == 0 for network in networks):
            raise ValueError("must not trust every address")
        return [str(network) for network in networks]

    @field_validator("database_url")
    @classmethod
    def require_database_tls(cls, url: SecretStr) -> SecretStr:
        parts = urlsplit(url.get_secret_value())
        if not parts.scheme.startswith("postgres"):
            raise ValueError("must be a postgresql:// URL")
        query = parse_qs(parts.query)
        hosts = [parts.hostname, *query.get("host", []), *query.get("hostaddr", [])]
        uses_tls = query.get("sslmode", [""])[-1] in _POSTGRESQL_TLS_MODES
        if not uses_tls and not all(_is_local(host) for host in hosts):
            raise ValueError("must set sslmode=verify-full, verify-ca or require for a remote host")
        return url

    @field_validator("broker_url")
    @classmethod
    def require_broker_tls(cls, url: SecretStr) -> SecretStr:
        parts = urlsplit(url.get_secret_value())
        if parts.scheme not in {"redis", "rediss", "amqp", "amqps"}:
            raise ValueError("must be a Redis or RabbitMQ URL")
        if parts.scheme in {"redis", "amqp"} and not _is_local(parts.hostname):
            raise ValueError("must use rediss:// or amqps:// for a remote host")
        return url

    @field_validator("s3_endpoint_url")
    @classmethod
    def require_s3_tls(cls, url: str | None) -> str | None:
        if not url:
            return None
        parts = urlsplit(url)
        if parts.scheme != "https" and not (parts.scheme == "http" and _is_local(parts.hostname)):
            raise ValueError("must use https:// for a remote host")
        return url

    @model_validator(mode="after")
    def check_related_settings(self) -> Self:
        if self.token_signing_key == self.code_lookup_key:
            raise ValueError("TOKEN_SIGNING_KEY and CODE_LOOKUP_KEY must differ")
        if self.smtp_security == "none" and not _is_local(self.smtp_host):
            raise ValueError("SMTP_SECURITY must be starttls or tls for a remote SMTP_HOST")
        if self.smtp_username and not self.smtp_password.get_secret_value():
            raise ValueError("SMTP_PASSWORD is required when SMTP_USERNAME is set")
        if not self.staging_directory.is_absolute() or not self.staging_directory.is_dir():
            raise ValueError("STAGING_DIRECTORY must be the absolute path of an existing directory")
        return self
