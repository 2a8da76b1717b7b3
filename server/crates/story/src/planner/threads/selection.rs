//! Selects a thread and a variant for each element, as far as the book has room.

use std::ptr;

use super::{budget::Budget, elements::Element, usage::Usage};
use crate::{
    bindings::{Bindings, Slots},
    content::{Passage, Thread, ThreadKind, ThreadVariant},
    plan::Plan,
    planner::Planner,
    prompt_index::PromptIndex,
    text::count_words,
};

/// Bound when the story ends at bedtime. Only a variant that requires it can have a pay-off then.
pub const WINDING_DOWN_FLAG: &str = "is_winding_down";
/// With more set-ups than this, an opening reads like a list. Only an element that the book would
/// otherwise lack may add another.
const MAX_OPTIONAL_THREAD_COUNT: usize = 2;

/// What a book tells of one element.
pub struct Selection<'a> {
    pub element: Element,
    pub thread: &'a Thread,
    pub variant: &'a ThreadVariant,
    /// The variant's set-up, unless the story has one of its own.
    pub setup: Option<&'a Passage>,
    /// The variant's pay-off, when the book has room for it.
    pub payoff: Option<&'a Passage>,
    pub slots: Slots,
    pub reminder_word_count: usize,
}

impl Selection<'_> {
    /// Tells whether the set-up says what the clause does.
    pub fn states_clause(&self, clause_index: usize, index: &PromptIndex) -> bool {
        let (clause, element) = (&index.prompt.clauses[clause_index], &self.element);
        let is_description = matches!(element.kind, ThreadKind::Trait | ThreadKind::Job)
            && clause.action == "be"
            && index.has_clause_phrase(clause, &[element.padded_words.trim()]);
        is_description || element.clause_index == Some(clause_index)
    }
}

impl<'a> Planner<'a> {
    pub(super) fn select_threads(
        &self,
        elements: Vec<Element>,
        plan: &mut Plan<'a>,
        usage: &Usage<'a>,
        avoided_ids: [&[String]; 2],
    ) -> Vec<Selection<'a>> {
        let mut budget = Budget::new(usage, self.index);
        let mut selections: Vec<Selection> = Vec::new();
        let mut missing_count = elements.iter().filter(|one| !one.is_mentioned).count();
        for element in elements {
            missing_count -= usize::from(!element.is_mentioned);
            let is_full = selections.len() + missing_count >= MAX_OPTIONAL_THREAD_COUNT;
            if element.is_mentioned && is_full {
                continue;
            }
            let slots = self.bind_thread(&element, plan, usage);
            let mut bindings = plan.bindings.with_slots(&plan.outline_slots);
            bindings.add_slots(&slots);
            // Each later element that the book lacks keeps the room for a mention.
            let available = budget.reserve_mentions(missing_count);
            let Some((selection, setup_word_count)) = self.select_variant_within(
                element,
                slots,
                &bindings,
                available,
                avoided_ids,
                &selections,
            ) else {
                continue;
            };
            budget = budget.spend(setup_word_count, selection.payoff.is_some());
            selections.push(selection);
        }
        selections
    }

    /// Returns the first usable variant that fits `budget` and is not in `selections`, with the word
    /// count of its set-up.
    fn select_variant_within(
        &self,
        element: Element,
        slots: Slots,
        bindings: &Bindings,
        budget: Budget,
        avoided_ids: [&[String]; 2],
        selections: &[Selection],
    ) -> Option<(Selection<'a>, usize)> {
        let table = self.content.threads.get_table(element.kind);
        let threads = (table.threads.iter()).filter(|thread| matches(thread, &element, bindings));
        let mut options = threads.flat_map(|thread| {
            let variants = self.list_variants(thread, bindings, avoided_ids);
            (variants.into_iter())
                .filter(|variant| {
                    !selections
                        .iter()
                        .any(|other| ptr::eq(other.variant, *variant))
                })
                .map(move |variant| (thread, variant))
        });
        let count_passage_words = |passage: Option<&Passage>| {
            passage.map_or(0, |passage| {
                let text = passage.get_text(self.index.level);
                count_words(&self.create_realizer().realize(text, bindings))
            })
        };
        let needs_setup = !(table.is_setup_optional && element.is_mentioned);
        let (thread, variant, setup, payoff) = options.find_map(|(thread, variant)| {
            let setup = variant.setup.as_ref().filter(|_| needs_setup);
            let suits_ending = !bindings.is_bound(WINDING_DOWN_FLAG)
                || (variant.requires.iter()).any(|slot| slot == WINDING_DOWN_FLAG);
            let payoff = (variant.payoff.as_ref()).filter(|_| {
                suits_ending
                    && budget
                        .spend(count_passage_words(setup), true)
                        .is_within_limit()
            });
            let is_complete = variant.payoff.is_none() || table.is_payoff_optional;
            let is_usable = payoff.is_some() || (is_complete && !element.is_mentioned);
            is_usable.then_some((thread, variant, setup, payoff))
        })?;
        let selection = Selection {
            reminder_word_count: count_passage_words(variant.reminder.as_ref()),
            element,
            thread,
            variant,
            setup,
            payoff,
            slots,
        };
        Some((selection, count_passage_words(setup)))
    }

    /// Returns the variants whose preconditions hold, those that are new to the reader first.
    fn list_variants(
        &self,
        thread: &'a Thread,
        bindings: &Bindings,
        avoided_ids: [&[String]; 2],
    ) -> Vec<&'a ThreadVariant> {
        let is_bound = |slot: &String| bindings.is_bound(slot);
        let is_usable = |variant: &&ThreadVariant| {
            variant.requires.iter().all(is_bound) && !variant.forbids.iter().any(is_bound)
        };
        let mut variants: Vec<&ThreadVariant> = thread.variants.iter().filter(is_usable).collect();
        let offset = self.variant % variants.len().max(1);
        variants.rotate_left(offset);
        variants.sort_by_cached_key(|variant| {
            let is_in = |ids: &[String]| variant.list_passages().any(|page| ids.contains(&page.id));
            avoided_ids.map(is_in)
        });
        variants
    }
}

fn matches(thread: &Thread, element: &Element, bindings: &Bindings) -> bool {
    let is_bound = |slot: &String| bindings.is_bound(slot);
    (thread.words.is_empty() || element.has_any_term(&thread.words))
        && (thread.requires_any.is_empty() || thread.requires_any.iter().any(is_bound))
}
