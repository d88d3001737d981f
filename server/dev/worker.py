"""The development worker and scheduler: `python -m dev.worker`."""

from dev.context import create_dev_context, get_data_directory
from spalla.celery_app import create_celery_app

celery = create_celery_app(create_dev_context())
# The PostgreSQL broker runs a blocking loop, which acknowledges and prefetches only between polls.
celery.conf.update(task_acks_late=False, worker_prefetch_multiplier=8)

if __name__ == "__main__":
    celery.worker_main(
        [
            "--quiet",
            "worker",
            "--beat",
            f"--schedule={get_data_directory() / 'beat-schedule'}",
            "--concurrency=2",
            "--loglevel=WARNING",
        ]
    )
