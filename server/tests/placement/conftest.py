import numpy as np
import pytest
import trimesh

from tests.meshes.fixtures import SAMPLE_PATH, publish_sample


@pytest.fixture(scope="session")
def sample_vertices():
    return trimesh.load_mesh(SAMPLE_PATH, process=False).vertices


@pytest.fixture
def order(create_order):
    return create_order(status="processing")


@pytest.fixture
def body(context, order, sample_vertices):
    """A valid placement, below the left collarbone of a published mesh."""
    x, y, z = sample_vertices[np.linalg.norm(sample_vertices - [90, -100, 90], axis=1).argmin()]
    return {
        "meshId": str(publish_sample(context, order).id),
        "anchorX": x,
        "anchorY": y,
        "anchorZ": z,
        "rotationDeg": 12,
        "tiltDeg": 8,
    }


@pytest.fixture
def confirm_placement(client, order, player_headers, body):
    return lambda **changes: client.post(
        f"/orders/{order.id}/placement", json={**body, **changes}, headers=player_headers(order)
    )


@pytest.fixture
def read_placement(client, order, player_headers):
    return lambda: client.get(f"/orders/{order.id}/placement", headers=player_headers(order))
