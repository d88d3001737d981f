"""Reads the bare geometry of a source file. Colours, textures and metadata stay behind."""

import io
from pathlib import Path

import numpy as np
import trimesh

from spalla.meshes.preparation.formats import build_unreadable_refusal, normalize_content
from spalla.meshes.preparation.options import (
    MILLIMETRES_PER_UNIT,
    PreparationOptions,
    parse_file_type,
)
from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.surface import FloatArray


def load_source(path: Path) -> trimesh.Trimesh:
    """Return all triangles of the file as one mesh, with node transforms applied."""
    scene = _read_scene(path)
    parts = []
    for node_name in scene.graph.nodes_geometry:
        transform, geometry_name = scene.graph[node_name]
        geometry = scene.geometry[geometry_name]
        if isinstance(geometry, trimesh.Trimesh) and len(geometry.faces) > 0:
            parts.append(_copy_geometry(geometry).apply_transform(transform))
    if sum(part.area for part in parts) == 0:
        raise MeshRefusedError(
            RefusalCause.UNREADABLE_FILE,
            "The file contains no triangles. Export a surface mesh, not a point cloud.",
        )
    vertices, faces = trimesh.util.append_faces(
        [part.vertices for part in parts], [part.faces for part in parts]
    )
    return trimesh.Trimesh(vertices, faces, process=False)


def build_stated_transform(options: PreparationOptions) -> FloatArray:
    """Return the 4x4 matrix from source coordinates to millimetres, +Y up and +Z front."""
    up, front = options.up.vector, options.front.vector
    transform = np.eye(4)
    transform[:3, :3] = MILLIMETRES_PER_UNIT[options.units] * np.array(
        [np.cross(up, front), up, front]
    )
    return transform


def _read_scene(path: Path) -> trimesh.Scene:
    file_type = parse_file_type(path.name)
    file = io.BytesIO(normalize_content(path.read_bytes(), file_type))
    try:
        # The empty resolver keeps a file from pulling in other files that it names.
        return trimesh.load_scene(file, file_type, resolver={}, process=False, skip_materials=True)
    # trimesh's parsers raise whichever built-in error the damage happens to cause.
    except Exception as error:
        raise build_unreadable_refusal(
            file_type, f"its data is truncated or does not follow the format (parser: {error})"
        ) from error


def _copy_geometry(geometry: trimesh.Trimesh) -> trimesh.Trimesh:
    vertices, faces = np.asarray(geometry.vertices), np.asarray(geometry.faces)
    if faces.min() < 0 or faces.max() >= len(vertices):
        raise MeshRefusedError(
            RefusalCause.UNREADABLE_FILE,
            f"A triangle refers to a vertex outside the file's {len(vertices)} vertices. "
            "Export it again.",
        )
    is_finite = np.isfinite(vertices).all(axis=1)
    mesh = trimesh.Trimesh(vertices, faces[is_finite[faces].all(axis=1)], process=False)
    mesh.remove_unreferenced_vertices()
    return mesh
