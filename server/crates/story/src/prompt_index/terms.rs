//! Looks for words and phrases in a prompt and in its clauses.

use std::collections::HashSet;

use crayonberry_prompt::{Clause, Tense};

use super::PromptIndex;
use crate::{
    content::Trigger,
    entity::Entity,
    text::{contains_inflected_term, contains_phrase, list_words, pad_words},
};

/// Stands for a name, so that a dog called Biscuit does not match "biscuit".
const NAME_PLACEHOLDER: &str = "name";
/// A word that no safety rule mentions.
const NEUTRAL_NOUN: &str = "thing";

impl PromptIndex<'_> {
    pub(super) fn format_subject_words(&self) -> String {
        let mut words = self.padded_words.clone();
        let mentioned = self
            .list_prompt_indexes()
            .map(|index| &self.entities[index]);
        for entity in mentioned.filter(|entity| entity.has_property("named")) {
            if !entity.has_property("relative") {
                words = words.replace(&pad_words(&entity.name), " ");
            }
        }
        let nouns = (self.list_prompt_indexes().filter(|index| *index > 0))
            .map(|index| &self.entities[index].noun)
            .flat_map(|noun| [&noun.singular, &noun.lemma]);
        let actions = self.prompt.clauses.iter().map(|clause| &clause.action);
        let lemmas: Vec<String> = nouns.chain(actions).map(|text| pad_words(text)).collect();
        words + &lemmas.concat()
    }

    /// Tells whether the prompt is about `term`, outside its names and exclusions.
    pub fn has_subject_term(&self, term: &str) -> bool {
        self.has_term_in(&self.padded_subject_words, term)
    }

    pub(super) fn has_term_in(&self, padded_words: &str, term: &str) -> bool {
        let mut excluded_terms =
            (self.prompt.exclusions.iter()).flat_map(|excluded| &excluded.terms);
        contains_inflected_term(padded_words, term)
            && !excluded_terms.any(|excluded| term.ends_with(excluded))
    }

    /// Tells whether the clause has one of `terms`, in its words or as its action.
    pub fn has_clause_term<'t>(
        &self,
        clause: &Clause,
        terms: impl IntoIterator<Item = &'t String>,
    ) -> bool {
        let words = self.format_clause_words(clause);
        (terms.into_iter()).any(|term| contains_inflected_term(&words, term))
    }

    /// As `has_clause_term`, for a term that names what happens, and not a character, thing or place.
    pub fn has_event_term<'t>(
        &self,
        clause: &Clause,
        terms: impl IntoIterator<Item = &'t String>,
    ) -> bool {
        let is_participant = |term: &String| {
            let mut entities = self
                .list_mentions(clause)
                .map(|mention| &self.entities[mention]);
            entities.any(|entity| {
                entity.has_any_property(&["character", "concrete"])
                    && contains_inflected_term(
                        &pad_words(&format!("{} {}", entity.noun.get_head(), entity.noun.lemma)),
                        term,
                    )
            })
        };
        let is_event_term = |term: &&String| **term == clause.action || !is_participant(term);
        self.has_clause_term(clause, terms.into_iter().filter(is_event_term))
    }

    /// Returns the clause in the present tense, without names, and its action, as from `pad_words`.
    pub fn format_clause_words(&self, clause: &Clause) -> String {
        let text = clause.realize(Tense::Present, &mut |index| match self.entities[index]
            .has_property("named")
        {
            true => NAME_PLACEHOLDER.to_owned(),
            false => self.format_mention(index),
        });
        pad_words(&text) + &pad_words(&clause.action)
    }

    pub(super) fn list_parent_words(&self) -> HashSet<String> {
        let (named, unnamed): (Vec<&Entity>, Vec<&Entity>) = self
            .entities
            .iter()
            .partition(|entity| entity.has_property("named"));
        let statements = self
            .prompt
            .clauses
            .iter()
            .map(|clause| self.format_statement(clause));
        let texts = (unnamed.iter().flat_map(|entity| entity.list_terms()))
            .chain(statements)
            .chain([self.padded_words.clone(), self.hero_note.to_owned()]);
        let names: Vec<String> = named
            .iter()
            .flat_map(|entity| list_words(&entity.name))
            .collect();
        let words = texts.flat_map(|text| list_words(&text));
        words
            .filter(|word| !names.contains(word) && !self.vocabulary.function_words.contains(word))
            .collect()
    }

    /// Returns `text` with a neutral noun for each of `parent_words`.
    pub fn mask_parent_words(&self, text: &str) -> String {
        let is_parent_word =
            |word: &str| (list_words(word).iter()).any(|part| self.parent_words.contains(part));
        let words = text.split(' ').map(|word| {
            if is_parent_word(word) {
                NEUTRAL_NOUN
            } else {
                word
            }
        });
        words.collect::<Vec<_>>().join(" ")
    }

    /// Tells whether the prompt has one of `phrases`, outside its exclusions.
    pub fn has_phrase(&self, phrases: &[impl AsRef<str>]) -> bool {
        let excluded_terms = || {
            self.prompt
                .exclusions
                .iter()
                .flat_map(|exclusion| &exclusion.terms)
        };
        phrases.iter().any(|phrase| {
            contains_phrase(&self.padded_words, &[phrase])
                && !excluded_terms().any(|term| phrase.as_ref().ends_with(term))
        })
    }

    pub fn has_clause_phrase(&self, clause: &Clause, phrases: &[impl AsRef<str>]) -> bool {
        self.has_tensed_phrase(clause, Tense::Present, phrases)
    }

    fn has_tensed_phrase(
        &self,
        clause: &Clause,
        tense: Tense,
        phrases: &[impl AsRef<str>],
    ) -> bool {
        let text = clause.realize(tense, &mut |index| self.format_mention(index));
        contains_phrase(&pad_words(&text), phrases)
    }

    pub fn has_trigger(&self, clause: &Clause, trigger: &Trigger) -> bool {
        [Tense::Present, Tense::Past]
            .into_iter()
            .any(|tense| self.has_tensed_phrase(clause, tense, &trigger.phrases))
    }

    /// Returns the object or setting whose words contain one of `phrases`.
    pub fn find_noun_with_phrase(&self, phrases: &[String]) -> Option<usize> {
        (self
            .list_object_indexes()
            .chain(self.list_setting_indexes()))
        .find(|index| contains_phrase(&pad_words(&self.entities[*index].introduction), phrases))
    }

    /// Returns the cast member of "Grandpa's birthday" or "a party for Biscuit".
    pub fn find_honoree(&self, occasion_index: usize) -> Option<usize> {
        let occasion = &self.entities[occasion_index].noun.singular;
        (0..self.prompt.cast.len()).find(|cast_index| {
            let name = list_words(&self.entities[*cast_index].name).join(" ");
            let phrases = [
                format!("{name} s {occasion}"),
                format!("{name} s birthday"),
                format!("{name}s birthday"),
                format!("for {name}"),
                format!("{name} turns"),
                format!("{name} is turning"),
            ];
            self.has_phrase(&phrases)
        })
    }
}
