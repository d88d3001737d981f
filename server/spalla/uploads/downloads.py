"""The stored scan as staff get it: a manifest and two audited video downloads."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy.orm import Session

from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.orders.service import lock_order
from spalla.uploads.models import ScanSession, ScanState, Upload, VideoDownload
from spalla.uploads.scans import find_scan
from spalla.uploads.schemas import BoardGeometry, Consent, ScanManifest, ScanVideo


def read_manifest(context: AppContext, order_id: UUID) -> ScanManifest:
    with context.begin() as session:
        order = lock_order(session, order_id)
        scan = _get_stored_scan(session, order_id)
        return ScanManifest(
            order_id=order.id,
            order_reference=order.order_reference,
            instrument=order.instrument,
            size=order.size,
            session_id=scan.client_session_id,
            scanned_at=order.scanned_at,
            video_delete_by=order.video_delete_by,
            consent=Consent(
                subject=scan.consent_subject,
                confirmed=scan.consent_confirmed,
                confirmed_at=scan.consent_confirmed_at,
            ),
            board=BoardGeometry(),
            videos=[_describe_video(upload) for upload in scan.active_uploads],
        )


def open_video(
    context: AppContext, order_id: UUID, video_id: UUID, staff_name: str
) -> tuple[Upload, Iterator[bytes]]:
    """Record the download, and return the video with its content."""
    with context.begin() as session:
        object_key = _get_stored_upload(session, order_id, video_id).object_key
    # Opened first, so that an outage of the store records no copy.
    chunks = context.media_store.read_chunks(object_key)
    with context.begin() as session:
        # Under the lock, a deletion either waits for this copy's erasure or prevents the copy.
        lock_order(session, order_id)
        upload = _get_stored_upload(session, order_id, video_id)
        session.add(VideoDownload(upload=upload, downloaded_by=staff_name))
    return upload, chunks


def _get_stored_scan(session: Session, order_id: UUID) -> ScanSession:
    scan = find_scan(session, order_id, ScanState.STORED)
    if scan is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"Order {order_id} has no stored scan.")
    return scan


def _get_stored_upload(session: Session, order_id: UUID, video_id: UUID) -> Upload:
    for upload in _get_stored_scan(session, order_id).active_uploads:
        if upload.id == video_id:
            return upload
    message = f"Video {video_id} is not in the stored scan. A new scan may have replaced it."
    raise DomainError(ErrorCode.NOT_FOUND, message)


def _describe_video(upload: Upload) -> ScanVideo:
    return ScanVideo(
        id=upload.id,
        pass_number=upload.pass_number,
        file_name=upload.file_name,
        url=f"/staff/orders/{upload.scan.order_id}/scan/videos/{upload.id}",
        size_bytes=upload.stored_size_bytes,
        sha256=upload.stored_sha256,
        duration_s=upload.measured_duration_s,
        measured_coverage_pct=upload.measured_coverage_pct,
        analysed_frame_count=upload.analysed_frame_count,
        reported_coverage_pct=upload.reported_coverage_pct,
    )
