use kurbo::{Line, ParamCurveNearest, Point, Vec2};

use super::{Topology, get_neighbor, measure_length, measure_turn};

/// A turn sharper than this, in radians, survives `fair_curve` as a corner.
const MINIMUM_CORNER_TURN: f64 = 0.95;
const SAMPLES_PER_SIGMA: f64 = 4.0;

/// Returns evenly spaced points, about `spacing` apart. An open curve keeps both ends.
pub fn resample_curve(points: &[Point], topology: Topology, spacing: f64) -> Vec<Point> {
    let mut vertices = points.to_vec();
    if topology == Topology::Closed {
        vertices.extend(points.first());
    }
    let length = measure_length(&vertices);
    if length == 0.0 {
        return points.to_vec();
    }
    let step_count = (length / spacing).round().max(2.0) as usize;
    let step = length / step_count as f64;
    let mut samples = Vec::with_capacity(step_count + 1);
    let mut segment_start = 0.0;
    for pair in vertices.windows(2) {
        let segment_length = pair[0].distance(pair[1]);
        while samples.len() < step_count
            && samples.len() as f64 * step < segment_start + segment_length
        {
            samples.push(pair[0].lerp(
                pair[1],
                (samples.len() as f64 * step - segment_start) / segment_length,
            ));
        }
        segment_start += segment_length;
    }
    if topology == Topology::Open {
        samples.extend(points.last());
    }
    samples
}

/// Removes wobbles shorter than a few `sigma` without shrinking the curve. An open curve keeps
/// both ends. The result has evenly spaced points, a quarter of `sigma` apart.
pub fn smooth_curve(points: &[Point], topology: Topology, sigma: f64) -> Vec<Point> {
    let samples = resample_curve(points, topology, sigma / SAMPLES_PER_SIGMA);
    if samples.len() < 3 {
        return samples;
    }
    // Adding back the blurred residual ("twicing") cancels the shrinkage of a Gaussian blur.
    let once = blur_points(&samples, topology);
    let twice = blur_points(&once, topology);
    once.iter()
        .zip(twice)
        .map(|(&once, twice)| once + (once - twice))
        .collect()
}

fn blur_points(points: &[Point], topology: Topology) -> Vec<Point> {
    let radius = (SAMPLES_PER_SIGMA * 2.5) as isize;
    let weights: Vec<f64> = (-radius..=radius)
        .map(|offset| (-0.5 * (offset as f64 / SAMPLES_PER_SIGMA).powi(2)).exp())
        .collect();
    let total: f64 = weights.iter().sum();
    let last = points.len() as isize - 1;
    // Reflecting through an end point keeps that point and its tangent.
    let get_extended = |index: isize| match topology {
        Topology::Open if index < 0 => {
            points[0].to_vec2() * 2.0 - points[(-index).min(last) as usize].to_vec2()
        }
        Topology::Open if index > last => {
            points[last as usize].to_vec2() * 2.0
                - points[(2 * last - index).max(0) as usize].to_vec2()
        }
        _ => get_neighbor(points, topology, 0, index).to_vec2(),
    };
    (0..=last)
        .map(|index| {
            let terms = (index - radius..)
                .zip(&weights)
                .map(|(other, &weight)| get_extended(other) * weight);
            (terms.fold(Vec2::ZERO, |sum, term| sum + term) / total).to_point()
        })
        .collect()
}

/// Returns the indices where evenly spaced `points` turn sharply within `span` points.
pub fn find_corners(points: &[Point], topology: Topology, span: usize) -> Vec<usize> {
    let count = points.len();
    if count < 2 * span + 3 {
        return Vec::new();
    }
    let turns: Vec<f64> = (0..count)
        .map(|index| measure_turn(points, topology, index, span).abs())
        .collect();
    let candidates = match topology {
        Topology::Open => span..count - span,
        Topology::Closed => 0..count,
    };
    candidates
        .filter(|&index| turns[index] > MINIMUM_CORNER_TURN)
        .filter(|&index| {
            (1..=span).all(|offset| {
                turns[(index + offset) % count] <= turns[index]
                    && turns[(index + count - offset) % count] < turns[index]
            })
        })
        // Over half the span an arc turns half as much, and a corner nearly as much.
        .filter(|&index| {
            measure_turn(points, topology, index, span.div_ceil(2)).abs() > 0.62 * turns[index]
        })
        .collect()
}

/// Smooths like `smooth_curve`, but keeps the corners sharp.
pub fn fair_curve(points: &[Point], topology: Topology, sigma: f64) -> Vec<Point> {
    let mut samples = resample_curve(points, topology, sigma / SAMPLES_PER_SIGMA);
    let mut corners = find_corners(&samples, topology, (SAMPLES_PER_SIGMA * 2.0) as usize);
    let Some(&first_corner) = corners.first() else {
        return smooth_curve(&samples, topology, sigma);
    };
    if topology == Topology::Closed {
        samples.rotate_left(first_corner);
        samples.push(samples[0]);
        corners
            .iter_mut()
            .for_each(|corner| *corner -= first_corner);
    } else {
        corners.insert(0, 0);
    }
    corners.push(samples.len() - 1);
    let mut faired = Vec::new();
    for pair in corners.windows(2) {
        faired.pop();
        faired.extend(smooth_curve(
            &samples[pair[0]..=pair[1]],
            Topology::Open,
            sigma,
        ));
    }
    if topology == Topology::Closed {
        faired.pop();
    }
    faired
}

/// Returns the indices of the vertices of a polyline that stays within `tolerance` of the open
/// curve through `points` (Ramer-Douglas-Peucker).
pub fn find_polyline_vertices(points: &[Point], tolerance: f64) -> Vec<usize> {
    if points.len() < 3 {
        return (0..points.len()).collect();
    }
    let mut vertices = vec![0];
    let mut pending_ends = vec![points.len() - 1];
    while let Some(&end) = pending_ends.last() {
        let start = vertices[vertices.len() - 1];
        let chord = Line::new(points[start], points[end]);
        let deviations =
            (start + 1..end).map(|index| (index, chord.nearest(points[index], 0.0).distance_sq));
        match deviations.max_by(|left, right| left.1.total_cmp(&right.1)) {
            Some((index, squared_deviation)) if squared_deviation > tolerance * tolerance => {
                pending_ends.push(index)
            }
            _ => vertices.extend(pending_ends.pop()),
        }
    }
    vertices
}
