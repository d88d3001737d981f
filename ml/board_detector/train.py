"""Train one network on generated data: python -m board_detector.train --help."""

import argparse
import importlib
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

BATCH_SIZE = 64
CHECKPOINT_INTERVAL = 500


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network_name", choices=["locator", "verifier"])
    parser.add_argument("weights_path", type=Path, help="output, named *.weights.h5")
    parser.add_argument("data_paths", type=Path, nargs="+")
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--last-step", type=int, help="stop before the schedule ends")
    parser.add_argument("--learning-rate", type=float, default=0.004)
    parser.add_argument("--initial-weights-path", type=Path)
    parser.add_argument("--seed", type=int, default=1)
    parser.add_argument("--thread-count", type=int, default=1)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    tf.config.threading.set_intra_op_parallelism_threads(arguments.thread_count)
    tf.config.threading.set_inter_op_parallelism_threads(1)
    keras.utils.set_random_seed(arguments.seed)
    rng = np.random.default_rng(arguments.seed)

    archives = [np.load(path) for path in arguments.data_paths]
    samples = {name: np.concatenate([item[name] for item in archives]) for name in archives[0]}
    definition = importlib.import_module(f"board_detector.{arguments.network_name}")
    network = definition.build_network()
    if arguments.initial_weights_path:
        network.load_weights(arguments.initial_weights_path)
    schedule = keras.optimizers.schedules.CosineDecay(
        0.0,
        arguments.step_count - 100,
        0.01,
        warmup_target=arguments.learning_rate,
        warmup_steps=100,
    )
    optimizer = keras.optimizers.AdamW(schedule, weight_decay=0.03, global_clipnorm=5)

    def run_step(batch: dict[str, tf.Tensor]) -> dict[str, tf.Tensor]:
        with tf.GradientTape() as tape:
            losses: dict[str, tf.Tensor] = definition.compute_losses(network, batch)
            total_loss = tf.add_n(list(losses.values()))
        optimizer.apply(
            tape.gradient(total_loss, network.trainable_variables), network.trainable_variables
        )
        return losses

    run_compiled_step = tf.function(run_step)
    last_step = arguments.last_step or arguments.step_count
    history = []
    for step in range(1, last_step + 1):
        indices = rng.integers(len(samples["image"]), size=BATCH_SIZE)
        history.append(run_compiled_step({name: item[indices] for name, item in samples.items()}))
        if step % CHECKPOINT_INTERVAL == 0 or step == last_step:
            means = (
                f"{name} {np.mean([item[name] for item in history]):.3f}" for name in history[0]
            )
            print(f"step {step}:", *means, flush=True)
            network.save_weights(arguments.weights_path)
            history.clear()


if __name__ == "__main__":
    main()
