//! Connected-component labeling and label growth on a grid.

use std::collections::VecDeque;

use crate::grid::Grid;

/// Signed, so that the largest label of a cell's neighbors is never `BORDER`.
pub type Label = i16;
pub const UNLABELED: Label = 0;
pub const BORDER: Label = -1;
/// The steps of growth that sweep the whole grid. They reach most cells, and are vectorized.
const SWEEP_COUNT: usize = 4;
const SCAN_BLOCK_LENGTH: usize = 16;

/// A horizontal run of cell indices.
pub type Span = std::ops::Range<usize>;

/// Region labels from 1 to `label_count`.
pub struct Labeling {
    pub labels: Grid<Label>,
    pub label_count: Label,
    /// The unlabeled cells in ascending order, so that no step has to scan the whole grid.
    unlabeled_spans: Vec<Span>,
}

impl Labeling {
    pub fn new(width: usize, height: usize) -> Self {
        let mut labels = Grid::new(width, height, BORDER);
        for y in 0..height {
            labels.get_row_mut(y).fill(UNLABELED);
        }
        Self {
            unlabeled_spans: (0..height).map(|y| labels.get_row_range(y)).collect(),
            labels,
            label_count: 0,
        }
    }

    pub fn get_unlabeled_spans(&self) -> &[Span] {
        &self.unlabeled_spans
    }

    /// Gives a new label to each accepted 4-connected component of unlabeled member cells.
    /// `is_member` tests a cell's entry in `values`.
    pub fn label_components(
        &mut self,
        values: &Grid<u8>,
        is_member: impl Fn(u8) -> bool,
        is_accepted: impl Fn(&[Span]) -> bool,
    ) {
        let member_spans = select_spans(&self.unlabeled_spans, &values.cells, is_member);
        for component in group_connected_spans(member_spans, self.labels.get_stride()) {
            // Components beyond the last label stay unlabeled, and their neighbors grow into them.
            if self.label_count < Label::MAX && is_accepted(&component) {
                self.label_count += 1;
                for span in component {
                    self.labels.cells[span].fill(self.label_count);
                }
            }
        }
        self.update_unlabeled_spans();
    }

    /// Extends all labels breadth-first into the unlabeled member cells that they can reach.
    pub fn grow_labels(&mut self, values: &Grid<u8>, is_member: impl Fn(u8) -> bool) {
        for _ in 0..SWEEP_COUNT {
            self.grow_by_one_cell(values, &is_member);
        }
        self.update_unlabeled_spans();

        let labels = &mut self.labels;
        let mut queue = VecDeque::new();
        let spans = select_spans(&self.unlabeled_spans, &values.cells, &is_member);
        for index in spans.into_iter().flatten() {
            let neighbors = labels.get_neighbors(index).map(|other| labels.cells[other]);
            let source = neighbors.into_iter().fold(UNLABELED, Label::max);
            if source != UNLABELED {
                queue.push_back((index, source));
            }
        }
        for &(index, label) in &queue {
            labels.cells[index] = label;
        }
        while let Some((index, label)) = queue.pop_front() {
            for neighbor in labels.get_neighbors(index) {
                if labels.cells[neighbor] == UNLABELED && is_member(values.cells[neighbor]) {
                    labels.cells[neighbor] = label;
                    queue.push_back((neighbor, label));
                }
            }
        }
        self.update_unlabeled_spans();
    }

    /// Gives each unlabeled member cell the largest label of its four neighbors.
    fn grow_by_one_cell(&mut self, values: &Grid<u8>, is_member: impl Fn(u8) -> bool) {
        let (width, stride) = (self.labels.width, self.labels.get_stride());
        // Two rows as they were before this step, with their border cells.
        let (mut upper_row, mut current_row) = (vec![BORDER; stride], vec![BORDER; stride]);
        for y in 0..self.labels.height {
            let range = self.labels.get_row_range(y);
            current_row.copy_from_slice(&self.labels.cells[range.start - 1..range.end + 1]);
            let (row, lower) = self.labels.cells[range.start..].split_at_mut(stride);
            let (row, lower, upper) =
                (&mut row[..width], &lower[..width], &upper_row[1..][..width]);
            let (left, right) = (&current_row[..width], &current_row[2..][..width]);
            let row_values = &values.cells[range.start..][..width];
            for x in 0..width {
                let source = left[x].max(right[x]).max(upper[x].max(lower[x]));
                let is_open = (row[x] == UNLABELED) & is_member(row_values[x]);
                row[x] |= source.max(UNLABELED) & -Label::from(is_open);
            }
            std::mem::swap(&mut upper_row, &mut current_row);
        }
    }

    fn update_unlabeled_spans(&mut self) {
        let is_unlabeled = |label| label == UNLABELED;
        self.unlabeled_spans =
            select_spans(&self.unlabeled_spans, &self.labels.cells, is_unlabeled);
    }
}

/// Returns the runs of member cells within `spans`.
pub fn select_spans<T: Copy>(
    spans: &[Span],
    cells: &[T],
    is_member: impl Fn(T) -> bool,
) -> Vec<Span> {
    let mut selected = Vec::new();
    for span in spans {
        let mut end = span.start;
        while end < span.end {
            let start = end + count_leading(&cells[end..span.end], |cell| !is_member(cell));
            end = start + count_leading(&cells[start..span.end], &is_member);
            if start < end {
                selected.push(start..end);
            }
        }
    }
    selected
}

/// Counts the cells at the start that satisfy `predicate`.
fn count_leading<T: Copy>(cells: &[T], predicate: impl Fn(T) -> bool) -> usize {
    // Without a short circuit, the test of a block is vectorized.
    let (blocks, _) = cells.as_chunks::<SCAN_BLOCK_LENGTH>();
    let block_count = (blocks.iter())
        .take_while(|block| block.iter().fold(true, |all, &cell| all & predicate(cell)))
        .count();
    let skipped_count = block_count * SCAN_BLOCK_LENGTH;
    let remainder = cells[skipped_count..].iter();
    skipped_count + remainder.take_while(|&&cell| predicate(cell)).count()
}

/// Groups ascending `spans` by 4-connectivity with a union-find, in the order of their first cells.
fn group_connected_spans(spans: Vec<Span>, stride: usize) -> Vec<Vec<Span>> {
    let mut parents: Vec<usize> = (0..spans.len()).collect();
    let mut first_upper = 0;
    for (index, span) in spans.iter().enumerate() {
        while spans[first_upper].end + stride <= span.start {
            first_upper += 1;
        }
        for upper in (first_upper..).take_while(|&upper| spans[upper].start + stride < span.end) {
            let [first, second] = [upper, index].map(|node| find_root(&mut parents, node));
            parents[first.max(second)] = first.min(second);
        }
    }
    let mut components = vec![Vec::new(); spans.len()];
    for (index, span) in spans.into_iter().enumerate() {
        components[find_root(&mut parents, index)].push(span);
    }
    components.retain(|component| !component.is_empty());
    components
}

fn find_root(parents: &mut [usize], mut node: usize) -> usize {
    while parents[node] != node {
        parents[node] = parents[parents[node]];
        node = parents[node];
    }
    node
}
