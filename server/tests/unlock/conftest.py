import pytest

from tests.unlock.attempts import CODE, WRONG_CODE


@pytest.fixture
def order(create_order):
    return create_order(code=CODE)


@pytest.fixture
def post_unlock(client):
    def post(code=CODE, device_id="phone", attempt_id=None):
        body = {"code": code, "deviceId": device_id, "attemptId": attempt_id}
        return client.post("/unlock", json=body)

    return post


@pytest.fixture
def fail_unlock(post_unlock):
    """Send `count` wrong codes and return the responses."""
    return lambda count, **options: [post_unlock(WRONG_CODE, **options) for _ in range(count)]
