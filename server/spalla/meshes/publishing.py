import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.meshes.isolation import run_preparation
from spalla.meshes.models import Mesh
from spalla.meshes.preparation.options import PreparationOptions, parse_file_type
from spalla.meshes.schemas import MeshSummary, Publication, StaffMesh
from spalla.meshes.staging import create_work_directory
from spalla.meshes.tasks import PURGE_TASK_NAME
from spalla.orders.emails import send_ready_to_place_email
from spalla.orders.models import Order
from spalla.orders.notifications import notify_order_changed
from spalla.orders.service import change_status, get_order, lock_order, require_active
from spalla.orders.status import OrderStatus


def check_publishable(context: AppContext, order_id: UUID) -> None:
    """Refuse early, before a large file is received or prepared."""
    with context.begin() as session:
        _require_publishable(get_order(session, order_id))


def publish_mesh(
    context: AppContext,
    order_id: UUID,
    source: BinaryIO,
    file_name: str,
    options: PreparationOptions,
) -> Publication:
    """Prepare a source mesh, make it the order's mesh and email the player."""
    check_publishable(context, order_id)
    with create_work_directory(context) as directory:
        source_path = Path(directory, f"source.{parse_file_type(file_name)}")
        output_path = Path(directory, "shoulder.glb")
        with source_path.open("wb") as staged_file:
            shutil.copyfileobj(source, staged_file)
        summary = run_preparation(source_path, output_path, options)
        order, mesh = store_prepared_mesh(context, order_id, output_path, summary)
    return Publication(
        mesh=StaffMesh.model_validate(mesh),
        email_status=send_ready_to_place_email(context, order),
    )


def store_prepared_mesh(
    context: AppContext, order_id: UUID, glb_path: Path, summary: MeshSummary
) -> tuple[Order, Mesh]:
    """Store the output of preparation, and move the order to Ready to place."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        _require_publishable(order)
        mesh = session.merge(
            Mesh(
                order_id=order_id,
                id=uuid4(),
                published_at=get_current_time(),
                deleted_at=None,
                needs_purge=session.get(Mesh, order_id) is not None,
                **dict(summary),
            )
        )
        if order.status is OrderStatus.UPLOADED:
            change_status(order, OrderStatus.PROCESSING)
        if order.status is OrderStatus.PROCESSING:
            change_status(order, OrderStatus.READY_TO_PLACE)
        notify_order_changed(session, order_id)
        session.flush()
        context.media_store.put_file(mesh.object_key, glb_path)
    if mesh.needs_purge:
        context.job_queue.enqueue(PURGE_TASK_NAME)
    return order, mesh


def _require_publishable(order: Order) -> None:
    require_active(order)
    if order.placement_locked:
        raise DomainError(
            ErrorCode.PLACEMENT_LOCKED,
            f"The placement of order {order.id} is confirmed, so its mesh cannot be replaced. "
            "Before printing, reopen the placement first.",
        )
    if not order.status.is_at_least(OrderStatus.UPLOADED):
        raise DomainError(
            ErrorCode.INVALID_STATUS,
            f"Order {order.id} has status {order.status}; publishing needs an uploaded scan.",
        )
