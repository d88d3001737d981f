"""Fans PostgreSQL's order notifications out to this process's WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg import sql

from spalla.database import CONNECT_TIMEOUT_S, convert_to_libpq_url
from spalla.orders.notifications import ORDER_CHANGES_CHANNEL

logger = logging.getLogger(__name__)

APPLICATION_NAME = "spalla-listener"
RECONNECT_DELAY_S = 1
KEEPALIVE_INTERVAL_S = 10


class OrderChangeListener:
    """Holds one database connection, however many subscribers there are."""

    def __init__(self, database_url: str) -> None:
        self._database_url = convert_to_libpq_url(database_url)
        self._subscribers: dict[str, set[asyncio.Event]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def subscribe(self, order_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each change. The subscriber clears it."""
        changed = asyncio.Event()
        subscribers = self._subscribers.setdefault(str(order_id), set())
        subscribers.add(changed)
        try:
            yield changed
        finally:
            subscribers.remove(changed)
            if not subscribers:
                del self._subscribers[str(order_id)]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The order change listener is disconnected: %s", error)
            self._is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=APPLICATION_NAME,
            connect_timeout=CONNECT_TIMEOUT_S,
            keepalives_idle=KEEPALIVE_INTERVAL_S,
            keepalives_interval=KEEPALIVE_INTERVAL_S,
        ) as connection:
            channel = sql.Identifier(ORDER_CHANGES_CHANNEL)
            await connection.execute(sql.SQL("LISTEN {}").format(channel))
            # Any order may have changed while this process was disconnected.
            for order_id in self._subscribers:
                self._wake_subscribers(order_id)
            self._is_listening.set()
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, order_id: str) -> None:
        for changed in self._subscribers.get(order_id, ()):
            changed.set()
