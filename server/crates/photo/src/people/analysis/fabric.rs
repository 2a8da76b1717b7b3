//! Recognizes the pattern of a top. Positions are in face sizes from the throat.

use kurbo::{Point, Rect, Vec2};

use super::segmentation::{Segmentation, list_steps};
use crate::people::models::parts::WORN;
use crate::raster::{compute_percentile, measure_color_distance};

const CHEST: Rect = Rect::new(-0.65, 0.1, 0.65, 1.0);
/// Where a picture or lettering is printed.
const PRINT_AREA: Rect = Rect::new(-0.35, 0.25, 0.35, 0.95);
const GRID_SIDE: usize = 24;
const MINIMUM_SAMPLE_COUNT: usize = 80;
const PROBE_LENGTH: f64 = 0.05;
// Contrasts are in CIELAB units.
const MINIMUM_STRIPE_CONTRAST: f32 = 8.0;
const MINIMUM_PRINT_CONTRAST: f32 = 12.5;
const MINIMUM_PICTURE_CONTRAST: f32 = 22.0;
/// Stripes change color this many times more across their direction than along it.
const STRIPE_ANISOTROPY: f32 = 1.7;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Pattern {
    Plain,
    /// One picture or some lettering on the chest.
    Picture,
    Stripes,
    Pinstripes,
    Checks,
    /// Flowers, dots or any other print all over.
    Print,
}

pub fn recognize_pattern(chest: &Segmentation) -> Pattern {
    let measure_typical = |angle: f64| measure_contrast(chest, CHEST, angle, 0.58);
    let [across, down, falling, rising] =
        [0.0, 0.5, 0.25, 0.75].map(|turn| measure_typical(turn * std::f64::consts::PI));
    let diagonal = falling.midpoint(rising);
    if down > MINIMUM_STRIPE_CONTRAST && down > STRIPE_ANISOTROPY * across {
        Pattern::Stripes
    } else if across > MINIMUM_STRIPE_CONTRAST && across > 1.2 * STRIPE_ANISOTROPY * down {
        Pattern::Pinstripes
    } else if across.min(down) > MINIMUM_PRINT_CONTRAST && diagonal > 1.15 * across.max(down) {
        Pattern::Checks
    } else if across.min(down) > MINIMUM_PRINT_CONTRAST {
        Pattern::Print
    } else if measure_contrast(chest, PRINT_AREA, 1.0, 0.85) > MINIMUM_PICTURE_CONTRAST {
        Pattern::Picture
    } else {
        Pattern::Plain
    }
}

/// Returns a percentile of the color changes on the clothes in `area`, in the direction of `angle`.
fn measure_contrast(chest: &Segmentation, area: Rect, angle: f64, fraction: f32) -> f32 {
    let offset = Vec2::from_angle(angle) * PROBE_LENGTH;
    let contrasts: Vec<f32> = list_steps(area.y0, area.y1, GRID_SIDE)
        .flat_map(|y| list_steps(area.x0, area.x1, GRID_SIDE).map(move |x| Point::new(x, y)))
        .filter(|&point| chest.has_class(point, &WORN) && chest.has_class(point + offset, &WORN))
        .map(|point| {
            measure_color_distance(chest.get_color(point), chest.get_color(point + offset))
        })
        .collect();
    if contrasts.len() < MINIMUM_SAMPLE_COUNT {
        return 0.0;
    }
    compute_percentile(contrasts, fraction)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::people::models::parts::Class;

    fn recognize(get_lightness: impl Fn(Point) -> f64) -> Pattern {
        recognize_pattern(&Segmentation::from_fn(
            |_| Some(Class::UpperClothes),
            |point| get_lightness(point) as f32,
        ))
    }

    #[test]
    fn horizontal_bands_are_stripes() {
        let pattern = recognize(|point| 50.0 + 30.0 * (point.y * 40.0).sin());
        assert_eq!(pattern, Pattern::Stripes);
    }

    #[test]
    fn vertical_bands_are_pinstripes() {
        let pattern = recognize(|point| 50.0 + 30.0 * (point.x * 40.0).sin());
        assert_eq!(pattern, Pattern::Pinstripes);
    }

    #[test]
    fn gradual_shading_is_plain() {
        assert_eq!(recognize(|point| 50.0 + 30.0 * point.x), Pattern::Plain);
    }
}
