"""A small builder for ONNX graphs."""

from collections.abc import Sequence

import numpy as np
import onnx
from numpy.typing import ArrayLike, DTypeLike
from onnx import helper, numpy_helper

INPUT_NAME = "input"
OPSET_VERSION = 16


class GraphBuilder:
    """Collects nodes and constants. Each method returns the name of the value that it adds."""

    def __init__(self) -> None:
        self.nodes: list[onnx.NodeProto] = []
        self.constants: list[onnx.TensorProto] = []

    def add_constant(self, value: ArrayLike, dtype: DTypeLike = np.float32) -> str:
        name = f"c{len(self.constants)}"
        self.constants.append(numpy_helper.from_array(np.array(value, dtype), name))
        return name

    def add_indices(self, value: ArrayLike) -> str:
        return self.add_constant(value, np.int64)

    def add_node(self, operator: str, *inputs: str, **attributes: object) -> str:
        name = f"n{len(self.nodes) + 1}"
        self.nodes.append(helper.make_node(operator, inputs, [name], **attributes))
        return name

    def add_reshape(self, value: str, shape: Sequence[int]) -> str:
        return self.add_node("Reshape", value, self.add_indices(shape))

    def add_gather(self, value: str, indices: ArrayLike, axis: int) -> str:
        return self.add_node("Gather", value, self.add_indices(indices), axis=axis)

    def build_model(self, input_shape: Sequence[int], output_names: Sequence[str]) -> onnx.ModelProto:
        graph = helper.make_graph(
            self.nodes,
            "graph",
            [helper.make_tensor_value_info(INPUT_NAME, onnx.TensorProto.FLOAT, input_shape)],
            [helper.make_tensor_value_info(name, onnx.TensorProto.FLOAT, None) for name in output_names],
            self.constants,
        )
        return helper.make_model(graph, opset_imports=[helper.make_opsetid("", OPSET_VERSION)], ir_version=8)
