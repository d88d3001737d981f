import os
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.responses import get_error
from tests.uploads.phone import CONSENT, list_staged_ids

CONTENT = bytes(range(100))
MEGABYTE = 1024 * 1024


def test_the_first_upload_marks_the_order_scanned(phone):
    phone.start_upload(CONTENT)

    assert phone.get_order()["status"] == "scanned"


def test_a_repeated_start_returns_the_same_upload_with_its_bytes(phone):
    upload_id = phone.start_upload(CONTENT)
    phone.put_chunk(upload_id, 0, CONTENT[:40])

    assert phone.start_upload(CONTENT) == upload_id
    assert phone.get_offset(upload_id) == 40


def test_the_case_of_the_checksum_does_not_matter(phone):
    upload_id = phone.start_upload(CONTENT, sha256="a" * 64)

    assert phone.start_upload(CONTENT, sha256="A" * 64) == upload_id


def test_other_content_replaces_the_pass(phone, context, run_jobs):
    old_id = phone.start_upload(CONTENT)

    new_id = phone.start_upload(CONTENT[::-1])
    run_jobs()

    assert phone.get_state(old_id)["error"] == "upload_expired"
    assert list_staged_ids(context) == [new_id]


def test_a_new_session_supersedes_the_incomplete_one(phone, context, run_jobs):
    old_id = phone.start_upload(CONTENT, "first")

    new_id = phone.start_upload(CONTENT, "second")
    run_jobs()

    assert get_error(phone.post_upload(CONTENT, "first")) == (410, "session_gone")
    assert get_error(phone.put_chunk(old_id, 0, CONTENT)) == (410, "session_gone")
    assert list_staged_ids(context) == [new_id]


@pytest.mark.parametrize("subject", ["child", "other_adult"])
def test_refuses_unconfirmed_consent_for_another_person(phone, subject):
    consent = {**CONSENT, "subject": subject, "confirmed": False}

    response = phone.post_upload(CONTENT, consent=consent)

    assert get_error(response) == (422, "consent_required")
    assert phone.get_order()["status"] == "unlocked"


def test_a_player_needs_no_consent_to_scan_themselves(phone):
    consent = {**CONSENT, "subject": "self", "confirmed": False}

    assert phone.post_upload(CONTENT, consent=consent).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"sessionId": "../other"},
        {"passNumber": 3},
        {"bytesTotal": -1},
        {"sha256": "abc"},
        {"boardCoveragePct": 101},
        {"consent": {**CONSENT, "confirmedAt": "0001-01-01T00:00:00+14:00"}},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_names_the_invalid_field(phone, overrides):
    response = phone.post_upload(CONTENT, **overrides)

    assert response.status_code == 422
    assert next(iter(overrides)) in response.json()["message"]


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"status": "processing"}, "processing_started"),
        ({"status": "delivered"}, "processing_started"),
        ({"cancelled_at": "2027-01-01T00:00:00Z"}, "order_cancelled"),
    ],
)
def test_a_closed_order_refuses_uploads(create_phone, columns, expected):
    assert get_error(create_phone(**columns).post_upload(CONTENT)) == (409, expected)


def test_refuses_a_video_over_one_gigabyte(phone):
    response = phone.post_upload(CONTENT, bytesTotal=1024 * MEGABYTE + 1)

    assert response.status_code == 413
    assert "1 GB" in response.json()["message"]


def test_refuses_a_chunk_over_sixteen_megabytes(phone):
    upload_id = phone.start_upload(CONTENT, bytesTotal=100 * MEGABYTE)

    response = phone.put_chunk(upload_id, 0, bytes(16 * MEGABYTE + 1))

    assert response.status_code == 413
    assert "16 MB" in response.json()["message"]
    assert phone.get_offset(upload_id) == 0


@pytest.mark.parametrize("chunk", [CONTENT, [CONTENT]], ids=["declared", "chunked"])
def test_refuses_a_chunk_past_the_total_and_keeps_earlier_bytes(phone, chunk):
    upload_id = phone.start_upload(CONTENT)
    phone.put_chunk(upload_id, 0, CONTENT[:40])

    response = phone.put_chunk(upload_id, 40, chunk)

    assert get_error(response) == (413, "payload_too_large")
    assert phone.get_offset(upload_id) == 40


def test_head_reports_offset_and_length_uncached(phone):
    upload_id = phone.start_upload(CONTENT)
    phone.put_chunk(upload_id, 0, CONTENT[:40])

    headers = phone.request("HEAD", f"/uploads/{upload_id}").headers

    assert (headers["Upload-Offset"], headers["Upload-Length"]) == ("40", "100")
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("chunk_size", [40, 100], ids=["middle", "last"])
def test_a_duplicate_chunk_gets_the_right_offset(phone, chunk_size):
    upload_id = phone.start_upload(CONTENT)
    phone.put_chunk(upload_id, 0, CONTENT[:chunk_size])

    response = phone.put_chunk(upload_id, 0, CONTENT[:chunk_size])

    assert get_error(response) == (409, "offset_mismatch")
    assert response.headers["Upload-Offset"] == str(chunk_size)


def test_an_offset_is_acknowledged_only_after_fsync(phone, monkeypatch):
    upload_id = phone.start_upload(CONTENT)
    synced_sizes = []
    monkeypatch.setattr(os, "fsync", lambda fd: synced_sizes.append(os.fstat(fd).st_size))

    response = phone.put_chunk(upload_id, 0, CONTENT[:40])

    assert (response.status_code, response.headers["Upload-Offset"]) == (204, "40")
    assert synced_sizes == [40]


def test_the_last_byte_starts_verification(phone):
    upload_id = phone.send_pass(CONTENT)

    assert phone.get_state(upload_id) == {"status": "verifying", "rejectionReason": None}


@pytest.mark.parametrize("method", ["GET", "HEAD", "PUT"])
def test_an_upload_is_hidden_from_other_orders(phone, create_phone, method):
    upload_id = phone.start_upload(CONTENT)

    response = create_phone().request(method, f"/uploads/{upload_id}", {"Upload-Offset": "0"})

    assert response.status_code == 404


def test_a_chunk_needs_a_token(phone):
    upload_id = phone.start_upload(CONTENT)
    phone.headers = {}

    assert phone.put_chunk(upload_id, 0, CONTENT).status_code == 401


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.tuples(st.sampled_from([0, 0, -7, 5]), st.integers(1, 30)), max_size=6))
def test_any_sequence_of_chunks_leaves_a_prefix_of_the_file(phone, settings, requests):
    upload_id = phone.start_upload(CONTENT, uuid4().hex)
    offset = 0

    for drift, size in requests:
        start = max(0, offset + drift)
        response = phone.put_chunk(upload_id, start, CONTENT[start : start + size])
        offset = int(response.headers["Upload-Offset"])

    data_path = settings.staging_directory / "uploads" / upload_id / "data"
    assert data_path.read_bytes() == CONTENT[:offset]
