from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from spalla.unlock.codes import format_code

VIOLIN_SIZES = ["4/4", "7/8", "3/4", "1/2", "1/4", "1/8", "1/10", "1/16", "1/32"]
VIOLA_SIZES = [f'{inches}"' for inches in [*range(10, 18), 15.5, 16.5]]


@pytest.fixture
def post_order(staff_client):
    defaults = {"instrument": "violin", "size": "4/4", "email": "player@example.com"}
    return lambda **fields: staff_client.post("/staff/orders", json={**defaults, **fields})


@pytest.fixture
def list_references(staff_client):
    def get(**params):
        return [
            o["orderReference"] for o in staff_client.get("/staff/orders", params=params).json()
        ]

    return get


class TestCreation:
    @pytest.mark.parametrize(
        ("instrument", "sizes"), [("violin", VIOLIN_SIZES), ("viola", VIOLA_SIZES)]
    )
    def test_every_size_can_be_ordered(self, post_order, instrument, sizes):
        responses = [post_order(instrument=instrument, size=size) for size in sizes]

        assert [response.json()["order"]["size"] for response in responses] == sizes

    def test_code_unlocks_the_order(self, client, post_order):
        created = post_order()

        unlocked = client.post("/unlock", json={"code": created.json()["code"], "deviceId": "a"})

        assert created.status_code == 201
        assert unlocked.json()["order"]["id"] == created.json()["order"]["id"]

    def test_code_is_emailed_in_groups(self, post_order, mailer):
        body = post_order().json()

        (message,) = mailer.messages
        assert (body["emailStatus"], message.recipient) == ("sent", "player@example.com")
        assert format_code(body["code"]) in message.text
        assert format_code(body["code"]) in message.html

    def test_input_is_accepted_as_a_shop_sends_it(self, post_order):
        response = post_order(
            instrument=" Viola", size=15.5, email=" Player@Example.COM ", orderReference=10482
        )

        order = response.json()["order"]
        assert (order["instrument"], order["size"]) == ("viola", '15.5"')
        assert (order["email"], order["orderReference"]) == ("Player@example.com", "10482")

    @pytest.mark.parametrize(
        ("fields", "cause"),
        [
            ({"size": '16"'}, "not a violin size"),
            ({"instrument": "cello"}, "instrument"),
            ({"email": "player"}, "email"),
            ({"email": "a@example.com\r\nBcc: b@example.com"}, "email"),
            ({"orderReference": "1\n2"}, "one line"),
            ({"orderReference": "9" * 65}, "64"),
            ({"orderRef": "1"}, "orderRef"),
        ],
    )
    def test_invalid_input_creates_nothing(self, post_order, list_references, fields, cause):
        response = post_order(**fields)

        assert response.status_code == 422
        assert cause in response.json()["message"]
        assert list_references() == []

    def test_concurrent_repeats_of_a_reference_make_one_order(self, post_order, mailer):
        with ThreadPoolExecutor(4) as executor:
            responses = list(executor.map(lambda _: post_order(orderReference="7"), range(4)))

        assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
        assert len(mailer.messages) == 1

    def test_mail_failure_is_reported_and_keeps_the_order(
        self, post_order, mailer, list_references
    ):
        mailer.is_failing = True

        response = post_order(orderReference="7")

        assert (response.status_code, response.json()["emailStatus"]) == (201, "failed")
        assert list_references() == ["7"]


class TestListing:
    @pytest.fixture(autouse=True)
    def create_orders(self, create_order):
        create_order(order_reference="A-1", email="ana@example.com", status="uploaded")
        create_order(order_reference="A-2", email="ben_b@example.com")
        create_order(order_reference="B-3", email="cleo@example.com", status="uploaded")

    @pytest.mark.parametrize(
        ("params", "expected"),
        [
            ({}, ["B-3", "A-2", "A-1"]),
            ({"status": "uploaded"}, ["B-3", "A-1"]),
            ({"search": " CLEO@ "}, ["B-3"]),
            ({"search": "a-"}, ["A-2", "A-1"]),
            ({"search": "_"}, ["A-2"]),
            ({"search": "%"}, []),
            ({"limit": 1, "offset": 1}, ["A-2"]),
        ],
    )
    def test_matching_orders_are_listed_newest_first(self, list_references, params, expected):
        assert list_references(**params) == expected

    def test_unknown_order_is_not_found(self, staff_client):
        assert staff_client.get(f"/staff/orders/{uuid4()}").json()["error"] == "not_found"


class TestCorrection:
    @pytest.fixture
    def correct_order(self, staff_client):
        return lambda order, **fields: staff_client.patch(f"/staff/orders/{order.id}", json=fields)

    def test_size_correction_keeps_the_player_signed_in(
        self, client, create_order, correct_order, player_headers
    ):
        order = create_order()

        correct_order(order, instrument="viola", size="16½")

        response = client.get(f"/orders/{order.id}", headers=player_headers(order))
        assert response.json()["size"] == '16.5"'

    def test_new_instrument_needs_a_size_that_fits(self, create_order, correct_order):
        assert correct_order(create_order(), instrument="viola").status_code == 422

    def test_new_code_goes_to_the_new_address_only(self, create_order, correct_order, mailer):
        correct_order(create_order(), email="new@example.com")

        assert [message.recipient for message in mailer.messages] == ["new@example.com"]

    def test_unchanged_address_keeps_the_code(self, create_order, correct_order):
        order = create_order()

        assert correct_order(order, email=order.email).json()["code"] is None

    def test_size_is_fixed_once_the_placement_is_confirmed(self, create_order, correct_order):
        response = correct_order(create_order(status="placement_confirmed"), size="3/4")

        assert response.json()["error"] == "invalid_status"

    def test_empty_correction_is_refused(self, create_order, correct_order):
        assert correct_order(create_order()).status_code == 422

    def test_cancelled_order_is_not_corrected(self, create_order, correct_order):
        order = create_order(cancelled_at=datetime(2027, 1, 1, tzinfo=UTC))

        assert correct_order(order, size="3/4").json()["error"] == "order_cancelled"
