"""Starts uploads and reports their progress."""

import errno
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.orders.models import Order
from spalla.orders.service import lock_order, require_active
from spalla.uploads import scans
from spalla.uploads.models import ConsentSubject, ScanSession, ScanState, Upload, UploadStatus
from spalla.uploads.schemas import UploadCreation
from spalla.uploads.staging import StagedUpload

logger = logging.getLogger(__name__)

MAX_VIDEO_BYTES = 1024**3
INCOMPLETE_SCAN_LIFETIME = timedelta(days=7)
VERIFY_TASK = "uploads.verify"
PURGE_TASK = "uploads.purge"


@dataclass(frozen=True)
class UploadProgress:
    status: UploadStatus
    offset: int


def get_staged_upload(context: AppContext, upload_id: UUID) -> StagedUpload:
    return StagedUpload(context.settings.staging_directory, upload_id)


@contextmanager
def translate_disk_full() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("The staging directory is full")
        raise DomainError(ErrorCode.STORAGE_FULL, "Server storage is full. Retry later.") from None


def start_upload(context: AppContext, order_id: UUID, creation: UploadCreation) -> Upload:
    """Return the upload of this session, pass and content, creating it if necessary."""
    _check_creation(creation)
    with context.begin() as session, translate_disk_full():
        order = lock_order(session, order_id)
        scan = session.scalar(
            select(ScanSession).filter_by(order_id=order_id, client_session_id=creation.session_id)
        )
        _require_open_scan(order, scan)
        upload = _find_matching_upload(scan, creation) if scan else None
        upload = upload or _add_upload(session, order, scan, creation)
        if upload.status is UploadStatus.RECEIVING:
            get_staged_upload(context, upload.id).create_files()
        needs_purge = bool(scans.list_uploads_to_purge(session, order_id))
    if needs_purge:
        context.job_queue.enqueue(PURGE_TASK, str(order_id))
    return upload


def get_upload(context: AppContext, order: Order, upload_id: UUID) -> Upload:
    """Return an upload that the phone may still use, or raise the reason why it may not."""
    with context.begin() as session:
        upload = session.get(Upload, upload_id)
    if upload is None or upload.scan.order_id != order.id:
        raise DomainError(ErrorCode.NOT_FOUND, f"Upload {upload_id} does not exist.")
    _require_open_scan(order, upload.scan)
    if upload.discarded_at is not None and upload.status is not UploadStatus.REJECTED:
        raise _create_expired_error(upload)
    return upload


def sync_progress(context: AppContext, upload: Upload) -> UploadProgress:
    """Make the received bytes durable, and hand the upload to the worker if it is complete.

    Every request does this, since the one that wrote the last byte may have been killed.
    """
    if upload.status is not UploadStatus.RECEIVING:
        return UploadProgress(upload.status, upload.bytes_total)
    try:
        with translate_disk_full():
            offset = get_staged_upload(context, upload.id).sync_offset()
    except FileNotFoundError:
        raise _create_expired_error(upload) from None
    if offset < upload.bytes_total:
        return UploadProgress(UploadStatus.RECEIVING, offset)
    with context.begin() as session:
        session.execute(
            update(Upload)
            .filter_by(id=upload.id, status=UploadStatus.RECEIVING)
            .values(status=UploadStatus.VERIFYING)
        )
    context.job_queue.enqueue(VERIFY_TASK, str(upload.id))
    return UploadProgress(UploadStatus.VERIFYING, offset)


def _check_creation(creation: UploadCreation) -> None:
    if creation.bytes_total > MAX_VIDEO_BYTES:
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, "The video exceeds the limit of 1 GB.")
    if creation.consent.subject is not ConsentSubject.SELF and not creation.consent.confirmed:
        message = f"consent.confirmed must be true for subject {creation.consent.subject}."
        raise DomainError(ErrorCode.CONSENT_REQUIRED, message)


def _require_open_scan(order: Order, scan: ScanSession | None) -> None:
    """The stored session stays readable in any status, so that a lost reply can be repeated."""
    require_active(order)
    state = scan.state if scan else ScanState.INCOMPLETE
    if state not in (ScanState.STORED, ScanState.DELETED):
        _require_before_processing(order)
    if state in (ScanState.SUPERSEDED, ScanState.DELETED):
        raise DomainError(ErrorCode.SESSION_GONE, f"The scan session is {state}.")


def _require_before_processing(order: Order) -> None:
    if scans.has_processing_started(order):
        message = f"Order {order.id} has status {order.status} and accepts no new scan."
        raise DomainError(ErrorCode.PROCESSING_STARTED, message)


def _find_matching_upload(scan: ScanSession, creation: UploadCreation) -> Upload | None:
    expected = (creation.pass_number, creation.sha256, creation.bytes_total)
    for upload in scan.active_uploads:
        if (upload.pass_number, upload.sha256, upload.bytes_total) == expected:
            return upload
    return None


def _add_upload(
    session: Session, order: Order, scan: ScanSession | None, creation: UploadCreation
) -> Upload:
    _require_before_processing(order)
    if scan is None:
        scans.supersede_scan(session, order.id, ScanState.INCOMPLETE)
        scan = ScanSession(
            order_id=order.id, client_session_id=creation.session_id, state=ScanState.INCOMPLETE
        )
    elif scan.state is ScanState.STORED:
        raise DomainError(ErrorCode.SESSION_GONE, "The scan session is stored with other content.")
    for previous_upload in scan.active_uploads:
        if previous_upload.pass_number == creation.pass_number:
            previous_upload.discarded_at = get_current_time()
    scan.consent_subject = creation.consent.subject
    scan.consent_confirmed = creation.consent.confirmed
    scan.consent_confirmed_at = creation.consent.confirmed_at
    scan.expires_at = get_current_time() + INCOMPLETE_SCAN_LIFETIME
    upload = Upload(
        scan=scan,
        pass_number=creation.pass_number,
        bytes_total=creation.bytes_total,
        sha256=creation.sha256,
        reported_duration_s=creation.duration_s,
        reported_coverage_pct=creation.board_coverage_pct,
    )
    session.add(upload)
    scans.mark_scanned(order)
    session.flush()
    return upload


def _create_expired_error(upload: Upload) -> DomainError:
    return DomainError(ErrorCode.UPLOAD_EXPIRED, f"Upload {upload.id} expired. Start it again.")
