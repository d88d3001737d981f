"""The production Celery app: `celery -A spalla.production.worker worker`, and `... beat`."""

from logging.config import dictConfig

from celery.signals import setup_logging

from spalla.celery_app import create_celery_app
from spalla.production.context import create_production_context
from spalla.production.logs import LOG_CONFIG

celery = create_celery_app(create_production_context())


@setup_logging.connect
def configure_logging(**_: object) -> None:
    dictConfig(LOG_CONFIG)
