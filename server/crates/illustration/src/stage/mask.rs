//! Coarse silhouettes for overlap tests: one bit per cell, one integer per row.

use std::ops::Range;

use crayonberry_page::Fill;
use kurbo::{Line, Rect, Vec2};

use crate::geometry::{flatten_to_lines, flatten_to_polygons};
use crate::sprite::Sprite;

/// The side of a cell in page units. A row of 128 cells spans the width of a page.
pub(crate) const CELL_SIZE: f64 = 8.0;
const COLUMN_COUNT: i32 = u128::BITS as i32;
const MAX_ROW_COUNT: i32 = 256;

/// A displacement in whole cells.
#[derive(Debug, Default, Clone, Copy)]
pub(crate) struct CellOffset {
    pub columns: i32,
    pub rows: i32,
}

impl CellOffset {
    pub fn from_vector(vector: Vec2) -> Self {
        Self {
            columns: (vector.x / CELL_SIZE).round() as i32,
            rows: (vector.y / CELL_SIZE).round() as i32,
        }
    }

    fn shift_columns(self, bits: u128) -> u128 {
        bits.unbounded_shl(self.columns.max(0) as u32)
            .unbounded_shr((-self.columns).max(0) as u32)
    }

    pub fn to_vector(self) -> Vec2 {
        Vec2::new(f64::from(self.columns), f64::from(self.rows)) * CELL_SIZE
    }
}

/// Covers the page from its origin. Whatever lies outside that area is dropped.
#[derive(Debug, Default, Clone)]
pub(crate) struct Mask {
    rows: Vec<u128>,
}

impl Mask {
    pub fn from_sprite(sprite: &Sprite) -> Self {
        let mut mask = Self::default();
        // The cells whose centers are inside the current element, by the even-odd rule.
        let mut interior_rows = [0; MAX_ROW_COUNT as usize];
        for element in sprite.elements() {
            let (mut first_row, mut end_row) = (MAX_ROW_COUNT, 0);
            let is_filled = element.fill != Fill::None;
            let flatten = if is_filled {
                flatten_to_polygons
            } else {
                flatten_to_lines
            };
            for edge in flatten(&element.path, CELL_SIZE / 4.0) {
                mask.insert_line(edge);
                if is_filled {
                    let rows = toggle_right_of(&mut interior_rows, edge);
                    (first_row, end_row) = (first_row.min(rows.start), end_row.max(rows.end));
                }
            }
            for row in first_row..end_row {
                mask.set_bits(row, std::mem::take(&mut interior_rows[row as usize]));
            }
        }
        mask
    }

    fn insert_line(&mut self, line: Line) {
        let delta = line.p1 - line.p0;
        let step_count = (delta.x.abs().max(delta.y.abs()) / CELL_SIZE) as u32 + 1;
        let step = delta / f64::from(step_count);
        for index in 0..step_count + 1 {
            let point = line.p0 + step * f64::from(index);
            let column = to_cell(point.x);
            if (0..COLUMN_COUNT).contains(&column) {
                self.set_bits(to_cell(point.y), 1 << column);
            }
        }
    }

    pub fn fill_rectangle(&mut self, rectangle: Rect) {
        let bits = get_span_bits(rectangle.x0, rectangle.x1);
        for row in to_cell(rectangle.y0)..=to_cell(rectangle.y1) {
            self.set_bits(row, bits);
        }
    }

    fn set_bits(&mut self, row: i32, bits: u128) {
        if (0..MAX_ROW_COUNT).contains(&row) {
            let index = row as usize;
            if index >= self.rows.len() {
                self.rows.resize(index + 1, 0);
            }
            self.rows[index] |= bits;
        }
    }

    /// Adds `other`, grown by one cell on every side so that later neighbors keep a gap.
    pub fn insert_padded(&mut self, other: &Mask) {
        for (row, &bits) in (0..).zip(&other.rows) {
            for padded_row in row - 1..=row + 1 {
                self.set_bits(padded_row, bits | bits << 1 | bits >> 1);
            }
        }
    }

    /// A copy that is grown by one cell on every side.
    pub fn pad(&self) -> Self {
        let mut padded = Self::default();
        padded.insert_padded(self);
        padded
    }

    pub fn intersects(&self, rectangle: Rect) -> bool {
        let bits = get_span_bits(rectangle.x0, rectangle.x1);
        let [first, end] =
            [to_cell(rectangle.y0), to_cell(rectangle.y1) + 1].map(|row| row.max(0) as usize);
        self.rows
            .iter()
            .take(end)
            .skip(first)
            .any(|row| row & bits != 0)
    }

    pub fn count_cells(&self) -> u32 {
        self.rows.iter().map(|bits| bits.count_ones()).sum()
    }

    pub fn union(&self, other: &Mask) -> Self {
        let mut union = self.clone();
        for (row, &bits) in (0..).zip(&other.rows) {
            union.set_bits(row, bits);
        }
        union
    }

    /// Counts the cells shared with `other` when `other` is moved by `offset`.
    pub fn count_overlap(&self, other: &Mask, offset: CellOffset) -> u32 {
        let rows = self.rows.iter().skip(offset.rows.max(0) as usize);
        let other_rows = other.rows.iter().skip((-offset.rows).max(0) as usize);
        rows.zip(other_rows)
            .map(|(bits, other_bits)| (bits & offset.shift_columns(*other_bits)).count_ones())
            .sum()
    }
}

/// The cells of a row from `left` to `right`, in page units.
fn get_span_bits(left: f64, right: f64) -> u128 {
    let get_bits_from = |column: i32| u128::MAX.unbounded_shl(column.max(0) as u32);
    get_bits_from(to_cell(left)) & !get_bits_from(to_cell(right) + 1)
}

fn to_cell(coordinate: f64) -> i32 {
    // The offset makes the cast round down, and `floor` is a library call on baseline x86-64.
    const OFFSET: i32 = 1 << 16;
    (coordinate / CELL_SIZE + f64::from(OFFSET)) as i32 - OFFSET
}

/// Inverts the cells to the right of `edge` in each row whose center it crosses. Returns those rows.
fn toggle_right_of(rows: &mut [u128], edge: Line) -> Range<i32> {
    let [start, end] =
        [edge.p0.y, edge.p1.y].map(|y| to_cell(y + CELL_SIZE / 2.0).clamp(0, MAX_ROW_COUNT));
    let crossed_rows = start.min(end)..start.max(end);
    let slope = (edge.p1.x - edge.p0.x) / (edge.p1.y - edge.p0.y);
    for row in crossed_rows.clone() {
        let x = edge.p0.x + ((f64::from(row) + 0.5) * CELL_SIZE - edge.p0.y) * slope;
        rows[row as usize] ^= u128::MAX.unbounded_shl(to_cell(x).max(0) as u32);
    }
    crossed_rows
}

/// A sprite with its top left corner at the origin, and its mask, ready to be tried at many offsets.
pub(crate) struct Footprint {
    sprite: Sprite,
    mask: Mask,
    cell_count: f64,
    pub bounds: Rect,
}

impl Footprint {
    pub fn new(sprite: Sprite) -> Self {
        let bounds = sprite.bounds();
        let sprite = sprite.translate(-bounds.origin().to_vec2());
        let mask = Mask::from_sprite(&sprite);
        Self {
            sprite,
            cell_count: f64::from(mask.count_cells().max(1)),
            mask,
            bounds: bounds.size().to_rect(),
        }
    }

    /// The offset that puts the middle of the bottom edge at (`x`, `y`).
    pub fn get_offset(&self, x: f64, y: f64) -> CellOffset {
        CellOffset::from_vector(Vec2::new(
            x - self.bounds.width() / 2.0,
            y - self.bounds.height(),
        ))
    }

    pub fn get_bounds_at(&self, offset: CellOffset) -> Rect {
        self.bounds + offset.to_vector()
    }

    /// The fraction of the silhouette that `mask` covers when the sprite is at `offset`.
    pub fn get_covered_fraction(&self, mask: &Mask, offset: CellOffset) -> f64 {
        f64::from(mask.count_overlap(&self.mask, offset)) / self.cell_count
    }

    /// Finds a row of the silhouette that `mask` covers a cell of when the sprite is at `offset`.
    /// The search begins at `first_row`, since neighboring offsets mostly collide in the same row.
    pub fn find_covered_row(
        &self,
        mask: &Mask,
        offset: CellOffset,
        first_row: usize,
    ) -> Option<usize> {
        (first_row..self.mask.rows.len())
            .chain(0..first_row)
            .find(|&row| {
                let bits = offset.shift_columns(self.mask.rows[row]);
                (row.checked_add_signed(offset.rows as isize))
                    .and_then(|mask_row| mask.rows.get(mask_row))
                    .is_some_and(|mask_bits| mask_bits & bits != 0)
            })
    }

    pub fn get_mask_at(&self, offset: CellOffset) -> Mask {
        let mut mask = Mask::default();
        for (row, &bits) in (offset.rows..).zip(&self.mask.rows) {
            mask.set_bits(row, offset.shift_columns(bits));
        }
        mask
    }

    pub fn into_sprite(self, offset: CellOffset) -> Sprite {
        self.sprite.translate(offset.to_vector())
    }
}

#[cfg(test)]
mod tests {
    use kurbo::{Circle, Shape as _};

    use super::*;
    use crate::sprite::Element;

    fn create_disc() -> Footprint {
        Footprint::new(
            [Element::from_path(
                Circle::new((0.0, 0.0), 100.0).to_path(0.1),
            )]
            .into_iter()
            .collect(),
        )
    }

    #[test]
    fn a_disc_covers_all_of_itself() {
        let disc = create_disc();
        assert_eq!(
            disc.get_covered_fraction(&disc.mask, CellOffset::default()),
            1.0
        );
    }

    #[test]
    fn discs_whose_bounding_boxes_overlap_diagonally_do_not_collide() {
        let disc = create_disc();
        let offset = CellOffset::from_vector(Vec2::new(168.0, 168.0));
        assert_eq!(disc.get_covered_fraction(&disc.mask, offset), 0.0);
    }
}
