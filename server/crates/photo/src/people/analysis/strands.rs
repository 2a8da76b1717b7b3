//! The direction of the hair, and the strands that show it. Positions are in face coordinates.

use kurbo::{Affine, Point, Vec2};

use super::segmentation::{Segmentation, list_steps};
use crate::curve::{Topology, measure_length, normalize_vector, smooth_curve, transform_points};
use crate::people::models::parts::Class;
use crate::raster::{Mask, Plane};

const ORIENTATION_SIGMA: f64 = 0.08;
/// The weight of the way hair usually falls, against a photographed direction of coherence 1.
const PRIOR_WEIGHT: f64 = 0.75;
/// Hair falls toward this point below the neck.
const SINK: Point = Point::new(0.0, 3.0);
const STRAND_STEP: f64 = 0.015;
const STRAND_SPACING: f64 = 0.07;
const EDGE_CLEARANCE: f64 = 0.04;
const MINIMUM_STRAND_LENGTH: f64 = 0.13;
/// The most steps to each side of a seed, in long and in short hair.
const MAXIMUM_STEP_COUNTS: [usize; 2] = [36, 11];
/// The weight of the photographed direction in long hair, and in short hair, where it is noisy.
const TEXTURE_WEIGHTS: [f64; 2] = [1.0, 0.3];
/// The weight of running along the nearest edge, for hair that nearly does so already.
const EDGE_WEIGHT: f64 = 1.6;
const MAXIMUM_STRAND_COUNT: usize = 24;

pub struct HairFlow {
    /// The cosine and sine of twice the photographed direction, scaled by its coherence.
    orientation: [Plane; 2],
    to_grid: Affine,
    parting: Point,
}

impl HairFlow {
    /// The pixels of `head` are aligned with its face coordinates.
    pub fn measure(head: &Segmentation, parting: Point) -> Self {
        let lightness = &head.lab.channels[0];
        let (from_grid, scale) = (head.to_grid.inverse(), head.to_grid.determinant().sqrt());
        let hair = Mask::from_points(lightness.width, lightness.height, |point| {
            head.has_class(from_grid * point, &[Class::Hair])
        });
        let interior = hair.erode((0.035 * scale) as f32);
        let orientation =
            measure_orientation(lightness, &interior, (ORIENTATION_SIGMA * scale) as f32);
        Self {
            orientation,
            to_grid: head.to_grid,
            parting,
        }
    }

    /// Returns strands inside `hair_outline` and outside `face_outline`, most prominent first.
    pub fn trace_strands(
        &self,
        hair_outline: &[Point],
        face_outline: &[Point],
        is_short: bool,
    ) -> Vec<Vec<Point>> {
        let rasterize = |polygon| {
            Mask::from_polygon(
                self.orientation[0].width,
                self.orientation[0].height,
                &transform_points(self.to_grid, polygon),
            )
        };
        let distances = rasterize(hair_outline)
            .invert()
            .union(&rasterize(face_outline))
            .compute_distance();
        let scale = self.to_grid.determinant().sqrt();
        let measure_depth =
            |point: Point| f64::from(distances.sample(self.to_grid * point)) / scale;
        let is_inside = |point: Point| measure_depth(point) > EDGE_CLEARANCE;
        let edge_normals = distances.blur(0.05 * scale as f32).compute_gradient();
        let get_direction = |point: Point| {
            let [x, y] = edge_normals
                .each_ref()
                .map(|plane| f64::from(plane.sample(self.to_grid * point)));
            self.get_direction(
                point,
                Vec2::new(x, y).turn_90(),
                TEXTURE_WEIGHTS[usize::from(is_short)],
            )
        };
        let step_count = MAXIMUM_STEP_COUNTS[usize::from(is_short)];
        let follow =
            |seed, step| follow_direction(seed, step, step_count, get_direction, is_inside);
        let seeds = list_steps(-1.0, 1.5, 26)
            .flat_map(|y| list_steps(-1.0, 1.0, 30).map(move |x| Point::new(x, y)));
        let candidates = seeds.filter(|&seed| is_inside(seed)).map(|seed| {
            let mut strand = follow(seed, -STRAND_STEP);
            strand.reverse();
            strand.extend(&follow(seed, STRAND_STEP)[1..]);
            strand
        });
        select_strands(candidates.collect(), measure_depth)
    }

    /// Returns the unit direction in which the hair grows at `point`. `edge` runs along the nearest edge.
    fn get_direction(&self, point: Point, edge: Vec2, texture_weight: f64) -> Vec2 {
        // Hair usually follows the field lines from a source at the parting to a sink below the neck.
        let (from_parting, to_sink) = (point - self.parting, SINK - point);
        let prior = normalize_vector(
            from_parting / from_parting.hypot2().max(1e-4) + to_sink * 3.5 / to_sink.hypot2(),
        );
        let [cosine, sine] = self
            .orientation
            .each_ref()
            .map(|plane| f64::from(plane.sample(self.to_grid * point)));
        let doubled = Vec2::new(cosine, sine) * texture_weight
            + Vec2::from_angle(2.0 * prior.atan2()) * PRIOR_WEIGHT
            + Vec2::from_angle(2.0 * edge.atan2()) * EDGE_WEIGHT * edge.dot(prior).powi(2);
        let direction = Vec2::from_angle(doubled.atan2() / 2.0);
        direction * direction.dot(prior).signum()
    }
}

/// Steps from `start` by `step` at a time, until the hair ends or turns sharply.
fn follow_direction(
    start: Point,
    step: f64,
    step_count: usize,
    get_direction: impl Fn(Point) -> Vec2,
    is_inside: impl Fn(Point) -> bool,
) -> Vec<Point> {
    let mut points = vec![start];
    let (mut point, mut heading) = (start, get_direction(start));
    for _ in 0..step_count {
        point += heading * step;
        let direction = get_direction(point);
        if !is_inside(point) || direction.dot(heading) < 0.97 {
            break;
        }
        heading = direction;
        points.push(point);
    }
    points
}

/// Takes long strands far from the earlier ones first, so that any prefix covers the hair evenly.
fn select_strands(
    mut candidates: Vec<Vec<Point>>,
    measure_depth: impl Fn(Point) -> f64,
) -> Vec<Vec<Point>> {
    let mut strands = Vec::new();
    let mut clearances = vec![0.3; candidates.len()];
    while strands.len() < MAXIMUM_STRAND_COUNT {
        let scores = candidates
            .iter()
            .zip(&clearances)
            .filter(|(strand, _)| measure_length(strand) > MINIMUM_STRAND_LENGTH);
        let scores = scores.map(|(strand, clearance)| {
            (
                strand
                    .iter()
                    .map(|&point| measure_depth(point))
                    .sum::<f64>()
                    .sqrt()
                    * clearance,
                strand,
            )
        });
        let Some(best) = scores
            .max_by(|left, right| left.0.total_cmp(&right.0))
            .map(|(_, strand)| strand.clone())
        else {
            break;
        };
        let measure_distance = |point: &Point| {
            best.iter()
                .step_by(3)
                .map(|other| other.distance_squared(*point))
                .fold(f64::INFINITY, f64::min)
                .sqrt()
        };
        for (candidate, clearance) in candidates.iter_mut().zip(&mut clearances) {
            let runs = candidate.split(|point| measure_distance(point) < STRAND_SPACING);
            *candidate = runs
                .max_by_key(|run| run.len())
                .unwrap_or_default()
                .to_vec();
            *clearance = candidate
                .get(candidate.len() / 2)
                .map_or(0.0, measure_distance)
                .min(*clearance);
        }
        strands.push(smooth_curve(&best, Topology::Open, 0.07));
    }
    strands
}

/// Averages the doubled angle of the texture inside `mask`, with the same weight for dark and light hair.
fn measure_orientation(lightness: &Plane, mask: &Mask, sigma: f32) -> [Plane; 2] {
    let [dx, dy] = lightness.blur(0.8).compute_gradient();
    let normalize = |value: f32, x: f32, y: f32| value / (x * x + y * y + 0.05);
    [
        dx.zip_map(&dy, |x, y| normalize(y * y - x * x, x, y)),
        dx.zip_map(&dy, |x, y| normalize(-2.0 * x * y, x, y)),
    ]
    .map(|plane| plane.blur_within(mask, sigma))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn vertical_stripes_have_a_vertical_orientation() {
        let stripes = Plane::from_fn(48, 48, |x, _| 50.0 + 20.0 * (x as f32).sin());
        let [cosine, _] = measure_orientation(&stripes, &Mask::new(48, 48, true), 4.0);
        assert!(cosine[(24, 24)] < -0.9);
    }
}
