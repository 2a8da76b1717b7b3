//! Decides which of the detector's boxes hold pets.

use kurbo::Rect;

use super::faces::{Verdict, judge_face};
use crate::classifier::{Classification, Kind, compute_log_odds};
use crate::detector::{BoxClass, DetectedBox, DetectedBoxes, measure_overlap};
use crate::people::Face;
use crate::pet::{PetDetection, Region, sight_animals};
use crate::photo::Photo;

pub const PET_KINDS: [Kind; 3] = [Kind::Cat, Kind::Dog, Kind::Plush];
const PET_CLASSES: [BoxClass; 2] = [BoxClass::Cat, BoxClass::Dog];

/// A box with a lower score is not worth classifying.
const MINIMUM_BOX_SCORE: f32 = 0.14;
const MAXIMUM_CANDIDATE_COUNT: usize = 3;
/// Children's drawings stay below this score.
const PHOTOGRAPHED_PET_SCORE: f32 = 0.55;
/// Plush toys stay below this score.
const INDISPUTABLE_BOX_SCORE: f32 = 0.7;
/// A box below this share of the photo's area is part of a scene.
const MINIMUM_AREA_SHARE: f64 = 0.015;
/// A box below this share of the largest pet's area is a bystander's.
const MINIMUM_RELATIVE_AREA: f64 = 0.25;

// The log odds that a box holds a cat or a dog are a linear function of both networks' log odds.
// The weights are a logistic regression on COCO photos, and the bias is raised for family photos.
const DETECTOR_WEIGHT: f32 = 2.1;
const CLASSIFIER_WEIGHT: f32 = 0.45;
const PET_BIAS: f32 = 0.3;
/// A pet needs these log odds to join people or another pet, or to overrule a sign of a person.
const CLEAR_LOG_ODDS: f32 = 1.0;
/// A plush toy beside people needs this probability and this score. Bright clothes come close.
const COMPANION_PLUSH_PROBABILITY: f32 = 0.85;
const COMPANION_PLUSH_SCORE: f32 = 0.22;
/// A companion's box is at least this many times as long as the largest face.
const MINIMUM_COMPANION_SIZE: f64 = 1.0;
/// People whose faces are below this share of a pet's length are bystanders.
const BYSTANDER_FACE_SHARE: f64 = 0.11;
/// A face may be a pet's own when this share of it lies in the pet's box.
const OWN_FACE_OVERLAP: f64 = 0.8;

struct Candidate {
    found: DetectedBox,
    classification: Classification,
}

/// The boxes that may hold a pet, best first.
pub struct PetCandidates(Vec<Candidate>);

pub fn has_photographed_pet(boxes: &DetectedBoxes) -> bool {
    !boxes
        .select(&PET_CLASSES, PHOTOGRAPHED_PET_SCORE)
        .is_empty()
}

fn weigh_pet_evidence(box_score: f32, pet_probability: f32) -> f32 {
    compute_log_odds(box_score) * DETECTOR_WEIGHT
        + compute_log_odds(pet_probability) * CLASSIFIER_WEIGHT
        + PET_BIAS
}

impl Candidate {
    fn compute_pet_log_odds(&self) -> f32 {
        let probability = (self.classification).compute_probability(&[Kind::Cat, Kind::Dog]);
        weigh_pet_evidence(self.found.get_score(&PET_CLASSES), probability)
    }

    fn get_length(&self) -> f64 {
        self.found.bounds.size().max_side()
    }

    fn to_region(&self) -> Region {
        let [cat, dog] = PET_CLASSES.map(|class| compute_log_odds(self.found.get_score(&[class])));
        let [classified_cat, classified_dog] =
            [Kind::Cat, Kind::Dog].map(|kind| self.classification.compute_probability(&[kind]));
        let classified_share = classified_cat / (classified_cat + classified_dog + f32::EPSILON);
        Region {
            bounds: self.found.bounds,
            cat_lead: (cat - dog) * DETECTOR_WEIGHT
                + compute_log_odds(classified_share) * CLASSIFIER_WEIGHT,
        }
    }
}

impl PetCandidates {
    pub fn new(photo: &Photo, boxes: &DetectedBoxes) -> Self {
        let minimum_area = photo.get_bounds().area() * MINIMUM_AREA_SHARE;
        let candidates = (boxes.select(&PET_CLASSES, MINIMUM_BOX_SCORE).into_iter())
            .filter(|found| found.bounds.area() > minimum_area)
            .take(MAXIMUM_CANDIDATE_COUNT)
            .map(|found| Candidate {
                found,
                classification: Classification::new(photo, found.bounds),
            });
        Self(candidates.collect())
    }

    fn list_live_pets(&self, minimum_log_odds: f32) -> impl Iterator<Item = &Candidate> {
        (self.0.iter()).filter(move |pet| pet.compute_pet_log_odds() > minimum_log_odds)
    }

    /// Returns whether the face detector found `face` on a pet.
    pub fn explains_face(&self, photo: &Photo, face: &Face) -> bool {
        self.list_live_pets(CLEAR_LOG_ODDS)
            .any(|pet| measure_overlap(pet.found.bounds, face.bounds) > OWN_FACE_OVERLAP)
            && judge_face(photo, face) != Verdict::Confirmed
    }

    /// Returns whether the people with `faces` are far behind a pet.
    pub fn dominates_faces(&self, faces: &[Face]) -> bool {
        self.list_live_pets(CLEAR_LOG_ODDS)
            .any(|pet| measure_largest_face(faces) < pet.get_length() * BYSTANDER_FACE_SHARE)
    }

    pub fn has_clear_pet(&self) -> bool {
        self.list_live_pets(CLEAR_LOG_ODDS).next().is_some()
    }

    /// Returns whether the detector is sure of a pet. It takes some teddy bears for dogs.
    pub fn has_indisputable_pet(&self) -> bool {
        (self.0.iter()).any(|pet| pet.found.get_score(&PET_CLASSES) > INDISPUTABLE_BOX_SCORE)
    }

    pub fn sight_live_pets(&self, photo: &Photo) -> Option<PetDetection> {
        let mut pets = self.list_live_pets(0.0);
        let best = pets.next()?;
        let others = pets.filter(|pet| pet.compute_pet_log_odds() > CLEAR_LOG_ODDS);
        let pets: Vec<&Candidate> = std::iter::once(best).chain(others).collect();
        let largest_area = (pets.iter().map(|pet| pet.found.bounds.area())).fold(0.0, f64::max);
        let regions = (pets.into_iter())
            .filter(|pet| pet.found.bounds.area() > largest_area * MINIMUM_RELATIVE_AREA)
            .map(Candidate::to_region);
        Some(sight_animals(photo, &Vec::from_iter(regions), &[]))
    }

    /// Always gives a pet, so that the parent can then tap its eyes and nose.
    pub fn sight_likeliest_pets(&self, photo: &Photo) -> PetDetection {
        self.sight_live_pets(photo).unwrap_or_else(|| {
            let whole_photo = Region::from_bounds(photo.get_bounds());
            let region = self.0.first().map_or(whole_photo, Candidate::to_region);
            sight_animals(photo, &[region], &[])
        })
    }

    /// Returns the bounds of a plush toy beside the people with `faces`.
    pub fn find_companion_toy(&self, faces: &[Face]) -> Option<Rect> {
        let minimum_length = measure_largest_face(faces) * MINIMUM_COMPANION_SIZE;
        let toy = self.0.iter().find(|candidate| {
            let probability = candidate.classification.compute_probability(&[Kind::Plush]);
            candidate.get_length() > minimum_length
                && candidate.compute_pet_log_odds() <= CLEAR_LOG_ODDS
                && probability > COMPANION_PLUSH_PROBABILITY
                && candidate.found.get_score(&PET_CLASSES) > COMPANION_PLUSH_SCORE
        });
        toy.map(|toy| toy.found.bounds)
    }

    /// Finds the pets beside the people with `faces`.
    pub fn sight_companions(&self, photo: &Photo, faces: &[Face]) -> Option<PetDetection> {
        let minimum_length = measure_largest_face(faces) * MINIMUM_COMPANION_SIZE;
        let regions: Vec<Region> = (self.list_live_pets(CLEAR_LOG_ODDS))
            .filter(|candidate| candidate.get_length() > minimum_length)
            .map(Candidate::to_region)
            .collect();
        let face_bounds: Vec<Rect> = faces.iter().map(|face| face.bounds).collect();
        (!regions.is_empty()).then(|| sight_animals(photo, &regions, &face_bounds))
    }
}

fn measure_largest_face(faces: &[Face]) -> f64 {
    let heights = faces.iter().map(|face| face.bounds.height());
    heights.fold(0.0, f64::max)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_strong_box_is_a_pet_even_when_the_classifier_doubts_it() {
        assert!(weigh_pet_evidence(0.7, 0.2) > 0.0);
    }

    #[test]
    fn a_weak_box_is_a_pet_only_when_the_classifier_is_sure() {
        assert!(weigh_pet_evidence(0.35, 0.6) < 0.0);
        assert!(weigh_pet_evidence(0.35, 0.97) > 0.0);
    }
}
