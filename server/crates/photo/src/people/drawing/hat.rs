//! A cap with a visor, a soft hat with a pompom, or a hat with a band and a brim. Positions are in face coordinates.

use kurbo::Point;

use super::pen::Pen;
use crate::curve::{Topology, build_ellipse, interpolate_spline};
use crate::people::analysis::hat::{Brim, Hat};

pub fn draw_hat(pen: &mut Pen, hat: &Hat) {
    let skull = &pen.person.skull;
    let (center_x, radius) = (skull.center.x, skull.radii.x + 0.06);
    let locate = |x: f64, y: f64| Point::new(center_x + x, hat.edge_y + y);
    let height = hat.top_y - hat.edge_y;
    let build_shape = |knots: &[(f64, f64)]| {
        interpolate_spline(
            &knots.iter().map(|&(x, y)| locate(x, y)).collect::<Vec<_>>(),
            Topology::Closed,
        )
    };
    match hat.brim {
        Brim::Full(width) => {
            let droop = pen.blend_by_age(0.0, 0.12);
            let brim = [
                (-width, 0.07 + droop),
                (-0.75 * width, -0.1),
                (0.0, -0.2),
                (0.75 * width, -0.1),
                (width, 0.07 + droop),
                (0.75 * width, 0.11 + 0.6 * droop),
                (0.0, 0.02),
                (-0.75 * width, 0.11 + 0.6 * droop),
            ];
            pen.fill_silhouette(&[build_shape(&brim)]);
            let (base, top) = (0.92 * radius, height.min(-0.52));
            // A child's sun hat is rounder than a felt one.
            let shoulder = pen.blend_by_age(0.75, 0.6);
            let crown = [
                (-base, -0.07),
                (-base, -0.07),
                (-0.88 * base, shoulder * top),
                (-0.6 * shoulder * base, top),
                (0.6 * shoulder * base, top),
                (0.88 * base, shoulder * top),
                (base, -0.07),
                (base, -0.07),
                (0.0, -0.1),
            ];
            pen.fill_silhouette(&[build_shape(&crown)]);
            pen.stroke_spline(
                &[
                    locate(-0.98 * base, -0.2),
                    locate(0.0, -0.23),
                    locate(0.98 * base, -0.2),
                ],
                pen.line_width,
            );
        }
        Brim::Cuff => {
            let dome = [
                (-radius, 0.0),
                (-0.9 * radius, 0.5 * height),
                (-0.45 * radius, 0.88 * height),
                (0.0, 0.95 * height),
                (0.45 * radius, 0.88 * height),
                (0.9 * radius, 0.5 * height),
                (radius, 0.0),
                (0.0, -0.1),
            ];
            pen.fill_silhouette(&[build_shape(&dome)]);
            pen.fill_silhouette(&[build_ellipse(locate(0.0, height), 0.12, 0.12)]);
            let width = radius + 0.03;
            let cuff = [
                (-width, 0.09),
                (-width - 0.02, -0.02),
                (-width + 0.04, -0.13),
                (0.0, -0.2),
                (width - 0.04, -0.13),
                (width + 0.02, -0.02),
                (width, 0.09),
                (0.0, 0.0),
            ];
            pen.fill_silhouette(&[build_shape(&cuff)]);
        }
        Brim::Visor => {
            pen.fill_silhouette(&[build_ellipse(locate(0.0, height), 0.06, 0.045)]);
            let dome = [
                (-radius, 0.16),
                (-radius, 0.16),
                (-0.93 * radius, 0.3 * height),
                (-0.58 * radius, 0.83 * height),
                (0.0, height),
                (0.58 * radius, 0.83 * height),
                (0.93 * radius, 0.3 * height),
                (radius, 0.16),
                (radius, 0.16),
                (0.0, -0.06),
            ];
            pen.fill_silhouette(&[build_shape(&dome)]);
            let turn = 0.45 * pen.face.yaw.sin();
            if pen.has_room_for_outlined_eyes() {
                for sign in [-1.0, 1.0] {
                    pen.stroke_spline(
                        &[
                            locate(0.0, height),
                            locate(sign * 0.2 + 0.4 * turn, 0.62 * height),
                            locate(sign * 0.28 + 0.6 * turn, -0.08),
                        ],
                        pen.fine_width,
                    );
                }
            }
            let (left, right) = (
                -radius + turn.min(0.6 * turn) - 0.03,
                radius + turn.max(0.6 * turn) + 0.03,
            );
            let visor = [
                (left, 0.15),
                (left, 0.15),
                (0.62 * left, -0.08),
                (0.5 * turn, -0.16),
                (0.62 * right, -0.08),
                (right, 0.15),
                (right, 0.15),
                (0.55 * right, 0.06),
                (turn, 0.02),
                (0.55 * left, 0.06),
            ];
            pen.fill_silhouette(&[build_shape(&visor)]);
        }
    }
}
