use crayonberry_learn::{LearnError, draw_learn_page};
use crayonberry_page::Page;
use crayonberry_types::LearnOptions;

/// Draws a learning page for a child of `age` years. The same arguments always give the same page.
pub fn generate_learn_page(options: &LearnOptions, age: u8, seed: u64) -> Result<Page, LearnError> {
    Ok(draw_learn_page(options, age, seed)?.drawing.to_page())
}
