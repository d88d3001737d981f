from datetime import timedelta

from sqlalchemy import select

from spalla.context import AppContext
from spalla.jobs import Task
from spalla.meshes.models import Mesh
from spalla.meshes.service import purge_discarded_meshes
from spalla.meshes.staging import remove_abandoned_directories

PURGE_TASK_NAME = "meshes.purge"


def purge_stale_objects(context: AppContext) -> None:
    with context.begin() as session:
        order_ids = session.scalars(select(Mesh.order_id).where(Mesh.needs_purge)).all()
    for order_id in order_ids:
        with context.begin() as session:
            purge_discarded_meshes(session, context.media_store, order_id)


TASKS = [
    Task(PURGE_TASK_NAME, purge_stale_objects, interval=timedelta(minutes=15)),
    Task("meshes.clean_staging", remove_abandoned_directories, interval=timedelta(minutes=5)),
]
