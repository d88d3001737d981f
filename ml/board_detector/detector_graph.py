"""The shipped graph: pyramid, locator, rectification and verifier in one inference.

Rectification lives in the graph because the phone's JavaScript engine is too slow for
per-pixel work.
"""

import keras
import numpy as np
import tensorflow as tf

from board_detector import locator, verifier
from board_detector.geometry import (
    FRAME_HEIGHT,
    FRAME_WIDTH,
    PATCH_BOARD_SIZE,
    PATCH_HEIGHT,
    PATCH_MARGIN,
    PATCH_QUAD,
    PATCH_WIDTH,
)

PYRAMID_LEVEL_COUNT = 4
# How many of the best quads enter each round of refinement.
BEAM_WIDTHS = (4, 4, 1, 1)
SUPPRESSION_WEIGHT = 10
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], np.float32)


def detect_board(
    locator_network: keras.Model, verifier_network: keras.Model, frame: tf.Tensor
) -> tf.Tensor:
    """Map an RGB frame to the 13 values that the model card lists."""
    gray = tf.nn.conv2d(frame, LUMA_WEIGHTS.reshape(1, 1, 3, 1), 1, "VALID")
    levels = [gray]
    for _ in range(PYRAMID_LEVEL_COUNT - 1):
        levels.append(tf.nn.avg_pool2d(levels[-1], 2, 2, "VALID"))

    quads, outputs = _refine_quads(verifier_network, gray, _propose_quads(locator_network, levels))
    for beam_width in BEAM_WIDTHS[1:]:
        best_indices = tf.math.top_k(outputs[:, verifier.IS_BOARD], beam_width).indices
        quads, outputs = _refine_quads(verifier_network, gray, tf.gather(quads, best_indices))

    output = outputs[0]
    is_upside_down = tf.cast(output[verifier.IS_UPSIDE_DOWN] > 0, tf.int32)
    corner_order = tf.gather([[0, 1, 2, 3], [2, 3, 0, 1]], is_upside_down)
    corners = tf.gather(quads[0], corner_order) / [FRAME_WIDTH, FRAME_HEIGHT]
    score_columns = [verifier.IS_BOARD, verifier.IS_USABLE, verifier.OCCLUDED_SHARE]
    last_correction = tf.reduce_mean(tf.abs(output[:8])) * verifier.OFFSET_SCALE
    values = [
        tf.reshape(corners, (8,)),
        tf.sigmoid(tf.gather(output, score_columns)),
        [last_correction / PATCH_BOARD_SIZE[0], tf.reduce_mean(levels[-1])],
    ]
    return tf.concat(values, 0)[None]


def _propose_quads(network: keras.Model, levels: list[tf.Tensor]) -> tf.Tensor:
    """Return the best proposals over all pyramid levels, in frame pixels."""
    proposals, scores, anchors = [], [], []
    for level_index, level in enumerate(levels):
        outputs = network(level)
        proposals.append(tf.reshape(outputs, (-1, 9)))
        # Rank local maxima first, so that one look-alike cannot take every candidate.
        level_scores = outputs[..., ::9]
        shortfall = tf.nn.max_pool2d(level_scores, 3, 1, "SAME") - level_scores
        scores.append(tf.reshape(level_scores - SUPPRESSION_WEIGHT * shortfall, (-1,)))
        centers = locator.compute_cell_centers(*outputs.shape[1:3]).repeat(locator.BIN_COUNT, 0)
        scales = np.full((len(centers), 1), locator.OFFSET_SCALE)
        anchors.append(np.hstack([centers, scales]) * 2**level_index)
    indices = tf.math.top_k(tf.concat(scores, 0), BEAM_WIDTHS[0]).indices
    offsets = tf.reshape(tf.gather(tf.concat(proposals, 0), indices)[:, 1:], (-1, 4, 2))
    anchor = tf.gather(np.vstack(anchors).astype(np.float32), indices)[:, None]
    return offsets * anchor[..., 2:] + anchor[..., :2]


def _refine_quads(
    network: keras.Model, gray: tf.Tensor, quads: tf.Tensor
) -> tuple[tf.Tensor, tf.Tensor]:
    """Return the corrected quads and the verifier's outputs for each of quads."""
    homographies = _compute_homographies(quads)
    pixel_centers = np.indices((PATCH_HEIGHT, PATCH_WIDTH))[::-1].reshape(1, 2, -1) + 0.5
    points = _project_points(homographies, tf.constant(pixel_centers - PATCH_MARGIN, tf.float32))
    columns = tf.floor(tf.clip_by_value(points[:, 0], 0, FRAME_WIDTH - 1))
    rows = tf.floor(tf.clip_by_value(points[:, 1], 0, FRAME_HEIGHT - 1))
    # A degenerate quad yields NaN, which survives the clipping above.
    indices = tf.clip_by_value(
        tf.cast(rows * FRAME_WIDTH + columns, tf.int32), 0, FRAME_WIDTH * FRAME_HEIGHT - 1
    )
    pixels = tf.gather(tf.reshape(gray, (-1,)), indices)
    patches = tf.reshape(pixels, (-1, PATCH_HEIGHT, PATCH_WIDTH, 1))

    outputs = network(verifier.prepare_inputs(patches, quads))
    offsets = tf.reshape(outputs[:, :8], (-1, 4, 2)) * verifier.OFFSET_SCALE
    corners = tf.transpose(offsets + (PATCH_QUAD - PATCH_MARGIN), (0, 2, 1))
    return tf.transpose(_project_points(homographies, corners), (0, 2, 1)), outputs


def _compute_homographies(quads: tf.Tensor) -> tf.Tensor:
    """Return the [batch, 3, 3] maps from the patch's board area to quads, in closed form."""
    top_left, top_right, bottom_right, bottom_left = tf.unstack(quads, axis=1)
    right, bottom = top_right - bottom_right, bottom_left - bottom_right
    skew = top_left - top_right - bottom

    def compute_cross_product(first: tf.Tensor, second: tf.Tensor) -> tf.Tensor:
        return first[:, :1] * second[:, 1:] - first[:, 1:] * second[:, :1]

    determinant = compute_cross_product(right, bottom)
    x_weight = compute_cross_product(skew, bottom) / determinant
    y_weight = compute_cross_product(right, skew) / determinant
    columns = [
        tf.concat([top_right * (1 + x_weight) - top_left, x_weight], 1) / PATCH_BOARD_SIZE[0],
        tf.concat([bottom_left * (1 + y_weight) - top_left, y_weight], 1) / PATCH_BOARD_SIZE[1],
        tf.pad(top_left, [[0, 0], [0, 1]], constant_values=1),
    ]
    return tf.stack(columns, 2)


def _project_points(homographies: tf.Tensor, points: tf.Tensor) -> tf.Tensor:
    """Apply homographies to [batch, 2, count] points."""
    projected = (
        homographies[..., :1] * points[:, :1]
        + homographies[..., 1:2] * points[:, 1:]
        + homographies[..., 2:]
    )
    return projected[:, :2] / projected[:, 2:]
