//! A whole photo, or a subject's background, as regions.

use crayonberry_types::PhotoOptions;
use kurbo::Affine;

use crate::border::{Motif, draw_motif};
use crate::framing::{CroppedSides, Framing};
use crate::lines::{LineFinder, LineSettings};
use crate::object::ObjectDetection;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane};
use crate::sketch::Sketch;
use crate::subject::Subject;

const WINDOW_SIDE: usize = 600;
/// In millimeters.
const SKY_MOTIF_RADIUS: f64 = 20.0;
/// The frame may hide this share of the picture on each side.
const HIDDEN_MARGIN_SHARE: f64 = 0.08;
const SETTINGS: LineSettings = LineSettings {
    texture_sigma: 2.6,
    minimum_strength: 2.2,
    region_counts: [18, 46, 100],
    ..LineSettings::RIGID
};

pub struct Scene {
    window: Window,
    lines: LineFinder,
    /// The open sky, which gets a sun and clouds so that it has something to color.
    sky: Mask,
}

pub fn analyze_scene(photo: &Photo) -> Scene {
    let window = Window::from_bounds(photo.get_bounds(), WINDOW_SIDE);
    Scene::new(window, &photo.sample(&window).to_lab())
}

/// Analyzes `photo` with its main subject painted over by the colors around it. The subject is
/// redrawn in a shape of its own, so its outline in the photo must not show.
pub fn analyze_background(photo: &Photo) -> Scene {
    let window = Window::from_bounds(photo.get_bounds(), WINDOW_SIDE);
    let mut lab = photo.sample(&window).to_lab();
    if let Some(object) = ObjectDetection::new(photo) {
        let subject = object.project_mask(photo, &window).threshold(-1.5).dilate(10.0);
        lab = lab.map_channels(|channel| {
            let surroundings = channel.blur_within(&subject.invert(), 60.0);
            blend_planes(channel, &surroundings, &subject.dilate(14.0).to_plane().blur(10.0))
        });
    }
    Scene::new(window, &lab)
}

impl Scene {
    fn new(window: Window, lab: &ColorImage) -> Self {
        let lab = calm_foliage(lab);
        Self { window, sky: find_sky(&lab), lines: LineFinder::new(&lab, &Mask::new(window.width, window.height, true), SETTINGS) }
    }
}

/// `weight` runs from 0, which gives `base`, to 1, which gives `overlay`.
fn blend_planes(base: &Plane, overlay: &Plane, weight: &Plane) -> Plane {
    Plane::from_fn(base.width, base.height, |x, y| base[(x, y)] + (overlay[(x, y)] - base[(x, y)]) * weight[(x, y)])
}

/// Returns the smooth, light or blue area that reaches the top of the picture.
fn find_sky(lab: &ColorImage) -> Mask {
    let is_sky_colored = lab.channels[0].zip_map(&lab.channels[2], |lightness, yellowness| {
        lightness > 45.0 && yellowness < -5.0
    });
    let is_smooth = lab
        .blur(1.5)
        .compute_gradient_magnitude()
        .map(|gradient| gradient < 1.0);
    let is_high = |limit: usize| Mask::from_fn(lab.width(), lab.height(), |_, y| y < limit);
    is_sky_colored
        .intersect(&is_smooth)
        .intersect(&is_high(lab.height() / 2))
        .close(6.0)
        .retain_seeded_components(&is_high(3))
}

/// Gives leaves and grass one smooth color, so that only their outline gets a line.
fn calm_foliage(lab: &ColorImage) -> ColorImage {
    let smooth = lab.blur(4.0);
    let detail = lab.channels[0]
        .zip_map(&smooth.channels[0], |fine, coarse| (fine - coarse).abs())
        .blur(6.0);
    let is_green = smooth.channels[1].zip_map(&smooth.channels[2], |a, b| a < -3.0 && b > 4.0);
    let foliage = is_green
        .intersect(&detail.threshold(2.0))
        .close(5.0)
        .open(7.0);
    lab.map_channels(|channel| blend_planes(channel, &channel.blur_within(&foliage, 40.0), &foliage.to_plane()))
}

impl Subject for Scene {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        Framing {
            bounds: self.window.get_bounds(),
            cropped_sides: CroppedSides::ALL,
        }
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let lines = self.lines.draw(sketch, &[]);
        let visible = self
            .sky
            .get_bounds()
            .inset(-self.sky.get_bounds().size().max_side() * HIDDEN_MARGIN_SHARE);
        let mut occupied = Mask::from_points(self.sky.width, self.sky.height, |point| {
            !self.sky.get_nearest(point)
                || !visible.contains(point) && point.y > visible.y0
                || point.y < 14.0
        });
        lines.iter().for_each(|line| occupied.set_points(line));
        let radius = sketch.to_pixels(SKY_MOTIF_RADIUS);
        let positions = occupied.compute_distance().find_peaks(3, radius * 3.5);
        for ((center, clearance), motif) in
            positions
                .into_iter()
                .zip([Motif::Sun, Motif::Cloud, Motif::Cloud])
        {
            if f64::from(clearance) > radius * 0.8 {
                draw_motif(
                    sketch,
                    motif,
                    Affine::scale(radius.min(f64::from(clearance) * 0.85))
                        .then_translate(center.to_vec2()),
                );
            }
        }
    }
}
