//! Decides how uncovered hair is drawn. Positions are in face coordinates.

use kurbo::{Point, Rect};

use super::hair_shape::{BOB_LENGTH, NAPE_Y};
use super::hairline::{FRINGE_Y, find_peak};
use super::segmentation::{Segmentation, list_grid};
use super::strands::HairFlow;
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::Class;
use crate::raster::measure_color_distance;

/// Hair with less than this between the hairline and the top of the head is cropped.
const CROPPED_HEIGHT: f64 = 0.17;
/// Higher hair is no buzz cut and no baby's down, whatever the classifier says.
const MAXIMUM_THIN_HEIGHT: f64 = 0.32;
/// The classifier's probabilities from which thin hair is clipped, and from which it may be shaved.
const CLIPPED_THRESHOLD: f64 = 0.3;
const SHAVED_THRESHOLD: f64 = 0.55;
/// Curls, and an afro, stand out at least this far from the skull.
const MINIMUM_CURL_THICKNESS: f64 = 0.17;
const MINIMUM_AFRO_THICKNESS: f64 = 0.27;
/// A head is bald when hair covers less than this share of its crown.
const BALD_SHARE: f64 = 0.3;
const MINIMUM_SCALP_SAMPLE_COUNT: usize = 30;
/// The CIELAB distances from the forehead's color within which hair is stubble, and a baby's down.
const MAXIMUM_STUBBLE_CONTRAST: f32 = 24.0;
const MAXIMUM_DOWN_CONTRAST: f32 = 27.0;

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

/// The measured shape of the hair.
pub struct HairExtent<'a> {
    pub contour: &'a [Point],
    pub hairline: &'a [Point],
    /// The y at which the hair ends.
    pub length: f64,
    /// The median distance of the contour from the skull.
    pub thickness: f64,
}

impl HairExtent<'_> {
    /// Whether the hair leaves the ears and the forehead free.
    pub fn is_off_the_face(&self) -> bool {
        self.length < NAPE_Y && find_peak(self.hairline).y < FRINGE_Y
    }

    pub fn is_clipped(&self, attributes: &FaceAttributes) -> bool {
        self.is_thin() && attributes.cropped_hair > CLIPPED_THRESHOLD
    }

    fn is_thin(&self) -> bool {
        self.is_off_the_face() && self.measure_height() < MAXIMUM_THIN_HEIGHT
    }

    fn measure_height(&self) -> f64 {
        find_peak(self.hairline).y - find_peak(self.contour).y
    }
}

impl HairTexture {
    /// Classifies hair that is neither tied nor covered.
    pub fn classify(
        head: &Segmentation,
        extent: &HairExtent,
        flow: &HairFlow,
        attributes: &FaceAttributes,
    ) -> Self {
        let is_thick = extent.thickness > MINIMUM_CURL_THICKNESS;
        // Short straight hair has little direction either, so short curls need more evidence.
        let is_certain = extent.length > BOB_LENGTH || extent.thickness > MINIMUM_AFRO_THICKNESS;
        if extent.is_thin() && is_bald(head, extent, attributes) {
            Self::Bald
        } else if is_thick && flow.is_curly && is_certain {
            Self::Curly
        } else if is_thick && flow.is_wavy && extent.length > BOB_LENGTH {
            Self::Wavy
        } else if extent.is_clipped(attributes)
            || (extent.is_thin() && extent.measure_height() < CROPPED_HEIGHT)
        {
            Self::Cropped
        } else {
            Self::Straight
        }
    }
}

fn is_bald(head: &Segmentation, extent: &HairExtent, attributes: &FaceAttributes) -> bool {
    let is_man = attributes.femininity < 0.5 && attributes.youth < 0.3;
    let may_be_shaved = attributes.cropped_hair > SHAVED_THRESHOLD;
    let crown = extent
        .contour
        .iter()
        .filter(|point| point.x.abs() < 0.3 && point.y < 0.0);
    let scalp: Vec<Point> = crown
        .flat_map(|&point| [0.04, 0.07, 0.1].map(|depth| point + (0.0, depth)))
        .filter(|&point| head.has_class(point, &[Class::Hair, Class::Face, Class::Skin]))
        .collect();
    // The photo cuts the scalp off.
    if scalp.len() < MINIMUM_SCALP_SAMPLE_COUNT {
        return is_man && may_be_shaved;
    }
    let forehead: Vec<Point> = list_grid(Rect::new(-0.2, -0.27, 0.2, -0.2)).collect();
    let contrast =
        measure_color_distance(head.measure_color(&scalp), head.measure_color(&forehead));
    let is_bare = head.measure_share(scalp, &[Class::Hair]) < BALD_SHARE;
    if attributes.infancy > 0.85 {
        let beside_temples = [-1.0, 1.0].map(|sign| Rect::new(sign * 0.53, -0.2, sign * 0.62, 0.1));
        let has_locks = head.measure_share(
            beside_temples.into_iter().flat_map(list_grid),
            &[Class::Hair],
        ) > BALD_SHARE;
        !has_locks && (is_bare || (may_be_shaved && contrast < MAXIMUM_DOWN_CONTRAST))
    } else {
        is_man && (is_bare || (may_be_shaved && contrast < MAXIMUM_STUBBLE_CONTRAST))
    }
}
