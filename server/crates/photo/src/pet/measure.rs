//! Measures the appearance of each sighted animal.

use kurbo::Affine;

use super::appearance::{Appearance, Build, Posture, Species, select_tags};
use super::breeds::blend_breeds;
use super::coat::CoatColors;
use super::coat_network::ColorTraits;
use super::ears::EarMeasurement;
use super::landmarks::{Landmarks, measure_gaze};
use super::maps::channel;
use super::markings::FaceTones;
use super::pattern::list_pattern_tags;
use super::plaything::find_plaything;
use super::plush::{fit_plush_body, list_outfit_tags, select_plush_ears};
use super::posture::{BodyExtent, select_pose};
use super::sighting::Sighting;
use crate::artwork::Coat;
use crate::classifier::{Trait, compute_log_odds};
use crate::curve::{compute_bounds, compute_centroid};
use crate::photo::Photo;

/// A head shows only one eye when its muzzle is about this many eye distances long.
const PROFILE_MUZZLE_REACH: f64 = 1.0;
/// The least area of an open mouth, in cells of the head network.
const MINIMUM_MOUTH_AREA: usize = 6;
/// The probability from which a mouth is open, without and with that area.
const OPEN_MOUTH_PROBABILITIES: [f32; 2] = [0.55, 0.15];
const COLLAR_PROBABILITY: f32 = 0.4;
const CLOSED_EYES_PROBABILITY: f32 = 0.45;
/// An invented hat needs explaining, and a missed one does not.
const HAT_PROBABILITY: f32 = 0.4;
/// A dog with one of these muzzles has fur where others have brows and a blaze.
const BEARDED_MUZZLES: [&str; 2] = ["muzzle.bearded", "muzzle.button"];

pub fn measure_appearance(photo: &Photo, sighting: &Sighting) -> Appearance {
    let head = &sighting.head;
    let to_head = Affine::translate(-head.get_center().to_vec2()).then_scale(1.0 / head.get_size());
    let extent = BodyExtent {
        bounds: to_head.transform_rect_bbox(compute_bounds(&sighting.body)),
        centroid: to_head * compute_centroid(&sighting.body),
    };
    match sighting.species {
        Species::Plush => measure_plush_toy(photo, sighting, extent),
        Species::Cat | Species::Dog => measure_pet(photo, sighting, extent),
    }
}

fn measure_plush_toy(photo: &Photo, sighting: &Sighting, extent: BodyExtent) -> Appearance {
    let landmarks = Landmarks::from_detection(&sighting.head);
    let has_eye_rings =
        landmarks.is_some_and(|landmarks| FaceTones::new(photo, &landmarks).has_eye_rings());
    let (build, pose) = fit_plush_body(extent);
    let mut tags = list_outfit_tags(photo, &sighting.head);
    tags.extend(has_eye_rings.then_some("eye-rings"));
    Appearance {
        species: Species::Plush,
        build,
        ears: select_plush_ears(EarMeasurement::new(&sighting.head), has_eye_rings),
        gaze: measure_gaze(&sighting.head, Species::Plush, 0.0),
        pose,
        tags,
        patches: Vec::new(),
    }
}

fn measure_pet(photo: &Photo, sighting: &Sighting, extent: BodyExtent) -> Appearance {
    let (species, head, view) = (sighting.species, &sighting.head, &sighting.combined_view);
    let landmarks = Landmarks::from_detection(head);
    let muzzle_reach = landmarks.map_or(PROFILE_MUZZLE_REACH, |landmarks| {
        landmarks.nose.to_vec2().length()
    });
    let build = blend_breeds(species, &view.list_breed_probabilities(), muzzle_reach);
    let coat = CoatColors::new(photo, &sighting.body);
    let face = landmarks.map(|landmarks| FaceTones::new(photo, &landmarks));
    let traits = ColorTraits::new(photo, sighting, landmarks);
    let mut tags = list_pattern_tags(species, &traits, coat.tones, face);
    let plaything = (species == Species::Dog)
        .then(|| find_plaything(photo, head))
        .flatten();
    let gaze = measure_gaze(head, species, view.get_trait_probability(Trait::Profile));
    let mut pose = select_pose(
        species,
        sighting.body_view.list_posture_probabilities(),
        extent,
    );
    // A plaything needs a floor to lie on, and a head in profile needs a body seen from the side.
    if pose.posture == Posture::Bust && (gaze.is_profile || plaything.is_some())
        || pose.posture == Posture::SittingFront && gaze.is_profile
    {
        pose.posture = Posture::Sitting;
        pose.rear_side = -gaze.yaw.signum();
    }
    tags.extend(plaything);
    tags.extend(list_trait_tags(sighting, &traits, &build, pose.posture));
    let upright_log_odds = compute_log_odds(view.get_trait_probability(Trait::UprightEars));
    Appearance {
        species,
        build,
        ears: EarMeasurement::new(head).select_ears(species, &build, upright_log_odds.into()),
        gaze,
        pose,
        patches: match tags.contains(&"patches") {
            true => coat.locate_patches(head, tags.contains(&"tortoiseshell")),
            false => Vec::new(),
        },
        tags,
    }
}

/// Returns the artwork tags that do not describe markings.
fn list_trait_tags(
    sighting: &Sighting,
    traits: &ColorTraits,
    build: &Build,
    posture: Posture,
) -> Vec<&'static str> {
    let has_trait = |pet_trait, minimum_probability| {
        sighting.combined_view.get_trait_probability(pet_trait) > minimum_probability
    };
    let is_dog = sighting.species == Species::Dog;
    let mouth = (sighting.head.maps.get_probability(channel::OPEN_MOUTH)).threshold(0.4);
    let shows_mouth = mouth.measure_area() >= MINIMUM_MOUTH_AREA;
    let mouth_probability = OPEN_MOUTH_PROBABILITIES[usize::from(shows_mouth)];
    let has_collar = has_trait(Trait::Collar, COLLAR_PROBABILITY);
    let has_long_coat = matches!(build.coat, Coat::Fluffy | Coat::Shaggy);
    let has_ruff = has_long_coat && (!is_dog || build.skull == "skull.ruff");
    let tags = [
        ("cat", !is_dog),
        ("collar", has_collar),
        (
            "ruff",
            has_ruff && !has_collar && posture != Posture::Curled,
        ),
        (
            "open-mouth",
            is_dog && traits.get_probability(Trait::OpenMouth) > mouth_probability,
        ),
        (
            "asleep",
            traits.get_probability(Trait::ClosedEyes) > CLOSED_EYES_PROBABILITY,
        ),
        ("hat", has_trait(Trait::Hat, HAT_PROBABILITY)),
        ("flat-faced", build.muzzle == "muzzle.flat"),
        ("bearded", BEARDED_MUZZLES.contains(&build.muzzle)),
    ];
    select_tags(tags)
}
