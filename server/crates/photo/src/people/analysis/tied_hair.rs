//! Recognizes hair that is tied up, and a headband. Positions are in face coordinates.

use kurbo::{Point, Rect};

use super::hair_texture::HairExtent;
use super::segmentation::{Segmentation, list_grid, list_steps};
use super::skull::Skull;
use crate::curve::{Topology, compute_centroid, is_inside_polygon, offset_curve};
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;

/// Hair that is pulled back lies flatter than this.
const MAXIMUM_THICKNESS: f64 = 0.18;
const GRID_SPACING: f64 = 0.04;
/// In square face sizes. Less hair outside the contour is an error of the segmentation.
const MINIMUM_BUNCH_AREA: f64 = 0.014;
/// A bunch further than this from the middle of the head is one of two pigtails.
const PIGTAIL_OFFSET: f64 = 0.33;
/// A bunch below this y hangs from a ponytail.
const PIGTAIL_Y: f64 = -0.3;
/// Hair that is pulled back looks short from the front. These are the femininities from which it
/// is taken to be tied: when some of the bunch shows, and when none does.
const FEMININITY_THRESHOLDS: [f64; 2] = [0.55, 0.74];
/// The share of the hair above the forehead that a headband covers.
const HEADBAND_SHARES: std::ops::Range<f64> = 0.06..0.4;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TiedHair {
    Bun,
    Ponytail,
    Pigtails,
}

impl TiedHair {
    pub fn find(
        head: &Segmentation,
        skull: &Skull,
        extent: &HairExtent,
        attributes: &FaceAttributes,
    ) -> Option<Self> {
        let is_flat = extent.is_off_the_face() && extent.thickness < MAXIMUM_THICKNESS;
        if !is_flat || extent.is_clipped(attributes) || attributes.infancy > 0.7 {
            return None;
        }
        let bunch = find_bunch(head, extent.contour);
        if attributes.femininity * (1.0 - attributes.cropped_hair)
            < FEMININITY_THRESHOLDS[usize::from(bunch.is_none())]
        {
            return None;
        }
        let is_child = attributes.youth > 0.3;
        Some(match bunch {
            Some(center) if center.y > PIGTAIL_Y => Self::Ponytail,
            Some(center) if (center.x - skull.center.x).abs() > PIGTAIL_OFFSET && is_child => {
                Self::Pigtails
            }
            None if is_child => Self::Ponytail,
            _ => Self::Bun,
        })
    }
}

/// Returns the center of the hair outside `contour`, on the side that has more of it.
fn find_bunch(head: &Segmentation, contour: &[Point]) -> Option<Point> {
    let margin = offset_curve(contour, Topology::Open, GRID_SPACING);
    let list_side = |sign: f64| -> Vec<Point> {
        list_steps(-1.0, 0.6, 41)
            .flat_map(|y| list_steps(0.0, sign * 0.8, 21).map(move |x| Point::new(x, y)))
            .filter(|&point| {
                head.has_class(point, &[Class::Hair]) && !is_inside_polygon(&margin, point)
            })
            .collect()
    };
    let points = [-1.0, 1.0]
        .map(list_side)
        .into_iter()
        .max_by_key(Vec::len)?;
    (points.len() as f64 * GRID_SPACING.powi(2) > MINIMUM_BUNCH_AREA)
        .then(|| compute_centroid(&points))
}

/// Whether something is worn in the hair between the `hairline_y` and the `top_y` of the head.
pub fn has_headband(head: &Segmentation, skull: &Skull, hairline_y: f64, top_y: f64) -> bool {
    let x = skull.center.x;
    let area = Rect::new(x - 0.25, top_y + 0.07, x + 0.25, hairline_y);
    HEADBAND_SHARES.contains(&head.measure_share(list_grid(area), &[Class::Accessory]))
}
