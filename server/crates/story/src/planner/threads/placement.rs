//! Decides where in a story the pages of a thread go. A position is the index of the story's page
//! that they precede.

use crayonberry_types::{Expression, Layout};

use super::{
    elements::Element,
    usage::{StoryPage, Usage},
};
use crate::{
    content::{SceneItem, ThreadKind, ThreadRules},
    leveling::SPEECH_VERBS,
    plan::Plan,
    text::{contains_phrase, pad_words},
};

/// A reminder keeps this many pages from each end of the story.
const REMINDER_MARGIN: usize = 2;
const SETBACK_EXPRESSIONS: [Expression; 3] =
    [Expression::Sad, Expression::Worried, Expression::Angry];

pub struct Placement<'a, 'p> {
    pub plan: &'p Plan<'a>,
    pub usage: &'p Usage<'a>,
    pub rules: &'p ThreadRules,
    /// Everyone is going to sleep before the last page, so no outing can follow.
    pub is_winding_down: bool,
    /// The story is a frame, whose ending can follow directly from its result.
    pub is_frame: bool,
}

impl Placement<'_, '_> {
    /// A set-up comes first, since a telling's own can lead straight into its first event. One that
    /// announces that event comes between the two. A character whom the party meets later is
    /// described after the meeting.
    pub fn find_setup_position(&self, element: &Element) -> usize {
        use ThreadKind::{Habit, Job, Occasion, Recipient, Trait};
        let is_announcement = matches!(element.kind, Recipient | Occasion);
        let opening = usize::from(is_announcement && self.plan.premise_kind.is_none());
        let character_index =
            (element.focus_index).filter(|_| matches!(element.kind, Trait | Job | Habit));
        let is_met_later = |entity_index: &usize| {
            let slots = ["goal", "other", "recipient"].map(|slot| self.plan.get_index(slot));
            slots[0] == Some(*entity_index)
                || (slots.contains(&Some(*entity_index))
                    && !self.plan.list_party().contains(entity_index))
        };
        (character_index.filter(is_met_later))
            .and_then(|index| (self.usage).find_first_mention(&self.plan.bindings.entities[index]))
            .map_or(opening, |position| position + 1)
    }

    /// A pay-off comes before a last page that can follow anything, and otherwise after it.
    pub fn find_payoff_position(&self) -> usize {
        let pages = &self.usage.pages;
        let is_closing = |page: &StoryPage| {
            let is_dependent =
                page.text.starts_with('"') || starts_with_any(page, &self.rules.dependent_openers);
            let is_epilogue = (self.plan.premise_kind.is_none() && !self.is_frame)
                || starts_with_any(page, &self.rules.closing_openers)
                || contains_phrase(&pad_words(&page.text), &self.rules.closing_phrases);
            self.is_winding_down
                || page.passage.scene.layout == Layout::Sleeping
                || (is_epilogue && !is_dependent)
        };
        pages.len() - usize::from(pages.last().is_some_and(is_closing))
    }

    /// A reminder follows a setback, on a page of at most `max_word_count` words. One that is about
    /// a companion needs a page that has the pal.
    pub fn list_reminder_positions(
        &self,
        setup_position: usize,
        max_word_count: usize,
        needs_pal: bool,
    ) -> impl Iterator<Item = usize> {
        let pages = &self.usage.pages;
        let is_setback = |item: &SceneItem| {
            ["lead", "pal"].contains(&item.subject.as_str())
                && item
                    .expression
                    .is_some_and(|mood| SETBACK_EXPRESSIONS.contains(&mood))
        };
        let is_suitable = move |position: &usize| {
            let (page, next) = (&pages[position - 1], &pages[*position]);
            let (items, text) = (&page.passage.scene.items, page.text.trim_end());
            items.iter().any(is_setback)
                && (!needs_pal || items.iter().any(|item| item.subject == "pal"))
                && page.word_count <= max_word_count
                && !text.trim_end_matches('"').ends_with('?')
                && !text.trim_end_matches('"').ends_with("...")
                && !starts_with_any(next, &self.rules.dependent_openers)
                && !starts_with_untagged_speech(&next.text)
        };
        let end = pages.len().saturating_sub(REMINDER_MARGIN);
        (setup_position + REMINDER_MARGIN..=end).filter(is_suitable)
    }
}

/// The speaker of such a speech is whoever spoke or acted last.
fn starts_with_untagged_speech(text: &str) -> bool {
    let narration = text
        .strip_prefix('"')
        .and_then(|rest| rest.split('"').nth(1));
    narration.is_some_and(|narration| !contains_phrase(&pad_words(narration), &SPEECH_VERBS))
}

fn starts_with_any(page: &StoryPage, openers: &[String]) -> bool {
    openers.iter().any(|opener| {
        (page.text.strip_prefix(opener.as_str()))
            .is_some_and(|rest| !rest.starts_with(char::is_alphabetic))
    })
}
