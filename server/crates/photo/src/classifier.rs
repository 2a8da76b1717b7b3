//! Names what a square crop shows. `server/training/classifier_classes.py` defines the classes.

use kurbo::Rect;

use crate::network::Network;
use crate::photo::{Photo, Window};
use crate::raster::compute_sigmoid;

static NETWORK: Network = Network::new(include_bytes!("../models/classifier.onnx"));

const INPUT_SIDE: usize = 192;
/// From this probability of a person, a crop is never drawn as an animal.
const POSSIBLE_PERSON_PROBABILITY: f32 = 0.3;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Kind {
    Cat,
    Dog,
    Plush,
    Person,
    Horse,
    Zebra,
    Elephant,
    Giraffe,
    Sheep,
    Cow,
    Bird,
    Bear,
    Car,
    Truck,
    Bus,
    Train,
    Airplane,
    Boat,
    Motorcycle,
    Bicycle,
    Other,
}

/// What a subject has or lacks. Each trait is meaningful only for the kinds that can have it.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Trait {
    /// On the head of a pet.
    Hat,
    PickupTruck,
    FireEngine,
    DumpTruck,
    DoubleDecker,
    SchoolBus,
    SteamLocomotive,
    PropellerPlane,
    Sailboat,
    Scooter,
    Duck,
    Parrot,
    Heron,
    /// A whole photo shows more than one of its kind.
    Several,
}

/// The logits of each group of classes.
#[derive(Debug, Clone)]
pub struct Classification {
    /// Indexed by `Kind`.
    kinds: Vec<f32>,
    /// Indexed by `Trait`.
    traits: Vec<f32>,
}

impl Classification {
    /// Classifies the smallest square around `bounds`, which are in photo pixels.
    pub fn new(photo: &Photo, bounds: Rect) -> Self {
        let window =
            Window::from_square(bounds.center(), bounds.size().max_side(), 0.0, INPUT_SIDE);
        let mut outputs = NETWORK.run(&photo.sample_padded(&window)).into_iter();
        let [kinds, traits] =
            std::array::from_fn(|_| outputs.next().map_or_else(Vec::new, |output| output.values));
        Self { kinds, traits }
    }

    /// Mixes in `other`, another crop of the same subject, with a `weight` from 0 to 1.
    pub fn blend(&self, other: &Self, weight: f32) -> Self {
        let mix = |own: &[f32], other: &[f32]| -> Vec<f32> {
            let pairs = own.iter().zip(other);
            pairs
                .map(|(own, other)| own + (other - own) * weight)
                .collect()
        };
        Self {
            kinds: mix(&self.kinds, &other.kinds),
            traits: mix(&self.traits, &other.traits),
        }
    }

    /// Returns the probability that the crop shows one of `kinds`.
    pub fn compute_probability(&self, kinds: &[Kind]) -> f32 {
        let probabilities = compute_softmax(&self.kinds);
        kinds.iter().map(|&kind| probabilities[kind as usize]).sum()
    }

    pub fn may_be_person(&self) -> bool {
        self.compute_probability(&[Kind::Person]) > POSSIBLE_PERSON_PROBABILITY
    }

    pub fn get_trait_probability(&self, subject_trait: Trait) -> f32 {
        compute_sigmoid(self.traits[subject_trait as usize])
    }
}

pub fn compute_softmax(logits: &[f32]) -> Vec<f32> {
    let maximum = logits.iter().copied().fold(f32::MIN, f32::max);
    let weights = logits.iter().map(|logit| (logit - maximum).exp());
    let total: f32 = weights.clone().sum();
    weights.map(|weight| weight / total).collect()
}

/// Returns the natural logarithm of the odds of `probability`, limited so that it stays finite.
pub fn compute_log_odds(probability: f32) -> f32 {
    const LIMIT: f32 = 0.005;
    let probability = probability.clamp(LIMIT, 1.0 - LIMIT);
    (probability / (1.0 - probability)).ln()
}

/// Returns the value with the highest score, or `None` when there are no `candidates`.
pub fn select_best<T>(candidates: impl IntoIterator<Item = (T, f32)>) -> Option<T> {
    let best = (candidates.into_iter()).max_by(|left, right| left.1.total_cmp(&right.1));
    best.map(|(value, _)| value)
}
