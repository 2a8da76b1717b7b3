//! Plot planner and text realizer.
//!
//! `premise` and `storyline` read a prompt as one idea and as a chain of events, `ranking` orders the
//! plots and scripts that could tell it, `planner` binds their slots, `composer` writes the pages,
//! `validator` checks them, and `writer` keeps the best three books.

mod bindings;
mod composer;
mod content;
mod coverage;
mod eligibility;
mod ensemble;
mod entity;
mod exclusions;
mod hero_note;
mod hero_presence;
mod leveling;
mod normalization;
mod overlap;
mod pagination;
mod plan;
mod planner;
mod portrait;
mod premise;
mod prompt_index;
mod pronouns;
mod purpose;
mod ranking;
mod readability;
mod realizer;
mod review;
mod scene;
mod staging;
mod storyline;
mod text;
mod validator;
mod variation;
mod writer;

use crayonberry_prompt::ParsedPrompt;
use crayonberry_types::{Book, StoryInput};

pub use crate::{
    content::{ArtworkIds, Structure, list_artwork_ids},
    overlap::compute_shared_sequence_ratio,
    readability::compute_reading_grade,
    review::review_prompt,
    validator::Fault,
    writer::{Draft, write_all_drafts, write_drafts},
};

#[derive(Debug, Clone, thiserror::Error)]
pub enum StoryError {
    #[error("the prompt's status is not `accepted`")]
    PromptNotAccepted,
    #[error("no plot suits the prompt")]
    NoSuitablePlot,
    #[error("invalid story content in {path}: {message}")]
    InvalidContent { path: String, message: String },
}

/// Writes three books that differ in plot structure. `recent_passage_ids` lists the pages that the
/// child has read, oldest first; their plots are avoided.
pub fn write_books(
    input: &StoryInput,
    prompt: &ParsedPrompt,
    recent_passage_ids: &[String],
    seed: u64,
) -> Result<[Book; 3], StoryError> {
    let drafts = write_drafts(input, prompt, recent_passage_ids, seed)?;
    let rules = &content::get_content()?.staging;
    Ok(drafts.map(|mut draft| {
        staging::stage_book(&mut draft.book, input, prompt, rules);
        draft.book
    }))
}
