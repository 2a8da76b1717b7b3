//! Draws the eyes, nose and mouth of an animal.
//!
//! Shapes are in face coordinates: x to the right, y down, and 1 is the distance between the eyes.

use kurbo::{Affine, Point};

use super::head::Head;
use super::landmarks::{Landmarks, Species};
use super::muzzle::{draw_cat_muzzle, draw_dog_muzzle, draw_plush_muzzle};
use crate::curve::{
    Topology, build_ellipse, compute_bounds, compute_convex_hull, interpolate_spline,
    is_inside_polygon, measure_signed_area, resample_curve, split_runs, transform_points,
};
use crate::sketch::{Sketch, Taper};

/// Below this eye distance, in line widths, the face has only dot eyes, a nose and a smile.
const MINIMUM_DETAILED_SCALE: f64 = 11.0;
const NOSE_KNOTS: [(f64, f64); 7] = [
    (-0.5, -0.14),
    (-0.3, -0.34),
    (0.3, -0.34),
    (0.5, -0.14),
    (0.3, 0.2),
    (0.0, 0.37),
    (-0.3, 0.2),
];

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Mouth {
    Closed,
    /// `depth` is the height of the opening.
    Open {
        depth: f64,
    },
}

impl Mouth {
    pub fn from_outline(outline: &[Point], landmarks: &Landmarks) -> Self {
        let local = transform_points(landmarks.build_frame(landmarks.nose).inverse(), outline);
        let bounds = compute_bounds(&local);
        match measure_signed_area(&local).abs() > 0.07 && bounds.center().y > 0.1 {
            true => Self::Open {
                depth: (bounds.y1 - 0.45).clamp(0.42, 0.8),
            },
            false => Self::Closed,
        }
    }
}

/// Draws curves given in face coordinates.
pub struct FacePen<'a> {
    pub sketch: &'a mut Sketch,
    pub head: &'a Head,
    pub frame: Affine,
    pub width: f64,
    pub is_detailed: bool,
}

impl FacePen<'_> {
    pub fn build_curve(&self, knots: &[(f64, f64)], topology: Topology) -> Vec<Point> {
        transform_points(self.frame, &interpolate_spline(knots, topology))
    }

    pub fn stroke(&mut self, knots: &[(f64, f64)], taper: Taper) {
        let curve = resample_curve(
            &self.build_curve(knots, Topology::Open),
            Topology::Open,
            0.6,
        );
        for run in split_runs(&curve, Topology::Open, |point| {
            is_inside_polygon(&self.head.face, point)
        }) {
            self.sketch.stroke_tapered(&run, self.width, taper);
        }
    }

    pub fn build_ellipse(&self, center: (f64, f64), radius_x: f64, radius_y: f64) -> Vec<Point> {
        transform_points(self.frame, &build_ellipse(center, radius_x, radius_y))
    }
}

fn get_nose_width(species: Species) -> f64 {
    match species {
        Species::Cat => 0.29,
        Species::Dog => 0.52,
        Species::Plush => 0.42,
    }
}

/// Returns the frame of the muzzle. Its origin is the nose, and it shears toward the cheek as the
/// head turns.
fn build_muzzle_frame(landmarks: &Landmarks) -> Affine {
    landmarks.build_frame(landmarks.nose) * Affine::skew(-landmarks.get_nose_offset().x * 0.45, 0.0)
}

/// Returns convex outlines that the face must contain for its features to fit.
pub fn build_feature_hulls(head: &Head) -> Vec<Vec<Point>> {
    let landmarks = &head.landmarks;
    let opening = match head.mouth {
        Mouth::Open { depth } => depth * 0.8,
        Mouth::Closed => 0.0,
    };
    let skull_x = landmarks.get_nose_offset().x * -0.5;
    let (skull, muzzle) = match head.species {
        Species::Cat => (
            build_ellipse((skull_x, 0.02), 1.13, 0.93),
            build_ellipse((0.0, 0.12), 0.5, 0.44),
        ),
        Species::Dog => (
            build_ellipse((skull_x, 0.05), 1.0, 0.9),
            build_ellipse((0.0, 0.28 + opening / 2.0), 0.66, 0.52 + opening / 2.0),
        ),
        Species::Plush => (
            build_ellipse((skull_x, 0.2), 1.2, 1.08),
            build_ellipse((0.0, 0.26), 0.66, 0.52),
        ),
    };
    let mut snout = transform_points(build_muzzle_frame(landmarks), &muzzle);
    snout.extend(landmarks.eyes);
    vec![
        transform_points(landmarks.build_frame(landmarks.get_eye_center()), &skull),
        compute_convex_hull(&snout),
    ]
}

pub fn draw_features(sketch: &mut Sketch, head: &Head) {
    let (landmarks, style) = (&head.landmarks, sketch.style);
    let scale = sketch.to_millimeters(landmarks.scale);
    let width = (scale * 0.055).clamp(
        style.minimum_width.min(scale * 0.09),
        style.inner_width * 1.15,
    );
    let is_detailed = scale > style.fine_width * MINIMUM_DETAILED_SCALE;
    let mut pen = FacePen {
        sketch,
        head,
        frame: Affine::IDENTITY,
        width,
        is_detailed,
    };

    pen.frame = build_muzzle_frame(landmarks);
    match head.species {
        Species::Cat => draw_cat_muzzle(&mut pen),
        Species::Dog => draw_dog_muzzle(&mut pen),
        Species::Plush => draw_plush_muzzle(&mut pen),
    }
    pen.frame = landmarks.build_frame(landmarks.nose);
    draw_nose(&mut pen);
    for (side, eye) in [-1.0, 1.0].into_iter().zip(landmarks.eyes) {
        let foreshortening = 1.0 - (side * landmarks.get_nose_offset().x * 0.35).clamp(0.0, 0.25);
        pen.frame =
            landmarks.build_frame(eye) * Affine::scale_non_uniform(side * foreshortening, 1.0);
        draw_eye(&mut pen, side);
    }
}

/// x points away from the nose. `side` undoes that mirroring, so both highlights face one way.
fn draw_eye(pen: &mut FacePen, side: f64) {
    let has_iris = pen.is_detailed && pen.head.species == Species::Cat;
    if has_iris {
        let outline = pen.build_curve(
            &[
                (-0.22, 0.1),
                (-0.17, -0.11),
                (0.02, -0.21),
                (0.2, -0.15),
                (0.26, -0.04),
                (0.17, 0.15),
                (-0.03, 0.2),
            ],
            Topology::Closed,
        );
        pen.sketch.fill_white(&outline, pen.width);
        pen.sketch
            .fill_black(&pen.build_ellipse((-0.015, -0.01), 0.168, 0.195));
    } else {
        pen.sketch
            .fill_black(&pen.build_ellipse((0.0, 0.0), 0.165, 0.185));
    }
    pen.sketch
        .fill_white(&pen.build_ellipse((side * 0.04, -0.068), 0.058, 0.058), 0.0);
    if pen.is_detailed && pen.head.species == Species::Dog {
        pen.stroke(&[(-0.1, -0.36), (0.03, -0.385), (0.16, -0.32)], Taper::Both);
    }
}

fn draw_nose(pen: &mut FacePen) {
    pen.frame *= Affine::scale(get_nose_width(pen.head.species));
    let outline = pen.build_curve(&NOSE_KNOTS, Topology::Closed);
    pen.sketch.fill_black(&outline);
    if pen.is_detailed && pen.head.species != Species::Cat {
        pen.sketch
            .fill_white(&pen.build_ellipse((0.08, -0.17), 0.18, 0.07), 0.0);
    }
}
