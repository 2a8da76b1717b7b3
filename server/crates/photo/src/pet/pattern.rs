//! Names the pattern of a coat by its artwork tags, of which only some can be drawn together.

use super::appearance::{Build, Species, select_tags};
use super::coat::CoatTones;
use super::markings::{FaceFur, FaceMarkings, SPLIT_FACE, get_usual_blaze};
use super::traits::{PetTraits, Trait};

const LIKELY_PROBABILITY: f32 = 0.35;
/// Measured colors, or a breed, that agree with a pattern lower its threshold to this.
/// A tortoiseshell coat, which the network has seen least, needs no more.
const SUPPORTED_PROBABILITY: f32 = 0.06;
/// Eye patches, spots and tan points are rare in the training photos, and so underrated.
const RARE_PATTERN_PROBABILITY: f32 = 0.22;

pub struct Pattern {
    pub tags: Vec<&'static str>,
    pub face_markings: FaceMarkings,
}

/// `face` is set when both eyes show, and the fur around them has two colors.
pub fn select_pattern(
    species: Species,
    build: &Build,
    traits: &PetTraits,
    coat: CoatTones,
    face: Option<&FaceFur>,
) -> Pattern {
    let is_cat = species == Species::Cat;
    let is_likely = |name| traits.get_probability(name) > LIKELY_PROBABILITY;
    let is_possible = |name| traits.get_probability(name) > RARE_PATTERN_PROBABILITY;
    let is_conceivable = |name| traits.get_probability(name) > SUPPORTED_PROBABILITY;

    let has_mask = is_likely(Trait::Mask)
        && traits.get_probability(Trait::Mask) > traits.get_probability(Trait::Blaze);
    let is_pointed = is_cat && has_mask;
    let is_tortoiseshell = is_cat
        && !is_pointed
        && (is_conceivable(Trait::Tortoiseshell)
            || coat.is_black_and_tan && !is_likely(Trait::Tabby));
    let is_tabby = is_cat
        && !is_pointed
        && !is_tortoiseshell
        && (is_likely(Trait::Tabby) || coat.is_ginger && is_conceivable(Trait::Tabby));
    let is_speckled = !is_tortoiseshell
        && !is_pointed
        && (is_possible(Trait::Spots) || build.feature == "ticked" && is_conceivable(Trait::Spots));
    // Any dog with large spots reads as a Dalmatian.
    let has_spots = is_speckled && (is_cat || build.feature == "spotted");
    let is_patched = !has_spots && !is_pointed && (is_tortoiseshell || is_likely(Trait::Patches));
    let has_tan_points = !is_cat
        && !has_mask
        && (is_possible(Trait::TanPoints)
            || coat.is_black_and_tan && is_conceivable(Trait::TanPoints));

    let may_have_patch = is_cat && is_patched || is_possible(Trait::EyePatch);
    let may_be_marked = may_have_patch
        || is_patched
        || is_conceivable(Trait::Blaze)
        || build.feature == "pale-cheeks";
    let matched = face
        .filter(|_| may_be_marked)
        .map(|face| face.match_markings(species, may_have_patch));
    let face_markings = match matched.unwrap_or_default() {
        _ if has_mask || has_spots => [None; 2],
        [None, None] if is_likely(Trait::Blaze) => get_usual_blaze(species),
        [None, None] if is_tortoiseshell => SPLIT_FACE,
        markings => markings,
    };
    let face_tags = (face_markings.iter().flatten()).flat_map(|marking| marking.tags);
    let mut tags: Vec<&str> = face_tags.copied().collect();
    let has_blaze = tags.contains(&"blaze");
    let has_brows = !tags.contains(&"browless");
    // A pet with a white blaze nearly always has a white chest too.
    let has_bib = !is_patched
        && !is_speckled
        && !is_pointed
        && (has_blaze || has_tan_points || is_likely(Trait::Bib));
    let has_socks = is_pointed || has_bib && (has_blaze || has_tan_points || is_cat);
    tags.extend(select_tags([
        ("tabby", is_tabby),
        ("stripes", is_tabby && !has_spots && !is_patched),
        ("spots", has_spots),
        ("flecks", is_speckled && !has_spots),
        ("patches", is_patched),
        ("tortoiseshell", is_tortoiseshell),
        ("marked", face_markings != [None; 2]),
        ("mask", has_mask),
        ("outlined-muzzle", has_blaze || has_mask),
        ("tan-points", has_tan_points && has_brows),
        ("bib", has_bib),
        ("socks", has_socks),
        ("tail-tip", has_blaze && !is_cat || is_patched || is_pointed),
    ]));
    Pattern {
        tags,
        face_markings,
    }
}
