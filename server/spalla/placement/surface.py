"""The anchor's rules and its surface normal. docs/meshes.md states them in words."""

import io

import numpy as np
import trimesh

from spalla.errors import DomainError, ErrorCode
from spalla.placement.geometry import normalise_vector

ANCHOR_TOLERANCE_MM = 1.0
NORMAL_RADIUS_MM = 20.0


def measure_surface_normal(glb: bytes, anchor: list[float]) -> list[float]:
    """Return the smoothed normal at `anchor`, or raise if the rest cannot be anchored there."""
    # `load_mesh` would copy the geometry without the file's normals.
    [mesh] = trimesh.load_scene(io.BytesIO(glb), "glb", process=False).geometry.values()
    _check_anchor(mesh, anchor)
    distances = np.linalg.norm(mesh.vertices - anchor, axis=1)
    normals = mesh.vertex_normals[distances <= max(NORMAL_RADIUS_MM, distances.min())]
    is_same_side = normals @ mesh.vertex_normals[distances.argmin()] > 0
    return normalise_vector(normals[is_same_side].sum(axis=0))


def _check_anchor(mesh: trimesh.Trimesh, anchor: list[float]) -> None:
    # The neck's cap is a fan around the last vertex.
    is_cap = (mesh.faces == len(mesh.vertices) - 1).any(axis=1)
    triangles = mesh.triangles[~is_cap & (mesh.area_faces > 0)]
    closest_points = trimesh.triangles.closest_point(
        triangles, np.tile(anchor, (len(triangles), 1))
    )
    distance_mm = np.nanmin(np.linalg.norm(closest_points - anchor, axis=1))
    if distance_mm > ANCHOR_TOLERANCE_MM:
        raise DomainError(
            ErrorCode.ANCHOR_OFF_MESH,
            f"The anchor is {distance_mm:.1f} mm from the body's surface, "
            f"expected at most {ANCHOR_TOLERANCE_MM:g} mm.",
        )
    if anchor[0] < 0:
        raise DomainError(
            ErrorCode.ANCHOR_OFF_MESH,
            f"anchorX is {anchor[0]:g}, expected at least 0: the rest sits on the player's left.",
        )
