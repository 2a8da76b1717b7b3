//! Selects a pet's pose from the classifier's posture and from where its body lies.

use kurbo::{Point, Rect};

use super::appearance::{Pose, Posture, Species};
use crate::classifier::select_best;

/// Pets stand less often in family photos than in the training photos, by these factors.
const STANDING_CAT_PRIOR: f32 = 0.35;
const STANDING_DOG_PRIOR: f32 = 0.7;
/// In doubt, a whole pet gives a child more to color.
const PORTRAIT_PRIOR: f32 = 0.7;

// Lengths are in head sizes, from the center of the head.
/// A body that reaches no farther than this in any direction is only a neck.
const MAXIMUM_NECK_REACH: f64 = 0.85;
/// A pet whose body reaches no farther sideways than this faces the camera.
const FRONTAL_SITTING_REACH: f64 = 0.95;
const FRONTAL_STANDING_REACH: f64 = 1.2;
const FRONTAL_LYING_REACH: f64 = 1.45;
/// A lying pet whose body reaches no farther down than this rests its head.
const RESTING_DROP: f64 = 0.8;
/// Its back then rises at least this far.
const RESTING_RISE: f64 = 0.58;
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

/// `probabilities` are those of the classifier.
pub fn select_pose(species: Species, probabilities: [f32; 4], body: BodyExtent) -> Pose {
    let [portrait, sitting, standing, lying] = probabilities;
    let rear_side = body.centroid.x.signum();
    let reach = body.get_reach();
    let drop = body.bounds.y1;
    let select_view = |frontal_reach, frontal, lateral| match reach < frontal_reach {
        true => frontal,
        false => lateral,
    };
    let is_resting =
        drop < RESTING_DROP && reach > FRONTAL_SITTING_REACH && -body.bounds.y0 > RESTING_RISE;
    let has_body = reach.max(drop).max(-body.bounds.y0) > MAXIMUM_NECK_REACH;
    let candidates = [
        (
            Posture::Bust,
            if has_body {
                portrait * PORTRAIT_PRIOR
            } else {
                1.0
            },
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
                Posture::Standing,
            ),
            standing
                * if species == Species::Cat {
                    STANDING_CAT_PRIOR
                } else {
                    STANDING_DOG_PRIOR
                },
        ),
        (
            match is_resting {
                true => Posture::Curled,
                false => select_view(FRONTAL_LYING_REACH, Posture::LyingFront, Posture::Lying),
            },
            lying,
        ),
    ];
    let posture = select_best(candidates).unwrap_or(Posture::Bust);
    Pose {
        posture,
        rear_side,
        trunk_length: match posture {
            Posture::Standing | Posture::Lying => {
                ((reach - USUAL_REACH) / REACH_PER_TRUNK_LENGTH).clamp(-1.0, MAXIMUM_TRUNK_LENGTH)
            }
            _ => 0.0,
        },
    }
}
