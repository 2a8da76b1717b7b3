//! What the main story's pages say, before any thread is added.

use crayonberry_prompt::Clause;

use crate::{
    content::{Passage, Template},
    entity::Entity,
    plan::Plan,
    prompt_index::PromptIndex,
    realizer::Realizer,
    text::{contains_lowercase_term, count_words},
};

const OPENING_PAGE_COUNT: usize = 2;

pub struct StoryPage<'a> {
    pub passage: &'a Passage,
    pub template: &'a Template,
    /// The index of the passage's section in the plan.
    pub section_index: usize,
    /// In lower case.
    pub text: String,
    pub word_count: usize,
}

pub struct Usage<'a> {
    pub pages: Vec<StoryPage<'a>>,
    /// The clauses that the first page states, in lower case.
    backstory: String,
}

impl<'a> Usage<'a> {
    pub fn new(plan: &Plan<'a>, index: &PromptIndex, mut realizer: Realizer) -> Self {
        let mut pages = Vec::new();
        for (section_index, section) in plan.sections.iter().enumerate() {
            let bindings = plan.bindings.with_slots(&section.slots);
            for (passage, number) in section.passages.iter().zip(1..) {
                let mut text = realizer.realize(passage.get_text(index.level), &bindings);
                if number == section.passages.len() {
                    text = format!("{text} {}", section.postscript);
                }
                pages.push(StoryPage {
                    passage,
                    template: passage.get_text(index.level),
                    section_index,
                    word_count: count_words(&text),
                    text: text.to_lowercase(),
                });
            }
        }
        let clauses: Vec<&Clause> = (plan.backstory.iter())
            .map(|clause_index| &index.prompt.clauses[*clause_index])
            .filter(|clause| clause.is_well_formed)
            .collect();
        Self {
            pages,
            backstory: index.format_sentences(&clauses).to_lowercase(),
        }
    }

    /// Counts the pages on which a word starts with one of `terms`, which are in lower case.
    pub fn count_pages(&self, terms: &[impl AsRef<str>]) -> usize {
        let pages = self.pages.iter();
        pages.filter(|page| has_term(&page.text, terms)).count()
    }

    /// As `count_pages`, with the backstory as one more page.
    pub fn count_mentions(&self, entity: &Entity) -> usize {
        let terms = entity.list_terms();
        self.count_pages(&terms) + usize::from(has_term(&self.backstory, &terms))
    }

    /// Returns the position of the first page that mentions the entity.
    pub fn find_first_mention(&self, entity: &Entity) -> Option<usize> {
        let terms = entity.list_terms();
        (self.pages.iter()).position(|page| has_term(&page.text, &terms))
    }

    pub fn is_mentioned_after_opening(&self, entity: &Entity) -> bool {
        let terms = entity.list_terms();
        (self.pages.iter().skip(OPENING_PAGE_COUNT)).any(|page| has_term(&page.text, &terms))
    }

    pub fn has_backstory_term(&self, term: &str) -> bool {
        has_term(&self.backstory, &[term])
    }

    pub fn has_slot(&self, slot: &str) -> bool {
        self.pages.iter().any(|page| page.template.has_slot(slot))
    }

    pub fn count_backstory_words(&self) -> usize {
        count_words(&self.backstory)
    }
}

fn has_term(text: &str, terms: &[impl AsRef<str>]) -> bool {
    (terms.iter()).any(|term| contains_lowercase_term(text, term.as_ref()))
}
