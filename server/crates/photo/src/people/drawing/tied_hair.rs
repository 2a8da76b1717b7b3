//! Ponytails and buns behind the rest of the hair, and a headband on it. Positions are in face coordinates.

use kurbo::{Point, Vec2};

use super::pen::{Pen, join_curves};
use crate::curve::{Topology, build_ellipse, cast_ray, interpolate_spline};
use crate::people::analysis::hairline::find_peak;
use crate::people::analysis::tied_hair::TiedHair;

const HEADBAND_WIDTH: f64 = 0.11;

pub fn draw_tied_hair(pen: &mut Pen, tied_hair: TiedHair) {
    match tied_hair {
        TiedHair::Bun => draw_bun(pen),
        TiedHair::Ponytail => draw_tail(pen, pen.face.get_near_side(), 1.0),
        TiedHair::Pigtails => (0..2).for_each(|side| draw_tail(pen, side, 0.72)),
    }
}

/// Draws a band across the hair, a little behind the hairline.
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
}

/// Draws a ponytail on `side` (0 or 1), at the share `length` of its full length.
fn draw_tail(pen: &mut Pen, side: usize, length: f64) {
    const TAIL: [(f64, f64); 9] = [
        (-0.1, 0.0),
        (0.08, -0.1),
        (0.27, 0.04),
        (0.33, 0.36),
        (0.31, 0.66),
        (0.22, 0.86),
        (0.22, 0.86),
        (0.08, 0.66),
        (-0.05, 0.3),
    ];
    let (sign, angle) = [(-1.0, 0.65), (1.0, std::f64::consts::PI - 0.65)][side];
    let (center, direction) = (pen.person.skull.center, -Vec2::from_angle(angle));
    let root = center + direction * cast_ray(&pen.person.hairstyle.contour, center, direction);
    let locate = |(x, y): (f64, f64)| root + (sign * x * length.sqrt(), y * length);
    let mut outline = interpolate_spline(&TAIL.map(locate), Topology::Closed);
    if sign < 0.0 {
        outline.reverse();
    }
    pen.fill_silhouette(&[outline]);
    if pen.has_room_for_outlined_eyes() {
        pen.stroke_spline(
            &[(0.12, 0.02), (0.23, 0.26), (0.23, 0.6)].map(locate),
            pen.fine_width,
        );
    }
}

fn draw_bun(pen: &mut Pen) {
    const RADIUS: f64 = 0.19;
    let center = find_peak(&pen.person.hairstyle.contour) + (-0.5 * pen.face.yaw, -0.03);
    let outline = build_ellipse(center, 1.15 * RADIUS, RADIUS);
    pen.fill_silhouette(&[outline]);
    if pen.has_room_for_outlined_eyes() {
        for sign in [-1.0, 1.0] {
            pen.stroke_spline(
                &[(0.09, 0.0), (0.09, -0.07), (0.04, -0.13)].map(|(x, y)| center + (sign * x, y)),
                pen.fine_width,
            );
        }
    }
}
