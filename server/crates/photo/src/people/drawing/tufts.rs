//! Breaks a smooth edge of hair into locks or curls. Lengths are in face sizes.

use std::f64::consts::PI;

use kurbo::{Point, Vec2};

use super::pen::Pen;
use crate::curve::{Topology, compute_tangents, measure_length, resample_curve};

pub const LOCK_WIDTH: f64 = 0.17;
const LOCK_LENGTH: f64 = 0.1;
const CURL_WIDTH: f64 = 0.17;
/// A lock or curl is at least this many line widths wide, or it would print as a blot.
const MINIMUM_TUFT_WIDTH: f64 = 5.5;
/// Relative tuft widths, repeated along an edge so that it looks drawn by hand.
const WIDTH_VARIATION: [f64; 5] = [1.0, 0.75, 1.2, 0.85, 1.15];

/// Divides `edge` into tufts of about `width`, and moves each point by `displace` of the point,
/// its tangent, its position from 0 to 1 within its tuft, and the tuft's relative width.
pub fn shape_tufts(
    pen: &Pen,
    edge: &[Point],
    width: f64,
    displace: impl Fn(Point, Vec2, f64, f64) -> Vec2,
) -> Vec<Point> {
    const POINTS_PER_TUFT: usize = 20;
    let length = measure_length(edge);
    let count = (length / width.max(MINIMUM_TUFT_WIDTH * pen.line_width)).round() as usize;
    if count == 0 {
        return edge.to_vec();
    }
    let points = resample_curve(
        edge,
        Topology::Open,
        length / (count * POINTS_PER_TUFT * 4) as f64,
    );
    let tangents = compute_tangents(&points, Topology::Open);
    let shares: Vec<f64> = WIDTH_VARIATION.into_iter().cycle().take(count).collect();
    let points_per_share = (points.len() - 1) as f64 / shares.iter().sum::<f64>();
    let mut shaped = Vec::new();
    let mut start = 0.0;
    for share in shares {
        for step in 0..POINTS_PER_TUFT {
            let progress = step as f64 / POINTS_PER_TUFT as f64;
            let index = ((start + progress * share) * points_per_share) as usize;
            shaped.push(points[index] + displace(points[index], tangents[index], progress, share));
        }
        start += share;
    }
    shaped.extend(edge.last());
    shaped
}

/// Cuts notches into `edge`, each along `get_root_direction` of its position.
pub fn add_locks(
    pen: &Pen,
    edge: &[Point],
    get_root_direction: impl Fn(Point) -> Vec2,
) -> Vec<Point> {
    shape_tufts(pen, edge, LOCK_WIDTH, |point, _, progress, share| {
        let depth = if progress < 0.7 {
            (progress / 0.7).powf(1.7)
        } else {
            ((1.0 - progress) / 0.3).powf(0.9)
        };
        get_root_direction(point) * LOCK_LENGTH * share * depth
    })
}

/// Scallops a clockwise `edge` outward by `height`.
pub fn add_curls(pen: &Pen, edge: &[Point], height: f64) -> Vec<Point> {
    shape_tufts(pen, edge, CURL_WIDTH, |_, tangent, progress, share| {
        -tangent.turn_90() * height * share * (PI * progress).sin()
    })
}

/// Splits `edge` under the parting, and applies `shape` to each half as it runs away from there.
pub fn shape_from_parting(
    pen: &Pen,
    edge: &[Point],
    shape: impl Fn(&[Point], f64) -> Vec<Point>,
) -> Vec<Point> {
    let parting_x = pen.person.hairstyle.parting.x;
    let (left, right) = edge.split_at(
        edge.iter()
            .position(|point| point.x > parting_x)
            .unwrap_or(0),
    );
    let left: Vec<Point> = left.iter().rev().copied().collect();
    shape(&left, -1.0)
        .into_iter()
        .rev()
        .chain(shape(right, 1.0))
        .collect()
}
