//! Completes the visible limbs of a pet to a whole pose. An animal without paws reads as a lump.

use kurbo::{Point, Vec2};

use super::head::Head;
use super::legs::{Leg, VisibleLimbs};
use super::trunk::Trunk;
use crate::curve::{
    Topology, compute_bounds, find_nearest_index, interpolate_spline, is_inside_polygon,
    normalize_vector,
};

/// The range of a leg's width, as shares of the head's diameter.
const LEG_WIDTHS: (f64, f64) = (0.3, 0.44);
/// A pet whose trunk is narrower than this many head diameters faces the camera.
const FRONTAL_TRUNK_WIDTH: f64 = 1.45;

/// Positions are in the pixels of the subject's window.
#[derive(Debug, Clone, Default)]
pub struct Pose {
    /// The legs that the trunk hides the top of.
    pub far_legs: Vec<Leg>,
    /// The legs in front of the trunk, in painting order.
    pub near_legs: Vec<Leg>,
    /// The front of a resting pet's thigh, from its top down to the hind paw.
    pub thigh: Vec<Point>,
    pub is_standing: bool,
}

impl Pose {
    pub fn new(limbs: &VisibleLimbs, trunk: &Trunk, head: &Head) -> Self {
        let front_legs = place_front_legs(limbs, trunk, head);
        let [_, near_leg] = front_legs;
        let width = near_leg.width;
        let hip_radius = limbs
            .thigh
            .map_or(trunk.radius * 0.7, |(_, radius)| radius)
            .clamp(trunk.radius * 0.6, trunk.radius * 0.85);
        let rear_floor = trunk.find_floor(
            trunk.find_extreme(Vec2::new(trunk.rear_side, 0.2)).x
                - trunk.rear_side * hip_radius * 1.05,
        );
        let hip = rear_floor - (0.0, hip_radius);

        let front_drop = near_leg.paw.y - trunk.bounds.y1;
        let is_hanging = |paw: &Point| {
            paw.y > trunk.find_floor(paw.x).y + width * 0.9
                && paw.distance(rear_floor) < paw.distance(near_leg.paw) * 1.5
        };
        let hanging_paw = limbs.hind_paws.iter().copied().find(is_hanging);
        let is_level = trunk.bounds.width() > trunk.bounds.height() * 1.05
            || hip.y < head.get_center().y + head.get_diameter() * 0.5;
        let stands_in_front = near_leg.get_direction().y > 0.8 && front_drop > width * 0.6;
        let is_standing = if hanging_paw.is_some() {
            stands_in_front || is_level && near_leg.paw.y > rear_floor.y + width
        } else {
            stands_in_front && is_level
        };
        let is_centered = !is_level
            && (head.get_center().x - trunk.bounds.center().x).abs() < trunk.bounds.width() * 0.11;
        let is_frontal = is_centered
            || trunk.bounds.width() < head.get_diameter() * FRONTAL_TRUNK_WIDTH
            || (hip.x - near_leg.top.x).abs() < width * 1.3;

        let mut pose = Self {
            is_standing,
            ..Self::default()
        };
        match (is_standing, is_frontal) {
            (true, true) => {}
            (true, false) => {
                let drop = hanging_paw
                    .map_or(front_drop + width * 0.3, |paw| paw.y - rear_floor.y)
                    .max(width * 1.3);
                pose.add_standing_hind_legs(
                    hip,
                    rear_floor + (trunk.rear_side * width * 0.5, drop),
                    hip_radius,
                    width,
                    trunk.rear_side,
                );
            }
            (false, true) => pose.add_splayed_hind_paws(&front_legs, trunk),
            (false, false) => {
                let room = front_legs
                    .iter()
                    .map(|leg| (hip.x - leg.paw.x) * trunk.rear_side)
                    .fold(f64::MAX, f64::min)
                    - width;
                pose.add_folded_hind_leg(hip, hip_radius, width, -trunk.rear_side, room);
            }
        }
        pose.near_legs.extend(front_legs);
        pose
    }

    fn add_standing_hind_legs(
        &mut self,
        hip: Point,
        paw: Point,
        hip_radius: f64,
        width: f64,
        rear_side: f64,
    ) {
        let top = hip + (0.0, hip_radius * 0.35);
        let hock = top.lerp(paw, 0.58) + (rear_side * width * 0.3, 0.0);
        let leg = Leg {
            top,
            knee: hock,
            paw,
            width,
            top_width: (hip_radius * 1.7).max(width * 1.3),
        };
        let stride = Vec2::new(-rear_side * width * 1.5, -width * 0.3);
        self.far_legs.push(Leg {
            top_width: width * 1.4,
            ..leg.translate(stride)
        });
        self.near_legs.push(leg);
    }

    /// `forward` is 1 when the pet faces right, and -1 when it faces left. The paw lies at most
    /// `room` ahead of the hip, behind the front paws.
    fn add_folded_hind_leg(
        &mut self,
        hip: Point,
        radius: f64,
        width: f64,
        forward: f64,
        room: f64,
    ) {
        let paw = hip
            + Vec2::new(
                forward * (radius * 0.8 + width * 0.55).min(room),
                radius - width * 0.25,
            );
        let heel = paw - (forward * (radius * 0.4 + width * 0.55), width * 0.1);
        let foot = Leg::from_ends(heel, paw, width * 0.88);
        let reach = radius.min(room + width * 0.2).max(radius * 0.5);
        let knots = [(-0.25, -0.95), (0.42, -0.85), (0.88, -0.3), (0.85, 0.3)];
        self.thigh = interpolate_spline(
            &[
                &knots.map(|(x, y)| hip + Vec2::new(forward * x * reach, y * radius))[..],
                &[heel.lerp(paw, 0.15)],
            ]
            .concat(),
            Topology::Open,
        );
        self.near_legs.push(Leg {
            top_width: width * 0.8,
            ..foot
        });
    }

    /// A sitting pet that faces the camera shows a hind paw outside each front leg.
    fn add_splayed_hind_paws(&mut self, front_legs: &[Leg; 2], trunk: &Trunk) {
        let middle = front_legs[0].paw.midpoint(front_legs[1].paw);
        for leg in front_legs.iter().filter(|leg| {
            leg.get_direction().y > 0.8 && leg.paw.distance(leg.top) > leg.width * 1.7
        }) {
            let side = (leg.paw.x - middle.x).signum();
            let heel =
                trunk.find_floor(leg.paw.x + side * leg.width * 0.7) - (0.0, leg.width * 0.45);
            if (heel.y - leg.paw.y).abs() < leg.width * 2.0 {
                self.near_legs.push(Leg::from_ends(
                    heel,
                    heel + Vec2::new(side * 0.75, 0.5) * leg.width,
                    leg.width * 0.85,
                ));
            }
        }
    }
}

/// Returns the far and the near front leg.
fn place_front_legs(limbs: &VisibleLimbs, trunk: &Trunk, head: &Head) -> [Leg; 2] {
    let (center, diameter) = (head.get_center(), head.get_diameter());
    let width = limbs
        .front_legs
        .first()
        .map_or(diameter * 0.36, |leg| leg.width)
        .clamp(diameter * LEG_WIDTHS.0, diameter * LEG_WIDTHS.1);
    let mut visible = limbs.front_legs.iter().filter_map(|leg| {
        attach_front_leg(
            Leg {
                width,
                top_width: width * 1.2,
                ..*leg
            },
            trunk,
            head,
        )
    });
    let first = visible
        .next()
        .unwrap_or_else(|| build_resting_leg(trunk, head, width));
    let across = first.get_direction().turn_90();
    let is_partner = |leg: &Leg| {
        (leg.paw - first.paw).dot(across).abs() > width * 0.6
            && leg.top.distance(first.top) < diameter * 0.95
            && leg.get_direction().dot(first.get_direction()) > 0.3
    };
    let second = visible.find(is_partner).unwrap_or_else(|| {
        // The other leg goes where the chest has more room for it.
        let chest = center.midpoint(trunk.find_floor(center.x));
        first.translate(
            across * width * 0.98 * across.dot(chest - first.top).signum()
                - first.get_direction() * width * 0.12,
        )
    });
    let [mut far, near] = if first.paw.y < second.paw.y {
        [first, second]
    } else {
        [second, first]
    };

    // Two legs either touch or stand clearly apart: a thin gap between them cannot be colored.
    let across = near.get_direction().turn_90();
    let [top_gap, paw_gap] =
        [far.top - near.top, far.paw - near.paw].map(|offset| offset.dot(across));
    if paw_gap.abs() < width * 1.6 && top_gap.abs() < width * 1.9 {
        far = near.translate(
            across * width * 0.93 * paw_gap.signum()
                + near.get_direction()
                    * (far.paw - near.paw)
                        .dot(near.get_direction())
                        .clamp(-width * 0.5, 0.0),
        );
    }
    [far, near]
}

/// Lengthens `leg` until its top lies in the trunk. Returns `None` when it cannot be a front leg.
fn attach_front_leg(leg: Leg, trunk: &Trunk, head: &Head) -> Option<Leg> {
    let direction = leg.get_direction();
    let mut top = leg.paw - direction * leg.paw.distance(leg.top).max(leg.width * 1.4);
    let edge = trunk.outline[find_nearest_index(&trunk.outline, top)?];
    let inward = normalize_vector(if is_inside_polygon(&trunk.outline, top) {
        top - edge
    } else {
        edge - top
    });
    let depth = (top - edge).dot(inward);
    top += inward * (leg.width * 0.55 - depth).max(0.0);
    let is_near_head = (top.x - head.get_center().x).abs() < head.get_diameter() * 1.2;
    let is_on_ground = leg.paw.y
        > trunk
            .find_floor(head.get_center().x + trunk.rear_side * leg.width)
            .y
            - leg.width * 0.9;
    let is_exposed = !is_inside_polygon(&trunk.outline, leg.paw + direction * leg.width * 1.3)
        && !is_inside_polygon(&head.face, leg.paw);
    (direction.y > 0.1 && is_on_ground && is_near_head && is_exposed && depth > -leg.width * 2.0)
        .then(|| Leg {
            top,
            knee: leg.knee.midpoint(top.midpoint(leg.paw)),
            ..leg
        })
}

/// Returns a leg under the chest: upright on a sitting pet, and a short paw on a lying one.
fn build_resting_leg(trunk: &Trunk, head: &Head, width: f64) -> Leg {
    let floor = trunk.find_floor(head.get_center().x + trunk.rear_side * width * 0.6);
    let chin_y = compute_bounds(&head.face).y1;
    let length = ((floor.y - chin_y) * 0.5).min(head.get_diameter());
    if length > width * 1.2 {
        return Leg::from_ends(floor - (0.0, length), floor + (0.0, width * 0.2), width);
    }
    let top = floor - (0.0, width * 0.6);
    let paw = Point::new(
        top.x - trunk.rear_side * width * 0.5,
        floor.y.max(chin_y) + width * 0.45,
    );
    Leg::from_ends(top, paw, width)
}
