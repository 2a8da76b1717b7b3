//! Measures the appearance of each detected animal.

use kurbo::{Affine, Point};

use super::PetDetection;
use super::appearance::{Appearance, Build, Species};
use super::breeds::blend_breeds;
use super::coat::CoatTones;
use super::detect::HeadDetection;
use super::ears::EarMeasurement;
use super::landmarks::{Landmarks, measure_profile_gaze};
use super::maps::{PetMaps, channel};
use super::markings::FaceTones;
use super::plush::{fit_plush_body, is_four_legged, select_plush_ears};
use super::posture::{BodyExtent, select_pose};
use crate::artwork::Coat;
use crate::classifier::Classification;
use crate::curve::{
    build_ellipse, compute_bounds, compute_centroid, find_nearest_index, transform_points,
};
use crate::photo::Photo;
use crate::raster::Mask;

/// The classifier sees a body with this margin, as a share of its longer side.
const BODY_MARGIN_SHARE: f64 = 0.05;
/// A head shows only one eye when its muzzle is about this many eye distances long.
const PROFILE_MUZZLE_REACH: f64 = 1.0;
/// A head with less confidence may be another part of the animal, so its class is ignored.
const RELIABLE_HEAD_CONFIDENCE: f32 = 0.45;
/// The least area of an open mouth, in cells of the head network.
const MINIMUM_MOUTH_AREA: usize = 6;
/// A longer muzzle would overlap a collar.
const MAXIMUM_COLLAR_MUZZLE_LENGTH: f64 = 1.08;
/// A dog with one of these muzzles has fur where others have brows and a blaze.
const BEARDED_MUZZLES: [&str; 2] = ["muzzle.bearded", "muzzle.button"];

/// Returns the photo positions of the pixels of each head's animal, head included.
pub fn locate_bodies(search: &PetMaps, heads: &[HeadDetection]) -> Vec<Vec<Point>> {
    let window = &search.window;
    let mut is_head = Mask::new(window.width, window.height, false);
    for head in heads {
        let radius = head.get_size() / 2.0;
        let circle = build_ellipse(head.get_center(), radius, radius);
        is_head.fill_polygon(&transform_points(window.to_photo.inverse(), &circle));
    }
    let mask = search.project_logits(channel::MASK, window).threshold(0.0);
    let animals = mask
        .open(2.0)
        .union(&is_head)
        .retain_seeded_components(&is_head);
    let centers: Vec<Point> = heads.iter().map(HeadDetection::get_center).collect();
    let mut bodies: Vec<Vec<Point>> = centers.iter().map(|&center| vec![center]).collect();
    for point in transform_points(window.to_photo, &animals.list_points()) {
        if let Some(index) = find_nearest_index(&centers, point) {
            bodies[index].push(point);
        }
    }
    bodies
}

/// `body` holds the photo positions of the animal's pixels. `head` is one of those of `detection`.
pub fn measure_appearance(
    photo: &Photo,
    head: &HeadDetection,
    body: &[Point],
    detection: &PetDetection,
) -> Appearance {
    let bounds = compute_bounds(body);
    let crop = bounds.inset(bounds.size().max_side() * BODY_MARGIN_SHARE);
    let mut classification = Classification::new(photo, crop);
    if head.compute_confidence() > RELIABLE_HEAD_CONFIDENCE {
        classification = classification.combine(head.classify(photo));
    }
    let to_head = Affine::translate(-head.get_center().to_vec2()).then_scale(1.0 / head.get_size());
    let extent = BodyExtent {
        bounds: to_head.transform_rect_bbox(bounds),
        centroid: to_head * compute_centroid(body),
    };
    let species = match head.select_species(&classification, detection.candidates) {
        Species::Plush
            if detection.heads.len() == 1 && is_four_legged(extent, head.classify(photo)) =>
        {
            head.select_species(&classification, &[Species::Cat, Species::Dog])
        }
        species => species,
    };
    let landmarks = Landmarks::from_detection(head);
    let coat = CoatTones::new(photo, body);
    let marking = landmarks.and_then(|landmarks| {
        FaceTones::new(photo, &landmarks).find_marking(species, coat.median_lightness)
    });
    let ears = EarMeasurement::new(head);
    let mut tags = Vec::from_iter(marking);
    let (build, ears, pose) = if species == Species::Plush {
        let (build, pose) = fit_plush_body(extent);
        (
            build,
            select_plush_ears(ears, marking == Some("eye-rings")),
            pose,
        )
    } else {
        let muzzle_reach = landmarks.map_or(PROFILE_MUZZLE_REACH, |landmarks| {
            landmarks.nose.to_vec2().length()
        });
        let build = blend_breeds(
            species,
            &classification.list_breed_probabilities(),
            muzzle_reach,
        );
        let patterns = classification.list_pattern_probabilities();
        tags.extend(coat.list_pattern_tags(species, &build, patterns, marking));
        tags.extend(list_trait_tags(species, &build, head));
        let pose = select_pose(species, classification.list_posture_probabilities(), extent);
        (build, ears.select_ears(species, &build), pose)
    };
    Appearance {
        species,
        build,
        ears,
        gaze: landmarks.map_or_else(
            || measure_profile_gaze(head),
            |landmarks| landmarks.measure_gaze(species),
        ),
        pose,
        tags,
    }
}

/// Returns the artwork tags that do not describe markings.
fn list_trait_tags(species: Species, build: &Build, head: &HeadDetection) -> Vec<&'static str> {
    let is_dog = species == Species::Dog;
    let mouth = head
        .maps
        .get_probability(channel::OPEN_MOUTH)
        .threshold(0.4);
    let is_mouth_open = is_dog && mouth.measure_area() >= MINIMUM_MOUTH_AREA;
    let is_neck_clear = !is_mouth_open && build.muzzle_length < MAXIMUM_COLLAR_MUZZLE_LENGTH;
    let tags = [
        ("cat", !is_dog),
        (
            "collar",
            is_dog && build.coat == Coat::Smooth && is_neck_clear,
        ),
        ("open-mouth", is_mouth_open),
        ("flat-faced", build.muzzle == "muzzle.flat"),
        ("bearded", BEARDED_MUZZLES.contains(&build.muzzle)),
    ];
    let present_tags = tags.into_iter().filter(|&(_, is_present)| is_present);
    present_tags.map(|(tag, _)| tag).collect()
}
