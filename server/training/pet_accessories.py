"""Paints hats onto pets, because the datasets have few photos of them."""

import random

import cv2
import numpy as np

# The outlines of a beanie, a cap, a pointed hat and a brimmed hat, in head sizes from the middle of the brim.
DOME = [(0.42 * np.cos(angle), -0.5 * np.sin(angle) ** 0.7) for angle in np.linspace(0, 3.14, 12)]
HAT_OUTLINES = [
    [*DOME, (-0.44, 0.1), (0, 0), (0.44, 0.1)],
    [*DOME, (-0.62, 0.1), (-0.5, 0.17), (-0.1, 0.1), (0.42, 0.08)],
    [(0.42, 0.08), (0.3, -0.35), (0.12, -0.8), (-0.25, -0.35), (-0.42, 0.08), (0, 0.02)],
    [*DOME, (-0.72, 0.04), (-0.55, 0.13), (0, 0.1), (0.55, 0.13), (0.72, 0.04)],
]


def paint_polygon(image: np.ndarray, polygon: np.ndarray, color: np.ndarray, texture_contrast: float) -> np.ndarray:
    """Fills `polygon` with `color`, soft shading, and a texture whose deviation is `texture_contrast`."""
    height, width = image.shape[:2]
    coverage = cv2.fillPoly(np.zeros((height, width), np.float32), [polygon.round().astype(np.int32)], 1)
    coverage = cv2.GaussianBlur(coverage, (0, 0), 1.2)[..., None]
    shading, texture = (
        cv2.resize(np.random.randn(*shape).astype(np.float32), (width, height))[..., None]
        for shape in ((7, 7), np.random.randint(8, 140, 2))
    )
    paint = (color * (1 + 0.14 * shading + texture_contrast * texture)).clip(0, 255)
    return (image + (paint - image) * coverage).astype(np.uint8)


def select_color(minimum_saturation: int, minimum_value: int) -> np.ndarray:
    hsv = [random.randrange(180), random.randint(minimum_saturation, 255), random.randint(minimum_value, 255)]
    return cv2.cvtColor(np.uint8([[hsv]]), cv2.COLOR_HSV2RGB)[0, 0].astype(np.float32)


def rotate_points(points: np.ndarray, angle: float) -> np.ndarray:
    return points @ np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])


def add_hat(image: np.ndarray, head_center: np.ndarray, head_size: float) -> np.ndarray:
    outline = np.array(random.choice(HAT_OUTLINES)) * np.random.uniform(0.8, 1.15, 2) * [random.choice([-1, 1]), 1]
    outline = rotate_points(outline + np.array([0, random.uniform(-0.32, -0.18)]), random.gauss(0, 0.2))
    return paint_polygon(image, head_center + outline * head_size, select_color(20, 50), random.uniform(0, 0.3))
