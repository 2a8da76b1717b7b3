//! Decides where in a story the pages of a thread go. A position is the index of the story's page
//! that they precede.

use crayonberry_types::{Expression, Layout};

use super::usage::{StoryPage, Usage};
use crate::{
    content::{SceneItem, Structure, ThreadRules},
    plan::Plan,
};

/// A reminder keeps this many pages from each end of the story.
const REMINDER_MARGIN: usize = 2;

pub struct Placement<'a, 'p> {
    pub plan: &'p Plan<'a>,
    pub usage: &'p Usage<'a>,
    pub rules: &'p ThreadRules,
}

impl Placement<'_, '_> {
    /// A set-up comes before the first event. For a character whom the party meets later, it
    /// follows the meeting.
    pub fn find_setup_position(&self, character_index: Option<usize>) -> usize {
        let opening = usize::from(self.plan.premise_kind.is_none());
        let is_met_later = |entity_index: &usize| {
            !self.plan.list_party().contains(entity_index)
                || self.plan.get_index("goal") == Some(*entity_index)
        };
        (character_index.filter(is_met_later))
            .and_then(|index| (self.usage).find_first_mention(&self.plan.bindings.entities[index]))
            .map_or(opening, |position| position + 1)
    }

    /// A pay-off comes before a last page that can follow anything, and otherwise after it.
    pub fn find_payoff_position(&self) -> usize {
        let pages = &self.usage.pages;
        let is_closing = |page: &StoryPage| {
            self.plan.premise_kind.is_none()
                || self.is_winding_down()
                || starts_with_any(page, &self.rules.closing_openers)
        };
        pages.len() - usize::from(pages.last().is_some_and(is_closing))
    }

    /// Tells whether everyone is going to sleep before the last page, so that no outing can follow.
    pub fn is_winding_down(&self) -> bool {
        let mut last_pages = self.usage.pages.iter().rev().take(2);
        self.plan.structure == Structure::WindDown
            && last_pages.all(|page| page.passage.scene.is_night)
    }

    pub fn ends_asleep(&self) -> bool {
        (self.usage.pages.last()).is_some_and(|page| page.passage.scene.layout == Layout::Sleeping)
    }

    /// A reminder follows the first setback that the lead and the pal are both in, on a page of at
    /// most `max_word_count` words.
    pub fn find_reminder_position(&self, earliest: usize, max_word_count: usize) -> Option<usize> {
        let pages = &self.usage.pages;
        let is_setback = |item: &SceneItem| {
            item.subject == "lead"
                && matches!(item.expression, Some(Expression::Sad | Expression::Worried))
        };
        let is_suitable = |position: &usize| {
            let (page, next) = (&pages[position - 1], &pages[*position]);
            let items = &page.passage.scene.items;
            items.iter().any(is_setback)
                && items.iter().any(|item| item.subject == "pal")
                && page.word_count <= max_word_count
                && page.text.trim_end().ends_with(['.', '!'])
                && !page.text.trim_end().ends_with("...")
                && !starts_with_any(next, &self.rules.dependent_openers)
        };
        (earliest + REMINDER_MARGIN..pages.len().saturating_sub(REMINDER_MARGIN)).find(is_suitable)
    }
}

fn starts_with_any(page: &StoryPage, openers: &[String]) -> bool {
    openers.iter().any(|opener| {
        (page.text.strip_prefix(opener.as_str()))
            .is_some_and(|rest| opener == "\"" || !rest.starts_with(char::is_alphabetic))
    })
}
