"""The classes of the person parts network, and the file format of its training samples."""

from dataclasses import dataclass
from enum import IntFlag
from pathlib import Path
from typing import Self

import cv2
import numpy as np


class Part(IntFlag):
    """A pixel's label is the set of classes that it may belong to. Bit order is the network's channel order."""

    BACKGROUND = 1
    HAIR = 2
    FACE = 4
    SKIN = 8
    UPPER_CLOTHES = 16
    LOWER_CLOTHES = 32
    ACCESSORY = 64


CLASS_COUNT = len(Part)
CLOTHES = Part.UPPER_CLOTHES | Part.LOWER_CLOTHES
ANY_PART = Part((1 << CLASS_COUNT) - 1)


@dataclass
class Sample:
    image: np.ndarray
    """RGB."""
    parts: np.ndarray
    """A `Part` set for each pixel."""
    segments: np.ndarray
    """A person or garment index for each pixel, 0 for none. Changes of index are the boundary targets."""
    faces: np.ndarray
    """Rows of x, y and size."""
    bodies: np.ndarray
    """Rows of x, y and size."""

    def save(self, path: Path) -> None:
        encoded = cv2.imencode(".jpg", self.image, [cv2.IMWRITE_JPEG_QUALITY, 95])[1]
        np.savez_compressed(path, **(vars(self) | {"image": encoded}))

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as arrays:
            return cls(**(dict(arrays) | {"image": cv2.imdecode(arrays["image"], cv2.IMREAD_COLOR)}))


def read_rgb(path: Path) -> np.ndarray:
    return cv2.cvtColor(cv2.imread(str(path)), cv2.COLOR_BGR2RGB)
