//! Fills a shape with a repeated tile, such as bricks or scales.

use kurbo::{Affine, BezPath, Line, ParamCurve as _, Rect, Shape as _, Vec2};

use crate::geometry::{contains_point, find_intersection, flatten_to_lines};
use crate::library::PATTERNS;

const FLATTENING_TOLERANCE: f64 = 0.25;
/// Contains every page. Backdrops extend far beyond it.
const VISIBLE_AREA: Rect = Rect::new(0.0, 0.0, 1000.0, 1400.0);

/// Returns the lines of the pattern that are inside `outline`. Tiles have the same size on the page
/// whatever the size of the shape, so that their regions stay large enough to color.
pub(crate) fn fill_with_pattern(outline: &BezPath, pattern_id: &str, tile_scale: f64) -> BezPath {
    let pattern = &PATTERNS[pattern_id];
    let [width, height] = pattern
        .tags
        .tile
        .unwrap_or_default()
        .map(|side| side * tile_scale);
    let tile_lines: Vec<Line> = pattern
        .paths
        .iter()
        .flat_map(|path| {
            flatten_to_lines(
                &(Affine::scale(tile_scale) * &path.path),
                FLATTENING_TOLERANCE,
            )
        })
        .collect();

    let edges = flatten_to_lines(outline, FLATTENING_TOLERANCE);
    let bounds = outline.bounding_box().intersect(VISIBLE_AREA);
    let half_column_count = (bounds.width() / width / 2.0).ceil() as i32;
    let mut clipped = BezPath::new();
    for row in 0..(bounds.height() / height).ceil() as i32 {
        for column in -half_column_count..half_column_count {
            let offset = Vec2::new(
                bounds.center().x + f64::from(column) * width,
                bounds.y0 + f64::from(row) * height,
            );
            for &line in &tile_lines {
                append_inside_parts(&mut clipped, line + offset, &edges);
            }
        }
    }
    clipped
}

fn append_inside_parts(output: &mut BezPath, line: Line, edges: &[Line]) {
    let mut parameters = vec![0.0, 1.0];
    parameters.extend(
        edges
            .iter()
            .filter_map(|&edge| find_intersection(line, edge)),
    );
    parameters.sort_by(f64::total_cmp);
    for pair in parameters.windows(2) {
        let part = line.subsegment(pair[0]..pair[1]);
        if contains_point(edges, part.midpoint()) {
            if output
                .current_position()
                .is_none_or(|position| position.distance(part.p0) > 0.01)
            {
                output.move_to(part.p0);
            }
            output.line_to(part.p1);
        }
    }
}

#[cfg(test)]
mod tests {
    use kurbo::Circle;

    use super::*;

    #[test]
    fn every_pattern_stays_inside_its_shape() {
        let circle = Circle::new((400.0, 400.0), 150.0);
        for pattern_id in PATTERNS.keys() {
            let lines = flatten_to_lines(
                &fill_with_pattern(&circle.to_path(0.1), pattern_id, 1.0),
                0.1,
            );
            assert!(!lines.is_empty(), "{pattern_id} is empty");
            assert!(
                lines
                    .iter()
                    .all(|line| line.p1.distance(circle.center) < circle.radius + 0.5),
                "{pattern_id}"
            );
        }
    }
}
