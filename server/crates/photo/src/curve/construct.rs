use std::f64::consts::TAU;

use kurbo::{Affine, CubicBez, ParamCurve, Point, Rect};

use super::{Topology, compute_tangents, get_neighbor};

const SPLINE_SAMPLES_PER_SEGMENT: usize = 12;
const ELLIPSE_SAMPLE_COUNT: usize = 48;

pub fn transform_points(transform: Affine, points: &[Point]) -> Vec<Point> {
    points.iter().map(|&point| transform * point).collect()
}

/// Returns a clockwise, axis-aligned ellipse.
pub fn build_ellipse(center: impl Into<Point>, radius_x: f64, radius_y: f64) -> Vec<Point> {
    let center = center.into();
    (0..ELLIPSE_SAMPLE_COUNT)
        .map(|step| step as f64 * TAU / ELLIPSE_SAMPLE_COUNT as f64)
        .map(|angle| center + (radius_x * angle.cos(), radius_y * angle.sin()))
        .collect()
}

/// Returns a smooth curve through `knots`. A knot that is given twice in a row becomes a corner.
pub fn interpolate_spline<P: Into<Point> + Copy>(knots: &[P], topology: Topology) -> Vec<Point> {
    let knots: Vec<Point> = knots.iter().map(|&knot| knot.into()).collect();
    let segment_count = match topology {
        Topology::Open => knots.len().saturating_sub(1),
        Topology::Closed => knots.len(),
    };
    let mut points = Vec::new();
    for index in 0..segment_count {
        let [before, start, end, after] =
            [-1, 0, 1, 2].map(|offset| get_neighbor(&knots, topology, index, offset));
        let length = start.distance(end);
        if length == 0.0 {
            continue;
        }
        // Scaling each handle by its segment's share of the length avoids loops at uneven knots.
        let start_handle = (end - before) * length / (length + before.distance(start)) / 2.8;
        let end_handle = (after - start) * length / (length + end.distance(after)) / 2.8;
        let segment = CubicBez::new(start, start + start_handle, end - end_handle, end);
        points.extend(
            (0..SPLINE_SAMPLES_PER_SEGMENT)
                .map(|step| segment.eval(step as f64 / SPLINE_SAMPLES_PER_SEGMENT as f64)),
        );
    }
    if topology == Topology::Open {
        points.extend(knots.last());
    }
    points
}

/// Moves each point by `distance` along its normal: outward on a clockwise curve.
pub fn offset_curve(points: &[Point], topology: Topology, distance: f64) -> Vec<Point> {
    let tangents = compute_tangents(points, topology);
    points
        .iter()
        .zip(tangents)
        .map(|(&point, tangent)| point - tangent.turn_90() * distance)
        .collect()
}

/// Returns the clockwise convex hull of `points` (Andrew's monotone chain).
pub fn compute_convex_hull(points: &[Point]) -> Vec<Point> {
    let mut sorted = points.to_vec();
    sorted.sort_by(|left, right| left.x.total_cmp(&right.x).then(left.y.total_cmp(&right.y)));
    let mut hull = Vec::new();
    for _ in 0..2 {
        let mut chain: Vec<Point> = Vec::new();
        for &point in &sorted {
            while matches!(chain[..], [.., previous, last] if (last - previous).cross(point - last) <= 0.0)
            {
                chain.pop();
            }
            chain.push(point);
        }
        chain.pop();
        hull.extend(chain);
        sorted.reverse();
    }
    hull
}

/// Returns the corners of `bounds`, clockwise from the top left.
pub fn list_corners(bounds: Rect) -> [Point; 4] {
    [
        (bounds.x0, bounds.y0),
        (bounds.x1, bounds.y0),
        (bounds.x1, bounds.y1),
        (bounds.x0, bounds.y1),
    ]
    .map(Into::into)
}
