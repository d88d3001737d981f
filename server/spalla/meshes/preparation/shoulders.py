"""Recognises a neck on a pair of shoulders, from the outline seen from the front.

Going down one side, the outline is steep along the neck, shallow along the shoulder and steep
again along the arm. The two changes of slope are the neck's base and the shoulder's tip. They
exist with long hair, a collar or no head, where a narrowest point of the neck may not.
Lengths are measured on the player's left, since the book is on their right.
"""

from dataclasses import dataclass

import numpy as np
from scipy import signal

from spalla.meshes.preparation.surface import FloatArray, X, Y, Z, measure_profile

# Outward run per unit of descent above which the outline counts as shallow (55 degrees).
SHALLOW_RUN = 0.7
MIN_FLARE_MM = 10.0
MAX_NECK_WIDTH_RATIO = 0.62
MIN_NECK_WIDTH_RATIO = 0.14
# The ratios below are fractions of the shoulder width too.
MAX_HEAD_HEIGHT_RATIO = 1.4
MAX_BODY_DEPTH_RATIO = 0.8
MAX_BASE_HEIGHT_DIFFERENCE_RATIO = 0.2
MIN_RIGHT_SHOULDER_RATIO = 0.08


@dataclass(frozen=True)
class Shoulders:
    neck_base: FloatArray
    neck_width_mm: float
    width_mm: float
    # Height of everything above `neck_base`; small for a mesh cropped at the neck.
    head_height_mm: float
    # How far the neck and head are in front of the shoulder's ridge; negative from behind.
    forward_offset_mm: float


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
    tips = signal.find_peaks(flare, prominence=MIN_FLARE_MM)[0] - 1
    return [
        _Flare(heights[base], reaches[base], heights[tip], reaches[tip])
        for base, tip in zip(bases, tips, strict=False)
    ]


def _measure_shoulders(points: FloatArray, left: _Flare, right: _Flare) -> Shoulders | None:
    neck_width = left.base_reach + right.base_reach
    centre_x = (left.base_reach - right.base_reach) / 2
    width = 2 * (left.tip_reach - centre_x)
    base_height = (left.base_height + right.base_height) / 2
    head_height = points[:, Y].max() - base_height
    if not (
        MIN_NECK_WIDTH_RATIO * width < neck_width < MAX_NECK_WIDTH_RATIO * width
        and head_height < MAX_HEAD_HEIGHT_RATIO * width
        and abs(left.base_height - right.base_height) < MAX_BASE_HEIGHT_DIFFERENCE_RATIO * width
        and right.tip_reach - right.base_reach > MIN_RIGHT_SHOULDER_RATIO * width
    ):
        return None

    offsets = points[:, X] - centre_x
    column = points[(np.abs(offsets) < neck_width / 2) & (points[:, Y] > left.tip_height)]
    neck = column[np.abs(column[:, Y] - base_height) < 0.02 * width]
    inner_shoulder = points[np.abs(offsets - neck_width / 2 - 0.08 * width) < 0.02 * width]
    inner_shoulder = inner_shoulder[inner_shoulder[:, Y] < left.base_height]
    if len(neck) == 0 or len(inner_shoulder) == 0:
        return None
    if np.ptp(column[column[:, Y] < base_height + 0.02 * width, Z]) > MAX_BODY_DEPTH_RATIO * width:
        return None

    centre_z = _get_midrange(neck[:, Z])
    head_z = _get_midrange(column[column[:, Y] >= neck[:, Y].min(), Z])
    ridge = inner_shoulder[inner_shoulder[:, Y] >= np.quantile(inner_shoulder[:, Y], 0.97)]
    return Shoulders(
        neck_base=np.array([centre_x, base_height, centre_z]),
        neck_width_mm=neck_width,
        width_mm=width,
        head_height_mm=head_height,
        forward_offset_mm=(centre_z + head_z) / 2 - float(np.median(ridge[:, Z])),
    )


def _get_midrange(values: FloatArray) -> float:
    return float(values.min() + values.max()) / 2
