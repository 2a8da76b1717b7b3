//! Selects a pet's pose from the trait network's posture and from where its body lies.

use kurbo::{Point, Rect};

use super::appearance::{Pose, Posture, Species};
use crate::classifier::select_best;

/// In doubt, a whole pet gives a child more to color.
const PORTRAIT_PRIOR: f32 = 0.6;
/// A mask that shows only a head and a neck adds this much to the probability of a portrait.
const NECK_EVIDENCE: f32 = 0.35;
/// The network has seen few pets run, and underrates that by this factor.
const RUNNING_FACTOR: f32 = 2.0;
/// The factor on a posture that the shape of the mask contradicts.
const CONTRADICTED_FACTOR: f32 = 0.3;
/// The width of a body over its height.
const MAXIMUM_SITTING_ASPECT_RATIO: f64 = 1.75;
const MINIMUM_LYING_ASPECT_RATIO: f64 = 0.8;

// Lengths are in head sizes, from the center of the head.
/// A body that reaches no farther than this in any direction is only a neck.
const MAXIMUM_NECK_REACH: f64 = 0.85;
const MAXIMUM_PORTRAIT_REACH: f64 = 1.6;
/// A pet whose body reaches no farther sideways than this faces the camera.
const FRONTAL_SITTING_REACH: f64 = 0.95;
const FRONTAL_STANDING_REACH: f64 = 1.2;
const FRONTAL_LYING_REACH: f64 = 1.45;
/// The sideways reach that the artwork has, and the change of it per unit of trunk length.
const USUAL_REACH: f64 = 2.5;
const REACH_PER_TRUNK_LENGTH: f64 = 1.3;
/// A longer trunk would make the head too small on the page.
const MAXIMUM_TRUNK_LENGTH: f64 = 0.3;

/// Where a body lies, in head sizes from the center of its head.
#[derive(Debug, Clone, Copy)]
pub struct BodyExtent {
    pub bounds: Rect,
    pub centroid: Point,
}

impl BodyExtent {
    /// Returns how far the body reaches sideways, on the side of its hindquarters.
    pub fn get_reach(&self) -> f64 {
        if self.centroid.x < 0.0 {
            -self.bounds.x0
        } else {
            self.bounds.x1
        }
    }
}

/// `probabilities` are those of the trait network.
pub fn select_pose(species: Species, probabilities: [f32; 6], body: BodyExtent) -> Pose {
    let [portrait, sitting, standing, lying, resting, running] = probabilities;
    let reach = body.get_reach();
    let weigh = |probability: f32, is_contradicted: bool| match is_contradicted {
        true => probability * CONTRADICTED_FACTOR,
        false => probability,
    };
    let aspect_ratio = body.bounds.width() / body.bounds.height();
    let portrait = weigh(portrait, reach.max(body.bounds.y1) > MAXIMUM_PORTRAIT_REACH);
    let sitting = weigh(sitting, aspect_ratio > MAXIMUM_SITTING_ASPECT_RATIO);
    let [lying, resting] = [lying, resting]
        .map(|probability| weigh(probability, aspect_ratio < MINIMUM_LYING_ASPECT_RATIO));
    let select_view = |frontal_reach, frontal, lateral| match reach < frontal_reach {
        true => frontal,
        false => lateral,
    };
    let standing_posture = match running * RUNNING_FACTOR > standing {
        true => Posture::Running,
        false => Posture::Standing,
    };
    let lying_posture = match resting > lying {
        true => Posture::Curled,
        false => select_view(FRONTAL_LYING_REACH, Posture::LyingFront, Posture::Lying),
    };
    let has_body = reach.max(body.bounds.y1).max(-body.bounds.y0) > MAXIMUM_NECK_REACH;
    // A cat's shoulders alone are a bare mound, so a cat's portrait gets a small body.
    let portrait_posture = match species {
        Species::Cat => Posture::SittingFront,
        Species::Dog => Posture::Bust,
    };
    let candidates = [
        (
            portrait_posture,
            portrait * PORTRAIT_PRIOR + f32::from(!has_body) * NECK_EVIDENCE,
        ),
        (
            select_view(
                FRONTAL_SITTING_REACH,
                Posture::SittingFront,
                Posture::Sitting,
            ),
            sitting,
        ),
        (
            select_view(
                FRONTAL_STANDING_REACH,
                Posture::StandingFront,
                standing_posture,
            ),
            standing + running,
        ),
        (lying_posture, lying + resting),
    ];
    let posture = select_best(candidates).unwrap_or(portrait_posture);
    Pose {
        posture,
        rear_side: body.centroid.x.signum(),
        trunk_length: match posture {
            Posture::Standing | Posture::Lying | Posture::Running => {
                ((reach - USUAL_REACH) / REACH_PER_TRUNK_LENGTH).clamp(-1.0, MAXIMUM_TRUNK_LENGTH)
            }
            _ => 0.0,
        },
    }
}
