//! Composes a page from an analyzed photo.

use crayonberry_page::{Cutout, Drawing, Shape};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoOptions, PhotoSubject};
use kurbo::{Affine, Rect};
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
/// The width of the widest row of busts that a scene takes by default, as a multiple of its height.
const MAXIMUM_BUST_ASPECT_RATIO: f64 = 1.3;
/// The range of a pet's height, as shares of the height of the people beside it.
const COMPANION_HEIGHTS: (f64, f64) = (0.5, 0.68);
/// The distance from the people's edge to the pet's center, as a share of the pet's width.
const COMPANION_OFFSET: f64 = 0.22;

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
    let layout = frame_layers(analysis).compute_layout(
        if is_decorated {
            DECORATED_MARGIN
        } else {
            PLAIN_MARGIN
        },
        &mut random,
    );
    let mut shapes = Vec::new();
    if options.background == PhotoBackground::Original && analysis.subject != PhotoSubject::Scene {
        shapes = draw_background(analysis.get_background(), layout.frame, style, options);
    }
    shapes.extend(draw_layers(analysis, style, layout.to_page, options).shapes);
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

    let Sketch {
        shapes, silhouette, ..
    } = draw_layers(analysis, LineStyle::from_level(level), to_page, options);
    (!silhouette.is_empty()).then_some(Cutout {
        silhouette,
        shapes,
        is_cropped_at_bottom: framing.cropped_sides.bottom,
    })
}

impl PhotoAnalysis {
    /// Returns whether the subject suits a drawn scene: only its bottom may be cropped, and a row of
    /// busts must not be so wide that the scene's upright page would shrink the faces.
    pub fn suits_scene(&self) -> bool {
        let framing = frame_layers(self);
        let CroppedSides {
            left,
            top,
            right,
            bottom,
        } = framing.cropped_sides;
        let is_wide = framing.bounds.width() > MAXIMUM_BUST_ASPECT_RATIO * framing.bounds.height();
        !(left || top || right || bottom && is_wide)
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
    let main = frame_layer(analysis.layers[0].as_ref());
    analysis
        .layers
        .iter()
        .zip(place_layers(analysis))
        .fold(main, |framing, (layer, placement)| {
            framing.include(placement.transform_rect_bbox(frame_layer(layer.as_ref()).bounds))
        })
}

/// Returns a transform in photo pixels for each layer. People are redrawn at a size and position
/// of their own, so a pet is moved to stand beside them on the same ground.
fn place_layers(analysis: &PhotoAnalysis) -> Vec<Affine> {
    let main = frame_layer(analysis.layers[0].as_ref());
    let companions = analysis.layers[1..].iter().map(|layer| {
        let Framing {
            bounds,
            cropped_sides,
        } = frame_layer(layer.as_ref());
        let height = bounds.height().clamp(
            main.bounds.height() * COMPANION_HEIGHTS.0,
            main.bounds.height() * COMPANION_HEIGHTS.1,
        );
        let scale = height / bounds.height();
        let side = (bounds.center().x - main.bounds.center().x).signum();
        let x = main.bounds.center().x
            + side * (main.bounds.width() / 2.0 + bounds.width() * scale * COMPANION_OFFSET);
        // The frame hides the cut of a bust, and must not hide the paws of a whole pet.
        let lift = if main.cropped_sides.bottom && !cropped_sides.bottom {
            main.bounds.height() * 0.07
        } else {
            0.0
        };
        Affine::translate((-bounds.center().x, -bounds.y1))
            .then_scale(scale)
            .then_translate((x, main.bounds.y1 - lift).into())
    });
    std::iter::once(Affine::IDENTITY)
        .chain(companions)
        .collect()
}

/// `to_page` maps photo pixels to page units.
fn draw_layers(
    analysis: &PhotoAnalysis,
    style: LineStyle,
    to_page: Affine,
    options: &PhotoOptions,
) -> Sketch {
    let mut combined = Sketch::new(style, to_page);
    for (layer, placement) in analysis.layers.iter().zip(place_layers(analysis)) {
        let mut sketch = Sketch::new(style, to_page * placement * layer.get_window().to_photo);
        layer.draw(&mut sketch, options);
        combined.shapes.extend(sketch.shapes);
        combined.silhouette.extend(sketch.silhouette);
    }
    combined
}

/// Draws `background` at the smallest size that covers `frame`.
fn draw_background(
    background: &dyn Subject,
    frame: Rect,
    style: LineStyle,
    options: &PhotoOptions,
) -> Vec<Shape> {
    let bounds = background.get_framing().bounds;
    let scale = (frame.width() / bounds.width()).max(frame.height() / bounds.height());
    let to_page = Affine::translate(-bounds.center().to_vec2())
        .then_scale(scale)
        .then_translate(frame.center().to_vec2());
    let mut sketch = Sketch::new(
        LineStyle {
            inner_width: style.fine_width,
            ..style
        },
        to_page,
    );
    background.draw(&mut sketch, options);
    sketch.shapes
}
