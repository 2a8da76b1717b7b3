"""Crops the labelled samples that classifier.onnx learns from."""

import csv
import random
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from paths import LABELS_DIRECTORY
from pet_datasets import CocoPhoto, PetPhoto, list_coco_photos, list_pet_photos, rasterize_annotations
from pet_samples import Crop
from train_object import replace_background

SIDE = 160
# The kinds that COCO annotates, by category id.
COCO_KINDS = {
    17: "cat",
    18: "dog",
    88: "plush",
    1: "person",
    19: "horse",
    24: "zebra",
    22: "elephant",
    25: "giraffe",
    20: "sheep",
    21: "cow",
    16: "bird",
    3: "car",
    8: "truck",
    6: "bus",
    7: "train",
    5: "airplane",
    9: "boat",
    4: "motorcycle",
}
# The classes of each output, in the order that `classifier.rs` expects. Breeds are sorted by name.
KINDS = [*COCO_KINDS.values(), "other"]
POSTURES = ["portrait", "sitting", "standing", "lying"]
PATTERNS = ["plain", "tabby", "bib", "patches", "spots"]
DREAMBOOTH_KINDS = {
    **dict.fromkeys(["bear_plushie", "grey_sloth_plushie", "wolf_plushie"], "plush"),
    **dict.fromkeys(["backpack_dog", "poop_emoji", "robot_toy", "monster_toy", "duck_toy", "rc_car"], "other"),
}
# The side of a crop, as a multiple of the longer side of a body's or a head's box.
BODY_EXTENTS = (0.98, 1.25)
HEAD_EXTENTS = (1.15, 1.65)
MINIMUM_AREA = 3000
# The number of crops of each COCO object. Rare kinds get more.
COMMON_CROP_COUNTS = {"person": 2, "other": 1, "plush": 30}
RARE_CROP_COUNT = 10
PORTRAIT_COUNT = 700


@dataclass
class Sample:
    """An RGB image of shape (3, SIDE, SIDE) in 0-1, the name of its photo, and the labels that are known."""

    image: np.ndarray
    source: str
    kind: str
    breed: str = ""
    posture: str = ""
    pattern: str = ""


def crop_box(image: np.ndarray, box: list[float], extent_range: tuple[float, float]) -> np.ndarray:
    x, y, width, height = box
    extent = max(width, height) * random.uniform(*extent_range)
    center = np.array([x + width / 2, y + height / 2]) + np.random.uniform(-0.05, 0.05, 2) * extent
    return Crop(center, extent, SIDE, angle_deviation=4).start_sample(image, 0).image


def generate_pet_samples(directory: Path) -> Iterator[Sample]:
    """Yields the head of each pet that has a head box, and the body of the others and of the labelled ones."""
    with (LABELS_DIRECTORY / "pet_postures.csv").open() as file:
        labels = {row.pop("image"): row for row in csv.DictReader(file)}
    boxed_photos = {photo.name: photo for photo in list_pet_photos(directory)}
    for path in sorted((directory / "images").glob("*.jpg")):
        photo = boxed_photos.get(path.stem) or PetPhoto(path.stem, directory, np.zeros(2), 0, None, None)
        image, body_box = photo.load_image(), cv2.boundingRect((photo.load_mask() > 0).astype(np.uint8))
        if image is None or body_box[2] == 0:  # A few files of the dataset are broken.
            continue
        common = (photo.name, "cat" if photo.is_cat else "dog", photo.name.rsplit("_", 1)[0])
        if photo.head_size:
            head_box = [*(photo.head_center - photo.head_size / 2), photo.head_size, photo.head_size]
            yield from (Sample(crop_box(image, head_box, HEAD_EXTENTS), *common) for _ in range(2))
        for _ in range(3 if photo.name in labels else int(not photo.head_size)):
            yield Sample(crop_box(image, body_box, BODY_EXTENTS), *common, **labels.get(photo.name, {}))


def crop_object(image: np.ndarray, box: list[float], kind: str) -> np.ndarray:
    """Crops the whole object, or sometimes the top of an upright one, where its head is."""
    x, y, width, height = box
    if kind in ("plush", "person") and random.random() < 0.5:
        side = min(width, height * 0.6) * random.uniform(0.6, 0.9)
        return crop_box(image, [x + (width - side) / 2, y, side, side], HEAD_EXTENTS)
    return crop_box(image, box, BODY_EXTENTS)


def generate_coco_samples(photos: list[CocoPhoto]) -> Iterator[Sample]:
    backgrounds = [photo for photo in photos if all(item["area"] < 12000 for item in photo.annotations)]
    for photo in photos:
        image = photo.load_image()
        for annotation in (item for item in photo.annotations if item["area"] > MINIMUM_AREA):
            kind = COCO_KINDS.get(annotation["category_id"], "other")
            mask = rasterize_annotations([annotation], image.shape)
            if kind == "other" and any(item["category_id"] in COCO_KINDS for item in photo.annotations):
                continue  # A couch's box may hold a cat.
            for _ in range(COMMON_CROP_COUNTS.get(kind, RARE_CROP_COUNT)):
                is_replaced = kind != "person" and random.random() < 0.4
                variant = replace_background(image, mask, random.choice(backgrounds)) if is_replaced else image
                yield Sample(crop_object(variant, annotation["bbox"], kind), photo.path.stem, kind)
        for _ in range(3 if photo in backgrounds else 0):
            side = min(image.shape[:2]) * random.uniform(0.4, 1)
            box = [random.uniform(0, image.shape[1] - side), random.uniform(0, image.shape[0] - side), side, side]
            yield Sample(crop_box(image, box, BODY_EXTENTS), photo.path.stem, "other")


def generate_dreambooth_samples(directory: Path) -> Iterator[Sample]:
    """The toys fill the middle of their photos."""
    for name, kind in DREAMBOOTH_KINDS.items():
        for path in sorted((directory / name).glob("*.jpg")):
            image = cv2.resize(cv2.imread(str(path), cv2.IMREAD_COLOR_RGB), (500, 500), interpolation=cv2.INTER_AREA)
            for _ in range(RARE_CROP_COUNT if kind == "plush" else 3):
                yield Sample(crop_object(image, [80, 80, 340, 340], kind), name, kind)


def generate_portrait_samples(directory: Path) -> Iterator[Sample]:
    for path in sorted(directory.glob("*.jpg"))[:PORTRAIT_COUNT]:
        portrait = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
        # The portraits are cropped tightly, and a black surround would give them away.
        side = len(portrait)
        image = cv2.copyMakeBorder(portrait, *[side // 2] * 4, cv2.BORDER_REPLICATE)
        yield Sample(crop_box(image, [side / 2, side / 2, side, side], (0.9, 1.4)), path.stem, "person")


def generate_samples(directory: Path) -> Iterator[Sample]:
    coco_photos = list_coco_photos(directory / "coco" / "val2017", directory / "coco" / "instances_val2017.json")
    yield from generate_coco_samples([photo for photo in coco_photos if int(photo.path.stem) % 2 == 0])
    yield from generate_dreambooth_samples(directory / "dreambooth")
    yield from generate_pet_samples(directory / "pets")
    yield from generate_portrait_samples(directory / "fairface" / "train")
