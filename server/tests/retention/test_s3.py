"""Deletion against a local S3 server with a versioned bucket."""

import json

import pytest

from tests.uploads.outage import disconnect_s3
from tests.uploads.phone import create_pass, list_staged_ids


@pytest.fixture
def media_store(s3_store):
    return s3_store


@pytest.fixture
def fail_deletion(phone, store_scan, run_jobs, s3_store):
    def fail():
        store_scan()
        phone.send_partial_pass("second")
        with disconnect_s3(s3_store):
            phone.request_deletion()
            run_jobs()

    return fail


def list_remains(store):
    versions = store.client.list_object_versions(Bucket=store.bucket)
    multipart = store.client.list_multipart_uploads(Bucket=store.bucket)
    return [
        *versions.get("Versions", []),
        *versions.get("DeleteMarkers", []),
        *multipart.get("Uploads", []),
    ]


def test_deletion_leaves_no_old_version_or_part(phone, store_scan, run_jobs, s3_store):
    store_scan()
    key = s3_store.list_keys("videos/")[0]
    s3_store.client.put_object(Bucket=s3_store.bucket, Key=key, Body=b"second version")
    s3_store.client.create_multipart_upload(Bucket=s3_store.bucket, Key=key)

    phone.request_deletion()
    run_jobs()

    assert phone.get_deletion()["status"] == "completed"
    assert list_remains(s3_store) == []


def test_an_outage_fails_the_request_but_staged_chunks_go(phone, fail_deletion, context):
    fail_deletion()

    assert phone.get_deletion()["status"] == "failed"
    assert list_staged_ids(context) == []


def test_staff_can_list_failures(phone, create_phone, fail_deletion, run_cli):
    fail_deletion()
    create_phone().request_deletion()

    [deletion] = json.loads(run_cli("list-deletions", "--status", "failed").stdout)

    assert (deletion["orderId"], deletion["failureCount"]) == (str(phone.order.id), 1)
    assert "S3" in deletion["lastError"]


def test_a_failed_request_is_retried(phone, fail_deletion, run_periodic_jobs, s3_store):
    fail_deletion()

    run_periodic_jobs()

    assert phone.get_deletion()["status"] == "completed"
    assert list_remains(s3_store) == []


def test_repeating_a_failed_request_retries_it_at_once(phone, fail_deletion, run_jobs):
    fail_deletion()

    assert phone.request_deletion()["status"] == "requested"
    run_jobs()

    assert phone.get_deletion()["status"] == "completed"


@pytest.fixture
def fail_cleanup(phone, run_jobs, run_periodic_jobs, s3_store):
    """Supersede a stored pass, and let its purge fail twice."""

    def fail():
        phone.send_pass(create_pass(1), "first")
        run_jobs()
        with disconnect_s3(s3_store):
            phone.send_partial_pass("second")
            run_jobs()
            run_periodic_jobs()

    return fail


def test_a_failed_purge_of_a_superseded_upload_is_listed_once(phone, fail_cleanup, staff_client):
    fail_cleanup()

    [deletion] = staff_client.get("/staff/deletions?status=failed").json()

    assert (deletion["orderId"], deletion["cause"]) == (str(phone.order.id), "cleanup")
    assert "S3" in deletion["lastError"]


def test_a_failed_cleanup_completes_after_the_outage(
    fail_cleanup, run_periodic_jobs, staff_client, s3_store
):
    fail_cleanup()

    run_periodic_jobs()

    assert [row["status"] for row in staff_client.get("/staff/deletions").json()] == ["completed"]
    assert list_remains(s3_store) == []


def test_a_failed_request_is_not_listed_again_as_a_cleanup(
    fail_deletion, run_periodic_jobs, staff_client, s3_store
):
    fail_deletion()

    with disconnect_s3(s3_store):
        run_periodic_jobs()

    deletions = staff_client.get("/staff/deletions").json()
    assert [deletion["cause"] for deletion in deletions] == ["player_request"]
