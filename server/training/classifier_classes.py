"""The classes of each output of classifier.onnx, in the order that `classifier.rs` expects."""

from paths import MODELS_DIRECTORY

# The kinds that COCO annotates, by category name.
COCO_KINDS = [
    *("cat", "dog", "teddy bear", "person", "horse", "zebra", "elephant", "giraffe", "sheep", "cow", "bird", "bear"),
    *("car", "truck", "bus", "train", "airplane", "boat", "motorcycle", "bicycle"),
]
KINDS = [*COCO_KINDS, "other"]
BREEDS = [
    line.split()[0]
    for line in (MODELS_DIRECTORY.parent / "artwork" / "breeds.txt").read_text().splitlines()
    if not line.startswith("#")
]
POSTURES = ["portrait", "sitting", "standing", "lying", "resting", "running"]

# The traits of a pet, by the groups that the `checked` column of pet_traits.csv names.
PET_TRAITS = {
    "head": ["open_mouth", "closed_eyes", "profile", "collar", "blaze", "mask", "tan_points", "eye_patch"],
    "ears": ["upright_ears"],
    "coat": ["tabby", "tortoiseshell", "spots", "patches", "bib"],
}
# The outputs of coat.onnx.
COLOR_TRAITS = ["open_mouth", "closed_eyes", "blaze", "mask", "tan_points", "eye_patch", *PET_TRAITS["coat"]]
ACCESSORIES = ["hat", "plaything"]
VARIANTS = {
    "truck": ["pickup_truck", "fire_engine", "dump_truck"],
    "bus": ["double_decker", "school_bus"],
    "train": ["steam_locomotive"],
    "airplane": ["propeller_plane"],
    "boat": ["sailboat"],
    "motorcycle": ["scooter"],
    "bird": ["duck", "parrot", "heron"],
}
# Each trait is present or absent, independently of the others.
TRAITS = [
    *(name for names in PET_TRAITS.values() for name in names),
    *ACCESSORIES,
    *(name for names in VARIANTS.values() for name in names),
    "several",
]
