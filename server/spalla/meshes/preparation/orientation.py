"""Checks the stated units and axes, and finds the transform into mesh space."""

import contextlib
import itertools
from collections.abc import Iterator

import numpy as np
import trimesh
from scipy.optimize import least_squares
from scipy.spatial import KDTree
from scipy.spatial.transform import Rotation
from trimesh.transformations import translation_matrix

from spalla.meshes.preparation.facing import is_facing_front
from spalla.meshes.preparation.options import Axis, PreparationOptions, Units
from spalla.meshes.preparation.player import find_player
from spalla.meshes.preparation.posture import check_head_off_shoulders
from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders
from spalla.meshes.preparation.source import build_stated_transform
from spalla.meshes.preparation.surface import FloatArray, X, Y, Z

SYMMETRY_PROBE_COUNT = 800
SYMMETRY_POINT_COUNT = 20_000
SYMMETRY_TOLERANCE_MM = 5.0
# Median distance between the two sides when mirrored, as a fraction of the shoulder width.
MAX_ASYMMETRY_RATIO = 0.035
MAX_YAW_DEG = 45
MAX_LEAN_DEG = 20
# A smaller correction is within a body's natural asymmetry, so the stated axes are kept.
MIN_CORRECTION_DEG = 3
DIAGNOSIS_POINT_COUNT = 120_000


def locate_player(
    source_points: FloatArray, options: PreparationOptions
) -> tuple[FloatArray, Shoulders]:
    """Return the transform from source coordinates to mesh space, and the player's shoulders.

    A refusal names the units or axes with which the player is found, if there are any. They
    are never applied unasked, since a mirrored or mis-scaled rest would be printed unnoticed.
    """
    try:
        return _locate_as_stated(source_points, options)
    except MeshRefusedError as refusal:
        if refusal.cause is RefusalCause.SEVERAL_PEOPLE:
            raise
        for alternative in _list_alternatives(options):
            with contextlib.suppress(MeshRefusedError):
                _locate_as_stated(source_points[:DIAGNOSIS_POINT_COUNT], alternative)
                break
        else:
            raise
        raise _build_correction(options, alternative) from refusal


def _locate_as_stated(
    source_points: FloatArray, options: PreparationOptions
) -> tuple[FloatArray, Shoulders]:
    transform = build_stated_transform(options)
    points = trimesh.transform_points(source_points, transform)
    shoulders = find_player(points)
    straightening, offset_mm = _fit_symmetry(points - shoulders.neck_base, shoulders.width_mm)
    symmetry_plane_x = shoulders.neck_base[X] + offset_mm
    if straightening is not None:
        symmetry_plane_x = straightening[X, :3] @ shoulders.neck_base + offset_mm
        transform = straightening @ transform
        shoulders = find_player(trimesh.transform_points(source_points, transform))
    check_head_off_shoulders(shoulders, symmetry_plane_x)
    transform = translation_matrix(-shoulders.neck_base) @ transform
    if not is_facing_front(trimesh.transform_points(source_points, transform), shoulders):
        raise MeshRefusedError(
            RefusalCause.WRONG_AXIS, f"Wrong axis: the player does not face {options.front}."
        )
    return transform, shoulders


def _fit_symmetry(points: FloatArray, width_mm: float) -> tuple[FloatArray | None, float]:
    """Return the rotation, if one is needed, and the x about which it makes the torso symmetric."""
    torso = points[
        (points[:, Y] < 0)
        & (points[:, Y] > -0.4 * width_mm)
        & (np.hypot(points[:, X], points[:, Z]) < 0.55 * width_mm)
    ]
    tree = KDTree(torso[:SYMMETRY_POINT_COUNT])
    probes = torso[:SYMMETRY_PROBE_COUNT]

    def measure_asymmetry(parameters: FloatArray) -> FloatArray:
        yaw_deg, lean_deg, offset_mm = parameters
        normal = Rotation.from_euler("zy", [lean_deg, yaw_deg], degrees=True).apply([1, 0, 0])
        mirrored = probes - 2 * np.outer(probes @ normal - offset_mm, normal)
        return np.asarray(tree.query(mirrored, distance_upper_bound=60)[0].clip(max=60))

    limits = np.array([MAX_YAW_DEG, MAX_LEAN_DEG, 0.1 * width_mm])
    starts = np.array(list(itertools.product(range(-40, 41, 10), (-12, -6, 0, 6, 12), [1.0])))
    fit = least_squares(
        measure_asymmetry,
        min(starts, key=lambda start: np.log1p(measure_asymmetry(start)).sum()),
        bounds=(-limits, limits),
        loss="cauchy",
        f_scale=SYMMETRY_TOLERANCE_MM,
        max_nfev=15,
    )
    if np.median(fit.fun) > MAX_ASYMMETRY_RATIO * width_mm:
        raise MeshRefusedError(
            RefusalCause.NO_SHOULDERS,
            "No neck and shoulders were recognised: the left and right sides do not match.",
        )
    yaw_deg, lean_deg, offset_mm = fit.x
    if np.hypot(yaw_deg, lean_deg) < MIN_CORRECTION_DEG:
        return None, offset_mm
    transform = np.eye(4)
    transform[:3, :3] = Rotation.from_euler("zy", [lean_deg, yaw_deg], degrees=True).as_matrix().T
    return transform, offset_mm


def _list_alternatives(options: PreparationOptions) -> Iterator[PreparationOptions]:
    for units in Units:
        if units is not options.units:
            yield options.model_copy(update={"units": units})
    for up in sorted(Axis, key=lambda axis: axis is not options.up):
        for front in Axis:
            if not up.is_parallel_to(front) and (up, front) != (options.up, options.front):
                yield options.model_copy(update={"up": up, "front": front})


def _build_correction(stated: PreparationOptions, found: PreparationOptions) -> MeshRefusedError:
    if found.units is not stated.units:
        return MeshRefusedError(
            RefusalCause.IMPLAUSIBLE_SIZE,
            f"Implausible size with units {stated.units}. "
            f"The mesh has the size of a person with units {found.units}; "
            "use those only if it was scaled to them from the board.",
        )
    return MeshRefusedError(
        RefusalCause.WRONG_AXIS,
        f"Wrong axis: the player is not upright and facing front with up {stated.up} and front "
        f"{stated.front}. The mesh appears to have up {found.up} and front {found.front}.",
    )
