//! Follows one ridge of an edge map.

use kurbo::{Point, Vec2};

use super::edges::EdgeMap;
use crate::raster::Plane;

const MINIMUM_RESPONSE: f32 = 0.035;
/// A ridge ends after this many consecutive steps below the minimum response.
const MAXIMUM_WEAK_STEP_COUNT: usize = 7;
const MAXIMUM_STEP_COUNT: usize = 2000;
/// A ridge cannot meet its own latest points.
const MINIMUM_LOOP_LENGTH: usize = 22;
const LOOKAHEAD_DISTANCES: [f64; 3] = [1.5, 3.0, 5.0];

/// Why a ridge ended.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum RidgeEnd {
    Faded,
    Attached,
    Closed,
}

pub struct RidgeTracer<'a> {
    pub edges: &'a EdgeMap,
    /// Each pixel's distance from the nearest line that is already drawn.
    pub line_distance: &'a Plane,
    /// A ridge may not run parallel to a line within this many pixels.
    pub clearance: f64,
}

impl RidgeTracer<'_> {
    /// Returns the ridge through `seed`, with points about a pixel apart, and its number of ends
    /// that meet a line. A closed ridge repeats its first point.
    pub fn trace_ridge(&self, seed: Point) -> (Vec<Point>, usize) {
        let tangent = self.edges.get_tangent(seed);
        let mut points = vec![seed];
        let mut attached_count = 0;
        for direction in [tangent, -tangent] {
            points.reverse();
            match self.extend_ridge(&mut points, direction) {
                RidgeEnd::Closed => {
                    points.push(points[0]);
                    return (points, 2);
                }
                RidgeEnd::Attached => attached_count += 1,
                RidgeEnd::Faded => {}
            }
        }
        (points, attached_count)
    }

    fn extend_ridge(&self, points: &mut Vec<Point>, mut direction: Vec2) -> RidgeEnd {
        let mut position = points[points.len() - 1];
        let (mut weak_count, mut crowded_count) = (0, 0);
        for _ in 0..MAXIMUM_STEP_COUNT {
            direction = self.select_direction(position, direction);
            position = self.center_on_ridge(position + direction, direction);
            points.push(position);
            let distance = f64::from(self.line_distance.sample(position));
            if distance < 1.5 {
                return RidgeEnd::Attached;
            }
            let older_points = &points[..points.len().saturating_sub(MINIMUM_LOOP_LENGTH)];
            match older_points
                .iter()
                .position(|point| point.distance_squared(position) < 7.0)
            {
                Some(0..4) => return RidgeEnd::Closed,
                Some(_) => return RidgeEnd::Attached,
                None => {}
            }
            crowded_count = if distance < self.clearance {
                crowded_count + 1
            } else {
                0
            };
            if crowded_count as f64 > self.clearance * 3.5 {
                points.truncate(points.len() - crowded_count);
                return RidgeEnd::Faded;
            }
            let is_weak = self.edges.response.sample(position) < MINIMUM_RESPONSE
                || self.edges.get_tangent(position).dot(direction).abs() < 0.8;
            weak_count = if is_weak { weak_count + 1 } else { 0 };
            if weak_count == MAXIMUM_WEAK_STEP_COUNT {
                break;
            }
        }
        points.truncate(points.len() - weak_count);
        RidgeEnd::Faded
    }

    /// Turns `direction` halfway toward the highest response ahead of `position`.
    fn select_direction(&self, position: Point, direction: Vec2) -> Vec2 {
        let heading = direction.atan2();
        let scored_turns = (-4..=4).map(|step| {
            let turn = f64::from(step) * 0.12;
            let ray = Vec2::from_angle(heading + turn);
            let response = self
                .edges
                .response
                .sample_mean(&LOOKAHEAD_DISTANCES.map(|distance| position + ray * distance));
            (f64::from(response) - 0.15 * turn * turn, turn)
        });
        let best = scored_turns.max_by(|left, right| left.0.total_cmp(&right.0));
        Vec2::from_angle(heading + best.map_or(0.0, |(_, turn)| turn / 2.0))
    }

    /// Moves `position` across `direction`, toward the peak of the response.
    fn center_on_ridge(&self, position: Point, direction: Vec2) -> Point {
        let normal = direction.turn_90();
        let [left, center, right] =
            [-2.0, 0.0, 2.0].map(|offset| self.edges.response.sample(position + normal * offset));
        let shift = (right - left) * 0.6 / ((2.0 * center - left - right).max(0.0) + 0.1);
        position + normal * f64::from(shift.clamp(-0.35, 0.35))
    }
}
