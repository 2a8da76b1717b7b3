//! Writes one book from a plot, and works in the parts of the prompt that the plot has no slot for.

use crayonberry_prompt::{Clause, ClauseKind, ConcernKind};
use crayonberry_types::{Book, BookPage, DetailLevel};
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    content::{Content, Passage, Plot, PremiseKind, Template},
    entity::Entity,
    exclusions::Exclusions,
    pagination::{PAGE_COUNT, paginate},
    premise::Premise,
    prompt_index::PromptIndex,
    readability::get_reading_limits,
    realizer::Realizer,
    scene::build_scene,
    task::bind_illustration,
    text::{capitalize, contains_term, format_list, format_title, split_sentences},
};

const MAX_INTERLUDE_COUNT: usize = 2;

pub struct Composer<'a> {
    pub index: &'a PromptIndex<'a>,
    pub content: &'a Content,
    pub exclusions: &'a Exclusions,
    pub premise: &'a Premise,
    pub plot: &'a Plot,
    pub bindings: Bindings,
    pub level: DetailLevel,
    /// Selects among the wordings of connectives. It differs between the books of a run.
    pub variant: usize,
}

impl Composer<'_> {
    /// Returns the book and the text of its motif.
    pub fn compose_book(&self, rng: &ChaCha8Rng) -> (Book, String) {
        let create_realizer = || Realizer::new(&self.content.creatures, rng.clone());
        let mut realizer = create_realizer();
        let mut pages = self.realize_plot(&mut realizer);
        self.add_interludes(&mut pages, &mut realizer);
        self.add_asides(&mut pages, &mut realizer);
        let motif = realizer.realize(&self.plot.motif, &self.bindings);
        let book = Book {
            title: format_title(&realizer.realize(&self.plot.title, &self.bindings)),
            summary: create_realizer().realize(&self.plot.summary, &self.bindings),
            cover: build_scene(&self.plot.cover, &self.bindings, &self.exclusions.asset_ids),
            pages: paginate(pages, &get_reading_limits(self.level).page_word_count),
        };
        (book, motif)
    }

    fn realize_plot(&self, realizer: &mut Realizer) -> Vec<BookPage> {
        let (backstory, twists) = self.split_quoted_clauses();
        let realize_backstory = |realizer: &mut Realizer| {
            let statements = backstory.iter().map(|clause| {
                realizer.introduce_characters(&self.index.format_statement(clause), &self.bindings)
            });
            statements
                .map(|statement| format!("{}.", capitalize(&statement)))
                .collect::<Vec<_>>()
                .join(" ")
        };
        let is_present = |passage: &&Passage| {
            passage
                .requires
                .as_ref()
                .is_none_or(|slot| self.bindings.is_bound(slot))
        };
        let passages: Vec<&Passage> = self.plot.pages.iter().filter(is_present).collect();
        let mut pages = Vec::new();
        for (position, passage) in passages.iter().enumerate() {
            if position + 1 == passages.len() && !twists.is_empty() {
                pages.push(self.realize_twist(&twists, realizer));
            }
            // A concern's arc names the occasion first; an adventure introduces its hero first.
            let prefix = if position == 0 && !self.is_concern() {
                realize_backstory(realizer)
            } else {
                String::new()
            };
            let mut page = self.realize_passage(passage, &self.bindings, realizer);
            let suffix = if position == 0 && self.is_concern() {
                realize_backstory(realizer)
            } else {
                String::new()
            };
            page.text = format!("{prefix} {}", page.text).trim().to_owned();
            insert_second_sentence(&mut page, &suffix);
            pages.push(page);
        }
        pages
    }

    /// Returns the clauses to state at the start, and those that happen after the plot's own.
    fn split_quoted_clauses(&self) -> (Vec<&Clause>, Vec<&Clause>) {
        let (mut backstory, mut twists) = (Vec::new(), Vec::new());
        if matches!(
            self.premise.kind,
            PremiseKind::Events | PremiseKind::Concern(ConcernKind::Bereavement)
        ) {
            return (backstory, twists);
        }
        for (clause_index, clause) in self.index.prompt.clauses.iter().enumerate() {
            let is_told =
                Some(clause_index) == self.premise.clause_index || self.index.is_implicit(clause);
            if is_told || clause.kind == ClauseKind::Background {
                continue;
            }
            let is_later = self
                .premise
                .clause_index
                .is_none_or(|main_index| clause_index > main_index);
            if clause.kind == ClauseKind::Event
                && is_later
                && (self.premise.clause_index.is_some() || clause_index > 0)
            {
                twists.push(clause);
            } else {
                backstory.push(clause);
            }
        }
        (backstory, twists)
    }

    fn is_concern(&self) -> bool {
        matches!(self.premise.kind, PremiseKind::Concern(_))
    }

    fn realize_twist(&self, clauses: &[&Clause], realizer: &mut Realizer) -> BookPage {
        let statements: Vec<String> = clauses
            .iter()
            .map(|clause| self.index.format_statement(clause))
            .collect();
        let mut bindings = self.bindings.clone();
        bindings.bind_phrase("event", statements.join(". Then "));
        bind_illustration(self.index, clauses, "", &mut bindings);
        let twists = &self.content.connectives.twists;
        self.realize_passage(&twists[self.variant % twists.len()], &bindings, realizer)
    }

    fn realize_passage(
        &self,
        passage: &Passage,
        bindings: &Bindings,
        realizer: &mut Realizer,
    ) -> BookPage {
        BookPage {
            text: realizer.realize(passage.get_text(self.level), bindings),
            scene: build_scene(&passage.scene, bindings, &self.exclusions.asset_ids),
            passage_id: passage.id.clone(),
        }
    }

    fn add_interludes(&self, pages: &mut Vec<BookPage>, realizer: &mut Realizer) {
        let Some(page_number) = self.plot.interlude_after else {
            return;
        };
        let index = self.index;
        let mut interlude_count = 0;
        for entity_index in index
            .list_object_indexes()
            .chain(index.list_setting_indexes())
        {
            let noun = &index.entities[entity_index].noun;
            let has_room =
                interlude_count < MAX_INTERLUDE_COUNT && pages.len() + 1 < *PAGE_COUNT.end();
            let is_suitable = |passage: &&Passage| passage.classes.contains(&noun.class);
            let suitable: Vec<&Passage> = self
                .content
                .connectives
                .interludes
                .iter()
                .filter(is_suitable)
                .collect();
            if !has_room || suitable.is_empty() || is_mentioned(pages, &noun.singular, &noun.plural)
            {
                continue;
            }
            let mut bindings = self.bindings.clone();
            bindings.bind_index("topic", entity_index);
            let passage = suitable[(self.variant + interlude_count) % suitable.len()];
            pages.insert(
                page_number + interlude_count,
                self.realize_passage(passage, &bindings, realizer),
            );
            interlude_count += 1;
        }
    }

    /// Adds a sentence for each kind of word that the book still lacks.
    fn add_asides(&self, pages: &mut [BookPage], realizer: &mut Realizer) {
        let (prompt, asides) = (self.index.prompt, &self.content.connectives.asides);
        let list_missing = |indexes: &mut dyn Iterator<Item = usize>| -> Vec<String> {
            let is_missing = |entity: &&Entity| {
                let is_named =
                    entity.name == entity.reference && contains_text(pages, &entity.name);
                !is_named
                    && (entity.noun.singular.is_empty()
                        || !is_mentioned(pages, &entity.noun.singular, &entity.noun.plural))
            };
            indexes
                .map(|index| &self.index.entities[index])
                .filter(is_missing)
                .map(|entity| entity.introduction.clone())
                .collect()
        };
        let characters = list_missing(&mut (0..prompt.cast.len()));
        let nouns = list_missing(
            &mut self
                .index
                .list_object_indexes()
                .chain(self.index.list_setting_indexes()),
        );
        let descriptors: Vec<String> = prompt
            .descriptors
            .iter()
            .filter(|word| !contains_text(pages, word))
            .cloned()
            .collect();
        let closing_words: Vec<String> = prompt
            .closing_words
            .iter()
            .map(|words| capitalize(words))
            .collect();
        let mut descriptions = Vec::new();
        for (member, entity) in prompt.cast.iter().zip(&self.index.entities) {
            let role = member
                .role
                .iter()
                .filter(|role| !contains_text(pages, &role.singular))
                .map(|role| role.format_indefinite());
            let words: Vec<String> = member
                .traits
                .iter()
                .filter(|word| !contains_text(pages, word))
                .cloned()
                .chain(role)
                .collect();
            if !words.is_empty() && !self.is_concern() {
                descriptions.push(format!(
                    "{} was {}.",
                    capitalize(&entity.reference),
                    format_list(&words)
                ));
            }
        }
        let mut realize_aside = |templates: &[Template], topics: &[String]| {
            if topics.is_empty() {
                return String::new();
            }
            let mut bindings = self.bindings.clone();
            bindings.bind_phrase("topic", format_list(topics));
            realizer.realize(&templates[self.variant % templates.len()], &bindings)
        };
        let last_index = pages.len() - 1;
        insert_second_sentence(&mut pages[0], &descriptions.join(" "));
        insert_second_sentence(
            &mut pages[0],
            &realize_aside(&asides.descriptor, &descriptors),
        );
        if self.is_concern() {
            append_sentence(
                &mut pages[last_index - 1],
                &realize_aside(&asides.concern, &[characters, nouns].concat()),
            );
        } else {
            append_sentence(
                &mut pages[last_index - 1],
                &realize_aside(&asides.character, &characters),
            );
            insert_second_sentence(&mut pages[0], &realize_aside(&asides.noun, &nouns));
        }
        append_sentence(
            &mut pages[last_index],
            &realize_aside(&asides.closing, &closing_words),
        );
    }
}

fn contains_text(pages: &[BookPage], term: &str) -> bool {
    pages.iter().any(|page| contains_term(&page.text, term))
}

fn is_mentioned(pages: &[BookPage], singular: &str, plural: &str) -> bool {
    contains_text(pages, singular) || contains_text(pages, plural)
}

fn append_sentence(page: &mut BookPage, sentence: &str) {
    page.text = format!("{} {sentence}", page.text).trim_end().to_owned();
}

fn insert_second_sentence(page: &mut BookPage, sentence: &str) {
    let mut sentences = split_sentences(&page.text);
    if !sentence.is_empty() && !sentences.is_empty() {
        sentences.insert(1, sentence.to_owned());
        page.text = sentences.join(" ");
    }
}
