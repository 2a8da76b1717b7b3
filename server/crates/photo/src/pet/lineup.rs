//! Arranges several animals side by side on one ground line. Lengths are in artwork units.

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Rect};

use super::appearance::{Appearance, Pose, Posture};
use super::assembly::assemble_pet;

/// The gap between neighbors.
const GAP: f64 = 14.0;
/// The frame cuts a bust this far above the line that closes it.
const BUST_CROP: f64 = 70.0;
/// The smallest animal is at least this share of the size of the largest.
const MINIMUM_RELATIVE_SIZE: f64 = 0.78;

/// Seats animals that share a page, so that each can be large. They are ordered from left to right.
pub fn coordinate_poses(appearances: &mut [&mut Appearance], is_beside_people: bool) {
    let count = appearances.len();
    let are_all_busts = appearances.iter().all(|animal| animal.is_bust());
    if !is_beside_people && (count < 2 || are_all_busts) {
        return;
    }
    for (index, appearance) in appearances.iter_mut().enumerate() {
        appearance.pose = Pose {
            posture: Posture::SittingFront,
            rear_side: if index * 2 + 1 < count { -1.0 } else { 1.0 },
            trunk_length: 0.0,
        };
    }
}

/// Returns the placement and the visible bounds of each animal, given its relative head size.
pub fn arrange_animals(animals: &[(&Appearance, f64)]) -> Vec<(Affine, Rect)> {
    let mut left_edge = 0.0;
    animals
        .iter()
        .map(|&(appearance, relative_size)| {
            let mut bounds = assemble_pet(appearance, DetailLevel::Medium).compute_bounds();
            bounds.y1 -= BUST_CROP * f64::from(appearance.is_bust());
            let placement = Affine::translate((-bounds.x0, -bounds.y1))
                .then_scale(relative_size.max(MINIMUM_RELATIVE_SIZE))
                .then_translate((left_edge, 0.0).into());
            let bounds = placement.transform_rect_bbox(bounds);
            left_edge = bounds.x1 + GAP;
            (placement, bounds)
        })
        .collect()
}
