"""Chooses the plane that separates the head from the shoulders. Points are in mesh space.

The plane crosses the base of the neck and slopes down to the front. It is lowered and
steepened until it passes under the throat: the deepest hollow of the profile seen from the
side. The chin is above and in front of that hollow however the head is held, so the chin and
the rest of the face are on the side of the plane that is discarded.
"""

from dataclasses import dataclass

import numpy as np
from scipy.spatial import ConvexHull

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.surface import FloatArray, X, Y, Z, measure_profile

MIN_SLOPE = np.tan(np.radians(12))
MAX_SLOPE = np.tan(np.radians(45))
# The ratios are fractions of the shoulder width.
STUB_HEIGHT_RATIO = 0.045
CHIN_CLEARANCE_RATIO = 0.04
PROFILE_HALF_WIDTH_RATIO = 0.2
PROFILE_RANGE_RATIOS = (-0.3, 0.6)
MIN_THROAT_DEPTH_RATIO = 0.025
LOWEST_THROAT_RATIO = -0.17
# Anything taller than this above the neck's base is more than a cropped neck.
MAX_BARE_NECK_HEIGHT_RATIO = 0.3


@dataclass(frozen=True)
class NeckCut:
    """The plane y = height_mm - slope * z."""

    height_mm: float
    slope: float

    @property
    def origin(self) -> FloatArray:
        return np.array([0, self.height_mm, 0])

    @property
    def normal(self) -> FloatArray:
        """The unit normal, toward the head."""
        angle = np.arctan(self.slope)
        return np.array([0, np.cos(angle), np.sin(angle)])

    def measure_distances(self, points: FloatArray) -> FloatArray:
        """Return signed distances, positive on the head's side."""
        return (points - self.origin) @ self.normal


def find_neck_cut(points: FloatArray, shoulders: Shoulders, lower_cut_mm: float) -> NeckCut:
    width = shoulders.width_mm
    height = min(STUB_HEIGHT_RATIO * width, shoulders.head_height_mm - 0.01 * width)
    throat_y, throat_z, throat_depth = _find_throat(points, width)

    if throat_depth < MIN_THROAT_DEPTH_RATIO * width:
        if shoulders.head_height_mm > MAX_BARE_NECK_HEIGHT_RATIO * width:
            raise MeshRefusedError(
                RefusalCause.CHIN_NOT_SEPARABLE,
                "The chin cannot be told apart from the neck and chest. Crop the mesh at the "
                "neck, or request a re-scan with the neck uncovered.",
            )
        return NeckCut(height - lower_cut_mm, MIN_SLOPE)
    if throat_y < LOWEST_THROAT_RATIO * width:
        raise MeshRefusedError(
            RefusalCause.CHIN_NOT_SEPARABLE,
            "The chin, or something under it, reaches below the collarbones. Remove it from "
            "the mesh, or request a re-scan with the head upright.",
        )

    limit_y = throat_y - CHIN_CLEARANCE_RATIO * width
    limit_z = max(throat_z, 1.0)
    # Lowering goes first, but only to the neck's base: below it are the shoulders.
    slope = float(np.clip((min(height, 0) - limit_y) / limit_z, MIN_SLOPE, MAX_SLOPE))
    return NeckCut(min(height, limit_y + slope * limit_z) - lower_cut_mm, slope)


def _find_throat(points: FloatArray, width_mm: float) -> tuple[float, float, float]:
    """Return the y, z and depth of the deepest hollow under the front profile's convex hull."""
    bottom, top = np.array(PROFILE_RANGE_RATIOS) * width_mm
    column = points[
        (np.abs(points[:, X]) < PROFILE_HALF_WIDTH_RATIO * width_mm)
        & (points[:, Y] > bottom)
        & (points[:, Y] < top)
        & (np.abs(points[:, Z]) < 0.8 * width_mm)
    ]
    heights, fronts = measure_profile(column[:, Y], column[:, Z])
    # Two corners far behind the body close the hull, which leaves only its front side.
    corners = [[heights[0], -2 * width_mm], [heights[-1], -2 * width_mm]]
    hull = ConvexHull(np.vstack([np.column_stack([heights, fronts]), corners]))
    rows = np.sort(hull.vertices[hull.vertices < len(heights)])[::-1]
    depths = np.interp(heights, heights[rows], fronts[rows]) - fronts
    # The hollow spans the whole neck. Follow it up to where the chin starts to fill it.
    row = depths.argmax()
    while row > 0 and depths[row - 1] >= 0.75 * depths.max():
        row -= 1
    return float(heights[row]), float(fronts[row]), float(depths.max())
