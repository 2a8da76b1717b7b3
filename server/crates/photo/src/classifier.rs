//! Names what a square crop shows. `server/training/classifier_samples.py` defines the classes.

use kurbo::Rect;

use crate::network::Network;
use crate::photo::{Photo, Window};

static NETWORK: Network = Network::new(include_bytes!("../models/classifier.onnx"));

const INPUT_SIDE: usize = 160;
/// From this probability of a person, a crop is never drawn as an animal.
const POSSIBLE_PERSON_PROBABILITY: f32 = 0.15;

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
    Car,
    Truck,
    Bus,
    Train,
    Airplane,
    Boat,
    Motorcycle,
}

/// The logits of each group of classes. All but the kinds are meaningful only for a cat or a dog.
#[derive(Debug, Clone)]
pub struct Classification {
    /// Indexed by `Kind`, and followed by one class for anything else.
    kinds: Vec<f32>,
    breeds: Vec<f32>,
    postures: Vec<f32>,
    patterns: Vec<f32>,
}

impl Classification {
    /// Classifies the smallest square around `bounds`, which are in photo pixels.
    pub fn new(photo: &Photo, bounds: Rect) -> Self {
        let window =
            Window::from_square(bounds.center(), bounds.size().max_side(), 0.0, INPUT_SIDE);
        let mut outputs = NETWORK.run(&photo.sample_padded(&window)).into_iter();
        let [kinds, breeds, postures, patterns] =
            std::array::from_fn(|_| outputs.next().map_or_else(Vec::new, |output| output.values));
        Self {
            kinds,
            breeds,
            postures,
            patterns,
        }
    }

    /// Averages the kinds and breeds with those of `other`, a second crop of the same subject.
    pub fn combine(&self, other: &Self) -> Self {
        let average = |own: &[f32], other: &[f32]| -> Vec<f32> {
            let pairs = own.iter().zip(other);
            pairs.map(|(own, &other)| own.midpoint(other)).collect()
        };
        Self {
            kinds: average(&self.kinds, &other.kinds),
            breeds: average(&self.breeds, &other.breeds),
            ..self.clone()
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

    /// Returns the probability of each row of `artwork/breeds.txt`.
    pub fn list_breed_probabilities(&self) -> Vec<f32> {
        compute_softmax(&self.breeds)
    }

    /// Returns the probabilities of a portrait, and of a sitting, a standing and a lying pet.
    pub fn list_posture_probabilities(&self) -> [f32; 4] {
        compute_softmax(&self.postures)
            .try_into()
            .unwrap_or_default()
    }

    /// Returns the probabilities of a plain coat, tabby stripes, a white bib, patches and spots.
    pub fn list_pattern_probabilities(&self) -> [f32; 5] {
        compute_softmax(&self.patterns)
            .try_into()
            .unwrap_or_default()
    }
}

fn compute_softmax(logits: &[f32]) -> Vec<f32> {
    let maximum = logits.iter().copied().fold(f32::MIN, f32::max);
    let weights = logits.iter().map(|logit| (logit - maximum).exp());
    let total: f32 = weights.clone().sum();
    weights.map(|weight| weight / total).collect()
}

/// Returns the value with the highest score, or `None` when there are no `candidates`.
pub fn select_best<T>(candidates: impl IntoIterator<Item = (T, f32)>) -> Option<T> {
    let best = (candidates.into_iter()).max_by(|left, right| left.1.total_cmp(&right.1));
    best.map(|(value, _)| value)
}
