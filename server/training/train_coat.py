"""Trains coat.onnx, which names markings by their colors. The classifier's backbone learned to ignore those."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import nn
from torch.nn import functional

from classifier_classes import COLOR_TRAITS
from coat_samples import SIDE, generate_coat_samples
from encoder import build_block
from paths import MODELS_DIRECTORY
from train_classifier import UNKNOWN_LABEL, compute_trait_loss, is_held_out, print_trait_accuracy
from training_loop import configure_training, export_network, train_network

PLANE_COUNT = 8
WIDTHS = (16, 32, 48)
HIDDEN_COUNT = 96
BATCH_SIZE = 48
LEARNING_RATE = 3e-3


def build_tower(input_count: int) -> nn.Sequential:
    """Maps planes of `SIDE` pixels to features at a stride of 8."""
    return nn.Sequential(
        nn.Conv2d(input_count, WIDTHS[0], 4, stride=2, padding=1, bias=False),
        nn.BatchNorm2d(WIDTHS[0]),
        nn.ReLU(),
        nn.AvgPool2d(2),
        build_block(WIDTHS[0], WIDTHS[1]),
        nn.MaxPool2d(2),
        build_block(WIDTHS[1], WIDTHS[2]),
    )


class CoatNetwork(nn.Module):
    """Maps the planes of `build_planes`, in 0-1, to a logit for each of `COLOR_TRAITS`."""

    def __init__(self) -> None:
        super().__init__()
        self.face_tower, self.body_tower = build_tower(3), build_tower(5)
        # The face is aligned, so its features keep their positions.
        self.face_layer = nn.Sequential(nn.Flatten(), nn.Dropout(0.3), nn.Linear(WIDTHS[2] * (SIDE // 8) ** 2, 48))
        self.output_layers = nn.Sequential(
            nn.Linear(48 + 2 * WIDTHS[2], HIDDEN_COUNT),
            nn.BatchNorm1d(HIDDEN_COUNT),
            nn.ReLU(),
            nn.Dropout(0.2),
            nn.Linear(HIDDEN_COUNT, len(COLOR_TRAITS)),
        )

    def forward(self, planes: torch.Tensor) -> torch.Tensor:
        face, body = self.face_layer(self.face_tower(planes[:, :3])), self.body_tower(planes[:, 3:])
        return self.output_layers(torch.cat([face.relu(), body.mean((2, 3)), body.amax((2, 3))], 1))


def augment_planes(planes: torch.Tensor) -> torch.Tensor:
    """Mirrors, turns and shifts each sample, and varies its exposure and white balance."""
    count = len(planes)
    matrices = torch.eye(2, 3) + torch.randn(count, 2, 3) * 0.05
    matrices[:, :, 0] *= torch.randn(count, 1).sign()
    grid = functional.affine_grid(matrices, planes.shape, align_corners=False)
    colors, masks = functional.grid_sample(planes, grid, align_corners=False).split(6, 1)
    gains = (torch.randn(count, 1, 1, 1) * 0.15 + torch.randn(count, 3, 1, 1) * 0.05).exp().repeat(1, 2, 1, 1)
    return torch.cat([(colors * gains).clamp(0, 1), masks], 1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cache", type=Path, default=Path("coats.npz"), help="reused when it exists")
    parser.add_argument("--checkpoint", type=Path, default=Path("coat.pt"))
    parser.add_argument("--cpu-seconds", type=float, default=150)
    arguments = parser.parse_args()
    configure_training()
    if not arguments.cache.exists():
        pets, planes = zip(*generate_coat_samples(arguments.data_directory), strict=True)
        labels = [[int(pet.traits.get(name, UNKNOWN_LABEL)) for name in COLOR_TRAITS] for pet in pets]
        np.savez(arguments.cache, planes=planes, labels=labels, source=[pet.source for pet in pets])
    cache = np.load(arguments.cache)
    planes, labels = torch.from_numpy(cache["planes"]) / 255, cache["labels"]
    is_test = np.array([is_held_out(name) for name in cache["source"]])
    training_indices = np.flatnonzero(~is_test)
    network = CoatNetwork()

    def compute_loss() -> torch.Tensor:
        indices = np.random.choice(training_indices, BATCH_SIZE)
        return compute_trait_loss(network(augment_planes(planes[indices])), labels[indices]) / BATCH_SIZE

    parameter_groups = [{"params": network.parameters(), "lr": LEARNING_RATE, "weight_decay": 3e-4}]
    train_network(network, parameter_groups, compute_loss, arguments.cpu_seconds, arguments.checkpoint)
    print_trait_accuracy(COLOR_TRAITS, network.eval()(planes[is_test]).detach().numpy(), labels[is_test])
    export_network(network, SIDE, MODELS_DIRECTORY / "coat.onnx", PLANE_COUNT)


if __name__ == "__main__":
    main()
