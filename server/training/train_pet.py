"""Trains pet.onnx (`body`) or pet_face.onnx (`face`). README.md lists the data and the commands."""

import argparse
import random
import time
from collections.abc import Callable
from functools import partial
from pathlib import Path

import cv2
import numpy as np
import torch
from torch.nn import functional

from paths import MODELS_DIRECTORY
from pet_datasets import CocoPhoto, PetPhoto, list_coco_photos, list_pet_photos
from pet_network import BASE_CHANNEL_COUNT, PetNetwork, export_network
from pet_samples import (
    Sample,
    build_body_sample,
    build_head_sample,
    build_human_face_sample,
    build_negative_sample,
)

FACE_SIZE = 128
BODY_SIZE = 192
# One loss weight for each output channel.
FACE_LOSS_WEIGHTS = [0.6, 0.2, 0.2, 12, 12, 1.5, 2, 2, 4]
BODY_LOSS_WEIGHTS = [2.5, 0.8, 0.8, 2, 2]
# The encoder drifts at the full rates that `Encoder` proposes.
ENCODER_RATE_FACTOR = 0.35
DECODER_LEARNING_RATE = 2e-4
PART_LEARNING_RATE = 4e-3
WARMUP_STEP_COUNT = 60
REPORT_INTERVAL = 200


def build_face_batch(pets: list[PetPhoto], scenes: list[CocoPhoto], portraits: list[Path]) -> list[Sample]:
    labelled = [photo for photo in pets if photo.head_parts]
    photos = random.choices(labelled, k=3) + random.choices(pets, k=2)
    negative = build_negative_sample(random.choice([scene for scene in scenes if not scene.has_pet]), FACE_SIZE)
    humans = [build_human_face_sample(path, FACE_SIZE) for path in random.choices(portraits, k=2)]
    return [negative, *humans, *(build_head_sample(photo, FACE_SIZE) for photo in photos)]


def build_body_batch(pets: list[PetPhoto], scenes: list[CocoPhoto]) -> list[Sample]:
    return [build_body_sample(photo, random.choice(scenes), BODY_SIZE) for photo in random.choices(pets, k=8)]


def compute_channel_losses(network: PetNetwork, samples: list[Sample]) -> torch.Tensor:
    images = torch.tensor(np.array([sample.image for sample in samples]))
    targets = torch.tensor(np.array([sample.target for sample in samples]))
    weights = torch.tensor(np.array([sample.weight for sample in samples]))
    outputs = network(images.contiguous(memory_format=torch.channels_last))
    losses = functional.binary_cross_entropy_with_logits(outputs, targets, reduction="none")
    return (losses * weights).mean((0, 2, 3))


def train_network(
    network: PetNetwork,
    build_batch: Callable[[], list[Sample]],
    loss_weights: list[float],
    step_count: int,
    checkpoint_path: Path,
) -> None:
    network.to(memory_format=torch.channels_last).train()
    groups = [
        *({**group, "lr": group["lr"] * ENCODER_RATE_FACTOR} for group in network.encoder.list_parameter_groups()),
        {"params": [*network.decoder.parameters(), *network.head.parameters()], "lr": DECODER_LEARNING_RATE},
        {"params": [*network.part_decoder.parameters()], "lr": PART_LEARNING_RATE},
    ]
    optimizer = torch.optim.Adam(groups, betas=(0.9, 0.99), fused=True)
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimizer, lambda step: min(1, (step + 1) / WARMUP_STEP_COUNT, (1 - step / step_count) * 1.6 + 0.01)
    )
    recent_losses = []
    for step in range(1, step_count + 1):
        losses = compute_channel_losses(network, build_batch())
        optimizer.zero_grad()
        (losses @ torch.tensor(loss_weights)).backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 5)
        optimizer.step()
        schedule.step()
        recent_losses.append(losses.detach().numpy())
        if step % REPORT_INTERVAL == 0 or step == step_count:
            print(step, f"{time.process_time():.0f} s", np.mean(recent_losses, axis=0).round(4), flush=True)
            recent_losses.clear()
            torch.save(network.state_dict(), checkpoint_path)


def add_common_arguments(parser: argparse.ArgumentParser) -> None:
    parser.add_argument("--pets", type=Path, required=True, help="the Oxford-IIIT Pet directory")
    parser.add_argument("--coco-images", type=Path, required=True)
    parser.add_argument("--coco-instances", type=Path, required=True)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True, help="resumed from when it exists")
    parser.add_argument("--pose-model", type=Path, default=MODELS_DIRECTORY / "pose_landmark.onnx")
    parser.add_argument("--output-directory", type=Path, default=MODELS_DIRECTORY)


def load_network(arguments: argparse.Namespace, channel_count: int, last_frozen_name: str) -> PetNetwork:
    """Limits the process to one core, and builds the network from the checkpoint or else the pose model."""
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(1)
    network = PetNetwork(arguments.pose_model, channel_count - BASE_CHANNEL_COUNT, last_frozen_name)
    if arguments.checkpoint.exists():
        network.load_state_dict(torch.load(arguments.checkpoint))
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", choices=["body", "face"])
    parser.add_argument("--fairface", type=Path, help="a directory of FairFace portraits, for `face`")
    add_common_arguments(parser)
    arguments = parser.parse_args()
    pets = list_pet_photos(arguments.pets)
    scenes = list_coco_photos(arguments.coco_images, arguments.coco_instances)
    if arguments.model == "face":
        loss_weights, file_name = FACE_LOSS_WEIGHTS, "pet_face.onnx"
        build_batch = partial(build_face_batch, pets, scenes, sorted(arguments.fairface.glob("*.jpg")))
    else:
        loss_weights, file_name = BODY_LOSS_WEIGHTS, "pet.onnx"
        build_batch = partial(build_body_batch, pets, scenes)
    network = load_network(arguments, len(loss_weights), last_frozen_name="n38")
    train_network(network, build_batch, loss_weights, arguments.steps, arguments.checkpoint)
    export_network(network, arguments.output_directory / file_name)


if __name__ == "__main__":
    main()
