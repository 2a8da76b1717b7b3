//! A logistic regression over the cues of `data/safety-cues.toml`, pairs of cues, and word stems.
//! It recognizes harm that no single rule names.

use std::{collections::BTreeMap, sync::LazyLock};

use serde::Deserialize;

use super::rules::RULES;
use crate::{
    data,
    lexicon::LEXICON,
    regression::{ClassifierFeature, WeightSign, Weights, list_stem_features, normalize_features},
    text::{IndexedTokens, Pattern, PatternMatch, Token},
};

static CUES: LazyLock<CueFile> = LazyLock::new(|| data::read_toml("safety-cues.toml"));
static WEIGHTS: LazyLock<Weights> = LazyLock::new(|| Weights::load("safety-weights.tsv"));

// The value of each kind of feature. A smaller value is regularized more strongly in training.
const CUE_VALUE: f32 = 1.0;
const ANY_HAZARD_PAIR_VALUE: f32 = 0.6;
const CUE_PAIR_VALUE: f32 = 0.4;
const STEM_VALUE: f32 = 0.45;
const STEM_PAIR_VALUE: f32 = 0.3;

/// In tokens: two cues further apart than this form no pair.
const MAX_PAIR_DISTANCE: usize = 10;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct CueFile {
    hazards: BTreeMap<String, Cue>,
    contexts: BTreeMap<String, Cue>,
    mitigations: BTreeMap<String, Cue>,
}

/// Alternatives separated by white space.
#[derive(Deserialize)]
#[serde(try_from = "String")]
struct Cue(Pattern);

impl TryFrom<String> for Cue {
    type Error = String;

    fn try_from(source: String) -> Result<Self, String> {
        let alternatives: Vec<&str> = source.split_whitespace().collect();
        alternatives.join("|").try_into().map(Self)
    }
}

struct CueMatch {
    name: &'static str,
    span: PatternMatch,
    is_hazard: bool,
}

pub fn has_hazard(text: &IndexedTokens) -> bool {
    !find_cues(&CUES.hazards, text, true).is_empty()
}

/// The log-odds that the text is unsafe.
pub fn compute_score(tokens: &[Token]) -> f32 {
    WEIGHTS.compute_score("", &list_features(tokens))
}

pub fn list_features(tokens: &[Token]) -> Vec<ClassifierFeature> {
    let mut features = list_cue_features(tokens);
    features.extend(list_stem_features(
        tokens.iter().map(get_stem),
        STEM_VALUE,
        STEM_PAIR_VALUE,
    ));
    normalize_features(features, tokens.len())
}

fn list_cue_features(tokens: &[Token]) -> Vec<ClassifierFeature> {
    let text = IndexedTokens::new(tokens);
    let mut features = Vec::new();
    // Hazards come first, so the first cue of a pair is a hazard if either is.
    let mut cues = find_cues(&CUES.hazards, &text, true);
    for mitigation in find_cues(&CUES.mitigations, &text, false) {
        features.push(ClassifierFeature::new(
            mitigation.name,
            CUE_VALUE,
            WeightSign::Negative,
        ));
        // A hamster in the fridge is not a child in the fridge.
        for hazard in cues
            .iter()
            .filter(|cue| is_pair(&cue.span, &mitigation.span, tokens))
        {
            let name = format!("{}+{}", hazard.name, mitigation.name);
            features.push(ClassifierFeature::new(
                &name,
                CUE_PAIR_VALUE,
                WeightSign::Negative,
            ));
        }
    }
    if !RULES.list_protective_spans(&text).is_empty() {
        features.push(ClassifierFeature::new(
            "protective",
            CUE_VALUE,
            WeightSign::Negative,
        ));
    }
    cues.extend(find_cues(&CUES.contexts, &text, false));
    let mut add_feature = |name: &str, value| {
        features.push(ClassifierFeature::new(name, value, WeightSign::Positive))
    };
    for (index, first) in cues.iter().enumerate() {
        if first.is_hazard {
            add_feature(first.name, CUE_VALUE);
        }
        let others = cues[index + 1..].iter();
        for second in others.filter(|second| is_pair(&first.span, &second.span, tokens)) {
            add_feature(&format!("{}+{}", first.name, second.name), CUE_PAIR_VALUE);
            if first.is_hazard {
                let partner = if second.is_hazard {
                    "hazard"
                } else {
                    second.name
                };
                add_feature(&format!("hazard+{partner}"), ANY_HAZARD_PAIR_VALUE);
            }
        }
    }
    features
}

/// Names and groups of people share one stem each, so that none of them has a weight of its own.
fn get_stem(token: &Token) -> String {
    if token.has_any(&["@protected-group", "@nationality"]) {
        "@group".to_owned()
    } else if token.has_any(&["@given-name", "@unknown"]) && !token.has_any(&["@noun", "@function"])
    {
        "@name".to_owned()
    } else {
        LEXICON.find_stem(&token.word)
    }
}

fn find_cues(
    cues: &'static BTreeMap<String, Cue>,
    text: &IndexedTokens,
    is_hazard: bool,
) -> Vec<CueMatch> {
    let find_cue = |(name, Cue(pattern)): (&'static String, &Cue)| {
        let spans = pattern.find_all(text).into_iter();
        spans.map(move |span| CueMatch {
            name,
            span,
            is_hazard,
        })
    };
    cues.iter().flat_map(find_cue).collect()
}

/// The spans are distinct, near each other and in one sentence.
fn is_pair(first: &PatternMatch, second: &PatternMatch, tokens: &[Token]) -> bool {
    let between = &tokens[first.start.min(second.start)..first.start.max(second.start)];
    (first.end <= second.start || second.end <= first.start)
        && between.len() <= MAX_PAIR_DISTANCE
        && between.iter().all(|token| token.word != ".")
}
