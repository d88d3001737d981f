from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from spalla.app import create_app
from spalla.database import create_database_engine
from spalla.openapi import OPENAPI_PATH, render_openapi
from tests.processes import find_free_port
from tests.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_stopped_database_gives_503(context):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/spalla")

    response = TestClient(create_app(replace(context, engine=engine))).get("/health")

    assert get_error(response) == (503, "unavailable")


@pytest.mark.parametrize("path", ["/health", "/missing", "/staff/orders"])
def test_responses_have_hsts_and_are_not_cached(client, path):
    headers = client.get(path).headers

    assert headers["Strict-Transport-Security"].startswith("max-age=63072000")
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("method", "path", "content", "expected"),
    [
        ("GET", "/missing", None, "not_found"),
        ("GET", "/unlock", None, "method_not_allowed"),
        ("POST", "/unlock", b"{", "invalid_request"),
        ("POST", "/unlock", b"\xff\xfe\xfd", "invalid_request"),
        ("POST", "/unlock", b"[" * 60_000, "invalid_request"),
        ("POST", "/unlock", rb'{"code":"AAAABBBBCCCC","deviceId":"\u0000"}', "invalid_request"),
        ("POST", "/unlock", rb'{"code":"AAAABBBBCCCC","deviceId":"\ud800"}', "invalid_request"),
    ],
    ids=["path", "method", "syntax", "encoding", "nesting", "nul", "surrogate"],
)
def test_malformed_request_gets_the_error_body(client, method, path, content, expected):
    body = client.request(method, path, content=content, headers=JSON_HEADERS).json()

    assert (body["error"], set(body)) == (expected, {"error", "message"})


def test_json_sent_as_a_form_gets_a_message_that_names_the_header(client):
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    response = client.post("/unlock", content=b'{"code":"AAAABBBBCCCC"}', headers=headers)

    assert "Content-Type: application/json" in response.json()["message"]


def test_unexpected_error_gets_the_error_body_without_details(app):
    @app.get("/fail")
    def fail():
        raise RuntimeError("details")

    response = TestClient(app, raise_server_exceptions=False).get("/fail")

    assert response.json() == {"error": "internal_error", "message": "Internal server error."}


@pytest.mark.parametrize("wrap", [bytes, lambda body: iter([body])], ids=["declared", "chunked"])
def test_body_past_64_kb_gets_413_that_names_the_limit(client, wrap):
    response = client.post("/unlock", content=wrap(b" " * 65_537), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["message"] == "The JSON body exceeds the limit of 64 KB."


def test_body_of_exactly_64_kb_is_read(client):
    body = b'{"code":"AAAABBBBCCCC","deviceId":"a"}'.ljust(65_536)

    response = client.post("/unlock", content=body, headers=JSON_HEADERS)

    assert response.json()["error"] == "not_recognised"


def test_committed_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()
