//! People and upright creatures. Torso layers are drawn with their origin at the hips.

use crayonberry_types::{Actor, Expression, Pose};
use kurbo::{Affine, Point, Vec2};

use super::head::draw_head;
use super::limb::Limb;
use super::parts::{Parts, get_name};
use super::pose::{ArmPose, PoseDefinition, Proportions, get_proportions, resolve_pose};
use super::{DrawnFigure, Stance};
use crate::geometry::flatten_to_lines;
use crate::library::RIG_PARTS;
use crate::sprite::Sprite;
use crate::tags::{BodyPlan, Coverage};

// Joints of a child, relative to the hips.
const HIP_X: f64 = 24.0;
const SHOULDER: Point = Point::new(38.0, -82.0);
const NECK: Point = Point::new(0.0, -104.0);
const TAIL_BASE: Vec2 = Vec2::new(-44.0, -8.0);
/// The distance from the neck to the center of the head.
const HEAD_HEIGHT: f64 = 78.0;
/// The middle of the top edge of a prop that is held in both hands, relative to the neck.
const CARRIED_PROP_OFFSET: Vec2 = Vec2::new(4.0, 12.0);
const MAX_CARRIED_PROP_SIZE: f64 = 122.0;
/// A prop in one hand stays this far from the middle of the figure, clear of the face.
const FACE_CLEARANCE: f64 = 104.0;

const SKIN_ARM_RADII: [f64; 2] = [15.0, 12.5];
const SKIN_LEG_RADII: [f64; 2] = [17.0, 14.0];
const FUR_ARM_RADII: [f64; 2] = [20.0, 16.0];
const FUR_LEG_RADII: [f64; 2] = [27.0, 21.0];
const FUR_LEG_LENGTH: f64 = 66.0;

struct Biped<'a> {
    parts: &'a Parts,
    pose: PoseDefinition,
    proportions: Proportions,
    torso_transform: Affine,
    has_skin: bool,
}

pub(super) fn draw_biped(
    parts: &Parts,
    actor: &Actor,
    stance: Stance,
    held_prop: Option<Sprite>,
) -> DrawnFigure {
    let is_upper_body = matches!(stance, Stance::Inside | Stance::Asleep);
    let has_wheelchair = parts
        .appearance
        .is_some_and(|appearance| appearance.uses_wheelchair)
        && !is_upper_body
        && stance != Stance::OnTop;
    let held_prop =
        held_prop.filter(|_| !matches!(stance, Stance::Hugging | Stance::HuggingSeated));
    let actor_pose = if stance == Stance::Asleep {
        Pose::Holding
    } else {
        actor.pose
    };
    let proportions = get_proportions(parts.age_group);
    let biped = Biped {
        parts,
        pose: resolve_pose(
            parts,
            actor_pose,
            stance,
            held_prop.is_some(),
            has_wheelchair,
        ),
        proportions,
        torso_transform: Affine::scale_non_uniform(
            proportions.torso_scale[0],
            proportions.torso_scale[1],
        ),
        has_skin: parts.appearance.is_some() || parts.tags().body_plan == BodyPlan::Humanoid,
    };
    let draw_if = |condition: bool, draw: &dyn Fn() -> Sprite| {
        if condition { draw() } else { Sprite::default() }
    };
    let draw_torso_layer = |layer: &str| parts.draw_layer(layer).transform(biped.torso_transform);
    let draw_wheelchair_layer = |layer: &str| {
        let scale =
            (proportions.leg_length / get_proportions(Default::default()).leg_length).powf(0.7);
        draw_if(has_wheelchair, &|| {
            RIG_PARTS["base/wheelchair"]
                .draw_layer(layer, parts.level)
                .scale(scale)
        })
    };

    let expression = if stance == Stance::Asleep {
        Expression::Sleepy
    } else {
        actor.expression
    };
    let head = draw_head(parts, expression, stance != Stance::Asleep);
    let head_transform = biped.get_head_transform();
    let mut body = Sprite::stack([
        draw_if(stance != Stance::Asleep, &|| draw_torso_layer("wings")),
        draw_if(!is_upper_body, &|| {
            parts.draw_layer("tail").translate(TAIL_BASE)
        }),
        draw_if(!is_upper_body && !has_wheelchair, &|| {
            Sprite::stack([draw_torso_layer("cape"), draw_torso_layer("back")])
        }),
        draw_wheelchair_layer("back"),
        head.back.transform(head_transform),
        draw_if(!is_upper_body, &|| biped.draw_legs()),
        biped.draw_arms(false),
        draw_torso_layer("torso"),
        draw_wheelchair_layer("front"),
        head.front.transform(head_transform),
    ]);
    let mut front_arms = biped.draw_arms(true);
    match held_prop {
        Some(prop) if actor_pose == Pose::Holding => {
            body = Sprite::stack([body, biped.position_carried_prop(prop)])
        }
        Some(prop) => front_arms = Sprite::stack([front_arms, biped.draw_gripped_prop(prop)]),
        None => {}
    }

    let lean = Affine::rotate(biped.pose.lean.to_radians());
    let mut body = body.transform(lean);
    if biped.pose.lift > 0.0 {
        let ground = Point::new(0.0, body.bounds().y1 + biped.pose.lift);
        body = Sprite::stack([parts.draw_layer("shadow").move_to(ground), body]);
    }
    DrawnFigure {
        body,
        front_arms: front_arms.transform(lean),
    }
}

impl Biped<'_> {
    fn get_head_transform(&self) -> Affine {
        let tilt = if self.parts.tags().body_plan == BodyPlan::OnePiece {
            0.0
        } else {
            self.pose.head_tilt
        };
        Affine::translate((0.0, -HEAD_HEIGHT))
            .then_scale(self.proportions.head_scale)
            .then_rotate(tilt.to_radians())
            .then_translate((self.torso_transform * NECK).to_vec2())
    }

    fn scale_radii(&self, radii: [f64; 2]) -> [f64; 2] {
        radii.map(|radius| radius * self.proportions.limb_scale)
    }

    fn draw_legs(&self) -> Sprite {
        let tags = self.parts.tags();
        let (default_length, default_radii) = if self.has_skin {
            (self.proportions.leg_length, SKIN_LEG_RADII)
        } else {
            (FUR_LEG_LENGTH, FUR_LEG_RADII)
        };
        let length = tags.leg_length.unwrap_or(default_length);
        if length == 0.0 {
            return Sprite::default();
        }
        let (_, trousers) = self.parts.get_coverage();
        Sprite::stack(
            [-1.0, 1.0]
                .into_iter()
                .zip(self.pose.legs)
                .map(|(side, angles)| {
                    let leg = Limb::new(
                        self.torso_transform * Point::new(side * HIP_X, 0.0),
                        angles,
                        length,
                    );
                    // A foot stays flat on the ground unless its shin is far from vertical.
                    let ground_angle = leg.end_angle - self.pose.lean;
                    let foot_angle = if ground_angle.abs() < 20.0 {
                        self.pose.lean
                    } else {
                        leg.end_angle * 0.9
                    };
                    let foot_transform = leg.get_end_transform(
                        foot_angle,
                        self.proportions.limb_scale,
                        side < 0.0 && !self.pose.is_in_profile,
                    );
                    let garment = match trousers {
                        Coverage::None => Sprite::default(),
                        Coverage::Short => leg.draw(0.52, self.scale_radii([25.0, 23.0]), false),
                        Coverage::Long => leg.draw(0.95, self.scale_radii([25.0, 20.0]), false),
                    };
                    let skin = match trousers {
                        Coverage::Long => leg.draw(1.05, self.scale_radii(SKIN_LEG_RADII), false),
                        _ => leg.draw(
                            1.05,
                            self.scale_radii(tags.leg_radii.unwrap_or(default_radii)),
                            false,
                        ),
                    };
                    Sprite::stack([
                        skin,
                        garment,
                        self.parts.draw_layer("foot").transform(foot_transform),
                    ])
                }),
        )
    }

    fn create_arm(&self, side: f64, arm_pose: ArmPose) -> Limb {
        let shoulder_x = self
            .parts
            .tags()
            .shoulder_width
            .map_or(SHOULDER.x, |width| width / 2.0);
        let shoulder = self.torso_transform * Point::new(side * shoulder_x, SHOULDER.y);
        Limb::new(
            shoulder,
            arm_pose.angles,
            self.proportions.arm_length * arm_pose.reach.unwrap_or(1.0),
        )
    }

    fn draw_arms(&self, is_in_front: bool) -> Sprite {
        let (sleeves, _) = self.parts.get_coverage();
        let default_radii = if self.has_skin || sleeves != Coverage::None {
            SKIN_ARM_RADII
        } else {
            FUR_ARM_RADII
        };
        let radii = self.scale_radii(self.parts.tags().arm_radii.unwrap_or(default_radii));
        let arm_poses = [-1.0, 1.0]
            .into_iter()
            .zip(self.pose.arms)
            .filter(|(_, arm_pose)| arm_pose.is_in_front == is_in_front);
        Sprite::stack(arm_poses.map(|(side, arm_pose)| {
            let arm = self.create_arm(side, arm_pose);
            let sleeve = match sleeves {
                Coverage::None => Sprite::default(),
                Coverage::Short => arm.draw(0.46, self.scale_radii([19.0, 20.5]), false),
                Coverage::Long => arm.draw(0.93, self.scale_radii([19.0, 17.0]), false),
            };
            let mut hand = self.parts.draw_layer("hand");
            if hand.elements().is_empty() {
                hand = self
                    .parts
                    .draw_layer(&format!("hand-{}", get_name(arm_pose.hand)));
            }
            let hand_transform =
                arm.get_end_transform(arm.end_angle, self.proportions.limb_scale, side < 0.0);
            Sprite::stack([
                arm.draw(1.0, radii, true),
                hand.transform(hand_transform),
                sleeve,
            ])
        }))
    }

    /// Puts a prop in front of the torso, under the chin.
    fn position_carried_prop(&self, prop: Sprite) -> Sprite {
        let size = prop
            .bounds()
            .size()
            .max_side()
            .min(MAX_CARRIED_PROP_SIZE * self.proportions.limb_scale);
        let prop = prop.resize(size);
        let hands_y = self.create_arm(1.0, self.pose.arms[1]).end().y;
        let top = self.torso_transform * NECK + CARRIED_PROP_OFFSET;
        let bottom_y = (top.y + prop.bounds().height()).max(hands_y + 28.0);
        prop.move_to(Point::new(top.x, bottom_y))
    }

    /// Puts the lowest part of a prop in the leading hand, and draws the fingers over it.
    fn draw_gripped_prop(&self, prop: Sprite) -> Sprite {
        let arm = self.create_arm(1.0, self.pose.arms[1]);
        let hand_transform =
            arm.get_end_transform(arm.end_angle, self.proportions.limb_scale, false);
        let palm = hand_transform * Point::new(0.0, 16.0);
        // A handle that is off center goes toward the figure.
        let is_handle_leading = find_grip(&prop).x > prop.bounds().center().x + 10.0;
        let prop = if is_handle_leading && !prop.is_front_facing {
            prop.transform(Affine::FLIP_X)
        } else {
            prop
        };
        let offset = palm - find_grip(&prop);
        let clearance = (FACE_CLEARANCE - (prop.bounds().x0 + offset.x)).clamp(0.0, 14.0);
        Sprite::stack([
            prop.translate(offset + Vec2::new(clearance, 0.0)),
            self.parts.draw_layer("grip").transform(hand_transform),
        ])
    }
}

/// The middle of the lowest part of a prop.
fn find_grip(prop: &Sprite) -> Point {
    let bounds = prop.bounds();
    let grip_top = bounds.y1 - 0.15 * bounds.height();
    let (left, right) = prop
        .elements()
        .iter()
        .flat_map(|element| flatten_to_lines(&element.path, 1.0))
        .filter(|line| line.p1.y >= grip_top)
        .fold((bounds.x1, bounds.x0), |(left, right), line| {
            (left.min(line.p1.x), right.max(line.p1.x))
        });
    Point::new(left.midpoint(right), bounds.y1 - 0.08 * bounds.height())
}
