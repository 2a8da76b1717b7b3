//! The sentences that tell who is in a book, and what was true before its plot starts.

use crayonberry_prompt::{Clause, Noun};
use crayonberry_types::{BookPage, DetailLevel};

use super::Composer;
use crate::{
    bindings::{Bindings, PARTY_SLOTS},
    content::{Passage, PremiseKind, Template},
    realizer::Realizer,
    text::{capitalize, contains_term, count_words, format_list},
};

/// At the simplest level, a longer list of names gets a sentence of its own.
const MAX_SIMPLE_PARTY_WORD_COUNT: usize = 4;

impl Composer<'_> {
    pub(super) fn realize_first_page(
        &self,
        passage: &Passage,
        bindings: &Bindings,
        realizer: &mut Realizer,
    ) -> BookPage {
        let introductions = &self.content.connectives.introductions;
        let premise_kind = self.plan.premise_kind;
        let text = passage.get_text(self.level);
        let is_stranger = |slot: &str, realizer: &Realizer| {
            bindings.get_index(slot).is_some_and(|entity_index| {
                let entity = &bindings.entities[entity_index];
                !realizer.is_introduced(entity_index)
                    && entity.introduction.starts_with(char::is_lowercase)
                    && !entity.has_any_property(&["named", "baby"])
            })
        };
        let mut sentences = Vec::new();
        if is_stranger("lead", realizer) && premise_kind != Some(PremiseKind::Habit) {
            sentences.push(realizer.realize(self.select_variant(&introductions.lead), bindings));
        }
        let toy_index = bindings
            .get_index("pal")
            .filter(|pal_index| Some(*pal_index) == bindings.get_index("toy"));
        if toy_index.is_some() && premise_kind.is_some_and(PremiseKind::is_concern) {
            sentences.push(realizer.realize(self.select_variant(&introductions.toy), bindings));
        }
        sentences.push(self.realize_backstory(bindings, realizer));
        let is_pal_met = matches!(premise_kind, Some(PremiseKind::Alive | PremiseKind::Meet));
        // The first page of a telling does not say who the pal is.
        let is_invented = |pal_index: usize| pal_index >= self.index.entities.len();
        let is_pal_new = match premise_kind {
            Some(_) => is_stranger("pal", realizer) && text.has_slot("pal"),
            None => {
                is_stranger("pal", realizer) || bindings.get_index("pal").is_some_and(is_invented)
            }
        };
        if is_pal_new && !text.has_slot("party") && !is_pal_met {
            sentences.push(realizer.realize(self.select_variant(&introductions.pal), bindings));
        }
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

    /// Adds the companions, traits and place that no page mentions.
    pub(super) fn add_missing_exposition(
        &self,
        pages: &mut [BookPage],
        first_page_index: usize,
        realizer: &mut Realizer,
    ) {
        let (bindings, introductions) =
            (&self.plan.bindings, &self.content.connectives.introductions);
        let text = pages
            .iter()
            .map(|page| page.text.as_str())
            .collect::<Vec<_>>()
            .join(" ");
        let is_missing = |entity_index: &usize| {
            let terms = bindings.entities[*entity_index].list_terms();
            !terms.iter().any(|term| contains_term(&text, term))
        };
        let is_concern = self.plan.premise_kind.is_some_and(PremiseKind::is_concern);
        let is_companion = |cast_index: &usize| {
            let is_family = bindings.entities[*cast_index].has_any_property(&["named", "relative"]);
            *cast_index == 0
                || (is_concern && is_family)
                || self.plan.premise_kind.is_none()
                || PARTY_SLOTS
                    .iter()
                    .any(|slot| bindings.get_index(slot) == Some(*cast_index))
        };
        let companions: Vec<String> = (0..self.index.prompt.cast.len())
            .filter(|cast_index| is_companion(cast_index) && is_missing(cast_index))
            .map(|cast_index| bindings.entities[cast_index].introduction.clone())
            .collect();
        let mut realize = |templates: &[Template], is_needed: bool| {
            let mut bindings = is_needed.then(|| bindings.clone())?;
            bindings.bind_phrase("companions", format_list(&companions));
            Some(realizer.realize(self.select_variant(templates), &bindings))
        };
        if is_concern {
            let sentence = realize(&introductions.comforter, !companions.is_empty());
            return append_sentences(&mut pages[pages.len() - 2], sentence);
        }
        let page = &mut pages[first_page_index];
        append_sentences(
            page,
            realize(&introductions.companion, !companions.is_empty()),
        );
        append_sentences(page, self.list_descriptions(&text));
        if let Some(sentence) = realize(
            &introductions.setting,
            bindings
                .get_index("setting")
                .is_some_and(|setting| is_missing(&setting)),
        ) {
            page.text = format!("{sentence} {}", page.text);
        }
    }

    /// "The shark was nice." for each member of the party with a trait or a job that `text` lacks.
    fn list_descriptions(&self, text: &str) -> Vec<String> {
        let bindings = &self.plan.bindings;
        let describe = |entity_index: usize| {
            let member = self.index.prompt.cast.get(entity_index)?;
            let role = member
                .role
                .iter()
                .filter(|role| !contains_term(text, &role.singular));
            let traits = member
                .traits
                .iter()
                .filter(|word| !contains_term(text, word));
            let words: Vec<String> = traits
                .cloned()
                .chain(role.map(Noun::format_indefinite))
                .collect();
            let subject = capitalize(&bindings.entities[entity_index].reference);
            (!words.is_empty()).then(|| format!("{subject} was {}.", format_list(&words)))
        };
        PARTY_SLOTS
            .iter()
            .filter_map(|slot| describe(bindings.get_index(slot)?))
            .collect()
    }

    pub(super) fn add_closing_words(&self, pages: &mut [BookPage]) {
        if let Some((page, words)) = pages
            .last_mut()
            .zip(self.index.prompt.closing_words.as_ref())
        {
            append_sentences(page, [format!("{}.", capitalize(words))]);
        }
    }

    fn select_variant<'t, T>(&self, variants: &'t [T]) -> &'t T {
        &variants[self.variant % variants.len()]
    }
}

fn append_sentences(page: &mut BookPage, sentences: impl IntoIterator<Item = String>) {
    for sentence in sentences {
        page.text = format!("{} {sentence}", page.text);
    }
}
