import logging

import pytest

from spalla.database import Base
from spalla.unlock.codes import format_code
from tests.unlock.attempts import WRONG_CODE, get_auth_headers

DEVICE_ID = "vendor-id-of-the-phone"


@pytest.fixture
def used_secrets(caplog, client, staff_client, mailer, post_unlock):
    """Take an order through successes and failures, and return every secret involved."""
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, "sqlalchemy.engine.Engine")
    mailer.is_failing = True
    creation = {"instrument": "violin", "size": "4/4", "email": "player@example.com"}
    created = staff_client.post("/staff/orders", json=creation).json()
    code = created["code"]
    response = post_unlock(code, DEVICE_ID, attempt_id="first")
    client.get(f"/orders/{created['order']['id']}", headers=get_auth_headers(response))
    post_unlock(code, "another-phone", attempt_id="second")
    post_unlock(WRONG_CODE, DEVICE_ID, attempt_id="third")
    post_unlock(f"{code}!", DEVICE_ID)
    api_key = staff_client.headers["Authorization"].removeprefix("Bearer ")
    return [code, format_code(code), WRONG_CODE, response.json()["token"], api_key, DEVICE_ID]


def test_no_secret_reaches_a_table(context, used_secrets):
    with context.begin() as session:
        dump = repr(
            [session.execute(table.select()).all() for table in Base.metadata.tables.values()]
        )

    assert "player@example.com" in dump
    assert [secret for secret in used_secrets if secret in dump] == []


def test_no_secret_reaches_a_log(caplog, used_secrets):
    log = repr([vars(record) for record in caplog.get_records("setup")])

    assert "Email not sent" in log
    assert [secret for secret in used_secrets if secret in log] == []
