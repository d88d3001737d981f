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
# The x of a section through the left shoulder that neither hair nor a chin reaches, and the y
# of the chest in it, in fractions of the shoulder width.
SECTION_X_RATIO = 0.35
CHEST_Y_RATIO = -0.27


def is_facing_front(points: FloatArray, shoulders: Shoulders) -> bool:
    """Add up four signs in millimetres, since long hair or a leaning pose can reverse any one.

    The neck, the head and the middle of the chest's depth are in front of the shoulder's ridge,
    and the nose is sharper than the back of the head. Turning the mesh around negates each.
    """
    width = shoulders.width_mm
    ridge_z = shoulders.ridge_offset_mm
    evidence_mm = -ridge_z
    if shoulders.has_neck:
        evidence_mm += _measure_chest_offset(points, width)
    if shoulders.has_whole_head:
        column = points[np.hypot(points[:, X] * 2, points[:, Z]) < 0.6 * width]
        head = column[(column[:, Y] > 0.1 * width) & (column[:, Y] < shoulders.head_height_mm)]
        evidence_mm += HEAD_OFFSET_WEIGHT * (get_midrange(head[:, Z]) - ridge_z)
        evidence_mm += _measure_relief(head, width) - _measure_relief(head * [1, 1, -1], width)
    return evidence_mm > 0


def _measure_chest_offset(points: FloatArray, width_mm: float) -> float:
    """Return how far the middle of the chest's depth is in front of the shoulder's top."""
    x, y, z = points.T / width_mm
    section = points[(np.abs(x - SECTION_X_RATIO) < 0.03) & (y < 0) & (np.abs(z) < 0.5)]
    chest = section[np.abs(section[:, Y] / width_mm - CHEST_Y_RATIO) < 0.04]
    if len(chest) == 0:
        return 0
    top = section[section[:, Y] > section[:, Y].max() - ROW_HEIGHT_MM]
    return get_midrange(chest[:, Z]) - float(np.median(top[:, Z]))


def _measure_relief(head: FloatArray, width_mm: float) -> float:
    """Return how far the sharpest feature stands out of the head's profile on the +Z side."""
    _, fronts = measure_profile(head[:, Y], head[:, Z])
    row_count = round(NOSE_HEIGHT_RATIO * width_mm / ROW_HEIGHT_MM)
    return float((fronts - grey_opening(fronts, size=row_count)).max())
