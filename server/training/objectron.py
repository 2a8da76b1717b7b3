"""The MobileNetV2 backbone of MediaPipe's Objectron detector, which Google trained on Open Images."""

import subprocess
import tarfile
import tempfile
from collections.abc import Sequence
from pathlib import Path

import onnx
import torch
from torch import nn

from encoder import Encoder
from tflite_conversion import Converter

DETECTOR_PACKAGE = "@mediapipe/objectron@0.4.1675468480"
DETECTOR_MEMBER = "package/objectron_solution_packed_assets.data"
# The member holds a label map, and from this byte on the MobileNetV2 SSD.
DETECTOR_OFFSET = 184


def download_detector() -> bytes:
    """Returns the detector's TFLite file."""
    with tempfile.TemporaryDirectory() as directory:
        subprocess.run(["npm", "pack", "--silent", DETECTOR_PACKAGE], cwd=directory, check=True)
        with tarfile.open(next(Path(directory).glob("*.tgz"))) as archive:
            return archive.extractfile(DETECTOR_MEMBER).read()[DETECTOR_OFFSET:]


def load_backbone(tensor_indices: Sequence[int], frozen_layer_count: int) -> Encoder:
    """Returns an encoder from RGB images in -1..1 to the TFLite tensors at `tensor_indices`."""
    with tempfile.TemporaryDirectory() as directory:
        model = Converter(download_detector()).convert_model(tensor_indices)
        onnx.save(model, path := Path(directory) / "backbone.onnx")
        layer_names = [node.output[0] for node in model.graph.node if node.op_type == "Conv"]
        return Encoder(path, [output.name for output in model.graph.output], layer_names[frozen_layer_count - 1])


class Trunk(nn.Module):
    """The backbone's frozen blocks. They map RGB images in 0-1 to the TFLite tensor at `tensor_index`."""

    def __init__(self, tensor_index: int) -> None:
        super().__init__()
        self.encoder = load_backbone([tensor_index], frozen_layer_count=1)

    def forward(self, images: torch.Tensor) -> torch.Tensor:
        return self.encoder(images * 2 - 1)[0]
