//! Hats and helmets, over the hair and the forehead.
//!
//! Knots start in the middle of the hat's edge. x counts the head's radii, and y face sizes.

use kurbo::{Affine, Point};

use super::pen::Pen;
use crate::curve::{Topology, build_ellipse, interpolate_spline, transform_points};
use crate::people::models::head_classifier::Headwear;

/// The y of a hat's edge in the middle of the forehead, in face coordinates.
const EDGE_Y: f64 = -0.31;
/// A hat stands this far off the skull.
const CLEARANCE: f64 = 0.06;
/// The height of the skull that the knots fit.
const HAT_SKULL_HEIGHT: f64 = 0.57;

pub fn draw_hat(pen: &mut Pen) {
    match pen.attributes.headwear {
        Headwear::Cap => draw_cap(pen),
        Headwear::Beanie => draw_beanie(pen),
        Headwear::Brimmed => draw_brimmed_hat(pen),
        Headwear::Helmet => draw_helmet(pen),
        Headwear::Bucket => draw_bucket_hat(pen),
        Headwear::None | Headwear::Headband | Headwear::Headscarf | Headwear::Hood => {}
    }
}

/// Returns the transform from a hat's knots to face coordinates.
fn get_hat_transform(pen: &Pen) -> Affine {
    let skull = &pen.person.skull;
    Affine::translate((skull.center.x, EDGE_Y))
        * Affine::scale_non_uniform(skull.radii.x + CLEARANCE, skull.radii.y / HAT_SKULL_HEIGHT)
}

fn fill_knots(pen: &mut Pen, knots: &[(f64, f64)]) {
    let outline = interpolate_spline(knots, Topology::Closed);
    pen.fill_silhouette(&[transform_points(get_hat_transform(pen), &outline)]);
}

fn stroke_knots(pen: &mut Pen, knots: &[(f64, f64)], width: f64) {
    let line = transform_points(
        get_hat_transform(pen),
        &interpolate_spline(knots, Topology::Open),
    );
    pen.stroke(&line, Topology::Open, width);
}

/// Fills a dome of `height` and `width`, whose edge falls to `side_y` at the temples.
fn fill_dome(pen: &mut Pen, width: f64, height: f64, side_y: f64) {
    let shoulder_y = side_y - 0.52 * (height + side_y);
    fill_knots(
        pen,
        &[
            (-width, side_y),
            (-width, side_y),
            (-0.88 * width, shoulder_y),
            (-0.5 * width, -0.88 * height),
            (0.0, -height),
            (0.5 * width, -0.88 * height),
            (0.88 * width, shoulder_y),
            (width, side_y),
            (width, side_y),
            (0.0, -0.03),
        ],
    );
}

fn draw_cap(pen: &mut Pen) {
    const HEIGHT: f64 = 0.46;
    let button = get_hat_transform(pen) * Point::new(0.0, -HEIGHT);
    if pen.has_room_for_outlined_eyes() {
        pen.fill_silhouette(&[build_ellipse(button, 0.075, 0.04)]);
    }
    fill_dome(pen, 1.0, HEIGHT, 0.16);
    let turn = 0.85 * pen.face.yaw.sin();
    if pen.has_room_for_outlined_eyes() {
        for sign in [-1.0, 1.0] {
            let seam = [
                (0.0, -HEIGHT),
                (sign * 0.38 + 0.4 * turn, -0.62 * HEIGHT),
                (sign * 0.53 + 0.6 * turn, -0.08),
            ];
            stroke_knots(pen, &seam, pen.fine_width);
        }
    }
    let (left, right) = (turn.min(0.6 * turn) - 1.06, turn.max(0.6 * turn) + 1.06);
    fill_knots(
        pen,
        &[
            (left, 0.15),
            (left, 0.15),
            (0.62 * left, -0.08),
            (0.5 * turn, -0.16),
            (0.62 * right, -0.08),
            (right, 0.15),
            (right, 0.15),
            (0.55 * right, 0.06),
            (turn, 0.02),
            (0.55 * left, 0.06),
        ],
    );
}

fn draw_beanie(pen: &mut Pen) {
    const HEIGHT: f64 = 0.5;
    fill_dome(pen, 1.0, HEIGHT, 0.05);
    fill_knots(
        pen,
        &[
            (-1.03, 0.19),
            (-1.03, 0.19),
            (-1.09, 0.08),
            (-1.02, -0.04),
            (-1.02, -0.04),
            (0.0, -0.19),
            (1.02, -0.04),
            (1.02, -0.04),
            (1.09, 0.08),
            (1.03, 0.19),
            (1.03, 0.19),
            (0.0, 0.02),
        ],
    );
    if pen.has_room_for_detail() {
        for x in [-0.7, -0.35, 0.0, 0.35, 0.7] {
            let sag = 0.16 * x * x;
            stroke_knots(
                pen,
                &[(x, sag - 0.135), (1.02 * x, sag - 0.04)],
                pen.fine_width,
            );
        }
    }
}

fn draw_brimmed_hat(pen: &mut Pen) {
    const HEIGHT: f64 = 0.5;
    let brim_width = pen.blend_by_age(1.42, 1.55);
    // A child's sun hat droops more and is rounder than a felt one.
    let droop = pen.blend_by_age(0.0, 0.12);
    let shoulder = pen.blend_by_age(0.75, 0.6);
    fill_knots(
        pen,
        &[
            (-brim_width, 0.07 + droop),
            (-1.2, -0.1),
            (0.0, -0.2),
            (1.2, -0.1),
            (brim_width, 0.07 + droop),
            (1.2, 0.11 + 0.6 * droop),
            (0.0, 0.02),
            (-1.2, 0.11 + 0.6 * droop),
        ],
    );
    fill_knots(
        pen,
        &[
            (-0.92, -0.07),
            (-0.92, -0.07),
            (-0.81, -shoulder * HEIGHT),
            (-0.55 * shoulder, -HEIGHT),
            (0.55 * shoulder, -HEIGHT),
            (0.81, -shoulder * HEIGHT),
            (0.92, -0.07),
            (0.92, -0.07),
            (0.0, -0.1),
        ],
    );
    stroke_knots(
        pen,
        &[(-0.9, -0.2), (0.0, -0.23), (0.9, -0.2)],
        pen.line_width,
    );
}

fn draw_bucket_hat(pen: &mut Pen) {
    fill_dome(pen, 1.0, 0.48, 0.08);
    fill_knots(
        pen,
        &[
            (-1.28, 0.22),
            (-1.28, 0.22),
            (-0.98, -0.03),
            (-0.98, -0.03),
            (0.0, -0.17),
            (0.98, -0.03),
            (0.98, -0.03),
            (1.28, 0.22),
            (1.28, 0.22),
            (0.7, 0.08),
            (0.0, 0.02),
            (-0.7, 0.08),
        ],
    );
}

fn draw_helmet(pen: &mut Pen) {
    fill_dome(pen, 1.16, 0.5, 0.26);
    stroke_knots(
        pen,
        &[(-1.14, 0.13), (0.0, -0.14), (1.14, 0.13)],
        pen.line_width,
    );
    if pen.has_room_for_outlined_eyes() {
        for (x, y) in [(-0.5, -0.23), (0.0, -0.31), (0.5, -0.23)] {
            let center = get_hat_transform(pen) * Point::new(x, y);
            let to_face = Affine::rotate(-0.5 * x).then_translate(center.to_vec2());
            pen.fill_part(&transform_points(
                to_face,
                &build_ellipse(Point::ZERO, 0.05, 0.09),
            ));
        }
    }
}
