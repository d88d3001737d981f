"""Checks that the neck cut leaves the surface on which the rest sits. Points are in mesh space."""

import numpy as np

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.surface import FloatArray

# The cut must stay out of where the rest can sit: the shoulder's top, the collarbone and the
# chest. Each is given by its upper inner (x, y), in fractions of the shoulder width.
REST_ZONE_CORNERS = ((0.33, np.inf), (0.17, -0.13), (0, -0.3))
# The collarbone's inner x, and its z from the shoulder's ridge, in the same fractions.
COLLARBONE_CORNER = (0.17, 0.16)


def check_rim(rim: FloatArray, shoulders: Shoulders, lower_cut_mm: float) -> None:
    if len(rim) < 3:
        raise MeshRefusedError(
            RefusalCause.NO_SHOULDERS,
            "The neck is not joined to the shoulders. Fill the holes around its base.",
        )
    x, y, z = (rim - [0, 0, shoulders.ridge_offset_mm]).T / shoulders.width_mm
    is_in_zone = any(((x > min_x) & (y < max_y)).any() for min_x, max_y in REST_ZONE_CORNERS)
    # A covered neck lowers the origin, and hair holds the rim above the collarbone that it hides.
    is_over_collarbone = ((x > COLLARBONE_CORNER[0]) & (z > COLLARBONE_CORNER[1])).any()
    if not is_in_zone and not (shoulders.is_neck_covered and is_over_collarbone):
        return
    if lower_cut_mm > 0:
        raise MeshRefusedError(
            RefusalCause.CUT_TOO_LOW,
            f"Lowering the cut by {lower_cut_mm:g} mm removes the left collarbone.",
        )
    if shoulders.is_neck_covered:
        raise MeshRefusedError(
            RefusalCause.NECK_COVERED,
            "Long hair, a scarf or the jaw covers the left collarbone or shoulder, where the rest "
            "sits. Request a re-scan with the head upright and the hair tied up.",
        )
    raise MeshRefusedError(
        RefusalCause.CHIN_NOT_SEPARABLE,
        "The chin, long hair or something else in front of the chest is so low that a cut below "
        "it would remove the left collarbone. Remove it from the mesh, or request a re-scan with "
        "the head upright and the hair tied up.",
    )
