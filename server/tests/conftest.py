import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from typer.testing import CliRunner

from dev.context import create_dev_settings
from dev.databases import create_broker_queue, use_temporary_database
from dev.directory_store import DirectoryMediaStore
from spalla.app import create_app
from spalla.commands import create_cli
from spalla.context import AppContext
from spalla.database import Base, create_database_engine
from spalla.media.s3 import S3MediaStore
from spalla.orders.models import Order
from spalla.orders.service import get_order
from spalla.orders.sizes import Instrument
from spalla.orders.status import OrderStatus
from spalla.staff.service import create_api_key
from spalla.unlock.credentials import store_code
from spalla.unlock.tokens import issue_token
from tests.fakes import RecordingJobQueue, RecordingMailer
from tests.smtp_server import run_smtp_server

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with use_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url, pool_size=10)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url, tmp_path)


@pytest.fixture
def media_store(tmp_path):
    return DirectoryMediaStore(tmp_path / "media")


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def context(settings, engine, media_store, mailer, job_queue):
    yield AppContext(settings, engine, media_store, mailer, job_queue)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def dev_environment(context, database_url, tmp_path):
    """Environment in which a dev process shares the database and directories of `context`."""
    create_broker_queue(context.settings.broker_url.get_secret_value())
    return {**os.environ, "DATABASE_URL": database_url, "DEV_DATA_DIRECTORY": str(tmp_path)}


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def client(app):
    with TestClient(app, client=("192.0.2.1", 50000)) as client:
        yield client


@pytest.fixture
def staff_client(app, context):
    headers = {"Authorization": f"Bearer {create_api_key(context, 'workshop')}"}
    return TestClient(app, headers=headers)


@pytest.fixture
def run_cli(context):
    cli = create_cli(lambda: context)
    return lambda *args: CliRunner().invoke(cli, [str(arg) for arg in args], catch_exceptions=False)


@pytest.fixture
def create_order(context):
    """Insert an order with the given column values. Only one with a `code` can be redeemed."""

    def create(*, code=None, status=OrderStatus.UNLOCKED, **columns):
        defaults = {
            "email": "player@example.com",
            "instrument": Instrument.VIOLIN,
            "size": "4/4",
            "code_digest": uuid4().hex,
            "code_hash": "",
        }
        order = Order(status=OrderStatus(status), **{**defaults, **columns})
        if code:
            store_code(context.settings, order, code)
        with context.begin() as session:
            session.add(order)
        return order

    return create


@pytest.fixture
def reload_order(context):
    def reload(order):
        with context.begin() as session:
            return get_order(session, order.id)

    return reload


@pytest.fixture
def player_headers(settings):
    return lambda order: {"Authorization": f"Bearer {issue_token(settings, order)}"}


@pytest.fixture(scope="session")
def s3_endpoint_url():
    # moto is slow to import, and most test runs do not need it.
    from moto.server import ThreadedMotoServer

    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
def s3_store(s3_endpoint_url):
    """A store on a new, versioned bucket of a local S3 server."""
    store = S3MediaStore(f"media-{uuid4().hex}", "us-east-1", "test", "test", s3_endpoint_url)
    store.client.create_bucket(Bucket=store.bucket)
    store.client.put_bucket_versioning(
        Bucket=store.bucket, VersioningConfiguration={"Status": "Enabled"}
    )
    return store


@pytest.fixture
def inbox():
    """The messages of a local SMTP server without TLS."""
    with run_smtp_server() as inbox:
        yield inbox
