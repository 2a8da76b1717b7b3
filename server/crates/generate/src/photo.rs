use crayonberry_illustration::draw_cutout_scene;
use crayonberry_page::Page;
use crayonberry_photo::{PhotoAnalysis, draw_cutout, draw_photo};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoOptions};

/// With the automatic background, one seed in this many gives a border even where a scene would fit.
const BORDER_SEED_INTERVAL: u64 = 3;

/// Draws an analyzed photo as a page. The same arguments always give the same page.
///
/// A subject that cannot be cut out gets a decorated border in place of a drawn scene.
pub fn generate_photo_page(
    analysis: &PhotoAnalysis,
    level: DetailLevel,
    options: &PhotoOptions,
    seed: u64,
) -> Page {
    let (has_scene, background_id) = match &options.background {
        PhotoBackground::Drawn { id } => (true, Some(id.as_str())),
        PhotoBackground::Auto => (
            analysis.suits_scene() && seed % BORDER_SEED_INTERVAL != 1,
            None,
        ),
        PhotoBackground::None | PhotoBackground::Original => (false, None),
    };
    let drawing = match has_scene
        .then(|| draw_cutout(analysis, level, options))
        .flatten()
    {
        Some(cutout) => draw_cutout_scene(&cutout, background_id, level, seed),
        None => draw_photo(analysis, level, options, seed),
    };
    drawing.to_page()
}
