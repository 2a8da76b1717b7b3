//! A toy or any other object: its silhouette, its inner edges, and its eyes.

use crayonberry_types::PhotoOptions;
use kurbo::{Affine, Point};

use crate::curve::{
    Topology, build_ellipse, compute_bounds, fair_curve, measure_signed_area, smooth_curve,
    transform_points,
};
use crate::framing::Framing;
use crate::lines::{StrokeFinder, fit_ellipse, get_topology, match_ellipse};
use crate::photo::Window;
use crate::raster::{ColorImage, Mask, measure_color_distance};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// In pixels.
const TEXTURE_SIGMA: f32 = 1.8;
/// The sigmas, in millimeters, that remove the silhouette's noise and then round it between corners.
const OUTLINE_SIGMAS: [f64; 2] = [2.4, 3.6];
/// A toy gets this share of the lines of a scene. Weaker ones follow its prints and shadows.
const LINE_DENSITY: f64 = 0.42;
/// In pixels.
const MAXIMUM_PUPIL_AREA: f64 = 1300.0;
/// A pupil's Lab color is at most this far from black.
const MAXIMUM_PUPIL_COLOR_DISTANCE: f32 = 42.0;
const MINIMUM_PUPIL_CONTRAST: f32 = 20.0;
/// Eyes lie in this share of the height, from the top.
const EYE_ZONE_SHARE: f64 = 0.7;

pub struct Toy {
    window: Window,
    framing: Framing,
    outlines: Vec<Vec<Point>>,
    strokes: StrokeFinder,
    lab: ColorImage,
}

impl Toy {
    /// `lab` and `mask` cover `window`.
    pub fn new(window: Window, lab: &ColorImage, mask: &Mask) -> Self {
        Self {
            window,
            framing: Framing::from_mask(mask),
            outlines: mask.trace_outlines(2.0),
            strokes: StrokeFinder::new(lab, mask, mask.map(|_| 1.0), TEXTURE_SIGMA),
            lab: lab.clone(),
        }
    }
}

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

impl Subject for Toy {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let [noise_sigma, fairing_sigma] = OUTLINE_SIGMAS.map(|sigma| sketch.to_pixels(sigma));
        let outlines: Vec<Vec<Point>> = self
            .outlines
            .iter()
            .map(|outline| smooth_curve(outline, Topology::Closed, noise_sigma))
            .map(|outline| fair_curve(&outline, Topology::Closed, fairing_sigma))
            .collect();
        sketch.fill_silhouette(&outlines);
        let bounds = self.framing.bounds;
        let lowest_eye_y = bounds.y0 + bounds.height() * EYE_ZONE_SHARE;
        for stroke in self.strokes.draw(sketch, &outlines, LINE_DENSITY) {
            if stroke[0].y < lowest_eye_y
                && let Some(frame) = match_pupil(&self.lab, &stroke)
            {
                sketch.fill_black(&stroke);
                let highlight = build_ellipse((0.2, -0.3), 0.33, 0.33);
                sketch.fill_white(&transform_points(frame, &highlight), 0.0);
            }
        }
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
