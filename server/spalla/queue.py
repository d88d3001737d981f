"""The broker connection, and the producer side of background jobs."""

import logging
import ssl
from functools import cached_property
from typing import TYPE_CHECKING, Protocol
from urllib.parse import urlsplit

if TYPE_CHECKING:
    from celery import Celery

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_S = 5


def create_celery(broker_url: str) -> "Celery":
    # Imported on first use, to keep it off the CLI's start-up path.
    from celery import Celery

    celery = Celery("spalla", broker=broker_url, set_as_current=False)
    url = urlsplit(broker_url)
    # Celery does not verify a broker's certificate unless told to.
    celery.conf.broker_use_ssl = {
        "rediss": {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True},
        "amqps": {"cert_reqs": ssl.CERT_REQUIRED, "server_hostname": url.hostname},
    }.get(url.scheme, False)
    if url.scheme.startswith("redis"):
        celery.conf.broker_transport_options = {
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "socket_timeout": BROKER_TIMEOUT_S,
        }
    return celery


class JobQueue(Protocol):
    def enqueue(self, task_name: str, *args: str) -> None:
        """Request a run of a task. Delivery is best effort: reconciliation repeats lost jobs."""


class CeleryJobQueue:
    def __init__(self, broker_url: str) -> None:
        self._broker_url = broker_url

    @cached_property
    def _celery(self) -> "Celery":
        celery = create_celery(self._broker_url)
        # A request must not wait for a broker that is down.
        celery.conf.broker_transport_options = {
            **celery.conf.broker_transport_options,
            "max_retries": 0,
        }
        celery.conf.task_publish_retry_policy = {"max_retries": 1, "interval_start": 0}
        return celery

    def enqueue(self, task_name: str, *args: str) -> None:
        try:
            self._celery.send_task(task_name, args)
        except Exception:
            # The exception types depend on the broker, and the job's row is already committed.
            logger.exception("Could not enqueue job", extra={"task_name": task_name})
