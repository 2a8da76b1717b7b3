//! The trunk with its arms. Positions are in body coordinates.

use kurbo::{Affine, ParamCurve, Point, QuadBez};

use super::clothes::{draw_chest, draw_hood, locate_neck_base};
use super::limbs::{Tube, draw_hand};
use super::patterns::get_stripe_spacing;
use super::pen::{Pen, join_curves, sample_curve};
use crate::curve::{
    Topology, find_nearest_index, interpolate_spline, measure_length, normalize_vector,
    transform_points,
};
use crate::people::analysis::body::{Arm, Body, SHOULDER_DROP};
use crate::people::analysis::fabric::Pattern;
use crate::people::analysis::outfit::Top;

// Positions along an arm, from 0 at the shoulder to 1.
const ARMPIT_POSITION: f64 = 0.1;
const SHORT_SLEEVE_POSITION: f64 = 0.23;
const FOREARM_POSITION: f64 = 0.56;

/// Draws the body down to `bottom_y`.
pub fn draw_body(pen: &mut Pen, bottom_y: f64) {
    let body = &pen.person.body;
    let trunk = build_trunk(pen, bottom_y);
    let arms = body.arms.map(|mut arm| {
        // A hanging sleeve runs into the frame.
        if !arm.is_waving {
            arm.joints[2].y = arm.joints[2].y.max(bottom_y + 0.1);
        }
        build_arm(body, &arm)
    });
    let mut shapes = vec![trunk.clone()];
    shapes.extend(arms.iter().map(Tube::build_outline));
    pen.fill_silhouette(&shapes);

    let seams = [0, 1].map(|side| build_shoulder_seam(pen, &trunk, &arms[side], &body.arms[side]));
    let to_chest: Affine = body.from_chest.inverse();
    draw_chest(
        &mut pen.transform(body.from_chest),
        &transform_points(to_chest, &trunk),
        &transform_points(to_chest, &build_bodice(&seams)),
        (to_chest * Point::new(0.0, bottom_y)).y,
    );
    for ((tube, arm), seam) in arms.iter().zip(&body.arms).zip(&seams) {
        draw_sleeve(pen, tube, arm, seam);
    }
    if pen.person.outfit.top == Top::Hooded && !pen.attributes.is_wrapped() {
        draw_hood(&mut pen.transform(body.from_chest));
    }
}

fn draw_sleeve(pen: &mut Pen, tube: &Tube, arm: &Arm, seam: &[Point]) {
    let outfit = pen.person.outfit;
    // The outer edge of a hanging arm is the silhouette already.
    let signs = if arm.is_waving {
        vec![-1.0, 1.0]
    } else {
        vec![arm.joints[0].x.signum()]
    };
    draw_arm_section(pen, tube, ARMPIT_POSITION, &signs);
    if outfit.top == Top::Sleeveless {
        return pen.stroke(seam, Topology::Open, pen.line_width);
    }
    let is_striped = matches!(outfit.pattern, Pattern::Stripes | Pattern::Checks)
        && pen.has_room_for_outlined_eyes()
        && !outfit.has_jacket
        && outfit.top != Top::ShirtAndTie;
    let is_short = has_bare_forearms(pen);
    if is_striped || outfit.has_jacket || pen.select([false, !is_short, true]) {
        pen.stroke(seam, Topology::Open, pen.fine_width);
    }
    if is_short {
        tube.draw_hem(pen, SHORT_SLEEVE_POSITION);
    }
    if is_striped {
        let step = get_stripe_spacing(pen) / measure_length(&arm.joints);
        let end = if is_short {
            SHORT_SLEEVE_POSITION - 0.5 * step
        } else {
            if arm.is_waving { 0.4 } else { 0.95 }
        };
        let positions = (0..).map(|row| ARMPIT_POSITION + step * f64::from(row));
        for position in positions.take_while(|&position| position < end) {
            tube.draw_hem(pen, position);
        }
    } else if !outfit.has_jacket && pen.select([false, false, true]) {
        tube.draw_hem(pen, SHORT_SLEEVE_POSITION - 0.06);
        tube.draw_hem(pen, SHORT_SLEEVE_POSITION);
    }
}

/// Continues the inner edge of the arm up to the shoulder, or to the strap of a sleeveless top.
fn build_shoulder_seam(pen: &Pen, trunk: &[Point], tube: &Tube, arm: &Arm) -> Vec<Point> {
    let (body, [shoulder, ..]) = (&pen.person.body, arm.joints);
    let sign = shoulder.x.signum();
    let edge = tube.build_edge(sign, ARMPIT_POSITION, 0.3);
    let armpit = edge.first().copied().unwrap_or(shoulder);
    let below = edge.last().copied().unwrap_or(arm.joints[1]);
    let above = if pen.person.outfit.top == Top::Sleeveless {
        let neck = locate_neck_base(pen);
        body.from_chest * Point::new(sign * (neck.x + 0.22), neck.y + 0.08)
    } else {
        shoulder + (sign * 0.3 * body.arm_radius, -1.3 * body.arm_radius)
    };
    let top = find_nearest_index(trunk, above).map_or(above, |index| trunk[index]);
    let bend = armpit + normalize_vector(armpit - below) * 0.45 * armpit.distance(top);
    let seam = QuadBez::new(armpit, bend, top);
    sample_curve(|progress| seam.eval(progress))
}

/// Returns a polygon around everything between the left and the right of `seams`.
fn build_bodice(seams: &[Vec<Point>; 2]) -> Vec<Point> {
    let [left, right] = [(&seams[0], -1.0), (&seams[1], 1.0)].map(|(seam, sign)| {
        let (armpit, top) = (seam[0], seam[seam.len() - 1]);
        let below = [armpit + (sign, 3.0), armpit + (sign, 0.0)];
        [&below, &seam[..], &[top - (0.0, 1.0)]].concat()
    });
    join_curves(&left, &right)
}

/// Draws the forearms that are in front of the upper arm or the hair.
pub fn draw_raised_forearms(pen: &mut Pen) {
    let body = &pen.person.body;
    for arm in body.arms.iter().filter(|arm| arm.is_waving) {
        draw_hand(pen, arm.joints);
        let tube = build_arm(body, arm);
        draw_arm_section(pen, &tube, FOREARM_POSITION, &[-1.0, 1.0]);
        if !has_bare_forearms(pen) {
            tube.draw_hem(pen, 1.0);
        }
    }
}

fn has_bare_forearms(pen: &Pen) -> bool {
    let outfit = pen.person.outfit;
    match outfit.top {
        Top::Sleeveless => true,
        Top::Zipped | Top::Hooded | Top::ShirtAndTie => false,
        _ => pen.person.body.has_short_sleeves && !outfit.has_jacket,
    }
}

fn build_arm(body: &Body, arm: &Arm) -> Tube {
    Tube::new(arm.joints, [body.arm_radius, 0.62 * body.arm_radius])
}

/// Draws the arm from `start` to the wrist over whatever is there, with its edges on the sides of `signs`.
fn draw_arm_section(pen: &mut Pen, tube: &Tube, start: f64, signs: &[f64]) {
    pen.erase_inside(&tube.build_section(start, 1.0));
    for &sign in signs {
        pen.stroke(
            &tube.build_edge(sign, start, 1.0),
            Topology::Open,
            pen.line_width,
        );
    }
}

/// Returns the clockwise outline from the neck over the shoulders to the hem.
fn build_trunk(pen: &Pen, bottom_y: f64) -> Vec<Point> {
    let body = &pen.person.body;
    let neck = locate_neck_base(pen);
    let pelvis = Point::new(body.pelvis.x, body.pelvis.y.max(bottom_y + 0.1));
    let across = -normalize_vector(body.pelvis - body.from_chest * Point::ZERO).turn_90()
        * body.half_width
        * 1.12;
    let [left, right] = [-1.0, 1.0].map(|sign| {
        let locate = |x: f64, y: f64| body.from_chest * Point::new(sign * x, y);
        let shoulder_top = SHOULDER_DROP - body.arm_radius;
        let shoulder = locate(
            body.half_width + 0.45 * body.arm_radius,
            shoulder_top + 0.11 * body.arm_radius,
        );
        let slope = locate(
            neck.x.midpoint(body.half_width),
            neck.y.midpoint(shoulder_top) - 0.005,
        );
        let hem = pelvis + across * sign;
        let armpit = locate(body.half_width, 0.6);
        [
            locate(neck.x, neck.y),
            locate(neck.x, neck.y),
            slope,
            shoulder,
            shoulder,
            armpit,
            armpit.midpoint(hem),
            hem,
            hem,
        ]
    });
    let knots: Vec<Point> = right
        .into_iter()
        .chain([pelvis + (0.0, 0.07)])
        .chain(left.into_iter().rev())
        .collect();
    interpolate_spline(&knots, Topology::Closed)
}
