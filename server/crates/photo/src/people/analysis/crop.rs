//! Chooses the part of the photo that the page shows.

use kurbo::{Point, Rect};

use super::figure::Figure;
use crate::people::landmarks::CHIN;
use crate::people::models::pose::Joint;
use crate::raster::Mask;

// Lengths are in face sizes.
const SEARCH_SIDE_MARGIN: f64 = 3.2;
const SEARCH_TOP_MARGIN: f64 = 2.0;
const SEARCH_BOTTOM_MARGIN: f64 = 7.0;
const PORTRAIT_SIDE_MARGIN: f64 = 2.1;
const PADDING: f64 = 0.25;
/// A taller body is cropped, or its face would be too small to recognize.
const MAXIMUM_FULL_HEIGHT: f64 = 6.3;
/// The range of the distance from the lowest chin to the bottom of a cropped picture.
const MINIMUM_BUST_LENGTH: f64 = 1.3;
const MAXIMUM_BUST_LENGTH: f64 = 2.5;
const PAGE_ASPECT_RATIO: f64 = 1.4;

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Crop {
    pub bounds: Rect,
    /// Whether the bodies run out of the bottom of the picture.
    pub is_bust: bool,
}

/// Returns the area around the faces where their bodies can be.
pub fn compute_search_area(figures: &[Figure]) -> Rect {
    enclose_heads(
        figures,
        SEARCH_SIDE_MARGIN,
        SEARCH_TOP_MARGIN,
        SEARCH_BOTTOM_MARGIN,
    )
}

/// Crops the people of `mask`, in its pixels.
pub fn choose_crop(figures: &[Figure], mask: &Mask) -> Crop {
    let size = compute_mean_size(figures);
    let heads = enclose_heads(figures, 0.6, 0.7, 0.8);
    let body = mask
        .find_bounding_box()
        .map_or(heads, |bounds| bounds.union(heads));
    let has_whole_bodies = body.y1 < mask.height as f64 - 1.0
        && figures.iter().any(|figure| has_visible_feet(figure, mask));
    let is_lying = figures
        .iter()
        .all(|figure| figure.face.get_roll().abs() > 0.9);
    if is_lying || (has_whole_bodies && body.height() < MAXIMUM_FULL_HEIGHT * size) {
        return Crop {
            bounds: body.inflate(PADDING * size, PADDING * size),
            is_bust: false,
        };
    }

    let chin_y = figures
        .iter()
        .map(|figure| figure.face.locate(CHIN).y)
        .fold(f64::MIN, f64::max);
    let limits = enclose_heads(
        figures,
        PORTRAIT_SIDE_MARGIN,
        SEARCH_TOP_MARGIN,
        MAXIMUM_BUST_LENGTH + 0.7,
    );
    let bust = Mask::from_points(mask.width, mask.height, |point| {
        limits.contains(point) && mask.get_nearest(point)
    });
    let bust = bust
        .find_bounding_box()
        .map_or(heads, |bounds| bounds.union(heads));
    let minimum_bottom = chin_y + MINIMUM_BUST_LENGTH * size;
    let is_landscape = bust.width() > 1.15 * (chin_y + 2.0 * size - bust.y0);
    let page_height = bust.width()
        * if is_landscape {
            1.0 / PAGE_ASPECT_RATIO
        } else {
            PAGE_ASPECT_RATIO
        };
    let preferred_bottom =
        (bust.y0 + page_height).clamp(minimum_bottom, chin_y + MAXIMUM_BUST_LENGTH * size);
    let bottom = preferred_bottom.min(find_occlusion_y(mask, chin_y).max(chin_y + 0.8 * size));
    let padded = bust.inflate(PADDING * size, PADDING * size);
    Crop {
        bounds: Rect::new(padded.x0, padded.y0, padded.x1, bottom),
        is_bust: true,
    }
}

pub fn compute_mean_size(figures: &[Figure]) -> f64 {
    figures.iter().map(Figure::get_size).sum::<f64>() / figures.len() as f64
}

fn enclose_heads(figures: &[Figure], side: f64, top: f64, bottom: f64) -> Rect {
    let boxes = figures.iter().map(|figure| {
        let (Point { x, y }, size) = (figure.locate_head(), figure.get_size());
        Rect::new(
            x - side * size,
            y - top * size,
            x + side * size,
            y + bottom * size,
        )
    });
    boxes
        .reduce(|left, right| left.union(right))
        .unwrap_or_default()
}

fn has_visible_feet(figure: &Figure, mask: &Mask) -> bool {
    let Some(skeleton) = &figure.skeleton else {
        return false;
    };
    let is_in_mask = |point: Point| mask.get_bounds().contains(point) && mask.get_nearest(point);
    (0..2).any(|side| {
        [Joint::Knee, Joint::Ankle]
            .into_iter()
            .all(|joint| skeleton.find_visible(joint, side).is_some_and(is_in_mask))
    })
}

/// Returns the y below `start_y` from which a table or another object hides much of the bodies.
fn find_occlusion_y(mask: &Mask, start_y: f64) -> f64 {
    let widths: Vec<usize> = mask
        .values
        .chunks_exact(mask.width)
        .map(|row| row.iter().filter(|&&value| value).count())
        .collect();
    let start_row = (start_y.max(0.0) as usize).min(mask.height);
    let maximum_width = widths[start_row..].iter().max().copied().unwrap_or(0);
    let last_wide_row = widths.iter().rposition(|&width| width * 2 > maximum_width);
    last_wide_row.map_or(start_y, |row| row as f64 + 1.0)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn occlusion_starts_where_the_body_narrows_to_half() {
        let mask = Mask::from_fn(40, 100, |x, y| if y < 60 { x < 30 } else { x < 5 });
        assert_eq!(find_occlusion_y(&mask, 20.0), 60.0);
    }
}
