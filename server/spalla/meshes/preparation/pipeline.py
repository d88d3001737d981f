import hashlib
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import trimesh

from spalla.meshes.preparation import editing
from spalla.meshes.preparation.neck_cut import NeckCut, find_neck_cut
from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.preparation.orientation import locate_player
from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.rest_zone import check_rim
from spalla.meshes.preparation.source import build_stated_transform, load_source
from spalla.meshes.preparation.surface import FloatArray, Y, sample_points
from spalla.meshes.preparation.torso import OUTER_BOX_RATIOS, find_torso_box
from spalla.meshes.schemas import MeshSummary

MAX_TRIANGLE_COUNT = 60_000
MAX_SIZE_BYTES = 1_500_000
# Leaves room for the triangles that cutting and capping add.
DECIMATED_TRIANGLE_COUNT = 56_000


@dataclass(frozen=True)
class PreparedMesh:
    glb: bytes
    summary: MeshSummary


def prepare_mesh(source_path: Path, options: PreparationOptions) -> PreparedMesh:
    """Return the face-free shoulder mesh of a source file, or raise `MeshRefusedError`."""
    source = load_source(source_path)
    stated_transform = build_stated_transform(options)
    stated_points, _ = sample_points(_transform_mesh(source, stated_transform))
    source_points = trimesh.transform_points(stated_points, np.linalg.inv(stated_transform))

    source_to_mesh, shoulders = locate_player(source_points, options)
    width_mm = shoulders.width_mm
    outer_box = OUTER_BOX_RATIOS * width_mm
    bust = editing.crop_to_box_roughly(_transform_mesh(source, source_to_mesh), outer_box)
    bust = editing.keep_body(bust, width_mm)
    cut = find_neck_cut(sample_points(bust)[0], shoulders, options.lower_cut_mm)

    body = editing.decimate_mesh(editing.crop_to_cut_roughly(bust, cut), DECIMATED_TRIANGLE_COUNT)
    # Decimation moves vertices, so the cut that guarantees face removal comes after it.
    body = editing.keep_body(editing.crop_exactly(body, cut, outer_box), width_mm)
    chest_top_mm = editing.find_rim(body, cut)[:, Y].min(initial=0)
    torso_box = find_torso_box(sample_points(body)[0], shoulders, chest_top_mm)
    body = editing.keep_body(editing.crop_exactly(body, cut, torso_box), width_mm)

    rim = editing.find_rim(body, cut)
    check_rim(rim, shoulders, options.lower_cut_mm)
    capped = _add_cap(editing.orient_outward(body), rim, cut)
    glb = _export_glb(capped)
    summary = MeshSummary(
        size_bytes=len(glb),
        triangle_count=len(capped.faces),
        shoulder_width_mm=round(width_mm),
        source_sha256=hashlib.sha256(source_path.read_bytes()).hexdigest(),
        mesh_to_source=np.linalg.inv(source_to_mesh).tolist(),
    )
    return PreparedMesh(glb, summary)


def _transform_mesh(mesh: trimesh.Trimesh, transform: FloatArray) -> trimesh.Trimesh:
    vertices = trimesh.transform_points(mesh.vertices, transform)
    return trimesh.Trimesh(vertices, mesh.faces, process=False)


def _add_cap(body: trimesh.Trimesh, rim: FloatArray, cut: NeckCut) -> trimesh.Trimesh:
    """The cap has its own vertices, so that its edge stays sharp under smooth shading."""
    cap_vertices, cap_faces = editing.build_cap(rim)
    body_normals = np.array(body.vertex_normals)
    # glTF requires unit normals, also where the faces around a vertex cancel out.
    body_normals[np.linalg.norm(body_normals, axis=1) < 0.5] = [0, 0, 1]
    return trimesh.Trimesh(
        np.vstack([body.vertices, cap_vertices]),
        np.vstack([body.faces, cap_faces + len(body.vertices)]),
        vertex_normals=np.vstack([body_normals, np.tile(cut.normal, (len(cap_vertices), 1))]),
        process=False,
    )


def _export_glb(mesh: trimesh.Trimesh) -> bytes:
    glb = trimesh.exchange.gltf.export_glb(mesh.scene(), include_normals=True)
    if len(mesh.faces) > MAX_TRIANGLE_COUNT or len(glb) > MAX_SIZE_BYTES:
        raise MeshRefusedError(
            RefusalCause.TOO_FRAGMENTED,
            f"The surface is too fragmented to reduce to {MAX_TRIANGLE_COUNT:,} triangles and "
            f"{MAX_SIZE_BYTES:,} bytes. Merge its vertices and fill its small holes.",
        )
    return bytes(glb)
