//! Fits cubic Bézier curves to densely sampled closed outlines, after Schneider, "An Algorithm for
//! Automatically Fitting Digitized Curves", Graphics Gems (1990).

use kurbo::{BezPath, CubicBez, Line, ParamCurve, ParamCurveDeriv, ParamCurveNearest, Point, Vec2};

/// The number of points on each side over which a point's turning angle is measured.
const CORNER_WINDOW: usize = 3;
/// The cosine of the smallest turning angle that counts as a corner (50 degrees).
const CORNER_COSINE: f64 = 0.64;
/// Between corners, every n-th point takes part in the fit.
const SAMPLE_STEP: usize = 3;
const MAX_REPARAMETERIZATION_COUNT: usize = 3;
/// A fit whose error exceeds this multiple of the tolerance is split without reparameterization.
const REPARAMETERIZATION_ERROR_RATIO: f64 = 12.0;

/// Reparameterization stops once a step leaves more than this fraction of the error.
const STALLED_ERROR_RATIO: f64 = 0.8;
/// A long run is first fitted with about this many of its points, which rejects most runs cheaply.
const COARSE_POINT_COUNT: usize = 10;

/// Appends a closed subpath that stays within about `tolerance` of `points`.
pub fn append_closed_curve(path: &mut BezPath, points: &[Point], tolerance: f64) {
    let count = points.len();
    if count <= 2 * CORNER_WINDOW {
        return;
    }
    let corners = find_corners(points);
    let breakpoints = match corners[..] {
        [] => vec![0, count / 2],
        [corner] if corner < count / 2 => vec![corner, corner + count / 2],
        [corner] => vec![corner - count / 2, corner],
        _ => corners.clone(),
    };

    path.move_to(points[breakpoints[0]]);
    let ends = breakpoints[1..].iter().copied();
    for (&start, end) in breakpoints.iter().zip(ends.chain([breakpoints[0] + count])) {
        let step_count = (end - start).div_ceil(SAMPLE_STEP);
        let samples: Vec<Point> = (0..=step_count)
            .map(|step| start + ((end - start) * step) / step_count)
            .map(|index| points[index.checked_sub(count).unwrap_or(index)])
            .collect();
        let get_tangent = |index: usize, one_sided_chord: Vec2| {
            if corners.contains(&(index % count)) {
                return normalize(one_sided_chord);
            }
            let previous = points[(index + count - CORNER_WINDOW) % count];
            normalize(points[(index + CORNER_WINDOW) % count] - previous)
        };
        let tangents = [
            get_tangent(start, samples[1] - samples[0]),
            get_tangent(end, samples[step_count] - samples[step_count - 1]),
        ];
        append_open_curve(path, &samples, tangents, tolerance);
    }
    path.close_path();
}

/// Returns the indices, in ascending order, at which the turning angle has a sharp local maximum.
fn find_corners(points: &[Point]) -> Vec<usize> {
    let count = points.len();
    let wrapped = [
        &points[count - CORNER_WINDOW..],
        points,
        &points[..CORNER_WINDOW],
    ]
    .concat();
    let cosines: Vec<f64> = wrapped
        .windows(2 * CORNER_WINDOW + 1)
        .map(|window| {
            let incoming = window[CORNER_WINDOW] - window[0];
            let outgoing = window[2 * CORNER_WINDOW] - window[CORNER_WINDOW];
            let length_product = (incoming.hypot2() * outgoing.hypot2()).sqrt();
            incoming.dot(outgoing) / length_product.max(f64::EPSILON)
        })
        .collect();
    (0..count)
        .filter(|&index| {
            cosines[index] < CORNER_COSINE
                && (1..=CORNER_WINDOW).all(|offset| {
                    cosines[index] <= cosines[(index + offset) % count]
                        && cosines[index] < cosines[(index + count - offset) % count]
                })
        })
        .collect()
}

/// Fits `points` with the given start and end tangents, splitting at the worst point as needed.
fn append_open_curve(path: &mut BezPath, points: &[Point], tangents: [Vec2; 2], tolerance: f64) {
    let last = points.len() - 1;
    let chord = Line::new(points[0], points[last]);
    let line_tolerance = tolerance / 2.0;
    let is_on_chord =
        |&point: &Point| chord.nearest(point, tolerance).distance_sq <= line_tolerance.powi(2);
    if last == 1 || points.iter().all(is_on_chord) {
        path.line_to(chord.p1);
        return;
    }

    let split_index = match fit_cubic(points, tangents, tolerance) {
        Fit::Curve(curve) => return path.curve_to(curve.p1, curve.p2, curve.p3),
        Fit::Split { index } => index,
    };
    let tangent = normalize(points[split_index + 1] - points[split_index - 1]);
    append_open_curve(
        path,
        &points[..=split_index],
        [tangents[0], tangent],
        tolerance,
    );
    append_open_curve(
        path,
        &points[split_index..],
        [tangent, tangents[1]],
        tolerance,
    );
}

enum Fit {
    Curve(CubicBez),
    /// No curve is close enough. `index` is the interior point with the largest error.
    Split {
        index: usize,
    },
}

fn fit_cubic(points: &[Point], tangents: [Vec2; 2], tolerance: f64) -> Fit {
    let step = points.len() / COARSE_POINT_COUNT;
    if step > 1 {
        let last = points.len() - 1;
        let indices = (0..last).step_by(step).chain([last]);
        let coarse_points: Vec<Point> = indices.map(|index| points[index]).collect();
        if let Fit::Split { index } = fit_cubic(&coarse_points, tangents, tolerance) {
            return Fit::Split {
                index: index * step,
            };
        }
    }

    let mut parameters = parameterize_by_chord_length(points);
    let mut max_promising_error = tolerance * REPARAMETERIZATION_ERROR_RATIO;
    let mut remaining_count = MAX_REPARAMETERIZATION_COUNT;
    loop {
        let curve = solve_control_points(points, &parameters, tangents);
        let (index, error) = find_max_error(&curve, points, &parameters);
        if error <= tolerance {
            return Fit::Curve(curve);
        }
        if error > max_promising_error || remaining_count == 0 {
            return Fit::Split { index };
        }
        max_promising_error = error * STALLED_ERROR_RATIO;
        remaining_count -= 1;
        reparameterize(&curve, points, &mut parameters);
    }
}

fn parameterize_by_chord_length(points: &[Point]) -> Vec<f64> {
    let mut length = 0.0;
    let mut parameters = Vec::with_capacity(points.len());
    parameters.push(0.0);
    parameters.extend(points.windows(2).map(|pair| {
        length += (pair[1] - pair[0]).hypot2().sqrt();
        length
    }));
    parameters.iter_mut().for_each(|value| *value /= length);
    parameters
}

/// Finds the least-squares lengths of the two handles along `tangents`.
fn solve_control_points(points: &[Point], parameters: &[f64], tangents: [Vec2; 2]) -> CubicBez {
    let (start, end) = (points[0], points[points.len() - 1]);
    let mut matrix = [0.0; 3];
    let mut right_side = [0.0; 2];
    for (&point, &t) in points.iter().zip(parameters) {
        let first_weight = 3.0 * t * (1.0 - t) * (1.0 - t);
        let second_weight = 3.0 * t * t * (1.0 - t);
        let (first, second) = (tangents[0] * first_weight, -tangents[1] * second_weight);
        let residual = point - start.lerp(end, second_weight + t * t * t);
        matrix[0] += first.dot(first);
        matrix[1] += first.dot(second);
        matrix[2] += second.dot(second);
        right_side[0] += first.dot(residual);
        right_side[1] += second.dot(residual);
    }
    let determinant = matrix[0] * matrix[2] - matrix[1] * matrix[1];
    let mut lengths = [
        (right_side[0] * matrix[2] - right_side[1] * matrix[1]) / determinant,
        (right_side[1] * matrix[0] - right_side[0] * matrix[1]) / determinant,
    ];
    // A singular system, or a handle that points backward or overshoots, would make a loop.
    let chord_length = (end - start).hypot2().sqrt();
    let valid_lengths = 0.02 * chord_length..1.2 * chord_length;
    if !lengths.iter().all(|length| valid_lengths.contains(length)) {
        lengths = [chord_length / 3.0; 2];
    }
    CubicBez::new(
        start,
        start + tangents[0] * lengths[0],
        end - tangents[1] * lengths[1],
        end,
    )
}

/// Returns the index of the interior point that is farthest from `curve`, and its distance.
fn find_max_error(curve: &CubicBez, points: &[Point], parameters: &[f64]) -> (usize, f64) {
    let (mut max_index, mut max_squared_error) = (1, 0.0);
    for index in 1..points.len() - 1 {
        let squared_error = curve
            .eval(parameters[index])
            .distance_squared(points[index]);
        if squared_error > max_squared_error {
            (max_index, max_squared_error) = (index, squared_error);
        }
    }
    (max_index, max_squared_error.sqrt())
}

/// Moves each parameter one Gauss-Newton step toward its point's projection on `curve`.
fn reparameterize(curve: &CubicBez, points: &[Point], parameters: &mut [f64]) {
    let derivative = curve.deriv();
    for (&point, t) in points.iter().zip(parameters) {
        let velocity = derivative.eval(*t).to_vec2();
        let step = (point - curve.eval(*t)).dot(velocity) / velocity.hypot2().max(f64::EPSILON);
        *t = (*t + step).clamp(0.0, 1.0);
    }
}

/// Unlike `Vec2::normalize`, maps the zero vector to itself.
fn normalize(vector: Vec2) -> Vec2 {
    vector / vector.hypot2().sqrt().max(f64::EPSILON)
}
