//! Names the breed, posture and visible traits of a pet. `server/training/trait_labels.py` defines
//! the classes.

use kurbo::Rect;

use super::appearance::Species;
use super::breeds::list_breeds;
use crate::classifier::{compute_log_odds, compute_softmax};
use crate::network::Network;
use crate::photo::{Photo, Window};
use crate::raster::compute_sigmoid;

static NETWORK: Network = Network::new(include_bytes!("../../models/pet_traits.onnx"));

const INPUT_SIDE: usize = 160;
/// The weight of the head's crop against the body's, for what both show.
const HEAD_WEIGHT: f32 = 0.5;

/// What a pet has or lacks, in the order of the network's last output.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Trait {
    OpenMouth,
    ClosedEyes,
    Profile,
    Collar,
    Blaze,
    /// A dog's dark muzzle, or the dark face of a colorpoint cat.
    Mask,
    TanPoints,
    EyePatch,
    Tabby,
    Tortoiseshell,
    Spots,
    Patches,
    Bib,
    Young,
}

const TRAIT_COUNT: usize = Trait::Young as usize + 1;
/// A crop of the head does not show these.
const BODY_TRAITS: [Trait; 3] = [Trait::Spots, Trait::Patches, Trait::Bib];

/// The probabilities of each group of classes.
#[derive(Debug, Default, Clone)]
pub struct PetTraits {
    /// For each row of `artwork/breeds.txt`.
    pub breeds: Vec<f32>,
    /// Of a portrait, and of a sitting, standing, lying, resting and running pet.
    pub postures: [f32; 6],
    /// Of a smooth, thick, fluffy, shaggy and curly coat.
    pub coats: [f32; 5],
    /// Of a dog's upright, folded, drop and long ears.
    pub ears: [f32; 4],
    /// Indexed by `Trait`.
    pub traits: [f32; TRAIT_COUNT],
}

/// The logits of the network's five outputs.
type Logits = [Vec<f32>; 5];

impl PetTraits {
    /// Classifies the squares around `body_bounds` and `head_bounds`, which are in photo pixels.
    pub fn new(photo: &Photo, body_bounds: Rect, head_bounds: Option<Rect>) -> Self {
        let body = classify_crop(photo, body_bounds);
        let [breeds, _, coats, ears, mut traits] = head_bounds.map_or_else(
            || body.clone(),
            |bounds| mix_logits(&body, &classify_crop(photo, bounds), HEAD_WEIGHT),
        );
        let [_, postures, _, _, body_traits] = body;
        for name in BODY_TRAITS {
            traits[name as usize] = body_traits[name as usize];
        }
        Self {
            breeds: compute_softmax(&breeds),
            postures: compute_softmax(&postures).try_into().unwrap_or_default(),
            coats: compute_softmax(&coats).try_into().unwrap_or_default(),
            ears: compute_softmax(&ears).try_into().unwrap_or_default(),
            traits: std::array::from_fn(|index| compute_sigmoid(traits[index])),
        }
    }

    pub fn get_probability(&self, name: Trait) -> f32 {
        self.traits[name as usize]
    }

    /// Returns the log odds of a cat against a dog.
    pub fn compute_cat_log_odds(&self) -> f32 {
        let cats = (list_breeds().iter().zip(&self.breeds))
            .filter(|(breed, _)| breed.species == Species::Cat);
        compute_log_odds(cats.map(|(_, probability)| probability).sum())
    }
}

/// Returns the mean logits of the square around `bounds` and of its mirror image.
fn classify_crop(photo: &Photo, bounds: Rect) -> Logits {
    let window = Window::from_square(bounds.center(), bounds.size().max_side(), 0.0, INPUT_SIDE);
    let [original, mirrored] = [window, window.mirror()].map(|window| {
        let mut outputs = NETWORK.run(&photo.sample_padded(&window)).into_iter();
        std::array::from_fn(|_| outputs.next().map_or_else(Vec::new, |output| output.values))
    });
    mix_logits(&original, &mirrored, 0.5)
}

fn mix_logits(first: &Logits, second: &Logits, second_weight: f32) -> Logits {
    std::array::from_fn(|index| {
        let pairs = first[index].iter().zip(&second[index]);
        pairs
            .map(|(first, second)| first + (second - first) * second_weight)
            .collect()
    })
}
