//! Finds a tie and the front edges of a jacket, as nearly vertical changes of color.
//!
//! Positions are in face sizes from the throat, with y down the breastbone.

use std::ops::Range;

use kurbo::Point;

use super::segmentation::{Segmentation, list_steps};
use crate::people::models::parts::WORN;
use crate::raster::measure_color_distance;

const SEAM_SAMPLE_COUNT: usize = 12;
const EDGE_PROBE: f64 = 0.04;
// Contrasts are in CIELAB units.
const MINIMUM_TIE_CONTRAST: f32 = 17.0;
const MINIMUM_JACKET_CONTRAST: f32 = 22.0;

/// A nearly vertical line.
#[derive(Debug, Default, Clone, Copy)]
pub struct Seam {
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

fn list_seams(offsets: Range<f64>, slopes: Range<f64>) -> impl Iterator<Item = Seam> {
    list_steps(offsets.start, offsets.end, 13).flat_map(move |offset| {
        list_steps(slopes.start, slopes.end, 7).map(move |slope| Seam { offset, slope })
    })
}

/// Returns the center line of a stripe that has one other color on both sides.
pub fn find_tie(chest: &Segmentation) -> Option<Seam> {
    let candidates = list_seams(-0.15..0.15, -0.24..0.24)
        .flat_map(|seam| [0.05, 0.08, 0.11].map(|half_width| (seam, half_width)));
    let scored = candidates.filter_map(|(seam, half_width)| {
        let [left, right] = [-1.0, 1.0].map(|sign| seam.shift(sign * (half_width + EDGE_PROBE)));
        let left_contrast = measure_contrast(chest, left, seam.shift(-0.5 * half_width))?;
        let right_contrast = measure_contrast(chest, right, seam.shift(0.5 * half_width))?;
        Some((
            left_contrast.min(right_contrast) - 0.6 * measure_contrast(chest, left, right)?,
            seam,
        ))
    });
    scored
        .filter(|(score, _)| *score > MINIMUM_TIE_CONTRAST)
        .max_by(|left, right| left.0.total_cmp(&right.0))
        .map(|(_, seam)| seam)
}

pub fn has_open_jacket(chest: &Segmentation, tie: Option<Seam>) -> bool {
    let clearance = if tie.is_some() { 0.12 } else { 0.06 };
    [-1.0, 1.0]
        .into_iter()
        .all(|sign| has_jacket_edge(chest, sign, tie.unwrap_or_default(), clearance))
}

/// Looks for the front edge of a jacket on the side of `sign`, at least `clearance` from `center`.
fn has_jacket_edge(chest: &Segmentation, sign: f64, center: Seam, clearance: f64) -> bool {
    list_seams(0.16..0.46, -0.33..0.09)
        .filter(|seam| seam.locate(0.55).x > clearance)
        .any(|seam| {
            let edge = Seam {
                offset: center.offset + sign * seam.offset,
                slope: center.slope + sign * seam.slope,
            };
            let is_contrasting = |distance: f64| {
                measure_contrast(
                    chest,
                    edge.shift(-sign * EDGE_PROBE),
                    edge.shift(sign * distance),
                )
                .is_some_and(|contrast| contrast > MINIMUM_JACKET_CONTRAST)
            };
            is_contrasting(EDGE_PROBE) && is_contrasting(5.0 * EDGE_PROBE)
        })
}
