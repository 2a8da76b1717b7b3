//! Finds the entities that are a clause's subject and object.

use crayonberry_prompt::{Clause, ClauseKind, Tense};

use super::PromptIndex;
use crate::text::{contains_term, list_words};

const DITRANSITIVE_MAKING_VERBS: [&str; 7] =
    ["bake", "build", "cook", "draw", "knit", "make", "sew"];

pub const PREPOSITIONS: [&str; 9] = [
    "with", "in", "on", "at", "to", "from", "into", "under", "for",
];

/// These also follow a verb whose direct object they take: "climbs up a tree".
const PATH_PREPOSITIONS: [&str; 19] = [
    "about", "across", "after", "against", "along", "around", "as", "behind", "by", "down",
    "inside", "like", "of", "off", "onto", "over", "past", "through", "up",
];
const DETERMINERS: [&str; 10] = [
    "a", "an", "the", "some", "all", "his", "her", "its", "their", "every",
];

impl PromptIndex<'_> {
    /// Returns the entity indexes of a clause's objects, cast and setting, in that order.
    pub fn list_mentions(&self, clause: &Clause) -> impl Iterator<Item = usize> + Clone {
        let objects = clause
            .object_indexes
            .iter()
            .map(|index| index + self.list_object_indexes().start);
        let setting = clause
            .setting_index
            .map(|index| index + self.list_setting_indexes().start);
        objects
            .chain(clause.cast_indexes.iter().copied())
            .chain(setting)
    }

    /// Returns the first cast member of the subject, or else the thing that it names.
    pub fn find_subject(&self, clause: &Clause) -> Option<usize> {
        if let Some(cast_index) = clause.list_subject_indexes().first() {
            return Some(*cast_index);
        }
        let (subject, predicate) = self.format_parts(clause, Tense::Past);
        let is_named_in = |text: &str, mention: &usize| {
            let terms = self.entities[*mention].list_terms();
            terms.iter().any(|term| contains_term(text, term))
        };
        let mut things = self
            .list_mentions(clause)
            .filter(|mention| self.entities[*mention].actor.is_none());
        // The referent of "it" is among the clause's mentions, although no word names it.
        things.find(|mention| is_named_in(&subject, mention) || !is_named_in(&predicate, mention))
    }

    /// Returns the first entity of the complement, unless a preposition of place or company
    /// stands between the verb and it.
    pub fn find_direct_object(&self, clause: &Clause) -> Option<usize> {
        let words = list_words(&self.format_complement(clause));
        let action_words = list_words(&clause.action);
        let verb_end = words
            .iter()
            .position(|word| action_words.first() == Some(word))
            .map_or(0, |position| position + 1);
        let is_boundary =
            |word: &&String| PREPOSITIONS.contains(&word.as_str()) && !action_words.contains(word);
        let object_words: Vec<&String> = words[verb_end..]
            .iter()
            .take_while(|word| !is_boundary(word))
            .collect();
        let subject_indexes = clause.list_subject_indexes();
        let find_position = |entity_index: usize| {
            let entity = &self.entities[entity_index];
            let heads = [&entity.name, &entity.noun.singular, &entity.noun.plural]
                .map(|head| list_words(head).pop());
            let is_possessive = |position: usize| {
                object_words
                    .get(position + 1)
                    .is_some_and(|next| *next == "s")
            };
            let position = (0..object_words.len()).find(|position| {
                heads.contains(&Some(object_words[*position].clone())) && !is_possessive(*position)
            })?;
            Some((position, entity_index))
        };
        let candidates = self
            .list_mentions(clause)
            .filter(|index| !subject_indexes.contains(index));
        let objects: Vec<(usize, usize)> = candidates.filter_map(find_position).collect();
        // The hedgehog of "builds the hedgehog a house" is the indirect object.
        let is_indirect = |position: usize| {
            DITRANSITIVE_MAKING_VERBS.contains(&clause.action.as_str())
                && objects.iter().any(|(other, _)| *other > position)
                && (object_words.get(position + 1))
                    .is_some_and(|next| matches!(next.as_str(), "a" | "an" | "some"))
        };
        (objects.iter())
            .filter(|(position, _)| !is_indirect(*position))
            .min()
            .map(|(_, entity_index)| *entity_index)
    }

    /// Tells whether a noun phrase follows the clause's action, even one that is no entity.
    pub fn has_direct_object(&self, clause: &Clause) -> bool {
        let words = list_words(&self.format_complement(clause));
        let action_words = list_words(&clause.action);
        let start = (words.iter().rposition(|word| action_words.contains(word)))
            .map_or(0, |position| position + 1);
        let is_unmarked = |object: usize| self.find_preposition(clause, object).is_none();
        (words.get(start)).is_some_and(|word| DETERMINERS.contains(&word.as_str()))
            || self.find_direct_object(clause).is_some_and(is_unmarked)
    }

    /// Returns the last preposition before the entity in the complement: "from" for the girl in
    /// "finds a message from a girl". The particle of the action is none.
    pub fn find_preposition(&self, clause: &Clause, entity_index: usize) -> Option<String> {
        let entity = &self.entities[entity_index];
        let heads = [&entity.name, &entity.noun.singular, &entity.noun.plural]
            .map(|head| list_words(head).pop());
        let mut words = list_words(&self.format_complement(clause));
        let action_words = list_words(&clause.action);
        words.truncate(
            (words.iter()).position(|word| heads.iter().flatten().any(|head| head == word))?,
        );
        let is_preposition = |word: &String| {
            let mut prepositions = PREPOSITIONS.iter().chain(&PATH_PREPOSITIONS);
            prepositions.any(|other| other == word) && !action_words.contains(word)
        };
        (words.into_iter().rev())
            .take_while(|word| action_words.first() != Some(word))
            .find(is_preposition)
    }

    /// Tells whether a plot conveys the clause just by having its nouns: "goes to the zoo".
    pub fn is_implicit(&self, clause: &Clause) -> bool {
        let is_plain =
            matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal) && !clause.is_negated;
        let is_subject_person = clause
            .list_subject_indexes()
            .first()
            .is_some_and(|index| *index == 0 || self.entities[*index].get_age_group().is_some());
        is_plain && is_subject_person && self.vocabulary.implicit_verbs.contains(&clause.action)
    }

    /// Tells whether a story that knows nothing of the clause's verb may repeat it and cheer for it.
    /// The verb must be a listed one, and only a social one may be done to a person or a named character.
    pub fn is_harmless(&self, clause: &Clause) -> bool {
        let verb = clause.action.split(' ').next().unwrap_or_default();
        let rules = self.episode_rules;
        let is_protected = |entity_index: usize| {
            let entity = &self.entities[entity_index];
            entity.has_property("body-part")
                || (entity.has_any_property(&["person", "named"])
                    && !rules.social_verbs.contains(verb))
        };
        rules.harmless_verbs.contains(verb)
            && !self.find_direct_object(clause).is_some_and(is_protected)
    }

    /// Tells whether a book loses nothing by leaving the clause out: "wakes up", "laughs".
    pub fn is_trivial(&self, clause: &Clause) -> bool {
        self.episode_rules.trivial_actions.contains(&clause.action)
            && clause.object_indexes.is_empty()
            && clause.complement.len() <= 1
    }

    pub fn is_activity(&self, clause: &Clause) -> bool {
        !self.vocabulary.stative_verbs.contains(&clause.action)
    }
}
