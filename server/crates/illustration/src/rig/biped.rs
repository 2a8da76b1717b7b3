//! People and upright creatures. Torso layers are drawn with their origin at the hips.

use crayonberry_types::{Actor, AgeGroup, Expression};
use kurbo::{Affine, Point, Vec2};

use super::Stance;
use super::arm::SIDES;
use super::head::draw_head;
use super::limb::Limb;
use super::parts::Parts;
use super::pose::{PoseDefinition, Proportions, get_proportions, resolve_pose};
use super::tail::fit_tail;
use crate::library::RIG_PARTS;
use crate::sprite::Sprite;
use crate::tags::{BodyPlan, Coverage};

// Joints of a child, relative to the hips.
const HIP_X: f64 = 24.0;
const NECK: Point = Point::new(0.0, -104.0);
const TAIL_BASE: Vec2 = Vec2::new(-44.0, -8.0);
/// Clothes are narrower than a furry torso.
const CLOTHED_TAIL_BASE: Vec2 = Vec2::new(-28.0, -8.0);
/// How far from the height of its base a tail stays below a raised arm and above the ground.
const MAX_TAIL_RISE: f64 = 44.0;
const MAX_TAIL_DROP: f64 = 84.0;
const MAX_SEATED_TAIL_DROP: f64 = 54.0;
/// A tail that rises this far, as a squirrel's does, is wider than an arm and stays upright.
const MIN_BUSHY_TAIL_RISE: f64 = 160.0;
/// A shorter tail would only show as a speck behind the hand.
const MIN_TAIL_LENGTH: f64 = 70.0;
/// The distance from the neck to the center of the head.
const HEAD_HEIGHT: f64 = 78.0;

const SKIN_LEG_RADII: [f64; 2] = [17.0, 14.0];
const FUR_LEG_RADII: [f64; 2] = [27.0, 21.0];
const SHORTS_RADII: [f64; 2] = [25.0, 23.0];
const TROUSERS_RADII: [f64; 2] = [25.0, 20.0];
const FUR_LEG_LENGTH: f64 = 66.0;
/// A wheelchair grows with this power of the length of the legs, which are foreshortened in it.
const WHEELCHAIR_SCALE_EXPONENT: f64 = 0.36;
const FOLDED_WING_SCALE: f64 = 0.8;
/// A foot stays flat on the ground while its shin is within this many degrees of vertical.
const MAX_FLAT_FOOT_ANGLE: f64 = 20.0;

pub(super) struct Biped<'a> {
    pub parts: &'a Parts,
    pub pose: PoseDefinition,
    pub proportions: Proportions,
    pub torso_transform: Affine,
    pub has_skin: bool,
}

pub(super) fn draw_biped(
    parts: &Parts,
    actor: &Actor,
    stance: Stance,
    held_prop: Option<Sprite>,
) -> Sprite {
    let has_legs = stance.shows_legs();
    let has_wheelchair = has_legs && !stance.is_mounted() && parts.uses_wheelchair();
    let held_prop =
        held_prop.filter(|_| !matches!(stance, Stance::Asleep | Stance::Hugging { .. }));
    // A rider's leading hand is at the neck of the mount or on the handlebar.
    let holding_side = if stance.is_mounted() { -1.0 } else { 1.0 };
    let proportions = get_proportions(parts.age_group);
    let mut biped = Biped {
        parts,
        pose: resolve_pose(
            parts,
            actor.pose,
            stance,
            held_prop.as_ref().map(|_| holding_side),
            has_wheelchair,
        ),
        proportions,
        torso_transform: Affine::scale_non_uniform(
            proportions.torso_scale[0],
            proportions.torso_scale[1],
        ),
        has_skin: parts.appearance.is_some() || parts.tags().body_plan == BodyPlan::Humanoid,
    };
    if let Stance::Hugging {
        hand_target: Some(target),
        ..
    } = stance
    {
        biped.pose.arms[1] = biped.aim_arm(1.0, target);
    }
    let is_awake = stance != Stance::Asleep;
    let head = draw_head(
        parts,
        if is_awake {
            actor.expression
        } else {
            Expression::Sleepy
        },
        is_awake,
    );
    let head = head.transform(biped.get_head_transform());
    let held_prop = held_prop.map(|prop| biped.hold_prop(&prop, holding_side, head.to_sprite()));
    // Under a figure that sits or has no waist, the hem of a cape looks like a pedestal.
    let has_cape = has_legs
        && !has_wheelchair
        && !biped.pose.shows_soles()
        && !parts.has_own_layer("wings")
        && (!stance.is_mounted() || stance == Stance::Balancing)
        && parts.tags().body_plan != BodyPlan::OnePiece;
    let draw_torso_layer = |layer: &str| parts.draw_layer(layer).transform(biped.torso_transform);
    let tail = (has_legs && !has_wheelchair)
        .then(|| biped.draw_tail())
        .flatten();
    // Wings are half folded behind a held prop or a hugging arm.
    let is_arm_extended = held_prop.is_some() || matches!(stance, Stance::Hugging { .. });
    let wing_scale = if is_arm_extended {
        FOLDED_WING_SCALE
    } else {
        1.0
    };
    let wings = draw_torso_layer("wings").transform(Affine::scale_non_uniform(wing_scale, 1.0));
    let has_wings = is_awake && stance != Stance::Passenger && !wings.elements().is_empty();
    // A heavier line separates the arms from the wings, cape or tail behind them.
    let arms = match has_wings || tail.is_some() || has_cape && parts.has_cape() {
        true => biped.draw_arms(false).add_outline(),
        false => biped.draw_arms(false),
    };
    let layers = [
        has_wings.then_some(wings),
        has_cape.then(|| draw_torso_layer("cape")),
        // A cape covers a tail.
        tail.filter(|_| !(has_cape && parts.has_cape()) || parts.is_legless()),
        has_wheelchair.then(|| biped.draw_wheelchair_layer("back")),
        Some(head.back),
        has_legs.then(|| biped.draw_legs(has_wheelchair)),
        held_prop,
        Some(arms),
        Some(draw_torso_layer("torso")),
        (has_legs && biped.pose.shows_soles()).then(|| biped.draw_soles()),
        (has_wheelchair && parts.has_skirt()).then(|| biped.draw_wheelchair_layer("lap")),
        has_wheelchair.then(|| biped.draw_wheelchair_layer("front")),
        Some(biped.draw_arms(true)),
        Some(head.front),
    ];
    let lean = Affine::rotate(biped.pose.lean.to_radians());
    Sprite::stack(layers.into_iter().flatten()).transform(lean)
}

impl Biped<'_> {
    fn get_head_transform(&self) -> Affine {
        let tilt = if self.parts.tags().body_plan == BodyPlan::OnePiece {
            0.0
        } else {
            self.pose.head_tilt
        };
        Affine::translate((0.0, -HEAD_HEIGHT - self.parts.tags().neck_length))
            .then_scale(self.proportions.head_scale)
            .then_rotate(tilt.to_radians())
            .then_translate((self.torso_transform * NECK).to_vec2())
    }

    pub(super) fn scale_radii(&self, radii: [f64; 2]) -> [f64; 2] {
        radii.map(|radius| radius * self.proportions.limb_scale)
    }

    fn draw_tail(&self) -> Option<Sprite> {
        let tail = self.parts.draw_layer("tail");
        if self.parts.is_legless() {
            return Some(tail.translate(TAIL_BASE));
        }
        let base = (self.parts.get_full_outfit()).map_or(TAIL_BASE, |_| CLOTHED_TAIL_BASE);
        if tail.bounds().y0 < -MIN_BUSHY_TAIL_RISE {
            return Some(tail.translate(base));
        }
        let max_drop = if self.pose.shows_soles() {
            MAX_SEATED_TAIL_DROP
        } else {
            MAX_TAIL_DROP
        };
        let tail = fit_tail(&tail, -MAX_TAIL_RISE..=max_drop);
        (-tail.bounds().x0 >= MIN_TAIL_LENGTH).then(|| tail.translate(base))
    }

    /// Draws a layer of the wheelchair, which is sized for a child's legs, to suit this figure's.
    fn draw_wheelchair_layer(&self, layer: &str) -> Sprite {
        let leg_ratio = self.proportions.leg_length / get_proportions(AgeGroup::Child).leg_length;
        RIG_PARTS["base/wheelchair"]
            .draw_layer(layer, self.parts.level)
            .scale(leg_ratio.powf(WHEELCHAIR_SCALE_EXPONENT))
    }

    /// Creates each leg with its side. A creature without legs has none.
    fn create_legs(&self) -> Vec<(f64, Limb)> {
        let default_length = if self.has_skin {
            self.proportions.leg_length
        } else {
            FUR_LEG_LENGTH
        };
        let length = self.parts.tags().leg_length.unwrap_or(default_length);
        if length == 0.0 {
            return Vec::new();
        }
        // A long leg that points at the viewer is foreshortened toward a child's.
        let excess = (length - get_proportions(AgeGroup::Child).leg_length).max(0.0);
        let length = (length - excess * (1.0 - self.pose.long_leg_factor.unwrap_or(1.0)))
            * self.pose.leg_reach.unwrap_or(1.0);
        let create_leg = |(side, angles): (f64, [f64; 2])| {
            let hip = self.torso_transform * Point::new(side * HIP_X + self.pose.hip_offset, 0.0);
            (side, Limb::new(hip, angles, length))
        };
        SIDES
            .into_iter()
            .zip(self.pose.legs)
            .map(create_leg)
            .collect()
    }

    /// In a wheelchair both legs point forward, and the trailing one is the nearer.
    fn draw_legs(&self, has_wheelchair: bool) -> Sprite {
        // Hems across bent knees would tangle.
        let trousers = match has_wheelchair {
            true => Coverage::Long,
            false => self.parts.get_coverage().1,
        };
        let default_radii = if self.has_skin || trousers != Coverage::None {
            SKIN_LEG_RADII
        } else {
            FUR_LEG_RADII
        };
        let radii = self.scale_radii(self.parts.tags().leg_radii.unwrap_or(default_radii));
        let mut legs = self.create_legs();
        if has_wheelchair {
            legs.reverse();
        }
        Sprite::stack(legs.into_iter().map(|(side, leg)| {
            let garment = match trousers {
                Coverage::None => Sprite::default(),
                Coverage::Short => leg.draw(0.52, self.scale_radii(SHORTS_RADII), false),
                Coverage::Long => leg.draw(0.95, self.scale_radii(TROUSERS_RADII), false),
            };
            let foot = if self.pose.shows_soles() {
                Sprite::default()
            } else {
                self.draw_foot(side, &leg, has_wheelchair)
            };
            Sprite::stack([leg.draw(1.05, radii, false), garment, foot])
        }))
    }

    fn draw_foot(&self, side: f64, leg: &Limb, has_wheelchair: bool) -> Sprite {
        let is_flat = (leg.end_angle - self.pose.lean).abs() < MAX_FLAT_FOOT_ANGLE;
        let angle = if is_flat {
            self.pose.lean
        } else {
            0.9 * leg.end_angle
        };
        let is_mirrored = side < 0.0 && !self.pose.is_in_profile;
        // Boots or flippers would hide the legs on a footrest.
        let foot = match has_wheelchair {
            true => RIG_PARTS["base/person"].draw_layer("foot", self.parts.level),
            false => self.parts.draw_layer("foot"),
        };
        foot.transform(leg.get_end_transform(angle, self.proportions.limb_scale, is_mirrored))
    }

    fn draw_soles(&self) -> Sprite {
        let sole = self.parts.draw_layer("sole");
        let draw_sole = |(side, leg): (f64, Limb)| {
            sole.clone().transform(leg.get_end_transform(
                0.0,
                self.proportions.limb_scale,
                side < 0.0,
            ))
        };
        Sprite::stack(self.create_legs().into_iter().map(draw_sole))
    }
}
