//! Selects the haircut to draw. A wrong one makes a child look like someone else, so in doubt it is
//! one that could pass for either.

use crate::people::models::distribution::Distribution;
use crate::people::models::head_classifier::Haircut;

/// The network's classes, in groups that look alike: clipped, shaggy, hanging, one tail, and two.
const GROUPS: [&[Haircut]; 5] = [
    &[Haircut::Bald, Haircut::Buzzed, Haircut::Short],
    &[Haircut::Shaggy],
    &[Haircut::Bob, Haircut::Long, Haircut::Locs],
    &[Haircut::Ponytail, Haircut::Bun],
    &[Haircut::Pigtails, Haircut::Braids],
];
/// What can be drawn, and how wrong it looks, from 0 to 1, on someone in each of `GROUPS`.
const CHOICES: [(&[Haircut], [f64; 5]); 6] = [
    (GROUPS[0], [0.0, 0.15, 1.0, 0.9, 1.0]),
    (GROUPS[1], [0.25, 0.0, 0.45, 0.7, 0.7]),
    (GROUPS[2], [1.0, 0.4, 0.0, 0.45, 0.45]),
    (GROUPS[3], [1.0, 0.9, 0.45, 0.0, 0.3]),
    (GROUPS[4], [1.0, 0.9, 0.6, 0.3, 0.0]),
    (&[Haircut::Sleek], [0.35, 0.4, 0.6, 0.3, 0.55]),
];

/// Returns the haircut with the least expected error.
pub fn select_haircut(scores: &Distribution<Haircut>) -> Haircut {
    let probabilities = GROUPS.map(|group| scores.sum_probabilities(group));
    let compute_error = |errors: &[f64; 5]| -> f64 {
        errors
            .iter()
            .zip(probabilities)
            .map(|(error, probability)| error * probability)
            .sum()
    };
    let best = (CHOICES.iter())
        .min_by(|left, right| compute_error(&left.1).total_cmp(&compute_error(&right.1)));
    best.map_or(Haircut::Short, |(group, _)| {
        scores.select_by_group(&[group])
    })
}

#[cfg(test)]
mod tests {
    use super::*;
    use Haircut::*;

    fn select<const N: usize>(weights: [(Haircut, f64); N]) -> Haircut {
        select_haircut(&Distribution::from_weights(weights))
    }

    #[test]
    fn similar_haircuts_together_outweigh_the_most_probable_one() {
        assert_eq!(
            select([(Short, 0.28), (Long, 0.27), (Bob, 0.25), (Locs, 0.2)]),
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
