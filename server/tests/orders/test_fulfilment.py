from datetime import UTC, datetime

import pytest

from tests.responses import get_error

SCANNED_AT = datetime(2027, 2, 1, 9, tzinfo=UTC)
NOW = "2027-03-10T15:00:00Z"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def create_scanned_order(create_order):
    return lambda status, **columns: create_order(
        status=status, scanned_at=SCANNED_AT, stored_session_id="session", **columns
    )


@pytest.fixture
def post_action(staff_client):
    return lambda order, action, **body: staff_client.post(
        f"/staff/orders/{order.id}/{action}", json=body
    )


class TestProcessing:
    def test_uploaded_order_starts_processing(self, create_scanned_order, post_action):
        body = post_action(create_scanned_order("uploaded"), "processing").json()

        assert (body["status"], body["statusDates"]) == ("processing", {"processing": NOW})

    def test_repeat_keeps_the_first_date(self, create_scanned_order, post_action, time_machine):
        order = create_scanned_order("uploaded")
        post_action(order, "processing")
        time_machine.shift(60)

        assert post_action(order, "processing").json()["statusDates"] == {"processing": NOW}

    @pytest.mark.parametrize("status", ["unlocked", "scanned", "ready_to_place"])
    def test_other_statuses_are_refused(self, create_order, post_action, status):
        response = post_action(create_order(status=status), "processing")

        assert get_error(response) == (409, "invalid_status")

    def test_rescan_request_is_withdrawn(self, create_scanned_order, post_action):
        order = create_scanned_order("uploaded")
        post_action(order, "rescan", reason="Wrong order.")

        body = post_action(order, "processing").json()

        assert (body["status"], body["rescanReason"]) == ("processing", None)


class TestRescan:
    @pytest.mark.parametrize("status", ["uploaded", "processing", "ready_to_place"])
    def test_order_returns_to_unlocked_with_the_reason(
        self, create_scanned_order, post_action, status
    ):
        response = post_action(create_scanned_order(status), "rescan", reason=" Too dark. ")

        order = response.json()["order"]
        assert (order["status"], order["rescanReason"]) == ("unlocked", "Too dark.")

    def test_later_dates_are_discarded(self, create_scanned_order, post_action):
        dates = dict.fromkeys(["unlocked", "scanned", "uploaded"], "2027-02-01T09:00:00Z")
        order = create_scanned_order("uploaded", status_dates=dates)

        response = post_action(order, "rescan", reason="Too dark.")

        assert response.json()["order"]["statusDates"] == {"unlocked": "2027-02-01T09:00:00Z"}

    def test_stored_scan_keeps_its_deletion_date(self, create_scanned_order, post_action):
        response = post_action(create_scanned_order("processing"), "rescan", reason="Too dark.")

        order = response.json()["order"]
        assert (order["storedSessionId"], order["videoDeleteBy"]) == ("session", "2027-07-31")

    def test_reason_is_emailed_as_text(self, create_scanned_order, post_action, mailer):
        post_action(create_scanned_order("processing"), "rescan", reason="<b>{{ 1 }}</b> & more")

        (message,) = mailer.messages
        assert "<b>{{ 1 }}</b> & more" in message.text
        assert "&lt;b&gt;{{ 1 }}&lt;/b&gt; &amp; more" in message.html

    def test_repeat_after_a_mail_failure_sends_the_email(
        self, create_scanned_order, post_action, mailer
    ):
        order = create_scanned_order("processing")
        mailer.is_failing = True
        first = post_action(order, "rescan", reason="Too dark.")
        mailer.is_failing = False

        second = post_action(order, "rescan", reason="Too dark.")

        assert [first.json()["emailStatus"], second.json()["emailStatus"]] == ["failed", "sent"]

    @pytest.mark.parametrize("status", ["unlocked", "scanned", "placement_confirmed", "printing"])
    def test_other_statuses_are_refused(self, create_order, post_action, status):
        assert post_action(create_order(status=status), "rescan", reason="Dark").status_code == 409

    def test_blank_reason_is_refused(self, create_scanned_order, post_action):
        assert (
            post_action(create_scanned_order("uploaded"), "rescan", reason=" ").status_code == 422
        )


class TestLaterStatuses:
    def test_each_status_gets_its_date(self, create_scanned_order, post_action):
        order = create_scanned_order("placement_confirmed")

        post_action(order, "status", status="printing", reachedAt="2027-03-01")
        post_action(order, "status", status="shipped", reachedAt="2027-03-05T18:00:00+01:00")
        body = post_action(order, "status", status="delivered").json()

        assert body["deliveredAt"] == NOW
        assert body["statusDates"] == {
            "printing": "2027-03-01T12:00:00Z",
            "shipped": "2027-03-05T17:00:00Z",
            "delivered": NOW,
        }

    def test_printing_needs_a_confirmed_placement(self, create_scanned_order, post_action):
        response = post_action(create_scanned_order("ready_to_place"), "status", status="printing")

        assert response.json()["error"] == "invalid_status"

    def test_staff_cannot_confirm_for_the_player(self, create_scanned_order, post_action):
        order = create_scanned_order("ready_to_place")

        assert post_action(order, "status", status="placement_confirmed").status_code == 422

    def test_status_does_not_go_back(self, create_scanned_order, post_action):
        response = post_action(create_scanned_order("shipped"), "status", status="printing")

        assert response.json()["error"] == "invalid_status"

    def test_late_recorded_delivery_counts_from_its_own_date(
        self, create_scanned_order, post_action
    ):
        order = create_scanned_order("shipped")

        response = post_action(order, "status", status="delivered", reachedAt="2027-02-10")

        assert response.json()["videoDeleteBy"] == "2027-05-11"

    def test_corrected_delivery_moves_the_deletion_date(self, create_scanned_order, post_action):
        order = create_scanned_order("shipped")
        post_action(order, "status", status="delivered")

        response = post_action(order, "status", status="delivered", reachedAt="2027-03-01")

        assert response.json()["videoDeleteBy"] == "2027-05-30"

    def test_repeat_without_a_date_does_not_postpone_deletion(
        self, create_scanned_order, post_action
    ):
        order = create_scanned_order("shipped")
        post_action(order, "status", status="delivered", reachedAt="2027-03-01")

        response = post_action(order, "status", status="delivered")

        assert response.json()["videoDeleteBy"] == "2027-05-30"

    def test_delivery_before_shipping_is_refused(self, create_scanned_order, post_action):
        order = create_scanned_order("printing")
        post_action(order, "status", status="shipped", reachedAt="2027-03-05")

        response = post_action(order, "status", status="delivered", reachedAt="2027-02-05")

        assert "before shipping on 2027-03-05" in response.json()["message"]

    def test_today_at_utc_plus_14_is_accepted(self, create_scanned_order, post_action):
        order = create_scanned_order("shipped")

        response = post_action(order, "status", status="delivered", reachedAt="2027-03-11")

        assert response.status_code == 200

    @pytest.mark.parametrize(
        ("reached_at", "cause"),
        [
            ("2027-03-12", "in the future"),
            ("2026-03-10", "before the scan"),
            ("2027-03-01T10:00:00", "timezone"),
            ("03/01/2027", "reachedAt"),
        ],
    )
    def test_impossible_or_ambiguous_date_is_refused(
        self, create_scanned_order, post_action, reached_at, cause
    ):
        order = create_scanned_order("shipped")

        response = post_action(order, "status", status="delivered", reachedAt=reached_at)

        assert response.status_code == 422
        assert cause in response.json()["message"]


@pytest.mark.parametrize(
    ("status", "action", "body"),
    [
        ("uploaded", "processing", {}),
        ("processing", "rescan", {"reason": "Too dark."}),
        ("printing", "status", {"status": "shipped"}),
        ("unlocked", "code", {}),
    ],
)
def test_cancelled_order_does_not_change(create_scanned_order, post_action, status, action, body):
    order = create_scanned_order(status, cancelled_at=SCANNED_AT)

    assert post_action(order, action, **body).json()["error"] == "order_cancelled"
