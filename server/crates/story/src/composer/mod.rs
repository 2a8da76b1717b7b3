//! Writes one book from a plot, and works in the parts of the prompt that the plot has no slot for.

mod asides;
mod quoted;

use crayonberry_prompt::Clause;
use crayonberry_types::{Book, BookPage, DetailLevel};
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    content::{Content, Passage, Plot, PremiseKind},
    exclusions::Exclusions,
    leveling::Leveler,
    pagination::{PAGE_COUNT, paginate},
    premise::Premise,
    prompt_index::PromptIndex,
    readability::get_reading_limits,
    realizer::Realizer,
    scene::build_scene,
    text::{count_words, format_title},
    variation::vary_wording,
};

use self::asides::is_mentioned;

const MAX_INTERLUDE_COUNT: usize = 2;
/// At the simplest level, a longer list of names gets a sentence of its own.
const MAX_SIMPLE_PARTY_WORD_COUNT: usize = 4;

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
        let clauses = self.sort_quoted_clauses();
        let mut pages = vec![self.realize_first_page(&clauses.backstory, &mut realizer)];
        let is_present = |passage: &&Passage| {
            passage
                .requires
                .as_ref()
                .is_none_or(|slot| self.bindings.is_bound(slot))
        };
        pages.extend(
            self.plot
                .pages
                .iter()
                .skip(1)
                .filter(is_present)
                .map(|passage| self.realize_passage(passage, &self.bindings, &mut realizer)),
        );
        self.add_later_clauses(&clauses, &mut pages, &mut realizer);
        self.add_interludes(&mut pages, &mut realizer);
        self.add_asides(&mut pages, &mut realizer);
        let mut wording_rng = rng.clone();
        for page in &mut pages {
            page.text = vary_wording(
                &page.text,
                &self.bindings,
                &self.content.vocabulary,
                &mut wording_rng,
            );
        }
        let characters = self
            .bindings
            .entities
            .iter()
            .filter(|entity| entity.actor.is_some() && entity.name == entity.reference);
        let leveler = Leveler {
            level: self.level,
            vocabulary: &self.content.vocabulary,
            names: characters
                .filter_map(|entity| entity.name.split(' ').next())
                .collect(),
        };
        leveler.fit_pages(&mut pages);
        let motif = realizer.realize(&self.plot.motif, &self.bindings);
        let book = Book {
            title: format_title(&realizer.realize(&self.plot.title, &self.bindings)),
            summary: create_realizer().realize(&self.plot.summary, &self.bindings),
            cover: build_scene(&self.plot.cover, &self.bindings, &self.exclusions.asset_ids),
            pages: paginate(pages, &get_reading_limits(self.level).page_word_count),
        };
        (book, motif)
    }

    fn is_concern(&self) -> bool {
        matches!(self.premise.kind, PremiseKind::Concern(_))
    }

    fn realize_first_page(&self, backstory: &[Clause], realizer: &mut Realizer) -> BookPage {
        let passage = &self.plot.pages[0];
        let asides = &self.content.connectives.asides;
        let mut bindings = self.bindings.clone();
        let mut sentences = Vec::new();
        let unnamed_lead = bindings.get_entity("lead").filter(|lead| {
            lead.name != lead.reference
                && lead.introduction.starts_with(char::is_lowercase)
                && lead.noun.lemma != "baby"
        });
        if unnamed_lead.is_some() && !self.plot.premises.contains(&PremiseKind::Habit) {
            sentences.push(realizer.realize(self.select_variant(&asides.lead), &bindings));
        }
        sentences.push(self.realize_statements(backstory, realizer));
        let party = realizer
            .clone()
            .introduce_characters(bindings.get_phrase("party").unwrap_or_default(), &bindings);
        let text = passage.get_text(self.level);
        let is_pal_unknown = bindings.get_index("pal").is_some_and(|pal_index| {
            !realizer.is_introduced(pal_index)
                && bindings.entities[pal_index].introduction.starts_with('a')
        });
        if is_pal_unknown
            && text.has_slot("pal")
            && !text.has_slot("party")
            && !matches!(self.premise.kind, PremiseKind::Alive | PremiseKind::Meet)
        {
            sentences.push(realizer.realize(self.select_variant(&asides.pal), &bindings));
        }
        if self.level == DetailLevel::Simple
            && text.starts_with_slot("party")
            && count_words(&party) > MAX_SIMPLE_PARTY_WORD_COUNT
        {
            sentences.push(realizer.realize(self.select_variant(&asides.party), &bindings));
            bindings.bind_phrase("party", "they");
        }
        let mut page = self.realize_passage(passage, &bindings, realizer);
        page.text = format!("{} {}", sentences.join(" "), page.text)
            .split_whitespace()
            .collect::<Vec<_>>()
            .join(" ");
        page
    }

    fn select_variant<'t, T>(&self, variants: &'t [T]) -> &'t T {
        &variants[self.variant % variants.len()]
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
                interlude_count < MAX_INTERLUDE_COUNT && pages.len() + 2 < *PAGE_COUNT.end();
            let is_suitable = |passage: &&Passage| passage.classes.contains(&noun.class);
            let suitable: Vec<&Passage> = self
                .content
                .connectives
                .interludes
                .iter()
                .filter(is_suitable)
                .collect();
            let is_main_setting = self.bindings.get_index("setting") == Some(entity_index);
            if !has_room || suitable.is_empty() || is_main_setting || is_mentioned(pages, noun) {
                continue;
            }
            let mut bindings = self.bindings.clone();
            bindings.bind_index("topic", entity_index);
            realizer.forget_entity(entity_index);
            let passage = suitable[(self.variant + interlude_count) % suitable.len()];
            pages.insert(
                page_number + interlude_count,
                self.realize_passage(passage, &bindings, realizer),
            );
            interlude_count += 1;
        }
    }
}
