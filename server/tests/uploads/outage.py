from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import patch

from tests.processes import find_free_port


@contextmanager
def disconnect_s3(store):
    """Point `store` at a closed loopback port, and skip the waits between boto3's retries."""
    unreachable_store = replace(store, endpoint_url=f"http://127.0.0.1:{find_free_port()}")
    with patch.object(store, "client", unreachable_store.client), patch("botocore.endpoint.time"):
        yield
