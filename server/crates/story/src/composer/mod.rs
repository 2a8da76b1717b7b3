//! Writes one book from a plan.

mod exposition;
mod padding;

use crayonberry_types::{Book, BookPage, DetailLevel};
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    content::{Content, Passage},
    exclusions::Exclusions,
    leveling::Leveler,
    pagination::{PAGE_COUNT, paginate},
    plan::Plan,
    portrait::{bind_portrait, select_portrait},
    prompt_index::PromptIndex,
    readability::get_reading_limits,
    realizer::Realizer,
    scene::{add_mentioned_entities, build_scene},
    storyline::Storyline,
    text::{capitalize, format_title, replace_phrases},
    variation::vary_wording,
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
}

impl Composer<'_> {
    pub fn compose_book(&self, rng: &ChaCha8Rng) -> Composition {
        let plan = self.plan;
        let create_realizer = || Realizer::new(self.content, self.level, rng.clone());
        let mut realizer = create_realizer();
        let mut wording_rng = rng.clone();
        let mut finish_page = |page: &mut BookPage, bindings: &Bindings| {
            let hidden_index = bindings.get_index("goal");
            let rules = &self.content.staging;
            add_mentioned_entities(page, bindings, self.index, hidden_index, rules);
            page.text = vary_wording(
                &page.text,
                bindings,
                &self.content.vocabulary,
                &mut wording_rng,
            );
        };
        let portrait = select_portrait(
            self.index,
            &self.content.portraits,
            plan,
            self.recent_passage_ids,
            self.variant,
        )
        .map(|portrait| {
            (
                portrait,
                bind_portrait(self.index, self.storyline, self.content, &plan.bindings),
            )
        });
        let mut pages = Vec::new();
        if let Some((portrait, bindings)) = &portrait {
            realizer.mark_introduced([0, self.index.child_index]);
            let mut page = self.realize_passage(&portrait.introduction, bindings, &mut realizer);
            page.text = vary_wording(
                &page.text,
                bindings,
                &self.content.vocabulary,
                &mut rng.clone(),
            );
            pages.push(page);
        }
        let first_page_index = pages.len();
        let mut has_story_started = false;
        let page_bindings = self.create_page_bindings();
        for section in &plan.sections {
            let bindings = page_bindings.with_slots(&section.slots);
            let section_start = pages.len();
            for passage in &section.passages {
                let mut sentences = Vec::new();
                if pages.len() == first_page_index {
                    sentences.extend(self.list_introductions(&page_bindings, &mut realizer));
                }
                let mut page = if section.is_thread {
                    sentences.extend(self.introduce_focus(passage, &bindings, &mut realizer));
                    self.realize_passage(passage, &bindings, &mut realizer)
                } else if std::mem::replace(&mut has_story_started, true) {
                    self.realize_passage(passage, &bindings, &mut realizer)
                } else {
                    self.realize_first_page(passage, &bindings, &mut realizer)
                };
                sentences.push(page.text);
                page.text = sentences.join(" ");
                pages.push(page);
            }
            if let Some(page) = pages.last_mut().filter(|_| !section.postscript.is_empty()) {
                let postscript = realizer.introduce_characters(&section.postscript, &bindings);
                page.text = format!("{} {postscript}", page.text);
            }
            for (page_index, passage) in (section_start..).zip(&section.passages) {
                let page = &mut pages[page_index];
                if !section.is_thread {
                    self.pad_page(page, page_index, passage, &bindings);
                    page.text = self.adapt_words(&page.text, passage, &bindings);
                }
                finish_page(page, &bindings);
            }
        }
        // One page stays free for a passage that overflows. A book that ends in bed has its last page.
        let has_room = pages.len() + 1 < *PAGE_COUNT.end()
            && pages.last().is_some_and(|page| !page.scene.is_night);
        let needs_page = pages.len() < *PAGE_COUNT.start();
        if let Some((portrait, bindings)) =
            portrait.filter(|_| needs_page || (has_room && self.allows_coda()))
        {
            pages.extend(
                portrait
                    .coda
                    .iter()
                    .map(|coda| self.realize_passage(coda, &bindings, &mut realizer)),
            );
        }
        self.add_closing_words(&mut pages);
        self.create_leveler().fit_pages(&mut pages);
        let outline_bindings = plan.bindings.with_slots(&plan.outline_slots);
        let motif = realizer.realize(plan.motif, &outline_bindings);
        let book = Book {
            title: format_title(&realizer.realize(plan.title, &outline_bindings)),
            summary: self.realize_summary(&outline_bindings, create_realizer()),
            cover: plan.cover.clone(),
            pages: paginate(pages, &get_reading_limits(self.level).page_word_count),
        };
        Composition { book, motif }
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
        let connectives = &self.content.connectives;
        let is_drawn = |slot: &str| passage.scene.items.iter().any(|item| item.subject == slot);
        let mut text = text.to_owned();
        if bindings.is_bound("follower") && is_drawn("lead") && is_drawn("pal") {
            text = replace_phrases(&text, &connectives.group_words);
        }
        if bindings.is_bound("moves_to_night") {
            text = replace_phrases(&text, &connectives.night_words);
        }
        text
    }

    /// A telling has an ending of its own.
    fn allows_coda(&self) -> bool {
        let premises_without_coda = &self.content.portraits.premises_without_coda;
        self.plan
            .premise_kind
            .is_some_and(|kind| !kind.is_concern() && !premises_without_coda.contains(&kind))
    }

    fn create_leveler(&self) -> Leveler<'_> {
        let entities = self.plan.bindings.entities.iter();
        let characters = entities.filter(|entity| entity.has_property("named"));
        Leveler {
            level: self.level,
            vocabulary: &self.content.vocabulary,
            connectives: &self.content.connectives,
            names: characters
                .filter_map(|entity| entity.name.split(' ').next())
                .collect(),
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
