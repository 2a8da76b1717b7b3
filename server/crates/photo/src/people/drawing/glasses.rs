//! Glasses, and sunglasses with black lenses.

use std::f64::consts::TAU;

use kurbo::Point;

use super::eyes::locate_eye;
use super::pen::Pen;
use crate::curve::{Topology, interpolate_spline};
use crate::people::models::head_classifier::Eyewear;

// Lengths are in face sizes.
const LENS_HALF_HEIGHT: f64 = 0.112;
const LENS_POINT_COUNT: u32 = 48;
/// The exponent of the lens's superellipse: 1 is an ellipse, and less is squarer.
const LENS_ROUNDNESS: f64 = 0.62;

pub fn draw_glasses(pen: &mut Pen) {
    let face = pen.face;
    let eyes = [0, 1].map(|side| locate_eye(face, side));
    let eye_distance = (eyes[1].x - eyes[0].x).max(0.0);
    let frame_width = pen.line_width.max(0.016);

    let mut bridge_ends = Vec::new();
    for (side, eye) in eyes.into_iter().enumerate() {
        let outward = if side == 0 { -1.0 } else { 1.0 };
        let turn = -outward * face.yaw.sin();
        let half_width = (0.43 * eye_distance * (1.0 + 0.25 * turn)).max(0.09);
        let center = eye + (0.008 * outward + 0.025 * face.yaw.sin(), 0.002);
        let lens = build_lens(center, half_width);
        if pen.attributes.eyewear == Eyewear::Sunglasses {
            pen.fill_black(&lens);
            let glint = [(-0.6, 0.3), (-0.15, -0.6), (0.15, -0.6), (-0.3, 0.3)];
            pen.fill_white(
                &glint.map(|(x, y)| center + (x * half_width, y * LENS_HALF_HEIGHT)),
                0.0,
            );
        }
        pen.stroke(&lens, Topology::Closed, frame_width);
        bridge_ends.push(center + (-outward * half_width, -0.03));

        let hinge = center + (outward * half_width, -0.04);
        let edge = Point::new(pen.person.skull.get_face_edges()[side], -0.02);
        if (edge.x - hinge.x) * outward > 0.0 {
            pen.stroke(&[hinge, edge], Topology::Open, frame_width);
        }
    }
    if let [left, right] = bridge_ends[..] {
        pen.stroke(
            &interpolate_spline(
                &[left, left.midpoint(right) - (0.0, 0.012), right],
                Topology::Open,
            ),
            Topology::Open,
            frame_width,
        );
    }
}

fn build_lens(center: Point, half_width: f64) -> Vec<Point> {
    let square_off = |value: f64| value.signum() * value.abs().powf(LENS_ROUNDNESS);
    (0..LENS_POINT_COUNT)
        .map(|step| {
            let (sine, cosine) = (TAU * f64::from(step) / f64::from(LENS_POINT_COUNT)).sin_cos();
            let taper = 1.0 - 0.06 * sine;
            center
                + (
                    half_width * taper * square_off(cosine),
                    LENS_HALF_HEIGHT * square_off(sine),
                )
        })
        .collect()
}
