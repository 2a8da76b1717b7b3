//! Sharpens the part maps with the colors of this photo's own hair, skin, clothes and background.

use crate::people::models::parts::{Class, PartMaps};
use crate::raster::{ColorImage, Plane};

const HISTOGRAM_SIDE: usize = 12;
/// Classes that share a color model.
const MATERIALS: [&[Class]; 4] = [
    &[Class::Background],
    &[Class::Hair],
    &[Class::Face, Class::Skin],
    &[Class::UpperClothes, Class::LowerClothes, Class::Accessory],
];
/// The share of each histogram that is spread evenly, so that a rare color decides nothing alone.
const UNIFORM_SHARE: f32 = 0.25;
/// The exponent of a color's likelihood ratio. Below 1, it trusts the network more.
const COLOR_WEIGHT: f32 = 0.6;

/// Multiplies each class by the likelihood of the pixel's color, blurred by `sigma` pixels.
pub fn apply_color_evidence(maps: &mut PartMaps, lab: &ColorImage, sigma: f32) {
    let bins: Vec<usize> = (0..lab.width() * lab.height())
        .map(|index| find_bin(lab.get_color(index)))
        .collect();
    let histograms = MATERIALS.map(|classes| {
        let mut histogram = vec![0.0_f32; HISTOGRAM_SIDE.pow(3)];
        for &class in classes {
            for (&bin, probability) in bins.iter().zip(&maps.get(class).values) {
                histogram[bin] += probability.powi(3);
            }
        }
        let total = histogram.iter().sum::<f32>().max(1.0);
        histogram
            .into_iter()
            .map(|count| count / total)
            .collect::<Vec<f32>>()
    });
    for (classes, histogram) in MATERIALS.into_iter().zip(&histograms) {
        let factors: Vec<f32> = (0..histogram.len())
            .map(|bin| {
                let mean =
                    histograms.iter().map(|other| other[bin]).sum::<f32>() / MATERIALS.len() as f32;
                (UNIFORM_SHARE + histogram[bin] / mean.max(1e-9)).powf(COLOR_WEIGHT)
            })
            .collect();
        let factors = Plane::from_values(
            lab.width(),
            lab.height(),
            bins.iter().map(|&bin| factors[bin]).collect(),
        )
        .blur(sigma);
        for &class in classes {
            maps.weight_class(class, &factors);
        }
    }
    maps.normalize();
}

fn find_bin([lightness, a, b]: [f32; 3]) -> usize {
    let compress = |chroma: f32| 0.5 + 0.6 * chroma / (chroma.abs() + 22.0);
    let to_index =
        |position: f32| ((position * HISTOGRAM_SIDE as f32) as usize).min(HISTOGRAM_SIDE - 1);
    [lightness / 100.0, compress(a), compress(b)]
        .into_iter()
        .fold(0, |bin, position| bin * HISTOGRAM_SIDE + to_index(position))
}
