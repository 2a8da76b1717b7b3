//! Measures the colors of a coat, and where its patches lie. Colors are those of CIELAB.

use kurbo::Point;

use super::detect::HeadDetection;
use crate::artwork::CoatPatch;
use crate::curve::{compute_bounds, transform_points};
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane, compute_percentile};

const WINDOW_SIDE: usize = 96;
/// The mask is rough, so colors count only this many window pixels inside it.
const EDGE_MARGIN: f32 = 3.0;
/// Chroma lowers a color's whiteness by this much per unit, so that ginger differs from white.
const CHROMA_PENALTY: f32 = 0.8;
/// Nearly all ginger cats are tabbies. Their coat is at least this yellow, red and light.
const GINGER_YELLOWNESS: f32 = 20.0;
const GINGER_REDNESS: f32 = 6.0;
const GINGER_LIGHTNESS: f32 = 32.0;
/// The trunk starts this many head sizes from the center of the head.
const TRUNK_DISTANCE: f64 = 0.6;
/// In window pixels.
const PATCH_SIGMA: f32 = 1.6;
const MINIMUM_PATCH_RADIUS: f32 = 1.9;
const PATCH_CANDIDATE_COUNT: usize = 10;

/// Black fur is darker and grayer than this, and tan fur is lighter and yellower.
const BLACK_LIGHTNESS: f32 = 36.0;
const BLACK_YELLOWNESS: f32 = 14.0;
const TAN_LIGHTNESS: f32 = 36.0;
const TAN_YELLOWNESS: f32 = 17.0;
/// A black and tan coat has at least these shares of its two colors.
const MINIMUM_BLACK_SHARE: f32 = 0.25;
const MINIMUM_TAN_SHARE: f32 = 0.1;

/// The colors of a coat that point to a pattern.
#[derive(Debug, Default, Clone, Copy)]
pub struct CoatTones {
    pub is_ginger: bool,
    /// Whether they are those of a tortoiseshell cat, or of a dog with tan points.
    pub is_black_and_tan: bool,
}

/// A coat as the photo shows it.
pub struct CoatColors {
    pub tones: CoatTones,
    window: Window,
    mask: Mask,
    /// Whether each pixel belongs to the darker of the coat's two colors.
    is_dark: Mask,
}

impl CoatColors {
    /// `body` holds the photo positions of the animal's pixels.
    pub fn new(photo: &Photo, body: &[Point]) -> Self {
        let bounds = compute_bounds(body);
        let window = Window::from_bounds(
            bounds.inset(bounds.size().max_side() * 0.05 + 1.0),
            WINDOW_SIDE,
        );
        let mut mask = Mask::new(window.width, window.height, false);
        mask.set_points(&transform_points(window.to_photo.inverse(), body));
        let mask = mask.close(2.0).erode(EDGE_MARGIN);
        let lab = photo.sample(&window).to_lab().blur(0.8);
        let whiteness = compute_whiteness(&lab);
        let [lightness, a, b] = lab.channels;
        let measure_share = |is_counted: fn(f32, f32) -> bool| {
            let area = lightness
                .zip_map(&b, is_counted)
                .intersect(&mask)
                .measure_area();
            area as f32 / mask.measure_area().max(1) as f32
        };
        let black_share =
            measure_share(|lightness, b| lightness < BLACK_LIGHTNESS && b < BLACK_YELLOWNESS);
        let tan_share =
            measure_share(|lightness, b| lightness > TAN_LIGHTNESS && b > TAN_YELLOWNESS);
        let means = find_cluster_means(&whiteness.select(&mask));
        let is_dark = whiteness.threshold(means[0].midpoint(means[1])).invert();
        let tones = CoatTones {
            is_black_and_tan: black_share > MINIMUM_BLACK_SHARE && tan_share > MINIMUM_TAN_SHARE,
            is_ginger: compute_percentile(b.select(&mask), 0.5) > GINGER_YELLOWNESS
                && compute_percentile(a.select(&mask), 0.5) > GINGER_REDNESS
                && compute_percentile(lightness.select(&mask), 0.5) > GINGER_LIGHTNESS,
        };
        Self {
            tones,
            window,
            mask,
            is_dark,
        }
    }

    /// Returns the dark patches of the trunk behind `head`, or the light ones when they
    /// `are_light`. The largest is first.
    pub fn locate_patches(&self, head: &HeadDetection, are_light: bool) -> Vec<CoatPatch> {
        let head_center = self.window.to_photo.inverse() * head.get_center();
        let start = head.get_size() * TRUNK_DISTANCE / self.window.get_scale();
        let trunk = Mask::from_points(self.mask.width, self.mask.height, |point| {
            self.mask.get_nearest(point) && point.distance(head_center) > start
        });
        let points = trunk.list_points();
        let end = (points.iter().map(|point| point.distance(head_center))).fold(0.0, f64::max);
        let trunk_size = (points.len() as f64).sqrt();
        let coverage: Plane = self.is_dark.map(|is_dark| f32::from(is_dark != are_light));
        let patches = (coverage.blur_within(&trunk, PATCH_SIGMA).threshold(0.5)).intersect(&trunk);
        let radii = patches.invert().compute_distance();
        let peaks = radii
            .find_peaks(PATCH_CANDIDATE_COUNT, trunk_size * 0.2)
            .into_iter();
        peaks
            .filter(|&(_, radius)| radius > MINIMUM_PATCH_RADIUS)
            .map(|(center, radius)| {
                let column =
                    (points.iter().copied()).filter(|point| (point.x - center.x).abs() < 1.0);
                let column = compute_bounds(&Vec::from_iter(column));
                CoatPatch {
                    position: (center.distance(head_center) - start) / (end - start),
                    depth: (center.y - column.y0) / column.height().max(1.0),
                    radius: f64::from(radius + EDGE_MARGIN / 2.0) / trunk_size,
                }
            })
            .collect()
    }
}

/// Returns the lightness of `lab`, lowered where it is colorful.
pub fn compute_whiteness(lab: &ColorImage) -> Plane {
    let [lightness, a, b] = &lab.channels;
    lightness.zip_map(&a.zip_map(b, f32::hypot), |lightness, chroma| {
        lightness - chroma * CHROMA_PENALTY
    })
}

/// Splits `samples` in two clusters, and returns their means, lower first.
pub fn find_cluster_means(samples: &[f32]) -> [f32; 2] {
    let mut means = [0.08, 0.92].map(|fraction| compute_percentile(samples.to_vec(), fraction));
    for _ in 0..4 {
        let middle = means[0].midpoint(means[1]);
        means = [false, true].map(|is_white| {
            let members = samples
                .iter()
                .filter(|&&sample| (sample > middle) == is_white);
            members.clone().sum::<f32>() / members.count().max(1) as f32
        });
    }
    means
}
