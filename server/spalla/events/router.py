"""Live order updates.

The client sends `{"token": ...}` as its first message, so that the token is never part of a URL.
It receives `{"type": "subscribed"}`, then `{"type": "changed"}` whenever it should refetch.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from spalla.context import AppContext
from spalla.dependencies import authorise_connection
from spalla.errors import DomainError
from spalla.events.listener import OrderChangeListener
from spalla.schemas import Schema

CLOSE_CODE_UNAUTHORISED = 4401
SUBSCRIBE_TIMEOUT_S = 10


class Subscription(Schema):
    token: str = Field(repr=False)


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[dict[str, OrderChangeListener]]:
    context: AppContext = app.state.context
    listener = OrderChangeListener(context.settings.database_url.get_secret_value())
    async with listener.run_in_background():
        yield {"listener": listener}


router = APIRouter(lifespan=run_listener)


@router.websocket("/orders/{order_id}/events")
async def stream_order_events(websocket: WebSocket, order_id: UUID) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_subscription(websocket, order_id)
        except (DomainError, ValidationError):
            await websocket.close(CLOSE_CODE_UNAUTHORISED)
        except (TimeoutError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_subscription(websocket: WebSocket, order_id: UUID) -> None:
    listener: OrderChangeListener = websocket.state.listener
    async with asyncio.timeout(SUBSCRIBE_TIMEOUT_S):
        token = Subscription.model_validate_json(await _receive_text(websocket)).token
        await listener.wait_until_listening()

    with listener.subscribe(order_id) as changed:
        disconnect = asyncio.create_task(_wait_for_disconnect(websocket))
        disconnect.add_done_callback(lambda _: changed.set())
        try:
            message_type = "subscribed"
            while True:
                # A revocation is a change of the order too, so each message checks the token.
                await authorise_connection(websocket, token, str(order_id))
                if disconnect.done():
                    return
                await websocket.send_json({"type": message_type})
                await changed.wait()
                changed.clear()
                message_type = "changed"
        finally:
            disconnect.cancel()


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await _receive_text(websocket)
