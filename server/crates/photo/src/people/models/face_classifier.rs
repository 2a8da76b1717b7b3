//! Glasses, facial hair and age, from our own classifier of a face, which sees it larger than the head classifier.

use super::crop::{build_crop_window, compute_mean_logits};
use crate::people::landmarks::FaceLandmarks;
use crate::{Photo, network::Network, raster::ColorImage};

static CLASSIFIER: Network = Network::new(include_bytes!("../../../models/face_attributes.onnx"));

const TARGET_MEAN_VALUE: f32 = 0.4;
const INPUT_SIDE: usize = 128;

/// The log odds of each attribute.
#[derive(Debug, Default, Clone, Copy)]
pub struct FaceScores {
    pub glasses: f64,
    pub beard: f64,
    pub mustache: f64,
    pub feminine: f64,
    pub under_3: f64,
    pub under_10: f64,
    pub under_20: f64,
    pub under_50: f64,
}

/// Classifies the face of `landmarks`. With `uses_mirror`, its mirror image counts as well.
pub fn classify_face(photo: &Photo, landmarks: &FaceLandmarks, uses_mirror: bool) -> FaceScores {
    let window = build_crop_window(landmarks, 1.0, INPUT_SIDE);
    let logits = compute_mean_logits(window, uses_mirror, |window| {
        CLASSIFIER.run(&lift_exposure(&photo.sample(window)))
    });
    let logits: [f64; 13] = std::array::from_fn(|index| logits[0][index].into());
    // The logits of headwear and cropped hair are skipped, since the crop cuts those off.
    let [
        glasses,
        beard,
        mustache,
        ..,
        feminine,
        under_3,
        under_10,
        under_20,
        under_50,
    ] = logits;
    FaceScores {
        glasses,
        beard,
        mustache,
        feminine,
        under_3,
        under_10,
        under_20,
        under_50,
    }
}

/// Brightens a face that is in shadow, where a beard and the skin would look the same.
fn lift_exposure(crop: &ColorImage) -> ColorImage {
    let mean = crop.channels[0].compute_mean().clamp(0.02, 0.98);
    let gamma = (TARGET_MEAN_VALUE.ln() / mean.ln()).clamp(0.5, 1.0);
    crop.map_channels(|channel| channel.map(|value| value.powf(gamma)))
}
