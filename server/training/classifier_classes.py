"""The classes of each output of classifier.onnx, in the order that `classifier.rs` expects."""

# The kinds that COCO annotates, by category name.
COCO_KINDS = [
    *("cat", "dog", "teddy bear", "person", "horse", "zebra", "elephant", "giraffe", "sheep", "cow", "bird", "bear"),
    *("car", "truck", "bus", "train", "airplane", "boat", "motorcycle", "bicycle"),
]
KINDS = [*COCO_KINDS, "other"]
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
TRAITS = ["hat", *(name for names in VARIANTS.values() for name in names), "several"]
