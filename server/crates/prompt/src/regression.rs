//! The features and weights of a logistic regression, which the `train` example fits.

use std::collections::HashMap;

use crate::data;

/// A larger value is regularized less in training.
const BIAS_VALUE: f32 = 3.0;
/// In tokens: the features of a longer text are scaled down, so that length is no evidence.
const TYPICAL_LENGTH: f32 = 12.0;

pub struct ClassifierFeature {
    /// "toxic", "ingestion+toxic", "word:bleach", "words:for fun".
    pub name: String,
    pub value: f32,
    pub sign: WeightSign,
}

impl ClassifierFeature {
    pub(crate) fn new(name: &str, value: f32, sign: WeightSign) -> Self {
        Self {
            name: name.to_owned(),
            value,
            sign,
        }
    }
}

/// The constraint on a feature's weight, which keeps a cue from taking the opposite meaning.
#[derive(Clone, Copy)]
pub enum WeightSign {
    Positive,
    Negative,
    Any,
}

/// By feature name. In a file with several classes, each name starts with its class.
pub struct Weights(HashMap<String, f32>);

impl Weights {
    pub fn load(path: &str) -> Self {
        let parse_line = |line: &str| {
            let (name, weight) = line.rsplit_once('\t')?;
            Some((name.to_owned(), weight.parse().ok()?))
        };
        let text = data::read_text(path);
        let weights = text.lines().map(|line| {
            parse_line(line).unwrap_or_else(|| panic!("line `{line}` of {path} is invalid"))
        });
        Self(weights.collect())
    }

    /// The log-odds of the class whose names start with `prefix`.
    pub fn compute_score(&self, prefix: &str, features: &[ClassifierFeature]) -> f32 {
        let compute_term = |feature: &ClassifierFeature| {
            Some(self.0.get(&format!("{prefix}{}", feature.name))? * feature.value)
        };
        features.iter().filter_map(compute_term).sum()
    }
}

/// One feature for each stem, and one for each pair of neighboring stems.
pub fn list_stem_features(
    stems: impl Iterator<Item = String>,
    stem_value: f32,
    pair_value: f32,
) -> Vec<ClassifierFeature> {
    let stems: Vec<String> = stems.collect();
    let words = stems
        .iter()
        .map(|stem| (format!("word:{stem}"), stem_value));
    let pairs = stems
        .windows(2)
        .map(|pair| (format!("words:{}", pair.join(" ")), pair_value));
    words
        .chain(pairs)
        .map(|(name, value)| ClassifierFeature::new(&name, value, WeightSign::Any))
        .collect()
}

/// Scales the features to the length of the text, adds the bias, and keeps each name once.
pub fn normalize_features(
    mut features: Vec<ClassifierFeature>,
    token_count: usize,
) -> Vec<ClassifierFeature> {
    let scale = (token_count as f32 / TYPICAL_LENGTH)
        .max(1.0)
        .sqrt()
        .recip();
    for feature in &mut features {
        feature.value *= scale;
    }
    features.push(ClassifierFeature::new("bias", BIAS_VALUE, WeightSign::Any));
    features.sort_by(|first, second| first.name.cmp(&second.name));
    features.dedup_by(|first, second| first.name == second.name);
    features
}
