"""Building blocks common to both networks."""

import keras
import tensorflow as tf


class FusedBatchNormalization(keras.layers.BatchNormalization):
    """Batch normalisation that trains with TensorFlow's fused, faster CPU kernel."""

    def call(self, inputs: tf.Tensor, training: bool = False) -> tf.Tensor:
        if not training:
            return super().call(inputs, training=False)
        outputs, mean, variance = tf.compat.v1.nn.fused_batch_norm(
            inputs, self.gamma, self.beta, epsilon=self.epsilon
        )
        self.moving_mean.assign_add((mean - self.moving_mean) * (1 - self.momentum))
        self.moving_variance.assign_add((variance - self.moving_variance) * (1 - self.momentum))
        return outputs


def apply_convolutions(
    features: keras.KerasTensor, layers: tuple[tuple[int, int], ...]
) -> keras.KerasTensor:
    """Apply a normalised 3x3 convolution for each (filter_count, stride) in layers."""
    for filter_count, stride in layers:
        features = keras.layers.Conv2D(filter_count, 3, stride, "same", use_bias=False)(features)
        features = FusedBatchNormalization(momentum=0.95)(features)
        features = keras.layers.ReLU()(features)
    return features
