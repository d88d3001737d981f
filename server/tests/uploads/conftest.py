import pytest

from spalla.celery_app import TASKS
from tests.uploads.phone import Phone


@pytest.fixture
def create_phone(client, create_order, player_headers):
    def create(**columns):
        order = create_order(**columns)
        return Phone(client, order, player_headers(order))

    return create


@pytest.fixture
def phone(create_phone):
    return create_phone()


@pytest.fixture
def run_jobs(context, job_queue):
    return lambda: job_queue.run_pending(context)


@pytest.fixture
def run_periodic_jobs(job_queue, run_jobs):
    """Drop the queued jobs, as a broker might, and run each periodic task once."""

    def run():
        job_queue.jobs[:] = [(task.name,) for task in TASKS if task.interval]
        run_jobs()

    return run


@pytest.fixture
def store_scan(phone, run_jobs):
    """Upload and verify both passes, and return their upload ids."""

    def store(session_id="first"):
        upload_ids = phone.send_scan(session_id)
        run_jobs()
        return upload_ids

    return store


@pytest.fixture
def intercept_next_put(media_store, monkeypatch):
    """Call `action` when the worker is about to store a video, or has just stored it."""

    def intercept(action, *, is_after=False):
        put_file = media_store.put_file

        def put_file_with_action(key, path):
            monkeypatch.setattr(media_store, "put_file", put_file)
            steps = [action, lambda: put_file(key, path)]
            for step in reversed(steps) if is_after else steps:
                step()

        monkeypatch.setattr(media_store, "put_file", put_file_with_action)

    return intercept
