"""Builds source meshes from the mannequin: millimetres, +Y up, +Z front."""

import io
from functools import cache
from pathlib import Path

import numpy as np
import trimesh
from scipy.spatial import KDTree
from trimesh.transformations import rotation_matrix

MANNEQUIN_PATH = Path(__file__).parents[3] / "dev" / "samples" / "mannequin_mm.glb"
X_AXIS, Y_AXIS, Z_AXIS = np.eye(3)


@cache
def _load_mannequin():
    return trimesh.load_mesh(MANNEQUIN_PATH)


def build_mannequin():
    mannequin = _load_mannequin()
    return trimesh.Trimesh(mannequin.vertices.copy(), mannequin.faces.copy(), process=False)


def get_head_mask():
    """The mannequin's vertices from the underside of its chin up."""
    _, y, z = _load_mannequin().vertices.T
    return (y > 125) | ((y > 88) & (z > 45))


def rotate_mesh(mesh, angle_deg, axis):
    return mesh.apply_transform(rotation_matrix(np.radians(angle_deg), axis))


def turn_head(mesh, angle_deg, axis):
    """Bend the neck. A positive angle about X lowers the chin."""
    _, y, z = _load_mannequin().vertices.T
    weights = np.clip((y + 0.5 * z - 45) / 65, 0, 1)[:, None]
    transform = rotation_matrix(np.radians(angle_deg), axis, [0, 75, -15])
    turned = trimesh.transform_points(mesh.vertices, transform)
    mesh.vertices = weights * turned + (1 - weights) * mesh.vertices
    return mesh


def shorten_neck(mesh, length_mm):
    _, y, z = _load_mannequin().vertices.T
    mesh.vertices = (
        mesh.vertices - np.outer(np.clip((y + 0.5 * z - 40) / 70, 0, 1), Y_AXIS) * length_mm
    )
    return mesh


def keep_below(mesh, height_mm):
    return mesh.slice_plane([0, height_mm, 0], -Y_AXIS)


def keep_above(mesh, height_mm):
    return mesh.slice_plane([0, height_mm, 0], Y_AXIS)


def keep_faces(mesh, face_mask):
    return trimesh.Trimesh(mesh.vertices, mesh.faces[face_mask], process=False)


def keep_filmed_faces(mesh):
    """Keep what faces a camera on the arc, from 30 degrees right to 60 left, a little above."""
    angles = np.radians([-30, 15, 60])
    views = np.column_stack([np.sin(angles), np.full(3, 0.25), np.cos(angles)])
    return keep_faces(mesh, (mesh.face_normals @ views.T).max(axis=1) > 0.25)


def build_book(center, yaw_deg=0):
    return rotate_mesh(trimesh.creation.box([155, 230, 25]), yaw_deg, Y_AXIS).apply_translation(
        center
    )


def build_ellipsoid(radii, center):
    return trimesh.creation.icosphere(3).apply_scale(radii).apply_translation(center)


def build_cylinder(radius, start, end):
    return trimesh.creation.cylinder(radius, segment=[start, end])


def combine_meshes(*meshes):
    return trimesh.util.concatenate(meshes)


def read_in_source_space(prepared):
    mesh = trimesh.load_mesh(io.BytesIO(prepared.glb), "glb", process=False)
    return mesh.apply_transform(prepared.summary.mesh_to_source)


def build_seated_player():
    """The mannequin with legs and forearms, on a chair that stands on a floor."""
    limbs = [
        limb
        for side in (-1, 1)
        for limb in (
            build_cylinder(75, [side * 90, -520, 0], [side * 110, -520, 450]),
            build_cylinder(55, [side * 110, -520, 450], [side * 110, -980, 450]),
            build_cylinder(38, [side * 205, -280, -20], [side * 120, -420, 250]),
        )
    ]
    return combine_meshes(
        build_mannequin(),
        build_ellipsoid([165, 250, 105], [0, -300, 0]),
        *limbs,
        trimesh.creation.box([480, 30, 450]).apply_translation([0, -600, 100]),
        build_cylinder(30, [0, -600, 100], [0, -1000, 100]),
        trimesh.creation.box([1000, 2, 1000]).apply_translation([0, -1000, 0]),
    )


def add_noise_and_holes(mesh):
    generator = np.random.default_rng(0)
    _, y, _ = mesh.vertices.T
    hole_centers = generator.choice(mesh.vertices[np.abs(y + 20) > 60], 60)
    mesh.vertices = mesh.vertices + generator.normal(0, 0.4, mesh.vertices.shape)
    return keep_faces(mesh, KDTree(hole_centers).query(mesh.triangles_center)[0] > 14)


def get_left_shoulder_mask():
    """The mannequin's vertices on and around the left collarbone."""
    x, y, z = _load_mannequin().vertices.T
    return (x > 80) & (x < 180) & (y > -60) & (y < 0) & (z > 20)


def measure_distances(mesh, points):
    """Return each point's exact distance from the surface, searching the nearest triangles."""
    _, face_indices = KDTree(mesh.triangles_center).query(points, k=24)
    repeated = np.repeat(points, face_indices.shape[1], axis=0)
    closest = trimesh.triangles.closest_point(mesh.triangles[face_indices.ravel()], repeated)
    return np.nanmin(np.linalg.norm(closest - repeated, axis=1).reshape(len(points), -1), axis=1)
