//! Learning pages: letters, numbers, foods and find-and-seek.
//!
//! Words and themes are data under `data/`; `docs/learning-pages.md` describes them.

mod content;
mod find_and_seek;
mod foods;
mod handwriting;
mod layout;
mod lettering;
mod letters;
mod numbers;
mod patterns;
mod sums;
mod word_search;
mod worksheet;

use std::ops::RangeInclusive;

use crayonberry_illustration::IllustrationError;
use crayonberry_page::Drawing;
use crayonberry_types::{DetailLevel, LearnCategory, LearnOptions};
use kurbo::Rect;

use crate::worksheet::Worksheet;

const NUMBER_RANGE: RangeInclusive<u8> = 1..=20;

#[derive(Debug, thiserror::Error)]
pub enum LearnError {
    #[error("letter must be from A to Z, got {0:?}")]
    InvalidLetter(char),
    #[error("number must be from 1 to 20, got {0}")]
    InvalidNumber(u8),
    #[error(transparent)]
    Illustration(#[from] IllustrationError),
}

type Result<T> = std::result::Result<T, LearnError>;

#[derive(Debug, Clone, PartialEq)]
pub struct LearnPage {
    pub drawing: Drawing,
    /// The counts that are printed on the page.
    pub tallies: Vec<Tally>,
}

/// A printed statement that `area` shows `count` pictures of one asset.
#[derive(Debug, Clone, PartialEq)]
pub struct Tally {
    pub asset_id: &'static str,
    pub count: usize,
    pub area: Rect,
}

/// Checks the letter and the number of `options`. A letter may be in either case.
fn validate_options(options: &LearnOptions) -> Result<()> {
    match (options.letter, options.number) {
        (Some(letter), _) if !letter.is_ascii_alphabetic() => {
            Err(LearnError::InvalidLetter(letter))
        }
        (_, Some(number)) if !NUMBER_RANGE.contains(&number) => {
            Err(LearnError::InvalidNumber(number))
        }
        _ => Ok(()),
    }
}

/// Draws a portrait page for a child of `age` years. The same arguments always give the same page.
pub fn draw_learn_page(options: &LearnOptions, age: u8, seed: u64) -> Result<LearnPage> {
    validate_options(options)?;
    let mut sheet = Worksheet::new(DetailLevel::from_age(age), seed);
    match options.category {
        LearnCategory::Letters => letters::draw_page(&mut sheet, options.letter)?,
        LearnCategory::Numbers => numbers::draw_page(&mut sheet, options.number)?,
        LearnCategory::Foods => foods::draw_page(&mut sheet)?,
        LearnCategory::FindAndSeek => find_and_seek::draw_page(&mut sheet)?,
    }
    Ok(sheet.finish())
}
