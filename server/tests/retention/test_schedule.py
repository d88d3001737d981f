from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import event

from spalla import batches
from spalla.retention.service import delete_due_media
from tests.uploads.phone import list_staged_ids, list_stored_ids

SCANNED_AT = datetime(2027, 1, 5, 15, tzinfo=UTC)
SCAN_DELETION_TIME = datetime(2027, 7, 4, tzinfo=UTC)


@pytest.fixture(autouse=True)
def move_clock(time_machine):
    time_machine.move_to(SCANNED_AT, tick=False)
    return lambda destination: time_machine.move_to(destination, tick=False)


@pytest.fixture
def record_delivery(phone, staff_client):
    def record(day):
        body = {"status": "delivered", "reachedAt": day}
        staff_client.post(f"/staff/orders/{phone.order.id}/status", json=body).raise_for_status()

    return record


def get_deletion_rules(phone):
    items = phone.get_stored_items()["items"]
    return {item["kind"]: (item["deleteBy"], item["rule"]) for item in items}


def test_a_new_order_stores_nothing(phone):
    assert phone.get_stored_items() == {"items": [], "deletionRequiresRescan": False}


def test_stored_videos_are_listed_with_their_size(phone, store_scan, media_store):
    store_scan()

    assert phone.get_stored_items()["items"] == [
        {
            "kind": "videos",
            "fileCount": 2,
            "sizeBytes": sum(path.stat().st_size for path in media_store.directory.rglob("*.mp4")),
            "deleteBy": "2027-07-04",
            "rule": "after_scan",
        }
    ]


def test_an_unfinished_upload_is_listed_with_the_bytes_received(phone):
    phone.send_partial_pass()

    [item] = phone.get_stored_items()["items"]

    assert (item["sizeBytes"], item["deleteBy"]) == (100, "2027-01-12")
    assert item["kind"] == item["rule"] == "unfinished_upload"


@pytest.mark.parametrize(
    ("days", "expected"),
    [(["2027-02-01"], "2027-05-02"), (["2027-02-01", "2027-02-10"], "2027-05-11")],
    ids=["recorded", "corrected"],
)
def test_delivery_sets_the_date_of_videos_and_mesh(
    phone, store_scan, ship_order, move_clock, record_delivery, days, expected
):
    store_scan()
    ship_order()
    move_clock(datetime(2027, 3, 1, tzinfo=UTC))

    for day in days:
        record_delivery(day)

    rule = (expected, "after_delivery")
    assert get_deletion_rules(phone) == {"videos": rule, "mesh": rule}


@pytest.mark.parametrize(
    ("scanned_at", "expected"),
    [
        (datetime(2027, 9, 2, 12, tzinfo=UTC), "2028-02-29"),
        (datetime(2028, 2, 29, 12, tzinfo=UTC), "2028-08-27"),
        (datetime(2027, 1, 5, 13, tzinfo=ZoneInfo("Pacific/Pago_Pago")), "2027-07-05"),
        (datetime(2027, 1, 5, 13, tzinfo=ZoneInfo("Pacific/Kiritimati")), "2027-07-03"),
    ],
    ids=["onto-leap-day", "from-leap-day", "utc-11", "utc+14"],
)
def test_the_date_is_a_utc_calendar_date(phone, store_scan, move_clock, scanned_at, expected):
    move_clock(scanned_at)

    store_scan()

    assert get_deletion_rules(phone) == {"videos": (expected, "after_scan")}


@pytest.mark.parametrize("time_zone", ["UTC", "Pacific/Pago_Pago", "Pacific/Kiritimati"])
@pytest.mark.parametrize(("offset_s", "expected_count"), [(-1, 2), (0, 0)])
def test_videos_are_deleted_as_the_utc_date_begins(
    store_scan, move_clock, run_periodic_jobs, context, time_zone, offset_s, expected_count
):
    store_scan()
    move_clock((SCAN_DELETION_TIME + timedelta(seconds=offset_s)).astimezone(ZoneInfo(time_zone)))

    run_periodic_jobs()

    assert len(list_stored_ids(context)) == expected_count


def test_a_delivery_recorded_late_makes_the_media_due_at_once(
    phone, store_scan, ship_order, move_clock, record_delivery, run_periodic_jobs, media_store
):
    store_scan()
    ship_order()
    move_clock(datetime(2027, 6, 1, tzinfo=UTC))
    record_delivery("2027-02-01")

    run_periodic_jobs()

    assert media_store.list_keys("videos/") == media_store.list_keys("meshes/") == []
    assert phone.get_order()["status"] == "delivered"


def test_a_late_delivery_outlasts_the_scan_rule(
    store_scan, ship_order, move_clock, record_delivery, run_periodic_jobs, context
):
    store_scan()
    ship_order()
    move_clock(datetime(2027, 6, 1, tzinfo=UTC))
    record_delivery("2027-06-01")
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()

    assert len(list_stored_ids(context)) == 2


def test_a_rescan_restarts_the_period(store_scan, move_clock, run_periodic_jobs, context):
    store_scan("first")
    move_clock(SCANNED_AT + timedelta(days=1))
    new_ids = store_scan("second")
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()

    assert list_stored_ids(context) == sorted(new_ids)


def test_a_rescan_in_progress_survives_the_old_scans_date(
    phone, store_scan, move_clock, run_periodic_jobs, context
):
    store_scan("first")
    move_clock(SCAN_DELETION_TIME)
    upload_id = phone.send_partial_pass("second")

    run_periodic_jobs()

    assert (list_stored_ids(context), list_staged_ids(context)) == ([], [upload_id])
    store_scan("second")
    assert phone.get_order()["status"] == "uploaded"


def test_a_mesh_is_deleted_when_due_after_the_videos_are_gone(
    phone, store_scan, publish_mesh, move_clock, run_periodic_jobs, media_store
):
    store_scan()
    publish_mesh()
    phone.request_deletion()
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()

    order = phone.get_order()
    assert media_store.list_keys("meshes/") == []
    assert order["status"] == "unlocked"
    assert "deletion date" in order["rescanReason"]


def test_a_scheduled_deletion_that_needs_a_new_scan_emails_the_player_once(
    store_scan, move_clock, run_periodic_jobs, mailer
):
    store_scan()
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()
    run_periodic_jobs()

    [message] = mailer.messages
    assert "reached its deletion date" in message.text


def test_a_scheduled_deletion_of_a_shipped_order_sends_no_email(
    store_scan, ship_order, move_clock, run_periodic_jobs, mailer
):
    store_scan()
    ship_order()
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()

    assert mailer.messages == []


def test_a_mail_failure_does_not_stop_a_scheduled_deletion(
    store_scan, move_clock, run_periodic_jobs, mailer, context
):
    store_scan()
    mailer.is_failing = True
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()

    assert list_stored_ids(context) == []


def test_an_old_request_does_not_report_on_a_later_scan_that_expired(
    phone, store_scan, download_scan, move_clock, run_periodic_jobs
):
    store_scan("first")
    phone.request_deletion()
    move_clock(SCANNED_AT + timedelta(minutes=1))
    store_scan("second")
    download_scan()
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()

    assert phone.get_deletion().get("error") == "not_found"


def test_a_scheduled_deletion_happens_once_and_lists_the_staff_copies(
    store_scan, download_scan, ship_order, move_clock, run_periodic_jobs, staff_client
):
    store_scan()
    download_scan()
    ship_order()
    move_clock(SCAN_DELETION_TIME)

    run_periodic_jobs()
    run_periodic_jobs()

    [deletion] = staff_client.get("/staff/deletions").json()
    assert (deletion["cause"], deletion["status"]) == ("schedule", "requested")
    assert len(staff_client.get("/staff/copies").json()) == 2


def test_the_job_catches_up_in_batches_after_downtime(
    create_phone, run_jobs, move_clock, run_periodic_jobs, context, monkeypatch
):
    monkeypatch.setattr(batches, "BATCH_SIZE", 2)
    for _ in range(5):
        create_phone().send_scan()
    run_jobs()
    move_clock(SCAN_DELETION_TIME + timedelta(days=400))

    run_periodic_jobs()

    assert list_stored_ids(context) == []


def test_the_job_finds_due_videos_through_the_partial_index(context, engine):
    statements = []

    def record_statement(connection, cursor, statement, parameters, *_):
        statements.append((statement, parameters))

    with engine.begin() as connection:
        connection.exec_driver_sql(
            "INSERT INTO orders (id, email, instrument, size, created_at, status, status_dates,"
            " scanned_at, code_digest, code_hash, token_version)"
            " SELECT gen_random_uuid(), '', 'violin', '4/4', now(), 'shipped', '{}',"
            " '2020-01-01', number, '', 1 FROM generate_series(1, 2000) AS number"
        )
        connection.exec_driver_sql("ANALYZE orders")
    event.listen(engine, "before_cursor_execute", record_statement)
    delete_due_media(context)
    event.remove(engine, "before_cursor_execute", record_statement)

    statement, parameters = statements[0]
    with engine.begin() as connection:
        plan = connection.exec_driver_sql(f"EXPLAIN {statement}", parameters).scalars().all()
    assert "ix_orders_with_videos" in "".join(plan)
