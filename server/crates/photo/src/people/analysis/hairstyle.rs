//! The volume, length, hairline and texture of the hair, in face coordinates.

use kurbo::{Point, Rect};

use super::segmentation::{Segmentation, list_grid, list_steps};
use super::skull::{Skull, list_crown_angles};
use super::strands::HairFlow;
use crate::curve::{Topology, interpolate_spline};
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;

const CROWN_RAY_COUNT: usize = 15;
const HAIRLINE_COLUMN_COUNT: usize = 11;
const MINIMUM_THICKNESS: f64 = 0.04;
const MAXIMUM_THICKNESS: f64 = 0.42;
const CROPPED_THICKNESS: f64 = 0.06;
/// A fringe ends above this y, so that the eyes stay free.
const LOWEST_HAIRLINE_Y: f64 = -0.16;
const MAXIMUM_LENGTH: f64 = 1.5;
/// Hair that ends below this y covers the ear.
pub const EAR_COVERING_LENGTH: f64 = 0.3;
/// A head is bald when hair covers less than this share of its crown.
const BALD_SHARE: f64 = 0.13;

/// Beyond this photographed yaw, in radians, the far side of the hair is hidden.
const HIDDEN_SIDE_YAW: f64 = 0.65;

pub const WORN: [Class; 3] = [Class::Accessory, Class::UpperClothes, Class::LowerClothes];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum HairTexture {
    Bald,
    /// Clipped close to the skull, or receding.
    Cropped,
    Straight,
    Curly,
    /// A headscarf or a hood.
    Cloth,
}

/// The hair that hangs beside the face.
#[derive(Debug, Clone, Copy)]
pub struct HairSide {
    /// The y at which it ends.
    pub length: f64,
    /// Its outer edge's distance from the center of the skull, halfway down and near the end.
    pub widths: [f64; 2],
}

pub struct Hairstyle {
    pub texture: HairTexture,
    /// The outline over the top of the head, from left to right.
    pub crown: Vec<Point>,
    /// The edge of the forehead, from left to right.
    pub hairline: Vec<Point>,
    pub sides: [HairSide; 2],
    /// The point that the hair falls away from.
    pub parting: Point,
    /// Whether the hair is pulled into a bun or pigtails.
    pub is_tied_back: bool,
    /// Lines along the hair, most prominent first.
    pub strands: Vec<Vec<Point>>,
}

impl Hairstyle {
    /// `head` is in face coordinates.
    pub fn measure(
        head: &Segmentation,
        face: &FaceLandmarks,
        skull: &Skull,
        attributes: &FaceAttributes,
        has_hat: bool,
    ) -> Self {
        let cheek_sides = [-1.0, 1.0].map(|sign| Rect::new(sign * 0.48, -0.1, sign * 0.58, 0.35));
        let is_covered = has_hat
            && cheek_sides
                .iter()
                .all(|&area| head.measure_share(list_grid(area), &WORN) > 0.6);
        let mut sides = [-1.0, 1.0].map(|sign| measure_side(head, skull, sign));
        let mut thicknesses = measure_thicknesses(head, skull);
        if has_hat && !is_covered {
            thicknesses.fill(MINIMUM_THICKNESS);
        }
        if face.photographed_yaw.abs() > HIDDEN_SIDE_YAW {
            let back = sides[face.get_near_side()];
            // Seen from the side, even short hair reaches the nape.
            sides = [HairSide {
                length: if back.length < 0.8 - 0.4 * attributes.femininity {
                    0.0
                } else {
                    back.length
                },
                widths: [0.0; 2],
            }; 2];
            let typical = compute_median(thicknesses.iter().copied()).unwrap_or(0.0);
            thicknesses.fill(typical.clamp(0.06, 0.16));
        }
        balance_sides(&mut sides, attributes);
        let is_short = sides[0].length < EAR_COVERING_LENGTH;
        let top_thickness = thicknesses[CROWN_RAY_COUNT / 2];
        for (angle, thickness) in list_crown_angles(CROWN_RAY_COUNT).zip(&mut thicknesses) {
            // Short hair narrows toward the ears, and all hair has some height on top.
            let limit = if is_short && !is_covered {
                0.05 + 0.36 * angle.sin()
            } else {
                MAXIMUM_THICKNESS
            };
            *thickness = thickness
                .min(limit)
                .max(MINIMUM_THICKNESS + 0.05 * angle.sin());
        }
        if is_covered {
            sides = [HairSide {
                length: 0.95,
                widths: [0.0; 2],
            }; 2];
        }
        let knots: Vec<Point> = list_crown_angles(CROWN_RAY_COUNT)
            .zip(&thicknesses)
            .map(|(angle, &thickness)| skull.locate(angle, thickness))
            .collect();
        for (side, temple) in sides.iter_mut().zip([knots[0], knots[CROWN_RAY_COUNT - 1]]) {
            let temple_width = (temple.x - skull.center.x).abs();
            let middle = side.widths[0].clamp(temple_width, temple_width + 0.1);
            side.widths = [middle, side.widths[1].clamp(middle - 0.1, middle + 0.03)];
        }

        let scalp = list_crown_angles(21).skip(4).take(13).flat_map(|angle| {
            list_steps(-0.2, 0.05, 6).map(move |depth| skull.locate(angle, depth))
        });
        let is_scalp_visible = scalp
            .clone()
            .filter(|&point| head.get_class(point).is_some())
            .count()
            > 30;
        let is_bald = !has_hat
            && (attributes.femininity < 0.6 || attributes.youth > 0.9)
            && is_scalp_visible
            && head.measure_share(scalp.clone(), &[Class::Hair]) < BALD_SHARE
            && head.measure_share(scalp, &[Class::Face, Class::Skin]) > 0.3;
        let hairline = measure_hairline(head, face, skull);
        let peak = hairline
            .iter()
            .copied()
            .min_by(|left, right| left.y.total_cmp(&right.y))
            .unwrap_or_default();
        let parting = Point::new(
            peak.x.clamp(skull.center.x - 0.22, skull.center.x + 0.22),
            knots[CROWN_RAY_COUNT / 2].y + 0.1,
        );
        let flow = HairFlow::measure(head, parting);
        let is_tied_back = is_short
            && !has_hat
            && !is_bald
            && attributes.femininity > 0.58 + 0.16 * attributes.youth
            && (top_thickness < 0.2 || attributes.femininity > 0.85)
            && peak.y < -0.26;
        let texture = if is_covered {
            HairTexture::Cloth
        } else if is_bald {
            HairTexture::Bald
        } else if !has_hat && flow.is_curly {
            HairTexture::Curly
        } else if is_short
            && attributes.femininity < 0.4
            && top_thickness < CROPPED_THICKNESS
            && peak.y < -0.3
        {
            HairTexture::Cropped
        } else {
            HairTexture::Straight
        };
        let mut hairstyle = Self {
            texture,
            crown: interpolate_spline(&knots, Topology::Open),
            hairline,
            sides,
            parting,
            is_tied_back,
            strands: Vec::new(),
        };
        hairstyle.strands = flow.trace_strands(
            &hairstyle.build_outline(skull),
            &[&hairstyle.hairline[..], &skull.jaw].concat(),
        );
        hairstyle
    }

    pub fn is_long(&self) -> bool {
        self.sides.iter().any(|side| side.length > 0.5)
    }

    /// Returns the outer edge on `side` (0 or 1), from the temple down to where the hair ends.
    pub fn build_side_edge(&self, skull: &Skull, side: usize) -> Vec<Point> {
        let HairSide { length, widths } = self.sides[side];
        let (sign, step) = if side == 0 {
            (-1.0, 12)
        } else {
            (1.0, self.crown.len() - 13)
        };
        let (above, temple) = (self.crown[step], self.crown[side * (self.crown.len() - 1)]);
        let locate = |width: f64, y: f64| Point::new(skull.center.x + sign * width, y);
        let knots = if length < EAR_COVERING_LENGTH {
            vec![
                above,
                temple,
                locate(skull.radii.x - 0.01, 0.1),
                locate(skull.radii.x - 0.2, 0.25),
            ]
        } else {
            vec![
                above,
                temple,
                locate(widths[0], 0.45 * length),
                locate(widths[1], length - 0.04),
            ]
        };
        // The knot above the temple only sets the tangent there.
        interpolate_spline(&knots, Topology::Open)
            .into_iter()
            .skip_while(|point| point.y < temple.y)
            .collect()
    }

    /// Returns the point where the ends of the hair on `side` meet the neck or the chest.
    pub fn locate_inner_end(&self, skull: &Skull, side: usize) -> Point {
        let length = self.sides[side].length;
        let sign = if side == 0 { -1.0 } else { 1.0 };
        match length {
            _ if length < EAR_COVERING_LENGTH => Point::new(0.0, 0.3),
            _ if length < 0.9 => Point::new(skull.center.x + sign * 0.12, length),
            _ => Point::new(skull.center.x + sign * 0.3, length),
        }
    }

    /// Returns the plain outline of all the hair, including the part behind the face.
    fn build_outline(&self, skull: &Skull) -> Vec<Point> {
        let [left, right] = [0, 1].map(|side| {
            let inner_end = self.locate_inner_end(skull, side);
            [
                self.build_side_edge(skull, side),
                vec![inner_end, Point::new(1.3 * inner_end.x, 0.3)],
            ]
            .concat()
        });
        left.into_iter()
            .rev()
            .chain(self.crown.iter().copied())
            .chain(right)
            .collect()
    }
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

fn measure_hairline(head: &Segmentation, face: &FaceLandmarks, skull: &Skull) -> Vec<Point> {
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
