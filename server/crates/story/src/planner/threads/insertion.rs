//! Turns the selected threads into sections, each with its position in the story.

use crayonberry_types::{DetailLevel, Layout};

use super::{placement::Placement, selection::Selection};
use crate::{
    bindings::Slots,
    content::{Passage, ThreadKind},
    plan::{Section, SectionKind},
    readability::get_reading_limits,
};

impl<'a> Placement<'a, '_> {
    /// `selections` has the most important thread first. That one is set up last and paid off last,
    /// so that it is next to the story and to the ending.
    pub fn list_insertions(
        &self,
        selections: &[Selection<'a>],
        level: DetailLevel,
    ) -> Vec<(usize, Section<'a>)> {
        let mut insertions = self.list_reminders(selections, level);
        let mut ordered: Vec<&Selection> = selections.iter().rev().collect();
        // A preface is first, the place is named just before the first event, and everyone goes to bed after all else.
        ordered.sort_by_key(|selection| {
            let is_asleep =
                (selection.payoff).is_some_and(|page| page.scene.layout == Layout::Sleeping);
            let kind = selection.element.kind;
            (
                kind != ThreadKind::Preface,
                kind == ThreadKind::Setting,
                is_asleep,
            )
        });
        for selection in ordered {
            if let Some(setup) = selection.setup {
                let position = self.find_setup_position(&selection.element);
                insertions.push((
                    position,
                    create_section(setup, self.get_slots(position), selection),
                ));
            }
            if let Some(payoff) = selection.payoff {
                let mut section = create_section(payoff, &self.plan.outline_slots, selection);
                section.teaser = selection.variant.teaser.as_ref();
                insertions.push(match selection.thread.is_final {
                    // This sorts after a pay-off that follows the last page.
                    true => (usize::MAX, section),
                    false => (self.find_payoff_position(), section),
                });
            }
        }
        insertions
    }

    fn list_reminders(
        &self,
        selections: &[Selection<'a>],
        level: DetailLevel,
    ) -> Vec<(usize, Section<'a>)> {
        let max_word_count = *get_reading_limits(level).page_word_count.end();
        let party = self.plan.list_party();
        let mut insertions: Vec<(usize, Section)> = Vec::new();
        for selection in selections {
            let element = &selection.element;
            let is_about_member = matches!(element.kind, ThreadKind::Trait | ThreadKind::Companion);
            // The setback is the lead's, and someone who is not there cannot remark on it.
            let is_present = !is_about_member
                || (element.focus_index)
                    .is_some_and(|focus_index| party[1..].contains(&focus_index));
            let Some(reminder) = selection.variant.reminder.as_ref().filter(|_| is_present) else {
                continue;
            };
            let room = max_word_count.saturating_sub(selection.reminder_word_count);
            let start = self.find_setup_position(&selection.element);
            let is_free = |position: &usize| insertions.iter().all(|(other, _)| other != position);
            if let Some(position) = self
                .list_reminder_positions(start, room, is_about_member)
                .find(is_free)
            {
                insertions.push((
                    position,
                    Section {
                        kind: SectionKind::Reminder,
                        ..create_section(reminder, self.get_slots(position), selection)
                    },
                ));
            }
        }
        insertions
    }

    /// Returns the slots of the page before `position`, or of the first page.
    fn get_slots(&self, position: usize) -> &Slots {
        let page = &self.usage.pages[position.saturating_sub(1)];
        &self.plan.sections[page.section_index].slots
    }
}

fn create_section<'a>(
    passage: &'a Passage,
    host_slots: &Slots,
    selection: &Selection,
) -> Section<'a> {
    let kind = match selection.element.kind {
        ThreadKind::Preface => SectionKind::Preface,
        _ => SectionKind::Thread,
    };
    Section::for_thread(passage, host_slots.with_slots(&selection.slots), kind)
}
