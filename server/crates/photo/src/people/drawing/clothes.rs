//! The neck, collar, jacket and tie. Positions are in chest coordinates.

use std::f64::consts::TAU;

use kurbo::Point;

use super::patterns::draw_pattern;
use super::pen::{Pen, sample_curve};
use crate::curve::{Topology, interpolate_spline, is_inside_polygon, split_runs};
use crate::people::analysis::outfit::{Neckline, Pattern};

const COLLAR_WIDTH: f64 = 0.085;

/// Returns the point where the right side of the neck meets the shoulder.
pub fn locate_neck_base(pen: &Pen) -> Point {
    let is_slim = pen.person.has_feminine_features();
    Point::new(
        pen.blend_by_age(if is_slim { 0.2 } else { 0.25 }, 0.2),
        pen.blend_by_age(-0.3, -0.23),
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
        [-1.0, 1.0].map(|sign| to_chest * Point::new(sign * 0.94 * base.x, 0.35));
    pen.fill_part(&[vec![left_top, right_top], build_neckline(pen, 0.0)].concat());
    let throat = base.y + get_neckline_depth(pen) - 0.02;
    let wing = match choose_collar(pen) {
        Collar::Band => return,
        Collar::Pointed => [
            (0.02, throat),
            (base.x + 0.01, base.y - 0.05),
            (base.x + 0.09, base.y + 0.05),
            (0.23, throat + 0.12),
        ]
        .map(Point::from)
        .to_vec(),
        Collar::Round => {
            let (front, side) = ((0.0, throat + 0.02), (base.x, base.y));
            let knots = [
                front,
                front,
                (0.7 * base.x, throat - 0.035),
                side,
                side,
                (base.x + 0.12, base.y + 0.1),
                (base.x + 0.04, throat + 0.11),
                (0.08, throat + 0.14),
            ];
            interpolate_spline(&knots, Topology::Closed)
        }
    };
    for sign in [-1.0, 1.0] {
        pen.fill_part(
            &wing
                .iter()
                .map(|point| Point::new(sign * point.x, point.y))
                .collect::<Vec<_>>(),
        );
    }
}

#[derive(Clone, Copy, PartialEq, Eq)]
enum Collar {
    Band,
    Pointed,
    Round,
}

fn choose_collar(pen: &Pen) -> Collar {
    let (outfit, is_feminine) = (pen.person.outfit, pen.person.has_feminine_features());
    let is_child = pen.attributes.youth > 0.6;
    // Shirts with a collar show a jacket, checks or more of the throat than a T-shirt does.
    let is_shirt =
        outfit.has_jacket || outfit.pattern == Pattern::Print || outfit.neckline == Neckline::Low;
    if outfit.neckline == Neckline::Tie || (is_shirt && !is_feminine && !is_child) {
        Collar::Pointed
    } else if is_feminine && is_child && !outfit.has_jacket && pen.has_room_for_outlined_eyes() {
        Collar::Round
    } else {
        Collar::Band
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
            draw_pattern(
                pen,
                trunk,
                throat_y
                    + if choose_collar(pen) == Collar::Band {
                        COLLAR_WIDTH
                    } else {
                        0.14
                    },
                bottom_y.min(hem_y),
            );
        }
        if choose_collar(pen) == Collar::Band && COLLAR_WIDTH > 2.8 * pen.line_width {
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
            base + (0.13, 0.27),
            base + (0.05, 0.33),
            base + (0.1, 0.43),
            closing,
        ];
        pen.fill_white(&mirror(&lapel), pen.line_width);
    }
}
