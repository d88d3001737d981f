"""The producer side of background jobs."""

import logging
from functools import cached_property
from typing import TYPE_CHECKING, Protocol

if TYPE_CHECKING:
    from celery import Celery

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    def enqueue(self, task_name: str, *args: str) -> None:
        """Request a run of a task. Delivery is best effort: reconciliation repeats lost jobs."""


class CeleryJobQueue:
    def __init__(self, broker_url: str) -> None:
        self._broker_url = broker_url

    @cached_property
    def _celery(self) -> "Celery":
        # Imported on first use, to keep it off the CLI's start-up path.
        from celery import Celery

        celery = Celery(broker=self._broker_url, set_as_current=False)
        celery.conf.update(task_publish_retry=False, broker_transport_options={"max_retries": 0})
        return celery

    def enqueue(self, task_name: str, *args: str) -> None:
        try:
            self._celery.send_task(task_name, args)
        except Exception:
            # The exception types depend on the broker, and the job's row is already committed.
            logger.exception("Could not enqueue job", extra={"task_name": task_name})
