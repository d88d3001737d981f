"""Placement rules. `geometry` and `surface` are imported on use: NumPy and trimesh load slowly."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.meshes.models import Mesh
from spalla.meshes.schemas import StaffMesh
from spalla.meshes.service import read_glb, require_published_mesh
from spalla.orders.emails import send_placement_reopened_email
from spalla.orders.models import Order
from spalla.orders.service import change_status, get_order, lock_order, require_active
from spalla.orders.status import OrderStatus
from spalla.placement import schemas
from spalla.placement.models import Placement


def load_placement(context: AppContext, order_id: UUID) -> schemas.Placement:
    with context.begin() as session:
        placement, _ = _require_placement(session, order_id)
    return schemas.Placement.model_validate(placement)


def confirm_placement(
    context: AppContext, order_id: UUID, request: schemas.PlacementRequest
) -> schemas.Placement:
    """Store the placement and lock it. Of concurrent calls, one succeeds."""
    from spalla.placement.surface import measure_surface_normal

    with context.begin() as session:
        mesh = _require_editable(session, get_order(session, order_id), request.mesh_id)
    surface_normal = measure_surface_normal(read_glb(context.media_store, mesh), request.anchor)

    with context.begin() as session:
        order = lock_order(session, order_id)
        _require_editable(session, order, request.mesh_id)
        confirmed_at = get_current_time()
        placement = session.merge(
            Placement(
                order_id=order_id,
                surface_normal=surface_normal,
                confirmed_at=confirmed_at,
                **dict(request),
            )
        )
        change_status(order, OrderStatus.PLACEMENT_CONFIRMED, confirmed_at)
    return schemas.Placement.model_validate(placement)


def load_staff_placement(context: AppContext, order_id: UUID) -> schemas.StaffPlacement:
    from spalla.placement.geometry import build_rest_frame, transform_frame

    with context.begin() as session:
        require_active(get_order(session, order_id))
        row, mesh = _require_placement(session, order_id)
    placement = schemas.Placement.model_validate(row)
    frame = build_rest_frame(placement, row.surface_normal)
    return schemas.StaffPlacement(
        placement=placement,
        mesh=StaffMesh.model_validate(mesh),
        frame_in_mesh=frame,
        frame_in_source=transform_frame(frame, mesh.mesh_to_source),
    )


def reopen_placement(context: AppContext, order_id: UUID) -> schemas.Reopening:
    """Let the player place the rest again, starting from their last choice."""
    with context.begin() as session:
        order = lock_order(session, order_id)
        require_active(order)
        if order.status is not OrderStatus.PLACEMENT_CONFIRMED:
            raise DomainError(
                ErrorCode.INVALID_STATUS,
                f"Order {order_id} has status {order.status}; only a placement that is "
                "confirmed and not yet printing can be reopened.",
            )
        require_published_mesh(session, order)
        placement, _ = _require_placement(session, order_id)
        placement.confirmed_at = None
        change_status(order, OrderStatus.READY_TO_PLACE)
    return schemas.Reopening(email_status=send_placement_reopened_email(context, order))


def _require_placement(session: Session, order_id: UUID) -> tuple[Placement, Mesh]:
    """A reopened placement no longer counts once its mesh has been replaced."""
    row = session.execute(
        select(Placement, Mesh)
        .join(Mesh, (Mesh.order_id == Placement.order_id) & (Mesh.id == Placement.mesh_id))
        .where(Placement.order_id == order_id)
    ).one_or_none()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, f"Order {order_id} has no placement.")
    return row.Placement, row.Mesh


def _require_editable(session: Session, order: Order, mesh_id: UUID) -> Mesh:
    require_active(order)
    if order.placement_locked:
        raise DomainError(
            ErrorCode.PLACEMENT_LOCKED, f"The placement of order {order.id} is already confirmed."
        )
    return require_published_mesh(session, order, mesh_id)
