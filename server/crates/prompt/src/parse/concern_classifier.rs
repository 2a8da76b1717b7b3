//! Recognizes a concern in wording that no pattern has: "she hides from the toothbrush".
//! There is one logistic regression for each concern, over word stems and word sets.

use std::sync::LazyLock;

use strum::VariantArray;

use crate::{
    ConcernKind,
    lexicon::LEXICON,
    regression::{ClassifierFeature, WeightSign, Weights, list_stem_features, normalize_features},
    text::{Token, tokenize},
};

static WEIGHTS: LazyLock<Weights> = LazyLock::new(|| Weights::load("concern-weights.tsv"));

// The value of each kind of feature. A smaller value is regularized more strongly in training.
const STEM_VALUE: f32 = 1.0;
const STEM_PAIR_VALUE: f32 = 0.5;
const SET_VALUE: f32 = 0.7;

/// What a prompt of the training data shares with one that has another word of the set.
const FEATURE_SETS: [&str; 12] = [
    "@address",
    "@animal",
    "@complaint",
    "@creature",
    "@feeling",
    "@food",
    "@person",
    "@place",
    "@relative",
    "@toy",
    "@vehicle",
    "@article",
];

/// The likeliest concern, with its log-odds.
pub fn classify_concern(tokens: &[Token]) -> Option<(ConcernKind, f32)> {
    // Keywords are too little evidence: "test test" is no blood test.
    tokens.iter().find(|token| token.has("@function"))?;
    let features = list_features(tokens);
    let kinds = ConcernKind::VARIANTS.iter();
    kinds
        .map(|kind| {
            (
                *kind,
                WEIGHTS.compute_score(&format!("{kind}\t"), &features),
            )
        })
        .max_by(|(_, first), (_, second)| first.total_cmp(second))
}

/// The classifier's input for a prompt, which the `train` example fits the weights to.
pub fn list_concern_features(text: &str) -> Vec<ClassifierFeature> {
    list_features(&tokenize(text))
}

fn list_features(tokens: &[Token]) -> Vec<ClassifierFeature> {
    let mut features = list_stem_features(tokens.iter().map(get_stem), STEM_VALUE, STEM_PAIR_VALUE);
    let sets = FEATURE_SETS
        .iter()
        .filter(|set| tokens.iter().any(|token| token.has(set)));
    features.extend(sets.map(|set| ClassifierFeature::new(set, SET_VALUE, WeightSign::Any)));
    normalize_features(features, tokens.len())
}

/// Every name and pronoun for the child is one stem, and so are synonyms: "mum" and "mommy".
fn get_stem(token: &Token) -> String {
    let is_name = token.has("@name") || (token.has("@given-name") && token.is_capitalized());
    if is_name || token.has_any(&["he", "she", "him"]) {
        "@child".to_owned()
    } else if token.has_any(&["his", "her", "'s"]) {
        "@owner".to_owned()
    } else if let Some(entry) = LEXICON
        .nouns
        .find(&token.word)
        .filter(|_| !token.has("@verb"))
    {
        entry.noun.lemma.to_lowercase()
    } else {
        LEXICON.find_stem(&token.word)
    }
}
