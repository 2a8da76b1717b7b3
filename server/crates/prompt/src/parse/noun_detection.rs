//! Recognizes nouns of several words, and classifies nouns outside the lexicon.

use crayonberry_types::StoryInput;

use super::tagger::Word;
use crate::{
    NounClass,
    lexicon::{LEXICON, NounEntry, NounOrigin},
    text::{Token, capitalize_word},
};

const MAX_NOUN_WORD_COUNT: usize = 4;

pub fn join_compound_nouns(tokens: &[Token]) -> Vec<Token> {
    let mut joined_tokens = Vec::new();
    let mut index = 0;
    while index < tokens.len() {
        let compound = (2..=MAX_NOUN_WORD_COUNT).rev().find_map(|length| {
            let span = tokens.get(index..index + length)?;
            let words: Vec<&str> = span.iter().map(|token| token.word.as_str()).collect();
            let head = LEXICON.nouns.find(&words.join(" "))?.noun.get_head();
            // "sand castle" is a sandcastle, but "a dragon flies" has no dragonflies.
            let is_respelling = !head.contains([' ', '-']);
            let is_clause = span.iter().any(|token| token.has_any(&["@function", "'s"]))
                || (span[length - 1].has("@verb")
                    && span[0].has("@animate")
                    && !span[length - 1].has("fish"));
            let is_joinable = span
                .iter()
                .all(|token| token.has_any(&["@word", "'s"]) && !token.has("@name"));
            (is_joinable && !(is_respelling && is_clause)).then(|| (Token::new(head), length))
        });
        let (token, length) = compound.unwrap_or_else(|| (tokens[index].clone(), 1));
        joined_tokens.push(token);
        index += length;
    }
    joined_tokens
}

/// Classifies a noun outside the lexicon by the parent's answer, or else by its position.
pub fn refine_unknown_noun(
    entry: &mut NounEntry,
    token: &Token,
    previous: Option<&Word>,
    input: &StoryInput,
) {
    let mut definitions = input.word_definitions.iter();
    let definition =
        definitions.find(|definition| definition.word.eq_ignore_ascii_case(&entry.noun.singular));
    let follows_locative =
        previous.is_some_and(|word| word.token.has_any(&["in", "at", "to", "on", "planet"]));
    if let Some(definition) = definition.filter(|_| entry.origin != NounOrigin::Curated) {
        entry.define_as(definition.category);
    } else if entry.origin == NounOrigin::Unknown && follows_locative {
        entry.noun.class = NounClass::Place;
    }
    if entry.origin != NounOrigin::Curated
        && follows_locative
        && (token.is_capitalized() || token.has("@unknown"))
    {
        *entry = NounEntry {
            background_id: entry.background_id.take(),
            ..NounEntry::new(
                &capitalize_word(&token.word),
                NounClass::Place,
                NounOrigin::Inferred,
            )
        };
        entry.noun.is_proper = true;
    }
}
