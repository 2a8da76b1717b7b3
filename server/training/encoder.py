"""The first layers of a converted MediaPipe model as a trainable PyTorch module."""

from collections.abc import Sequence
from pathlib import Path

import onnx
import torch
from onnx import helper, numpy_helper
from torch import nn
from torch.nn import functional

from onnx_builder import INPUT_NAME

# Adam step as a share of a layer's mean weight: batch normalization is folded in, so the scales differ widely.
RELATIVE_LEARNING_RATE = 0.006
BIAS_LEARNING_RATE = 1e-3


def upsample(features: torch.Tensor) -> torch.Tensor:
    return functional.interpolate(features, scale_factor=2, mode="bilinear")


def build_block(input_count: int, output_count: int, kernel_size: int = 3) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, kernel_size, padding=kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(),
    )


def read_attributes(node: onnx.NodeProto) -> dict:
    return {attribute.name: helper.get_attribute_value(attribute) for attribute in node.attribute}


class Encoder(nn.Module):
    """Evaluates the ONNX nodes that `output_names` depend on. Nodes up to `last_frozen_name` are not trained."""

    def __init__(self, model_path: Path, output_names: Sequence[str], last_frozen_name: str) -> None:
        super().__init__()
        graph = onnx.load(model_path).graph
        self.input_name = INPUT_NAME
        self.output_names = output_names
        self.constants = {tensor.name: numpy_helper.to_array(tensor) for tensor in graph.initializer}
        self.nodes: list[onnx.NodeProto] = []
        required_names = set(output_names)
        for node in reversed(graph.node):
            if node.output[0] in required_names:
                required_names.update(node.input)
                self.nodes.insert(0, node)

        self.layers = nn.ModuleDict()
        is_frozen = True
        for node in self.nodes:
            if node.op_type in ("Conv", "PRelu"):
                self.layers[node.output[0]] = self.build_layer(node).requires_grad_(not is_frozen)
            is_frozen = is_frozen and node.output[0] != last_frozen_name

    def build_layer(self, node: onnx.NodeProto) -> nn.Module:
        weight = torch.tensor(self.constants[node.input[1]])
        if node.op_type == "PRelu":
            activation = nn.PReLU(len(weight))
            activation.weight.data = weight.ravel()
            return activation
        attributes = read_attributes(node)
        top, left, bottom, right = attributes["pads"]
        is_symmetric = (top, left) == (bottom, right)
        convolution = nn.Conv2d(
            weight.shape[1] * attributes["group"],
            weight.shape[0],
            weight.shape[2:],
            attributes["strides"],
            padding=(top, left) if is_symmetric else 0,
            groups=attributes["group"],
        )
        convolution.weight.data = weight
        convolution.bias.data = torch.tensor(self.constants[node.input[2]])
        return convolution if is_symmetric else nn.Sequential(nn.ZeroPad2d((left, right, top, bottom)), convolution)

    def drop_layers_through(self, name: str) -> None:
        """Makes the value called `name` the input. No skip connection may pass it."""
        count = [node.output[0] for node in self.nodes].index(name) + 1
        for node in self.nodes[:count]:
            if node.output[0] in self.layers:
                del self.layers[node.output[0]]
        self.input_name, self.nodes = name, self.nodes[count:]

    @torch.no_grad()
    def insert_batch_normalization(self, examples: torch.Tensor) -> None:
        """Unfolds a normalization from each convolution, which keeps the outputs for `examples` and trains faster."""
        outputs = {}
        hooks = [
            layer.register_forward_hook(lambda module, _, output: outputs.update({module: output}))
            for layer in self.layers.values()
        ]
        self(examples)
        for hook in hooks:
            hook.remove()
        for name, layer in list(self.layers.items()):
            convolution = layer if isinstance(layer, nn.Conv2d) else layer[-1]
            convolution.weight /= convolution.weight.flatten(1).norm(dim=1).clamp(min=1e-8)[:, None, None, None]
            convolution.bias = None
            normalization = nn.BatchNorm2d(convolution.out_channels)
            normalization.weight.copy_(outputs[layer].std((0, 2, 3)))
            normalization.bias.copy_(outputs[layer].mean((0, 2, 3)))
            self.layers[name] = nn.Sequential(layer, normalization)

    def list_parameter_groups(self) -> list[dict]:
        """Returns one optimizer group for each trainable tensor, with its peak learning rate."""
        return [
            {
                "params": [parameter],
                "lr": RELATIVE_LEARNING_RATE * parameter.abs().mean().item()
                if parameter.ndim == 4
                else BIAS_LEARNING_RATE,
            }
            for parameter in self.parameters()
            if parameter.requires_grad
        ]

    def forward(self, images: torch.Tensor) -> list[torch.Tensor]:
        values = {self.input_name: images}
        for node in self.nodes:
            value = values[node.input[0]]
            match node.op_type:
                case "Conv" | "PRelu":
                    value = self.layers[node.output[0]](value)
                case "Clip":
                    value = functional.relu6(value)
                case "Relu":
                    value = functional.relu(value)
                case "Add":
                    value = value + values[node.input[1]]
                case "Mul":
                    value = value * values[node.input[1]]
                case "Sigmoid":
                    value = torch.sigmoid(value)
                case "HardSwish":
                    value = functional.hardswish(value)
                case "AveragePool":  # MediaPipe averages over whole feature maps only.
                    value = value.mean((2, 3), keepdim=True)
                case "Resize":
                    value = upsample(value)
                case "MaxPool":
                    value = functional.max_pool2d(value, read_attributes(node)["kernel_shape"])
                case "Pad":
                    pads = self.constants[node.input[1]].tolist()
                    value = functional.pad(value, (pads[3], pads[7], pads[2], pads[6], pads[1], pads[5]))
                case _:
                    raise ValueError(f"unsupported operator {node.op_type}")
            values[node.output[0]] = value
        return [values[name] for name in self.output_names]
