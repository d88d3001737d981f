"""These tests only parse settings; none of them opens a connection."""

import os
from unittest.mock import patch

import pytest

from spalla.production.context import load_production_settings


def load_settings(variables):
    with patch.dict(os.environ, variables, clear=True):
        return load_production_settings()


def get_refusal(variables):
    with pytest.raises(SystemExit) as refusal:
        load_settings(variables)
    return str(refusal.value)


def test_every_missing_variable_is_named(production_variables):
    refusal = get_refusal({})

    assert [name for name in production_variables if f"{name}: Field required" not in refusal] == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SIGNING_KEY", ""),
        ("TOKEN_SIGNING_KEY", "0123456789abcdef"),
        ("TOKEN_SIGNING_KEY", "ab" * 32),
        ("TOKEN_SIGNING_KEY", "please-change-me-0123456789-abcdefghij"),
        ("TOKEN_SIGNING_KEY", "development-only-token-signing-key"),
        ("CODE_LOOKUP_KEY", "development-only-code-lookup-key"),
        ("S3_SECRET_ACCESS_KEY", ""),
        ("S3_SECRET_ACCESS_KEY", "<secret key>"),
        ("SMTP_PASSWORD", "changeme"),
        ("SMTP_USERNAME", "user-without-password"),
        ("DATABASE_URL", "postgresql://db.invalid/spalla"),
        ("DATABASE_URL", "postgresql://db.invalid/spalla?sslmode=prefer"),
        ("DATABASE_URL", "postgresql:///spalla?host=db.invalid"),
        ("DATABASE_URL", "sqlite:///spalla.db"),
        ("BROKER_URL", "redis://broker.invalid/0"),
        ("BROKER_URL", "amqp://broker.invalid/"),
        ("BROKER_URL", "sqla+postgresql:///spalla"),
        ("S3_ENDPOINT_URL", "http://s3.invalid"),
        ("S3_ENDPOINT_URL", "http://127.0.0.1.invalid"),
        ("TRUSTED_PROXIES", "*"),
        ("TRUSTED_PROXIES", "0.0.0.0/0"),
        ("TRUSTED_PROXIES", ""),
        ("STAGING_DIRECTORY", "."),
        ("MAIL_SENDER", "orders"),
        ("MAIL_SENDER", "orders@spalla.local"),
    ],
)
def test_unsafe_value_is_refused_by_name(production_variables, name, value):
    assert name in get_refusal({**production_variables, name: value})


def test_remote_smtp_needs_tls(production_variables):
    variables = {**production_variables, "SMTP_HOST": "mail.invalid", "SMTP_SECURITY": "none"}

    assert "SMTP_SECURITY" in get_refusal(variables)


def test_keys_must_differ(production_variables):
    production_variables["CODE_LOOKUP_KEY"] = production_variables["TOKEN_SIGNING_KEY"]

    assert "must differ" in get_refusal(production_variables)


def test_refusal_does_not_show_the_value(production_variables):
    production_variables["DATABASE_URL"] = "postgresql://spalla:hunter2@db.invalid/spalla"

    assert "hunter2" not in get_refusal(production_variables)


def test_remote_services_with_tls_are_accepted(production_variables):
    remote_variables = {
        "DATABASE_URL": "postgres://spalla@db.invalid/spalla?sslmode=verify-full",
        "BROKER_URL": "rediss://broker.invalid/0",
        "S3_ENDPOINT_URL": "https://s3.invalid",
        "SMTP_HOST": "mail.invalid",
        "TRUSTED_PROXIES": "192.0.2.0/24, ::1",
    }

    settings = load_settings({**production_variables, **remote_variables})

    assert settings.trusted_proxies == ["192.0.2.0/24", "::1/128"]
