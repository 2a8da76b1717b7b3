"""Builds augmented training samples for the pet networks."""

import random
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from pet_datasets import CocoPhoto, PetPhoto
from pet_network import BASE_CHANNEL_COUNT, CAT_HEAD, DOG_HEAD, EYE, MASK, NOSE, STRIDE

# The part channels of pet_face.onnx.
FACE, HANGING_EAR, UPRIGHT_EAR, OPEN_MOUTH = range(BASE_CHANNEL_COUNT, BASE_CHANNEL_COUNT + 4)
PERSON_CATEGORY_ID = 1
# The range of a head crop, as a share of a padded FairFace portrait.
FAIRFACE_EXTENTS = (0.5, 0.95)


@dataclass
class Sample:
    """An image of shape (3, size, size), and its target and loss weight for each output value."""

    image: np.ndarray
    target: np.ndarray
    weight: np.ndarray


class Crop:
    """A randomly turned and mirrored square of side `extent` around `center`, resampled to `size` pixels."""

    def __init__(self, center: np.ndarray, extent: float, size: int, angle_deviation: float) -> None:
        self.size = size
        self.scale = size / extent
        self.matrix = cv2.getRotationMatrix2D(center.tolist(), random.gauss(0, angle_deviation), self.scale)
        self.matrix[:, 2] += size / 2 - center
        if random.random() < 0.5:
            self.matrix[0] = -self.matrix[0]
            self.matrix[0, 2] += size - 1

    def transform_points(self, points: list) -> np.ndarray:
        return np.array(points) @ self.matrix[:, :2].T + self.matrix[:, 2]

    def warp_mask(self, mask: np.ndarray) -> np.ndarray:
        return self.reduce_mask(cv2.warpAffine(mask, self.matrix, (self.size, self.size)))

    def reduce_mask(self, mask: np.ndarray) -> np.ndarray:
        return cv2.resize(mask, None, fx=1 / STRIDE, fy=1 / STRIDE, interpolation=cv2.INTER_AREA)

    def fill_polygons(self, polygons: list, outline_width: int) -> np.ndarray:
        """Fills `polygons`. Their vertices lie on a curved boundary, so `outline_width` restores the bulge."""
        mask = np.zeros((self.size, self.size), np.float32)
        for polygon in polygons:
            vertices = self.transform_points(polygon).round().astype(np.int32)
            cv2.fillPoly(mask, [vertices], 1)
            cv2.polylines(mask, [vertices], True, 1, outline_width)
        return self.reduce_mask(mask)

    def measure_distances(self, point: list | np.ndarray) -> np.ndarray:
        """Returns the distance, in crop pixels, from each output cell to `point`."""
        centers = np.arange(self.size // STRIDE) * STRIDE + (STRIDE - 1) / 2
        x, y = self.transform_points(point)
        return np.hypot(centers[None] - x, centers[:, None] - y)

    def draw_peaks(self, points: list, sigma: float) -> np.ndarray:
        peaks = [np.exp(-0.5 * (self.measure_distances(point) / sigma) ** 2) for point in points]
        return np.max(peaks, axis=0) if peaks else 0

    def start_sample(self, image: np.ndarray, channel_count: int) -> Sample:
        """Returns the crop of `image` with its colors jittered, and no channel supervised."""
        doubled = cv2.warpAffine(image, self.matrix * 2 + [0, 0, 0.5], (self.size * 2, self.size * 2))
        pixels = cv2.resize(doubled, (self.size, self.size), interpolation=cv2.INTER_AREA) / np.float32(255)
        gray = pixels.mean(axis=2, keepdims=True)
        gain = np.random.uniform(0.88, 1.12, 3) * random.uniform(0.8, 1.2)
        pixels = ((gray + (pixels - gray) * random.uniform(0.4, 1.5)) * gain).clip(0, 1).astype(np.float32)
        target = np.zeros((channel_count, self.size // STRIDE, self.size // STRIDE), np.float32)
        return Sample((pixels ** random.uniform(0.7, 1.25)).transpose(2, 0, 1), target, np.zeros_like(target))


def crop_around_box(box: list[float], size: int, extent_range: tuple[float, float], angle_deviation: float = 8) -> Crop:
    x, y, width, height = box
    extent = max(width, height, 80) * random.uniform(*extent_range)
    center = np.array([x + width / 2, y + height / 2]) + np.random.uniform(-0.1, 0.1, 2) * extent
    return Crop(center, extent, size, angle_deviation)


def add_base_targets(sample: Sample, crop: Crop, photo: PetPhoto, mask: np.ndarray) -> None:
    radius = photo.head_size * 0.47 * crop.scale
    head = ((radius - crop.measure_distances(photo.head_center)) / STRIDE + 0.5).clip(0, 1)
    sample.target[MASK] = crop.warp_mask(mask)
    sample.target[CAT_HEAD if photo.is_cat else DOG_HEAD] = head
    sample.weight[[MASK, CAT_HEAD, DOG_HEAD]] = 1
    if photo.keypoints:
        sample.target[EYE] = crop.draw_peaks(photo.keypoints["eyes"], max(3.2, radius * 0.085))
        sample.target[NOSE] = crop.draw_peaks([photo.keypoints["nose"]], max(3.2, radius * 0.1))
        sample.weight[[EYE, NOSE]] = 1


def build_head_sample(photo: PetPhoto, size: int) -> Sample:
    center = photo.head_center + np.random.uniform(-0.17, 0.17, 2) * photo.head_size
    crop = Crop(center, photo.head_size * random.uniform(1.25, 2.3), size, angle_deviation=17)
    sample = crop.start_sample(photo.load_image(), OPEN_MOUTH + 1)
    add_base_targets(sample, crop, photo, photo.load_mask())
    if parts := photo.head_parts:
        is_pet = (sample.target[MASK] * 2).clip(0, 1)
        sample.target[FACE] = crop.fill_polygons([parts["face"]], 3) * is_pet
        sample.target[HANGING_EAR] = crop.fill_polygons(parts["hangingEars"], 2) * is_pet
        sample.target[UPRIGHT_EAR] = crop.fill_polygons(parts["uprightEars"], 2)
        sample.target[OPEN_MOUTH] = crop.fill_polygons(parts["openMouths"], 2)
        sample.weight[FACE:] = 1
    return sample


def build_body_sample(photo: PetPhoto, background: CocoPhoto, size: int) -> Sample:
    image, mask = photo.load_image(), photo.load_mask()
    if random.random() < 0.25:
        alpha = cv2.GaussianBlur(mask, (0, 0), 1.5)[..., None]
        backdrop = cv2.resize(background.load_image(), image.shape[1::-1])
        image = (image * alpha + backdrop * (1 - alpha)).astype(np.uint8)
    crop = crop_around_box(cv2.boundingRect((mask == 1).astype(np.uint8)), size, (0.95, 2.0))
    sample = crop.start_sample(image, BASE_CHANNEL_COUNT)
    add_base_targets(sample, crop, photo, mask)
    return sample


def build_negative_sample(photo: CocoPhoto, size: int) -> Sample:
    """Crops a person's head where there is one, so that the head network learns that it is no pet's."""
    image = photo.load_image()
    people = [annotation for annotation in photo.annotations if annotation["category_id"] == PERSON_CATEGORY_ID]
    largest = max(people, key=lambda annotation: annotation["area"], default=None)
    x, y, width, height = largest["bbox"] if largest else (0, 0, image.shape[1], image.shape[0])
    crop = crop_around_box([x, y, width, min(width, height) * 0.6], size, (0.6, 1.2))
    sample = crop.start_sample(image, OPEN_MOUTH + 1)
    sample.weight[:BASE_CHANNEL_COUNT] = 1
    return sample


def build_human_face_sample(path: Path, size: int) -> Sample:
    """Crops a FairFace portrait about as the pet detector would, with no head, eye or nose to find."""
    portrait = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    # The portraits are cropped tightly, and a black surround would give them away.
    margins = [len(portrait) // 2] * 4
    image = cv2.copyMakeBorder(portrait, *margins, random.choice([cv2.BORDER_REFLECT, cv2.BORDER_REPLICATE]))
    center = np.array(image.shape[1::-1]) * np.random.uniform(0.44, 0.56, 2)
    crop = Crop(center, len(image) * random.uniform(*FAIRFACE_EXTENTS), size, angle_deviation=15)
    sample = crop.start_sample(image, OPEN_MOUTH + 1)
    sample.weight[[CAT_HEAD, DOG_HEAD, EYE, NOSE]] = 2
    return sample
