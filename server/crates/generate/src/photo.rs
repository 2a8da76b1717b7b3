use crayonberry_page::Page;
use crayonberry_photo::{PhotoAnalysis, draw_photo};
use crayonberry_types::{DetailLevel, PhotoOptions};

/// Draws an analyzed photo as a page. The same arguments always give the same page.
pub fn generate_photo_page(
    analysis: &PhotoAnalysis,
    level: DetailLevel,
    options: &PhotoOptions,
    seed: u64,
) -> Page {
    draw_photo(analysis, level, options, seed).to_page()
}
