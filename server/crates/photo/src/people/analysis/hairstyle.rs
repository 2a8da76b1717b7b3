//! The volume, length, hairline and texture of the hair, in face coordinates.

use kurbo::{Point, Rect};

use super::hair_shape::{CROWN_RAY_COUNT, MINIMUM_THICKNESS, measure_hairline, measure_volume};
use super::segmentation::{Segmentation, list_grid, list_steps};
use super::skull::{Skull, list_crown_angles};
use super::strands::HairFlow;
use crate::curve::{Topology, interpolate_spline};
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;
use crate::raster::measure_color_distance;

/// Hair that ends below this y covers the ear.
pub const EAR_COVERING_LENGTH: f64 = 0.3;
const CROPPED_THICKNESS: f64 = 0.06;
/// A head is bald when hair covers less than this share of its crown.
const BALD_SHARE: f64 = 0.27;
/// A baby's hair is down when its CIELAB color is this close to the forehead's.
const MAXIMUM_DOWN_CONTRAST: f32 = 15.0;
/// On a smaller face, in photo pixels, waves cannot be told from noise.
const MINIMUM_WAVY_FACE_PIXELS: f64 = 85.0;
/// Under a hat, shorter hair than this is more likely its shadow or its ear flaps.
const MINIMUM_LENGTH_UNDER_HAT: f64 = 0.62;
const SCARF_LENGTH: f64 = 0.95;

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
        let is_covered = has_hat && has_scarf(head);
        let (mut thicknesses, mut sides) = measure_volume(head, face, skull, attributes);
        if is_covered {
            sides = [HairSide::from_length(SCARF_LENGTH); 2];
        } else if has_hat {
            thicknesses.fill(MINIMUM_THICKNESS);
            if sides
                .iter()
                .all(|side| side.length < MINIMUM_LENGTH_UNDER_HAT)
            {
                sides = [HairSide::from_length(0.0); 2];
            }
        }
        let is_short = sides[0].length < EAR_COVERING_LENGTH;
        let top_thickness = thicknesses[CROWN_RAY_COUNT / 2];
        let knots = build_crown_knots(skull, &thicknesses, is_short);
        for (side, temple) in sides.iter_mut().zip([knots[0], knots[CROWN_RAY_COUNT - 1]]) {
            side.limit_widths((temple.x - skull.center.x).abs());
        }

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
        let has_free_forehead = is_short && !has_hat && peak.y < -0.26;
        let texture = if is_covered {
            HairTexture::Cloth
        } else if !has_hat && is_short && is_bald(head, skull, attributes, &flow) {
            HairTexture::Bald
        } else if !has_hat
            && (flow.is_curly
                || (flow.is_wavy
                    && top_thickness > 0.17
                    && face.get_size() > MINIMUM_WAVY_FACE_PIXELS))
        {
            HairTexture::Curly
        } else if has_free_forehead
            && attributes.femininity < 0.4
            && top_thickness < CROPPED_THICKNESS
        {
            HairTexture::Cropped
        } else {
            HairTexture::Straight
        };
        // Hair that is pulled back looks short from the front.
        let is_tied_back = has_free_forehead
            && texture != HairTexture::Bald
            && attributes.femininity > 0.58 + 0.16 * attributes.youth
            && (top_thickness < 0.2 || attributes.femininity > 0.85);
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

impl HairSide {
    pub fn from_length(length: f64) -> Self {
        Self {
            length,
            widths: [0.0; 2],
        }
    }

    /// Keeps the hair close to `temple_width`, so that it falls without bulges.
    fn limit_widths(&mut self, temple_width: f64) {
        let middle = self.widths[0].clamp(temple_width, temple_width + 0.1);
        self.widths = [middle, self.widths[1].clamp(middle - 0.1, middle + 0.03)];
    }
}

/// Short hair narrows toward the ears, and all hair has some height on top.
fn build_crown_knots(skull: &Skull, thicknesses: &[f64], is_short: bool) -> Vec<Point> {
    let rays = list_crown_angles(CROWN_RAY_COUNT).zip(thicknesses);
    rays.map(|(angle, &thickness)| {
        let limit = if is_short {
            0.05 + 0.36 * angle.sin()
        } else {
            thickness
        };
        skull.locate(
            angle,
            thickness
                .min(limit)
                .max(MINIMUM_THICKNESS + 0.05 * angle.sin()),
        )
    })
    .collect()
}

fn has_scarf(head: &Segmentation) -> bool {
    let beside_cheeks = [-1.0, 1.0].map(|sign| Rect::new(sign * 0.48, -0.1, sign * 0.58, 0.35));
    beside_cheeks
        .into_iter()
        .all(|area| head.measure_share(list_grid(area), &WORN) > 0.6)
}

fn is_bald(
    head: &Segmentation,
    skull: &Skull,
    attributes: &FaceAttributes,
    flow: &HairFlow,
) -> bool {
    let top_angles = list_steps(0.6, std::f64::consts::PI - 0.6, 13);
    let scalp = top_angles
        .flat_map(|angle| list_steps(-0.2, 0.05, 6).map(move |depth| skull.locate(angle, depth)));
    let scalp: Vec<Point> = scalp
        .filter(|&point| head.get_class(point).is_some())
        .collect();
    let is_baby = attributes.youth > 0.9;
    // A scalp that the photo cuts off proves nothing.
    if scalp.len() < 30 || (attributes.femininity > 0.6 && !is_baby) {
        return false;
    }
    let hair: Vec<Point> = scalp
        .iter()
        .copied()
        .filter(|&point| head.has_class(point, &[Class::Hair]))
        .collect();
    let forehead: Vec<Point> = list_grid(Rect::new(-0.2, -0.22, 0.2, -0.15))
        .filter(|&point| head.has_class(point, &[Class::Face]))
        .collect();
    let is_down = is_baby
        && flow.is_smooth
        && !forehead.is_empty()
        && measure_color_distance(head.measure_color(&hair), head.measure_color(&forehead))
            < MAXIMUM_DOWN_CONTRAST;
    let is_bare = (hair.len() as f64) < BALD_SHARE * scalp.len() as f64
        && head.measure_share(scalp, &[Class::Face, Class::Skin]) > 0.3;
    is_down || is_bare
}
