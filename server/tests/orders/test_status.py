from itertools import pairwise

import pytest

from spalla.errors import DomainError
from spalla.orders.models import Order
from spalla.orders.service import change_status
from spalla.orders.status import OrderStatus


def build_order(status, **columns):
    return Order(status=status, status_dates={}, **columns)


@pytest.mark.parametrize(("status", "next_status"), list(pairwise(OrderStatus)))
def test_each_status_leads_to_the_next_and_records_its_date(status, next_status):
    order = build_order(status)

    change_status(order, next_status)

    assert (order.status, list(order.status_dates)) == (next_status, [next_status])


def test_status_cannot_be_skipped():
    with pytest.raises(DomainError, match="has status unlocked and cannot change to uploaded"):
        change_status(build_order(OrderStatus.UNLOCKED), OrderStatus.UPLOADED)


def test_new_scan_clears_the_rescan_reason():
    order = build_order(OrderStatus.SCANNED, rescan_reason="Too dark.")

    change_status(order, OrderStatus.UPLOADED)

    assert order.rescan_reason is None


def test_placement_is_locked_from_confirmation_on():
    locked = [status for status in OrderStatus if build_order(status).placement_locked]

    assert locked == ["placement_confirmed", "printing", "shipped", "delivered"]
