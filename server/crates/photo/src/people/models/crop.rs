//! The aligned crop that the face and head classifiers see.

use kurbo::{Affine, Point, Vec2};

use crate::curve::compute_centroid;
use crate::people::landmarks::{EYES, FaceLandmarks, NOSE_BASE};
use crate::{network::NetworkOutput, photo::Window};

/// Landmarks and their positions in a training photo of side 1: the eye corners and the nose.
const ALIGNMENT: [(usize, Point); 5] = [
    (EYES[0].upper_lid[0], Point::new(0.247, 0.309)),
    (EYES[0].upper_lid[8], Point::new(0.389, 0.319)),
    (EYES[1].upper_lid[8], Point::new(0.597, 0.319)),
    (EYES[1].upper_lid[0], Point::new(0.740, 0.309)),
    (NOSE_BASE, Point::new(0.493, 0.585)),
];

/// Returns a window of `side` pixels around the face, `factor` times as wide as a training photo of a face.
pub fn build_crop_window(landmarks: &FaceLandmarks, factor: f64, side: usize) -> Window {
    Window {
        to_photo: landmarks.to_photo
            * align_crop(landmarks)
            * Affine::scale_about(factor, (0.5, 0.5))
            * Affine::scale(1.0 / side as f64),
        width: side,
        height: side,
    }
}

/// Returns the logits of each output of `run_network`. With `uses_mirror` they are the mean over
/// `window` and its mirror image, which is steadier and takes twice as long.
pub fn compute_mean_logits(
    window: Window,
    uses_mirror: bool,
    run_network: impl Fn(&Window) -> Vec<NetworkOutput>,
) -> Vec<Vec<f32>> {
    let compute_logits = |window: Window| -> Vec<Vec<f32>> {
        let outputs = run_network(&window).into_iter();
        outputs.map(|output| output.values).collect()
    };
    let mut logits = compute_logits(window);
    if uses_mirror {
        let mirrored = compute_logits(window.mirror());
        for (logit, other) in logits.iter_mut().flatten().zip(mirrored.concat()) {
            *logit = logit.midpoint(other);
        }
    }
    logits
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
