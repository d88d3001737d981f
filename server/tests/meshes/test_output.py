import io
import json
import struct

import numpy as np
import pytest
import trimesh

from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.preparation.pipeline import prepare_mesh
from tests.meshes import scans
from tests.meshes.fixtures import SAMPLE_PATH
from tests.meshes.scans import X_AXIS, Y_AXIS, build_mannequin


@pytest.fixture(scope="module")
def prepared():
    return prepare_mesh(scans.MANNEQUIN_PATH, PreparationOptions(units="mm"))


def read_mesh(glb):
    return trimesh.load_mesh(io.BytesIO(glb), "glb")


def read_document(glb):
    (length,) = struct.unpack_from("<I", glb, 12)
    return json.loads(glb[20 : 20 + length])


def find_open_edge_heights(glb):
    mesh = read_mesh(glb)
    mesh.merge_vertices(merge_norm=True)
    open_edges = mesh.edges[trimesh.grouping.group_rows(mesh.edges_sorted, require_count=1)]
    return mesh.vertices[open_edges, 1]


def test_output_is_one_primitive_with_positions_and_normals(prepared):
    document = read_document(prepared.glb)

    [primitive] = document["meshes"][0]["primitives"]
    assert set(primitive["attributes"]) == {"POSITION", "NORMAL"}
    assert [set(node) for node in document["nodes"]] == [{"name", "mesh"}]


def test_output_has_no_textures_names_or_metadata_of_the_source(tmp_path):
    mesh = build_mannequin()
    mesh.visual = trimesh.visual.TextureVisuals(uv=mesh.vertices[:, :2] / 600 + 0.5)
    mesh.metadata["player"] = "private-note"
    trimesh.Scene({"private-name": mesh}).export(tmp_path / "source.glb")

    glb = prepare_mesh(tmp_path / "source.glb", PreparationOptions(units="mm")).glb

    assert not {"images", "materials", "textures"} & set(read_document(glb))
    assert b"private" not in glb


def test_origin_is_the_center_of_the_base_of_the_neck(prepared):
    origin_in_source = np.array(prepared.summary.mesh_to_source)[:3, 3]

    assert origin_in_source == pytest.approx([0, 50, -12], abs=6)


def test_neck_is_closed(prepared):
    assert find_open_edge_heights(prepared.glb).max() < -200


def test_neck_that_staff_cropped_is_closed(prepare_scan):
    cropped = build_mannequin().slice_plane([0, 62, -12], [0, -1, -0.4])

    assert find_open_edge_heights(prepare_scan(cropped).glb).max() < -200


def test_steeply_slanted_crop_keeps_the_collarbone(prepare_scan):
    cropped = build_mannequin().slice_plane([0, 62, -12], [0, -1, -0.6])

    published = scans.read_in_source_space(prepare_scan(cropped))

    left_shoulder = build_mannequin().vertices[scans.get_left_shoulder_mask()]
    assert scans.measure_distances(published, left_shoulder).max() < 0.5


def test_dense_source_is_reduced_within_half_a_millimetre(prepare_scan):
    source = build_mannequin().subdivide()

    prepared = prepare_scan(source)

    left_shoulder = build_mannequin().vertices[scans.get_left_shoulder_mask()]
    published = scans.read_in_source_space(prepared)
    assert scans.measure_distances(published, left_shoulder).max() < 0.5
    assert len(published.faces) == prepared.summary.triangle_count <= 60_000
    assert len(prepared.glb) <= 1_500_000


def test_stated_units_and_axes_give_the_same_mesh(prepare_scan, prepared):
    source = scans.rotate_mesh(build_mannequin(), 90, X_AXIS).apply_scale(0.001)

    result = prepare_scan(source, units="m", up="z", front="-Y")

    assert read_mesh(result.glb).bounds == pytest.approx(read_mesh(prepared.glb).bounds, abs=2)
    assert (
        scans.measure_distances(source, scans.read_in_source_space(result).vertices[:100]).max()
        < 1e-4
    )


def test_turned_body_is_straightened(prepare_scan, prepared):
    result = prepare_scan(scans.rotate_mesh(build_mannequin(), -20, Y_AXIS))

    assert read_mesh(result.glb).bounds == pytest.approx(read_mesh(prepared.glb).bounds, abs=5)


def test_inverted_winding_is_corrected(prepare_scan):
    source = build_mannequin()
    source.invert()

    mesh = read_mesh(prepare_scan(source).glb)

    assert mesh.vertex_normals[mesh.vertices[:, 2].argmax(), 2] > 0.9


def test_staff_can_lower_the_cut(prepare_scan, prepared):
    lowered = prepare_scan(build_mannequin(), lower_cut_mm=15)

    drop_mm = read_mesh(prepared.glb).bounds[1, 1] - read_mesh(lowered.glb).bounds[1, 1]
    assert drop_mm == pytest.approx(15, abs=3)


def test_sample_is_the_current_output_for_the_mannequin(prepared):
    sample = read_mesh(SAMPLE_PATH.read_bytes())

    assert sample.bounds == pytest.approx(read_mesh(prepared.glb).bounds, abs=2)
