"""A weightless graph that cuts the pose model's input from a frame.

The phone's resizer cannot crop, and its JavaScript engine is too slow to resample.
"""

import numpy as np
import tensorflow as tf

CROP_SIZE = 256
# A standing person fills only the central columns. Blanking the rest hides a helper.
BLANK_COLUMN_COUNT = 92


def crop_region(frame: tf.Tensor, region: tf.Tensor) -> tf.Tensor:
    """Resample region, [[left, top, width, height]] in frame fractions; outside is black."""
    left, top, width, height = tf.unstack(region[0])
    # The crop shrinks the frame about threefold, which would alias without this filter.
    image = tf.nn.avg_pool2d(frame, 2, 2, "VALID")[0]
    fractions = ((np.arange(CROP_SIZE) + 0.5) / CROP_SIZE).astype(np.float32)
    column_fractions = fractions[BLANK_COLUMN_COUNT:-BLANK_COLUMN_COUNT]
    columns = _resample_rows(tf.transpose(image, (1, 0, 2)), left + width * column_fractions)
    strip = _resample_rows(tf.transpose(columns, (1, 0, 2)), top + height * fractions)
    return tf.pad(strip[None], [[0, 0], [0, 0], [BLANK_COLUMN_COUNT] * 2, [0, 0]])


def _resample_rows(image: tf.Tensor, fractions: tf.Tensor) -> tf.Tensor:
    """Interpolate a row of image linearly at each of fractions of its height."""
    row_count = image.shape[0]
    positions = fractions * row_count - 0.5
    rows = tf.reshape(image, (row_count, -1))
    terms = []
    for neighbor in (tf.floor(positions), tf.floor(positions) + 1):
        clipped = tf.clip_by_value(neighbor, 0, row_count - 1)
        weights = tf.nn.relu(1 - tf.abs(positions - neighbor) - tf.abs(neighbor - clipped))
        terms.append(tf.gather(rows, tf.cast(clipped, tf.int32)) * weights[:, None])
    return tf.reshape(terms[0] + terms[1], (fractions.shape[0], -1, 3))
