"""Paints tied hair, headbands and hats onto labelled heads, because FairFace has few children with them.

Lengths are shares of the side of a head's crop, and angles run from 0 on the left to pi on the right.
"""

import colorsys
import random
from collections.abc import Callable
from dataclasses import dataclass

import cv2
import numpy as np

from head_samples import HEAD_SIDE, Sample, lighten_hair

# Strands are painted at this side and then reduced, so that they are thinner than a pixel.
CANVAS_SIDE = 2 * HEAD_SIDE
HEAD_CENTER = np.array([0.5, 0.42])
HEAD_RADIUS_RANGE = (0.13, 0.31)
# A head whose two sides differ more in their distance from `HEAD_CENTER` is turned, or touches another.
MAXIMUM_ASYMMETRY = 0.09
# An edit that changes the mean pixel value less, such as dark hair on a dark background, cannot be learned.
MINIMUM_CHANGE = 0.7
# Channels of a part map.
HAIR, FACE, ACCESSORY = 0, 1, 5
CROWN_ROWS, CROWN_COLUMNS = slice(35, 48), slice(60, 100)
STRAND_COUNT = 130
POINT_COUNT = 14
MINIMUM_HAIR_PIXEL_COUNT = 400
LIGHT_HAIR_SHARE = 0.35
CLOSE_HAIRCUTS = {"short", "ponytail", "bun"}
HAT_KINDS = {"cap", "beanie", "brimmed", "helmet"}


@dataclass
class Head:
    sample: Sample
    crop: np.ndarray
    part_map: np.ndarray

    def get_mask(self, *channels: int) -> np.ndarray:
        return cv2.resize(self.part_map[..., channels].sum(2), self.crop.shape[:2])

    def is_centered(self) -> bool:
        left, top, right = (self.measure_radius(angle) for angle in (0, np.pi / 2, np.pi))
        return abs(left - right) < MAXIMUM_ASYMMETRY and max(left, right) < 0.29 and min(left, top, right) > 0.13

    def has_close_hair(self) -> bool:
        labels = self.sample.labels
        is_close = set(labels["haircut"].split("|")) <= CLOSE_HAIRCUTS and labels["headwear"] == "none"
        return is_close and (self.get_mask(HAIR) > 0.7).sum() > MINIMUM_HAIR_PIXEL_COUNT

    def has_clear_hat(self) -> bool:
        crown = self.get_mask(ACCESSORY)[CROWN_ROWS, CROWN_COLUMNS]
        return self.sample.labels["headwear"] in HAT_KINDS and crown.mean() > 0.7 and self.is_centered()

    def measure_radius(self, angle: float) -> float:
        """Returns the distance from `HEAD_CENTER` to the edge of the hair and the face at `angle`."""
        radii = np.linspace(*HEAD_RADIUS_RANGE, 19)
        x, y = np.int32((HEAD_CENTER - np.outer(radii, (np.cos(angle), np.sin(angle)))) * len(self.part_map)).T
        is_outside = self.part_map[y, x][:, (HAIR, FACE, ACCESSORY)].sum(1) < 0.5
        return radii[is_outside.argmax() if is_outside.any() else -1]

    def locate_edge(self, angle: float) -> np.ndarray:
        """Returns the point a little inside the edge of the head at `angle`."""
        return HEAD_CENTER - np.array([np.cos(angle), np.sin(angle)]) * (self.measure_radius(angle) - 0.02)

    def list_hair_colors(self) -> np.ndarray:
        mask = self.get_mask(HAIR)
        mask[:, : HEAD_SIDE // 4] = mask[:, -HEAD_SIDE // 4 :] = 0
        return cv2.blur(self.crop, (3, 3))[mask >= min(0.8, mask.max())]

    def overlay(self, layer: np.ndarray, opacity: np.ndarray | float = 1.0) -> None:
        """Blends in an RGBA `layer` whose colors are multiplied by their alpha."""
        layer = np.float32(cv2.resize(layer, self.crop.shape[:2], interpolation=cv2.INTER_AREA))
        layer *= np.atleast_3d(opacity)
        self.crop = np.uint8(np.clip(self.crop * (1 - layer[..., 3:] / 255) + layer[..., :3], 0, 255))

    def overlay_behind(self, layer: np.ndarray) -> None:
        self.overlay(layer, 1 - np.clip(2 * self.get_mask(FACE), 0, 1))


def create_layer() -> np.ndarray:
    return np.zeros((CANVAS_SIDE, CANVAS_SIDE, 4), np.uint8)


def paint_line(layer: np.ndarray, points: np.ndarray, color: np.ndarray, width: float = 0) -> None:
    thickness = max(1, round(width * CANVAS_SIDE))
    cv2.polylines(layer, [np.int32(points * CANVAS_SIDE)], False, (*map(int, color), 255), thickness, cv2.LINE_AA)


def select_bright_color() -> np.ndarray:
    return 255 * np.array(colorsys.hsv_to_rgb(random.random(), random.random(), random.uniform(0.5, 1)))


def paint_tail(
    layer: np.ndarray, colors: np.ndarray, root: np.ndarray, angle: float, length: float, width: float, curl: float
) -> None:
    """Paints strands that leave `root` toward `angle` and then fall."""
    progress = np.linspace(0, 1, POINT_COUNT)[:, None]
    stiffness = random.uniform(0.06, 0.17)
    for _ in range(STRAND_COUNT):
        spread = random.gauss(0, 0.4)
        outward = -np.array([np.cos(angle + 0.5 * spread), np.sin(angle + 0.5 * spread)])
        distance = progress * length * random.uniform(0.6, 1)
        rise = stiffness * (1 - np.exp(-distance / stiffness))
        points = root + outward * rise + np.array([0, 1]) * (distance - rise)
        points[:, :1] += width * random.gauss(0, 0.4) * np.sin(2.3 * progress)
        points[:, :1] += curl * np.sin(90 * distance + 6 * spread) * progress
        paint_line(layer, points + np.random.normal(0, 0.001 + curl / 3, points.shape), random.choice(colors))


def paint_ball(layer: np.ndarray, colors: np.ndarray, center: np.ndarray, radius: float) -> None:
    for _ in range(2 * STRAND_COUNT):
        angles = random.uniform(0, 2 * np.pi) + np.linspace(0, 1.5, 6)
        arc = np.stack([np.cos(angles), 0.85 * np.sin(angles)], 1) * radius * random.random() ** 0.5
        paint_line(layer, center + arc + np.random.normal(0, 0.2 * radius, 2), random.choice(colors))


def paint_tails(head: Head, angles: list[float], colors: np.ndarray, maximum_length: float) -> None:
    layer = create_layer()
    length, width = random.uniform(0.13, maximum_length), random.uniform(0.02, 0.06)
    curl, has_ties = random.choice((0, 0, 0.004, 0.012)), random.random() < 0.5
    tie_color = select_bright_color()
    for angle in angles:
        root = head.locate_edge(angle)
        paint_tail(layer, colors, root, angle, length * random.uniform(0.85, 1.15), width, curl)
        if has_ties:
            paint_line(layer, root + np.random.normal(0, 0.008, (2, 2)), tie_color, 0.015)
    head.overlay_behind(layer)


def select_pair_angles(lowest: float, highest: float) -> list[float]:
    angle = random.uniform(lowest, highest)
    return [angle + random.gauss(0, 0.12), np.pi - angle + random.gauss(0, 0.12)]


def add_pigtails(head: Head) -> dict[str, str]:
    angles = select_pair_angles(-0.5, 1.1)
    paint_tails(head, angles, head.list_hair_colors(), 0.24 if angles[0] > 0.8 else 0.45)
    return {"haircut": "pigtails", "texture": ""}


def add_puffs(head: Head) -> dict[str, str]:
    layer, radius = create_layer(), random.uniform(0.05, 0.1)
    for angle in select_pair_angles(0.3, 1.0):
        root = head.locate_edge(angle)
        paint_ball(layer, head.list_hair_colors(), root + (root - HEAD_CENTER) * 3 * radius, radius)
    head.overlay_behind(layer)
    return {"haircut": "pigtails", "texture": ""}


def add_ponytail(head: Head) -> dict[str, str]:
    paint_tails(head, [random.choice(select_pair_angles(-0.7, 0.9))], head.list_hair_colors(), 0.5)
    return {"haircut": "ponytail"}


def add_bun(head: Head) -> dict[str, str]:
    angle, radius = random.gauss(np.pi / 2, 0.25), random.uniform(0.05, 0.1)
    if random.random() < 0.35:
        paint_tails(head, [angle], head.list_hair_colors(), 0.17)
    else:
        layer = create_layer()
        paint_ball(layer, head.list_hair_colors(), head.locate_edge(angle) - (0, 0.7 * radius), radius)
        head.overlay_behind(layer)
    return {"haircut": "bun"}


def add_braids(head: Head) -> dict[str, str]:
    layer, colors = create_layer(), head.list_hair_colors()
    radius, length = random.uniform(0.025, 0.04), random.uniform(0.22, 0.45)
    for angle in select_pair_angles(-0.6, -0.2):
        root, slope = head.locate_edge(angle), random.gauss(0, 0.12)
        for index, distance in enumerate(np.arange(0, length, radius)):
            center = root + np.array([slope * distance + 0.3 * radius * (-1) ** index, distance])
            paint_ball(layer, colors * random.uniform(0.7, 1), center, radius * (1 - 0.4 * distance / length))
    head.overlay_behind(layer)
    return {"haircut": "braids"}


def add_loose_hair(head: Head) -> dict[str, str]:
    """Keeps the painted strands from being a sign of tied hair."""
    layer, colors, length = create_layer(), head.list_hair_colors(), random.uniform(0.3, 0.6)
    curl = random.choice((0, 0, 0.005))
    for angle in (0.7, 0.4, 0.1, -0.3):
        for root in (head.locate_edge(angle), head.locate_edge(np.pi - angle)):
            outward = np.arctan2(-1.5, 0.5 - root[0] + np.sign(0.5 - root[0]) * angle)
            paint_tail(layer, colors, root, outward, length + 0.4 - root[1], 0.05, curl)
    head.overlay(layer, 1 - np.clip(3 * head.get_mask(FACE) - 1.9, 0, 1))
    return {"haircut": "long" if length > 0.48 else "bob|long", "texture": ""}


def add_clutter(head: Head) -> dict[str, str]:
    """Paints strands that are not hair behind the head, such as a plant's."""
    layer = create_layer()
    colors = np.clip(select_bright_color() * np.random.uniform(0.3, 1, (20, 1)), 0, 255)
    for _ in range(3):
        paint_tail(layer, colors, np.random.uniform(0.1, 0.9, 2) - (0, 0.1), random.uniform(0, np.pi), 0.3, 0.03, 0)
    head.overlay(layer, 1 - np.clip(2 * head.get_mask(*range(ACCESSORY + 1)), 0, 1))
    return {}


def add_headband(head: Head) -> dict[str, str]:
    layer, color, depth = create_layer(), select_bright_color(), random.uniform(0.015, 0.06)
    band = np.array(
        [head.locate_edge(angle) + np.array([0, depth * np.sin(angle)]) for angle in np.linspace(0.3, 2.84, 7)]
    )
    has_band = random.random() < 0.7
    if has_band:
        paint_line(layer, band, color, random.uniform(0.01, 0.045))
    if not has_band or random.random() < 0.4:
        center, radius = band[random.randint(1, 5)], random.uniform(0.025, 0.05)
        for offset in np.random.normal(0, 0.6 * radius, (2, 2)):
            paint_ball(layer, color * np.random.uniform(0.6, 1, (8, 1)), center + offset, radius)
    head.overlay(layer)
    return {"headwear": "headband"}


def add_hat(head: Head, donor: Head) -> dict[str, str]:
    """Moves the hat of `donor` onto `head`, in other colors."""
    alpha = np.clip(3 * donor.get_mask(ACCESSORY) - 0.7, 0, 1)
    alpha *= np.clip(np.linspace(5.5, -4.5, HEAD_SIDE), 0, 1)[:, None]
    colors = donor.crop[..., np.random.permutation(3)] * np.random.uniform(0.6, 1.2, 3) + random.uniform(0, 30)
    head.overlay(np.float32(np.dstack([np.clip(colors, 0, 255) * alpha[..., None], 255 * alpha])))
    haircut = head.sample.labels["haircut"]
    return {
        "headwear": donor.sample.labels["headwear"],
        "haircut": haircut if haircut in ("bob", "long") else "",
        "forehead": "",
        "texture": "",
    }


# Each edit of a head with close hair, and its relative frequency.
HAIR_EDITS: dict[Callable[[Head], dict[str, str]], int] = {
    add_pigtails: 8,
    add_puffs: 1,
    add_ponytail: 3,
    add_bun: 3,
    add_braids: 2,
    add_loose_hair: 2,
    add_clutter: 4,
    lambda _: {}: 4,
}


def synthesize_heads(heads: list[Head], weights: list[float], count: int) -> list[tuple[Sample, np.ndarray]]:
    """Returns `count` edited copies of `heads`, which are drawn by `weights`, each with its labels."""
    donors = [head for head in heads if head.has_clear_hat()]
    is_usable = [head.sample.labels["headwear"] == "none" and head.is_centered() for head in heads]
    cumulative_weights = np.cumsum(np.multiply(weights, is_usable))
    edited: list[tuple[Sample, np.ndarray]] = []
    while len(edited) < count:
        source = random.choices(heads, cum_weights=cumulative_weights)[0]
        is_light = random.random() < LIGHT_HAIR_SHARE
        crop = lighten_hair(source.crop, source.part_map) if is_light else source.crop
        head, choice = Head(source.sample, crop, source.part_map), random.random()
        is_feminine = head.sample.labels["gender"] == "feminine" or head.sample.labels["age"] == "baby"
        if choice < 0.06:
            labels = add_hat(head, random.choice(donors))
        elif choice < 0.16 and is_feminine:
            labels = add_headband(head)
        elif head.has_close_hair():
            edit = random.choices(list(HAIR_EDITS), list(HAIR_EDITS.values()))[0]
            if not is_feminine and random.random() < 0.85:
                continue
            labels = edit(head)
            labels |= {"gender": ""} if labels and head.sample.labels["gender"] == "masculine" else {}
        else:
            continue
        if not labels or cv2.absdiff(head.crop, crop).mean() > MINIMUM_CHANGE:
            edited.append((Sample(head.sample.path, head.sample.labels | labels), head.crop))
    return edited
