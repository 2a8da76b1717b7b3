//! Beards and mustaches as closed, colorable shapes.

use std::f64::consts::PI;

use kurbo::Point;

use super::mouth::Mouth;
use super::pen::{Pen, join_curves};
use crate::curve::{Topology, compute_tangents, interpolate_spline, resample_curve};

use crate::people::landmarks::NOSE_BASE;
use crate::people::models::head_classifier::FacialHair;

// Lengths are in face sizes.
/// The y at which a beard meets the sides of the face.
const SIDEBURN_Y: f64 = 0.12;
/// How far a short and a full beard stand out from the chin.
const CHIN_GROWTHS: [f64; 2] = [0.012, 0.085];
/// How far each dips on the cheek, below the line from the sideburn to the mustache.
const CHEEK_DIPS: [f64; 2] = [0.13, 0.06];
const TUFT_LENGTH: f64 = 0.13;
const TUFT_HEIGHTS: [f64; 2] = [0.01, 0.024];
const POINT_SPACING: f64 = 0.008;

/// Draws a beard and its mustache as one shape, on which the mouth is then drawn.
pub fn draw_beard(pen: &mut Pen, mouth: &Mouth) {
    let kind = usize::from(pen.attributes.facial_hair == FacialHair::Beard);
    let mut jaw = resample_curve(&pen.person.skull.jaw, Topology::Open, POINT_SPACING);
    jaw.retain(|point| point.y > SIDEBURN_Y);
    jaw.reverse();
    if jaw.len() < 3 {
        return;
    }

    let tuft_count = (jaw.len() as f64 * POINT_SPACING / TUFT_LENGTH).round();
    let tangents = compute_tangents(&jaw, Topology::Open);
    let lower_edge: Vec<Point> = (0..jaw.len())
        .map(|index| {
            let progress = index as f64 / (jaw.len() - 1) as f64;
            let growth = CHIN_GROWTHS[kind] * (PI * progress).sin().max(0.0).powf(1.5)
                + TUFT_HEIGHTS[kind] * (PI * progress * tuft_count).sin().abs();
            jaw[index] + tangents[index].turn_90() * growth
        })
        .collect();

    // The upper edge dips on each cheek, and rises over the mustache to the nose.
    let top_y = (pen.face.points[NOSE_BASE].y + 0.025).min(mouth.center.y - 0.07);
    let [left, right] =
        [(jaw[0], 0, -1.0), (jaw[jaw.len() - 1], 1, 1.0)].map(|(side, index, outward)| {
            let corner = mouth.corners[index];
            let tip = corner + (0.06 * outward, 0.5 * CHEEK_DIPS[kind] - 0.04);
            [
                side,
                side.lerp(tip, 0.4) + (-0.01 * outward, 0.5 * CHEEK_DIPS[kind]),
                tip,
                tip,
                Point::new(corner.x, (corner.y - 0.05).max(top_y + 0.012)),
                Point::new(mouth.center.lerp(corner, 0.35).x, top_y),
            ]
        });
    let notch = Point::new(mouth.center.x, top_y + 0.012);
    let knots: Vec<Point> = (left.into_iter().chain([notch, notch]))
        .chain(right.into_iter().rev())
        .collect();
    pen.fill_white(
        &join_curves(&interpolate_spline(&knots, Topology::Open), &lower_edge),
        pen.line_width,
    );

    if pen.has_room_for_detail() && pen.attributes.facial_hair == FacialHair::Beard {
        let chin = lower_edge[lower_edge.len() / 2];
        let lip_y = mouth.center.y + mouth.opening;
        for share in [0.24, 0.33, 0.44, 0.56, 0.67, 0.76] {
            let edge = lower_edge[(share * lower_edge.len() as f64) as usize];
            let root = edge.lerp(mouth.center, 0.36);
            if root.y > lip_y + 0.05 || (root.x - mouth.center.x).abs() > 0.65 * mouth.get_width() {
                let tip = root.lerp(edge.lerp(chin, 0.25), 0.55);
                pen.stroke(&[root, tip], Topology::Open, pen.fine_width);
            }
        }
    }
}

pub fn draw_mustache(pen: &mut Pen, mouth: &Mouth) {
    let [left, right] = [(mouth.corners[0], -1.0), (mouth.corners[1], 1.0)]
        .map(|(corner, outward)| corner + (0.035 * outward, 0.012));
    let bottom_y = mouth.center.y - 0.012;
    let top_y = (pen.face.points[NOSE_BASE].y + 0.022).min(bottom_y - 0.045);
    let place = |tip: Point, share: f64, y: f64| Point::new(mouth.center.lerp(tip, share).x, y);
    let upper = |tip: Point| {
        [
            place(tip, 0.3, top_y),
            place(tip, 0.72, top_y.midpoint(tip.y) - 0.012),
        ]
    };
    let lower = |tip: Point| place(tip, 0.5, bottom_y.min(tip.y + 0.012));
    let notch = Point::new(mouth.center.x, top_y + 0.008);
    let knots = [
        left,
        left,
        upper(left)[1],
        upper(left)[0],
        notch,
        upper(right)[0],
        upper(right)[1],
        right,
        right,
        lower(right),
        Point::new(mouth.center.x, bottom_y - 0.004),
        lower(left),
    ];
    pen.fill_white(
        &interpolate_spline(&knots, Topology::Closed),
        pen.line_width.min(1.2 * pen.fine_width),
    );
}
