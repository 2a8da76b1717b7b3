//! The shapes of arms and hands. Positions are in body coordinates.

use std::f64::consts::PI;

use kurbo::{Affine, Point, Vec2};

use super::pen::{Pen, join_curves, sample_curve};
use crate::curve::{
    Topology, compute_tangents, interpolate_spline, normalize_vector, resample_curve, smooth_curve,
    transform_points,
};

const SAMPLE_COUNT: usize = 140;
/// A relaxed hand from the wrist, in hand lengths: x toward the thumb, and y along the fingers.
/// A doubled point is the notch between two fingers.
#[rustfmt::skip]
const HAND: [(f64, f64); 26] = [
    (-0.19, -0.05), (-0.26, 0.3), (-0.29, 0.6), (-0.27, 0.8), (-0.19, 0.84), (-0.15, 0.76), (-0.15, 0.76),
    (-0.13, 0.93), (-0.05, 0.95), (-0.015, 0.85), (-0.015, 0.85), (0.02, 0.99), (0.1, 0.99), (0.125, 0.86), (0.125, 0.86),
    (0.16, 0.93), (0.24, 0.91), (0.26, 0.7), (0.26, 0.47), (0.26, 0.47),
    (0.38, 0.6), (0.47, 0.57), (0.44, 0.4), (0.3, 0.17), (0.19, -0.05), (0.0, -0.1),
];
const FINGER_LINES: [[(f64, f64); 2]; 3] = [
    [(-0.15, 0.76), (-0.14, 0.56)],
    [(-0.015, 0.85), (-0.01, 0.6)],
    [(0.125, 0.86), (0.12, 0.6)],
];

/// A tapered tube along a limb.
pub struct Tube {
    spine: Vec<Point>,
    normals: Vec<Vec2>,
    radii: [f64; 2],
}

impl Tube {
    /// `radii` are those at the first and the last of `joints`.
    pub fn new(joints: [Point; 3], radii: [f64; 2]) -> Self {
        let curve = smooth_curve(&joints, Topology::Open, 0.16);
        let spine = resample_curve(
            &curve,
            Topology::Open,
            crate::curve::measure_length(&curve) / SAMPLE_COUNT as f64,
        );
        let normals = compute_tangents(&spine, Topology::Open)
            .into_iter()
            .map(Vec2::turn_90)
            .collect();
        Self {
            spine,
            normals,
            radii,
        }
    }

    /// Returns the edge on the side of `sign` between two positions from 0 to 1 along the limb.
    /// Points that fold over on the inside of a bend are left out.
    pub fn build_edge(&self, sign: f64, start: f64, end: f64) -> Vec<Point> {
        let last = (self.spine.len() - 1) as f64;
        let get_radius =
            |index: usize| self.radii[0] + (self.radii[1] - self.radii[0]) * index as f64 / last;
        let indices = (start * last).round() as usize..=(end * last).round() as usize;
        let points =
            indices.map(|index| self.spine[index] + self.normals[index] * sign * get_radius(index));
        points
            .filter(|point| {
                self.spine
                    .iter()
                    .enumerate()
                    .all(|(index, center)| center.distance(*point) > 0.97 * get_radius(index))
            })
            .collect()
    }

    /// Returns the clockwise outline between two positions along the limb.
    pub fn build_section(&self, start: f64, end: f64) -> Vec<Point> {
        join_curves(
            &self.build_edge(-1.0, start, end),
            &self.build_edge(1.0, start, end),
        )
    }

    /// Returns the clockwise outline of the whole limb, with a round root.
    pub fn build_outline(&self) -> Vec<Point> {
        let start_angle = self.normals[0].atan2();
        let root = sample_curve(|progress| {
            self.spine[0] + Vec2::from_angle(start_angle + PI * progress) * self.radii[0]
        });
        [self.build_section(0.0, 1.0), root].concat()
    }

    /// Draws a hem across the limb at `position`.
    pub fn draw_hem(&self, pen: &mut Pen, position: f64) {
        let index = (position * (self.spine.len() - 1) as f64).round() as usize;
        let across =
            self.normals[index] * (self.radii[0] + (self.radii[1] - self.radii[0]) * position);
        let center = self.spine[index];
        pen.stroke_spline(
            &[
                center - across,
                center - across.turn_90() * 0.2,
                center + across,
            ],
            pen.line_width,
        );
    }
}

pub fn draw_hand(pen: &mut Pen, [_, elbow, wrist]: [Point; 3]) {
    let along = normalize_vector(wrist - elbow) * pen.blend_by_age(0.6, 0.48);
    // The thumb points toward the head.
    let across = along.turn_90() * -along.cross(wrist.to_vec2()).signum();
    let to_body = Affine::new([across.x, across.y, along.x, along.y, wrist.x, wrist.y]);
    let outline = transform_points(to_body, &interpolate_spline(&HAND, Topology::Closed));
    if pen.has_room_for_outlined_eyes() {
        pen.fill_part(&outline);
        for line in FINGER_LINES {
            pen.stroke(
                &line.map(|point| to_body * Point::from(point)),
                Topology::Open,
                pen.fine_width,
            );
        }
    } else {
        pen.fill_part(&smooth_curve(&outline, Topology::Closed, 0.035));
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn section_is_clockwise_for_any_bend(angle in -2.4..2.4_f64) {
            let elbow = Point::new(0.0, 1.0);
            let tube = Tube::new([Point::ZERO, elbow, elbow + Vec2::new(angle.sin(), angle.cos())], [0.23, 0.15]);
            prop_assert!(crate::curve::measure_signed_area(&tube.build_section(0.0, 1.0)) > 0.0);
        }
    }
}
