//! Measures how much of a book its saved hero takes part in.

use crayonberry_types::Book;

use crate::{
    premise::{CONCERN_SCORE, Premise},
    prompt_index::PromptIndex,
    text::contains_term,
};

/// The pages that should name the hero: five of a story's eight, and the portrait.
const EXPECTED_PAGE_COUNT: usize = 6;
// These are subtracted from the scores of `ranking`, for each page that is missing.
/// A concern always has other plots that tell it as well.
const CONCERN_PAGE_PENALTY: i32 = 20;
/// Small, because the next best story may be about something else.
const PAGE_PENALTY: i32 = 4;

/// Returns 0 when the child is the hero.
pub fn compute_hero_penalty(book: &Book, index: &PromptIndex, premise: &Premise) -> i32 {
    if index.child_index == 0 {
        return 0;
    }
    let name = &index.entities[0].name;
    let pages = book.pages.iter();
    let page_count = pages.filter(|page| contains_term(&page.text, name)).count();
    let page_penalty = match premise.kind.is_concern() || premise.score >= CONCERN_SCORE {
        true => CONCERN_PAGE_PENALTY,
        false => PAGE_PENALTY,
    };
    page_penalty * EXPECTED_PAGE_COUNT.saturating_sub(page_count) as i32
}
