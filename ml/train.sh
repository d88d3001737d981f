#!/bin/sh
# Generates the data, trains both networks and rewrites the models in assets/models.
set -eu
cd "$(dirname "$0")"
export PYTHONPATH=../server
work=../artifacts/ml

run_module() {
  module=$1
  shift
  .venv/bin/python -m "board_detector.$module" "$@"
}

run_module generate locator $work/locator-general.npz --scene-count 70000 --seed 1
run_module generate locator $work/locator-close-up.npz --scene-count 45000 --seed 2 --variant close-up
run_module generate locator $work/locator-covered.npz --scene-count 25000 --seed 3 --variant covered
run_module generate verifier $work/verifier-general.npz --scene-count 40000 --seed 1
run_module generate verifier $work/verifier-close-up.npz --scene-count 15000 --seed 2 --variant close-up

# Each stage resumes from the last and adds a harder data set.
locator=$work/locator.weights.h5
run_module train locator $locator $work/locator-general.npz \
  --step-count 12000 --last-step 5000 --learning-rate 0.004 --seed 1
run_module train locator $locator $work/locator-general.npz $work/locator-close-up.npz \
  --step-count 8000 --learning-rate 0.003 --seed 2 --initial-weights-path $locator
run_module train locator $locator $work/locator-general.npz $work/locator-close-up.npz $work/locator-covered.npz \
  --step-count 4000 --learning-rate 0.0015 --seed 3 --initial-weights-path $locator

verifier=$work/verifier.weights.h5
run_module train verifier $verifier $work/verifier-general.npz \
  --step-count 16000 --last-step 11000 --learning-rate 0.003 --seed 1
run_module train verifier $verifier $work/verifier-general.npz $work/verifier-close-up.npz \
  --step-count 12000 --learning-rate 0.002 --seed 2 --initial-weights-path $verifier

run_module export $locator $verifier ../assets/models
