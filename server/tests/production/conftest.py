import secrets

import pytest


@pytest.fixture
def production_variables(tmp_path):
    """Valid production settings, with every service on loopback."""
    return {
        "DATABASE_URL": "postgresql://127.0.0.1/spalla",
        "BROKER_URL": "redis://127.0.0.1/0",
        "TOKEN_SIGNING_KEY": secrets.token_hex(32),
        "CODE_LOOKUP_KEY": secrets.token_hex(32),
        "STAGING_DIRECTORY": str(tmp_path),
        "SUPPORT_EMAIL": "support@example.com",
        "TRUSTED_PROXIES": "127.0.0.1",
        "S3_BUCKET": "media",
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": secrets.token_hex(20),
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": "orders@example.com",
    }
