//! Redraws a traced line with a ruler where it is straight, and as a smooth curve elsewhere.

use kurbo::Point;

use crate::curve::{Topology, fair_curve, find_polyline_vertices, resample_curve, smooth_curve};

/// A straight part is at least this many times as long as its tolerance.
const MINIMUM_STRAIGHT_RATIO: f64 = 11.0;

/// Returns `points` with their nearly straight parts made straight, and the rest faired by
/// `sigma`. A part is nearly straight when it stays within `tolerance` of its chord.
pub fn straighten_curve(
    points: &[Point],
    topology: Topology,
    sigma: f64,
    tolerance: f64,
) -> Vec<Point> {
    let mut samples = resample_curve(points, topology, 1.0);
    if topology == Topology::Closed {
        // Starting at an extreme point keeps the seam off the straight parts.
        let start = (0..samples.len()).min_by(|&left, &right| {
            (samples[left].x + samples[left].y).total_cmp(&(samples[right].x + samples[right].y))
        });
        samples.rotate_left(start.unwrap_or(0));
        samples.extend(samples.first().copied());
    }
    let mut straightened = samples.clone();
    for pair in find_polyline_vertices(&samples, tolerance).windows(2) {
        let (start, end) = (samples[pair[0]], samples[pair[1]]);
        let length = start.distance(end);
        // An arc lies to one side of its chord, and a wobbly straight line to both.
        let offsets = samples[pair[0]..pair[1]]
            .iter()
            .map(|&point| (end - start).cross(point - start) / length);
        let bulge = offsets.sum::<f64>().abs() / (pair[1] - pair[0]) as f64;
        if length > tolerance * MINIMUM_STRAIGHT_RATIO
            && (bulge < tolerance * 0.4 || length > tolerance * 30.0)
        {
            for (step, point) in straightened[pair[0]..pair[1]].iter_mut().enumerate() {
                *point = start.lerp(end, step as f64 / (pair[1] - pair[0]) as f64);
            }
        }
    }
    let denoised = smooth_curve(&straightened, topology, 1.5);
    fair_curve(&denoised, topology, sigma)
}
