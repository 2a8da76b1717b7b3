//! The shape, texture and strands of the hair, in face coordinates.

use kurbo::{Point, Rect};

use super::hair_shape::{
    BOB_LENGTH, HairSide, NAPE_Y, build_contour, compute_median, is_ear_visible,
    list_flat_thicknesses, measure_sides, measure_thicknesses,
};
use super::hairline::measure_hairline;
use super::segmentation::{Segmentation, list_grid};
use super::skull::Skull;
use super::strands::HairFlow;
use super::tied_hair::{TiedHair, has_headband};
use crate::curve::compute_bounds;
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;
use crate::raster::measure_color_distance;

/// Hair with less than this between the hairline and the top of the head is cropped.
const CROPPED_HEIGHT: f64 = 0.17;
/// Only thin hair is a buzz cut or a baby's down, whatever the classifier says.
const MAXIMUM_THIN_HEIGHT: f64 = 0.27;
const CROPPED_THRESHOLD: f64 = 0.4;
const SHAVED_THRESHOLD: f64 = 0.6;
/// Curls stand out at least this far from the skull.
const MINIMUM_CURL_THICKNESS: f64 = 0.17;
const MINIMUM_AFRO_THICKNESS: f64 = 0.27;
/// Hair that is pulled back lies flatter than this.
const MAXIMUM_TIED_THICKNESS: f64 = 0.18;
/// A head is bald when hair covers less than this share of its crown.
const BALD_SHARE: f64 = 0.3;
/// A baby's hair is down when its CIELAB color is this close to the forehead's.
const MAXIMUM_DOWN_CONTRAST: f32 = 26.0;
/// On a smaller face, in photo pixels, waves cannot be told from noise.
const MINIMUM_WAVY_FACE_PIXELS: f64 = 70.0;
/// Under a hat, shorter hair than this is more likely its shadow or its ear flaps.
const MINIMUM_LENGTH_UNDER_HAT: f64 = 0.62;
const SCARF_LENGTH: f64 = 0.95;
/// The sum of the segmentation's and the classifier's evidence that a headscarf needs.
const SCARF_EVIDENCE: f64 = 0.75;
/// Hair that ends above this y leaves the forehead free.
pub const FRINGE_Y: f64 = -0.3;

pub const WORN: [Class; 3] = [Class::Accessory, Class::UpperClothes, Class::LowerClothes];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum HairTexture {
    Bald,
    /// Clipped close to the skull, or receding.
    Cropped,
    Straight,
    Wavy,
    Curly,
    /// A headscarf or a hood.
    Cloth,
}

/// Pairs list the viewer's left first.
pub struct Hairstyle {
    pub texture: HairTexture,
    /// The outer edge, from the left end over the crown to the right end.
    pub contour: Vec<Point>,
    /// The edge of the forehead, from left to right.
    pub hairline: Vec<Point>,
    pub sides: [HairSide; 2],
    pub is_ear_covered: [bool; 2],
    /// The point that the hair falls away from.
    pub parting: Point,
    pub tied_hair: Option<TiedHair>,
    pub has_headband: bool,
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
        let has_scarf = is_wrapped(head, attributes);
        let mut sides = measure_sides(head, skull, face.photographed_yaw, attributes);
        if has_scarf {
            sides = [(); 2].map(|_| HairSide::from_size(SCARF_LENGTH, skull.radii.x + 0.12));
        } else if has_hat && get_longest(&sides) < MINIMUM_LENGTH_UNDER_HAT {
            sides = Default::default();
        }
        let is_short = get_longest(&sides) < NAPE_Y;
        let thicknesses = match (has_scarf, has_hat) {
            (true, _) => list_flat_thicknesses(0.12),
            (_, true) => list_flat_thicknesses(0.04),
            _ => measure_thicknesses(head, skull, !is_short, face.photographed_yaw),
        };
        let contour = build_contour(skull, &thicknesses, &sides);
        let hairline = measure_hairline(
            head,
            face,
            skull,
            &contour,
            has_hat && !has_scarf && attributes.youth.max(attributes.femininity) > 0.5,
        );
        let peak = find_peak(&hairline);
        let top_y = compute_bounds(&contour).y0;
        let parting = Point::new(
            peak.x.clamp(skull.center.x - 0.25, skull.center.x + 0.25),
            top_y + 0.1,
        );
        let flow = HairFlow::measure(head, parting);
        let thickness = compute_median(thicknesses.into_iter()).unwrap_or(0.0);
        let is_uncovered = !has_hat && !has_scarf;
        let has_free_forehead = peak.y < FRINGE_Y;
        let is_thin = peak.y - top_y < MAXIMUM_THIN_HEIGHT;
        let is_clipped = is_thin && attributes.cropped_hair > CROPPED_THRESHOLD;
        let tied_hair = (is_short
            && is_uncovered
            && has_free_forehead
            && !is_clipped
            && thickness < MAXIMUM_TIED_THICKNESS
            && attributes.infancy < 0.7)
            .then(|| TiedHair::find(head, skull, &contour, attributes))
            .flatten();
        let is_loose_and_short = is_short && tied_hair.is_none();
        let is_thick = thickness > MINIMUM_CURL_THICKNESS;
        let has_curls = if is_short {
            is_thick && flow.is_curly && flow.is_wavy
                || thickness > MINIMUM_AFRO_THICKNESS && flow.is_curly
        } else {
            is_thick && flow.is_curly
        };
        let texture = if has_scarf {
            HairTexture::Cloth
        } else if has_hat {
            HairTexture::Straight
        } else if is_loose_and_short && is_thin && is_bald(head, &contour, attributes) {
            HairTexture::Bald
        } else if has_curls {
            HairTexture::Curly
        } else if flow.is_wavy
            && is_thick
            && get_longest(&sides) > BOB_LENGTH
            && face.get_size() > MINIMUM_WAVY_FACE_PIXELS
        {
            HairTexture::Wavy
        } else if is_loose_and_short
            && has_free_forehead
            && (is_clipped || peak.y - top_y < CROPPED_HEIGHT)
        {
            HairTexture::Cropped
        } else {
            HairTexture::Straight
        };
        let is_ear_covered = [0, 1].map(|side| {
            sides[side].get_length() >= NAPE_Y && (has_scarf || !is_ear_visible(head, skull, side))
        });
        let mut hairstyle = Self {
            texture,
            contour,
            hairline,
            sides,
            is_ear_covered,
            parting,
            tied_hair,
            has_headband: is_uncovered
                && attributes.femininity > 0.5
                && attributes.youth > 0.3
                && has_headband(head, skull, peak.y, top_y),
            strands: Vec::new(),
        };
        hairstyle.strands = flow.trace_strands(
            &hairstyle.build_outline(skull),
            &[&hairstyle.hairline[..], &skull.jaw].concat(),
            is_loose_and_short,
        );
        hairstyle
    }

    /// Returns the femininity in `attributes` after weighing it with the evidence of the hair.
    pub fn update_femininity(&self, attributes: &FaceAttributes, has_hat: bool) -> f64 {
        let log_odds = match self.get_length() {
            _ if self.tied_hair.is_some() || self.has_headband => 2.0,
            length if length > 0.7 => 2.5,
            length if length > BOB_LENGTH => 1.2,
            length if length > NAPE_Y => -0.3,
            _ if has_hat => -0.5,
            _ => -0.9,
        };
        let probability = attributes.femininity.clamp(0.02, 0.98);
        let face_weight = 1.0 - 0.4 * attributes.youth;
        let odds = (probability / (1.0 - probability)).powf(face_weight) * f64::exp(log_odds);
        odds / (1.0 + odds)
    }

    /// Returns the y at which the longer side ends.
    pub fn get_length(&self) -> f64 {
        get_longest(&self.sides)
    }

    pub fn is_short(&self) -> bool {
        self.get_length() < NAPE_Y
    }

    /// Returns the outer end of the hair on `side` (0 or 1).
    pub fn get_outer_end(&self, side: usize) -> Point {
        self.contour[side * (self.contour.len() - 1)]
    }

    /// Returns the point where the ends of the hair on `side` meet the neck or the chest.
    pub fn locate_inner_end(&self, skull: &Skull, side: usize) -> Point {
        let length = self.sides[side].get_length();
        let sign = if side == 0 { -1.0 } else { 1.0 };
        let outer_width = (self.get_outer_end(side).x - skull.center.x).abs();
        let width = if length < BOB_LENGTH {
            0.3
        } else if length < 0.9 {
            0.12
        } else {
            self.sides[side]
                .inner_width
                .clamp(0.27, (outer_width - 0.2).max(0.27))
        };
        Point::new(skull.center.x + sign * width, length.max(NAPE_Y))
    }

    /// Returns the plain outline of all the hair, including the part behind the face.
    fn build_outline(&self, skull: &Skull) -> Vec<Point> {
        let [left, right] = [0, 1].map(|side| self.locate_inner_end(skull, side));
        let behind_neck = |end: Point| Point::new(end.x.clamp(-0.3, 0.3) * 1.3, NAPE_Y);
        [
            &[behind_neck(left), left],
            &self.contour[..],
            &[right, behind_neck(right)],
        ]
        .concat()
    }
}

fn get_longest(sides: &[HairSide; 2]) -> f64 {
    sides[0].get_length().max(sides[1].get_length())
}

/// Returns the highest point of `hairline`.
pub fn find_peak(hairline: &[Point]) -> Point {
    let points = hairline.iter().copied();
    points
        .min_by(|left, right| left.y.total_cmp(&right.y))
        .unwrap_or_default()
}

/// Whether cloth runs over the head and down both sides of the face to the jaw.
fn is_wrapped(head: &Segmentation, attributes: &FaceAttributes) -> bool {
    let areas = [-1.0, 1.0].into_iter().flat_map(|sign| {
        [
            Rect::new(sign * 0.1, -0.6, sign * 0.3, -0.45),
            Rect::new(sign * 0.48, -0.1, sign * 0.56, 0.15),
            Rect::new(sign * 0.44, 0.25, sign * 0.54, 0.55),
        ]
    });
    let worn_share = head.measure_share(areas.flat_map(list_grid), &WORN);
    worn_share + attributes.headwear.headscarf > SCARF_EVIDENCE
}

fn is_bald(head: &Segmentation, contour: &[Point], attributes: &FaceAttributes) -> bool {
    let crown = contour
        .iter()
        .filter(|point| point.x.abs() < 0.3 && point.y < 0.0);
    let scalp: Vec<Point> = crown
        .flat_map(|&point| [0.04, 0.07, 0.1].map(|depth| point + (0.0, depth)))
        .filter(|&point| head.has_class(point, &[Class::Hair, Class::Face, Class::Skin]))
        .collect();
    // A scalp that the photo cuts off proves nothing.
    if scalp.len() < 30 {
        return attributes.cropped_hair > SHAVED_THRESHOLD && attributes.youth < 0.3;
    }
    let forehead: Vec<Point> = list_grid(Rect::new(-0.2, -0.27, 0.2, -0.2)).collect();
    let contrast =
        measure_color_distance(head.measure_color(&scalp), head.measure_color(&forehead));
    let is_bare = head.measure_share(scalp, &[Class::Hair]) < BALD_SHARE;
    let has_free_forehead = head.measure_share(forehead, &[Class::Face]) > 0.8;
    if attributes.infancy > 0.7 {
        has_free_forehead
            && (is_bare
                || attributes.cropped_hair > CROPPED_THRESHOLD && contrast < MAXIMUM_DOWN_CONTRAST)
    } else {
        (is_bare || attributes.cropped_hair > SHAVED_THRESHOLD && contrast < MAXIMUM_DOWN_CONTRAST)
            && attributes.femininity < 0.5
            && attributes.youth < 0.3
    }
}
