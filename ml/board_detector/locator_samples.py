"""Training crops for the locator, each as it would appear on one pyramid level."""

import cv2
import numpy as np

from board_detector.backgrounds import sample_background
from board_detector.geometry import Array, sample_log_uniform, sample_quad
from board_detector.patterns import draw_board, draw_distractor
from board_detector.scenes import (
    Variant,
    add_occluder,
    cover_board_side,
    paste_pattern,
    simulate_camera,
)

CROP_SIZE = 128
SUPERSAMPLING = 2
BOARD_SIZE_RANGE = (19, 72)
# A board this large belongs to a coarser pyramid level, so it is a negative here.
OVERSIZED_BOARD_SIZE_RANGE = (100, 300)


def generate_locator_samples(rng: np.random.Generator, variant: Variant) -> dict[str, Array]:
    """Return a batch of one crop, with its quad and whether it holds a board."""
    canvas_size = CROP_SIZE * SUPERSAMPLING
    image = sample_background(rng, canvas_size)
    kind = rng.choice(["board", "oversized", "distractor", "empty"], p=[0.8, 0.05, 0.11, 0.04])
    size_range = OVERSIZED_BOARD_SIZE_RANGE if kind == "oversized" else BOARD_SIZE_RANGE
    size = sample_log_uniform(rng, *size_range) * SUPERSAMPLING
    quad = (
        sample_quad(rng, size, is_close_up=variant == "close-up")
        + rng.uniform(0.22, 0.78, 2) * canvas_size
    )
    if kind != "empty":
        pattern = draw_distractor(rng) if kind == "distractor" else draw_board(rng)
        paste_pattern(rng, image, pattern, quad)
    if variant == "covered":
        cover_board_side(rng, image, quad)
    elif rng.random() < 0.3:
        add_occluder(rng, image, quad)
    image = simulate_camera(rng, image, size / 6)

    # The phone's resizer aliases; the pooled pyramid levels do not.
    is_aliased = rng.random() < 0.4
    interpolation = cv2.INTER_NEAREST if is_aliased else cv2.INTER_AREA
    crop = cv2.resize(image, (CROP_SIZE, CROP_SIZE), interpolation=interpolation)
    return {
        "image": crop[None],
        "quad": ((quad + 0.5 * is_aliased) / SUPERSAMPLING)[None].astype(np.float32),
        "is_board": np.array([kind == "board"], np.float32),
    }
