//! Draws the muzzle of each species, in the face coordinates of `face`, with the nose at the origin.

use kurbo::{Affine, Point, Vec2};

use super::face::{FacePen, Mouth};
use crate::curve::Topology;
use crate::sketch::Taper;

pub fn draw_cat_muzzle(pen: &mut FacePen) {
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

pub fn draw_dog_muzzle(pen: &mut FacePen) {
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
            false if nose_offset.y > 0.64 => {
                vec![(0.0, -0.38), (side * 0.24, -0.33)]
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

pub fn draw_plush_muzzle(pen: &mut FacePen) {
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
