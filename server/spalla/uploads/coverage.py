"""Board coverage: the share of analysed frames in which the board can be decoded."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

import cv2

from spalla.sheet.board import INNER_CORNER_COUNT, create_charuco_board

MIN_USABLE_CORNER_COUNT = INNER_CORNER_COUNT // 2


@dataclass(frozen=True)
class BoardCoverage:
    usable_frame_count: int
    analysed_frame_count: int

    @property
    def percentage(self) -> float:
        return round(100 * self.usable_frame_count / self.analysed_frame_count, 1)


@cache
def _get_detector() -> cv2.aruco.CharucoDetector:
    return cv2.aruco.CharucoDetector(create_charuco_board())


def is_usable_frame(gray_frame: cv2.typing.MatLike) -> bool:
    """Return whether at least half of the board's inner corners decode at full resolution."""
    _, corner_ids, _, _ = _get_detector().detectBoard(gray_frame)
    return corner_ids is not None and len(corner_ids) >= MIN_USABLE_CORNER_COUNT


def measure_coverage(gray_frames: Iterable[cv2.typing.MatLike]) -> BoardCoverage:
    results = [is_usable_frame(frame) for frame in gray_frames]
    return BoardCoverage(usable_frame_count=sum(results), analysed_frame_count=len(results))
