"""Carries a deletion from Requested to Completed."""

import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from spalla.batches import iterate_ids
from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.media.store import MediaStoreError
from spalla.meshes.service import purge_discarded_meshes
from spalla.orders.notifications import notify_order_changed
from spalla.orders.service import lock_order
from spalla.retention.models import Deletion, DeletionCause, DeletionStatus
from spalla.uploads.cleanup import purge_discarded_uploads
from spalla.uploads.models import ScanSession, Upload, VideoDownload

logger = logging.getLogger(__name__)

PURGE_TASK = "retention.purge"


def enqueue_purge(context: AppContext, deletion_id: UUID) -> None:
    context.job_queue.enqueue(PURGE_TASK, str(deletion_id))


def enqueue_unfinished_purges(context: AppContext) -> None:
    for deletion_id in iterate_ids(context, select(Deletion.id).filter_by(purged_at=None)):
        enqueue_purge(context, deletion_id)


def purge_deletion(context: AppContext, deletion_id: UUID) -> None:
    """Erase the order's discarded media, and record the outcome."""
    with context.begin() as session:
        order_id = session.get_one(Deletion, deletion_id).order_id
    failure = None
    try:
        is_purged = purge_discarded_uploads(context, order_id)
        with context.begin() as session:
            purge_discarded_meshes(session, context.media_store, order_id)
        if not is_purged:
            return
    except (MediaStoreError, OSError) as error:
        logger.exception("A deletion failed", extra={"deletion_id": str(deletion_id)})
        failure = str(error)
    _record_outcome(context, order_id, deletion_id, failure)


def purge_unused_uploads(context: AppContext, order_id: UUID) -> None:
    """Erase superseded, rejected and expired uploads. A failure becomes a listed deletion."""
    try:
        purge_discarded_uploads(context, order_id)
    except (MediaStoreError, OSError) as error:
        logger.exception("A cleanup failed", extra={"order_id": str(order_id)})
        _record_failed_cleanup(context, order_id, str(error))


def complete_deletions(session: Session, order_id: UUID) -> None:
    """Complete the locked order's purged deletions that wait for no staff copy."""
    purged = select(Deletion).where(
        Deletion.order_id == order_id,
        Deletion.purged_at.is_not(None),
        Deletion.completed_at.is_(None),
    )
    for deletion in session.scalars(purged).all():
        if not _has_unerased_copy(session, deletion):
            deletion.status = DeletionStatus.COMPLETED
            deletion.completed_at = get_current_time()
    notify_order_changed(session, order_id)


def _record_outcome(
    context: AppContext, order_id: UUID, deletion_id: UUID, failure: str | None
) -> None:
    with context.begin() as session:
        lock_order(session, order_id)
        deletion = session.get_one(Deletion, deletion_id)
        if deletion.purged_at is not None:
            return
        if failure is None:
            deletion.status = DeletionStatus.REQUESTED
            deletion.purged_at = get_current_time()
        else:
            deletion.status = DeletionStatus.FAILED
            deletion.failure_count += 1
            deletion.last_error = failure
        complete_deletions(session, order_id)


def _record_failed_cleanup(context: AppContext, order_id: UUID, failure: str) -> None:
    """An unfinished deletion of the order already covers these uploads and reports failures."""
    unfinished = select(Deletion.id).filter_by(order_id=order_id, purged_at=None)
    with context.begin() as session:
        order = lock_order(session, order_id)
        if session.scalar(unfinished.limit(1)) is None:
            deletion = Deletion(
                order=order,
                cause=DeletionCause.CLEANUP,
                status=DeletionStatus.FAILED,
                failure_count=1,
                last_error=failure,
            )
            session.add(deletion)


def _has_unerased_copy(session: Session, deletion: Deletion) -> bool:
    """Copies of a later scan do not hold a deletion back."""
    copies = (
        select(VideoDownload.id)
        .join(Upload)
        .join(ScanSession)
        .where(
            ScanSession.order_id == deletion.order_id,
            Upload.discarded_at <= deletion.requested_at,
            VideoDownload.erasure_confirmed_at.is_(None),
        )
    )
    return session.scalar(copies.limit(1)) is not None
