"""Synthetic data, training and export of the on-device ChArUco board detector."""
