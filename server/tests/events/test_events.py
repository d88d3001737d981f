import json
from contextlib import ExitStack, contextmanager

import httpx
import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect
from websockets.sync.client import connect

from spalla.events import router
from spalla.events.listener import APPLICATION_NAME
from spalla.orders.notifications import notify_order_changed
from spalla.unlock.recovery import reset_device
from spalla.unlock.tokens import issue_token
from tests.processes import run_dev_api

SUBSCRIBED = {"type": "subscribed"}
CHANGED = {"type": "changed"}


@pytest.fixture
def order(create_order):
    return create_order(status="uploaded")


@pytest.fixture
def open_subscription(client, settings):
    @contextmanager
    def connect_websocket(order):
        with client.websocket_connect(f"/orders/{order.id}/events") as websocket:
            websocket.send_json({"token": issue_token(settings, order)})
            assert websocket.receive_json() == SUBSCRIBED
            yield websocket

    return connect_websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_staff_change_reaches_every_subscriber(order, open_subscription, run_cli):
    with open_subscription(order) as first, open_subscription(order) as second:
        run_cli("start-processing", order.id)

        assert [first.receive_json(), second.receive_json()] == [CHANGED, CHANGED]


def test_each_change_is_announced(context, order, open_subscription):
    with open_subscription(order) as websocket:
        for _ in range(3):
            with context.begin() as session:
                notify_order_changed(session, order.id)

            assert websocket.receive_json() == CHANGED


def test_change_of_another_order_is_not_announced(
    context, order, create_order, open_subscription, run_cli
):
    other_order = create_order(status="uploaded")
    with open_subscription(order) as websocket, open_subscription(other_order) as other_websocket:
        run_cli("start-processing", other_order.id)
        other_websocket.receive_json()
        reset_device(context, order.id)

        assert receive_close_code(websocket) == 4401


def test_revocation_closes_the_socket(context, order, open_subscription):
    with open_subscription(order) as websocket:
        reset_device(context, order.id)

        assert receive_close_code(websocket) == 4401


def test_token_of_another_order_is_refused(client, settings, order, create_order):
    with client.websocket_connect(f"/orders/{order.id}/events") as websocket:
        websocket.send_json({"token": issue_token(settings, create_order())})

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "message", [{"text": '{"token": "wrong"}'}, {"text": "{}"}, {"text": "hello"}, {"bytes": b"1"}]
)
def test_first_message_without_a_valid_token_is_refused(client, order, message):
    with client.websocket_connect(f"/orders/{order.id}/events") as websocket:
        websocket.send({"type": "websocket.receive", **message})

        assert receive_close_code(websocket) == 4401


def test_silent_client_is_closed_without_being_signed_out(client, order, monkeypatch):
    monkeypatch.setattr(router, "SUBSCRIBE_TIMEOUT_S", 0)

    with client.websocket_connect(f"/orders/{order.id}/events") as websocket:
        assert receive_close_code(websocket) == 1013


def test_subscribers_refetch_after_the_listener_reconnects(context, order, open_subscription):
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    with open_subscription(order) as websocket:
        with context.begin() as session:
            session.execute(terminate_listener, {"name": APPLICATION_NAME})

        assert websocket.receive_json() == CHANGED


def test_change_crosses_api_processes(dev_environment, settings, order, staff_client):
    with ExitStack() as stack:
        player_url, staff_url = (
            stack.enter_context(run_dev_api(dev_environment)) for _ in range(2)
        )
        events_url = f"{player_url.replace('http', 'ws')}/orders/{order.id}/events"
        websocket = stack.enter_context(connect(events_url))
        websocket.send(json.dumps({"token": issue_token(settings, order)}))
        websocket.recv(timeout=30)

        httpx.post(f"{staff_url}/staff/orders/{order.id}/processing", headers=staff_client.headers)

        assert json.loads(websocket.recv(timeout=30)) == CHANGED
