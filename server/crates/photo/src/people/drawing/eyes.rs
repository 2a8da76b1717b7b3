//! Eyes and brows: the photographed position, tilt and gaze, in a friendly, enlarged shape.

use kurbo::{Point, Vec2};

use super::mouth::Mouth;
use super::pen::{Pen, join_curves, sample_curve};
use crate::curve::{
    Topology, build_ellipse, interpolate_spline, is_inside_polygon, smooth_curve, split_runs,
};
use crate::people::landmarks::{EYES, EyeIndices, FaceLandmarks};

/// The share of an eye's height that lies above the line through its corners.
const UPPER_SHARE: f64 = 0.66;
/// In face sizes. Narrower eyes above a wider mouth are shut with laughter.
const LAUGHING_EYE_OPENING: f64 = 0.024;
const LAUGHING_MOUTH_OPENING: f64 = 0.075;

/// An eye in face coordinates.
struct Eye {
    center: Point,
    half_width: f64,
    height: f64,
    /// The change in y from the center to the right corner.
    tilt: f64,
    /// -1 when the outer corner is on the left, 1 when it is on the right.
    outward: f64,
}

impl Eye {
    /// Returns the point of the upper lid at `position`, from -1 at the left corner to 1.
    fn locate_upper_lid(&self, position: f64) -> Point {
        self.locate_lid(
            position,
            -UPPER_SHARE * (1.0 - position * position).max(0.0).powf(0.68),
        )
    }

    fn locate_lower_lid(&self, position: f64) -> Point {
        self.locate_lid(
            position,
            (1.0 - UPPER_SHARE) * (1.0 - position * position).max(0.0).powf(0.75),
        )
    }

    fn locate_lid(&self, position: f64, height_share: f64) -> Point {
        self.center
            + (
                position * self.half_width,
                position * self.tilt + height_share * self.height,
            )
    }

    /// Moves `point` to the nearest lid when it lies outside the eye.
    fn clamp_point(&self, point: Point) -> Point {
        let position = ((point.x - self.center.x) / self.half_width).clamp(-1.0, 1.0);
        let (upper, lower) = (
            self.locate_upper_lid(position),
            self.locate_lower_lid(position),
        );
        Point::new(upper.x, point.y.max(upper.y).min(lower.y))
    }
}

/// Samples a lid more densely at the corners, where it curves most.
fn sample_lid(locate: impl Fn(f64) -> Point) -> Vec<Point> {
    sample_curve(|progress| locate(-(progress * std::f64::consts::PI).cos()))
}

fn measure_width(face: &FaceLandmarks, eye: &EyeIndices) -> f64 {
    face.points[eye.upper_lid[0]].distance(face.points[eye.upper_lid[8]])
}

pub fn locate_eye(face: &FaceLandmarks, side: usize) -> Point {
    face.points[EYES[side].upper_lid[0]].midpoint(face.points[EYES[side].upper_lid[8]])
}

pub fn draw_eyes(pen: &mut Pen, face_outline: &[Point], mouth: &Mouth, has_glasses: bool) {
    let (face, has_lashes) = (pen.face, pen.person.has_feminine_features());

    // Both eyes share one opening and one gaze, because any difference reads as a squint.
    let average = |measure: &dyn Fn(usize) -> f64| measure(0).midpoint(measure(1));
    let opening = average(&|side| {
        face.points[EYES[side].upper_lid[4]].distance(face.points[EYES[side].lower_lid[4]])
    });
    let gaze = average(&|side| {
        (face.points[EYES[side].iris].x - locate_eye(face, side).x)
            / measure_width(face, &EYES[side]).max(0.05)
    });
    let is_laughing = opening < LAUGHING_EYE_OPENING && mouth.opening > LAUGHING_MOUTH_OPENING;
    let height = (0.04 + 0.9 * opening).clamp(0.075, 0.11)
        * pen.blend_by_age(
            if has_lashes { 1.1 } else { 1.0 },
            1.34 + 0.08 * pen.attributes.infancy,
        );

    for (side, indices) in EYES.iter().enumerate() {
        let outward = if side == 0 { -1.0 } else { 1.0 };
        let [outer, inner] = [0, 8].map(|index| face.points[indices.upper_lid[index]]);
        let width_factor = pen.blend_by_age(1.14, 1.2);
        let eye = Eye {
            center: locate_eye(face, side) + (0.0, 0.1 * height),
            half_width: (measure_width(face, indices) * width_factor / 2.0)
                .max(0.58 * height)
                .min(0.118),
            height,
            tilt: ((outer.y - inner.y) * 0.4).clamp(-0.01, 0.006) * outward,
            outward,
        };
        if is_laughing && !has_glasses {
            draw_laughing_eye(pen, &eye, has_lashes);
        } else if pen.has_room_for_outlined_eyes() {
            draw_outlined_eye(pen, &eye, gaze, has_lashes);
        } else {
            draw_solid_eye(pen, &eye);
        }
        draw_brow(pen, face_outline, side, &eye, has_glasses);
    }
}

fn draw_outlined_eye(pen: &mut Pen, eye: &Eye, gaze: f64, has_lashes: bool) {
    let upper_lid = sample_lid(|position| eye.locate_upper_lid(position));
    let lower_lid = sample_lid(|position| eye.locate_lower_lid(position));
    pen.fill_white(&join_curves(&upper_lid, &lower_lid), pen.fine_width);

    // An iris that touches both lids looks calm; white above or below it makes a stare.
    let radius = (0.54 * eye.height).min(0.7 * eye.half_width);
    let shift = gaze.clamp(-0.16, 0.16) * eye.half_width;
    let center = eye.center + (shift, -0.19 * eye.height);
    let clip = |polygon: Vec<Point>| {
        polygon
            .into_iter()
            .map(|point| eye.clamp_point(point))
            .collect::<Vec<_>>()
    };
    pen.fill_black(&clip(build_ellipse(center, radius, 0.58 * eye.height)));
    let ring_width = 0.36 * radius;
    if pen.select([false, false, true]) && ring_width > 2.4 * pen.fine_width {
        // A colorable iris shows below the pupil, which stays joined to the upper lid.
        pen.fill_white(
            &clip(build_ellipse(center, radius, 0.58 * eye.height)),
            pen.fine_width,
        );
        pen.fill_black(&clip(build_ellipse(
            center - (0.0, 0.25 * radius),
            0.72 * radius,
            0.85 * radius,
        )));
    }
    let highlight_radius = (0.29 * radius).max(0.6 * pen.fine_width);
    pen.fill_white(
        &build_ellipse(
            center + Vec2::new(0.32, -0.2) * radius,
            highlight_radius,
            highlight_radius,
        ),
        0.0,
    );

    let lid_width = pen.line_width.max(if has_lashes { 0.021 } else { 0.016 });
    pen.stroke_swelling(&upper_lid, lid_width, 0.5 + 0.15 * eye.outward);
    if has_lashes {
        draw_lashes(pen, eye);
    }
}

fn draw_laughing_eye(pen: &mut Pen, eye: &Eye, has_lashes: bool) {
    let lid = sample_lid(|position| eye.locate_upper_lid(0.94 * position));
    pen.stroke_swelling(&lid, 1.6 * pen.line_width, 0.5);
    if has_lashes && pen.has_room_for_outlined_eyes() {
        draw_lashes(pen, eye);
    }
}

fn draw_lashes(pen: &mut Pen, eye: &Eye) {
    for (position, direction) in [
        (0.94, Vec2::new(0.95, -0.35)),
        (0.72, Vec2::new(0.75, -0.7)),
    ] {
        let root = eye.locate_upper_lid(position * eye.outward);
        let tip = root + Vec2::new(direction.x * eye.outward, direction.y) * 0.034;
        pen.stroke(&[root, tip], Topology::Open, pen.fine_width);
    }
}

fn draw_solid_eye(pen: &mut Pen, eye: &Eye) {
    let radius = pen.blend_by_age(0.04, 0.05).max(0.9 * pen.line_width);
    let center = eye.center - (0.0, 0.01);
    pen.fill_black(&build_ellipse(center, radius, 1.22 * radius));
    if radius > 1.3 * pen.fine_width {
        pen.fill_white(
            &build_ellipse(
                center + Vec2::new(0.28, -0.4) * radius,
                0.34 * radius,
                0.34 * radius,
            ),
            0.0,
        );
    }
}

fn draw_brow(pen: &mut Pen, face_outline: &[Point], side: usize, eye: &Eye, has_glasses: bool) {
    let indices = &EYES[side];
    let mut knots: Vec<Point> = indices
        .brow_top
        .iter()
        .zip(indices.brow_bottom)
        .map(|(&top, bottom)| pen.face.points[top].midpoint(pen.face.points[bottom]))
        .collect();
    // A brow that drops toward the nose looks angry, and one close to the eye looks stern.
    knots[4].y = knots[4].y.min(knots[2].y + 0.012);
    knots[3].y = knots[3].y.min(knots[2].y + 0.001);
    let clearance = if has_glasses {
        0.165
    } else {
        UPPER_SHARE * eye.height + 0.055 + pen.line_width
    };
    let lift = (knots[3].y - (eye.center.y - clearance)).max(0.0);
    let brow = smooth_curve(
        &interpolate_spline(&knots, Topology::Open),
        Topology::Open,
        0.035,
    );
    let trim_count = brow.len() / 8;
    let brow: Vec<Point> = brow[trim_count..brow.len() - trim_count / 2]
        .iter()
        .map(|&point| point - (0.0, lift))
        .collect();

    let margin = Vec2::new(eye.outward, -1.0) * pen.line_width;
    let runs = split_runs(&brow, Topology::Open, |point| {
        is_inside_polygon(face_outline, point + margin)
    });
    let width = if !pen.person.has_masculine_features() {
        pen.blend_by_age(0.02, 0.014)
    } else {
        pen.blend_by_age(0.034, 0.018)
    };
    for run in runs.iter().filter(|run| run.len() * 2 > brow.len()) {
        pen.stroke_swelling(run, width, 0.7);
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    proptest! {
        #[test]
        fn clamped_point_lies_within_the_eye(x in -1.0..1.0, y in -1.0..1.0) {
            let eye = Eye { center: Point::ZERO, half_width: 0.1, height: 0.1, tilt: 0.0, outward: 1.0 };
            let point = eye.clamp_point(Point::new(x, y));
            prop_assert!(point.x.abs() <= 0.1 && (-0.067..=0.035).contains(&point.y));
        }
    }
}
