//! Tails, buns and braids behind the rest of the hair, and a headband on it. Positions are in face coordinates.

use std::f64::consts::{FRAC_PI_2, PI};

use kurbo::{Affine, Point, Vec2};

use super::hair::draw_curl;
use super::pen::{Pen, join_curves};
use super::tufts::add_curls;
use crate::curve::{Topology, build_ellipse, cast_ray, interpolate_spline, transform_points};
use crate::people::analysis::hairline::find_peak;
use crate::people::models::head_classifier::{HairTexture, Haircut};

const HEADBAND_WIDTH: f64 = 0.11;
/// The angle above the ear at which a tail is tied: on a bare head, and under a hat.
const TAIL_ANGLES: [f64; 2] = [0.62, -0.25];
/// A tail that leaves the head to the right, from its tie at the origin.
const TAIL: [(f64, f64); 11] = [
    (-0.04, -0.02),
    (0.1, -0.13),
    (0.28, -0.04),
    (0.35, 0.25),
    (0.32, 0.55),
    (0.36, 0.8),
    (0.36, 0.8),
    (0.17, 0.72),
    (0.05, 0.45),
    (0.03, 0.2),
    (-0.04, 0.08),
];
const PUFF_RADIUS: f64 = 0.2;
const BRAID_RADIUS: f64 = 0.105;
const BRAID_LENGTH: f64 = 0.75;

pub fn draw_tied_hair(pen: &mut Pen) {
    let attributes = pen.attributes;
    let is_curly = attributes.texture == HairTexture::Curly;
    let is_uncovered = !attributes.is_crown_covered();
    match attributes.haircut {
        Haircut::Bun | Haircut::Ponytail if is_curly && is_uncovered => draw_puff(pen, FRAC_PI_2),
        Haircut::Pigtails if is_curly && is_uncovered => {
            draw_puff(pen, 0.8);
            draw_puff(pen, PI - 0.8);
        }
        Haircut::Bun if is_uncovered => draw_bun(pen),
        Haircut::Bun | Haircut::Ponytail => draw_tail(pen, pen.person.ponytail_side, 1.0),
        Haircut::Pigtails => {
            let length = 0.72 - 0.25 * attributes.infancy;
            (0..2).for_each(|side| draw_tail(pen, side, length));
        }
        Haircut::Braids => (0..2).for_each(|side| draw_braid(pen, side)),
        _ => {}
    }
}

/// Draws a band across the hair, a little behind the hairline, with a bow for a child.
pub fn draw_headband(pen: &mut Pen) {
    let hairstyle = &pen.person.hairstyle;
    let crown: Vec<Point> = hairstyle
        .contour
        .iter()
        .copied()
        .filter(|point| point.y < -0.18)
        .collect();
    let (top_y, hairline_y) = (find_peak(&crown).y, find_peak(&hairstyle.hairline).y);
    let [upper, lower] = [0.0, HEADBAND_WIDTH].map(|shift| {
        let drop = (0.5 * (hairline_y - top_y - HEADBAND_WIDTH)).max(0.0) + shift;
        let lower_point =
            |point: &Point| *point + (0.0, drop * ((point.y + 0.18) / (top_y + 0.18)).powf(0.3));
        crown.iter().map(lower_point).collect::<Vec<Point>>()
    });
    pen.fill_part(&join_curves(&upper, &lower));
    if pen.attributes.youth > 0.5 && pen.has_room_for_outlined_eyes() {
        let index = [7, 3][pen.face.get_near_side()] * upper.len() / 10;
        draw_bow(pen, upper[index].midpoint(lower[index]));
    }
}

fn draw_bow(pen: &mut Pen, center: Point) {
    const LOOP: [(f64, f64); 6] = [
        (0.0, 0.0),
        (0.0, 0.0),
        (0.15, -0.11),
        (0.21, -0.04),
        (0.21, 0.04),
        (0.15, 0.11),
    ];
    let to_face = Affine::rotate(1.2 * center.x).then_translate(center.to_vec2());
    for sign in [-1.0, 1.0] {
        let outline = interpolate_spline(&LOOP, Topology::Closed);
        pen.fill_transformed(to_face * Affine::scale_non_uniform(sign, 1.0), &outline);
    }
    pen.fill_part(&build_ellipse(center, 0.05, 0.05));
}

/// Returns the point of the hair's contour at `angle`: 0 on the left, pi on the right.
fn locate_root(pen: &Pen, angle: f64) -> Point {
    let (center, direction) = (pen.person.skull.center, -Vec2::from_angle(angle));
    center + direction * cast_ray(&pen.person.hairstyle.contour, center, direction)
}

/// Draws a tail and its tie on `side` (0 or 1), at the share `length` of its full length.
fn draw_tail(pen: &mut Pen, side: usize, length: f64) {
    let angle = TAIL_ANGLES[usize::from(pen.attributes.is_crown_covered())];
    let (sign, angle) = [(-1.0, angle), (1.0, PI - angle)][side];
    let root = locate_root(pen, angle);
    let to_face =
        Affine::scale_non_uniform(sign * length.sqrt(), length).then_translate(root.to_vec2());
    pen.fill_transformed(to_face, &interpolate_spline(&TAIL, Topology::Closed));
    if pen.has_room_for_outlined_eyes() {
        let strand =
            [(0.17, 0.02), (0.22, 0.28), (0.21, 0.58)].map(|knot| to_face * Point::from(knot));
        pen.stroke_spline(&strand, pen.fine_width);
        let to_tie = Affine::rotate(angle).then_translate(root.to_vec2());
        pen.fill_part(&transform_points(
            to_tie,
            &build_ellipse(Point::ZERO, 0.085, 0.11),
        ));
    }
}

fn draw_bun(pen: &mut Pen) {
    const RADIUS: f64 = 0.19;
    let center = locate_root(pen, FRAC_PI_2) + (-0.4 * pen.face.yaw, -0.05);
    pen.fill_silhouette(&[build_ellipse(center, 1.2 * RADIUS, RADIUS)]);
    if pen.has_room_for_outlined_eyes() {
        for sign in [-1.0, 1.0] {
            pen.stroke_spline(
                &[(0.1, 0.03), (0.1, -0.05), (0.04, -0.12)].map(|(x, y)| center + (sign * x, y)),
                pen.fine_width,
            );
        }
    }
}

/// Draws a ball of curls at `angle` on the head.
fn draw_puff(pen: &mut Pen, angle: f64) {
    let outward = -Vec2::from_angle(angle);
    let center = locate_root(pen, angle) + outward * 0.35 * PUFF_RADIUS;
    let mut circle = build_ellipse(center, PUFF_RADIUS, PUFF_RADIUS);
    circle.push(circle[0]);
    pen.fill_silhouette(&[add_curls(pen, &circle, 0.035)]);
    if pen.has_room_for_detail() {
        draw_curl(pen, center + outward * 0.3 * PUFF_RADIUS, angle);
    }
}

/// Draws a plait from behind the ear on `side` (0 or 1) down over the chest.
fn draw_braid(pen: &mut Pen, side: usize) {
    const TUFT: [(f64, f64); 7] = [
        (0.0, 0.0),
        (0.09, 0.12),
        (0.07, 0.25),
        (0.0, 0.33),
        (0.0, 0.33),
        (-0.09, 0.2),
        (-0.07, 0.08),
    ];
    let sign = if side == 0 { -1.0 } else { 1.0 };
    let top = Point::new(pen.person.skull.get_face_edges()[side] + sign * 0.02, 0.27);
    let end = top + (sign * 0.04 + pen.person.roll * BRAID_LENGTH, BRAID_LENGTH);
    let tuft = interpolate_spline(&TUFT, Topology::Closed);
    pen.fill_transformed(Affine::translate(end.to_vec2()), &tuft);
    let count: u32 = if pen.has_room_for_detail() { 5 } else { 3 };
    let half_length = 0.72 * BRAID_LENGTH / f64::from(count);
    for index in (0..count).rev() {
        let center = top.lerp(end, (f64::from(index) + 0.4) / f64::from(count));
        let tilt = if index % 2 == 0 { 0.45 } else { -0.45 };
        let to_face = Affine::rotate(sign * tilt).then_translate(center.to_vec2());
        pen.fill_transformed(
            to_face,
            &build_ellipse(Point::ZERO, BRAID_RADIUS, half_length.max(0.13)),
        );
    }
}
