//! The traits of a stuffed animal, which has no breed.

use super::appearance::{Build, Ears, Pose, Posture};
use super::ears::EarMeasurement;
use super::posture::BodyExtent;
use crate::artwork::Coat;
use crate::classifier::{Classification, Kind};

/// A rabbit's ears are at least this many face diameters long.
const RABBIT_EAR_LENGTH: f64 = 0.95;
/// A four-legged body reaches at least this many times farther sideways than down.
const FOUR_LEGGED_REACH_RATIO: f64 = 1.4;
/// Its center lies at least this many head sizes beside the head.
const FOUR_LEGGED_OFFSET: f64 = 0.55;

/// The distance from the center of the artwork's head to its feet, in head sizes.
const USUAL_DROP: f64 = 1.7;
const BODY_SIZE_RANGE: (f64, f64) = (0.86, 1.08);
/// A toy stands when its body reaches this many times farther down than sideways.
const STANDING_DROP_RATIO: f64 = 1.9;

const PLUSH_BUILD: Build = Build {
    skull: "skull.plush",
    muzzle: "muzzle.plush",
    hanging_ears: "ears.none",
    upright_ears: "ears.round",
    tail: "",
    coat: Coat::Smooth,
    body_size: 1.0,
    girth: 1.0,
    leg_length: 1.0,
    muzzle_length: 1.0,
    upright_ear_share: 1.0,
    tabby_share: 0.0,
};

/// Returns the build and the pose of a toy whose body covers `body`.
pub fn fit_plush_body(body: BodyExtent) -> (Build, Pose) {
    let drop = body.bounds.y1;
    let is_standing = drop > USUAL_DROP && drop > body.get_reach() * STANDING_DROP_RATIO;
    let build = Build {
        body_size: (drop / USUAL_DROP).clamp(BODY_SIZE_RANGE.0, BODY_SIZE_RANGE.1),
        ..PLUSH_BUILD
    };
    let pose = Pose {
        posture: if is_standing {
            Posture::StandingFront
        } else {
            Posture::SittingFront
        },
        rear_side: 1.0,
        trunk_length: 0.0,
    };
    (build, pose)
}

/// A toy with `has_eye_rings` is a panda when it has ears, and a sloth when it has none.
pub fn select_plush_ears(measurement: EarMeasurement, has_eye_rings: bool) -> Ears {
    let is_long = (measurement.length).is_some_and(|length| length > RABBIT_EAR_LENGTH);
    let is_upright = measurement.upright_log_odds > 0.0;
    let part = match (is_long, is_upright) {
        (true, true) => "ears.rabbit",
        _ if has_eye_rings && !is_upright => "ears.none",
        _ => PLUSH_BUILD.upright_ears,
    };
    Ears {
        part,
        is_hanging: false,
        size: 1.0,
    }
}

/// Returns whether a plush toy lies on four legs, and so is better drawn as a cat or a dog.
pub fn is_four_legged(body: BodyExtent, head: &Classification) -> bool {
    body.get_reach() > body.bounds.y1 * FOUR_LEGGED_REACH_RATIO
        && body.centroid.x.abs() > FOUR_LEGGED_OFFSET
        && head.compute_probability(&[Kind::Cat, Kind::Dog]) > 0.5
}
