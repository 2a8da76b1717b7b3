//! The trunk and the tail of a pet. Masks are too rough to draw as they are, so the trunk is the
//! mask's core, rounded, and the tail is a new shape where the mask has one.

use kurbo::{Point, Rect, Vec2};

use super::head::Head;
use super::landmarks::Species;
use crate::curve::{
    Topology, build_ellipse, cast_ray, compute_bounds, compute_centroid, compute_convex_hull,
    compute_tangents, find_nearest_index, interpolate_spline, measure_length, normalize_vector,
    resample_curve, smooth_curve,
};
use crate::raster::{Mask, label_components};

/// Parts of the mask that are thinner than this share of its thickest part are not trunk.
const CORE_THICKNESS_SHARE: f32 = 0.52;
/// A mask thinner than this share of the head's diameter shows no body.
const MINIMUM_THICKNESS: f32 = 0.42;

/// Positions and lengths are in the pixels of the subject's window.
pub struct Trunk {
    /// Clockwise.
    pub outline: Vec<Point>,
    pub bounds: Rect,
    /// The radius of the largest disk that fits.
    pub radius: f64,
    /// 1 when the hindquarters lie to the right of the head, and -1 when to the left.
    pub rear_side: f64,
}

impl Trunk {
    /// Returns `None` when `mask` shows little more than the head.
    pub fn from_mask(mask: &Mask, head: &Head) -> Option<Self> {
        let (center, diameter) = (head.get_center(), head.get_diameter());
        let near_head = head
            .rasterize(mask.width, mask.height)
            .dilate(diameter as f32 * 0.06);
        let depth = mask.subtract(&near_head).invert().compute_distance();
        let radius = depth.values.iter().copied().fold(0.0, f32::max);
        if radius * 2.0 < diameter as f32 * MINIMUM_THICKNESS {
            return None;
        }
        let core_radius = radius * CORE_THICKNESS_SHARE;
        let cores = depth
            .threshold(core_radius)
            .retain_large_components(0.12)
            .dilate(core_radius);
        let core_points = cores.trace_outlines(1.0).concat();
        // The neck is the hull of the head's middle and of the trunk near it.
        let nearest = core_points[find_nearest_index(&core_points, center)?];
        let mut neck = build_ellipse(
            center + (0.0, diameter * 0.1),
            diameter * 0.36,
            diameter * 0.33,
        );
        neck.extend(core_points.iter().filter(|point| {
            point.distance(nearest) < diameter * 0.75 || point.distance(center) < diameter
        }));
        let neck = Mask::from_polygon(mask.width, mask.height, &compute_convex_hull(&neck));
        let trunk = cores
            .union(&neck)
            .retain_seeded_components(&neck)
            .close(radius * 0.9);
        let outline = smooth_curve(
            trunk.trace_outlines(1.5).first()?,
            Topology::Closed,
            f64::from(radius) * 0.42,
        );
        let rear_side = (compute_centroid(&outline).x - center.x).signum();
        Some(Self {
            bounds: compute_bounds(&outline),
            outline,
            radius: radius.into(),
            rear_side,
        })
    }

    /// Builds the neck and shoulders of a portrait, leaning toward the middle of `mask`.
    pub fn from_head(mask: &Mask, head: &Head) -> Self {
        const RIGHT_HALF: [(f64, f64); 5] = [
            (0.25, -0.15),
            (0.43, 0.18),
            (0.58, 0.6),
            (0.66, 1.05),
            (0.66, 1.05),
        ];
        let (center, diameter) = (head.get_center(), head.get_diameter());
        let chin_drop = (compute_bounds(&head.face).y1 - center.y) / diameter;
        let lean = ((compute_centroid(&mask.list_points()).x - center.x) / diameter * 1.5)
            .clamp(-0.3, 0.3);
        let knots = RIGHT_HALF
            .into_iter()
            .chain(RIGHT_HALF.into_iter().rev().map(|(x, y)| (-x, y)));
        let knots: Vec<Point> = knots
            .map(|(x, y)| {
                center + Vec2::new(x + lean * y.max(0.0), y * (0.5 + chin_drop)) * diameter
            })
            .collect();
        let outline = interpolate_spline(&knots, Topology::Closed);
        Self {
            bounds: compute_bounds(&outline),
            outline,
            radius: diameter * 0.5,
            rear_side: lean.signum(),
        }
    }

    /// Returns the lowest point of the trunk at `x`, which is first moved well inside its bounds.
    pub fn find_floor(&self, x: f64) -> Point {
        let reach = (self.bounds.width() / 2.0 - self.radius * 0.35).max(0.0);
        let top = Point::new(
            x.clamp(
                self.bounds.center().x - reach,
                self.bounds.center().x + reach,
            ),
            self.bounds.y0,
        );
        top + (0.0, cast_ray(&self.outline, top, Vec2::new(0.0, 1.0)))
    }

    /// Returns the point of the outline that reaches farthest in `direction`.
    pub fn find_extreme(&self, direction: Vec2) -> Point {
        let measure_reach = |point: &Point| point.to_vec2().dot(direction);
        self.outline
            .iter()
            .copied()
            .max_by(|left, right| measure_reach(left).total_cmp(&measure_reach(right)))
            .unwrap_or_default()
    }
}

/// Returns the center line, from root to tip, of a long and thin part of `mask` that is no leg.
pub fn find_tail(mask: &Mask, trunk: &Trunk, head: &Head, paws: &[Point]) -> Option<Vec<Point>> {
    let diameter = head.get_diameter();
    let distance = Mask::from_polygon(mask.width, mask.height, &trunk.outline).compute_distance();
    let (labels, components) =
        label_components(&mask.intersect(&distance.threshold(diameter as f32 * 0.08)));
    let candidates = components
        .iter()
        .filter(|part| part.centroid.distance(head.get_center()) > diameter * 1.3)
        .filter_map(|part| {
            let points = labels.map(|label| label == part.label).list_points();
            let tip = points.iter().copied().max_by(|left, right| {
                distance
                    .get_nearest(*left)
                    .total_cmp(&distance.get_nearest(*right))
            })?;
            let length = distance.get_nearest(tip);
            let get_section = |share: f32| {
                compute_centroid(
                    &points
                        .iter()
                        .copied()
                        .filter(|&point| {
                            (distance.get_nearest(point) - length * share).abs() < length * 0.2
                        })
                        .collect::<Vec<Point>>(),
                )
            };
            let base = get_section(0.2);
            let root = trunk.outline[find_nearest_index(&trunk.outline, base)?];
            let direction = normalize_vector(tip - root);
            let is_leg =
                direction.y > 0.6 || paws.iter().any(|paw| paw.distance(tip) < diameter * 0.45);
            let is_long =
                f64::from(length) > diameter * 0.8 && (part.area as f32) < length * length * 0.8;
            let is_at_rear = (root.x - trunk.bounds.center().x) * trunk.rear_side > 0.0
                || root.y < head.get_center().y;
            (is_long && is_at_rear && !is_leg).then(|| {
                vec![
                    root - normalize_vector(base - root) * diameter * 0.25,
                    root,
                    get_section(0.55),
                    tip,
                ]
            })
        });
    candidates.max_by(|left, right| measure_length(left).total_cmp(&measure_length(right)))
}

/// Returns the center line of a raised tail, rooted high on a standing pet and low on a resting one.
pub fn build_raised_tail(trunk: &Trunk, head: &Head, is_standing: bool) -> Vec<Point> {
    const CAT: [(f64, f64); 5] = [
        (-0.25, 0.04),
        (0.1, 0.0),
        (0.42, -0.25),
        (0.42, -0.7),
        (0.56, -1.02),
    ];
    const DOG: [(f64, f64); 4] = [(-0.25, 0.06), (0.08, 0.0), (0.38, -0.24), (0.46, -0.7)];
    // The back of a pet that comes toward the camera rises behind its head.
    let is_rear_high = trunk.bounds.y0 < head.get_center().y - head.get_diameter() * 0.8;
    let rise = match (is_standing, is_rear_high) {
        (true, true) => 1.5,
        (true, false) => 0.55,
        (false, _) => -0.3,
    };
    let root = trunk.find_extreme(Vec2::new(trunk.rear_side, -rise));
    let knots: &[(f64, f64)] = if head.species == Species::Cat {
        &CAT
    } else {
        &DOG
    };
    let size = head.get_diameter().midpoint(trunk.radius * 1.5);
    knots
        .iter()
        .map(|&(x, y)| root + Vec2::new(x * trunk.rear_side, y) * size)
        .collect()
}

/// Returns the clockwise outline of a tail along `knots`: even with a round tip on a cat, and a
/// plume on a dog.
pub fn shape_tail(knots: &[Point], head: &Head, fluffiness: f64) -> Vec<Point> {
    let width = head.get_diameter() * (0.25 + 0.07 * fluffiness);
    let center_line = resample_curve(
        &smooth_curve(
            &interpolate_spline(knots, Topology::Open),
            Topology::Open,
            width * 0.5,
        ),
        Topology::Open,
        1.0,
    );
    let length = measure_length(&center_line);
    let tangents = compute_tangents(&center_line, Topology::Open);
    let offsets = tangents.iter().enumerate().map(|(index, tangent)| {
        let remaining = length * (1.0 - index as f64 / (center_line.len() - 1) as f64);
        let share = match head.species {
            Species::Cat => (1.0 - (1.0 - (remaining / width * 2.0).min(1.0)).powi(2)).sqrt(),
            _ => 1.0 - (1.0 - (remaining / length * 1.9).min(1.0)).powi(2),
        };
        tangent.turn_90() * width * share / 2.0
    });
    let (left, right): (Vec<Point>, Vec<Point>) = center_line
        .iter()
        .zip(offsets)
        .map(|(&point, offset)| (point - offset, point + offset))
        .unzip();
    left.into_iter().chain(right.into_iter().rev()).collect()
}
