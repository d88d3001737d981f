import secrets
from pathlib import Path

from tests.processes import find_free_port


def create_production_variables(staging_directory: Path) -> dict[str, str]:
    """Return the required production settings, with every service on loopback."""
    return {
        "DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/spalla",
        "BROKER_URL": f"redis://127.0.0.1:{find_free_port()}/0",
        "TOKEN_SIGNING_KEY": secrets.token_hex(32),
        "CODE_LOOKUP_KEY": secrets.token_hex(32),
        "STAGING_DIRECTORY": str(staging_directory),
        "SUPPORT_EMAIL": "support@example.com",
        "TRUSTED_PROXIES": "127.0.0.1",
        "S3_BUCKET": "media",
        "S3_REGION": "us-east-1",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": secrets.token_hex(20),
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": "orders@example.com",
    }
