//! Age, haircut, headwear and more, from our own classifier of a head and its shoulders.
//!
//! `server/training/head_samples.py` defines the classes, in the order of the lists here.

use kurbo::Affine;

use super::crop::{build_crop_window, compute_mean_logits};
use super::distribution::Distribution;
use super::parts::{PERSON_CLASSES, PartMaps, PartPrediction};
use crate::people::landmarks::FaceLandmarks;
use crate::{Photo, network::Network, photo::Window, raster::Plane};

static CLASSIFIER: Network = Network::new(include_bytes!("../../../models/head_attributes.onnx"));

const INPUT_SIDE: usize = 160;
/// The network averages the part maps over cells of this side.
const PART_CELL_SIDE: usize = 4;
/// The head's crop has the face's crop in its middle, and is this many times as wide.
const CROP_FACTOR: f64 = 7.0 / 3.0;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Gender {
    Masculine,
    Feminine,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum AgeGroup {
    /// Under 3 years.
    Baby,
    /// Under 10.
    Child,
    Teen,
    Adult,
    /// Over 50.
    Senior,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub enum Haircut {
    /// A bare scalp, or a baby's down.
    Bald,
    Buzzed,
    #[default]
    Short,
    /// Loose over the ears, and ending above the jaw.
    Shaggy,
    /// Ending between the jaw and the shoulders.
    Bob,
    Long,
    /// Any hair that is pulled back, with or without a visible tail.
    Ponytail,
    Bun,
    Pigtails,
    /// One plait on each side.
    Braids,
    /// Many thin braids or locs that hang loose.
    Locs,
    /// Smooth and close, without a tail. The network lacks this class, which passes for short or tied hair.
    Sleek,
    /// Between buzzed and short, which the network does not tell apart well.
    Crew,
}

pub const HAIRCUTS: [Haircut; 11] = [
    Haircut::Bald,
    Haircut::Buzzed,
    Haircut::Short,
    Haircut::Shaggy,
    Haircut::Bob,
    Haircut::Long,
    Haircut::Ponytail,
    Haircut::Bun,
    Haircut::Pigtails,
    Haircut::Braids,
    Haircut::Locs,
];

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub enum HairTexture {
    #[default]
    Straight,
    Wavy,
    Curly,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Forehead {
    Free,
    Fringe,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub enum Headwear {
    #[default]
    None,
    /// A band, a bow or a flower in the hair.
    Headband,
    Cap,
    /// A soft hat without a brim.
    Beanie,
    Brimmed,
    Helmet,
    Headscarf,
    Hood,
    /// A dome with a narrow brim. The network lacks this class, which passes for most hats.
    Bucket,
}

pub const HEADWEAR: [Headwear; 8] = [
    Headwear::None,
    Headwear::Headband,
    Headwear::Cap,
    Headwear::Beanie,
    Headwear::Brimmed,
    Headwear::Helmet,
    Headwear::Headscarf,
    Headwear::Hood,
];

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub enum Eyewear {
    #[default]
    None,
    Glasses,
    Sunglasses,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub enum FacialHair {
    #[default]
    None,
    Mustache,
    Beard,
    /// Stubble or a goatee, which the network gives a lower probability of being a beard.
    ShortBeard,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq)]
pub enum Garment {
    /// A T-shirt, a sweater or a dress with sleeves.
    #[default]
    Plain,
    Collar,
    Suit,
    /// A coat, a zipped jacket or a hooded sweatshirt.
    Jacket,
    Sleeveless,
}

#[derive(Debug, Clone)]
pub struct HeadScores {
    pub gender: Distribution<Gender>,
    pub age: Distribution<AgeGroup>,
    pub haircut: Distribution<Haircut>,
    pub texture: Distribution<HairTexture>,
    pub forehead: Distribution<Forehead>,
    pub headwear: Distribution<Headwear>,
    pub eyewear: Distribution<Eyewear>,
    pub facial_hair: Distribution<FacialHair>,
    pub garment: Distribution<Garment>,
}

impl HeadScores {
    /// `logits` has one list for each attribute.
    pub fn from_logits(logits: &[Vec<f32>]) -> Self {
        use AgeGroup::*;
        Self {
            gender: Distribution::from_logits(&logits[0], [Gender::Masculine, Gender::Feminine]),
            age: Distribution::from_logits(&logits[1], [Baby, Child, Teen, Adult, Senior]),
            haircut: Distribution::from_logits(&logits[2], HAIRCUTS),
            texture: Distribution::from_logits(
                &logits[3],
                [HairTexture::Straight, HairTexture::Wavy, HairTexture::Curly],
            ),
            forehead: Distribution::from_logits(&logits[4], [Forehead::Free, Forehead::Fringe]),
            headwear: Distribution::from_logits(&logits[5], HEADWEAR),
            eyewear: Distribution::from_logits(
                &logits[6],
                [Eyewear::None, Eyewear::Glasses, Eyewear::Sunglasses],
            ),
            facial_hair: Distribution::from_logits(
                &logits[7],
                [FacialHair::None, FacialHair::Mustache, FacialHair::Beard],
            ),
            garment: Distribution::from_logits(
                &logits[8],
                [
                    Garment::Plain,
                    Garment::Collar,
                    Garment::Suit,
                    Garment::Jacket,
                    Garment::Sleeveless,
                ],
            ),
        }
    }
}

/// Classifies the head of `face`, which `predictions` cover. With `uses_mirror`, its mirror image counts as well.
pub fn classify_head(
    photo: &Photo,
    face: &FaceLandmarks,
    predictions: &[&PartPrediction],
    uses_mirror: bool,
) -> HeadScores {
    let window = build_crop_window(face, CROP_FACTOR, INPUT_SIDE);
    let logits = compute_mean_logits(window, uses_mirror, |window| {
        CLASSIFIER.run_planes(&build_input(photo, window, predictions))
    });
    HeadScores::from_logits(&logits)
}

/// Returns the colors in `window`, then the probability of each part. All are 0 outside the photo.
fn build_input(photo: &Photo, window: &Window, predictions: &[&PartPrediction]) -> Vec<Plane> {
    let cells = Window {
        to_photo: window.to_photo * Affine::scale(PART_CELL_SIDE as f64),
        width: INPUT_SIDE / PART_CELL_SIDE,
        height: INPUT_SIDE / PART_CELL_SIDE,
    };
    let maps = PartMaps::from_predictions(predictions, &cells);
    let coverage = Plane::from_points(cells.width, cells.height, |cell| {
        f32::from(photo.get_bounds().contains(cells.to_photo * cell))
    });
    let parts = PERSON_CLASSES.map(|class| {
        Plane::from_fn(INPUT_SIDE, INPUT_SIDE, |x, y| {
            let cell = (x / PART_CELL_SIDE, y / PART_CELL_SIDE);
            maps.get(class)[cell] * coverage[cell]
        })
    });
    photo
        .sample_padded(window)
        .channels
        .into_iter()
        .chain(parts)
        .collect()
}
