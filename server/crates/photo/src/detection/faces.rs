//! Gives a second opinion on the face detector, which takes some dogs and toys for people.

use super::pets::PET_KINDS;
use crate::classifier::{Classification, Kind};
use crate::people::Face;
use crate::photo::Photo;

/// From this score a face is a person's, whatever the classifier says.
const INDISPUTABLE_SCORE: f32 = 0.9;
/// From this score a face is rejected only when it is an animal's.
pub const LIKELY_FACE_SCORE: f32 = 0.62;
/// The classifier sees a face with this margin, as a share of its height.
const MARGIN_SHARE: f64 = 0.35;
const CONFIRMING_PERSON_PROBABILITY: f32 = 0.5;
const REJECTING_PERSON_PROBABILITY: f32 = 0.05;
const REJECTING_PET_PROBABILITY: f32 = 0.7;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Verdict {
    Confirmed,
    Uncertain,
    Rejected,
}

/// Confirms `faces` when any of them is a person's, and rejects them when none can be.
pub fn judge_faces(photo: &Photo, faces: &[Face]) -> Verdict {
    let mut verdict = Verdict::Rejected;
    for face in faces {
        match judge_face(photo, face) {
            Verdict::Confirmed => return Verdict::Confirmed,
            Verdict::Uncertain => verdict = Verdict::Uncertain,
            Verdict::Rejected => {}
        }
    }
    verdict
}

pub fn judge_face(photo: &Photo, face: &Face) -> Verdict {
    if face.score > INDISPUTABLE_SCORE {
        return Verdict::Confirmed;
    }
    let crop = face.bounds.inset(face.bounds.height() * MARGIN_SHARE);
    let classification = Classification::new(photo, crop);
    let [person, pet] =
        [&[Kind::Person][..], &PET_KINDS].map(|kinds| classification.compute_probability(kinds));
    weigh_probabilities(face.score, person, pet)
}

fn weigh_probabilities(face_score: f32, person: f32, pet: f32) -> Verdict {
    let is_doubtful = face_score < LIKELY_FACE_SCORE || pet > REJECTING_PET_PROBABILITY;
    if person > CONFIRMING_PERSON_PROBABILITY {
        Verdict::Confirmed
    } else if person < REJECTING_PERSON_PROBABILITY && is_doubtful {
        Verdict::Rejected
    } else {
        Verdict::Uncertain
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_weak_face_that_looks_human_is_confirmed() {
        assert_eq!(weigh_probabilities(0.5, 0.9, 0.1), Verdict::Confirmed);
    }

    #[test]
    fn a_strong_face_that_is_surely_a_pet_is_rejected() {
        assert_eq!(weigh_probabilities(0.85, 0.001, 0.99), Verdict::Rejected);
    }

    #[test]
    fn a_face_that_may_be_human_is_not_rejected() {
        assert_eq!(weigh_probabilities(0.5, 0.1, 0.9), Verdict::Uncertain);
    }
}
