"""Trains person_parts.onnx: a new decoder on the features of MediaPipe's pose and selfie models.

Input: RGB in 0..1, with sides that are multiples of 32. Output, at half the input size: a logit for each `Part`,
then a logit for boundaries between people and between garments. The server ignores that last one; it is
an auxiliary target that sharpens the edges.
"""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import nn
from torch.nn import functional

from encoder import Encoder, build_block, upsample
from part_augmentation import CROP_SIDE, Crop, CropSampler
from part_labels import CLASS_COUNT, Part
from paths import MODELS_DIRECTORY
from training_loop import configure_training, export_network, stack_images, train_network

BATCH_SIZE = 8
DECODER_LEARNING_RATE = 3e-3
VALIDATION_INTERVAL = 25
ENCODER_RATE_FACTOR = 0.35
# The pose model's backbone features at strides 4, 8, 16 and 32, then its decoder's at stride 16.
FEATURE_NAMES = ("n22", "n38", "n77", "n105", "n115")
# The frozen selfie model's features at strides 16, 8, 4 and 2.
SELFIE_FEATURE_NAMES = ("n83", "n104", "n119", "n134")
SELFIE_LOGIT_SCALE = 0.3
# Weight of a pixel by its label set: small classes count a little more.
PIXEL_WEIGHTS = torch.ones(1 << CLASS_COUNT)
PIXEL_WEIGHTS[[Part.HAIR, Part.FACE, Part.SKIN, Part.ACCESSORY]] = torch.tensor([1.15, 1.1, 1.4, 2.0])
BOUNDARY_WEIGHT = 2.0


class PartsNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder(MODELS_DIRECTORY / "pose_landmark.onnx", FEATURE_NAMES, last_frozen_name="n38")
        selfie_path = MODELS_DIRECTORY / "selfie_segmentation.onnx"
        self.selfie = Encoder(selfie_path, SELFIE_FEATURE_NAMES, last_frozen_name=SELFIE_FEATURE_NAMES[-1])
        self.decoder = nn.ModuleDict(
            {
                "stride32": build_block(144, 96),
                "stride16": nn.Sequential(build_block(96 + 88 + 48 + 32, 72, 1), build_block(72, 56)),
                "stride8": nn.Sequential(build_block(56 + 32 + 24, 48, 1), build_block(48, 40)),
                "stride4": nn.Sequential(build_block(40 + 24 + 16 + 12, 32, 1), build_block(32, 32)),
                "color": nn.Sequential(nn.PixelUnshuffle(2), nn.BatchNorm2d(12)),
                "head": nn.Sequential(nn.Conv2d(32, 4 * (CLASS_COUNT + 1), 1), nn.PixelShuffle(2)),
                "silhouette": nn.Conv2d(16, 1, 1),
            }
        )
        # The background logit starts as the negated output of the selfie model.
        output_layer = next(node for node in onnx.load(selfie_path).graph.node if node.op_type == "ConvTranspose")
        weight, bias = (torch.tensor(self.selfie.constants[name]) for name in output_layer.input[1:])
        self.decoder["silhouette"].weight.data = -SELFIE_LOGIT_SCALE * weight.mean((2, 3)).reshape(1, 16, 1, 1)
        self.decoder["silhouette"].bias.data = -SELFIE_LOGIT_SCALE * bias

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        stride4, stride8, stride16, stride32, pose16 = self.encoder(images)
        selfie16, selfie8, selfie4, selfie2 = self.selfie(images)
        decoder = self.decoder
        color = decoder["color"](functional.avg_pool2d(images, 2))
        features = decoder["stride32"](stride32)
        features = decoder["stride16"](torch.cat([upsample(features), stride16, pose16, selfie16], 1))
        features = decoder["stride8"](torch.cat([upsample(features), stride8, selfie8], 1))
        logits = decoder["head"](decoder["stride4"](torch.cat([upsample(features), stride4, selfie4, color], 1)))
        return torch.cat([logits[:, :1] + decoder["silhouette"](selfie2), logits[:, 1:]], 1)


def stack_targets(planes: list[np.ndarray]) -> torch.Tensor:
    return torch.from_numpy(np.stack([plane[::2, ::2] for plane in planes]))


def compute_loss(network: PartsNetwork, crops: list[Crop]) -> torch.Tensor:
    logits = network(stack_images([crop.image for crop in crops]))
    label_sets = stack_targets([crop.parts for crop in crops]).long()
    is_allowed = (label_sets[:, None] >> torch.arange(CLASS_COUNT)[:, None, None]) & 1
    allowed_probability = (logits[:, :CLASS_COUNT].softmax(1) * is_allowed).sum(1)
    part_loss = (-torch.log(allowed_probability + 1e-6) * PIXEL_WEIGHTS[label_sets]).mean()

    is_boundary = stack_targets([crop.find_boundaries() for crop in crops])
    negative_weights = torch.tensor([crop.non_boundary_weight for crop in crops])[:, None, None]
    weights = torch.where(is_boundary, BOUNDARY_WEIGHT, negative_weights)
    return part_loss + functional.binary_cross_entropy_with_logits(logits[:, -1], is_boundary.float(), weights)


@torch.no_grad()
def measure_iou(network: PartsNetwork, crops: list[Crop]) -> dict[str, float]:
    """Returns each class's intersection over union, on the pixels that have exactly one label."""
    predicted = 1 << torch.cat(
        [network.eval()(stack_images([crop.image]))[:, :CLASS_COUNT].argmax(1) for crop in crops]
    )
    expected = stack_targets([crop.parts for crop in crops])
    is_certain = expected & (expected - 1) == 0
    predicted, expected = predicted[is_certain], expected[is_certain]
    return {
        part.name: round(float(((predicted & expected) == part).sum() / ((predicted | expected) & part > 0).sum()), 2)
        for part in Part
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("--cpu-seconds", type=float, default=2000)
    arguments = parser.parse_args()
    configure_training()
    paths = sorted((arguments.data_directory / "samples").glob("*.npz"))
    validation_paths = paths[::VALIDATION_INTERVAL]
    sampler = CropSampler([path for path in paths if path not in validation_paths])
    network = PartsNetwork().to(memory_format=torch.channels_last)
    decoder_group = {"params": list(network.decoder.parameters()), "lr": DECODER_LEARNING_RATE}
    encoder_groups = [
        group | {"lr": group["lr"] * ENCODER_RATE_FACTOR} for group in network.encoder.list_parameter_groups()
    ]
    train_network(
        network,
        [decoder_group, *encoder_groups],
        lambda: compute_loss(network, [sampler.draw_crop() for _ in range(BATCH_SIZE)]),
        arguments.cpu_seconds,
        arguments.data_directory / "person_parts.pt",
    )
    export_network(network, CROP_SIDE, MODELS_DIRECTORY / "person_parts.onnx")
    validation_sampler = CropSampler(validation_paths)
    print(measure_iou(network, [validation_sampler.draw_crop() for _ in range(400)]))


if __name__ == "__main__":
    main()
