//! The probability of each class of one attribute.

/// Keeps log odds finite.
const MINIMUM_PROBABILITY: f64 = 1e-6;

#[derive(Debug, Clone)]
pub struct Distribution<T>(Vec<(T, f64)>);

impl<T: Copy + PartialEq> Distribution<T> {
    /// Scales `weights` so that they sum to 1.
    pub fn from_weights(weights: impl IntoIterator<Item = (T, f64)>) -> Self {
        let weights: Vec<(T, f64)> = weights.into_iter().collect();
        let total: f64 = weights.iter().map(|(_, weight)| weight).sum();
        let scale = |&(class, weight): &(T, f64)| (class, weight / total);
        Self(weights.iter().map(scale).collect())
    }

    /// `logits` and `classes` are in the same order.
    pub fn from_logits(logits: &[f32], classes: impl IntoIterator<Item = T>) -> Self {
        let weights = logits.iter().map(|&logit| f64::from(logit).exp());
        Self::from_weights(classes.into_iter().zip(weights))
    }

    /// Returns the probability of any of `classes`.
    pub fn sum_probabilities(&self, classes: &[T]) -> f64 {
        let entries = self.0.iter().filter(|(class, _)| classes.contains(class));
        entries.map(|(_, probability)| probability).sum()
    }

    /// Returns the log odds of any of `classes`.
    pub fn compute_log_odds(&self, classes: &[T]) -> f64 {
        let probability = self
            .sum_probabilities(classes)
            .clamp(MINIMUM_PROBABILITY, 1.0 - MINIMUM_PROBABILITY);
        (probability / (1.0 - probability)).ln()
    }

    /// Returns the distribution after scaling the logits by `scale` and adding each of `biases` to its class.
    pub fn calibrate(&self, scale: f64, biases: &[(T, f64)]) -> Self {
        let weigh = |&(class, probability): &(T, f64)| {
            let bias = biases.iter().find(|(other, _)| *other == class);
            (
                class,
                probability.powf(scale) * bias.map_or(1.0, |(_, bias)| bias.exp()),
            )
        };
        Self::from_weights(self.0.iter().map(weigh))
    }

    /// Returns the most probable class of the most probable of `groups`, so that similar classes
    /// do not split their votes.
    pub fn select_by_group(&self, groups: &[&[T]]) -> T {
        let compare = |left: &[T], right: &[T]| {
            self.sum_probabilities(left)
                .total_cmp(&self.sum_probabilities(right))
        };
        let group = groups.iter().max_by(|left, right| compare(left, right));
        let classes = group.into_iter().flat_map(|group| group.iter().copied());
        classes
            .max_by(|&left, &right| compare(&[left], &[right]))
            .unwrap_or(self.0[0].0)
    }

    pub fn select_most_probable(&self) -> T {
        let classes: Vec<T> = self.0.iter().map(|&(class, _)| class).collect();
        self.select_by_group(&[&classes])
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::people::models::head_classifier::Haircut;

    fn build_haircuts() -> Distribution<Haircut> {
        Distribution::from_weights([
            (Haircut::Short, 4.0),
            (Haircut::Ponytail, 3.5),
            (Haircut::Bun, 2.5),
        ])
    }

    #[test]
    fn similar_classes_outweigh_one_more_probable_class() {
        let groups: [&[Haircut]; 2] = [&[Haircut::Short], &[Haircut::Ponytail, Haircut::Bun]];
        assert_eq!(build_haircuts().select_by_group(&groups), Haircut::Ponytail);
    }

    #[test]
    fn bias_changes_the_most_probable_class() {
        let haircuts = build_haircuts().calibrate(1.0, &[(Haircut::Bun, 1.0)]);
        assert_eq!(haircuts.select_most_probable(), Haircut::Bun);
    }
}
