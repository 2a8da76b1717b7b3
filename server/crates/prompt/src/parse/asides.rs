//! Removes what the parent says to the app and not about the story: "bit of a twist at the end".
//!
//! A remark is a sentence, a bracket or the words between commas. It is an aside if it has a cue of
//! `data/asides.toml` and names no character or thing, or if it says nothing about anyone.

use std::sync::LazyLock;

use serde::Deserialize;

use crate::{
    NounClass, ParsedPrompt, data,
    lexicon::LEXICON,
    text::{Pattern, Token, join_tokens},
};

static RULES: LazyLock<AsideRules> = LazyLock::new(|| data::read_toml("asides.toml"));

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct AsideRules {
    story_cues: Vec<Pattern>,
    background_cues: Vec<Pattern>,
    instructions: Vec<Pattern>,
    cues: Vec<Pattern>,
    chatter: Vec<Pattern>,
}

pub fn remove_asides(tokens: &mut Vec<Token>, parsed: &mut ParsedPrompt) {
    for pattern in &RULES.instructions {
        while let Some(span) = pattern.find_from(tokens, 0) {
            let end = span.end + measure_remark(&tokens[span.end..]);
            let instruction: Vec<Token> = tokens.drain(span.start..end).collect();
            parsed.unused_phrases.push(join_tokens(&instruction));
        }
    }
    let mut index = 0;
    while index < tokens.len() {
        let end = index + measure_remark(&tokens[index..]);
        let remark = &tokens[index..end];
        let has_match = |patterns: &[Pattern]| {
            let mut patterns = patterns.iter();
            !names_subject_matter(remark)
                && patterns.any(|pattern| pattern.find_from(remark, 0).is_some())
        };
        let bounds = [tokens[..index].last(), tokens.get(end)];
        let is_sentence = bounds.iter().flatten().all(|mark| mark.word == ".");
        let is_request = has_match(&RULES.cues)
            || (is_sentence && is_comment(remark) && names_subject_matter(tokens));
        if is_request {
            parsed.unused_phrases.push(join_tokens(remark));
        }
        if is_request || has_match(&RULES.chatter) || is_empty_statement(remark) {
            tokens.drain(index..end);
            index += 1;
        } else {
            index = end + 1;
        }
    }
}

/// The index of the sentence that asks for the story, after those about the child's life, or zero.
pub fn find_story_start(tokens: &[Token]) -> usize {
    let is_story_start = |index: &usize| {
        let mut cues = RULES.story_cues.iter();
        let is_suggestion = tokens[*index].has_any(&["maybe", "perhaps", "could"])
            && tokens[index - 1].has_any(&[",", "so"]);
        (tokens[index - 1].word == "." || is_suggestion)
            && cues.any(|cue| cue.match_at(tokens, *index).is_some())
            && (is_suggestion || names_subject_matter(&tokens[..*index]))
            && (!is_suggestion || has_background_cue(&tokens[..*index]))
    };
    let find_second_sentence = || {
        let end = tokens.iter().position(|token| token.word == ".")?;
        (has_background_cue(&tokens[..end]) && names_subject_matter(&tokens[end..]))
            .then_some(end + 1)
    };
    (1..tokens.len())
        .find(is_story_start)
        .or_else(find_second_sentence)
        .unwrap_or(0)
}

fn has_background_cue(tokens: &[Token]) -> bool {
    let mut cues = RULES.background_cues.iter();
    cues.any(|cue| cue.find_from(tokens, 0).is_some())
}

/// The number of tokens before the next full stop, comma or bracket.
pub fn measure_remark(tokens: &[Token]) -> usize {
    tokens
        .iter()
        .take_while(|token| !token.is_boundary())
        .count()
}

/// Whether the remark has a name, or a noun that can be drawn.
pub fn names_subject_matter(remark: &[Token]) -> bool {
    remark.iter().enumerate().any(|(index, token)| {
        let is_name =
            token.has_any(&["@name", "@given-name"]) || (index > 0 && token.has("@capitalized"));
        let is_drawable = LEXICON.nouns.find(&token.word).is_some_and(|entry| {
            (entry.noun.asset_id.is_some()
                || entry.background_id.is_some()
                || entry.noun.class.is_animate())
                && entry.noun.class != NounClass::Abstract
                && !token.has_any(&["@offspring", "@function", "@time-noun"])
        });
        is_name || is_drawable
    })
}

/// A sentence with neither a subject nor a noun of the lexicon: "Prove him wrong", "In that order".
fn is_comment(sentence: &[Token]) -> bool {
    let [first, _, ..] = sentence else {
        return false;
    };
    let has_subject = first.has("@function")
        && !first.has_any(&[
            "@preposition",
            "@auxiliary",
            "not",
            "always",
            "just",
            "please",
        ]);
    let is_narration = sentence
        .iter()
        .any(|token| token.has("@verb") && !token.has("@function") && token.word.ends_with('s'))
        || first.has("about")
        || first.word.ends_with("ing");
    let has_topic = sentence.iter().any(|token| {
        token.has_any(&[
            "@noun", "@unknown", "@color", "@feeling", "he", "she", "they",
        ]) && !token.has_any(&["@generic-noun", "@function-noun", "@incidental-noun"])
    });
    !has_subject && !is_narration && !has_topic && !names_subject_matter(sentence)
}

/// "we do not do him": a pronoun with nothing but grammatical words and light verbs.
fn is_empty_statement(remark: &[Token]) -> bool {
    let is_empty = |token: &Token| {
        token.has_any(&[
            "@function",
            "@vague-adjective",
            "@generic-noun",
            "@opinion-verb",
        ])
    };
    remark.first().is_some_and(|first| first.has("@pronoun"))
        && remark.len() > 2
        && remark.iter().all(is_empty)
}
