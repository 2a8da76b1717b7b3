"""Trains pet_traits.onnx, which names the breed, posture and visible traits of a pet from its head or its body."""

import argparse
import tempfile
from pathlib import Path

import numpy as np
import onnxruntime
import torch
from torch import nn
from torch.nn import functional

from muon import Muon
from objectron import Trunk, load_backbone
from onnx_builder import INPUT_NAME
from paths import MODELS_DIRECTORY
from train_classifier import FEATURE_COUNT, FEATURE_INDICES, compute_trait_loss, is_held_out, print_trait_accuracy
from training_loop import configure_training, export_network, train_network
from trait_labels import BODY_TRAITS, CLASS_NAMES, TRAITS, UNKNOWN_LABEL, build_targets
from trait_samples import sample_input, write_crops

# The TFLite tensor of the output of block 6. The blocks up to it are frozen.
TRUNK_INDEX = 171
OUTPUT_SIZES = [len(names) for names in [*CLASS_NAMES.values(), TRAITS]]
LOSS_WEIGHTS = {"breed": 0.8, "posture": 1.5, "fur": 0.5, "ears": 0.6, "traits": 0.7}
# In standard deviations. Without a limit, a feature that is nearly always zero overrules all others when it is not.
MAXIMUM_DEVIATION = 5
# Half of a batch are heads.
BATCH_SIZE = 48
# A pet is drawn this many times more often when it has a posture label, and again when it is not Oxford's.
LABELLED_WEIGHT = 2.2
HOUSEHOLD_WEIGHT = 1.5
ADAM_LEARNING_RATE = 2e-3
OUTPUT_LEARNING_RATE = 5e-4
# The pooled features are centered, so the bias alone must reach the log odds of a rare trait.
OUTPUT_BIAS_LEARNING_RATE = 3e-2


class Head(nn.Module):
    """Maps the trunk's features to the logits of each label in `CLASS_NAMES`, and then of the traits."""

    def __init__(self, trunk_output_name: str, example_features: torch.Tensor) -> None:
        super().__init__()
        self.blocks = load_backbone(FEATURE_INDICES, frozen_layer_count=1)
        self.blocks.drop_layers_through(trunk_output_name)
        self.blocks.insert_batch_normalization(example_features)
        self.normalization = nn.Sequential(
            nn.BatchNorm1d(FEATURE_COUNT, eps=1e-3, affine=False),
            nn.Hardtanh(-MAXIMUM_DEVIATION, MAXIMUM_DEVIATION),
            nn.Dropout(0.4),
        )
        self.output_layer = nn.Linear(FEATURE_COUNT, sum(OUTPUT_SIZES))
        nn.init.zeros_(self.output_layer.weight)

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, ...]:
        fine, coarse = self.blocks(features)
        pooled = torch.cat([fine.mean((2, 3)), coarse.mean((2, 3)), coarse.amax((2, 3))], 1)
        return self.output_layer(self.normalization(pooled)).split(OUTPUT_SIZES, 1)


class Pets:
    """The cached crops and their targets. ONNX Runtime runs the trunk, twice as fast as PyTorch does."""

    def __init__(self, cache_directory: Path, trunk: Trunk, side: int) -> None:
        paths = sorted(cache_directory.glob("*.npz"))
        self.names = [path.stem for path in paths]
        self.crops = [dict(np.load(path)) for path in paths]
        self.has_head = np.array([crops["head"].any() for crops in self.crops])
        self.targets = build_targets(self.names)
        self.side = side
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        with tempfile.TemporaryDirectory() as directory:
            export_network(trunk, side, path := Path(directory) / "trunk.onnx")
            self.session = onnxruntime.InferenceSession(path, options)

    def load_features(self, indices: np.ndarray, are_heads: np.ndarray, is_augmented: bool) -> torch.Tensor:
        images = (
            sample_input(self.crops[index]["head" if is_head else "body"], is_head, self.side, is_augmented)
            for index, is_head in zip(indices, are_heads, strict=True)
        )
        features = np.concatenate([self.session.run(None, {INPUT_NAME: image[None]})[0] for image in images])
        return torch.from_numpy(features).contiguous(memory_format=torch.channels_last)

    def compute_sampling_probabilities(self, indices: np.ndarray) -> np.ndarray:
        is_household = np.array(["_" not in self.names[index] for index in indices])
        is_labelled = self.targets["posture"][indices] != UNKNOWN_LABEL
        weights = LABELLED_WEIGHT**is_labelled * HOUSEHOLD_WEIGHT**is_household
        return weights / weights.sum()


def compute_batch_loss(head: Head, pets: Pets, indices: np.ndarray) -> torch.Tensor:
    are_heads = (np.arange(len(indices)) % 2 == 1) & pets.has_head[indices]
    targets = {name: values[indices] for name, values in pets.targets.items()}
    targets["posture"][are_heads] = UNKNOWN_LABEL
    targets["traits"][np.outer(are_heads, np.isin(TRAITS, BODY_TRAITS))] = UNKNOWN_LABEL
    *class_logits, trait_logits = head(pets.load_features(indices, are_heads, is_augmented=True))
    loss = LOSS_WEIGHTS["traits"] * compute_trait_loss(trait_logits, targets["traits"])
    for name, logits in zip(CLASS_NAMES, class_logits, strict=True):
        loss = loss + LOSS_WEIGHTS[name] * functional.cross_entropy(
            logits, torch.from_numpy(targets[name]), ignore_index=UNKNOWN_LABEL, reduction="sum", label_smoothing=0.05
        )
    return loss / len(indices)


@torch.no_grad()
def print_accuracy(head: Head, pets: Pets, indices: np.ndarray) -> None:
    """Averages the logits of the head and the body, except for what only the body shows."""
    bodies, heads = (
        head(pets.load_features(indices, are_heads, is_augmented=False))
        for are_heads in (np.zeros(len(indices), bool), pets.has_head[indices])
    )
    for name, body_logits, head_logits in zip(CLASS_NAMES, bodies, heads, strict=False):
        labels = pets.targets[name][indices]
        is_right = (body_logits + head_logits * (name != "posture")).argmax(1).numpy() == labels
        print(f"{name}: {is_right.sum()} of {(labels != UNKNOWN_LABEL).sum()}")
    trait_logits = bodies[-1].numpy() + heads[-1].numpy() * ~np.isin(TRAITS, BODY_TRAITS)
    print_trait_accuracy(TRAITS, trait_logits, pets.targets["traits"][indices])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cache", type=Path, default=Path("pet_crops"), help="reused when it exists")
    parser.add_argument("--checkpoint", type=Path, default=Path("pet_traits.pt"), help="resumed when it exists")
    parser.add_argument("--side", type=int, default=160)
    parser.add_argument("--learning-rate", type=float, default=0.005, help="Muon's")
    parser.add_argument("--cpu-seconds", type=float, default=1750)
    arguments = parser.parse_args()
    configure_training(seed=arguments.side)
    if not arguments.cache.exists():
        write_crops(arguments.data_directory, arguments.cache)
    trunk = Trunk(TRUNK_INDEX)
    pets = Pets(arguments.cache, trunk, arguments.side)
    is_test = np.array([is_held_out(name) for name in pets.names])
    training_indices = np.flatnonzero(~is_test)
    probabilities = pets.compute_sampling_probabilities(training_indices)

    def select_batch() -> np.ndarray:
        return np.random.choice(training_indices, BATCH_SIZE, p=probabilities)

    examples = pets.load_features(select_batch(), np.zeros(BATCH_SIZE, bool), is_augmented=True)
    head = Head(trunk.encoder.output_names[0], examples).to(memory_format=torch.channels_last)
    if arguments.checkpoint.exists():
        head.load_state_dict(torch.load(arguments.checkpoint))
    matrices = [weight for weight in head.blocks.parameters() if weight.shape[2:] == (1, 1)]
    parameter_groups = [
        {"params": [item for item in head.blocks.parameters() if item.shape[2:] != (1, 1)], "lr": ADAM_LEARNING_RATE},
        {"params": head.output_layer.weight, "lr": OUTPUT_LEARNING_RATE},
        {"params": head.output_layer.bias, "lr": OUTPUT_BIAS_LEARNING_RATE},
    ]
    train_network(
        head,
        parameter_groups,
        lambda: compute_batch_loss(head, pets, select_batch()),
        arguments.cpu_seconds,
        arguments.checkpoint,
        [Muon(matrices, arguments.learning_rate)],
    )
    print_accuracy(head.eval(), pets, np.flatnonzero(is_test))
    export_network(nn.Sequential(trunk, head), arguments.side, MODELS_DIRECTORY / "pet_traits.onnx")


if __name__ == "__main__":
    main()
