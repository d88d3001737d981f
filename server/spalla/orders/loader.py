"""Batches the order read that authorises every player request."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from spalla.context import AppContext
from spalla.orders.models import Order

# Unlike IN, this has the same SQL for any number of ids, so it is compiled and prepared once.
_SELECT_ORDERS = select(Order).where(Order.id == any_(bindparam("ids", type_=ARRAY(Uuid))))


class OrderLoader:
    """Runs one query at a time, for all the reads that arrived since the previous one began.

    Nothing is cached: a read's query starts after the read, so it sees every earlier commit.
    All reads must come from one event loop.
    """

    def __init__(self, context: AppContext) -> None:
        # A single statement needs no BEGIN and COMMIT, which are a round trip each.
        self._engine = context.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._pending_ids: set[UUID] = set()
        self._pending_batch: asyncio.Task[dict[UUID, Order]] | None = None
        self._query_lock = asyncio.Lock()
        # In the default executor, a query would queue behind the uploads' disk writes.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="order-loader")

    async def load_order(self, order_id: UUID) -> Order | None:
        """Return a detached order, which concurrent callers may share and must not change."""
        self._pending_ids.add(order_id)
        if self._pending_batch is None:
            self._pending_batch = asyncio.create_task(self._run_batch())
        orders = await asyncio.shield(self._pending_batch)
        return orders.get(order_id)

    async def _run_batch(self) -> dict[UUID, Order]:
        async with self._query_lock:
            order_ids = self._pending_ids
            self._pending_ids, self._pending_batch = set(), None
            loop = asyncio.get_running_loop()
            return await loop.run_in_executor(self._executor, self._query_orders, order_ids)

    def _query_orders(self, order_ids: set[UUID]) -> dict[UUID, Order]:
        with Session(self._engine) as session:
            orders = session.scalars(_SELECT_ORDERS, {"ids": list(order_ids)})
            return {order.id: order for order in orders}
