import json
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from spalla.placement import service
from tests.meshes.fixtures import discard_mesh, publish_sample
from tests.responses import get_error


def test_there_is_no_placement_before_confirming(body, read_placement):
    assert get_error(read_placement()) == (404, "not_found")


def test_confirming_stores_and_locks_the_placement(
    confirm_placement, body, read_placement, order, reload_order
):
    response = confirm_placement()

    assert response.json().items() >= body.items()
    assert response.json()["confirmedAt"] is not None
    assert read_placement().json() == response.json()
    assert reload_order(order).status == "placement_confirmed"


def test_second_confirmation_is_refused_and_changes_nothing(confirm_placement, read_placement):
    first = confirm_placement()

    second = confirm_placement(rotationDeg=-5)

    assert get_error(second) == (409, "placement_locked")
    assert read_placement().json() == first.json()


def test_one_of_concurrent_confirmations_wins(confirm_placement, read_placement, monkeypatch):
    request_count = 4
    barrier, read_glb = Barrier(request_count, timeout=60), service.read_glb

    def read_glb_together(*args):
        barrier.wait()
        return read_glb(*args)

    monkeypatch.setattr(service, "read_glb", read_glb_together)

    with ThreadPoolExecutor(request_count) as pool:
        responses = list(
            pool.map(lambda tilt: confirm_placement(tiltDeg=tilt), range(request_count))
        )

    [winner] = [response for response in responses if response.status_code != 409]
    assert read_placement().json() == winner.json()


@pytest.mark.parametrize(("rotation_deg", "tilt_deg"), [(-30, 0), (30, 20)])
def test_limits_are_inclusive(confirm_placement, rotation_deg, tilt_deg):
    assert confirm_placement(rotationDeg=rotation_deg, tiltDeg=tilt_deg).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("rotationDeg", 30.1),
        ("rotationDeg", -30.1),
        ("tiltDeg", -0.1),
        ("tiltDeg", 20.1),
        ("tiltDeg", True),
        ("anchorX", float("nan")),
        ("anchorY", float("inf")),
        ("anchorZ", 1e300),
    ],
)
def test_invalid_number_is_refused(client, order, player_headers, body, field, value):
    headers = {**player_headers(order), "Content-Type": "application/json"}

    response = client.post(
        f"/orders/{order.id}/placement", content=json.dumps({**body, field: value}), headers=headers
    )

    assert get_error(response) == (422, "invalid_request")
    assert field in response.json()["message"]


def test_anchor_above_the_surface_is_refused(confirm_placement, body):
    assert get_error(confirm_placement(anchorZ=body["anchorZ"] + 3)) == (422, "anchor_off_mesh")


def test_anchor_on_the_right_shoulder_is_refused(confirm_placement, body):
    response = confirm_placement(anchorX=-body["anchorX"])

    assert get_error(response) == (422, "anchor_off_mesh")


def test_anchor_on_the_neck_cap_is_refused(confirm_placement, sample_vertices):
    x, y, z = sample_vertices[-1]

    response = confirm_placement(anchorX=x + 10, anchorY=y, anchorZ=z)

    assert get_error(response) == (422, "anchor_off_mesh")


def test_placement_on_a_replaced_mesh_is_refused(context, order, confirm_placement):
    publish_sample(context, order)

    assert get_error(confirm_placement()) == (409, "mesh_republished")


def test_mesh_replaced_during_validation_is_noticed(context, order, confirm_placement, monkeypatch):
    read_glb = service.read_glb

    def read_glb_and_republish(*args):
        publish_sample(context, order)
        return read_glb(*args)

    monkeypatch.setattr(service, "read_glb", read_glb_and_republish)

    assert get_error(confirm_placement()) == (409, "mesh_republished")


def test_placement_on_a_deleted_mesh_is_refused(context, order, confirm_placement):
    discard_mesh(context, order)

    assert get_error(confirm_placement()) == (404, "mesh_deleted")


def test_placement_of_a_cancelled_order_is_refused(order, confirm_placement, run_cli):
    run_cli("cancel-order", order.id, "--yes")

    assert get_error(confirm_placement()) == (409, "order_cancelled")
