"""Procedural grey clutter: shapes, text, stripes and checks, with no photograph."""

import string
from functools import cache

import cv2
import numpy as np

from board_detector.geometry import Array, sample_log_uniform

TEXTURE_SIZE = 768
TEXTURE_COUNT = 64


def sample_background(rng: np.random.Generator, size: int) -> Array:
    """Return a size x size uint8 crop of a random texture, rotated and scaled."""
    texture = _draw_texture(int(rng.integers(TEXTURE_COUNT)))
    angle = rng.uniform(0, 360) if rng.random() < 0.6 else 0
    scale = sample_log_uniform(rng, 0.6, 3)
    transform = cv2.getRotationMatrix2D((0, 0), angle, scale)
    transform[:, 2] = -transform[:, :2] @ rng.uniform(0, TEXTURE_SIZE, 2) + size / 2
    crop = cv2.warpAffine(texture, transform, (size, size), borderMode=cv2.BORDER_REFLECT)
    contrast = rng.uniform(0.05, 1)
    return cv2.convertScaleAbs(crop, alpha=contrast, beta=rng.uniform(0, 255) * (1 - contrast))


def sample_smooth_noise(rng: np.random.Generator, size: int, cell_count: int) -> Array:
    """Return size x size float32 noise in 0..1 with cell_count cells per side."""
    cells = rng.random((cell_count, cell_count), np.float32)
    return cv2.resize(cells, (size, size), interpolation=cv2.INTER_LINEAR)


@cache
def _draw_texture(seed: int) -> Array:
    rng = np.random.default_rng(seed)
    image = (sample_smooth_noise(rng, TEXTURE_SIZE, 6) * 255).astype(np.uint8)
    painters = (_draw_ellipse, _draw_polygon, _draw_line, _draw_text, _draw_weave)
    weights = rng.dirichlet(np.ones(len(painters)))
    for _ in range(int(sample_log_uniform(rng, 20, 500))):
        painters[rng.choice(len(painters), p=weights)](rng, image)
    grain = sample_smooth_noise(rng, TEXTURE_SIZE, int(rng.integers(40, 400))) - 0.5
    return np.asarray(np.clip(image + grain * rng.uniform(0, 90), 0, 255), np.uint8)


def _sample_point(rng: np.random.Generator) -> tuple[int, int]:
    return int(rng.integers(TEXTURE_SIZE)), int(rng.integers(TEXTURE_SIZE))


def _draw_ellipse(rng: np.random.Generator, image: Array) -> None:
    axes = (int(sample_log_uniform(rng, 3, 90)), int(sample_log_uniform(rng, 3, 90)))
    angle, shade = rng.uniform(0, 180), rng.uniform(0, 255)
    cv2.ellipse(image, _sample_point(rng), axes, angle, 0, 360, (shade,), -1, cv2.LINE_AA)


def _draw_polygon(rng: np.random.Generator, image: Array) -> None:
    size = (sample_log_uniform(rng, 6, 200), sample_log_uniform(rng, 6, 200))
    points = cv2.boxPoints((_sample_point(rng), size, rng.choice([0, rng.uniform(0, 90)])))
    cv2.fillConvexPoly(image, points.astype(np.int32), (rng.uniform(0, 255),), cv2.LINE_AA)


def _draw_line(rng: np.random.Generator, image: Array) -> None:
    shade, thickness = rng.uniform(0, 255), int(rng.integers(1, 6))
    cv2.line(image, _sample_point(rng), _sample_point(rng), (shade,), thickness, cv2.LINE_AA)


def _draw_text(rng: np.random.Generator, image: Array) -> None:
    left, top = _sample_point(rng)
    scale, shade = sample_log_uniform(rng, 0.4, 2), rng.choice([10.0, 245.0])
    for line_index in range(rng.integers(1, 6)):
        text = "".join(rng.choice(list(string.ascii_letters + string.digits + "   "), 12))
        origin = (left, top + int(line_index * 30 * scale))
        cv2.putText(image, text, origin, cv2.FONT_HERSHEY_SIMPLEX, scale, (shade,), 2)


def _draw_weave(rng: np.random.Generator, image: Array) -> None:
    """Paint stripes, plaid, a grid or checks, as on clothes, tiles and windows."""
    left, top = _sample_point(rng)
    region = image[top : top + rng.integers(30, 220), left : left + rng.integers(30, 220)]
    duty_cycle = rng.choice([0.5, rng.uniform(0.1, 0.9)])
    rows, columns = (
        np.arange(length) / rng.uniform(8, 50) % 1 < duty_cycle for length in region.shape
    )
    operator = (np.logical_xor, np.logical_or, np.logical_and)[rng.integers(3)]
    region[:] = np.where(operator.outer(rows, columns), *rng.integers(0, 256, 2))
