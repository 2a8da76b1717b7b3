"""Trains object.onnx, which masks a photo's main object, names its kind, and finds a vehicle's parts."""

import argparse
import random
from dataclasses import dataclass

import cv2
import numpy as np

from pet_datasets import CocoPhoto, PetPhoto, list_coco_photos, list_pet_photos, rasterize_annotations, read_labels
from pet_network import BASE_CHANNEL_COUNT, MASK, export_network
from pet_samples import Crop, Sample, crop_around_box
from train_pet import add_common_arguments, load_network, train_network

SIZE = 160
# The three kinds hold inside the mask. The head, eye and nose channels are unused.
IS_VEHICLE, IS_PLUSH, IS_ANIMAL, END_WINDOW, SIDE_WINDOW, WHEEL, LIGHT = range(
    BASE_CHANNEL_COUNT, BASE_CHANNEL_COUNT + 7
)
LOSS_WEIGHTS = [2.5, 0, 0, 0, 0, 0.5, 0.9, 0.5, 3, 3, 5, 10]
MINIMUM_AREA = 4000
# People have their own networks; chairs, couches, beds, tables and appliances are backgrounds.
IGNORED_CATEGORY_IDS = {1, 15, 62, 63, 65, 67, 79, 81, 82}
KIND_CATEGORY_IDS = {IS_VEHICLE: {3, 6, 7, 8}, IS_PLUSH: {88}, IS_ANIMAL: set(range(16, 26))}
KINDS = list(KIND_CATEGORY_IDS)


@dataclass
class ObjectPhoto:
    photo: CocoPhoto
    annotation: dict
    kind: int | None
    vehicle_parts: dict | None


def list_objects(photos: list[CocoPhoto]) -> list[ObjectPhoto]:
    """Returns the objects that are at least half as large as the largest of their photo."""
    vehicle_parts = read_labels("vehicle_parts.jsonl", key="annotation")
    objects = []
    for photo in photos:
        candidates = [item for item in photo.annotations if item["category_id"] not in IGNORED_CATEGORY_IDS]
        largest_area = max((item["area"] for item in candidates), default=0)
        for item in candidates:
            kind = next((kind for kind in KINDS if item["category_id"] in KIND_CATEGORY_IDS[kind]), None)
            parts = vehicle_parts.get(item["id"])
            is_prominent = item["area"] > largest_area / 2 or kind == IS_PLUSH
            if parts or (item["area"] > MINIMUM_AREA and is_prominent):
                objects.append(ObjectPhoto(photo, item, kind, parts))
    return objects


def replace_background(image: np.ndarray, mask: np.ndarray, background: CocoPhoto) -> np.ndarray:
    alpha = cv2.GaussianBlur(cv2.erode(mask, np.ones((3, 3))), (0, 0), 1.2)[..., None]
    backdrop = background.load_image()
    top, left = (random.randrange(side // 2) for side in backdrop.shape[:2])
    backdrop = cv2.resize(backdrop[top:, left:], image.shape[1::-1])
    return (image * alpha + backdrop * (1 - alpha)).astype(np.uint8)


def add_vehicle_targets(sample: Sample, crop: Crop, parts: dict) -> None:
    wheels = [cv2.ellipse2Poly(wheel["center"], wheel["radii"], 0, 0, 360, 20) for wheel in parts["wheels"]]
    sample.target[END_WINDOW] = crop.fill_polygons(parts["endWindows"], 1)
    sample.target[SIDE_WINDOW] = crop.fill_polygons(parts["sideWindows"], 1)
    sample.target[WHEEL] = crop.fill_polygons(wheels, 1)
    sample.target[LIGHT] = crop.draw_peaks(parts["lights"], 4)
    sample.weight[END_WINDOW:] = cv2.dilate(sample.target[MASK], np.ones((7, 7)))


def build_sample(
    image: np.ndarray, mask: np.ndarray, kind: int | None, vehicle_parts: dict | None, background: CocoPhoto
) -> Sample:
    """Changes the hues and the background of some objects, so that neither is memorized."""
    if random.random() < (0.15 if kind in (IS_ANIMAL, IS_PLUSH) else 0.6):
        image = np.ascontiguousarray(image[..., np.random.permutation(3)])
    if random.random() < (0.6 if kind == IS_PLUSH else 0.3):
        image = replace_background(image, mask, background)
    extent_range = (1.05, 1.5) if vehicle_parts else (1.05, 2.2)
    crop = crop_around_box(cv2.boundingRect((mask == 1).astype(np.uint8)), SIZE, extent_range)
    sample = crop.start_sample(image, len(LOSS_WEIGHTS))
    sample.target[MASK] = crop.warp_mask(mask)
    sample.weight[MASK] = 1
    sample.weight[KINDS] = sample.target[MASK]
    if kind:
        sample.target[kind] = 1
    if vehicle_parts:
        add_vehicle_targets(sample, crop, vehicle_parts)
    return sample


def build_batch(pets: list[PetPhoto], objects: list[ObjectPhoto], backgrounds: list[CocoPhoto]) -> list[Sample]:
    pet = random.choice(pets)
    samples = [build_sample(pet.load_image(), pet.load_mask(), IS_ANIMAL, None, random.choice(backgrounds))]
    vehicles = random.choices([item for item in objects if item.vehicle_parts], k=2)
    plush_toys = random.choices([item for item in objects if item.kind == IS_PLUSH], k=random.randint(0, 1))
    for item in vehicles + plush_toys + random.choices(objects, k=5 - len(plush_toys)):
        image = item.photo.load_image()
        mask = rasterize_annotations([item.annotation], image.shape)
        samples.append(build_sample(image, mask, item.kind, item.vehicle_parts, random.choice(backgrounds)))
    return samples


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    add_common_arguments(parser)
    arguments = parser.parse_args()
    network = load_network(arguments, len(LOSS_WEIGHTS), last_frozen_name="n60")
    pets = list_pet_photos(arguments.pets)
    photos = list_coco_photos(arguments.coco_images, arguments.coco_instances)
    objects = list_objects(photos)
    backgrounds = [photo for photo in photos if all(item["area"] < 12000 for item in photo.annotations)]
    train_network(
        network, lambda: build_batch(pets, objects, backgrounds), LOSS_WEIGHTS, arguments.steps, arguments.checkpoint
    )
    export_network(network, arguments.output_directory / "object.onnx")


if __name__ == "__main__":
    main()
