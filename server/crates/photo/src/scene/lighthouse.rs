//! A lighthouse: a striped, tapering tower with a gallery and a lantern.

use kurbo::{Point, Rect};

use super::buildings::Building;
use super::facade::build_door;
use super::ground::BLEED;
use super::towers::Tower;
use crate::curve::list_corners;
use crate::marks::Mark;

/// A lighthouse is at least this many pixels high.
const MINIMUM_HEIGHT: f64 = 120.0;
/// A slim building is this many times as high as it is wide.
const MINIMUM_ASPECT_RATIO: f64 = 1.6;
// Half widths and depths below the top, as shares of the height.
const LANTERN_HALF_WIDTH: f64 = 0.085;
const GALLERY_HALF_WIDTH: f64 = 0.14;
const SHAFT_HALF_WIDTHS: (f64, f64) = (0.095, 0.16);
const ROOF_DEPTH: f64 = 0.11;
const GALLERY_DEPTHS: (f64, f64) = (0.24, 0.3);
const STRIPE_DEPTHS: [f64; 3] = [0.46, 0.62, 0.78];

/// Removes the only tower, or else the only slim building, of a shore, and returns its bounds.
pub fn extract_lighthouse(towers: &mut Vec<Tower>, buildings: &mut Vec<Building>) -> Option<Rect> {
    let is_slim = |building: &Building| {
        building.bounds.height() > building.bounds.width() * MINIMUM_ASPECT_RATIO
    };
    match (
        towers.len(),
        buildings
            .iter()
            .filter(|building| is_slim(building))
            .count(),
    ) {
        (1, _) => towers.pop().map(|tower| tower.compute_bounds()),
        (0, 1) => Some(buildings.remove(buildings.iter().position(is_slim)?).bounds),
        _ => None,
    }
}

/// Returns a lighthouse that reaches from `top` down to the ground at `base`.
pub fn build_lighthouse(top: Point, base: f64) -> Vec<Mark> {
    let height = (base - top.y).max(MINIMUM_HEIGHT);
    let locate = |x: f64, depth: f64| Point::new(top.x + x * height, base - (1.0 - depth) * height);
    let span = |half_width: f64, (upper, lower): (f64, f64)| {
        Rect::from_points(locate(-half_width, upper), locate(half_width, lower))
    };
    let locate_wall = |side: f64, depth: f64| {
        let progress = (depth - GALLERY_DEPTHS.1) / (1.0 - GALLERY_DEPTHS.1);
        let (narrow, wide) = SHAFT_HALF_WIDTHS;
        locate(side * (narrow + (wide - narrow) * progress), depth)
    };
    let (neck, foot) = (GALLERY_DEPTHS.1, 1.0 + BLEED / height);
    let shaft = [(-1.0, neck), (1.0, neck), (1.0, foot), (-1.0, foot)];
    let eave = LANTERN_HALF_WIDTH * 1.4;
    let mut marks = vec![
        Mark::Shape(shaft.map(|(side, depth)| locate_wall(side, depth)).to_vec()),
        Mark::Shape(list_corners(span(LANTERN_HALF_WIDTH, (ROOF_DEPTH, neck))).to_vec()),
        Mark::Seam(vec![locate(0.0, ROOF_DEPTH), locate(0.0, neck)]),
        Mark::Shape(list_corners(span(GALLERY_HALF_WIDTH, GALLERY_DEPTHS)).to_vec()),
        Mark::Shape(vec![
            locate(0.0, 0.0),
            locate(eave, ROOF_DEPTH),
            locate(-eave, ROOF_DEPTH),
        ]),
        build_door(span(SHAFT_HALF_WIDTHS.0, (STRIPE_DEPTHS[2], 1.0))),
    ];
    let stripes =
        STRIPE_DEPTHS.map(|depth| vec![locate_wall(-1.0, depth), locate_wall(1.0, depth)]);
    marks.extend(stripes.map(Mark::Seam));
    marks
}
