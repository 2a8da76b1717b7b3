"""Writes detector.onnx: MediaPipe's Objectron SSD, reduced to a few classes and with its boxes decoded."""

import numpy as np
import onnx

from objectron import download_detector
from onnx_builder import INPUT_NAME
from paths import MODELS_DIRECTORY
from tflite_conversion import Converter

SIDE = 300
GRID_SIDES = (19, 10, 5, 3, 2, 1)
# The classes in the order that `detector.rs` expects, and their indices in the detector's label map.
CLASS_INDICES = {"cat": 8, "dog": 20, "person": 4, "cattle": 6, "vehicle": 18, "car": 23}
# The anchor generator and the box coder of TensorFlow's SSD configuration.
ANCHOR_SCALES = [*np.linspace(0.2, 0.95, len(GRID_SIDES)), 1.0]
ASPECT_RATIOS = (1, 2, 1 / 2, 3, 1 / 3)
CENTER_SCALE = 10
SIZE_SCALE = 5


def build_anchors() -> np.ndarray:
    """Returns the center x, center y, width and height of each anchor, as shares of the image."""
    anchors = []
    for layer_index, grid_side in enumerate(GRID_SIDES):
        scale, next_scale = ANCHOR_SCALES[layer_index : layer_index + 2]
        shapes = [*((scale, ratio) for ratio in ASPECT_RATIOS), ((scale * next_scale) ** 0.5, 1)]
        if layer_index == 0:
            shapes = [(0.1, 1), (scale, 2), (scale, 1 / 2)]
        centers = (np.arange(grid_side) + 0.5) / grid_side
        anchors += [
            (x, y, size * ratio**0.5, size / ratio**0.5) for y in centers for x in centers for size, ratio in shapes
        ]
    return np.float32(anchors)


def build_detector() -> onnx.ModelProto:
    """Maps an RGB image in 0-1 to a row for each anchor: its box as in `build_anchors`, then the class scores."""
    converter = Converter(download_detector())
    graph = converter.graph
    doubled = graph.add_node("Mul", INPUT_NAME, graph.add_constant(2))
    converter.value_names[converter.source.Inputs(0)] = graph.add_node("Sub", doubled, graph.add_constant(1))
    offsets, logits = (output.name for output in converter.convert_model().graph.output)
    anchor_centers, anchor_sizes = np.hsplit(build_anchors(), 2)
    offsets, logits = (graph.add_reshape(value, [len(anchor_sizes), -1]) for value in (offsets, logits))
    shifts = graph.add_node(
        "Mul", graph.add_gather(offsets, [1, 0], 1), graph.add_constant(anchor_sizes / CENTER_SCALE)
    )
    log_scales = graph.add_node("Div", graph.add_gather(offsets, [3, 2], 1), graph.add_constant(SIZE_SCALE))
    rows = graph.add_node(
        "Concat",
        graph.add_node("Add", shifts, graph.add_constant(anchor_centers)),
        graph.add_node("Mul", graph.add_node("Exp", log_scales), graph.add_constant(anchor_sizes)),
        graph.add_node("Sigmoid", graph.add_gather(logits, list(CLASS_INDICES.values()), 1)),
        axis=1,
    )
    return graph.build_model([1, 3, SIDE, SIDE], [rows])


if __name__ == "__main__":
    onnx.save(build_detector(), MODELS_DIRECTORY / "detector.onnx")
