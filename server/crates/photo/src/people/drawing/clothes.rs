//! The neck and the front of a top. Positions are in chest coordinates.

use std::f64::consts::PI;

use kurbo::{Affine, ParamCurve, Point, QuadBez, Rect};

use super::patterns::draw_pattern;
use super::pen::{Pen, sample_curve};
use crate::curve::{
    Topology, build_ellipse, compute_convex_hull, interpolate_spline, is_inside_polygon,
    list_corners, split_runs, transform_points,
};
use crate::people::analysis::outfit::Top;

const COLLAR_WIDTH: f64 = 0.075;

/// Returns the point where the right side of the neck meets the shoulder.
pub fn locate_neck_base(pen: &Pen) -> Point {
    let is_thick = pen.person.has_masculine_features();
    Point::new(
        pen.blend_by_age(if is_thick { 0.25 } else { 0.2 }, 0.2),
        pen.blend_by_age(-0.3, -0.21),
    )
}

fn get_neckline_depth(pen: &Pen) -> f64 {
    match pen.person.outfit.top {
        Top::CrewNeck if pen.person.has_feminine_features() => pen.blend_by_age(0.25, 0.17),
        Top::CrewNeck | Top::ShirtAndTie | Top::Zipped | Top::Hooded => {
            pen.blend_by_age(0.18, 0.16)
        }
        Top::Collared => 0.27,
        Top::ScoopNeck | Top::Sleeveless => pen.blend_by_age(0.42, 0.28),
        Top::VNeck => pen.blend_by_age(0.48, 0.32),
    }
}

/// Returns the neckline from right to left, `margin` outside the neck.
fn build_neckline(pen: &Pen, margin: f64) -> Vec<Point> {
    let (base, depth) = (locate_neck_base(pen), get_neckline_depth(pen));
    let top = pen.person.outfit.top;
    let is_pointed = matches!(top, Top::VNeck | Top::Collared | Top::Zipped | Top::Hooded);
    let half_width = base.x + margin + if is_wide(top) { 0.08 } else { 0.0 };
    let top_y = base.y + 0.45 * (half_width - base.x) - 0.25 * margin;
    let depth = base.y + depth + if is_pointed { 1.4 } else { 1.0 } * margin - top_y;
    sample_curve(|progress| {
        // Dense samples at the ends let the collar be clipped close to the shoulder line.
        let eased = 0.5 - 0.5 * (progress * PI).cos();
        let (sine, cosine) = (eased.midpoint(progress) * PI).sin_cos();
        let drop = if is_pointed {
            0.75 * (1.0 - cosine.abs()) + 0.25 * sine
        } else {
            sine
        };
        Point::new(half_width * cosine, top_y + depth * drop)
    })
}

fn is_wide(top: Top) -> bool {
    matches!(top, Top::ScoopNeck | Top::Sleeveless | Top::VNeck)
}

fn mirror_points(points: &[Point], sign: f64) -> Vec<Point> {
    transform_points(Affine::scale_non_uniform(sign, 1.0), points)
}

/// Draws the neck, and the collar of a shirt, over the hair that hangs behind it.
pub fn draw_neck(pen: &mut Pen) {
    let (base, top) = (locate_neck_base(pen), pen.person.outfit.top);
    let to_chest = pen.person.body.from_chest.inverse() * Affine::rotate(pen.person.roll);
    let neckline = build_neckline(pen, 0.0);
    let [left, right] =
        [(-1.0, neckline[neckline.len() - 1]), (1.0, neckline[0])].map(|(sign, end)| {
            let under_jaw = to_chest * Point::new(sign * 0.94 * base.x + 0.3 * pen.face.yaw, 0.35);
            let side = QuadBez::new(under_jaw, Point::new(sign * 0.95 * base.x, base.y), end);
            sample_curve(|progress| side.eval(progress))
        });
    let left: Vec<Point> = left.into_iter().rev().collect();
    pen.fill_part(&[right, neckline, left].concat());
    if top == Top::Zipped {
        draw_standing_collar(pen);
    }
    if matches!(top, Top::Collared | Top::ShirtAndTie) {
        let throat_y = base.y + get_neckline_depth(pen) - 0.01;
        let tip_y = if top == Top::Collared {
            throat_y + 0.04
        } else {
            throat_y + 0.13
        };
        let wing = [
            (0.01, throat_y),
            (base.x + 0.01, base.y - 0.05),
            (base.x + 0.11, base.y + 0.05),
            (base.x + 0.03, tip_y),
            (
                0.11,
                throat_y.midpoint(tip_y) - if top == Top::Collared { 0.06 } else { 0.0 },
            ),
        ];
        for sign in [-1.0, 1.0] {
            pen.fill_part(&mirror_points(&wing.map(Point::from), sign));
        }
    }
}

/// Draws everything on the `trunk` that shows above `bottom_y`. `bodice` excludes the sleeves.
pub fn draw_chest(pen: &mut Pen, trunk: &[Point], bodice: &[Point], bottom_y: f64) {
    let outfit = pen.person.outfit;
    let hem_y = trunk.iter().map(|point| point.y).fold(0.0, f64::max);
    let throat_y = locate_neck_base(pen).y + get_neckline_depth(pen);
    let has_band = matches!(outfit.top, Top::CrewNeck | Top::ScoopNeck | Top::VNeck)
        && COLLAR_WIDTH > 2.6 * pen.line_width;
    if !outfit.has_jacket && outfit.top != Top::ShirtAndTie && pen.has_room_for_outlined_eyes() {
        let neckline = build_neckline(pen, if has_band { COLLAR_WIDTH } else { 0.0 });
        let is_on_fabric = |point| {
            is_inside_polygon(trunk, point)
                && is_inside_polygon(bodice, point)
                && !is_inside_polygon(&neckline, point)
        };
        draw_pattern(
            pen,
            is_on_fabric,
            throat_y + COLLAR_WIDTH,
            bottom_y.min(hem_y),
        );
    }
    match outfit.top {
        Top::ShirtAndTie => draw_tie(pen, throat_y, hem_y),
        Top::Collared => draw_placket(pen, throat_y, hem_y),
        Top::Zipped => draw_zipper(pen, throat_y, hem_y),
        Top::Hooded => draw_opening(pen, throat_y, hem_y),
        _ if has_band => {
            let band = build_neckline(pen, COLLAR_WIDTH);
            for run in split_runs(&band, Topology::Open, |point| {
                is_inside_polygon(trunk, point)
            }) {
                pen.stroke(&run, Topology::Open, pen.line_width);
            }
        }
        _ => {}
    }
    if outfit.has_jacket {
        draw_jacket(pen, hem_y);
    }
}

fn draw_opening(pen: &mut Pen, throat_y: f64, hem_y: f64) {
    let ends = [throat_y, hem_y].map(|y| Point::new(0.0, y));
    pen.stroke(&ends, Topology::Open, pen.line_width);
}

fn draw_zipper(pen: &mut Pen, throat_y: f64, hem_y: f64) {
    draw_opening(pen, throat_y, hem_y);
    if pen.has_room_for_detail() {
        pen.fill_white(
            &build_ellipse((0.0, throat_y + 0.24), 0.04, 0.07),
            pen.fine_width,
        );
    }
}

fn draw_standing_collar(pen: &mut Pen) {
    let base = locate_neck_base(pen);
    let throat_y = base.y + get_neckline_depth(pen);
    let [top, bottom] = [(0.0, throat_y), (0.0, throat_y + 0.13)];
    let [outer_top, outer_bottom] = [
        (base.x + 0.05, base.y - 0.09),
        (base.x + 0.14, base.y + 0.07),
    ];
    let knots = [
        top,
        top,
        (0.65 * base.x, throat_y - 0.08),
        outer_top,
        outer_top,
        outer_bottom,
        outer_bottom,
        (0.9 * base.x, throat_y + 0.05),
        bottom,
        bottom,
    ];
    for sign in [-1.0, 1.0] {
        pen.fill_part(&mirror_points(
            &interpolate_spline(&knots, Topology::Closed),
            sign,
        ));
    }
}

fn draw_placket(pen: &mut Pen, throat_y: f64, hem_y: f64) {
    const BUTTON_SPACING: f64 = 0.27;
    let radius = 1.7 * pen.fine_width.max(0.017);
    if !pen.has_room_for_outlined_eyes() || pen.person.outfit.has_jacket {
        return draw_opening(pen, throat_y, hem_y);
    }
    let half_width = 2.2 * radius;
    pen.fill_part(&list_corners(Rect::new(
        -half_width,
        throat_y - 0.1,
        half_width,
        hem_y,
    )));
    let rows = (0..).map(|row| throat_y + 0.16 + BUTTON_SPACING * f64::from(row));
    for y in rows.take_while(|&y| y < hem_y - 0.1) {
        if pen.is_visible(Point::new(0.0, y + 3.0 * radius)) {
            pen.fill_white(&build_ellipse((0.0, y), radius, radius), pen.fine_width);
        }
    }
}

/// Draws a hood that lies on the shoulders, with two drawstrings.
pub fn draw_hood(pen: &mut Pen) {
    let base = locate_neck_base(pen);
    let throat_y = base.y + get_neckline_depth(pen);
    let front = (0.0, throat_y + 0.12);
    let knots = [
        front,
        front,
        (0.0, base.y - 0.15),
        (base.x + 0.14, base.y - 0.2),
        (base.x + 0.33, base.y - 0.06),
        (base.x + 0.31, base.y + 0.15),
        (base.x + 0.06, throat_y + 0.13),
    ];
    let half = interpolate_spline(&knots, Topology::Closed);
    for sign in [-1.0, 1.0] {
        if pen.has_room_for_detail() {
            let string = [(0.14, 0.1), (0.165, 0.3), (0.15, 0.48)]
                .map(|(x, y)| Point::new(sign * x, throat_y + y));
            pen.stroke_spline(&string, pen.fine_width);
            pen.fill_white(&build_ellipse(string[2], 0.03, 0.045), pen.fine_width);
        }
        pen.fill_silhouette(&[compute_convex_hull(&mirror_points(&half, sign))]);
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
    let base = locate_neck_base(pen) + (COLLAR_WIDTH + 0.02, 0.04);
    for sign in [-1.0, 1.0] {
        draw_lapel(pen, base, hem_y, sign);
    }
}

/// Draws the half of a suit's front on the side of `sign`, from `base` at the collar.
fn draw_lapel(pen: &mut Pen, base: Point, hem_y: f64, sign: f64) {
    let closing = Point::new(0.0, 0.62 * hem_y);
    let front = [
        base,
        closing,
        Point::new(0.0, hem_y),
        Point::new(0.3, hem_y - 0.1),
        Point::new(0.3, 0.0),
    ];
    pen.fill_white(&mirror_points(&front, sign), 0.0);
    pen.stroke(
        &mirror_points(&front[..3], sign),
        Topology::Open,
        pen.line_width,
    );
    let lapel = [
        base,
        base + (0.13, 0.27),
        base + (0.05, 0.33),
        base + (0.1, 0.43),
        closing,
    ];
    pen.fill_part(&mirror_points(&lapel, sign));
}
