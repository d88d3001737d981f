from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from unittest.mock import patch
from uuid import UUID

import pytest

from spalla.media.store import MediaStoreError
from spalla.orders.fulfilment import start_processing
from spalla.uploads.verification import MAX_UNFINISHED_ATTEMPT_COUNT, verify_upload
from tests.uploads.phone import create_pass, list_staged_ids, list_stored_ids, read_stored_video
from tests.uploads.videos import create_video, hash_frames


def test_two_stored_passes_make_the_order_uploaded(phone, store_scan, context):
    upload_ids = store_scan()

    order = phone.get_order()
    assert (order["status"], order["storedSessionId"]) == ("uploaded", "first")
    assert list_stored_ids(context) == sorted(upload_ids)
    assert list_staged_ids(context) == []


def test_one_stored_pass_does_not_complete_the_scan(phone, run_jobs):
    upload_id = phone.send_pass(create_pass(1))

    run_jobs()

    assert phone.get_state(upload_id)["status"] == "stored"
    assert phone.get_order()["storedSessionId"] is None


def test_the_stored_video_has_the_same_frames_and_no_audio(phone, run_jobs, context):
    content = create_video(has_audio=True)
    upload_id = phone.send_pass(content)

    run_jobs()

    stored = read_stored_video(context, phone.order, upload_id)
    assert hash_frames(stored) == hash_frames(content)
    assert b"soun" not in stored


def test_passes_verified_at_the_same_time_complete_the_scan(phone, context):
    upload_ids = [UUID(upload_id) for upload_id in phone.send_scan()]

    with ThreadPoolExecutor() as executor:
        list(executor.map(verify_upload, [context] * 4, upload_ids * 2))

    assert phone.get_order()["storedSessionId"] == "first"
    assert len(list_stored_ids(context)) == 2


@pytest.mark.parametrize(("content", "expected"), [(b"", "empty"), (b"notes", "not_video")])
def test_a_rejected_file_leaves_only_its_reason(phone, run_jobs, context, content, expected):
    upload_id = phone.send_pass(content)

    run_jobs()

    assert phone.get_state(upload_id) == {"status": "rejected", "rejectionReason": expected}
    assert list_staged_ids(context) == list_stored_ids(context) == []


def test_a_pass_corrupted_in_transit_can_be_sent_again(phone, run_jobs, store_scan):
    content = create_pass(1)
    rejected_id = phone.start_upload(content)
    phone.put_chunk(rejected_id, 0, content[::-1])
    run_jobs()

    store_scan()

    assert phone.get_state(rejected_id)["rejectionReason"] == "checksum_mismatch"
    assert phone.get_order()["storedSessionId"] == "first"


@pytest.mark.parametrize(
    ("error_type", "expected"),
    [(SystemExit, "rejected"), (OSError, "stored"), (MediaStoreError, "stored")],
    ids=["crash", "disk-full", "store-outage"],
)
def test_only_repeated_crashes_reject_a_file(phone, run_jobs, context, error_type, expected):
    upload_id = phone.send_pass(create_pass(1))
    with patch("spalla.uploads.video.verify_video", side_effect=error_type):
        for _ in range(MAX_UNFINISHED_ATTEMPT_COUNT):
            with pytest.raises(error_type):
                verify_upload(context, UUID(upload_id))

    run_jobs()

    assert phone.get_state(upload_id)["status"] == expected


def test_the_stored_session_answers_a_repeat_after_processing_starts(phone, store_scan, context):
    upload_ids = store_scan()
    start_processing(context, phone.order.id)

    assert phone.send_scan() == upload_ids
    assert phone.get_state(upload_ids[0])["status"] == "stored"


def test_a_stored_session_takes_no_other_content(phone, store_scan):
    store_scan()

    assert phone.post_upload(b"other").status_code == 410


def test_the_old_scan_stays_while_a_rescan_is_incomplete(phone, store_scan, run_jobs, context):
    old_ids = store_scan("first")
    order_before = phone.get_order()

    phone.send_pass(create_pass(1), "second")
    run_jobs()

    assert phone.get_order() == order_before
    assert set(old_ids) < set(list_stored_ids(context))


def test_a_complete_rescan_replaces_the_old_scan(phone, store_scan, context, time_machine):
    store_scan("first")
    first_scanned_at = datetime.fromisoformat(phone.get_order()["scannedAt"])
    time_machine.move_to(first_scanned_at + timedelta(days=3), tick=False)

    new_ids = store_scan("second")

    order = phone.get_order()
    assert order["storedSessionId"] == "second"
    assert datetime.fromisoformat(order["scannedAt"]) == first_scanned_at + timedelta(days=3)
    assert list_stored_ids(context) == sorted(new_ids)


def test_a_requested_rescan_reopens_uploads(phone, store_scan, staff_client, context):
    store_scan("first")
    start_processing(context, phone.order.id)
    staff_client.post(f"/staff/orders/{phone.order.id}/rescan", json={"reason": "Too dark"})

    store_scan("second")

    order = phone.get_order()
    assert (order["status"], order["storedSessionId"]) == ("uploaded", "second")
    assert order["rescanReason"] is None


def test_processing_that_starts_during_verification_keeps_only_the_old_scan(
    phone, store_scan, run_jobs, context, intercept_next_put
):
    old_ids = store_scan("first")
    phone.send_pass(create_pass(1), "second", 1)
    run_jobs()
    upload_id = phone.send_pass(create_pass(2), "second", 2)
    intercept_next_put(lambda: start_processing(context, phone.order.id))

    run_jobs()

    assert phone.get_order()["storedSessionId"] == "first"
    assert phone.get_state(upload_id)["error"] == "processing_started"
    assert list_stored_ids(context) == sorted(old_ids)
    assert list_staged_ids(context) == []


def test_processing_that_starts_after_a_rescan_uses_the_new_scan(phone, store_scan, context):
    store_scan("first")
    store_scan("second")

    assert start_processing(context, phone.order.id).stored_session_id == "second"
