//! Trees, bushes and boulders, as round shapes that fill their areas of the photo.

use kurbo::{Affine, Circle, Point};

use crate::curve::{build_ellipse, round_corners, scallop_curve, transform_points};
use crate::marks::Mark;
use crate::raster::Mask;

/// In pixels: an area that is thinner than twice this gets no shape.
const MINIMUM_DEPTH: f32 = 6.0;
/// The least distance between two disks' centers, as a share of the first one's radius.
const SPACING_SHARE: f64 = 1.45;
/// A boulder, in its radii.
const BOULDER: [(f64, f64); 7] = [
    (-1.25, 0.7),
    (-1.1, -0.1),
    (-0.55, -0.7),
    (0.35, -0.8),
    (1.0, -0.25),
    (1.3, 0.7),
    (0.0, 0.8),
];

/// Covers `mask` with at most `maximum_count` disks whose radii lie in `radii`, largest first.
pub fn pack_disks(mask: &Mask, radii: (f64, f64), maximum_count: usize) -> Vec<Circle> {
    let mut depths = (mask.invert().compute_distance()).map(|depth| depth.min(radii.1 as f32));
    let mut disks = Vec::new();
    while disks.len() < maximum_count {
        // Of equal depths the first is taken, so that large areas are covered from their top.
        let entries = depths.values.iter().copied().enumerate().rev();
        let deepest = entries.max_by(|left, right| left.1.total_cmp(&right.1));
        let Some((index, depth)) = deepest.filter(|&(_, depth)| depth > MINIMUM_DEPTH) else {
            break;
        };
        let radius = (f64::from(depth) * 1.1).clamp(radii.0, radii.1);
        let center = depths.get_pixel_center(index);
        let reach = radius * SPACING_SHARE;
        let covered = build_ellipse(center, reach, reach);
        depths.paint(&Mask::from_polygon(mask.width, mask.height, &covered), 0.0);
        disks.push(Circle::new(center, radius));
    }
    disks
}

/// Returns a tree whose trunk ends at `root_y`, or a bush when `crown` reaches that far.
pub fn build_tree(crown: Circle, root_y: f64) -> Vec<Mark> {
    let Circle { center, radius } = crown;
    let has_trunk = root_y > center.y + radius * 1.35;
    let mut marks = Vec::new();
    if has_trunk {
        let half_width = radius * 0.15 + 1.5;
        let flare_y = root_y - half_width * 1.5;
        let right_side = [(1.0, center.y), (1.05, flare_y), (1.9, root_y)];
        let left_side = right_side.iter().rev().map(|&(x, y)| (-x, y));
        let outline = right_side.into_iter().chain(left_side);
        let outline = outline.map(|(x, y)| Point::new(center.x + x * half_width, y));
        marks.push(Mark::Shape(round_corners(&Vec::from_iter(outline), 2.0)));
    }
    let flatness = if has_trunk { 0.88 } else { 0.72 };
    let outline = build_ellipse(center, radius, radius * flatness);
    marks.push(Mark::Shape(scallop_curve(&outline, radius * 0.4 + 7.0)));
    marks
}

/// Every other boulder is mirrored, by its `index`.
pub fn build_boulder(disk: Circle, index: usize) -> Mark {
    let side = [1.0, -1.0][index % 2];
    let placement = Affine::scale_non_uniform(disk.radius * side, disk.radius)
        .then_translate(disk.center.to_vec2());
    let corners = transform_points(placement, &BOULDER.map(Point::from));
    Mark::Shape(round_corners(&corners, disk.radius * 0.25))
}
