"""Face boxes from the converted MediaPipe detector."""

from dataclasses import dataclass

import cv2
import numpy as np

from loading import load_session
from onnx_builder import INPUT_NAME

INPUT_SIDE = 192
ANCHORS = np.stack(np.meshgrid(np.arange(48), np.arange(48)), axis=-1).reshape(-1, 2) * 4 + 2.0


@dataclass(frozen=True)
class FaceBox:
    """Coordinates are image pixels."""

    center: np.ndarray
    size: float
    eyes: np.ndarray


class FaceDetector:
    def __init__(self) -> None:
        self.session = load_session("face_detection.onnx")

    def detect_faces(self, image: np.ndarray) -> list[FaceBox]:
        """Returns the faces of an RGB image, most confident first."""
        scale = INPUT_SIDE / max(image.shape[:2])
        resized = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
        padded = np.zeros((INPUT_SIDE, INPUT_SIDE, 3), np.float32)
        padded[: resized.shape[0], : resized.shape[1]] = resized
        boxes, logits = self.session.run(None, {INPUT_NAME: padded.transpose(2, 0, 1)[None] / 127.5 - 1})
        logits = logits.ravel()
        faces: list[FaceBox] = []
        for index in np.argsort(-logits)[: np.count_nonzero(logits > 0)]:
            points = (boxes[0, index].reshape(8, 2) + ANCHORS[index]) / scale
            face = FaceBox(center=points[0], size=float(boxes[0, index, 2] / scale), eyes=points[2:4])
            if all(np.linalg.norm(face.center - other.center) > 0.6 * face.size for other in faces):
                faces.append(face)
        return faces
