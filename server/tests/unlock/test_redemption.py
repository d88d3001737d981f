from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from fastapi.testclient import TestClient

from spalla.unlock.service import release_device
from tests.unlock.attempts import CODE, WRONG_CODE, get_auth_headers


def test_valid_code_returns_the_order(order, post_unlock):
    body = post_unlock().json()["order"]

    assert body["id"] == str(order.id)
    assert (body["instrument"], body["size"], body["status"]) == ("violin", "4/4", "unlocked")


def test_token_opens_the_order(client, order, post_unlock):
    response = post_unlock()

    read = client.get(f"/orders/{order.id}", headers=get_auth_headers(response))

    assert read.json() == response.json()["order"]


def test_player_does_not_receive_the_email_address(order, post_unlock):
    assert order.email not in post_unlock().text


def test_code_is_normalised(order, post_unlock):
    assert post_unlock(" k7mq–4xwd\u00a0９rtb\u200b").status_code == 200


def test_unknown_code_is_not_recognised(post_unlock):
    response = post_unlock(WRONG_CODE)

    assert response.status_code == 404
    assert response.json() == {
        "error": "not_recognised",
        "message": "Code not recognised.",
        "attemptsRemaining": 4,
    }


def test_malformed_code_is_refused_without_being_echoed(post_unlock):
    response = post_unlock("K7MQ4XWD9RT")

    assert response.status_code == 422
    assert response.json() == {
        "error": "invalid_request",
        "message": "body.code: must have 12 characters, not 11",
    }


def test_second_device_is_refused(order, post_unlock):
    post_unlock(device_id="first")

    response = post_unlock(device_id="second")

    assert response.status_code == 409
    assert response.json()["error"] == "already_used"
    assert response.json()["attemptsRemaining"] == 4


def test_bound_device_redeems_again_and_both_tokens_work(client, order, post_unlock):
    responses = [post_unlock(), post_unlock()]

    reads = [client.get(f"/orders/{order.id}", headers=get_auth_headers(r)) for r in responses]

    assert [read.status_code for read in reads] == [200, 200]


def test_unlocked_date_is_the_first_redemption(order, post_unlock, time_machine):
    time_machine.move_to("2027-03-01T10:00:00Z", tick=False)
    post_unlock()
    time_machine.shift(timedelta(days=3))

    assert post_unlock().json()["order"]["statusDates"] == {"unlocked": "2027-03-01T10:00:00Z"}


def test_devices_racing_for_one_code_give_one_winner(app, order):
    # Distinct addresses, so that only the order's row lock separates the attempts.
    def redeem(index):
        client = TestClient(app, client=(f"192.0.2.{index}", 50000))
        return client.post("/unlock", json={"code": CODE, "deviceId": f"phone-{index}"})

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(redeem, range(8)))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 7}


def test_release_frees_the_code_for_another_device(client, order, post_unlock):
    headers = get_auth_headers(post_unlock(device_id="first"))

    response = client.delete(f"/orders/{order.id}/device", headers=headers)

    assert response.status_code == 204
    assert post_unlock(device_id="second").status_code == 200


def test_released_token_stays_revoked_after_a_new_redemption(client, order, post_unlock):
    headers = get_auth_headers(post_unlock())
    client.delete(f"/orders/{order.id}/device", headers=headers)
    post_unlock()

    assert client.get(f"/orders/{order.id}", headers=headers).status_code == 401


def test_delayed_release_leaves_a_later_binding(context, order, post_unlock, reload_order):
    post_unlock(device_id="first")
    authorised_order = reload_order(order)
    release_device(context, authorised_order)
    post_unlock(device_id="second")

    release_device(context, authorised_order)

    assert reload_order(order).is_device_bound
