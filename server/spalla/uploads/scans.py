"""Queries and state changes of scan sessions. A change needs the order's row lock."""

from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.orders.models import Order
from spalla.orders.service import change_status
from spalla.orders.status import OrderStatus
from spalla.uploads.models import ACTIVE_SCAN_STATES, ScanSession, ScanState, Upload, UploadStatus

PASS_NUMBERS = {1, 2}
AWAITS_PURGE = and_(Upload.discarded_at.is_not(None), Upload.purged_at.is_(None))


def find_scan(session: Session, order_id: UUID, state: ScanState) -> ScanSession | None:
    return session.scalar(select(ScanSession).filter_by(order_id=order_id, state=state))


def list_active_scans(session: Session, order_id: UUID) -> list[ScanSession]:
    statement = select(ScanSession).where(
        ScanSession.order_id == order_id, ScanSession.state.in_(ACTIVE_SCAN_STATES)
    )
    return list(session.scalars(statement))


def list_uploads_to_purge(session: Session, order_id: UUID) -> list[Upload]:
    statement = select(Upload).join(ScanSession).where(ScanSession.order_id == order_id)
    return list(session.scalars(statement.where(AWAITS_PURGE)))


def has_processing_started(order: Order) -> bool:
    return order.status.is_at_least(OrderStatus.PROCESSING)


def discard_uploads(scan: ScanSession) -> None:
    """Mark the session's uploads for the purge job."""
    scan.expires_at = None
    for upload in scan.active_uploads:
        upload.discarded_at = get_current_time()


def supersede_scan(session: Session, order_id: UUID, state: ScanState) -> None:
    """Close the order's session in `state`, if it has one, so that another can take that state."""
    if scan := find_scan(session, order_id, state):
        discard_uploads(scan)
        scan.state = ScanState.SUPERSEDED
        session.flush()


def delete_scan(order: Order, scan: ScanSession) -> None:
    if scan.state is ScanState.STORED:
        order.stored_session_id = None
    discard_uploads(scan)
    scan.state = ScanState.DELETED


def mark_scanned(order: Order) -> None:
    if order.status is OrderStatus.UNLOCKED:
        change_status(order, OrderStatus.SCANNED)
    if order.scanned_at is None:
        order.scanned_at = get_current_time()


def complete_scan_if_stored(session: Session, order: Order, scan: ScanSession) -> None:
    """Make `scan` the order's stored scan once both of its passes are in the media store."""
    uploads = [upload for upload in scan.active_uploads if upload.status is UploadStatus.STORED]
    if {upload.pass_number for upload in uploads} != PASS_NUMBERS:
        return
    supersede_scan(session, order.id, ScanState.STORED)
    scan.state = ScanState.STORED
    scan.expires_at = None
    mark_scanned(order)
    if order.status is OrderStatus.SCANNED:
        change_status(order, OrderStatus.UPLOADED)
    order.stored_session_id = scan.client_session_id
    order.scanned_at = min(upload.created_at for upload in uploads)
