"""Write the app's TFLite models: python -m board_detector.export --help."""

import argparse
from collections.abc import Callable
from functools import partial
from pathlib import Path

import tensorflow as tf
from tensorflow.python.framework.convert_to_constants import convert_variables_to_constants_v2

from board_detector import locator, verifier
from board_detector.cropper_graph import crop_region
from board_detector.detector_graph import detect_board
from board_detector.geometry import FRAME_HEIGHT, FRAME_WIDTH

FRAME_SPEC = tf.TensorSpec((1, FRAME_HEIGHT, FRAME_WIDTH, 3), name="frame")
REGION_SPEC = tf.TensorSpec((1, 4), name="region")


def convert_graph(graph: Callable[..., tf.Tensor], *input_specs: tf.TensorSpec) -> bytes:
    """Return graph as a TFLite model with built-in operators and float16 weights."""
    function = tf.function(graph, autograph=False).get_concrete_function(*input_specs)
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [convert_variables_to_constants_v2(function)]
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS]
    return bytes(converter.convert())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("locator_weights_path", type=Path)
    parser.add_argument("verifier_weights_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    locator_network, verifier_network = locator.build_network(), verifier.build_network()
    locator_network.load_weights(arguments.locator_weights_path)
    verifier_network.load_weights(arguments.verifier_weights_path)
    detector = convert_graph(partial(detect_board, locator_network, verifier_network), FRAME_SPEC)
    (arguments.output_directory / "board_detector.tflite").write_bytes(detector)
    cropper = convert_graph(crop_region, FRAME_SPEC, REGION_SPEC)
    (arguments.output_directory / "region_cropper.tflite").write_bytes(cropper)


if __name__ == "__main__":
    main()
