//! Recognizes a hat, and measures it in face coordinates.

use kurbo::{Point, Rect};

use super::segmentation::{Segmentation, list_grid, list_steps};
use super::skull::Skull;
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::Headwear;
use crate::people::models::parts::{Class, WORN};

/// The evidence for a hat is its share of the top of the head, plus the weighted classifier's probability.
const MINIMUM_EVIDENCE: f64 = 0.54;
/// Less than this is a headband, which the classifier also takes for a hat.
const MINIMUM_COVERAGE: f64 = 0.2;
const CLASSIFIER_WEIGHT: f64 = 0.75;
const TALL_HAT_Y: f64 = -0.86;
/// On a smaller face, in photo pixels, a brim cannot be told from blur.
const MINIMUM_BRIM_FACE_PIXELS: f64 = 45.0;
/// A brim reaches at least this far beyond the skull.
const MINIMUM_BRIM_WIDTH: f64 = 0.1;

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Brim {
    Visor,
    /// The turned-up edge of a tall, soft hat.
    Cuff,
    /// A brim all around, with the given half width.
    Full(f64),
}

#[derive(Debug, Clone, Copy)]
pub struct Hat {
    /// The y of its edge in the middle of the forehead.
    pub edge_y: f64,
    pub top_y: f64,
    pub brim: Brim,
}

impl Hat {
    /// `head` is in face coordinates.
    pub fn find(
        head: &Segmentation,
        face: &FaceLandmarks,
        skull: &Skull,
        headwear: &Headwear,
    ) -> Option<Self> {
        let Point { x, y } = skull.center;
        let top = Rect::new(x - 0.3, y - skull.radii.y - 0.05, x + 0.3, -0.3);
        let [worn, hair, skin] = [&WORN[..], &[Class::Hair], &[Class::Face, Class::Skin]]
            .map(|classes| head.measure_share(list_grid(top), classes));
        // Sunglasses and headbands leave hair above them.
        let crest = Rect::new(
            x - 0.25,
            y - skull.radii.y - 0.15,
            x + 0.25,
            y - skull.radii.y + 0.02,
        );
        let is_crest_hair = head.measure_share(list_grid(crest), &[Class::Hair])
            > head.measure_share(list_grid(crest), &WORN);
        let coverage =
            worn / (worn + hair + 0.5 * skin).max(0.5) * if is_crest_hair { 0.65 } else { 1.0 };
        if coverage < MINIMUM_COVERAGE
            || coverage + CLASSIFIER_WEIGHT * headwear.any < MINIMUM_EVIDENCE
        {
            return None;
        }
        let edge_y =
            list_steps(-0.1, -0.5, 20).find(|&y| head.has_class((x + 0.4 * face.yaw, y), &WORN));
        let top_y = list_steps(-1.1, -0.5, 30).find(|&y| head.has_class((x, y), &WORN));
        let edge_y = edge_y.unwrap_or(-0.3).clamp(-0.4, -0.25);
        let measure_width = |sign: f64, top: f64, bottom: f64| {
            let is_hat = |width: &f64| {
                list_steps(top, bottom, 8).any(|y| head.has_class((x + sign * width, y), &WORN))
            };
            list_steps(0.2, 1.0, 40)
                .take_while(is_hat)
                .last()
                .unwrap_or(0.0)
        };
        // A brim sticks out below the crown on both sides; a helmet is as wide higher up.
        let [low, high] = [
            (edge_y - 0.15, edge_y + 0.14),
            (edge_y - 0.36, edge_y - 0.3),
        ]
        .map(|(top, bottom)| [-1.0, 1.0].map(|sign| measure_width(sign, top, bottom)));
        let half_width = low[0].midpoint(low[1]);
        let has_full_brim = headwear.beanie.max(headwear.cap) < 0.35
            && (0..2).all(|side| {
                low[side]
                    > (skull.radii.x + 1.5 * MINIMUM_BRIM_WIDTH)
                        .max(high[side] + MINIMUM_BRIM_WIDTH)
            })
            && face.photographed_yaw.abs() < 0.4
            && face.get_size() > MINIMUM_BRIM_FACE_PIXELS;
        let is_tall = top_y.is_some_and(|y| y < TALL_HAT_Y) && face.photographed_yaw.abs() < 0.4;
        Some(Self {
            edge_y,
            top_y: top_y
                .unwrap_or(-0.75)
                .clamp(-0.95, y - skull.radii.y - 0.14),
            brim: if has_full_brim {
                Brim::Full(half_width.max(skull.radii.x + 0.25))
            } else if headwear.beanie * if is_tall { 2.5 } else { 1.0 } > headwear.cap {
                Brim::Cuff
            } else {
                Brim::Visor
            },
        })
    }
}
