import codecs
import json
import struct

import numpy as np
import pytest
import trimesh
from trimesh.transformations import scale_matrix, translation_matrix

from spalla.errors import DomainError
from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.preparation.pipeline import prepare_mesh
from spalla.meshes.preparation.source import load_source
from tests.meshes import scans

SQUARE_OBJ = b"v 0 0 0\nv 2 0 0\nv 2 3 0\nv 0 3 0\nf 1 2 3 4\n"
SQUARE_PLY = (
    b"ply\nformat ascii 1.0\nelement vertex 4\n"
    b"property float x\nproperty float y\nproperty float z\n"
    b"element face 2\nproperty list uchar int vertex_indices\nend_header\n"
    b"0 0 0\n2 0 0\n2 3 0\n0 3 0\n3 0 1 2\n3 0 2 3\n"
)


@pytest.fixture
def load_content(tmp_path):
    def write_and_load(file_name, content):
        (tmp_path / file_name).write_bytes(content)
        return load_source(tmp_path / file_name)

    return write_and_load


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("scan.obj", SQUARE_OBJ),
        ("SCAN.OBJ", SQUARE_OBJ.replace(b"\n", b"\r\n")),
        ("scan.obj", codecs.BOM_UTF8 + SQUARE_OBJ),
        ("scan.obj", SQUARE_OBJ.replace(b" ", b"\t")),
        ("scan.obj", b"# Cr\xe9\xe9 par\nmtllib missing.mtl\nusemtl skin\n" + SQUARE_OBJ),
        ("scan.obj", SQUARE_OBJ.replace(b"v 2 0", b"  v  2 0")),
        ("scan.obj", SQUARE_OBJ.replace(b"f 1 2 3 4", b"vt 0 0\nf -4/1 -3/1 -2/1 -1/1")),
        ("scan.ply", SQUARE_PLY),
        ("scan.ply", SQUARE_PLY.replace(b"1.0\n", b"1.0\ncomment TextureFile M\xfcller.jpg\n")),
        ("scan.ply", SQUARE_PLY.replace(b"\n", b"\r\n")),
        ("scan.ply", SQUARE_PLY.replace(b"\n", b"\r")),
        ("scan.ply", SQUARE_PLY.replace(b"\n", b"\n\n")),
        ("scan.ply", SQUARE_PLY.replace(b"1.0\n", b"1.0\nobj_info M\xfcller\n")),
    ],
)
def test_reads_files_as_tools_save_them(load_content, file_name, content):
    mesh = load_content(file_name, content)

    assert mesh.area == pytest.approx(6)


def test_applies_nested_node_transforms_to_each_part(load_content):
    scene = trimesh.Scene()
    scene.graph.update("group", matrix=scale_matrix(2))
    for offset in (-3, 5):
        scene.add_geometry(
            trimesh.creation.box(),
            parent_node_name="group",
            transform=translation_matrix([offset, 0, 0]),
        )

    mesh = load_content("scan.glb", scene.export(file_type="glb"))

    assert mesh.bounds.tolist() == [[-7, -1, -1], [11, 1, 1]]


def test_drops_triangles_with_non_finite_vertices(load_content):
    mesh = load_content("scan.obj", SQUARE_OBJ + b"v nan 0 0\nf 1 2 5\n")

    assert np.isfinite(mesh.vertices).all()


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("scan.fbx", b"", r"must be \.glb, \.obj or \.ply"),
        ("scan.glb", b"", "not a readable GLB file"),
        ("scan.glb", scans.MANNEQUIN_PATH.read_bytes()[:5000], "not a readable GLB file"),
        ("scan.ply", SQUARE_PLY.replace(b"3 0 2 3", b"3 0 2 9"), "refers to a vertex outside"),
        ("scan.obj", b"v 0 0 0\nv 1 0 0\nv 0 1 0\n", "no triangles"),
        ("scan.ply", b"", "it is empty"),
        ("scan.ply", SQUARE_PLY.removesuffix(b"3 0 2 3\n"), "truncated, with 5 of the 6"),
        (
            "scan.ply",
            SQUARE_PLY.replace(b"float y", b"float y mm"),
            "line 5, 'property float y mm'",
        ),
        ("scan.ply", SQUARE_OBJ, "no end_header line"),
        ("scan.ply", SQUARE_PLY.replace(b"2 3 0", b"2,5 3 0"), "decimal separator"),
        ("scan.obj", SQUARE_OBJ.replace(b"2 3 0", b"2,5 3 0"), "decimal separator"),
        ("scan.obj", SQUARE_OBJ.decode().encode("utf-16"), "in ASCII or UTF-8"),
        ("scan.glb", b'{"asset": {"version": "2.0"}}', "as binary glTF"),
    ],
    ids=[
        "extension",
        "empty",
        "truncated",
        "index out of range",
        "point cloud",
        "empty PLY",
        "truncated ASCII PLY",
        "invalid PLY header line",
        "OBJ named .ply",
        "decimal comma in PLY",
        "decimal comma in OBJ",
        "UTF-16",
        "glTF named .glb",
    ],
)
def test_unreadable_file_is_refused_with_the_cause(
    load_content, file_name, content, expected_message
):
    with pytest.raises(DomainError, match=expected_message):
        load_content(file_name, content)


@pytest.mark.parametrize(
    ("extension", "compression"),
    [("KHR_draco_mesh_compression", "Draco"), ("EXT_meshopt_compression", "meshopt")],
)
def test_compressed_glb_is_refused_with_the_compression(load_content, extension, compression):
    document = json.dumps({"asset": {"version": "2.0"}, "extensionsRequired": [extension]}).encode()
    header = struct.pack("<4sIII4s", b"glTF", 2, 20 + len(document), len(document), b"JSON")

    with pytest.raises(DomainError, match=f"uses {compression} compression.*without compression"):
        load_content("scan.glb", header + document)


def test_unwelded_parts_are_joined_into_one_surface(tmp_path):
    mannequin = scans.build_mannequin()
    mannequin.unmerge_vertices()
    is_left = mannequin.triangles_center[:, 0] > 100
    parts = mannequin.submesh([np.flatnonzero(is_left), np.flatnonzero(~is_left)], repair=False)
    trimesh.Scene(parts).export(tmp_path / "scan.glb")

    prepared = prepare_mesh(tmp_path / "scan.glb", PreparationOptions(units="mm"))

    body_and_cap_count = scans.read_in_source_space(prepared).body_count
    assert body_and_cap_count == 2
