"""Production logging: one JSON object per line on stdout."""

import logging
import time
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("spalla.requests")

LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": "%(levelname)s %(name)s %(message)s",
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": True,
        }
    },
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        }
    },
    # At INFO, libraries log client addresses and connection URLs.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {
        "spalla": {"level": "INFO"},
        "celery.app.trace": {"level": "INFO"},
        # uvicorn logs through this logger's own handlers too.
        "gunicorn.error": {"level": "WARNING", "handlers": ["stdout"], "propagate": False},
    },
}


class RequestLogMiddleware:
    """Logs each request without its query, headers, body or client address."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "path": scope["path"],
                    "status": message["status"],
                    "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
                }
                logger.info("Request handled", extra=fields)
            await send(message)

        await self._app(scope, receive, send_and_log)
