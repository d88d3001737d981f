from celery import Celery

from spalla.context import AppContext
from spalla.jobs import Task
from spalla.meshes import tasks as mesh_tasks
from spalla.queue import create_celery
from spalla.retention import tasks as retention_tasks
from spalla.unlock import tasks as unlock_tasks
from spalla.uploads import tasks as upload_tasks

TASKS = [
    *unlock_tasks.TASKS,
    *upload_tasks.TASKS,
    *mesh_tasks.TASKS,
    *retention_tasks.TASKS,
]

# Time that a task has to clean up after its soft time limit, before its process is killed.
CLEANUP_TIMEOUT_S = 30


def create_celery_app(context: AppContext) -> Celery:
    celery = create_celery(context.settings.broker_url.get_secret_value())
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
    )
    for task in TASKS:
        _register_task(celery, context, task)
    return celery


def _register_task(celery: Celery, context: AppContext, task: Task) -> None:
    time_limit_s = int(task.time_limit.total_seconds())

    @celery.task(
        name=task.name,
        shared=False,
        soft_time_limit=time_limit_s,
        time_limit=time_limit_s + CLEANUP_TIMEOUT_S,
    )
    def run_task(*args: str) -> None:
        task.function(context, *args)

    if task.interval is not None:
        interval_s = task.interval.total_seconds()
        # Runs that queue up while no worker is running expire instead of repeating.
        celery.add_periodic_task(interval_s, run_task.s(), name=task.name, expires=interval_s)
