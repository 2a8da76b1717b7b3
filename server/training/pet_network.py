"""The architecture of pet.onnx, pet_face.onnx and object.onnx."""

from pathlib import Path

import onnxruntime
import torch
from torch import nn

from encoder import Encoder, build_block, upsample
from onnx_builder import INPUT_NAME

STRIDE = 4
MASK, CAT_HEAD, DOG_HEAD, EYE, NOSE = range(5)
BASE_CHANNEL_COUNT = 5
# The pose model's backbone at strides 32, 16, 8 and 4, then its feature pyramid at strides 16 and 4.
ENCODER_OUTPUT_NAMES = ("n105", "n77", "n38", "n22", "n115", "n119")


def build_layer(input_count: int, output_count: int, kernel_size: int) -> nn.Sequential:
    return nn.Sequential(nn.Conv2d(input_count, output_count, kernel_size, padding=kernel_size // 2), nn.ReLU())


class PetNetwork(nn.Module):
    """Maps RGB images in 0-1 to the five base logit maps and `part_count` more, at a quarter of their size."""

    def __init__(self, pose_model_path: Path, part_count: int, last_frozen_name: str = "n22") -> None:
        super().__init__()
        self.encoder = Encoder(pose_model_path, ENCODER_OUTPUT_NAMES, last_frozen_name)
        layer_shapes = [(144, 96, 3), (232, 64, 1), (64, 48, 3), (80, 32, 3), (104, 24, 1), (24, 24, 3)]
        self.decoder = nn.ModuleList(build_layer(*shape) for shape in layer_shapes)
        self.head = nn.Conv2d(24, BASE_CHANNEL_COUNT, 1)
        part_shapes = [(232, 64, 1), (64, 64, 3), (128, 40, 1), (40, 40, 3), (64, 32, 1)]
        self.part_decoder = nn.ModuleList(
            [*(build_block(*shape) for shape in part_shapes), nn.Conv2d(32, part_count, 1)] if part_count else []
        )

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        backbone_32, backbone_16, backbone_8, backbone_4, pyramid_16, pyramid_4 = self.encoder(images)
        base, parts = self.decoder, self.part_decoder
        features_16 = torch.cat([upsample(base[0](backbone_32)), backbone_16, pyramid_16], 1)
        features_8 = base[3](torch.cat([upsample(base[2](base[1](features_16))), backbone_8], 1))
        features_4 = base[5](base[4](torch.cat([upsample(features_8), backbone_4, pyramid_4], 1)))
        if not parts:
            return self.head(features_4)
        parts_16 = parts[1](parts[0](features_16))
        parts_8 = parts[3](parts[2](torch.cat([upsample(parts_16), features_8, backbone_8], 1)))
        parts_4 = parts[4](torch.cat([upsample(parts_8), features_4], 1))
        return torch.cat([self.head(features_4), parts[5](parts_4)], 1)


def export_network(network: PetNetwork, path: Path) -> None:
    """Writes an ONNX model that accepts any size divisible by 32, with constants and padding folded."""
    torch.onnx.export(
        network.eval(),
        torch.zeros(1, 3, 128, 128),
        path,
        input_names=[INPUT_NAME],
        dynamic_axes={INPUT_NAME: {2: "height", 3: "width"}},
        opset_version=13,
        dynamo=False,
    )
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(path)
    onnxruntime.InferenceSession(path.read_bytes(), options)
