"""The verifier: refines a quad from its rectified patch and judges the board in it."""

import keras
import tensorflow as tf

from board_detector.geometry import PATCH_HEIGHT, PATCH_MARGIN, PATCH_WIDTH
from board_detector.layers import apply_convolutions
from spalla.sheet.board import INNER_CORNER_COUNT
from spalla.uploads.coverage import MIN_USABLE_CORNER_COUNT

OFFSET_SCALE = 4
# Columns of the output. The first eight hold the corner offsets; the rest are logits.
IS_BOARD, IS_UPSIDE_DOWN, IS_USABLE, DECODED_SHARE, OCCLUDED_SHARE = range(8, 13)
TEXTURE_LAYERS = ((16, 2), (24, 2), (32, 1))
SHAPE_LAYERS = ((48, 2), (48, 1), (48, 2))
MAX_SIDE_LENGTH = 140


def build_network() -> keras.Model:
    """Return a model from the result of prepare_inputs to [batch, 13]."""
    patch = keras.Input((PATCH_HEIGHT, PATCH_WIDTH, 1))
    context = keras.Input((7,))
    texture = apply_convolutions(patch, TEXTURE_LAYERS)
    shape = keras.layers.Flatten()(apply_convolutions(texture, SHAPE_LAYERS))
    shape = keras.layers.Dense(128, activation="relu")(shape)
    offsets = keras.layers.Dense(8, kernel_initializer="zeros")(shape)

    mean_texture = keras.layers.GlobalAveragePooling2D()(texture)
    quality = keras.layers.Concatenate()([shape, mean_texture, context])
    for _ in range(2):
        quality = keras.layers.Dense(64, activation="relu")(quality)
    outputs = keras.layers.Concatenate()([offsets, keras.layers.Dense(5)(quality)])
    return keras.Model([patch, context], outputs, name="verifier")


def prepare_inputs(patches: tf.Tensor, quads: tf.Tensor) -> list[tf.Tensor]:
    """Standardise patches, and describe the contrast and scale that they no longer show."""
    board_area = patches[:, PATCH_MARGIN:-PATCH_MARGIN, PATCH_MARGIN:-PATCH_MARGIN]
    mean = tf.reduce_mean(board_area, (1, 2), keepdims=True)
    deviation = tf.reduce_mean(tf.abs(board_area - mean), (1, 2), keepdims=True) + 0.004
    standardised = tf.clip_by_value((patches - mean) * (1 / deviation), -4, 4)

    vectors = tf.gather(quads, [1, 2, 3, 0, 2, 3], axis=1) - tf.gather(
        quads, [0, 1, 2, 3, 0, 1], axis=1
    )
    lengths = tf.sqrt(tf.reduce_sum(vectors * vectors, -1))
    scale = 3 * tf.math.log(tf.clip_by_value(lengths, 4, MAX_SIDE_LENGTH) / 50)
    contrast = tf.math.log(tf.reshape(deviation, (-1, 1)) / 0.1)
    return [standardised, tf.concat([scale, contrast], 1)]


def compute_losses(network: keras.Model, batch: dict[str, tf.Tensor]) -> dict[str, tf.Tensor]:
    patches = tf.cast(batch["image"], tf.float32)[..., None] / 255
    outputs = network(prepare_inputs(patches, batch["quad"]), training=True)
    offsets = tf.reshape(batch["offsets"], (-1, 8))
    is_board = batch["is_board"]
    # Quality is read from the last refinement only, where the patch is well aligned.
    is_aligned = is_board * tf.cast(tf.reduce_max(tf.abs(offsets), 1) < 6, tf.float32)
    is_usable = batch["decoded_share"] >= MIN_USABLE_CORNER_COUNT / INNER_CORNER_COUNT

    def compute_logit_loss(column: int, labels: tf.Tensor, mask: tf.Tensor) -> tf.Tensor:
        losses = tf.nn.sigmoid_cross_entropy_with_logits(
            tf.cast(labels, tf.float32), outputs[:, column]
        )
        return tf.reduce_mean(losses * mask)

    errors = tf.reduce_mean(tf.abs(outputs[:, :8] * OFFSET_SCALE - offsets), 1)
    return {
        "corners": tf.reduce_mean(errors * is_board),
        "board": 2 * compute_logit_loss(IS_BOARD, is_board, 1),
        "upside_down": compute_logit_loss(IS_UPSIDE_DOWN, batch["is_upside_down"], is_aligned),
        "usable": compute_logit_loss(IS_USABLE, is_usable, is_aligned),
        "decoded": compute_logit_loss(DECODED_SHARE, batch["decoded_share"], is_aligned),
        "occluded": compute_logit_loss(OCCLUDED_SHARE, batch["occluded_share"], is_aligned),
    }
