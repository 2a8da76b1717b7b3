//! The kid-safety check: undo obfuscation, mask innocent phrases, then apply the category rules of
//! `data/safety.toml` and the personal-data patterns.

mod obfuscation;
mod personal_data;

use std::sync::LazyLock;

use crayonberry_types::PromptRejection;
use serde::Deserialize;

use crate::{
    data,
    text::{IndexedTokens, Pattern, PatternMatch, Token, normalize_text, tokenize},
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

/// Checks a prompt, a character note or a finished book.
pub fn check_safety(text: &str) -> Result<(), PromptRejection> {
    let text = normalize_text(text);
    let tokens = tokenize(&obfuscation::restore_text(&text));
    let indexed_tokens = IndexedTokens::new(&tokens);
    let mut masked_tokens = tokens.clone();
    for span in find_all_matches(&RULES.innocent, &indexed_tokens) {
        masked_tokens[span].fill(Token::new("thing"));
    }
    if obfuscation::contains_censored_word(&text) || is_unsafe(&masked_tokens) {
        return Err(PromptRejection::UnsafeContent);
    }
    let has_personal_data = personal_data::contains_contact_details(&text)
        || !find_all_matches(&RULES.personal_data, &indexed_tokens).is_empty();
    if has_personal_data {
        return Err(PromptRejection::PersonalDetails);
    }
    Ok(())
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

fn is_unsafe(tokens: &[Token]) -> bool {
    let text = IndexedTokens::new(tokens);
    let has_substring = |token: &Token| {
        RULES
            .substrings
            .iter()
            .any(|substring| token.word.contains(substring))
    };
    let is_protective = |found: &PatternMatch| {
        find_all_matches(&RULES.protective, &text)
            .iter()
            .any(|span| span.contains(&found.start))
    };
    tokens.iter().any(has_substring)
        || RULES.categories.iter().any(|category| {
            let combined = category
                .combinations
                .iter()
                .flat_map(|combination| combination.find_all(&text));
            combined
                .chain(find_all_matches(&category.patterns, &text))
                .any(|found| !(category.allows_protective_mention && is_protective(&found)))
        })
}
