//! Coarse silhouettes for overlap tests: one bit per cell, one integer per row.

use crayonberry_page::Fill;
use kurbo::{ParamCurve as _, Rect, Shape as _, Vec2};

use crate::geometry::{find_crossings, flatten_to_lines};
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
        for element in sprite.elements() {
            let edges = flatten_to_lines(&element.path, CELL_SIZE / 4.0);
            for edge in &edges {
                let step_count = (2.0 * edge.length() / CELL_SIZE).ceil().max(1.0);
                for step in 0..=step_count as u32 {
                    let point = edge.eval(f64::from(step) / step_count);
                    mask.fill_span(to_cell(point.y), point.x, point.x);
                }
            }
            if element.fill == Fill::None {
                continue;
            }
            let bounds = element.path.bounding_box();
            for row in to_cell(bounds.y0).max(0)..=to_cell(bounds.y1).min(MAX_ROW_COUNT) {
                let mut crossings: Vec<f64> =
                    find_crossings(&edges, (f64::from(row) + 0.5) * CELL_SIZE).collect();
                crossings.sort_by(f64::total_cmp);
                for pair in crossings.chunks_exact(2) {
                    mask.fill_span(row, pair[0], pair[1]);
                }
            }
        }
        mask
    }

    pub fn fill_rectangle(&mut self, rectangle: Rect) {
        for row in to_cell(rectangle.y0)..=to_cell(rectangle.y1) {
            self.fill_span(row, rectangle.x0, rectangle.x1);
        }
    }

    fn fill_span(&mut self, row: i32, left: f64, right: f64) {
        let (first, last) = (to_cell(left).max(0), to_cell(right).min(COLUMN_COUNT - 1));
        if first <= last {
            self.set_bits(
                row,
                (u128::MAX >> (COLUMN_COUNT - 1 - last + first)) << first,
            );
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
        let mut other = Self::default();
        other.fill_rectangle(rectangle);
        self.count_overlap(&other, CellOffset::default()) > 0
    }

    pub fn count_cells(&self) -> u32 {
        self.rows.iter().map(|bits| bits.count_ones()).sum()
    }

    /// Counts the cells shared with `other` when `other` is moved by `offset`.
    pub fn count_overlap(&self, other: &Mask, offset: CellOffset) -> u32 {
        let rows = self.rows.iter().skip(offset.rows.max(0) as usize);
        let other_rows = other.rows.iter().skip((-offset.rows).max(0) as usize);
        let (left_shift, right_shift) = (
            offset.columns.max(0) as u32,
            (-offset.columns).max(0) as u32,
        );
        rows.zip(other_rows)
            .map(|(bits, other_bits)| {
                (bits
                    & other_bits
                        .unbounded_shl(left_shift)
                        .unbounded_shr(right_shift))
                .count_ones()
            })
            .sum()
    }
}

fn to_cell(coordinate: f64) -> i32 {
    (coordinate / CELL_SIZE).floor() as i32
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

    pub fn into_sprite(self, offset: CellOffset) -> Sprite {
        self.sprite.translate(offset.to_vector())
    }
}

#[cfg(test)]
mod tests {
    use kurbo::Circle;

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
