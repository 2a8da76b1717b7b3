//! Connected-component labeling and label growth on a grid.

use crate::grid::Grid;

pub type Label = u32;
pub const UNLABELED: Label = 0;
pub const BORDER: Label = Label::MAX;

/// A horizontal run of cell indices.
pub type Span = std::ops::Range<usize>;

/// Region labels from 1 to `label_count`.
pub struct Labeling {
    pub labels: Grid<Label>,
    pub label_count: Label,
}

impl Labeling {
    pub fn new(width: usize, height: usize) -> Self {
        let mut labels = Grid::new(width, height, BORDER);
        for y in 0..height {
            labels.get_row_mut(y).fill(UNLABELED);
        }
        Self {
            labels,
            label_count: 0,
        }
    }

    /// Gives a new label to each accepted 4-connected component of unlabeled member cells.
    pub fn label_components(
        &mut self,
        is_member: impl Fn(usize) -> bool,
        is_accepted: impl Fn(&[Span]) -> bool,
    ) {
        let mut rejected_spans = Vec::new();
        for index in 0..self.labels.cells.len() {
            if self.labels.cells[index] == UNLABELED && is_member(index) {
                let spans = self.flood_fill(index, self.label_count + 1, &is_member);
                if is_accepted(&spans) {
                    self.label_count += 1;
                } else {
                    rejected_spans.extend(spans);
                }
            }
        }
        for span in rejected_spans {
            self.labels.cells[span].fill(UNLABELED);
        }
    }

    fn flood_fill(
        &mut self,
        start: usize,
        label: Label,
        is_member: impl Fn(usize) -> bool,
    ) -> Vec<Span> {
        let stride = self.labels.get_stride();
        let cells = &mut self.labels.cells;
        let is_open = |cells: &[Label], index: usize| cells[index] == UNLABELED && is_member(index);
        let (mut spans, mut stack) = (Vec::new(), vec![start]);
        while let Some(seed) = stack.pop() {
            if cells[seed] != UNLABELED {
                continue;
            }
            let mut span = seed..seed + 1;
            while is_open(cells, span.start - 1) {
                span.start -= 1;
            }
            while is_open(cells, span.end) {
                span.end += 1;
            }
            cells[span.clone()].fill(label);
            for row_start in [span.start - stride, span.start + stride] {
                let mut was_open = false;
                for index in row_start..row_start + span.len() {
                    let is_now_open = is_open(cells, index);
                    if is_now_open && !was_open {
                        stack.push(index);
                    }
                    was_open = is_now_open;
                }
            }
            spans.push(span);
        }
        spans
    }

    /// Extends all labels breadth-first into the unlabeled member cells that they can reach.
    pub fn grow_labels(&mut self, is_member: impl Fn(usize) -> bool) {
        let labels = &mut self.labels;
        let mut queue = std::collections::VecDeque::new();
        for (index, &label) in labels.cells.iter().enumerate() {
            if label == UNLABELED && is_member(index) {
                let neighbors = labels.get_neighbors(index).map(|other| labels.cells[other]);
                let source = neighbors
                    .iter()
                    .find(|&&other| other != UNLABELED && other != BORDER);
                queue.extend(source.map(|&source| (index, source)));
            }
        }
        for &(index, label) in &queue {
            labels.cells[index] = label;
        }
        while let Some((index, label)) = queue.pop_front() {
            for neighbor in labels.get_neighbors(index) {
                if labels.cells[neighbor] == UNLABELED && is_member(neighbor) {
                    labels.cells[neighbor] = label;
                    queue.push_back((neighbor, label));
                }
            }
        }
    }
}
