//! Tells a plain sky or a studio backdrop from the paper of a drawing.

use super::pets::PET_KINDS;
use crate::classifier::{Classification, Kind};
use crate::drawing::Sheet;
use crate::layout_network::{LayoutMaps, Surface};
use crate::photo::{Photo, Window};
use crate::raster::compute_percentile;
use crate::scene::SurfaceShares;

/// The layout network takes at least a fifth of any drawing for an object.
const MINIMUM_DRAWN_OBJECT_SHARE: f32 = 0.15;
/// An outdoor view has this share of buildings, trees and water, and nearly blank paper has not.
const SCENERY_SHARE: f32 = 0.2;
/// A blue sky has a lower Lab b.
const SKY_YELLOWNESS: f32 = -8.0;
/// A backdrop has this Lab lightness, which photographed paper does not reach.
const BACKDROP_LIGHTNESS: f32 = 97.0;
/// A toy before a backdrop has this share of objects, which a flat cartoon on white does not reach.
const MINIMUM_TOY_OBJECT_SHARE: f32 = 0.33;
const FURRY_PROBABILITY: f32 = 0.45;
/// A white boat under a pale sky has this share of water and this probability of a boat.
const MINIMUM_WATER_SHARE: f32 = 0.07;
const BOAT_PROBABILITY: f32 = 0.8;
const SAMPLE_SIDE: usize = 32;

/// Returns whether what passes for the drawing on `sheet` is an outdoor view, a boat, or a plush toy
/// before a white backdrop.
pub fn is_photographed(photo: &Photo, sheet: &Sheet, maps: &LayoutMaps) -> bool {
    let bounds = photo.get_bounds();
    let shares = SurfaceShares::new(maps, bounds);
    let [lightness, _, yellowness] = photo
        .sample(&Window::from_bounds(bounds, SAMPLE_SIDE))
        .to_lab()
        .channels;
    let has_scenery = shares.compute_share(&[Surface::Building, Surface::Tree, Surface::Water])
        > SCENERY_SHARE
        || compute_percentile(yellowness.values, 0.5) < SKY_YELLOWNESS;
    if has_scenery && shares.compute_share(&[Surface::Object]) < MINIMUM_DRAWN_OBJECT_SHARE {
        return true;
    }
    if shares.compute_share(&[Surface::Water]) > MINIMUM_WATER_SHARE
        && Classification::new(photo, bounds).compute_probability(&[Kind::Boat]) > BOAT_PROBABILITY
    {
        return true;
    }
    !sheet.is_line_drawing
        && shares.compute_share(&[Surface::Object]) > MINIMUM_TOY_OBJECT_SHARE
        && compute_percentile(lightness.values, 0.75) > BACKDROP_LIGHTNESS
        && Classification::new(photo, bounds).compute_probability(&PET_KINDS) > FURRY_PROBABILITY
}
