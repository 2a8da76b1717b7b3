//! The eyes and nose of an animal, and the direction of its head.

use kurbo::{Affine, Point};

use super::appearance::{Gaze, Species};
use super::detect::HeadDetection;
use crate::curve::normalize_vector;

const MINIMUM_EYE_SCORE: f32 = 0.12;
const MINIMUM_NOSE_SCORE: f32 = 0.08;
/// The steepest believable line through two eyes, in radians.
const MAXIMUM_MEASURED_ROLL: f64 = 0.9;
/// The artwork's head covers its neck up to this tilt, in radians.
const MAXIMUM_DRAWN_ROLL: f64 = 0.26;
/// The nose's sideways offset at a yaw of 1, in eye distances.
const DOG_NOSE_OFFSET: f64 = 0.6;
const CAT_NOSE_OFFSET: f64 = 0.3;
/// The same offset from the center of a head in profile, in head sizes.
const PROFILE_NOSE_OFFSET: f64 = 0.3;
/// A head with a smaller yaw is not in profile, whatever the trait network says.
const MINIMUM_PROFILE_YAW: f64 = 0.6;
/// A cat looks friendlier from the front, so its profile needs more certainty.
const DOG_PROFILE_PROBABILITY: f32 = 0.6;
const CAT_PROFILE_PROBABILITY: f32 = 0.75;
/// A nose that lies this many eye distances to one side hides the far eye.
const PROFILE_EYE_OFFSET: f64 = 1.2;

/// Positions are in photo pixels.
#[derive(Debug, Clone, Copy)]
pub struct Landmarks {
    /// Maps face coordinates to the photo. Their origin lies between the eyes, x points to the
    /// right eye in the picture, and 1 is the distance between the eyes.
    pub frame: Affine,
    /// In face coordinates.
    pub nose: Point,
}

impl Landmarks {
    /// The eyes may come in either order. Returns `None` when they coincide.
    pub fn from_points([mut left, mut right]: [Point; 2], nose: Point) -> Option<Self> {
        if (right - left).cross(nose - left) < 0.0 {
            std::mem::swap(&mut left, &mut right);
        }
        let frame = Affine::translate(left.midpoint(right).to_vec2())
            * Affine::rotate((right - left).atan2())
            * Affine::scale(left.distance(right));
        (left != right).then(|| Self {
            frame,
            nose: frame.inverse() * nose,
        })
    }

    /// Returns `None` unless `detection` has a nose and a believable pair of eyes.
    pub fn from_detection(detection: &HeadDetection) -> Option<Self> {
        let [first, second] = detection.eyes[..] else {
            return None;
        };
        let (eyes, nose) = ([first.position, second.position], detection.nose.position);
        let is_visible = second.score > MINIMUM_EYE_SCORE.max(first.score * 0.25)
            && detection.nose.score > MINIMUM_NOSE_SCORE;
        Self::from_points(eyes, nose)
            .filter(|_| is_visible && are_eyes_plausible(eyes, nose, detection.get_size()))
    }

    pub fn measure_gaze(&self, species: Species) -> Gaze {
        let [cosine, sine, ..] = self.frame.as_coeffs();
        let full_offset = match species {
            Species::Dog => DOG_NOSE_OFFSET,
            Species::Cat => CAT_NOSE_OFFSET,
        };
        Gaze {
            roll: (sine.atan2(cosine)).clamp(-MAXIMUM_DRAWN_ROLL, MAXIMUM_DRAWN_ROLL),
            yaw: (self.nose.x / full_offset).clamp(-1.0, 1.0),
            is_profile: self.nose.x.abs() > PROFILE_EYE_OFFSET,
        }
    }
}

/// `profile_probability` is the trait network's.
pub fn measure_gaze(detection: &HeadDetection, species: Species, profile_probability: f32) -> Gaze {
    let gaze = Landmarks::from_detection(detection).map_or_else(
        || Gaze {
            yaw: measure_nose_yaw(detection),
            ..Gaze::default()
        },
        |landmarks| landmarks.measure_gaze(species),
    );
    let minimum_probability = match species {
        Species::Cat => CAT_PROFILE_PROBABILITY,
        Species::Dog => DOG_PROFILE_PROBABILITY,
    };
    Gaze {
        is_profile: gaze.yaw.abs() > MINIMUM_PROFILE_YAW
            && profile_probability > minimum_probability,
        ..gaze
    }
}

/// Returns the yaw of a head that shows fewer than two eyes.
fn measure_nose_yaw(detection: &HeadDetection) -> f64 {
    let offset = (detection.nose.position.x - detection.get_center().x) / detection.get_size();
    match detection.nose.score > MINIMUM_NOSE_SCORE {
        true => (offset / PROFILE_NOSE_OFFSET).clamp(-1.0, 1.0),
        false => 0.0,
    }
}

/// Rejects two peaks that are too close, too steep, or too unequally far from the nose.
fn are_eyes_plausible([first, second]: [Point; 2], nose: Point, head_size: f64) -> bool {
    let distances = [first.distance(nose), second.distance(nose)];
    let is_balanced = distances[0].max(distances[1]) < distances[0].min(distances[1]) * 1.9;
    let is_level = normalize_vector(second - first).y.abs() < MAXIMUM_MEASURED_ROLL.sin();
    is_balanced
        && is_level
        && nose.y > first.midpoint(second).y
        && (0.15..0.6).contains(&(first.distance(second) / head_size))
}
