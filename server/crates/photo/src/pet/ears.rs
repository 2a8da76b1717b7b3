//! Selects a pair of ears by the head network's maps and by the breed.

use super::appearance::{Build, Ears, Species};
use super::detect::HeadDetection;
use super::maps::channel;
use crate::artwork::Coat;
use crate::raster::label_components;

/// The probability above which a cell belongs to an ear. The network underrates thin parts.
const EAR_PROBABILITY: f32 = 0.3;
/// Added to both ear areas, in output cells, so that the breed decides when neither shows.
const AREA_PRIOR: f32 = 3.0;
/// The weights of the breed's and the classifier's odds of upright ears against the measured odds.
const BREED_WEIGHT: f64 = 0.5;
const CLASSIFIER_WEIGHT: f64 = 1.0;
/// The network takes a ruff for hanging ears, so on a shaggy dog it counts only this much.
const SHAGGY_MEASUREMENT_WEIGHT: f64 = 0.45;
/// The length that each ear part stands for, in face diameters. Shortest first.
const HANGING_PARTS: [(&str, f64); 3] = [
    ("ears.folded", 0.42),
    ("ears.drop", 0.68),
    ("ears.long", 1.0),
];
const UPRIGHT_PARTS: [(&str, f64); 3] = [
    ("ears.short", 0.42),
    ("ears.tall", 0.62),
    ("ears.wide", 0.66),
];
/// An ear outside this range of its breed's length takes another part. Fur and the pose shorten many.
const LENGTH_RATIO_RANGE: (f64, f64) = (0.58, 1.4);
const SIZE_RANGE: (f64, f64) = (0.9, 1.12);

/// What the head network sees of the ears.
#[derive(Debug, Clone, Copy)]
pub struct EarMeasurement {
    /// The natural logarithm of the odds of upright ears against hanging ones.
    pub upright_log_odds: f64,
    /// The larger ear's length in face diameters, when one shows. The other is often hidden.
    pub length: Option<f64>,
}

impl EarMeasurement {
    pub fn new(detection: &HeadDetection) -> Self {
        let [hanging, upright, face] = [channel::HANGING_EAR, channel::UPRIGHT_EAR, channel::FACE]
            .map(|channel| detection.maps.get_probability(channel));
        let is_ear = hanging.zip_map(&upright, |hanging, upright| {
            hanging + upright > EAR_PROBABILITY
        });
        let [hanging_area, upright_area] =
            [hanging, upright].map(|plane| plane.select(&is_ear).iter().sum::<f32>() + AREA_PRIOR);
        let face_area = face.threshold(0.5).measure_area().max(1) as f64;
        let face_diameter = 2.0 * (face_area / std::f64::consts::PI).sqrt();
        let largest = label_components(&is_ear)
            .1
            .into_iter()
            .max_by_key(|ear| ear.area);
        Self {
            upright_log_odds: ((upright_area / hanging_area).ln() * detection.compute_confidence())
                .into(),
            length: (largest.filter(|ear| ear.area as f32 > AREA_PRIOR))
                .map(|ear| ear.bounds.size().max_side() / face_diameter),
        }
    }

    /// `classifier_log_odds` are those of upright ears.
    pub fn select_ears(self, species: Species, build: &Build, classifier_log_odds: f64) -> Ears {
        let breed_log_odds = (build.upright_ear_share / (1.0 - build.upright_ear_share)).ln();
        let measured_weight = if build.coat == Coat::Shaggy {
            SHAGGY_MEASUREMENT_WEIGHT
        } else {
            1.0
        };
        let is_hanging = species == Species::Dog
            && self.upright_log_odds * measured_weight
                + breed_log_odds * BREED_WEIGHT
                + classifier_log_odds * CLASSIFIER_WEIGHT
                < 0.0;
        let (breed_part, parts) = match is_hanging {
            true => (build.hanging_ears, HANGING_PARTS),
            false => (build.upright_ears, UPRIGHT_PARTS),
        };
        let breed_index = parts.iter().position(|&(part, _)| part == breed_part);
        let (part, size) = match breed_index.zip(self.length) {
            Some((index, length)) => {
                let (part, part_length) = parts[match length / parts[index].1 {
                    ratio if ratio > LENGTH_RATIO_RANGE.1 => (index + 1).min(parts.len() - 1),
                    ratio if ratio < LENGTH_RATIO_RANGE.0 => index.saturating_sub(1),
                    _ => index,
                }];
                (part, (length / part_length).sqrt())
            }
            None => (breed_part, 1.0),
        };
        Ears {
            part,
            is_hanging,
            size: size.clamp(SIZE_RANGE.0, SIZE_RANGE.1),
        }
    }
}
