from datetime import timedelta
from uuid import UUID

from spalla.context import AppContext
from spalla.jobs import Task
from spalla.retention.purge import (
    PURGE_TASK,
    enqueue_unfinished_purges,
    purge_deletion,
    purge_unused_uploads,
)
from spalla.retention.service import delete_due_media
from spalla.uploads.service import PURGE_TASK as UPLOAD_PURGE_TASK


def run_purge(context: AppContext, deletion_id: str) -> None:
    purge_deletion(context, UUID(deletion_id))


def run_upload_purge(context: AppContext, order_id: str) -> None:
    purge_unused_uploads(context, UUID(order_id))


TASKS = [
    Task(PURGE_TASK, run_purge),
    Task(UPLOAD_PURGE_TASK, run_upload_purge),
    Task("retention.delete_due_media", delete_due_media, interval=timedelta(minutes=1)),
    Task("retention.reconcile", enqueue_unfinished_purges, interval=timedelta(minutes=1)),
]
