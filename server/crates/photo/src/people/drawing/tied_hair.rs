//! Pigtails and buns, behind the rest of the hair. Positions are in face coordinates.

use super::pen::Pen;
use super::tufts::add_curls;
use crate::curve::{Topology, build_ellipse, interpolate_spline};
use crate::people::analysis::hairstyle::HairTexture;

pub fn draw_pigtails(pen: &mut Pen) {
    const PIGTAIL: [(f64, f64); 8] = [
        (-0.08, 0.0),
        (0.08, -0.09),
        (0.22, 0.02),
        (0.25, 0.26),
        (0.16, 0.52),
        (0.16, 0.52),
        (0.04, 0.34),
        (0.0, 0.14),
    ];
    let crown = &pen.person.hairstyle.crown;
    for (root, sign) in [
        (crown[crown.len() / 7], -1.0),
        (crown[crown.len() * 6 / 7], 1.0),
    ] {
        let locate = |(x, y): (f64, f64)| root + (sign * x, y);
        let mut outline = interpolate_spline(&PIGTAIL.map(locate), Topology::Closed);
        if sign < 0.0 {
            outline.reverse();
        }
        let is_curly = pen.person.hairstyle.texture == HairTexture::Curly;
        pen.fill_silhouette(&[if is_curly {
            add_curls(
                pen,
                &build_ellipse(locate((0.08, -0.08)), 0.17, 0.17),
                0.035,
            )
        } else {
            outline
        }]);
        if !is_curly && pen.has_room_for_outlined_eyes() {
            pen.stroke_spline(
                &[(0.08, 0.02), (0.15, 0.16), (0.14, 0.34)].map(locate),
                pen.fine_width,
            );
        }
    }
}

pub fn draw_bun(pen: &mut Pen) {
    const RADIUS: f64 = 0.19;
    let crown = &pen.person.hairstyle.crown;
    let center = crown[crown.len() / 2] + (-0.5 * pen.face.yaw, -0.03);
    let outline = build_ellipse(center, 1.15 * RADIUS, RADIUS);
    let is_curly = pen.person.hairstyle.texture == HairTexture::Curly;
    pen.fill_silhouette(&[if is_curly {
        add_curls(pen, &outline, 0.035)
    } else {
        outline
    }]);
    if !is_curly && pen.has_room_for_outlined_eyes() {
        for sign in [-1.0, 1.0] {
            pen.stroke_spline(
                &[(0.09, 0.0), (0.09, -0.07), (0.04, -0.13)].map(|(x, y)| center + (sign * x, y)),
                pen.fine_width,
            );
        }
    }
}
