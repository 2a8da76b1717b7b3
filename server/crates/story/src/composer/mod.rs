//! Writes one book from a plot, and works in the parts of the prompt that the plot has no slot for.

mod asides;

use crayonberry_prompt::{Clause, ClauseKind, ConcernKind};
use crayonberry_types::{Book, BookPage, DetailLevel};
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    content::{Content, Passage, Plot, PremiseKind},
    exclusions::Exclusions,
    leveling::Leveler,
    pagination::{PAGE_COUNT, paginate},
    planner::bind_illustration,
    premise::Premise,
    prompt_index::PromptIndex,
    readability::get_reading_limits,
    realizer::Realizer,
    scene::build_scene,
    text::{capitalize, count_words, format_title},
    variation::vary_wording,
};

use self::asides::{append_sentence, insert_second_sentence, is_mentioned};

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

/// The clauses that the plot does not tell, by where they go.
#[derive(Default)]
struct QuotedClauses<'a> {
    /// Stated at the start.
    backstory: Vec<&'a Clause>,
    /// What the party does next, stated near the end.
    sequels: Vec<&'a Clause>,
    /// What others do next, which gets a page.
    twists: Vec<&'a Clause>,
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

    fn sort_quoted_clauses(&self) -> QuotedClauses<'_> {
        let mut quoted = QuotedClauses::default();
        if matches!(
            self.premise.kind,
            PremiseKind::Events | PremiseKind::Concern(ConcernKind::Bereavement)
        ) {
            return quoted;
        }
        let party = ["lead", "pal", "follower"].map(|slot| self.bindings.get_index(slot));
        for (clause_index, clause) in self.index.prompt.clauses.iter().enumerate() {
            let is_told =
                Some(clause_index) == self.premise.clause_index || self.index.is_implicit(clause);
            // A concern without a subject is the child's, although the parser gives it to the hero.
            let is_misattributed =
                self.is_concern() && party[0] != Some(0) && clause.list_subject_indexes() == [0];
            if is_told || is_misattributed || clause.kind == ClauseKind::Background {
                continue;
            }
            let is_later = clause.kind == ClauseKind::Event
                && clause_index > self.premise.clause_index.unwrap_or(0);
            let is_by_party = party.contains(&Some(
                clause
                    .list_subject_indexes()
                    .first()
                    .copied()
                    .unwrap_or(usize::MAX),
            ));
            match (is_later, is_by_party) {
                (false, _) => quoted.backstory.push(clause),
                (true, true) => quoted.sequels.push(clause),
                (true, false) => quoted.twists.push(clause),
            }
        }
        quoted
    }

    fn realize_first_page(&self, backstory: &[&Clause], realizer: &mut Realizer) -> BookPage {
        let passage = &self.plot.pages[0];
        // A concern's arc names the occasion first; an adventure introduces its characters first.
        if self.is_concern() {
            let mut page = self.realize_passage(passage, &self.bindings, realizer);
            insert_second_sentence(&mut page, &self.realize_statements(backstory, realizer));
            return page;
        }
        let asides = &self.content.connectives.asides;
        let mut bindings = self.bindings.clone();
        let mut sentences = Vec::new();
        let unnamed_lead = bindings
            .get_entity("lead")
            .filter(|lead| lead.name != lead.reference && lead.noun.lemma != "baby");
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
            && self.premise.kind != PremiseKind::Meet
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

    fn realize_statements(&self, clauses: &[&Clause], realizer: &mut Realizer) -> String {
        let realize = |clause: &&Clause| {
            let statement =
                realizer.introduce_characters(&self.index.format_statement(clause), &self.bindings);
            format!("{}.", capitalize(&statement))
        };
        clauses.iter().map(realize).collect::<Vec<_>>().join(" ")
    }

    fn add_later_clauses(
        &self,
        clauses: &QuotedClauses,
        pages: &mut Vec<BookPage>,
        realizer: &mut Realizer,
    ) {
        let climax_index = pages.len() - 2;
        let mut bindings = self.bindings.clone();
        for (position, clause) in clauses.sequels.iter().enumerate() {
            bindings.bind_phrase("topic", self.index.format_predicate(clause));
            let sequels = &self.content.connectives.asides.sequel;
            let sentence = realizer.realize(
                &sequels[(self.variant + position) % sequels.len()],
                &bindings,
            );
            // A thing is finished on the last page, and nothing can be done with it before.
            let page_index = climax_index + usize::from(self.premise.kind == PremiseKind::Make);
            append_sentence(&mut pages[page_index], &sentence);
        }
        if clauses.twists.is_empty() {
            return;
        }
        if self.premise.kind == PremiseKind::Deliver {
            return append_sentence(
                &mut pages[1],
                &self.realize_statements(&clauses.twists, realizer),
            );
        }
        let statements: Vec<String> = clauses
            .twists
            .iter()
            .map(|clause| self.index.format_statement(clause))
            .collect();
        bindings.bind_phrase("event", statements.join(". Then "));
        bind_illustration(self.index, &clauses.twists, "", &mut bindings);
        let page = self.realize_passage(
            self.select_variant(&self.content.connectives.twists),
            &bindings,
            realizer,
        );
        pages.insert(
            climax_index + 1 + usize::from(self.premise.kind == PremiseKind::Make),
            page,
        );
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
