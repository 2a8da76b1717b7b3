"""Trains layout.onnx, which labels a scene's surfaces, finds toys and their heads, and tells a vehicle's view."""

import argparse
from collections import defaultdict
from collections.abc import Callable, Iterator
from pathlib import Path

import numpy as np
import onnxruntime
import torch
from torch import nn
from torch.nn import functional

from classifier_samples import list_training_photos
from layout_network import (
    BEAR,
    HEAD,
    HEAD_SIZE,
    MASK,
    POOLED_FEATURE_COUNT,
    SURFACES,
    TOY_CHANNEL_COUNT,
    VEHICLE_CLASSES,
    VEHICLE_OUTPUT_SIZES,
    Decoder,
    LayoutNetwork,
    Trunk,
)
from layout_samples import (
    OBJECT_SIDE,
    UNKNOWN_LABEL,
    Sample,
    generate_scene_samples,
    generate_toy_samples,
    generate_vehicle_samples,
)
from onnx_builder import INPUT_NAME
from paths import MODELS_DIRECTORY
from train_classifier import is_held_out
from training_loop import configure_training, export_network, train_network

FEATURE_NAMES = ("fine", "middle", "coarse", "pooled")
BATCH_SIZE = 24
LEARNING_RATE = 4e-3
SURFACE_CPU_SECONDS = 45
TOY_CPU_SECONDS = 130
# Indexed like `SURFACES`. Rare surfaces count more.
SURFACE_WEIGHTS = torch.tensor([0.6, 2.2, 1, 1, 1.3, 1, 1, 1.5, 2, 0.6])
# Indexed by toy channel.
TOY_LOSS_WEIGHTS = torch.tensor([1, 5, 3, 1.2])
EXTENT_LOSS_WEIGHT = 0.25
VEHICLE_WEIGHT_DECAY = 0.06
# Added to each standard deviation, so that nearly constant features are not amplified.
DEVIATION_FLOOR = 0.02

Cache = dict[str, np.ndarray]
LossFunction = Callable[[torch.Tensor, Cache], torch.Tensor]


def load_cache(path: Path, trunk_path: Path, samples: Iterator[Sample]) -> Cache:
    """Returns the labels and the trunk's features of `samples`, from `path` when it exists."""
    if not path.exists():
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        session = onnxruntime.InferenceSession(trunk_path, options)
        columns = defaultdict(list)
        for sample in samples:
            outputs = session.run(None, {INPUT_NAME: sample.pop("image")[None]})
            features = {name: output[0].astype(np.float16) for name, output in zip(FEATURE_NAMES, outputs, strict=True)}
            for name, value in (sample | features).items():
                columns[name].append(value)
        np.savez(path, **columns)
    return dict(np.load(path))


def split_indices(cache: Cache) -> tuple[np.ndarray, np.ndarray]:
    """Returns the indices of the training samples and of the held-out ones."""
    is_test = np.array([is_held_out(name) for name in cache["source"]])
    return np.flatnonzero(~is_test), np.flatnonzero(is_test)


def run_decoder(decoder: Decoder, cache: Cache, indices: np.ndarray) -> torch.Tensor:
    maps = [torch.from_numpy(cache[name][indices]) for name in FEATURE_NAMES[:3]]
    return decoder([values.to(torch.float32, memory_format=torch.channels_last) for values in maps])


def compute_surface_loss(logits: torch.Tensor, labels: Cache) -> torch.Tensor:
    targets = torch.from_numpy(labels["target"])
    return functional.cross_entropy(logits, targets, SURFACE_WEIGHTS, ignore_index=UNKNOWN_LABEL, label_smoothing=0.05)


def compute_toy_loss(logits: torch.Tensor, labels: Cache) -> torch.Tensor:
    """Besides the targets of its cells, an object has a pixel in every row and column of its box."""
    target, weight, box = (torch.from_numpy(labels[name]) for name in ("target", "weight", "box"))
    losses = functional.binary_cross_entropy_with_logits(logits, target.clamp(0, 1), reduction="none")
    losses[:, HEAD_SIZE] = (logits[:, HEAD_SIZE] - target[:, HEAD_SIZE]).abs()
    loss = (losses * weight).mean((0, 2, 3)) @ TOY_LOSS_WEIGHTS
    boxed_logits = logits[:, MASK].masked_fill(~box, -20)
    for axis in (1, 2):
        loss = loss + EXTENT_LOSS_WEIGHT * functional.softplus(-boxed_logits.amax(axis))[box.any(axis)].mean()
    return loss


def train_decoder(cache: Cache, decoder: Decoder, compute_loss: LossFunction, seconds: float, checkpoint: Path) -> None:
    """Loads `checkpoint` into `decoder` when it exists, and trains it otherwise."""
    training_indices, _ = split_indices(cache)

    def compute_batch_loss() -> torch.Tensor:
        indices = np.random.choice(training_indices, BATCH_SIZE)
        labels = {name: values[indices] for name, values in cache.items() if name not in FEATURE_NAMES}
        return compute_loss(run_decoder(decoder, cache, indices), labels)

    if checkpoint.exists():
        decoder.load_state_dict(torch.load(checkpoint))
    else:
        decoder.to(memory_format=torch.channels_last)
        groups = [{"params": decoder.parameters(), "lr": LEARNING_RATE}]
        train_network(decoder, groups, compute_batch_loss, seconds, checkpoint)
    decoder.eval().requires_grad_(False)


def fit_vehicle_layer(cache: Cache) -> nn.Linear:
    """Fits a logistic regression for each group of `VEHICLE_CLASSES`, and folds the standardization into it."""
    indices, _ = split_indices(cache)
    features, targets = torch.from_numpy(cache["pooled"][indices]).float(), torch.from_numpy(cache["target"][indices])
    mean, scale = features.mean(0), 1 / (features.std(0) + DEVIATION_FLOOR)
    standardized = (features - mean) * scale
    layer = nn.Linear(POOLED_FEATURE_COUNT, sum(VEHICLE_OUTPUT_SIZES))
    nn.init.zeros_(layer.weight)
    optimizer = torch.optim.LBFGS(layer.parameters(), max_iter=60, line_search_fn="strong_wolfe")

    def compute_loss() -> torch.Tensor:
        optimizer.zero_grad()
        loss = VEHICLE_WEIGHT_DECAY * layer.weight.square().sum()
        for logits, labels in zip(layer(standardized).split(VEHICLE_OUTPUT_SIZES, 1), targets.T, strict=True):
            loss = loss + functional.cross_entropy(logits, labels, torch.bincount(labels) ** -0.5)
        loss.backward()
        return loss

    optimizer.step(compute_loss)
    layer.requires_grad_(False)
    layer.weight *= scale
    layer.bias -= layer.weight @ mean
    return layer


def print_results(network: LayoutNetwork, scenes: Cache, toys: Cache, vehicles: Cache) -> None:
    _, indices = split_indices(scenes)
    labels, expected = run_decoder(network.surfaces, scenes, indices).argmax(1).numpy(), scenes["target"][indices]
    for index, name in enumerate(SURFACES):
        print(f"{name}: {(labels[expected == index] == index).mean():.0%} of {(expected == index).sum()} cells")
    _, indices = split_indices(toys)
    is_set, is_expected = run_decoder(network.toys, toys, indices).numpy() > 0, toys["target"][indices] > 0.5
    for name, channel in {"mask": MASK, "head": HEAD, "bear": BEAR}.items():
        found, expected = (values[:, channel][toys["weight"][indices, channel] > 0] for values in (is_set, is_expected))
        print(f"{name}: intersection over union {(found & expected).sum() / (found | expected).sum():.2f}")
    _, indices = split_indices(vehicles)
    outputs = network.vehicles(torch.from_numpy(vehicles["pooled"][indices]).float()).split(VEHICLE_OUTPUT_SIZES, 1)
    for name, logits, expected in zip(VEHICLE_CLASSES, outputs, vehicles["target"][indices].T, strict=True):
        print(f"{name}: {(logits.argmax(1).numpy() == expected).mean():.0%} of {len(indices)} crops")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cache-directory", type=Path, default=Path(), help="features and checkpoints are reused")
    arguments = parser.parse_args()
    configure_training()
    directory, trunk = arguments.cache_directory, Trunk()
    export_network(trunk, OBJECT_SIDE, trunk_path := directory / "trunk.onnx")
    photos = {photo.path.stem: photo for photo in list_training_photos(arguments.data_directory)}
    vehicles = load_cache(directory / "vehicles.npz", trunk_path, generate_vehicle_samples(photos))
    scenes = load_cache(directory / "scenes.npz", trunk_path, generate_scene_samples(photos))
    toys = load_cache(directory / "toys.npz", trunk_path, generate_toy_samples(arguments.data_directory, photos))
    network = LayoutNetwork(trunk, Decoder(len(SURFACES)), Decoder(TOY_CHANNEL_COUNT), fit_vehicle_layer(vehicles))
    train_decoder(scenes, network.surfaces, compute_surface_loss, SURFACE_CPU_SECONDS, directory / "surfaces.pt")
    train_decoder(toys, network.toys, compute_toy_loss, TOY_CPU_SECONDS, directory / "toys.pt")
    export_network(network, OBJECT_SIDE, MODELS_DIRECTORY / "layout.onnx")
    print_results(network, scenes, toys, vehicles)


if __name__ == "__main__":
    main()
