//! Turns a network's coarse subject map into a mask that follows the photo's edges.

use kurbo::Rect;

use crate::photo::Window;
use crate::raster::{ColorImage, Mask, Plane, compute_sigmoid, flood_labels};

/// The networks accept sizes that are multiples of this many pixels.
const NETWORK_SIZE_STEP: usize = 32;
const HISTOGRAM_SIDE: usize = 16;
/// The most that a pixel's color can add to or take from its logit.
const MAXIMUM_COLOR_EVIDENCE: f32 = 3.0;
/// A pixel with a logit beyond this, on either side of 0, keeps its class.
const CERTAIN_LOGIT: f32 = 1.3;
/// The Lab gradient, per pixel, of the strongest edges.
const MAXIMUM_GRADIENT: f32 = 12.0;
/// Holes below this share of the subject's area are filled.
const MAXIMUM_HOLE_SHARE: f32 = 0.012;

/// How much a color that is typical of the subject, or of the background, moves a pixel's logit.
#[derive(Debug, Clone, Copy)]
pub struct ColorWeights {
    pub subject: f32,
    pub background: f32,
}

/// Returns a network input window that is centered on `bounds` and covers it.
pub fn fit_network_window(bounds: Rect, longest_side: usize) -> Window {
    let window = Window::from_bounds(bounds, longest_side);
    let [width, height] = [window.width, window.height].map(|side| {
        side.next_multiple_of(NETWORK_SIZE_STEP)
            .max(2 * NETWORK_SIZE_STEP)
    });
    let size = (
        width as f64 * window.get_scale(),
        height as f64 * window.get_scale(),
    );
    Window::from_bounds(Rect::from_center_size(bounds.center(), size), longest_side)
}

/// Returns the bounds of `mask`, which covers `window` at any resolution, in photo pixels and
/// grown by `margin_share` of their longer side.
pub fn locate_mask(mask: &Mask, window: &Window, margin_share: f64) -> Option<Rect> {
    let bounds = mask
        .find_bounding_box()?
        .scale_from_origin(window.width as f64 / mask.width as f64);
    let bounds = window.to_photo.transform_rect_bbox(bounds);
    Some(bounds.inset(bounds.size().max_side() * margin_share))
}

/// Moves the boundary of the subject in `logits` onto the edges of `lab`, which has the same
/// size.
pub fn refine_mask(logits: &Plane, lab: &ColorImage, weights: ColorWeights) -> Mask {
    let lab = lab.blur(1.2);
    let evidence = compute_color_evidence(logits, &lab).blur(2.0);
    let logits = logits.zip_map(&evidence, |logit, evidence| {
        logit + evidence.max(0.0) * weights.subject + evidence.min(0.0) * weights.background
    });
    let seeds = logits.map(|logit| match logit {
        _ if logit < -CERTAIN_LOGIT => 1,
        _ if logit > CERTAIN_LOGIT => 2,
        _ => 0,
    });
    let cost = lab
        .compute_gradient_magnitude()
        .map(|gradient| gradient / MAXIMUM_GRADIENT);
    let snapped = flood_labels(&seeds, &cost)
        .map(|label| f32::from(label == 2))
        .blur(2.0);
    // Where the photo has no edge, the watershed is arbitrary and the smooth map decides.
    let mask = snapped.zip_map(&logits, |snapped, logit| {
        snapped + compute_sigmoid(logit * 1.5) > 1.0
    });
    mask.fill_holes((mask.measure_area() as f32 * MAXIMUM_HOLE_SHARE) as usize)
}

/// Returns each pixel's log likelihood ratio between the subject's colors and the background's.
fn compute_color_evidence(logits: &Plane, lab: &ColorImage) -> Plane {
    let find_bin = |index: usize| {
        let [lightness, a, b] = lab.get_color(index);
        // Chroma bins are narrow near gray, where most fur and most backgrounds lie.
        let compress = |chroma: f32| 0.5 + 0.6 * chroma / (chroma.abs() + 25.0);
        let positions = [lightness / 100.0, compress(a), compress(b)];
        positions.iter().fold(0, |bin, position| {
            bin * HISTOGRAM_SIDE
                + ((position * HISTOGRAM_SIDE as f32) as usize).min(HISTOGRAM_SIDE - 1)
        })
    };
    let bins: Vec<usize> = (0..logits.values.len()).map(find_bin).collect();
    let mut histograms = [0, 1].map(|_| vec![0.0_f32; HISTOGRAM_SIDE.pow(3)]);
    for (&bin, &logit) in bins.iter().zip(&logits.values) {
        if logit.abs() > CERTAIN_LOGIT {
            histograms[usize::from(logit > 0.0)][bin] += 1.0;
        }
    }
    let totals = histograms
        .each_ref()
        .map(|histogram| histogram.iter().sum::<f32>().max(1.0));
    let ratios: Vec<f32> = (0..HISTOGRAM_SIDE.pow(3))
        .map(|bin| {
            let [background, subject] =
                [0, 1].map(|class| histograms[class][bin] / totals[class] + 2e-4);
            (subject / background)
                .ln()
                .clamp(-MAXIMUM_COLOR_EVIDENCE, MAXIMUM_COLOR_EVIDENCE)
        })
        .collect();
    Plane::from_values(
        logits.width,
        logits.height,
        bins.iter().map(|&bin| ratios[bin]).collect(),
    )
}
