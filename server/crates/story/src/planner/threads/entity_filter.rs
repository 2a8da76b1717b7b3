//! Decides which of a prompt's entities a thread may bring into the book.

use crayonberry_prompt::{Clause, ClauseKind};

use crate::{
    planner::Planner,
    text::{contains_inflected_term, pad_words},
};

impl Planner<'_> {
    /// Tells whether the book may bring in the entity. It may not when the prompt fears, lacks or
    /// denies it, when the rules ignore it, or when the plot's topic tells it in other words.
    pub(super) fn is_entity_allowed(&self, entity_index: usize) -> bool {
        let entity = &self.index.entities[entity_index];
        let is_excluding = |clause: &Clause| {
            !clause.list_subject_indexes().contains(&entity_index)
                && (clause.is_negated
                    || clause.verb.base == "hate"
                    || matches!(
                        clause.kind,
                        ClauseKind::Fear | ClauseKind::Lack | ClauseKind::Background
                    ))
        };
        let is_covered = entity.actor.is_none() && self.is_covered_by_topic(&entity.noun.singular);
        let is_ignored = entity.actor.is_none()
            && (self.content.threads.rules.ignored_words).contains(&entity.noun.singular);
        let denials = (self.content.threads.rules.denial_markers.iter()).flat_map(|marker| {
            entity
                .list_terms()
                .into_iter()
                .map(move |term| format!("{marker} {term}"))
        });
        let is_denied = self.index.has_phrase(&Vec::from_iter(denials));
        !is_covered
            && !is_ignored
            && !is_denied
            && !self.list_clauses_of(entity_index).any(is_excluding)
    }

    pub(super) fn is_covered_by_topic(&self, word: &str) -> bool {
        let topic = self.premise.get_topic(self.content).into_iter();
        let words = pad_words(word);
        (topic.flat_map(|topic| topic.list_words()))
            .any(|term| contains_inflected_term(&words, term))
    }

    /// Returns the index of the first clause that has the entity among its mentions or its words.
    pub(super) fn find_clause_of(&self, entity_index: usize) -> Option<usize> {
        let terms = self.index.entities[entity_index].list_terms();
        self.index.prompt.clauses.iter().position(|clause| {
            (self.index.list_mentions(clause)).any(|mention| mention == entity_index)
                || self.index.has_clause_term(clause, &terms)
        })
    }

    fn list_clauses_of(&self, entity_index: usize) -> impl Iterator<Item = &Clause> {
        (self.index.prompt.clauses.iter()).filter(move |clause| {
            (self.index.list_mentions(clause)).any(|mention| mention == entity_index)
        })
    }
}
