"""Generate a seeded synthetic data set: python -m board_detector.generate --help."""

import argparse
from functools import partial
from multiprocessing import Pool
from pathlib import Path
from typing import get_args

import cv2
import numpy as np

from board_detector.geometry import Array
from board_detector.locator_samples import generate_locator_samples
from board_detector.scenes import Variant
from board_detector.verifier_samples import generate_verifier_samples

GENERATORS = {"locator": generate_locator_samples, "verifier": generate_verifier_samples}


def generate_scene(
    network_name: str, seed: int, variant: Variant, scene_index: int
) -> dict[str, Array]:
    return GENERATORS[network_name](np.random.default_rng([seed, scene_index]), variant)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network_name", choices=GENERATORS)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--scene-count", type=int, required=True)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument(
        "--variant", choices=get_args(Variant), default="general", help="covered is for the locator"
    )
    parser.add_argument("--process-count", type=int, default=2)
    arguments = parser.parse_args()

    generate = partial(generate_scene, arguments.network_name, arguments.seed, arguments.variant)
    with Pool(arguments.process_count, cv2.setNumThreads, (1,)) as pool:
        scenes = pool.map(generate, range(arguments.scene_count), chunksize=200)
    arrays = {name: np.concatenate([scene[name] for scene in scenes]) for name in scenes[0]}
    arguments.output_path.parent.mkdir(parents=True, exist_ok=True)
    np.savez(arguments.output_path, allow_pickle=False, **arrays)


if __name__ == "__main__":
    main()
