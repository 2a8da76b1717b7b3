"""Crops the labelled samples that classifier.onnx learns from."""

import random
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from pathlib import Path

import cv2
import numpy as np

from classifier_classes import COCO_KINDS, VARIANTS
from loading import read_rows
from paths import LABELS_DIRECTORY
from pet_accessories import add_hat
from pet_datasets import CocoPhoto, list_coco_photos, list_pet_photos
from pet_samples import Crop

SIDE = 192
DREAMBOOTH_KINDS = {
    **dict.fromkeys(["bear_plushie", "grey_sloth_plushie", "wolf_plushie"], "teddy bear"),
    **dict.fromkeys(["backpack_dog", "poop_emoji", "robot_toy", "monster_toy", "teapot", "vase", "clock"], "other"),
}
# The side of a crop, as a multiple of the longer side of a box.
BODY_EXTENTS = (0.95, 1.25)
HEAD_EXTENTS = (1.2, 1.7)
OBJECT_EXTENTS = (0.85, 1.45)
PAINTED_HAT_SHARE = 0.06
# This share of the crops is blurred, so that the sharpness of a dataset tells nothing about its classes.
BLURRED_SHARE = 0.35
# A COCO object covers at least this share of its photo.
MINIMUM_AREA_SHARE = 0.05
# A second object of the same kind counts from this share of the first one's area.
COMPANION_AREA_SHARE = 0.3
# The mean number of crops of each COCO object. Rare kinds get more.
CROP_COUNTS = {"person": 0.35, "other": 0.6, "cat": 1, "dog": 1, "teddy bear": 12, "sheep": 6, "bear": 6, "cow": 4}
DEFAULT_CROP_COUNT = 3
OXFORD_PET_CROP_COUNT = 2
HOUSEHOLD_PET_CROP_COUNT = 5
PORTRAIT_COUNT = 600


@dataclass
class Sample:
    """The name of a photo, the labels that are known, and an RGB image of shape (3, SIDE, SIDE) in 0-1."""

    source: str
    kind: str
    traits: dict[str, bool] = field(default_factory=dict)
    image: np.ndarray | None = None

    def crop(self, image: np.ndarray, box: list[float], extent_range: tuple[float, float]) -> "Sample":
        x, y, width, height = box
        extent = max(width, height) * random.uniform(*extent_range)
        center = np.array([x + width / 2, y + height / 2]) + np.random.uniform(-0.05, 0.05, 2) * extent
        pixels = Crop(center, extent, SIDE, angle_deviation=5).start_sample(image, 0).image
        if random.random() < BLURRED_SHARE:
            pixels = cv2.GaussianBlur(pixels.transpose(1, 2, 0), (0, 0), random.uniform(0.5, 1.1)).transpose(2, 0, 1)
        return replace(self, image=pixels)


def generate_oxford_samples(directory: Path) -> Iterator[Sample]:
    """Yields the head and the body of each pet that has a head box. Those are the dataset's training split."""
    for photo in list_pet_photos(directory):
        image, body_box = photo.load_image(), cv2.boundingRect((photo.load_mask() > 0).astype(np.uint8))
        if image is None or body_box[2] == 0:  # A few files of the dataset are broken.
            continue
        head_box = [*(photo.head_center - photo.head_size / 2), photo.head_size, photo.head_size]
        for box, extents in [(head_box, HEAD_EXTENTS), (body_box, BODY_EXTENTS)] * OXFORD_PET_CROP_COUNT:
            has_hat = random.random() < PAINTED_HAT_SHARE
            sample = Sample(photo.name, "cat" if photo.is_cat else "dog", {"hat": has_hat})
            yield sample.crop(add_hat(image, photo.head_center, photo.head_size) if has_hat else image, box, extents)


def load_household_pets(
    directory: Path, coco_photos: list[CocoPhoto]
) -> Iterator[tuple[Sample, np.ndarray, list[float]]]:
    """Yields the labels, photo and box of the labelled pets of Open Images and COCO. Oxford lacks most such breeds."""
    photos_by_name = {photo.path.stem: photo for photo in coco_photos}
    for row in read_rows(LABELS_DIRECTORY / "pet_traits.csv"):
        if row["dataset"] == "oxford":
            continue
        if row["dataset"] == "coco":
            image = photos_by_name[row["image"]].load_image()
        else:
            flags = cv2.IMREAD_COLOR_RGB | cv2.IMREAD_IGNORE_ORIENTATION
            image = cv2.imread(str(directory / "open_images" / f"{row['image']}.jpg"), flags)
        center, size = np.float32(row["box"].split()).reshape(2, 2) * image.shape[1::-1]
        pet = Sample(row["image"], row["kind"], {"hat": "hat" in row["traits"].split()})
        yield pet, image, [*(center - size / 2), *size]


def list_training_photos(directory: Path) -> list[CocoPhoto]:
    return list_coco_photos(directory / "coco" / "train2017", directory / "coco" / "instances_train2017.json")


def measure_box_area(annotation: dict) -> float:
    return annotation["bbox"][2] * annotation["bbox"][3]


def contains_center(box: list[float], annotation: dict) -> bool:
    x, y, width, height = annotation["bbox"]
    return 0 < x + width / 2 - box[0] < box[2] and 0 < y + height / 2 - box[1] < box[3]


def generate_object_crops(sample: Sample, image: np.ndarray, box: list[float]) -> Iterator[Sample]:
    """Crops the whole object, or sometimes the top of an upright one, where its head is."""
    x, y, width, height = box
    for _ in range(int(CROP_COUNTS.get(sample.kind, DEFAULT_CROP_COUNT) + random.random())):
        if sample.kind in ("teddy bear", "person") and random.random() < 0.35:
            side = min(width, height * 0.6) * random.uniform(0.6, 0.9)
            yield sample.crop(image, [x + (width - side) / 2, y, side, side], HEAD_EXTENTS)
        else:
            yield sample.crop(image, box, OBJECT_EXTENTS)


def generate_photo_samples(photo: CocoPhoto, variants: dict[tuple[str, str], str]) -> Iterator[Sample]:
    """Yields the largest object of each kind in `photo`, and the whole photo when one kind or none stands out."""
    image, name = photo.load_image(), photo.path.stem
    whole_box = [0, 0, *image.shape[1::-1]]
    objects = sorted(photo.annotations, key=measure_box_area, reverse=True)
    large_objects = [item for item in objects if measure_box_area(item) > image[..., 0].size * MINIMUM_AREA_SHARE]
    largest = {item["category"]: item for item in reversed(large_objects) if item["category"] in COCO_KINDS}
    if not largest and all(
        item["category"] in {"person", "car"} or item["category"] not in COCO_KINDS for item in objects
    ):
        box = random.choice([whole_box, *(item["bbox"] for item in large_objects[:1])])
        yield from generate_object_crops(Sample(name, "other"), image, box)
    for kind, annotation in largest.items():
        variant = variants.get((name, kind))
        # A car's box may hold a dog.
        has_occupant = any(
            other_kind not in (kind, "person") and contains_center(annotation["bbox"], other)
            for other_kind, other in largest.items()
        )
        if variant == "unusable" or has_occupant:
            continue
        traits = {} if variant is None else {other: other == variant for other in VARIANTS[kind]}
        yield from generate_object_crops(Sample(name, kind, traits=traits), image, annotation["bbox"])
        if kind != "person" and len(largest) == 1:
            minimum_area = measure_box_area(annotation) * COMPANION_AREA_SHARE
            count = sum(item["category"] == kind and measure_box_area(item) > minimum_area for item in objects)
            yield Sample(name, kind, traits={**traits, "several": count > 1}).crop(image, whole_box, (0.95, 1.05))


def generate_dreambooth_samples(directory: Path) -> Iterator[Sample]:
    """The toys fill the middle of their photos."""
    for name, kind in DREAMBOOTH_KINDS.items():
        for path in sorted((directory / name).glob("*.jpg")):
            image = cv2.resize(cv2.imread(str(path), cv2.IMREAD_COLOR_RGB), (500, 500), interpolation=cv2.INTER_AREA)
            yield from (Sample(name, kind).crop(image, [80, 80, 340, 340], OBJECT_EXTENTS) for _ in range(4))


def generate_portrait_samples(directory: Path) -> Iterator[Sample]:
    """The face fills the middle third of each photo."""
    for path in sorted(directory.glob("*.jpg"))[:PORTRAIT_COUNT]:
        image = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
        yield Sample(path.stem, "person").crop(image, [len(image) / 3] * 4, (1.2, 2.4))


def generate_samples(directory: Path) -> Iterator[Sample]:
    coco_photos = list_training_photos(directory)
    variants = {
        (row["image"], row["category"]): row["variant"] for row in read_rows(LABELS_DIRECTORY / "object_variants.csv")
    }
    for pet, image, box in load_household_pets(directory, coco_photos):
        yield from (pet.crop(image, box, BODY_EXTENTS) for _ in range(HOUSEHOLD_PET_CROP_COUNT))
    for photo in coco_photos:
        yield from generate_photo_samples(photo, variants)
    yield from generate_oxford_samples(directory / "pets")
    yield from generate_dreambooth_samples(directory / "dreambooth")
    yield from generate_portrait_samples(directory / "fairface125" / "val")
