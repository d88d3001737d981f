"""Request body limits.

Every body has the JSON limit unless its route raises it. A route runs after authentication,
so an anonymous client can never make the server read a large body.
"""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
JSON_LIMIT_BYTES = 64 * KILOBYTE

_SCOPE_KEY = "spalla.body_limit"


@dataclass
class _BodyLimit:
    max_bytes: int = JSON_LIMIT_BYTES
    body_name: str = "JSON body"

    def check_size(self, byte_count: int) -> None:
        if byte_count <= self.max_bytes:
            return
        unit_bytes, unit = (MEGABYTE, "MB") if self.max_bytes >= MEGABYTE else (KILOBYTE, "KB")
        limit = f"{self.max_bytes / unit_bytes:.0f} {unit}"
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(413, f"The {self.body_name} exceeds the limit of {limit}.")


def set_body_limit(request: Request, max_bytes: int, body_name: str) -> None:
    """Set the limit of this request. Call it before reading the body."""
    limit: _BodyLimit = request.scope[_SCOPE_KEY]
    limit.max_bytes = max_bytes
    limit.body_name = body_name


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        limit = scope[_SCOPE_KEY] = _BodyLimit()
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            limit.check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            limit.check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
