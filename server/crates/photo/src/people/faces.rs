//! Finds the faces of the people that a photo is about.

use kurbo::{Point, Rect};

use super::landmarks::FaceLandmarks;
use super::models::detector::{FaceBox, detect_face_boxes, has_face_at};
use super::models::mesh::{estimate_landmarks, fit_landmarks, place_average_face};
use super::models::parts::{PartPrediction, fit_window, predict_parts};
use crate::Photo;

/// The mesh rejects pets and toys, but also some profiles, which a confident detector overrules.
const MINIMUM_PRESENCE: f32 = 0.7;
const CONFIDENT_DETECTOR_SCORE: f32 = 0.8;
/// Beside a certain face, a profile needs only this score.
const COMPANION_DETECTOR_SCORE: f32 = 0.6;
/// A face below this score must be found again in a close look.
const UNCHECKED_DETECTOR_SCORE: f32 = 0.7;
/// A face smaller than this share of the largest one is a bystander's.
const MINIMUM_RELATIVE_SIZE: f64 = 0.52;
/// A smaller face within this many sizes of one like it belongs to the group, as a held child's does.
const MAXIMUM_HELD_DISTANCE: f64 = 2.0;
const MAXIMUM_MESH_TO_BOX_RATIO: f64 = 1.15;
const MAXIMUM_PERSON_COUNT: usize = 12;
/// In a larger group the faces are drawn too small to show the gain of a second mesh pass.
const MAXIMUM_REFINED_COUNT: usize = 6;
const MAXIMUM_PRINT_SCORE: f32 = 0.6;
/// The tilts, in radians, at which a patch of skin is tried as a face.
const SEARCH_ROLLS: [f64; 5] = [0.0, 0.6, -0.6, 1.3, -1.3];
const SKIN_SEARCH_SIDE: f64 = 224.0;
/// The disk that holds a face's skin, in face coordinates.
const FACE_CENTER: Point = Point::new(0.0, 0.12);
const FACE_RADIUS: f64 = 0.62;

pub struct Face {
    /// In photo pixels.
    pub bounds: Rect,
    pub score: f32,
    landmarks: FaceLandmarks,
}

impl Face {
    /// The mesh of a false face can be much larger than its box, so both count.
    fn get_size(&self) -> f64 {
        self.landmarks
            .get_size()
            .min(MAXIMUM_MESH_TO_BOX_RATIO * self.bounds.height())
    }
}

/// Returns the human faces in `photo`.
pub fn detect_faces(photo: &Photo) -> Vec<Face> {
    let mut boxes = detect_face_boxes(photo);
    boxes.truncate(MAXIMUM_PERSON_COUNT);
    let is_crowd = boxes.len() > MAXIMUM_REFINED_COUNT;
    let candidates: Vec<(Face, bool)> = (boxes.iter())
        .filter_map(|face_box| fit_face(photo, face_box, is_crowd))
        .collect();
    let has_certain_face = candidates.iter().any(|&(_, is_certain)| is_certain);
    candidates
        .into_iter()
        .filter(|(face, is_certain)| {
            *is_certain || (has_certain_face && face.score > COMPANION_DETECTOR_SCORE)
        })
        .map(|(face, _)| face)
        .filter(|face| {
            face.score > UNCHECKED_DETECTOR_SCORE || is_confirmed(photo, &face.landmarks)
        })
        .collect()
}

/// Returns the face in `face_box`, and whether it is certainly one.
fn fit_face(photo: &Photo, face_box: &FaceBox, is_crowd: bool) -> Option<(Face, bool)> {
    let (landmarks, presence) = if is_crowd && face_box.score > CONFIDENT_DETECTOR_SCORE {
        estimate_landmarks(photo, face_box)
    } else {
        fit_landmarks(photo, face_box)
    };
    let is_certain = presence > MINIMUM_PRESENCE || face_box.score > CONFIDENT_DETECTOR_SCORE;
    let face = Face {
        bounds: Rect::from_center_size(face_box.center, (face_box.size, face_box.size)),
        score: face_box.score,
        landmarks,
    };
    has_eyes_in_photo(photo, &face.landmarks).then_some((face, is_certain))
}

fn has_eyes_in_photo(photo: &Photo, face: &FaceLandmarks) -> bool {
    photo
        .get_bounds()
        .contains(face.to_photo * face.photographed_eyes)
}

/// Returns the faces to draw, largest first: without prints on shirts and without bystanders.
pub fn select_faces(photo: &Photo, faces: &[Face]) -> Vec<FaceLandmarks> {
    if faces.is_empty() {
        let prediction = predict_parts(photo, fit_window(photo.get_bounds(), SKIN_SEARCH_SIDE));
        return find_missed_face(photo, &prediction, &[])
            .into_iter()
            .collect();
    }
    let mut candidates: Vec<&Face> = faces
        .iter()
        .filter(|face| !faces.iter().any(|wearer| is_printed_on(face, wearer)))
        .collect();
    candidates.sort_by(|left, right| right.get_size().total_cmp(&left.get_size()));
    let mut selected: Vec<&Face> = Vec::new();
    for face in candidates {
        let is_as_large = |other: &Face| face.get_size() > MINIMUM_RELATIVE_SIZE * other.get_size();
        let is_held_by = |other: &&Face| {
            let distance = face.bounds.center().distance(other.bounds.center());
            is_as_large(other) && distance < MAXIMUM_HELD_DISTANCE * other.get_size()
        };
        let is_confident = face.score > CONFIDENT_DETECTOR_SCORE;
        let is_in_group = selected.first().is_none_or(|largest| is_as_large(largest))
            || is_confident && selected.iter().any(is_held_by);
        if is_in_group {
            selected.push(face);
        }
    }
    selected.iter().map(|face| face.landmarks.clone()).collect()
}

/// Looks in the face skin of `prediction` for a face that is not among the `known` ones. The
/// detector misses faces that are small, in profile, lying down, cheek to cheek or half hidden.
pub fn find_missed_face(
    photo: &Photo,
    prediction: &PartPrediction,
    known: &[FaceLandmarks],
) -> Option<FaceLandmarks> {
    if known.len() >= MAXIMUM_PERSON_COUNT {
        return None;
    }
    let is_known = |point: Point| {
        known
            .iter()
            .any(|face| point.distance(face.to_photo * FACE_CENTER) < FACE_RADIUS * face.get_size())
    };
    let minimum_size = known
        .first()
        .map_or(0.0, |largest| MINIMUM_RELATIVE_SIZE * largest.get_size());
    let (center, size) = prediction
        .find_face(is_known)
        .filter(|&(_, size)| size > minimum_size)?;
    let build_box = |roll: f64| FaceBox {
        center,
        size,
        roll,
        score: 0.0,
    };
    let mut fitted = SEARCH_ROLLS
        .iter()
        .map(|&roll| fit_landmarks(photo, &build_box(roll)))
        .filter_map(|(face, presence)| (presence > MINIMUM_PRESENCE).then_some(face))
        .filter(|face| face.get_size() > minimum_size && !is_known(face.to_photo * FACE_CENTER));
    // Alone, the patch is the subject, even if its face is hidden. Beside a face it may be an ear or a hand.
    let face = match known {
        [] => (fitted.next()).or_else(|| Some(place_average_face(&build_box(0.0)))),
        _ => fitted.find(|face| is_confirmed(photo, face)),
    };
    face.filter(|face| has_eyes_in_photo(photo, face))
}

/// Whether the detector finds `face` when it sees it upright and close. The mesh alone accepts a hand.
fn is_confirmed(photo: &Photo, face: &FaceLandmarks) -> bool {
    let center = face.to_photo * face.photographed_eyes.lerp(face.photographed_chin, 0.3);
    has_face_at(photo, center, face.get_size(), face.get_roll())
}

/// A doubtful face on the chest of a clearer one is printed on that person's shirt.
fn is_printed_on(face: &Face, wearer: &Face) -> bool {
    let offset = (face.bounds.center() - wearer.bounds.center()) / wearer.bounds.height();
    face.score < MAXIMUM_PRINT_SCORE.min(wearer.score)
        && offset.x.abs() < 0.45
        && (1.3..3.0).contains(&offset.y)
}
