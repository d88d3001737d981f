from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from spalla.clock import get_current_time
from spalla.orders.fulfilment import request_rescan, start_processing
from spalla.orders.schemas import RescanRequest
from spalla.uploads.service import get_staged_upload
from tests.uploads.phone import Phone, create_pass, list_staged_ids, list_stored_ids


def start_partial_scan(phone, run_jobs, session_id="first"):
    """Store pass 1 and send part of pass 2."""
    first_id = phone.send_pass(create_pass(1), session_id, 1)
    run_jobs()
    return first_id, phone.send_partial_pass(session_id, 2)


def test_a_lost_job_is_repeated(phone, run_periodic_jobs):
    phone.send_scan()

    run_periodic_jobs()

    assert phone.get_order()["status"] == "uploaded"


def test_a_file_completed_by_a_killed_request_is_verified(phone, context, run_periodic_jobs):
    upload_id = phone.start_upload(create_pass(1))
    get_staged_upload(context, UUID(upload_id)).data_path.write_bytes(create_pass(1))

    run_periodic_jobs()

    assert list_stored_ids(context) == [upload_id]


def test_an_incomplete_scan_is_kept_for_seven_days(
    phone, run_jobs, run_periodic_jobs, time_machine
):
    _, upload_id = start_partial_scan(phone, run_jobs)
    time_machine.move_to(get_current_time() + timedelta(days=7, minutes=-1))

    run_periodic_jobs()

    assert phone.get_offset(upload_id) == 100


def test_an_incomplete_scan_expires_with_both_passes(
    phone, run_jobs, run_periodic_jobs, context, time_machine
):
    upload_ids = start_partial_scan(phone, run_jobs)
    time_machine.move_to(get_current_time() + timedelta(days=7))

    run_periodic_jobs()

    assert {phone.get_state(upload_id)["error"] for upload_id in upload_ids} == {"upload_expired"}
    assert list_staged_ids(context) == list_stored_ids(context) == []


def test_an_expired_session_restarts_with_a_new_scan_date(
    phone, run_jobs, run_periodic_jobs, store_scan, time_machine
):
    start_partial_scan(phone, run_jobs)
    time_machine.move_to(get_current_time() + timedelta(days=200), tick=False)
    run_periodic_jobs()

    store_scan()

    order = phone.get_order()
    assert order["storedSessionId"] == "first"
    assert order["videoDeleteBy"] == str(get_current_time().date() + timedelta(days=180))


def test_a_stored_scan_does_not_expire(store_scan, run_periodic_jobs, context, time_machine):
    upload_ids = store_scan()
    time_machine.move_to(get_current_time() + timedelta(days=8))

    run_periodic_jobs()

    assert list_stored_ids(context) == sorted(upload_ids)


def test_a_partial_rescan_goes_once_processing_starts(
    phone, store_scan, run_jobs, run_periodic_jobs, context
):
    old_ids = store_scan("first")
    start_partial_scan(phone, run_jobs, "second")
    start_processing(context, phone.order.id)

    run_periodic_jobs()

    assert list_stored_ids(context) == sorted(old_ids)
    assert list_staged_ids(context) == []


@pytest.mark.parametrize("send", [Phone.send_partial_pass, Phone.send_scan])
def test_a_rescan_stopped_by_processing_can_be_sent_once_staff_request_one(
    phone, store_scan, run_jobs, run_periodic_jobs, context, send
):
    store_scan("first")
    send(phone, "second")
    start_processing(context, phone.order.id)
    run_jobs()
    run_periodic_jobs()
    request_rescan(context, phone.order.id, RescanRequest(reason="Please send your newer scan."))

    new_ids = store_scan("second")

    assert list_stored_ids(context) == sorted(new_ids)


def test_a_scan_whose_staged_files_were_lost_can_be_sent_again(
    phone, context, run_jobs, store_scan
):
    verifying_id = phone.send_pass(create_pass(1), pass_number=1)
    receiving_id = phone.start_upload(create_pass(2), pass_number=2)
    for upload_id in (verifying_id, receiving_id):
        get_staged_upload(context, UUID(upload_id)).remove_files()
    run_jobs()
    errors = {phone.get_state(upload_id)["error"] for upload_id in (verifying_id, receiving_id)}

    store_scan()

    assert errors == {"upload_expired"}
    assert phone.get_order()["status"] == "uploaded"


def test_staged_files_of_a_stored_upload_are_removed(store_scan, context, run_periodic_jobs):
    get_staged_upload(context, UUID(store_scan()[0])).create_files()

    run_periodic_jobs()

    assert list_staged_ids(context) == []


def test_a_directory_without_a_row_is_removed_after_a_grace_period(
    context, run_periodic_jobs, time_machine
):
    staged = get_staged_upload(context, uuid4())
    staged.create_files()
    run_periodic_jobs()
    assert staged.directory.exists()
    time_machine.move_to(get_current_time() + timedelta(hours=2))

    run_periodic_jobs()

    assert not staged.directory.exists()
