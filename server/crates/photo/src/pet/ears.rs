//! Selects a pet's ears.

use super::appearance::{Build, Ears, Species};
use super::detect::HeadDetection;
use super::maps::channel;
use crate::classifier::{compute_log_odds, select_best};

/// The probability above which a cell belongs to an ear. The network underrates thin parts.
const EAR_PROBABILITY: f32 = 0.3;
/// Added to both ear areas, in output cells, so that a faint ear counts little.
const AREA_PRIOR: f32 = 3.0;
/// The weight of the head network's log odds of upright ears against the trait network's.
const MEASUREMENT_WEIGHT: f32 = 0.4;
/// The hanging classes of the trait network, in its order. A breed's part may add a suffix.
const HANGING_PARTS: [&str; 3] = ["ears.folded", "ears.drop", "ears.long"];

/// Returns the head network's log odds of upright ears against hanging ones.
pub fn measure_upright_log_odds(head: &HeadDetection) -> f32 {
    let [hanging, upright] = [channel::HANGING_EAR, channel::UPRIGHT_EAR]
        .map(|channel| head.maps.get_probability(channel));
    let is_ear = hanging.zip_map(&upright, |hanging, upright| {
        hanging + upright > EAR_PROBABILITY
    });
    let [hanging_area, upright_area] =
        [hanging, upright].map(|plane| plane.select(&is_ear).iter().sum::<f32>() + AREA_PRIOR);
    (upright_area / hanging_area).ln() * head.compute_confidence()
}

/// `probabilities` are the trait network's, and `measured_log_odds` those of upright ears.
pub fn select_ears(
    species: Species,
    build: &Build,
    probabilities: [f32; 4],
    measured_log_odds: f32,
) -> Ears {
    let [upright, hanging @ ..] = probabilities;
    let is_hanging = species == Species::Dog
        && compute_log_odds(upright) + measured_log_odds * MEASUREMENT_WEIGHT < 0.0;
    let hanging_part = select_best(HANGING_PARTS.into_iter().zip(hanging)).unwrap_or_default();
    let part = match (is_hanging, build.hanging_ears.starts_with(hanging_part)) {
        (false, _) => build.upright_ears,
        (true, true) => build.hanging_ears,
        (true, false) => hanging_part,
    };
    Ears { part, is_hanging }
}
