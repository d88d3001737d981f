"""Recognises a head by its crown, whatever lies below it."""

from dataclasses import dataclass

import numpy as np
import trimesh

from spalla.meshes.preparation.peaks import Peak
from spalla.meshes.preparation.surface import FloatArray, Y

CROWN_HEIGHT_MM = 80
MIN_HEAD_RADIUS_MM = 38
MAX_HEAD_RADIUS_MM = 140


@dataclass(frozen=True)
class Head:
    """The sphere that fits the crown of `peak`."""

    center: FloatArray
    radius_mm: float
    peak: Peak


def find_head(peak: Peak, crown_height_mm: float = CROWN_HEIGHT_MM) -> Head | None:
    """Return the peak's top if that is a head-sized dome with more below it."""
    if peak.prominence_mm < crown_height_mm:
        return None
    crown = peak.points[peak.points[:, Y] > peak.points[:, Y].max() - crown_height_mm]
    if len(crown) < 100:
        return None
    center, radius, _ = trimesh.nsphere.fit_nsphere(crown)
    radial_error = np.std(np.linalg.norm(crown - center, axis=1))
    is_head = (
        MIN_HEAD_RADIUS_MM <= radius <= MAX_HEAD_RADIUS_MM
        and radial_error < 0.12 * radius
        and np.ptp(peak.points[:, Y]) > 2.3 * radius
    )
    return Head(np.asarray(center), float(radius), peak) if is_head else None
