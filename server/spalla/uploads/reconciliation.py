"""The periodic job that finishes whatever a crash, an outage or a lost message left undone."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import or_, select

from spalla.batches import iterate_ids
from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError
from spalla.orders.models import Order
from spalla.orders.service import lock_order
from spalla.orders.status import OrderStatus
from spalla.uploads import scans, service
from spalla.uploads.models import ScanSession, ScanState, Upload, UploadStatus
from spalla.uploads.staging import get_uploads_directory

# A staging directory is created just before its row is committed.
ORPHAN_GRACE_PERIOD = timedelta(hours=1)
CLOSED_STATUSES = [status for status in OrderStatus if status.is_at_least(OrderStatus.PROCESSING)]


def reconcile_uploads(context: AppContext) -> None:
    _discard_abandoned_uploads(context)
    _enqueue_purges(context)
    _enqueue_verifications(context)
    for directory in get_uploads_directory(context.settings.staging_directory).glob("*-*-*-*-*"):
        with suppress(FileNotFoundError):
            _remove_if_orphaned(context, directory)


def _discard_abandoned_uploads(context: AppContext) -> None:
    """Discard the uploads of incomplete sessions that expired, or that processing stopped.

    The sessions stay incomplete, so that the phone can restart them while uploads are accepted.
    """
    now = get_current_time()
    candidates = (
        select(Order.id)
        .join(ScanSession)
        .where(ScanSession.state == ScanState.INCOMPLETE, ScanSession.expires_at.is_not(None))
        .where(or_(ScanSession.expires_at <= now, Order.status.in_(CLOSED_STATUSES)))
    )
    for order_id in iterate_ids(context, candidates):
        with context.begin() as session:
            order = lock_order(session, order_id)
            scan = scans.find_scan(session, order_id, ScanState.INCOMPLETE)
            if scan is None or scan.expires_at is None:
                continue
            if scan.expires_at <= now or scans.has_processing_started(order):
                scans.discard_uploads(scan)


def _enqueue_purges(context: AppContext) -> None:
    statement = select(ScanSession.order_id).join(Upload).where(scans.AWAITS_PURGE)
    for order_id in iterate_ids(context, statement):
        context.job_queue.enqueue(service.PURGE_TASK, str(order_id))


def _enqueue_verifications(context: AppContext) -> None:
    unfinished = select(Upload.id).where(
        Upload.status != UploadStatus.STORED, Upload.discarded_at.is_(None)
    )
    for upload_id in iterate_ids(context, unfinished):
        with context.begin() as session:
            upload = session.get_one(Upload, upload_id)
        if upload.status is UploadStatus.VERIFYING:
            context.job_queue.enqueue(service.VERIFY_TASK, str(upload_id))
        else:
            # A missing staged file is reported to the phone on its next request.
            with suppress(DomainError):
                service.sync_progress(context, upload)


def _remove_if_orphaned(context: AppContext, directory: Path) -> None:
    upload_id = UUID(directory.name)
    with context.begin() as session:
        upload = session.get(Upload, upload_id)
    if upload is None:
        modified_at = datetime.fromtimestamp(directory.stat().st_mtime, UTC)
        is_orphaned = get_current_time() - modified_at > ORPHAN_GRACE_PERIOD
    else:
        # A purge finds no files while the staging directory's mount is absent.
        is_orphaned = upload.status is UploadStatus.STORED or upload.purged_at is not None
    if is_orphaned:
        service.get_staged_upload(context, upload_id).remove_files()
