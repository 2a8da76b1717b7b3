//! Writes one book from a plan.

mod exposition;

use std::collections::HashMap;

use crayonberry_types::{Book, BookPage, DetailLevel};
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    content::{Content, Passage, is_thread_setup},
    exclusions::Exclusions,
    leveling::Leveler,
    pagination::{PAGE_COUNT, paginate},
    plan::{Plan, SectionKind},
    portrait::{bind_portrait, select_portrait},
    prompt_index::PromptIndex,
    pronouns::substitute_pronouns,
    readability::get_reading_limits,
    realizer::Realizer,
    scene::{add_mentioned_entities, build_scene},
    storyline::Storyline,
    text::{capitalize, format_title, replace_phrases},
    variation::Variator,
};

pub struct Composer<'a> {
    pub index: &'a PromptIndex<'a>,
    pub storyline: &'a Storyline<'a>,
    pub content: &'a Content,
    pub exclusions: &'a Exclusions,
    pub plan: &'a Plan<'a>,
    pub level: DetailLevel,
    pub recent_passage_ids: &'a [String],
    /// Selects among the wordings of connectives. It differs between the books of a run.
    pub variant: usize,
}

pub struct Composition {
    pub book: Book,
    /// The text that the first pages must set up and the last must pay off.
    pub motif: String,
    pub sources: Vec<PageSource>,
}

/// The slots with which some of a book's passages were written.
#[derive(Debug, Clone)]
pub struct PageSource {
    passage_ids: Vec<String>,
    bindings: Bindings,
}

/// Adds what each page's text names to its picture. Only a chosen book is worth the time.
pub fn complete_scenes(
    book: &mut Book,
    sources: &[PageSource],
    index: &PromptIndex,
    content: &Content,
) {
    for page in &mut book.pages {
        let has_page = |source: &&PageSource| source.passage_ids.contains(&page.passage_id);
        if let Some(PageSource { bindings, .. }) = sources.iter().find(has_page) {
            let hidden_index = bindings.get_index("goal");
            add_mentioned_entities(page, bindings, index, hidden_index, &content.staging);
        }
    }
}

impl Composer<'_> {
    pub fn compose_book(&self, rng: &ChaCha8Rng) -> Composition {
        let plan = self.plan;
        let create_realizer = || Realizer::new(self.content, self.level, rng.clone());
        let mut realizer = create_realizer();
        let mut variator = Variator {
            wording: &self.content.wording,
            level: self.level,
            parent_words: &self.index.parent_words,
            rng: rng.clone(),
        };
        let portrait = select_portrait(
            self.index,
            &self.content.portraits,
            plan,
            self.recent_passage_ids,
            self.variant,
        )
        .map(|portrait| {
            let bindings = bind_portrait(self.index, self.storyline, self.content, &plan.bindings);
            (portrait, bindings)
        });
        let mut pages = Vec::new();
        if let Some((portrait, bindings)) = &portrait {
            realizer.mark_introduced([0, self.index.child_index]);
            let mut page = self.realize_passage(&portrait.introduction, bindings, &mut realizer);
            page.text = variator.vary_text(&substitute_pronouns(&page.text, bindings));
            pages.push(page);
        }
        let mut fuller_texts = HashMap::new();
        let sources =
            self.realize_sections(&mut pages, &mut fuller_texts, &mut realizer, &mut variator);
        if let Some((portrait, bindings)) = portrait.filter(|_| self.needs_coda(&pages))
            && let Some(coda) = &portrait.coda
        {
            let mut page = self.realize_passage(coda, &bindings, &mut realizer);
            page.text = variator.vary_text(&substitute_pronouns(&page.text, &bindings));
            pages.push(page);
        }
        self.add_closing_words(&mut pages);
        self.create_leveler().fit_pages(&mut pages, &fuller_texts);
        let outline_bindings = plan.bindings.with_slots(&plan.outline_slots);
        let motif = realizer.realize(plan.motif, &outline_bindings);
        let book = Book {
            title: format_title(&realizer.realize(plan.title, &outline_bindings)),
            summary: self.realize_summary(&outline_bindings, create_realizer()),
            cover: plan.cover.clone(),
            pages: paginate(pages, &get_reading_limits(self.level).page_word_count),
        };
        Composition {
            book,
            motif,
            sources,
        }
    }

    /// Adds a page to `pages` for each passage of the plan. `fuller_texts` gets a longer text for
    /// some of them, by page index.
    fn realize_sections(
        &self,
        pages: &mut Vec<BookPage>,
        fuller_texts: &mut HashMap<usize, String>,
        realizer: &mut Realizer,
        variator: &mut Variator,
    ) -> Vec<PageSource> {
        let page_bindings = self.create_page_bindings();
        let mut needs_introductions = true;
        let mut has_story_started = false;
        let mut sources = Vec::new();
        for section in &self.plan.sections {
            let bindings = page_bindings.with_slots(&section.slots);
            let is_story = section.kind == SectionKind::Story;
            for (passage, number) in section.passages.iter().zip(1..) {
                let is_first = is_story && !std::mem::replace(&mut has_story_started, true);
                let has_postscript =
                    number == section.passages.len() && !section.postscript.is_empty();
                let mut sentences = Vec::new();
                if section.kind != SectionKind::Preface && std::mem::take(&mut needs_introductions)
                {
                    sentences = self.list_introductions(&page_bindings, realizer);
                }
                if section.kind == SectionKind::Thread {
                    sentences.extend(self.introduce_focus(passage, &bindings, realizer));
                }
                let mut finish_text = |text: &str| {
                    let text = match is_story {
                        true => self.adapt_words(text, passage, &bindings),
                        false => text.to_owned(),
                    };
                    variator.vary_text(&substitute_pronouns(&text, &bindings))
                };
                let is_plain = !is_first
                    && !is_thread_setup(&passage.id)
                    && !has_postscript
                    && sentences.is_empty();
                if let Some(template) = passage.fuller_text.as_ref()
                    && is_plain
                    && self.level == DetailLevel::Medium
                {
                    let text = realizer.clone().realize(template, &bindings);
                    fuller_texts.insert(pages.len(), finish_text(&text));
                }
                let mut page = match is_first {
                    true => self.realize_first_page(passage, &bindings, realizer),
                    false => self.realize_passage(passage, &bindings, realizer),
                };
                sentences.push(page.text);
                if has_postscript {
                    sentences.push(realizer.introduce_characters(&section.postscript, &bindings));
                }
                page.text = finish_text(&sentences.join(" "));
                if section.kind == SectionKind::Reminder
                    && let Some(previous) = pages.last_mut()
                {
                    previous.text = format!("{} {}", previous.text, page.text);
                    fuller_texts.retain(|page_index, _| page_index + 1 < pages.len());
                } else {
                    pages.push(page);
                }
            }
            sources.push(PageSource {
                passage_ids: Vec::from_iter(section.passages.iter().map(|one| one.id.clone())),
                bindings,
            });
        }
        sources
    }

    fn realize_summary(&self, bindings: &Bindings, mut realizer: Realizer) -> String {
        let synopsis = realizer.introduce_characters(&self.plan.synopsis, bindings);
        let mut summary = realizer.realize(self.plan.summary, bindings);
        let mut sections = self.plan.sections.iter().rev();
        if let Some((teaser, slots)) = sections.find_map(|one| Some((one.teaser?, &one.slots))) {
            let teaser = realizer.realize(teaser, &bindings.with_slots(slots));
            summary = format!("{summary} {teaser}");
        }
        match synopsis.is_empty() {
            true => summary,
            false => format!("{}. {summary}", capitalize(&synopsis)),
        }
    }

    /// A passage is written for a party of two, by day.
    fn adapt_words(&self, text: &str, passage: &Passage, bindings: &Bindings) -> String {
        let wording = &self.content.wording;
        let is_drawn = |slot: &str| passage.scene.items.iter().any(|item| item.subject == slot);
        let mut text = text.to_owned();
        if bindings.is_bound("follower") && is_drawn("lead") && is_drawn("pal") {
            text = replace_phrases(&text, &wording.group_words);
        }
        if bindings.is_bound("moves_to_night") {
            text = replace_phrases(&text, &wording.night_words);
        }
        text
    }

    /// Tells whether a saved hero gets a last page. A telling, a concern and a book that ends in bed
    /// have an ending of their own, and one page stays free for a passage that overflows.
    fn needs_coda(&self, pages: &[BookPage]) -> bool {
        let premises_without_coda = &self.content.portraits.premises_without_coda;
        let allows_coda = (self.plan.premise_kind)
            .is_some_and(|kind| !kind.is_concern() && !premises_without_coda.contains(&kind));
        let has_room = pages.len() + 1 < *PAGE_COUNT.end()
            && pages.last().is_some_and(|page| !page.scene.is_night);
        // A child whom only the portrait names would vanish from the book.
        let child_name = &self.index.entities[self.index.child_index].name;
        let lacks_child = !pages[1..].iter().any(|page| page.text.contains(child_name));
        pages.len() < *PAGE_COUNT.start() || (has_room && (allows_coda || lacks_child))
    }

    fn create_leveler(&self) -> Leveler<'_> {
        let entities = self.plan.bindings.entities.iter();
        let characters = entities.filter(|entity| entity.has_property("named"));
        Leveler {
            level: self.level,
            wording: &self.content.wording,
            names: characters.map(|entity| entity.name.as_str()).collect(),
            variant: self.variant,
        }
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
}
