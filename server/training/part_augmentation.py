"""Random training crops for the person parts network."""

import random
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from part_labels import ANY_PART, CLOTHES, Part, Sample

CROP_SIDE = 160
# Share of crops from each source. COCO has the varied poses, CCP the garments, FairFace the ages and skin tones.
SOURCE_WEIGHTS = {"coco": 0.6, "ccp": 0.28, "fairface": 0.09, "empty": 0.03}
FACE_PHOTO_WEIGHT = 4
HAT_PHOTO_WEIGHT = 9
# COCO marks no garment boundaries, so its unmarked pixels are weak negatives.
NON_BOUNDARY_WEIGHTS = {"coco": 0.25, "ccp": 1.0, "fairface": 0.0, "empty": 0.1}


@dataclass
class Crop:
    image: np.ndarray
    parts: np.ndarray
    segments: np.ndarray
    non_boundary_weight: float

    def get_person_mask(self) -> np.ndarray:
        return self.parts & Part.BACKGROUND == 0

    def find_boundaries(self) -> np.ndarray:
        kernel = np.ones((4, 4), np.uint8)
        lowest = cv2.erode(np.where(self.segments > 0, self.segments, 255).astype(np.uint8), kernel)
        return cv2.dilate(self.segments, kernel) > lowest


def choose_square(sample: Sample, source: str) -> tuple[np.ndarray, float]:
    """Returns the center and side of a head, upper body or whole body crop."""
    if source == "fairface":
        center, side = np.float32([112, 112]), random.uniform(240, 420)
    elif len(sample.faces) > 0 and random.random() < 0.85:
        x, y, size = random.choice(sample.faces)
        side = max(size * random.uniform(2.1, 5.2), 90)
        center = np.float32([x, y + 0.35 * max(0, side - 2.4 * size)])
    else:
        x, y, size = random.choice(sample.bodies)
        side = size * random.uniform(0.45, 1.05)
        center = np.float32([x, y + random.uniform(-0.5, 0.5) * max(0, size - side)])
    return center + np.random.uniform(-0.15, 0.15, 2) * side, side


def cut_crop(sample: Sample, source: str, offset_x: float = 0) -> Crop:
    center, side = choose_square(sample, source)
    angle = random.gauss(0, 10 if random.random() < 0.85 else 40)
    matrix = cv2.getRotationMatrix2D(center.tolist(), angle, CROP_SIDE / side)
    matrix[:, 2] += CROP_SIDE / 2 - center + (offset_x, 0)
    size = (CROP_SIDE, CROP_SIDE)
    doubled_matrix = matrix * 2 + [[0, 0, 0.5], [0, 0, 0.5]]
    doubled = cv2.warpAffine(sample.image, doubled_matrix, (2 * CROP_SIDE,) * 2, borderMode=cv2.BORDER_REPLICATE)
    crop = Crop(
        image=cv2.resize(doubled, size, interpolation=cv2.INTER_AREA).astype(np.float32) / 255,
        parts=cv2.warpAffine(sample.parts, matrix, size, flags=cv2.INTER_NEAREST, borderValue=int(ANY_PART)),
        segments=cv2.warpAffine(sample.segments, matrix, size, flags=cv2.INTER_NEAREST),
        non_boundary_weight=NON_BOUNDARY_WEIGHTS[source],
    )
    if random.random() < 0.5:
        crop.image, crop.parts, crop.segments = (cv2.flip(a, 1) for a in (crop.image, crop.parts, crop.segments))
    return crop


def blend(lower: np.ndarray, upper: np.ndarray, mask: np.ndarray) -> np.ndarray:
    return lower + (upper - lower) * cv2.GaussianBlur(np.float32(mask), (0, 0), 0.7)[..., None]


def paste_person(back: Crop, front: Crop) -> Crop:
    """Puts the people of `front` over `back`, which gives exact boundaries between people."""
    mask = front.get_person_mask()
    back_segments = np.where(back.get_person_mask(), np.maximum(back.segments, 1), 0)
    back_segments[back.parts & CLOTHES == 0] = 0
    front_segments = np.where(front.parts & CLOTHES > 0, front.segments + 100, 0)
    return Crop(
        image=blend(back.image, front.image, mask),
        parts=np.where(mask, front.parts, back.parts),
        segments=np.where(mask, front_segments, back_segments).astype(np.uint8),
        non_boundary_weight=min(front.non_boundary_weight, max(back.non_boundary_weight, 0.25)),
    )


def vary_people(crop: Crop) -> None:
    """Darkens skin and recolors clothes, since most of the photos show light skin and dark clothes."""
    if random.random() < 0.25:
        is_skin = crop.parts & (ANY_PART ^ Part.FACE ^ Part.SKIN) == 0
        darkened = crop.image ** random.uniform(1.2, 2.0) * random.uniform(0.45, 0.85)
        crop.image = blend(crop.image, darkened, is_skin)
    if random.random() < 0.3:
        recolored = crop.image[..., np.random.permutation(3)] ** np.float32(np.random.uniform(0.3, 1.3, 3))
        crop.image = blend(crop.image, recolored, crop.parts & (ANY_PART ^ CLOTHES) == 0)


def vary_exposure(image: np.ndarray) -> np.ndarray:
    gray = image.mean(axis=2, keepdims=True)
    saturation = 0 if random.random() < 0.06 else random.uniform(0.55, 1.4)
    gain = np.float32(np.random.uniform(0.9, 1.1, 3) * random.uniform(0.78, 1.3))
    return np.clip((gray + (image - gray) * saturation) * gain, 0, 1) ** random.uniform(0.62, 1.2)


def choose_sample_weight(sample: Sample) -> int:
    """Favors photos with faces, and those with hats most of all, because they are rare."""
    if len(sample.faces) == 0:
        return 1
    x, y, size = sample.faces[0]
    is_hat = sample.parts[max(0, int(y - 0.75 * size)), np.clip(int(x), 0, sample.parts.shape[1] - 1)] == Part.ACCESSORY
    return HAT_PHOTO_WEIGHT if is_hat else FACE_PHOTO_WEIGHT


class CropSampler:
    def __init__(self, paths: list[Path]) -> None:
        self.samples: dict[str, list[Sample]] = {source: [] for source in SOURCE_WEIGHTS}
        for path in paths:
            source = "empty" if "empty" in path.stem else path.stem.split("_")[0]
            sample = Sample.load(path)
            self.samples[source] += [sample] * choose_sample_weight(sample)

    def cut_random_crop(self, source: str, offset_x: float = 0) -> Crop:
        return cut_crop(random.choice(self.samples[source]), source, offset_x)

    def draw_crop(self) -> Crop:
        source = random.choices(list(SOURCE_WEIGHTS), list(SOURCE_WEIGHTS.values()))[0]
        if source == "ccp" and random.random() < 0.65:
            offset_x = random.uniform(-0.3, 0.3) * CROP_SIDE
            back = self.cut_random_crop(random.choice(["empty", "empty", "coco", "ccp"]))
            crop = paste_person(back, self.cut_random_crop(source, offset_x))
        elif source == "coco" and random.random() < 0.2:
            crop = paste_person(self.cut_random_crop("empty"), self.cut_random_crop(source))
        else:
            crop = self.cut_random_crop(source)
        vary_people(crop)
        crop.image = vary_exposure(crop.image)
        return crop
