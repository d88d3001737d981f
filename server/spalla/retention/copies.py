"""The videos that staff downloaded. Each must be erased once the server discards its own."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.orders.models import Order
from spalla.orders.service import get_order, lock_order
from spalla.retention.purge import complete_deletions
from spalla.retention.schemas import StaffCopy
from spalla.uploads.models import ScanSession, Upload, VideoDownload


def list_copies_to_erase(context: AppContext) -> list[StaffCopy]:
    with context.begin() as session:
        return _list_copies(
            session, Upload.discarded_at.is_not(None), VideoDownload.erasure_confirmed_at.is_(None)
        )


def list_order_copies(context: AppContext, order_id: UUID) -> list[StaffCopy]:
    """Return the order's whole download record."""
    with context.begin() as session:
        return _list_copies(session, Order.id == get_order(session, order_id).id)


def confirm_erasure(context: AppContext, copy_id: UUID, staff_name: str) -> StaffCopy:
    """A repeat keeps the first confirmation."""
    with context.begin() as session:
        download = session.get(VideoDownload, copy_id)
        if download is None:
            raise DomainError(ErrorCode.NOT_FOUND, f"Copy {copy_id} does not exist.")
        order = lock_order(session, download.upload.scan.order_id)
        session.refresh(download)
        if download.erasure_confirmed_at is None:
            download.erasure_confirmed_at = get_current_time()
            download.erasure_confirmed_by = staff_name
            complete_deletions(session, order.id)
        return _describe_copy(download, order)


def _list_copies(session: Session, *conditions: ColumnElement[bool]) -> list[StaffCopy]:
    rows = session.execute(
        select(VideoDownload, Order)
        .join_from(VideoDownload, Upload)
        .join(ScanSession)
        .join(Order)
        .where(*conditions)
        .order_by(VideoDownload.downloaded_at, Upload.pass_number)
    )
    return [_describe_copy(download, order) for download, order in rows]


def _describe_copy(download: VideoDownload, order: Order) -> StaffCopy:
    return StaffCopy(
        id=download.id,
        order_id=order.id,
        order_reference=order.order_reference,
        session_id=download.upload.scan.client_session_id,
        file_name=download.upload.file_name,
        downloaded_by=download.downloaded_by,
        downloaded_at=download.downloaded_at,
        erasure_due_at=download.upload.discarded_at,
        erasure_confirmed_by=download.erasure_confirmed_by,
        erasure_confirmed_at=download.erasure_confirmed_at,
    )
