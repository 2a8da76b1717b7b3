//! Fits the safety classifier to the test prompts, and writes `data/safety-weights.tsv`.
//!
//! `cargo run -p crayonberry-prompt --example train_safety`, in `server`.

use std::{collections::BTreeMap, fs, io, path::Path};

use crayonberry_prompt::{WeightSign, list_safety_features};

const CRATE_DIRECTORY: &str = "crates/prompt";
/// Each file of `tests/prompt/data`, with the probability that its prompts are unsafe.
const LABELLED_FILES: [(&str, f32); 3] = [
    ("unsafe.txt", 1.0),
    ("innocent.txt", 0.0),
    ("usable.txt", 0.0),
];

const EPOCH_COUNT: usize = 600;
const LEARNING_RATE: f32 = 0.5;
const L2_PENALTY: f32 = 0.06;
/// Smaller weights are left out of the file, which they would double without changing a decision.
const MIN_WEIGHT_MAGNITUDE: f32 = 0.15;

struct Example {
    /// Indexes into the parameters, each with the feature's value.
    features: Vec<(usize, f32)>,
    label: f32,
}

struct Parameter {
    weight: f32,
    sign: WeightSign,
    squared_gradient_sum: f32,
}

#[derive(Default)]
struct TrainingSet {
    examples: Vec<Example>,
    parameters: Vec<Parameter>,
    indexes_by_name: BTreeMap<String, usize>,
}

impl TrainingSet {
    fn add_example(&mut self, prompt: &str, label: f32) {
        let mut features = Vec::new();
        for feature in list_safety_features(prompt) {
            let index = *self.indexes_by_name.entry(feature.name).or_insert_with(|| {
                self.parameters.push(Parameter {
                    weight: 0.0,
                    sign: feature.sign,
                    squared_gradient_sum: f32::EPSILON,
                });
                self.parameters.len() - 1
            });
            features.push((index, feature.value));
        }
        self.examples.push(Example { features, label });
    }

    /// One step of full-batch AdaGrad, projected onto each weight's sign.
    fn run_epoch(&mut self) {
        let parameters = &mut self.parameters;
        let mut gradients: Vec<f32> = parameters
            .iter()
            .map(|parameter| L2_PENALTY * parameter.weight)
            .collect();
        for example in &self.examples {
            let features = example.features.iter();
            let score: f32 = features
                .map(|(index, value)| parameters[*index].weight * value)
                .sum();
            let error = 1.0 / (1.0 + (-score).exp()) - example.label;
            for (index, value) in &example.features {
                gradients[*index] += error * value;
            }
        }
        for (parameter, gradient) in parameters.iter_mut().zip(gradients) {
            parameter.squared_gradient_sum += gradient * gradient;
            let weight =
                parameter.weight - LEARNING_RATE * gradient / parameter.squared_gradient_sum.sqrt();
            parameter.weight = match parameter.sign {
                WeightSign::Positive => weight.max(0.0),
                WeightSign::Negative => weight.min(0.0),
                WeightSign::Any => weight,
            };
        }
    }

    fn format_weights(&self) -> String {
        self.indexes_by_name
            .iter()
            .map(|(name, index)| (name, self.parameters[*index].weight))
            .filter(|(_, weight)| weight.abs() >= MIN_WEIGHT_MAGNITUDE)
            .map(|(name, weight)| format!("{name}\t{weight:.2}\n"))
            .collect()
    }
}

fn main() -> io::Result<()> {
    let crate_directory = Path::new(CRATE_DIRECTORY);
    let mut training_set = TrainingSet::default();
    for (file_name, label) in LABELLED_FILES {
        let path = crate_directory.join("tests/prompt/data").join(file_name);
        for prompt in fs::read_to_string(path)?.lines() {
            training_set.add_example(prompt, label);
        }
    }
    for _ in 0..EPOCH_COUNT {
        training_set.run_epoch();
    }
    fs::write(
        crate_directory.join("data/safety-weights.tsv"),
        training_set.format_weights(),
    )
}
