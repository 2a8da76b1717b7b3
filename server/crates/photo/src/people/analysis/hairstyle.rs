//! The shape and strands of the hair, in face coordinates. The haircut sets limits, and the photo
//! gives the length, volume, hairline and direction within them.

use std::ops::RangeInclusive;

use kurbo::Point;

use super::attributes::Attributes;
use super::hair_shape::{BOB_LENGTH, HangingHair, NAPE_Y, build_contour, measure_thicknesses};
use super::hairline::{find_peak, measure_hairline};
use super::segmentation::Segmentation;
use super::skull::Skull;
use super::strands::HairFlow;
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::head_classifier::{HairTexture, Haircut, Headwear};

/// The greatest distance of the parting from the middle of the head.
const MAXIMUM_PARTING_OFFSET: f64 = 0.22;
/// Longer hair than this falls in front of the shoulders.
pub const SHOULDER_LENGTH: f64 = 0.9;
/// The probabilities of a fringe below and above which the classifier overrules the segmentation.
const FRINGE_PROBABILITIES: [f64; 2] = [0.25, 0.6];

pub struct Hairstyle {
    /// The outer edge, from the left end over the crown to the right end.
    pub contour: Vec<Point>,
    /// The edge of the forehead, from left to right.
    pub hairline: Vec<Point>,
    /// The y at which loose hair ends, or 0 when none hangs beside the face.
    pub length: f64,
    /// The point that the hair falls away from.
    pub parting: Point,
    /// Lines along the hair, most prominent first.
    pub strands: Vec<Vec<Point>>,
}

impl Hairstyle {
    /// `head` is in face coordinates.
    pub fn measure(
        head: &Segmentation,
        face: &FaceLandmarks,
        skull: &Skull,
        attributes: &Attributes,
    ) -> Self {
        let measured = HangingHair::measure(head);
        let lengths = get_length_range(attributes, measured.length);
        let hanging_hair = HangingHair {
            length: measured.length.clamp(*lengths.start(), *lengths.end()),
            ..measured
        };
        let thicknesses = measure_thicknesses(
            head,
            skull,
            &get_thickness_range(attributes),
            face.photographed_yaw,
        );
        let contour = build_contour(skull, &thicknesses, hanging_hair);
        let hairline = measure_hairline(
            head,
            face,
            skull,
            &contour,
            get_forehead_heights(attributes),
        );
        let parting_offset = (find_peak(&hairline).x - skull.center.x)
            .clamp(-MAXIMUM_PARTING_OFFSET, MAXIMUM_PARTING_OFFSET);
        let mut hairstyle = Self {
            parting: Point::new(skull.center.x + parting_offset, find_peak(&contour).y + 0.1),
            contour,
            hairline,
            length: hanging_hair.length,
            strands: Vec::new(),
        };
        hairstyle.strands = HairFlow::measure(head, hairstyle.parting).trace_strands(
            &hairstyle.build_outline(skull),
            &[&hairstyle.hairline[..], &skull.jaw].concat(),
            hairstyle.length < BOB_LENGTH && !attributes.is_hair_tied(),
        );
        hairstyle
    }

    /// Whether the hair leaves the ears free.
    pub fn is_short(&self) -> bool {
        self.length < NAPE_Y
    }

    /// Returns the outer end of the hair on `side`: 0 for the viewer's left, or 1.
    pub fn get_outer_end(&self, side: usize) -> Point {
        self.contour[side * (self.contour.len() - 1)]
    }

    /// Returns the point where the ends of the hair on `side` meet the neck or the chest.
    pub fn locate_inner_end(&self, skull: &Skull, side: usize) -> Point {
        let sign = if side == 0 { -1.0 } else { 1.0 };
        let is_behind_neck = (BOB_LENGTH..SHOULDER_LENGTH).contains(&self.length);
        let width = if is_behind_neck {
            0.12
        } else if self.length < BOB_LENGTH {
            0.3
        } else {
            0.36
        };
        Point::new(skull.center.x + sign * width, self.length.max(NAPE_Y))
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

/// Returns the range of the y at which loose hair ends. The photo shows it ending at `measured`.
fn get_length_range(attributes: &Attributes, measured: f64) -> RangeInclusive<f64> {
    // A child's chin and shoulders are higher.
    let lift = 0.14 * attributes.youth;
    match attributes.haircut {
        _ if attributes.is_wrapped() => 0.0..=0.0,
        Haircut::Shaggy
            if attributes.femininity >= 0.5
                || measured > BOB_LENGTH && attributes.infancy == 0.0 =>
        {
            NAPE_Y..=0.36
        }
        Haircut::Bob => 0.65 - lift..=0.8 - lift,
        Haircut::Long => 1.1 - lift..=1.45 - lift,
        Haircut::Locs => 0.7 - lift..=1.3 - lift,
        _ => 0.0..=0.0,
    }
}

/// Returns the range of the hair's typical distance from the skull.
fn get_thickness_range(attributes: &Attributes) -> RangeInclusive<f64> {
    let is_curly = attributes.texture == HairTexture::Curly;
    match attributes.haircut {
        _ if attributes.is_crown_covered() => 0.05..=0.05,
        Haircut::Bald => 0.02..=0.04,
        Haircut::Buzzed => 0.04..=0.06,
        Haircut::Crew => 0.04..=0.06,
        _ if attributes.is_hair_tied() => 0.07..=0.1,
        Haircut::Short if attributes.is_baby() && !is_curly => 0.05..=0.09,
        Haircut::Short if is_curly => 0.07..=0.18,
        Haircut::Short => 0.06..=0.13,
        Haircut::Shaggy if is_curly => 0.12..=0.36,
        Haircut::Shaggy => 0.1..=0.15,
        _ if is_curly => 0.09..=0.15,
        _ => 0.09..=0.15,
    }
}

/// Returns the least and the greatest height of the forehead above the eyes.
fn get_forehead_heights(attributes: &Attributes) -> [f64; 2] {
    let [unlikely, likely] = FRINGE_PROBABILITIES;
    let may_recede = attributes.youth < 0.3 && attributes.femininity < 0.5;
    let greatest_height = if may_recede {
        0.5
    } else {
        0.43 + 0.08 * attributes.youth
    };
    match attributes.haircut {
        _ if attributes.headwear == Headwear::Headscarf => [0.3, 0.34],
        Haircut::Bald | Haircut::Buzzed | Haircut::Crew => [0.36, greatest_height - 0.02],
        _ if attributes.fringe > likely && attributes.is_crown_covered() => [0.17, 0.2],
        Haircut::Shaggy
            if attributes.texture != HairTexture::Curly && attributes.fringe > unlikely =>
        {
            [0.18, 0.29]
        }
        Haircut::Short if attributes.is_baby() && attributes.fringe < likely => {
            [0.4, greatest_height]
        }
        Haircut::Short if attributes.fringe > likely => [0.2, 0.32],
        _ if attributes.fringe > likely => [0.18, 0.23],
        _ if attributes.fringe < unlikely => [0.33, greatest_height],
        _ => [0.2, greatest_height],
    }
}
