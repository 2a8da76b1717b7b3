//! Draws the face over the hair, with its ears, features and hat.

use std::f64::consts::FRAC_PI_2;

use kurbo::Point;

use super::mouth::Mouth;
use super::pen::Pen;
use super::{eyes, facial_hair, glasses, hair, hairline, hat, nose};
use crate::curve::{Topology, build_ellipse, compute_convex_hull, smooth_curve};
use crate::people::analysis::skull::list_crown_angles;
use crate::people::models::head_classifier::Haircut;

/// A bare head rises this far above the skull.
const SCALP_HEIGHT: f64 = 0.03;
const SMILE_LINE_SENIORITY: f64 = 0.3;
const WRINKLE_SENIORITY: f64 = 0.5;
const MUSTACHE_LIP_DROP: f64 = 0.025;
const EAR_CENTER_Y: f64 = 0.1;
/// The far ear disappears behind a face that is turned further than this, in radians.
const HIDDEN_EAR_YAW: f64 = 0.19;

pub fn draw_head(pen: &mut Pen, has_glasses: bool) {
    let (person, attributes) = (pen.person, pen.person.attributes);
    let skull = &person.skull;
    for side in 0..2 {
        draw_ear(pen, side);
    }
    let outline = if attributes.haircut == Haircut::Bald && !attributes.is_wrapped() {
        let crown = list_crown_angles(24)
            .map(|angle| skull.locate(angle, SCALP_HEIGHT * angle.sin().abs().sqrt()));
        let points: Vec<Point> = crown.chain(skull.jaw.iter().copied()).collect();
        let outline = smooth_curve(&compute_convex_hull(&points), Topology::Closed, 0.05);
        pen.fill_silhouette(std::slice::from_ref(&outline));
        if attributes.youth > 0.5 && !attributes.is_crown_covered() {
            hair::draw_baby_curl(pen, skull.locate(FRAC_PI_2, SCALP_HEIGHT));
        }
        outline
    } else {
        let outline = [hairline::build_hairline(pen), skull.jaw.clone()].concat();
        pen.fill_part(&outline);
        pen.stroke_swelling(&skull.jaw, pen.outline_width, 0.5);
        outline
    };

    let mouth = Mouth::from_landmarks(pen.face, attributes.youth);
    // A mustache would hide the upper lip, and with it the smile.
    let lowered_mouth = mouth.shift_down(MUSTACHE_LIP_DROP);
    if attributes.has_beard() {
        // A closed mouth would be lost among the beard's lines.
        let open_mouth = lowered_mouth.part_lips();
        facial_hair::draw_beard(pen, &open_mouth);
        open_mouth.draw(pen, false);
    } else if attributes.has_mustache() {
        lowered_mouth.draw(pen, false);
        facial_hair::draw_mustache(pen, &mouth);
    } else {
        mouth.draw(pen, person.has_feminine_features());
    }
    if attributes.youth > 0.85
        && !has_glasses
        && pen.has_room_for_detail()
        && (attributes.infancy > 0.3 || pen.select([false, false, true]))
    {
        draw_cheeks(pen, &mouth);
    }
    if attributes.seniority > SMILE_LINE_SENIORITY
        && !attributes.has_mustache()
        && pen.has_room_for_detail()
    {
        draw_smile_lines(pen, &mouth);
    }
    if attributes.seniority > WRINKLE_SENIORITY && !has_glasses && pen.has_room_for_detail() {
        draw_eye_wrinkles(pen);
    }
    nose::draw_nose(pen, has_glasses);
    eyes::draw_eyes(pen, &outline, &mouth, has_glasses);
    hat::draw_hat(pen);
    if has_glasses {
        glasses::draw_glasses(pen);
    }
}

/// Draws a round, colorable blush on both cheeks, if both have room for it.
fn draw_cheeks(pen: &mut Pen, mouth: &Mouth) {
    const RADIUS: f64 = 0.052;
    let centers = [(0, -1.0), (1, 1.0)].map(|(side, outward)| {
        Point::new(eyes::locate_eye(pen.face, side).x + outward * 0.075, 0.19)
    });
    let mut obstacles = pen.person.skull.jaw.iter().chain(&mouth.corners);
    if obstacles.all(|point| {
        centers
            .iter()
            .all(|&center| point.distance(center) > RADIUS + 0.04)
    }) {
        for center in centers {
            pen.fill_white(
                &build_ellipse(center, 1.15 * RADIUS, 0.85 * RADIUS),
                pen.fine_width,
            );
        }
    }
}

fn draw_smile_lines(pen: &mut Pen, mouth: &Mouth) {
    for (corner, outward) in mouth.corners.into_iter().zip([-1.0, 1.0]) {
        pen.stroke_spline(
            &[(-0.005, -0.085), (0.032, -0.045), (0.048, 0.0)]
                .map(|(x, y)| corner + (outward * x, y)),
            pen.fine_width,
        );
    }
}

fn draw_eye_wrinkles(pen: &mut Pen) {
    for (side, outward) in [(0, -1.0), (1, 1.0)] {
        let eye = eyes::locate_eye(pen.face, side);
        let knots = [(0.0, 0.088), (0.055, 0.082), (0.105, 0.055)];
        pen.stroke_spline(&knots.map(|(x, y)| eye + (outward * x, y)), pen.fine_width);
    }
}

fn draw_ear(pen: &mut Pen, side: usize) {
    let outward = if side == 0 { -1.0 } else { 1.0 };
    let is_covered = !pen.person.hairstyle.is_short() || pen.attributes.is_wrapped();
    if is_covered || pen.face.yaw * outward > HIDDEN_EAR_YAW {
        return;
    }
    let center = Point::new(
        pen.person.skull.get_face_edges()[side] + outward * 0.015,
        EAR_CENTER_Y,
    );
    pen.fill_silhouette(&[build_ellipse(center, 0.09, 0.115)]);
    if pen.has_room_for_detail() {
        let knots = [
            (0.012, -0.04),
            (0.036, -0.045),
            (0.04, -0.005),
            (0.015, 0.04),
        ];
        pen.stroke_spline(
            &knots.map(|(x, y)| center + (x * outward, y)),
            pen.fine_width,
        );
    }
}
