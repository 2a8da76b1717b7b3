"""Builds the training samples of the person parts network. README.md describes the data directory."""

import argparse
import json
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

import cv2
import numpy as np
import scipy.io
from ai_edge_litert.interpreter import Interpreter

from face_detection import FaceBox, FaceDetector
from part_labels import ANY_PART, CLOTHES, Part, Sample, read_rgb
from paths import LABELS_DIRECTORY

TEACHER_SIDE = 256
TEACHER_PARTS = np.uint8([Part.BACKGROUND, Part.HAIR, Part.SKIN, Part.FACE, CLOTHES, Part.ACCESSORY])
COCO_PERSON_CATEGORY = 1
CCP_PARTS = {
    Part.BACKGROUND: "null",
    Part.HAIR: "hair",
    Part.SKIN: "skin gloves",
    Part.FACE: "glasses sunglasses",
    Part.LOWER_CLOTHES: "jeans leggings panties pants shorts skirt",
    Part.LOWER_CLOTHES | Part.SKIN: "stockings tights socks",
    CLOTHES: "belt",
    Part.ACCESSORY: "bag boots clogs flats hat heels loafers pumps purse sandals shoes sneakers wallet wedges",
    ANY_PART ^ Part.BACKGROUND: "accessories bracelet earrings necklace ring watch",
}

NamedSamples = Iterator[tuple[str, Sample]]


class Teacher:
    """MediaPipe's multiclass selfie segmenter."""

    def __init__(self, model_path: Path) -> None:
        self.interpreter = Interpreter(str(model_path), num_threads=1)
        self.interpreter.allocate_tensors()

    def predict_logits(self, image: np.ndarray) -> np.ndarray:
        resized = cv2.resize(image, (TEACHER_SIDE, TEACHER_SIDE), interpolation=cv2.INTER_AREA)
        self.interpreter.set_tensor(
            self.interpreter.get_input_details()[0]["index"], resized[None] / np.float32(127.5) - 1
        )
        self.interpreter.invoke()
        logits = self.interpreter.get_tensor(self.interpreter.get_output_details()[0]["index"])[0]
        return cv2.resize(logits, image.shape[1::-1])

    def blend_crops(self, image: np.ndarray, squares: list[tuple[float, float, float]]) -> np.ndarray:
        """Averages the logits of square crops, favoring small crops and crop centers. Other pixels are NaN."""
        total = np.zeros((*image.shape[:2], len(TEACHER_PARTS)), np.float32)
        total_weight = np.zeros((*image.shape[:2], 1), np.float32)
        for x, y, size in squares:
            crop = np.s_[max(0, int(y - size / 2)) : int(y + size / 2), max(0, int(x - size / 2)) : int(x + size / 2)]
            height, width = image[crop].shape[:2]
            weight = (np.outer(np.hanning(height), np.hanning(width))[..., None] + 0.01) / size**2
            total[crop] += self.predict_logits(image[crop]) * weight
            total_weight[crop] += weight
        return total / np.where(total_weight > 0, total_weight, np.nan)


def draw_disk(shape: tuple[int, ...], center: np.ndarray, radius: float) -> np.ndarray:
    return cv2.circle(np.zeros(shape[:2], np.uint8), center.astype(int).tolist(), int(radius), 1, -1) > 0


def merge_glasses_into_faces(parts: np.ndarray, faces: list[FaceBox]) -> None:
    """Glasses are drawn from the landmarks, so the network treats them as face."""
    for face in faces:
        for eye in face.eyes:
            parts[draw_disk(parts.shape, eye, 0.24 * face.size) & (parts == Part.ACCESSORY)] = Part.FACE


def list_squares(faces: list[FaceBox]) -> np.ndarray:
    return np.float32([(*face.center, face.size) for face in faces]).reshape(-1, 3)


def label_coco_photo(image: np.ndarray, people: list[dict], faces: list[FaceBox], teacher: Teacher) -> Sample:
    """The teacher names the parts; COCO's polygons correct its silhouettes and separate the people."""
    segments = np.zeros(image.shape[:2], np.uint8)
    for index, person in enumerate(people, start=1):
        for polygon in person["segmentation"]:
            cv2.fillPoly(segments, [np.int32(polygon).reshape(-1, 2)], index)
    boxes = [person["bbox"] for person in people[:3] if person["area"] > 0.3 * people[0]["area"]]
    bodies = [(x + width / 2, y + height / 2, max(width, height)) for x, y, width, height in boxes]
    heads = [(x, y + 0.3 * size, 3.6 * size) for x, y, size in list_squares(faces[:2]) if size > 28]
    logits = teacher.blend_crops(image, [(x, y, 1.15 * size) for x, y, size in bodies] + heads)

    is_person = np.uint8(segments > 0)
    is_inside = cv2.erode(is_person, np.ones((9, 9), np.uint8)) > 0
    is_outside = cv2.dilate(is_person, np.ones((13, 13), np.uint8)) == 0
    parts = TEACHER_PARTS[np.nan_to_num(logits).argmax(axis=-1)]
    parts[np.isnan(logits[..., 0])] = ANY_PART
    parts[is_inside & (parts & Part.BACKGROUND > 0)] = ANY_PART ^ Part.BACKGROUND
    is_held_or_worn = is_outside & np.isin(parts, (Part.ACCESSORY, Part.HAIR))
    parts[is_held_or_worn] |= np.uint8(Part.BACKGROUND)
    parts[is_outside & ~is_held_or_worn] = Part.BACKGROUND
    for face in faces:
        parts[draw_disk(parts.shape, face.center, 1.9 * face.size) & (parts == CLOTHES)] = Part.UPPER_CLOTHES
    merge_glasses_into_faces(parts, faces)
    return Sample(image, parts, segments, list_squares(faces), np.float32(bodies))


def label_coco(directory: Path, teacher: Teacher, detector: FaceDetector) -> NamedSamples:
    annotations = defaultdict(list)
    for annotation in json.loads((directory / "instances_val2017.json").read_text())["annotations"]:
        if annotation["category_id"] == COCO_PERSON_CATEGORY and not annotation["iscrowd"]:
            annotations[annotation["image_id"]].append(annotation)
    for image_id in map(int, (LABELS_DIRECTORY / "coco_people.txt").read_text().split()):
        image = read_rgb(directory / "val2017" / f"{image_id:012}.jpg")
        people = sorted(annotations[image_id], key=lambda person: -person["area"])
        if people:
            yield str(image_id), label_coco_photo(image, people, detector.detect_faces(image), teacher)
        else:
            empty = np.zeros(image.shape[:2], np.uint8)
            whole_photo = np.float32([(image.shape[1] / 2, image.shape[0] / 2, min(empty.shape))])
            yield (
                f"empty{image_id}",
                Sample(image, empty + np.uint8(Part.BACKGROUND), empty, list_squares([]), whole_photo),
            )


def label_ccp(directory: Path, detector: FaceDetector) -> NamedSamples:
    """Maps the Clothing Co-Parsing labels, which have one class for all skin, to parts."""
    names = [entry[0] for entry in scipy.io.loadmat(directory / "label_list.mat")["label_list"][0]]
    parts_by_name = {name: part for part, members in CCP_PARTS.items() for name in members.split()}
    part_table = np.uint8([parts_by_name.get(name, Part.UPPER_CLOTHES) for name in names])
    for path in sorted((directory / "annotations" / "pixel-level").glob("*.mat")):
        image = read_rgb(directory / "photos" / f"{path.stem}.jpg")
        segments = np.ascontiguousarray(scipy.io.loadmat(path)["groundtruth"], np.uint8)
        parts = part_table[segments]
        faces = [
            face
            for face in detector.detect_faces(image[: image.shape[1] * 3 // 4])
            if segments[int(face.center[1]), min(int(face.center[0]), image.shape[1] - 1)] > 0
        ]
        if not faces:
            continue
        is_skin = parts == Part.SKIN
        parts[is_skin & draw_disk(parts.shape, faces[0].center, 0.9 * faces[0].size)] = Part.FACE | Part.SKIN
        parts[is_skin & draw_disk(parts.shape, faces[0].center, 0.36 * faces[0].size)] = Part.FACE
        x, y, width, height = cv2.boundingRect(segments)
        body = np.float32([(x + width / 2, y + height / 2, height)])
        segments[parts & CLOTHES == 0] = 0
        yield path.stem, Sample(image, parts, segments, list_squares(faces[:1]), body)


def label_fairface(directory: Path, teacher: Teacher, detector: FaceDetector) -> NamedSamples:
    for name in (LABELS_DIRECTORY / "fairface_parts.txt").read_text().split():
        image = read_rgb(directory / name)
        faces = detector.detect_faces(cv2.copyMakeBorder(image, 0, 224, 0, 224, cv2.BORDER_CONSTANT))[:1]
        if faces:
            parts = TEACHER_PARTS[teacher.predict_logits(image).argmax(axis=-1)]
            parts[parts == CLOTHES] = Part.UPPER_CLOTHES
            merge_glasses_into_faces(parts, faces)
            yield (
                Path(name).stem,
                Sample(image, parts, np.zeros_like(parts), list_squares(faces), list_squares([])),
            )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    directory = parser.parse_args().data_directory
    cv2.setNumThreads(1)
    teacher, detector = Teacher(directory / "selfie_multiclass_256x256.tflite"), FaceDetector()
    sources = {
        "ccp": label_ccp(directory / "ccp", detector),
        "coco": label_coco(directory / "coco", teacher, detector),
        "fairface": label_fairface(directory / "fairface", teacher, detector),
    }
    (directory / "samples").mkdir(exist_ok=True)
    for source, samples in sources.items():
        for name, sample in samples:
            sample.save(directory / "samples" / f"{source}_{name}.npz")


if __name__ == "__main__":
    main()
