//! The neck, collar, jacket, tie and the decoration of the top. Positions are in chest coordinates.

use std::f64::consts::TAU;

use kurbo::{Point, Vec2};

use super::pen::{Pen, sample_curve};
use crate::curve::{Topology, build_ellipse, interpolate_spline, is_inside_polygon, split_runs};
use crate::people::analysis::outfit::{Neckline, Pattern};

const COLLAR_WIDTH: f64 = 0.085;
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

/// Returns the point where the right side of the neck meets the shoulder.
pub fn locate_neck_base(pen: &Pen) -> Point {
    let is_slim = pen.person.has_feminine_features();
    Point::new(
        pen.blend_by_age(if is_slim { 0.2 } else { 0.245 }, 0.18),
        pen.blend_by_age(-0.33, -0.25),
    )
}

fn get_neckline_depth(pen: &Pen) -> f64 {
    match pen.person.outfit.neckline {
        Neckline::Crew if pen.person.has_feminine_features() => pen.blend_by_age(0.28, 0.17),
        Neckline::Crew => pen.blend_by_age(0.19, 0.16),
        Neckline::Low => {
            if pen.person.has_feminine_features() {
                0.4
            } else {
                0.24
            }
        }
        Neckline::Tie => 0.17,
    }
}

/// Returns the neckline from right to left, `margin` outside the neck.
fn build_neckline(pen: &Pen, margin: f64) -> Vec<Point> {
    let (base, depth) = (locate_neck_base(pen), get_neckline_depth(pen));
    sample_curve(|progress| {
        // Dense samples at the ends let the collar be clipped close to the shoulder line.
        let eased = 0.5 - 0.5 * (progress * TAU / 2.0).cos();
        let (sine, cosine) = (eased.midpoint(progress) * TAU / 2.0).sin_cos();
        Point::new(
            (base.x + margin) * cosine,
            base.y + 0.2 * margin + (depth + 0.8 * margin) * sine,
        )
    })
}

/// Draws the neck, and the collar of a shirt, over the hair that hangs behind it.
pub fn draw_neck(pen: &mut Pen) {
    let base = locate_neck_base(pen);
    let to_chest = pen.person.body.from_chest.inverse() * kurbo::Affine::rotate(pen.person.roll);
    let [left_top, right_top] =
        [-1.0, 1.0].map(|sign| to_chest * Point::new(sign * 0.97 * base.x, 0.4));
    pen.fill_part(&[vec![left_top, right_top], build_neckline(pen, 0.0)].concat());
    if pen.person.outfit.neckline == Neckline::Tie {
        let throat = base.y + get_neckline_depth(pen) - 0.02;
        for sign in [-1.0, 1.0] {
            let corners = [
                (0.02, throat),
                (base.x + 0.01, base.y - 0.06),
                (base.x + 0.08, base.y + 0.04),
                (0.23, throat + 0.12),
            ];
            pen.fill_white(
                &corners.map(|(x, y)| Point::new(sign * x, y)),
                pen.line_width,
            );
        }
    }
}

/// Draws everything on the `trunk` that shows above `bottom_y`.
pub fn draw_chest(pen: &mut Pen, trunk: &[Point], bottom_y: f64) {
    let outfit = pen.person.outfit;
    let hem_y = trunk.iter().map(|point| point.y).fold(0.0, f64::max);
    let throat_y = locate_neck_base(pen).y + get_neckline_depth(pen);
    if outfit.neckline == Neckline::Tie {
        draw_tie(pen, throat_y, hem_y);
    } else {
        if !outfit.has_jacket {
            draw_pattern(pen, trunk, throat_y + COLLAR_WIDTH, bottom_y.min(hem_y));
        }
        if COLLAR_WIDTH > 2.8 * pen.line_width {
            for run in split_runs(
                &build_neckline(pen, COLLAR_WIDTH),
                Topology::Open,
                |point| is_inside_polygon(trunk, point),
            ) {
                pen.stroke(&run, Topology::Open, pen.line_width);
            }
        }
    }
    if outfit.has_jacket {
        draw_jacket(pen, hem_y);
    }
}

fn draw_tie(pen: &mut Pen, throat_y: f64, hem_y: f64) {
    let end = 0.8 * hem_y;
    let blade = [
        (-0.05, throat_y + 0.15),
        (0.05, throat_y + 0.15),
        (0.13, end - 0.15),
        (0.0, end),
        (-0.13, end - 0.15),
    ];
    pen.fill_white(&blade.map(Point::from), pen.line_width);
    let knot = [(-0.1, 0.0), (0.1, 0.0), (0.05, 0.17), (-0.05, 0.17)];
    pen.fill_white(
        &knot.map(|(x, y)| Point::new(x, throat_y + y)),
        pen.line_width,
    );
}

fn draw_jacket(pen: &mut Pen, hem_y: f64) {
    let base = locate_neck_base(pen) + (COLLAR_WIDTH, 0.03);
    let is_suit = pen.person.outfit.neckline == Neckline::Tie;
    let closing = if is_suit {
        Point::new(0.0, 0.62 * hem_y)
    } else {
        Point::new(0.2, 0.55 * hem_y)
    };
    for sign in [-1.0, 1.0] {
        let mirror = |points: &[Point]| {
            points
                .iter()
                .map(|point| Point::new(sign * point.x, point.y))
                .collect::<Vec<_>>()
        };
        let front = [
            base,
            closing,
            Point::new(closing.x, hem_y),
            Point::new(0.3, hem_y - 0.1),
            Point::new(0.3, 0.0),
        ];
        if is_suit {
            pen.fill_white(&mirror(&front), 0.0);
        }
        pen.stroke(&mirror(&front[..3]), Topology::Open, pen.line_width);
        let lapel = [
            base,
            base + (0.17, 0.3),
            base + (0.08, 0.37),
            base + (0.15, 0.47),
            closing,
        ];
        pen.fill_white(&mirror(&lapel), pen.line_width);
    }
}

fn draw_pattern(pen: &mut Pen, trunk: &[Point], top_y: f64, bottom_y: f64) {
    let half_width = pen.person.body.half_width - pen.person.body.arm_radius;
    match pen.person.outfit.pattern {
        Pattern::Stripes => {
            let spacing = pen.select([0.36, 0.24, 0.17_f64]).max(6.0 * pen.line_width);
            for y in (0..)
                .map(|row| top_y.max(0.3) + 0.16 + spacing * f64::from(row))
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
        Pattern::Print => {
            let radius = pen.select([0.1, 0.08, 0.062_f64]).max(2.5 * pen.line_width);
            let rows = (0..)
                .map(|row| (row, top_y + radius * (1.7 + 2.0 * f64::from(row))))
                .take_while(|&(_, y)| y < bottom_y - 2.2 * radius);
            for (row, y) in rows {
                let columns = (-4..=4)
                    .filter(|column| (column + row) % 2 == 0)
                    .map(|column| 2.0 * radius * f64::from(column));
                for x in columns.filter(|x| {
                    x.abs()
                        < if y < 0.2 {
                            half_width + 0.15
                        } else {
                            half_width - 0.6 * radius
                        }
                }) {
                    pen.fill_white(&build_motif(pen, Point::new(x, y), radius), pen.fine_width);
                }
            }
        }
        Pattern::Plain => draw_emblem(pen, half_width, top_y, bottom_y),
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
    if pen.attributes.youth < 0.55 {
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
    pen.fill_white(&outline, pen.line_width);
}
