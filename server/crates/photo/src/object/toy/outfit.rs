//! Tells what a plush toy wears, and whether it stands, from zones around its head.

use kurbo::Rect;

use super::zones::{Zones, mirror_zone};
use crate::raster::measure_color_distance;

// Zones of a toy, in head widths from the center of its head.
const FUR_ZONE: Rect = Rect::new(-0.34, -0.26, 0.34, 0.26);
const HAT_ZONE: Rect = Rect::new(-0.25, -0.8, 0.25, -0.5);
const NECK_ZONE: Rect = Rect::new(-0.36, 0.42, 0.36, 0.78);
const FLANK_ZONES: [Rect; 2] = mirror_zone(Rect::new(0.14, 0.7, 0.52, 1.15));
const SHIN_ZONE: Rect = Rect::new(-0.45, 2.15, 0.45, 2.45);
const SEATED_FOOT_ZONES: [Rect; 2] = mirror_zone(Rect::new(0.85, 1.7, 1.25, 2.2));
/// Cloth differs by this distance from all but `FUR_OUTLIER_SHARE` of the head's colors.
const CLOTH_DISTANCE: f32 = 17.0;
const FUR_OUTLIER_SHARE: f32 = 0.1;
/// Shadows change lightness, so it counts less than hue.
const LIGHTNESS_WEIGHT: f32 = 0.4;
/// The shares of their zones that a shirt, a bow and a hat cover.
const SHIRT_SHARE: f32 = 0.45;
const BOW_SHARE: f32 = 0.12;
const HAT_SHARE: f32 = 0.45;

/// Returns a Lab color with its chroma relative to its lightness, which shading leaves unchanged.
fn normalize_shading([lightness, a, b]: [f32; 3]) -> [f32; 3] {
    let gain = 75.0 / (lightness + 25.0);
    [lightness * LIGHTNESS_WEIGHT, a * gain, b * gain]
}

fn is_cloth(color: [f32; 3], fur_colors: &[[f32; 3]]) -> bool {
    let similar =
        (fur_colors.iter()).filter(|&&fur| measure_color_distance(color, fur) < CLOTH_DISTANCE);
    (similar.count() as f32) < fur_colors.len() as f32 * FUR_OUTLIER_SHARE
}

fn list_fur_colors(zones: &Zones) -> Vec<[f32; 3]> {
    let (colors, _) = zones.sample_colors(FUR_ZONE);
    colors.into_iter().map(normalize_shading).collect()
}

/// Returns the share of `zone` that shows the toy in the colors of its head.
pub fn measure_fur_share(zones: &Zones, zone: Rect) -> f32 {
    let fur_colors = list_fur_colors(zones);
    zones.measure_share(zone, |color| {
        !is_cloth(normalize_shading(color), &fur_colors)
    })
}

/// Returns the artwork tags of what the toy wears, and of its posture.
pub fn list_outfit_tags(zones: &Zones) -> Vec<&'static str> {
    let fur_colors = list_fur_colors(zones);
    let measure_cloth = |zone| {
        zones.measure_share(zone, |color| {
            is_cloth(normalize_shading(color), &fur_colors)
        })
    };
    let measure_toy = |zone| zones.measure_share(zone, |_| true);
    let has_shirt = FLANK_ZONES
        .into_iter()
        .all(|zone| measure_cloth(zone) > SHIRT_SHARE);
    let is_standing = measure_toy(SHIN_ZONE) > 0.6
        && (zones.toys.heads.len() > 1
            || SEATED_FOOT_ZONES
                .into_iter()
                .all(|zone| measure_toy(zone) < 0.5));
    let tags = [
        ("shirt", has_shirt),
        ("bow", !has_shirt && measure_cloth(NECK_ZONE) > BOW_SHARE),
        ("hat", measure_cloth(HAT_ZONE) > HAT_SHARE),
        ("standing", is_standing),
    ];
    Vec::from_iter(
        tags.into_iter()
            .filter_map(|(tag, is_present)| is_present.then_some(tag)),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    const BROWN_FUR: [f32; 3] = [55.0, 14.0, 28.0];

    fn is_cloth_on_brown_fur(color: [f32; 3]) -> bool {
        is_cloth(normalize_shading(color), &[normalize_shading(BROWN_FUR)])
    }

    #[test]
    fn fur_in_shadow_is_not_cloth() {
        assert!(!is_cloth_on_brown_fur([25.0, 9.0, 17.0]));
    }

    #[test]
    fn a_blue_shirt_is_cloth() {
        assert!(is_cloth_on_brown_fur([55.0, 0.0, -30.0]));
    }
}
