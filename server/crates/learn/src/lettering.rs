//! Lines of text in Andika Bold.

use crayonberry_page::{Fill, Shape};
use kurbo::{Affine, BezPath, Rect, Shape as _, Vec2};

use crate::content::GLYPHS;

/// In glyph units.
const CAP_HEIGHT: f64 = 1000.0;
/// Extra space between outlined letters, which are wider than solid ones. In glyph units.
const OUTLINE_TRACKING: f64 = 70.0;
/// The widest outline that leaves the counters of small letters open, relative to the cap height.
const MAX_OUTLINE_RATIO: f64 = 0.05;

/// Returns black text, centered in `area`. Capitals are as tall as `area` unless the text is too
/// wide for it; descenders extend below it.
pub fn draw_solid_text(text: &str, area: Rect) -> Shape {
    Shape::new(lay_out_text(text, area, 0.0).0, Fill::Black, 0.0)
}

/// Like [`draw_solid_text`], but hollow, for coloring. The outline lies outside the letters.
pub fn draw_outlined_text(text: &str, area: Rect, line_width: f64) -> [Shape; 2] {
    let (path, cap_height) = lay_out_text(text, area, OUTLINE_TRACKING);
    let line_width = line_width.min(cap_height * MAX_OUTLINE_RATIO);
    [
        Shape::new(path.clone(), Fill::None, 2.0 * line_width),
        Shape::new(path, Fill::White, 0.0),
    ]
}

/// Returns the part of `area` that capitals may use so that the ascenders and descenders of `text`
/// stay inside.
pub fn get_cap_area(text: &str, area: Rect) -> Rect {
    let (top, bottom) = text
        .chars()
        .filter_map(|character| GLYPHS.get(&character))
        .map(|glyph| glyph.path.0.bounding_box())
        .fold((-CAP_HEIGHT, 0.0_f64), |(top, bottom), bounds| {
            (top.min(bounds.y0), bottom.max(bounds.y1))
        });
    let scale = area.height() / (bottom - top);
    let baseline = area.y1 - scale * bottom;
    Rect::new(area.x0, baseline - scale * CAP_HEIGHT, area.x1, baseline)
}

/// Returns the outlines of `text`, and its cap height in page units.
fn lay_out_text(text: &str, area: Rect, tracking: f64) -> (BezPath, f64) {
    let mut path = BezPath::new();
    let mut x = 0.0;
    for glyph in text.chars().filter_map(|character| GLYPHS.get(&character)) {
        path.extend(Affine::translate((x, 0.0)) * &glyph.path.0);
        x += glyph.advance + tracking;
    }
    let bounds = path.bounding_box();
    let scale = (area.height() / CAP_HEIGHT).min(area.width() / bounds.width());
    path.apply_affine(
        Affine::translate(Vec2::new(-bounds.center().x, CAP_HEIGHT / 2.0))
            .then_scale(scale)
            .then_translate(area.center().to_vec2()),
    );
    (path, scale * CAP_HEIGHT)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ascenders_and_descenders_stay_inside_the_area() {
        let area = Rect::new(0.0, 0.0, 2000.0, 300.0);
        for capital in 'A'..='Z' {
            let text = format!("{capital}{}", capital.to_ascii_lowercase());
            let bounds = draw_solid_text(&text, get_cap_area(&text, area))
                .path
                .bounding_box();
            assert!(
                area.inflate(0.0, 0.01).contains_rect(bounds),
                "{text}: {bounds:?}"
            );
        }
    }
}
