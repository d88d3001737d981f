"""Finds the one person in a scene."""

import numpy as np

from spalla.meshes.preparation.heads import find_head
from spalla.meshes.preparation.peaks import find_peaks
from spalla.meshes.preparation.posture import check_head_centered, check_neck_visible
from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.shoulders import Shoulders, find_shoulders
from spalla.meshes.preparation.surface import FloatArray, X, Y, Z

MIN_SHOULDER_WIDTH_MM = 185
MAX_SHOULDER_WIDTH_MM = 640
MAX_HEAD_HEIGHT_MM = 450
# A small head that lies on the shoulder rises only this far above the neck.
LOW_CROWN_HEIGHT_MM = 50
MIN_SCENE_SIZE_MM = 120
MAX_SCENE_SIZE_MM = 5000
# Fractions of the shoulder width.
SEARCH_DEPTH_RATIO = 0.8
SAME_PERSON_DISTANCE_RATIO = 0.4


def find_player(points: FloatArray) -> Shoulders:
    """Return the shoulders of the only person, or refuse. Either may face front or back."""
    # Quantiles, because photogrammetry leaves fragments far from the subject.
    low, median, high = np.quantile(points, [0.05, 0.5, 0.95], axis=0)
    scene_size = (high - low).max()
    if not MIN_SCENE_SIZE_MM <= scene_size <= MAX_SCENE_SIZE_MM:
        raise MeshRefusedError(
            RefusalCause.IMPLAUSIBLE_SIZE,
            f"Implausible size: the bulk of the mesh is {scene_size:,.1f} mm across.",
        )

    peaks = find_peaks(points[np.abs(points - median).max(axis=1) < MAX_SCENE_SIZE_MM])
    matches_by_peak = [find_shoulders(peak.points) for peak in peaks]
    people = list(filter(None, map(_choose_match, matches_by_peak)))
    heads = list(filter(None, map(find_head, peaks)))
    if len(heads) == 1 and not any(person.has_whole_head for person in people):
        # Beside a head that lies on the shoulder, the bent neck can pass for a cropped one.
        check_head_centered(heads[0])
    if _has_several_people(people, [head.center for head in heads]):
        raise MeshRefusedError(
            RefusalCause.SEVERAL_PEOPLE,
            "The mesh contains more than one head or person. Remove everyone but the player, "
            "and any head-sized fragment, such as detached hair.",
        )
    if people:
        return people[0]

    for match in (match for matches in matches_by_peak for match in matches):
        if not _has_plausible_width(match):
            raise MeshRefusedError(
                RefusalCause.IMPLAUSIBLE_SIZE,
                f"Implausible size: the shoulders are {match.width_mm:,.0f} mm wide, expected "
                f"{MIN_SHOULDER_WIDTH_MM} to {MAX_SHOULDER_WIDTH_MM} mm.",
            )
    if peaks and (head := heads[0] if heads else find_head(peaks[0], LOW_CROWN_HEIGHT_MM)):
        check_head_centered(head)
        check_neck_visible(head)
    raise MeshRefusedError(
        RefusalCause.NO_SHOULDERS,
        "No neck and shoulders were recognised. The mesh must show the base of the neck and "
        "both shoulders, with the head upright and nothing on the left shoulder.",
    )


def _choose_match(matches: list[Shoulders]) -> Shoulders | None:
    """Take the lowest plausible match: a hat's brim can match too, with the face below it."""
    plausible = [
        match
        for match in matches
        if _has_plausible_width(match) and match.head_height_mm <= MAX_HEAD_HEIGHT_MM
    ]
    return plausible[-1] if plausible else None


def _has_plausible_width(shoulders: Shoulders) -> bool:
    return MIN_SHOULDER_WIDTH_MM <= shoulders.width_mm <= MAX_SHOULDER_WIDTH_MM


def _has_several_people(people: list[Shoulders], heads: list[FloatArray]) -> bool:
    if not people:
        return len(heads) > 1
    player = people[0]
    # Far below the shoulders only a whole person counts, since a knee is a dome too.
    lowest_height = player.neck_base[Y] - SEARCH_DEPTH_RATIO * player.width_mm
    positions = np.array(
        [head for head in heads if head[Y] > lowest_height]
        + [p.neck_base for p in people if p.has_whole_head or p.neck_base[Y] > lowest_height]
    )
    # One person can give several peaks: a hole under the chin may detach the head.
    distances = np.linalg.norm((positions - player.neck_base)[:, [X, Z]], axis=1)
    return bool(distances.max() > SAME_PERSON_DISTANCE_RATIO * player.width_mm)
