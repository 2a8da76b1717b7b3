//! Traces the outline of the ink in an antialiased image.

use image::GrayImage;
use kurbo::{BezPath, Point};

use crate::contour::{BoundaryEdge, trace_contours};
use crate::curve_fit::append_closed_curve;
use crate::grid::Grid;

/// Pixels darker than this value are ink.
const INK_THRESHOLD: u8 = 128;

/// In page units: 0.04 mm, less than one dot of a 600 dpi printer.
const FIT_TOLERANCE: f64 = 0.21;

/// Returns an even-odd path in page units, for an `image` of `scale` pixels per unit.
pub fn trace_line_art(image: &GrayImage, scale: f64) -> BezPath {
    let mut luma = Grid::new(image.width() as usize, image.height() as usize, u8::MAX);
    for (y, row) in image.chunks_exact(luma.width.max(1)).enumerate() {
        luma.get_row_mut(y).copy_from_slice(row);
    }
    let mut path = BezPath::new();
    let is_ink = |value: u8| value < INK_THRESHOLD;
    let units_per_pixel = scale.recip();
    trace_contours(&luma, is_ink, false, |_, edges| {
        let points: Vec<Point> = edges
            .iter()
            .map(|&edge| (interpolate_crossing(&luma, edge).to_vec2() * units_per_pixel).to_point())
            .collect();
        append_closed_curve(&mut path, &points, FIT_TOLERANCE);
    });
    path
}

/// Finds the sub-pixel position between two pixel centers at which the coverage is one half.
fn interpolate_crossing(luma: &Grid<u8>, edge: BoundaryEdge) -> Point {
    let inside = f64::from(luma.cells[edge.inside]);
    let outside = f64::from(luma.cells[edge.outside]);
    let fraction = (f64::from(INK_THRESHOLD) - 0.5 - inside) / (outside - inside);
    edge.interpolate(luma, fraction)
}
