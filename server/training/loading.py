"""Loads label tables and the committed models."""

import csv
from pathlib import Path

import onnxruntime

from paths import MODELS_DIRECTORY


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open() as file:
        return list(csv.DictReader(file))


def load_session(file_name: str) -> onnxruntime.InferenceSession:
    """Returns a single-threaded session of the model `file_name` in `MODELS_DIRECTORY`."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(MODELS_DIRECTORY / file_name, options)
