"""Builds posed bodies whose face and left shoulder are labelled. Coordinates are as in `scans`."""

import itertools
from dataclasses import dataclass

import numpy as np
import trimesh
from scipy.spatial.transform import Rotation

from tests.meshes import scans

NECK_PIVOT = np.array([0, 75, -15])
# Values of y + z / 2 before posing. That plane is parallel to the jawline.
JAWLINE_LEVEL_MM = 115
UNDER_JAW_LEVEL_MM = 97
DEPTH_CELL_SIZE_MM = 4
VIEW_ANGLES_DEG = list(itertools.product(range(0, 360, 45), (-35, 30)))

# Ellipsoids as (radii, center), added to the hair on the scalp.
SCALP_HAIR = ([88, 100, 100], [0, 222, -12])
HAIRSTYLES = {
    "bob": [([100, 105, 85], [0, 190, -30])],
    "ponytail": [([32, 170, 32], [0, 70, -125])],
    "down the back": [([100, 260, 60], [0, 30, -80])],
    "on the shoulders": [([120, 210, 70], [0, 70, -40])],
    "over the right collarbone": [
        ([100, 230, 60], [0, 50, -70]),
        ([32, 110, 55], [-78, 110, 10]),
        ([36, 130, 40], [-85, -20, 55]),
    ],
    "over both collarbones": [
        ([100, 230, 60], [0, 50, -70]),
        *(([32, 110, 55], [side * 78, 110, 10]) for side in (-1, 1)),
        *(([36, 130, 40], [side * 85, -20, 55]) for side in (-1, 1)),
    ],
}


@dataclass(frozen=True)
class Pose:
    """Positive angles lower the chin, turn it to the left and tilt the head to the left."""

    head_pitch_deg: float = 0
    head_yaw_deg: float = 0
    head_roll_deg: float = 0
    neck_shortening_mm: float = 0
    head_scale: float = 1
    body_pitch_deg: float = 0
    body_yaw_deg: float = 0
    body_scale: float = 1
    hairstyle: str | None = None
    hair_width_scale: float = 1
    is_back_open: bool = False
    crop_height_mm: float = np.inf


@dataclass(frozen=True)
class PosedBody:
    mesh: trimesh.Trimesh
    face: np.ndarray
    under_jaw: np.ndarray
    left_shoulder: np.ndarray


def build_posed_body(pose: Pose, skin: trimesh.Trimesh | None = None) -> PosedBody:
    """Pose `skin`, by default the mannequin, and keep the surface that a scan would have."""
    skin = scans.build_mannequin() if skin is None else skin
    mesh = scans.combine_meshes(skin, *_build_hair(pose))
    x, y, z = mesh.vertices.T
    level = y + z / 2
    mesh = trimesh.Trimesh(_pose_vertices(mesh.vertices, pose), mesh.faces, process=False)
    mesh = _keep_outer_faces(mesh)
    mesh = scans.keep_faces(mesh, mesh.triangles_center[:, 1] < pose.crop_height_mm)
    if pose.is_back_open:
        mesh = scans.keep_filmed_faces(mesh)
    is_skin = mesh.referenced_vertices & (np.arange(len(level)) < len(skin.vertices))

    angles_deg = [pose.body_pitch_deg, pose.body_yaw_deg]
    rotation = Rotation.from_euler("xy", angles_deg, degrees=True)
    mesh.vertices = rotation.apply(np.array(mesh.vertices)) * pose.body_scale
    is_under_jaw = (level > UNDER_JAW_LEVEL_MM) & (level <= JAWLINE_LEVEL_MM) & (z > 0)
    is_left_shoulder = (x > 80) & (x < 180) & (y > -60) & (y < 0) & (z > 20)
    return PosedBody(
        mesh,
        face=mesh.vertices[is_skin & (level > JAWLINE_LEVEL_MM)],
        under_jaw=mesh.vertices[is_skin & is_under_jaw],
        left_shoulder=mesh.vertices[is_skin & is_left_shoulder],
    )


def _build_hair(pose: Pose) -> list[trimesh.Trimesh]:
    if pose.hairstyle is None:
        return []
    return [
        scans.build_ellipsoid(radii, center).subdivide().apply_scale([pose.hair_width_scale, 1, 1])
        for radii, center in HAIRSTYLES[pose.hairstyle]
    ] + [scans.build_ellipsoid(*SCALP_HAIR).subdivide()]


def _pose_vertices(vertices: np.ndarray, pose: Pose) -> np.ndarray:
    _, y, z = vertices.T
    weights = np.clip((y + z / 2 - 45) / 65, 0, 1)[:, None]
    angles_deg = [pose.head_pitch_deg, pose.head_yaw_deg, -pose.head_roll_deg]
    rotation = Rotation.from_euler("xyz", angles_deg, degrees=True)
    head = rotation.apply((vertices - NECK_PIVOT) * pose.head_scale) + NECK_PIVOT
    return weights * (head - [0, pose.neck_shortening_mm, 0]) + (1 - weights) * vertices


def _keep_outer_faces(mesh: trimesh.Trimesh) -> trimesh.Trimesh:
    """Drop the faces inside the body, such as those of a cheek that intersects the shoulder."""
    samples = trimesh.sample.sample_surface(mesh, 250_000, seed=0)[0]
    points = np.vstack([mesh.vertices, samples])
    is_visible = np.zeros(len(points), dtype=bool)
    for angles_deg in VIEW_ANGLES_DEG:
        u, v, depths = Rotation.from_euler("yx", angles_deg, degrees=True).as_matrix() @ points.T
        cells = (np.array([u - u.min(), v - v.min()]) / DEPTH_CELL_SIZE_MM).astype(int)
        cell_indices = np.ravel_multi_index(cells, cells.max(axis=1) + 1)
        depth_buffer = np.full(cell_indices.max() + 1, -np.inf)
        np.maximum.at(depth_buffer, cell_indices, depths)
        is_visible |= depths > depth_buffer[cell_indices] - DEPTH_CELL_SIZE_MM
    return scans.keep_faces(mesh, is_visible[mesh.faces].any(axis=1))
