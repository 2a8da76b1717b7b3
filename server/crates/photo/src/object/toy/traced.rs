//! A toy or any other object in its own shape: its silhouette, its inner lines, and a drawn face.

use crayonberry_types::PhotoOptions;
use kurbo::{Affine, Point};

use super::Silhouette;
use super::face::Face;
use super::pupils::fill_pupil;
use crate::artwork::{Coat, Figure, get_part};
use crate::curve::{Topology, build_ellipse, fair_curve, smooth_curve, transform_points};
use crate::framing::Framing;
use crate::lines::{LineFinder, LineSettings, StrokeFinder};
use crate::photo::Window;
use crate::raster::{ColorImage, Mask, Plane, compute_percentile};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// The sigmas, in millimeters, that remove the silhouette's noise and then round it between corners.
const OUTLINE_SIGMAS: [f64; 2] = [3.2, 4.4];
const TOY_LINES: LineSettings = LineSettings {
    texture_sigma: 3.0,
    minimum_strength: 2.5,
    region_counts: [6, 9, 18],
    smoothing: 4.2,
    straight_tolerance: 0.3,
};
/// In pixels.
const TEXTURE_SIGMA: f32 = 1.6;
const RIM_WIDTH: f32 = 9.0;
/// Eyes lie in this share of the height, from the top.
const EYE_ZONE_SHARE: f64 = 0.7;
/// An object gets this share of the lines of a scene. Weaker ones follow its prints and shadows.
const LINE_DENSITY: f64 = 0.42;
/// The center and the radii of the area that a face's artwork covers, in artwork units.
const FACE_AREA: ((f64, f64), f64, f64) = ((0.0, 24.0), 92.0, 74.0);
/// A face shrinks by this factor, at most `FIT_STEP_COUNT` times, until it fits the silhouette.
const FIT_STEP: f64 = 0.9;
const FIT_STEP_COUNT: usize = 6;

enum InnerLines {
    /// The borders between the few colors of a plush toy.
    Regions(LineFinder),
    /// The edges of any other object, and its Lab colors.
    Edges(Box<StrokeFinder>, ColorImage),
}

pub struct TracedToy {
    window: Window,
    framing: Framing,
    outlines: Vec<Vec<Point>>,
    lines: InnerLines,
    /// The artwork tags of the face, and the map from its artwork to the window.
    face: Option<(Vec<&'static str>, Affine)>,
}

fn build_face_area(placement: Affine) -> Vec<Point> {
    let (center, radius_x, radius_y) = FACE_AREA;
    transform_points(placement, &build_ellipse(center, radius_x, radius_y))
}

/// Shrinks `placement` toward `head_center` until the face lies inside `mask`.
fn fit_face(placement: Affine, head_center: Point, mask: &Mask) -> Affine {
    let step = Affine::scale_about(FIT_STEP, head_center);
    let mut placement = placement;
    for _ in 0..FIT_STEP_COUNT {
        if build_face_area(placement)
            .iter()
            .all(|&point| mask.get_nearest(point))
        {
            break;
        }
        placement = step * placement;
    }
    placement
}

/// Paints over the face at `placement`, which a drawn one replaces, and over the rim of `mask`,
/// where a strip of background would double the outline.
fn erase_distractions(lab: &ColorImage, mask: &Mask, placement: Affine) -> ColorImage {
    let face_area = Mask::from_polygon(mask.width, mask.height, &build_face_area(placement));
    let core = mask.erode(RIM_WIDTH);
    lab.map_channels(|channel| {
        let extended = channel.blur_within(&core, RIM_WIDTH / 2.0);
        let mut channel = Plane::from_fn(mask.width, mask.height, |x, y| match core[(x, y)] {
            true => channel[(x, y)],
            false => extended[(x, y)],
        });
        channel.paint(
            &face_area,
            compute_percentile(channel.select(&face_area), 0.6),
        );
        channel
    })
}

impl TracedToy {
    pub(super) fn new(silhouette: &Silhouette, face: Option<Face>) -> Self {
        let Silhouette { window, lab, mask } = silhouette;
        let to_window = window.to_photo.inverse();
        let face = face.filter(|face| mask.get_nearest(to_window * face.head.center));
        let face = face.map(|face| {
            let tags = Vec::from_iter(face.has_beak.then_some("beak"));
            (
                tags,
                fit_face(
                    to_window * face.to_photo,
                    to_window * face.head.center,
                    mask,
                ),
            )
        });
        let lines = match &face {
            Some((_, placement)) => {
                let lab = erase_distractions(lab, mask, *placement);
                InnerLines::Regions(LineFinder::new(&lab, mask, TOY_LINES))
            }
            None => {
                let finder = StrokeFinder::new(lab, mask, mask.map(|_| 1.0), TEXTURE_SIGMA);
                InnerLines::Edges(Box::new(finder), lab.clone())
            }
        };
        Self {
            window: *window,
            framing: Framing::from_mask(mask),
            outlines: mask.trace_outlines(2.0),
            lines,
            face,
        }
    }
}

impl Subject for TracedToy {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let [noise_sigma, fairing_sigma] = OUTLINE_SIGMAS.map(|sigma| sketch.to_pixels(sigma));
        let outlines: Vec<Vec<Point>> = (self.outlines.iter())
            .map(|outline| smooth_curve(outline, Topology::Closed, noise_sigma))
            .map(|outline| fair_curve(&outline, Topology::Closed, fairing_sigma))
            .collect();
        sketch.fill_silhouette(&outlines);
        match &self.lines {
            InnerLines::Regions(finder) => {
                finder.draw(sketch, &outlines);
            }
            InnerLines::Edges(finder, lab) => {
                let bounds = self.framing.bounds;
                for stroke in finder.draw(sketch, &outlines, LINE_DENSITY) {
                    if stroke[0].y < bounds.y0 + bounds.height() * EYE_ZONE_SHARE {
                        fill_pupil(sketch, lab, &stroke);
                    }
                }
            }
        }
        if let Some((tags, placement)) = &self.face {
            let level = Figure::select_level(sketch, placement.determinant().sqrt());
            let mut figure = Figure::new(level, Coat::Smooth, tags);
            figure.add_part(get_part("toy.face"), |point| point);
            figure.draw(sketch, *placement);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_face_that_sticks_out_of_the_head_is_moved_inside() {
        let center = Point::new(100.0, 100.0);
        let head = Mask::from_polygon(200, 200, &build_ellipse(center, 80.0, 80.0));
        let placement = fit_face(Affine::translate((120.0, 90.0)), center, &head);
        assert!(
            build_face_area(placement)
                .iter()
                .all(|&point| head.get_nearest(point))
        );
    }
}
