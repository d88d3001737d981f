"""Real server processes for tests and benchmarks, on loopback ports."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any

SERVER_DIRECTORY = Path(__file__).parents[1]
POLL_INTERVAL_S = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], timeout_s: float = 60) -> object:
    """Poll another process's state, and return the predicate's first truthy result."""
    deadline = time.monotonic() + timeout_s
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout_s} s"
        time.sleep(POLL_INTERVAL_S)
    return result


@contextmanager
def run_process(
    arguments: Sequence[str], environment: Mapping[str, str], **popen_options: Any
) -> Iterator[subprocess.Popen[bytes]]:
    """Run a command in the server directory, and kill it with its children on exit."""
    process = subprocess.Popen(
        arguments, cwd=SERVER_DIRECTORY, env=environment, start_new_session=True, **popen_options
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_dev_api(environment: Mapping[str, str]) -> Iterator[str]:
    """Yield the base URL of a development API process."""
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", "dev.api:app", f"--port={port}"]
    with run_process(arguments, environment):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
