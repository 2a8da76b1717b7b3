//! Glasses, facial hair and age, from our own classifier.

use crate::people::landmarks::FaceLandmarks;
use crate::{
    Photo,
    network::Network,
    photo::Window,
    raster::{ColorImage, compute_sigmoid},
};

static CLASSIFIER: Network = Network::new(include_bytes!("../../../models/face_attributes.onnx"));

const TARGET_MEAN_VALUE: f32 = 0.4;
const INPUT_SIDE: usize = 128;
/// The side of the crop and the y of its center, in face coordinates, as in the training photos.
const CROP_EXTENT: f64 = 1.1;
const CROP_CENTER_Y: f64 = 0.21;
/// A false beard is worse than a missed one, so facial hair needs more evidence than glasses.
const GLASSES_THRESHOLD: f32 = 0.6;
const BEARD_THRESHOLD: f32 = 0.5;
const MUSTACHE_THRESHOLD: f32 = 0.85;

/// The child scores at which youth is 0 and 1. They are low because older children score low.
const ADULT_SCORE: f32 = 0.06;
const CHILD_SCORE: f32 = 0.6;

#[derive(Debug, Default, Clone, Copy)]
pub struct FaceAttributes {
    pub has_glasses: bool,
    pub has_beard: bool,
    pub has_mustache: bool,
    /// The probability that the features read as feminine. It chooses lashes, lips and the cut of a top.
    pub femininity: f64,
    /// From 0 for an adult to 1 for a young child.
    pub youth: f64,
}

/// Classifies the face of `landmarks`.
pub fn classify_face(photo: &Photo, landmarks: &FaceLandmarks) -> FaceAttributes {
    let center = landmarks.to_photo * (landmarks.photographed_eyes + (0.0, CROP_CENTER_Y));
    let window = Window::from_square(
        center,
        landmarks.get_size() * CROP_EXTENT,
        landmarks.get_roll(),
        INPUT_SIDE,
    );
    let [direct, mirrored] = [window, window.mirror()]
        .map(|window| CLASSIFIER.run(&lift_exposure(&photo.sample(&window))));
    let [glasses, beard, mustache, child, feminine] = std::array::from_fn(|index| {
        compute_sigmoid((direct[0].values[index] + mirrored[0].values[index]) / 2.0)
    });
    let is_adult = child < 0.3 && feminine < 0.5;
    FaceAttributes {
        has_glasses: glasses > GLASSES_THRESHOLD,
        has_beard: is_adult && beard > BEARD_THRESHOLD,
        has_mustache: is_adult && (beard > BEARD_THRESHOLD || mustache > MUSTACHE_THRESHOLD),
        femininity: feminine.into(),
        youth: f64::from((child - ADULT_SCORE) / (CHILD_SCORE - ADULT_SCORE)).clamp(0.0, 1.0),
    }
}

/// Brightens a face that is in shadow, where a beard and the skin would look the same.
fn lift_exposure(crop: &ColorImage) -> ColorImage {
    let mean = crop.channels[0].compute_mean().clamp(0.02, 0.98);
    let gamma = (TARGET_MEAN_VALUE.ln() / mean.ln()).clamp(0.5, 1.0);
    crop.map_channels(|channel| channel.map(|value| value.powf(gamma)))
}
