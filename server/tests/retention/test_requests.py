import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from spalla.orders.fulfilment import start_processing
from spalla.retention.purge import enqueue_unfinished_purges
from tests.uploads.phone import Phone, create_pass, list_staged_ids, list_stored_ids


def test_there_is_no_request_at_first(phone):
    assert phone.get_deletion()["error"] == "not_found"


def test_a_request_completes_only_once_the_videos_are_gone(phone, store_scan, run_jobs, context):
    store_scan()
    assert phone.request_deletion()["status"] == "requested"

    run_jobs()

    assert phone.get_deletion()["status"] == "completed"
    assert list_stored_ids(context) == []


def test_staged_videos_go_once_an_absent_staging_mount_returns(
    phone, run_jobs, run_periodic_jobs, context, job_queue
):
    phone.send_scan()
    job_queue.jobs.clear()
    phone.request_deletion()
    directory = context.settings.staging_directory
    unmounted_directory = directory.rename(directory.with_name("unmounted"))
    run_jobs()

    unmounted_directory.rename(directory)
    run_periodic_jobs()

    assert list_staged_ids(context) == []


def test_a_request_covers_a_partial_rescan_too(phone, store_scan, run_jobs, context):
    store_scan("first")
    upload_id = phone.send_partial_pass("second")

    phone.request_deletion()
    run_jobs()

    assert list_stored_ids(context) == list_staged_ids(context) == []
    assert phone.put_chunk(upload_id, 100, b"more").status_code == 410
    assert phone.post_upload(create_pass(2), "second", 2).status_code == 410


def test_a_request_leaves_other_orders_alone(phone, create_phone, run_jobs, context):
    other_ids = create_phone().send_scan()
    phone.send_scan()
    run_jobs()

    phone.request_deletion()
    run_jobs()

    assert list_stored_ids(context) == sorted(other_ids)


def test_repeated_and_simultaneous_requests_are_one_request(phone, store_scan, staff_client):
    store_scan()

    with ThreadPoolExecutor() as executor:
        replies = list(executor.map(Phone.request_deletion, [phone] * 4))

    assert replies == [phone.get_deletion()] * 4
    assert len(staff_client.get("/staff/deletions").json()) == 1


def test_a_request_never_covers_a_later_scan(phone, store_scan, job_queue, context):
    store_scan("first")
    phone.request_deletion()
    job_queue.jobs.clear()
    new_ids = store_scan("second")

    enqueue_unfinished_purges(context)
    job_queue.run_pending(context)

    assert list_stored_ids(context) == sorted(new_ids)
    assert phone.get_order()["storedSessionId"] == "second"


def test_deletion_can_be_requested_again_after_a_rescan(phone, store_scan, run_jobs, context):
    store_scan("first")
    phone.request_deletion()
    store_scan("second")
    assert phone.get_deletion()["error"] == "not_found"

    assert phone.request_deletion()["status"] == "requested"
    run_jobs()

    assert list_stored_ids(context) == []


@pytest.mark.parametrize("is_processing", [False, True])
def test_an_order_without_a_mesh_returns_to_unlocked(phone, store_scan, context, is_processing):
    store_scan()
    if is_processing:
        start_processing(context, phone.order.id)
    assert phone.get_stored_items()["deletionRequiresRescan"]

    phone.request_deletion()

    order = phone.get_order()
    assert order["status"] == "unlocked"
    assert order["storedSessionId"] is order["videoDeleteBy"] is None


def test_an_order_with_a_mesh_keeps_it_and_its_status(
    phone, store_scan, publish_mesh, run_jobs, media_store
):
    store_scan()
    publish_mesh()
    assert not phone.get_stored_items()["deletionRequiresRescan"]

    phone.request_deletion()
    run_jobs()

    assert phone.get_order()["status"] == "ready_to_place"
    assert [item["kind"] for item in phone.get_stored_items()["items"]] == ["mesh"]
    assert len(media_store.list_keys("meshes/")) == 1


def test_a_request_before_verification_leaves_no_video(phone, run_jobs, context):
    phone.send_scan()

    phone.request_deletion()
    run_jobs()

    assert list_stored_ids(context) == list_staged_ids(context) == []
    assert phone.get_order()["status"] == "unlocked"


@pytest.mark.parametrize("is_after", [False, True], ids=["before-put", "after-put"])
def test_a_request_during_verification_waits_for_the_worker(
    phone, run_jobs, run_periodic_jobs, context, intercept_next_put, is_after
):
    statuses = []

    def delete_videos():
        phone.request_deletion()
        run_jobs()
        statuses.append(phone.get_deletion()["status"])

    phone.send_pass(create_pass(1))
    intercept_next_put(delete_videos, is_after=is_after)

    run_jobs()
    run_periodic_jobs()

    assert [*statuses, phone.get_deletion()["status"]] == ["requested", "completed"]
    assert list_stored_ids(context) == list_staged_ids(context) == []


def test_staff_delete_videos_for_a_request_made_by_email(phone, store_scan, staff_client, run_jobs):
    store_scan()

    response = staff_client.post(f"/staff/orders/{phone.order.id}/deletion")
    run_jobs()

    assert response.json()["cause"] == "staff_request"
    assert phone.get_deletion()["status"] == "completed"


def test_the_cli_deletes_videos(phone, store_scan, run_cli):
    store_scan()

    result = run_cli("delete-videos", phone.order.id, "--yes")

    assert json.loads(result.stdout)["status"] == "requested"
    assert phone.get_stored_items()["items"] == []


@pytest.mark.parametrize("command", ["delete-videos", "cancel-order"])
def test_the_cli_deletes_nothing_without_confirmation(phone, store_scan, run_cli, command):
    store_scan()

    result = run_cli(command, phone.order.id)

    assert result.exit_code == 1
    assert phone.get_order()["storedSessionId"] == "first"


def test_cancelling_deletes_videos_and_mesh(
    phone, store_scan, publish_mesh, staff_client, run_jobs, media_store
):
    store_scan()
    publish_mesh()

    staff_client.post(f"/staff/orders/{phone.order.id}/cancellation")
    run_jobs()

    assert phone.get_order()["cancelledAt"] is not None
    assert media_store.list_keys("videos/") == media_store.list_keys("meshes/") == []


def test_cancelling_stops_a_running_upload(phone, run_cli, run_jobs, context):
    upload_id = phone.send_partial_pass()

    run_cli("cancel-order", phone.order.id, "--yes")
    run_jobs()

    assert phone.put_chunk(upload_id, 100, b"more").json()["error"] == "order_cancelled"
    assert list_staged_ids(context) == []


def test_cancelling_twice_changes_nothing(phone, staff_client):
    url = f"/staff/orders/{phone.order.id}/cancellation"

    assert staff_client.post(url).json() == staff_client.post(url).json()
    assert len(staff_client.get("/staff/deletions").json()) == 1


def test_the_cli_prompt_says_when_a_new_scan_will_be_needed(phone, store_scan, run_cli):
    store_scan()

    result = run_cli("delete-videos", phone.order.id)

    assert "need to scan again" in result.stderr


def test_a_misspelt_deletion_filter_is_refused(staff_client):
    assert staff_client.get("/staff/deletions?staus=failed").status_code == 422


def test_the_cli_takes_a_deletion_status_in_any_case(run_cli):
    assert run_cli("list-deletions", "--status", "Failed").exit_code == 0
