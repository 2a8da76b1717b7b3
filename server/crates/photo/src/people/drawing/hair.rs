//! Hair as one shape behind the face, with locks, curls and strands. Positions are in face coordinates.

use std::f64::consts::TAU;

use kurbo::{Point, Vec2};

use super::pen::{Pen, sample_curve};
use super::tied_hair::{draw_headband, draw_tied_hair};
use super::tufts::{LOCK_WIDTH, add_curls, add_locks, shape_tufts};
use crate::curve::{
    Topology, compute_convex_hull, compute_tangents, interpolate_spline, normalize_vector,
    smooth_curve,
};
use crate::people::analysis::hair_shape::{BOB_LENGTH, NAPE_Y};
use crate::people::analysis::hair_texture::HairTexture;
use crate::people::analysis::hairline::{FRINGE_Y, find_peak};

const WAVELENGTH: f64 = 0.36;
const WAVE_AMPLITUDE: f64 = 0.03;

pub fn draw_hair(pen: &mut Pen) {
    let hairstyle = &pen.person.hairstyle;
    if hairstyle.texture == HairTexture::Bald {
        return;
    }
    if let Some(tied_hair) = hairstyle.tied_hair {
        draw_tied_hair(pen, tied_hair);
    }
    let contour = if is_tousled(pen) {
        add_crown_locks(pen)
    } else {
        hairstyle.contour.clone()
    };
    let [left, right] = [0, 1].map(|side| build_ends(pen, side));
    let mut outline: Vec<Point> = left.into_iter().rev().chain(contour).chain(right).collect();
    match hairstyle.texture {
        HairTexture::Curly => {
            outline = add_curls(pen, &smooth_curve(&outline, Topology::Open, 0.06), 0.045)
        }
        HairTexture::Wavy => outline = add_waves(&outline),
        HairTexture::Cloth => {
            outline = smooth_curve(&compute_convex_hull(&outline), Topology::Closed, 0.1)
        }
        _ => {}
    }
    pen.fill_silhouette(&[outline]);
    draw_strands(pen);
    if hairstyle.has_headband {
        draw_headband(pen);
    }
}

/// Bends `curve` from side to side, in step with every other curve at the same height.
fn add_waves(curve: &[Point]) -> Vec<Point> {
    let bend = |point: &Point| {
        let amplitude = WAVE_AMPLITUDE * (2.0 * point.y + 1.3).clamp(0.0, 1.0);
        *point
            + (
                point.x.signum() * amplitude * (TAU * point.y / WAVELENGTH).sin(),
                0.0,
            )
    };
    curve.iter().map(bend).collect()
}

/// Returns the edge from the outer end of the hair on `side`, along its tips, to behind the chin.
fn build_ends(pen: &Pen, side: usize) -> Vec<Point> {
    let hairstyle = &pen.person.hairstyle;
    if hairstyle.sides[side].get_length() < NAPE_Y {
        return Vec::new();
    }
    let outer_end = hairstyle.get_outer_end(side);
    let inner_end = hairstyle.locate_inner_end(&pen.person.skull, side);
    let middle =
        outer_end.lerp(inner_end, 0.45) + (0.0, 0.11 * (outer_end.y / BOB_LENGTH).min(1.0).powi(2));
    let tips = interpolate_spline(
        &[outer_end, middle, inner_end + (0.0, 0.04)],
        Topology::Open,
    );
    let mut edge = if matches!(hairstyle.texture, HairTexture::Straight | HairTexture::Wavy) {
        let outward = 0.35 * (outer_end.x - inner_end.x).signum();
        add_locks(pen, &tips, |_| Vec2::new(outward, -1.2))
    } else {
        tips
    };
    let beside_neck = Point::new(0.9 * inner_end.x, inner_end.y.midpoint(0.5));
    edge.extend(interpolate_spline(
        &[inner_end, beside_neck, Point::new(0.5 * inner_end.x, 0.3)],
        Topology::Open,
    ));
    edge
}

/// Returns the edge of the forehead from left to right, with the locks of a fringe or with curls.
pub fn build_hairline(pen: &Pen) -> Vec<Point> {
    let hairstyle = &pen.person.hairstyle;
    let hairline = smooth_curve(&hairstyle.hairline, Topology::Open, 0.05);
    match hairstyle.texture {
        HairTexture::Cloth | HairTexture::Bald => hairline,
        HairTexture::Cropped => shape_tufts(pen, &hairline, 0.15, |point, tangent, progress, _| {
            tangent.turn_90()
                * 0.03
                * (1.0 - (2.0 * progress - 1.0).abs())
                * (-5.0 * point.y - 0.8).clamp(0.0, 1.0)
        }),
        HairTexture::Curly => add_curls(pen, &hairline, -0.03),
        HairTexture::Straight | HairTexture::Wavy if find_peak(&hairline).y < FRINGE_Y - 0.04 => {
            part_hairline(pen, hairline)
        }
        HairTexture::Straight | HairTexture::Wavy => {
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
    }
}

/// Whether the hair is short and loose, so that locks break up its outline.
fn is_tousled(pen: &Pen) -> bool {
    let hairstyle = &pen.person.hairstyle;
    hairstyle.texture == HairTexture::Straight
        && hairstyle.get_length() < BOB_LENGTH
        && hairstyle.tied_hair.is_none()
        && pen.attributes.infancy < 0.7
        && pen.person.hat.is_none()
        && pen.attributes.femininity < 0.45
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
    shape_from_parting(pen, &pen.person.hairstyle.contour, |half, sign| {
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
    if !pen.person.hairstyle.is_short() || pen.person.hairstyle.tied_hair.is_some() {
        let lift = |point: Point| {
            0.06 * (-(point.x - parting_x).abs() / 0.09).exp()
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
    let room = (0.017 / pen.fine_width).min(1.0).powi(2);
    let count = (pen.select([6.0, 11.0, 24.0]) * room * (1.0 - 0.3 * pen.attributes.infancy))
        .round() as usize;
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
            HairTexture::Wavy => pen.stroke(&add_waves(strand), Topology::Open, pen.fine_width),
            HairTexture::Cropped => pen.stroke(
                &strand[..2 * strand.len() / 3],
                Topology::Open,
                pen.fine_width,
            ),
            HairTexture::Bald | HairTexture::Cloth => {}
        }
    }
}

/// Draws a few wisps from the `top` of the bare head of a baby.
pub fn draw_baby_curl(pen: &mut Pen, top: Point) {
    if pen.person.attributes.youth < 0.5 {
        return;
    }
    for (x, length) in [
        (-0.24, 0.17),
        (-0.12, 0.2),
        (0.0, 0.24),
        (0.12, 0.2),
        (0.24, 0.17),
    ] {
        let knots = [
            (0.55 * x + 0.03, 0.3 * x * x),
            (x - 0.01, 0.5 * length),
            (1.2 * x + 0.01, length),
        ];
        pen.stroke_spline(&knots.map(|offset| top + offset), pen.line_width);
    }
}
