//! Selects the headwear to draw.

use crate::people::models::distribution::Distribution;
use crate::people::models::head_classifier::Headwear;

pub const UNCOVERED: [Headwear; 2] = [Headwear::None, Headwear::Headband];
const COVERINGS: [Headwear; 6] = [
    Headwear::Cap,
    Headwear::Beanie,
    Headwear::Brimmed,
    Headwear::Helmet,
    Headwear::Headscarf,
    Headwear::Hood,
];
/// The probability, among the coverings, below which the kind is in doubt.
const CERTAIN_KIND_SHARE: f64 = 0.55;

pub fn select_headwear(scores: &Distribution<Headwear>, femininity: f64) -> Headwear {
    let kind = scores.select_by_group(&[&UNCOVERED, &COVERINGS]);
    let share = scores.sum_probabilities(&[kind]) / scores.sum_probabilities(&COVERINGS);
    let has_brim = scores.sum_probabilities(&[Headwear::Cap, Headwear::Brimmed, Headwear::Helmet])
        > scores.sum_probabilities(&[Headwear::Beanie, Headwear::Headscarf, Headwear::Hood]);
    match kind {
        // On a boy, a headband is far more often a highlight in the hair.
        Headwear::Headband if femininity < 0.5 => Headwear::None,
        _ if UNCOVERED.contains(&kind) || share > CERTAIN_KIND_SHARE => kind,
        _ if has_brim => Headwear::Bucket,
        _ => Headwear::Beanie,
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use Headwear::*;

    #[test]
    fn doubt_between_a_cap_and_a_sun_hat_gives_a_bucket_hat() {
        let scores = Distribution::from_weights([(Cap, 0.45), (Brimmed, 0.45), (None, 0.1)]);
        assert_eq!(select_headwear(&scores, 0.5), Bucket);
    }

    #[test]
    fn doubtful_headscarf_becomes_a_beanie() {
        let scores = Distribution::from_weights([(Headscarf, 0.45), (Beanie, 0.35), (Cap, 0.2)]);
        assert_eq!(select_headwear(&scores, 0.5), Beanie);
    }
}
