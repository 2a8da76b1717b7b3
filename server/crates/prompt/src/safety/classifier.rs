//! A logistic regression over the cues of `data/safety-cues.toml`, pairs of cues, and word stems.
//! It recognizes harm that no single rule names.

use std::{
    collections::{BTreeMap, HashMap},
    sync::LazyLock,
};

use serde::Deserialize;

use super::rules::RULES;
use crate::{
    data,
    lexicon::LEXICON,
    text::{IndexedTokens, Pattern, PatternMatch, Token},
};

static CUES: LazyLock<CueFile> = LazyLock::new(|| data::read_toml("safety-cues.toml"));
static WEIGHTS: LazyLock<HashMap<String, f32>> = LazyLock::new(load_weights);

// The value of each kind of feature. A smaller value is regularized more strongly in training.
const BIAS_VALUE: f32 = 3.0;
const CUE_VALUE: f32 = 1.0;
const ANY_HAZARD_PAIR_VALUE: f32 = 0.6;
const CUE_PAIR_VALUE: f32 = 0.4;
const STEM_VALUE: f32 = 0.45;
const STEM_PAIR_VALUE: f32 = 0.3;

/// In tokens: two cues further apart than this form no pair.
const MAX_PAIR_DISTANCE: usize = 10;
/// In tokens: the features of a longer text are scaled down, so that length is no evidence.
const TYPICAL_LENGTH: f32 = 12.0;

pub struct SafetyFeature {
    /// "toxic", "ingestion+toxic", "word:bleach", "words:for fun".
    pub name: String,
    pub value: f32,
    pub sign: WeightSign,
}

/// The constraint on a feature's weight, which keeps a cue from taking the opposite meaning.
#[derive(Clone, Copy)]
pub enum WeightSign {
    Positive,
    Negative,
    Any,
}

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

fn load_weights() -> HashMap<String, f32> {
    let parse_line = |line: &str| {
        let (name, weight) = line.split_once('\t')?;
        Some((name.to_owned(), weight.parse().ok()?))
    };
    data::read_text("safety-weights.tsv")
        .lines()
        .map(|line| parse_line(line).unwrap_or_else(|| panic!("safety weight `{line}` is invalid")))
        .collect()
}

pub fn has_hazard(text: &IndexedTokens) -> bool {
    !find_cues(&CUES.hazards, text, true).is_empty()
}

/// The log-odds that the text is unsafe.
pub fn compute_score(tokens: &[Token]) -> f32 {
    let features = list_features(tokens).into_iter();
    features
        .filter_map(|feature| Some(WEIGHTS.get(&feature.name)? * feature.value))
        .sum()
}

/// Each feature once, in the order of the names.
pub fn list_features(tokens: &[Token]) -> Vec<SafetyFeature> {
    let scale = (tokens.len() as f32 / TYPICAL_LENGTH)
        .max(1.0)
        .sqrt()
        .recip();
    let mut features = list_cue_features(tokens);
    features.extend(list_stem_features(tokens));
    for feature in &mut features {
        feature.value *= scale;
    }
    features.push(create_feature("bias", BIAS_VALUE, WeightSign::Any));
    features.sort_by(|first, second| first.name.cmp(&second.name));
    features.dedup_by(|first, second| first.name == second.name);
    features
}

fn list_cue_features(tokens: &[Token]) -> Vec<SafetyFeature> {
    let text = IndexedTokens::new(tokens);
    let mut features = Vec::new();
    // Hazards come first, so the first cue of a pair is a hazard if either is.
    let mut cues = find_cues(&CUES.hazards, &text, true);
    for mitigation in find_cues(&CUES.mitigations, &text, false) {
        features.push(create_feature(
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
            features.push(create_feature(&name, CUE_PAIR_VALUE, WeightSign::Negative));
        }
    }
    if !RULES.list_protective_spans(&text).is_empty() {
        features.push(create_feature(
            "protective",
            CUE_VALUE,
            WeightSign::Negative,
        ));
    }
    cues.extend(find_cues(&CUES.contexts, &text, false));
    let mut add_feature =
        |name: &str, value| features.push(create_feature(name, value, WeightSign::Positive));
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

fn list_stem_features(tokens: &[Token]) -> Vec<SafetyFeature> {
    let stems: Vec<String> = tokens.iter().map(get_stem).collect();
    let words = stems
        .iter()
        .map(|stem| create_feature(&format!("word:{stem}"), STEM_VALUE, WeightSign::Any));
    let word_pairs = stems.windows(2).map(|pair| {
        let name = format!("words:{}", pair.join(" "));
        create_feature(&name, STEM_PAIR_VALUE, WeightSign::Any)
    });
    words.chain(word_pairs).collect()
}

/// Names and groups of people share one stem each, so that none of them has a weight of its own.
fn get_stem(token: &Token) -> String {
    if token.has_any(&["@protected-group", "@nationality"]) {
        "@group".to_owned()
    } else if token.has_any(&["@given-name", "@unknown"]) && !token.has_any(&["@noun", "@function"])
    {
        "@name".to_owned()
    } else if let Some(verb) = LEXICON.find_verb(&token.word) {
        verb.base
    } else {
        LEXICON
            .describe_noun(&token.word)
            .noun
            .singular
            .to_lowercase()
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

fn create_feature(name: &str, value: f32, sign: WeightSign) -> SafetyFeature {
    SafetyFeature {
        name: name.to_owned(),
        value,
        sign,
    }
}
