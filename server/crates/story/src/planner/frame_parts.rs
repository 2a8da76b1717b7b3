//! Binds the phrases that a frame takes from more than its own clause.

use crayonberry_prompt::{Clause, Tense};

use super::Planner;
use crate::{bindings::Bindings, storyline::Episode};

const QUESTION_WORDS: [&str; 4] = ["how ", "what ", "where ", "why "];
/// What a creature can be found in.
const CONTAINER_PROPERTIES: [&str; 6] = [
    "body-part",
    "building",
    "portable",
    "thing",
    "toy",
    "vehicle",
];

impl Planner<'_> {
    /// Binds `trouble` ("the bunny could not hop", before "so she makes a pogo stick"), `spot`
    /// ("the birdhouse", for "a squirrel moves in") and `query` ("where the sun goes").
    pub(super) fn bind_frame_parts(&self, episode: &Episode, bindings: &mut Bindings) {
        let index = self.index;
        let Some(clause) = episode
            .get_clause(index)
            .filter(|_| episode.script.is_frame)
        else {
            return;
        };
        let earlier_clauses = (episode.preamble.iter().rev())
            .map(|clause_index| &index.prompt.clauses[*clause_index]);
        if let Some(earlier) = earlier_clauses.clone().next() {
            bindings.bind_phrase("trouble", index.format_statement(earlier));
        }
        let mut mentions = ([clause].into_iter().chain(earlier_clauses))
            .flat_map(|clause| index.list_mentions(clause));
        let is_container = |mention: &usize| {
            let entity = &index.entities[*mention];
            entity.has_property("object") && entity.has_any_property(&CONTAINER_PROPERTIES)
        };
        if let Some(spot_index) = mentions.find(is_container) {
            bindings.bind_phrase("spot", &index.entities[spot_index].reference);
        }
        if let Some(query) = self.find_query(clause) {
            bindings.bind_phrase("query", query);
        }
    }

    fn find_query(&self, clause: &Clause) -> Option<String> {
        let (_, predicate) = self.index.format_parts(clause, Tense::Present);
        let start = (QUESTION_WORDS
            .iter()
            .filter_map(|word| predicate.find(word)))
        .min()?;
        Some(predicate[start..].to_owned())
    }
}
