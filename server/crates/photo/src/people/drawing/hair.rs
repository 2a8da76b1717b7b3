//! Locks and curls along the edges of hair, and strands inside it.

use std::f64::consts::PI;

use kurbo::{Point, Vec2};

use crate::curve::{Topology, compute_tangents, measure_length, resample_curve};
use crate::people::analysis::hair::HairTexture;
use crate::people::analysis::portrait::{Person, Portrait};
use crate::people::analysis::regions::Part;
use crate::sketch::{Sketch, Taper};

// Lengths are in face sizes.
const LOCK_WIDTH: f64 = 0.15;
const LOCK_LENGTH: f64 = 0.085;
const CURL_WIDTH: f64 = 0.16;
const CURL_HEIGHT: f64 = 0.04;
const PROBE_DISTANCE: f64 = 0.035;
/// A lock or curl is at least this many line widths wide, or it would print as a blot.
const MINIMUM_TUFT_WIDTH: f64 = 5.0;
/// Relative lock widths, repeated along an edge so that it looks drawn by hand.
const WIDTH_VARIATION: [f64; 5] = [1.0, 0.7, 1.25, 0.85, 1.15];

/// Reshapes the stretches of a curve that border hair: pointed locks where straight hair ends,
/// and scallops around curly hair.
pub fn add_tufts(
    sketch: &Sketch,
    portrait: &Portrait,
    points: &[Point],
    topology: Topology,
) -> Vec<Point> {
    let mut points = resample_curve(points, topology, sketch.to_pixels(0.4));
    let tangents = compute_tangents(&points, topology);
    let probe_distance = PROBE_DISTANCE * portrait.face_size;
    // For each point: the person whose hair it borders, and the side of the curve that the hair is on.
    let owners: Vec<Option<(u8, bool)>> = points
        .iter()
        .zip(&tangents)
        .map(|(&point, tangent)| {
            let is_inside_window = portrait.regions.get_bounds().inset(-2.0).contains(point);
            let sides = [1.0, -1.0].map(|sign| {
                portrait
                    .regions
                    .get_nearest(point + tangent.turn_90() * sign * probe_distance)
            });
            let is_part = |side: usize, part| sides[side].is_some_and(|region| region.part == part);
            let hair_side = (0..2).find(|&side| {
                is_part(side, Part::Hair)
                    && ![Part::Hair, Part::Hat, Part::Ear]
                        .into_iter()
                        .any(|part| is_part(1 - side, part))
            })?;
            Some((sides[hair_side]?.person, hair_side == 0)).filter(|_| is_inside_window)
        })
        .collect();

    let mut start = 0;
    for run in owners.chunk_by(|left, right| left == right) {
        let range = start..start + run.len();
        start = range.end;
        if let Some((person, is_hair_on_right)) = run[0] {
            let sign = if is_hair_on_right { -1.0 } else { 1.0 };
            let normals: Vec<Vec2> = tangents[range.clone()]
                .iter()
                .map(|tangent| tangent.turn_90() * sign)
                .collect();
            shape_edge(
                sketch,
                &portrait.people[usize::from(person)],
                &mut points[range],
                &normals,
            );
        }
    }
    points
}

/// `normals` point out of the hair.
fn shape_edge(sketch: &Sketch, person: &Person, points: &mut [Point], normals: &[Vec2]) {
    let size = person.figure.get_size();
    let is_curly = person.hair.texture == HairTexture::Curly;
    let minimum_width = sketch.to_pixels(MINIMUM_TUFT_WIDTH * sketch.style.inner_width);
    let width = (size * if is_curly { CURL_WIDTH } else { LOCK_WIDTH }).max(minimum_width);
    let tuft_count = (measure_length(points) / width).round() as usize;
    if person.hair.texture == HairTexture::Short || tuft_count < 2 {
        return;
    }
    let shares: Vec<f64> = WIDTH_VARIATION
        .into_iter()
        .cycle()
        .take(tuft_count)
        .collect();
    let points_per_share = points.len() as f64 / shares.iter().sum::<f64>();
    let to_face = person.figure.face.to_image.inverse();
    let mut position = 0.0;
    for share in shares {
        let start = (position * points_per_share) as usize;
        position += share;
        let end = ((position * points_per_share) as usize).min(points.len());
        let (middle, count) = ((start + end) / 2, (end - start).max(1) as f64);
        let normal = normals[middle.min(normals.len() - 1)];
        let center = points[middle.min(normals.len() - 1)];
        let direction = person.hair.get_direction(center);
        let face_point = to_face * center;
        // Locks end where the hair flows out of its region, but never over the eyes.
        let is_near_eyes = face_point.x.abs() < 0.36 && (-0.15..0.5).contains(&face_point.y);
        let outflow = direction.dot(normal);
        let is_forward = direction
            .dot(points[end.saturating_sub(1)] - points[start.min(normals.len() - 1)])
            > 0.0;
        for index in start..end {
            let progress = (index - start) as f64 / count;
            if is_curly {
                points[index] += normals[index]
                    * CURL_HEIGHT
                    * size
                    * share
                    * ((PI * progress).sin() - if is_near_eyes { 0.9 } else { 0.4 });
            } else if outflow > 0.45 && face_point.y > -0.55 {
                // A notch cut back along the hair separates this lock from the next.
                let progress = if is_forward { progress } else { 1.0 - progress };
                let depth = if progress < 0.7 {
                    (progress / 0.7).powi(3)
                } else {
                    ((1.0 - progress) / 0.3).powf(1.5)
                };
                points[index] -= direction * LOCK_LENGTH * size * share * outflow * depth;
            }
        }
    }
}

pub fn draw_strands(sketch: &mut Sketch, person: &Person) {
    let size = person.figure.get_size();
    let room = sketch.to_millimeters(size) / (60.0 * sketch.style.minimum_width);
    let count = (sketch.style.select([5.0, 11.0, 24.0]) * room.min(1.0)).round() as usize;
    for (index, strand) in person.hair.strands.iter().take(count).enumerate() {
        match person.hair.texture {
            HairTexture::Curly => {
                let center = strand[strand.len() / 2];
                let start_angle = 2.4 * index as f64;
                let curl = super::pen::sample_curve(|progress| {
                    center
                        + Vec2::from_angle(start_angle + 3.8 * progress)
                            * size
                            * (0.05 - 0.015 * progress)
                });
                sketch.stroke(&curl, Topology::Open, sketch.style.minimum_width);
            }
            HairTexture::Straight => {
                sketch.stroke_tapered(strand, sketch.style.fine_width, Taper::Both)
            }
            HairTexture::Short => {}
        }
    }
}
