//! Tells which artwork suits a toy, from its head, its outline and its colors.

use kurbo::Rect;

use super::Silhouette;
use super::face::Face;
use super::outfit::measure_fur_share;
use super::zones::{Zones, mirror_zone};
use crate::curve::{compute_bounds, compute_centroid, transform_points};
use crate::photo::Window;

// Zones of a toy, in head widths from the center of its head.
const FACE_ZONE: Rect = Rect::new(-0.25, -0.3, 0.25, 0.25);
const CROWN_ZONE: Rect = Rect::new(-0.2, -0.45, 0.2, -0.25);
const BELLY_ZONE: Rect = Rect::new(-0.2, 1.0, 0.3, 1.6);
const SHOULDER_ZONES: [Rect; 2] = mirror_zone(Rect::new(0.3, 0.6, 0.75, 0.95));
const LONG_EAR_ZONE: Rect = Rect::new(-0.4, -1.15, 0.4, -0.8);
const ROUND_EAR_ZONES: [Rect; 2] = mirror_zone(Rect::new(0.3, -0.65, 0.6, -0.42));
const HANGING_EAR_ZONES: [Rect; 2] = mirror_zone(Rect::new(0.48, 0.0, 0.66, 0.4));
/// The shares of their zones that each kind of ear covers.
const LONG_EAR_SHARE: f32 = 0.1;
const ROUND_EAR_SHARE: f32 = 0.22;
const HANGING_EAR_SHARE: f32 = 0.6;
// In Lab units.
const BLACK_LIGHTNESS: f32 = 22.0;
const PANDA_CONTRAST: f32 = 12.0;
const PENGUIN_CONTRAST: f32 = 22.0;
const DUCK_YELLOWNESS: f32 = 32.0;
const GRAY_CHROMA: f32 = 18.0;
const GOLDEN_CHROMA: f32 = 34.0;
/// The Lab hues of brown and golden fur, in degrees.
const TEDDY_HUES: std::ops::Range<f32> = 48.0..88.0;
/// Below this probability of a plush toy, only long ears give a species.
const MINIMUM_PLUSH_PROBABILITY: f32 = 0.16;
/// From this probability of a plush toy, a teddy bear need not be upright.
const CERTAIN_PLUSH_PROBABILITY: f32 = 0.8;
/// A larger silhouette, in square head widths, includes furniture and is not worth tracing.
const MAXIMUM_AREA: f64 = 11.0;
/// An upright toy's centroid lies at most this many head widths beside its head.
const MAXIMUM_LEAN: f64 = 0.4;
/// It is at most this many times as wide as it is high.
const MAXIMUM_UPRIGHT_ASPECT_RATIO: f64 = 1.3;
/// From these log odds a head is probably a teddy bear's, and from the second it may be.
const BEAR_LOG_ODDS: f32 = 2.5;
const POSSIBLE_BEAR_LOG_ODDS: f32 = -2.0;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Species {
    Bear,
    /// A dog, a lamb or a lop-eared rabbit.
    HangingEared,
    Rabbit,
    Panda,
    Sloth,
    Penguin,
    Duck,
}

impl Species {
    pub const fn list_tags(self) -> &'static [&'static str] {
        match self {
            Self::Bear => &["round-ears"],
            Self::HangingEared => &["hanging-ears"],
            Self::Rabbit => &["long-ears"],
            Self::Panda => &["round-ears", "eye-patches", "panda"],
            Self::Sloth => &["eye-patches", "sloth"],
            Self::Penguin | Self::Duck => &[],
        }
    }
}

/// Returns the species that its markings or its beak give away.
pub fn match_colors(zones: &Zones, face: &Face) -> Option<Species> {
    let [face_color, crown, belly] =
        [FACE_ZONE, CROWN_ZONE, BELLY_ZONE].map(|zone| zones.measure_color(zone));
    let [left, right] = SHOULDER_ZONES.map(|zone| zones.measure_color(zone)[0]);
    let is_colorless = |[_, a, b]: [f32; 3]| a.hypot(b) < GRAY_CHROMA;
    let is_brown_or_gray =
        |[_, a, b]: [f32; 3]| a > -6.0 && b > a * 0.6 - 4.0 && a.hypot(b) < GOLDEN_CHROMA;
    if face.has_orange_spot
        && is_colorless(crown)
        && belly[0] - crown[0] > PENGUIN_CONTRAST
        && is_colorless(belly)
    {
        return Some(Species::Penguin);
    }
    if face.has_beak && face_color[2] > DUCK_YELLOWNESS && face_color[1] < face_color[2] * 0.25 {
        return Some(Species::Duck);
    }
    let shoulder = left.max(right);
    let has_black_arms = shoulder < BLACK_LIGHTNESS && crown[0] - shoulder > PANDA_CONTRAST;
    match (has_black_arms, face.has_eye_patches) {
        (true, true) => Some(Species::Panda),
        (true, false) if face.head.bear_log_odds < 0.0 && belly[0] - shoulder > PANDA_CONTRAST => {
            Some(Species::Panda)
        }
        (false, true) if is_brown_or_gray(belly) && is_brown_or_gray(crown) => Some(Species::Sloth),
        _ => None,
    }
}

fn is_teddy_color([_, a, b]: [f32; 3]) -> bool {
    a.hypot(b) > GRAY_CHROMA && TEDDY_HUES.contains(&b.atan2(a).to_degrees())
}

/// Returns the species of a lone plush toy by its ears, or `None` when it keeps its own shape.
pub(super) fn match_shape(
    silhouette: &Silhouette,
    zones: &Zones,
    face: &Face,
    plush_probability: f32,
) -> Option<Species> {
    let head = face.head;
    let plane = silhouette.mask.to_plane();
    let measure_share = |zone: Rect| {
        let bounds = zone.scale_from_origin(head.width) + head.center.to_vec2();
        Window::from_bounds(bounds, 12)
            .project(&plane, &silhouette.window, 0.0)
            .compute_mean()
    };
    let points = transform_points(silhouette.window.to_photo, &silhouette.mask.list_points());
    let is_upright = (compute_centroid(&points).x - head.center.x).abs()
        < head.width * MAXIMUM_LEAN
        && compute_bounds(&points).size().aspect_ratio_width() < MAXIMUM_UPRIGHT_ASPECT_RATIO;
    let has_hanging_ears = HANGING_EAR_ZONES
        .map(measure_share)
        .iter()
        .all(|&share| share > HANGING_EAR_SHARE)
        && ROUND_EAR_ZONES
            .map(measure_share)
            .iter()
            .all(|&share| share < ROUND_EAR_SHARE);
    // A hat is not of fur.
    let has_long_ears =
        measure_share(LONG_EAR_ZONE).min(measure_fur_share(zones, LONG_EAR_ZONE)) > LONG_EAR_SHARE;
    let area = points.len() as f64 * silhouette.window.get_scale().powi(2);
    // From the side, the network does not know a teddy bear's head, and its ear passes for an eye patch.
    let has_teddy_fur = [FACE_ZONE, CROWN_ZONE]
        .into_iter()
        .all(|zone| is_teddy_color(zones.measure_color(zone)));
    let is_bird = (face.has_beak || face.has_eye_patches && !has_teddy_fur)
        && head.bear_log_odds < BEAR_LOG_ODDS;
    let may_be_bear = head.bear_log_odds > POSSIBLE_BEAR_LOG_ODDS
        && (is_upright || plush_probability > CERTAIN_PLUSH_PROBABILITY);
    if is_upright && has_long_ears {
        Some(Species::Rabbit)
    } else if area > head.width.powi(2) * MAXIMUM_AREA {
        Some(Species::Bear)
    } else if is_bird || plush_probability < MINIMUM_PLUSH_PROBABILITY && !has_teddy_fur {
        None
    } else if is_upright && has_hanging_ears {
        Some(Species::HangingEared)
    } else {
        (may_be_bear || has_teddy_fur).then_some(Species::Bear)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn golden_fur_has_a_teddy_color_and_red_or_gray_fur_has_not() {
        let colors = [[60.0, 16.0, 50.0], [41.0, 62.0, 40.0], [68.0, 1.0, 3.0]];
        assert_eq!(colors.map(is_teddy_color), [true, false, false]);
    }
}
