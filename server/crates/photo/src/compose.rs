//! Composes a page from an analyzed photo.

use crayonberry_page::{Cutout, Drawing, Fill, Shape, UNITS_PER_MILLIMETER};
use crayonberry_types::{DetailLevel, PhotoOptions};
use kurbo::Shape as _;
use rand::SeedableRng;
use rand_chacha::ChaCha8Rng;

use crate::{PhotoAnalysis, sketch::Sketch, style::LineStyle};

/// Draws the photo in a frame. `seed` varies the framing and the border.
pub fn draw_photo(
    analysis: &PhotoAnalysis,
    level: DetailLevel,
    options: &PhotoOptions,
    seed: u64,
) -> Drawing {
    let Some(subject) = analysis.layers.first() else {
        return Drawing {
            width: 1000.0,
            height: 1400.0,
            shapes: Vec::new(),
        };
    };
    let layout = subject
        .get_framing()
        .compute_layout(12.0, &mut ChaCha8Rng::seed_from_u64(seed));
    let mut sketch = Sketch::new(LineStyle::from_level(level), layout.to_page);
    subject.draw(&mut sketch, options);
    let mut shapes = sketch.shapes;
    let mut surround = layout.page_size.to_rect().inset(50.0).to_path(0.1);
    surround.extend(layout.frame.to_path(0.1).reverse_subpaths());
    shapes.push(Shape::new(
        surround,
        Fill::White,
        sketch.style.outline_width * UNITS_PER_MILLIMETER,
    ));
    Drawing {
        width: layout.page_size.width,
        height: layout.page_size.height,
        shapes,
    }
}

/// Draws the subject alone, for staging in a scene.
pub fn draw_cutout(
    _analysis: &PhotoAnalysis,
    _level: DetailLevel,
    _options: &PhotoOptions,
) -> Option<Cutout> {
    None
}
