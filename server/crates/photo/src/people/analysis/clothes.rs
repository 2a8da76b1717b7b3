//! Completes the trunk behind held objects, and divides the clothes into garments and sleeves.

use kurbo::Point;

use super::figure::{Figure, measure_line_distance};
use super::regions::{Part, RegionMap};
use crate::curve::compute_convex_hull;
use crate::raster::{Mask, Plane, flood_labels, label_components};

// Lengths are in face sizes.
const ADULT_SLEEVE_RADIUS: f64 = 0.29;
const CHILD_SLEEVE_RADIUS: f64 = 0.22;
const MINIMUM_PIECE_AREA: f64 = 0.035;
/// Pixels below this boundary probability lie inside one garment.
const PIECE_INTERIOR_THRESHOLD: f32 = 0.33;

/// Fills the background inside the trunk with clothes. A bust is extended to the bottom edge.
pub fn complete_torso(regions: &mut RegionMap, person: u8, figure: &Figure, is_bust: bool) {
    let (width, height) = (regions.width, regions.height);
    let torso = figure.build_torso();
    let mut filled = Mask::from_polygon(width, height, &torso);
    let size = figure.get_size();
    let body = regions.select_parts(person, |part| part.is_clothing() || part == Part::Skin);
    // The trunk is as wide as the visible clothes close to it.
    let nearby = regions
        .select_parts(person, Part::is_clothing)
        .intersect(&filled.dilate((0.3 * size) as f32));
    let mut points: Vec<Point> = nearby.trace_outlines(1.0).concat();
    points.extend(
        torso
            .iter()
            .filter(|point| point.y > figure.locate_head().y + 1.6 * size),
    );
    if is_bust {
        let lowest_y = points
            .iter()
            .map(|point| point.y)
            .fold(0.0, f64::max)
            .min(height as f64);
        let hem: Vec<Point> = points
            .iter()
            .filter(|point| point.y > lowest_y - 0.6 * size)
            .copied()
            .collect();
        points.extend(
            hem.iter()
                .map(|point| Point::new(point.x, point.y.max(height as f64 + 1.0))),
        );
    }
    filled = Mask::from_polygon(width, height, &compute_convex_hull(&points));
    let background = regions.map(|region| region.is_none());
    // Thin gaps along the hull are the body's own curves; thick ones are hidden by something.
    let hidden = filled.intersect(&background);
    let hidden = hidden.retain_seeded_components(&hidden.erode((0.13 * size) as f32));
    let below_chin = Mask::from_points(width, height, |point| {
        (figure.face.to_image.inverse() * point).y > 0.6
    });
    let hidden = hidden.intersect(&below_chin);
    let has_bottom = regions
        .select_parts(person, |part| part == Part::Bottom)
        .measure_area() as f64
        > 0.3 * size * size;
    if is_bust || !has_bottom {
        regions.paint(&hidden, Part::Top(0).of(person));
    }
    let holes = body
        .union(&regions.select_parts(person, |_| true))
        .fill_holes((0.12 * size * size) as usize)
        .intersect(&regions.map(|region| region.is_none()));
    *regions = regions.inpaint(&holes);
}

/// Separates each sleeve from the trunk, along the `edges` nearest to the arm's expected width.
pub fn paint_sleeves(regions: &mut RegionMap, person: u8, figure: &Figure, edges: &Plane) {
    const TRUNK_LABEL: u32 = 3;
    let (width, height) = (regions.width, regions.height);
    let radius = figure.get_size()
        * (ADULT_SLEEVE_RADIUS
            + (CHILD_SLEEVE_RADIUS - ADULT_SLEEVE_RADIUS) * figure.attributes.youth);
    let top = regions.select_parts(person, |part| matches!(part, Part::Top(_)));
    let torso = Mask::from_polygon(width, height, &figure.build_torso());
    let arms = [0, 1].map(|side| figure.list_arm_bones(side));
    let mut seeds = Plane::new(width, height, 0_u32);
    let mut cost = Plane::new(width, height, 1.0_f32);
    for index in (0..top.values.len()).filter(|&index| top.values[index]) {
        let point = top.get_pixel_center(index);
        let distances = arms
            .each_ref()
            .map(|bones| measure_line_distance(bones, point) / radius);
        let side = usize::from(distances[1] < distances[0]);
        if distances[side] < 0.45 {
            seeds.values[index] = side as u32 + 1;
        } else if distances[side] > if torso.values[index] { 1.35 } else { 2.2 } {
            seeds.values[index] = TRUNK_LABEL;
        }
        let prior = (-((distances[side] - 1.0) / 0.4).powi(2)).exp() as f32;
        cost.values[index] = 0.45 * prior + 0.5 * edges.values[index];
    }
    let labels = flood_labels(&seeds, &cost);
    for side in 0..2 {
        regions.paint(
            &labels
                .map(|label| label == u32::from(side) + 1)
                .intersect(&top),
            Part::Sleeve(side).of(person),
        );
    }
}

/// Divides the trunk's clothes along the network's garment `boundary`, refined by `edges`.
pub fn paint_garment_pieces(
    regions: &mut RegionMap,
    person: u8,
    figure: &Figure,
    boundary: &Plane,
    edges: &Plane,
) {
    let top = regions.select_parts(person, |part| matches!(part, Part::Top(_)));
    let minimum_area = (MINIMUM_PIECE_AREA * figure.get_size().powi(2)) as usize;
    let interiors = top
        .subtract(&boundary.threshold(PIECE_INTERIOR_THRESHOLD))
        .retain_components(|piece| piece.area > minimum_area);
    let cost = edges.zip_map(
        &top,
        |edge, is_top| if is_top { edge.min(0.95) } else { 1.0 },
    );
    let labels = flood_labels(&label_components(&interiors).0, &cost);
    for index in (0..top.values.len()).filter(|&index| top.values[index]) {
        regions.values[index] = Part::Top(labels.values[index] as u8).of(person);
    }
}
