//! Stripes, prints and emblems on a top. Positions are in chest coordinates.

use std::f64::consts::TAU;

use kurbo::{Point, Vec2};

use super::pen::Pen;
use crate::curve::{Topology, build_ellipse, interpolate_spline, is_inside_polygon, split_runs};
use crate::people::analysis::outfit::Pattern;

const HEART: [(f64, f64); 10] = [
    (0.0, -0.45),
    (0.0, -0.45),
    (0.45, -0.85),
    (1.0, -0.4),
    (0.65, 0.35),
    (0.0, 0.95),
    (0.0, 0.95),
    (-0.65, 0.35),
    (-1.0, -0.4),
    (-0.45, -0.85),
];

/// Decorates the `trunk` between `top_y` and `bottom_y`.
pub fn draw_pattern(pen: &mut Pen, trunk: &[Point], top_y: f64, bottom_y: f64) {
    let half_width = pen.person.body.half_width - pen.person.body.arm_radius;
    match pen.person.outfit.pattern {
        Pattern::Stripes => {
            let spacing = pen.select([0.26, 0.17, 0.12_f64]).max(6.0 * pen.line_width);
            let first_y = (top_y + 0.16).max(pen.blend_by_age(0.46, 0.38));
            for y in (0..)
                .map(|row| first_y + spacing * f64::from(row))
                .take_while(|&y| y < bottom_y)
            {
                let stripe: Vec<Point> = (-60..=60)
                    .map(|step| f64::from(step) / 60.0)
                    .map(|x| Point::new(x, y - 0.06 * x * x))
                    .collect();
                for run in split_runs(&stripe, Topology::Open, |point| {
                    is_inside_polygon(trunk, point)
                }) {
                    pen.stroke(&run, Topology::Open, pen.line_width);
                }
            }
        }
        Pattern::Print if pen.select([false, true, true]) => {
            let radius = pen
                .select([0.1, 0.075, 0.055_f64])
                .max(3.6 * pen.line_width);
            let rows = (0..)
                .map(|row| (row, top_y + radius * (1.7 + 2.0 * f64::from(row))))
                .take_while(|&(_, y)| y < bottom_y - 2.2 * radius);
            for (row, y) in rows {
                let columns = (-4..=4)
                    .filter(|column| (column + row) % 2 == 0)
                    .map(|column| 2.0 * radius * f64::from(column));
                for x in columns.filter(|x| x.abs() < half_width - 0.6 * radius) {
                    pen.fill_white(&build_motif(pen, Point::new(x, y), radius), pen.fine_width);
                }
            }
        }
        Pattern::Plain | Pattern::Print => draw_emblem(pen, half_width, top_y, bottom_y),
    }
}

/// Returns a flower, or a dot where petals would not print or not suit.
fn build_motif(pen: &Pen, center: Point, radius: f64) -> Vec<Point> {
    if !pen.person.has_feminine_features() || radius < 4.0 * pen.fine_width {
        return build_ellipse(center, 0.75 * radius, 0.75 * radius);
    }
    let angles = (0..60).map(|step| TAU * f64::from(step) / 60.0);
    angles
        .map(|angle| {
            center + Vec2::from_angle(angle) * radius * (0.6 + 0.5 * (2.5 * angle).sin().abs())
        })
        .collect()
}

/// Gives a plain top something to color: a heart or a star for a child, and a small heart or a pocket for an adult.
fn draw_emblem(pen: &mut Pen, half_width: f64, top_y: f64, bottom_y: f64) {
    if pen.attributes.youth < 0.6 {
        if !pen.has_room_for_outlined_eyes() || bottom_y < 0.75 {
            return;
        }
        if pen.person.has_feminine_features() {
            let center = Point::new(0.0, top_y + 0.2);
            pen.fill_part(&interpolate_spline(
                &HEART.map(|offset| center + Vec2::from(offset) * 0.12),
                Topology::Closed,
            ));
        } else {
            let pocket = [
                (-0.28, 0.26),
                (0.0, 0.26),
                (0.0, 0.52),
                (-0.14, 0.6),
                (-0.28, 0.52),
            ];
            pen.fill_part(&pocket.map(|(x, y)| Point::new(half_width - 0.04 + x, y)));
            pen.stroke(
                &[-0.32, -0.04].map(|x| Point::new(half_width + x, 0.34)),
                Topology::Open,
                pen.fine_width,
            );
        }
        return;
    }
    let radius = (0.72 * half_width).min((bottom_y - top_y - 0.3) / 2.0);
    if radius < 6.0 * pen.line_width {
        return;
    }
    let center = Point::new(0.0, top_y + 0.14 + radius);
    let outline = if pen.person.has_feminine_features() {
        interpolate_spline(
            &HEART.map(|offset| center + Vec2::from(offset) * radius),
            Topology::Closed,
        )
    } else {
        let get_radius = |corner: u32| {
            if corner.is_multiple_of(2) {
                1.08 * radius
            } else {
                0.52 * radius
            }
        };
        (0..10)
            .map(|corner| {
                center
                    + Vec2::from_angle(TAU * (f64::from(corner) / 10.0 - 0.25)) * get_radius(corner)
            })
            .collect()
    };
    pen.fill_part(&outline);
    if pen.select([false, false, true]) && radius > 14.0 * pen.fine_width {
        let inset: Vec<Point> = outline
            .iter()
            .map(|&point| center.lerp(point, 0.55))
            .collect();
        pen.fill_white(&inset, pen.fine_width);
    }
}
