//! Silhouettes, and the lines between people and between their parts.

use kurbo::Point;

use super::hair::add_tufts;
use crate::curve::{Topology, fair_curve, find_nearest_index, smooth_curve};
use crate::people::analysis::boundaries::Boundary;
use crate::people::analysis::portrait::Portrait;
use crate::people::analysis::regions::Part;
use crate::sketch::Sketch;

/// The scale of the wobbles that are smoothed away at each level, in face sizes.
const SMOOTHING: [f64; 3] = [0.065, 0.05, 0.04];
/// The line of a face is smoothed less, because it carries the likeness.
const FACE_SMOOTHING: f64 = 0.035;

pub fn draw_bodies(sketch: &mut Sketch, portrait: &Portrait) {
    let sigma = sketch.style.select(SMOOTHING) * portrait.face_size;
    let outlines: Vec<Vec<Point>> = portrait
        .outlines
        .iter()
        .map(|outline| {
            add_tufts(
                sketch,
                portrait,
                &smooth_outline(portrait, outline, sigma),
                Topology::Closed,
            )
        })
        .collect();
    sketch.fill_silhouette(&outlines);

    let outline_points = outlines.concat();
    for boundary in &portrait.boundaries {
        let Some(width) = choose_width(sketch, boundary) else {
            continue;
        };
        let has_part = |part| boundary.regions.iter().any(|region| region.part == part);
        let sigma = if boundary
            .regions
            .iter()
            .any(|region| matches!(region.part, Part::Ear | Part::Finger(_)))
        {
            0.015 * portrait.face_size
        } else if has_part(Part::Face) {
            FACE_SMOOTHING * portrait.face_size
        } else {
            sigma
        };
        let mut points = fair_curve(&boundary.points, boundary.topology, sigma);
        if has_part(Part::Hair) {
            points = add_tufts(sketch, portrait, &points, boundary.topology);
        }
        if boundary.topology == Topology::Open {
            for _ in 0..2 {
                attach_start(portrait, &mut points, &outline_points);
                points.reverse();
            }
        }
        sketch.stroke(&points, boundary.topology, width);
    }
}

/// Smooths the body by `sigma`, and faces, ears and hands much less.
fn smooth_outline(portrait: &Portrait, outline: &[Point], sigma: f64) -> Vec<Point> {
    let fine = smooth_curve(outline, Topology::Closed, 0.016 * portrait.face_size);
    let radius = 0.03 * portrait.face_size;
    let is_delicate = |point: Point| {
        let is_at_edge = !portrait.regions.get_bounds().inset(-1.5).contains(point);
        let neighbors = [(radius, 0.0), (-radius, 0.0), (0.0, radius), (0.0, -radius)]
            .map(|offset| portrait.regions.get_nearest(point + offset));
        is_at_edge
            || neighbors
                .into_iter()
                .flatten()
                .any(|region| matches!(region.part, Part::Face | Part::Ear | Part::Finger(_)))
    };
    let Some(first_delicate) = fine.iter().position(|&point| is_delicate(point)) else {
        return fair_curve(outline, Topology::Closed, sigma);
    };
    let mut points = fine;
    points.rotate_left(first_delicate);
    points
        .chunk_by(|&left, &right| is_delicate(left) == is_delicate(right))
        .flat_map(|run| {
            if is_delicate(run[0]) {
                run.to_vec()
            } else {
                fair_curve(run, Topology::Open, sigma)
            }
        })
        .collect()
}

/// Returns the line width in millimeters, or `None` when the level leaves the boundary out.
fn choose_width(sketch: &Sketch, boundary: &Boundary) -> Option<f64> {
    let style = sketch.style;
    if boundary.is_between_people() {
        return Some(style.outline_width);
    }
    match boundary.regions.map(|region| region.part) {
        [Part::Top(_), Part::Top(_)] => {
            style.select([None, Some(style.inner_width), Some(style.inner_width)])
        }
        [Part::Skin | Part::Finger(_), Part::Finger(_)] => Some(style.minimum_width),
        _ => Some(style.inner_width),
    }
}

/// Bends the start of a line onto the smoothed silhouette, when it started on the unsmoothed one.
fn attach_start(portrait: &Portrait, points: &mut [Point], outline_points: &[Point]) {
    let Some(&start) = points.first() else {
        return;
    };
    let corners = [(-0.5, -0.5), (0.5, -0.5), (-0.5, 0.5), (0.5, 0.5)];
    let touches_background = corners
        .into_iter()
        .any(|offset| portrait.regions.get_nearest(start + offset).is_none());
    let Some(nearest) = find_nearest_index(outline_points, start).filter(|_| touches_background)
    else {
        return;
    };
    let shift = outline_points[nearest] - start;
    let bent_count = points.len().div_ceil(2).min(12);
    for (index, point) in points[..bent_count].iter_mut().enumerate() {
        *point += shift * (1.0 - index as f64 / bent_count as f64);
    }
}
