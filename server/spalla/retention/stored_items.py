"""What the server holds for an order, and until when."""

from collections.abc import Iterator
from datetime import UTC
from uuid import UUID

from sqlalchemy.orm import Session

from spalla.context import AppContext
from spalla.meshes.service import find_stored_mesh
from spalla.orders.models import Order
from spalla.orders.service import lock_order
from spalla.retention.schemas import DeletionRule, StoredItem, StoredItemKind, StoredItems
from spalla.retention.service import needs_videos
from spalla.uploads.models import ScanState, Upload
from spalla.uploads.scans import find_scan
from spalla.uploads.service import get_staged_upload


def list_stored_items(context: AppContext, order_id: UUID) -> StoredItems:
    with context.begin() as session:
        order = lock_order(session, order_id)
        items = list(_describe_items(context, session, order))
    return StoredItems(items=items, deletion_requires_rescan=needs_videos(order))


def _describe_items(context: AppContext, session: Session, order: Order) -> Iterator[StoredItem]:
    rule = DeletionRule.AFTER_DELIVERY if order.delivered_at else DeletionRule.AFTER_SCAN
    if scan := find_scan(session, order.id, ScanState.STORED):
        yield StoredItem(
            kind=StoredItemKind.VIDEOS,
            file_count=len(scan.active_uploads),
            size_bytes=sum(_get_size_bytes(context, upload) for upload in scan.active_uploads),
            delete_by=order.video_delete_by,
            rule=rule,
        )
    scan = find_scan(session, order.id, ScanState.INCOMPLETE)
    if scan and scan.expires_at and scan.active_uploads:
        yield StoredItem(
            kind=StoredItemKind.UNFINISHED_UPLOAD,
            file_count=len(scan.active_uploads),
            size_bytes=sum(_get_size_bytes(context, upload) for upload in scan.active_uploads),
            delete_by=scan.expires_at.astimezone(UTC).date(),
            rule=DeletionRule.UNFINISHED_UPLOAD,
        )
    if mesh := find_stored_mesh(session, order.id):
        yield StoredItem(
            kind=StoredItemKind.MESH,
            file_count=1,
            size_bytes=mesh.size_bytes,
            delete_by=order.video_delete_by,
            rule=rule,
        )


def _get_size_bytes(context: AppContext, upload: Upload) -> int:
    if upload.stored_size_bytes is not None:
        return upload.stored_size_bytes
    try:
        return get_staged_upload(context, upload.id).data_path.stat().st_size
    except FileNotFoundError:
        return 0
