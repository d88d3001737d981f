import pytest

from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.preparation.pipeline import prepare_mesh


@pytest.fixture
def prepare_scan(tmp_path):
    """Export a mesh in millimetres, and run the pipeline on the file."""

    def run(mesh, **options):
        path = tmp_path / "source.ply"
        mesh.export(path)
        return prepare_mesh(path, PreparationOptions(**{"units": "mm", **options}))

    return run


@pytest.fixture
def order(create_order):
    return create_order(status="processing")
