//! Counts the room that a book has left for threads.

use super::usage::Usage;
use crate::{pagination::PAGE_COUNT, prompt_index::PromptIndex, readability::get_reading_limits};

/// The words of the sentence that introduces a character on the first page.
const INTRODUCTION_WORD_COUNT: usize = 6;
const MENTIONS_PER_PAGE: usize = 3;

/// Set-ups share pages with each other and with the story's first page. A pay-off has its own.
#[derive(Debug, Clone, Copy)]
pub struct Budget {
    page_word_count: usize,
    opening_word_count: usize,
    /// The pages beside those of the opening.
    other_page_count: usize,
}

impl Budget {
    pub fn new(usage: &Usage, index: &PromptIndex) -> Self {
        let page_word_count = *get_reading_limits(index.level).page_word_count.end();
        let mut word_counts = usage.pages.iter().map(|page| page.word_count);
        let first_word_count = word_counts.next().unwrap_or_default();
        let story_page_count: usize = word_counts
            .map(|count| count.div_ceil(page_word_count))
            .sum();
        let has_portrait = index.child_index != 0;
        Self {
            page_word_count,
            opening_word_count: first_word_count
                + usage.count_backstory_words()
                + INTRODUCTION_WORD_COUNT * usize::from(!has_portrait),
            other_page_count: story_page_count + usize::from(has_portrait),
        }
    }

    pub fn spend(self, setup_word_count: usize, has_payoff: bool) -> Self {
        Self {
            opening_word_count: self.opening_word_count + setup_word_count,
            other_page_count: self.other_page_count + usize::from(has_payoff),
            ..self
        }
    }

    /// Spends the room for `count` of the shortest set-ups.
    pub fn reserve_mentions(self, count: usize) -> Self {
        self.spend(count * self.page_word_count / MENTIONS_PER_PAGE, false)
    }

    pub fn is_within_limit(self) -> bool {
        let opening_page_count = self.opening_word_count.div_ceil(self.page_word_count);
        opening_page_count + self.other_page_count <= *PAGE_COUNT.end()
    }
}
