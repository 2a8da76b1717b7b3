//! Adds a sentence for each word of the prompt that a book still lacks.

use crayonberry_prompt::Noun;
use crayonberry_types::BookPage;

use super::Composer;
use crate::{
    content::{PremiseKind, Template},
    realizer::Realizer,
    text::{capitalize, contains_term, format_list, split_sentences},
};

impl Composer<'_> {
    pub(super) fn add_asides(&self, pages: &mut [BookPage], realizer: &mut Realizer) {
        let (index, asides) = (self.index, &self.content.connectives.asides);
        let setting_index = self.bindings.get_index("setting");
        let party = ["lead", "pal", "follower", "second_follower"]
            .map(|slot| self.bindings.get_index(slot));
        let is_companion =
            |cast_index: &usize| *cast_index == 0 || party.contains(&Some(*cast_index));
        let (companions, others): (Vec<usize>, Vec<usize>) =
            (0..index.prompt.cast.len()).partition(is_companion);
        let nouns = index
            .list_object_indexes()
            .chain(index.list_setting_indexes())
            .filter(|noun_index| Some(*noun_index) != setting_index);
        let companions = self.list_missing(pages, companions);
        let others = self.list_missing(pages, others);
        let nouns = self.list_missing(pages, nouns);
        let settings = self.list_missing(pages, setting_index);
        let descriptors: Vec<String> = index
            .prompt
            .descriptors
            .iter()
            .filter(|word| !contains_text(pages, word))
            .cloned()
            .collect();
        let closing_words: Vec<String> = index
            .prompt
            .closing_words
            .iter()
            .map(|words| capitalize(words))
            .collect();
        let descriptions = self.describe_characters(pages);

        let mut realize_aside = |templates: &[Template], topics: &[String]| {
            if topics.is_empty() {
                return String::new();
            }
            let mut bindings = self.bindings.clone();
            bindings.bind_phrase("topic", format_list(topics));
            realizer.realize(self.select_variant(templates), &bindings)
        };
        let [first_page, .., climax_page, last_page] = pages else {
            return;
        };
        if self.is_concern() {
            append_sentence(
                climax_page,
                &realize_aside(&asides.comforter, &[companions, others].concat()),
            );
            insert_second_sentence(
                first_page,
                &realize_aside(&asides.concern, &[nouns, descriptors].concat()),
            );
        } else {
            append_sentence(climax_page, &realize_aside(&asides.character, &others));
            append_sentence(first_page, &realize_aside(&asides.companion, &companions));
            append_sentence(first_page, &descriptions);
            let opening = [
                realize_aside(&asides.setting, &settings),
                realize_aside(&asides.noun, &nouns),
                realize_aside(&asides.descriptor, &descriptors),
            ];
            for sentence in opening.iter().rev().filter(|sentence| !sentence.is_empty()) {
                first_page.text = format!("{sentence} {}", first_page.text);
            }
        }
        append_sentence(last_page, &realize_aside(&asides.closing, &closing_words));
    }

    /// Returns the introductions of the entities that no page mentions.
    fn list_missing(
        &self,
        pages: &[BookPage],
        entity_indexes: impl IntoIterator<Item = usize>,
    ) -> Vec<String> {
        let entities = entity_indexes
            .into_iter()
            .map(|entity_index| &self.index.entities[entity_index]);
        entities
            .filter(|entity| match entity.name == entity.reference {
                true => !contains_text(pages, &entity.name),
                false => !is_mentioned(pages, &entity.noun),
            })
            .map(|entity| entity.introduction.clone())
            .collect()
    }

    /// "The shark was nice." for each trait or job that no page mentions.
    fn describe_characters(&self, pages: &[BookPage]) -> String {
        let mut sentences = Vec::new();
        if matches!(self.premise.kind, PremiseKind::Lost | PremiseKind::Stuck) {
            return String::new();
        }
        for (member, entity) in self.index.prompt.cast.iter().zip(&self.bindings.entities) {
            let roles = member
                .role
                .iter()
                .filter(|role| !is_mentioned(pages, role))
                .map(Noun::format_indefinite);
            let traits = member
                .traits
                .iter()
                .filter(|word| !contains_text(pages, word))
                .cloned();
            let words: Vec<String> = traits.chain(roles).collect();
            if !words.is_empty() {
                sentences.push(format!(
                    "{} was {}.",
                    capitalize(&entity.reference),
                    format_list(&words)
                ));
            }
        }
        sentences.join(" ")
    }
}

fn contains_text(pages: &[BookPage], term: &str) -> bool {
    pages.iter().any(|page| contains_term(&page.text, term))
}

pub fn is_mentioned(pages: &[BookPage], noun: &Noun) -> bool {
    contains_text(pages, &noun.singular) || contains_text(pages, &noun.plural)
}

pub fn append_sentence(page: &mut BookPage, sentence: &str) {
    page.text = format!("{} {sentence}", page.text).trim_end().to_owned();
}

/// Inserts after the first sentence that is not a speech or a sound.
fn insert_second_sentence(page: &mut BookPage, sentence: &str) {
    if sentence.is_empty() {
        return;
    }
    let mut sentences = split_sentences(&page.text);
    let mut quote_count = 0;
    let is_statement_end = |sentence: &String| {
        quote_count += sentence.matches('"').count();
        quote_count % 2 == 0 && sentence.ends_with('.')
    };
    let position = sentences
        .iter()
        .position(is_statement_end)
        .map_or(sentences.len(), |position| position + 1);
    sentences.insert(position, sentence.to_owned());
    page.text = sentences.join(" ");
}
