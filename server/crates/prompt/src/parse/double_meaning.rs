//! Finds objects that an adult would read as innuendo.

use super::discourse::Mention;
use crate::{
    CastKind, CastMember,
    lexicon::LEXICON,
    syntax::{NounPhrase, Part},
};

/// A noun phrase after a verb.
pub struct VerbObject<'a> {
    pub verb: &'a str,
    /// The verb, or the preposition between it and `phrase`.
    pub governor: &'a str,
    pub phrase: &'a NounPhrase,
    /// What `phrase` refers to.
    pub mention: Option<&'a Mention>,
    /// The rest of the clause.
    pub following: &'a [Part],
}

impl VerbObject<'_> {
    /// Whether the words make "did Mia", "took Mia" or "slept with Dad".
    pub fn has_double_meaning(&self, cast: &[CastMember]) -> bool {
        let Self {
            verb,
            governor,
            phrase,
            mention,
            following,
        } = *self;
        let cast_indexes = mention.map(Mention::list_cast_indexes).unwrap_or_default();
        let is_person = (cast_indexes.iter())
            .any(|index| cast[*index].kind == CastKind::Person && cast[*index].name.is_some());
        let is_reflexive = phrase
            .pronoun
            .as_ref()
            .is_some_and(|word| word.ends_with("self"));
        let ends_clause = following
            .iter()
            .all(|part| part.get_phrase().is_some() || part.has_any(&["and", ",", "too", "again"]));
        let has_second_object = following
            .first()
            .is_some_and(|part| part.get_phrase().is_some())
            || following
                .last()
                .and_then(Part::get_phrase)
                .is_some_and(|last| !last.is_animate());
        match (verb, governor) {
            ("do", "do") => !cast_indexes.is_empty() && !has_second_object,
            ("sleep", "with") | ("ride", "ride") => is_person,
            ("play", "with") | ("touch", "touch") if is_reflexive => true,
            // "has a brother called Tom" only introduces him.
            ("have", "have") if phrase.head.is_some() => false,
            _ => {
                is_person
                    && verb == governor
                    && ends_clause
                    && !has_second_object
                    && LEXICON.is_in_set("@double-meaning", verb)
            }
        }
    }
}
