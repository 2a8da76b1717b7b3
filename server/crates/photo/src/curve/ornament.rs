use kurbo::{CubicBez, ParamCurve, Point};

use super::{Topology, get_neighbor, normalize_vector, resample_curve};

const ARC_SAMPLE_COUNT: u32 = 8;
/// The length of the handles of a quarter circle, as a share of its radius.
const QUARTER_CIRCLE_HANDLE: f64 = 0.552;
/// The length of a scallop's handles, as a share of its width.
const SCALLOP_HANDLE: f64 = 0.36;

fn sample_arc(arc: CubicBez) -> impl Iterator<Item = Point> {
    (0..=ARC_SAMPLE_COUNT).map(move |step| arc.eval(f64::from(step) / f64::from(ARC_SAMPLE_COUNT)))
}

/// Replaces each corner of the closed `polygon` by an arc that starts `radius` before it, or at
/// the middle of a shorter edge.
pub fn round_corners(polygon: &[Point], radius: f64) -> Vec<Point> {
    let arcs = polygon.iter().enumerate().map(|(index, &corner)| {
        let [start, end] = [-1, 1].map(|offset| {
            let edge = get_neighbor(polygon, Topology::Closed, index, offset) - corner;
            corner + normalize_vector(edge) * radius.min(edge.length() / 2.0)
        });
        let [first, second] = [start, end].map(|point| point.lerp(corner, QUARTER_CIRCLE_HANDLE));
        CubicBez::new(start, first, second, end)
    });
    let mut points: Vec<Point> = arcs.flat_map(sample_arc).collect();
    points.dedup();
    points
}

/// Returns the closed, clockwise `outline` as outward arcs that are about `width` long.
pub fn scallop_curve(outline: &[Point], width: f64) -> Vec<Point> {
    let joints = resample_curve(outline, Topology::Closed, width);
    let arcs = joints.iter().enumerate().map(|(index, &start)| {
        let end = get_neighbor(&joints, Topology::Closed, index, 1);
        let bulge = (end - start).turn_90() * -SCALLOP_HANDLE;
        let [first, second] = [0.12, 0.88].map(|share| start.lerp(end, share) + bulge);
        CubicBez::new(start, first, second, end)
    });
    let mut points: Vec<Point> = arcs.flat_map(sample_arc).collect();
    points.dedup();
    points
}

#[cfg(test)]
mod tests {
    use kurbo::Rect;

    use super::*;
    use crate::curve::{build_ellipse, list_corners, measure_signed_area};

    #[test]
    fn a_fully_rounded_square_is_a_circle() {
        let outline = round_corners(&list_corners(Rect::new(-10.0, -10.0, 10.0, 10.0)), 50.0);
        assert!((outline.iter()).all(|point| (point.to_vec2().length() - 10.0).abs() < 0.05));
    }

    #[test]
    fn scallops_bulge_outward() {
        let circle = build_ellipse(Point::ZERO, 10.0, 10.0);
        assert!(measure_signed_area(&scallop_curve(&circle, 6.0)) > measure_signed_area(&circle));
    }
}
