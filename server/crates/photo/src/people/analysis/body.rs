//! A person's pose as a figure with safe proportions.
//!
//! Body coordinates start at the center of the head, have the photo's axes, and the face size as unit.

use std::f64::consts::FRAC_PI_2;

use kurbo::{Affine, Point, Vec2};

use super::segmentation::{Segmentation, list_steps};
use crate::curve::normalize_vector;
use crate::people::models::parts::Class;
use crate::people::models::pose::{Joint, Skeleton};

/// The y of the shoulder joints in chest coordinates.
pub const SHOULDER_DROP: f64 = 0.19;
const MAXIMUM_LEAN: f64 = 0.1;
const MAXIMUM_SHOULDER_TILT: f64 = 0.13;
/// A hand closer than this to the center of the head would cover the face.
const FACE_CLEARANCE: f64 = 1.0;
/// A posed arm stays this far outside its shoulder.
const TRUNK_CLEARANCE: f64 = 0.12;
const HAND_LENGTH: f64 = 0.5;
/// An elbow that bends further would fold the forearm onto the upper arm.
const MINIMUM_ELBOW_COSINE: f64 = -0.45;
/// The least vertical component of the direction of a spine, and of a thigh, of someone on their feet.
const MINIMUM_SPINE_UPRIGHTNESS: f64 = 0.94;
const MINIMUM_LEG_UPRIGHTNESS: f64 = 0.75;
/// An arm whose direction has a greater vertical component only hangs.
const MAXIMUM_GESTURE_UPRIGHTNESS: f64 = 0.6;
/// In radians.
const ARM_SWING: f64 = 0.25;
const MINIMUM_BARE_LEG_SHARE: f64 = 0.2;
/// A limb is trusted when this share of it lies on the person.
const MINIMUM_LIMB_SUPPORT: f64 = 0.7;

/// Lengths in face sizes, for an adult and for a young child.
const SHOULDER_Y: [f64; 2] = [1.03, 0.79];
const BABY_SHOULDER_LIFT: f64 = 0.12;
const BABY_WIDTH_SHARE: f64 = 0.95;
const MINIMUM_HALF_WIDTH: [f64; 2] = [0.54, 0.44];
const MAXIMUM_HALF_WIDTH: [f64; 2] = [0.66, 0.5];
const ARM_RADIUS: [f64; 2] = [0.23, 0.185];
const ARM_BONE: [f64; 2] = [0.95, 0.62];
const LEG_BONE: [f64; 2] = [1.15, 0.72];
const TRUNK_LENGTH: [f64; 2] = [1.9, 1.3];

/// An arm from the shoulder to the wrist, or a leg from the hip to the ankle.
#[derive(Debug, Clone, Copy)]
pub struct Limb {
    pub joints: [Point; 3],
    /// Whether the sleeve or the trouser leg is short.
    pub is_bare: bool,
}

/// Pairs list the viewer's left first.
#[derive(Debug, Clone)]
pub struct Body {
    /// Maps chest coordinates, which start between the shoulders and tilt with them, to the body's.
    pub from_chest: Affine,
    /// The distance from the spine to each shoulder joint.
    pub half_width: f64,
    pub arm_radius: f64,
    /// The point between the hips.
    pub pelvis: Point,
    pub arms: [Limb; 2],
    /// Present when the whole body is drawn.
    pub legs: Option<[Limb; 2]>,
    youth: f64,
}

/// The photographed body, in body coordinates.
pub struct BodyEvidence<'a> {
    pub skeleton: &'a Skeleton,
    pub segmentation: &'a Segmentation,
}

impl Body {
    /// Returns an upright body with hanging arms, under a head that is tilted by `roll` and turned to `chin_x`.
    pub fn build_upright(
        evidence: Option<&BodyEvidence>,
        chin_x: f64,
        roll: f64,
        youth: f64,
        infancy: f64,
    ) -> Self {
        let blend = |[adult, child]: [f64; 2]| adult + (child - adult) * youth;
        let shoulders = evidence.map(|evidence| {
            evidence
                .list_sides()
                .map(|side| evidence.skeleton.locate(Joint::Shoulder, side))
        });
        let under_chin = 0.4 * chin_x - 0.55 * roll.sin();
        let (x, tilt, half_width) = shoulders.map_or(
            (under_chin, 0.3 * roll, 0.9 * blend(MAXIMUM_HALF_WIDTH)),
            |[left, right]| {
                (
                    under_chin.midpoint(left.midpoint(right).x),
                    0.6 * (right - left).atan2(),
                    0.43 * left.distance(right),
                )
            },
        );
        let center = Point::new(
            x.clamp(
                under_chin - MAXIMUM_LEAN / 2.0,
                under_chin + MAXIMUM_LEAN / 2.0,
            ),
            blend(SHOULDER_Y) - BABY_SHOULDER_LIFT * infancy,
        );
        let from_chest = Affine::translate(center.to_vec2())
            * Affine::rotate(tilt.clamp(-MAXIMUM_SHOULDER_TILT, MAXIMUM_SHOULDER_TILT));
        let half_width = half_width.clamp(blend(MINIMUM_HALF_WIDTH), blend(MAXIMUM_HALF_WIDTH))
            * (1.0 + (BABY_WIDTH_SHARE - 1.0) * infancy);
        let arms = [0, 1].map(|index| {
            let sign = if index == 0 { -1.0 } else { 1.0 };
            let shoulder = from_chest * Point::new(sign * half_width, SHOULDER_DROP);
            let elbow = shoulder + Vec2::new(sign * 0.15, 1.0) * blend(ARM_BONE);
            let is_bare = evidence.is_some_and(|evidence| evidence.is_arm_bare(index));
            Limb {
                joints: [
                    shoulder,
                    elbow,
                    elbow + Vec2::new(sign * 0.03, 0.95) * blend(ARM_BONE),
                ],
                is_bare,
            }
        });
        Self {
            from_chest,
            half_width,
            arm_radius: blend(ARM_RADIUS),
            pelvis: center + (0.0, blend(TRUNK_LENGTH)),
            arms,
            legs: None,
            youth,
        }
    }

    /// Returns the whole figure in its photographed pose, if that has a gesture. Someone who only
    /// stands is more recognizable as a bust.
    pub fn pose_figure(&self, evidence: &BodyEvidence) -> Option<Self> {
        let mut figure = self.clone();
        figure.pose_legs(evidence);
        figure.legs?;
        figure.pose_arms(evidence);
        let is_gesture = |arm: &Limb| {
            normalize_vector(arm.joints[2] - arm.joints[0]).y < MAXIMUM_GESTURE_UPRIGHTNESS
        };
        figure.arms.iter().any(is_gesture).then_some(figure)
    }

    /// Moves each arm into its photographed pose if that holds it clear of the face and the trunk.
    fn pose_arms(&mut self, evidence: &BodyEvidence) {
        let bone_length = self.blend_by_age(ARM_BONE);
        let sides = evidence.list_sides();
        for ((arm, side), sign) in self.arms.iter_mut().zip(sides).zip([-1.0, 1.0]) {
            let joints = [Joint::Shoulder, Joint::Elbow, Joint::Wrist];
            let posed = evidence.fit_limb(joints, side, arm.joints[0], bone_length);
            let is_clear = |&[shoulder, elbow, wrist]: &[Point; 3]| {
                let (upper_arm, forearm) = (
                    normalize_vector(elbow - shoulder),
                    normalize_vector(wrist - elbow),
                );
                let is_outside = |point: Point| {
                    sign * (point.x - shoulder.x) > TRUNK_CLEARANCE
                        && point.to_vec2().hypot() > FACE_CLEARANCE
                };
                upper_arm.dot(forearm) > MINIMUM_ELBOW_COSINE
                    && [elbow, wrist, wrist + forearm * HAND_LENGTH]
                        .into_iter()
                        .all(is_outside)
            };
            arm.joints = posed.filter(is_clear).unwrap_or(arm.joints);
        }
    }

    /// Adds the legs in their photographed pose, if both are certain and the person is on their feet.
    fn pose_legs(&mut self, evidence: &BodyEvidence) {
        let sides = evidence.list_sides();
        let [shoulders, hips] = [Joint::Shoulder, Joint::Hip].map(|joint| {
            evidence
                .skeleton
                .locate(joint, 0)
                .midpoint(evidence.skeleton.locate(joint, 1))
        });
        let spine = normalize_vector(hips - shoulders);
        let pelvis = self.from_chest * Point::ZERO + spine * self.blend_by_age(TRUNK_LENGTH);
        let [left, right] = [(-1.0, sides[0]), (1.0, sides[1])].map(|(sign, side)| {
            let hip = pelvis - spine.turn_90() * sign * 0.5 * self.half_width;
            let joints = evidence.fit_limb(
                [Joint::Hip, Joint::Knee, Joint::Ankle],
                side,
                hip,
                self.blend_by_age(LEG_BONE),
            )?;
            // Boots and long socks leave only the knee bare.
            let is_bare = [[Joint::Knee, Joint::Ankle], [Joint::Hip, Joint::Knee]]
                .into_iter()
                .any(|bone| {
                    evidence.measure_share(bone, side, &[Class::Skin]) > MINIMUM_BARE_LEG_SHARE
                });
            let is_upright =
                |bone: &[Point]| normalize_vector(bone[1] - bone[0]).y > MINIMUM_LEG_UPRIGHTNESS;
            // Each leg stays on its side of the hips, so that the two never cross.
            let joints = joints.map(|joint| {
                Point::new(hip.x + sign * (sign * (joint.x - hip.x)).max(0.0), joint.y)
            });
            joints
                .windows(2)
                .all(is_upright)
                .then_some(Limb { joints, is_bare })
        });
        if let Some((left, right)) = left
            .zip(right)
            .filter(|_| spine.y > MINIMUM_SPINE_UPRIGHTNESS)
        {
            (self.pelvis, self.legs) = (pelvis, Some([left, right]));
            // Hanging hands swing out from the hips.
            for (arm, sign) in self.arms.iter_mut().zip([-1.0, 1.0]) {
                let swing = Affine::rotate_about(
                    -sign * ARM_SWING + spine.atan2() - FRAC_PI_2,
                    arm.joints[0],
                );
                arm.joints = arm.joints.map(|joint| swing * joint);
            }
        }
    }

    fn blend_by_age(&self, [adult, child]: [f64; 2]) -> f64 {
        adult + (child - adult) * self.youth
    }
}

impl BodyEvidence<'_> {
    /// Returns the skeleton's sides in the order that the viewer sees them.
    fn list_sides(&self) -> [usize; 2] {
        let [first, second] = [0, 1].map(|side| self.skeleton.locate(Joint::Shoulder, side).x);
        if first < second { [0, 1] } else { [1, 0] }
    }

    fn is_arm_bare(&self, index: usize) -> bool {
        let side = self.list_sides()[index];
        let is_bare = |side| {
            self.measure_share([Joint::Shoulder, Joint::Elbow], side, &[Class::Skin]) > 0.3
                || self.measure_share([Joint::Elbow, Joint::Wrist], side, &[Class::Skin]) > 0.7
        };
        is_bare(side) || is_bare(1 - side)
    }

    fn measure_share(&self, bone: [Joint; 2], side: usize, classes: &[Class]) -> f64 {
        let [start, end] = bone.map(|joint| self.skeleton.locate(joint, side));
        self.segmentation.measure_share(
            list_steps(0.0, 1.0, 12).map(|progress| start.lerp(end, progress)),
            classes,
        )
    }

    /// Returns the limb from `root` with the photographed directions and about `bone_length`.
    fn fit_limb(
        &self,
        joints: [Joint; 3],
        side: usize,
        root: Point,
        bone_length: f64,
    ) -> Option<[Point; 3]> {
        let [start, middle, end] = joints.map(|joint| {
            self.skeleton
                .find_visible(joint, side)
                .filter(|&point| self.segmentation.get_class(point).is_some())
        });
        let (start, middle, end) = (start?, middle?, end?);
        let is_supported = |bone| {
            1.0 - self.measure_share(bone, side, &[Class::Background]) > MINIMUM_LIMB_SUPPORT
        };
        // A bone that points at the camera cannot be drawn flat.
        let is_flat = start.distance(middle).min(middle.distance(end)) > 0.7 * bone_length;
        let resize = |bone: Vec2| {
            normalize_vector(bone) * bone.hypot().clamp(0.8 * bone_length, bone_length)
        };
        let elbow = root + resize(middle - start);
        (is_flat && is_supported([joints[0], joints[1]]) && is_supported([joints[1], joints[2]]))
            .then(|| [root, elbow, elbow + resize(end - middle)])
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn upright_body_has_an_arm_on_each_side_below_the_chin(roll in -0.4..0.4, youth in 0.0..1.0) {
            let body = Body::build_upright(None, 0.0, roll, youth, 0.0);
            let [left, right] = body.arms.map(|arm| arm.joints[0]);
            prop_assert!(left.x < 0.0 && right.x > 0.0 && left.y.min(right.y) > 0.8);
        }
    }
}
