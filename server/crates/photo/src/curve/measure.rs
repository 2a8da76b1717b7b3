use kurbo::{Point, Rect, Vec2};

use super::Topology;

/// Returns the length of the open curve through `points`.
pub fn measure_length(points: &[Point]) -> f64 {
    points
        .windows(2)
        .map(|pair| pair[0].distance(pair[1]))
        .sum()
}

/// Returns the area of `polygon`: positive when it runs clockwise on the screen.
pub fn measure_signed_area(polygon: &[Point]) -> f64 {
    let edges = polygon.iter().zip(polygon.iter().cycle().skip(1));
    edges
        .map(|(start, end)| start.to_vec2().cross(end.to_vec2()))
        .sum::<f64>()
        / 2.0
}

pub fn compute_centroid(points: &[Point]) -> Point {
    (points
        .iter()
        .fold(Vec2::ZERO, |sum, point| sum + point.to_vec2())
        / points.len().max(1) as f64)
        .to_point()
}

pub fn compute_bounds(points: &[Point]) -> Rect {
    let boxes = points.iter().map(|&point| Rect::from_points(point, point));
    boxes
        .reduce(|bounds, next| bounds.union(next))
        .unwrap_or_default()
}

/// Returns the index of the element of `points` nearest to `target`, or `None` when there are none.
pub fn find_nearest_index(points: &[Point], target: Point) -> Option<usize> {
    (0..points.len()).min_by(|&left, &right| {
        points[left]
            .distance_squared(target)
            .total_cmp(&points[right].distance_squared(target))
    })
}

/// Tests `point` against the closed `polygon` by the even-odd rule.
pub fn is_inside_polygon(polygon: &[Point], point: Point) -> bool {
    let edges = polygon.iter().zip(polygon.iter().cycle().skip(1));
    let crossings = edges.filter(|(start, end)| {
        (start.y > point.y) != (end.y > point.y)
            && point.x < start.lerp(**end, (point.y - start.y) / (end.y - start.y)).x
    });
    crossings.count() % 2 == 1
}

/// Returns `vector` at length 1, or the zero vector unchanged.
#[inline]
pub fn normalize_vector(vector: Vec2) -> Vec2 {
    vector / vector.length().max(1e-9)
}

/// Returns the point at `index + offset`, wrapping on a closed curve and clamping on an open one.
#[inline]
pub fn get_neighbor(points: &[Point], topology: Topology, index: usize, offset: isize) -> Point {
    let (position, count) = (index as isize + offset, points.len() as isize);
    match topology {
        Topology::Open => points[position.clamp(0, count - 1) as usize],
        Topology::Closed => points[position.rem_euclid(count) as usize],
    }
}

/// Returns the unit tangent at each point. `-tangent.turn_90()` points out of a clockwise curve.
pub fn compute_tangents(points: &[Point], topology: Topology) -> Vec<Vec2> {
    (0..points.len())
        .map(|index| {
            normalize_vector(
                get_neighbor(points, topology, index, 1)
                    - get_neighbor(points, topology, index, -1),
            )
        })
        .collect()
}

/// Returns the angle in radians between the chords to the points `span` before and after `index`:
/// positive where the curve turns clockwise on the screen.
pub fn measure_turn(points: &[Point], topology: Topology, index: usize, span: usize) -> f64 {
    let incoming = points[index] - get_neighbor(points, topology, index, -(span as isize));
    let outgoing = get_neighbor(points, topology, index, span as isize) - points[index];
    incoming.cross(outgoing).atan2(incoming.dot(outgoing))
}

/// Splits a curve into the open runs of consecutive points that satisfy `is_retained`.
pub fn split_runs(
    points: &[Point],
    topology: Topology,
    is_retained: impl Fn(Point) -> bool,
) -> Vec<Vec<Point>> {
    let mut ordered = points.to_vec();
    if topology == Topology::Closed {
        match points.iter().position(|&point| !is_retained(point)) {
            Some(index) => ordered.rotate_left(index),
            None => ordered.extend(points.first()),
        }
    }
    let runs = ordered.split(|&point| !is_retained(point));
    runs.filter(|run| run.len() >= 2)
        .map(<[Point]>::to_vec)
        .collect()
}

/// Returns the distance from `origin` to the farthest crossing of `polygon` along the unit vector
/// `direction`, or 0 when there is none.
pub fn cast_ray(polygon: &[Point], origin: Point, direction: Vec2) -> f64 {
    let edges = polygon.iter().zip(polygon.iter().cycle().skip(1));
    edges
        .filter_map(|(&start, &end)| {
            let (start_side, end_side) = (
                direction.cross(start - origin),
                direction.cross(end - origin),
            );
            ((start_side > 0.0) != (end_side > 0.0)).then(|| {
                (start.lerp(end, start_side / (start_side - end_side)) - origin).dot(direction)
            })
        })
        .fold(0.0, f64::max)
}
