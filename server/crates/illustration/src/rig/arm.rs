//! The arms and hands of an upright figure, and what they hold.

use kurbo::{Affine, Point, Shape as _, Vec2};

use super::biped::{Biped, NECK};
use super::limb::Limb;
use super::parts::get_name;
use super::pose::{ArmPose, Hand};
use crate::geometry::find_extent;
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
/// The middle of the top edge of a prop that is held in both hands, relative to the neck.
const CARRIED_PROP_OFFSET: Vec2 = Vec2::new(4.0, 10.0);
const MAX_CARRIED_PROP_SIZE: f64 = 126.0;
/// The bend of an arm that reaches for a point, in degrees on either side of the straight line.
const REACHING_BEND: f64 = 22.0;
const MIN_BULKY_AREA_FRACTION: f64 = 0.45;
const MAX_REACH: f64 = 1.55;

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
            self.proportions.arm_length * arm_pose.reach.unwrap_or(1.0),
        )
    }

    /// The pose that puts the palm on `target`, or as near to it as the arm can stretch.
    pub(super) fn aim_arm(&self, side: f64, target: Point, is_in_front: bool) -> ArmPose {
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
        let reach = (length / self.proportions.arm_length).clamp(0.4, MAX_REACH);
        ArmPose {
            angles: [direction + bend, direction - bend],
            hand: Hand::Closed,
            is_in_front,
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

    /// Puts a prop in front of the torso, aims both arms at its sides, and draws the fingers over it.
    pub(super) fn carry_prop(&mut self, prop: Sprite) -> Sprite {
        let size = prop
            .bounds()
            .size()
            .max_side()
            .min(MAX_CARRIED_PROP_SIZE * self.proportions.limb_scale);
        let prop = prop.resize(size);
        let top = self.torso_transform * NECK + CARRIED_PROP_OFFSET;
        let palm_y = self.get_shoulder(1.0).y + 0.72 * self.proportions.arm_length;
        let height = prop.bounds().height();
        let prop = prop.move_to(Point::new(
            top.x,
            (top.y + height).max(palm_y + 0.4 * height),
        ));

        let (left, right) = find_extent(&prop, palm_y - 20.0, palm_y + 20.0);
        let palms = [
            Point::new(left - 5.0, palm_y),
            Point::new(right + 5.0, palm_y),
        ];
        let mut layers = vec![prop];
        for (index, side) in SIDES.into_iter().enumerate() {
            self.pose.arms[index] = self.aim_arm(side, palms[index], true);
            let arm = self.create_arm(side, self.pose.arms[index]);
            layers.push(
                self.parts
                    .draw_layer("grip")
                    .transform(self.get_hand_transform(&arm, side)),
            );
        }
        Sprite::stack(layers)
    }

    /// Puts the lowest part of a prop in the leading hand, and draws the fingers over it.
    pub(super) fn grip_prop(&self, prop: Sprite) -> Sprite {
        let hand_transform = self.get_hand_transform(&self.create_arm(1.0, self.pose.arms[1]), 1.0);
        // A handle that is off center goes toward the figure.
        let is_handle_leading = find_grip(&prop).x > prop.bounds().center().x + 10.0;
        let prop = if is_handle_leading {
            prop.transform(Affine::FLIP_X)
        } else {
            prop
        };
        let offset = hand_transform * PALM - find_grip(&prop) + Vec2::new(6.0, 0.0);
        Sprite::stack([
            prop.translate(offset),
            self.parts.draw_layer("grip").transform(hand_transform),
        ])
    }
}

/// Whether a prop fills enough of its bounds to be held in both hands. A wand or a key does not.
pub(super) fn is_bulky(prop: &Sprite) -> bool {
    let largest_area = prop
        .elements()
        .iter()
        .map(|element| element.path.area().abs())
        .fold(0.0, f64::max);
    largest_area > MIN_BULKY_AREA_FRACTION * prop.bounds().size().max_side().powi(2)
}

/// The middle of the lowest part of a prop.
fn find_grip(prop: &Sprite) -> Point {
    let bounds = prop.bounds();
    let (left, right) = find_extent(prop, bounds.y1 - 0.15 * bounds.height(), bounds.y1);
    Point::new(left.midpoint(right), bounds.y1 - 0.06 * bounds.height())
}
