"""Tells the player's front from their back. Points are in mesh space, or half a turn from it."""

import numpy as np
from scipy.ndimage import grey_opening

from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.surface import (
    ROW_HEIGHT_MM,
    FloatArray,
    X,
    Y,
    Z,
    get_midrange,
    measure_profile,
)

HEAD_OFFSET_WEIGHT = 0.3
NOSE_HEIGHT_RATIO = 0.13


def is_facing_front(points: FloatArray, shoulders: Shoulders) -> bool:
    """Add up three signs in millimetres, since long hair or a leaning pose can reverse any one.

    The neck and the head are in front of the shoulder's ridge, and the nose is sharper than
    the back of the head. Turning the mesh around negates each of them.
    """
    width = shoulders.width_mm
    ridge_z = shoulders.ridge_offset_mm
    evidence_mm = -ridge_z
    if shoulders.has_whole_head:
        column = points[np.hypot(points[:, X] * 2, points[:, Z]) < 0.6 * width]
        head = column[(column[:, Y] > 0.1 * width) & (column[:, Y] < shoulders.head_height_mm)]
        evidence_mm += HEAD_OFFSET_WEIGHT * (get_midrange(head[:, Z]) - ridge_z)
        evidence_mm += _measure_relief(head, width) - _measure_relief(head * [1, 1, -1], width)
    return evidence_mm > 0


def _measure_relief(head: FloatArray, width_mm: float) -> float:
    """Return how far the sharpest feature stands out of the head's profile on the +Z side."""
    _, fronts = measure_profile(head[:, Y], head[:, Z])
    row_count = round(NOSE_HEIGHT_RATIO * width_mm / ROW_HEIGHT_MM)
    return float((fronts - grey_opening(fronts, size=row_count)).max())
