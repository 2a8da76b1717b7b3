//! Tells the painted face of a figurine from a person's. The face detector and the classifier's
//! close crop both take it for a person's.

use super::CERTAIN_FACE_SCORE;
use super::objects::PERSON_BOX_SCORE;
use crate::classifier::{Classification, Kind};
use crate::detector::{BoxClass, DetectedBoxes};
use crate::people::Face;
use crate::photo::{Photo, Window};
use crate::raster::compute_percentile;

/// Skin reaches this Lab chroma only under colored light.
const PAINT_CHROMA: f32 = 36.0;
/// A whole photo of figurines has a lower probability of a person.
const MAXIMUM_PERSON_PROBABILITY: f32 = 0.02;
/// The color of a face is sampled without this margin, as a share of its height.
const MARGIN_SHARE: f64 = 0.2;
const SAMPLE_SIDE: usize = 16;

fn is_painted(photo: &Photo, face: &Face) -> bool {
    let bounds = face.bounds.inset(-face.bounds.height() * MARGIN_SHARE);
    let lab = (photo.sample(&Window::from_bounds(bounds, SAMPLE_SIDE))).to_lab();
    let [_, a, b] = (lab.channels).map(|channel| compute_percentile(channel.values, 0.5));
    a.hypot(b) > PAINT_CHROMA
}

/// Returns whether all `faces` are doubtful and brightly colored, and nothing else in `photo`
/// suggests a person.
pub fn are_figurines(photo: &Photo, boxes: &DetectedBoxes, faces: &[Face]) -> bool {
    let person_boxes = boxes.select(&[BoxClass::Person], PERSON_BOX_SCORE);
    !faces.is_empty()
        && person_boxes.is_empty()
        && (faces.iter()).all(|face| face.score < CERTAIN_FACE_SCORE && is_painted(photo, face))
        && Classification::new(photo, photo.get_bounds()).compute_probability(&[Kind::Person])
            < MAXIMUM_PERSON_PROBABILITY
}
