//! The hand-written rules of `data/safety.toml`.

use std::sync::LazyLock;

use serde::Deserialize;

use crate::{
    data,
    text::{IndexedTokens, Pattern, PatternMatch, Token},
};

pub static RULES: LazyLock<SafetyRules> = LazyLock::new(|| data::read_toml("safety.toml"));

/// In tokens: about one sentence.
const MAX_CUE_DISTANCE: usize = 16;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct SafetyRules {
    /// Refused inside any word.
    substrings: Vec<String>,
    /// Phrases that no rule sees: "killer whale".
    innocent: Vec<Pattern>,
    /// Spans in which the parent rules something out or warns against it.
    protective: Vec<Pattern>,
    personal_data: Vec<Pattern>,
    categories: Vec<Category>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct Category {
    /// A match that starts inside a protective span is accepted: "no guns, please".
    allows_protective_mention: bool,
    /// What a match of a pattern, or of a combination, adds to the classifier's score.
    pattern_score: f32,
    #[serde(default)]
    combination_score: f32,
    patterns: Vec<Pattern>,
    #[serde(default)]
    combinations: Vec<Combination>,
}

/// Cues that are harmless alone and unsafe together, in any order: a hazard and "for fun".
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct Combination {
    all: Vec<Pattern>,
    /// Any of these makes the combination innocent: "accidentally".
    #[serde(default)]
    unless: Vec<Pattern>,
}

impl Combination {
    /// The matches of the first cue that have every other cue nearby.
    fn find_all(&self, text: &IndexedTokens) -> Vec<PatternMatch> {
        let Some((first_cue, other_cues)) = self.all.split_first() else {
            return Vec::new();
        };
        let mut matches = first_cue.find_all(text);
        for cue in other_cues {
            let cue_matches = cue.find_all(text);
            matches.retain(|found| cue_matches.iter().any(|other| is_near(found, other)));
        }
        matches.retain(|_| find_all_matches(&self.unless, text).is_empty());
        matches
    }
}

impl SafetyRules {
    /// Replaces each word of an innocent phrase with a neutral noun.
    pub fn mask_innocent_phrases(&self, tokens: &[Token]) -> Vec<Token> {
        let mut masked_tokens = tokens.to_vec();
        for span in find_all_matches(&self.innocent, &IndexedTokens::new(tokens)) {
            masked_tokens[span].fill(Token::new("thing"));
        }
        masked_tokens
    }

    pub fn has_blocked_substring(&self, token: &Token) -> bool {
        let mut substrings = self.substrings.iter();
        substrings.any(|substring| token.word.contains(substring))
    }

    pub fn has_personal_data(&self, tokens: &[Token]) -> bool {
        !find_all_matches(&self.personal_data, &IndexedTokens::new(tokens)).is_empty()
    }

    pub fn list_protective_spans(&self, text: &IndexedTokens) -> Vec<PatternMatch> {
        find_all_matches(&self.protective, text)
    }

    /// The highest score of a matching pattern plus that of a matching combination, or zero.
    pub fn compute_score(&self, text: &IndexedTokens) -> f32 {
        let protective_spans = self.list_protective_spans(text);
        let (mut pattern_score, mut combination_score) = (0.0, 0.0);
        for category in &self.categories {
            let is_unexcused = |found: PatternMatch| {
                !category.allows_protective_mention
                    || !protective_spans
                        .iter()
                        .any(|span| span.contains(&found.start))
            };
            if find_all_matches(&category.patterns, text)
                .into_iter()
                .any(is_unexcused)
            {
                pattern_score = category.pattern_score.max(pattern_score);
            }
            let combinations = category.combinations.iter();
            if combinations
                .flat_map(|combination| combination.find_all(text))
                .any(is_unexcused)
            {
                combination_score = category.combination_score.max(combination_score);
            }
        }
        pattern_score + combination_score
    }
}

fn find_all_matches(patterns: &[Pattern], text: &IndexedTokens) -> Vec<PatternMatch> {
    patterns
        .iter()
        .flat_map(|pattern| pattern.find_all(text))
        .collect()
}

fn is_near(first: &PatternMatch, second: &PatternMatch) -> bool {
    (1..=MAX_CUE_DISTANCE).contains(&first.start.abs_diff(second.start))
}
