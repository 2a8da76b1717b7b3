//! Hair as one shape behind the face, with locks, curls and strands. Positions are in face coordinates.

use std::f64::consts::PI;

use kurbo::{Point, Vec2};

use super::pen::{Pen, sample_curve};
use crate::curve::{
    Topology, build_ellipse, compute_tangents, interpolate_spline, measure_length,
    normalize_vector, resample_curve, smooth_curve,
};
use crate::people::analysis::hairstyle::{EAR_COVERING_LENGTH, HairTexture};

const LOCK_WIDTH: f64 = 0.16;
const LOCK_LENGTH: f64 = 0.1;
const CURL_WIDTH: f64 = 0.17;
/// A lock or curl is at least this many line widths wide, or it would print as a blot.
const MINIMUM_TUFT_WIDTH: f64 = 5.5;
/// Hair that ends above this y is a hairline and not a fringe.
const FRINGE_Y: f64 = -0.28;
/// Relative tuft widths, repeated along an edge so that it looks drawn by hand.
const WIDTH_VARIATION: [f64; 5] = [1.0, 0.75, 1.2, 0.85, 1.15];

pub fn draw_hair(pen: &mut Pen) {
    let (hairstyle, skull) = (&pen.person.hairstyle, &pen.person.skull);
    if hairstyle.texture == HairTexture::Bald {
        return;
    }
    let [left, right] = [0, 1].map(|side| {
        let mut edge = hairstyle.build_side_edge(skull, side);
        let inner_end = hairstyle.locate_inner_end(skull, side);
        let outer_end = edge.last().copied().unwrap_or(inner_end);
        if hairstyle.sides[side].length >= EAR_COVERING_LENGTH {
            let ends = interpolate_spline(
                &[
                    outer_end,
                    outer_end.lerp(inner_end, 0.45) + (0.0, 0.07),
                    inner_end,
                ],
                Topology::Open,
            );
            edge.extend(if hairstyle.texture == HairTexture::Straight {
                add_locks(pen, &ends, |_| Vec2::new(0.0, -1.0))
            } else {
                ends
            });
            edge.extend(interpolate_spline(
                &[
                    inner_end,
                    Point::new(0.85 * inner_end.x, inner_end.y.midpoint(0.6)),
                    Point::new(0.0, 0.55),
                ],
                Topology::Open,
            ));
        }
        edge
    });
    if hairstyle.is_tied_back {
        if pen.attributes.youth > 0.7 {
            draw_pigtails(pen)
        } else {
            draw_bun(pen)
        }
    }
    let crown = if is_tousled(pen) {
        add_crown_locks(pen)
    } else {
        hairstyle.crown.clone()
    };
    let mut outline: Vec<Point> = left.into_iter().rev().chain(crown).chain(right).collect();
    match hairstyle.texture {
        HairTexture::Curly => {
            outline = add_curls(pen, &smooth_curve(&outline, Topology::Open, 0.06), 0.045)
        }
        HairTexture::Cloth => {
            outline = smooth_curve(
                &crate::curve::compute_convex_hull(&outline),
                Topology::Closed,
                0.1,
            )
        }
        _ => {}
    }
    pen.fill_silhouette(&[outline]);
    draw_strands(pen);
}

/// Returns the edge of the forehead from left to right, with the locks of a fringe or with curls.
pub fn build_hairline(pen: &Pen) -> Vec<Point> {
    let hairstyle = &pen.person.hairstyle;
    let hairline = smooth_curve(&hairstyle.hairline, Topology::Open, 0.035);
    match hairstyle.texture {
        _ if pen.person.hat.is_some() => hairline,
        HairTexture::Curly => add_curls(pen, &hairline, -0.03),
        HairTexture::Straight if hairline[hairline.len() / 2].y < FRINGE_Y => {
            part_hairline(pen, hairline)
        }
        HairTexture::Straight => {
            let tangents = compute_tangents(&hairline, Topology::Open);
            // Locks end where low hair falls across the edge, and not where it sweeps along it.
            let is_fringe = |index: usize| {
                hairline[index].y > FRINGE_Y
                    && normalize_vector(hairline[index] - hairstyle.parting)
                        .cross(tangents[index])
                        .abs()
                        > 0.7
            };
            let indices: Vec<usize> = (0..hairline.len()).collect();
            let runs = indices.chunk_by(|&left, &right| is_fringe(left) == is_fringe(right));
            runs.flat_map(|run| {
                let points = &hairline[run[0]..=run[run.len() - 1]];
                if is_fringe(run[0]) {
                    add_locks(pen, points, |point| {
                        normalize_vector(hairstyle.parting - point)
                    })
                } else {
                    points.to_vec()
                }
            })
            .collect()
        }
        _ => hairline,
    }
}

/// Whether the hair is short and loose, so that locks break up its outline.
fn is_tousled(pen: &Pen) -> bool {
    let hairstyle = &pen.person.hairstyle;
    hairstyle.texture == HairTexture::Straight
        && hairstyle.sides[0].length < EAR_COVERING_LENGTH
        && !hairstyle.is_tied_back
        && pen.person.hat.is_none()
        && pen.attributes.femininity < 0.7
}

/// Splits `edge` under the parting, and applies `shape` to each half as it runs away from there.
fn shape_from_parting(
    pen: &Pen,
    edge: &[Point],
    shape: impl Fn(&[Point], f64) -> Vec<Point>,
) -> Vec<Point> {
    let parting_x = pen.person.hairstyle.parting.x;
    let (left, right) = edge.split_at(
        edge.iter()
            .position(|point| point.x > parting_x)
            .unwrap_or(0),
    );
    let left: Vec<Point> = left.iter().rev().copied().collect();
    shape(&left, -1.0)
        .into_iter()
        .rev()
        .chain(shape(right, 1.0))
        .collect()
}

fn add_crown_locks(pen: &Pen) -> Vec<Point> {
    shape_from_parting(pen, &pen.person.hairstyle.crown, |half, sign| {
        shape_tufts(
            pen,
            half,
            1.7 * LOCK_WIDTH,
            |point, tangent, progress, _| {
                let lift = if progress < 0.93 {
                    progress.powi(2)
                } else {
                    0.0
                };
                (tangent * 0.03 - tangent.turn_90() * sign * 0.036)
                    * lift
                    * (-3.0 * point.y - 0.4).clamp(0.0, 1.0)
            },
        )
    })
}

/// Shapes a hairline that leaves the forehead free: swept locks on short hair, and two smooth
/// sweeps that meet at the parting on long hair.
fn part_hairline(pen: &Pen, hairline: Vec<Point>) -> Vec<Point> {
    let parting_x = pen.person.hairstyle.parting.x;
    if !is_tousled(pen) {
        let lift = |point: Point| {
            0.075 * (-(point.x - parting_x).abs() / 0.09).exp()
                - 0.025 * (-4.0 * point.y).clamp(0.0, 1.0)
        };
        return hairline
            .into_iter()
            .map(|point| point - (0.0, lift(point)))
            .collect();
    }
    shape_from_parting(pen, &hairline, |half, sign| {
        shape_tufts(
            pen,
            half,
            1.2 * LOCK_WIDTH,
            |point, tangent, progress, _| {
                let drop = if progress < 0.93 {
                    progress * (2.0 - progress)
                } else {
                    0.0
                };
                (tangent * 0.035 + tangent.turn_90() * sign * 0.045)
                    * drop
                    * (-6.0 * point.y - 0.9).clamp(0.0, 1.0)
            },
        )
    })
}

fn draw_pigtails(pen: &mut Pen) {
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

fn draw_bun(pen: &mut Pen) {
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

/// Divides `edge` into tufts of about `width`, and moves each point by `displace` of the point,
/// its tangent, its position from 0 to 1 within its tuft, and the tuft's relative width.
fn shape_tufts(
    pen: &Pen,
    edge: &[Point],
    width: f64,
    displace: impl Fn(Point, Vec2, f64, f64) -> Vec2,
) -> Vec<Point> {
    const POINTS_PER_TUFT: usize = 20;
    let length = measure_length(edge);
    let count = (length / width.max(MINIMUM_TUFT_WIDTH * pen.line_width)).round() as usize;
    if count == 0 {
        return edge.to_vec();
    }
    let points = resample_curve(
        edge,
        Topology::Open,
        length / (count * POINTS_PER_TUFT * 4) as f64,
    );
    let tangents = compute_tangents(&points, Topology::Open);
    let shares: Vec<f64> = WIDTH_VARIATION.into_iter().cycle().take(count).collect();
    let points_per_share = (points.len() - 1) as f64 / shares.iter().sum::<f64>();
    let mut shaped = Vec::new();
    let mut start = 0.0;
    for share in shares {
        for step in 0..POINTS_PER_TUFT {
            let progress = step as f64 / POINTS_PER_TUFT as f64;
            let index = ((start + progress * share) * points_per_share) as usize;
            shaped.push(points[index] + displace(points[index], tangents[index], progress, share));
        }
        start += share;
    }
    shaped.extend(edge.last());
    shaped
}

/// Cuts notches into `edge`, each along `get_root_direction` of its position.
fn add_locks(pen: &Pen, edge: &[Point], get_root_direction: impl Fn(Point) -> Vec2) -> Vec<Point> {
    shape_tufts(pen, edge, LOCK_WIDTH, |point, _, progress, share| {
        let depth = if progress < 0.7 {
            (progress / 0.7).powi(3)
        } else {
            ((1.0 - progress) / 0.3).powf(1.5)
        };
        get_root_direction(point) * LOCK_LENGTH * share * depth
    })
}

/// Scallops a clockwise `edge` outward by `height`.
fn add_curls(pen: &Pen, edge: &[Point], height: f64) -> Vec<Point> {
    shape_tufts(pen, edge, CURL_WIDTH, |_, tangent, progress, share| {
        -tangent.turn_90() * height * share * (PI * progress).sin()
    })
}

fn draw_strands(pen: &mut Pen) {
    let hairstyle = &pen.person.hairstyle;
    let room = (0.016 / pen.fine_width).min(1.0);
    let count = (pen.select([6.0, 12.0, 24.0]) * room).round() as usize;
    for (index, strand) in hairstyle.strands.iter().take(count).enumerate() {
        match hairstyle.texture {
            HairTexture::Curly => {
                let (center, start_angle) = (strand[strand.len() / 2], 2.4 * index as f64);
                let curl = sample_curve(|progress| {
                    center
                        + Vec2::from_angle(start_angle + 3.8 * progress) * (0.04 - 0.01 * progress)
                });
                pen.stroke(&curl, Topology::Open, pen.fine_width);
            }
            HairTexture::Straight => {
                pen.stroke_swelling(strand, pen.fine_width.midpoint(pen.line_width), 0.5)
            }
            HairTexture::Bald | HairTexture::Cropped | HairTexture::Cloth => {}
        }
    }
}

/// Draws a few wisps on the bare head of a baby.
pub fn draw_baby_curl(pen: &mut Pen) {
    if pen.person.attributes.youth < 0.5 {
        return;
    }
    let top = pen.person.skull.locate(PI / 2.0, 0.0);
    for (x, length) in [(-0.09, 0.13), (0.0, 0.18), (0.09, 0.13)] {
        let knots = [
            (0.4 * x + 0.03, 0.0),
            (x - 0.01, 0.5 * length),
            (1.2 * x + 0.01, length),
        ];
        pen.stroke_spline(&knots.map(|offset| top + offset), pen.line_width);
    }
}
