//! Spires, domes, sails and whatever else rises above the fitted roofs, in their own silhouettes.

use kurbo::Point;

use crate::curve::{find_polyline_vertices, measure_signed_area, round_corners};
use crate::raster::Mask;

// In pixels.
const MINIMUM_AREA: usize = 90;
const MINIMUM_HEIGHT: f64 = 16.0;
/// An ornament grows by this much, so that a thin one can be colored.
const THICKENING: f32 = 2.0;
/// It continues this far behind the roof, which hides its base.
const OVERLAP: f32 = 12.0;
const OUTLINE_TOLERANCE: f64 = 2.4;
const CORNER_RADIUS: f64 = 2.5;
/// A part that is wider than this multiple of its height is the error of a fitted roof.
const MAXIMUM_ASPECT_RATIO: f64 = 3.0;

/// Returns the outlines of the parts of `walls` that stand out from `drawn` into `sky`.
pub fn trace_ornaments(walls: &Mask, drawn: &Mask, sky: &Mask) -> Vec<Vec<Point>> {
    let width = walls.width as f64;
    let ornaments = walls
        .subtract(&drawn.dilate(3.0))
        .retain_components(|part| {
            let bounds = part.bounds;
            part.area > MINIMUM_AREA
                && bounds.height() > MINIMUM_HEIGHT.max(bounds.width() / MAXIMUM_ASPECT_RATIO)
                && bounds.x0 > 0.0
                && bounds.x1 < width
        });
    let ornaments = (ornaments.retain_seeded_components(&sky.dilate(2.0)))
        .retain_seeded_components(&drawn.dilate(5.0));
    let bases = ornaments
        .dilate(OVERLAP)
        .intersect(walls)
        .intersect(&drawn.dilate(3.0));
    let outlines = ornaments
        .union(&bases)
        .dilate(THICKENING)
        .trace_outlines(1.0)
        .into_iter();
    let outlines = outlines.filter(|outline| measure_signed_area(outline) > 0.0);
    Vec::from_iter(outlines.map(|outline| {
        let vertices = find_polyline_vertices(&outline, OUTLINE_TOLERANCE).into_iter();
        round_corners(
            &Vec::from_iter(vertices.map(|index| outline[index])),
            CORNER_RADIUS,
        )
    }))
}
