"""Checks the credentials of every route in the API description, so that none is missed."""

import re
from uuid import uuid4

import pytest

from spalla.app import create_routed_app
from spalla.unlock.recovery import reset_device

PUBLIC_PATHS = {"/health", "/unlock", "/sheet"}

ROUTES = [
    (method.upper(), path)
    for path, operations in create_routed_app().openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
STAFF_ROUTES = [route for route in ROUTES if route[1].startswith("/staff/")]
PLAYER_ROUTES = [route for route in ROUTES if route not in STAFF_ROUTES]


@pytest.fixture
def order(create_order):
    return create_order()


@pytest.fixture
def call_route(client, order, method, path):
    url = re.sub(r"\{\w+\}", str(uuid4()), path.replace("{order_id}", str(order.id)))
    return lambda headers: client.request(method, url, headers=headers)


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_no_token_is_refused(call_route):
    assert call_route({}).status_code == 401


@pytest.mark.parametrize(("method", "path"), PLAYER_ROUTES)
def test_another_orders_token_is_refused(call_route, method, create_order, player_headers):
    response = call_route(player_headers(create_order()))

    assert response.status_code == 404
    assert method == "HEAD" or response.json()["message"] == "The order does not exist."


@pytest.mark.parametrize(("method", "path"), PLAYER_ROUTES)
def test_revoked_token_is_refused(context, call_route, order, player_headers):
    reset_device(context, order.id)

    assert call_route(player_headers(order)).status_code == 401


@pytest.mark.parametrize(("method", "path"), PLAYER_ROUTES)
def test_staff_key_is_refused_on_player_routes(call_route, staff_client):
    assert call_route(staff_client.headers).status_code == 401


@pytest.mark.parametrize(("method", "path"), STAFF_ROUTES)
def test_player_token_is_refused_on_staff_routes(call_route, order, player_headers):
    assert call_route(player_headers(order)).status_code == 401
