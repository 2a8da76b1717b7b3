//! Measures the outline of the hair in face coordinates, and evens out the segmentation's errors.

use kurbo::Point;

use super::hairstyle::HairSide;
use super::segmentation::{Segmentation, list_steps};
use super::skull::{Skull, list_crown_angles};
use crate::curve::{Topology, interpolate_spline};
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;

pub const CROWN_RAY_COUNT: usize = 15;
pub const MINIMUM_THICKNESS: f64 = 0.04;
const MAXIMUM_THICKNESS: f64 = 0.42;
const HAIRLINE_COLUMN_COUNT: usize = 11;
/// A fringe ends above this y, so that the eyes stay free.
const LOWEST_HAIRLINE_Y: f64 = -0.16;
const MAXIMUM_LENGTH: f64 = 1.5;
/// Beyond this photographed yaw, in radians, the far side of the hair is hidden.
const HIDDEN_SIDE_YAW: f64 = 0.65;

/// Returns the hair's thickness along each crown ray, and the hair on the left and the right.
pub fn measure_volume(
    head: &Segmentation,
    face: &FaceLandmarks,
    skull: &Skull,
    attributes: &FaceAttributes,
) -> (Vec<f64>, [HairSide; 2]) {
    let mut sides = [-1.0, 1.0].map(|sign| measure_side(head, skull, sign));
    let mut thicknesses = measure_thicknesses(head, skull);
    if face.photographed_yaw.abs() > HIDDEN_SIDE_YAW {
        // Seen from the side, even short hair reaches the nape.
        let length = sides[face.get_near_side()].length;
        let is_short = length < 0.8 - 0.3 * attributes.femininity;
        sides = [HairSide::from_length(if is_short { 0.0 } else { length }); 2];
        let typical = compute_median(thicknesses.iter().copied()).unwrap_or(0.0);
        thicknesses.fill(typical.clamp(0.06, 0.16));
    }
    balance_sides(&mut sides, attributes);
    (thicknesses, sides)
}

fn compute_median(values: impl Iterator<Item = f64>) -> Option<f64> {
    let mut sorted: Vec<f64> = values.collect();
    sorted.sort_by(f64::total_cmp);
    sorted.get(sorted.len() / 2).copied()
}

/// Removes spikes and notches from `values` with a median filter, then blurs them.
fn smooth_values(values: &[f64]) -> Vec<f64> {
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

/// Returns how far the hair stands out from the skull along each crown ray.
fn measure_thicknesses(head: &Segmentation, skull: &Skull) -> Vec<f64> {
    let measure_ray = |angle: f64| {
        let is_outside = |&distance: &f64| {
            !head.has_class(
                skull.locate(angle, distance),
                &[Class::Hair, Class::Face, Class::Skin, Class::Accessory],
            )
        };
        let thickness = list_steps(-0.04, MAXIMUM_THICKNESS, 40)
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
    let get_clamped = |index: usize| {
        rays[index]
            .unwrap_or(typical)
            .clamp(typical - 0.08, typical + 0.08)
    };
    let balanced: Vec<f64> = (0..CROWN_RAY_COUNT)
        .map(|index| {
            (0.7 * get_clamped(index) + 0.3 * get_clamped(CROWN_RAY_COUNT - 1 - index))
                .max(MINIMUM_THICKNESS)
        })
        .collect();
    smooth_values(&smooth_values(&balanced))
}

fn measure_side(head: &Segmentation, skull: &Skull, sign: f64) -> HairSide {
    const COLUMN_COUNT: usize = 36;
    const MINIMUM_HAIR_COLUMN_COUNT: usize = 5;
    let find_outer_edge = |y: f64| {
        let columns = list_steps(0.24, 0.94, COLUMN_COUNT)
            .filter(|width| head.has_class((skull.center.x + sign * width, y), &[Class::Hair]));
        columns
            .clone()
            .last()
            .filter(|_| columns.count() >= MINIMUM_HAIR_COLUMN_COUNT)
    };
    let mut length = 0.0;
    for y in list_steps(0.1, MAXIMUM_LENGTH, 15) {
        // An ear interrupts the hair for a short stretch.
        if find_outer_edge(y).is_some() && y - length < if length < 0.2 { 0.35 } else { 0.15 } {
            length = y + 0.04;
        }
    }
    HairSide {
        length,
        widths: [0.45, 0.85].map(|share| find_outer_edge(share * length).unwrap_or(0.0)),
    }
}

/// Long hair is about as long on both sides; a small difference is an error or a shadow.
fn balance_sides(sides: &mut [HairSide; 2], attributes: &FaceAttributes) {
    let longest = sides[0].length.max(sides[1].length);
    let shortest = sides[0].length.min(sides[1].length);
    // A beard or a dark collar beside the jaw passes for long hair.
    let required_length = if attributes.has_beard {
        0.95
    } else {
        0.62 - 0.3 * attributes.femininity
    };
    let evidence = shortest + (longest - shortest) * (0.4 + 0.6 * attributes.femininity);
    for side in sides {
        if evidence < required_length {
            side.length = 0.0;
        } else {
            side.length = side.length.max((0.8 * longest).clamp(0.42, 1.0));
        }
    }
}

/// Returns the edge of the forehead from left to right.
pub fn measure_hairline(head: &Segmentation, face: &FaceLandmarks, skull: &Skull) -> Vec<Point> {
    let [left, right] = skull.get_face_edges();
    let is_turned = face.photographed_yaw.abs() > HIDDEN_SIDE_YAW;
    let positions = list_steps(-0.86, 0.86, HAIRLINE_COLUMN_COUNT);
    let locate_x = |position: f64| left.midpoint(right) + position * (right - left) / 2.0;
    let measure_column = |position: f64| {
        let x = if is_turned {
            face.photographed_eyes.x
        } else {
            locate_x(position)
        };
        let is_forehead = |y: &f64| {
            head.get_class(Point::new(x, y + face.photographed_eyes.y))
                .is_none_or(|class| matches!(class, Class::Face | Class::Skin))
        };
        list_steps(-0.1, -0.5, 30)
            .take_while(is_forehead)
            .last()
            .unwrap_or(-0.1)
    };
    let heights = smooth_values(&positions.clone().map(measure_column).collect::<Vec<_>>());
    let columns = positions.zip(heights).map(|(position, y)| {
        let dome = (1.0 - position.abs().powf(2.6)).sqrt();
        Point::new(
            locate_x(position),
            y.clamp(
                (0.1 - skull.radii.y) * dome,
                LOWEST_HAIRLINE_Y * dome.sqrt(),
            ),
        )
    });
    let knots: Vec<Point> = [Point::new(left, 0.0)]
        .into_iter()
        .chain(columns)
        .chain([Point::new(right, 0.0)])
        .collect();
    interpolate_spline(&knots, Topology::Open)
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
        assert!((measure_side(&head, &build_skull(), 1.0).length - 1.05).abs() < 0.1);
    }

    #[test]
    fn crown_that_the_photo_cuts_off_is_completed() {
        let head = segment_hair(|point| (point.y > -0.4).then(|| point.to_vec2().hypot() < 0.6));
        assert!(measure_thicknesses(&head, &build_skull())[CROWN_RAY_COUNT / 2] > 0.1);
    }

    #[test]
    fn narrow_spike_is_removed_from_the_crown() {
        let head =
            segment_hair(|point| Some(point.to_vec2().hypot() < 0.6 || point.x.abs() < 0.03));
        assert!(measure_thicknesses(&head, &build_skull())[CROWN_RAY_COUNT / 2] < 0.14);
    }
}
