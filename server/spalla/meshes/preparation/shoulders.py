"""Recognises a neck on a pair of shoulders, from the outline seen from the front.

Going down one side, the outline is steep along the neck, shallow along the shoulder and steep
again along the arm. The two changes of slope are the neck's base and the shoulder's tip. They
exist with long hair, a collar or no head, where a narrowest point of the neck may not.
Lengths are measured on the player's left, since the book is on their right.
"""

from dataclasses import dataclass, replace

import numpy as np
from scipy import signal

from spalla.meshes.preparation.surface import (
    ROW_HEIGHT_MM,
    FloatArray,
    X,
    Y,
    Z,
    get_midrange,
    measure_profile,
)

# Outward run per unit of descent above which the outline counts as shallow (55 degrees).
SHALLOW_RUN = 0.7
# The same for the end of the shoulder (42 degrees), so that an arm held out is not part of it.
TIP_RUN = 1.1
MIN_FLARE_MM = 10.0
MAX_UPRIGHT_TILT_DEG = 18
# The crown is what lies above this share of the head's height.
CROWN_HEIGHT_SHARE = 0.6
# The ratios are fractions of the shoulder width.
NECK_WIDTH_RATIOS = (0.08, 0.62)
TYPICAL_NECK_WIDTH_RATIO = 0.23
MAX_BARE_NECK_WIDTH_RATIO = 0.4
# From the shoulder's ridge to the back of the neck.
MAX_BARE_NAPE_DEPTH_RATIO = 0.13
MIN_NECK_HEIGHT_RATIO = 0.05
WHOLE_HEAD_HEIGHT_RATIO = 0.3
MAX_HEAD_HEIGHT_RATIO = 1.4
MAX_BASE_HEIGHT_DIFFERENCE_RATIO = 0.3
MIN_RIGHT_SHOULDER_RATIO = 0.08
MIN_SHOULDER_DROP_RATIO = 0.06
MIN_SHOULDER_DEPTH_RATIO = 0.06


@dataclass(frozen=True)
class _ShapeLimits:
    # Of the shoulder's outline from the straight line between the neck's base and the tip.
    max_bulge_ratio: float
    max_shoulder_depth_ratio: float
    max_body_depth_ratio: float


_LIMITS_WITH_HEAD = _ShapeLimits(0.06, 0.5, 0.8)
# With no head to confirm a match, any dome resembles shoulders, a lying head's face included.
_LIMITS_WITHOUT_HEAD = _ShapeLimits(0.028, 0.34, 0.66)


@dataclass(frozen=True)
class Shoulders:
    neck_base: FloatArray
    neck_width_mm: float
    width_mm: float
    # Height of everything above `neck_base`; small for a mesh cropped at the neck.
    head_height_mm: float
    # The z of the left shoulder's ridge, relative to `neck_base`.
    ridge_offset_mm: float
    # Of the line from `neck_base` to the crown, seen from the front; positive to the left.
    head_tilt_deg: float

    @property
    def has_neck(self) -> bool:
        """False for a crop at the neck's base, and for a dome that only resembles shoulders."""
        return self.head_height_mm >= MIN_NECK_HEIGHT_RATIO * self.width_mm

    @property
    def has_whole_head(self) -> bool:
        return self.head_height_mm >= WHOLE_HEAD_HEIGHT_RATIO * self.width_mm

    @property
    def is_head_tilted(self) -> bool:
        return abs(self.head_tilt_deg) > MAX_UPRIGHT_TILT_DEG

    @property
    def is_neck_covered(self) -> bool:
        """Whether the neck's base is too wide to be bare: it includes hair, a hood or a jaw."""
        return self.neck_width_mm > MAX_BARE_NECK_WIDTH_RATIO * self.width_mm


@dataclass(frozen=True)
class _Flare:
    """A shallow stretch of one side's outline. Reach is distance outward on that side."""

    base_height: float
    base_reach: float
    tip_height: float
    tip_reach: float


def find_shoulders(points: FloatArray) -> list[Shoulders]:
    """Return every shape in a peak's points with the proportions of shoulders, highest first."""
    right_flares = _find_flares(points[:, Y], -points[:, X])
    matches = []
    for left in _find_flares(points[:, Y], points[:, X]):
        nearest_first = sorted(right_flares, key=lambda r: abs(r.base_height - left.base_height))
        candidates = (_measure_shoulders(points, left, right) for right in nearest_first)
        if shoulders := next(filter(None, candidates), None):
            matches.append(shoulders)
    return matches


def _find_flares(point_heights: FloatArray, point_reaches: FloatArray) -> list[_Flare]:
    heights, reaches = measure_profile(point_heights, point_reaches)
    # This sum falls along steep stretches and rises along shallow ones. The padding lets the
    # top row be a base and the bottom row a tip.
    flare = np.concatenate([[np.inf], reaches + SHALLOW_RUN * heights, [-np.inf]])
    bases = signal.find_peaks(-flare, prominence=MIN_FLARE_MM)[0] - 1
    ends = signal.find_peaks(flare, prominence=MIN_FLARE_MM)[0]
    flares = []
    for base, end in zip(bases, ends, strict=False):
        tip = base + (reaches + TIP_RUN * heights)[base:end].argmax()
        flares.append(_Flare(heights[base], reaches[base], heights[tip], reaches[tip]))
    return flares


def _measure_shoulders(points: FloatArray, left: _Flare, right: _Flare) -> Shoulders | None:
    # A head tilted to one side makes the other side of the neck look like shoulder.
    lower_base, upper_base = sorted([left.base_height, right.base_height])
    base_height = min((lower_base + upper_base) / 2, lower_base + 2 * ROW_HEIGHT_MM)
    neck = points[np.abs(points[:, Y] - base_height) < ROW_HEIGHT_MM]
    if len(neck) == 0:
        return None
    neck_width = float(np.ptp(neck[:, X]))
    center_x = get_midrange(neck[:, X])
    width = 2 * (left.tip_reach - center_x)
    head_height = points[:, Y].max() - base_height
    if not (
        NECK_WIDTH_RATIOS[0] * width < neck_width < NECK_WIDTH_RATIOS[1] * width
        and head_height < MAX_HEAD_HEIGHT_RATIO * width
        and upper_base - lower_base < MAX_BASE_HEIGHT_DIFFERENCE_RATIO * width
        and right.tip_reach - right.base_reach > MIN_RIGHT_SHOULDER_RATIO * width
    ):
        return None

    if neck_width < TYPICAL_NECK_WIDTH_RATIO * width:
        # A slanted crop ends in a sliver of the neck's back, above its base.
        neck_width = TYPICAL_NECK_WIDTH_RATIO * width
        beside_neck = points[
            (points[:, X] > center_x + neck_width / 2) & (points[:, Y] < base_height)
        ]
        base_height = beside_neck[:, Y].max(initial=left.tip_height)
        left = replace(left, base_height=base_height, base_reach=center_x + neck_width / 2)

    body = points[(points[:, Y] > left.tip_height) & (points[:, Y] < base_height + 0.02 * width)]
    inner_shoulder = _select_strip(body, center_x + neck_width / 2 + 0.08 * width, 0.04 * width)
    if len(inner_shoulder) == 0:
        return None
    ridge = inner_shoulder[inner_shoulder[:, Y] >= np.quantile(inner_shoulder[:, Y], 0.97)]
    ridge_z = float(np.median(ridge[:, Z]))
    midline = _select_strip(body, center_x, neck_width / 2) - [0, 0, ridge_z]
    center_z = ridge_z + _measure_neck_center(midline, neck_width, width, head_height)
    neck_base = np.array([center_x, base_height, center_z])
    shoulders = Shoulders(
        neck_base=neck_base,
        neck_width_mm=neck_width,
        width_mm=width,
        head_height_mm=points[:, Y].max() - base_height,
        ridge_offset_mm=ridge_z - center_z,
        head_tilt_deg=_measure_head_tilt(points - neck_base),
    )
    return shoulders if _has_torso_shape(body, left, shoulders) else None


def _measure_head_tilt(points: FloatArray) -> float:
    """Return `Shoulders.head_tilt_deg` for points whose origin is the neck's base."""
    crown_height = CROWN_HEIGHT_SHARE * points[:, Y].max()
    crown = points[points[:, Y] >= crown_height]
    return float(np.degrees(np.arctan2(get_midrange(crown[:, X]), crown_height)))


def _measure_neck_center(
    midline: FloatArray, neck_width_mm: float, width_mm: float, head_height_mm: float
) -> float:
    """Return the z of the neck's center, for points whose z is 0 at the shoulder's ridge."""
    front_mm, back_mm = _measure_neck_front(midline), _measure_neck_front(midline * [1, 1, -1])
    has_neck = head_height_mm >= MIN_NECK_HEIGHT_RATIO * width_mm
    if has_neck and min(front_mm, back_mm) > MAX_BARE_NAPE_DEPTH_RATIO * width_mm:
        # Hair hides the back of the neck, which leaves the ridge as the best estimate.
        return 0
    # A lowered chin can be level with the neck's base, so the neck's depth is limited.
    return min((front_mm + back_mm) / 2, 0.6 * neck_width_mm) - back_mm


def _measure_neck_front(midline: FloatArray) -> float:
    """Return the z at the top of the wall on the +Z side, which a slanted crop leaves lower."""
    wall = midline[midline[:, Z] > 0]
    is_top = wall[:, Y] > wall[:, Y].max(initial=-np.inf) - 2 * ROW_HEIGHT_MM
    return float(wall[is_top, Z].max(initial=0))


def _has_torso_shape(body: FloatArray, left: _Flare, shoulders: Shoulders) -> bool:
    """Shoulders slope in a nearly straight line, and are much wider than they are deep."""
    width = shoulders.width_mm
    limits = _LIMITS_WITH_HEAD if shoulders.has_whole_head else _LIMITS_WITHOUT_HEAD
    middle = _select_strip(body, (left.base_reach + left.tip_reach) / 2, 0.03 * width)
    if len(middle) == 0:
        return False
    bulge = middle[:, Y].max() - (left.base_height + left.tip_height) / 2
    depth_ratio = np.ptp(middle[:, Z]) / width
    center = _select_strip(body, shoulders.neck_base[X], width / 2)
    return bool(
        left.base_height - left.tip_height > MIN_SHOULDER_DROP_RATIO * width
        and abs(bulge) < limits.max_bulge_ratio * width
        and MIN_SHOULDER_DEPTH_RATIO < depth_ratio < limits.max_shoulder_depth_ratio
        and np.ptp(center[:, Z]) < limits.max_body_depth_ratio * width
    )


def _select_strip(points: FloatArray, center_x: float, width_mm: float) -> FloatArray:
    return points[np.abs(points[:, X] - center_x) < width_mm / 2]
