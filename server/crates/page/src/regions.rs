//! Divides a page into the regions that a tap fills. The grids have one cell per page unit.

use std::convert::identity;

use image::GrayImage;
use kurbo::{BezPath, Point};

use crate::contour::{BoundaryEdge, trace_contours};
use crate::curve_fit::append_closed_curve;
use crate::grid::Grid;
use crate::labeling::{BORDER, Label, Labeling, Span, UNLABELED, select_spans};

/// Lighter than mid-gray, so that a thin diagonal line stays connected.
const MAX_INK_CELL_LUMA: u16 = 170;
/// The chamfer distances to an orthogonal and a diagonal neighbor.
const ORTHOGONAL_DISTANCE: u8 = 5;
const DIAGONAL_DISTANCE: u8 = 7;
/// A core is the part of a region that is farther than this from any ink. No core passes through a
/// gap of 1 mm (5.3 units), so the two sides of such a gap get different labels.
const CORE_DISTANCE: u8 = 3 * ORTHOGONAL_DISTANCE;
/// In cells. Their sums reach every cell of a row that is within `CORE_DISTANCE`.
const HORIZONTAL_STEPS: [u8; 2] = [1, 2];
/// A smaller core is a bulge in a narrow passage, and joins the region that the passage leads to.
const MIN_CORE_AREA: usize = 24;
/// An enclosed area that has no core is a region of its own if some cell is farther than this from
/// the ink, as in the highlight of an eye. Otherwise it is a sliver, and a neighbor absorbs it.
const SLIVER_DISTANCE: u8 = DIAGONAL_DISTANCE;
/// In page units. A region's boundary lies under the middle of a line, so this is not visible.
const FIT_TOLERANCE: f64 = 0.5;

/// Returns one even-odd path per region, in page units. Together they cover the page.
/// `scale` is the image's pixels per unit, from 1.5 to 2.
pub fn extract_regions(image: &GrayImage, scale: f64) -> Vec<BezPath> {
    let distances = compute_ink_distances(image, scale);
    let mut labeling = Labeling::new(distances.width, distances.height);
    let is_paper = |distance: u8| distance > 0;

    labeling.label_components(
        &distances,
        |distance| distance > CORE_DISTANCE,
        |spans| spans.iter().map(Span::len).sum::<usize>() >= MIN_CORE_AREA,
    );
    labeling.grow_labels(&distances, is_paper);
    labeling.label_components(&distances, is_paper, |spans| {
        let mut indices = spans.iter().cloned().flatten();
        indices.any(|index| distances.cells[index] > SLIVER_DISTANCE)
    });
    let region_count = labeling.label_count;
    let remaining_spans = labeling.get_unlabeled_spans().to_vec();
    labeling.label_components(&distances, is_paper, |_| true);
    labeling.grow_labels(&distances, |_| true);
    absorb_slivers(&mut labeling, region_count, &remaining_spans);

    let mut paths = vec![BezPath::new(); labeling.label_count as usize];
    trace_contours(&labeling.labels, identity, BORDER, |label, edges| {
        if label != UNLABELED {
            let points = smooth_contour(&labeling.labels, edges);
            append_closed_curve(&mut paths[label as usize - 1], &points, FIT_TOLERANCE);
        }
    });
    paths.retain(|path| !path.is_empty());
    paths
}

/// Labels above `region_count` are slivers, all of which lie within `spans`. Each goes whole to the
/// region that it shares the most edges with, so that it never shows two colors.
fn absorb_slivers(labeling: &mut Labeling, region_count: Label, spans: &[Span]) {
    let labels = &mut labeling.labels;
    let sliver_spans = select_spans(spans, &labels.cells, |label| label > region_count);
    let sliver_indices = sliver_spans.into_iter().flatten();
    let mut shared_edges: Vec<(Label, Label)> = (sliver_indices.clone())
        .flat_map(|index| {
            let neighbors = labels.get_neighbors(index);
            neighbors.map(|neighbor| (labels.cells[index], labels.cells[neighbor]))
        })
        .filter(|&(_, neighbor)| (1..=region_count).contains(&neighbor))
        .collect();
    shared_edges.sort_unstable();

    let mut owners: Vec<Label> = (0..=labeling.label_count).collect();
    for edges in shared_edges.chunk_by(|first, second| first.0 == second.0) {
        if let Some(run) = edges.chunk_by(PartialEq::eq).max_by_key(|run| run.len()) {
            let (sliver, region) = run[0];
            owners[sliver as usize] = region;
        }
    }
    for index in sliver_indices {
        labels.cells[index] = owners[labels.cells[index] as usize];
    }
}

/// Computes each cell's chamfer distance to the nearest ink, exact up to `CORE_DISTANCE`. A cell is
/// ink if the 2 by 2 pixels at its position are darker than `MAX_INK_CELL_LUMA` on average.
fn compute_ink_distances(image: &GrayImage, scale: f64) -> Grid<u8> {
    let list_first_pixels = |pixel_count: u32| -> Vec<usize> {
        (0..(f64::from(pixel_count) / scale) as u32)
            .map(|cell| (f64::from(cell) * scale) as usize)
            .collect()
    };
    let [first_columns, first_rows] = [image.width(), image.height()].map(list_first_pixels);
    let rows: Vec<&[u8]> = image.chunks_exact(image.width().max(1) as usize).collect();
    let mut distances = Grid::new(first_columns.len(), first_rows.len(), u8::MAX);
    // The distance of a cell at each pixel of a row, before propagation.
    let mut pixel_distances = vec![u8::MAX; image.width() as usize];
    for (y, first_row) in first_rows.into_iter().enumerate() {
        let (upper, lower) = (rows[first_row], rows[(first_row + 1).min(rows.len() - 1)]);
        let blocks = upper.windows(2).zip(lower.windows(2));
        for (distance, (upper, lower)) in pixel_distances.iter_mut().zip(blocks) {
            let luma_sum = u16::from(upper[0])
                + u16::from(upper[1])
                + u16::from(lower[0])
                + u16::from(lower[1]);
            *distance = u8::from(luma_sum >= 4 * MAX_INK_CELL_LUMA) * u8::MAX;
        }
        for (cell, &column) in distances.get_row_mut(y).iter_mut().zip(&first_columns) {
            *cell = pixel_distances[column];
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
    let mut source_row = vec![0; distances.width];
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
        // Unlike a running minimum, two passes with fixed steps are vectorized.
        for step in HORIZONTAL_STEPS {
            source_row.copy_from_slice(row);
            let first_column = usize::from(step).min(row.len());
            for (cell, left) in row[first_column..].iter_mut().zip(&source_row) {
                *cell = (*cell).min(left.saturating_add(step * ORTHOGONAL_DISTANCE));
            }
        }
    }
}

/// Removes the staircase of the grid with a binomial filter. Points on the page's edge stay there.
fn smooth_contour(labels: &Grid<Label>, edges: &[BoundaryEdge]) -> Vec<Point> {
    const WEIGHTS: [f64; 5] = [0.0625, 0.25, 0.375, 0.25, 0.0625];
    let midpoints: Vec<Point> = edges
        .iter()
        .map(|edge| edge.interpolate(labels, 0.5))
        .collect();
    let margin = WEIGHTS.len() / 2;
    // A contour has at least four edges.
    let wrapped = [
        &midpoints[midpoints.len() - margin..],
        &midpoints,
        &midpoints[..margin],
    ]
    .concat();
    (wrapped.windows(WEIGHTS.len()).zip(edges))
        .map(|(window, edge)| {
            if labels.cells[edge.outside] == BORDER {
                return window[margin];
            }
            (window.iter().zip(WEIGHTS)).fold(Point::ZERO, |sum, (point, weight)| {
                sum + point.to_vec2() * weight
            })
        })
        .collect()
}
