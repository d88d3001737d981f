"""An order whose mesh reaches its deletion date between the confirmation and printing."""

from datetime import timedelta

import pytest

from spalla.orders.service import change_status, lock_order
from spalla.orders.status import OrderStatus


@pytest.fixture(autouse=True)
def expire_confirmed_order(context, phone, store_scan, publish_mesh, run_periodic_jobs):
    store_scan("first")
    publish_mesh()
    with context.begin() as session:
        order = lock_order(session, phone.order.id)
        change_status(order, OrderStatus.PLACEMENT_CONFIRMED)
        order.scanned_at -= timedelta(days=180)
    run_periodic_jobs()


def test_rescan_request_returns_the_order_to_unlocked(phone, run_cli):
    run_cli("request-rescan", phone.order.id, "--reason=Your scan has expired.")

    order = phone.get_order()
    assert (order["status"], order["videoDeleteBy"]) == ("unlocked", None)


def test_new_scan_can_be_placed(phone, run_cli, store_scan, publish_mesh):
    run_cli("request-rescan", phone.order.id, "--reason=Your scan has expired.")

    store_scan("second")
    publish_mesh()

    assert phone.get_order()["status"] == "ready_to_place"
