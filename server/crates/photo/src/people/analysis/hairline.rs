//! The edge between the forehead and the hair, in face coordinates.

use std::f64::consts::PI;

use kurbo::{Point, Vec2};

use super::hair_shape::{HIDDEN_SIDE_YAW, smooth_values};
use super::segmentation::{Segmentation, list_steps};
use super::skull::Skull;
use crate::curve::{Topology, cast_ray, interpolate_spline};
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::parts::Class;

/// Hair that ends above this y leaves the forehead free.
pub const FRINGE_Y: f64 = -0.3;
const RAY_COUNT: usize = 21;
/// The hair covers at least this much of the head's edge, at the temples and on top.
const MINIMUM_MARGINS: [f64; 2] = [0.085, 0.135];

/// Returns the hairline from left to right. `contour` is the hair's outer edge, and `heights` are
/// the least and the greatest height of the forehead above the eyes.
pub fn measure_hairline(
    head: &Segmentation,
    face: &FaceLandmarks,
    skull: &Skull,
    contour: &[Point],
    heights: [f64; 2],
) -> Vec<Point> {
    let [left, right] = skull.get_face_edges();
    let (origin, half_width) = (Point::new(left.midpoint(right), 0.0), (right - left) / 2.0);
    let angles = list_steps(0.2, PI - 0.2, RAY_COUNT);
    let measure_ray = |angle: f64| {
        let direction = -Vec2::from_angle(angle);
        // Superellipses around the eyes, of which the lower leaves room for a straight fringe.
        let measure_radius = |width: f64, height: f64, exponent: f64| {
            let terms = [direction.x / width, direction.y / height];
            let sum: f64 = terms.iter().map(|term| term.abs().powf(exponent)).sum();
            sum.powf(-exponent.recip())
        };
        let nearest = measure_radius(0.92 * half_width, heights[0], 3.5);
        let margin = MINIMUM_MARGINS[0] + (MINIMUM_MARGINS[1] - MINIMUM_MARGINS[0]) * angle.sin();
        let farthest = (cast_ray(contour, origin, direction) - margin).min(measure_radius(
            0.98 * half_width,
            heights[1],
            3.0,
        ));
        let nearest = nearest.min(farthest);
        let is_hair = |distance: &f64| {
            head.has_class(
                origin + direction * *distance,
                &[Class::Hair, Class::Accessory],
            )
        };
        let usual = nearest.midpoint(farthest);
        let is_known = head.get_class(origin + direction * usual).is_some();
        list_steps(nearest, farthest, 30)
            .find(is_hair)
            .unwrap_or(if is_known { farthest } else { usual })
    };
    let mut distances: Vec<f64> = angles.clone().map(measure_ray).collect();
    if face.photographed_yaw.abs() > HIDDEN_SIDE_YAW {
        let near_half = distances.clone();
        for index in 0..RAY_COUNT {
            if usize::from(2 * index >= RAY_COUNT) != face.get_near_side() {
                distances[index] = distances[index].min(near_half[RAY_COUNT - 1 - index] + 0.04);
            }
        }
    }
    let points = angles
        .zip(smooth_values(&distances))
        .map(|(angle, distance)| origin - Vec2::from_angle(angle) * distance);
    let knots: Vec<Point> = [Point::new(left, 0.0)]
        .into_iter()
        .chain(points)
        .chain([Point::new(right, 0.0)])
        .collect();
    interpolate_spline(&knots, Topology::Open)
}

/// Returns the highest point of `curve`.
pub fn find_peak(curve: &[Point]) -> Point {
    let points = curve.iter().copied();
    points
        .min_by(|left, right| left.y.total_cmp(&right.y))
        .unwrap_or_default()
}
