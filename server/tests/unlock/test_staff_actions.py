import json

import pytest

from spalla.unlock.codes import format_code
from tests.unlock.attempts import get_auth_headers

NEW_EMAIL = {"email": "new@example.com"}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("DELETE", "/device", None), ("POST", "/code", None), ("PATCH", "", NEW_EMAIL)],
    ids=["reset", "reissue", "corrected email"],
)
def test_token_is_revoked(client, staff_client, order, post_unlock, method, path, body):
    headers = get_auth_headers(post_unlock())

    staff_client.request(method, f"/staff/orders/{order.id}{path}", json=body)

    assert client.get(f"/orders/{order.id}", headers=headers).status_code == 401


def test_reset_frees_the_code_for_another_device(order, post_unlock, run_cli):
    post_unlock(device_id="first")

    run_cli("reset-device", order.id)

    assert post_unlock(device_id="second").status_code == 200


def test_reissue_replaces_the_code(order, post_unlock, run_cli):
    post_unlock(device_id="first")

    new_code = json.loads(run_cli("reissue-code", order.id).stdout)["code"]

    assert post_unlock(device_id="first").json()["error"] == "not_recognised"
    assert post_unlock(new_code, device_id="second").status_code == 200


def test_reissue_emails_the_new_code(staff_client, order, post_unlock, mailer):
    post_unlock()

    new_code = staff_client.post(f"/staff/orders/{order.id}/code").json()["code"]

    (message,) = mailer.messages
    assert message.subject == "Your new Spalla unlock code"
    assert format_code(new_code) in message.text


def test_reissue_before_the_first_unlock_repeats_the_instructions(staff_client, order, mailer):
    staff_client.post(f"/staff/orders/{order.id}/code")

    assert "hardcover book" in mailer.messages[0].text


def test_corrected_email_invalidates_the_misdelivered_code(staff_client, order, post_unlock):
    response = staff_client.patch(f"/staff/orders/{order.id}", json=NEW_EMAIL)

    assert post_unlock().json()["error"] == "not_recognised"
    assert post_unlock(response.json()["code"]).status_code == 200
