//! The page size, and helpers that divide and fill rectangles.

use crayonberry_illustration::Sprite;
use crayonberry_types::DetailLevel;
use kurbo::{Circle, ParamCurve, Rect, Shape as _};

pub const PAGE_WIDTH: f64 = 1000.0;
pub const PAGE_HEIGHT: f64 = 1400.0;
/// Keeps the outer half of a frame's line on the page.
const SIDE_MARGIN: f64 = 10.0;
pub const CORNER_RADIUS: f64 = 30.0;

/// The full-width part of the page between two y coordinates.
pub const fn create_band(top: f64, bottom: f64) -> Rect {
    Rect::new(SIDE_MARGIN, top, PAGE_WIDTH - SIDE_MARGIN, bottom)
}

pub fn split_columns(area: Rect, count: usize, gap: f64) -> Vec<Rect> {
    let pitch = (area.width() + gap) / count as f64;
    (0..count)
        .map(|index| area.x0 + pitch * index as f64)
        .map(|left| Rect::new(left, area.y0, left + pitch - gap, area.y1))
        .collect()
}

pub fn split_rows(area: Rect, count: usize, gap: f64) -> Vec<Rect> {
    let pitch = (area.height() + gap) / count as f64;
    (0..count)
        .map(|index| area.y0 + pitch * index as f64)
        .map(|top| Rect::new(area.x0, top, area.x1, top + pitch - gap))
        .collect()
}

/// Splits `area` into the part above its lowest `height` units, and those units.
pub fn split_bottom(area: Rect, height: f64) -> (Rect, Rect) {
    let y = area.y1 - height;
    (Rect { y1: y, ..area }, Rect { y0: y, ..area })
}

/// Splits `area` into its leftmost `width` units, and the rest.
pub fn split_left(area: Rect, width: f64) -> (Rect, Rect) {
    let x = area.x0 + width;
    (Rect { x1: x, ..area }, Rect { x0: x, ..area })
}

/// Divides `area` into `count` equal cells, in centered rows whose lengths differ by at most one.
/// The row count is the one that fits the largest square into a cell.
pub fn arrange_cells(area: Rect, count: usize) -> Vec<Rect> {
    let get_cell_width = |row_count: usize| area.width() / count.div_ceil(row_count) as f64;
    let get_side =
        |row_count: usize| get_cell_width(row_count).min(area.height() / row_count as f64);
    let row_count = (1..=count)
        .max_by(|&a, &b| get_side(a).total_cmp(&get_side(b)))
        .unwrap_or(1);
    let rows = split_rows(area, row_count, 0.0).into_iter().enumerate();
    rows.flat_map(|(index, row)| {
        let length = count / row_count + usize::from(index < count % row_count);
        let size = (get_cell_width(row_count) * length as f64, row.height());
        split_columns(Rect::from_center_size(row.center(), size), length, 0.0)
    })
    .collect()
}

/// Scales `sprite` to the largest size that fits in `area`, and centers it there.
pub fn fit_centered(sprite: Sprite, area: Rect) -> Sprite {
    let sprite = sprite.fit_into(area);
    let offset = area.center() - sprite.bounds().center();
    sprite.translate(offset)
}

/// Scales `sprite` to the largest size at which its lines stay in `circle`, and centers it there.
pub fn fit_into_circle(sprite: Sprite, circle: Circle) -> Sprite {
    let sprite = fit_centered(sprite, circle.bounding_box());
    let max_distance = (sprite.to_shapes(DetailLevel::Simple).iter())
        .flat_map(|shape| shape.path.segments())
        .flat_map(|segment| [segment.start(), segment.eval(0.5)])
        .map(|point| point.distance(circle.center))
        .fold(circle.radius, f64::max);
    let side = 2.0 * circle.radius * circle.radius / max_distance;
    fit_centered(sprite, Rect::from_center_size(circle.center, (side, side)))
}
