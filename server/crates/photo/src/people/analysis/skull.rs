//! The bare head under the hair, in face coordinates.

use std::f64::consts::PI;

use kurbo::{Point, Vec2};

use super::segmentation::list_steps;
use crate::curve::{Topology, build_ellipse, compute_convex_hull, smooth_curve};
use crate::people::landmarks::{CHEEKS, CHIN, FACE_SIDES, FaceLandmarks, TEMPLES};

/// The face's outline is the mesh's below this y.
const JAW_START_Y: f64 = 0.0;

pub struct Skull {
    pub center: Point,
    pub radii: Vec2,
    /// The cheeks and the chin, from right to left.
    pub jaw: Vec<Point>,
}

impl Skull {
    pub fn from_landmarks(face: &FaceLandmarks, youth: f64) -> Self {
        let mut points = face.select_points(&[&FACE_SIDES.concat()[..], &CHEEKS.concat()].concat());
        // Children have round cheeks, which the mesh flattens.
        let half_width = face.points[TEMPLES[0]].distance(face.points[TEMPLES[1]]) / 2.0;
        let chin = face.points[CHIN];
        let cheek_height = 0.36;
        points.extend(build_ellipse(
            (0.35 * chin.x, chin.y - cheek_height - 0.005),
            half_width * (0.7 + 0.29 * youth),
            cheek_height,
        ));

        let mut outline = smooth_curve(&compute_convex_hull(&points), Topology::Closed, 0.06);
        let top_index =
            (0..outline.len()).min_by(|&left, &right| outline[left].y.total_cmp(&outline[right].y));
        outline.rotate_left(top_index.unwrap_or(0));
        outline.retain(|point| point.y > JAW_START_Y);
        let (right, left) = (
            outline.first().map_or(half_width, |point| point.x),
            outline.last().map_or(-half_width, |point| point.x),
        );
        let back_bulge = 0.1 * face.yaw.sin();
        Self {
            center: Point::new(left.midpoint(right) - back_bulge, -0.06),
            radii: Vec2::new(
                (right - left) / 2.0 + back_bulge.abs() + 0.005 + 0.015 * youth,
                0.51 + 0.11 * youth,
            ),
            jaw: outline,
        }
    }

    /// Returns the x of the face's left and right edges at eye level.
    pub fn get_face_edges(&self) -> [f64; 2] {
        [self.jaw.last(), self.jaw.first()].map(|point| point.map_or(0.0, |point| point.x))
    }

    /// Returns the point `thickness` outside the skull at `angle`: 0 on the left, pi on the right.
    pub fn locate(&self, angle: f64, thickness: f64) -> Point {
        self.center
            - Vec2::new(
                (self.radii.x + thickness) * angle.cos(),
                (self.radii.y + thickness) * angle.sin(),
            )
    }
}

/// Returns `count` angles over the top of the skull, from left to right.
pub fn list_crown_angles(count: usize) -> impl Iterator<Item = f64> + Clone {
    list_steps(0.0, PI, count)
}
