"""Printed patterns: the board, and the look-alikes that the detector must reject."""

from functools import cache

import cv2
import numpy as np

from board_detector.geometry import Array
from spalla.sheet.board import (
    COLUMN_COUNT,
    MARKER_SIZE_MM,
    ROW_COUNT,
    SQUARE_SIZE_MM,
    create_charuco_board,
)

SQUARE_SIZE = 64
MARKER_SIZE = SQUARE_SIZE * MARKER_SIZE_MM // SQUARE_SIZE_MM
DICTIONARY_IDS = (
    cv2.aruco.DICT_4X4_250,
    cv2.aruco.DICT_5X5_250,
    cv2.aruco.DICT_6X6_250,
    cv2.aruco.DICT_APRILTAG_36h11,
)
OTHER_CHARUCO_SHAPES = ((3, 3), (4, 4), (4, 5), (5, 5), (4, 6), (7, 9), (8, 11), (9, 9))


def draw_board(rng: np.random.Generator) -> Array:
    """Return the board as the sheet prints it or, at times, with smaller markers."""
    is_as_printed = rng.random() < 0.6
    return _draw_board(MARKER_SIZE if is_as_printed else 2 * int(rng.integers(15, 24)))


@cache
def _draw_board(marker_size: int) -> Array:
    shape = (COLUMN_COUNT, ROW_COUNT)
    dictionary = create_charuco_board().getDictionary()
    board = cv2.aruco.CharucoBoard(shape, SQUARE_SIZE, marker_size, dictionary)
    return board.generateImage((COLUMN_COUNT * SQUARE_SIZE, ROW_COUNT * SQUARE_SIZE))


def draw_distractor(rng: np.random.Generator) -> Array:
    """Return a chessboard, a marker grid or a ChArUco board of another shape."""
    choice = rng.random()
    dictionary = cv2.aruco.getPredefinedDictionary(int(rng.choice(DICTIONARY_IDS)))
    if choice < 0.25:
        shape = OTHER_CHARUCO_SHAPES[rng.integers(len(OTHER_CHARUCO_SHAPES))]
        marker_size = 2 * int(rng.integers(16, 26))
        board = cv2.aruco.CharucoBoard(shape, SQUARE_SIZE, marker_size, dictionary)
        return board.generateImage((shape[0] * SQUARE_SIZE, shape[1] * SQUARE_SIZE))
    column_count, row_count = COLUMN_COUNT, ROW_COUNT
    if rng.random() < 0.5:
        column_count, row_count = int(rng.integers(2, 10)), int(rng.integers(2, 11))
    if choice < 0.7:
        return _draw_chessboard(column_count, row_count, int(rng.random() < 0.2))
    return _draw_marker_grid(rng, dictionary, column_count, row_count)


def _draw_chessboard(column_count: int, row_count: int, parity: int) -> Array:
    squares = (np.indices((row_count, column_count)).sum(0) + parity) % 2 * 255
    return np.asarray(squares, np.uint8).repeat(SQUARE_SIZE, 0).repeat(SQUARE_SIZE, 1)


def _draw_marker_grid(
    rng: np.random.Generator,
    dictionary: cv2.aruco.Dictionary,
    column_count: int,
    row_count: int,
) -> Array:
    image = np.full((row_count * SQUARE_SIZE, column_count * SQUARE_SIZE), 255, np.uint8)
    marker_size = int(rng.integers(40, 60))
    density = rng.choice([1, 1, 0.5])
    for row, column in np.ndindex(row_count, column_count):
        if rng.random() < density:
            top, left = row * SQUARE_SIZE, column * SQUARE_SIZE
            marker = dictionary.generateImageMarker(int(rng.integers(250)), marker_size)
            image[top : top + marker_size, left : left + marker_size] = marker
    return image
