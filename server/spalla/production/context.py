import sys

from pydantic import ValidationError

from spalla.context import AppContext, create_context
from spalla.errors import describe_validation_errors
from spalla.mail.smtp import SmtpMailer
from spalla.media.s3 import S3MediaStore
from spalla.production.settings import ProductionSettings


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        errors = [
            {**item, "loc": [str(part).upper() for part in item["loc"]]} for item in error.errors()
        ]
        sys.exit(f"Invalid settings: {describe_validation_errors(errors)}")


def create_production_context() -> AppContext:
    settings = load_production_settings()
    media_store = S3MediaStore(
        bucket=settings.s3_bucket,
        region=settings.s3_region,
        access_key_id=settings.s3_access_key_id,
        secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        endpoint_url=settings.s3_endpoint_url,
    )
    mailer = SmtpMailer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        username=settings.smtp_username,
        password=settings.smtp_password,
        sender=settings.mail_sender,
        reply_to=settings.support_email,
    )
    return create_context(settings, media_store, mailer)
