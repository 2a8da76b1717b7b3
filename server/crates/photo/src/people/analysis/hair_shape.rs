//! Measures the outline of the hair in face coordinates, and evens out the segmentation's errors.

use std::f64::consts::PI;
use std::ops::RangeInclusive;

use kurbo::Point;

use super::segmentation::{Segmentation, list_steps};
use super::skull::{Skull, list_crown_angles};
use crate::curve::{Topology, smooth_curve};
use crate::people::models::parts::Class;
use crate::raster::compute_percentile;

const CROWN_RAY_COUNT: usize = 19;
const MAXIMUM_THICKNESS: f64 = 0.45;
/// The thickness of hair whose crown lies outside the photo.
const USUAL_THICKNESS: f64 = 0.1;
const TEMPLE_THICKNESS: f64 = 0.075;
/// How far one ray may differ from the median thickness.
const THICKNESS_TOLERANCE: f64 = 0.03;
/// The share of a ray's thickness that comes from the opposite ray.
const MIRROR_SHARE: f64 = 0.3;
const ROW_SPACING: f64 = 0.08;
const COLUMN_SPACING: f64 = 0.02;
/// Hair is sought between these distances from the middle of the face, which leave out a beard.
const SEARCH_WIDTHS: [f64; 2] = [0.36, 1.0];
const MAXIMUM_LENGTH: f64 = 1.4;
/// Narrower hair beside the face is a shadow or a stray lock.
const MINIMUM_RUN_WIDTH: f64 = 0.06;
/// An ear interrupts the hair down to this y.
const EAR_BOTTOM_Y: f64 = 0.33;
/// Hair that ends above this y does not show beside the neck.
pub const NAPE_Y: f64 = 0.3;
/// Hair that ends above this y covers the ears, but does not hang.
pub const BOB_LENGTH: f64 = 0.5;
/// Hanging hair widens by at most this much below the temples.
const MAXIMUM_FLARE: f64 = 0.11;
/// Beyond this photographed yaw, in radians, the far side of the hair is hidden.
pub const HIDDEN_SIDE_YAW: f64 = 0.6;
const CONTOUR_SIGMA: f64 = 0.07;

/// The hair that hangs beside the face.
#[derive(Debug, Clone, Copy, Default)]
pub struct HangingHair {
    /// The y at which it ends.
    pub length: f64,
    /// The typical distance of its outer edge from the middle of the face.
    pub width: f64,
}

impl HangingHair {
    /// Measures the longer side, since the other is often behind the head or a shoulder.
    pub fn measure(head: &Segmentation) -> Self {
        let [left, right] = [-1.0, 1.0].map(|sign| list_row_widths(head, sign));
        let widths = if left.len() > right.len() {
            left
        } else {
            right
        };
        Self {
            length: widths.len() as f64 * ROW_SPACING,
            width: compute_median(widths),
        }
    }

    /// Returns the outer edge on the side of `sign`, from below the temple to the end.
    fn build_edge(&self, skull: &Skull, sign: f64, temple_width: f64) -> Vec<Point> {
        let locate = |width: f64, y: f64| Point::new(skull.center.x + sign * width, y);
        if self.length < NAPE_Y {
            return vec![
                locate(skull.radii.x - 0.01, 0.1),
                locate(skull.radii.x - 0.15, 0.25),
            ];
        }
        // Hair swells below the ears, and turns in at its ends.
        let flare = (self.width - temple_width).clamp(0.03, MAXIMUM_FLARE) * self.length.min(1.0);
        list_steps(0.1, 1.0, 10)
            .map(|progress| {
                let swelling = flare * (0.75 * PI * progress).sin() - 0.07 * progress.powi(4);
                locate(temple_width + swelling, progress * self.length)
            })
            .collect()
    }
}

/// Returns the width of the hair on the side of `sign` in each row, from below the eyes to its end.
fn list_row_widths(head: &Segmentation, sign: f64) -> Vec<f64> {
    let [first_width, last_width] = SEARCH_WIDTHS;
    let column_count = ((last_width - first_width) / COLUMN_SPACING) as usize;
    let columns: Vec<f64> = list_steps(first_width, last_width, column_count).collect();
    let mut widths = Vec::new();
    let mut previous_width = first_width.midpoint(last_width);
    for row in 1..=(MAXIMUM_LENGTH / ROW_SPACING) as usize {
        let y = row as f64 * ROW_SPACING;
        let outer_width = columns
            .split(|&width| !head.has_class((sign * width, y), &[Class::Hair]))
            .filter_map(|run| Some((*run.first()?, *run.last()?)))
            .filter(|&(inner, outer)| {
                outer - inner >= MINIMUM_RUN_WIDTH - COLUMN_SPACING
                    && inner < previous_width + ROW_SPACING
            })
            .map(|(_, outer)| outer)
            .next_back();
        match outer_width {
            Some(width) => {
                widths.resize(row, width);
                previous_width = width;
            }
            None if y < EAR_BOTTOM_Y => {}
            None => break,
        }
    }
    widths
}

/// Returns how far the hair stands out from the skull along each crown ray, from left to right.
/// The median lies in `range`.
pub fn measure_thicknesses(
    head: &Segmentation,
    skull: &Skull,
    range: &RangeInclusive<f64>,
    photographed_yaw: f64,
) -> Vec<f64> {
    let measure_ray = |angle: f64| {
        let is_outside = |&distance: &f64| {
            !head.has_class(
                skull.locate(angle, distance),
                &[Class::Hair, Class::Face, Class::Accessory],
            )
        };
        let thickness = list_steps(-0.06, MAXIMUM_THICKNESS, 44)
            .find(is_outside)
            .unwrap_or(MAXIMUM_THICKNESS);
        // A ray that leaves the photo says nothing, and the head is completed from the other rays.
        head.get_class(skull.locate(angle, thickness))
            .map(|_| thickness)
    };
    let rays: Vec<Option<f64>> = list_crown_angles(CROWN_RAY_COUNT)
        .map(measure_ray)
        .collect();
    let known: Vec<f64> = rays.iter().flatten().copied().collect();
    let median = if known.is_empty() {
        USUAL_THICKNESS
    } else {
        compute_median(known)
    };
    // From aside, the back of the skull passes for hair.
    let turn_share = (photographed_yaw / HIDDEN_SIDE_YAW).powi(2).min(1.8);
    let typical = (median - 0.5 * (median - USUAL_THICKNESS).max(0.0) * turn_share)
        .clamp(*range.start(), *range.end());
    let tolerance = THICKNESS_TOLERANCE.min(range.end() - range.start());
    let get_deviation = |index: usize| {
        rays[index]
            .or(rays[CROWN_RAY_COUNT - 1 - index])
            .map_or(0.0, |thickness| {
                (thickness - median).clamp(-tolerance, tolerance)
            })
    };
    let balanced: Vec<f64> = (0..CROWN_RAY_COUNT)
        .map(|index| {
            typical
                + (1.0 - MIRROR_SHARE) * get_deviation(index)
                + MIRROR_SHARE * get_deviation(CROWN_RAY_COUNT - 1 - index)
        })
        .collect();
    smooth_values(&balanced)
}

/// Returns the hair's outer edge, from its left end over the crown to its right end.
pub fn build_contour(skull: &Skull, thicknesses: &[f64], hanging_hair: HangingHair) -> Vec<Point> {
    let crown: Vec<Point> = list_crown_angles(CROWN_RAY_COUNT)
        .zip(thicknesses)
        .map(|(angle, &thickness)| {
            // Short hair thins out toward the ears.
            let is_short = hanging_hair.length < NAPE_Y;
            let limit = if is_short {
                TEMPLE_THICKNESS + (thickness - TEMPLE_THICKNESS) * angle.sin().abs().sqrt()
            } else {
                thickness
            };
            skull.locate(angle, thickness.min(limit))
        })
        .collect();
    let [left, right] = [(0, -1.0), (1, 1.0)].map(|(index, sign)| {
        let temple = crown[index * (CROWN_RAY_COUNT - 1)];
        hanging_hair.build_edge(skull, sign, (temple.x - skull.center.x).abs())
    });
    let knots: Vec<Point> = left.into_iter().rev().chain(crown).chain(right).collect();
    smooth_curve(&knots, Topology::Open, CONTOUR_SIGMA)
}

fn compute_median(values: Vec<f64>) -> f64 {
    compute_percentile(values.into_iter().map(|value| value as f32).collect(), 0.5).into()
}

/// Removes spikes and notches from `values` with a median filter, then blurs them.
pub fn smooth_values(values: &[f64]) -> Vec<f64> {
    let list_neighbors = |values: &[f64], index: usize| {
        [
            index.saturating_sub(1),
            index,
            (index + 1).min(values.len() - 1),
        ]
        .map(|neighbor| values[neighbor])
    };
    let medians: Vec<f64> = (0..values.len())
        .map(|index| compute_median(list_neighbors(values, index).to_vec()))
        .collect();
    (0..values.len())
        .map(|index| list_neighbors(&medians, index))
        .map(|[before, value, after]| (before + 2.0 * value + after) / 4.0)
        .collect()
}

#[cfg(test)]
mod tests {
    use kurbo::Vec2;

    use super::*;

    fn build_skull() -> Skull {
        Skull {
            center: Point::ZERO,
            radii: Vec2::new(0.45, 0.5),
            jaw: Vec::new(),
        }
    }

    fn segment_hair(is_hair: impl Fn(Point) -> Option<bool>) -> Segmentation {
        Segmentation::from_fn(
            |point| {
                Some(if is_hair(point)? {
                    Class::Hair
                } else {
                    Class::Background
                })
            },
            |_| 50.0,
        )
    }

    #[test]
    fn hanging_hair_ends_where_the_hair_ends() {
        let head = segment_hair(|point| Some(point.x.abs() < 0.6 && point.y < 1.05));
        assert!((HangingHair::measure(&head).length - 1.05).abs() < 0.1);
    }

    #[test]
    fn hair_over_one_shoulder_gives_the_length() {
        let head = segment_hair(|point| Some((0.3..0.6).contains(&point.x) && point.y < 1.2));
        assert!(HangingHair::measure(&head).length > 1.0);
    }

    #[test]
    fn crown_that_the_photo_cuts_off_is_completed() {
        let head = segment_hair(|point| (point.y > -0.4).then(|| point.to_vec2().hypot() < 0.6));
        assert!(
            measure_thicknesses(&head, &build_skull(), &(0.0..=0.4), 0.0)[CROWN_RAY_COUNT / 2]
                > 0.1
        );
    }

    #[test]
    fn narrow_spike_is_removed_from_the_crown() {
        let head =
            segment_hair(|point| Some(point.to_vec2().hypot() < 0.6 || point.x.abs() < 0.03));
        assert!(
            measure_thicknesses(&head, &build_skull(), &(0.0..=0.4), 0.0)[CROWN_RAY_COUNT / 2]
                < 0.14
        );
    }
}
