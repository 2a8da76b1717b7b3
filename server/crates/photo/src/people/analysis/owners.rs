//! Decides which person each foreground pixel belongs to.

use kurbo::Point;

use super::figure::Figure;
use crate::people::models::parts::{Class, PartMaps};
use crate::raster::{Mask, Plane, flood_labels};

const BYSTANDER_LABEL: u32 = u32::MAX;
/// A pose mask claims a pixel when it exceeds every other one by this probability.
const CLAIM_MARGIN: f32 = 0.55;
/// Clothes and faces further than this from every claim, in face sizes, are a bystander's.
const BYSTANDER_DISTANCE: f64 = 0.55;

/// The evidence for one person, in a window's pixels.
pub struct Claim<'a> {
    pub figure: &'a Figure,
    pub pose_mask: Option<Plane>,
}

/// Returns the index of the claim that owns each pixel, or `None` for the background and for
/// bystanders. People meet on the ridges of `edges`.
pub fn assign_owners(
    claims: &[Claim],
    maps: &PartMaps,
    edges: &Plane,
    bystander_faces: &[Point],
) -> Plane<Option<u8>> {
    let classes = maps.classify_pixels();
    let foreground = maps.find_foreground();
    let (width, height) = (foreground.width, foreground.height);
    let size = claims
        .iter()
        .map(|claim| claim.figure.get_size())
        .fold(0.0, f64::max);
    let scores: Vec<Plane> = claims
        .iter()
        .map(|claim| match &claim.pose_mask {
            Some(mask) => mask.clone(),
            None => Mask::from_polygon(width, height, &claim.figure.build_torso()).to_plane(),
        })
        .collect();

    let mut seeds = Plane::new(width, height, 0_u32);
    for (index, label) in (0..claims.len()).zip(1..) {
        let is_claimed = Mask::from_fn(width, height, |x, y| {
            let rivals = scores
                .iter()
                .enumerate()
                .filter(|&(other, _)| other != index);
            let rival_score = rivals.map(|(_, score)| score[(x, y)]).fold(0.0, f32::max);
            foreground[(x, y)] && scores[index][(x, y)] - rival_score > CLAIM_MARGIN
        });
        seeds.paint(&is_claimed.erode((0.08 * size) as f32), label);
    }
    // Heads come last, because the face mesh is more reliable than a pose mask.
    for (radius_x, radius_y) in [(0.42, 0.55), (0.3, 0.45)] {
        for (claim, label) in claims.iter().zip(1..) {
            let head = Mask::from_polygon(
                width,
                height,
                &claim.figure.build_head_ellipse(radius_x, radius_y),
            );
            seeds.paint(&head.intersect(&foreground), label);
        }
    }

    let claim_distance = seeds.map(|label| label != 0).compute_distance();
    let mut bystanders = classes.zip_map(&claim_distance, |class, distance| {
        matches!(
            class,
            Class::Face | Class::UpperClothes | Class::LowerClothes
        ) && f64::from(distance) > BYSTANDER_DISTANCE * size
    });
    if claims.iter().any(|claim| claim.pose_mask.is_none()) {
        bystanders = Mask::new(width, height, false);
    }
    bystanders.set_points(bystander_faces);
    seeds.paint(&bystanders, BYSTANDER_LABEL);

    let cost = edges.zip_map(&foreground, |edge, is_foreground| {
        if is_foreground { edge.min(0.95) } else { 1.0 }
    });
    flood_labels(&seeds, &cost).zip_map(&foreground, |label, is_foreground| {
        (is_foreground && label != BYSTANDER_LABEL && label != 0).then(|| (label - 1) as u8)
    })
}
