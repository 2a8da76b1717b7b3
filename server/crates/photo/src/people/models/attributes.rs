//! Glasses, facial hair, headwear and age, from our own classifier.

use kurbo::{Affine, Point, Vec2};

use crate::curve::compute_centroid;
use crate::people::landmarks::{EYES, FaceLandmarks, NOSE_BASE};
use crate::{
    Photo,
    network::Network,
    photo::Window,
    raster::{ColorImage, compute_sigmoid},
};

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
const GLASSES_THRESHOLD: f32 = 0.5;
const BEARD_THRESHOLD: f32 = 0.55;
/// A lone mustache is rare, so it needs more evidence.
const MUSTACHE_THRESHOLD: f32 = 0.85;
/// The scores that map to 0 and 1. The training photos show fewer children than a family's do.
const YOUTH_SCORES: [f32; 2] = [0.1, 0.6];
const INFANCY_SCORES: [f32; 2] = [0.08, 0.4];

#[derive(Debug, Default, Clone, Copy)]
pub struct FaceAttributes {
    pub has_glasses: bool,
    pub has_beard: bool,
    pub has_mustache: bool,
    pub headwear: Headwear,
    /// The probability of a bare or closely clipped scalp.
    pub cropped_hair: f64,
    /// The probability that the person looks feminine. The face alone says little about a child.
    pub femininity: f64,
    /// From 0 for an adult to 1 for a young child.
    pub youth: f64,
    /// From 0 at three years or older to 1 for a baby.
    pub infancy: f64,
    /// The probability of being over 50.
    pub seniority: f64,
}

/// The probabilities of any headwear, and of its kinds.
#[derive(Debug, Default, Clone, Copy)]
pub struct Headwear {
    pub any: f64,
    pub cap: f64,
    pub beanie: f64,
    pub headscarf: f64,
}

/// Classifies the face of `landmarks`.
pub fn classify_face(photo: &Photo, landmarks: &FaceLandmarks) -> FaceAttributes {
    let window = Window {
        to_photo: landmarks.to_photo
            * align_crop(landmarks)
            * Affine::scale(1.0 / INPUT_SIDE as f64),
        width: INPUT_SIDE,
        height: INPUT_SIDE,
    };
    let [direct, mirrored] = [window, window.mirror()]
        .map(|window| CLASSIFIER.run(&lift_exposure(&photo.sample(&window))));
    let [
        glasses,
        beard,
        mustache,
        hat,
        cap,
        beanie,
        headscarf,
        cropped,
        feminine,
        under_3,
        under_10,
        under_20,
        under_50,
    ] = std::array::from_fn(|index| {
        compute_sigmoid((direct[0].values[index] + mirrored[0].values[index]) / 2.0)
    });
    let rescale =
        |score: f32, [low, high]: [f32; 2]| f64::from((score - low) / (high - low)).clamp(0.0, 1.0);
    let child = under_10.midpoint(under_20);
    let is_man = child < 0.3 && feminine < 0.5;
    FaceAttributes {
        has_glasses: glasses > GLASSES_THRESHOLD,
        has_beard: is_man && beard > BEARD_THRESHOLD,
        has_mustache: is_man && (beard > BEARD_THRESHOLD || mustache > MUSTACHE_THRESHOLD),
        headwear: Headwear {
            any: hat.into(),
            cap: cap.into(),
            beanie: beanie.into(),
            headscarf: headscarf.into(),
        },
        cropped_hair: cropped.into(),
        femininity: feminine.into(),
        youth: rescale(child, YOUTH_SCORES),
        infancy: rescale(under_3, INFANCY_SCORES),
        seniority: f64::from(1.0 - under_50),
    }
}

/// Returns the similarity transform from the unit square to face coordinates that fits `ALIGNMENT`
/// best, by least squares.
fn align_crop(landmarks: &FaceLandmarks) -> Affine {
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
