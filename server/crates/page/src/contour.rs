//! Boundary following on a grid of labels.

use kurbo::{Point, Vec2};

use crate::grid::Grid;

const SCAN_BLOCK_LENGTH: usize = 16;
/// The sides of a cell are numbered clockwise from this one.
const LEFT: usize = 0;

/// One cell side on a boundary, as the indices of the two cells that share it.
#[derive(Clone, Copy)]
pub struct BoundaryEdge {
    pub inside: usize,
    pub outside: usize,
}

impl BoundaryEdge {
    /// The point at `fraction` of the way from the center of the inside cell to that of the other.
    pub fn interpolate<T: Copy>(self, grid: &Grid<T>, fraction: f64) -> Point {
        let offset = self.outside.wrapping_sub(self.inside) as isize;
        let x = i32::from(offset == 1) - i32::from(offset == -1);
        let y = i32::from(offset > 1) - i32::from(offset < -1);
        grid.get_center(self.inside) + Vec2::new(x.into(), y.into()) * fraction
    }
}

/// Calls `visit` with the label and the edges of each outer boundary and each hole, for every label
/// except `background`, which the grid's border must have. `get_label` maps a cell to its label.
pub fn trace_contours<T: Copy, L: Copy + Eq>(
    grid: &Grid<T>,
    get_label: impl Fn(T) -> L + Copy,
    background: L,
    mut visit: impl FnMut(L, &[BoundaryEdge]),
) {
    // One bit per cell, set once its left edge is traced.
    let mut traced_bits = vec![0u8; grid.cells.len().div_ceil(8)];
    let mut edges = Vec::new();
    for start in (1..grid.cells.len()).step_by(SCAN_BLOCK_LENGTH) {
        let mut changes = find_label_changes(&grid.cells[start - 1..], get_label);
        while changes != 0 {
            let index = start + changes.trailing_zeros() as usize;
            changes &= changes - 1;
            let label = get_label(grid.cells[index]);
            if (label != background) & (traced_bits[index / 8] >> (index % 8) & 1 == 0) {
                edges.clear();
                follow_boundary(grid, index, |cell| get_label(cell) == label, &mut edges);
                for &BoundaryEdge { inside, outside } in &edges {
                    traced_bits[inside / 8] |= u8::from(outside + 1 == inside) << (inside % 8);
                }
                visit(label, &edges);
            }
        }
    }
}

/// Returns a bit for each of the first `SCAN_BLOCK_LENGTH` cells whose label differs from the next.
fn find_label_changes<T: Copy, L: Eq>(cells: &[T], get_label: impl Fn(T) -> L) -> u16 {
    let compare_neighbors = |block: &[T]| {
        (block.windows(2).enumerate()).fold(0, |bits, (index, pair)| {
            bits | u16::from(get_label(pair[0]) != get_label(pair[1])) << index
        })
    };
    // A block of a fixed length is vectorized.
    match cells.first_chunk::<{ SCAN_BLOCK_LENGTH + 1 }>() {
        Some(block) => compare_neighbors(block),
        None => compare_neighbors(cells),
    }
}

/// Follows a boundary clockwise from the left edge of cell `start` until it returns there.
fn follow_boundary<T: Copy>(
    grid: &Grid<T>,
    start: usize,
    is_inside: impl Fn(T) -> bool,
    edges: &mut Vec<BoundaryEdge>,
) {
    let stride = grid.get_stride() as isize;
    // The offsets to the left, upper, right and lower neighbor.
    let offsets = [-1, -stride, 1, stride];

    let (mut inside, mut side) = (start, LEFT);
    loop {
        let outside = inside.wrapping_add_signed(offsets[side]);
        edges.push(BoundaryEdge { inside, outside });

        let next_side = (side + 1) % 4;
        let ahead = inside.wrapping_add_signed(offsets[next_side]);
        let diagonal = outside.wrapping_add_signed(offsets[next_side]);
        (inside, side) = if is_inside(grid.cells[diagonal]) {
            (diagonal, (side + 3) % 4)
        } else if is_inside(grid.cells[ahead]) {
            (ahead, side)
        } else {
            (inside, next_side)
        };
        if (inside, side) == (start, LEFT) {
            return;
        }
    }
}
