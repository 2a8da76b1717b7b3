"""Standard ONNX equivalents of the three custom operators in MediaPipe's attention face mesh.

The mesh crops its own feature map around the lips and each eye, refines the landmarks in each crop, and maps
them back. A transform is a 1 x 4 x 4 matrix from crop coordinates to feature map coordinates.
"""

from typing import Any

import numpy as np

from onnx_builder import GraphBuilder


def add_crop_transform(graph: GraphBuilder, landmarks: str, options: dict[str, Any]) -> str:
    """Landmarks2TransformMatrix: the rotated bounding box of a subset of the landmarks."""
    if options["target_rotation_radians"] != 0:
        raise ValueError(f"target_rotation_radians must be 0, got {options['target_rotation_radians']}")
    node, constant = graph.add_node, graph.add_constant
    points = graph.add_gather(graph.add_reshape(landmarks, [-1, 3]), [0, 1], axis=1)
    baseline = node(
        "Sub",
        graph.add_gather(points, [options["right_rotation_idx"]], axis=0),
        graph.add_gather(points, [options["left_rotation_idx"]], axis=0),
    )
    x_axis = node("Div", baseline, node("ReduceL2", baseline))
    y_axis = node("MatMul", x_axis, constant([[0, 1], [-1, 0]]))
    axes = node("Concat", x_axis, y_axis, axis=0)

    subset = graph.add_gather(points, options["subset_idxs"], axis=0)
    rotated = node("MatMul", subset, node("Transpose", axes))
    minimum, maximum = node("ReduceMin", rotated, axes=[0]), node("ReduceMax", rotated, axes=[0])
    center = node("Mul", node("Add", minimum, maximum), constant(0.5))
    extent = node("Mul", node("Sub", maximum, minimum), constant([options["scale_x"], options["scale_y"]]))
    origin = node("MatMul", node("Sub", center, node("Mul", extent, constant(0.5))), axes)
    step = node("Div", extent, constant([options["output_width"], options["output_height"]]))

    linear = node("Mul", node("Transpose", axes), step)
    upper_rows = node("Concat", linear, constant([[0], [0]]), node("Transpose", origin), axis=1)
    return graph.add_reshape(node("Concat", upper_rows, constant(np.eye(4)[2:]), axis=0), [1, 4, 4])


def add_point_transform(graph: GraphBuilder, points: str, transform: str) -> str:
    """TransformLandmarks: applies a transform to points of shape 1 x N x 2."""
    columns = graph.add_node("Transpose", graph.add_gather(transform, [0, 1], axis=1), perm=[0, 2, 1])
    rotated = graph.add_node("MatMul", points, graph.add_gather(columns, [0, 1], axis=1))
    return graph.add_node("Add", rotated, graph.add_gather(columns, [3], axis=1))


def add_feature_crop(graph: GraphBuilder, features: str, transform: str, side: int, crop_side: int) -> str:
    """TransformTensorBilinear: samples a square crop of a square feature map."""
    pixel_centers = np.stack(np.meshgrid(np.arange(crop_side), np.arange(crop_side)), axis=-1) + 0.5
    positions = add_point_transform(graph, graph.add_constant(pixel_centers.reshape(1, -1, 2)), transform)
    scaled = graph.add_node("Mul", positions, graph.add_constant(2 / side))
    grid = graph.add_node("Sub", scaled, graph.add_constant(1))
    return graph.add_node("GridSample", features, graph.add_reshape(grid, [1, crop_side, crop_side, 2]))
