"""Tensor sizes and quadrilateral geometry shared by data generation and export.

A quad is a (4, 2) array of the board's outer corners in pixels, clockwise from its top
left. Pixel (0, 0) covers the square from (0, 0) to (1, 1).
"""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from spalla.sheet.board import COLUMN_COUNT, ROW_COUNT

Array = NDArray[Any]

FRAME_WIDTH = 288
FRAME_HEIGHT = 512
VIDEO_WIDTH = 1080
VIDEO_HEIGHT = 1920

PATCH_SQUARE_SIZE = 8
PATCH_MARGIN = 12
PATCH_BOARD_SIZE = np.array([COLUMN_COUNT, ROW_COUNT]) * PATCH_SQUARE_SIZE
PATCH_WIDTH = COLUMN_COUNT * PATCH_SQUARE_SIZE + 2 * PATCH_MARGIN
PATCH_HEIGHT = ROW_COUNT * PATCH_SQUARE_SIZE + 2 * PATCH_MARGIN

UNIT_QUAD = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float32)
PATCH_QUAD = (UNIT_QUAD * PATCH_BOARD_SIZE + PATCH_MARGIN).astype(np.float32)


def compute_homography(source_quad: Array, target_quad: Array) -> Array:
    return cv2.getPerspectiveTransform(
        source_quad.astype(np.float32), target_quad.astype(np.float32)
    )


def transform_points(points: Array, homography: Array) -> Array:
    return np.asarray(cv2.perspectiveTransform(points[None].astype(np.float32), homography)[0])


def shift_to_pixel_centers(homography: Array) -> Array:
    """Convert homography to OpenCV's convention, where pixel centres are integers."""
    shift = np.array([[1, 0, 0.5], [0, 1, 0.5], [0, 0, 1]])
    return np.asarray(np.linalg.inv(shift) @ homography @ shift)


def measure_size(quad: Array) -> float:
    """Return the square root of the area of quad."""
    return float(np.sqrt(cv2.contourArea(quad.astype(np.float32))))


def sample_log_uniform(rng: np.random.Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def sample_quad(rng: np.random.Generator, size: float, is_close_up: bool) -> Array:
    """Project the board from a random viewpoint, centred on (0, 0) and scaled to size.

    A close-up is steep, has strong perspective and lies off the optical axis.
    """
    tilt = np.radians(rng.uniform(35 if is_close_up else 0, 70))
    tilt_axis = rng.uniform(0, 2 * np.pi)
    roll = rng.normal(0, 0.15) if rng.random() < 0.3 else rng.uniform(0, 2 * np.pi)
    tilt_vector = tilt * np.array([np.cos(tilt_axis), np.sin(tilt_axis), 0])
    rotation = cv2.Rodrigues(np.array([0, 0, roll]))[0] @ cv2.Rodrigues(tilt_vector)[0]
    board_points = (UNIT_QUAD - 0.5) * [1, ROW_COUNT / COLUMN_COUNT]
    camera_points = board_points @ rotation[:, :2].T
    distance_range = (0.9, 2.2) if is_close_up else (1, 14)
    distance_in_board_widths = max(
        sample_log_uniform(rng, *distance_range), 2 * camera_points[:, 2].max()
    )
    if is_close_up:
        camera_points[:, :2] += rng.uniform(-0.14, 0.14, 2) * distance_in_board_widths
    quad = camera_points[:, :2] / (camera_points[:, 2:] + distance_in_board_widths)
    return np.asarray((quad - quad.mean(0)) * size / measure_size(quad), np.float32)
