//! Decides what kind of subject a photo shows. Each network errs on the others' subjects, so the
//! order and the thresholds here weigh them against each other. A pet that is drawn as a person is
//! a small fault, and a person who is drawn as an animal is a grave one.

mod faces;
mod pets;

use self::faces::{LIKELY_FACE_SCORE, Verdict, judge_faces};
pub use self::pets::{LIVE_SPECIES, detect_pets};
use self::pets::{detect_companions, detect_main_pets, detect_plush_toys};
use crate::classifier::Kind;
use crate::drawing::{Sheet, detect_sheet};
use crate::object::{CERTAIN_VEHICLE_SCORE, Illustration, ObjectDetection};
use crate::people::{self, Face};
use crate::pet::PetDetection;
use crate::photo::Photo;

/// From this score a face outweighs any pet or object, unless the classifier rejects it.
const CERTAIN_FACE_SCORE: f32 = 0.72;
/// A face below this share of the photo counts only when it is certain.
const TINY_FACE_SHARE: f64 = 0.06;
const MINIMUM_OBJECT_CONFIDENCE: f32 = 0.4;
const CERTAIN_OBJECT_CONFIDENCE: f32 = 0.8;

/// A subject that was found, before its analysis.
pub enum Detection {
    People {
        faces: Vec<Face>,
        pets: Option<PetDetection>,
    },
    Pets(PetDetection),
    Illustration(Illustration),
    Object(ObjectDetection),
    Drawing(Sheet),
    Scene,
}

pub fn detect_subject(photo: &Photo) -> Detection {
    // A drawn face fools the face detector, so the sheet of paper decides first.
    let sheet = match detect_sheet(photo) {
        Some(sheet) if sheet.is_line_drawing => return Detection::Drawing(sheet),
        sheet => sheet.filter(|sheet| sheet.is_colored_drawing),
    };
    let mut faces = people::detect_faces(photo);
    let has_certain_face = faces.iter().any(|face| face.score > CERTAIN_FACE_SCORE);
    let minimum_height = photo.get_bounds().size().max_side() * TINY_FACE_SHARE;
    faces.retain(|face| has_certain_face || face.bounds.height() > minimum_height);
    let verdict = judge_faces(photo, &faces);
    if verdict == Verdict::Rejected {
        faces.clear();
    }
    let has_likely_face = faces.iter().any(|face| face.score > LIKELY_FACE_SCORE);
    if let Some(sheet) = sheet.filter(|_| !has_likely_face) {
        return Detection::Drawing(sheet);
    }
    if verdict == Verdict::Confirmed || verdict == Verdict::Uncertain && has_certain_face {
        return detect_people(photo, faces);
    }
    let Some(object) = ObjectDetection::new(photo) else {
        return Detection::People { faces, pets: None };
    };
    if let Some(pets) = detect_main_pets(photo, &object, &faces) {
        return Detection::Pets(pets);
    }
    let is_object_certain = object.confidence.max(object.vehicle_score) > CERTAIN_OBJECT_CONFIDENCE;
    match has_likely_face || !faces.is_empty() && !is_object_certain {
        true => detect_people(photo, faces),
        false => classify_object(photo, object),
    }
}

/// Detects the subject of a photo that the parent says shows a toy.
pub fn detect_toy(photo: &Photo) -> Detection {
    match detect_plush_toys(photo) {
        Some(toys) => Detection::Pets(toys),
        None => ObjectDetection::new(photo).map_or(Detection::Scene, Detection::Object),
    }
}

fn detect_people(photo: &Photo, faces: Vec<Face>) -> Detection {
    Detection::People {
        pets: detect_companions(photo, &faces),
        faces,
    }
}

fn classify_object(photo: &Photo, object: ObjectDetection) -> Detection {
    match Illustration::new(photo, &object) {
        // A bus whose windows and wheels are clear is drawn in the photo's perspective.
        Some(bus) if bus.kind == Kind::Bus && object.vehicle_score > CERTAIN_VEHICLE_SCORE => {
            Detection::Object(object)
        }
        Some(illustration) => Detection::Illustration(illustration),
        None if object.confidence > MINIMUM_OBJECT_CONFIDENCE => Detection::Object(object),
        None => Detection::Scene,
    }
}
