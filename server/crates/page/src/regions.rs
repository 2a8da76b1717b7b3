//! Divides a page into the regions that a tap fills. The grids have one cell per page unit.

use image::GrayImage;
use kurbo::{BezPath, Point};

use crate::contour::{Contour, trace_contours};
use crate::curve_fit::append_closed_curve;
use crate::grid::Grid;
use crate::raster::INK_THRESHOLD;

/// Pixels per page unit in the image that `extract_regions` reads.
pub const SUPERSAMPLING_FACTOR: u32 = 2;

/// The chamfer distances to an orthogonal and a diagonal neighbor.
const ORTHOGONAL_DISTANCE: u8 = 5;
const DIAGONAL_DISTANCE: u8 = 7;
/// A core is the part of a region that is farther than this from any ink. No core passes through a
/// gap of 1 mm (5.3 units), so the two sides of such a gap get different labels.
const CORE_DISTANCE: u8 = 3 * ORTHOGONAL_DISTANCE;
/// A smaller core is a bulge in a narrow passage, and joins the region that the passage leads to.
const MIN_CORE_AREA: usize = 24;
/// An enclosed area that has no core is a region of its own if some cell is farther than this from
/// the ink, as in the highlight of an eye. Otherwise it is a sliver, and its neighbors absorb it.
const SLIVER_DISTANCE: u8 = DIAGONAL_DISTANCE;
/// In page units. A region's boundary lies under the middle of a line, so this is not visible.
const FIT_TOLERANCE: f64 = 0.5;

type Label = u32;
const UNLABELED: Label = 0;
const BORDER: Label = Label::MAX;

/// Returns one even-odd path per region, in page units. Together they cover the page.
pub fn extract_regions(image: &GrayImage) -> Vec<BezPath> {
    let distances = compute_ink_distances(image);
    let mut labeling = Labeling::new(distances.width, distances.height);
    let get_distance = |index: usize| distances.cells[index];
    let is_paper = |index: usize| get_distance(index) > 0;

    labeling.label_components(
        |index| get_distance(index) > CORE_DISTANCE,
        |spans| spans.iter().map(Span::len).sum::<usize>() >= MIN_CORE_AREA,
    );
    labeling.grow_labels(is_paper);
    labeling.label_components(is_paper, |spans| {
        let mut indices = spans.iter().cloned().flatten();
        indices.any(|index| get_distance(index) > SLIVER_DISTANCE)
    });
    labeling.grow_labels(|_| true);

    let mut paths = vec![BezPath::new(); labeling.label_count as usize];
    for contour in trace_contours(&labeling.labels, BORDER) {
        if contour.label != UNLABELED {
            let points = smooth_contour(&labeling.labels, &contour);
            append_closed_curve(
                &mut paths[contour.label as usize - 1],
                &points,
                FIT_TOLERANCE,
            );
        }
    }
    paths.retain(|path| !path.is_empty());
    paths
}

/// Computes each cell's chamfer distance to the nearest ink, saturating at `u8::MAX`. A cell is ink
/// if any of its pixels is, so that a thin line stays connected.
fn compute_ink_distances(image: &GrayImage) -> Grid<u8> {
    const FACTOR: usize = SUPERSAMPLING_FACTOR as usize;
    let (width, height) = (image.width() as usize, image.height() as usize);
    let mut distances = Grid::new(width / FACTOR, height / FACTOR, u8::MAX);
    for (y, row) in image.chunks_exact(width.max(1)).enumerate() {
        let (pixel_groups, _) = row.as_chunks::<FACTOR>();
        for (cell, pixels) in distances
            .get_row_mut(y / FACTOR)
            .iter_mut()
            .zip(pixel_groups)
        {
            let has_ink = pixels.iter().any(|&luma| luma < INK_THRESHOLD);
            *cell = if has_ink { 0 } else { *cell };
        }
    }
    // The second pass is the first one on the grid rotated by 180 degrees.
    for _ in 0..2 {
        propagate_distances_forward(&mut distances);
        distances.cells.reverse();
    }
    distances
}

fn propagate_distances_forward(distances: &mut Grid<u8>) {
    let stride = distances.get_stride();
    for y in 0..distances.height {
        let range = distances.get_row_range(y);
        let (previous_cells, remaining_cells) = distances.cells.split_at_mut(range.start);
        let row = &mut remaining_cells[..range.len()];
        let upper_row = &previous_cells[range.start - stride - 1..];
        for (cell, upper) in row.iter_mut().zip(upper_row.windows(3)) {
            *cell = (*cell)
                .min(upper[1].saturating_add(ORTHOGONAL_DISTANCE))
                .min(upper[0].min(upper[2]).saturating_add(DIAGONAL_DISTANCE));
        }
        let mut left = u8::MAX;
        for cell in row {
            left = (*cell).min(left.saturating_add(ORTHOGONAL_DISTANCE));
            *cell = left;
        }
    }
}

/// A horizontal run of cell indices.
type Span = std::ops::Range<usize>;

/// Region labels from 1 to `label_count`.
struct Labeling {
    labels: Grid<Label>,
    label_count: Label,
}

impl Labeling {
    fn new(width: usize, height: usize) -> Self {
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
    fn label_components(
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
    fn grow_labels(&mut self, is_member: impl Fn(usize) -> bool) {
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

/// Removes the staircase of the grid with a binomial filter. Points on the page's edge stay there.
fn smooth_contour(labels: &Grid<Label>, contour: &Contour<Label>) -> Vec<Point> {
    const WEIGHTS: [f64; 5] = [0.0625, 0.25, 0.375, 0.25, 0.0625];
    let edges = &contour.edges;
    let midpoints: Vec<Point> = edges
        .iter()
        .map(|edge| {
            labels
                .get_center(edge.inside)
                .midpoint(labels.get_center(edge.outside))
        })
        .collect();
    let count = midpoints.len();
    (0..count)
        .map(|index| {
            if labels.cells[edges[index].outside] == BORDER {
                return midpoints[index];
            }
            let window = (index + count - WEIGHTS.len() / 2..).zip(WEIGHTS);
            window.fold(Point::ZERO, |sum, (other, weight)| {
                sum + midpoints[other % count].to_vec2() * weight
            })
        })
        .collect()
}
