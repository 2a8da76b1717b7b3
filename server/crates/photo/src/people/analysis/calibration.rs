//! Weighs the head and face classifiers against each other, and corrects their priors.
//!
//! Both learned from photos of mostly adults, with rare classes drawn more often. These values suit
//! family photos; `server/training/README.md` says how they were chosen.

use crate::people::models::head_classifier::{Eyewear, Garment, HairTexture, Haircut, Headwear};
use crate::raster::compute_sigmoid;

pub const FEMININE_ADULT: Weights = Weights::new(0.6, 0.35, -0.4);
/// The face alone says little about a child.
pub const FEMININE_CHILD: Weights = Weights::new(0.8, 0.0, -0.7);
pub const UNDER_3: Weights = Weights::new(0.35, 0.65, 0.65);
pub const UNDER_10: Weights = Weights::new(0.45, 0.7, 2.0);
pub const UNDER_20: Weights = Weights::new(0.55, 0.85, 2.25);
pub const OVER_50: Weights = Weights::new(0.65, 1.0, 0.55);
pub const EYEWEAR: Weights = Weights::new(0.55, 0.8, 0.1);
pub const BEARD: Weights = Weights::new(0.5, 0.5, -0.2);
/// A lone mustache is rare, so it needs more evidence.
pub const MUSTACHE: Weights = Weights::new(0.5, 0.5, -1.0);

/// The head classifier is overconfident on everyday photos, so its logits are scaled by this.
pub const LOGIT_SCALE: f64 = 0.86;
pub const HAIRCUT_BIASES: [(Haircut, f64); 10] = [
    (Haircut::Bald, 0.5),
    (Haircut::Short, 1.0),
    (Haircut::Shaggy, 0.6),
    (Haircut::Bob, 0.5),
    (Haircut::Long, 0.6),
    (Haircut::Ponytail, -0.5),
    (Haircut::Bun, -0.9),
    (Haircut::Pigtails, -0.5),
    (Haircut::Braids, -0.8),
    (Haircut::Locs, -1.0),
];
pub const TEXTURE_BIASES: [(HairTexture, f64); 1] = [(HairTexture::Wavy, 0.1)];
pub const HEADWEAR_BIASES: [(Headwear, f64); 7] = [
    (Headwear::None, 0.9),
    (Headwear::Headband, -0.6),
    (Headwear::Cap, -0.2),
    (Headwear::Brimmed, 0.1),
    (Headwear::Helmet, -0.4),
    (Headwear::Headscarf, -0.3),
    (Headwear::Hood, -0.2),
];
pub const EYEWEAR_BIASES: [(Eyewear, f64); 1] = [(Eyewear::Sunglasses, -0.5)];
pub const GARMENT_BIASES: [(Garment, f64); 4] = [
    (Garment::Plain, 0.6),
    (Garment::Suit, -0.7),
    (Garment::Jacket, 0.35),
    (Garment::Sleeveless, -0.45),
];

/// A logistic regression on the two classifiers' log odds of one attribute.
pub struct Weights {
    head: f64,
    face: f64,
    bias: f64,
}

impl Weights {
    const fn new(head: f64, face: f64, bias: f64) -> Self {
        Self { head, face, bias }
    }

    /// Returns the probability of the attribute.
    pub fn combine(&self, head_log_odds: f64, face_log_odds: f64) -> f64 {
        let log_odds = self.head * head_log_odds + self.face * face_log_odds + self.bias;
        compute_sigmoid(log_odds as f32).into()
    }
}
