//! The small pictures of a decorated border. Each fits the square from -1 to 1.

use std::f64::consts::{FRAC_PI_2, TAU};

use kurbo::{Affine, Point, Vec2};

use crate::curve::{Topology, build_ellipse, interpolate_spline, transform_points};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Motif {
    Balloon,
    Bone,
    Butterfly,
    Cloud,
    Crayon,
    Dot,
    Fish,
    Flower,
    Heart,
    Leaf,
    Moon,
    Paw,
    Rainbow,
    Star,
    Sun,
}

impl Motif {
    /// Returns a motif that stays open under the heaviest lines.
    pub fn simplify(self) -> Self {
        match self {
            Self::Rainbow | Self::Sun | Self::Crayon => Self::Star,
            Self::Butterfly | Self::Flower | Self::Paw => Self::Heart,
            motif => motif,
        }
    }

    /// Returns closed outlines in painting order.
    pub fn build_outlines(self) -> Vec<Vec<Point>> {
        match self {
            Self::Balloon => vec![
                build_polygon(&[(0.0, 0.55), (0.2, 1.0), (-0.2, 1.0)]),
                build_symmetric(&[
                    (0.0, -1.0),
                    (0.55, -0.75),
                    (0.7, -0.2),
                    (0.42, 0.45),
                    (0.0, 0.72),
                ]),
            ],
            Self::Bone => {
                let half = [
                    (0.0, -0.22),
                    (0.45, -0.24),
                    (0.45, -0.24),
                    (0.62, -0.5),
                    (0.95, -0.42),
                    (1.0, -0.14),
                    (0.86, 0.0),
                    (0.86, 0.0),
                    (1.0, 0.14),
                    (0.95, 0.42),
                    (0.62, 0.5),
                    (0.45, 0.24),
                    (0.45, 0.24),
                    (0.0, 0.22),
                ];
                vec![transform_points(
                    Affine::rotate(-0.5) * Affine::scale(1.08),
                    &build_symmetric(&half),
                )]
            }
            Self::Butterfly => {
                let lower = build_curve(&[
                    (0.0, 0.0),
                    (0.6, 0.1),
                    (0.8, 0.55),
                    (0.45, 0.82),
                    (0.1, 0.5),
                ]);
                let upper = build_curve(&[
                    (0.0, -0.1),
                    (0.4, -0.72),
                    (0.92, -0.78),
                    (0.95, -0.2),
                    (0.5, 0.12),
                ]);
                let mirror = |wing: &[Point]| transform_points(Affine::FLIP_X, wing);
                vec![
                    mirror(&lower),
                    lower,
                    mirror(&upper),
                    upper,
                    build_ellipse(Point::ZERO, 0.19, 0.62),
                ]
            }
            Self::Cloud => vec![build_symmetric(&[
                (0.0, -0.62),
                (0.36, -0.48),
                (0.5, -0.16),
                (0.5, -0.16),
                (0.88, -0.1),
                (1.04, 0.24),
                (0.75, 0.55),
                (0.0, 0.55),
            ])],
            Self::Crayon => {
                let parts = [
                    build_polygon(&[(0.0, -1.2), (0.3, -0.5), (-0.3, -0.5)]),
                    build_polygon(&[(-0.3, -0.5), (0.3, -0.5), (0.3, 1.05), (-0.3, 1.05)]),
                    build_polygon(&[(-0.3, -0.1), (0.3, -0.1), (0.3, 0.6), (-0.3, 0.6)]),
                ];
                parts
                    .iter()
                    .map(|part| transform_points(Affine::rotate(0.65), part))
                    .collect()
            }
            Self::Dot => vec![build_ellipse(Point::ZERO, 0.6, 0.6)],
            Self::Fish => vec![
                build_polygon(&[(-0.3, 0.0), (-1.0, -0.5), (-0.88, 0.0), (-1.0, 0.5)]),
                build_curve(&[
                    (-0.5, 0.0),
                    (-0.5, 0.0),
                    (0.2, -0.58),
                    (0.85, -0.3),
                    (1.02, 0.0),
                    (0.85, 0.3),
                    (0.2, 0.58),
                ]),
                build_ellipse((0.55, -0.12), 0.06, 0.06),
            ],
            Self::Flower => {
                let petal = build_curve(&[
                    (0.0, 0.0),
                    (0.0, 0.0),
                    (-0.36, -0.5),
                    (-0.3, -0.88),
                    (0.0, -1.0),
                    (0.3, -0.88),
                    (0.36, -0.5),
                ]);
                let petals = (0..5).map(|index| {
                    transform_points(Affine::rotate(f64::from(index) * TAU / 5.0), &petal)
                });
                petals
                    .chain([build_ellipse(Point::ZERO, 0.33, 0.33)])
                    .collect()
            }
            Self::Heart => vec![build_symmetric(&[
                (0.0, -0.42),
                (0.0, -0.42),
                (0.42, -0.82),
                (0.88, -0.58),
                (0.86, 0.0),
                (0.42, 0.52),
                (0.0, 0.88),
                (0.0, 0.88),
            ])],
            Self::Leaf => {
                let half = build_curve(&[
                    (0.0, -1.1),
                    (0.0, -1.1),
                    (0.5, -0.4),
                    (0.55, 0.35),
                    (0.0, 1.0),
                    (0.0, 1.0),
                ]);
                [Affine::IDENTITY, Affine::FLIP_X]
                    .map(|flip| transform_points(Affine::rotate(0.6) * flip, &half))
                    .into()
            }
            Self::Moon => vec![build_curve(&[
                (0.25, -0.95),
                (0.25, -0.95),
                (-0.55, -0.7),
                (-0.88, 0.1),
                (-0.35, 0.86),
                (0.45, 0.85),
                (0.9, 0.35),
                (0.9, 0.35),
                (0.2, 0.36),
                (-0.12, -0.25),
            ])],
            Self::Paw => {
                let toes = [
                    (-0.74, -0.08, -0.5),
                    (-0.29, -0.6, -0.15),
                    (0.29, -0.6, 0.15),
                    (0.74, -0.08, 0.5),
                ];
                let toes = toes.map(|(x, y, angle)| {
                    transform_points(
                        Affine::rotate(angle).then_translate(Vec2::new(x, y)),
                        &build_ellipse(Point::ZERO, 0.24, 0.32),
                    )
                });
                [
                    &toes[..],
                    &[build_symmetric(&[
                        (0.0, -0.08),
                        (0.3, 0.12),
                        (0.58, 0.6),
                        (0.36, 0.88),
                        (0.0, 0.8),
                    ])],
                ]
                .concat()
            }
            Self::Rainbow => [1.05, 0.72, 0.38]
                .map(|radius| {
                    (0..=24)
                        .map(|step| {
                            Point::new(0.0, 0.55)
                                + Vec2::from_angle(-f64::from(step) * TAU / 48.0) * radius
                        })
                        .collect()
                })
                .into(),
            Self::Star => vec![build_star(5, 1.05, 0.52)],
            Self::Sun => vec![
                build_star(8, 1.08, 0.62),
                build_ellipse(Point::ZERO, 0.6, 0.6),
            ],
        }
    }
}

fn build_curve(knots: &[(f64, f64)]) -> Vec<Point> {
    interpolate_spline(knots, Topology::Closed)
}

fn build_polygon(corners: &[(f64, f64)]) -> Vec<Point> {
    corners.iter().map(|&corner| corner.into()).collect()
}

/// Completes the knots of a right half, which start and end on the y axis, with their mirror image.
fn build_symmetric(right_half: &[(f64, f64)]) -> Vec<Point> {
    let left_half = right_half
        .iter()
        .rev()
        .filter(|(x, _)| *x != 0.0)
        .map(|&(x, y)| (-x, y));
    build_curve(
        &right_half
            .iter()
            .copied()
            .chain(left_half)
            .collect::<Vec<_>>(),
    )
}

fn build_star(tip_count: u32, outer_radius: f64, inner_radius: f64) -> Vec<Point> {
    (0..tip_count * 2)
        .map(|index| {
            let radius = if index % 2 == 0 {
                outer_radius
            } else {
                inner_radius
            };
            (Vec2::from_angle(f64::from(index) * TAU / f64::from(tip_count * 2) - FRAC_PI_2)
                * radius)
                .to_point()
        })
        .collect()
}
