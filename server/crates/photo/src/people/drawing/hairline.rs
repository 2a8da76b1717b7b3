//! The edge between the forehead and the hair, with its fringe, parting or curls. Positions are in face coordinates.

use kurbo::Point;

use super::pen::Pen;
use super::tufts::{LOCK_WIDTH, add_curls, add_locks, shape_from_parting, shape_tufts};
use crate::curve::{
    Topology, compute_tangents, interpolate_spline, normalize_vector, smooth_curve,
};
use crate::people::analysis::hairline::{FRINGE_Y, find_peak};
use crate::people::models::head_classifier::{HairTexture, Haircut, Headwear};

/// Hair that ends this far above `FRINGE_Y` still has the locks of a fringe.
const FRINGE_TOLERANCE: f64 = 0.03;

/// Returns the edge of the forehead from left to right.
pub fn build_hairline(pen: &Pen) -> Vec<Point> {
    let attributes = pen.attributes;
    let hairline = smooth_curve(&pen.person.hairstyle.hairline, Topology::Open, 0.05);
    let is_forehead_free = find_peak(&hairline).y < FRINGE_Y - FRINGE_TOLERANCE;
    let is_curly = attributes.texture == HairTexture::Curly;
    match attributes.haircut {
        _ if attributes.headwear == Headwear::Headscarf => hairline,
        Haircut::Bald => hairline,
        Haircut::Buzzed => square_temples(pen, &hairline),
        _ if is_curly && !attributes.is_hair_tied() => add_curls(pen, &hairline, -0.03),
        _ if is_forehead_free => part_hairline(pen, hairline),
        _ => add_fringe(pen, &hairline),
    }
}

/// Returns the hairline of a buzz cut, which is level and turns down at two corners.
fn square_temples(pen: &Pen, hairline: &[Point]) -> Vec<Point> {
    let [left, right] = pen.person.skull.get_face_edges();
    let (middle, half_width, top_y) = (
        left.midpoint(right),
        (right - left) / 2.0,
        find_peak(hairline).y,
    );
    let half = [
        (1.0, 0.0),
        (0.93, 0.3),
        (0.8, 0.48),
        (0.8, 0.48),
        (0.78, 0.88),
        (0.78, 0.88),
        (0.35, 0.98),
    ];
    let locate =
        |(x, y): (f64, f64), sign: f64| Point::new(middle + sign * x * half_width, y * top_y);
    let knots: Vec<Point> = (half.iter().map(|&knot| locate(knot, -1.0)))
        .chain(half.iter().rev().map(|&knot| locate(knot, 1.0)))
        .collect();
    smooth_curve(
        &interpolate_spline(&knots, Topology::Open),
        Topology::Open,
        0.015,
    )
}

fn add_fringe(pen: &Pen, hairline: &[Point]) -> Vec<Point> {
    let hairstyle = &pen.person.hairstyle;
    let tangents = compute_tangents(hairline, Topology::Open);
    // Locks end where low hair falls across the edge, and not where it sweeps along it.
    let is_fringe = |index: usize| {
        hairline[index].y > FRINGE_Y - FRINGE_TOLERANCE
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

/// Shapes a hairline that leaves the forehead free: swept locks on short hair, and two smooth
/// sweeps that meet at the parting on long hair.
fn part_hairline(pen: &Pen, hairline: Vec<Point>) -> Vec<Point> {
    let parting_x = pen.person.hairstyle.parting.x;
    if !matches!(pen.attributes.haircut, Haircut::Short | Haircut::Crew) {
        let lift = |point: Point| {
            0.06 * (-(point.x - parting_x).abs() / 0.09).exp()
                - 0.025 * (-4.0 * point.y).clamp(0.0, 1.0)
        };
        return hairline
            .into_iter()
            .map(|point| point - (0.0, lift(point)))
            .collect();
    }
    let lock_length = if pen.attributes.haircut == Haircut::Crew {
        0.022
    } else {
        0.045
    };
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
                (tangent * 0.035 + tangent.turn_90() * sign * lock_length)
                    * drop
                    * (-6.0 * point.y - 0.9).clamp(0.0, 1.0)
            },
        )
    })
}
