from datetime import timedelta
from uuid import UUID

from spalla.context import AppContext
from spalla.jobs import Task
from spalla.uploads.reconciliation import reconcile_uploads
from spalla.uploads.service import VERIFY_TASK
from spalla.uploads.verification import verify_upload


def run_verification(context: AppContext, upload_id: str) -> None:
    verify_upload(context, UUID(upload_id))


TASKS = [
    Task(VERIFY_TASK, run_verification, time_limit=timedelta(minutes=10)),
    Task("uploads.reconcile", reconcile_uploads, interval=timedelta(minutes=1)),
]
