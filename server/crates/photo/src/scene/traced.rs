//! An indoor photo, or a subject's background, as traced lines.

use crayonberry_types::PhotoOptions;
use kurbo::{Rect, Size, Vec2};

use super::sky::decorate_sky;
use crate::curve::list_corners;
use crate::framing::Framing;
use crate::lines::StrokeFinder;
use crate::object::ObjectDetection;
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane};
use crate::sketch::Sketch;
use crate::subject::Subject;

const WINDOW_SIDE: usize = 720;
const PAGE_ASPECT_RATIO: f64 = 1.4;
const CROP_MARGIN_FACTOR: f64 = 1.2;
/// A crop's shorter side is at least this share of the photo's.
const MINIMUM_CROP_SHARE: f64 = 0.5;
/// A mask logit above this marks the subject.
const SALIENT_LOGIT: f32 = -1.8;
/// In pixels.
const TEXTURE_SIGMA: f32 = 2.0;
/// In pixels.
const MAXIMUM_CLOUD_AREA: usize = 4000;

pub struct TracedScene {
    window: Window,
    lines: StrokeFinder,
    /// The open sky, which gets a sun and clouds so that it has something to color.
    sky: Mask,
}

/// Analyzes `photo`, cropped to its main object when it has one.
pub fn trace_scene(photo: &Photo) -> TracedScene {
    if let Some(object) = ObjectDetection::new(photo) {
        return trace_object_scene(photo, &object);
    }
    let window = Window::from_bounds(photo.get_bounds(), WINDOW_SIDE);
    TracedScene::new(
        window,
        &photo.sample(&window).to_lab(),
        Plane::new(window.width, window.height, 0.6),
    )
}

/// Analyzes the part of `photo` around `object`, with more lines on it than on its surroundings.
fn trace_object_scene(photo: &Photo, object: &ObjectDetection) -> TracedScene {
    let window = Window::from_bounds(select_crop(object.bounds, photo.get_bounds()), WINDOW_SIDE);
    let logits = object.project_mask(photo, &window);

    // The less clearly the object stands out, the more its surroundings matter.
    let minimum_saliency = (0.45 - object.confidence * 1.5).max(0.0);
    let saliency = logits
        .threshold(SALIENT_LOGIT)
        .dilate(12.0)
        .to_plane()
        .blur(8.0)
        .map(|saliency| saliency.max(minimum_saliency));
    TracedScene::new(window, &photo.sample(&window).to_lab(), saliency)
}

/// Returns the part of `photo_bounds` that shows `subject_bounds` with some surroundings, in the
/// page's proportions where the photo is large enough.
fn select_crop(subject_bounds: Rect, photo_bounds: Rect) -> Rect {
    let page = match subject_bounds.width() > subject_bounds.height() * 1.15 {
        true => Size::new(PAGE_ASPECT_RATIO, 1.0),
        false => Size::new(1.0, PAGE_ASPECT_RATIO),
    };
    let scale = (subject_bounds.width() / page.width).max(subject_bounds.height() / page.height)
        * CROP_MARGIN_FACTOR;
    let minimum_scale = photo_bounds.size().min_side() * MINIMUM_CROP_SHARE;
    let size = (page * scale.max(minimum_scale)).min(photo_bounds.size());
    // Masks miss masts, towers and antennas, so the crop has more room above than below.
    let center =
        subject_bounds.center() - Vec2::new(0.0, (size.height - subject_bounds.height()) * 0.3);
    let origin = center - size.to_vec2() / 2.0;
    let x = origin
        .x
        .min(photo_bounds.x1 - size.width)
        .max(photo_bounds.x0);
    let y = origin
        .y
        .min(photo_bounds.y1 - size.height)
        .max(photo_bounds.y0);
    Rect::from_origin_size((x, y), size)
}

/// Analyzes `photo` with its main subject painted over by the colors around it. The subject is
/// redrawn in a shape of its own, so its outline in the photo must not show.
pub fn analyze_background(photo: &Photo) -> TracedScene {
    let window = Window::from_bounds(photo.get_bounds(), WINDOW_SIDE);
    let mut lab = photo.sample(&window).to_lab();
    if let Some(object) = ObjectDetection::new(photo) {
        let subject = object
            .project_mask(photo, &window)
            .threshold(-1.5)
            .dilate(10.0);
        lab = lab.map_channels(|channel| {
            let surroundings = channel.blur_within(&subject.invert(), 60.0);
            blend_planes(
                channel,
                &surroundings,
                &subject.dilate(14.0).to_plane().blur(10.0),
            )
        });
    }
    TracedScene::new(window, &lab, Plane::new(window.width, window.height, 0.3))
}

impl TracedScene {
    fn new(window: Window, lab: &ColorImage, saliency: Plane) -> Self {
        let subject = saliency.threshold(0.7);
        let lab = calm_foliage(lab, &subject);
        // Real clouds are holes in the sky. They get no lines, because drawn ones replace them.
        let sky = find_sky(&lab).fill_holes(MAXIMUM_CLOUD_AREA);
        let traced_area = sky.erode(8.0).invert().union(&subject);
        // Whatever stands against the sky makes a scene recognizable.
        let saliency = saliency.zip_map(&sky.to_plane().blur(14.0), |saliency, sky_share| {
            saliency.max((6.0 * sky_share * (1.0 - sky_share)).min(0.9))
        });
        Self {
            window,
            sky,
            lines: StrokeFinder::new(&lab, &traced_area, saliency, TEXTURE_SIGMA),
        }
    }
}

/// `weight` runs from 0, which gives `base`, to 1, which gives `overlay`.
fn blend_planes(base: &Plane, overlay: &Plane, weight: &Plane) -> Plane {
    Plane::from_fn(base.width, base.height, |x, y| {
        base[(x, y)] + (overlay[(x, y)] - base[(x, y)]) * weight[(x, y)]
    })
}

/// Returns the smooth, light or blue area that reaches the top of the picture.
fn find_sky(lab: &ColorImage) -> Mask {
    let is_sky_colored = lab.channels[0].zip_map(&lab.channels[2], |lightness, yellowness| {
        lightness > 45.0 && yellowness < -4.0
    });
    let is_smooth = lab
        .blur(1.5)
        .compute_gradient_magnitude()
        .map(|gradient| gradient < 1.6);
    let is_high = |limit: usize| Mask::from_fn(lab.width(), lab.height(), |_, y| y < limit);
    is_sky_colored
        .intersect(&is_smooth)
        .intersect(&is_high(lab.height() / 2))
        .close(7.0)
        .retain_seeded_components(&is_high(3))
}

/// Gives leaves and grass one smooth color, so that only their outline gets a line.
fn calm_foliage(lab: &ColorImage, subject: &Mask) -> ColorImage {
    let smooth = lab.blur(4.0);
    let is_green = smooth.channels[1].zip_map(&smooth.channels[2], |a, b| a < -3.0 && b > 4.0);
    // The border of a plain green area is not texture, so only its interior is measured.
    let detail = lab.channels[0]
        .zip_map(&smooth.channels[0], |fine, coarse| (fine - coarse).abs())
        .blur_within(&is_green.close(5.0).erode(12.0), 8.0);
    let foliage = is_green
        .intersect(&detail.threshold(2.0))
        .subtract(subject)
        .close(5.0)
        .open(7.0);
    lab.map_channels(|channel| {
        blend_planes(
            channel,
            &channel.blur_within(&foliage, 40.0),
            &foliage.to_plane(),
        )
    })
}

impl Subject for TracedScene {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        Framing::fill_page(self.window.get_bounds())
    }

    fn draw(&self, sketch: &mut Sketch, _options: &PhotoOptions) {
        let lines = self.lines.draw(
            sketch,
            &[list_corners(self.window.get_bounds()).to_vec()],
            1.0,
        );
        let mut occupied = self.sky.invert();
        lines.iter().for_each(|line| occupied.set_points(line));
        decorate_sky(sketch, &occupied.invert());
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_crop_contains_a_subject_in_a_corner_and_stays_inside_the_photo() {
        let photo_bounds = Rect::new(0.0, 0.0, 1500.0, 1000.0);
        let subject_bounds = Rect::new(1200.0, 600.0, 1500.0, 1000.0);
        let crop = select_crop(subject_bounds, photo_bounds);
        assert!(crop.contains_rect(subject_bounds) && photo_bounds.contains_rect(crop));
        assert!(crop.area() < photo_bounds.area() / 2.0);
    }
}
