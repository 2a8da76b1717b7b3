//! Recognizes a hat, and measures it in face coordinates.

use kurbo::{Point, Rect};

use super::hairstyle::WORN;
use super::segmentation::{Segmentation, list_grid, list_steps};
use super::skull::Skull;
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::parts::Class;

/// A hat covers at least this share of the top of the head.
const MINIMUM_COVERAGE: f64 = 0.5;
/// A brim reaches at least this far beyond the skull.
const MINIMUM_BRIM_WIDTH: f64 = 0.17;

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Brim {
    /// A visor, or the cuff of a knitted hat.
    Visor,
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
    pub fn find(head: &Segmentation, face: &FaceLandmarks, skull: &Skull) -> Option<Self> {
        let Point { x, y } = skull.center;
        let top = Rect::new(x - 0.3, y - skull.radii.y - 0.05, x + 0.3, -0.3);
        let [worn, hair, skin] = [&WORN[..], &[Class::Hair], &[Class::Face, Class::Skin]]
            .map(|classes| head.measure_share(list_grid(top), classes));
        if worn < 0.25 || worn < MINIMUM_COVERAGE * (worn + hair + 0.5 * skin) {
            return None;
        }
        let edge_y = list_steps(-0.1, -0.5, 20).find(|&y| {
            head.has_class(
                (face.photographed_eyes.x, y + face.photographed_eyes.y),
                &WORN,
            )
        });
        let top_y = list_steps(-1.1, -0.5, 30).find(|&y| head.has_class((x, y), &WORN));
        let [left, right] = [-1.0, 1.0].map(|sign| {
            let is_brim = |width: &f64| {
                list_steps(-0.55, -0.05, 14).any(|y| {
                    head.has_class((x + sign * width, y), &[Class::Accessory, Class::Hair])
                })
            };
            list_steps(skull.radii.x, 1.0, 20)
                .take_while(is_brim)
                .last()
                .unwrap_or(0.0)
        });
        let half_width = left.midpoint(right);
        let has_full_brim = left.min(right) > skull.radii.x + 0.5 * MINIMUM_BRIM_WIDTH
            && half_width > skull.radii.x + MINIMUM_BRIM_WIDTH
            && face.photographed_yaw.abs() < 0.6;
        Some(Self {
            edge_y: edge_y.unwrap_or(-0.3).clamp(-0.34, -0.23),
            top_y: top_y
                .unwrap_or(-0.75)
                .clamp(-0.95, y - skull.radii.y - 0.14),
            brim: if has_full_brim {
                Brim::Full(half_width.max(skull.radii.x + 0.25))
            } else {
                Brim::Visor
            },
        })
    }
}
