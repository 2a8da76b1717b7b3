//! Measures the outline of the hair in face coordinates, and evens out the segmentation's errors.

use kurbo::{Point, Rect};

use super::segmentation::{Segmentation, list_grid, list_steps};
use super::skull::{Skull, list_crown_angles};
use crate::curve::{Topology, smooth_curve};
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;

const CROWN_RAY_COUNT: usize = 19;
const MINIMUM_THICKNESS: f64 = 0.03;
const MAXIMUM_THICKNESS: f64 = 0.45;
/// How far one ray may differ from the median thickness, for short and for long hair.
const THICKNESS_TOLERANCES: [f64; 2] = [0.06, 0.11];
/// The share of a ray's thickness that comes from the opposite ray.
const MIRROR_SHARE: f64 = 0.25;
const ROW_SPACING: f64 = 0.08;
const COLUMN_SPACING: f64 = 0.02;
const MAXIMUM_WIDTH: f64 = 1.0;
const MAXIMUM_LENGTH: f64 = 1.4;
/// Narrower hair beside the face is a shadow or a stray lock.
const MINIMUM_RUN_WIDTH: f64 = 0.06;
/// An ear interrupts the hair down to this y.
const EAR_BOTTOM_Y: f64 = 0.33;
/// Hair that ends above this y does not show beside the neck.
pub const NAPE_Y: f64 = 0.3;
/// Hair that ends above this y covers the ears, but does not hang.
pub const BOB_LENGTH: f64 = 0.5;
const MAXIMUM_SIDE_THICKNESS: f64 = 0.3;
/// Beyond this photographed yaw, in radians, the far side of the hair is hidden.
pub const HIDDEN_SIDE_YAW: f64 = 0.6;
/// Shorter hair behind a visible ear is the nape, or is tied.
const LOOSE_HAIR_LENGTH: f64 = 0.75;
const CONTOUR_SIGMA: f64 = 0.085;

/// The hair that hangs beside the face. Widths are distances from the center of the skull.
#[derive(Debug, Clone, Default)]
pub struct HairSide {
    /// The width of its outer edge in each row, from `ROW_SPACING` below the eyes.
    widths: Vec<f64>,
    /// The width of its inner edge where it ends.
    pub inner_width: f64,
}

impl HairSide {
    pub fn from_size(length: f64, width: f64) -> Self {
        Self {
            widths: vec![width; (length / ROW_SPACING) as usize],
            inner_width: 0.0,
        }
    }

    /// Returns the y at which the hair ends.
    pub fn get_length(&self) -> f64 {
        self.widths.len() as f64 * ROW_SPACING
    }

    fn narrow_to(&self, maximum_width: f64) -> Self {
        Self {
            widths: self
                .widths
                .iter()
                .map(|width| width.min(maximum_width))
                .collect(),
            ..*self
        }
    }

    fn set_length(&mut self, length: f64) {
        let last_width = self.widths.last().copied().unwrap_or(0.0);
        self.widths
            .resize((length / ROW_SPACING).round() as usize, last_width);
    }

    /// Returns the outer edge on the side of `sign`, from below the temple to the end.
    fn build_edge(&self, skull: &Skull, sign: f64, temple_width: f64) -> Vec<Point> {
        let locate = |width: f64, y: f64| Point::new(skull.center.x + sign * width, y);
        if self.get_length() < NAPE_Y {
            return vec![
                locate(skull.radii.x - 0.01, 0.1),
                locate(skull.radii.x - 0.15, 0.25),
            ];
        }
        // Hair falls, so it widens slowly and stays wider than the neck.
        let mut previous = temple_width;
        let rows = smooth_values(&self.widths).into_iter().zip(1..);
        rows.map(|(width, row)| {
            let y = f64::from(row) * ROW_SPACING;
            let taper = if self.get_length() > BOB_LENGTH {
                0.12
            } else {
                0.35
            };
            let minimum_width = (skull.radii.x + 0.09 - taper * y).max(previous - 0.06);
            previous = width
                .min(previous + 0.03)
                .min(skull.radii.x + MAXIMUM_SIDE_THICKNESS)
                .max(minimum_width);
            locate(previous, y)
        })
        .collect()
    }
}

/// Returns the hair on the left and on the right.
pub fn measure_sides(
    head: &Segmentation,
    skull: &Skull,
    photographed_yaw: f64,
    attributes: &FaceAttributes,
) -> [HairSide; 2] {
    let mut sides = [-1.0, 1.0].map(|sign| measure_side(head, skull, sign, attributes.has_beard));
    // Beside another person, the hair may be theirs or be hidden, so the free side stands for both.
    let is_own =
        |side: &HairSide| attributes.femininity > 0.7 && side.get_length() > LOOSE_HAIR_LENGTH;
    match [-1.0, 1.0].map(|sign| head.get_class(Point::new(sign * 0.8, 0.4)).is_none()) {
        [true, false] if !is_own(&sides[0]) => sides[0] = sides[1].narrow_to(skull.radii.x + 0.17),
        [false, true] if !is_own(&sides[1]) => sides[1] = sides[0].narrow_to(skull.radii.x + 0.17),
        _ => {}
    }
    let longer_index = usize::from(sides[1].get_length() > sides[0].get_length());
    let [longest, shortest] =
        [longer_index, 1 - longer_index].map(|index| sides[index].get_length());
    // Short hair reaches the nape when seen from aside, and a dark collar passes for hair.
    let nape_length = 0.35 + 0.3 * photographed_yaw.abs().min(0.9);
    let required_length = nape_length + 0.45 * (1.0 - 1.5 * attributes.femininity).max(0.0);
    let is_ear_free =
        (0..2).any(|side| sides[side].get_length() > 0.0 && is_ear_visible(head, skull, side));
    if is_ear_free
        && longest < LOOSE_HAIR_LENGTH - 0.3 * (attributes.femininity - 0.7).max(0.0) / 0.3
    {
        return Default::default();
    }
    if longest < required_length && shortest < BOB_LENGTH {
        let covers_ears = !is_ear_free && shortest > 0.15 && attributes.femininity > 0.6;
        sides
            .iter_mut()
            .for_each(|side| side.set_length(if covers_ears { NAPE_Y } else { 0.0 }));
        return sides;
    }
    let is_far_side_hidden = photographed_yaw.abs() > 0.4 * HIDDEN_SIDE_YAW;
    if shortest >= NAPE_Y || is_far_side_hidden || longest < LOOSE_HAIR_LENGTH {
        sides[1 - longer_index].set_length(shortest.max((0.75 * longest).min(0.8)).max(NAPE_Y));
    }
    sides
}

pub fn is_ear_visible(head: &Segmentation, skull: &Skull, side: usize) -> bool {
    let sign = if side == 0 { -1.0 } else { 1.0 };
    let x = skull.get_face_edges()[side];
    let ear = Rect::new(x + sign * 0.02, 0.02, x + sign * 0.09, 0.2);
    head.measure_share(list_grid(ear), &[Class::Face]) > 0.4
}

fn measure_side(head: &Segmentation, skull: &Skull, sign: f64, has_beard: bool) -> HairSide {
    let first_width = if has_beard { skull.radii.x + 0.06 } else { 0.2 };
    let column_count = ((MAXIMUM_WIDTH - first_width) / COLUMN_SPACING) as usize;
    let columns: Vec<f64> = list_steps(first_width, MAXIMUM_WIDTH, column_count.max(2)).collect();
    let mut side = HairSide::default();
    let mut previous = (0.2, skull.radii.x + 0.2);
    for row in 1..=(MAXIMUM_LENGTH / ROW_SPACING) as usize {
        let y = row as f64 * ROW_SPACING;
        let locate = |width: f64| Point::new(skull.center.x + sign * width, y);
        let is_hair = |width: &f64| head.has_class(locate(*width), &[Class::Hair]);
        let run = columns
            .split(|width| !is_hair(width))
            .filter_map(|run| Some((*run.first()?, *run.last()?)))
            .filter(|&(inner, outer)| {
                outer - inner >= MINIMUM_RUN_WIDTH - COLUMN_SPACING
                    && inner < previous.1 + ROW_SPACING
                    && outer > previous.0 - COLUMN_SPACING
            })
            .reduce(|(inner, _), (_, outer)| (inner, outer));
        match run {
            Some((inner, outer)) => {
                side.widths.resize(row, outer);
                side.inner_width = inner;
                previous = (inner, outer);
            }
            None if y < EAR_BOTTOM_Y => {}
            None => {
                // Hair that runs out of the photo goes on a little.
                let is_cut_off = head
                    .get_class(locate(previous.0.midpoint(previous.1)))
                    .is_none();
                if is_cut_off && side.widths.len() + 1 == row {
                    side.set_length(side.get_length() + 2.0 * ROW_SPACING);
                }
                break;
            }
        }
    }
    side
}

/// Returns how far the hair stands out from the skull along each crown ray, from left to right.
pub fn measure_thicknesses(
    head: &Segmentation,
    skull: &Skull,
    is_long: bool,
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
    let typical = compute_median(rays.iter().flatten().copied()).unwrap_or(0.08);
    // From aside, the back of the skull passes for hair.
    let typical = typical
        - 0.5
            * (typical - 0.1).max(0.0)
            * (photographed_yaw.abs() / HIDDEN_SIDE_YAW).powi(2).min(1.8);
    let tolerance = THICKNESS_TOLERANCES[usize::from(is_long)];
    let get_clamped = |index: usize| {
        rays[index]
            .or(rays[CROWN_RAY_COUNT - 1 - index])
            .unwrap_or(typical)
            .clamp(typical - tolerance, typical + tolerance)
    };
    let balanced: Vec<f64> = list_crown_angles(CROWN_RAY_COUNT)
        .enumerate()
        .map(|(index, angle)| {
            let thickness = (1.0 - MIRROR_SHARE) * get_clamped(index)
                + MIRROR_SHARE * get_clamped(CROWN_RAY_COUNT - 1 - index);
            if is_long {
                thickness.max(2.0 * MINIMUM_THICKNESS)
            } else {
                // The lowest rays cross the ears.
                thickness
                    .min(0.07 + 0.45 * angle.sin())
                    .max(MINIMUM_THICKNESS)
            }
        })
        .collect();
    smooth_values(&balanced)
}

/// Returns the thicknesses of hair that lies close to the skull, as under a hat.
pub fn list_flat_thicknesses(thickness: f64) -> Vec<f64> {
    vec![thickness; CROWN_RAY_COUNT]
}

/// Returns the hair's outer edge, from its left end over the crown to its right end.
pub fn build_contour(skull: &Skull, thicknesses: &[f64], sides: &[HairSide; 2]) -> Vec<Point> {
    let crown: Vec<Point> = list_crown_angles(CROWN_RAY_COUNT)
        .zip(thicknesses)
        .map(|(angle, &thickness)| skull.locate(angle, thickness))
        .collect();
    let [left, right] = [(0, -1.0), (1, 1.0)].map(|(index, sign)| {
        let temple = crown[index * (CROWN_RAY_COUNT - 1)];
        sides[index].build_edge(skull, sign, (temple.x - skull.center.x).abs())
    });
    let knots: Vec<Point> = left.into_iter().rev().chain(crown).chain(right).collect();
    smooth_curve(&knots, Topology::Open, CONTOUR_SIGMA)
}

pub fn compute_median(values: impl Iterator<Item = f64>) -> Option<f64> {
    let mut sorted: Vec<f64> = values.collect();
    sorted.sort_by(f64::total_cmp);
    sorted.get(sorted.len() / 2).copied()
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
        .filter_map(|index| compute_median(list_neighbors(values, index).into_iter()))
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
    fn side_ends_where_the_hair_ends() {
        let head = segment_hair(|point| Some(point.x.abs() < 0.6 && point.y < 1.05));
        assert!((measure_side(&head, &build_skull(), 1.0, false).get_length() - 1.05).abs() < 0.1);
    }

    #[test]
    fn long_hair_over_one_shoulder_stays_on_that_side() {
        let head = segment_hair(|point| Some((0.3..0.6).contains(&point.x) && point.y < 1.2));
        let sides = measure_sides(&head, &build_skull(), 0.0, &FaceAttributes::default());
        assert_eq!(sides.map(|side| side.get_length() > 1.0), [false, true]);
    }

    #[test]
    fn crown_that_the_photo_cuts_off_is_completed() {
        let head = segment_hair(|point| (point.y > -0.4).then(|| point.to_vec2().hypot() < 0.6));
        assert!(measure_thicknesses(&head, &build_skull(), false, 0.0)[CROWN_RAY_COUNT / 2] > 0.1);
    }

    #[test]
    fn narrow_spike_is_removed_from_the_crown() {
        let head =
            segment_hair(|point| Some(point.to_vec2().hypot() < 0.6 || point.x.abs() < 0.03));
        assert!(measure_thicknesses(&head, &build_skull(), false, 0.0)[CROWN_RAY_COUNT / 2] < 0.14);
    }
}
