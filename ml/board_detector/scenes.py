"""Compose a printed pattern into a scene and simulate the camera that films it."""

from typing import Literal

import cv2
import numpy as np

from board_detector.backgrounds import sample_background, sample_smooth_noise
from board_detector.geometry import (
    UNIT_QUAD,
    Array,
    compute_homography,
    measure_size,
    sample_log_uniform,
    shift_to_pixel_centers,
    transform_points,
)
from board_detector.patterns import SQUARE_SIZE
from spalla.sheet.board import COLUMN_COUNT, ROW_COUNT

# A data set holds one variant. The last two concentrate cases that are rare in the first.
Variant = Literal["general", "close-up", "covered"]

BOARD_SQUARE_COUNTS = np.array([COLUMN_COUNT, ROW_COUNT])


def paste_pattern(rng: np.random.Generator, image: Array, pattern: Array, quad: Array) -> None:
    """Paint pattern on paper and a book, with squares as large as a board's at quad."""
    square_counts = np.array(pattern.shape[::-1]) // SQUARE_SIZE
    first_square = -np.round((square_counts - BOARD_SQUARE_COUNTS) * rng.random(2))
    pattern_quad = UNIT_QUAD * square_counts + first_square
    squares_to_image = compute_homography(UNIT_QUAD * BOARD_SQUARE_COUNTS, quad)
    paper_shade, ink_shade = rng.uniform(170, 255), rng.uniform(5, 75)

    paper_margins = rng.uniform(0.08, rng.choice([0.5, 1.3]), 4)
    book_margins = paper_margins + rng.uniform(0, 0.8, 4) * (rng.random() < 0.6)
    for margins, shade in ((book_margins, rng.uniform(0, 220)), (paper_margins, paper_shade)):
        outline = pattern_quad + np.where(UNIT_QUAD > 0, margins[:2], -margins[2:])
        _fill_polygon(image, transform_points(outline, squares_to_image), shade)

    # Prefilter the pattern to about two texels a pixel, so that the warp does not alias.
    square_size = measure_size(quad) / np.sqrt(BOARD_SQUARE_COUNTS.prod())
    while pattern.shape[1] / square_counts[0] > 2.5 * square_size:
        pattern = cv2.resize(pattern, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    printed = cv2.convertScaleAbs(pattern, alpha=(paper_shade - ink_shade) / 255, beta=ink_shade)
    printed = cv2.copyMakeBorder(printed, 1, 1, 1, 1, cv2.BORDER_CONSTANT, value=(paper_shade,))
    texels_to_squares = compute_homography(UNIT_QUAD * pattern.shape[::-1] + 1, pattern_quad)
    homography = shift_to_pixel_centers(squares_to_image @ texels_to_squares)
    cv2.warpPerspective(
        printed, homography, image.shape[::-1], image, borderMode=cv2.BORDER_TRANSPARENT
    )


def add_occluder(rng: np.random.Generator, image: Array, quad: Array) -> float:
    """Cover part of quad with fingers, an object or the frame edge; return the share."""
    size = measure_size(quad)
    mask = np.zeros_like(image)
    angle = rng.uniform(0, 2 * np.pi) if rng.random() < 0.5 else rng.integers(4) * np.pi / 2
    direction = np.array([np.cos(angle), np.sin(angle)])
    is_straight_edge = rng.random() < 0.5
    if is_straight_edge:
        center = quad.mean(0) + direction * size * (2 + rng.uniform(-0.12, 0.7))
        box = (tuple(center), (4 * size, 4 * size), np.degrees(angle))
        _fill_polygon(mask, cv2.boxPoints(box), 255)
    else:
        for _ in range(rng.integers(1, 4)):
            center = quad.mean(0) + (direction * 0.5 + rng.normal(0, 0.2, 2)) * size
            axes = tuple(rng.uniform(0.12, 0.7, 2) * size)
            cv2.ellipse(mask, (tuple(center), axes, rng.uniform(0, 180)), (255,), -1)
    is_letterbox = is_straight_edge and rng.random() < 0.35
    cover = np.zeros_like(image) if is_letterbox else sample_background(rng, len(image))
    cv2.copyTo(cover, mask, image)
    board_mask = np.zeros_like(image)
    _fill_polygon(board_mask, quad, 255)
    return cv2.mean(mask, board_mask)[0] / 255


def cover_board_side(rng: np.random.Generator, image: Array, quad: Array) -> None:
    """Hide whole rows or columns, which leaves what looks like a smaller board."""
    depth, overhang = rng.uniform(0.1, 0.55), rng.uniform(0.03, 0.3)
    outline = UNIT_QUAD * [1 + 2 * overhang, depth + overhang] - overhang
    outline += rng.normal(0, 0.025, (4, 2))
    homography = compute_homography(UNIT_QUAD, np.roll(quad, rng.integers(4), 0))
    _fill_polygon(image, transform_points(outline, homography), rng.uniform(0, 230))


def simulate_camera(rng: np.random.Generator, image: Array, square_size: float) -> Array:
    """Apply lighting, defocus, motion blur, noise and compression to a square image."""
    if rng.random() < 0.45:
        length = square_size * sample_log_uniform(rng, 0.04, 0.6)
        image = cv2.filter2D(image, -1, _create_motion_kernel(length, rng.uniform(0, 180)))
    defocus = sample_log_uniform(rng, 0.3, 1.3)
    if rng.random() < 0.2:
        defocus = square_size * sample_log_uniform(rng, 0.02, 0.14)
    image = cv2.GaussianBlur(image, (0, 0), defocus)

    exposure = sample_log_uniform(rng, 0.1, 0.7) if rng.random() < 0.3 else rng.uniform(0.7, 1.3)
    shading = sample_smooth_noise(rng, len(image), int(rng.integers(2, 7)))
    if rng.random() < 0.15:
        shading = np.clip((shading - 0.5) * 12, 0, 1)
    lit = image * (exposure * (1 - shading * rng.uniform(0, 0.65)))
    noise = rng.random(image.shape, np.float32) * sample_log_uniform(rng, 1, 14)
    exposed = cv2.convertScaleAbs(lit + noise, beta=rng.uniform(0, 25) * exposure)
    quality = [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(45, 98))]
    return np.asarray(cv2.imdecode(cv2.imencode(".jpg", exposed, quality)[1], 0))


def _create_motion_kernel(length: float, angle_degrees: float) -> Array:
    radius = int(length / 2) + 1
    kernel = np.zeros((2 * radius + 1, 2 * radius + 1), np.float32)
    kernel[radius] = np.clip(length / 2 + 0.5 - np.abs(np.arange(-radius, radius + 1)), 0, 1)
    rotation = cv2.getRotationMatrix2D((radius, radius), angle_degrees, 1)
    rotated = cv2.warpAffine(kernel, rotation, kernel.shape)
    return np.asarray(rotated / rotated.sum())


def _fill_polygon(image: Array, points: Array, shade: float) -> None:
    fixed_points = np.round((points - 0.5) * 16).astype(np.int32)
    cv2.fillConvexPoly(image, fixed_points, (shade,), cv2.LINE_AA, shift=4)
