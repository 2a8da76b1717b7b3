"""Crops the labelled samples that layout.onnx learns from. A sample is a dictionary of arrays."""

import random
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path

import cv2
import numpy as np

from layout_network import BEAR, HEAD, HEAD_SIZE, MASK, STRIDE, SURFACES, TOY_CHANNEL_COUNT, VEHICLE_CLASSES
from loading import read_rows
from paths import LABELS_DIRECTORY
from pet_datasets import CocoPhoto, list_coco_photos, list_pet_photos, rasterize_annotations, read_labels
from pet_samples import Crop, crop_around_box

SCENE_SIDE = 256
OBJECT_SIDE = 192
UNKNOWN_LABEL = -1
# The number of crops of each photo.
SCENE_CROP_COUNT = 5
VEHICLE_CROP_COUNT = 6
TOY_CROP_COUNT = 22
MASKED_OBJECT_CROP_COUNT = 3
PET_COUNT = 1000
FOREGROUND_PHOTO_COUNT = 700
# An object covers a share of its photo in this range.
AREA_SHARES = (0.05, 0.75)
BACKGROUND_CATEGORIES = {"person", "bench", "chair", "couch", "bed", "dining table", "oven", "sink", "refrigerator"}
INDOOR_CATEGORIES = {"couch", "bed", "oven", "sink", "refrigerator", "toilet", "tv", "keyboard"}
ANIMAL_CATEGORIES = {"bird", "cat", "dog", "horse", "sheep", "cow", "elephant", "bear", "zebra", "giraffe"}
# The standard deviation of a head's peak, as a share of its width.
PEAK_DEVIATION_SHARE = 0.2

Sample = dict[str, np.ndarray]


@dataclass
class Head:
    center: np.ndarray
    width: float
    is_bear: bool


@dataclass
class ObjectPhoto:
    """An object whose `boxes` are known, and perhaps its `mask`. `heads` is None when they are not labelled."""

    source: str
    image: np.ndarray
    boxes: list[list[float]]
    mask: np.ndarray | None = None
    heads: list[Head] | None = field(default_factory=list)


def warp_to_cells(crop: Crop, values: np.ndarray) -> np.ndarray:
    pixels = cv2.warpAffine(values.astype(np.float32), crop.matrix, (crop.size, crop.size))
    return cv2.resize(pixels, None, fx=1 / STRIDE, fy=1 / STRIDE, interpolation=cv2.INTER_AREA)


def slice_box(box: list[float]) -> tuple[slice, slice]:
    x, y, width, height = box
    return slice(max(int(y), 0), int(y + height) + 1), slice(max(int(x), 0), int(x + width) + 1)


def find_largest(annotations: list[dict]) -> dict:
    return max(annotations, key=lambda annotation: annotation["bbox"][2] * annotation["bbox"][3])


def crop_scene(source: str, image: np.ndarray, labels: np.ndarray) -> Sample:
    size = np.array(image.shape[1::-1])
    crop = Crop(size * np.random.uniform(0.38, 0.62, 2), size.min() * random.uniform(0.8, 1.2), SCENE_SIDE, 2)
    shares = np.stack([warp_to_cells(crop, labels == index) for index in range(len(SURFACES))])
    target = np.where(shares.max(0) > 0.6, shares.argmax(0), UNKNOWN_LABEL)
    return {"source": source, "image": crop.start_sample(image, 0).image, "target": target}


def generate_foreground_samples(photos: list[CocoPhoto]) -> Iterator[Sample]:
    """Labels all of an indoor photo as an object, and in other photos the middle of each box."""
    for photo in photos:
        image = photo.load_image()
        is_indoors = any(annotation["category"] in INDOOR_CATEGORIES for annotation in photo.annotations)
        is_object = np.full(image.shape[:2], is_indoors)
        for annotation in photo.annotations:
            if annotation["category"] != "clock":
                x, y, width, height = annotation["bbox"]
                is_object[slice_box([x + width * 0.2, y + height * 0.2, width * 0.6, height * 0.6])] = True
        if is_object.any():
            yield crop_scene(photo.path.stem, image, np.where(is_object, SURFACES.index("object"), UNKNOWN_LABEL))


def generate_scene_samples(photos: dict[str, CocoPhoto]) -> Iterator[Sample]:
    """COCO's boxes mark the clocks, and hide the surface behind any other object."""
    labels_by_letter = {name[0]: index for index, name in enumerate(SURFACES)}
    for row in read_rows(LABELS_DIRECTORY / "scene_surfaces.csv"):
        photo = photos[row["image"]]
        image = photo.load_image()
        size = np.array(image.shape[1::-1])
        grid = [[labels_by_letter.get(letter, UNKNOWN_LABEL) for letter in line] for line in row["grid"].split()]
        labels = cv2.resize(np.int16(grid), size, interpolation=cv2.INTER_NEAREST)
        for annotation in photo.annotations:
            is_clock = annotation["category"] == "clock"
            labels[slice_box(annotation["bbox"])] = SURFACES.index("clock") if is_clock else UNKNOWN_LABEL
        yield from (crop_scene(row["image"], image, labels) for _ in range(SCENE_CROP_COUNT))
    yield from generate_foreground_samples(random.sample(list(photos.values()), FOREGROUND_PHOTO_COUNT))


def generate_vehicle_samples(photos: dict[str, CocoPhoto]) -> Iterator[Sample]:
    for row in read_rows(LABELS_DIRECTORY / "vehicle_views.csv"):
        photo = photos[row["image"]]
        image = photo.load_image()
        box = find_largest([item for item in photo.annotations if item["category"] == row["category"]])["bbox"]
        body, direction, view = (names.index(row[name]) for name, names in VEHICLE_CLASSES.items())
        for _ in range(VEHICLE_CROP_COUNT):
            crop = crop_around_box(box, OBJECT_SIDE, (0.95, 1.35), angle_deviation=2)
            is_mirrored = crop.matrix[0, 0] < 0
            target = np.array([body, direction ^ is_mirrored, view])
            yield {"source": row["image"], "image": crop.start_sample(image, 0).image, "target": target}


def load_toys(directory: Path, photos: dict[str, CocoPhoto]) -> Iterator[ObjectPhoto]:
    for name, record in read_labels("toy_heads.jsonl").items():
        if record["dataset"] == "coco":
            image = photos[name].load_image()
            boxes = [item["bbox"] for item in photos[name].annotations if item["category"] == "teddy bear"]
        else:
            image = cv2.imread(str(directory / "dreambooth" / f"{name}.jpg"), cv2.IMREAD_COLOR_RGB)
            image = cv2.resize(image, (400, 400), interpolation=cv2.INTER_AREA)
            boxes = [np.array(record["box"]) * len(image)]
        size = np.array(image.shape[1::-1])
        heads = [Head(head["center"] * size, head["width"] * size[0], head["isBear"]) for head in record["heads"]]
        yield ObjectPhoto(name.split("/")[0], image, boxes, heads=heads)


def load_pets(directory: Path) -> Iterator[ObjectPhoto]:
    for photo in random.sample(list_pet_photos(directory), PET_COUNT):
        image, mask = photo.load_image(), photo.load_mask()
        if image is not None and mask.max() == 1:  # A few files of the dataset are broken.
            box = cv2.boundingRect((mask == 1).astype(np.uint8))
            yield ObjectPhoto(photo.name, image, [box], mask, [Head(photo.head_center, photo.head_size * 0.9, False)])


def load_main_objects(photos: list[CocoPhoto], has_masks: bool) -> Iterator[ObjectPhoto]:
    for photo in photos:
        if candidates := [item for item in photo.annotations if item["category"] not in BACKGROUND_CATEGORIES]:
            annotation, image = find_largest(candidates), photo.load_image()
            area_share = annotation["bbox"][2] * annotation["bbox"][3] / image[..., 0].size
            if AREA_SHARES[0] < area_share < AREA_SHARES[1]:
                mask = rasterize_annotations([annotation], image.shape) if has_masks else None
                has_head = annotation["category"] in {*ANIMAL_CATEGORIES, "teddy bear"}
                yield ObjectPhoto(photo.path.stem, image, [annotation["bbox"]], mask, None if has_head else [])


def crop_object(photo: ObjectPhoto) -> Sample:
    """Without a mask, only the cells outside the boxes have a target, and `box` holds the others."""
    is_boxed = np.zeros(photo.image.shape[:2], np.uint8)
    for box in photo.boxes:
        is_boxed[slice_box(box)] = 1
    crop = crop_around_box(cv2.boundingRect(is_boxed), OBJECT_SIDE, (1.0, 1.6), angle_deviation=10)
    # Toys come in any color.
    image = photo.image[..., np.random.permutation(3)].copy() if random.random() < 0.3 else photo.image
    box = warp_to_cells(crop, is_boxed)
    target = np.zeros((TOY_CHANNEL_COUNT, *box.shape), np.float32)
    weight = np.zeros_like(target)
    if photo.mask is None:
        weight[MASK] = box == 0
    else:
        target[MASK], weight[MASK] = warp_to_cells(crop, photo.mask), 1
    weight[HEAD] = photo.heads is not None
    centers = (np.arange(len(box)) + 0.5) * STRIDE
    for head in photo.heads or []:
        (x, y), width = crop.transform_points(head.center), head.width * crop.scale
        peak = np.exp(-0.5 * (np.hypot(centers[None] - x, centers[:, None] - y) / (width * PEAK_DEVIATION_SHARE)) ** 2)
        is_central = peak > 0.3
        target[HEAD] = np.maximum(target[HEAD], peak)
        target[HEAD_SIZE, is_central], target[BEAR, is_central] = np.log(width / OBJECT_SIDE), head.is_bear
        weight[HEAD_SIZE:, is_central] = 20 / max(is_central.sum(), 1)
        target[MASK, peak > 0.1], weight[MASK, peak > 0.1] = 1, 1
    pixels = crop.start_sample(image, 0).image
    return {"source": photo.source, "image": pixels, "target": target, "weight": weight, "box": box > 0.9}


def generate_toy_samples(directory: Path, photos: dict[str, CocoPhoto]) -> Iterator[Sample]:
    masked_photos = list_coco_photos(directory / "coco" / "val2017", directory / "coco" / "instances_val2017.json")
    groups = [
        (load_toys(directory, photos), TOY_CROP_COUNT),
        (load_pets(directory / "pets"), 1),
        (load_main_objects(masked_photos, has_masks=True), MASKED_OBJECT_CROP_COUNT),
        (load_main_objects(list(photos.values()), has_masks=False), 1),
    ]
    for objects, crop_count in groups:
        for photo in objects:
            yield from (crop_object(photo) for _ in range(crop_count))
