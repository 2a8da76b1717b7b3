//! Decides what kind of subject a photo shows. Each network errs on the others' subjects, so the
//! order and the thresholds here weigh them against each other.

use kurbo::Rect;

use crate::classifier::{Classification, Kind};
use crate::drawing::{Sheet, detect_sheet};
use crate::object::{CERTAIN_VEHICLE_SCORE, Illustration, ObjectDetection};
use crate::people::{self, Face};
use crate::pet::{HeadDetection, PetDetection, PetMaps, Species, detect_heads};
use crate::photo::Photo;

/// From this score a face is a person's, whatever the classifier says.
const INDISPUTABLE_FACE_SCORE: f32 = 0.9;
/// The classifier sees a face with this margin, as a share of its height.
const FACE_MARGIN_SHARE: f64 = 0.35;
const MINIMUM_ANIMAL_FACE_PROBABILITY: f32 = 0.7;
const MAXIMUM_PERSON_PROBABILITY: f32 = 0.01;
/// From this score a face outweighs any pet or object. A pet that is drawn as a person
/// is a small fault, and a person who is drawn as an animal is a grave one.
const CERTAIN_FACE_SCORE: f32 = 0.72;
/// From this score a face gives way only to a certain pet, and never to an object.
const LIKELY_FACE_SCORE: f32 = 0.62;
/// A face below this share of the photo counts only when it is certain.
const TINY_FACE_SHARE: f64 = 0.06;

const PET_KINDS: [Kind; 3] = [Kind::Cat, Kind::Dog, Kind::Plush];
pub const LIVE_SPECIES: &[Species] = &[Species::Cat, Species::Dog];
const ALL_SPECIES: &[Species] = &[Species::Cat, Species::Dog, Species::Plush];
/// From this evidence that the main object is a pet, the photo is searched for heads.
const PET_SEARCH_SCORE: f32 = 0.12;
/// A pet smaller than this share of the photo's longer side is searched for up close.
const SMALL_PET_SHARE: f64 = 0.42;
/// A head with less confidence is not worth classifying.
const MINIMUM_HEAD_CONFIDENCE: f32 = 0.15;
/// Added to both sides of the odds of a plush toy, so that no single opinion decides.
const PROBABILITY_FLOOR: f32 = 0.02;
const SCORE_FLOOR: f32 = 0.1;
const PLUSH_NETWORK_WEIGHT: f32 = 1.6;
/// Both networks saw far more pets than toys in training. In log odds.
const PLUSH_BIAS: f32 = 0.6;
/// From this mean of both networks' plush scores, a toy needs no visible face.
const CERTAIN_PLUSH_SCORE: f32 = 0.52;
/// The classifier hardly knows a toy's head, so the head network alone decides from this confidence.
const PLUSH_HEAD_CONFIDENCE: f32 = 0.8;
// Thresholds of `score_head`.
const MINIMUM_PET_SCORE: f32 = 0.5;
const SECOND_PET_SCORE: f32 = 0.74;
const CERTAIN_PET_SCORE: f32 = 0.82;
/// A very confident head counts without the classifier, at this cost.
const UNCONFIRMED_HEAD_PENALTY: f32 = 0.1;
/// A body can pass for a second, larger head, so such a head must be certain.
const LARGER_HEAD_RATIO: f64 = 1.2;
/// A head below this share of the main one's size is a bystander's.
const MINIMUM_RELATIVE_SIZE: f64 = 0.38;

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
    if faces.iter().all(|face| is_false_face(photo, face)) {
        faces.clear();
    }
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

/// The face detector takes some dogs and toys for people. The classifier overrules it only when it
/// all but rules a person out.
fn is_false_face(photo: &Photo, face: &Face) -> bool {
    if face.score > INDISPUTABLE_FACE_SCORE {
        return false;
    }
    let classification = Classification::new(
        photo,
        face.bounds.inset(face.bounds.height() * FACE_MARGIN_SHARE),
    );
    let is_animal =
        classification.compute_probability(&PET_KINDS) > MINIMUM_ANIMAL_FACE_PROBABILITY;
    (is_animal || face.score < LIKELY_FACE_SCORE)
        && classification.compute_probability(&[Kind::Person]) < MAXIMUM_PERSON_PROBABILITY
}

/// Returns whether the animals of a photo are plush toys, by the object network and by the
/// classifier's view of `object` and of `heads`.
fn are_plush(photo: &Photo, object: &ObjectDetection, heads: &[HeadDetection]) -> bool {
    let compute_log_odds = |classification: &Classification| {
        let [plush, live] = [&[Kind::Plush][..], &[Kind::Cat, Kind::Dog]]
            .map(|kinds| classification.compute_probability(kinds) + PROBABILITY_FLOOR);
        (plush / live).ln()
    };
    let head_log_odds = heads
        .iter()
        .map(|head| compute_log_odds(head.classify(photo)));
    let network_log_odds =
        ((object.plush_score + SCORE_FLOOR) / (object.animal_score + SCORE_FLOOR)).ln();
    let head_log_odds = head_log_odds.sum::<f32>() / heads.len() as f32;
    compute_log_odds(&object.classification).midpoint(head_log_odds)
        + network_log_odds * PLUSH_NETWORK_WEIGHT
        + PLUSH_BIAS
        > 0.0
}

/// Weighs `object` against `faces`, none of which is certain.
fn classify_object(photo: &Photo, object: ObjectDetection, faces: Vec<Face>) -> Detection {
    let has_likely_face = faces.iter().any(|face| face.score > LIKELY_FACE_SCORE);
    let pet_probability = object.classification.compute_probability(&PET_KINDS);
    if pet_probability
        .max(object.animal_score)
        .max(object.plush_score)
        > PET_SEARCH_SCORE
    {
        let mut pets = detect_pets(photo, select_search_bounds(photo, &object), LIVE_SPECIES);
        let is_plush = are_plush(photo, &object, &pets.heads);
        if is_plush {
            pets.candidates = &[Species::Plush];
        }
        let head = &pets.heads[0];
        let score = score_head(photo, head);
        let is_contested = faces.iter().any(|face| {
            face.bounds.contains(head.get_center())
                && face.bounds.height() > head.get_size() * MINIMUM_RELATIVE_SIZE
        });
        // A pet that faces away shows no head, and is still better drawn as a pet.
        let has_pet_body = pet_probability.min(score.max(object.animal_score)) > MINIMUM_PET_SCORE;
        let is_pet = match (is_contested, has_likely_face) {
            (false, true) => false,
            (true, true) => score.min(pet_probability) > CERTAIN_PET_SCORE,
            (true, false) => score > CERTAIN_PET_SCORE,
            (false, false) if !faces.is_empty() => score > SECOND_PET_SCORE,
            (false, false) => {
                score > SECOND_PET_SCORE
                    || has_pet_body
                    || is_plush && is_plush_certain(&object, head)
            }
        };
        if is_pet {
            return Detection::Pets(pets);
        }
    }
    if has_likely_face
        || !faces.is_empty()
            && object.confidence.max(object.vehicle_score) < CERTAIN_OBJECT_CONFIDENCE
    {
        return Detection::People {
            pets: detect_companions(photo, &faces),
            faces,
        };
    }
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

fn is_plush_certain(object: &ObjectDetection, head: &HeadDetection) -> bool {
    let probability = object.classification.compute_probability(&[Kind::Plush]);
    probability.midpoint(object.plush_score) > CERTAIN_PLUSH_SCORE
        || head.compute_confidence() > PLUSH_HEAD_CONFIDENCE
            && object.plush_score > object.animal_score
}

fn select_search_bounds(photo: &Photo, object: &ObjectDetection) -> Rect {
    let (bounds, side) = (photo.get_bounds(), object.bounds.size().max_side());
    let is_small_pet = side < bounds.size().max_side() * SMALL_PET_SHARE
        && object.classification.compute_probability(&PET_KINDS) > MINIMUM_PET_SCORE;
    match is_small_pet {
        true => object.bounds.inset(side * 0.3).intersect(bounds),
        false => bounds,
    }
}

/// Detects the subject of a photo that the parent says shows a toy.
pub fn detect_toy(photo: &Photo) -> Detection {
    let pets = detect_pets(photo, photo.get_bounds(), &[Species::Plush]);
    if score_head(photo, &pets.heads[0]) > MINIMUM_PET_SCORE {
        return Detection::Pets(pets);
    }
    ObjectDetection::new(photo).map_or(Detection::Scene, Detection::Object)
}

/// Searches `bounds` for animals that are one of `candidates`. Always gives a head, so that the
/// parent can then tap its eyes and nose.
pub fn detect_pets(photo: &Photo, bounds: Rect, candidates: &'static [Species]) -> PetDetection {
    let search = PetMaps::from_bounds(photo, bounds);
    let mut heads = detect_heads(photo, &search, &[]);
    heads.retain(|head| head.compute_confidence() > MINIMUM_HEAD_CONFIDENCE);
    heads.sort_by(|left, right| score_head(photo, right).total_cmp(&score_head(photo, left)));
    let mut heads = heads.into_iter();
    let best = heads.next().unwrap_or_else(|| {
        HeadDetection::new(photo, bounds.center(), bounds.size().min_side() * 0.6)
    });
    let size = best.get_size();
    let companions = heads.filter(|head| {
        let minimum_score = match head.get_size() > size * LARGER_HEAD_RATIO {
            true => CERTAIN_PET_SCORE,
            false => SECOND_PET_SCORE,
        };
        head.get_size() > size * MINIMUM_RELATIVE_SIZE
            && score_head(photo, head).max(head.compute_confidence() - UNCONFIRMED_HEAD_PENALTY)
                > minimum_score
    });
    PetDetection {
        heads: std::iter::once(best).chain(companions).collect(),
        search,
        candidates,
    }
}

/// Finds the pets beside the people with `faces`.
fn detect_companions(photo: &Photo, faces: &[Face]) -> Option<PetDetection> {
    let face_bounds: Vec<Rect> = faces.iter().map(|face| face.bounds).collect();
    let face_size = face_bounds.iter().map(Rect::height).fold(0.0, f64::max);
    let search = PetMaps::from_bounds(photo, photo.get_bounds());
    let mut heads = detect_heads(photo, &search, &face_bounds);
    // The first two tests spare most photos of people the cost of the classifier.
    heads.retain(|head| {
        head.get_size() > face_size * MINIMUM_RELATIVE_SIZE
            && head.compute_confidence().midpoint(1.0) > CERTAIN_PET_SCORE
            && score_head(photo, head) > CERTAIN_PET_SCORE
    });
    (!heads.is_empty()).then_some(PetDetection {
        search,
        heads,
        candidates: ALL_SPECIES,
    })
}

/// Returns how surely `head` is a pet's or a plush toy's, from 0 to 1, by both networks.
fn score_head(photo: &Photo, head: &HeadDetection) -> f32 {
    let probability = head.classify(photo).compute_probability(&PET_KINDS);
    head.compute_confidence().midpoint(probability)
}
