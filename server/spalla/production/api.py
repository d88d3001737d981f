"""The production API server: `python -m spalla.production.api`."""

import os
from typing import Annotated

import typer
import uvicorn
from starlette.types import ASGIApp

from spalla.app import create_app
from spalla.body_limit import JSON_LIMIT_BYTES
from spalla.production.context import create_production_context, load_production_settings
from spalla.production.logs import LOG_CONFIG, RequestLogMiddleware
from spalla.startup import skip_garbage_collection

SHUTDOWN_TIMEOUT_S = 30
# Each process has its own connection pool, and PostgreSQL allows 100 connections by default.
DEFAULT_PROCESS_COUNT = min(os.cpu_count() or 1, 4)


def create_production_app() -> ASGIApp:
    # A full collection that scans the imported modules would stall every request in progress.
    with skip_garbage_collection():
        return RequestLogMiddleware(create_app(create_production_context()))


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
    uvicorn.run(
        "spalla.production.api:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=JSON_LIMIT_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S,
    )


if __name__ == "__main__":
    typer.run(serve_api)
