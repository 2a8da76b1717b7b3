//! Glasses, facial hair and age, from our own classifier of a face, which sees it larger than the head classifier.

use kurbo::{Affine, Point, Vec2};

use crate::curve::compute_centroid;
use crate::people::landmarks::{EYES, FaceLandmarks, NOSE_BASE};
use crate::{Photo, network::Network, photo::Window, raster::ColorImage};

static CLASSIFIER: Network = Network::new(include_bytes!("../../../models/face_attributes.onnx"));

const TARGET_MEAN_VALUE: f32 = 0.4;
const INPUT_SIDE: usize = 128;
/// Landmarks and their positions in a training photo of side 1: the eye corners and the nose.
const ALIGNMENT: [(usize, Point); 5] = [
    (EYES[0].upper_lid[0], Point::new(0.247, 0.309)),
    (EYES[0].upper_lid[8], Point::new(0.389, 0.319)),
    (EYES[1].upper_lid[8], Point::new(0.597, 0.319)),
    (EYES[1].upper_lid[0], Point::new(0.740, 0.309)),
    (NOSE_BASE, Point::new(0.493, 0.585)),
];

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
    let window = Window {
        to_photo: landmarks.to_photo
            * align_crop(landmarks)
            * Affine::scale(1.0 / INPUT_SIDE as f64),
        width: INPUT_SIDE,
        height: INPUT_SIDE,
    };
    let compute_logits = |window: Window| {
        let outputs = CLASSIFIER.run(&lift_exposure(&photo.sample(&window)));
        std::array::from_fn(|index| f64::from(outputs[0].values[index]))
    };
    let mut logits: [f64; 13] = compute_logits(window);
    if uses_mirror {
        for (logit, other) in logits.iter_mut().zip(compute_logits(window.mirror())) {
            *logit = logit.midpoint(other);
        }
    }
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

/// Returns the similarity transform from the unit square to face coordinates that fits `ALIGNMENT`
/// best, by least squares.
pub fn align_crop(landmarks: &FaceLandmarks) -> Affine {
    let sources = ALIGNMENT.map(|(_, position)| position);
    let targets = ALIGNMENT.map(|(index, _)| landmarks.photographed_points[index]);
    let [source_center, target_center] = [sources, targets].map(|points| compute_centroid(&points));
    let (mut rotation, mut total) = (Vec2::ZERO, 0.0);
    for (source, target) in sources.into_iter().zip(targets) {
        let (source, target) = (source - source_center, target - target_center);
        rotation += Vec2::new(source.dot(target), source.cross(target));
        total += source.hypot2();
    }
    Affine::translate(-source_center.to_vec2())
        .then_rotate(rotation.atan2())
        .then_scale(rotation.hypot() / total)
        .then_translate(target_center.to_vec2())
}

/// Brightens a face that is in shadow, where a beard and the skin would look the same.
fn lift_exposure(crop: &ColorImage) -> ColorImage {
    let mean = crop.channels[0].compute_mean().clamp(0.02, 0.98);
    let gamma = (TARGET_MEAN_VALUE.ln() / mean.ln()).clamp(0.5, 1.0);
    crop.map_channels(|channel| channel.map(|value| value.powf(gamma)))
}
