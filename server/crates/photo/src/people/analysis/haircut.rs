//! Selects the haircut to draw. A wrong one makes a child look like someone else, so in doubt it is
//! one that could pass for either.

use crate::people::models::distribution::Distribution;
use crate::people::models::head_classifier::Haircut;

const CLIPPED: [Haircut; 4] = [
    Haircut::Bald,
    Haircut::Buzzed,
    Haircut::Short,
    Haircut::Shaggy,
];
const HANGING: [Haircut; 3] = [Haircut::Bob, Haircut::Long, Haircut::Locs];
const TIED: [Haircut; 4] = [
    Haircut::Ponytail,
    Haircut::Bun,
    Haircut::Pigtails,
    Haircut::Braids,
];
/// Between these probabilities, hair may be clipped or grown.
const CLIPPED_PROBABILITIES: [f64; 2] = [0.27, 0.62];
/// Pigtails, braids and buns need this probability. A ponytail stands in for them.
const DISTINCTIVE_PROBABILITY: f64 = 0.4;

pub fn is_tied(haircut: Haircut) -> bool {
    TIED.contains(&haircut)
}

pub fn select_haircut(scores: &Distribution<Haircut>) -> Haircut {
    let [unlikely, likely] = CLIPPED_PROBABILITIES;
    let clipped = scores.sum_probabilities(&CLIPPED);
    let grown = scores.select_by_group(&[&HANGING, &TIED]);
    let is_distinctive = scores.sum_probabilities(&[grown]) > DISTINCTIVE_PROBABILITY;
    match (clipped < unlikely, is_tied(grown)) {
        _ if clipped > likely => scores.select_by_group(&[&CLIPPED]),
        (true, true) if !is_distinctive => Haircut::Ponytail,
        (true, _) => grown,
        (false, true) if is_distinctive && grown != Haircut::Ponytail => grown,
        (false, true) => Haircut::Sleek,
        (false, false) => Haircut::Shaggy,
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use Haircut::*;

    fn select<const N: usize>(weights: [(Haircut, f64); N]) -> Haircut {
        select_haircut(&Distribution::from_weights(weights))
    }

    #[test]
    fn hanging_and_tied_hair_together_outweigh_short_hair() {
        assert_eq!(
            select([
                (Short, 0.25),
                (Long, 0.24),
                (Bob, 0.21),
                (Ponytail, 0.2),
                (Bun, 0.1)
            ]),
            Long
        );
    }

    #[test]
    fn hair_that_may_be_short_or_tied_gets_no_tail() {
        assert_eq!(select([(Short, 0.45), (Ponytail, 0.55)]), Sleek);
    }

    #[test]
    fn hair_that_may_be_short_or_hanging_is_shaggy() {
        assert_eq!(select([(Short, 0.45), (Long, 0.55)]), Shaggy);
    }

    #[test]
    fn doubtful_pigtails_become_a_ponytail() {
        assert_eq!(
            select([(Pigtails, 0.35), (Ponytail, 0.33), (Bun, 0.32)]),
            Ponytail
        );
    }
}
