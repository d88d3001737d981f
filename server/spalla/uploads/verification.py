"""The worker's job for a complete upload: verify it, store it, and complete its session."""

from contextlib import suppress
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import update

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.media.store import MediaStoreError
from spalla.orders.service import lock_order
from spalla.uploads import scans
from spalla.uploads.cleanup import purge_discarded_uploads
from spalla.uploads.models import Upload, UploadStatus
from spalla.uploads.rejection import RejectionReason, VideoRejectedError
from spalla.uploads.service import get_staged_upload
from spalla.uploads.staging import VerificationRunningError

if TYPE_CHECKING:
    from spalla.uploads.video import VerifiedVideo

# A file that crashes the decoder would otherwise keep the phone waiting until it expires.
MAX_UNFINISHED_ATTEMPT_COUNT = 5


def verify_upload(context: AppContext, upload_id: UUID) -> None:
    """Safe to repeat and to run twice at once. After a failure, reconciliation runs it again."""
    staged = get_staged_upload(context, upload_id)
    if not staged.data_path.exists():
        _discard_lost_upload(context, _load_upload(context, upload_id))
        return
    with suppress(VerificationRunningError):
        with staged.hold_verification_lock():
            # Read under the lock: a purge that found it free has already discarded the row.
            upload = _load_upload(context, upload_id)
            if not _awaits_verification(upload):
                return
            _record_result(context, upload, _store_video(context, upload))
        staged.remove_files()
        purge_discarded_uploads(context, upload.scan.order_id)


def _load_upload(context: AppContext, upload_id: UUID) -> Upload:
    with context.begin() as session:
        return session.get_one(Upload, upload_id)


def _awaits_verification(upload: Upload) -> bool:
    return upload.status is UploadStatus.VERIFYING and upload.discarded_at is None


def _store_video(context: AppContext, upload: Upload) -> "VerifiedVideo | RejectionReason":
    from spalla.uploads.video import verify_video

    if upload.unfinished_attempt_count >= MAX_UNFINISHED_ATTEMPT_COUNT:
        return RejectionReason.DAMAGED
    # Clears what a killed attempt left, and fails before the CPU work if the store is down.
    context.media_store.delete_prefix(upload.object_key)
    staged = get_staged_upload(context, upload.id)
    _set_attempt_count(context, upload, upload.unfinished_attempt_count + 1)
    try:
        video = verify_video(staged.data_path, staged.stripped_path, upload.sha256)
        context.media_store.put_file(upload.object_key, staged.stripped_path)
    except VideoRejectedError as error:
        return error.reason
    except (OSError, MediaStoreError):
        # An outage says nothing about the file.
        _set_attempt_count(context, upload, upload.unfinished_attempt_count)
        raise
    finally:
        staged.stripped_path.unlink(missing_ok=True)
    return video


def _set_attempt_count(context: AppContext, upload: Upload, count: int) -> None:
    with context.begin() as session:
        session.execute(
            update(Upload).filter_by(id=upload.id).values(unfinished_attempt_count=count)
        )


def _record_result(
    context: AppContext, upload: Upload, result: "VerifiedVideo | RejectionReason"
) -> None:
    with context.begin() as session:
        order = lock_order(session, upload.scan.order_id)
        upload = session.get_one(Upload, upload.id)
        if not _awaits_verification(upload):
            return
        if scans.has_processing_started(order):
            scans.discard_uploads(upload.scan)
        elif isinstance(result, RejectionReason):
            upload.status = UploadStatus.REJECTED
            upload.rejection_reason = result
            upload.discarded_at = get_current_time()
        else:
            upload.status = UploadStatus.STORED
            upload.stored_size_bytes = result.size_bytes
            upload.stored_sha256 = result.sha256
            upload.measured_duration_s = result.duration_s
            upload.measured_coverage_pct = result.coverage.percentage
            upload.analysed_frame_count = result.coverage.analysed_frame_count
            scans.complete_scan_if_stored(session, order, upload.scan)


def _discard_lost_upload(context: AppContext, upload: Upload) -> None:
    """Expire an upload whose staged file is missing, so that the phone sends it again."""
    with context.begin() as session:
        lock_order(session, upload.scan.order_id)
        upload = session.get_one(Upload, upload.id)
        if _awaits_verification(upload):
            upload.discarded_at = get_current_time()
