//! Boundary following on a grid of labels.

use crate::grid::Grid;

const SCAN_BLOCK_LENGTH: usize = 32;

/// One cell side on a boundary, as the indices of the two cells that share it.
#[derive(Clone, Copy)]
pub struct BoundaryEdge {
    pub inside: usize,
    pub outside: usize,
}

/// A closed outer boundary or hole of the cells that hold `label`.
pub struct Contour<T> {
    pub label: T,
    pub edges: Vec<BoundaryEdge>,
}

/// Traces the boundaries of every label except `background`, which the grid's border must hold.
pub fn trace_contours<T: Copy + Eq>(labels: &Grid<T>, background: T) -> Vec<Contour<T>> {
    let mut is_left_edge_traced = vec![false; labels.cells.len()];
    let mut contours = Vec::new();
    let blocks = labels.cells[1..].chunks(SCAN_BLOCK_LENGTH);
    for (block, start) in blocks.zip((1..).step_by(SCAN_BLOCK_LENGTH)) {
        let left_label = labels.cells[start - 1];
        // Without a short circuit, this test is vectorized. Most blocks have no boundary.
        if block.iter().fold(true, |is_uniform, &label| {
            is_uniform & (label == left_label)
        }) {
            continue;
        }
        for (index, &label) in (start..).zip(block) {
            if label != labels.cells[index - 1]
                && label != background
                && !is_left_edge_traced[index]
            {
                let edges = follow_boundary(labels, index, &mut is_left_edge_traced);
                contours.push(Contour { label, edges });
            }
        }
    }
    contours
}

/// Follows a boundary clockwise from the left edge of cell `start` until it returns there.
fn follow_boundary<T: Copy + Eq>(
    labels: &Grid<T>,
    start: usize,
    is_left_edge_traced: &mut [bool],
) -> Vec<BoundaryEdge> {
    const LEFT: usize = 0;
    let stride = labels.get_stride() as isize;
    // The offsets to the left, upper, right and lower neighbor.
    let offsets = [-1, -stride, 1, stride];
    let label = labels.cells[start];

    let mut edges = Vec::new();
    let (mut inside, mut side) = (start, LEFT);
    loop {
        if side == LEFT {
            is_left_edge_traced[inside] = true;
        }
        let outside = inside.wrapping_add_signed(offsets[side]);
        edges.push(BoundaryEdge { inside, outside });

        let next_side = (side + 1) % 4;
        let ahead = inside.wrapping_add_signed(offsets[next_side]);
        let diagonal = outside.wrapping_add_signed(offsets[next_side]);
        (inside, side) = if labels.cells[diagonal] == label {
            (diagonal, (side + 3) % 4)
        } else if labels.cells[ahead] == label {
            (ahead, side)
        } else {
            (inside, next_side)
        };
        if (inside, side) == (start, LEFT) {
            return edges;
        }
    }
}
