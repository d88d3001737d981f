import asyncio
from dataclasses import replace
from uuid import uuid4

from sqlalchemy.exc import OperationalError

from spalla.database import create_database_engine
from spalla.orders.loader import OrderLoader
from tests.processes import find_free_port


async def load_concurrently(loader, order_ids):
    return await asyncio.gather(*map(loader.load_order, order_ids), return_exceptions=True)


def test_each_concurrent_read_gets_its_own_order(context, create_order):
    order_ids = [create_order().id for _ in range(5)] * 10

    orders = asyncio.run(load_concurrently(OrderLoader(context), order_ids))

    assert [order.id for order in orders] == order_ids


def test_unknown_order_is_none(context):
    assert asyncio.run(OrderLoader(context).load_order(uuid4())) is None


def test_cancelled_read_does_not_affect_the_others(context, create_order):
    order_id, loader = create_order().id, OrderLoader(context)

    async def cancel_all_but_the_last():
        reads = [asyncio.create_task(loader.load_order(order_id)) for _ in range(20)]
        await asyncio.sleep(0)
        for read in reads[:-1]:
            read.cancel()
        return await asyncio.wait_for(reads[-1], timeout=30)

    assert asyncio.run(cancel_all_but_the_last()).id == order_id


def test_database_failure_reaches_every_read(context):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/spalla")
    loader = OrderLoader(replace(context, engine=engine))

    results = asyncio.run(load_concurrently(loader, [uuid4(), uuid4(), uuid4()]))

    assert [type(result) for result in results] == [OperationalError] * 3
