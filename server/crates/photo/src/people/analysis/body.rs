//! A person's upper body, with safe proportions.
//!
//! Body coordinates start at the center of the head, have the photo's axes, and the face size as unit.

use kurbo::{Affine, Point, Rect, Vec2};

use super::attributes::Attributes;
use super::segmentation::{Segmentation, list_grid, list_steps};
use crate::people::models::parts::Class;
use crate::people::models::pose::{Joint, Skeleton};

/// The y of the shoulder joints in chest coordinates.
pub const SHOULDER_DROP: f64 = 0.19;
const MAXIMUM_LEAN: f64 = 0.1;
const MAXIMUM_SHOULDER_TILT: f64 = 0.13;
/// A wrist closer than this to the center of the head belongs to a hand on the face.
const FACE_CLEARANCE: f64 = 0.95;
/// A raised wrist is at least this far outside its shoulder, and at most this far below it.
const RAISED_WRIST_OFFSET: Vec2 = Vec2::new(0.25, 0.25);
/// A forearm is trusted when this share of it lies on the person.
const MINIMUM_FOREARM_SUPPORT: f64 = 0.6;
const MINIMUM_HAND_SHARE: f64 = 0.08;
/// The bones of a waving right arm, in bone lengths.
const WAVING_BONES: [Vec2; 2] = [Vec2::new(0.62, 0.78), Vec2::new(0.16, -1.05)];
const HANGING_BONES: [Vec2; 2] = [Vec2::new(0.15, 1.0), Vec2::new(0.03, 0.95)];
/// Where arms usually are, and the share of skin among its skin and clothes that short sleeves give.
const ARM_AREA: Rect = Rect::new(-1.3, 1.1, 1.3, 2.5);
const MINIMUM_BARE_ARM_SHARE: f64 = 0.17;

/// Lengths in face sizes, for an adult and for a young child.
const SHOULDER_Y: [f64; 2] = [0.99, 0.76];
const BABY_SHOULDER_LIFT: f64 = 0.11;
const BABY_WIDTH_SHARE: f64 = 0.95;
const MINIMUM_HALF_WIDTH: [f64; 2] = [0.54, 0.44];
const MAXIMUM_HALF_WIDTH: [f64; 2] = [0.66, 0.5];
const ARM_RADIUS: [f64; 2] = [0.23, 0.185];
const ARM_BONE: [f64; 2] = [0.95, 0.62];
const TRUNK_LENGTH: [f64; 2] = [2.2, 1.6];

#[derive(Debug, Clone, Copy)]
pub struct Arm {
    /// The shoulder, the elbow and the wrist.
    pub joints: [Point; 3],
    pub is_waving: bool,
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
    pub arms: [Arm; 2],
    pub has_short_sleeves: bool,
}

impl Body {
    /// Returns an upright body under a head that is tilted by `roll` and turned to `chin_x`.
    /// `parts` and `skeleton` are in body coordinates. Any raised arm is drawn as a wave.
    pub fn measure(
        parts: &Segmentation,
        skeleton: Option<&Skeleton>,
        chin_x: f64,
        roll: f64,
        attributes: &Attributes,
    ) -> Self {
        let blend = |[adult, child]: [f64; 2]| adult + (child - adult) * attributes.youth;
        let shoulders = skeleton.map(|skeleton| {
            (skeleton.list_sides()).map(|side| skeleton.locate(Joint::Shoulder, side))
        });
        let under_chin = 0.4 * chin_x - 0.55 * roll.sin();
        let (lean, tilt, half_width) = shoulders.map_or(
            (0.0, 0.3 * roll, 0.9 * blend(MAXIMUM_HALF_WIDTH)),
            |[left, right]| {
                (
                    left.midpoint(right).x - under_chin,
                    0.6 * (right - left).atan2(),
                    0.43 * left.distance(right),
                )
            },
        );
        let center = Point::new(
            under_chin + lean.clamp(-MAXIMUM_LEAN, MAXIMUM_LEAN) / 2.0,
            blend(SHOULDER_Y) - BABY_SHOULDER_LIFT * attributes.infancy,
        );
        let from_chest = Affine::translate(center.to_vec2())
            * Affine::rotate(tilt.clamp(-MAXIMUM_SHOULDER_TILT, MAXIMUM_SHOULDER_TILT));
        let half_width = half_width.clamp(blend(MINIMUM_HALF_WIDTH), blend(MAXIMUM_HALF_WIDTH))
            * (1.0 + (BABY_WIDTH_SHARE - 1.0) * attributes.infancy);
        let arms = [(0, -1.0), (1, 1.0)].map(|(index, sign)| {
            let is_waving = skeleton.is_some_and(|skeleton| {
                is_arm_raised(parts, skeleton, skeleton.list_sides()[index], sign)
            });
            let bones = if is_waving {
                WAVING_BONES
            } else {
                HANGING_BONES
            };
            let [upper_arm, forearm] =
                bones.map(|bone| Vec2::new(sign * bone.x, bone.y) * blend(ARM_BONE));
            let shoulder = from_chest * Point::new(sign * half_width, SHOULDER_DROP);
            Arm {
                joints: [
                    shoulder,
                    shoulder + upper_arm,
                    shoulder + upper_arm + forearm,
                ],
                is_waving,
            }
        });
        Self {
            from_chest,
            half_width,
            arm_radius: blend(ARM_RADIUS),
            pelvis: center + (0.0, blend(TRUNK_LENGTH)),
            arms,
            has_short_sleeves: has_bare_arms(parts),
        }
    }
}

/// Whether the hand on the skeleton's `side`, which lies toward `sign`, is held up or out.
fn is_arm_raised(parts: &Segmentation, skeleton: &Skeleton, side: usize, sign: f64) -> bool {
    let [elbow, wrist] =
        [Joint::Elbow, Joint::Wrist].map(|joint| skeleton.find_visible(joint, side));
    elbow.zip(wrist).is_some_and(|(elbow, wrist)| {
        let offset = wrist - skeleton.locate(Joint::Shoulder, side);
        let forearm = list_steps(0.0, 1.0, 12).map(|progress| elbow.lerp(wrist, progress));
        let hand = Rect::from_center_size(elbow.lerp(wrist, 1.15), (0.6, 0.6));
        sign * offset.x > RAISED_WRIST_OFFSET.x
            && offset.y < RAISED_WRIST_OFFSET.y
            && wrist.to_vec2().hypot() > FACE_CLEARANCE
            && parts.measure_share(forearm, &[Class::Skin, Class::UpperClothes])
                > MINIMUM_FOREARM_SUPPORT
            && parts.measure_share(list_grid(hand), &[Class::Skin]) > MINIMUM_HAND_SHARE
    })
}

fn has_bare_arms(parts: &Segmentation) -> bool {
    let [skin, clothes] = [Class::Skin, Class::UpperClothes]
        .map(|class| parts.measure_share(list_grid(ARM_AREA), &[class]));
    skin > MINIMUM_BARE_ARM_SHARE * (skin + clothes)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn measure_body(get_class: impl Fn(Point) -> Class, roll: f64, youth: f64) -> Body {
        let parts = Segmentation::from_fn(|point| Some(get_class(point)), |_| 50.0);
        let attributes = Attributes {
            youth,
            ..Attributes::default()
        };
        Body::measure(&parts, None, 0.0, roll, &attributes)
    }

    #[test]
    fn skin_beside_the_trunk_gives_short_sleeves() {
        let get_class = |point: Point| match point.x.abs() > 0.8 {
            true => Class::Skin,
            false => Class::UpperClothes,
        };
        assert!(measure_body(get_class, 0.0, 1.0).has_short_sleeves);
    }

    proptest! {
        #[test]
        fn upright_body_has_an_arm_on_each_side_below_the_chin(roll in -0.4..0.4, youth in 0.0..1.0) {
            let body = measure_body(|_| Class::UpperClothes, roll, youth);
            let [left, right] = body.arms.map(|arm| arm.joints[0]);
            prop_assert!(left.x < 0.0 && right.x > 0.0 && left.y.min(right.y) > 0.8);
        }
    }
}
