//! Rewrites statements into the shapes that a plot can use: one event each, with its agent first.

use super::{Part, Predicate, Statement, Tag, Word};
use crate::{ClauseLink, lexicon::VerbForm};

pub fn simplify_statement(mut statement: Statement) -> Statement {
    statement.predicates = statement
        .predicates
        .into_iter()
        .flat_map(split_purpose)
        .collect();
    statement
}

/// "flies to the moon to find cheese" becomes "flies to the moon because wants to find cheese".
fn split_purpose(mut predicate: Predicate) -> Vec<Predicate> {
    let Some(purpose_index) = find_purpose(&predicate.parts) else {
        return vec![predicate];
    };
    let mut parts = vec![Part::Word(Word::new_implied("wants"))];
    parts.extend(predicate.parts.drain(purpose_index..));
    let purpose = Predicate {
        link: Some(ClauseLink::Because),
        parts,
        is_doubtful: predicate.is_doubtful,
    };
    vec![predicate, purpose]
}

/// The index of the "to" that follows a journey or a thing made, and has an object of its own.
fn find_purpose(parts: &[Part]) -> Option<usize> {
    let (verb, rest) = parts.split_first()?;
    let second_verb_index = rest.iter().position(Part::is_verb)? + 1;
    let (main_parts, purpose_parts) = parts.split_at(second_verb_index - 1);
    let has_phrase = |parts: &[Part]| parts.iter().any(|part| part.get_phrase().is_some());
    let marker = purpose_parts[0].get_word()?;
    let is_infinitive = marker.token.word == "to"
        && marker.tag == Tag::Literal
        && purpose_parts[1].get_word()?.has_verb_form(VerbForm::Base);
    let is_purposeful = verb.is_verb() && verb.has_any(&["@purposeful"]);
    // In "flies Mia to see the whales", the purpose is the passenger's.
    let has_passenger = verb.has_any(&[
        "fly", "drive", "row", "sail", "walk", "train", "take", "make",
    ]) && rest[0]
        .get_phrase()
        .is_some_and(|phrase| phrase.is_animate());
    let has_other_agent = has_passenger
        || main_parts
            .iter()
            .any(|part| part.has_any(&["for", "not", "never"]));
    (is_infinitive
        && is_purposeful
        && !has_other_agent
        && has_phrase(main_parts)
        && has_phrase(purpose_parts))
    .then_some(main_parts.len())
}
