"""Trains classifier.onnx: it tunes the last blocks of the Objectron backbone, and then fits a linear layer."""

import argparse
import zlib
from pathlib import Path

import numpy as np
import onnxruntime
import torch
from torch import nn
from torch.nn import functional

from classifier_classes import KINDS, TRAITS
from classifier_samples import SIDE, generate_samples
from encoder import Encoder
from objectron import Trunk, load_backbone
from onnx_builder import INPUT_NAME
from paths import MODELS_DIRECTORY
from training_loop import configure_training, export_network, train_network

# The TFLite tensors of the output of block 12, and of the expansions of blocks 13 and 16.
TRUNK_INDEX = 194
FEATURE_INDICES = (195, 210)
FEATURE_COUNT = 576 + 2 * 960
OUTPUT_SIZES = [len(KINDS), len(TRAITS)]
TRAIT_LOSS_WEIGHT = 0.7
# A trait that is present counts this many times more, because most are rare.
PRESENT_TRAIT_WEIGHT = 2.0
UNKNOWN_LABEL = -1
HELD_OUT_DIVISOR = 12
BATCH_SIZE = 64
HEAD_LEARNING_RATE = 1.2e-3
# The logistic regression of the final layer. A kind weighs its sample count to the power of minus the exponent.
KIND_BALANCE_EXPONENT = 0.7
FINAL_TRAIT_LOSS_WEIGHT = 8e-5
WEIGHT_DECAY = 0.01
# Added to each standard deviation, so that nearly constant features are not amplified.
DEVIATION_FLOOR = 0.03
# L-BFGS converges sooner when the standardized features are this small.
FEATURE_SCALE = 0.1
ITERATION_COUNT = 50


class Head(nn.Module):
    """Maps the trunk's features to the logits of the kinds and of the traits."""

    def __init__(self, trunk_output_name: str) -> None:
        super().__init__()
        self.blocks: Encoder = load_backbone(FEATURE_INDICES, frozen_layer_count=1)
        self.blocks.drop_layers_through(trunk_output_name)
        self.normalization = nn.Sequential(nn.BatchNorm1d(FEATURE_COUNT, eps=1e-3, affine=False), nn.Dropout(0.4))
        self.layers = nn.ModuleList(nn.Linear(FEATURE_COUNT, size) for size in OUTPUT_SIZES)
        for layer in self.layers:
            nn.init.zeros_(layer.weight)
        nn.init.constant_(self.layers[-1].bias, -2)

    def pool_features(self, features: torch.Tensor) -> torch.Tensor:
        fine, coarse = self.blocks(features)
        # A collar or a tongue covers one cell, which only the maximum keeps.
        return torch.cat([fine.mean((2, 3)), coarse.mean((2, 3)), coarse.amax((2, 3))], 1)

    def forward(self, features: torch.Tensor) -> tuple[torch.Tensor, ...]:
        pooled = self.normalization(self.pool_features(features))
        return tuple(layer(pooled) for layer in self.layers)


class Classifier(nn.Module):
    """The exported network, in which `final_layer` replaces the layers that the head was tuned with."""

    def __init__(self, trunk: Trunk, head: Head, final_layer: nn.Linear) -> None:
        super().__init__()
        self.trunk, self.head, self.final_layer = trunk, head, final_layer

    def forward(self, images: torch.Tensor) -> tuple[torch.Tensor, ...]:
        return self.final_layer(self.head.pool_features(self.trunk(images)).sqrt()).split(OUTPUT_SIZES, 1)


def extract_features(trunk: Trunk, data_directory: Path, cache_path: Path) -> None:
    """Writes the features and labels of every sample to `cache_path`. ONNX Runtime is twice as fast as PyTorch."""
    export_network(trunk, SIDE, model_path := cache_path.with_suffix(".onnx"))
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(model_path, options)
    columns = {name: [] for name in ("features", "source", "traits", "kind")}
    for sample in generate_samples(data_directory):
        features = session.run(None, {INPUT_NAME: sample.image[None]})[0][0]
        columns["features"].append(features.transpose(1, 2, 0).astype(np.float16))
        columns["source"].append(sample.source)
        columns["traits"].append([int(sample.traits.get(name, UNKNOWN_LABEL)) for name in TRAITS])
        columns["kind"].append(KINDS.index(sample.kind))
    np.savez(cache_path, **columns)


def load_batch(cache: dict[str, np.ndarray], indices: np.ndarray) -> torch.Tensor:
    return torch.from_numpy(cache["features"][indices]).float().permute(0, 3, 1, 2)


def augment_features(features: torch.Tensor) -> torch.Tensor:
    """Crops a row and a column at random, and drops a few cells. The cache has only a few crops of each photo."""
    top, left = np.random.randint(0, 2, 2)
    side = features.shape[2] - 2
    features = features[:, :, top * 2 :, left * 2 :][:, :, :side, :side] if np.random.rand() < 0.5 else features
    return features * (torch.rand_like(features[:, :1]) > 0.08)


def is_held_out(source: str) -> bool:
    return zlib.crc32(source.encode()) % HELD_OUT_DIVISOR == 0


def compute_trait_loss(logits: torch.Tensor, labels: np.ndarray) -> torch.Tensor:
    """Returns the sum of the losses of the known `labels`."""
    targets, present_weight = torch.from_numpy(labels).float(), torch.tensor(PRESENT_TRAIT_WEIGHT)
    losses = functional.binary_cross_entropy_with_logits(logits, targets, reduction="none", pos_weight=present_weight)
    return (losses * (targets != UNKNOWN_LABEL)).sum()


def compute_batch_loss(head: Head, cache: dict[str, np.ndarray], indices: np.ndarray) -> torch.Tensor:
    kind_logits, trait_logits = head(augment_features(load_batch(cache, indices)))
    kind_loss = functional.cross_entropy(kind_logits, torch.from_numpy(cache["kind"][indices]), label_smoothing=0.05)
    return kind_loss + TRAIT_LOSS_WEIGHT * compute_trait_loss(trait_logits, cache["traits"][indices]) / len(indices)


def print_trait_accuracy(names: list[str], logits: np.ndarray, labels: np.ndarray) -> None:
    for name, is_found, trait_labels in zip(names, logits.T > 0, labels.T, strict=True):
        present, absent = is_found[trait_labels == 1], is_found[trait_labels == 0]
        print(f"{name}: found {present.sum()} of {len(present)}, false {absent.sum()} of {len(absent)}")


@torch.no_grad()
def pool_all_features(head: Head, cache: dict[str, np.ndarray]) -> torch.Tensor:
    indices = np.arange(len(cache["source"]))
    batches = np.array_split(indices, len(indices) // BATCH_SIZE)
    return torch.cat([head.pool_features(load_batch(cache, batch)) for batch in batches]).sqrt()


def fit_final_layer(features: torch.Tensor, cache: dict[str, np.ndarray], indices: np.ndarray) -> nn.Linear:
    """Fits a logistic regression in which rare kinds count more, and folds the standardization into it."""
    mean, scale = features.mean(0), FEATURE_SCALE / (features.std(0) + DEVIATION_FLOOR)
    standardized = (features[indices] - mean) * scale
    kinds = torch.from_numpy(cache["kind"][indices])
    kind_weights = torch.bincount(kinds) ** -KIND_BALANCE_EXPONENT
    layer = nn.Linear(FEATURE_COUNT, sum(OUTPUT_SIZES))
    nn.init.zeros_(layer.weight)
    optimizer = torch.optim.LBFGS(layer.parameters(), max_iter=ITERATION_COUNT, line_search_fn="strong_wolfe")

    def compute_loss() -> torch.Tensor:
        optimizer.zero_grad()
        kind_logits, trait_logits = layer(standardized).split(OUTPUT_SIZES, 1)
        loss = WEIGHT_DECAY * (layer.weight * FEATURE_SCALE).square().sum()
        loss = loss + FINAL_TRAIT_LOSS_WEIGHT * compute_trait_loss(trait_logits, cache["traits"][indices])
        loss = loss + functional.cross_entropy(kind_logits, kinds, kind_weights)
        loss.backward()
        return loss

    optimizer.step(compute_loss)
    layer.requires_grad_(False)
    layer.weight *= scale
    layer.bias -= layer.weight @ mean
    return layer


def print_accuracy(all_logits: torch.Tensor, cache: dict[str, np.ndarray], indices: np.ndarray) -> None:
    kind_logits, trait_logits = (logits.numpy() for logits in all_logits[indices].split(OUTPUT_SIZES, 1))
    print(f"kind: {(kind_logits.argmax(1) == cache['kind'][indices]).mean():.1%} of {len(indices)} crops")
    print_trait_accuracy(TRAITS, trait_logits, cache["traits"][indices])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cache", type=Path, default=Path("features.npz"), help="reused when it exists")
    parser.add_argument("--checkpoint", type=Path, default=Path("classifier.pt"), help="resumed when it exists")
    parser.add_argument("--cpu-seconds", type=float, default=880)
    arguments = parser.parse_args()
    configure_training()
    trunk = Trunk(TRUNK_INDEX)
    if not arguments.cache.exists():
        extract_features(trunk, arguments.data_directory, arguments.cache)
    cache = dict(np.load(arguments.cache))
    is_test = np.array([is_held_out(name) for name in cache["source"]])
    training_indices = np.flatnonzero(~is_test)

    head = Head(trunk.encoder.output_names[0]).to(memory_format=torch.channels_last)
    if arguments.checkpoint.exists():
        head.load_state_dict(torch.load(arguments.checkpoint))
    parameter_groups = [
        {"params": head.layers.parameters(), "lr": HEAD_LEARNING_RATE},
        *head.blocks.list_parameter_groups(),
    ]
    train_network(
        head,
        parameter_groups,
        lambda: compute_batch_loss(head, cache, np.random.choice(training_indices, BATCH_SIZE)),
        arguments.cpu_seconds,
        arguments.checkpoint,
    )
    features = pool_all_features(head.eval(), cache)
    final_layer = fit_final_layer(features, cache, training_indices)
    print_accuracy(final_layer(features), cache, np.flatnonzero(is_test))
    export_network(Classifier(trunk, head, final_layer), SIDE, MODELS_DIRECTORY / "classifier.onnx")


if __name__ == "__main__":
    main()
