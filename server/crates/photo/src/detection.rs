//! Decides what kind of subject a photo shows. Each network errs on the others' subjects, so the
//! order and the thresholds here weigh them against each other.

use kurbo::Rect;

use crate::drawing::{Sheet, detect_sheet};
use crate::object::ObjectDetection;
use crate::people::{self, Face};
use crate::pet::{HeadDetection, PetMaps, Species, detect_heads};
use crate::photo::Photo;

/// From this score a face is a person's, whatever else is found. A pet that is drawn as a person
/// is a small fault, and a person who is drawn as an animal is a grave one.
const CERTAIN_FACE_SCORE: f32 = 0.72;
/// From this score a face gives way only to a certain pet, and never to an object.
const LIKELY_FACE_SCORE: f32 = 0.62;
/// A face below this share of the photo counts only when it is certain.
const TINY_FACE_SHARE: f64 = 0.06;

const MINIMUM_PET_CONFIDENCE: f32 = 0.38;
const SECOND_PET_CONFIDENCE: f32 = 0.68;
/// A body can pass for a second, larger head, so such a head needs more confidence.
const LARGER_SECOND_PET_CONFIDENCE: f32 = 0.82;
const CERTAIN_PET_CONFIDENCE: f32 = 0.73;
const MINIMUM_PLUSH_CONFIDENCE: f32 = 0.55;
/// A head below this share of the main one's size is a bystander's.
const MINIMUM_RELATIVE_SIZE: f64 = 0.38;

const MINIMUM_ANIMAL_SCORE: f32 = 0.1;
const LIKELY_ANIMAL_SCORE: f32 = 0.45;
const CERTAIN_ANIMAL_SCORE: f32 = 0.7;
const MINIMUM_OBJECT_CONFIDENCE: f32 = 0.4;
const CERTAIN_OBJECT_CONFIDENCE: f32 = 0.8;

/// A subject that was found, before its analysis.
pub enum Detection {
    People {
        faces: Vec<Face>,
        pets: Option<PetDetection>,
    },
    Pets(PetDetection),
    Object {
        object: ObjectDetection,
        plush_head: Option<HeadDetection>,
    },
    Drawing(Sheet),
    Scene,
}

pub struct PetDetection {
    pub search: PetMaps,
    /// Best first. There is at least one.
    pub heads: Vec<HeadDetection>,
}

pub fn detect_subject(photo: &Photo) -> Detection {
    // A drawn face fools the face detector, so the sheet of paper decides first.
    let sheet = match detect_sheet(photo) {
        Some(sheet) if sheet.is_line_drawing => return Detection::Drawing(sheet),
        sheet => sheet.filter(|sheet| sheet.is_colored_drawing),
    };
    let mut faces = people::detect_faces(photo);
    if faces.iter().any(|face| face.score > CERTAIN_FACE_SCORE) {
        return Detection::People {
            pets: detect_companions(photo, &faces),
            faces,
        };
    }
    faces.retain(|face| {
        face.bounds.height() > photo.get_bounds().size().max_side() * TINY_FACE_SHARE
    });
    let has_likely_face = faces.iter().any(|face| face.score > LIKELY_FACE_SCORE);
    match (sheet, ObjectDetection::new(photo)) {
        (Some(sheet), _) if !has_likely_face => Detection::Drawing(sheet),
        (_, Some(object)) => classify_object(photo, object, faces),
        (_, None) => Detection::People { faces, pets: None },
    }
}

/// Weighs `object` against `faces`, none of which is certain.
fn classify_object(photo: &Photo, object: ObjectDetection, faces: Vec<Face>) -> Detection {
    let has_likely_face = faces.iter().any(|face| face.score > LIKELY_FACE_SCORE);
    let is_plush = object.is_plush() && !has_likely_face;
    if is_plush || object.animal_score > MINIMUM_ANIMAL_SCORE {
        let pets = detect_pets(photo);
        let head = &pets.heads[0];
        // Teddy bears pass for dogs but not for cats, and a cat from very close passes for plush.
        let is_toy = is_plush
            && (object.confidence > MINIMUM_OBJECT_CONFIDENCE
                || head.compute_confidence() > MINIMUM_PLUSH_CONFIDENCE);
        if is_toy
            && !(head.compute_confidence() > CERTAIN_PET_CONFIDENCE
                && head.classify(&pets.search) == Species::Cat)
        {
            return Detection::Object {
                plush_head: select_plush_head(pets),
                object,
            };
        }
        let is_contested = faces.iter().any(|face| {
            face.bounds.contains(head.get_center())
                && face.bounds.height() > head.get_size() * MINIMUM_RELATIVE_SIZE
        });
        // Any blob can be drawn as a dog, so the weaker the head, the surer the body must be.
        let is_pet = match (
            head.compute_confidence() > CERTAIN_PET_CONFIDENCE,
            is_contested || has_likely_face,
        ) {
            (true, true) => {
                object.animal_score
                    > if has_likely_face {
                        CERTAIN_ANIMAL_SCORE
                    } else {
                        LIKELY_ANIMAL_SCORE
                    }
            }
            (true, false) => true,
            (false, true) => false,
            (false, false) => {
                head.compute_confidence() > MINIMUM_PET_CONFIDENCE
                    && object.animal_score > LIKELY_ANIMAL_SCORE
            }
        };
        if is_pet && (is_contested || !has_likely_face) {
            return Detection::Pets(pets);
        }
    }
    if has_likely_face
        || !faces.is_empty()
            && object.confidence.max(object.vehicle_score) < CERTAIN_OBJECT_CONFIDENCE
    {
        Detection::People {
            pets: detect_companions(photo, &faces),
            faces,
        }
    } else if object.confidence > MINIMUM_OBJECT_CONFIDENCE {
        Detection::Object {
            object,
            plush_head: None,
        }
    } else {
        Detection::Scene
    }
}

/// Always gives a head, so that the parent can then tap its eyes and nose.
pub fn detect_pets(photo: &Photo) -> PetDetection {
    let search = PetMaps::from_photo(photo);
    let mut candidates = detect_heads(photo, &search, &[]).into_iter();
    let bounds = photo.get_bounds();
    let best = candidates.next().unwrap_or_else(|| {
        HeadDetection::new(photo, bounds.center(), bounds.size().min_side() * 0.6)
    });
    let size = best.get_size();
    let heads = std::iter::once(best)
        .chain(candidates.filter(|head| {
            is_companion(
                head,
                size,
                if head.get_size() > size * 1.2 {
                    LARGER_SECOND_PET_CONFIDENCE
                } else {
                    SECOND_PET_CONFIDENCE
                },
            )
        }))
        .collect();
    PetDetection { search, heads }
}

pub fn select_plush_head(pets: PetDetection) -> Option<HeadDetection> {
    pets.heads
        .into_iter()
        .next()
        .filter(|head| head.compute_confidence() > MINIMUM_PLUSH_CONFIDENCE)
}

/// Finds the pets beside the people with `faces`.
fn detect_companions(photo: &Photo, faces: &[Face]) -> Option<PetDetection> {
    let face_bounds: Vec<Rect> = faces.iter().map(|face| face.bounds).collect();
    let face_size = face_bounds.iter().map(Rect::height).fold(0.0, f64::max);
    let search = PetMaps::from_photo(photo);
    let mut heads = detect_heads(photo, &search, &face_bounds);
    heads.retain(|head| is_companion(head, face_size, CERTAIN_PET_CONFIDENCE));
    (!heads.is_empty()).then_some(PetDetection { search, heads })
}

fn is_companion(head: &HeadDetection, main_head_size: f64, minimum_confidence: f32) -> bool {
    head.compute_confidence() > minimum_confidence
        && head.get_size() > main_head_size * MINIMUM_RELATIVE_SIZE
}
