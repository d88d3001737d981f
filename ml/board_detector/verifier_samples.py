"""Rectified training patches for the verifier, labelled by OpenCV at video resolution."""

from functools import cache

import cv2
import numpy as np

from board_detector.backgrounds import sample_background
from board_detector.geometry import (
    FRAME_WIDTH,
    PATCH_HEIGHT,
    PATCH_QUAD,
    PATCH_WIDTH,
    VIDEO_HEIGHT,
    VIDEO_WIDTH,
    Array,
    compute_homography,
    measure_size,
    sample_log_uniform,
    sample_quad,
    shift_to_pixel_centers,
    transform_points,
)
from board_detector.patterns import draw_board, draw_distractor
from board_detector.scenes import Variant, add_occluder, paste_pattern, simulate_camera
from spalla.sheet.board import INNER_CORNER_COUNT, create_charuco_board

PATCHES_PER_SCENE = 7
BOARD_SIZE_RANGE = (80, 420)
MAX_REFINABLE_OFFSET = 15
FRAME_SCALE = FRAME_WIDTH / VIDEO_WIDTH


def generate_verifier_samples(rng: np.random.Generator, variant: Variant) -> dict[str, Array]:
    """Render one scene and return patches cut at imprecise estimates of its quad."""
    size = sample_log_uniform(rng, *BOARD_SIZE_RANGE)
    quad = sample_quad(rng, size, is_close_up=variant == "close-up")
    # A multiple of 15 scales to a whole number of frame pixels.
    canvas_size = int(np.abs(quad).max() * 2.7 / 15 + 1) * 15
    quad = quad + canvas_size / 2
    image = sample_background(rng, canvas_size)
    kind = rng.choice(["board", "distractor", "empty"], p=[0.78, 0.17, 0.05])
    if kind != "empty":
        paste_pattern(
            rng, image, draw_board(rng) if kind == "board" else draw_distractor(rng), quad
        )
    occluded_share = add_occluder(rng, image, quad) if rng.random() < 0.35 else 0
    image = simulate_camera(rng, image, size / 6)
    decoded_share = (
        _count_decoded_corners(image, quad) / INNER_CORNER_COUNT if kind == "board" else 0
    )

    # One bilinear tap per pixel, as in the phone's resizer.
    frame = cv2.resize(image, None, fx=FRAME_SCALE, fy=FRAME_SCALE, interpolation=cv2.INTER_LINEAR)
    patches = [_cut_patch(rng, frame, quad * FRAME_SCALE) for _ in range(PATCHES_PER_SCENE)]
    samples = {name: np.stack([patch[name] for patch in patches]) for name in patches[0]}
    is_refinable = np.abs(samples["offsets"]).max((1, 2)) < MAX_REFINABLE_OFFSET
    return samples | {
        "is_board": (is_refinable & (kind == "board")).astype(np.float32),
        "decoded_share": np.full(PATCHES_PER_SCENE, decoded_share, np.float32),
        "occluded_share": np.full(PATCHES_PER_SCENE, occluded_share, np.float32),
    }


def _count_decoded_corners(image: Array, quad: Array) -> int:
    """Run OpenCV round quad, with the marker size limit of a whole video frame."""
    left, top, width, height = cv2.boundingRect(quad.astype(np.int32))
    crop = image[top - 8 : top + height + 8, left - 8 : left + width + 8]
    parameters = cv2.aruco.DetectorParameters()
    parameters.minMarkerPerimeterRate *= VIDEO_HEIGHT / max(crop.shape)
    detector = cv2.aruco.CharucoDetector(_create_labelling_board(), detectorParams=parameters)
    corner_ids = detector.detectBoard(crop)[1]
    return 0 if corner_ids is None else len(corner_ids)


@cache
def _create_labelling_board() -> cv2.aruco.CharucoBoard:
    """Return the board with a dictionary cut to its own markers, which decodes faster."""
    board = create_charuco_board()
    dictionary = board.getDictionary()
    dictionary.bytesList = dictionary.bytesList[: len(board.getIds())]
    return cv2.aruco.CharucoBoard(
        board.getChessboardSize(), board.getSquareLength(), board.getMarkerLength(), dictionary
    )


def _cut_patch(rng: np.random.Generator, frame: Array, quad: Array) -> dict[str, Array]:
    is_upside_down = rng.random() < 0.5
    target_quad = np.roll(quad, 2 * is_upside_down, 0)
    estimate = _perturb_quad(rng, target_quad)
    frame_to_patch = compute_homography(estimate, PATCH_QUAD)
    patch = cv2.warpPerspective(
        frame,
        shift_to_pixel_centers(frame_to_patch),
        (PATCH_WIDTH, PATCH_HEIGHT),
        flags=cv2.INTER_NEAREST,
        borderMode=cv2.BORDER_REPLICATE,
    )
    offsets = transform_points(target_quad, frame_to_patch) - PATCH_QUAD
    return {
        "image": patch,
        "quad": estimate.astype(np.float32),
        "offsets": np.clip(offsets, -100, 100),
        "is_upside_down": np.array(is_upside_down, np.float32),
    }


def _perturb_quad(rng: np.random.Generator, quad: Array) -> Array:
    """Imitate the error of the locator or of an earlier refinement, or a wrong guess."""
    choice = rng.random()
    spread = rng.uniform(0.003, 0.02) if choice < 0.42 else rng.uniform(0.02, 0.09)
    noise = (rng.normal(0, spread, (4, 2)) + rng.normal(0, spread / 2, 2)) * measure_size(quad)
    center = quad.mean(0)
    if choice > 0.96:
        quad = np.roll(quad, 1, 0)
    elif choice > 0.93:
        quad = center + (quad - center) * rng.choice([0.5, 2]) + noise[0] * 3
    return np.asarray(center + (quad - center) * rng.normal(1, spread) + noise)
