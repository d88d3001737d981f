"""Published meshes for tests that do not exercise preparation."""

from pathlib import Path

from spalla.meshes.publishing import store_prepared_mesh
from spalla.meshes.schemas import MeshSummary
from spalla.meshes.service import discard_meshes

SAMPLE_PATH = Path(__file__).parents[3] / "dev" / "samples" / "shoulder.glb"
# A source in metres with +Z up and -Y front, whose neck is 1.2 m above its origin.
MESH_TO_SOURCE = [[0.001, 0, 0, 0], [0, 0, -0.001, 0], [0, 0.001, 0, 1.2], [0, 0, 0, 1]]


def publish_sample(context, order):
    summary = MeshSummary(
        size_bytes=SAMPLE_PATH.stat().st_size,
        triangle_count=45_000,
        shoulder_width_mm=420,
        source_sha256="0" * 64,
        mesh_to_source=MESH_TO_SOURCE,
    )
    return store_prepared_mesh(context, order.id, SAMPLE_PATH, summary)[1]


def discard_mesh(context, order):
    with context.begin() as session:
        discard_meshes(session, order)
