"""Locations shared by the training scripts."""

from pathlib import Path

TRAINING_DIRECTORY = Path(__file__).resolve().parent
LABELS_DIRECTORY = TRAINING_DIRECTORY / "labels"
MODELS_DIRECTORY = TRAINING_DIRECTORY.parent / "crates" / "photo" / "models"
