//! The arms and hands of an upright figure, and what they hold.

use kurbo::{Affine, Point};

use super::biped::Biped;
use super::held_prop::put_in_hand;
use super::limb::Limb;
use super::parts::get_name;
use super::pose::{ArmPose, Hand};
use crate::sprite::Sprite;
use crate::tags::Coverage;

/// The leading shoulder of a child, relative to the hips.
const SHOULDER: Point = Point::new(38.0, -82.0);
/// The middle of the palm, relative to the wrist of a hanging hand.
const PALM: Point = Point::new(0.0, 15.0);
const SKIN_RADII: [f64; 2] = [15.0, 12.5];
const FUR_RADII: [f64; 2] = [20.0, 16.0];
const SHORT_SLEEVE_RADII: [f64; 2] = [19.0, 20.5];
const LONG_SLEEVE_RADII: [f64; 2] = [19.0, 17.0];
/// The bend of an arm that reaches for a point, in degrees on either side of the straight line.
const REACHING_BEND: f64 = 22.0;
const MIN_REACH: f64 = 0.4;

/// The trailing side, then the leading side, as signs of x.
pub(super) const SIDES: [f64; 2] = [-1.0, 1.0];

impl Biped<'_> {
    fn get_shoulder(&self, side: f64) -> Point {
        let shoulder_x = self
            .parts
            .tags()
            .shoulder_width
            .map_or(SHOULDER.x, |width| width / 2.0);
        self.torso_transform * Point::new(side * shoulder_x, SHOULDER.y)
    }

    fn create_arm(&self, side: f64, arm_pose: ArmPose) -> Limb {
        Limb::new(
            self.get_shoulder(side),
            arm_pose.angles,
            self.proportions.arm_length
                * arm_pose
                    .reach
                    .unwrap_or(1.0)
                    .min(self.proportions.max_reach),
        )
    }

    /// The pose that puts the palm on `target`, or as near to it as the arm can stretch.
    pub(super) fn aim_arm(&self, side: f64, target: Point) -> ArmPose {
        let offset = target - self.get_shoulder(side);
        let direction = offset.x.atan2(offset.y).to_degrees();
        // The elbow points down when the arm reaches outward, and outward when it hangs.
        let bend = if (direction * side) > 45.0 {
            -side * REACHING_BEND
        } else {
            side * REACHING_BEND
        };
        let length = (offset.length() - PALM.y * self.proportions.limb_scale)
            / REACHING_BEND.to_radians().cos();
        let reach = (length / self.proportions.arm_length).max(MIN_REACH);
        ArmPose {
            angles: [direction + bend, direction - bend],
            hand: Hand::Relaxed,
            is_in_front: false,
            reach: Some(reach),
        }
    }

    pub(super) fn draw_arms(&self, is_in_front: bool) -> Sprite {
        let arm_poses = SIDES
            .into_iter()
            .zip(self.pose.arms)
            .filter(|(_, arm_pose)| arm_pose.is_in_front == is_in_front);
        Sprite::stack(arm_poses.map(|(side, arm_pose)| self.draw_arm(side, arm_pose)))
    }

    fn draw_arm(&self, side: f64, arm_pose: ArmPose) -> Sprite {
        let (sleeves, _) = self.parts.get_coverage();
        let default_radii = if self.has_skin || sleeves != Coverage::None {
            SKIN_RADII
        } else {
            FUR_RADII
        };
        let radii = self.scale_radii(self.parts.tags().arm_radii.unwrap_or(default_radii));
        let arm = self.create_arm(side, arm_pose);
        let sleeve = match sleeves {
            Coverage::None => Sprite::default(),
            Coverage::Short => arm.draw(0.46, self.scale_radii(SHORT_SLEEVE_RADII), false),
            Coverage::Long => arm.draw(0.93, self.scale_radii(LONG_SLEEVE_RADII), false),
        };
        // A paw or a mitten has one shape; a bare hand has one for each gesture.
        let mut hand = self.parts.draw_layer("hand");
        if hand.elements().is_empty() {
            hand = self
                .parts
                .draw_layer(&format!("hand-{}", get_name(arm_pose.hand)));
        }
        Sprite::stack([
            arm.draw(1.0, radii, true),
            hand.transform(self.get_hand_transform(&arm, side)),
            sleeve,
        ])
    }

    fn get_hand_transform(&self, arm: &Limb, side: f64) -> Affine {
        arm.get_end_transform(arm.end_angle, self.proportions.limb_scale, side < 0.0)
    }

    /// Puts `prop` in the hand on `side`, and extends that arm until the prop is clear of `head`.
    pub(super) fn hold_prop(&mut self, prop: &Sprite, side: f64, head: Sprite) -> Sprite {
        let arm_index = usize::from(side > 0.0);
        let arm_pose = self.pose.arms[arm_index];
        let extend_arm = |reach: f64| ArmPose {
            reach: Some(reach),
            ..arm_pose
        };
        // The prop is placed for the leading hand, and mirrored for the trailing one.
        let mirror = Affine::scale_non_uniform(side, 1.0);
        let held = put_in_hand(prop, &head.transform(mirror), |reach| {
            let arm = self.create_arm(side, extend_arm(reach));
            mirror * self.get_hand_transform(&arm, side) * PALM
        });
        self.pose.arms[arm_index] = extend_arm(held.reach);
        held.sprite.transform(mirror)
    }
}
