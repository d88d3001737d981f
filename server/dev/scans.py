"""Stores a scan for a seeded order, through the same services as the phone and the worker."""

import shutil
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.uploads import service
from spalla.uploads.models import ConsentSubject
from spalla.uploads.schemas import Consent, UploadCreation
from spalla.uploads.verification import verify_upload
from spalla.uploads.video import MIN_DURATION_S, compute_sha256


def store_scan(context: AppContext, order_id: UUID, video_paths: Sequence[Path]) -> None:
    """Take an Unlocked order to Uploaded, with one file for each pass."""
    session_id = str(uuid4())
    consent = Consent(subject=ConsentSubject.SELF, confirmed=True, confirmed_at=get_current_time())
    for pass_number, path in enumerate(video_paths, start=1):
        creation = UploadCreation(
            session_id=session_id,
            pass_number=pass_number,
            bytes_total=path.stat().st_size,
            sha256=compute_sha256(path),
            duration_s=MIN_DURATION_S,
            board_coverage_pct=100,
            consent=consent,
        )
        upload = service.start_upload(context, order_id, creation)
        shutil.copyfile(path, service.get_staged_upload(context, upload.id).data_path)
        service.sync_progress(context, upload)
        verify_upload(context, upload.id)
