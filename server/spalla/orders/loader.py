"""Batches the order read that authorises every player request."""

import asyncio
from concurrent.futures import Future, ThreadPoolExecutor
from queue import SimpleQueue
from uuid import UUID

from sqlalchemy import select

from spalla.context import AppContext
from spalla.orders.models import Order


class OrderLoader:
    """Runs one query at a time, for all the reads that arrived since the previous one began.

    Nothing is cached: a read's query starts after the read, so it sees every earlier commit.
    """

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._pending_reads: SimpleQueue[tuple[UUID, Future[Order | None]]] = SimpleQueue()
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="order-loader")

    async def load_order(self, order_id: UUID) -> Order | None:
        """Return a detached order, which concurrent callers may share and must not change."""
        future: Future[Order | None] = Future()
        self._pending_reads.put((order_id, future))
        self._executor.submit(self._run_batch)
        return await asyncio.wrap_future(future)

    def _run_batch(self) -> None:
        reads = [self._pending_reads.get() for _ in range(self._pending_reads.qsize())]
        reads = [read for read in reads if read[1].set_running_or_notify_cancel()]
        if not reads:
            return
        try:
            orders = self._query_orders({order_id for order_id, _ in reads})
        except Exception as error:
            for _, future in reads:
                future.set_exception(error)
        else:
            for order_id, future in reads:
                future.set_result(orders.get(order_id))

    def _query_orders(self, order_ids: set[UUID]) -> dict[UUID, Order]:
        with self._context.begin() as session:
            orders = session.scalars(select(Order).where(Order.id.in_(order_ids)))
            return {order.id: order for order in orders}
