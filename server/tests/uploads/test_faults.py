"""Each fault ends with the same frames in a local S3 server, and no other file anywhere."""

import errno
import http.client
import os
import random
import signal
import threading
from contextlib import closing, contextmanager
from unittest.mock import patch
from uuid import UUID

import pytest
import uvicorn

from spalla.app import create_app
from spalla.media.store import MediaStoreError
from spalla.uploads import chunks, staging
from spalla.uploads.service import get_staged_upload
from tests.processes import find_free_port, run_dev_api, wait_until
from tests.uploads.killed_worker import kill_worker_during_job
from tests.uploads.outage import disconnect_s3
from tests.uploads.phone import create_pass, list_staged_ids, read_stored_video
from tests.uploads.videos import hash_frames


@pytest.fixture
def media_store(s3_store):
    return s3_store


@pytest.fixture
def api_address(context, monkeypatch):
    """The address of a real HTTP server in this process, which writes each part as it arrives."""
    monkeypatch.setattr(chunks, "WRITE_BLOCK_BYTES", 1)
    port = find_free_port()
    app = create_app(context)
    server = uvicorn.Server(uvicorn.Config(app, port=port, lifespan="off", log_config=None))
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def assert_recovery(phone, run_periodic_jobs, context, s3_store):
    """Resume as the app does, and check what is stored."""

    def check():
        upload_ids = phone.send_scan()
        run_periodic_jobs()

        assert phone.get_order()["storedSessionId"] == "first"
        for number, upload_id in enumerate(upload_ids, start=1):
            stored = read_stored_video(context, phone.order, upload_id)
            assert hash_frames(stored) == hash_frames(create_pass(number))
        assert len(s3_store.client.list_object_versions(Bucket=s3_store.bucket)["Versions"]) == 2
        assert "Uploads" not in s3_store.client.list_multipart_uploads(Bucket=s3_store.bucket)
        assert list_staged_ids(context) == []

    return check


@contextmanager
def open_partial_put(address, phone, upload_id, sent_count, content=None):
    """Announce the whole of pass 1, but send only its first `sent_count` bytes."""
    content = content or create_pass(1)
    headers = {**phone.headers, "Upload-Offset": "0", "Content-Length": str(len(content))}
    with closing(http.client.HTTPConnection(address)) as connection:
        url = f"/orders/{phone.order.id}/uploads/{upload_id}"
        connection.request("PUT", url, content[:sent_count], headers)
        yield connection


@pytest.mark.parametrize("share", [0.5, *(random.Random(seed).random() for seed in range(2))])
def test_a_cut_keeps_the_bytes_received(phone, api_address, assert_recovery, share):
    upload_id = phone.start_upload(create_pass(1))
    sent_count = int(len(create_pass(1)) * share)

    with open_partial_put(api_address, phone, upload_id, sent_count):
        wait_until(lambda: phone.get_offset(upload_id) == sent_count)

    assert_recovery()


def test_a_duplicate_chunk_changes_nothing(phone, assert_recovery):
    upload_id = phone.send_partial_pass()

    assert phone.put_chunk(upload_id, 0, create_pass(1)[:100]).status_code == 409

    assert_recovery()


def test_a_streaming_request_holds_no_database_connection(phone, api_address, engine):
    upload_id = phone.start_upload(create_pass(1))

    with open_partial_put(api_address, phone, upload_id, 100):
        wait_until(lambda: phone.get_offset(upload_id) == 100)

        assert engine.pool.checkedout() == 0


def test_an_idle_request_ends_with_the_bytes_received(phone, api_address, monkeypatch):
    monkeypatch.setattr(chunks, "IDLE_TIMEOUT_S", 0.2)
    monkeypatch.setattr(chunks, "WRITE_BLOCK_BYTES", 1000)
    upload_id = phone.start_upload(create_pass(1))

    with open_partial_put(api_address, phone, upload_id, 100) as connection:
        assert connection.getresponse().headers["Upload-Offset"] == "100"


def test_a_deletion_during_a_chunk_leaves_no_file(phone, api_address, run_jobs, context):
    upload_id = phone.start_upload(create_pass(1))

    with open_partial_put(api_address, phone, upload_id, 100) as connection:
        wait_until(lambda: phone.get_offset(upload_id) == 100)
        phone.request_deletion()
        run_jobs()
        connection.send(create_pass(1)[100:])

        assert connection.getresponse().status == 410
    assert list_staged_ids(context) == []


def test_a_request_displaces_one_stalled_in_another_process(phone, dev_environment, context):
    block = bytes(chunks.WRITE_BLOCK_BYTES)
    content = block + b"a" * 100
    upload_id = phone.start_upload(content)

    with (
        run_dev_api(dev_environment) as url,
        open_partial_put(url.removeprefix("http://"), phone, upload_id, len(block), content) as old,
    ):
        wait_until(lambda: phone.get_offset(upload_id) == len(block))
        new_response = phone.put_chunk(upload_id, len(block), b"b" * 50)
        old.send(content[len(block) :])
        old_response = old.getresponse()

    assert (new_response.status_code, old_response.status) == (204, 409)
    assert old_response.headers["Upload-Offset"] == str(len(block) + 50)
    assert get_staged_upload(context, UUID(upload_id)).data_path.read_bytes() == block + b"b" * 50


def test_a_full_disk_is_a_temporary_error(phone, assert_recovery):
    upload_id = phone.start_upload(create_pass(1))
    free_bytes = 100

    async def write_until_full(descriptor, parts):
        nonlocal free_bytes
        if free_bytes == 0:
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
        written_count = os.write(descriptor, b"".join(parts)[:free_bytes])
        free_bytes -= written_count
        return written_count

    with patch.object(staging, "write_parts", write_until_full):
        response = phone.put_chunk(upload_id, 0, create_pass(1))

    assert (response.status_code, response.json()["error"]) == (507, "storage_full")
    assert phone.get_offset(upload_id) == 100
    assert_recovery()


def test_an_s3_outage_delays_verification(phone, run_jobs, s3_store, assert_recovery):
    upload_id = phone.send_pass(create_pass(1))

    with disconnect_s3(s3_store), pytest.raises(MediaStoreError):
        run_jobs()

    assert phone.get_state(upload_id)["status"] == "verifying"
    assert_recovery()


def test_an_s3_outage_records_no_download(phone, store_scan, staff_client, s3_store):
    store_scan()
    order_url = f"/staff/orders/{phone.order.id}"
    video_url = staff_client.get(f"{order_url}/scan").json()["videos"][0]["url"]

    with disconnect_s3(s3_store):
        response = staff_client.get(video_url)

    assert response.status_code == 503
    assert staff_client.get(f"{order_url}/copies").json() == []


@pytest.mark.parametrize("kill_point", ["during-put", "after-put", "after-commit"])
def test_a_killed_worker_loses_nothing(phone, context, assert_recovery, kill_point):
    upload_id = phone.send_pass(create_pass(1))

    exit_code = kill_worker_during_job(context, upload_id, kill_point)

    assert exit_code == -signal.SIGKILL
    assert list_staged_ids(context) == [upload_id]
    assert_recovery()


def test_deletion_after_a_killed_worker_leaves_no_video(phone, context, s3_store, run_jobs):
    upload_id = phone.send_pass(create_pass(1))
    kill_worker_during_job(context, upload_id, "after-put")

    phone.request_deletion()
    run_jobs()

    assert phone.get_deletion()["status"] == "completed"
    assert s3_store.list_keys("") == list_staged_ids(context) == []
