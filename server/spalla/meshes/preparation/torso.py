"""Finds the box that holds the player's shoulders and chest and nothing else.

A book, hand or person that touches the player cannot be told apart by connectivity. Bodies
are symmetric, though, so it shows as a part of one side that sticks out beyond the other.
Points are in mesh space, below the neck cut.
"""

import numpy as np
from scipy.ndimage import maximum_filter

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.surface import FloatArray, X, Y, Z, measure_profile

# The ratios are fractions of the shoulder width.
OUTER_BOX_RATIOS = np.array([[-0.7, -0.55, -0.33], [0.7, 0.6, 0.7]])
MAX_ARM_REACH_RATIO = 0.62
SHOULDER_TIP_RATIO = 0.5
MIN_LEFT_REACH_RATIO = 0.42
CELL_SIZE_RATIO = 0.02
ASYMMETRY_TOLERANCE_CELLS = 4
MIN_OBSTRUCTION_CELL_COUNT = 6
MAX_CHEST_STEP_RATIO = 0.12
CHEST_STEP_ROW_COUNT = 3


def find_torso_box(points: FloatArray, shoulders: Shoulders, chest_top_mm: float) -> FloatArray:
    """Return the lower and upper corner of the box, or refuse if the rest's side is covered."""
    width = shoulders.width_mm
    box = OUTER_BOX_RATIOS * width
    left_points, right_points = points, points * [-1, 1, 1]
    left_reach = _measure_clear_reach(left_points, right_points, box, width)
    right_reach = _measure_clear_reach(right_points, left_points, box, width)
    if left_reach < MIN_LEFT_REACH_RATIO * width:
        raise _build_refusal("left shoulder")
    chest = points[points[:, Y] < chest_top_mm]
    if right_reach < shoulders.neck_width_mm / 2 or _has_step_on_chest(chest, width):
        raise _build_refusal("chest")

    box[:, X] = -right_reach, left_reach
    return box


def _build_depth_map(points: FloatArray, box: FloatArray, width_mm: float) -> FloatArray:
    """Return the frontmost z on the +X side, in rows from the top and columns from x = 0."""
    cell_size = CELL_SIZE_RATIO * width_mm
    side = points[points[:, X] >= 0]
    shape = np.array([box[1, Y] - box[0, Y], box[1, X]]) // cell_size + 1
    depth_map = np.full(shape.astype(np.intp), -np.inf)
    cells = np.array([box[1, Y] - side[:, Y], side[:, X]]) // cell_size
    np.maximum.at(depth_map, tuple(cells.astype(np.intp)), side[:, Z])
    return depth_map


def _measure_clear_reach(
    points: FloatArray, mirrored: FloatArray, box: FloatArray, width_mm: float
) -> float:
    """Return the x up to which nothing on the +X side of `points` sticks out beyond `mirrored`."""
    cell_size = CELL_SIZE_RATIO * width_mm
    arm_reach = max(MAX_ARM_REACH_RATIO * width_mm, mirrored[:, X].max() + 2 * cell_size)
    reach: float = SHOULDER_TIP_RATIO * width_mm if points[:, X].max() > arm_reach else box[1, X]

    depth_map = _build_depth_map(points, box, width_mm)
    reference = _build_depth_map(mirrored, box, width_mm)
    # Carrying each column's maximum downward fills the reference's holes.
    envelope = maximum_filter(
        np.maximum.accumulate(reference, axis=0), size=2 * ASYMMETRY_TOLERANCE_CELLS + 1
    )
    sticks_out = depth_map > envelope + ASYMMETRY_TOLERANCE_CELLS * cell_size
    # Where the reference was cropped or not scanned, there is nothing to compare with.
    sticks_out &= np.isfinite(reference).any(axis=0)
    if sticks_out.sum() < MIN_OBSTRUCTION_CELL_COUNT:
        return reach
    innermost_column = int(sticks_out.any(axis=0).argmax())
    return min(reach, (innermost_column - ASYMMETRY_TOLERANCE_CELLS) * cell_size)


def _has_step_on_chest(points: FloatArray, width_mm: float) -> bool:
    """Detect what symmetry cannot: something centered on the chest, such as a child's head."""
    column = points[np.abs(points[:, X]) < 0.15 * width_mm]
    if len(column) == 0:
        return False
    fronts = np.maximum.accumulate(measure_profile(column[:, Y], column[:, Z])[1]).clip(min=0)
    steps = fronts[CHEST_STEP_ROW_COUNT:] - fronts[:-CHEST_STEP_ROW_COUNT]
    return bool((steps > MAX_CHEST_STEP_RATIO * width_mm).any())


def _build_refusal(body_part: str) -> MeshRefusedError:
    return MeshRefusedError(
        RefusalCause.OBSTRUCTED,
        f"Something that is not the player touches the {body_part}. Remove it from the mesh.",
    )
