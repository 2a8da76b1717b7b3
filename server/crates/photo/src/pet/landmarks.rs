//! The eyes and nose of an animal, completed where the network missed some.

use kurbo::{Affine, Point, Vec2};

use super::detect::HeadDetection;
use crate::curve::normalize_vector;

/// The distance between the eyes of a frontal face, as a share of the face's diameter.
const EYE_DISTANCE_SHARE: f64 = 0.42;
const MINIMUM_EYE_SCORE: f32 = 0.12;
const MINIMUM_NOSE_SCORE: f32 = 0.08;
/// The steepest believable line through two eyes, in radians.
const MAXIMUM_TILT: f64 = 0.65;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Species {
    Cat,
    Dog,
    Plush,
}

/// Positions are in the pixels of the subject's window.
#[derive(Debug, Clone)]
pub struct Landmarks {
    /// The left and the right eye, as seen in the picture.
    pub eyes: [Point; 2],
    pub nose: Point,
    /// The unit vector from the left eye to the right one.
    pub right: Vec2,
    /// The distance that the eyes would have in a frontal view. Features are sized by it.
    pub scale: f64,
}

impl Landmarks {
    /// Builds the face of `diameter` around three points. The eyes may come in either order.
    pub fn from_points(eyes: [Point; 2], nose: Point, diameter: f64) -> Self {
        let [mut left, mut right] = eyes;
        if (right - left).cross(nose - left) < 0.0 {
            std::mem::swap(&mut left, &mut right);
        }
        let typical_distance = diameter * EYE_DISTANCE_SHARE;
        let scale = (left
            .distance(right)
            .clamp(typical_distance * 0.8, typical_distance * 1.2)
            * 2.0
            + typical_distance)
            / 3.0;
        let direction = if left == right {
            Vec2::new(1.0, 0.0)
        } else {
            normalize_vector(right - left)
        };
        let half_span = direction * left.distance(right).clamp(scale * 0.84, scale * 1.12) / 2.0;
        let middle = left.midpoint(right);
        Self {
            eyes: [middle - half_span, middle + half_span],
            nose,
            right: direction,
            scale,
        }
    }

    /// Takes the peaks of `detection` when it has a believable pair of eyes. Otherwise the animal
    /// is turned toward the viewer, about the face's `center`, because a profile has no smile.
    /// `to_window` maps photo pixels to those of `center`.
    pub fn from_detection(
        detection: &HeadDetection,
        to_window: Affine,
        center: Point,
        diameter: f64,
    ) -> Self {
        let nose = match detection.nose.score > MINIMUM_NOSE_SCORE {
            true => to_window * detection.nose.position,
            false => center + (0.0, diameter * 0.25),
        };
        if let [first, second] = detection.eyes[..]
            && second.score > MINIMUM_EYE_SCORE.max(first.score * 0.25)
        {
            let eyes = [first, second].map(|eye| to_window * eye.position);
            if are_eyes_plausible(eyes, nose, diameter) {
                return Self::from_points(eyes, nose, diameter);
            }
        }
        let scale = diameter * EYE_DISTANCE_SHARE;
        let yaw = ((nose.x - center.x) / scale * 0.5).clamp(-0.4, 0.4);
        let eyes = [-0.46, 0.46].map(|x| center + Vec2::new(x + yaw * 0.5, -0.15) * scale);
        Self::from_points(eyes, center + Vec2::new(yaw * 1.5, 0.48) * scale, diameter)
    }

    /// Keeps the nose within the range in which the face of `species` looks young and friendly.
    pub fn limit_muzzle(mut self, species: Species) -> Self {
        let offset = self.get_nose_offset();
        let (maximum_x, y_range) = match species {
            Species::Cat => (0.2, 0.34..0.52),
            Species::Dog => (0.5, 0.5..0.85),
            Species::Plush => (0.2, 0.46..0.56),
        };
        self.nose = self.build_frame(self.get_eye_center())
            * Point::new(
                offset.x.clamp(-maximum_x, maximum_x),
                offset.y.clamp(y_range.start, y_range.end),
            );
        self
    }

    /// Applies a transform that keeps angles.
    pub fn transform(&self, transform: Affine) -> Self {
        Self {
            eyes: self.eyes.map(|eye| transform * eye),
            nose: transform * self.nose,
            right: self.right,
            scale: self.scale * transform.determinant().sqrt(),
        }
    }

    pub fn get_down(&self) -> Vec2 {
        self.right.turn_90()
    }

    pub fn get_eye_center(&self) -> Point {
        self.eyes[0].midpoint(self.eyes[1])
    }

    /// Returns the nose's offset from the eyes, to the right and down, in units of `scale`.
    pub fn get_nose_offset(&self) -> Vec2 {
        let offset = (self.nose - self.get_eye_center()) / self.scale;
        Vec2::new(offset.dot(self.right), offset.dot(self.get_down()))
    }

    /// Maps face coordinates (x to the right, y down, in units of `scale`) from `origin` to pixels.
    pub fn build_frame(&self, origin: Point) -> Affine {
        Affine::translate(origin.to_vec2())
            * Affine::rotate(self.right.atan2())
            * Affine::scale(self.scale)
    }
}

/// Rejects two peaks that are too close, too steep, or too unequally far from the nose.
fn are_eyes_plausible([first, second]: [Point; 2], nose: Point, diameter: f64) -> bool {
    let distances = [first.distance(nose), second.distance(nose)];
    let is_balanced = distances[0].max(distances[1]) < distances[0].min(distances[1]) * 1.9;
    let is_level = normalize_vector(second - first).y.abs() < MAXIMUM_TILT.sin();
    is_balanced
        && is_level
        && nose.y > first.midpoint(second).y
        && (0.2..0.7).contains(&(first.distance(second) / diameter))
}
