from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from spalla.unlock.lockout import get_client_network
from spalla.unlock.models import UnlockFailure
from tests.responses import get_error
from tests.unlock.attempts import CODE, WRONG_CODE


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-03-01T10:00:00Z", tick=False)


def get_attempts_remaining(responses):
    return [response.json()["attemptsRemaining"] for response in responses]


class TestDeviceLimit:
    def test_failures_count_down(self, fail_unlock):
        assert get_attempts_remaining(fail_unlock(5)) == [4, 3, 2, 1, 0]

    def test_only_the_fifth_failure_announces_the_lockout(self, fail_unlock):
        delays = [response.json().get("retryAfterS") for response in fail_unlock(5)]

        assert delays == [None, None, None, None, 600]

    def test_valid_code_is_refused_during_the_lockout(self, order, post_unlock, fail_unlock):
        fail_unlock(5)

        response = post_unlock()

        assert get_error(response) == (429, "locked")
        assert (response.json()["retryAfterS"], response.headers["Retry-After"]) == (600, "600")

    def test_already_used_counts_as_a_failure(self, order, post_unlock):
        post_unlock(device_id="owner")

        assert [post_unlock().status_code for _ in range(6)] == [409] * 5 + [429]

    def test_lockout_starts_at_the_fifth_failure(self, fail_unlock, time_machine):
        fail_unlock(4)
        time_machine.shift(timedelta(minutes=30))

        assert fail_unlock(2)[-1].json()["retryAfterS"] == 600

    def test_refused_attempts_do_not_extend_the_lockout(self, fail_unlock, time_machine):
        fail_unlock(5)
        time_machine.shift(timedelta(seconds=300))
        fail_unlock(3)
        time_machine.shift(timedelta(seconds=299.5))

        assert fail_unlock(1)[0].json()["retryAfterS"] == 1

    def test_count_resets_when_the_lockout_ends(self, fail_unlock, time_machine):
        fail_unlock(5)
        time_machine.shift(timedelta(minutes=10))

        assert get_attempts_remaining(fail_unlock(5)) == [4, 3, 2, 1, 0]

    def test_success_resets_the_count(self, order, post_unlock, fail_unlock):
        fail_unlock(4)
        post_unlock()

        assert get_attempts_remaining(fail_unlock(1)) == [4]

    def test_other_devices_are_unaffected(self, order, post_unlock, fail_unlock):
        fail_unlock(5)

        assert post_unlock(device_id="other").status_code == 200

    def test_malformed_code_does_not_count(self, post_unlock, fail_unlock):
        post_unlock("SHORT")

        assert get_attempts_remaining(fail_unlock(1)) == [4]

    def test_twenty_concurrent_failures_get_five_404s_and_fifteen_429s(self, app):
        # Distinct addresses, so that only the device's lock separates the attempts.
        def fail(index):
            client = TestClient(app, client=(f"192.0.2.{index}", 50000))
            return client.post("/unlock", json={"code": WRONG_CODE, "deviceId": "phone"})

        with ThreadPoolExecutor(20) as executor:
            responses = list(executor.map(fail, range(20)))

        assert Counter(response.status_code for response in responses) == {404: 5, 429: 15}


class TestRetries:
    def test_same_attempt_and_code_count_once(self, fail_unlock):
        assert get_attempts_remaining(fail_unlock(3, attempt_id="a")) == [4, 4, 4]

    def test_same_attempt_with_another_code_counts_again(self, post_unlock):
        responses = [post_unlock(code, attempt_id="a") for code in (WRONG_CODE, "DDDDEEEEFFFF")]

        assert get_attempts_remaining(responses) == [4, 3]

    def test_new_attempt_with_the_same_code_counts_again(self, post_unlock):
        responses = [post_unlock(WRONG_CODE, attempt_id=attempt_id) for attempt_id in "ab"]

        assert get_attempts_remaining(responses) == [4, 3]


class TestAddressLimit:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"address_failure_limit": 3})

    @pytest.fixture
    def fail_from_new_devices(self, post_unlock):
        return lambda device_ids: [post_unlock(WRONG_CODE, device_id) for device_id in device_ids]

    def test_changing_the_device_id_does_not_avoid_it(self, fail_from_new_devices):
        responses = fail_from_new_devices("abcd")

        assert [response.status_code for response in responses] == [404, 404, 404, 429]
        assert get_attempts_remaining(responses[:3]) == [2, 1, 0]

    def test_success_does_not_reset_it(self, order, post_unlock, fail_unlock):
        fail_unlock(2)
        post_unlock()

        assert [response.status_code for response in fail_unlock(2)] == [404, 429]

    def test_failures_stop_counting_after_ten_minutes(self, fail_from_new_devices, time_machine):
        fail_from_new_devices("a")
        time_machine.shift(timedelta(minutes=4))
        fail_from_new_devices("bc")
        time_machine.shift(timedelta(minutes=6))

        (response,) = fail_from_new_devices("d")

        assert (response.status_code, response.json()["retryAfterS"]) == (404, 240)

    def test_other_addresses_are_unaffected(self, app, order, fail_from_new_devices):
        fail_from_new_devices("abc")
        other_client = TestClient(app, client=("192.0.2.2", 50000))

        response = other_client.post("/unlock", json={"code": CODE, "deviceId": "d"})

        assert response.status_code == 200

    def test_concurrent_devices_cannot_exceed_it(self, fail_from_new_devices):
        with ThreadPoolExecutor(10) as executor:
            results = list(executor.map(fail_from_new_devices, "abcdefghij"))

        assert Counter(response.status_code for (response,) in results) == {404: 3, 429: 7}


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
        ("not an address", "unknown"),
    ],
)
def test_addresses_are_grouped_by_subscriber(address, expected):
    assert get_client_network(address) == expected


def test_purge_deletes_failures_older_than_a_day(context, job_queue, fail_unlock, time_machine):
    fail_unlock(2)
    time_machine.shift(timedelta(hours=24, seconds=1))
    fail_unlock(1)

    job_queue.enqueue("unlock.purge_old_failures")
    job_queue.run_pending(context)

    with context.begin() as session:
        assert [time.day for time in session.scalars(select(UnlockFailure.failed_at))] == [2]
