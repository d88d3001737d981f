"""The locator: a fully convolutional network that proposes coarse quads.

Each output cell holds one proposal per orientation bin: a score and the four corners'
offsets from the cell's centre. The bins divide the half turn of the board's long axis
and overlap in training, so that no regression target jumps as the board rotates.
"""

import keras
import numpy as np
import tensorflow as tf

from board_detector.geometry import Array
from board_detector.layers import apply_convolutions
from board_detector.locator_samples import CROP_SIZE

STRIDE = 16
BIN_COUNT = 4
OFFSET_SCALE = 32
# Starts training from "no board", which is true of nearly every cell.
SCORE_BIAS = -4
# Filter count and stride of each 3x3 convolution.
LAYERS = ((8, 2), (16, 2), (24, 2), (24, 1), (48, 2), (48, 1), (48, 1), (48, 1))


def build_network() -> keras.Model:
    """Return a model from grey images in 0..1 to [batch, rows, columns, bins * 9]."""
    image = keras.Input((None, None, 1))
    features = apply_convolutions(keras.ops.sqrt(image), LAYERS)
    features = keras.layers.Conv2D(96, 1, activation="relu")(features)
    head = keras.layers.Conv2D(BIN_COUNT * 9, 1, kernel_initializer="zeros")
    return keras.Model(image, head(features), name="locator")


def compute_cell_centers(row_count: int, column_count: int) -> Array:
    """Return the (x, y) centre of every output cell, in row-major order."""
    indices = np.indices((row_count, column_count))[::-1].reshape(2, -1).T
    return np.asarray((indices + 0.5) * STRIDE, np.float32)


def compute_losses(network: keras.Model, batch: dict[str, tf.Tensor]) -> dict[str, tf.Tensor]:
    images, quads = _augment_batch(
        tf.cast(batch["image"], tf.float32)[..., None] / 255, batch["quad"]
    )
    cell_centers = compute_cell_centers(CROP_SIZE // STRIDE, CROP_SIZE // STRIDE)
    outputs = tf.reshape(network(images, training=True), (-1, len(cell_centers), BIN_COUNT, 9))
    predicted_quads = (
        tf.reshape(outputs[..., 1:], (-1, len(cell_centers), BIN_COUNT, 4, 2)) * OFFSET_SCALE
        + cell_centers[:, None, None]
    )

    long_axis = tf.math.l2_normalize(quads[:, 2] + quads[:, 3] - quads[:, 0] - quads[:, 1], -1)
    bin_angles = np.arange(BIN_COUNT) * np.pi / BIN_COUNT
    alignment = long_axis @ np.array([np.cos(bin_angles), np.sin(bin_angles)], np.float32)
    angle_error = tf.acos(tf.minimum(tf.abs(alignment), 1)) * (180 / np.pi)
    target_quads = tf.where(
        alignment[..., None, None] > 0, quads[:, None], tf.roll(quads, 2, 1)[:, None]
    )

    center = tf.reduce_mean(quads, 1, keepdims=True)
    radius = tf.reduce_mean(tf.norm(quads - center, axis=-1), 1)[:, None, None]
    distance = tf.norm(cell_centers - center, axis=-1)[..., None]
    # Proposals near the board's centre and orientation are positives, with soft edges.
    target_scores = (
        tf.clip_by_value((22 - distance) / 12, 0, 1)
        * tf.clip_by_value((42 - angle_error[:, None]) / 22, 0, 1)
        * batch["is_board"][:, None, None]
    )
    errors = tf.reduce_mean(tf.abs(predicted_quads - target_quads[:, None]), (3, 4)) / radius
    score_losses = tf.nn.sigmoid_cross_entropy_with_logits(
        target_scores, outputs[..., 0] + SCORE_BIAS
    )
    target_total = tf.reduce_sum(target_scores)
    return {
        "score": 0.3 * tf.reduce_sum(score_losses) / target_total,
        "corners": 10 * tf.reduce_sum(errors * target_scores) / target_total,
    }


def _augment_batch(images: tf.Tensor, quads: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
    """Transpose and mirror the batch at random, and vary each image's tone curve."""
    mirrored_order = [1, 0, 3, 2]
    for _ in range(2):
        if tf.random.uniform(()) < 0.5:
            images = images[:, :, ::-1]
            quads = tf.gather(quads * [-1, 1] + [CROP_SIZE, 0], mirrored_order, axis=1)
        if tf.random.uniform(()) < 0.5:
            images = tf.transpose(images, (0, 2, 1, 3))
            quads = tf.gather(quads[..., ::-1], mirrored_order, axis=1)
    blend = tf.random.uniform((tf.shape(images)[0], 1, 1, 1), -0.5, 0.6)
    return images + blend * images * (images - 1), quads
