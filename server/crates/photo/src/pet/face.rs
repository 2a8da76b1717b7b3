//! Draws the eyes, nose and mouth of an animal.
//!
//! Shapes are in face coordinates: x to the right, y down, and 1 is the distance between the eyes.

use kurbo::{Affine, Point, Vec2};

use super::head::Head;
use super::landmarks::{Landmarks, Species};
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
struct FacePen<'a> {
    sketch: &'a mut Sketch,
    head: &'a Head,
    frame: Affine,
    width: f64,
    is_detailed: bool,
}

impl FacePen<'_> {
    fn build_curve(&self, knots: &[(f64, f64)], topology: Topology) -> Vec<Point> {
        transform_points(self.frame, &interpolate_spline(knots, topology))
    }

    fn stroke(&mut self, knots: &[(f64, f64)], taper: Taper) {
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

    fn build_ellipse(&self, center: (f64, f64), radius_x: f64, radius_y: f64) -> Vec<Point> {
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

fn draw_cat_muzzle(pen: &mut FacePen) {
    let (frame, yaw) = (pen.frame, pen.head.landmarks.get_nose_offset().x);
    for side in [-1.0, 1.0] {
        pen.frame =
            frame * Affine::scale_non_uniform(side * (1.0 - (side * yaw).clamp(-0.2, 0.45)), 1.0);
        pen.stroke(
            &[
                (0.0, 0.08),
                (0.02, 0.2),
                (0.14, 0.29),
                (0.28, 0.27),
                (0.37, 0.17),
            ],
            Taper::End,
        );
        let slopes: &[f64] = if pen.sketch.style.select([true, false, false]) || !pen.is_detailed {
            &[-0.05, 0.22]
        } else {
            &[-0.12, 0.08, 0.28]
        };
        for &slope in slopes {
            let whisker = pen.build_curve(
                &[
                    (0.55, 0.08 + slope * 0.55),
                    (0.92, 0.05 + slope * 0.85),
                    (1.32, 0.07 + slope * 1.3),
                ],
                Topology::Open,
            );
            pen.sketch.stroke_tapered(
                &whisker,
                pen.width.min(pen.sketch.style.fine_width),
                Taper::Both,
            );
        }
    }
}

fn draw_dog_muzzle(pen: &mut FacePen) {
    let (frame, offset) = (pen.frame, pen.head.landmarks.get_nose_offset());
    let get_spread = |side: f64| 1.0 - (side * offset.x * 0.6).clamp(-0.35, 0.35);
    if pen.is_detailed {
        draw_muzzle_outline(pen, offset);
    }
    match pen.head.mouth {
        Mouth::Open { depth } => draw_open_mouth(pen, depth, [get_spread(-1.0), get_spread(1.0)]),
        Mouth::Closed if pen.is_detailed => pen.stroke(
            &[
                (-0.24, 0.45),
                (-0.14, 0.57),
                (0.0, 0.61),
                (0.14, 0.57),
                (0.24, 0.45),
            ],
            Taper::None,
        ),
        Mouth::Closed => {}
    }
    for side in [-1.0, 1.0] {
        pen.frame = frame * Affine::scale_non_uniform(side * get_spread(side), 1.0);
        pen.stroke(
            &[
                (0.0, 0.15),
                (0.02, 0.32),
                (0.2, 0.44),
                (0.42, 0.39),
                (0.56, 0.2),
            ],
            Taper::End,
        );
    }
}

/// Outlines the muzzle from the jaw up over the nose, and on up the forehead when it has a blaze.
fn draw_muzzle_outline(pen: &mut FacePen, nose_offset: Vec2) {
    let to_muzzle = pen.frame.inverse()
        * pen
            .head
            .landmarks
            .build_frame(pen.head.landmarks.get_eye_center());
    let place =
        |x: f64, y: f64| <(f64, f64)>::from(to_muzzle * Point::new(x + nose_offset.x * 0.2, y));
    let top = (nose_offset.y - 0.42).max(0.12);
    for side in [-1.0, 1.0] {
        let spread = side * (1.0 - (side * nose_offset.x * 0.6).clamp(-0.35, 0.35));
        let lower = [
            (side * 0.44, -0.13),
            (spread * 0.72, 0.2),
            (spread * 0.72, 0.6),
            (spread * 0.55, 1.5),
        ];
        let upper = match pen.head.has_blaze {
            true => vec![
                place(side * 0.3, -1.3),
                place(side * 0.15, -0.5),
                place(side * 0.15, 0.05),
            ],
            false if nose_offset.y > 0.6 || pen.sketch.style.select([false, false, true]) => {
                vec![place(0.0, top), place(side * 0.17, top + 0.05)]
            }
            false => return,
        };
        pen.stroke(&[&upper[..], &lower].concat(), Taper::None);
    }
}

fn draw_open_mouth(pen: &mut FacePen, depth: f64, [left, right]: [f64; 2]) {
    let bottom = 0.36 + depth * 0.8;
    let lips = [
        (0.45 * right, 0.36),
        (0.2 * right, 0.44),
        (0.0, 0.3),
        (0.0, 0.3),
        (-0.2 * left, 0.44),
        (-0.45 * left, 0.36),
    ];
    let jaw = [
        (-0.45 * left, 0.36),
        (-0.31 * left, bottom - 0.13),
        (0.0, bottom),
        (0.31 * right, bottom - 0.13),
        (0.45 * right, 0.36),
    ];
    let opening = pen.build_curve(&[&lips[..], &jaw[..]].concat(), Topology::Closed);
    pen.sketch.fill_black(&opening);
    let tip = 0.42 + depth;
    let tongue = [
        (0.0, 0.54),
        (0.19, 0.54),
        (0.24, tip - 0.2),
        (0.15, tip - 0.04),
        (0.0, tip),
        (-0.15, tip - 0.04),
        (-0.24, tip - 0.2),
        (-0.19, 0.54),
    ];
    let outline = pen.build_curve(&tongue, Topology::Closed);
    pen.sketch.fill_white(&outline, pen.width);
    if pen.is_detailed {
        pen.stroke(&[(0.0, 0.54), (0.0, 0.5 + depth * 0.5)], Taper::End);
    }
}

fn draw_plush_muzzle(pen: &mut FacePen) {
    let top = (0.26 - pen.head.landmarks.get_nose_offset().y).clamp(-0.36, -0.24);
    pen.sketch.fill_white(
        &pen.build_ellipse((0.0, (top + 0.64) / 2.0), 0.56, (0.64 - top) / 2.0),
        pen.width,
    );
    pen.stroke(&[(0.0, 0.12), (0.0, 0.4)], Taper::None);
    pen.stroke(
        &[
            (-0.28, 0.26),
            (-0.16, 0.37),
            (0.0, 0.4),
            (0.16, 0.37),
            (0.28, 0.26),
        ],
        Taper::Both,
    );
}
