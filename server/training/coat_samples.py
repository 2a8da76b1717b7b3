"""Aligns the faces and masks the bodies that coat.onnx learns from, as `pet/coat_network.rs` does."""

from collections.abc import Iterator
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from classifier_samples import Sample, describe_pet, list_training_photos, load_household_pets
from loading import load_session, read_rows
from onnx_builder import INPUT_NAME
from paths import LABELS_DIRECTORY
from pet_datasets import list_pet_photos
from pet_network import CAT_HEAD, DOG_HEAD, EYE, MASK, NOSE, STRIDE

SIDE = 40
# The face is sampled in a square of this many eye distances, whose center lies this far below the eyes.
FACE_EXTENT = 3.0
FACE_DROP = 0.25
BODY_SEARCH_SIDE = 192
BODY_SEARCH_EXTENT = 1.25
HEAD_SEARCH_SIDE = 128
HEAD_SEARCH_EXTENT = 1.7
MINIMUM_EYE_LOGIT = -2
# The range of the distance between two eyes, as a share of the head's size.
EYE_DISTANCES = (0.15, 0.6)


def sample_square(image: np.ndarray, center: np.ndarray, extent: float, side: int, angle: float = 0) -> np.ndarray:
    """Returns the square of `extent` pixels around `center`, turned by `angle` degrees, in `side` pixels."""
    large_side = side * 3
    matrix = cv2.getRotationMatrix2D(center.tolist(), angle, large_side / extent)
    matrix[:, 2] += large_side / 2 - center
    large = cv2.warpAffine(image, matrix, (large_side, large_side))
    return cv2.resize(large, (side, side), interpolation=cv2.INTER_AREA)


def run_network(session: onnxruntime.InferenceSession, pixels: np.ndarray) -> np.ndarray:
    return session.run(None, {INPUT_NAME: pixels.transpose(2, 0, 1)[None] / np.float32(255)})[0][0]


def find_peak(plane: np.ndarray) -> tuple[np.ndarray, float]:
    """Returns the position of the maximum, as a share of `plane` from its center, and its value."""
    row, column = np.unravel_index(plane.argmax(), plane.shape)
    return (np.array([column, row]) + 0.5) / len(plane) - 0.5, plane[row, column]


def align_face(session: onnxruntime.InferenceSession, image: np.ndarray, center: np.ndarray, size: float) -> np.ndarray:
    """Returns the face with its eyes level, or a black square when they do not show."""
    extent = size * HEAD_SEARCH_EXTENT
    maps = run_network(session, sample_square(image, center, extent, HEAD_SEARCH_SIDE))
    eye_map = cv2.resize(maps[EYE], None, fx=STRIDE, fy=STRIDE, interpolation=cv2.INTER_CUBIC)
    first, _ = find_peak(eye_map)
    cv2.circle(eye_map, ((first + 0.5) * len(eye_map)).astype(int).tolist(), 11, -20, -1)
    second, logit = find_peak(eye_map)
    left, right = sorted([center + first * extent, center + second * extent], key=lambda eye: eye[0])
    across, nose = right - left, center + find_peak(maps[NOSE])[0] * extent
    distance = np.hypot(*across)
    is_plausible = EYE_DISTANCES[0] < distance / size < EYE_DISTANCES[1] and nose[1] > (left[1] + right[1]) / 2
    if logit < MINIMUM_EYE_LOGIT or not is_plausible:
        return np.zeros((SIDE, SIDE, 3), np.uint8)
    middle = (left + right) / 2 + np.array([-across[1], across[0]]) * FACE_DROP
    return sample_square(image, middle, distance * FACE_EXTENT, SIDE, np.degrees(np.arctan2(across[1], across[0])))


def build_planes(sessions: list[onnxruntime.InferenceSession], image: np.ndarray, box: list[float]) -> np.ndarray:
    """Returns 8 planes in 0-255: the aligned face, the body stretched to a square, its mask, and the head's."""
    center, extent = np.array(box[:2]) + np.array(box[2:]) / 2, max(box[2:]) * BODY_SEARCH_EXTENT
    pixels = sample_square(image, center, extent, BODY_SEARCH_SIDE)
    logits = run_network(sessions[0], pixels).transpose(1, 2, 0)[..., [MASK, CAT_HEAD, DOG_HEAD]]
    probabilities = 1 / (1 + np.exp(-cv2.resize(logits, pixels.shape[:2])))
    is_head = (probabilities[..., 1:].sum(axis=2) > 0.3).astype(np.uint8)
    offset, radius = find_peak(cv2.distanceTransform(np.pad(is_head, 1), cv2.DIST_L2, 3))
    head_size = 2.2 * max(radius, 8)
    head = np.zeros_like(is_head)
    cv2.circle(head, ((offset + 0.5) * len(head)).astype(int).tolist(), int(head_size / 2), 1, -1)
    mask = (probabilities[..., 0] > 0.5) | head
    x, y, width, height = cv2.boundingRect(mask)
    body = np.dstack([pixels * mask[..., None], mask * 255, head * 255])[y : y + height, x : x + width]
    body = [cv2.resize(plane, (SIDE, SIDE), interpolation=cv2.INTER_AREA) for plane in cv2.split(body)]
    face = align_face(sessions[1], image, center + offset * extent, head_size * extent / BODY_SEARCH_SIDE)
    return np.dstack([face, *body]).transpose(2, 0, 1)


def generate_coat_samples(directory: Path) -> Iterator[tuple[Sample, np.ndarray]]:
    sessions = [load_session("pet.onnx"), load_session("pet_face.onnx")]
    for pet, image, box in load_household_pets(directory, list_training_photos(directory)):
        yield pet, build_planes(sessions, image, box)
    rows = {row["image"]: row for row in read_rows(LABELS_DIRECTORY / "pet_traits.csv") if row["checked"]}
    for photo in (photo for photo in list_pet_photos(directory / "pets") if photo.name in rows):
        image, box = photo.load_image(), cv2.boundingRect((photo.load_mask() > 0).astype(np.uint8))
        if image is not None and box[2] > 0:
            yield describe_pet(rows[photo.name]), build_planes(sessions, image, box)
