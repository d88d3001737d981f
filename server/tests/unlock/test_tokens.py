from datetime import timedelta

import jwt
import pytest


@pytest.fixture
def read_order(client, order):
    return lambda headers: client.get(f"/orders/{order.id}", headers=headers)


def test_token_outlasts_the_retention_of_a_slow_order(
    order, read_order, player_headers, time_machine
):
    time_machine.move_to("2027-01-01T00:00:00Z")
    headers = player_headers(order)
    time_machine.shift(timedelta(days=2 * 365))

    assert read_order(headers).status_code == 200


def test_expired_token_is_refused(order, read_order, player_headers, time_machine):
    time_machine.move_to("2027-01-01T00:00:00Z")
    headers = player_headers(order)
    time_machine.shift(timedelta(days=6 * 365))

    assert read_order(headers).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("another-key" * 4, "HS256"), (None, "none")])
def test_token_not_signed_by_the_server_is_refused(order, read_order, key, algorithm):
    claims = {"sub": str(order.id), "ver": order.token_version, "exp": 2**33}
    token = jwt.encode(claims, key, algorithm)

    assert read_order({"Authorization": f"Bearer {token}"}).status_code == 401


def test_refusal_names_the_bearer_scheme(read_order):
    response = read_order({})

    assert response.json()["error"] == "unauthorised"
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_existing_and_missing_orders_of_others_look_alike(
    client, order, create_order, player_headers
):
    paths = [f"/orders/{create_order().id}", "/orders/not-an-id"]

    existing, missing = (client.get(path, headers=player_headers(order)) for path in paths)

    assert (existing.status_code, existing.json()) == (404, missing.json())
