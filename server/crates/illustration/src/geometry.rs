//! Polygon helpers.

use kurbo::{BezPath, Line, PathEl, Point};

use crate::sprite::Sprite;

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
