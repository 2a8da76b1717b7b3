"""Crops the bodies and heads that pet_traits.onnx learns from."""

import random
from collections.abc import Callable, Iterator
from functools import partial
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from classifier_samples import list_training_photos
from loading import load_session, read_rows
from onnx_builder import INPUT_NAME
from paths import LABELS_DIRECTORY
from pet_datasets import TRIMAP_COVERAGE, list_pet_photos
from pet_network import CAT_HEAD, DOG_HEAD

# The cached squares, in pixels and as multiples of the body's longer side and of the head's size.
BODY_SIDE, BODY_EXTENT = 224, 1.2
HEAD_SIDE, HEAD_EXTENT = 192, 1.8
# The server's crops, in the same multiples.
BODY_INPUT_EXTENT, HEAD_INPUT_EXTENT = 1.0, 1.5
BLURRED_SHARE = 0.25
ERASED_SHARE = 0.3
HEAD_PROBABILITY = 0.3
# In pixels of the cached body.
MINIMUM_HEAD_RADIUS = 8
READ_FLAGS = cv2.IMREAD_COLOR_RGB | cv2.IMREAD_IGNORE_ORIENTATION

# A photo, the box of its pet, and the center and size of the head when the dataset gives them.
PetSource = tuple[np.ndarray | None, list[float], tuple[np.ndarray, float] | None]


def run_network(session: onnxruntime.InferenceSession, pixels: np.ndarray) -> np.ndarray:
    return session.run(None, {INPUT_NAME: pixels.transpose(2, 0, 1)[None] / np.float32(255)})[0][0]


def find_peak(plane: np.ndarray) -> tuple[np.ndarray, float]:
    """Returns the position of the maximum, as a share of `plane` from its center, and its value."""
    row, column = np.unravel_index(plane.argmax(), plane.shape)
    return (np.array([column, row]) + 0.5) / len(plane) - 0.5, plane[row, column]


def crop_square(image: np.ndarray, center: np.ndarray, extent: float, side: int) -> np.ndarray:
    """Returns the square of `extent` pixels around `center` in `side` pixels, black outside `image`."""
    size = max(1, round(extent))
    matrix = np.column_stack([np.eye(2), np.round(size / 2 - center)])
    square = cv2.warpAffine(image, matrix, (size, size), flags=cv2.INTER_NEAREST)
    return cv2.resize(square, (side, side), interpolation=cv2.INTER_AREA if size > side else cv2.INTER_LINEAR)


def crop_pet(
    session: onnxruntime.InferenceSession,
    image: np.ndarray | None,
    box: list[float],
    head: tuple[np.ndarray, float] | None,
) -> tuple[np.ndarray, np.ndarray] | None:
    """Returns the body and the head, or `None` for a broken file. The head is black when `session` finds none."""
    if image is None or box[2] == 0:
        return None
    center, extent = np.array(box[:2]) + np.array(box[2:]) / 2, max(box[2:]) * BODY_EXTENT
    body = crop_square(image, center, extent, BODY_SIDE)
    if head is None:
        logits = run_network(session, body).transpose(1, 2, 0)[..., [CAT_HEAD, DOG_HEAD]]
        is_head = (1 / (1 + np.exp(-cv2.resize(logits, body.shape[:2])))).sum(axis=2) > HEAD_PROBABILITY
        offset, radius = find_peak(cv2.distanceTransform(np.pad(is_head, 1).astype(np.uint8), cv2.DIST_L2, 3))
        if radius < MINIMUM_HEAD_RADIUS:
            return body, np.zeros((HEAD_SIDE, HEAD_SIDE, 3), np.uint8)
        head = center + offset * extent, 2.2 * radius * extent / BODY_SIDE
    return body, crop_square(image, head[0], head[1] * HEAD_EXTENT, HEAD_SIDE)


def load_oxford_pet(path: Path, head: tuple[np.ndarray, float] | None) -> PetSource:
    trimap = cv2.imread(str(path.parents[1] / "annotations" / "trimaps" / f"{path.stem}.png"), cv2.IMREAD_GRAYSCALE)
    box = cv2.boundingRect((TRIMAP_COVERAGE[trimap] > 0).astype(np.uint8))
    return cv2.imread(str(path), READ_FLAGS), list(box), head


def load_boxed_pet(load_image: Callable[[], np.ndarray], relative_box: str) -> PetSource:
    image = load_image()
    center, size = np.float32(relative_box.split()).reshape(2, 2) * image.shape[1::-1]
    return image, [*(center - size / 2), *size], None


def list_pet_sources(directory: Path) -> Iterator[tuple[str, Callable[[], PetSource]]]:
    """Yields the name and the loader of every Oxford pet, and of the other pets in pet_traits.csv."""
    heads = {photo.name: (photo.head_center, photo.head_size) for photo in list_pet_photos(directory / "pets")}
    for path in sorted((directory / "pets" / "images").glob("*.jpg")):
        yield path.stem, partial(load_oxford_pet, path, heads.get(path.stem))
    coco_photos = {photo.path.stem: photo for photo in list_training_photos(directory)}
    for row in read_rows(LABELS_DIRECTORY / "pet_traits.csv"):
        name = row["image"]
        if row["dataset"] == "coco":
            yield name, partial(load_boxed_pet, coco_photos[name].load_image, row["box"])
        elif row["dataset"] == "open_images":
            load_image = partial(cv2.imread, str(directory / "open_images" / f"{name}.jpg"), READ_FLAGS)
            yield name, partial(load_boxed_pet, load_image, row["box"])


def write_crops(directory: Path, cache_directory: Path) -> None:
    """Writes NAME.npz, with a `body` and a `head`, for each pet of the datasets in `directory`."""
    cache_directory.mkdir()
    session = load_session("pet.onnx")
    for name, load_source in list_pet_sources(directory):
        if crops := crop_pet(session, *load_source()):
            np.savez(cache_directory / f"{name}.npz", body=crops[0], head=crops[1])


def sample_input(crop: np.ndarray, is_head: bool, side: int, is_augmented: bool) -> np.ndarray:
    """Returns the network's input from a cached `crop`, as an RGB image of shape (3, side, side) in 0-1."""
    extent = len(crop) * (HEAD_INPUT_EXTENT / HEAD_EXTENT if is_head else BODY_INPUT_EXTENT / BODY_EXTENT)
    center, angle = np.full(2, len(crop) / 2), 0.0
    if is_augmented:
        extent *= np.exp(random.uniform(-0.2, 0.15))
        center += np.random.randn(2) * 0.035 * len(crop)
        angle = random.gauss(0, 10 if is_head else 5)
    matrix = cv2.getRotationMatrix2D(center.tolist(), angle, side / extent)
    matrix[:, 2] += side / 2 - center
    pixels = cv2.warpAffine(crop, matrix, (side, side))
    return (augment_pixels(pixels) if is_augmented else pixels).transpose(2, 0, 1) / np.float32(255)


def augment_pixels(pixels: np.ndarray) -> np.ndarray:
    """Mirrors, blurs and partly covers `pixels` at random, and varies their exposure and white balance."""
    if random.random() < 0.5:
        pixels = cv2.flip(pixels, 1)
    if random.random() < BLURRED_SHARE:
        pixels = cv2.GaussianBlur(pixels, (0, 0), random.uniform(0.5, 1.7))
    gains = np.exp(random.gauss(0, 0.12) + np.random.randn(3) * 0.04)
    levels = (np.arange(256)[:, None] / 255) ** np.exp(random.gauss(0, 0.15)) * gains
    pixels = cv2.LUT(pixels, (levels.clip(0, 1) * 255).astype(np.uint8)[None])
    if random.random() < ERASED_SHARE:
        x, y = np.random.randint(0, len(pixels), 2)
        width, height = np.random.randint(len(pixels) // 8, len(pixels) // 3, 2)
        pixels[y : y + height, x : x + width] = np.random.randint(0, 256, 3)
    return pixels
