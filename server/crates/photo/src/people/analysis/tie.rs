//! Finds a tie, as two nearly vertical changes of color.
//!
//! Positions are in face sizes from the throat, with y down the breastbone.

use kurbo::Point;

use super::segmentation::{Segmentation, list_steps};
use crate::people::models::parts::WORN;
use crate::raster::measure_color_distance;

const SEAM_SAMPLE_COUNT: usize = 12;
const EDGE_PROBE: f64 = 0.04;
/// In CIELAB units.
const MINIMUM_TIE_CONTRAST: f32 = 17.0;

/// A nearly vertical line.
#[derive(Debug, Clone, Copy)]
struct Seam {
    offset: f64,
    slope: f64,
}

impl Seam {
    fn locate(self, y: f64) -> Point {
        Point::new(self.offset + self.slope * y, y)
    }

    fn shift(self, distance: f64) -> Self {
        Self {
            offset: self.offset + distance,
            ..self
        }
    }
}

/// Returns the mean color along `seam`, which averages patterns away, or `None` when little of it is on clothes.
fn measure_color(chest: &Segmentation, seam: Seam) -> Option<[f32; 3]> {
    let points = list_steps(0.12, 0.8, SEAM_SAMPLE_COUNT).map(|y| seam.locate(y));
    let points: Vec<Point> = points
        .filter(|&point| chest.has_class(point, &WORN))
        .collect();
    (points.len() >= SEAM_SAMPLE_COUNT / 3).then(|| chest.measure_color(&points))
}

fn measure_contrast(chest: &Segmentation, first: Seam, second: Seam) -> Option<f32> {
    Some(measure_color_distance(
        measure_color(chest, first)?,
        measure_color(chest, second)?,
    ))
}

fn list_seams() -> impl Iterator<Item = Seam> {
    list_steps(-0.15, 0.15, 13)
        .flat_map(|offset| list_steps(-0.24, 0.24, 7).map(move |slope| Seam { offset, slope }))
}

/// Whether a stripe down the chest has one other color on both sides.
pub fn has_tie(chest: &Segmentation) -> bool {
    let candidates =
        list_seams().flat_map(|seam| [0.05, 0.08, 0.11].map(|half_width| (seam, half_width)));
    let mut contrasts = candidates.filter_map(|(seam, half_width)| {
        let [left, right] = [-1.0, 1.0].map(|sign| seam.shift(sign * (half_width + EDGE_PROBE)));
        let left_contrast = measure_contrast(chest, left, seam.shift(-0.5 * half_width))?;
        let right_contrast = measure_contrast(chest, right, seam.shift(0.5 * half_width))?;
        Some(left_contrast.min(right_contrast) - 0.6 * measure_contrast(chest, left, right)?)
    });
    contrasts.any(|contrast| contrast > MINIMUM_TIE_CONTRAST)
}
