//! Polygon helpers.

use crayonberry_page::Fill;
use kurbo::{BezPath, Circle, Line, ParamCurveNearest as _, PathEl, Point, Shape as _};

use crate::sprite::Sprite;

/// The rows and columns of points that are tried as the center of an inscribed circle.
const GRID_SIZE: u32 = 16;

/// Approximates `path` by line segments, within `tolerance`.
pub(crate) fn flatten_to_lines(path: &BezPath, tolerance: f64) -> Vec<Line> {
    let mut lines = Vec::new();
    let (mut start, mut current) = (Point::ZERO, Point::ZERO);
    kurbo::flatten(path, tolerance, |element| {
        let end = match element {
            PathEl::MoveTo(point) => {
                (start, current) = (point, point);
                return;
            }
            PathEl::LineTo(point) => point,
            _ => start,
        };
        lines.push(Line::new(current, end));
        current = end;
    });
    lines
}

/// Like `flatten_to_lines`, and closes each open subpath as its fill does.
pub(crate) fn flatten_to_polygons(path: &BezPath, tolerance: f64) -> Vec<Line> {
    let mut lines = flatten_to_lines(path, tolerance);
    let closing_lines: Vec<Line> = lines
        .chunk_by(|previous, next| previous.p1 == next.p0)
        .map(|subpath| Line::new(subpath[subpath.len() - 1].p1, subpath[0].p0))
        .filter(|line| line.p0 != line.p1)
        .collect();
    lines.extend(closing_lines);
    lines
}

/// The x coordinates at which `edges` cross the horizontal line at `y`, in no order.
pub(crate) fn find_crossings(edges: &[Line], y: f64) -> impl Iterator<Item = f64> {
    edges
        .iter()
        .filter(move |edge| (edge.p0.y <= y) != (edge.p1.y <= y))
        .map(move |edge| {
            edge.p0.x + (y - edge.p0.y) / (edge.p1.y - edge.p0.y) * (edge.p1.x - edge.p0.x)
        })
}

/// Whether `point` is inside the polygon with these `edges`, by the even-odd rule.
pub(crate) fn contains_point(edges: &[Line], point: Point) -> bool {
    find_crossings(edges, point.y)
        .filter(|&x| x < point.x)
        .count()
        % 2
        == 1
}

/// The parameter in 0..1 at which `line` crosses `edge`.
pub(crate) fn find_intersection(line: Line, edge: Line) -> Option<f64> {
    let (direction, edge_direction, offset) =
        (line.p1 - line.p0, edge.p1 - edge.p0, edge.p0 - line.p0);
    let denominator = direction.cross(edge_direction);
    let line_parameter = offset.cross(edge_direction) / denominator;
    let edge_parameter = offset.cross(direction) / denominator;
    ((0.0..1.0).contains(&line_parameter) && (0.0..=1.0).contains(&edge_parameter))
        .then_some(line_parameter)
}

/// The leftmost and rightmost x coordinates of the lines of `sprite` between two heights.
pub(crate) fn find_extent(sprite: &Sprite, top: f64, bottom: f64) -> (f64, f64) {
    let bounds = sprite.bounds();
    sprite
        .elements()
        .iter()
        .flat_map(|element| flatten_to_lines(&element.path, 1.0))
        .filter(|line| line.p0.y.max(line.p1.y) >= top && line.p0.y.min(line.p1.y) <= bottom)
        .flat_map(|line| {
            let slope = (line.p1.x - line.p0.x) / (line.p1.y - line.p0.y);
            // An end outside the band moves along the line to the band's edge.
            [line.p0, line.p1].map(|end| {
                let rise = end.y.max(top).min(bottom) - end.y;
                if rise == 0.0 {
                    end.x
                } else {
                    end.x + slope * rise
                }
            })
        })
        .fold((bounds.x1, bounds.x0), |(left, right), x| {
            (left.min(x), right.max(x))
        })
}

/// The largest circle inside the largest outlined shape of `sprite`.
pub(crate) fn find_body_circle(sprite: &Sprite) -> Option<Circle> {
    let body = (sprite.elements().iter())
        .filter(|element| element.fill == Fill::White && element.weight > 0.0)
        .max_by_key(|element| element.path.area().abs() as u64)?;
    find_inscribed_circle(&body.path)
}

/// Approximates the largest circle inside `path`.
fn find_inscribed_circle(path: &BezPath) -> Option<Circle> {
    let (bounds, edges) = (path.bounding_box(), flatten_to_polygons(path, 1.0));
    let get_fraction = |index: u32| (f64::from(index) + 0.5) / f64::from(GRID_SIZE);
    (0..GRID_SIZE.pow(2))
        .map(|index| {
            Point::new(
                bounds.x0 + get_fraction(index % GRID_SIZE) * bounds.width(),
                bounds.y0 + get_fraction(index / GRID_SIZE) * bounds.height(),
            )
        })
        .filter(|&center| contains_point(&edges, center))
        .map(|center| {
            let distances = edges
                .iter()
                .map(|edge| edge.nearest(center, 1.0).distance_sq);
            Circle::new(center, distances.fold(f64::INFINITY, f64::min).sqrt())
        })
        .max_by(|first, second| first.radius.total_cmp(&second.radius))
}
