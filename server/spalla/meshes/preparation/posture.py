"""Recognises a head that rests on a shoulder, and hair that hides the shoulders."""

import numpy as np

from spalla.meshes.preparation.heads import Head
from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.surface import FloatArray, X, Y, get_midrange, measure_profile

# Of a neck from the body's plane of symmetry, as a fraction of the shoulder width.
MAX_CROPPED_NECK_OFFSET_RATIO = 0.04
# These are multiples of the head's radius. Depths are measured down from its center.
TRUNK_DEPTH_RADII = (2.5, 3.5)
MIN_TRUNK_WIDTH_RADII = 3.0
MAX_HEAD_OFFSET_RADII = 0.75
MAX_BARE_NECK_WIDTH_RADII = 1.6


def check_head_off_shoulders(shoulders: Shoulders, symmetry_plane_x: float) -> None:
    """Refuse a jaw that touches a shoulder, since no cut is sure to separate the two.

    The jaw then counts as part of the neck's base, which it widens toward that side.
    """
    if shoulders.has_neck and shoulders.is_head_tilted and shoulders.is_neck_covered:
        raise _build_contact_refusal(shoulders.head_tilt_deg)
    offset_mm = shoulders.neck_base[X] - symmetry_plane_x
    is_off_center = abs(offset_mm) > MAX_CROPPED_NECK_OFFSET_RATIO * shoulders.width_mm
    if is_off_center and not shoulders.has_whole_head:
        raise _build_contact_refusal(offset_mm)


def check_head_centered(head: Head) -> None:
    """Refuse a head that is far to one side of the trunk. This needs no recognised neck."""
    trunk = _select_trunk(head)
    offset_mm = head.center[X] - get_midrange(trunk[:, X]) if len(trunk) > 0 else 0
    if abs(offset_mm) > MAX_HEAD_OFFSET_RADII * head.radius_mm:
        raise _build_contact_refusal(offset_mm)


def check_neck_visible(head: Head) -> None:
    """Refuse an outline that does not narrow between the head and the trunk."""
    trunk = _select_trunk(head)
    if len(trunk) == 0:
        return
    points = head.peak.points
    neck = points[(points[:, Y] < head.center[Y]) & (points[:, Y] > trunk[:, Y].min())]
    _, left_reaches = measure_profile(neck[:, Y], neck[:, X])
    _, right_reaches = measure_profile(neck[:, Y], -neck[:, X])
    if (left_reaches + right_reaches).min() > MAX_BARE_NECK_WIDTH_RADII * head.radius_mm:
        raise MeshRefusedError(
            RefusalCause.NECK_COVERED,
            "Long hair, a hood or a scarf hides the neck and part of the shoulders. Request a "
            "re-scan with the hair tied up and the neck uncovered.",
        )


def _select_trunk(head: Head) -> FloatArray:
    """Return the points at the level of the shoulders, or none if they are too narrow for that."""
    points = head.peak.points
    depths = (head.center[Y] - points[:, Y]) / head.radius_mm
    trunk: FloatArray = points[(depths > TRUNK_DEPTH_RADII[0]) & (depths < TRUNK_DEPTH_RADII[1])]
    is_wide = len(trunk) > 0 and np.ptp(trunk[:, X]) >= MIN_TRUNK_WIDTH_RADII * head.radius_mm
    return trunk if is_wide else trunk[:0]


def _build_contact_refusal(x_direction: float) -> MeshRefusedError:
    side = "left" if x_direction > 0 else "right"
    return MeshRefusedError(
        RefusalCause.HEAD_ON_SHOULDER,
        f"The head or its hair rests on the {side} shoulder, so the jaw cannot be separated "
        "from it. Request a re-scan with the head upright and the hair tied up.",
    )
