//! Decides which heads are those of pets or plush toys.

use kurbo::Rect;

use super::faces::LIKELY_FACE_SCORE;
use crate::classifier::{Classification, Kind};
use crate::object::ObjectDetection;
use crate::people::Face;
use crate::pet::{HeadDetection, PetDetection, PetMaps, Species, detect_heads};
use crate::photo::Photo;

pub const PET_KINDS: [Kind; 3] = [Kind::Cat, Kind::Dog, Kind::Plush];
pub const LIVE_SPECIES: &[Species] = &[Species::Cat, Species::Dog];
const ALL_SPECIES: &[Species] = &[Species::Cat, Species::Dog, Species::Plush];

/// From this evidence that the main object is a pet, the photo is searched for heads.
const SEARCH_SCORE: f32 = 0.12;
/// A pet smaller than this share of the photo's longer side is searched for up close.
const SMALL_PET_SHARE: f64 = 0.42;
/// A head with less confidence is not worth classifying.
const MINIMUM_HEAD_CONFIDENCE: f32 = 0.15;
/// A head below this share of the main one's size is a bystander's.
const MINIMUM_RELATIVE_SIZE: f64 = 0.38;
/// A body can pass for a second, larger head, so such a head must be certain.
const LARGER_HEAD_RATIO: f64 = 1.2;
/// From this probability, a body counts as a pet's without a head. A horse can come close.
const CERTAIN_BODY_PROBABILITY: f32 = 0.9;

// Thresholds of `score_head`.
const MINIMUM_SCORE: f32 = 0.5;
const LIKELY_SCORE: f32 = 0.74;
const CERTAIN_SCORE: f32 = 0.82;
/// The classifier hardly knows a toy's head, so the head network alone decides from this confidence.
const UNCONFIRMED_HEAD_CONFIDENCE: f32 = 0.84;

/// Added to both sides of the odds of a plush toy, so that no single opinion decides.
const PROBABILITY_FLOOR: f32 = 0.02;
const SCORE_FLOOR: f32 = 0.1;
const PLUSH_NETWORK_WEIGHT: f32 = 1.1;
/// Both networks saw far more pets than toys in training. In log odds.
const PLUSH_BIAS: f32 = 0.8;
/// From this mean of both networks' plush scores, a toy needs no visible face.
const CERTAIN_PLUSH_SCORE: f32 = 0.52;

/// Returns the pets or plush toys of a photo whose main `object` is one. The classifier has
/// confirmed none of `faces`.
pub fn detect_main_pets(
    photo: &Photo,
    object: &ObjectDetection,
    faces: &[Face],
) -> Option<PetDetection> {
    let probability = object.classification.compute_probability(&PET_KINDS);
    if probability.max(object.animal_score).max(object.plush_score) < SEARCH_SCORE {
        return None;
    }
    let mut pets = detect_pets(photo, select_search_bounds(photo, object), LIVE_SPECIES);
    let is_plush = are_plush(photo, object, &pets.heads);
    if is_plush {
        pets.candidates = &[Species::Plush];
    }
    let head = &pets.heads[0];
    let score = score_head(photo, head);
    let is_pet = if faces.iter().any(|face| face.score > LIKELY_FACE_SCORE) {
        score.min(probability) > CERTAIN_SCORE
    } else if !faces.is_empty() || object.classification.may_be_person() {
        score > CERTAIN_SCORE
    } else {
        // A pet that faces away shows no head, and is still better drawn as a pet.
        let has_certain_body =
            probability > CERTAIN_BODY_PROBABILITY && object.animal_score > MINIMUM_SCORE;
        score > LIKELY_SCORE
            || score.min(probability) > MINIMUM_SCORE
            || has_certain_body
            || is_plush && is_plush_certain(photo, object, head)
    };
    is_pet.then_some(pets)
}

/// Returns the plush toys of a photo that the parent says shows a toy.
pub fn detect_plush_toys(photo: &Photo) -> Option<PetDetection> {
    let toys = detect_pets(photo, photo.get_bounds(), &[Species::Plush]);
    let head = &toys.heads[0];
    (score_head(photo, head) > MINIMUM_SCORE || is_clear_animal_head(photo, head)).then_some(toys)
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
    let others = heads.filter(|head| {
        let is_pet = match head.get_size() > size * LARGER_HEAD_RATIO {
            true => score_head(photo, head) > CERTAIN_SCORE,
            false => score_head(photo, head) > LIKELY_SCORE,
        };
        head.get_size() > size * MINIMUM_RELATIVE_SIZE
            && (is_pet || is_clear_animal_head(photo, head))
    });
    PetDetection {
        heads: std::iter::once(best).chain(others).collect(),
        search,
        candidates,
        is_beside_people: false,
    }
}

/// Finds the pets and plush toys beside the people with `faces`.
pub fn detect_companions(photo: &Photo, faces: &[Face]) -> Option<PetDetection> {
    let face_bounds: Vec<Rect> = faces.iter().map(|face| face.bounds).collect();
    let face_size = face_bounds.iter().map(Rect::height).fold(0.0, f64::max);
    let search = PetMaps::from_bounds(photo, photo.get_bounds());
    let mut heads = detect_heads(photo, &search, &face_bounds);
    // The first two tests spare most photos of people the cost of the classifier.
    heads.retain(|head| {
        head.get_size() > face_size * MINIMUM_RELATIVE_SIZE
            && head.compute_confidence().midpoint(1.0) > CERTAIN_SCORE
            && score_head(photo, head) > CERTAIN_SCORE
    });
    (!heads.is_empty()).then_some(PetDetection {
        search,
        heads,
        candidates: ALL_SPECIES,
        is_beside_people: true,
    })
}

/// Returns how surely `head` is a pet's or a plush toy's, from 0 to 1, by both networks.
fn score_head(photo: &Photo, head: &HeadDetection) -> f32 {
    let classification = head.classify(photo);
    match classification.may_be_person() {
        true => 0.0,
        false => {
            (head.compute_confidence()).midpoint(classification.compute_probability(&PET_KINDS))
        }
    }
}

fn is_clear_animal_head(photo: &Photo, head: &HeadDetection) -> bool {
    head.compute_confidence() > UNCONFIRMED_HEAD_CONFIDENCE && !head.classify(photo).may_be_person()
}

/// Returns whether the animals of a photo are plush toys, by the object network and by the
/// classifier's view of `object` and of `heads`.
fn are_plush(photo: &Photo, object: &ObjectDetection, heads: &[HeadDetection]) -> bool {
    let compute_log_odds = |classification: &Classification| {
        let [plush, live] = [&[Kind::Plush][..], &[Kind::Cat, Kind::Dog]]
            .map(|kinds| classification.compute_probability(kinds) + PROBABILITY_FLOOR);
        (plush / live).ln()
    };
    let head_terms = heads
        .iter()
        .map(|head| compute_log_odds(head.classify(photo)));
    let head_log_odds = head_terms.sum::<f32>() / heads.len() as f32;
    let classifier_log_odds = compute_log_odds(&object.classification).midpoint(head_log_odds);
    let network_odds = (object.plush_score + SCORE_FLOOR) / (object.animal_score + SCORE_FLOOR);
    classifier_log_odds + network_odds.ln() * PLUSH_NETWORK_WEIGHT + PLUSH_BIAS > 0.0
}

fn is_plush_certain(photo: &Photo, object: &ObjectDetection, head: &HeadDetection) -> bool {
    let probability = object.classification.compute_probability(&[Kind::Plush]);
    probability.midpoint(object.plush_score) > CERTAIN_PLUSH_SCORE
        || is_clear_animal_head(photo, head) && object.plush_score > object.animal_score
}

fn select_search_bounds(photo: &Photo, object: &ObjectDetection) -> Rect {
    let (bounds, side) = (photo.get_bounds(), object.bounds.size().max_side());
    let is_small_pet = side < bounds.size().max_side() * SMALL_PET_SHARE
        && object.classification.compute_probability(&PET_KINDS) > MINIMUM_SCORE;
    match is_small_pet {
        true => object.bounds.inset(side * 0.3).intersect(bounds),
        false => bounds,
    }
}
