//! Hair as one shape behind the face, with locks, curls and strands. Positions are in face coordinates.

use std::f64::consts::PI;

use kurbo::{Point, Vec2};

use super::pen::{Pen, sample_curve};
use super::tied_hair::{draw_bun, draw_pigtails};
use super::tufts::{LOCK_WIDTH, add_curls, add_locks, shape_tufts};
use crate::curve::{
    Topology, compute_convex_hull, compute_tangents, interpolate_spline, normalize_vector,
    smooth_curve,
};
use crate::people::analysis::hairstyle::{EAR_COVERING_LENGTH, HairTexture};

/// Hair that ends above this y is a hairline and not a fringe.
const FRINGE_Y: f64 = -0.28;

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
            outline = smooth_curve(&compute_convex_hull(&outline), Topology::Closed, 0.1)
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

fn draw_strands(pen: &mut Pen) {
    let hairstyle = &pen.person.hairstyle;
    let room = (0.017 / pen.fine_width).min(1.0);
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
