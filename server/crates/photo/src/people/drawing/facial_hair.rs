//! Beards and mustaches as closed, colorable shapes.

use std::f64::consts::PI;

use kurbo::Point;

use super::mouth::Mouth;
use super::pen::{Pen, join_curves};
use crate::curve::{Topology, compute_tangents, interpolate_spline, resample_curve};

use crate::people::landmarks::NOSE_BASE;

// Lengths are in face sizes.
/// The y at which a beard meets the sides of the face.
const SIDEBURN_Y: f64 = 0.17;
const CHIN_GROWTH: f64 = 0.045;
const TUFT_LENGTH: f64 = 0.13;
const TUFT_HEIGHT: f64 = 0.014;

pub fn draw_beard(pen: &mut Pen, mouth: &Mouth) {
    let mut jaw = resample_curve(&pen.person.skull.jaw, Topology::Open, 0.008);
    jaw.retain(|point| point.y > SIDEBURN_Y);
    jaw.reverse();
    if jaw.len() < 3 {
        return;
    }

    let tuft_count = (jaw.len() as f64 * 0.008 / TUFT_LENGTH).round();
    let tangents = compute_tangents(&jaw, Topology::Open);
    let lower_edge: Vec<Point> = (0..jaw.len())
        .map(|index| {
            let progress = index as f64 / (jaw.len() - 1) as f64;
            let growth = CHIN_GROWTH * (PI * progress).sin().powf(0.7).max(0.0)
                + TUFT_HEIGHT * (PI * progress * tuft_count).sin().abs();
            jaw[index] + tangents[index].turn_90() * growth
        })
        .collect();

    // The upper edge runs down each cheek to the mustache, and under the lower lip.
    let [left, right] = mouth.corners;
    let (start, end) = (jaw[0], jaw[jaw.len() - 1]);
    let cheek = |side: Point, corner: Point| side.lerp(corner, 0.45) + (0.0, 0.055);
    let lip_y = mouth.center.y + mouth.opening + mouth.lower_lip_height + 0.03;
    let under_lip = |corner: Point| Point::new(corner.lerp(mouth.center, 0.35).x, lip_y - 0.018);
    let knots = [
        start,
        cheek(start, left),
        left,
        left,
        under_lip(left),
        Point::new(mouth.center.x, lip_y),
        under_lip(right),
        right,
        right,
        cheek(end, right),
        end,
    ];
    pen.fill_white(
        &join_curves(&interpolate_spline(&knots, Topology::Open), &lower_edge),
        pen.line_width,
    );

    if pen.has_room_for_detail() {
        let chin = lower_edge[lower_edge.len() / 2];
        for share in [0.2, 0.32, 0.44, 0.56, 0.68, 0.8] {
            let edge = lower_edge[(share * lower_edge.len() as f64) as usize];
            let root = edge.lerp(mouth.center, 0.36);
            if root.y > lip_y + 0.02 || (root.x - mouth.center.x).abs() > 0.6 * mouth.get_width() {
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
