"""Starts deletions. Each discards its media at once, and leaves the bytes to the purge job."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from spalla.batches import iterate_ids
from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.meshes.models import Mesh
from spalla.meshes.service import discard_meshes, find_stored_mesh
from spalla.orders.emails import send_rescan_email
from spalla.orders.models import Order
from spalla.orders.notifications import notify_order_changed
from spalla.orders.service import change_status, lock_order
from spalla.orders.status import OrderStatus
from spalla.retention.models import Deletion, DeletionCause, DeletionStatus
from spalla.retention.purge import enqueue_purge
from spalla.retention.schemas import DeletionFilter, StaffDeletion
from spalla.uploads import scans
from spalla.uploads.models import ScanSession, ScanState

REQUEST_CAUSES = (DeletionCause.PLAYER_REQUEST, DeletionCause.STAFF_REQUEST)
STATUSES_NEEDING_VIDEOS = (OrderStatus.SCANNED, OrderStatus.UPLOADED, OrderStatus.PROCESSING)
SCAN_EXPIRED_REASON = "Your last scan reached its deletion date, so we deleted it."


def request_deletion(context: AppContext, order_id: UUID, cause: DeletionCause) -> Deletion:
    """Delete every session that exists now, and keep the mesh. A repeat returns the same row."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        deletion = _find_current_request(session, order_id)
        if deletion is None:
            for scan in scans.list_active_scans(session, order_id):
                scans.delete_scan(order, scan)
            _reset_if_unbuildable(session, order)
            deletion = _add_deletion(session, order, cause)
        elif deletion.status is DeletionStatus.FAILED:
            deletion.status = DeletionStatus.REQUESTED
    if deletion.purged_at is None:
        enqueue_purge(context, deletion.id)
    return deletion


def get_current_request(context: AppContext, order_id: UUID) -> Deletion:
    with context.begin() as session:
        deletion = _find_current_request(session, order_id)
    if deletion is None:
        raise DomainError(ErrorCode.NOT_FOUND, "No deletion request covers the current scan.")
    return deletion


def cancel_order(context: AppContext, order_id: UUID) -> Order:
    """Block uploads and placement, and delete all media. A repeat changes nothing."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        if order.cancelled_at is not None:
            return order
        order.cancelled_at = get_current_time()
        for scan in scans.list_active_scans(session, order_id):
            scans.delete_scan(order, scan)
        discard_meshes(session, order)
        deletion = _add_deletion(session, order, DeletionCause.CANCELLATION)
    enqueue_purge(context, deletion.id)
    return order


def delete_due_media(context: AppContext) -> None:
    """Delete everything whose date has begun in UTC, however long ago."""
    due_orders = select(Order.id).where(Order.video_delete_by <= get_current_time().date())
    with_videos = due_orders.where(Order.stored_session_id.is_not(None))
    with_mesh = due_orders.join(Mesh).where(Mesh.deleted_at.is_(None))
    for statement in (with_videos, with_mesh):
        for order_id in iterate_ids(context, statement):
            _delete_if_due(context, order_id)


def needs_videos(order: Order) -> bool:
    """Return whether the order cannot go on without videos, since it has no current mesh."""
    return order.status in STATUSES_NEEDING_VIDEOS and order.cancelled_at is None


def list_deletions(context: AppContext, deletion_filter: DeletionFilter) -> list[StaffDeletion]:
    statement = select(Deletion).order_by(Deletion.sequence_number.desc())
    if deletion_filter.status is not None:
        statement = statement.filter_by(status=deletion_filter.status)
    statement = statement.limit(deletion_filter.limit).offset(deletion_filter.offset)
    with context.begin() as session:
        return [StaffDeletion.model_validate(row) for row in session.scalars(statement)]


def _delete_if_due(context: AppContext, order_id: UUID) -> None:
    """A re-scan in progress is not due: it expires by its own rule."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        # A re-scan or a delivery date may have moved the date since the order was selected.
        if order.video_delete_by is None or order.video_delete_by > get_current_time().date():
            return
        scan = scans.find_scan(session, order_id, ScanState.STORED)
        if scan is None and find_stored_mesh(session, order_id) is None:
            return
        if scan is not None:
            scans.delete_scan(order, scan)
        discard_meshes(session, order)
        _reset_if_unbuildable(session, order)
        needs_rescan_notice = order.status is OrderStatus.UNLOCKED and order.rescan_reason is None
        if needs_rescan_notice:
            order.rescan_reason = SCAN_EXPIRED_REASON
        deletion = _add_deletion(session, order, DeletionCause.SCHEDULE)
    enqueue_purge(context, deletion.id)
    if needs_rescan_notice:
        send_rescan_email(context, order)


def _find_current_request(session: Session, order_id: UUID) -> Deletion | None:
    """Return the latest request, unless a scan has started since."""
    if scans.list_active_scans(session, order_id):
        return None
    has_later_scan = exists().where(
        ScanSession.order_id == order_id, ScanSession.created_at > Deletion.requested_at
    )
    return session.scalar(
        select(Deletion)
        .where(Deletion.order_id == order_id, Deletion.cause.in_(REQUEST_CAUSES), ~has_later_scan)
        .order_by(Deletion.sequence_number.desc())
        .limit(1)
    )


def _reset_if_unbuildable(session: Session, order: Order) -> None:
    """Return an order without videos to Unlocked, unless its placement can go on without them."""
    if order.cancelled_at is not None:
        return
    has_mesh = find_stored_mesh(session, order.id) is not None
    lost_mesh = order.status is OrderStatus.READY_TO_PLACE and not has_mesh
    if needs_videos(order) or lost_mesh:
        change_status(order, OrderStatus.UNLOCKED)
    if order.status is OrderStatus.UNLOCKED and not has_mesh:
        order.scanned_at = None


def _add_deletion(session: Session, order: Order, cause: DeletionCause) -> Deletion:
    deletion = Deletion(order=order, cause=cause)
    session.add(deletion)
    notify_order_changed(session, order.id)
    return deletion
