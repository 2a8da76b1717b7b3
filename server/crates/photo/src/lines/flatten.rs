//! Removes texture and keeps structure, by relative total variation (Xu, Yan, Xia and Jia, 2012).

use crate::raster::{ColorImage, Plane};

const ITERATION_COUNT: usize = 3;
/// Slopes below this, in Lab units per pixel, count as flat.
const FLAT_SLOPE: f32 = 0.1;
const SHARPNESS: f32 = 2.0;

/// Smooths away the patterns of `lab` that are finer than about `sigma` pixels. A `strength` of
/// 20 keeps faint edges, and one of 100 removes them.
pub fn flatten_texture(lab: &ColorImage, sigma: f32, strength: f32) -> ColorImage {
    let mut flat = lab.clone();
    for iteration in 0..ITERATION_COUNT {
        let blurred = flat.blur((sigma / 1.6_f32.powi(iteration as i32)).max(0.6));
        let vertical_weights = compute_weights(&flat, &blurred, strength);
        let horizontal_weights = compute_weights(
            &flat.map_channels(Plane::transpose),
            &blurred.map_channels(Plane::transpose),
            strength,
        );
        flat = lab.map_channels(|channel| {
            let columns = smooth_columns(channel, &vertical_weights);
            smooth_columns(&columns.transpose(), &horizontal_weights).transpose()
        });
    }
    flat
}

/// Returns how strongly each pixel is tied to the one below it. Texture has steep slopes that
/// cancel out in `blurred`, and an edge has slopes that do not.
fn compute_weights(image: &ColorImage, blurred: &ColorImage, strength: f32) -> Plane {
    let (width, height) = (image.width(), image.height());
    let measure_slopes = |image: &ColorImage| {
        let mut slopes = vec![0.0; width * height];
        for channel in &image.channels {
            for ((slope, upper), lower) in slopes
                .iter_mut()
                .zip(&channel.values)
                .zip(&channel.values[width..])
            {
                *slope += (lower - upper).abs() / 2.0;
            }
        }
        Plane::from_values(width, height, slopes)
    };
    let mut weights = measure_slopes(image)
        .zip_map(&measure_slopes(blurred), |slope, net_slope| {
            strength / (slope.max(SHARPNESS) * net_slope.max(FLAT_SLOPE))
        });
    weights.values[width * (height - 1)..].fill(0.0);
    weights
}

/// Solves the tridiagonal smoothing system of every column at once (the Thomas algorithm).
fn smooth_columns(input: &Plane, weights: &Plane) -> Plane {
    let width = input.width;
    let mut output = input.clone();
    let mut factors = vec![0.0; input.values.len()];
    let (zeros, mut previous_values, mut previous_factors) =
        (vec![0.0; width], vec![0.0; width], vec![0.0; width]);
    let upper_rows = std::iter::once(&zeros[..]).chain(weights.values.chunks_exact(width));
    let rows = output
        .values
        .chunks_exact_mut(width)
        .zip(factors.chunks_exact_mut(width));
    for ((values, factors), (upper, lower)) in
        rows.zip(upper_rows.zip(weights.values.chunks_exact(width)))
    {
        for x in 0..width {
            let inverse_pivot = 1.0 / (1.0 + lower[x] + upper[x] * (1.0 - previous_factors[x]));
            factors[x] = lower[x] * inverse_pivot;
            values[x] = (values[x] + upper[x] * previous_values[x]) * inverse_pivot;
        }
        previous_values.copy_from_slice(values);
        previous_factors.copy_from_slice(factors);
    }
    for (values, factors) in output
        .values
        .chunks_exact_mut(width)
        .zip(factors.chunks_exact(width))
        .rev()
    {
        for x in 0..width {
            values[x] += factors[x] * previous_values[x];
        }
        previous_values.copy_from_slice(values);
    }
    output
}
