"""Trains head_attributes.onnx: age, haircut, headwear and more, from one crop of a head and its shoulders.

Input: RGB in 0..1, aligned like FairFace's photos with padding 1.25, then the probability of each part besides the
background, from person_parts.onnx. Output: the logits of each attribute in `CLASS_NAMES`.

Few whole heads are labelled, so the network also learns from edited heads, and from the many photos of a face alone.
"""

import argparse
import random
import zlib
from collections import Counter
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional

from encoder import build_block
from head_samples import (
    CLASS_NAMES,
    FACE_SIDE,
    HEAD_SIDE,
    PART_MAP_SIDE,
    Sample,
    augment_layers,
    lighten_hair,
    load_crop,
    load_faces,
    load_heads,
    predict_part_maps,
)
from head_synthesis import Head, synthesize_heads
from objectron import load_backbone
from part_labels import CLASS_COUNT
from paths import MODELS_DIRECTORY
from training_loop import configure_training, export_network, stack_images, train_network

# The TFLite tensor of the backbone's last block at stride 16, and its channels.
FEATURE_INDEX = 194
FEATURE_COUNT = 96
FROZEN_LAYER_COUNT = 11
PART_COUNT = CLASS_COUNT - 1
CLASS_COUNTS = [len(names) for names in CLASS_NAMES.values()]
# The rows and columns of a head's features that show what a photo of the face alone does.
FACE_CELLS = slice(3, 7)
CLASSIFIER_LEARNING_RATE = 2e-3
HEAD_BATCH_SIZE = 24
SYNTHETIC_BATCH_SIZE = 10
FACE_BATCH_SIZE = 16
SYNTHETIC_HEAD_COUNT = 9000
LABEL_SMOOTHING = 0.02
# How much more often a photo is drawn when it shows a child.
CHILD_WEIGHT = 4
LIGHT_HAIR_SHARE = 0.25
VALIDATION_INTERVAL = 12


def build_dense_layers(input_count: int, output_count: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Flatten(), nn.Dropout(0.25), nn.Linear(input_count, output_count), nn.BatchNorm1d(output_count), nn.ReLU()
    )


class AttributeNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = load_backbone([FEATURE_INDEX], FROZEN_LAYER_COUNT)
        self.layers = nn.ModuleDict(
            {
                "parts": nn.Sequential(build_block(PART_COUNT, 12), nn.PixelUnshuffle(4), build_block(192, 48, 1)),
                "head": nn.Sequential(
                    build_block(FEATURE_COUNT + 48, 96),
                    nn.MaxPool2d(2),
                    build_block(96, 96),
                    build_dense_layers(96 * 5 * 5, 256),
                ),
                "face": nn.Sequential(build_block(FEATURE_COUNT, 96, 1), build_dense_layers(96 * 4 * 4, 128)),
                "head_logits": nn.Sequential(nn.Dropout(0.15), nn.Linear(256 + 128, sum(CLASS_COUNTS))),
                "face_logits": nn.Linear(128, sum(CLASS_COUNTS)),
            }
        )

    def encode(self, photos: torch.Tensor) -> torch.Tensor:
        return self.encoder(photos * 2 - 1)[0]

    def classify_heads(self, features: torch.Tensor, face_codes: torch.Tensor, part_maps: torch.Tensor) -> torch.Tensor:
        head_codes = self.layers["head"](torch.cat([features, self.layers["parts"](part_maps)], 1))
        return self.layers["head_logits"](torch.cat([head_codes, face_codes], 1))

    def forward(self, inputs: torch.Tensor) -> tuple[torch.Tensor, ...]:
        features = self.encode(inputs[:, :3])
        face_codes = self.layers["face"](features[:, :, FACE_CELLS, FACE_CELLS])
        part_maps = functional.avg_pool2d(inputs[:, 3:], HEAD_SIDE // PART_MAP_SIDE)
        return self.classify_heads(features, face_codes, part_maps).split(CLASS_COUNTS, 1)

    def classify_batch(
        self, heads: torch.Tensor, part_maps: torch.Tensor, faces: torch.Tensor
    ) -> tuple[torch.Tensor, torch.Tensor]:
        """Returns the logits of `heads` and of `faces`. The face layers normalize both as one batch."""
        features = self.encode(heads)
        codes = self.layers["face"](torch.cat([features[:, :, FACE_CELLS, FACE_CELLS], self.encode(faces)]))
        head_codes, face_codes = codes.split([len(heads), len(faces)])
        return self.classify_heads(features, head_codes, part_maps), self.layers["face_logits"](face_codes)


def compute_loss(samples: list[Sample], logits: torch.Tensor) -> torch.Tensor:
    """Returns the negative log of the probability of the possible classes, summed over the attributes."""
    losses = []
    for attribute, columns in zip(CLASS_NAMES, logits.split(CLASS_COUNTS, 1), strict=True):
        is_possible = torch.tensor([sample.list_possible_classes(attribute) for sample in samples])
        log_probabilities = columns.log_softmax(1)
        likelihood = log_probabilities.masked_fill(~is_possible, -torch.inf).logsumexp(1)
        smoothing = LABEL_SMOOTHING * log_probabilities.mean(1) * ~is_possible.all(1)
        losses.append(-(likelihood + smoothing).mean())
    return torch.stack(losses).sum()


def is_held_out(sample: Sample) -> bool:
    return zlib.crc32(sample.path.name.encode()) % VALIDATION_INTERVAL == 0


def weigh_age(sample: Sample) -> int:
    return CHILD_WEIGHT if sample.labels["age"] in ("baby", "child") else 1


def weigh_heads(heads: list[Sample]) -> list[float]:
    """Favors children, and heads with a rare label. Held-out heads get no weight."""
    keys = [[(name, head.labels[name].split("|")[0]) for name in ("haircut", "texture", "headwear")] for head in heads]
    counts = Counter(key for head_keys in keys for key in head_keys)
    return [
        0 if is_held_out(head) else (weigh_age(head) / min(counts[key] for key in head_keys)) ** 0.5
        for head, head_keys in zip(heads, keys, strict=True)
    ]


def build_synthetic_heads(heads: list[Head]) -> list[Head]:
    weights = [0 if is_held_out(head.sample) else weigh_age(head.sample) for head in heads]
    samples, crops = zip(*synthesize_heads(heads, weights, SYNTHETIC_HEAD_COUNT), strict=True)
    return list(map(Head, samples, crops, predict_part_maps(crops)))


def augment_head(head: Head, light_hair_share: float) -> list[np.ndarray]:
    crop = lighten_hair(head.crop, head.part_map) if random.random() < light_hair_share else head.crop
    return augment_layers([crop, head.part_map])


@torch.no_grad()
def predict_logits(network: AttributeNetwork, head: Head) -> torch.Tensor:
    enlarged = head.part_map.repeat(HEAD_SIDE // PART_MAP_SIDE, 0).repeat(HEAD_SIDE // PART_MAP_SIDE, 1)
    return torch.cat(network.eval()(stack_images([np.dstack([head.crop / 255, enlarged])])), 1)


def report_errors(samples: list[Sample], logits: torch.Tensor) -> None:
    """Prints, for each class, how many samples with only that label get it, and how many others get it wrongly."""
    for (attribute, names), columns in zip(CLASS_NAMES.items(), logits.split(CLASS_COUNTS, 1), strict=True):
        predictions = columns.argmax(1).numpy()
        is_possible = np.array([sample.list_possible_classes(attribute) for sample in samples])
        is_correct, is_known = is_possible[np.arange(len(samples)), predictions], ~is_possible.all(1)
        print(f"{attribute}: {is_correct[is_known].sum()} of {is_known.sum()}")
        for class_index, name in enumerate(names):
            is_certain = is_possible[:, class_index] & (is_possible.sum(1) == 1)
            false_count = (~is_correct & (predictions == class_index)).sum()
            print(f"  {name}: found {is_correct[is_certain].sum()} of {is_certain.sum()}, false {false_count}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cpu-seconds", type=float, default=7200)
    arguments = parser.parse_args()
    configure_training()
    directory = arguments.data_directory
    faces = [face for face in load_faces(directory) for _ in range(weigh_age(face))]
    samples = load_heads(directory)
    crops = [load_crop(sample, HEAD_SIDE) for sample in samples]
    heads = list(map(Head, samples, crops, predict_part_maps(crops)))
    synthetic_heads = build_synthetic_heads(heads)
    weights = weigh_heads(samples)
    network = AttributeNetwork().to(memory_format=torch.channels_last)

    def compute_batch_loss() -> torch.Tensor:
        real = random.choices(heads, weights, k=HEAD_BATCH_SIZE)
        synthetic = random.sample(synthetic_heads, SYNTHETIC_BATCH_SIZE)
        # Painted strands are missing from a part map, so their hair was lightened before they were painted.
        layers = [augment_head(head, LIGHT_HAIR_SHARE) for head in real] + [augment_head(head, 0) for head in synthetic]
        photos, maps = zip(*layers, strict=True)
        face_batch = random.sample(faces, FACE_BATCH_SIZE)
        face_photos = [augment_layers([load_crop(face, FACE_SIDE)])[0] for face in face_batch]
        head_logits, face_logits = network.classify_batch(*map(stack_images, (photos, maps, face_photos)))
        head_loss = compute_loss([head.sample for head in real + synthetic], head_logits)
        return head_loss + compute_loss(face_batch, face_logits)

    classifier_group = {"params": list(network.layers.parameters()), "lr": CLASSIFIER_LEARNING_RATE}
    parameter_groups = [classifier_group, *network.encoder.list_parameter_groups()]
    train_network(network, parameter_groups, compute_batch_loss, arguments.cpu_seconds, directory / "attributes.pt")
    export_network(network, HEAD_SIDE, MODELS_DIRECTORY / "head_attributes.onnx", channel_count=3 + PART_COUNT)
    held_out = [head for head in heads if is_held_out(head.sample)]
    report_errors([head.sample for head in held_out], torch.cat([predict_logits(network, head) for head in held_out]))


if __name__ == "__main__":
    main()
