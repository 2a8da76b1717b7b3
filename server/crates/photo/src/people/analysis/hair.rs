//! The direction and texture of a person's hair, and the strands that show them.

use kurbo::{Point, Vec2};

use super::figure::Figure;
use crate::curve::{Topology, measure_length, normalize_vector, smooth_curve};
use crate::raster::{Mask, Plane};

// Lengths are in face sizes.
const ORIENTATION_SIGMA: f64 = 0.08;
/// The weight of the way hair usually falls, against a photographed direction of coherence 1.
const PRIOR_WEIGHT: f64 = 0.4;
const STRAND_STEP: f64 = 0.015;
const STRAND_SPACING: f64 = 0.075;
const EDGE_CLEARANCE: f64 = 0.04;
const MINIMUM_STRAND_LENGTH: f64 = 0.14;
const MAXIMUM_STRAND_STEP_COUNT: usize = 26;
const MAXIMUM_STRAND_COUNT: usize = 24;
const MAXIMUM_CURLY_COHERENCE: f32 = 0.2;
/// Hair that is thinner than twice this is cropped short.
const MINIMUM_LOCK_RADIUS: f64 = 0.085;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum HairTexture {
    Short,
    Straight,
    Curly,
}

/// Positions are in window pixels.
pub struct Hair {
    pub texture: HairTexture,
    /// Whether the hair reaches below the jaw.
    pub is_long: bool,
    /// Lines along the hair, most prominent first.
    pub strands: Vec<Vec<Point>>,
    /// The cosine and sine of twice the photographed direction, scaled by its coherence.
    orientation: [Plane; 2],
    crown: Point,
    nape: Point,
}

impl Hair {
    pub fn analyze(figure: &Figure, hair: &Mask, face: &Mask, lightness: &Plane) -> Self {
        let size = figure.get_size();
        let depth = hair.invert().compute_distance();
        let interior = depth.threshold((0.03 * size) as f32);
        let orientation =
            measure_orientation(lightness, &interior, (ORIENTATION_SIGMA * size) as f32);
        let coherences = orientation[0]
            .zip_map(&orientation[1], f32::hypot)
            .select(&interior);
        let coherence = coherences.iter().sum::<f32>() / coherences.len().max(1) as f32;
        let radius = f64::from(depth.values.iter().copied().fold(0.0, f32::max)) / size;
        let texture = if radius < MINIMUM_LOCK_RADIUS {
            HairTexture::Short
        } else if coherence < MAXIMUM_CURLY_COHERENCE {
            HairTexture::Curly
        } else {
            HairTexture::Straight
        };
        if std::env::var("HAIR").is_ok() {
            eprintln!(
                "  coherence {coherence:.2} radius {radius:.2} yaw {:.2} {:?} pose {}",
                figure.face.yaw,
                figure.attributes,
                figure.skeleton.is_some()
            );
        }

        let to_face = figure.face.to_image.inverse();
        let list_face_points =
            |mask: &Mask| crate::curve::transform_points(to_face, &mask.list_points());
        let hair_points = list_face_points(hair);
        let low_area =
            hair_points.iter().filter(|point| point.y > 0.3).count() as f64 / (size * size);
        // The hair parts above the highest point of the forehead.
        let center_x = figure.face.get_head_center().x;
        let peak = list_face_points(face)
            .into_iter()
            .min_by(|left, right| left.y.total_cmp(&right.y));
        let parting_x = peak.map_or(center_x, |peak| {
            peak.x.clamp(center_x - 0.25, center_x + 0.25)
        });
        let top_y = hair_points
            .iter()
            .map(|point| point.y)
            .fold(-0.45, f64::min);
        let mut result = Self {
            texture,
            is_long: low_area > 0.04,
            strands: Vec::new(),
            orientation,
            crown: figure.face.to_image * Point::new(parting_x, top_y.max(-0.8) + 0.1),
            nape: figure.face.to_image * Point::new(center_x, 3.0),
        };
        result.strands = result.trace_strands(&depth, size);
        result
    }

    /// Returns the unit direction in which the hair grows at `point`.
    pub fn get_direction(&self, point: Point) -> Vec2 {
        // Hair usually follows the field lines from a source at the crown to a sink below the neck.
        let (from_crown, to_nape) = (point - self.crown, self.nape - point);
        let prior = normalize_vector(
            from_crown / from_crown.hypot2().max(1.0) + to_nape * 4.0 / to_nape.hypot2().max(1.0),
        );
        let [cosine, sine] = self
            .orientation
            .each_ref()
            .map(|plane| f64::from(plane.sample(point)));
        let doubled =
            Vec2::new(cosine, sine) + Vec2::from_angle(2.0 * prior.atan2()) * PRIOR_WEIGHT;
        let direction = Vec2::from_angle(doubled.atan2() / 2.0);
        direction * direction.dot(prior).signum()
    }

    fn trace_strands(&self, depth: &Plane, size: f64) -> Vec<Vec<Point>> {
        let stride = ((0.05 * size) as usize).max(2);
        let is_inside = |point: Point| {
            depth.get_bounds().contains(point)
                && f64::from(depth.sample(point)) > EDGE_CLEARANCE * size
        };
        let rows = (0..depth.height).step_by(stride);
        let seeds = rows.flat_map(|y| {
            (0..depth.width)
                .step_by(stride)
                .map(move |x| Point::new(x as f64, y as f64))
        });
        let mut candidates: Vec<Vec<Point>> = seeds
            .filter(|&seed| is_inside(seed))
            .map(|seed| {
                let mut strand = self.follow_direction(seed, -STRAND_STEP * size, is_inside);
                strand.reverse();
                strand.extend(&self.follow_direction(seed, STRAND_STEP * size, is_inside)[1..]);
                strand
            })
            .collect();

        let mut strands: Vec<Vec<Point>> = Vec::new();
        let mut clearances = vec![f64::INFINITY; candidates.len()];
        while strands.len() < MAXIMUM_STRAND_COUNT {
            // Long strands far from the earlier ones come first, so any prefix covers the hair evenly.
            let score = |index: usize| {
                let depth = depth.sample_mean(&candidates[index]);
                (candidates[index].len() as f64 * f64::from(depth)).sqrt()
                    * clearances[index].min(0.3 * size)
            };
            let is_long =
                |&index: &usize| measure_length(&candidates[index]) > MINIMUM_STRAND_LENGTH * size;
            let Some(best) = (0..candidates.len())
                .filter(is_long)
                .max_by(|&left, &right| score(left).total_cmp(&score(right)))
            else {
                break;
            };
            let strand = candidates[best].clone();
            let measure_distance = |point: &Point| {
                strand
                    .iter()
                    .step_by(2)
                    .map(|other| other.distance_squared(*point))
                    .fold(f64::INFINITY, f64::min)
                    .sqrt()
            };
            for (candidate, clearance) in candidates.iter_mut().zip(&mut clearances) {
                let runs = candidate.split(|point| measure_distance(point) < STRAND_SPACING * size);
                *candidate = runs
                    .max_by_key(|run| run.len())
                    .unwrap_or_default()
                    .to_vec();
                *clearance = candidate
                    .get(candidate.len() / 2)
                    .map_or(0.0, measure_distance)
                    .min(*clearance);
            }
            strands.push(smooth_curve(&strand, Topology::Open, 0.07 * size));
        }
        strands
    }

    /// Steps from `start` by `step` pixels at a time, until the hair ends or turns sharply.
    fn follow_direction(
        &self,
        start: Point,
        step: f64,
        is_inside: impl Fn(Point) -> bool,
    ) -> Vec<Point> {
        let mut points = vec![start];
        let (mut point, mut heading) = (start, self.get_direction(start));
        for _ in 0..MAXIMUM_STRAND_STEP_COUNT {
            point += heading * step;
            let direction = self.get_direction(point);
            if !is_inside(point) || direction.dot(heading) < 0.97 {
                break;
            }
            heading = direction;
            points.push(point);
        }
        points
    }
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
