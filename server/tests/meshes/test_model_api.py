import pytest

from spalla.meshes.tasks import purge_stale_objects
from tests.meshes.fixtures import SAMPLE_PATH, discard_mesh, publish_sample
from tests.responses import get_error


@pytest.fixture
def request_model(client, order, player_headers):
    return lambda path="": client.get(
        f"/orders/{order.id}/model{path}", headers=player_headers(order)
    )


def test_model_is_not_found_until_published(request_model):
    assert get_error(request_model()) == (404, "mesh_not_published")


def test_model_describes_the_published_mesh(context, order, request_model):
    mesh = publish_sample(context, order)

    model = request_model().json()

    assert model["meshUrl"] == f"/orders/{order.id}/model/{mesh.id}"
    assert (model["meshId"], model["format"], model["faceRemoved"]) == (str(mesh.id), "glb", True)


def test_download_is_the_glb_and_is_not_cached(context, order, request_model):
    mesh = publish_sample(context, order)

    response = request_model(f"/{mesh.id}")

    assert response.content == SAMPLE_PATH.read_bytes()
    assert response.headers["Content-Type"] == "model/gltf-binary"
    assert "no-store" in response.headers["Cache-Control"]


def test_download_is_refused_to_another_order(context, order, create_order, client, player_headers):
    mesh = publish_sample(context, order)
    other = create_order(status="processing")
    publish_sample(context, other)

    response = client.get(f"/orders/{other.id}/model/{mesh.id}", headers=player_headers(other))

    assert response.status_code == 409


def test_download_of_a_replaced_mesh_reports_republishing(context, order, request_model):
    previous = publish_sample(context, order)
    publish_sample(context, order)

    assert get_error(request_model(f"/{previous.id}")) == (409, "mesh_republished")


def test_mesh_is_hidden_during_a_rescan(context, order, request_model, staff_client):
    publish_sample(context, order)

    staff_client.post(f"/staff/orders/{order.id}/rescan", json={"reason": "Blurred"})

    assert get_error(request_model()) == (404, "mesh_not_published")


def test_discarded_mesh_is_reported_deleted_and_then_erased(
    context, order, request_model, media_store
):
    publish_sample(context, order)

    discard_mesh(context, order)
    purge_stale_objects(context)

    assert get_error(request_model()) == (404, "mesh_deleted")
    assert media_store.list_keys("meshes/") == []


def test_unwritable_output_is_reported(context, order, run_cli, tmp_path):
    publish_sample(context, order)

    result = run_cli("download-mesh", order.id, tmp_path / "missing" / "mesh.glb")

    assert result.exit_code == 1
    assert "Cannot write to" in result.stderr


def test_staff_download_the_published_mesh(context, order, staff_client, run_cli, tmp_path):
    publish_sample(context, order)

    response = staff_client.get(f"/staff/orders/{order.id}/mesh")
    run_cli("download-mesh", order.id, tmp_path / "mesh.glb")

    assert response.content == (tmp_path / "mesh.glb").read_bytes() == SAMPLE_PATH.read_bytes()
