//! The shape, texture and strands of the hair, in face coordinates.

use kurbo::{Point, Rect};

use super::hair_shape::{
    BOB_LENGTH, HairSide, NAPE_Y, build_contour, compute_median, is_ear_visible,
    list_flat_thicknesses, measure_sides, measure_thicknesses,
};
use super::hair_texture::{HairExtent, HairTexture};
use super::hairline::{FRINGE_Y, find_peak, measure_hairline};
use super::segmentation::{Segmentation, list_grid};
use super::skull::Skull;
use super::strands::HairFlow;
use super::tied_hair::{TiedHair, has_headband};
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::WORN;

/// Under a hat, shorter hair than this is more likely its shadow or its ear flaps.
const MINIMUM_LENGTH_UNDER_HAT: f64 = 0.62;
const CROPPED_THICKNESS: f64 = 0.06;
const SCARF_LENGTH: f64 = 0.95;
/// The sum of the segmentation's and the classifier's evidence that a headscarf needs.
const SCARF_EVIDENCE: f64 = 0.75;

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
        let mut contour = build_contour(skull, &thicknesses, &sides);
        let mut hairline = measure_hairline(
            head,
            face,
            skull,
            &contour,
            has_hat && !has_scarf && attributes.youth.max(attributes.femininity) > 0.5,
        );
        let (peak, top_y) = (find_peak(&hairline), find_peak(&contour).y);
        let parting = Point::new(
            peak.x.clamp(skull.center.x - 0.25, skull.center.x + 0.25),
            top_y + 0.1,
        );
        let flow = HairFlow::measure(head, parting, face.get_size());
        let extent = HairExtent {
            contour: &contour,
            hairline: &hairline,
            length: get_longest(&sides),
            thickness: compute_median(thicknesses.into_iter()).unwrap_or(0.0),
        };
        let is_uncovered = !has_hat && !has_scarf;
        let tied_hair = is_uncovered
            .then(|| TiedHair::find(head, skull, &extent, attributes))
            .flatten();
        let texture = if has_scarf {
            HairTexture::Cloth
        } else if has_hat || tied_hair.is_some() {
            HairTexture::Straight
        } else {
            HairTexture::classify(head, &extent, &flow, attributes)
        };
        if texture == HairTexture::Cropped {
            contour = build_contour(
                skull,
                &list_flat_thicknesses(extent.thickness.min(CROPPED_THICKNESS)),
                &sides,
            );
            hairline = measure_hairline(head, face, skull, &contour, false);
        }
        // Beside long hair, only the ear of a turned head shows for certain.
        let is_ear_covered = [0, 1].map(|side| {
            let is_turned_forward = side == face.get_near_side() && face.yaw.abs() > 0.15;
            let is_visible = is_turned_forward && !has_scarf && is_ear_visible(head, skull, side);
            sides[side].get_length() >= NAPE_Y && !is_visible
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
            is_short && tied_hair.is_none(),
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
            // Many women wear their hair pulled back.
            _ if find_peak(&self.hairline).y < FRINGE_Y => -0.7 * attributes.youth,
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
    // A winter hat above a raised collar encloses the face too.
    let headwear = attributes.headwear;
    worn_share + headwear.headscarf > SCARF_EVIDENCE
        && headwear.headscarf > attributes.youth * headwear.beanie.max(0.15)
}
