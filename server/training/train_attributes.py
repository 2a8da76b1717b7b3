"""Trains face_attributes.onnx: the MediaPipe face mesh encoder with a classifier.

Input: a 128 px RGB crop in 0..1, from the top of the forehead to just below the chin.
Output: a logit for each of `ATTRIBUTE_NAMES`.
"""

import argparse
import csv
import random
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import nn
from torch.nn import functional

from encoder import Encoder, build_block
from part_augmentation import vary_exposure
from part_labels import read_rgb
from paths import LABELS_DIRECTORY, MODELS_DIRECTORY
from training_loop import configure_training, export_network, stack_images, train_network

CROP_SIDE = 128
LABELLED_NAMES = ("glasses", "beard", "mustache", "hat", "cap", "beanie", "headscarf", "cropped")
ATTRIBUTE_NAMES = (*LABELLED_NAMES, "feminine", "under_3", "under_10", "under_20", "under_50")
AGE_LIMITS = (3, 10, 20, 50)
LABELLED_BATCH_SIZE = 10
UNLABELLED_BATCH_SIZE = 22
HEAD_LEARNING_RATE = 2e-3
VALIDATION_INTERVAL = 8
UNLABELLED_VALIDATION_COUNT = 1000
CHILD_REPEAT_COUNT = 2
# The lowest age of the FairFace groups that do not start with it. Spreadsheet exports turn two groups into dates.
LOWEST_AGES = {"03-Sep": 3, "Oct-19": 10, "more than 70": 70}


@dataclass(frozen=True)
class Example:
    path: Path
    targets: tuple[float, ...]
    """One value for each of `ATTRIBUTE_NAMES`, NaN where unknown."""


class AttributeNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder(MODELS_DIRECTORY / "face_landmark.onnx", ["n52"], last_frozen_name="n10")
        self.head = nn.Sequential(
            nn.BatchNorm2d(128),
            build_block(128, 96),
            build_block(96, 96),
            nn.MaxPool2d(2),
            build_block(96, 128),
            nn.AvgPool2d(2),
            nn.Flatten(),
            nn.Dropout(0.2),
            nn.Linear(128 * 2 * 2, len(ATTRIBUTE_NAMES)),
        )

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        return self.head(self.encoder(images)[0])


def load_examples(directory: Path) -> tuple[list[Example], list[Example]]:
    """Returns the faces that we labelled, and the others, whose targets follow from FairFace's own labels."""
    with (LABELS_DIRECTORY / "face_attributes.csv").open() as file:
        labels = {row["file"]: row for row in csv.DictReader(file)}
    labelled, unlabelled = [], []
    with (directory / "fairface_label_train.csv").open() as file:
        for row in csv.DictReader(file):
            path, feminine = directory / row["file"], float(row["gender"] == "Female")
            age = LOWEST_AGES.get(row["age"]) or int(row["age"].split("-")[0])
            known = (feminine, *(float(age < limit) for limit in AGE_LIMITS))
            if row["file"] in labels:
                values = [float(labels[row["file"]][name] or "nan") for name in LABELLED_NAMES]
                labelled.append(Example(path, (*values, *known)))
            elif path.exists():
                is_child = age < 10
                facial_hair = 0.0 if is_child or feminine else np.nan
                values = [facial_hair if name in ("beard", "mustache") else np.nan for name in LABELLED_NAMES]
                example = Example(path, (*values, *known))
                unlabelled += [example] * (CHILD_REPEAT_COUNT if is_child else 1)
    return labelled, unlabelled


def load_crop(path: Path) -> np.ndarray:
    return np.float32(cv2.resize(read_rgb(path), (CROP_SIDE, CROP_SIDE), interpolation=cv2.INTER_AREA)) / 255


def augment_crop(crop: np.ndarray) -> np.ndarray:
    matrix = cv2.getRotationMatrix2D((CROP_SIDE / 2,) * 2, random.gauss(0, 6), random.uniform(0.85, 1.15))
    matrix[:, 2] += np.random.uniform(-7, 7, 2)
    crop = cv2.warpAffine(crop, matrix, (CROP_SIDE, CROP_SIDE), borderMode=cv2.BORDER_REPLICATE)
    if random.random() < 0.4:
        crop = cv2.GaussianBlur(crop, (0, 0), random.uniform(0.5, 1.6))
    return vary_exposure(crop[:, :: random.choice((1, -1))])


def compute_loss(network: AttributeNetwork, examples: list[Example]) -> torch.Tensor:
    logits = network(stack_images([augment_crop(load_crop(example.path)) for example in examples]))
    targets = torch.tensor([example.targets for example in examples])
    return functional.binary_cross_entropy_with_logits(logits, targets.nan_to_num(), 1 - targets.isnan().float())


@torch.no_grad()
def report_errors(network: AttributeNetwork, examples: list[Example]) -> None:
    is_predicted = torch.cat([network.eval()(stack_images([load_crop(example.path)])) for example in examples]) > 0
    targets = torch.tensor([example.targets for example in examples])
    for index, name in enumerate(ATTRIBUTE_NAMES):
        positives, negatives = (is_predicted[targets[:, index] == value, index] for value in (1, 0))
        print(f"{name}: found {positives.sum()} of {len(positives)}, false {negatives.sum()} of {len(negatives)}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cpu-seconds", type=float, default=2400)
    arguments = parser.parse_args()
    configure_training()
    labelled, unlabelled = load_examples(arguments.data_directory / "fairface")
    validation = list(dict.fromkeys(labelled[::VALIDATION_INTERVAL] + unlabelled[:UNLABELLED_VALIDATION_COUNT]))
    validation_paths = {example.path for example in validation}
    labelled, unlabelled = (
        [example for example in examples if example.path not in validation_paths] for examples in (labelled, unlabelled)
    )
    network = AttributeNetwork().to(memory_format=torch.channels_last)
    train_network(
        network,
        [
            {"params": list(network.head.parameters()), "lr": HEAD_LEARNING_RATE},
            *network.encoder.list_parameter_groups(),
        ],
        lambda: compute_loss(
            network,
            random.sample(labelled, LABELLED_BATCH_SIZE) + random.sample(unlabelled, UNLABELLED_BATCH_SIZE),
        ),
        arguments.cpu_seconds,
        arguments.data_directory / "face_attributes.pt",
    )
    export_network(network, CROP_SIDE, MODELS_DIRECTORY / "face_attributes.onnx")
    report_errors(network, validation)


if __name__ == "__main__":
    main()
