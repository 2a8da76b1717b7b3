//! Finds the faces of the people that a photo is about.

use kurbo::{Point, Rect};

use super::landmarks::FaceLandmarks;
use super::models::detector::{FaceBox, detect_face_boxes};
use super::models::mesh::fit_landmarks;
use super::models::parts::{PartPrediction, fit_window, predict_parts};
use crate::Photo;

/// The mesh rejects pets and toys, but also some profiles, which a confident detector overrules.
const MINIMUM_PRESENCE: f32 = 0.7;
const CERTAIN_PRESENCE: f32 = 0.97;
const CONFIDENT_DETECTOR_SCORE: f32 = 0.8;
/// A face smaller than this share of the largest one is a bystander's.
const MINIMUM_RELATIVE_FACE_SIZE: f64 = 0.55;
const MAXIMUM_PERSON_COUNT: usize = 12;
const MAXIMUM_PRINT_SCORE: f32 = 0.75;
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

/// Returns the human faces in `photo`.
pub fn detect_faces(photo: &Photo) -> Vec<Face> {
    let boxes = detect_face_boxes(photo)
        .into_iter()
        .take(MAXIMUM_PERSON_COUNT);
    boxes.filter_map(|face| fit_face(photo, &face)).collect()
}

fn fit_face(photo: &Photo, face: &FaceBox) -> Option<Face> {
    let (landmarks, presence) = fit_landmarks(photo, face);
    let is_face = presence > MINIMUM_PRESENCE || face.score > CONFIDENT_DETECTOR_SCORE;
    let is_in_photo = photo
        .get_bounds()
        .contains(landmarks.to_photo * landmarks.photographed_eyes);
    let bounds = Rect::from_center_size(face.center, (face.size, face.size));
    (is_face && is_in_photo).then_some(Face {
        bounds,
        score: face.score,
        landmarks,
    })
}

/// Returns the faces to draw, largest first: without prints on shirts and without bystanders.
pub fn select_faces(photo: &Photo, faces: &[Face]) -> Vec<FaceLandmarks> {
    if faces.is_empty() {
        let prediction = predict_parts(photo, fit_window(photo.get_bounds(), SKIN_SEARCH_SIDE));
        return find_missed_face(photo, &prediction, &[])
            .into_iter()
            .collect();
    }
    let mut selected: Vec<FaceLandmarks> = faces
        .iter()
        .filter(|face| !faces.iter().any(|wearer| is_printed_on(face, wearer)))
        .map(|face| face.landmarks.clone())
        .collect();
    selected.sort_by(|left, right| right.get_size().total_cmp(&left.get_size()));
    let minimum_size = get_minimum_size(&selected);
    selected.retain(|face| face.get_size() >= minimum_size);
    selected
}

fn get_minimum_size(faces: &[FaceLandmarks]) -> f64 {
    faces.first().map_or(0.0, |largest| {
        largest.get_size() * MINIMUM_RELATIVE_FACE_SIZE
    })
}

/// Looks in the face skin of `prediction` for a face that is not among the `known` ones. The
/// detector misses faces that are small, in profile, lying down or cheek to cheek.
pub fn find_missed_face(
    photo: &Photo,
    prediction: &PartPrediction,
    known: &[FaceLandmarks],
) -> Option<FaceLandmarks> {
    let is_known = |point: Point| {
        known
            .iter()
            .any(|face| point.distance(face.to_photo * FACE_CENTER) < FACE_RADIUS * face.get_size())
    };
    let minimum_size = get_minimum_size(known);
    let (center, size) = prediction
        .find_face(is_known)
        .filter(|&(_, size)| size > minimum_size)?;
    let rolls: &[f64] = if known.is_empty() {
        &[0.0, 0.6, -0.6, 1.4, -1.4]
    } else {
        &[0.0, 0.5, -0.5]
    };
    let minimum_presence = if known.is_empty() {
        MINIMUM_PRESENCE
    } else {
        CERTAIN_PRESENCE
    };
    rolls
        .iter()
        .map(|&roll| {
            fit_landmarks(
                photo,
                &FaceBox {
                    center,
                    size,
                    roll,
                    score: 0.0,
                },
            )
        })
        .filter_map(|(face, presence)| (presence > minimum_presence).then_some(face))
        .find(|face| face.get_size() > minimum_size && !is_known(face.to_photo * FACE_CENTER))
}

/// A doubtful face on the chest of a clearer one is printed on that person's shirt.
fn is_printed_on(face: &Face, wearer: &Face) -> bool {
    let offset = (face.bounds.center() - wearer.bounds.center()) / wearer.bounds.height();
    face.score < MAXIMUM_PRINT_SCORE.min(wearer.score)
        && offset.x.abs() < 0.45
        && (1.3..3.0).contains(&offset.y)
}
