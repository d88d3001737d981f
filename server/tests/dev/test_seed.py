import json

from dev.seed import ORDERS_PATH, seed_orders
from spalla.orders.status import OrderStatus

CANNED_ORDERS = json.loads(ORDERS_PATH.read_text())
FIRST_STATUS_BY_RESOURCE = {
    "scan": OrderStatus.UPLOADED,
    "mesh": OrderStatus.READY_TO_PLACE,
    "placement": OrderStatus.PLACEMENT_CONFIRMED,
}


def test_each_code_opens_an_order_with_the_media_of_its_status(context, client, staff_client):
    seed_orders(context)

    for canned in CANNED_ORDERS:
        attempt = {"code": canned["code"], "deviceId": canned.get("deviceId", "phone")}
        order = client.post("/unlock", json=attempt).json()["order"]
        assert order["status"] == canned["status"]
        for resource, first_status in FIRST_STATUS_BY_RESOURCE.items():
            response = staff_client.get(f"/staff/orders/{order['id']}/{resource}")
            assert response.is_success == OrderStatus(order["status"]).is_at_least(first_status)


def test_second_run_changes_nothing(context, staff_client):
    seed_orders(context)
    expected = staff_client.get("/staff/orders").json()

    seed_orders(context)

    assert staff_client.get("/staff/orders").json() == expected
