//! Turns the measured patches of a coat into markings. Lengths are in artwork units.

use std::f64::consts::TAU;

use kurbo::{Point, Vec2};

use super::{Element, FurZone, Knot, Role};

/// The distance from the spine to the belly.
const TRUNK_DEPTH: f64 = 175.0;
/// The square root of the trunk's area.
const TRUNK_SIZE: f64 = 330.0;
const RADIUS_RANGE: (f64, f64) = (42.0, 88.0);
/// The least gap between two patches.
const GAP: f64 = 14.0;
/// A patch this many radii or less below the spine becomes a saddle, which leaves no sliver above it.
const SADDLE_DEPTH: f64 = 1.35;
/// Such a patch has its center this many radii below the spine.
const SADDLE_CENTER_DEPTH: f64 = 0.25;
/// So does a patch behind this position, where a lower one would cross the line of the haunch.
const HAUNCH_POSITION: f64 = 0.35;
const MAXIMUM_PATCH_COUNT: usize = 5;
/// The relative radius at each knot of an outline. Each patch starts at another index.
const KNOT_RADII: [f64; 7] = [1.15, 0.8, 1.05, 1.1, 0.76, 1.12, 0.92];
/// These follow the measured patches, for a coat that the photo shows too little of.
const DEFAULT_PATCHES: [CoatPatch; 3] = [
    CoatPatch {
        position: 0.35,
        depth: 0.15,
        radius: 0.2,
    },
    CoatPatch {
        position: 0.9,
        depth: 0.3,
        radius: 0.16,
    },
    CoatPatch {
        position: 0.05,
        depth: 0.7,
        radius: 0.11,
    },
];
const MINIMUM_PATCH_COUNT: usize = 3;

/// A roughly round patch on a trunk.
#[derive(Debug, Clone, Copy)]
pub struct CoatPatch {
    /// From 0 at the shoulders to 1 at the tail.
    pub position: f64,
    /// From 0 on the back to 1 on the belly.
    pub depth: f64,
    /// As a share of the square root of the trunk's area.
    pub radius: f64,
}

/// Returns a marking for each of `patches` that overlaps no earlier one. The knots of `spine` are
/// the shoulders and the root of the tail.
pub(super) fn build_patches(spine: &Element, patches: &[CoatPatch]) -> Vec<Element> {
    let (start, end) = (spine.knots[0].position, spine.knots[1].position);
    let downward = (end - start).normalize().turn_90();
    let mut circles: Vec<(Point, f64)> = Vec::new();
    for (index, patch) in patches.iter().chain(&DEFAULT_PATCHES).enumerate() {
        let radius = (patch.radius * TRUNK_SIZE).clamp(RADIUS_RANGE.0, RADIUS_RANGE.1);
        let depth = match patch.depth.min(1.0) * TRUNK_DEPTH {
            depth if depth < radius * SADDLE_DEPTH || patch.position > HAUNCH_POSITION => {
                radius * SADDLE_CENTER_DEPTH
            }
            depth => depth.min(TRUNK_DEPTH - radius),
        };
        let center = start.lerp(end, patch.position.clamp(0.0, 1.0)) + downward * depth;
        let maximum_count = match index < patches.len() {
            true => MAXIMUM_PATCH_COUNT,
            false => MINIMUM_PATCH_COUNT,
        };
        let is_clear = (circles.iter())
            .all(|&(other, other_radius)| center.distance(other) > radius + other_radius + GAP);
        if is_clear && circles.len() < maximum_count {
            circles.push((center, radius));
        }
    }
    let outlines = circles.into_iter().enumerate();
    outlines
        .map(|(index, (center, radius))| Element {
            role: Role::Marking,
            knots: build_outline(center, radius, index * 3),
            is_closed: true,
            ..spine.clone()
        })
        .collect()
}

fn build_outline(center: Point, radius: f64, first_index: usize) -> Vec<Knot> {
    let count = KNOT_RADII.len();
    let knots = (0..count).map(|index| Knot {
        position: center
            + Vec2::from_angle(TAU * index as f64 / count as f64)
                * radius
                * KNOT_RADII[(first_index + index) % count],
        is_corner: false,
        fur: FurZone::Bare,
    });
    knots.collect()
}
