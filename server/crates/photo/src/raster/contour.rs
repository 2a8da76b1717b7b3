use std::collections::BTreeMap;

use kurbo::Point;

use super::{Mask, Plane};

/// A pixel position that may lie one step outside the plane.
type GridPosition = (i32, i32);

/// Returns the closed subpixel contours where `plane` crosses `level`, by marching squares.
///
/// Outer contours run clockwise on the screen (positive signed area) and holes counterclockwise.
/// A shape that reaches the edge of the plane is closed along that edge.
pub fn trace_contours(plane: &Plane, level: f32) -> Vec<Vec<Point>> {
    let get_value = |(x, y): GridPosition| {
        let is_inside = (x as usize) < plane.width && (y as usize) < plane.height;
        is_inside.then(|| plane[(x as usize, y as usize)])
    };
    let is_above = |position| get_value(position).is_some_and(|value| value > level);

    // A crossing is a pair of adjacent pixels: the one above `level`, then the other.
    let mut next_crossings = BTreeMap::new();
    for y in -1..plane.height as i32 {
        for x in -1..plane.width as i32 {
            let corners = [(x, y), (x + 1, y), (x + 1, y + 1), (x, y + 1)];
            let states = corners.map(is_above);
            for exit in (0..4).filter(|&corner| states[corner] && !states[(corner + 1) % 4]) {
                let mut entry = exit;
                while states[(entry + 3) % 4] {
                    entry = (entry + 3) % 4;
                }
                next_crossings.insert(
                    (corners[exit], corners[(exit + 1) % 4]),
                    (corners[entry], corners[(entry + 3) % 4]),
                );
            }
        }
    }

    let locate_crossing = |(above, below): (GridPosition, GridPosition)| {
        let fraction = get_value(above)
            .zip(get_value(below))
            .map_or(0.5, |(high, low)| (high - level) / (high - low));
        let get_center = |(x, y): GridPosition| Point::new(f64::from(x) + 0.5, f64::from(y) + 0.5);
        get_center(above).lerp(get_center(below), f64::from(fraction))
    };
    let mut contours = Vec::new();
    while let Some((first, mut crossing)) = next_crossings.pop_first() {
        let mut contour = vec![locate_crossing(first)];
        while let Some(next) = next_crossings.remove(&crossing) {
            contour.push(locate_crossing(crossing));
            crossing = next;
        }
        contours.push(contour);
    }
    contours
}

impl Mask {
    /// Returns the closed contours of the mask after a blur of `sigma` pixels, longest first.
    pub fn trace_outlines(&self, sigma: f32) -> Vec<Vec<Point>> {
        let mut contours = trace_contours(&self.to_plane().blur(sigma), 0.5);
        contours.sort_by_key(|contour| std::cmp::Reverse(contour.len()));
        contours
    }
}
