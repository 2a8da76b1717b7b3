//! Stripes, prints and emblems on a top. Positions are in chest coordinates.

use std::f64::consts::TAU;

use kurbo::{Point, Vec2};

use super::pen::Pen;
use crate::curve::{Topology, interpolate_spline, split_runs};
use crate::people::analysis::fabric::Pattern;
use crate::people::analysis::outfit::Top;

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

/// Decorates the points that satisfy `is_on_fabric`. Motifs go between `top_y` and `bottom_y`.
pub fn draw_pattern(
    pen: &mut Pen,
    is_on_fabric: impl Fn(Point) -> bool,
    top_y: f64,
    bottom_y: f64,
) {
    let half_width = pen.person.body.half_width - pen.person.body.arm_radius;
    let outfit = pen.person.outfit;
    let has_free_chest = !matches!(outfit.top, Top::Collared | Top::Zipped | Top::Hooded);
    let spacing = get_stripe_spacing(pen);
    let draw_line = |pen: &mut Pen, locate: &dyn Fn(f64) -> Point| {
        let line: Vec<Point> = (-200..=200)
            .map(|step| locate(f64::from(step) / 200.0))
            .collect();
        for run in split_runs(&line, Topology::Open, &is_on_fabric) {
            pen.stroke(&run, Topology::Open, pen.fine_width);
        }
    };
    let draw_rows = |pen: &mut Pen, spacing: f64| {
        let rows = (0..).map(|row| top_y + 0.12 + spacing * f64::from(row));
        for y in rows.take_while(|&y| y < bottom_y - 0.05) {
            draw_line(pen, &|x| Point::new(x, y - 0.12 * x * x));
        }
    };
    let draw_columns = |pen: &mut Pen, spacing: f64| {
        let columns = (0..).map(|column| 0.17 + spacing * f64::from(column));
        for x in columns
            .take_while(|&x| x < half_width - 0.04)
            .flat_map(|x| [-x, x])
        {
            draw_line(pen, &|position| Point::new(x, 0.9 + 1.4 * position));
        }
    };
    match outfit.pattern {
        Pattern::Stripes => draw_rows(pen, spacing),
        Pattern::Pinstripes => draw_columns(pen, 0.7 * spacing),
        Pattern::Checks => {
            draw_rows(pen, 1.2 * spacing);
            draw_columns(pen, spacing);
        }
        _ if !has_free_chest => {}
        Pattern::Print if pen.select([false, true, true]) => {
            let radius = pen
                .select([0.1, 0.075, 0.055_f64])
                .max(4.0 * pen.line_width);
            let rows = (0..)
                .map(|row| (row, top_y + radius * (1.7 + 2.0 * f64::from(row))))
                .take_while(|&(_, y)| y < bottom_y - 2.2 * radius);
            for (row, y) in rows {
                let columns = (-4..=4)
                    .filter(|column| (column + row) % 2 == 0)
                    .map(|column| 2.0 * radius * f64::from(column));
                for x in columns.filter(|x| x.abs() < half_width - 0.6 * radius) {
                    pen.fill_white(&build_flower(Point::new(x, y), radius), pen.fine_width);
                }
            }
        }
        _ if pen.attributes.youth < 0.3 && pen.select([true, true, false]) => {}
        Pattern::Plain if pen.select([true, true, false]) => {}
        _ => draw_emblem(pen, half_width, top_y, bottom_y),
    }
}

pub fn get_stripe_spacing(pen: &Pen) -> f64 {
    pen.select([0.26, 0.17, 0.12_f64]).max(6.0 * pen.line_width)
}

fn build_flower(center: Point, radius: f64) -> Vec<Point> {
    let angles = (0..60).map(|step| TAU * f64::from(step) / 60.0);
    angles
        .map(|angle| {
            center + Vec2::from_angle(angle) * radius * (0.6 + 0.5 * (2.5 * angle).sin().abs())
        })
        .collect()
}

/// Draws a heart or a star in place of a printed picture, which would be too fine to color.
fn draw_emblem(pen: &mut Pen, half_width: f64, top_y: f64, bottom_y: f64) {
    let radius = (0.72 * half_width)
        .min(0.24)
        .min((bottom_y - top_y - 0.3) / 2.0);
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
