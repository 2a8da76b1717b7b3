use std::collections::HashMap;

use crayonberry_illustration::{IllustrationError, draw_scene};
use crayonberry_page::{Cutout, Page};
use crayonberry_prompt::parse_prompt;
use crayonberry_story::{StoryError, review_prompt, write_books};
use crayonberry_types::{Book, DetailLevel, PromptReview, Scene, StoryInput};

/// The free check of a prompt: what was understood, and what the books would leave out.
pub fn generate_review(input: &StoryInput) -> Result<PromptReview, StoryError> {
    review_prompt(input, &parse_prompt(input))
}

/// Writes three books for a prompt that the prompt check accepts. `recent_passage_ids` lists the
/// pages of the child's earlier books, oldest first.
pub fn generate_books(
    input: &StoryInput,
    recent_passage_ids: &[String],
    seed: u64,
) -> Result<[Book; 3], StoryError> {
    write_books(input, &parse_prompt(input), recent_passage_ids, seed)
}

/// Draws a page or a cover of a book. `cutouts` holds saved characters' line art by character id.
pub fn generate_illustration(
    scene: &Scene,
    level: DetailLevel,
    cutouts: &HashMap<String, Cutout>,
    seed: u64,
) -> Result<Page, IllustrationError> {
    Ok(draw_scene(scene, level, cutouts, seed)?.to_page())
}
