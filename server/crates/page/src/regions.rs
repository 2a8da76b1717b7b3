//! Divides a page into the regions that a tap fills. The grids have one cell per page unit.

use image::GrayImage;
use kurbo::{BezPath, Point};

use crate::contour::{Contour, trace_contours};
use crate::curve_fit::append_closed_curve;
use crate::grid::Grid;
use crate::labeling::{BORDER, Label, Labeling, Span, UNLABELED};

/// Lighter than mid-gray, so that a thin diagonal line stays connected.
const MAX_INK_CELL_LUMA: u16 = 170;
/// The chamfer distances to an orthogonal and a diagonal neighbor.
const ORTHOGONAL_DISTANCE: u8 = 5;
const DIAGONAL_DISTANCE: u8 = 7;
/// A core is the part of a region that is farther than this from any ink. No core passes through a
/// gap of 1 mm (5.3 units), so the two sides of such a gap get different labels.
const CORE_DISTANCE: u8 = 3 * ORTHOGONAL_DISTANCE;
/// A smaller core is a bulge in a narrow passage, and joins the region that the passage leads to.
const MIN_CORE_AREA: usize = 24;
/// An enclosed area that has no core is a region of its own if some cell is farther than this from
/// the ink, as in the highlight of an eye. Otherwise it is a sliver, and a neighbor absorbs it.
const SLIVER_DISTANCE: u8 = DIAGONAL_DISTANCE;
/// In page units. A region's boundary lies under the middle of a line, so this is not visible.
const FIT_TOLERANCE: f64 = 0.5;

/// Returns one even-odd path per region, in page units. Together they cover the page.
/// `scale` is the image's pixels per unit, from 1 to 2.
pub fn extract_regions(image: &GrayImage, scale: f64) -> Vec<BezPath> {
    let distances = compute_ink_distances(image, scale);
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
    let region_count = labeling.label_count;
    labeling.label_components(is_paper, |_| true);
    labeling.grow_labels(|_| true);
    absorb_slivers(&mut labeling, region_count);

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

/// Labels above `region_count` are slivers. Each goes whole to the region that it shares the most
/// edges with, so that it never shows two colors.
fn absorb_slivers(labeling: &mut Labeling, region_count: Label) {
    let labels = &mut labeling.labels;
    let mut owners: Vec<Label> = (0..=labeling.label_count).collect();
    for contour in trace_contours(
        &labels.map(|label| if label > region_count { label } else { BORDER }),
        BORDER,
    ) {
        let mut neighbors: Vec<Label> = (contour.edges.iter())
            .map(|edge| labels.cells[edge.outside])
            .filter(|&label| label <= region_count)
            .collect();
        neighbors.sort_unstable();
        if let Some(run) = neighbors.chunk_by(Label::eq).max_by_key(|run| run.len()) {
            owners[contour.label as usize] = run[0];
        }
    }
    for label in &mut labels.cells {
        *label = owners.get(*label as usize).copied().unwrap_or(BORDER);
    }
}

/// Computes each cell's chamfer distance to the nearest ink, saturating at `u8::MAX`. A cell is ink
/// if the 2 by 2 pixels at its position are darker than `MAX_INK_CELL_LUMA` on average.
fn compute_ink_distances(image: &GrayImage, scale: f64) -> Grid<u8> {
    let list_pixel_pairs = |pixel_count: u32| -> Vec<[usize; 2]> {
        (0..(f64::from(pixel_count) / scale) as u32)
            .map(|cell| (f64::from(cell) * scale) as u32)
            .map(|first| [first, (first + 1).min(pixel_count - 1)].map(|index| index as usize))
            .collect()
    };
    let (column_pairs, row_pairs) = (
        list_pixel_pairs(image.width()),
        list_pixel_pairs(image.height()),
    );
    let rows: Vec<&[u8]> = image.chunks_exact(image.width().max(1) as usize).collect();
    let mut distances = Grid::new(column_pairs.len(), row_pairs.len(), u8::MAX);
    for (y, row_pair) in row_pairs.into_iter().enumerate() {
        let [upper, lower] = row_pair.map(|index| rows[index]);
        for (cell, &[left, right]) in distances.get_row_mut(y).iter_mut().zip(&column_pairs) {
            let pixels = [upper[left], upper[right], lower[left], lower[right]];
            let luma_sum: u16 = pixels.into_iter().map(u16::from).sum();
            *cell = if luma_sum < 4 * MAX_INK_CELL_LUMA {
                0
            } else {
                u8::MAX
            };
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
