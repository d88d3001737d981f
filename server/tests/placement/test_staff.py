import json

import pytest

from tests.meshes.fixtures import discard_mesh, publish_sample
from tests.responses import get_error


@pytest.fixture
def reopen_placement(staff_client, order):
    return lambda: staff_client.post(f"/staff/orders/{order.id}/placement/reopening")


def test_staff_read_the_placement_in_the_source_coordinates(
    confirm_placement, body, order, staff_client
):
    confirm_placement()

    result = staff_client.get(f"/staff/orders/{order.id}/placement").json()

    expected_anchor = [
        body["anchorX"] / 1000,
        -body["anchorZ"] / 1000,
        body["anchorY"] / 1000 + 1.2,
    ]
    x, y, z = result["frameInMesh"]["topNormal"]
    assert result["frameInSource"]["anchor"] == pytest.approx(expected_anchor)
    assert result["frameInSource"]["topNormal"] == pytest.approx([x, -z, y])


def test_placement_stays_readable_after_the_mesh_is_deleted(
    context, confirm_placement, order, run_cli
):
    confirm_placement()
    discard_mesh(context, order)

    result = json.loads(run_cli("show-placement", order.id).stdout)

    assert result["placement"]["rotationDeg"] == 12
    assert result["frameInMesh"]["surfaceNormal"][2] > 0.7


def test_cancelled_order_has_no_placement_to_build(confirm_placement, order, run_cli):
    confirm_placement()
    run_cli("cancel-order", order.id, "--yes")

    assert "is cancelled" in run_cli("show-placement", order.id).stderr


def test_rescan_after_the_mesh_has_expired_discards_the_placement(
    context, confirm_placement, order, run_cli, read_placement
):
    confirm_placement()
    discard_mesh(context, order)

    run_cli("request-rescan", order.id, "--reason=Your scan has expired.")

    assert get_error(read_placement()) == (404, "not_found")


def test_reopening_unlocks_the_last_choice_and_emails_the_player(
    confirm_placement, run_cli, read_placement, order, reload_order, mailer
):
    confirmed = confirm_placement().json()

    run_cli("reopen-placement", order.id)

    assert read_placement().json() == {**confirmed, "confirmedAt": None}
    assert reload_order(order).status == "ready_to_place"
    assert [email.recipient for email in mailer.messages] == [order.email]


def test_reopened_placement_can_be_confirmed_again(
    confirm_placement, reopen_placement, read_placement
):
    confirm_placement()
    reopen_placement()

    confirm_placement(tiltDeg=3)

    assert read_placement().json()["tiltDeg"] == 3


def test_republishing_discards_a_reopened_placement(
    context, order, confirm_placement, reopen_placement, read_placement
):
    confirm_placement()
    reopen_placement()

    publish_sample(context, order)

    assert read_placement().status_code == 404


def test_reopening_is_refused_from_printing_on(confirm_placement, reopen_placement, order, run_cli):
    confirm_placement()
    run_cli("set-status", order.id, "printing")

    response = reopen_placement()

    assert get_error(response) == (409, "invalid_status")


def test_reopening_is_refused_without_a_mesh(context, confirm_placement, reopen_placement, order):
    confirm_placement()
    discard_mesh(context, order)

    assert reopen_placement().json()["error"] == "mesh_deleted"
