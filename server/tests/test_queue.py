import ssl

import pytest

from spalla.queue import CeleryJobQueue, create_celery
from tests.processes import find_free_port


def test_stopped_broker_is_logged_and_not_raised(caplog):
    CeleryJobQueue(f"redis://127.0.0.1:{find_free_port()}/0").enqueue("task")

    assert "Could not enqueue job" in caplog.text


@pytest.mark.parametrize(
    ("scheme", "option"), [("rediss", "ssl_cert_reqs"), ("amqps", "cert_reqs")]
)
def test_broker_certificate_is_verified(scheme, option):
    connection = create_celery(f"{scheme}://127.0.0.1").connection_for_write()

    assert connection.ssl[option] == ssl.CERT_REQUIRED
