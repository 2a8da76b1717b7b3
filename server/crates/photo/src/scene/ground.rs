//! Water, grass and earth, as layers that each reach from a smooth line to the bottom of the picture.

use std::f64::consts::PI;

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Rect};

use super::surfaces::{SurfaceMap, get_top, limit_slope, list_column_tops, smooth_tops};
use crate::border::Motif;
use crate::curve::{build_ellipse, transform_points};
use crate::layout_network::Surface;
use crate::marks::Mark;
use crate::raster::{Mask, compute_percentile, label_components};

const GROUND_SURFACES: [Surface; 3] = [Surface::Water, Surface::Grass, Surface::Earth];
/// The horizon lies in this range of the picture's height, so that there is always sky and ground.
const HORIZON_SHARES: (f64, f64) = (0.24, 0.86);
/// A layer covers at least this share of the picture.
const MINIMUM_AREA_SHARE: f64 = 0.025;
const MAXIMUM_LAYER_COUNT: usize = 4;
// In pixels.
const HORIZON_SIGMA: f32 = 45.0;
const SHORE_SIGMA: f32 = 20.0;
const MINIMUM_LAYER_DEPTH: f64 = 26.0;
const WAVE_LENGTH: f64 = 44.0;
const WAVE_HEIGHT: f64 = 6.0;
const ORNAMENT_RADIUS: f64 = 11.0;
/// Shapes reach this far beyond the picture, where the frame hides their edges.
pub const BLEED: f64 = 20.0;
/// The distances between waves or furrows, and between ornaments, at each level.
const BAND_SPACINGS: [f64; 3] = [52.0, 32.0, 24.0];
const ORNAMENT_SPACINGS: [f64; 3] = [150.0, 104.0, 72.0];

struct Layer {
    surface: Surface,
    /// The y of its edge in each column.
    tops: Vec<f64>,
}

pub struct Ground {
    /// From far to near. There is at least one.
    layers: Vec<Layer>,
    bounds: Rect,
}

/// Returns the outline that runs along `edge` from left to right, and closes below `bounds`.
pub fn close_below(edge: impl IntoIterator<Item = Point>, bounds: Rect) -> Vec<Point> {
    let mut outline = Vec::from_iter(edge);
    let ends = [outline[outline.len() - 1], outline[0]];
    outline.extend(ends.map(|end| Point::new(end.x, bounds.y1 + BLEED)));
    outline
}

/// Returns the edge at `compute_y` of each x, across `bounds` and its bleed.
pub fn sample_edge(bounds: Rect, compute_y: impl Fn(f64) -> f64) -> impl Iterator<Item = Point> {
    let columns = (-BLEED as i32..=(bounds.x1 + BLEED) as i32).map(f64::from);
    columns.map(move |x| Point::new(x, compute_y(x)))
}

/// Returns the y in each column that best separates the ground from what stands on it.
fn find_horizon(map: &SurfaceMap) -> Vec<f64> {
    let (width, height) = (map.labels.width, map.labels.height);
    let tops = (0..width).map(|x| {
        let (mut score, mut best_score, mut best_y) = (0.0, 0.0, height);
        for y in (0..height).rev() {
            score += match map.labels[(x, y)] {
                Surface::Water | Surface::Grass | Surface::Earth => 1.0,
                Surface::Rock => 0.0,
                Surface::Tree => -0.4,
                _ => -1.0,
            };
            if score > best_score {
                (best_score, best_y) = (score, y);
            }
        }
        best_y as f32
    });
    let tops = Vec::from_iter(tops);
    // What stands in the foreground hides the horizon, and must not bend it.
    let lowest = compute_percentile(tops.clone(), 0.45) + height as f32 * 0.05;
    let [top, bottom] = [HORIZON_SHARES.0, HORIZON_SHARES.1].map(|share| share * height as f64);
    let tops = (tops.iter()).map(|&y| f64::from(y.min(lowest)).clamp(top, bottom));
    smooth_tops(&Vec::from_iter(tops), HORIZON_SIGMA)
}

/// Returns the large patches of ground below `horizon`, from far to near.
fn list_patches(map: &SurfaceMap, horizon: &[f64]) -> Vec<(Surface, Mask)> {
    let minimum_area = map.labels.get_bounds().area() * MINIMUM_AREA_SHARE;
    let mut patches = Vec::new();
    for surface in GROUND_SURFACES {
        let mask = Mask::from_fn(map.labels.width, map.labels.height, |x, y| {
            map.labels[(x, y)] == surface && y as f64 > horizon[x]
        });
        let (labels, components) = label_components(&mask);
        for patch in (components.iter()).filter(|patch| patch.area as f64 > minimum_area) {
            let mask = labels.map(|label| label == patch.label);
            patches.push((patch.centroid.y, surface, mask));
        }
    }
    patches.sort_by(|left, right| left.0.total_cmp(&right.0));
    patches.dedup_by_key(|(_, surface, _)| *surface);
    let patches = patches.into_iter().take(MAXIMUM_LAYER_COUNT);
    patches.map(|(_, surface, mask)| (surface, mask)).collect()
}

impl Ground {
    pub fn new(map: &SurfaceMap) -> Self {
        let bounds = map.labels.get_bounds();
        let mut horizon = find_horizon(map);
        let patches = list_patches(map, &horizon);
        let surface = patches.first().map_or(Surface::Grass, |patch| patch.0);
        if surface == Surface::Water {
            let level = compute_percentile(horizon.iter().map(|&y| y as f32).collect(), 0.3);
            horizon.fill(level.into());
        }
        let mut layers = vec![Layer {
            surface,
            tops: horizon.clone(),
        }];
        for (surface, mask) in patches.iter().skip(1) {
            let tops = list_column_tops(mask).into_iter().zip(&horizon);
            let tops = tops.map(|(top, horizon)| match top < bounds.y1 {
                true => top.max(horizon + MINIMUM_LAYER_DEPTH),
                false => bounds.y1 + BLEED,
            });
            layers.push(Layer {
                surface: *surface,
                tops: smooth_tops(&limit_slope(&Vec::from_iter(tops), 0.6), SHORE_SIGMA),
            });
        }
        Self { layers, bounds }
    }

    /// Returns the y of the far edge of the ground in each column.
    pub fn get_horizon(&self) -> &[f64] {
        &self.layers[0].tops
    }

    pub fn list_marks(&self, level: DetailLevel) -> Vec<Mark> {
        let mut marks = Vec::new();
        for (index, layer) in self.layers.iter().enumerate() {
            let edge = sample_edge(self.bounds, |x| get_top(&layer.tops, x));
            marks.push(Mark::Shape(close_below(edge, self.bounds)));
            let spacing = BAND_SPACINGS[level as usize];
            match layer.surface {
                Surface::Water => marks.extend(self.build_waves(index, spacing)),
                _ => marks.extend(self.build_ornaments(index, level)),
            }
        }
        marks
    }

    /// Returns evenly spaced waves between the layer's edge and the next layer's.
    fn build_waves(&self, layer_index: usize, spacing: f64) -> Vec<Mark> {
        let tops = &self.layers[layer_index].tops;
        let find_median = |tops: &[f64]| {
            f64::from(compute_percentile(
                tops.iter().map(|&y| y as f32).collect(),
                0.5,
            ))
        };
        let shore =
            (self.layers.get(layer_index + 1)).map_or(f64::MAX, |next| find_median(&next.tops));
        let depth = shore.min(self.bounds.y1) - find_median(tops);
        let band_count = (depth / spacing)
            .round()
            .max(2.0)
            .min(depth / (WAVE_HEIGHT * 2.0))
            .floor();
        let waves = (1..band_count as u32).map(f64::from).map(|row| {
            let edge = sample_edge(self.bounds, |x| {
                let trough = ((x / WAVE_LENGTH + row / 2.0) * PI).sin().abs();
                get_top(tops, x) + depth * row / band_count + (trough - 0.6) * WAVE_HEIGHT
            });
            Mark::Seam(edge.collect())
        });
        waves.collect()
    }

    /// Returns tufts and flowers on grass, or pebbles and starfish on earth, where no nearer layer covers them.
    fn build_ornaments(&self, layer_index: usize, level: DetailLevel) -> Vec<Mark> {
        let layer = &self.layers[layer_index];
        let spacing = ORNAMENT_SPACINGS[level as usize];
        let is_shore = layer_index == 1 && self.layers[0].surface == Surface::Water;
        let is_visible = |center: Point| {
            let bottom = (self.layers[layer_index + 1..].iter())
                .map(|nearer| get_top(&nearer.tops, center.x))
                .fold(self.bounds.y1 - ORNAMENT_RADIUS, f64::min);
            let top = get_top(&layer.tops, center.x) + ORNAMENT_RADIUS * 1.5;
            (top..bottom - ORNAMENT_RADIUS * 1.2).contains(&center.y)
        };
        let mut marks = Vec::new();
        for row in 0..(self.bounds.y1 / spacing * 2.5) as u32 {
            for column in 0..(self.bounds.x1 / spacing).ceil() as u32 {
                let x = (f64::from(column) + [0.35, 0.8, 0.55][row as usize % 3]) * spacing;
                let rise = f64::from(row) * spacing * 0.4 + f64::from(column % 2) * 6.0;
                let center = Point::new(x, self.bounds.y1 - ORNAMENT_RADIUS * 2.3 - rise);
                if is_visible(center) && x < self.bounds.x1 - ORNAMENT_RADIUS * 2.5 {
                    let is_accent = (row + column) % 3 == 1 && level != DetailLevel::Simple;
                    let placement = Affine::scale(ORNAMENT_RADIUS).then_translate(center.to_vec2());
                    let outlines = build_ornament(layer.surface, is_accent, is_shore).into_iter();
                    marks.extend(
                        outlines.map(|outline| Mark::Patch(transform_points(placement, &outline))),
                    );
                }
            }
        }
        marks
    }
}

/// Returns closed outlines within about 1 of the origin.
fn build_ornament(surface: Surface, is_accent: bool, is_shore: bool) -> Vec<Vec<Point>> {
    const TUFT: [(f64, f64); 7] = [
        (-0.7, 0.6),
        (-1.1, -0.5),
        (-0.35, 0.0),
        (0.0, -1.0),
        (0.35, 0.0),
        (1.1, -0.5),
        (0.7, 0.6),
    ];
    match (surface, is_accent) {
        (Surface::Grass, true) => Motif::Flower.build_outlines(),
        (Surface::Grass, false) => vec![TUFT.map(Point::from).to_vec()],
        (_, true) => vec![
            build_ellipse((-0.3, 0.0), 0.9, 0.55),
            build_ellipse((0.7, 0.25), 0.6, 0.4),
        ],
        (_, false) if is_shore => Motif::Star.build_outlines(),
        (_, false) => vec![build_ellipse(Point::ZERO, 0.8, 0.45)],
    }
}
