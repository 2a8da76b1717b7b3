//! Fits the safety and concern classifiers to the test prompts, and writes their weights to `data`.
//!
//! `cargo run -p crayonberry-prompt --example train`, in `server`.

use std::{collections::BTreeMap, fs, io, path::Path};

use crayonberry_prompt::{
    ClassifierFeature, ConcernKind, WeightSign, list_concern_features, list_safety_features,
};
use strum::VariantArray;

const PROMPT_DIRECTORY: &str = "crates/prompt/tests/prompt/data";
const DATA_DIRECTORY: &str = "crates/prompt/data";

const EPOCH_COUNT: usize = 600;
const LEARNING_RATE: f32 = 0.5;
const L2_PENALTY: f32 = 0.06;
/// Smaller weights are left out of the file, which they would double without changing a decision.
const MIN_WEIGHT_MAGNITUDE: f32 = 0.15;

/// A prompt's features, as indexes into `TrainingSet::signs` with their values.
type Example = Vec<(usize, f32)>;

#[derive(Default)]
struct TrainingSet {
    examples: Vec<Example>,
    signs: Vec<WeightSign>,
    indexes_by_name: BTreeMap<String, usize>,
}

impl TrainingSet {
    fn add_example(&mut self, features: Vec<ClassifierFeature>) {
        let index_feature = |feature: ClassifierFeature| {
            let index = *self.indexes_by_name.entry(feature.name).or_insert_with(|| {
                self.signs.push(feature.sign);
                self.signs.len() - 1
            });
            (index, feature.value)
        };
        let example = features.into_iter().map(index_feature).collect();
        self.examples.push(example);
    }

    /// Full-batch AdaGrad, projected onto each weight's sign. `labels` has one entry per example.
    fn fit_weights(&self, labels: &[bool]) -> Vec<f32> {
        let mut weights = vec![0.0; self.signs.len()];
        let mut squared_gradient_sums = vec![f32::EPSILON; self.signs.len()];
        for _ in 0..EPOCH_COUNT {
            for (index, gradient) in self
                .compute_gradients(&weights, labels)
                .into_iter()
                .enumerate()
            {
                squared_gradient_sums[index] += gradient * gradient;
                let weight =
                    weights[index] - LEARNING_RATE * gradient / squared_gradient_sums[index].sqrt();
                weights[index] = match self.signs[index] {
                    WeightSign::Positive => weight.max(0.0),
                    WeightSign::Negative => weight.min(0.0),
                    WeightSign::Any => weight,
                };
            }
        }
        weights
    }

    fn compute_gradients(&self, weights: &[f32], labels: &[bool]) -> Vec<f32> {
        let mut gradients: Vec<f32> = weights.iter().map(|weight| L2_PENALTY * weight).collect();
        for (example, label) in self.examples.iter().zip(labels) {
            let score: f32 = example
                .iter()
                .map(|(index, value)| weights[*index] * value)
                .sum();
            let error = 1.0 / (1.0 + (-score).exp()) - f32::from(*label);
            for (index, value) in example {
                gradients[*index] += error * value;
            }
        }
        gradients
    }

    /// Each line starts with `prefix`.
    fn format_weights(&self, prefix: &str, weights: &[f32]) -> String {
        self.indexes_by_name
            .iter()
            .map(|(name, index)| (name, weights[*index]))
            .filter(|(_, weight)| weight.abs() >= MIN_WEIGHT_MAGNITUDE)
            .map(|(name, weight)| format!("{prefix}{name}\t{weight:.2}\n"))
            .collect()
    }
}

fn read_prompts(file_name: &str) -> io::Result<String> {
    fs::read_to_string(Path::new(PROMPT_DIRECTORY).join(file_name))
}

/// `concern_rows` are innocent too.
fn train_safety(concern_rows: &[(&str, &str)]) -> io::Result<String> {
    let unsafe_prompts = read_prompts("unsafe.txt")?;
    let innocent_prompts = read_prompts("innocent.txt")? + &read_prompts("usable.txt")?;
    let concerns = concern_rows.iter().filter(|(label, _)| *label != "none");
    let prompts = unsafe_prompts.lines().chain(innocent_prompts.lines());
    let mut training_set = TrainingSet::default();
    for prompt in prompts.chain(concerns.map(|(_, prompt)| *prompt)) {
        training_set.add_example(list_safety_features(prompt));
    }
    let mut labels = vec![true; unsafe_prompts.lines().count()];
    labels.resize(training_set.examples.len(), false);
    Ok(training_set.format_weights("", &training_set.fit_weights(&labels)))
}

fn train_concerns(rows: &[(&str, &str)]) -> String {
    let mut training_set = TrainingSet::default();
    for (_, prompt) in rows {
        training_set.add_example(list_concern_features(prompt));
    }
    let train_kind = |kind: String| {
        let labels: Vec<bool> = rows.iter().map(|(label, _)| *label == kind).collect();
        training_set.format_weights(&format!("{kind}\t"), &training_set.fit_weights(&labels))
    };
    ConcernKind::VARIANTS
        .iter()
        .map(ConcernKind::to_string)
        .map(train_kind)
        .collect()
}

fn main() -> io::Result<()> {
    let text = read_prompts("concerns.tsv")?;
    let rows: Vec<(&str, &str)> = text
        .lines()
        .filter_map(|line| line.split_once('\t'))
        .collect();
    let directory = Path::new(DATA_DIRECTORY);
    fs::write(directory.join("safety-weights.tsv"), train_safety(&rows)?)?;
    fs::write(directory.join("concern-weights.tsv"), train_concerns(&rows))
}
