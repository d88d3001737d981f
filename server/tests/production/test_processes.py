"""Runs the production entry points against local PostgreSQL, Redis, S3 and SMTP servers.

RUNTIME_PYTHON selects the interpreter, such as one with only requirements.txt installed.
"""

import json
import os
import shutil
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx
import pytest
from pydantic import SecretStr
from sqlalchemy import select

from dev.context import REPOSITORY_DIRECTORY
from spalla.unlock.codes import format_code
from spalla.unlock.models import UnlockFailure
from tests.processes import SERVER_DIRECTORY, find_free_port, is_port_open, run_process, wait_until
from tests.unlock.attempts import CODE, WRONG_CODE
from tests.uploads.phone import Phone

PYTHON = os.environ.get("RUNTIME_PYTHON", sys.executable)
WRONG_ATTEMPT = {"code": WRONG_CODE, "deviceId": "phone"}
CREATE_ORDER_ARGUMENTS = (
    "create-order",
    "--instrument=viola",
    "--size=16",
    "--email=a@example.com",
)
TCP_TABLE_PATH, TCP_STATE_LISTEN = Path("/proc/net/tcp"), "0A"
MANNEQUIN_PATH = REPOSITORY_DIRECTORY / "dev" / "samples" / "mannequin_mm.glb"


@pytest.fixture
def settings(settings, production_variables):
    """Lets `create_order` store a code that the production API recognises."""
    lookup_key = SecretStr(production_variables["CODE_LOOKUP_KEY"])
    return settings.model_copy(update={"code_lookup_key": lookup_key})


@pytest.fixture
def environment(context, production_variables, database_url, s3_store, inbox):
    return {
        **os.environ,
        **production_variables,
        "DATABASE_URL": database_url,
        "S3_BUCKET": s3_store.bucket,
        "S3_ENDPOINT_URL": s3_store.endpoint_url,
        "SMTP_PORT": str(inbox.port),
        "SMTP_SECURITY": "none",
    }


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "process.log"


@pytest.fixture
def run_api(log_path):
    @contextmanager
    def run(environment, *options):
        port = find_free_port()
        arguments = [PYTHON, "-m", "spalla.production.api", f"--port={port}", *options]
        with (
            log_path.open("w") as log,
            run_process(arguments, environment, stdout=log, stderr=log),
            httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=30) as client,
        ):
            wait_until(lambda: is_port_open(port))
            yield client

    return run


def run_module(environment, *arguments):
    return subprocess.run(
        [PYTHON, "-m", *arguments], cwd=SERVER_DIRECTORY, env=environment, capture_output=True
    )


def list_failure_networks(context):
    with context.begin() as session:
        return session.scalars(select(UnlockFailure.client_network)).all()


@pytest.mark.parametrize(
    "arguments",
    [
        ("spalla.production.api",),
        ("celery", "-A", "spalla.production.worker", "worker"),
        ("spalla.admin", "list-orders"),
    ],
    ids=["api", "worker", "cli"],
)
def test_entry_point_refuses_a_placeholder_secret(environment, arguments):
    result = run_module({**environment, "TOKEN_SIGNING_KEY": "changeme"}, *arguments)

    assert result.returncode == 1
    assert result.stderr == b"Invalid settings: TOKEN_SIGNING_KEY: must not be a placeholder\n"


def test_order_is_emailed_and_unlocked_with_json_logs_free_of_secrets(
    environment, run_api, inbox, log_path
):
    api_key = (
        run_module(environment, "spalla.admin", "create-api-key", "shop").stdout.decode().strip()
    )
    staff_headers = {"Authorization": f"Bearer {api_key}"}
    creation = {"instrument": "violin", "size": "4/4", "email": "player@example.com"}

    with run_api(environment) as api:
        code = api.post("/staff/orders", json=creation, headers=staff_headers).json()["code"]
        token = api.post("/unlock", json={"code": code, "deviceId": "phone"}).json()["token"]
        api.get("/staff/orders", params={"search": "player@example.com"}, headers=staff_headers)

    log = log_path.read_text()
    assert format_code(code) in inbox.messages[0].get_body(["plain"]).get_content()
    assert [json.loads(line)["status"] for line in log.splitlines()] == [201, 200, 200]
    assert [secret for secret in (api_key, code, token, "player") if secret in log] == []


def test_second_api_server_refuses_the_port_of_the_first(environment, run_api):
    with run_api(environment) as api:
        result = run_module(environment, "spalla.production.api", f"--port={api.base_url.port}")

    assert result.returncode == 1
    assert b"Address already in use" in result.stderr


def count_listening_sockets(port):
    rows = [line.split() for line in TCP_TABLE_PATH.read_text().splitlines()]
    return sum(row[1].endswith(f":{port:04X}") and row[3] == TCP_STATE_LISTEN for row in rows)


@pytest.mark.skipif(not TCP_TABLE_PATH.exists(), reason="Only Linux balances between sockets")
def test_each_api_process_has_its_own_socket(environment, run_api):
    with run_api(environment, "--workers=3") as api:
        assert wait_until(lambda: count_listening_sockets(api.base_url.port) == 3)


def test_cli_emails_the_code(environment, inbox):
    result = run_module(environment, "spalla.admin", *CREATE_ORDER_ARGUMENTS)

    code = json.loads(result.stdout)["code"]
    assert format_code(code) in inbox.messages[0].get_body(["plain"]).get_content()
    assert result.stderr == b""


def test_cli_reports_a_refused_email(environment, inbox):
    inbox.reply = "550 Mailbox unavailable"

    result = run_module(environment, "spalla.admin", *CREATE_ORDER_ARGUMENTS)

    assert json.loads(result.stdout)["emailStatus"] == "failed"
    assert b"the email was not sent" in result.stderr


@pytest.mark.parametrize(
    ("trusted_proxies", "expected"), [("127.0.0.1", "192.0.2.9"), ("192.0.2.1", "127.0.0.1")]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    context, environment, run_api, trusted_proxies, expected
):
    with run_api({**environment, "TRUSTED_PROXIES": trusted_proxies}) as api:
        api.post("/unlock", json=WRONG_ATTEMPT, headers={"X-Forwarded-For": "192.0.2.8, 192.0.2.9"})

    assert list_failure_networks(context) == [expected]


@pytest.fixture
def running_worker(environment):
    port = httpx.URL(environment["BROKER_URL"]).port
    redis = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    worker = [PYTHON, "-m", "celery", "-A", "spalla.production.worker", "worker", "-c", "1"]
    with run_process(redis, environment), run_process(worker, environment):
        wait_until(lambda: is_port_open(port))
        yield


@pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not installed")
@pytest.mark.usefixtures("running_worker")
def test_media_is_stored_published_and_deleted(environment, run_api, s3_store, create_order):
    order = create_order(code=CODE)
    with run_api(environment) as api:
        token = api.post("/unlock", json={"code": CODE, "deviceId": "phone"}).json()["token"]
        phone = Phone(api, order, {"Authorization": f"Bearer {token}"})
        api.get("/sheet", params={"paper": "a4"}, headers=phone.headers).raise_for_status()
        phone.send_scan()
        wait_until(lambda: phone.get_order()["status"] == "uploaded")
        publish = ["publish-mesh", str(order.id), str(MANNEQUIN_PATH), "--units=mm"]
        assert run_module(environment, "spalla.admin", *publish).stderr == b""
        assert len(s3_store.list_keys("")) == 3

        run_module(environment, "spalla.admin", "cancel-order", str(order.id), "--yes")

        assert wait_until(lambda: s3_store.list_keys("") == [])
