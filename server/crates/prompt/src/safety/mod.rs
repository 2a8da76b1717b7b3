//! The kid-safety check: undo obfuscation, mask innocent phrases, then apply the category rules of
//! `data/safety.toml` and the personal-data patterns.

mod obfuscation;
mod personal_data;

use std::sync::LazyLock;

use crayonberry_types::PromptRejection;
use serde::Deserialize;

use crate::{
    data,
    text::{Pattern, PatternMatch, Token, normalize_text, tokenize},
};

static RULES: LazyLock<SafetyRules> = LazyLock::new(|| data::read_toml("safety.toml"));

/// In tokens: about one sentence.
const MAX_CUE_DISTANCE: usize = 16;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct SafetyRules {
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
    fn find_all(&self, tokens: &[Token]) -> Vec<PatternMatch> {
        let Some((first_cue, other_cues)) = self.all.split_first() else {
            return Vec::new();
        };
        let has_other_cues = |found: &PatternMatch| {
            let is_near = |other: PatternMatch| {
                other.start != found.start && other.start.abs_diff(found.start) <= MAX_CUE_DISTANCE
            };
            other_cues
                .iter()
                .all(|cue| cue.find_all(tokens).any(is_near))
                && !self.unless.iter().any(|pattern| pattern.is_match(tokens))
        };
        first_cue.find_all(tokens).filter(has_other_cues).collect()
    }
}

/// Checks a prompt, a character note or a finished page.
pub fn check_safety(text: &str) -> Result<(), PromptRejection> {
    let text = normalize_text(text);
    let tokens = tokenize(&obfuscation::restore_text(&text));
    if is_unsafe(&mask_innocent_phrases(&tokens)) {
        return Err(PromptRejection::UnsafeContent);
    }
    let has_personal_data = personal_data::contains_contact_details(&text)
        || RULES
            .personal_data
            .iter()
            .any(|pattern| pattern.is_match(&tokens));
    if has_personal_data {
        return Err(PromptRejection::PersonalDetails);
    }
    Ok(())
}

fn find_all_matches(patterns: &[Pattern], tokens: &[Token]) -> Vec<PatternMatch> {
    patterns
        .iter()
        .flat_map(|pattern| pattern.find_all(tokens))
        .collect()
}

fn mask_innocent_phrases(tokens: &[Token]) -> Vec<Token> {
    let mut masked_tokens = tokens.to_vec();
    for span in find_all_matches(&RULES.innocent, tokens) {
        masked_tokens[span].fill(Token::new("thing"));
    }
    masked_tokens
}

fn is_unsafe(tokens: &[Token]) -> bool {
    let has_substring = |token: &Token| {
        RULES
            .substrings
            .iter()
            .any(|substring| token.word.contains(substring))
    };
    let protective_spans = find_all_matches(&RULES.protective, tokens);
    let is_protective = |found: &PatternMatch| {
        protective_spans
            .iter()
            .any(|span| span.contains(&found.start))
    };
    tokens.iter().any(has_substring)
        || RULES.categories.iter().any(|category| {
            let combined = category
                .combinations
                .iter()
                .flat_map(|combination| combination.find_all(tokens));
            combined
                .chain(find_all_matches(&category.patterns, tokens))
                .any(|found| !(category.allows_protective_mention && is_protective(&found)))
        })
}
