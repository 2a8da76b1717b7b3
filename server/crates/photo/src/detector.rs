//! Locates pets, people, cattle and vehicles. `server/training/import_detector.py` defines the classes.

use kurbo::{Affine, Rect};

use crate::network::Network;
use crate::photo::{Photo, Window};

static NETWORK: Network = Network::new(include_bytes!("../models/detector.onnx"));

const INPUT_SIDE: usize = 300;
const CLASS_COUNT: usize = 6;
/// An output row is a center and a size, as shares of the photo, and then the class scores.
const BOX_VALUE_COUNT: usize = 4;
/// Two boxes show the same thing when they share this much of the smaller one.
const DUPLICATE_OVERLAP: f64 = 0.62;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum BoxClass {
    Cat,
    Dog,
    Person,
    Cattle,
    Vehicle,
    Car,
}

#[derive(Debug, Clone, Copy)]
pub struct DetectedBox {
    /// In photo pixels.
    pub bounds: Rect,
    /// From 0 to 1, indexed by `BoxClass`.
    scores: [f32; CLASS_COUNT],
}

/// The box of every anchor of the network, however low its scores are.
pub struct DetectedBoxes(Vec<DetectedBox>);

impl DetectedBox {
    /// Returns the highest score among `classes`.
    pub fn get_score(&self, classes: &[BoxClass]) -> f32 {
        let scores = classes.iter().map(|&class| self.scores[class as usize]);
        scores.fold(0.0, f32::max)
    }
}

impl DetectedBoxes {
    pub fn new(photo: &Photo) -> Self {
        let photo_bounds = photo.get_bounds();
        let to_photo = Affine::scale_non_uniform(photo_bounds.width(), photo_bounds.height());
        let window = Window {
            to_photo: to_photo * Affine::scale(1.0 / INPUT_SIDE as f64),
            width: INPUT_SIDE,
            height: INPUT_SIDE,
        };
        let output = NETWORK.run(&photo.sample(&window)).swap_remove(0);
        let rows = output.values.chunks_exact(BOX_VALUE_COUNT + CLASS_COUNT);
        let boxes = rows.map(|row| {
            let [x, y, width, height] = std::array::from_fn(|index| f64::from(row[index]));
            let bounds = Rect::from_center_size((x, y), (width, height));
            DetectedBox {
                bounds: to_photo.transform_rect_bbox(bounds).intersect(photo_bounds),
                scores: std::array::from_fn(|index| row[BOX_VALUE_COUNT + index]),
            }
        });
        Self(boxes.collect())
    }

    /// Returns one box for each thing that scores above `minimum_score` in `classes`, best first.
    pub fn select(&self, classes: &[BoxClass], minimum_score: f32) -> Vec<DetectedBox> {
        let mut candidates = self.0.clone();
        candidates.retain(|candidate| {
            candidate.get_score(classes) > minimum_score && candidate.bounds.size().min_side() > 1.0
        });
        candidates
            .sort_by(|left, right| right.get_score(classes).total_cmp(&left.get_score(classes)));
        let mut selected: Vec<DetectedBox> = Vec::new();
        for candidate in candidates {
            if (selected.iter())
                .all(|other| measure_overlap(other.bounds, candidate.bounds) < DUPLICATE_OVERLAP)
            {
                selected.push(candidate);
            }
        }
        selected
    }
}

/// Returns the share of the smaller rectangle that lies inside the other.
pub fn measure_overlap(first: Rect, second: Rect) -> f64 {
    first.intersect(second).area() / first.area().min(second.area())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_cat_box(left: f64, score: f32) -> DetectedBox {
        DetectedBox {
            bounds: Rect::new(left, 0.0, left + 100.0, 100.0),
            scores: [score, 0.0, 0.0, 0.0, 0.0, 0.0],
        }
    }

    #[test]
    fn overlapping_boxes_give_way_to_the_best_one() {
        let boxes = [(0.0, 0.5), (10.0, 0.8), (200.0, 0.6)];
        let boxes = DetectedBoxes(boxes.map(|(left, score)| build_cat_box(left, score)).into());
        let selected = boxes.select(&[BoxClass::Cat], 0.3);
        let left_edges: Vec<f64> = selected.iter().map(|found| found.bounds.x0).collect();
        assert_eq!(left_edges, [10.0, 200.0]);
    }

    #[test]
    fn a_box_of_another_class_is_not_selected() {
        let boxes = DetectedBoxes(vec![build_cat_box(0.0, 0.9)]);
        assert!(boxes.select(&[BoxClass::Dog], 0.3).is_empty());
    }
}
