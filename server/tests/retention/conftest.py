import pytest

from spalla.meshes.publishing import store_prepared_mesh
from spalla.meshes.schemas import MeshSummary
from spalla.orders.service import change_status, lock_order
from spalla.orders.status import OrderStatus
from tests.uploads.conftest import (  # noqa: F401
    create_phone,
    intercept_next_put,
    phone,
    run_jobs,
    run_periodic_jobs,
    store_scan,
)


@pytest.fixture
def publish_mesh(context, phone, tmp_path):  # noqa: F811
    def publish():
        path = tmp_path / "shoulder.glb"
        path.write_bytes(b"glTF")
        summary = MeshSummary(
            size_bytes=4,
            triangle_count=1,
            shoulder_width_mm=400,
            source_sha256="0" * 64,
            mesh_to_source=[[1.0]],
        )
        store_prepared_mesh(context, phone.order.id, path, summary)

    return publish


@pytest.fixture
def ship_order(context, phone, publish_mesh):  # noqa: F811
    def ship():
        publish_mesh()
        with context.begin() as session:
            order = lock_order(session, phone.order.id)
            for status in ("placement_confirmed", "printing", "shipped"):
                change_status(order, OrderStatus(status))

    return ship


@pytest.fixture
def download_scan(staff_client, phone):  # noqa: F811
    def download():
        for video in staff_client.get(f"/staff/orders/{phone.order.id}/scan").json()["videos"]:
            staff_client.get(video["url"]).raise_for_status()

    return download
