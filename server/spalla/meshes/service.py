"""Reading and deleting an order's published mesh."""

from uuid import UUID

from sqlalchemy.orm import Session

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.media.store import MediaStore
from spalla.meshes.models import Mesh, build_key_prefix
from spalla.orders.models import Order
from spalla.orders.notifications import notify_order_changed
from spalla.orders.service import get_order, lock_order
from spalla.orders.status import OrderStatus


def find_stored_mesh(session: Session, order_id: UUID) -> Mesh | None:
    """Return the order's mesh unless it was deleted, also while a re-scan hides it."""
    mesh = session.get(Mesh, order_id)
    return mesh if mesh and mesh.deleted_at is None else None


def require_published_mesh(session: Session, order: Order, mesh_id: UUID | None = None) -> Mesh:
    """Return the mesh that the player may see. With `mesh_id`, it must still be that one."""
    mesh = session.get(Mesh, order.id)
    if mesh is None or not order.status.is_at_least(OrderStatus.READY_TO_PLACE):
        raise DomainError(ErrorCode.MESH_NOT_PUBLISHED, f"Order {order.id} has no published mesh.")
    if mesh.deleted_at is not None:
        raise DomainError(ErrorCode.MESH_DELETED, f"The mesh of order {order.id} was deleted.")
    if mesh_id not in (None, mesh.id):
        raise DomainError(ErrorCode.MESH_REPUBLISHED, f"Mesh {mesh_id} was replaced by {mesh.id}.")
    return mesh


def load_published_mesh(context: AppContext, order_id: UUID, mesh_id: UUID | None = None) -> Mesh:
    with context.begin() as session:
        return require_published_mesh(session, get_order(session, order_id), mesh_id)


def read_glb(media_store: MediaStore, mesh: Mesh) -> bytes:
    return b"".join(media_store.read_chunks(mesh.object_key))


def discard_meshes(session: Session, order: Order) -> None:
    """Stop serving the mesh of a locked order, and mark its object for erasure."""
    if mesh := find_stored_mesh(session, order.id):
        mesh.deleted_at = get_current_time()
        mesh.needs_purge = True
        notify_order_changed(session, order.id)


def purge_discarded_meshes(session: Session, media_store: MediaStore, order_id: UUID) -> None:
    """Erase every mesh object of the order but the current one. Idempotent."""
    # Publishing holds this lock from storing its object until its row is committed.
    lock_order(session, order_id)
    prefix = build_key_prefix(order_id)
    mesh = session.get(Mesh, order_id, populate_existing=True)
    if mesh is None or mesh.deleted_at is not None:
        media_store.delete_prefix(prefix)
    else:
        for key in set(media_store.list_keys(prefix)) - {mesh.object_key}:
            media_store.delete_prefix(key)
    if mesh is not None:
        mesh.needs_purge = False
