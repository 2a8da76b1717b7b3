//! Tufts of fur and patches of color.

use kurbo::{Affine, Point, Vec2};

use crate::curve::{
    Topology, compute_tangents, find_nearest_index, measure_signed_area, resample_curve,
};
use crate::lines::fit_ellipse;
use crate::raster::{ColorImage, Mask, Plane, compute_percentile, measure_color_distance};

/// The median contrast, in Lab lightness, from which a coat has stripes.
const MINIMUM_STRIPE_CONTRAST: f32 = 1.0;
const SAMPLES_PER_TUFT: usize = 10;
const TUFTS_PER_GROUP: usize = 3;
/// The height of a tuft, as a share of its length.
const TUFT_HEIGHT: f64 = 0.3;
/// Two coat colors must differ by this much in Lab, with lightness halved, to be drawn as patches.
const MINIMUM_PATCH_CONTRAST: f32 = 24.0;
/// The share of the coat that may lie between its two colors. More means shading, not patches.
const MAXIMUM_TRANSITION_SHARE: f32 = 0.17;

/// Replaces the clockwise `outline` near each of `centers` by a group of tufts, each `period`
/// pixels long, that point toward `down`.
pub fn add_tufts(outline: &[Point], centers: &[Point], period: f64, down: Vec2) -> Vec<Point> {
    let samples = resample_curve(outline, Topology::Closed, period / SAMPLES_PER_TUFT as f64);
    let tangents = compute_tangents(&samples, Topology::Closed);
    let span = SAMPLES_PER_TUFT * TUFTS_PER_GROUP;
    let mut tufted = samples.clone();
    for center in centers
        .iter()
        .filter_map(|&center| find_nearest_index(&samples, center))
        .filter(|_| samples.len() > span * 3)
    {
        let is_descending = tangents[center].dot(down) > 0.0;
        for step in 0..span {
            let offset = if is_descending { step } else { span - step };
            let index = (center + samples.len() + offset - span / 2) % samples.len();
            let phase = (step % SAMPLES_PER_TUFT) as f64 / SAMPLES_PER_TUFT as f64;
            let rise = if phase <= 0.8 {
                (phase / 0.8).powf(1.5)
            } else {
                (1.0 - phase) / 0.2
            };
            let lean = tangents[index] * if is_descending { 0.7 } else { -0.7 };
            tufted[index] =
                samples[index] + (lean - tangents[index].turn_90()) * rise * period * TUFT_HEIGHT;
        }
    }
    tufted
}

/// The texture and pattern of an animal's fur.
#[derive(Debug, Clone)]
pub struct Coat {
    /// From 0 (sleek) to 1 (shaggy).
    pub fluffiness: f64,
    pub is_striped: bool,
    /// Maps the unit circle to each patch of the coat's second color, largest first.
    pub spots: Vec<Affine>,
}

impl Coat {
    /// Measures the pixels of `lab` that lie well inside `mask`.
    pub fn new(lab: &ColorImage, mask: &Mask) -> Self {
        let fur = mask.erode(5.0);
        let measure_detail = |fine: f32, coarse: f32| {
            let detail = lab.channels[0]
                .blur(fine)
                .zip_map(&lab.channels[0].blur(coarse), |fine, coarse| {
                    (fine - coarse).abs()
                });
            compute_percentile(detail.select(&fur), 0.5)
        };
        let [lightness, _, yellowness] = lab
            .channels
            .each_ref()
            .map(|channel| compute_percentile(channel.select(&fur), 0.5));
        let patches = find_patches(lab, &fur, 4.0).map_or_else(Vec::new, |patches| {
            patches.intersect(&fur).open(3.0).trace_outlines(1.5)
        });
        let spots: Vec<Affine> = patches
            .iter()
            .filter(|outline| measure_signed_area(outline) > 60.0)
            .map(|outline| fit_ellipse(outline))
            .collect();
        Self {
            fluffiness: f64::from(measure_detail(0.8, 2.8) - 0.6).clamp(0.0, 1.0),
            // Tabbies are brown or ginger; black, white and gray coats are plain.
            is_striped: spots.is_empty()
                && (20.0..70.0).contains(&lightness)
                && yellowness > 6.0
                && measure_detail(1.2, 5.0) > MINIMUM_STRIPE_CONTRAST,
            spots,
        }
    }
}

/// Returns the rarer color of a coat that has two distinct ones, smoothed by `sigma` pixels.
fn find_patches(lab: &ColorImage, mask: &Mask, sigma: f32) -> Option<Mask> {
    let mut colors = lab.map_channels(|channel| channel.blur_within(mask, sigma / 2.0));
    colors.channels[0] = colors.channels[0].map(|lightness| lightness / 2.0);
    let indices = (0..mask.values.len())
        .step_by(7)
        .filter(|&index| mask.values[index]);
    let mut samples: Vec<[f32; 3]> = indices.map(|index| colors.get_color(index)).collect();
    samples.sort_by(|left, right| left[0].total_cmp(&right[0]));
    let mut means = [
        *samples.get(samples.len() / 10)?,
        *samples.get(samples.len() * 9 / 10)?,
    ];
    // The position of `color` between the two means: 0 at the first and 1 at the second.
    let locate = |color: [f32; 3], [first, second]: [[f32; 3]; 2]| {
        let projection: f32 = (0..3)
            .map(|axis| (color[axis] - first[axis]) * (second[axis] - first[axis]))
            .sum();
        projection / measure_color_distance(first, second).powi(2).max(1e-3)
    };
    for _ in 0..6 {
        means = [false, true].map(|is_second| {
            let members: Vec<&[f32; 3]> = samples
                .iter()
                .filter(|&&color| (locate(color, means) > 0.5) == is_second)
                .collect();
            [0, 1, 2].map(|axis| {
                members.iter().map(|color| color[axis]).sum::<f32>() / members.len().max(1) as f32
            })
        });
    }
    let measure_share = |range: std::ops::Range<f32>| {
        samples
            .iter()
            .filter(|&&color| range.contains(&locate(color, means)))
            .count() as f32
            / samples.len() as f32
    };
    if measure_color_distance(means[0], means[1]) < MINIMUM_PATCH_CONTRAST
        || measure_share(0.3..0.7) > MAXIMUM_TRANSITION_SHARE
    {
        return None;
    }
    let is_second_rarer = measure_share(0.5..f32::MAX) < 0.5;
    let values = (0..mask.values.len())
        .map(|index| f32::from((locate(colors.get_color(index), means) > 0.5) == is_second_rarer));
    Some(
        Plane::from_values(mask.width, mask.height, values.collect())
            .blur_within(mask, sigma)
            .threshold(0.5),
    )
}
