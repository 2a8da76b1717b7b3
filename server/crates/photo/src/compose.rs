//! Composes a page from an analyzed photo.

use crayonberry_page::{Cutout, Drawing};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoOptions, PhotoSubject};
use kurbo::Affine;
use rand::SeedableRng;
use rand_chacha::ChaCha8Rng;

use crate::PhotoAnalysis;
use crate::border::{DECORATED_MARGIN, PLAIN_MARGIN, draw_decorated_border, draw_plain_frame};
use crate::framing::{CroppedSides, Framing};
use crate::sketch::Sketch;
use crate::style::LineStyle;
use crate::subject::Subject;

/// A cut-out is drawn to fit a square of this many page units, about its size in a scene.
const CUTOUT_SIZE: f64 = 820.0;
/// The photo's own background shows this share of the subject's size around it.
const BACKGROUND_MARGIN_SHARE: f64 = 0.22;

/// Draws the photo in a frame. `seed` varies the framing and the border.
///
/// Drawn scenes belong to the illustration crate, so `PhotoBackground::Auto` and
/// `PhotoBackground::Drawn` both give the decorated border here.
pub fn draw_photo(
    analysis: &PhotoAnalysis,
    level: DetailLevel,
    options: &PhotoOptions,
    seed: u64,
) -> Drawing {
    let mut random = ChaCha8Rng::seed_from_u64(seed);
    let style = LineStyle::from_level(level);
    let is_decorated = matches!(
        options.background,
        PhotoBackground::Auto | PhotoBackground::Drawn { .. }
    );
    let mut layers: Vec<&dyn Subject> = analysis.layers.iter().map(Box::as_ref).collect();
    let mut framing = frame_layers(analysis);
    if options.background == PhotoBackground::Original && analysis.subject != PhotoSubject::Scene {
        let background = analysis.get_background();
        let bounds = framing
            .bounds
            .inset(framing.bounds.size().max_side() * BACKGROUND_MARGIN_SHARE);
        framing = Framing {
            bounds: framing
                .extend_free_sides(bounds)
                .bounds
                .intersect(frame_layer(background).bounds),
            cropped_sides: CroppedSides::ALL,
        };
        layers.insert(0, background);
    }

    let layout = framing.compute_layout(
        if is_decorated {
            DECORATED_MARGIN
        } else {
            PLAIN_MARGIN
        },
        &mut random,
    );
    let mut shapes = draw_layers(&layers, style, layout.to_page, options).shapes;
    shapes.extend(match is_decorated {
        true => draw_decorated_border(&layout, style, analysis.subject, &mut random),
        false => draw_plain_frame(&layout, style, &mut random),
    });
    Drawing {
        width: layout.page_size.width,
        height: layout.page_size.height,
        shapes,
    }
}

/// Draws the subject alone, for staging in a scene. Returns `None` for a scene, and for a subject
/// whose top the photo cuts off.
pub fn draw_cutout(
    analysis: &PhotoAnalysis,
    level: DetailLevel,
    options: &PhotoOptions,
) -> Option<Cutout> {
    let framing = frame_layers(analysis);
    if framing.cropped_sides.top {
        return None;
    }
    let to_page = Affine::scale(CUTOUT_SIZE / framing.bounds.size().max_side())
        * Affine::translate(-framing.bounds.origin().to_vec2());
    let layers: Vec<&dyn Subject> = analysis.layers.iter().map(Box::as_ref).collect();
    let Sketch {
        shapes, silhouette, ..
    } = draw_layers(&layers, LineStyle::from_level(level), to_page, options);
    (!silhouette.is_empty()).then_some(Cutout {
        silhouette,
        shapes,
        is_cropped_at_bottom: framing.cropped_sides.bottom,
    })
}

impl PhotoAnalysis {
    /// Returns whether the subject looks complete in a drawn scene: only its bottom may be cropped.
    pub fn is_free_standing(&self) -> bool {
        let CroppedSides {
            left, top, right, ..
        } = frame_layers(self).cropped_sides;
        !(left || top || right)
    }
}

/// Returns the framing of `layer` in photo pixels.
fn frame_layer(layer: &dyn Subject) -> Framing {
    let framing = layer.get_framing();
    Framing {
        bounds: layer
            .get_window()
            .to_photo
            .transform_rect_bbox(framing.bounds),
        ..framing
    }
}

/// Returns the framing of all layers in photo pixels. The first decides which sides are cropped.
fn frame_layers(analysis: &PhotoAnalysis) -> Framing {
    let framings = analysis
        .layers
        .iter()
        .map(|layer| frame_layer(layer.as_ref()));
    framings
        .reduce(|first, next| first.include(next.bounds))
        .expect("an analysis has at least one layer")
}

/// `to_page` maps photo pixels to page units.
fn draw_layers(
    layers: &[&dyn Subject],
    style: LineStyle,
    to_page: Affine,
    options: &PhotoOptions,
) -> Sketch {
    let mut combined = Sketch::new(style, to_page);
    for layer in layers {
        let mut sketch = Sketch::new(style, to_page * layer.get_window().to_photo);
        layer.draw(&mut sketch, options);
        combined.shapes.extend(sketch.shapes);
        combined.silhouette.extend(sketch.silhouette);
    }
    combined
}
