//! Ruled lines with a model to copy and dashed letters to trace.

use crayonberry_page::{Fill, Shape};
use kurbo::{
    Affine, BezPath, Circle, Line, PathEl, Rect, Shape as _, Stroke, StrokeOpts, dash, stroke,
};

use crate::content::PEN_STROKES;

/// In the units of `handwriting.toml`.
const LINE_HEIGHT: f64 = 100.0;
const DESCENDER_DEPTH: f64 = 42.0;
const LETTER_GAP: f64 = 22.0;
const SPACE_WIDTH: f64 = 30.0;
const MIN_WORD_GAP: f64 = 60.0;

/// In page units.
const MIN_SHRUNK_LINE_HEIGHT: f64 = 95.0;
const RULE_WIDTH: f64 = 2.0;
const MIDLINE_DASHES: [f64; 2] = [8.0, 16.0];
/// The length of midline that is erased on each side of a crossbar.
const CROSSBAR_CLEARANCE: f64 = 26.0;
/// A horizontal stroke within this distance of the midline is a crossbar.
const MAX_CROSSBAR_DISTANCE: f64 = 8.0;
const MODEL_WIDTH: f64 = 7.5;
const TRACE_WIDTH: f64 = 4.6;
const TRACE_DASHES: [f64; 2] = [4.5, 10.0];
const START_DOT_RADIUS: f64 = 5.5;

/// Fills `area` with ruled lines and as many copies of `text` as fit. The first of several copies
/// is solid. Each dashed character has a dot where the pen starts.
pub fn draw_tracing_row(text: &str, area: Rect) -> Vec<Shape> {
    let (characters, text_width) = lay_out_characters(text);
    let has_descender = characters
        .iter()
        .any(|path| path.bounding_box().y1 > LINE_HEIGHT * 1.1);
    let height = LINE_HEIGHT + if has_descender { DESCENDER_DEPTH } else { 0.0 };
    let min_pitch = (text_width + MIN_WORD_GAP).max(LINE_HEIGHT);
    let full_scale = (area.height() / height).min(area.width() / min_pitch);
    // A little less than the exact fit, so that rounding cannot lose the second copy.
    let two_copy_scale = 0.99 * area.width() / (2.0 * min_pitch);
    let is_two_copy_scale_legible = two_copy_scale * LINE_HEIGHT >= MIN_SHRUNK_LINE_HEIGHT;
    let scale = if is_two_copy_scale_legible {
        full_scale.min(two_copy_scale)
    } else {
        full_scale
    };
    let top = area.center().y - height * scale / 2.0;

    let ruled_area = Rect::new(area.x0, top, area.x1, top + LINE_HEIGHT * scale);
    let mut rules = draw_rules(ruled_area);
    let mut shapes = Vec::new();
    let copy_count = ((area.width() / (min_pitch * scale)) as usize).max(1);
    let pitch = area.width() / copy_count as f64;
    for index in 0..copy_count {
        let left = area.x0 + pitch * (index as f64 + 0.5) - text_width * scale / 2.0;
        let transform = Affine::scale(scale).then_translate((left, top).into());
        for path in characters.iter().map(|path| transform * path) {
            if index == 0 && copy_count > 1 {
                shapes.push(Shape::new(path, Fill::None, MODEL_WIDTH));
            } else {
                rules.extend(mask_midline(&path, ruled_area.center().y));
                shapes.extend(draw_dashed_character(&path));
            }
        }
    }
    [rules, shapes].concat()
}

/// Returns white shapes that erase the midline around each crossbar of `strokes`, whose dashes
/// would otherwise read as part of the midline.
fn mask_midline(strokes: &BezPath, midline_y: f64) -> Vec<Shape> {
    strokes
        .segments()
        .map(|segment| segment.bounding_box())
        .filter(|bounds| {
            bounds.height() < 1.0 && (bounds.y0 - midline_y).abs() < MAX_CROSSBAR_DISTANCE
        })
        .map(|bounds| {
            let mask = Rect::new(bounds.x0, midline_y, bounds.x1, midline_y)
                .inflate(CROSSBAR_CLEARANCE, RULE_WIDTH);
            Shape::new(mask.to_path(0.1), Fill::White, 0.0)
        })
        .collect()
}

/// Returns the pen strokes of each character, side by side from x = 0, and their total width.
fn lay_out_characters(text: &str) -> (Vec<BezPath>, f64) {
    let mut characters = Vec::new();
    let mut x = 0.0;
    for character in text.chars() {
        let Some(strokes) = PEN_STROKES.get(&character) else {
            x += SPACE_WIDTH;
            continue;
        };
        let bounds = strokes.0.bounding_box();
        characters.push(Affine::translate((x - bounds.x0, 0.0)) * &strokes.0);
        x += bounds.width() + LETTER_GAP;
    }
    (characters, x - LETTER_GAP)
}

fn draw_rules(area: Rect) -> Vec<Shape> {
    let create_rule = |y: f64| Line::new((area.x0, y), (area.x1, y)).to_path(0.1);
    let midline = dash(
        create_rule(area.center().y).into_iter(),
        0.0,
        &MIDLINE_DASHES,
    )
    .collect();
    [create_rule(area.y0), midline, create_rule(area.y1)]
        .map(|path| Shape::new(path, Fill::None, RULE_WIDTH))
        .to_vec()
}

fn draw_dashed_character(strokes: &BezPath) -> Vec<Shape> {
    let dashes = dash(strokes.iter(), 0.0, &TRACE_DASHES).collect();
    // A white band interrupts the rules, which would otherwise hide the dashes that run along them.
    let band = stroke(
        strokes,
        &Stroke::new(TRACE_WIDTH + 2.0),
        &StrokeOpts::default(),
        0.25,
    );
    let mut shapes = vec![
        Shape::new(band, Fill::White, 0.0),
        Shape::new(dashes, Fill::None, TRACE_WIDTH),
    ];
    if let Some(&PathEl::MoveTo(start)) = strokes.elements().first() {
        shapes.push(Shape::new(
            Circle::new(start, START_DOT_RADIUS).to_path(0.1),
            Fill::Black,
            0.0,
        ));
    }
    shapes
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_midline_is_masked_around_a_crossbar() {
        let crossbar = Line::new((0.0, 50.0), (30.0, 50.0)).to_path(0.1);
        assert_eq!(mask_midline(&crossbar, 50.0).len(), 1);
    }

    #[test]
    fn the_midline_is_not_masked_around_a_stem() {
        let stem = Line::new((0.0, 0.0), (0.0, 100.0)).to_path(0.1);
        assert!(mask_midline(&stem, 50.0).is_empty());
    }
}
