"""The FairFace photos that the attribute network learns from: whole heads, and faces alone."""

import random
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from loading import load_session, read_rows
from onnx_builder import INPUT_NAME
from part_augmentation import vary_exposure
from part_labels import CLASS_COUNT, read_rgb
from paths import LABELS_DIRECTORY

# The network's outputs, in order. `people/models/head_classifier.rs` reads them by position.
CLASS_NAMES = {
    "gender": ("masculine", "feminine"),
    "age": ("baby", "child", "teen", "adult", "senior"),
    "haircut": ("bald", "buzzed", "short", "shaggy", "bob", "long", "ponytail", "bun", "pigtails", "braids", "locs"),
    "texture": ("straight", "wavy", "curly"),
    "forehead": ("free", "fringe"),
    "headwear": ("none", "headband", "cap", "beanie", "brimmed", "helmet", "headscarf", "hood"),
    "eyewear": ("none", "glasses", "sunglasses"),
    "facial_hair": ("none", "mustache", "beard"),
    "garment": ("plain", "collar", "suit", "jacket", "sleeveless"),
}
# The sides, in pixels, at which the photos with padding 1.25 and 0.25 show a face at about the same size.
HEAD_SIDE = 160
FACE_SIDE = 64
# The side at which the part maps of a head are kept.
PART_MAP_SIDE = 40
LIGHT_HAIR_COLORS = ((225, 200, 150), (200, 165, 110), (235, 220, 185), (170, 125, 80), (190, 110, 55))
FAIRFACE_AGES = {"0-2": "baby", "3-9": "child", "10-19": "teen", "20-29": "adult", "30-39": "adult", "40-49": "adult"}


@dataclass(frozen=True)
class Sample:
    path: Path
    labels: dict[str, str]
    """The possible classes of each attribute, joined by `|`. A missing or empty one is unknown."""

    def list_possible_classes(self, attribute: str) -> list[bool]:
        label = self.labels.get(attribute)
        return [not label or name in label.split("|") for name in CLASS_NAMES[attribute]]


def load_samples(fairface_labels_path: Path, our_labels: dict[str, dict[str, str]]) -> list[Sample]:
    """Returns the photos of a FairFace split with their own age and gender, and `our_labels` for their file."""
    samples = []
    for row in read_rows(fairface_labels_path):
        labels = {
            "gender": "feminine" if row["gender"] == "Female" else "masculine",
            "age": FAIRFACE_AGES.get(row["age"], "senior"),
        }
        samples.append(Sample(fairface_labels_path.parent / row["file"], labels | our_labels.get(row["file"], {})))
    return samples


def load_heads(data_directory: Path) -> list[Sample]:
    labels = {row["file"]: row for row in read_rows(LABELS_DIRECTORY / "head_attributes.csv")}
    return load_samples(data_directory / "fairface125/fairface_label_val.csv", labels)


def load_faces(data_directory: Path) -> list[Sample]:
    return load_samples(data_directory / "fairface/fairface_label_train.csv", {})


def load_crop(sample: Sample, side: int) -> np.ndarray:
    return cv2.resize(read_rgb(sample.path), (side, side), interpolation=cv2.INTER_AREA)


def predict_part_maps(crops: list[np.ndarray]) -> np.ndarray:
    """Returns, for each of `crops`, the probability of each part besides the background, with the parts last."""
    session = load_session("person_parts.onnx")
    maps = []
    for crop in crops:
        logits = session.run(None, {INPUT_NAME: np.float32(crop).transpose(2, 0, 1)[None] / 255})[0]
        weights = np.exp(logits[0, :CLASS_COUNT].transpose(1, 2, 0))
        probabilities = (weights / weights.sum(2, keepdims=True))[..., 1:]
        maps.append(cv2.resize(probabilities, (PART_MAP_SIDE, PART_MAP_SIDE)))
    return np.stack(maps)


def lighten_hair(crop: np.ndarray, part_map: np.ndarray) -> np.ndarray:
    """Makes the hair blond or red. Few of FairFace's children have such hair, so it would pass for a hat."""
    mask = cv2.resize(np.clip(2 * part_map[..., 0] - 0.6, 0, 1), crop.shape[:2])[..., None]
    lightness = np.float32(crop.mean(2, keepdims=True)) + 12
    relative_lightness = lightness * mask.sum() / ((lightness * mask).sum() + 1)
    color = np.float32(random.choice(LIGHT_HAIR_COLORS)) * random.uniform(0.75, 1.05)
    return np.uint8(np.clip(crop + (color * relative_lightness**0.45 - crop) * mask, 0, 255))


def augment_layers(layers: list[np.ndarray]) -> list[np.ndarray]:
    """Warps and mirrors square `layers` alike. The first is a photo, which is also blurred and exposed."""
    angle, scale, shift = random.gauss(0, 7), random.uniform(0.88, 1.22), np.random.uniform(-0.05, 0.05, 2)
    direction = random.choice((1, -1))
    warped = []
    for layer in layers:
        side = len(layer)
        matrix = cv2.getRotationMatrix2D(((side - 1) / 2,) * 2, angle, scale)
        matrix[:, 2] += shift * side
        warped.append(cv2.warpAffine(layer, matrix, (side, side))[:, ::direction])
    photo = np.float32(warped[0]) / 255
    if random.random() < 0.35:
        photo = cv2.GaussianBlur(photo, (0, 0), random.uniform(0.4, 1.3))
    return [vary_exposure(photo), *warped[1:]]
