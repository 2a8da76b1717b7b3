//! Fills the traced loops that are the eyes of a hard toy.

use kurbo::{Affine, Point};

use crate::curve::{
    Topology, build_ellipse, compute_bounds, measure_signed_area, transform_points,
};
use crate::lines::{fit_ellipse, get_topology, match_ellipse};
use crate::raster::{ColorImage, measure_color_distance};
use crate::sketch::Sketch;

/// In pixels.
const MAXIMUM_PUPIL_AREA: f64 = 900.0;
/// A pupil's Lab color is at most this far from black.
const MAXIMUM_PUPIL_COLOR_DISTANCE: f32 = 42.0;
const MINIMUM_PUPIL_CONTRAST: f32 = 20.0;

/// Returns the map from the unit circle to `stroke` when that encloses a small, dark area on a
/// lighter one.
fn match_pupil(lab: &ColorImage, stroke: &[Point]) -> Option<Affine> {
    if get_topology(stroke) == Topology::Open
        || measure_signed_area(stroke).abs() > MAXIMUM_PUPIL_AREA
    {
        return None;
    }
    let frame = fit_ellipse(&match_ellipse(stroke)?);
    let [inside, surround] = [0.6, 1.5].map(|radius| {
        lab.sample_mean(&transform_points(
            frame,
            &build_ellipse(Point::ZERO, radius, radius),
        ))
    });
    let size = compute_bounds(stroke).size();
    let is_pupil = measure_color_distance(inside, [0.0; 3]) < MAXIMUM_PUPIL_COLOR_DISTANCE
        && surround[0] - inside[0] > MINIMUM_PUPIL_CONTRAST
        && size.max_side() < size.min_side() * 2.5;
    is_pupil.then_some(frame)
}

/// Fills `stroke` in black with a highlight, when it encloses a pupil of `lab`.
pub fn fill_pupil(sketch: &mut Sketch, lab: &ColorImage, stroke: &[Point]) {
    if let Some(frame) = match_pupil(lab, stroke) {
        sketch.fill_black(stroke);
        let highlight = build_ellipse((0.2, -0.3), 0.33, 0.33);
        sketch.fill_white(&transform_points(frame, &highlight), 0.0);
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::raster::Plane;

    fn match_disk(disk_lightness: f32) -> Option<Affine> {
        let center = Point::new(30.0, 30.0);
        let lightness = Plane::from_points(60, 60, |point| {
            if point.distance(center) < 10.0 {
                disk_lightness
            } else {
                70.0
            }
        });
        let chroma = Plane::new(60, 60, 0.0);
        let mut stroke = build_ellipse(center, 10.0, 10.0);
        stroke.push(stroke[0]);
        match_pupil(
            &ColorImage {
                channels: [lightness, chroma.clone(), chroma],
            },
            &stroke,
        )
    }

    #[test]
    fn a_dark_disk_is_a_pupil() {
        assert!(match_disk(10.0).is_some());
    }

    #[test]
    fn a_light_disk_is_not_a_pupil() {
        assert!(match_disk(95.0).is_none());
    }
}
