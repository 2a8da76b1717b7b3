//! Selects the long, strong and smooth edges of an image, and draws them clear of each other.

use kurbo::{Point, Rect};

use super::edges::EdgeMap;
use super::joins::{JoinedStroke, join_strokes};
use super::ridges::RidgeTracer;
use super::shapes::match_ellipse;
use super::{get_topology, straighten_curve};
use crate::curve::{
    Topology, compute_tangents, measure_length, measure_signed_area, resample_curve, smooth_curve,
};
use crate::raster::{ColorImage, Mask, Plane, measure_color_distance};
use crate::sketch::{Sketch, Taper};

const MINIMUM_SEED_RESPONSE: f32 = 0.08;
/// Where the saliency is 0, an edge needs this much more quality.
const BACKGROUND_QUALITY_PENALTY: f32 = 0.1;
/// Where the saliency is 0, an edge needs this many times more length.
const BACKGROUND_LENGTH_PENALTY: f32 = 5.0;
/// A line within this many millimeters of straight is drawn straight.
const STRAIGHT_TOLERANCE: f64 = 0.7;
/// Scales the evidence that a ridge needs, by its number of ends that meet a line.
const EVIDENCE_FACTORS: [f64; 3] = [1.6, 1.0, 0.5];
/// The most millimeters of line on a page at each level.
const TOTAL_LENGTHS: [f64; 3] = [2000.0, 3000.0, 5500.0];
/// The least millimeters of a stroke at each level, when neither or only one end meets a line.
const LOOSE_LENGTHS: [f64; 3] = [55.0, 42.0, 24.0];
const HALF_LOOSE_LENGTHS: [f64; 3] = [24.0, 18.0, 10.0];
/// Distances from lines are exact up to this many pixels.
const DISTANCE_RADIUS: f64 = 16.0;
/// The two sides of an edge are sampled this many pixels from it.
const SIDE_OFFSET: f64 = 7.0;

/// The level-independent analysis of the edges inside a mask.
pub struct StrokeFinder {
    edges: EdgeMap,
    lab: ColorImage,
    /// The local mean of the edge strength, which is high in texture.
    clutter: Plane,
    /// From 0 to 1. Where it is low, only long and strong edges are drawn.
    saliency: Plane,
    /// Points on ridges, strongest first.
    seeds: Vec<Point>,
}

impl StrokeFinder {
    /// `lab`, `mask` and `saliency` have the same size. `texture_sigma` is in pixels.
    pub fn new(lab: &ColorImage, mask: &Mask, saliency: Plane, texture_sigma: f32) -> Self {
        let edges = EdgeMap::new(lab, texture_sigma);

        let lab = lab.blur(2.0);
        let coarse = lab.blur(3.0).compute_gradient_magnitude();
        let mut seeds = edges
            .response
            .threshold(MINIMUM_SEED_RESPONSE)
            .intersect(mask)
            .list_points();
        seeds.retain(|&seed| {
            let normal = edges.get_tangent(seed).turn_90();
            [seed + normal, seed - normal]
                .iter()
                .all(|&side| edges.response.sample(side) <= edges.response.get_nearest(seed))
        });
        let priority = edges
            .response
            .zip_map(&coarse, |response, gradient| response * gradient)
            .zip_map(&saliency, |priority, saliency| priority * (0.3 + saliency));
        seeds.sort_by(|&left, &right| {
            priority
                .get_nearest(right)
                .total_cmp(&priority.get_nearest(left))
        });
        Self {
            clutter: edges.strength.blur(2.5),
            edges,
            lab,
            saliency,
            seeds,
        }
    }

    /// Draws and returns the lines for the sketch's level. They end on the closed `outlines`.
    /// `density` scales their total length, and is 1 for a whole scene.
    pub fn draw(
        &self,
        sketch: &mut Sketch,
        outlines: &[Vec<Point>],
        density: f64,
    ) -> Vec<Vec<Point>> {
        let outlines: Vec<Vec<Point>> = outlines
            .iter()
            .map(|outline| resample_curve(outline, Topology::Closed, 1.0))
            .collect();
        let strokes = self.select_strokes(sketch, &outlines, density);
        let gap = sketch.to_pixels(sketch.style.select([11.0, 9.0, 7.5]));
        let mut strokes = join_strokes(strokes, &outlines, gap);
        strokes.retain(|stroke| !is_fragment(sketch, stroke));
        for JoinedStroke {
            points,
            is_attached: [start, end],
        } in &strokes
        {
            let is_salient = self.saliency.sample_mean(points) > 0.5;
            let width = if is_salient {
                sketch.style.inner_width
            } else {
                sketch.style.fine_width
            };
            sketch.stroke_tapered(points, width, Taper::from_ends(!start, !end));
        }
        strokes.into_iter().map(|stroke| stroke.points).collect()
    }

    fn select_strokes(
        &self,
        sketch: &Sketch,
        outlines: &[Vec<Point>],
        density: f64,
    ) -> Vec<Vec<Point>> {
        let style = sketch.style;
        let clearance = sketch
            .to_pixels(style.select([3.2, 2.3, 1.6]))
            .min(DISTANCE_RADIUS / 2.0);
        let minimum_quality = style.select([0.21, 0.18, 0.09]);
        let minimum_evidence = style.select([8.0, 3.8, 1.3]);
        let mut remaining_length = sketch.to_pixels(style.select(TOTAL_LENGTHS) * density);
        let mut line_distance = self.saliency.map(|_| DISTANCE_RADIUS as f32);
        outlines
            .iter()
            .for_each(|outline| update_distance(&mut line_distance, outline, DISTANCE_RADIUS));
        let mut traced_distance = self.saliency.map(|_| f32::MAX);
        let mut strokes = Vec::new();
        for &seed in &self.seeds {
            if traced_distance.get_nearest(seed) < 2.0
                || f64::from(line_distance.get_nearest(seed)) < clearance * 1.1
            {
                continue;
            }
            let tracer = RidgeTracer {
                edges: &self.edges,
                line_distance: &line_distance,
                clearance,
            };
            let (ridge, attached_count) = tracer.trace_ridge(seed);
            update_distance(&mut traced_distance, &ridge, 2.0);
            if ridge.len() < 8 {
                continue;
            }
            // The length beside another line counts for little, which rejects slivers.
            let free_length: f64 = ridge
                .iter()
                .map(|&point| {
                    (f64::from(line_distance.sample(point)) / clearance - 0.7).clamp(0.0, 1.0)
                })
                .sum();
            let background_share = 1.0 - self.saliency.sample_mean(&ridge);
            let quality = self.measure_quality(&ridge, background_share)
                - minimum_quality
                - background_share * BACKGROUND_QUALITY_PENALTY;
            let evidence =
                f64::from(quality / (1.0 + background_share * BACKGROUND_LENGTH_PENALTY))
                    * sketch.to_millimeters(free_length);
            // A loop on the subject is an eye or a window, and one in the background is a speck.
            let is_speck = background_share > 0.5 && get_topology(&ridge) == Topology::Closed;
            let evidence_factor = EVIDENCE_FACTORS[if is_speck { 0 } else { attached_count }];
            if evidence < minimum_evidence * evidence_factor || is_sliver(&ridge, clearance) {
                continue;
            }
            let sigma = style.select([2.3, 1.8, 1.3]) * (1.0 + f64::from(background_share) * 0.6);
            let stroke = fit_stroke(
                &ridge,
                sketch.to_pixels(sigma),
                sketch.to_pixels(STRAIGHT_TOLERANCE),
            );
            update_distance(&mut line_distance, &stroke, DISTANCE_RADIUS);
            remaining_length -= measure_length(&stroke);
            strokes.push(stroke);
            if remaining_length < 0.0 {
                break;
            }
        }
        strokes
    }

    /// Returns about 1 for a smooth edge between two plain colors, and about 0 for texture.
    /// Raggedness costs more with `background_share`, from 0 to 1, which rejects leaves and rocks.
    fn measure_quality(&self, ridge: &[Point], background_share: f32) -> f32 {
        let course = smooth_curve(ridge, Topology::Open, 6.0);
        let tangents = compute_tangents(&course, Topology::Open);
        let [left, right] = [SIDE_OFFSET, -SIDE_OFFSET].map(|offset| -> Vec<Point> {
            course
                .iter()
                .zip(&tangents)
                .map(|(&point, tangent)| point + tangent.turn_90() * offset)
                .collect()
        });
        let color_step =
            measure_color_distance(self.lab.sample_mean(&left), self.lab.sample_mean(&right));
        // Texture has edges on both sides, and a contour has at least one plain side.
        let clutter = self
            .clutter
            .sample_mean(&left)
            .min(self.clutter.sample_mean(&right));
        let raggedness = (measure_length(ridge) / measure_length(&course) - 1.0) as f32;
        0.2 * self.edges.strength.sample_mean(ridge)
            + 0.6 * self.edges.response.sample_mean(ridge)
            + 0.25 * (color_step / 25.0).min(1.0)
            - 0.25 * clutter
            - raggedness.min(0.2) * (1.0 + 2.5 * background_share)
    }
}

/// Returns whether `stroke` is a short loose line, or a small loop that is not round like an eye.
fn is_fragment(sketch: &Sketch, stroke: &JoinedStroke) -> bool {
    let (style, points) = (sketch.style, &stroke.points);
    let length = sketch.to_millimeters(measure_length(points));
    if get_topology(points) == Topology::Closed {
        let area = sketch
            .to_millimeters(measure_signed_area(points).abs().sqrt())
            .powi(2);
        return area < style.minimum_region_area && match_ellipse(points).is_none();
    }
    match stroke.is_attached {
        [true, true] => false,
        [false, false] => length < style.select(LOOSE_LENGTHS),
        _ => length < style.select(HALF_LOOSE_LENGTHS),
    }
}

/// Returns whether `ridge` is a loop that is too narrow to color.
fn is_sliver(ridge: &[Point], clearance: f64) -> bool {
    get_topology(ridge) == Topology::Closed
        && measure_signed_area(ridge).abs() / measure_length(ridge) < clearance * 0.4
}

/// Lowers `distance` to the distance from `points`, within `radius` pixels of them.
fn update_distance(distance: &mut Plane, points: &[Point], radius: f64) {
    for &point in points {
        let area = Rect::from_center_size(point, (2.0 * radius, 2.0 * radius))
            .expand()
            .intersect(distance.get_bounds());
        for y in area.y0 as usize..(area.y1 as usize).min(distance.height) {
            for x in area.x0 as usize..(area.x1 as usize).min(distance.width) {
                let center = Point::new(x as f64 + 0.5, y as f64 + 0.5);
                distance[(x, y)] =
                    distance[(x, y)].min(center.distance_squared(point).sqrt() as f32);
            }
        }
    }
}

/// Returns `ridge` as an ellipse, or as straight parts and smooth curves, with points a pixel apart.
fn fit_stroke(ridge: &[Point], sigma: f64, straight_tolerance: f64) -> Vec<Point> {
    let topology = get_topology(ridge);
    let mut curve = match topology {
        Topology::Open => straighten_curve(ridge, topology, sigma, straight_tolerance),
        Topology::Closed => match_ellipse(ridge)
            .unwrap_or_else(|| straighten_curve(ridge, topology, sigma * 0.7, straight_tolerance)),
    };
    if topology == Topology::Closed {
        curve.push(curve[0]);
    }
    resample_curve(&curve, Topology::Open, 1.0)
}

#[cfg(test)]
mod tests {
    use crayonberry_types::DetailLevel;
    use kurbo::Affine;

    use super::*;
    use crate::style::LineStyle;

    #[test]
    fn a_short_line_is_a_fragment_unless_it_meets_another() {
        let sketch = Sketch::new(LineStyle::from_level(DetailLevel::Medium), Affine::IDENTITY);
        let verdicts = [[false, false], [true, false]].map(|is_attached| {
            let points = vec![Point::ZERO, Point::new(sketch.to_pixels(25.0), 0.0)];
            is_fragment(
                &sketch,
                &JoinedStroke {
                    points,
                    is_attached,
                },
            )
        });
        assert_eq!(verdicts, [true, false]);
    }
}
