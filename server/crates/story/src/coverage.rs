//! Measures how much a book makes of the prompt's nouns.

use crayonberry_types::Book;

use crate::{
    content::{THREAD_ID_PREFIX, Topic},
    prompt_index::PromptIndex,
    text::contains_lowercase_term,
};

// These are subtracted from the scores of `ranking`.
const MISSING_NOUN_PENALTY: i32 = 30;
const SINGLE_MENTION_PENALTY: i32 = 8;
/// For the prompt's first thing, when the story forgets it.
const FORGOTTEN_NOUN_PENALTY: i32 = 30;

/// Returns the penalty for the prompt's characters, things and places that the main story lacks or
/// barely mentions, since a part in it is better than a thread. The plots of `topic` tell some nouns in other words.
pub fn compute_noun_penalty(book: &Book, index: &PromptIndex, topic: Option<&Topic>) -> i32 {
    let covered_terms: Vec<&String> = topic
        .into_iter()
        .flat_map(|topic| topic.list_words().chain(&topic.covers))
        .collect();
    let texts: Vec<String> = (book.pages.iter())
        .filter(|page| !page.passage_id.starts_with(THREAD_ID_PREFIX))
        .map(|page| page.text.to_lowercase())
        .collect();
    let get_penalty = |entity_index: usize| {
        let entity = &index.entities[entity_index];
        if entity.has_any_property(&["abstract", "home"]) || entity.has_any_term(&covered_terms) {
            return 0;
        }
        let terms = entity.list_terms();
        let has_entity =
            |text: &&String| terms.iter().any(|term| contains_lowercase_term(text, term));
        let is_key = index.list_object_indexes().next() == Some(entity_index);
        let is_in_second_half = texts[texts.len() / 2..]
            .iter()
            .any(|text| has_entity(&text));
        let key_penalty = FORGOTTEN_NOUN_PENALTY * i32::from(is_key && !is_in_second_half);
        key_penalty
            + match texts.iter().filter(has_entity).count() {
                0 => MISSING_NOUN_PENALTY,
                1 => SINGLE_MENTION_PENALTY,
                _ => 0,
            }
    };
    index.list_prompt_indexes().map(get_penalty).sum()
}
