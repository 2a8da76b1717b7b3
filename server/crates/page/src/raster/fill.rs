//! Fills polygons row by row, with the exact area of each pixel that they cover.
//!
//! Each edge adds the change in winding that it causes to the pixels that it crosses. The running
//! sum of those changes along a row is the winding number, averaged over the pixel.

use std::cmp::Reverse;
use std::ops::Range;

use image::GrayImage;
use kurbo::Point;

use super::Polyline;

#[derive(Clone, Copy)]
pub enum FillRule {
    NonZero,
    EvenOdd,
}

impl FillRule {
    /// Converts the mean winding number of a pixel to its opacity, from 0 to 255.
    fn get_opacity(self, winding: f32) -> u8 {
        let opacity = (winding.abs() * 255.0 + 0.5) as u32;
        match self {
            Self::NonZero => opacity.min(255) as u8,
            Self::EvenOdd => 255 - (opacity % 510).abs_diff(255) as u8,
        }
    }
}

struct Edge {
    top: Point,
    first_row: u32,
    bottom_y: f64,
    /// The change in x per row.
    slope: f64,
    /// 1 for an edge that points down, -1 for one that points up.
    winding: f64,
}

impl Edge {
    fn new(start: Point, end: Point) -> Self {
        let (top, bottom) = if start.y < end.y {
            (start, end)
        } else {
            (end, start)
        };
        Self {
            top,
            first_row: top.y as u32,
            bottom_y: bottom.y,
            slope: (bottom.x - top.x) / (bottom.y - top.y),
            winding: (end.y - start.y).signum(),
        }
    }
}

/// The winding changes of one row.
struct Accumulator {
    /// One per pixel, and two more for the edges on or beyond the right side.
    deltas: Vec<f32>,
    /// The columns whose deltas may be nonzero.
    touched_ranges: Vec<Range<usize>>,
}

/// Paints `luma` inside `polygons`, each of which is closed implicitly.
pub fn fill_polygons(image: &mut GrayImage, polygons: &[Polyline], rule: FillRule, luma: u8) {
    let width = image.width() as usize;
    let mut pending_edges = list_edges(polygons);
    let Some(first_edge) = pending_edges.last().filter(|_| width > 0) else {
        return;
    };
    let first_row = first_edge.first_row as usize;
    let mut active_edges = Vec::new();
    let mut accumulator = Accumulator {
        deltas: vec![0.0; width + 2],
        touched_ranges: Vec::new(),
    };
    for (y, row) in image.chunks_exact_mut(width).enumerate().skip(first_row) {
        while let Some(edge) = pending_edges.pop_if(|edge| edge.first_row as usize <= y) {
            active_edges.push(edge);
        }
        let y = f64::from(y as u32);
        active_edges.retain(|edge| edge.bottom_y > y);
        if active_edges.is_empty() && pending_edges.is_empty() {
            break;
        }
        for edge in &active_edges {
            accumulator.add_edge(edge, y);
        }
        accumulator.paint_row(row, rule, luma);
    }
}

/// Lists the edges that are not horizontal, the topmost last.
fn list_edges(polygons: &[Polyline]) -> Vec<Edge> {
    let mut edges: Vec<Edge> = polygons
        .iter()
        .flat_map(|polygon| polygon.iter().zip(polygon.iter().cycle().skip(1)))
        .filter(|(start, end)| start.y != end.y)
        .map(|(&start, &end)| Edge::new(start, end))
        .collect();
    edges.sort_unstable_by_key(|edge| Reverse(edge.first_row));
    edges
}

impl Accumulator {
    /// Adds the part of `edge` between `y` and `y + 1`.
    fn add_edge(&mut self, edge: &Edge, y: f64) {
        let (top, bottom) = (edge.top.y.max(y), edge.bottom_y.min(y + 1.0));
        let width = (self.deltas.len() - 2) as f32;
        let [top_x, bottom_x] = [top, bottom].map(|y| edge.top.x + (y - edge.top.y) * edge.slope);
        let (left, right) = (top_x.min(bottom_x) as f32, top_x.max(bottom_x) as f32);
        let winding = ((bottom - top) * edge.winding) as f32;
        let (first, last) = (left.min(width) as u32, right.min(width) as u32);

        // The fraction of the edge that is to the left of the current column's right side.
        let mut previous_fraction = 0.0;
        for column in first..last + 1 {
            let x = column as f32;
            let fraction = if column == last {
                1.0
            } else {
                (x + 1.0 - left) / (right - left)
            };
            let delta = winding * (fraction - previous_fraction);
            let mean_offset = ((left.max(x) + right.min(x + 1.0)) / 2.0 - x).clamp(0.0, 1.0);
            self.deltas[column as usize] += delta * (1.0 - mean_offset);
            self.deltas[column as usize + 1] += delta * mean_offset;
            previous_fraction = fraction;
        }
        self.touched_ranges.push(first as usize..last as usize + 2);
    }

    /// Paints the row, and clears the accumulator.
    fn paint_row(&mut self, row: &mut [u8], rule: FillRule, luma: u8) {
        self.touched_ranges
            .sort_unstable_by_key(|range| range.start);
        let (mut column, mut winding) = (0, 0.0);
        for range in self.touched_ranges.drain(..) {
            // No edge crosses the pixels between two ranges, so their winding is an integer.
            if column < range.start && rule.get_opacity(winding) > u8::MAX / 2 {
                row[column..range.start].fill(luma);
            }
            for index in column.max(range.start)..range.end {
                winding += std::mem::take(&mut self.deltas[index]);
                if let Some(pixel) = row.get_mut(index) {
                    *pixel = blend(*pixel, luma, rule.get_opacity(winding));
                }
            }
            column = column.max(range.end);
        }
    }
}

fn blend(background: u8, foreground: u8, opacity: u8) -> u8 {
    let [background, foreground, opacity] = [background, foreground, opacity].map(u16::from);
    ((background * (255 - opacity) + foreground * opacity + 127) / 255) as u8
}
