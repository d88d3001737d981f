"""Gives a seeded order a stored scan. Verification is skipped, to keep seeding fast."""

from uuid import UUID, uuid4

from dev.context import REPOSITORY_DIRECTORY
from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.orders.service import lock_order
from spalla.uploads.models import ConsentSubject, ScanSession, ScanState, Upload, UploadStatus
from spalla.uploads.video import compute_sha256

CLIP_PATHS = [REPOSITORY_DIRECTORY / "dev/samples" / name for name in ("arc.mp4", "arc-back.mp4")]
CLIP_DURATION_S = 30
CLIP_COVERAGE_PCT = 100


def seed_stored_scan(context: AppContext, order_id: UUID) -> None:
    """Store the sample clips as the order's scan. Its status and dates stay as they are."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        order.stored_session_id = str(uuid4())
        scan = ScanSession(
            order_id=order_id,
            client_session_id=order.stored_session_id,
            state=ScanState.STORED,
            consent_subject=ConsentSubject.SELF,
            consent_confirmed=True,
            consent_confirmed_at=order.scanned_at or get_current_time(),
        )
        for pass_number, path in enumerate(CLIP_PATHS, start=1):
            size_bytes, sha256 = path.stat().st_size, compute_sha256(path)
            upload = Upload(
                id=uuid4(),
                scan=scan,
                pass_number=pass_number,
                status=UploadStatus.STORED,
                bytes_total=size_bytes,
                sha256=sha256,
                reported_duration_s=CLIP_DURATION_S,
                reported_coverage_pct=CLIP_COVERAGE_PCT,
                stored_size_bytes=size_bytes,
                stored_sha256=sha256,
                measured_duration_s=CLIP_DURATION_S,
                measured_coverage_pct=CLIP_COVERAGE_PCT,
                analysed_frame_count=CLIP_DURATION_S,
            )
            session.add(upload)
            context.media_store.put_file(upload.object_key, path)
