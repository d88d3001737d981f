"""The production API server: `python -m spalla.production.api`."""

import os
import signal
import socket
import sys
from typing import Annotated, Any

import typer
from gunicorn.app.base import BaseApplication
from starlette.types import ASGIApp
from uvicorn_worker import UvicornWorker

from spalla.app import create_app
from spalla.body_limit import JSON_LIMIT_BYTES
from spalla.production.context import create_production_context, load_production_settings
from spalla.production.logs import LOG_CONFIG, RequestLogMiddleware
from spalla.startup import skip_garbage_collection

SHUTDOWN_TIMEOUT_S = 30
KEEP_ALIVE_TIMEOUT_S = 5
# Each process has its own connection pool, and PostgreSQL allows 100 connections by default.
DEFAULT_PROCESS_COUNT = min(os.cpu_count() or 1, 4)


def create_production_app() -> ASGIApp:
    # A full collection that scans the imported modules would stall every request in progress.
    with skip_garbage_collection():
        return RequestLogMiddleware(create_app(create_production_context()))


class ApiWorker(UvicornWorker):
    CONFIG_KWARGS = {  # noqa: RUF012
        "access_log": False,
        "server_header": False,
        "ws_max_size": JSON_LIMIT_BYTES,
        "timeout_graceful_shutdown": SHUTDOWN_TIMEOUT_S,
    }

    async def callback_notify(self) -> None:
        """Shut down if the supervisor was killed, so that a new server can take the port."""
        if os.getppid() != self.ppid:
            signal.raise_signal(signal.SIGTERM)
        await super().callback_notify()


class ApiServer(BaseApplication):
    """Gunicorn, configured by `options` instead of its command line."""

    def __init__(self, **options: object) -> None:
        self._options = options
        super().__init__()

    def load_config(self) -> None:
        for name, value in self._options.items():
            self.cfg.set(name, value)

    def load(self) -> Any:
        return create_production_app()


def require_free_port(host: str, port: int, family: socket.AddressFamily) -> None:
    """With `reuse_port`, a second server would silently take a share of the first's requests."""
    try:
        socket.create_server((host, port), family=family).close()
    except OSError as error:
        sys.exit(f"Cannot listen on --host and --port: {error.strerror}")


def serve_api(
    host: Annotated[
        str, typer.Option(help="An address that only the proxy reaches.")
    ] = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[
        int, typer.Option(min=1, help="Number of API processes.")
    ] = DEFAULT_PROCESS_COUNT,
) -> None:
    settings = load_production_settings()
    is_ipv6 = ":" in host
    require_free_port(host, port, socket.AF_INET6 if is_ipv6 else socket.AF_INET)
    ApiServer(
        bind=f"[{host}]:{port}" if is_ipv6 else f"{host}:{port}",
        workers=workers,
        worker_class=ApiWorker,
        # The kernel spreads connections over one socket per process. With a shared socket, as in
        # uvicorn's own supervisor, one process often accepts all of a proxy's connections.
        reuse_port=True,
        forwarded_allow_ips=",".join(settings.trusted_proxies),
        logconfig_dict=LOG_CONFIG,
        keepalive=KEEP_ALIVE_TIMEOUT_S,
        # Gunicorn kills a process after this time, so uvicorn's timeout must expire first.
        graceful_timeout=SHUTDOWN_TIMEOUT_S + 5,
        control_socket_disable=True,
    ).run()


if __name__ == "__main__":
    typer.run(serve_api)
