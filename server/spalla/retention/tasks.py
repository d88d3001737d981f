from datetime import timedelta
from uuid import UUID

from spalla.context import AppContext
from spalla.jobs import Task
from spalla.retention.purge import PURGE_TASK, enqueue_unfinished_purges, purge_deletion
from spalla.retention.service import delete_due_media


def run_purge(context: AppContext, deletion_id: str) -> None:
    purge_deletion(context, UUID(deletion_id))


TASKS = [
    Task(PURGE_TASK, run_purge),
    Task("retention.delete_due_media", delete_due_media, interval=timedelta(minutes=1)),
    Task("retention.reconcile", enqueue_unfinished_purges, interval=timedelta(minutes=1)),
]
