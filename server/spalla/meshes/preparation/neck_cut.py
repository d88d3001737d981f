"""Chooses the plane that separates the head from the shoulders. Points are in mesh space.

The plane crosses the base of the neck and slopes down to the front. The throat is the hollow
of the profile between the face and the chest, and whatever overhangs it is the chin and face,
however the head is held. The plane is lowered and steepened until all of that is above it.
"""

from dataclasses import dataclass

import numpy as np
from scipy.signal import find_peaks
from scipy.spatial import ConvexHull

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.surface import ROW_HEIGHT_MM, FloatArray, X, Y, Z, measure_profile

# In order of preference. The first three suit a head; the rest follow a crop made by staff.
SLOPES = np.tan(np.radians([15, 20, 25, 30, 35, 40, 8, 0]))
# A plane steeper than the jawline would pass under the chin and yet through the jaw's angle.
MAX_SLOPE_UNDER_CHIN = np.tan(np.radians(25))
# Directions in which the chin is looked for, since the head may be turned.
VIEW_AZIMUTHS = np.radians([0, -35, 35])
# Toward the player's left. Seen from there, the jaw and ear of a tilted head overhang the neck.
SIDE_AZIMUTHS = np.radians([65, 90])
THROAT_DEPTH_SHARE = 0.8
SECTOR_COUNT = 12
# The ratios are fractions of the shoulder width.
STUB_HEIGHT_RATIO = 0.035
SPARING_HEIGHT_RATIO = -0.055
WIDE_NECK_RATIO = 0.35
CHIN_CLEARANCE_RATIO = 0.04
# Also clears the skin under the jaw, as far as the shoulders are spared.
PREFERRED_CLEARANCE_RATIO = 0.1
PROFILE_HALF_WIDTH_RATIO = 0.2
PROFILE_REACH_RATIO = 0.5
PROFILE_RANGE_RATIOS = (-0.35, 0.6)
MIN_THROAT_DEPTH_RATIO = 0.025
DISTINCT_HOLLOW_RATIO = 0.03
MAX_BARE_NECK_OVERHANG_RATIO = 0.045
LOWEST_CROP_RATIO = -0.16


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
    # Hair or a collar meets the shoulders further down their slope, which lowers the origin.
    is_neck_wide = shoulders.neck_width_mm > WIDE_NECK_RATIO * width
    is_origin_low = is_neck_wide and not shoulders.is_head_tilted
    sparing_height = 0 if is_origin_low else SPARING_HEIGHT_RATIO * width
    jaw = _select_jaw(points, shoulders)
    preferred_heights = _limit_heights_by_jaw(jaw, PREFERRED_CLEARANCE_RATIO * width)
    heights = np.minimum(
        _limit_heights_by_jaw(jaw, CHIN_CLEARANCE_RATIO * width),
        preferred_heights.clip(sparing_height, STUB_HEIGHT_RATIO * width),
    )
    if not shoulders.has_whole_head:
        heights = heights.clip(max=_limit_heights_by_crop(points, shoulders))
    # Take the first plane that spares the shoulders, or else the highest.
    index = heights.clip(max=sparing_height).argmax()
    return NeckCut(float(heights[index]) - lower_cut_mm, float(SLOPES[index]))


def _limit_heights_by_crop(points: FloatArray, shoulders: Shoulders) -> FloatArray:
    """Return, for each slope, the highest plane under the staff's own crop all the way round."""
    neck = points[np.hypot(points[:, X], points[:, Z]) < 0.7 * shoulders.neck_width_mm]
    # A sector with nothing this high was never scanned.
    neck = neck[neck[:, Y] > LOWEST_CROP_RATIO * shoulders.width_mm]
    sectors = np.arctan2(neck[:, X], neck[:, Z]) // (2 * np.pi / SECTOR_COUNT)
    heights = neck[:, [Y]] + neck[:, [Z]] * SLOPES
    tops = np.array([heights[sectors == sector].max(axis=0) for sector in np.unique(sectors)])
    return np.asarray(tops.min(axis=0) - ROW_HEIGHT_MM)


def _limit_heights_by_jaw(jaw: FloatArray, clearance_mm: float) -> FloatArray:
    """Return, for each slope, the highest plane that passes `clearance_mm` under `jaw`."""
    if len(jaw) == 0:
        return np.full(len(SLOPES), np.inf)
    heights = jaw[:, [Y]] + jaw[:, [Z]] * SLOPES - clearance_mm * np.hypot(1, SLOPES)
    return np.where(SLOPES <= MAX_SLOPE_UNDER_CHIN, heights.min(axis=0), -np.inf)


def _select_jaw(points: FloatArray, shoulders: Shoulders) -> FloatArray:
    """Return the points of the chin and, if the head is tilted, of its lower side."""
    chin = np.vstack([_select_chin(points, shoulders, azimuth) for azimuth in VIEW_AZIMUTHS])
    if len(chin) == 0 and shoulders.has_whole_head:
        raise MeshRefusedError(
            RefusalCause.CHIN_NOT_SEPARABLE,
            "The chin cannot be told apart from the neck and chest. Crop the mesh at the "
            "neck, or request a re-scan with the hair tied up and the neck uncovered.",
        )
    if not shoulders.is_head_tilted:
        return chin
    azimuths = np.sign(shoulders.head_tilt_deg) * SIDE_AZIMUTHS
    return np.vstack([chin, *(_select_chin(points, shoulders, azimuth) for azimuth in azimuths)])


def _select_chin(points: FloatArray, shoulders: Shoulders, azimuth: float) -> FloatArray:
    """Return the points that overhang the throat in the profile that faces `azimuth`."""
    width_mm = shoulders.width_mm
    forward = np.array([np.sin(azimuth), 0, np.cos(azimuth)])
    bottom, top = np.array(PROFILE_RANGE_RATIOS) * width_mm
    column: FloatArray = points[
        (np.abs(points @ np.cross([0, 1, 0], forward)) < PROFILE_HALF_WIDTH_RATIO * width_mm)
        & (np.abs(points @ forward) < PROFILE_REACH_RATIO * width_mm)
        & (points[:, Y] > bottom)
        & (points[:, Y] < top)
    ]
    heights, fronts = measure_profile(column[:, Y], column @ forward)
    # Two corners far behind the body close the hull, which leaves only its front side.
    corners = [[heights[0], -2 * width_mm], [heights[-1] - 1, -2 * width_mm]]
    hull = ConvexHull(np.vstack([np.column_stack([heights, fronts]), corners]))
    rows = np.sort(hull.vertices[hull.vertices < len(heights)])[::-1]
    depths = np.interp(heights, heights[rows], fronts[rows]) - fronts
    if depths.max() < MIN_THROAT_DEPTH_RATIO * width_mm:
        return column[:0]

    # A chin that rests on the chest can leave a deeper hollow above it, under the lips.
    distinct_rows = find_peaks(depths, prominence=DISTINCT_HOLLOW_RATIO * width_mm)[0]
    hollow_row = row = distinct_rows.max(initial=depths.argmax())
    overhang = (np.maximum.accumulate(fronts) - fronts)[: row + 1].max()
    if not shoulders.has_whole_head and overhang < MAX_BARE_NECK_OVERHANG_RATIO * width_mm:
        return column[:0]
    # The hollow spans the whole neck. Follow it up to where the chin starts to fill it.
    while row > 0 and depths[row - 1] >= THROAT_DEPTH_SHARE * depths[hollow_row]:
        row -= 1
    # Measuring from the hull keeps this true for a player who leans back.
    depth_at_points = np.interp(column[:, Y], heights[rows], fronts[rows]) - column @ forward
    is_ahead = depth_at_points < THROAT_DEPTH_SHARE * depths[hollow_row]
    if not shoulders.has_whole_head:
        # The back of a slanted crop is on the hull too.
        is_ahead &= column @ forward > fronts[hollow_row]
    return np.asarray(column[is_ahead & (column[:, Y] > heights[row])])
