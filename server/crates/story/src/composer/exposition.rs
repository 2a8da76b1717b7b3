//! The sentences that tell who is in a book, and what was true before its plot starts.

use crayonberry_prompt::Clause;
use crayonberry_types::{BookPage, DetailLevel};

use super::Composer;
use crate::{
    bindings::Bindings,
    content::{Passage, PremiseKind},
    plan::{Section, SectionKind},
    realizer::Realizer,
    text::{capitalize, count_words},
};

/// At the simplest level, a longer list of names gets a sentence of its own.
const MAX_SIMPLE_PARTY_WORD_COUNT: usize = 4;

impl Composer<'_> {
    /// A trait that a thread tells is left out of the character's first mention, so that the pages do
    /// not say "a shy hippo" and then "the hippo was shy". The summary keeps it.
    pub(super) fn create_page_bindings(&self) -> Bindings {
        let mut bindings = self.plan.bindings.clone();
        for slots in self.plan.sections.iter().map(|section| &section.slots) {
            if let Some((index, word)) = slots.get_index("focus").zip(slots.get_phrase("quality")) {
                bindings.entities[index].remove_modifier(word);
            }
        }
        bindings
    }

    /// Returns the sentences that say who the lead and the pal are, when the story does not.
    pub(super) fn list_introductions(
        &self,
        bindings: &Bindings,
        realizer: &mut Realizer,
    ) -> Vec<String> {
        let (plan, introductions) = (self.plan, &self.content.connectives.introductions);
        let mut story_sections = plan
            .sections
            .iter()
            .filter(|section| section.kind == SectionKind::Story);
        let Some(section) = story_sections.next() else {
            return Vec::new();
        };
        let bindings = &bindings.with_slots(&section.slots);
        let has_slot = |slot: &str| {
            let first_passage = section.passages.first();
            first_passage.is_some_and(|passage| passage.get_text(self.level).has_slot(slot))
        };
        let mut sentences = Vec::new();
        let is_lead_presented = plan.premise_kind == Some(PremiseKind::Habit)
            && plan.sections[0].kind == SectionKind::Story;
        if is_stranger("lead", bindings, realizer) && !is_lead_presented {
            sentences.push(realizer.realize(self.select_variant(&introductions.lead), bindings));
        }
        let Some(pal_index) = bindings.get_index("pal") else {
            return sentences;
        };
        let is_concern = plan.premise_kind.is_some_and(PremiseKind::is_concern);
        if is_concern && bindings.get_index("toy") == Some(pal_index) {
            sentences.push(realizer.realize(self.select_variant(&introductions.toy), bindings));
        }
        let is_pal_new = match plan.premise_kind {
            Some(PremiseKind::Alive | PremiseKind::Meet) => false,
            Some(_) => is_stranger("pal", bindings, realizer) && has_slot("pal"),
            // The first page of a telling does not say who the pal is, but its first event may.
            None => {
                let is_in_first_event = story_sections.next().is_some_and(|next| {
                    self.names_in_event(next, &bindings.entities[pal_index].reference)
                });
                let is_invented = pal_index >= self.index.entities.len();
                let has_part = (plan.sections.iter().flat_map(|section| &section.passages))
                    .any(|passage| passage.get_text(self.level).has_slot("pal"));
                has_part
                    && !realizer.is_introduced(pal_index)
                    && match has_slot("pal") {
                        true => is_invented || is_stranger("pal", bindings, realizer),
                        false => is_invented || !is_in_first_event,
                    }
            }
        };
        if is_pal_new && !has_slot("party") {
            sentences.push(realizer.realize(self.select_variant(&introductions.pal), bindings));
        }
        sentences
    }

    /// Tells whether the clause that opens the section has `name`.
    fn names_in_event(&self, section: &Section, name: &str) -> bool {
        let text = section.passages.first().map(|one| one.get_text(self.level));
        ["event", "intent", "statement"].into_iter().any(|slot| {
            text.is_some_and(|text| text.has_slot(slot))
                && (section.slots.get_phrase(slot)).is_some_and(|phrase| phrase.contains(name))
        })
    }

    /// Returns a sentence that introduces the character whom a thread's passage describes.
    pub(super) fn introduce_focus(
        &self,
        passage: &Passage,
        bindings: &Bindings,
        realizer: &mut Realizer,
    ) -> Option<String> {
        let focus_index = bindings.get_index("focus")?;
        let focus = &bindings.entities[focus_index];
        let is_new = focus.actor.is_some()
            && self.plan.get_index("lead") != Some(focus_index)
            && !realizer.is_introduced(focus_index)
            && focus.introduction != focus.reference
            && !passage.get_text(self.level).has_slot("lead");
        let mut bindings = is_new.then(|| bindings.clone())?;
        bindings.bind_index("pal", focus_index);
        let template = self.select_variant(&self.content.connectives.introductions.pal);
        Some(realizer.realize(template, &bindings))
    }

    /// Returns the main story's first page, after the clauses that were true before it.
    pub(super) fn realize_first_page(
        &self,
        passage: &Passage,
        bindings: &Bindings,
        realizer: &mut Realizer,
    ) -> BookPage {
        let introductions = &self.content.connectives.introductions;
        let text = passage.get_text(self.level);
        let mut sentences = vec![self.realize_backstory(bindings, realizer)];
        let party = (realizer.clone())
            .introduce_characters(bindings.get_phrase("party").unwrap_or_default(), bindings);
        let mut bindings = bindings.clone();
        if self.level == DetailLevel::Simple
            && text.starts_with_slot("party")
            && count_words(&party) > MAX_SIMPLE_PARTY_WORD_COUNT
        {
            sentences.push(realizer.realize(self.select_variant(&introductions.party), &bindings));
            bindings.bind_phrase("party", "they");
        }
        let mut page = self.realize_passage(passage, &bindings, realizer);
        sentences.push(page.text);
        sentences.retain(|sentence| !sentence.is_empty());
        page.text = sentences.join(" ");
        page
    }

    fn realize_backstory(&self, bindings: &Bindings, realizer: &mut Realizer) -> String {
        let clauses: Vec<&Clause> = (self.plan.backstory.iter())
            .map(|clause_index| &self.index.prompt.clauses[*clause_index])
            .filter(|clause| clause.is_well_formed)
            .collect();
        let mut passages = self
            .plan
            .sections
            .iter()
            .flat_map(|section| &section.passages);
        if clauses.is_empty()
            || passages.any(|passage| passage.get_text(self.level).has_slot("detail"))
        {
            return String::new();
        }
        let text = realizer.introduce_characters(&self.index.format_sentences(&clauses), bindings);
        format!("{}.", capitalize(&text))
    }

    pub(super) fn add_closing_words(&self, pages: &mut [BookPage]) {
        if let Some((page, words)) = pages
            .last_mut()
            .zip(self.index.prompt.closing_words.as_ref())
        {
            page.text = format!("{} {}.", page.text, capitalize(words));
        }
    }

    fn select_variant<'t, T>(&self, variants: &'t [T]) -> &'t T {
        &variants[self.variant % variants.len()]
    }
}

/// Tells whether the slot has a character without a name whom the reader has not met.
fn is_stranger(slot: &str, bindings: &Bindings, realizer: &Realizer) -> bool {
    bindings.get_index(slot).is_some_and(|entity_index| {
        let entity = &bindings.entities[entity_index];
        !realizer.is_introduced(entity_index)
            && entity.introduction.starts_with(char::is_lowercase)
            && !entity.has_any_property(&["named", "baby"])
    })
}
