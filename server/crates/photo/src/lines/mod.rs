//! Finds the lines inside a subject whose parts no network knows. `StrokeFinder` traces edges,
//! and `LineFinder` draws the borders of color regions.

mod chains;
mod edges;
mod flatten;
mod joins;
mod regions;
mod ridges;
mod shapes;
mod straighten;
mod strokes;
#[cfg(test)]
mod tests;

use kurbo::Point;

pub use self::chains::{GridGraph, get_topology, group_ends, link_chains};
use self::regions::{Basins, MergeLimits};
pub use self::shapes::{fit_ellipse, match_ellipse};
pub use self::straighten::straighten_curve;
pub use self::strokes::StrokeFinder;
use crate::curve::{Topology, find_nearest_index, measure_length, resample_curve, smooth_curve};
use crate::raster::{ColorImage, Mask, Plane};
use crate::sketch::{Sketch, Taper};

/// Lightness counts less than color, because shadows and highlights change it.
const LIGHTNESS_WEIGHT: f32 = 0.7;
/// A line's end joins another line that is at most this many pixels away.
const SNAP_DISTANCE: f64 = 9.0;
/// A long line that is more ragged than this follows rocks or leaves, and loses its corners.
const CALM_RAGGEDNESS: f32 = 0.11;

/// How a material's lines are found and drawn.
#[derive(Debug, Clone, Copy)]
pub struct LineSettings {
    /// Patterns finer than this many pixels are texture.
    pub texture_sigma: f32,
    /// The weakest edge that gets a line at the medium level, in Lab units per pixel.
    pub minimum_strength: f32,
    /// The most regions at the simple, medium and detailed levels.
    pub region_counts: [usize; 3],
    /// Wobbles shorter than a few of these millimeters are removed.
    pub smoothing: f64,
    /// A line within this many millimeters of straight is drawn straight.
    pub straight_tolerance: f64,
}

impl LineSettings {
    /// Fur, cloth and other soft things.
    pub const SOFT: Self = Self {
        texture_sigma: 4.0,
        minimum_strength: 2.2,
        region_counts: [7, 14, 30],
        smoothing: 2.6,
        straight_tolerance: 0.3,
    };
}

/// The level-independent analysis of the area inside a mask.
pub struct LineFinder {
    settings: LineSettings,
    basins: Basins,
    edge_strength: Plane,
    /// Each pixel's distance from the outside of the mask and from the edge of the image.
    depth: Plane,
}

impl LineFinder {
    /// `lab` and `mask` cover the subject's window at its resolution.
    pub fn new(lab: &ColorImage, mask: &Mask, settings: LineSettings) -> Self {
        let mut weighted = lab.clone();
        weighted.channels[0] = weighted.channels[0].map(|lightness| lightness * LIGHTNESS_WEIGHT);
        let flat = flatten::flatten_texture(
            &weighted,
            settings.texture_sigma,
            12.0 * settings.texture_sigma,
        );
        let edge_strength = flat.blur(0.8).compute_gradient_magnitude();
        let is_outside = Mask::from_fn(mask.width, mask.height, |x, y| {
            !mask[(x, y)] || x % (mask.width - 1).max(1) == 0 || y % (mask.height - 1).max(1) == 0
        });
        Self {
            settings,
            basins: Basins::new(&flat, &edge_strength, mask),
            edge_strength,
            depth: is_outside.compute_distance(),
        }
    }

    /// Draws and returns the inner lines for the sketch's level. Their ends join `outlines`, which follow the mask.
    pub fn draw(&self, sketch: &mut Sketch, outlines: &[Vec<Point>]) -> Vec<Vec<Point>> {
        let style = sketch.style;
        let mut labels = self.basins.merge(MergeLimits {
            minimum_strength: self.settings.minimum_strength * style.select([1.25, 1.0, 0.72]),
            comfortable_area: sketch.to_pixels(style.minimum_region_area.sqrt()).powi(2) as f32
                * 1.5,
            comfortable_thickness: sketch.to_pixels(style.inner_width * 2.2) as f32,
            maximum_region_count: style.select(self.settings.region_counts),
        });
        shapes::regularize_regions(&mut labels);
        let mut chains = GridGraph::from_borders(&labels).into_chains();
        chains.retain(|chain| self.is_convincing(sketch, chain));
        let strokes: Vec<Vec<Point>> = link_chains(&self.prune_stubs(sketch, chains))
            .iter()
            .map(|stroke| {
                let [sigma, tolerance] =
                    [self.settings.smoothing, self.settings.straight_tolerance]
                        .map(|length| sketch.to_pixels(length));
                let topology = get_topology(stroke);
                let mut curve = match measure_raggedness(sketch, stroke) > CALM_RAGGEDNESS
                    && measure_length(stroke) > sigma * 25.0
                {
                    true => smooth_curve(stroke, topology, sigma * 1.7),
                    false => straighten_curve(
                        stroke,
                        topology,
                        sigma * style.select([1.4, 1.0, 0.8]),
                        tolerance,
                    ),
                };
                if topology == Topology::Closed {
                    curve.push(curve[0]);
                }
                curve
            })
            .collect();
        draw_joined_strokes(sketch, &strokes, outlines);
        strokes
    }

    /// Rejects a chain that is both ragged and faint, or that only doubles the outline.
    fn is_convincing(&self, sketch: &Sketch, chain: &[Point]) -> bool {
        let length = sketch.to_millimeters(measure_length(chain));
        if length < 8.0 {
            return true;
        }
        let raggedness = measure_raggedness(sketch, chain);
        let strength = self.edge_strength.sample_mean(chain) / self.settings.minimum_strength;
        let mean_depth = sketch.to_millimeters(self.depth.sample_mean(chain).into());
        strength > 0.45 + raggedness * 6.0
            && (mean_depth > sketch.style.outline_width * 1.25 || length < 12.0)
    }

    /// Repeatedly removes the short strokes that end in empty space.
    fn prune_stubs(&self, sketch: &Sketch, mut chains: Vec<Vec<Point>>) -> Vec<Vec<Point>> {
        let minimum_length = sketch.to_pixels(sketch.style.select([34.0, 22.0, 14.0]));
        for _ in 0..4 {
            let mut free_end_counts = vec![0.0; chains.len()];
            for ends in group_ends(&chains).iter().filter(|ends| ends.len() == 1) {
                let chain = &chains[ends[0] / 2];
                if self.depth.sample(chain[(chain.len() - 1) * (ends[0] % 2)]) > 2.5 {
                    free_end_counts[ends[0] / 2] += 1.0;
                }
            }
            let pairs = chains.into_iter().zip(free_end_counts);
            chains = pairs
                .filter(|(chain, free_end_count)| {
                    measure_length(chain) >= minimum_length * free_end_count
                })
                .map(|(chain, _)| chain)
                .collect();
        }
        chains
    }
}

/// Returns the share by which `chain` is longer than its smoothed course.
fn measure_raggedness(sketch: &Sketch, chain: &[Point]) -> f32 {
    let [fine, coarse] = [1.5, sketch.to_pixels(2.5)]
        .map(|sigma| measure_length(&smooth_curve(chain, Topology::Open, sigma)));
    (fine / coarse - 1.0) as f32
}

/// Extends each end of `strokes` to a nearby stroke or outline, and tapers the ends that meet none.
fn draw_joined_strokes(sketch: &mut Sketch, strokes: &[Vec<Point>], outlines: &[Vec<Point>]) {
    let outline_points: Vec<Point> = outlines
        .iter()
        .flat_map(|outline| resample_curve(outline, Topology::Closed, 1.0))
        .collect();
    for (index, stroke) in strokes.iter().enumerate() {
        let find_anchor = |end: Point| {
            let others = strokes[..index]
                .iter()
                .chain(&strokes[index + 1..])
                .chain([&outline_points]);
            let nearest_points: Vec<Point> = others
                .filter_map(|other| Some(other[find_nearest_index(other, end)?]))
                .collect();
            find_nearest_index(&nearest_points, end)
                .map(|index| nearest_points[index])
                .filter(|anchor| anchor.distance(end) < SNAP_DISTANCE)
        };
        if get_topology(stroke) == Topology::Closed {
            sketch.stroke(stroke, Topology::Closed, sketch.style.inner_width);
            continue;
        }
        let [start, end] = [stroke[0], stroke[stroke.len() - 1]].map(find_anchor);
        let joined: Vec<Point> = start.iter().chain(stroke).chain(&end).copied().collect();
        sketch.stroke_tapered(
            &joined,
            sketch.style.inner_width,
            Taper::from_ends(start.is_none(), end.is_none()),
        );
    }
}
