//! Decides how a person looks, from the scores of the head and face classifiers.

use super::calibration::{self, LOGIT_SCALE};
use super::haircut::select_haircut;
use super::headwear::{UNCOVERED, select_headwear};
use crate::people::models::distribution::Distribution;
use crate::people::models::face_classifier::FaceScores;
use crate::people::models::head_classifier::{
    AgeGroup, Eyewear, FacialHair, Forehead, Garment, Gender, HairTexture, Haircut, HeadScores,
    Headwear,
};

/// The probabilities of being a child, and a baby, that map to 0 and 1.
const YOUTH_PROBABILITIES: [f64; 2] = [0.15, 0.7];
const INFANCY_PROBABILITIES: [f64; 2] = [0.15, 0.55];
/// A teenager counts as this share of a child.
const TEEN_YOUTH: f64 = 0.42;
const MAXIMUM_ADULT_YOUTH: f64 = 0.3;
/// Between these femininities, the classified one of a bob and a shaggy cut stands.
const BOB_FEMININITIES: [f64; 2] = [0.55, 0.75];
/// Few children wear glasses, and the parent can switch missed ones on, but false ones not off.
const CHILD_EYEWEAR_MARGIN: f64 = 0.25;
const TAIL_FEMININITY: f64 = 0.68;
const BABY_INFANCY: f64 = 0.7;
/// The probabilities of bald or buzzed hair from which short hair is a baby's down, and a crew cut.
const DOWN_PROBABILITY: f64 = 0.38;
const CREW_CUT_PROBABILITY: f64 = 0.03;
const FULL_BEARD_PROBABILITY: f64 = 0.98;

#[derive(Debug, Default, Clone, Copy)]
pub struct Attributes {
    pub haircut: Haircut,
    pub texture: HairTexture,
    pub headwear: Headwear,
    pub eyewear: Eyewear,
    pub facial_hair: FacialHair,
    pub garment: Garment,
    /// The probability that hair falls over the forehead.
    pub fringe: f64,
    /// The probability that the person looks feminine.
    pub femininity: f64,
    /// From 0 for an adult to 1 for a young child.
    pub youth: f64,
    /// From 0 at three years or older to 1 for a baby.
    pub infancy: f64,
    /// The probability of being over 50.
    pub seniority: f64,
}

impl Attributes {
    pub fn select(head: &HeadScores, face: &FaceScores) -> Self {
        use AgeGroup::{Baby, Child, Senior, Teen};
        let get_age_odds = |groups: &[AgeGroup]| head.age.compute_log_odds(groups);
        let under_3 = calibration::UNDER_3.combine(get_age_odds(&[Baby]), face.under_3);
        let under_10 = calibration::UNDER_10.combine(get_age_odds(&[Baby, Child]), face.under_10);
        let under_20 =
            calibration::UNDER_20.combine(get_age_odds(&[Baby, Child, Teen]), face.under_20);
        let youth = rescale_value(
            under_10 + TEEN_YOUTH * (under_20 - under_10),
            YOUTH_PROBABILITIES,
        );
        let feminine_odds = head.gender.compute_log_odds(&[Gender::Feminine]);
        let [as_adult, as_child] = [calibration::FEMININE_ADULT, calibration::FEMININE_CHILD]
            .map(|weights| weights.combine(feminine_odds, face.feminine));
        let femininity = as_adult + youth * (as_child - as_adult);
        let is_man = youth < MAXIMUM_ADULT_YOUTH && femininity < 0.5;
        let infancy = rescale_value(under_3, INFANCY_PROBABILITIES);
        let haircuts = head
            .haircut
            .calibrate(LOGIT_SCALE, &calibration::HAIRCUT_BIASES);
        let classified = Self {
            haircut: select_haircut(&haircuts),
            texture: head
                .texture
                .calibrate(LOGIT_SCALE, &calibration::TEXTURE_BIASES)
                .select_most_probable(),
            headwear: select_headwear(
                &head
                    .headwear
                    .calibrate(LOGIT_SCALE, &calibration::HEADWEAR_BIASES),
                femininity,
            ),
            eyewear: select_eyewear(&head.eyewear, face, youth),
            facial_hair: if is_man {
                select_facial_hair(&head.facial_hair, face)
            } else {
                FacialHair::None
            },
            garment: head
                .garment
                .calibrate(LOGIT_SCALE, &calibration::GARMENT_BIASES)
                .select_most_probable(),
            fringe: head.forehead.sum_probabilities(&[Forehead::Fringe]),
            femininity,
            youth,
            infancy,
            seniority: calibration::OVER_50.combine(get_age_odds(&[Senior]), -face.under_50),
        };
        Self {
            haircut: classified.adapt_haircut(&haircuts),
            headwear: classified.adapt_headwear(),
            ..classified
        }
    }

    /// Returns the one of two similar haircuts that suits the person.
    fn adapt_haircut(&self, scores: &Distribution<Haircut>) -> Haircut {
        let cropped = scores.sum_probabilities(&[Haircut::Bald, Haircut::Buzzed]);
        let is_neat =
            self.fringe < 0.5 && self.femininity < 0.5 && self.texture != HairTexture::Curly;
        let is_girl = self.youth > MAXIMUM_ADULT_YOUTH && self.femininity > BOB_FEMININITIES[1];
        match self.haircut {
            // A baby's down looks clipped, and a child's fair, clipped hair looks bald.
            Haircut::Buzzed | Haircut::Short if self.is_baby() && cropped > DOWN_PROBABILITY => {
                Haircut::Bald
            }
            Haircut::Short if is_neat && cropped > CREW_CUT_PROBABILITY => Haircut::Crew,
            Haircut::Buzzed | Haircut::Bald if !self.is_baby() && self.infancy > 0.0 => {
                Haircut::Crew
            }
            Haircut::Bald if !self.is_baby() && self.youth > 0.0 => Haircut::Buzzed,
            // A bob is drawn neat and round, and a shaggy cut tousled.
            Haircut::Shaggy if is_girl && self.texture != HairTexture::Curly => Haircut::Bob,
            // Few older women tie their hair. On other likely girls and women, a tail is the lesser error.
            Haircut::Sleek if self.seniority > 0.5 => Haircut::Short,
            Haircut::Sleek if self.femininity > TAIL_FEMININITY => Haircut::Ponytail,
            // A hat hides where a girl's or a woman's hair is tied.
            Haircut::Short if self.is_crown_covered() && self.femininity > BOB_FEMININITIES[1] => {
                Haircut::Ponytail
            }
            Haircut::Bob if self.femininity < BOB_FEMININITIES[0] => Haircut::Shaggy,
            haircut => haircut,
        }
    }

    /// Cloth around the face of a toddler, or of a child in a coat, is a hood.
    fn adapt_headwear(&self) -> Headwear {
        let is_in_coat = self.youth > 0.8 && self.garment == Garment::Jacket;
        match self.headwear {
            Headwear::Headscarf if self.infancy > 0.0 || is_in_coat => Headwear::Hood,
            headwear => headwear,
        }
    }

    pub fn is_baby(&self) -> bool {
        self.infancy > BABY_INFANCY
    }

    pub fn has_beard(&self) -> bool {
        matches!(self.facial_hair, FacialHair::Beard | FacialHair::ShortBeard)
    }

    /// A beard includes a mustache.
    pub fn has_mustache(&self) -> bool {
        self.facial_hair != FacialHair::None
    }

    /// Whether a hat, a scarf or a hood hides the top of the head.
    pub fn is_crown_covered(&self) -> bool {
        !UNCOVERED.contains(&self.headwear)
    }

    /// Whether cloth runs over the head and down both sides of the face.
    pub fn is_wrapped(&self) -> bool {
        matches!(self.headwear, Headwear::Headscarf | Headwear::Hood)
    }

    /// Whether the hair is pulled back from the face.
    pub fn is_hair_tied(&self) -> bool {
        use Haircut::{Braids, Bun, Pigtails, Ponytail, Sleek};
        matches!(self.haircut, Ponytail | Bun | Pigtails | Braids | Sleek)
    }
}

fn select_eyewear(scores: &Distribution<Eyewear>, face: &FaceScores, youth: f64) -> Eyewear {
    let threshold = 0.5 + CHILD_EYEWEAR_MARGIN * youth;
    let kinds = [Eyewear::Glasses, Eyewear::Sunglasses];
    if calibration::EYEWEAR.combine(scores.compute_log_odds(&kinds), face.glasses) > threshold {
        scores
            .calibrate(LOGIT_SCALE, &calibration::EYEWEAR_BIASES)
            .select_by_group(&[&kinds])
    } else {
        Eyewear::None
    }
}

fn select_facial_hair(scores: &Distribution<FacialHair>, face: &FaceScores) -> FacialHair {
    let [beard, any] = [
        &[FacialHair::Beard][..],
        &[FacialHair::Beard, FacialHair::Mustache],
    ]
    .map(|classes| scores.compute_log_odds(classes));
    let beard = calibration::BEARD.combine(beard, face.beard);
    if beard > FULL_BEARD_PROBABILITY {
        FacialHair::Beard
    } else if beard > 0.5 {
        FacialHair::ShortBeard
    } else if calibration::MUSTACHE.combine(any, face.mustache) > 0.5 {
        FacialHair::Mustache
    } else {
        FacialHair::None
    }
}

/// Maps `low` to 0 and `high` to 1, and clamps the result to that range.
fn rescale_value(value: f64, [low, high]: [f64; 2]) -> f64 {
    ((value - low) / (high - low)).clamp(0.0, 1.0)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::people::models::head_classifier::HAIRCUTS;

    fn build_undecided_scores() -> HeadScores {
        HeadScores::from_logits(&vec![vec![0.0; HAIRCUTS.len()]; 9])
    }

    fn select_bearded_adult(gender: Gender) -> Attributes {
        let head = HeadScores {
            gender: Distribution::from_weights([(gender, 1.0)]),
            age: Distribution::from_weights([(AgeGroup::Adult, 1.0)]),
            facial_hair: Distribution::from_weights([(FacialHair::Beard, 1.0)]),
            ..build_undecided_scores()
        };
        Attributes::select(&head, &FaceScores::default())
    }

    #[test]
    fn only_a_masculine_face_gets_a_beard() {
        let genders = [Gender::Masculine, Gender::Feminine];
        assert_eq!(
            genders.map(|gender| select_bearded_adult(gender).has_beard()),
            [true, false]
        );
    }

    #[test]
    fn cloth_around_a_toddlers_face_is_a_hood() {
        let toddler = Attributes {
            headwear: Headwear::Headscarf,
            infancy: 0.5,
            ..Attributes::default()
        };
        assert_eq!(toddler.adapt_headwear(), Headwear::Hood);
    }

    #[test]
    fn face_classifier_decides_when_the_head_classifier_is_undecided() {
        let has_glasses = [-5.0, 5.0].map(|glasses| {
            let face = FaceScores {
                glasses,
                ..FaceScores::default()
            };
            Attributes::select(&build_undecided_scores(), &face).eyewear != Eyewear::None
        });
        assert_eq!(has_glasses, [false, true]);
    }
}
