//! Applies the rules of `data/rewrites.toml`: whatever addresses the app, and not the story, is
//! recorded or removed here, and informal constructions are put in plain form.

use std::sync::LazyLock;

use serde::Deserialize;

use crate::{
    ParsedPrompt, Tone, data,
    text::{Pattern, Token, join_tokens},
};

static RULES: LazyLock<RewriteRules> = LazyLock::new(|| data::read_toml("rewrites.toml"));

/// A pattern, and the words that replace its captured part.
type Rewrite = (Pattern, String);

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct RewriteRules {
    homophones: Vec<Rewrite>,
    franchises: Vec<Rewrite>,
    /// An article of a replacement, where the parent's phrase already has a determiner.
    doubled_article: Pattern,
    /// "end with".
    closing_cues: Vec<Pattern>,
    /// Matched directly after a cue.
    closing_words: Vec<Pattern>,
    tones: Vec<ToneRule>,
    /// Requests that a book cannot honor. They are removed and reported.
    unsupported: Vec<Pattern>,
    /// Greetings, ages and the like. They are removed without a report.
    chatter: Vec<Pattern>,
    constructions: Vec<Rewrite>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ToneRule {
    tone: Tone,
    /// The captured part is removed.
    patterns: Vec<Pattern>,
}

pub fn correct_homophones(tokens: &mut Vec<Token>) {
    for (pattern, replacement) in &RULES.homophones {
        replace_matches(tokens, pattern, replacement);
    }
}

/// Replaces trademarked names with ordinary nouns, and reports the names as unused.
pub fn replace_franchises(tokens: &mut Vec<Token>, parsed: &mut ParsedPrompt) {
    for (pattern, replacement) in &RULES.franchises {
        parsed
            .unused_phrases
            .extend(replace_matches(tokens, pattern, replacement));
    }
    if !parsed.unused_phrases.is_empty() {
        replace_matches(tokens, &RULES.doubled_article, "");
    }
}

pub fn extract_closing_words(tokens: &mut Vec<Token>, parsed: &mut ParsedPrompt) {
    let Some(cue) = RULES
        .closing_cues
        .iter()
        .find_map(|cue| cue.find_from(tokens, 0))
    else {
        return;
    };
    let mut patterns = RULES.closing_words.iter();
    if let Some(span) = patterns.find_map(|pattern| pattern.match_at(tokens, cue.end)) {
        parsed.closing_words = Some(join_tokens(&tokens[span.clone()]));
        tokens.splice(cue.start..span.end, [Token::new(".")]);
    }
}

pub fn extract_directives(tokens: &mut Vec<Token>, parsed: &mut ParsedPrompt) {
    for rule in &RULES.tones {
        for pattern in &rule.patterns {
            if !replace_matches(tokens, pattern, "").is_empty() {
                parsed.tone.get_or_insert(rule.tone);
            }
        }
    }
    if parsed.closing_words.as_ref().is_some_and(|words| {
        ["night", "dream", "sleep", "bed"]
            .iter()
            .any(|word| words.contains(word))
    }) {
        parsed.tone = Some(Tone::Bedtime);
    }
    for pattern in &RULES.unsupported {
        parsed
            .unused_phrases
            .extend(replace_matches(tokens, pattern, ""));
    }
    for pattern in &RULES.chatter {
        replace_matches(tokens, pattern, "");
    }
}

pub fn simplify_constructions(tokens: &mut Vec<Token>) {
    for (pattern, replacement) in &RULES.constructions {
        replace_matches(tokens, pattern, replacement);
    }
}

/// Returns the replaced phrases.
fn replace_matches(tokens: &mut Vec<Token>, pattern: &Pattern, replacement: &str) -> Vec<String> {
    let mut replaced_phrases = Vec::new();
    let mut search_index = 0;
    while let Some(span) = pattern.find_from(tokens, search_index) {
        replaced_phrases.push(join_tokens(&tokens[span.clone()]));
        let new_tokens: Vec<Token> = replacement.split_whitespace().map(Token::new).collect();
        // An empty span consumes no token, so the same match would be found again.
        search_index = span.start + new_tokens.len() + usize::from(span.is_empty());
        tokens.splice(span, new_tokens);
    }
    replaced_phrases
}
