//! Recognizes the neckline, a jacket, a tie and a pattern from the colors of the chest.
//!
//! Positions are in face sizes from the throat, with y down the breastbone.

use std::ops::Range;

use kurbo::{Affine, Point, Rect};

use super::hairstyle::WORN;
use super::segmentation::{Segmentation, list_grid, list_steps};
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;
use crate::raster::measure_color_distance;

const SEAM_SAMPLE_COUNT: usize = 12;
const EDGE_PROBE: f64 = 0.04;
/// Skin that reaches this far below the chin shows in a low neckline.
const LOW_NECKLINE_DEPTH: f64 = 0.52;
// Contrasts are in CIELAB units.
const MINIMUM_TIE_CONTRAST: f32 = 17.0;
const MINIMUM_JACKET_CONTRAST: f32 = 22.0;
const MINIMUM_PATTERN_CONTRAST: f32 = 7.0;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Neckline {
    Crew,
    Low,
    Tie,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Pattern {
    Plain,
    Stripes,
    /// Flowers, checks or any other print all over.
    Print,
}

#[derive(Debug, Clone, Copy)]
pub struct Outfit {
    pub neckline: Neckline,
    pub has_jacket: bool,
    pub pattern: Pattern,
}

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

impl Outfit {
    /// `below_chin` has its origin at the chin, and y down the breastbone.
    pub fn recognize(below_chin: &Segmentation, attributes: &FaceAttributes) -> Self {
        let is_skin = |y: &f64| {
            below_chin.measure_share(
                list_steps(-0.15, 0.15, 9).map(|x| Point::new(x, *y)),
                &[Class::Skin, Class::Face],
            ) > 0.3
        };
        let skin_depth = list_steps(0.05, 0.7, 14)
            .take_while(is_skin)
            .last()
            .unwrap_or(0.05);
        let chest = below_chin.view_from(Affine::translate((0.0, skin_depth)));
        let tie = find_tie(&chest)
            .filter(|_| skin_depth < 0.45 && attributes.youth < 0.6 && attributes.femininity < 0.5);
        let center = tie.unwrap_or(Seam {
            offset: 0.0,
            slope: 0.0,
        });
        let clearance = if tie.is_some() { 0.2 } else { 0.06 };
        Self {
            neckline: match tie {
                Some(_) => Neckline::Tie,
                None if skin_depth > LOW_NECKLINE_DEPTH && attributes.youth < 0.6 => Neckline::Low,
                None => Neckline::Crew,
            },
            has_jacket: attributes.youth < 0.9
                && [-1.0, 1.0]
                    .into_iter()
                    .all(|sign| has_jacket_edge(&chest, sign, center, clearance)),
            pattern: recognize_pattern(&chest),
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
fn find_tie(chest: &Segmentation) -> Option<Seam> {
    let candidates = list_seams(-0.24..0.24, -0.21..0.21)
        .flat_map(|seam| [0.07, 0.1].map(|half_width| (seam, half_width)));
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

fn recognize_pattern(chest: &Segmentation) -> Pattern {
    const STEP: f64 = 0.06;
    let measure_median_contrast = |offset: (f64, f64)| {
        let points = list_grid(Rect::new(-0.65, 0.05, 0.65, 1.0)).filter(|&point| {
            chest.has_class(point, &WORN) && chest.has_class(point + offset, &WORN)
        });
        let contrasts: Vec<f32> = points
            .map(|point| {
                measure_color_distance(chest.get_color(point), chest.get_color(point + offset))
            })
            .collect();
        if contrasts.len() < 30 {
            0.0
        } else {
            crate::raster::compute_percentile(contrasts, 0.5)
        }
    };
    let [across, down] = [(STEP, 0.0), (0.0, STEP)].map(measure_median_contrast);
    match () {
        () if down > MINIMUM_PATTERN_CONTRAST && down > 1.35 * across => Pattern::Stripes,
        () if down.min(across) > 1.3 * MINIMUM_PATTERN_CONTRAST => Pattern::Print,
        () => Pattern::Plain,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn recognize(get_lightness: impl Fn(Point) -> f32) -> Outfit {
        Outfit::recognize(
            &Segmentation::from_fn(|_| Some(Class::UpperClothes), get_lightness),
            &FaceAttributes::default(),
        )
    }

    #[test]
    fn dark_strip_on_a_light_shirt_is_a_tie() {
        assert_eq!(
            recognize(|point| if point.x.abs() < 0.09 { 20.0 } else { 90.0 }).neckline,
            Neckline::Tie
        );
    }

    #[test]
    fn shadow_on_one_side_is_not_a_tie() {
        assert_eq!(
            recognize(|point| if point.x < 0.0 { 20.0 } else { 90.0 }).neckline,
            Neckline::Crew
        );
    }

    #[test]
    fn dark_sides_around_a_light_center_are_a_jacket() {
        assert!(recognize(|point| if point.x.abs() < 0.3 { 90.0 } else { 20.0 }).has_jacket);
    }

    #[test]
    fn horizontal_bands_are_stripes() {
        assert_eq!(
            recognize(|point| 50.0 + 30.0 * (point.y * 40.0).sin() as f32).pattern,
            Pattern::Stripes
        );
    }
}
