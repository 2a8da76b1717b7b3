//! Measures the appearance of each sighted pet.

use kurbo::Affine;

use super::appearance::{Appearance, Build, Posture, Species, select_tags};
use super::breeds::{blend_breeds, derive_young_build, select_coat};
use super::coat::CoatColors;
use super::ears::{measure_upright_log_odds, select_ears};
use super::landmarks::{Landmarks, measure_gaze};
use super::maps::channel;
use super::markings::FaceFur;
use super::pattern::{Pattern, select_pattern};
use super::posture::{BodyExtent, select_pose};
use super::sighting::Sighting;
use super::traits::Trait;
use crate::artwork::Coat;
use crate::curve::{compute_bounds, compute_centroid};
use crate::photo::Photo;

/// The least area of an open mouth, in cells of the head network.
const MINIMUM_MOUTH_AREA: usize = 6;
/// The probability from which a mouth is open, without and with that area.
const OPEN_MOUTH_PROBABILITIES: [f32; 2] = [0.55, 0.2];
const COLLAR_PROBABILITY: f32 = 0.6;
const CLOSED_EYES_PROBABILITY: f32 = 0.65;
const YOUNG_PROBABILITY: f32 = 0.35;
/// An invented hat needs explaining, and a missed one does not.
const HAT_PROBABILITY: f32 = 0.75;

pub fn measure_appearance(photo: &Photo, sighting: &Sighting) -> Appearance {
    let (species, head, traits) = (sighting.species, &sighting.head, &sighting.traits);
    let landmarks = Landmarks::from_detection(head);
    let build = measure_build(sighting, landmarks);
    let coat = CoatColors::new(photo, &sighting.body);
    let face = landmarks.and_then(|landmarks| FaceFur::measure(photo, species, &landmarks));
    let Pattern {
        mut tags,
        face_markings,
    } = select_pattern(species, &build, traits, coat.tones, face.as_ref());
    let gaze = measure_gaze(head, species, traits.get_probability(Trait::Profile));
    let mut pose = select_pose(species, traits.postures, measure_extent(sighting));
    // A seated pet whose head is in profile is drawn from the side.
    if gaze.is_profile && pose.posture == Posture::SittingFront {
        pose.posture = Posture::Sitting;
        pose.rear_side = -gaze.yaw.signum();
    }
    tags.extend(list_trait_tags(sighting, &build, pose.posture));
    Appearance {
        species,
        build,
        ears: select_ears(species, &build, traits.ears, measure_upright_log_odds(head)),
        gaze,
        pose,
        face_markings: face_markings.map(|marking| marking.map(|marking| marking.part)),
        patches: match tags.contains(&"patches") {
            true => coat.locate_patches(head, tags.contains(&"tortoiseshell")),
            false => Vec::new(),
        },
        tags,
    }
}

fn measure_build(sighting: &Sighting, landmarks: Option<Landmarks>) -> Build {
    let (species, traits) = (sighting.species, &sighting.traits);
    let muzzle_reach = landmarks.map(|landmarks| landmarks.nose.to_vec2().length());
    let coat = select_coat(species, traits.coats);
    let build = blend_breeds(species, &traits.breeds, coat, muzzle_reach);
    match traits.get_probability(Trait::Young) > YOUNG_PROBABILITY {
        true => derive_young_build(build),
        false => build,
    }
}

fn measure_extent(sighting: &Sighting) -> BodyExtent {
    let head = &sighting.head;
    let to_head = Affine::translate(-head.get_center().to_vec2()).then_scale(1.0 / head.get_size());
    BodyExtent {
        bounds: to_head.transform_rect_bbox(compute_bounds(&sighting.body)),
        centroid: to_head * compute_centroid(&sighting.body),
    }
}

/// Returns the artwork tags that do not describe markings.
fn list_trait_tags(sighting: &Sighting, build: &Build, posture: Posture) -> Vec<&'static str> {
    let has_trait =
        |name, minimum_probability| sighting.traits.get_probability(name) > minimum_probability;
    let is_dog = sighting.species == Species::Dog;
    let mouth = (sighting.head.maps.get_probability(channel::OPEN_MOUTH)).threshold(0.4);
    let shows_mouth = mouth.measure_area() >= MINIMUM_MOUTH_AREA;
    let mouth_probability = OPEN_MOUTH_PROBABILITIES[usize::from(shows_mouth)];
    let has_collar = has_trait(Trait::Collar, COLLAR_PROBABILITY);
    let has_ruff = build.coat == Coat::Fluffy && (!is_dog || build.skull == "skull.ruff");
    select_tags([
        (build.feature, true),
        ("cat", !is_dog),
        ("collar", has_collar),
        (
            "ruff",
            has_ruff && !has_collar && posture != Posture::Curled,
        ),
        (
            "open-mouth",
            is_dog && has_trait(Trait::OpenMouth, mouth_probability),
        ),
        (
            "asleep",
            has_trait(Trait::ClosedEyes, CLOSED_EYES_PROBABILITY),
        ),
        ("hat", sighting.hat_probability > HAT_PROBABILITY),
        ("flat-faced", build.muzzle == "muzzle.flat"),
        ("bearded", build.is_bearded()),
    ])
}
