"""The architecture and classes of layout.onnx: three heads on the frozen Objectron backbone."""

import torch
from torch import nn

from encoder import build_block, upsample
from objectron import load_backbone

# In the order that `layout_network.rs` expects. scene_surfaces.csv uses the first letters.
SURFACES = ["sky", "mountain", "tree", "building", "water", "grass", "earth", "rock", "clock", "object"]
MASK, HEAD, HEAD_SIZE, BEAR = range(4)
TOY_CHANNEL_COUNT = 4
VEHICLE_CLASSES = {
    "body": [
        *("bus", "double_decker", "hooded_bus", "railcar", "express_train", "diesel_locomotive", "steam_locomotive"),
        *("box_truck", "van", "pickup_truck", "fire_engine", "hooded_truck", "car"),
        *("airliner", "propeller_plane", "fighter_jet"),
    ],
    "direction": ["left", "right"],
    "view": ["front", "oblique", "side"],
}
VEHICLE_OUTPUT_SIZES = [len(names) for names in VEHICLE_CLASSES.values()]
STRIDE = 8
# The TFLite tensors of the outputs of blocks 5, 12 and 15, and of the expansions of blocks 13 and 16.
TENSOR_INDICES = (168, 194, 209, 195, 210)
MAP_CHANNEL_COUNTS = (32, 96, 160)
POOLED_FEATURE_COUNT = 2 * (576 + 960)


def pool_features(features: torch.Tensor) -> torch.Tensor:
    """Returns each channel's mean and its first moment along x, which changes sign in a mirror image."""
    columns = features.sqrt().mean(2)
    positions = torch.ones_like(columns[:, :1]).cumsum(2)
    offsets = positions / positions.mean(2, keepdim=True) - 1
    return torch.cat([columns.mean(2), (columns * offsets).mean(2)], 1)


class Trunk(nn.Module):
    """Maps RGB images in 0-1 to feature maps at strides 8, 16 and 32, and to pooled features."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder = load_backbone(TENSOR_INDICES, frozen_layer_count=1)

    def forward(self, images: torch.Tensor) -> tuple[torch.Tensor, ...]:
        *maps, fine, coarse = self.encoder(images * 2 - 1)
        return *maps, torch.cat([pool_features(fine), pool_features(coarse)], 1)


class Decoder(nn.Module):
    """Maps the trunk's feature maps to `output_count` maps at `STRIDE`."""

    def __init__(self, output_count: int) -> None:
        super().__init__()
        self.normalizations = nn.ModuleList(
            nn.Sequential(nn.BatchNorm2d(count), nn.Dropout2d(0.08)) for count in MAP_CHANNEL_COUNTS
        )
        self.coarse = nn.Sequential(build_block(160, 64, 1), build_block(64, 64))
        self.middle = nn.Sequential(build_block(96 + 64, 64, 1), build_block(64, 40))
        self.fine = nn.Sequential(build_block(32 + 40, 24, 1), build_block(24, 24), nn.Conv2d(24, output_count, 1))

    def forward(self, maps: list[torch.Tensor]) -> torch.Tensor:
        fine, middle, coarse = (normalize(values) for normalize, values in zip(self.normalizations, maps, strict=True))
        features = self.middle(torch.cat([middle, upsample(self.coarse(coarse))], 1))
        return self.fine(torch.cat([fine, upsample(features)], 1))


class LayoutNetwork(nn.Module):
    """The exported network. Both sides of its input are multiples of 32."""

    def __init__(self, trunk: Trunk, surfaces: Decoder, toys: Decoder, vehicles: nn.Linear) -> None:
        super().__init__()
        self.trunk, self.surfaces, self.toys, self.vehicles = trunk, surfaces, toys, vehicles

    def forward(self, images: torch.Tensor) -> tuple[torch.Tensor, ...]:
        *maps, pooled = self.trunk(images)
        return self.surfaces(maps), self.toys(maps), *self.vehicles(pooled).split(VEHICLE_OUTPUT_SIZES, 1)
