//! Adds a thread for each element of the prompt that the main story has no part for.
//!
//! A thread is a set-up before the first event and a pay-off after the result. Those two positions
//! suit any story.

mod budget;
mod elements;
mod placement;
mod recasting;
mod slots;
mod usage;

use self::{
    budget::Budget,
    elements::{Element, ElementFinder},
    placement::Placement,
    usage::Usage,
};
use super::Planner;
use crate::{
    bindings::{Bindings, Slots},
    content::{Passage, Thread, ThreadKind, ThreadVariant},
    plan::{Plan, Section},
    readability::get_reading_limits,
    realizer::Realizer,
    storyline::Storyline,
    text::count_words,
};

/// The variant that a book tells of one element.
struct Selection<'a> {
    element: Element,
    thread: &'a Thread,
    variant: &'a ThreadVariant,
    /// The variant's pay-off, when the book has room for it.
    payoff: Option<&'a Passage>,
    slots: Slots,
    reminder_word_count: usize,
}

impl<'a> Planner<'a> {
    /// `avoided_ids` lists the passages of the run's other books, and then those that the child has read.
    pub fn add_threads(
        self,
        mut plan: Plan<'a>,
        storyline: &Storyline<'a>,
        avoided_ids: [&[String]; 2],
    ) -> Plan<'a> {
        let mut usage = Usage::new(&plan, self.index, self.create_realizer());
        let is_concern = plan.premise_kind.is_some_and(|kind| kind.is_concern());
        if !is_concern && self.recast_characters(&mut plan, &usage) {
            usage = Usage::new(&plan, self.index, self.create_realizer());
        }
        let finder = ElementFinder {
            planner: &self,
            storyline,
            plan: &plan,
            usage: &usage,
        };
        let mut budget = Budget::new(&usage, self.index);
        let mut selections = Vec::new();
        for element in finder.list_elements() {
            let selection =
                self.select_thread(element, &mut plan, &usage, &mut budget, avoided_ids);
            selections.extend(selection);
        }
        self.insert_threads(&selections, &mut plan, &usage);
        plan
    }

    fn create_realizer(&self) -> Realizer<'a> {
        Realizer::new(&self.content.creatures, self.rng.clone())
    }

    fn create_placement<'p>(&self, plan: &'p Plan<'a>, usage: &'p Usage<'a>) -> Placement<'a, 'p> {
        Placement {
            plan,
            usage,
            rules: &self.content.threads.rules,
        }
    }

    /// Returns the first usable variant that fits `budget`, and spends the room for it.
    fn select_thread(
        &self,
        element: Element,
        plan: &mut Plan<'a>,
        usage: &Usage<'a>,
        budget: &mut Budget,
        avoided_ids: [&[String]; 2],
    ) -> Option<Selection<'a>> {
        let slots = self.bind_thread(&element, plan, usage);
        let placement = self.create_placement(plan, usage);
        let mut bindings = plan.bindings.with_slots(&plan.outline_slots);
        bindings.add_slots(&slots);
        let is_winding_down = placement.is_winding_down();
        for (flag, is_set) in [
            ("is_winding_down", is_winding_down),
            ("ends_asleep", placement.ends_asleep()),
        ] {
            if is_set {
                bindings.bind_flag(flag);
            }
        }
        let table = self.content.threads.get_table(element.kind);
        let threads = (table.threads.iter()).filter(|thread| matches(thread, &element, &bindings));
        let mut options = threads.flat_map(|thread| {
            let variants = self.list_variants(thread, &bindings, avoided_ids);
            variants.into_iter().map(move |variant| (thread, variant))
        });
        let count_realized_words = |passage: &Option<Passage>| {
            let text = passage.as_ref().map(|one| one.get_text(self.index.level));
            text.map_or(0, |text| {
                count_words(&self.create_realizer().realize(text, &bindings))
            })
        };
        let (thread, variant, payoff) = options.find_map(|(thread, variant)| {
            let setup_word_count = count_realized_words(&variant.setup);
            // Only a pay-off that was written for bedtime can interrupt it.
            let suits_ending =
                !is_winding_down || (variant.requires.iter()).any(|slot| slot == "is_winding_down");
            let payoff = (variant.payoff.as_ref())
                .filter(|_| suits_ending && budget.spend(setup_word_count, true).is_some());
            if payoff.is_none() && variant.payoff.is_some() && !table.is_payoff_optional {
                return None;
            }
            *budget = budget.spend(setup_word_count, payoff.is_some())?;
            Some((thread, variant, payoff))
        })?;
        Some(Selection {
            reminder_word_count: count_realized_words(&variant.reminder),
            element,
            thread,
            variant,
            payoff,
            slots,
        })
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

    fn insert_threads(&self, selections: &[Selection<'a>], plan: &mut Plan<'a>, usage: &Usage<'a>) {
        let placement = self.create_placement(plan, usage);
        let max_word_count = *get_reading_limits(self.index.level).page_word_count.end();
        let mut insertions: Vec<(usize, Section)> = Vec::new();
        let mut has_reminder = false;
        // The most important thread is set up last and paid off last, next to the story and the ending.
        for selection in selections.iter().rev() {
            let create_section = |passage: &'a Passage, host_slots: &Slots| {
                Section::for_thread(passage, host_slots.with_slots(&selection.slots))
            };
            let get_host_slots = |position: usize| {
                &plan.sections[usage.pages[position.saturating_sub(1)].section_index].slots
            };
            let (element, variant) = (&selection.element, selection.variant);
            let is_description = matches!(
                element.kind,
                ThreadKind::Trait | ThreadKind::Job | ThreadKind::Habit
            );
            let position =
                placement.find_setup_position(element.focus_index.filter(|_| is_description));
            if let Some(setup) = &variant.setup {
                insertions.push((position, create_section(setup, get_host_slots(position))));
            }
            let is_present = element.focus_index.is_none_or(|focus_index| {
                !is_description || plan.list_party()[1..].contains(&focus_index)
            });
            let room = max_word_count.saturating_sub(selection.reminder_word_count);
            let reminder = (variant.reminder.as_ref())
                .filter(|_| is_present && !has_reminder)
                .zip(placement.find_reminder_position(position, room));
            if let Some((reminder, position)) = reminder {
                insertions.push((position, create_section(reminder, get_host_slots(position))));
                has_reminder = true;
            }
            if let Some(payoff) = selection.payoff {
                let mut section = create_section(payoff, &plan.outline_slots);
                section.teaser = variant.teaser.as_ref();
                insertions.push(match selection.thread.is_final {
                    // This sorts after a pay-off that follows the last page.
                    true => (usize::MAX, section),
                    false => (placement.find_payoff_position(), section),
                });
            }
        }
        for selection in selections {
            (selection.thread.flags.iter()).for_each(|flag| plan.bindings.bind_flag(flag));
            if let (ThreadKind::Trait, Some(index)) =
                (selection.element.kind, selection.element.focus_index)
            {
                plan.bindings.entities[index]
                    .remove_modifier(selection.element.padded_words.trim());
            }
            (plan.backstory).retain(|clause_index| !self.is_told_by(*clause_index, selection));
        }
        plan.insert_sections(insertions);
    }

    /// Tells whether the thread's set-up states the clause.
    fn is_told_by(&self, clause_index: usize, selection: &Selection) -> bool {
        let (clause, element) = (&self.index.prompt.clauses[clause_index], &selection.element);
        let is_description = matches!(element.kind, ThreadKind::Trait | ThreadKind::Job)
            && clause.action == "be"
            && (self.index).has_clause_phrase(clause, &[element.padded_words.trim()]);
        is_description || element.clause_index == Some(clause_index)
    }
}

fn matches(thread: &Thread, element: &Element, bindings: &Bindings) -> bool {
    let is_bound = |slot: &String| bindings.is_bound(slot);
    (thread.words.is_empty() || element.has_any_term(&thread.words))
        && (thread.requires_any.is_empty() || thread.requires_any.iter().any(is_bound))
}
