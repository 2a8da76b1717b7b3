//! Names the pattern of a coat by its artwork tags, of which only some can be drawn together.

use super::appearance::{Species, select_tags};
use super::coat::CoatTones;
use super::coat_network::ColorTraits;
use super::markings::{FaceTones, Side};
use crate::classifier::Trait;

const LIKELY_PROBABILITY: f32 = 0.36;
/// Measured colors that agree with a rare pattern lower its threshold to this.
const SUPPORTED_PROBABILITY: f32 = 0.04;
/// Tortoiseshell coats, spots and tan points are rare in the training photos, and so underrated.
const RARE_PATTERN_PROBABILITY: f32 = 0.22;

/// `face` is set when both eyes show.
pub fn list_pattern_tags(
    species: Species,
    traits: &ColorTraits,
    coat: CoatTones,
    face: Option<FaceTones>,
) -> Vec<&'static str> {
    let is_cat = species == Species::Cat;
    let is_likely = |name| traits.get_probability(name) > LIKELY_PROBABILITY;
    let is_supported = |name, is_measured: bool| {
        is_measured && traits.get_probability(name) > SUPPORTED_PROBABILITY
    };
    let is_possible = |name| traits.get_probability(name) > RARE_PATTERN_PROBABILITY;
    let shows_on_face = |test: fn(&FaceTones) -> bool| face.as_ref().is_some_and(test);

    let has_blaze = is_likely(Trait::Blaze);
    let has_mask = !has_blaze && is_likely(Trait::Mask);
    let is_pointed = is_cat && has_mask;
    let is_tortoiseshell = is_cat
        && !is_pointed
        && (is_possible(Trait::Tortoiseshell) || coat.is_black_and_tan && !is_likely(Trait::Tabby));
    let is_tabby = is_cat
        && !is_pointed
        && !is_tortoiseshell
        && (is_likely(Trait::Tabby) || is_supported(Trait::Tabby, coat.is_ginger));
    // Splashes and dappled light pass for spots, which few dogs have.
    let is_spotted =
        !is_tortoiseshell && (is_likely(Trait::Spots) || is_tabby && is_possible(Trait::Spots));
    let is_patched = !is_spotted && !is_pointed && (is_tortoiseshell || is_likely(Trait::Patches));
    let has_tan_points = !is_cat
        && !has_mask
        && (is_possible(Trait::TanPoints) || is_supported(Trait::TanPoints, coat.is_black_and_tan));
    // A pet with a white blaze nearly always has a white chest too.
    let has_bib = !is_patched
        && !is_spotted
        && !is_pointed
        && (has_blaze || has_tan_points || is_likely(Trait::Bib));
    let is_face_free = !has_blaze && !has_mask && !has_tan_points;
    let patched_side = face.and_then(|face| face.find_patched_side());
    let has_eye_patch = is_face_free
        && (is_tortoiseshell
            || is_cat && is_patched && !is_tabby
            || is_supported(Trait::EyePatch, patched_side.is_some()));
    let has_cheeks = !is_cat && is_face_free && !has_eye_patch;
    select_tags([
        ("tabby", is_tabby),
        ("stripes", is_tabby && !is_spotted && !is_patched),
        ("spots", is_spotted),
        ("patches", is_patched),
        ("tortoiseshell", is_tortoiseshell),
        ("blaze", has_blaze),
        (
            "wide-blaze",
            has_blaze && shows_on_face(FaceTones::has_wide_blaze),
        ),
        ("mask", has_mask),
        ("tan-points", has_tan_points),
        (
            "left-patch",
            has_eye_patch && patched_side == Some(Side::Left),
        ),
        (
            "right-patch",
            has_eye_patch && patched_side != Some(Side::Left),
        ),
        (
            "cheeks",
            has_cheeks && shows_on_face(FaceTones::has_white_cheeks),
        ),
        ("bib", has_bib),
        ("socks", has_bib || is_pointed),
        ("tail-tip", has_blaze && !is_cat || is_patched || is_pointed),
    ])
}
