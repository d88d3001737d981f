"""Erases the bytes of discarded uploads."""

from uuid import UUID

from sqlalchemy import update

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.uploads.models import Upload
from spalla.uploads.scans import list_uploads_to_purge
from spalla.uploads.service import get_staged_upload


def purge_discarded_uploads(context: AppContext, order_id: UUID) -> bool:
    """Remove staged files and stored objects. Return whether nothing discarded remains.

    An upload under verification is left for later, since the worker may yet store it.
    """
    with context.begin() as session:
        uploads = list_uploads_to_purge(session, order_id)
    idle_uploads = [
        upload
        for upload in uploads
        if not get_staged_upload(context, upload.id).is_under_verification()
    ]
    # Staged files go first, so that they go even while the media store is down.
    for upload in idle_uploads:
        get_staged_upload(context, upload.id).remove_files()
    for upload in idle_uploads:
        context.media_store.delete_prefix(upload.object_key)
        with context.begin() as session:
            session.execute(
                update(Upload).filter_by(id=upload.id).values(purged_at=get_current_time())
            )
    return len(idle_uploads) == len(uploads)
