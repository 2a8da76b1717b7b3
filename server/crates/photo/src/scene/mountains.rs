//! Mountains and hills, as overlapping shapes that follow the skyline.

use crayonberry_types::DetailLevel;
use kurbo::{Point, Rect};

use super::ground::{BLEED, close_below, sample_edge};
use super::surfaces::{SurfaceMap, get_top, limit_slope, list_column_tops, smooth_tops};
use crate::curve::{Topology, find_polyline_vertices, resample_curve, round_corners};
use crate::layout_network::Surface;
use crate::marks::Mark;

/// Above the horizon, these surfaces are all part of a mountain.
const SLOPE_SURFACES: [Surface; 4] = [
    Surface::Mountain,
    Surface::Rock,
    Surface::Grass,
    Surface::Earth,
];
/// The slope of a flank that the photo hides.
const FLANK_SLOPE: f64 = 0.8;
/// A skyline that the photo cuts off is lowered to this share of the picture's height.
const HIGHEST_PEAK_SHARE: f64 = 0.12;
/// Mountains cover at least this share of the picture.
const MINIMUM_AREA_SHARE: f64 = 0.015;
// In pixels.
const SKYLINE_TOLERANCE: f64 = 5.0;
const PEAK_RADIUS: f64 = 12.0;
/// A level stretch of skyline gets peaks of this height, this far apart.
const ADDED_PEAK_HEIGHT: f64 = 26.0;
const ADDED_PEAK_SPACING: f64 = 130.0;
const SNOWY_HEIGHT: f64 = 70.0;
const SNOW_DEPTH: f64 = 30.0;
const FOOTHILL_SPACING: f64 = 60.0;

pub struct Mountains {
    /// The skyline of each mountain from left to right, the highest mountain first.
    ridges: Vec<Vec<Point>>,
    /// The y of the skyline in each column.
    tops: Vec<f64>,
    /// The mean y of the horizon.
    base: f64,
    bounds: Rect,
}

fn find_peak(ridge: &[Point]) -> Point {
    let peak = ridge
        .iter()
        .min_by(|left, right| left.y.total_cmp(&right.y));
    peak.copied().unwrap_or_default()
}

/// Splits `vertices` at each valley, and continues both flanks of each part down to `bottom`.
fn split_ridges(vertices: &[Point], bottom: f64) -> Vec<Vec<Point>> {
    let last = vertices.len() - 1;
    let is_valley =
        |index: usize| vertices[index].y > vertices[index - 1].y.max(vertices[index + 1].y);
    let ends = Vec::from_iter((0..=last).filter(|&at| at == 0 || at == last || is_valley(at)));
    let ridges = ends.windows(2).map(|pair| {
        let [left, right] = [(pair[0], -1.0), (pair[1], 1.0)].map(|(index, side)| {
            let drop = bottom - vertices[index].y;
            vertices[index] + (side * drop / FLANK_SLOPE, drop)
        });
        [&[left], &vertices[pair[0]..=pair[1]], &[right]].concat()
    });
    ridges.collect()
}

impl Mountains {
    pub fn new(map: &SurfaceMap, horizon: &[f64]) -> Self {
        let bounds = map.labels.get_bounds();
        let base = horizon.iter().sum::<f64>() / horizon.len() as f64;
        let mut mask = map.select_mask(&SLOPE_SURFACES);
        for (index, is_set) in mask.values.iter_mut().enumerate() {
            *is_set &= ((index / horizon.len()) as f64) < horizon[index % horizon.len()] - 4.0;
        }
        let minimum_area = bounds.area() * MINIMUM_AREA_SHARE;
        let mountains = map.select_mask(&[Surface::Mountain, Surface::Rock]);
        let mask = (mask.open(3.0).retain_seeded_components(&mountains))
            .retain_components(|component| component.area as f64 > minimum_area);
        let highest = bounds.y1 * HIGHEST_PEAK_SHARE;
        let tops = list_column_tops(&mask)
            .into_iter()
            .enumerate()
            .map(|(x, top)| {
                let phase = (x as f64 / ADDED_PEAK_SPACING).fract();
                top.max(highest + (phase - 0.5).abs() * 2.0 * ADDED_PEAK_HEIGHT * 1.6)
            });
        let tops = smooth_tops(&limit_slope(&Vec::from_iter(tops), FLANK_SLOPE * 1.5), 3.0);
        let skyline = Vec::from_iter(sample_edge(bounds, |x| get_top(&tops, x)));
        let vertices = find_polyline_vertices(&skyline, SKYLINE_TOLERANCE).into_iter();
        let vertices = Vec::from_iter(vertices.map(|index| skyline[index]));
        let mut ridges = split_ridges(&vertices, bounds.y1 + BLEED);
        ridges.retain(|ridge| find_peak(ridge).y < base);
        ridges.sort_by(|left, right| find_peak(left).y.total_cmp(&find_peak(right).y));
        Self {
            ridges,
            tops,
            base,
            bounds,
        }
    }

    pub fn contains(&self, point: Point) -> bool {
        point.y > get_top(&self.tops, point.x)
    }

    pub fn list_marks(&self, level: DetailLevel) -> Vec<Mark> {
        let mut marks = Vec::new();
        for ridge in &self.ridges {
            marks.push(Mark::Shape(round_corners(ridge, PEAK_RADIUS)));
            if self.base - find_peak(ridge).y > SNOWY_HEIGHT {
                marks.extend(build_snow_line(ridge).map(Mark::Seam));
            }
        }
        let highest = (self.ridges.first()).map_or(self.base, |ridge| find_peak(ridge).y);
        let row_count =
            ((self.base - highest) / FOOTHILL_SPACING - 0.7).min(level as u8 as f64 + 1.0);
        for row in (1..=row_count as u32).rev().map(f64::from) {
            let edge = sample_edge(self.bounds, |x| {
                let swell = (x / FOOTHILL_SPACING + row * 2.4).sin() * 0.3;
                let y = self.base - (row - 0.45 + swell) * FOOTHILL_SPACING;
                y.max(get_top(&self.tops, x) + SNOW_DEPTH * 0.5)
            });
            let tops = smooth_tops(&Vec::from_iter(edge.map(|point| point.y)), 14.0);
            let edge = sample_edge(self.bounds, |x| get_top(&tops, x + BLEED));
            marks.push(Mark::Patch(close_below(edge, self.bounds)));
        }
        marks
    }
}

/// Returns a zigzag between the flanks of `ridge`, unless its top is too flat for a cap of snow.
fn build_snow_line(ridge: &[Point]) -> Option<Vec<Point>> {
    let limit = find_peak(ridge).y + SNOW_DEPTH;
    let samples = resample_curve(ridge, Topology::Open, 1.0);
    let left = *samples.iter().find(|point| point.y < limit)?;
    let right = *samples.iter().rfind(|point| point.y < limit)?;
    let step_count = ((right.x - left.x) / 28.0).round().max(2.0) as u32 * 2;
    let points = (0..=step_count).map(|step| {
        left.lerp(right, f64::from(step) / f64::from(step_count))
            + (0.0, f64::from(step % 2) * 11.0)
    });
    (right.x - left.x < SNOW_DEPTH * 5.5).then(|| points.collect())
}
