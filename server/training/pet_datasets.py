"""Reads Oxford-IIIT Pet, the openly licensed part of COCO, and our labels for them."""

import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from xml.etree import ElementTree

import cv2
import numpy as np

from paths import LABELS_DIRECTORY

# COCO's ids for CC BY, CC BY-SA, no known restrictions, and United States Government Work.
OPEN_LICENSE_IDS = {4, 5, 7, 8}
PET_CATEGORY_IDS = {17, 18}
# Indexed by trimap value: unused, pet, background, border.
TRIMAP_COVERAGE = np.float32([0, 1, 0, 0.5])


@dataclass
class PetPhoto:
    name: str
    directory: Path
    head_center: np.ndarray
    head_size: float
    keypoints: dict | None
    head_parts: dict | None

    @property
    def is_cat(self) -> bool:
        """The dataset capitalizes the names of cat breeds."""
        return self.name[0].isupper()

    def load_image(self) -> np.ndarray:
        flags = cv2.IMREAD_COLOR_RGB | cv2.IMREAD_IGNORE_ORIENTATION
        return cv2.imread(str(self.directory / "images" / f"{self.name}.jpg"), flags)

    def load_mask(self) -> np.ndarray:
        path = self.directory / "annotations" / "trimaps" / f"{self.name}.png"
        return TRIMAP_COVERAGE[cv2.imread(str(path), cv2.IMREAD_GRAYSCALE)]


@dataclass
class CocoPhoto:
    path: Path
    annotations: list[dict]

    @property
    def has_pet(self) -> bool:
        return any(item["category_id"] in PET_CATEGORY_IDS for item in self.annotations)

    def load_image(self) -> np.ndarray:
        return cv2.imread(str(self.path), cv2.IMREAD_COLOR_RGB)


def read_labels(file_name: str, key: str = "image") -> dict:
    lines = (LABELS_DIRECTORY / file_name).read_text().splitlines()
    return {record[key]: record for record in map(json.loads, lines)}


def list_pet_photos(directory: Path) -> list[PetPhoto]:
    """Returns the photos that have exactly one head box."""
    labels = [read_labels(f"pet_{kind}.jsonl") for kind in ("keypoints", "head_parts")]
    photos = []
    for path in sorted((directory / "annotations" / "xmls").glob("*.xml")):
        boxes = ElementTree.parse(path).findall(".//bndbox")
        if len(boxes) == 1:
            corners = np.float32([[boxes[0].findtext(axis + end) for axis in "xy"] for end in ("min", "max")])
            head_size = float(np.ptp(corners, axis=0).max())
            records = [label.get(path.stem) for label in labels]
            photos.append(PetPhoto(path.stem, directory, corners.mean(axis=0), head_size, *records))
    return photos


def list_coco_photos(image_directory: Path, instances_path: Path) -> list[CocoPhoto]:
    """Returns the openly licensed photos that `image_directory` holds, without their crowd annotations."""
    document = json.loads(instances_path.read_text())
    category_names = {category["id"]: category["name"] for category in document["categories"]}
    annotations = defaultdict(list)
    for annotation in document["annotations"]:
        if not annotation["iscrowd"]:
            annotations[annotation["image_id"]].append(
                {**annotation, "category": category_names[annotation["category_id"]]}
            )
    return [
        CocoPhoto(image_directory / image["file_name"], annotations[image["id"]])
        for image in document["images"]
        if image["license"] in OPEN_LICENSE_IDS and (image_directory / image["file_name"]).exists()
    ]


def rasterize_annotations(annotations: list[dict], shape: tuple[int, ...]) -> np.ndarray:
    mask = np.zeros(shape[:2], np.float32)
    for annotation in annotations:
        for polygon in annotation["segmentation"]:
            cv2.fillPoly(mask, [np.reshape(polygon, (-1, 2)).round().astype(np.int32)], 1)
    return mask
