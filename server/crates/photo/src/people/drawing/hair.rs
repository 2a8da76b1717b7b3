//! Hair as one shape behind the face, with locks, curls and strands. Positions are in face coordinates.

use std::f64::consts::TAU;

use kurbo::{Affine, Point, Vec2};

use super::clothes::locate_neck_base;
use super::pen::{Pen, join_curves, sample_curve};
use super::tied_hair::{draw_headband, draw_tied_hair};
use super::tufts::{LOCK_WIDTH, add_curls, shape_from_parting, shape_tufts};
use super::wrap::{draw_headscarf, draw_raised_hood};
use crate::curve::{
    Topology, compute_tangents, interpolate_spline, offset_curve, resample_curve, smooth_curve,
};
use crate::people::analysis::hair_shape::BOB_LENGTH;
use crate::people::analysis::hairline::FRINGE_Y;
use crate::people::analysis::hairstyle::SHOULDER_LENGTH;
use crate::people::models::head_classifier::{HairTexture, Haircut, Headwear};

const WAVELENGTH: f64 = 0.4;
const WAVE_AMPLITUDE: f64 = 0.032;
const RINGLET_LENGTH: f64 = 0.19;
const RINGLET_AMPLITUDE: f64 = 0.02;
const LOC_WIDTH: f64 = 0.1;
/// A strand of curly hair has one curl for this many of its points.
const CURL_STEP_COUNT: usize = 22;

pub fn draw_hair(pen: &mut Pen) {
    let attributes = pen.attributes;
    match attributes.headwear {
        Headwear::Headscarf => return draw_headscarf(pen),
        Headwear::Hood => return draw_raised_hood(pen),
        _ if attributes.haircut == Haircut::Bald => return,
        _ => {}
    }
    draw_tied_hair(pen);
    pen.fill_silhouette(&[apply_gravity(pen, &build_outline(pen))]);
    match attributes.haircut {
        Haircut::Buzzed => draw_stubble(pen),
        Haircut::Crew => draw_strands(pen, 0.4),
        Haircut::Short => draw_strands(pen, 0.7),
        Haircut::Locs => draw_locs(pen),
        _ => draw_strands(pen, 1.0),
    }
    if attributes.headwear == Headwear::Headband {
        draw_headband(pen);
    }
}

/// Bends the part of `curve` below the ears, so that it hangs straight down from a tilted head.
fn apply_gravity(pen: &Pen, curve: &[Point]) -> Vec<Point> {
    curve
        .iter()
        .map(|&point| point + measure_sag(pen, point))
        .collect()
}

/// Returns the point that `apply_gravity` moves to `point`.
fn remove_gravity(pen: &Pen, point: Point) -> Point {
    point - measure_sag(pen, point)
}

fn measure_sag(pen: &Pen, point: Point) -> Vec2 {
    let drop = (point.y - 0.1).max(0.0);
    Vec2::new(pen.person.roll * drop * drop / (drop + 0.2), 0.0)
}

/// Returns the texture that shows on the head. Hair that is pulled back or clipped lies smooth.
fn get_visible_texture(pen: &Pen) -> HairTexture {
    let attributes = pen.attributes;
    let is_short = pen.person.hairstyle.length < BOB_LENGTH;
    match attributes.texture {
        _ if attributes.is_hair_tied() => HairTexture::Straight,
        _ if attributes.haircut == Haircut::Buzzed => HairTexture::Straight,
        _ if attributes.haircut == Haircut::Locs => HairTexture::Wavy,
        HairTexture::Wavy if is_short => HairTexture::Straight,
        texture => texture,
    }
}

fn build_outline(pen: &Pen) -> Vec<Point> {
    let contour = if is_tousled(pen) {
        add_crown_locks(pen)
    } else {
        pen.person.hairstyle.contour.clone()
    };
    let [left, right] = [0, 1].map(|side| build_ends(pen, side));
    let outline: Vec<Point> = left.into_iter().rev().chain(contour).chain(right).collect();
    match get_visible_texture(pen) {
        HairTexture::Straight => outline,
        HairTexture::Wavy => add_waves(&outline),
        HairTexture::Curly => add_curls(pen, &smooth_curve(&outline, Topology::Open, 0.06), 0.045),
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

fn add_ringlets(strand: &[Point]) -> Vec<Point> {
    const SPACING: f64 = 0.01;
    let points = resample_curve(strand, Topology::Open, SPACING);
    let tangents = compute_tangents(&points, Topology::Open);
    let bend = |(index, (point, tangent)): (usize, (&Point, Vec2))| {
        *point
            + tangent.turn_90()
                * RINGLET_AMPLITUDE
                * (TAU * index as f64 * SPACING / RINGLET_LENGTH).sin()
    };
    points.iter().zip(tangents).enumerate().map(bend).collect()
}

/// Returns the edge from the outer end of the hair on `side`, along its tips, to behind the chin.
fn build_ends(pen: &Pen, side: usize) -> Vec<Point> {
    let hairstyle = &pen.person.hairstyle;
    if hairstyle.is_short() {
        return Vec::new();
    }
    let outer_end = hairstyle.get_outer_end(side);
    let inner_end = hairstyle.locate_inner_end(&pen.person.skull, side);
    let locate = |share: f64, drop: f64| outer_end.lerp(inner_end, share) + (0.0, drop);
    let rounded = interpolate_spline(
        &[
            outer_end,
            locate(0.2, 0.09),
            locate(0.55, 0.12),
            locate(1.0, 0.05),
        ],
        Topology::Open,
    );
    let mut edge = match pen.attributes.haircut {
        _ if get_visible_texture(pen) == HairTexture::Curly => rounded,
        Haircut::Locs => vec![outer_end, inner_end],
        _ if hairstyle.length < SHOULDER_LENGTH => rounded,
        // Two pointed locks curve in over the chest.
        _ => {
            let [outer_tip, notch, inner_tip] =
                [locate(0.3, 0.17), locate(0.36, 0.02), locate(0.85, 0.22)];
            let knots = [
                outer_end,
                outer_tip,
                outer_tip,
                notch,
                notch,
                locate(0.55, 0.13),
                inner_tip,
                inner_tip,
                locate(0.92, 0.05),
            ];
            interpolate_spline(&knots, Topology::Open)
        }
    };
    let start = edge.last().copied().unwrap_or(inner_end);
    let behind_chin = Point::new(0.2 * inner_end.x, 0.3);
    let knots = if hairstyle.length < SHOULDER_LENGTH {
        vec![
            start,
            Point::new(0.75 * inner_end.x, inner_end.y.midpoint(0.5)),
            behind_chin,
        ]
    } else {
        // Hair in front of a shoulder leaves the collar, and a little of the shoulder beside it, free.
        let sign = if side == 0 { -1.0 } else { 1.0 };
        let base = locate_neck_base(pen);
        let [neck, shoulder] = [(0.0, 0.0), (0.17, 0.09)].map(|(x, y)| {
            let point = pen.person.body.from_chest * Point::new(sign * (base.x + x), base.y + y);
            let point = remove_gravity(pen, Affine::rotate(-pen.person.roll) * point);
            // A shoulder that is off center must not push the inner edge across the outer one.
            Point::new(
                sign * (sign * point.x).min(sign * inner_end.x + 0.02),
                point.y,
            )
        });
        vec![start, shoulder, shoulder, neck, neck, behind_chin]
    };
    edge.extend(interpolate_spline(&knots, Topology::Open));
    edge
}

/// Whether the hair is short and loose, so that locks break up its outline.
fn is_tousled(pen: &Pen) -> bool {
    let attributes = pen.attributes;
    matches!(
        attributes.haircut,
        Haircut::Crew | Haircut::Short | Haircut::Shaggy
    ) && attributes.texture != HairTexture::Curly
        && !attributes.is_crown_covered()
        && !attributes.is_baby()
        && (attributes.femininity < 0.5 || attributes.texture == HairTexture::Wavy)
}

fn add_crown_locks(pen: &Pen) -> Vec<Point> {
    let is_crew = pen.attributes.haircut == Haircut::Crew;
    let (width, height) = if is_crew { (0.9, 0.022) } else { (1.7, 0.036) };
    shape_from_parting(pen, &pen.person.hairstyle.contour, |half, sign| {
        shape_tufts(
            pen,
            half,
            width * LOCK_WIDTH,
            |point, tangent, progress, _| {
                let lift = if progress < 0.93 {
                    progress.powi(2)
                } else {
                    0.0
                };
                (tangent * 0.03 - tangent.turn_90() * sign * height)
                    * lift
                    * (-3.0 * point.y - 0.4).clamp(0.0, 1.0)
            },
        )
    })
}

/// Draws `share` of the level's usual number of strands.
fn draw_strands(pen: &mut Pen, share: f64) {
    let room = share * (0.017 / pen.fine_width).min(1.0).powi(2);
    let count = (pen.select([6.0, 11.0, 24.0]) * room * (1.0 - 0.3 * pen.attributes.infancy))
        .round() as usize;
    for (index, strand) in pen.person.hairstyle.strands.iter().take(count).enumerate() {
        // Strands on the crown would be confused with the edges of a headband.
        if pen.attributes.headwear == Headwear::Headband && strand[strand.len() / 2].y < FRINGE_Y {
            continue;
        }
        let strand = &apply_gravity(pen, strand);
        match get_visible_texture(pen) {
            HairTexture::Straight => {
                pen.stroke_swelling(strand, pen.fine_width.midpoint(pen.line_width), 0.5)
            }
            // Long curls hang in ringlets.
            HairTexture::Curly if pen.person.hairstyle.length > BOB_LENGTH => {
                pen.stroke(&add_ringlets(strand), Topology::Open, pen.fine_width)
            }
            HairTexture::Wavy => pen.stroke(&add_waves(strand), Topology::Open, pen.fine_width),
            HairTexture::Curly => {
                for (row, run) in strand.chunks(CURL_STEP_COUNT).enumerate() {
                    if row == 0 || 2 * run.len() > CURL_STEP_COUNT {
                        draw_curl(pen, run[run.len() / 2], 2.4 * (index + row) as f64);
                    }
                }
            }
        }
    }
}

pub fn draw_curl(pen: &mut Pen, center: Point, start_angle: f64) {
    let curl = sample_curve(|progress| {
        center + Vec2::from_angle(start_angle + 3.8 * progress) * (0.04 - 0.01 * progress)
    });
    pen.stroke(&curl, Topology::Open, pen.fine_width);
}

/// Draws pairs of short dashes that lean away from the crown.
fn draw_stubble(pen: &mut Pen) {
    if !pen.has_room_for_detail() {
        return;
    }
    let skull = &pen.person.skull;
    for (angle, depth) in [
        (0.72, -0.02),
        (1.15, -0.07),
        (1.55, -0.03),
        (1.95, -0.07),
        (2.38, -0.02),
    ] {
        for shift in [0.0, 0.085] {
            let angle: f64 = angle + shift;
            let dash = [
                skull.locate(angle, depth),
                skull.locate(angle - 0.07 * angle.cos() + 0.03, depth - 0.045),
            ];
            pen.stroke(&dash, Topology::Open, pen.fine_width);
        }
    }
}

/// Draws locs side by side, from the parting down over the ends of the hair.
fn draw_locs(pen: &mut Pen) {
    let hairstyle = &pen.person.hairstyle;
    let width = LOC_WIDTH.max(4.0 * pen.line_width);
    let (left, right) = hairstyle.contour.split_at(hairstyle.contour.len() / 2);
    let left: Vec<Point> = left.iter().rev().copied().collect();
    for (half, inward) in [(&left[..], 1.0), (right, -1.0)] {
        for (row, extra_length) in [(0.0, 0.06), (1.0, 0.17), (2.0, 0.1), (3.0, 0.2)] {
            let mut spine = offset_curve(half, Topology::Open, inward * (row + 0.4) * width);
            spine.push(spine[spine.len() - 1] + (0.0, extra_length));
            let spine = add_waves(&smooth_curve(
                &apply_gravity(pen, &spine),
                Topology::Open,
                0.06,
            ));
            let [outer, inner] =
                [-0.5, 0.5].map(|share| offset_curve(&spine, Topology::Open, share * width));
            pen.fill_part(&smooth_curve(
                &join_curves(&outer, &inner),
                Topology::Closed,
                0.035,
            ));
        }
    }
}

/// Draws a curl and some wisps from the `top` of the bare head of a baby.
pub fn draw_baby_curl(pen: &mut Pen, top: Point) {
    let strokes: [&[(f64, f64)]; 5] = [
        &[
            (0.03, 0.0),
            (-0.06, 0.1),
            (-0.05, 0.24),
            (0.05, 0.27),
            (0.08, 0.18),
            (0.02, 0.15),
        ],
        &[(-0.05, 0.0), (-0.16, 0.09), (-0.2, 0.23)],
        &[(0.08, 0.005), (0.18, 0.1), (0.21, 0.23)],
        &[(-0.13, 0.02), (-0.27, 0.13), (-0.33, 0.29)],
        &[(0.15, 0.025), (0.29, 0.14), (0.34, 0.3)],
    ];
    let count = if pen.has_room_for_detail() { 5 } else { 3 };
    for knots in &strokes[..count] {
        let knots: Vec<Point> = knots.iter().map(|&offset| top + offset).collect();
        pen.stroke_spline(&knots, pen.line_width);
    }
}
