"""The outputs of pet_traits.onnx, in the order that `pet/traits.rs` expects, and each pet's targets."""

from collections import defaultdict

import numpy as np

from loading import read_rows
from paths import LABELS_DIRECTORY, MODELS_DIRECTORY

BREED_ROWS = [
    line.split()
    for line in (MODELS_DIRECTORY.parent / "artwork" / "breeds.txt").read_text().splitlines()
    if not line.startswith("#")
]
CLASS_NAMES = {
    "breed": [row[0] for row in BREED_ROWS],
    "posture": ["portrait", "sitting", "standing", "lying", "resting", "running"],
    "fur": ["smooth", "thick", "fluffy", "shaggy", "curly"],
    "ears": ["upright", "folded", "drop", "long"],
}
# The independent traits, by the groups that the `checked` column of pet_traits.csv names.
TRAIT_GROUPS = {
    "head": ["open_mouth", "closed_eyes", "profile", "collar", "blaze", "mask", "tan_points", "eye_patch"],
    "coat": ["tabby", "tortoiseshell", "spots", "patches", "bib"],
    "age": ["young"],
}
TRAITS = [name for names in TRAIT_GROUPS.values() for name in names]
# A head crop does not show these.
BODY_TRAITS = ["spots", "patches", "bib"]
# A breed implies these when at most this share of its labelled pets differ from the rest.
HEREDITARY_TRAITS = ["blaze", "mask", "tan_points", "eye_patch", *TRAIT_GROUPS["coat"]]
MAXIMUM_EXCEPTION_SHARE = 0.12
MINIMUM_EXAMPLE_COUNT = 8
UNKNOWN_LABEL = -1
# Columns of breeds.txt.
SPECIES_COLUMN, HANGING_EARS_COLUMN, COAT_COLUMN, UPRIGHT_SHARE_COLUMN = 1, 4, 7, 13


def describe_breed(row: list[str]) -> dict[str, str]:
    """Returns the fur and the ears that a row of breeds.txt implies. A breed whose ears vary implies none."""
    upright_share = float(row[UPRIGHT_SHARE_COLUMN])
    ears = ""
    if upright_share >= 1 - MAXIMUM_EXCEPTION_SHARE:
        ears = "upright"
    elif upright_share <= MAXIMUM_EXCEPTION_SHARE:
        ears = row[HANGING_EARS_COLUMN].removeprefix("ears.").split("-")[0]
    return {"fur": row[COAT_COLUMN], "ears": ears if row[SPECIES_COLUMN] == "dog" else ""}


def list_checked_traits(row: dict[str, str]) -> dict[str, bool]:
    groups = [group for group in row.get("checked", "").split() if group in TRAIT_GROUPS]
    return {name: name in row["traits"].split() for group in groups for name in TRAIT_GROUPS[group]}


def find_hereditary_traits(rows: list[dict[str, str]]) -> dict[str, dict[str, bool]]:
    """Returns the markings that nearly all, or nearly none, of each breed's labelled pets have."""
    examples = defaultdict(list)
    for row in rows:
        for name, is_present in list_checked_traits(row).items():
            examples[row["breed"], name].append(is_present)
    traits = defaultdict(dict)
    for (breed, name), values in examples.items():
        share = np.mean(values)
        is_consistent = min(share, 1 - share) <= MAXIMUM_EXCEPTION_SHARE and len(values) >= MINIMUM_EXAMPLE_COUNT
        if breed and name in HEREDITARY_TRAITS and is_consistent:
            traits[breed][name] = share > 0.5
    return traits


def build_targets(names: list[str]) -> dict[str, np.ndarray]:
    """Returns the class indices and the traits of the pets called `names`. An Oxford name holds the breed."""
    rows = {row["image"]: row for row in read_rows(LABELS_DIRECTORY / "pet_traits.csv")}
    breed_labels = {row[0]: describe_breed(row) for row in BREED_ROWS}
    hereditary_traits = find_hereditary_traits(list(rows.values()))
    columns = defaultdict(list)
    for name in names:
        row = rows.get(name, {"breed": name.rsplit("_", 1)[0]})
        for column, class_names in CLASS_NAMES.items():
            label = row.get(column) or breed_labels.get(row["breed"], {}).get(column)
            columns[column].append(class_names.index(label) if label in class_names else UNKNOWN_LABEL)
        traits = hereditary_traits[row["breed"]] | list_checked_traits(row)
        columns["traits"].append([int(traits.get(trait, UNKNOWN_LABEL)) for trait in TRAITS])
    return {column: np.array(values) for column, values in columns.items()}
