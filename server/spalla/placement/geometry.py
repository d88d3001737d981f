"""The definitions of rotation and tilt. docs/meshes.md states them in words."""

import numpy as np

from spalla.placement.schemas import Placement, RestFrame

ZERO_DIRECTION = np.array([np.cos(np.radians(35)), np.sin(np.radians(35)), 0])


def build_rest_frame(placement: Placement, surface_normal: list[float]) -> RestFrame:
    normal = np.array(surface_normal)
    zero_axis = normalise_vector(ZERO_DIRECTION - (ZERO_DIRECTION @ normal) * normal)
    length_axis = _rotate_vector(np.array(zero_axis), normal, placement.rotation_deg)
    top_normal = _rotate_vector(normal, length_axis, placement.tilt_deg)
    return RestFrame(
        anchor=placement.anchor,
        surface_normal=surface_normal,
        length_axis=normalise_vector(length_axis),
        top_normal=normalise_vector(top_normal),
    )


def transform_frame(frame: RestFrame, matrix: list[list[float]]) -> RestFrame:
    """Apply a 4x4 matrix that consists of a rotation, a uniform scale and a translation."""
    linear, translation = np.array(matrix)[:3, :3], np.array(matrix)[:3, 3]
    return RestFrame(
        anchor=(linear @ frame.anchor + translation).tolist(),
        surface_normal=normalise_vector(linear @ frame.surface_normal),
        length_axis=normalise_vector(linear @ frame.length_axis),
        top_normal=normalise_vector(linear @ frame.top_normal),
    )


def normalise_vector(vector: np.ndarray) -> list[float]:
    return [float(component) for component in vector / np.linalg.norm(vector)]


def _rotate_vector(vector: np.ndarray, axis: np.ndarray, angle_deg: float) -> np.ndarray:
    """Rotate `vector` about the unit vector `axis`, which is perpendicular to it."""
    angle = np.radians(angle_deg)
    rotated: np.ndarray = vector * np.cos(angle) + np.cross(axis, vector) * np.sin(angle)
    return rotated
