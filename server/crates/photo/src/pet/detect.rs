//! Finds the heads of pets.

use std::cell::OnceCell;

use kurbo::{Point, Rect};

use super::maps::{Peak, PetMaps, STRIDE, channel};
use crate::classifier::Classification;
use crate::photo::{Photo, Window};

const HEAD_SIDE: usize = 128;
/// The head network sees a square of this many head sizes.
const HEAD_EXTENT: f64 = 1.7;
/// Channels of the body network, and the score from which a peak in each may be a head.
const FAINT_HEAD_SCORES: [(usize, f32); 4] = [
    (channel::NOSE, 0.04),
    (channel::EYE, 0.04),
    (channel::DOG_HEAD, 0.08),
    (channel::CAT_HEAD, 0.08),
];
/// A pet that covers this share of the photo may be a close-up of its face.
const CLOSE_UP_SHARE: f64 = 0.5;
const MAXIMUM_HEAD_COUNT: usize = 3;
/// A candidate with less confidence is not worth a second pass.
const HOPELESS_CONFIDENCE: f32 = 0.06;
/// The classifiers see a square of this many head sizes.
const CLASSIFIER_EXTENT: f64 = 1.5;

/// A possible pet head.
pub struct HeadDetection {
    pub maps: PetMaps,
    /// The mean head probability near the center of the window.
    pub head_score: f32,
    /// How much likelier a cat is than a dog, from -1 to 1.
    pub cat_lead: f32,
    pub nose: Peak,
    /// The two best candidates, best first.
    pub eyes: Vec<Peak>,
    classification: OnceCell<Classification>,
}

impl HeadDetection {
    /// Analyzes the head of diameter `size` at `center`, both in photo pixels.
    pub fn new(photo: &Photo, center: Point, size: f64) -> Self {
        let window = Window::from_square(center, size * HEAD_EXTENT, 0.0, HEAD_SIDE);
        let maps = PetMaps::from_head(photo, window);
        let measure_center = |channel| {
            let plane = maps.get_probability(channel);
            let middle = plane.get_bounds().center();
            plane.sample_mean(&crate::curve::build_ellipse(
                middle,
                middle.x * 0.22,
                middle.y * 0.22,
            ))
        };
        let (cat_score, dog_score) = (
            measure_center(channel::CAT_HEAD),
            measure_center(channel::DOG_HEAD),
        );
        let find_central_peaks = |channel, count| {
            let peaks = maps.find_peaks(channel, 5, 2.6).into_iter();
            peaks
                .filter(|peak| peak.position.distance(center) < size * 0.68)
                .take(count)
                .collect::<Vec<Peak>>()
        };
        let nose = find_central_peaks(channel::NOSE, 1).pop().unwrap_or(Peak {
            position: center,
            score: 0.0,
        });
        let eyes = find_central_peaks(channel::EYE, 2);
        Self {
            head_score: cat_score + dog_score,
            cat_lead: cat_score - dog_score,
            nose,
            eyes,
            maps,
            classification: OnceCell::new(),
        }
    }

    pub fn get_center(&self) -> Point {
        self.maps.window.to_photo * self.maps.window.get_bounds().center()
    }

    /// Returns the head's diameter in photo pixels.
    pub fn get_size(&self) -> f64 {
        self.maps.window.get_scale() * HEAD_SIDE as f64 / HEAD_EXTENT
    }

    /// Returns the square that the classifiers see, in photo pixels.
    pub fn get_crop_bounds(&self) -> Rect {
        let extent = self.get_size() * CLASSIFIER_EXTENT;
        Rect::from_center_size(self.get_center(), (extent, extent))
    }

    /// Runs the classifier on the head, once.
    pub fn classify(&self, photo: &Photo) -> &Classification {
        (self.classification).get_or_init(|| Classification::new(photo, self.get_crop_bounds()))
    }

    /// Combines the head, nose and eye scores into one from 0 to 1.
    pub fn compute_confidence(&self) -> f32 {
        let eye_score = self.eyes.first().map_or(0.0, |eye| eye.score);
        0.5 * self.head_score + 0.25 * self.nose.score + 0.25 * eye_score
    }

    /// Repeats the analysis on the head that this one found, unless it is well framed already
    /// or the new framing is clearly worse.
    fn recenter(self, photo: &Photo) -> Self {
        if self.compute_confidence() < HOPELESS_CONFIDENCE {
            return self;
        }
        let (center, size) = (self.get_center(), self.get_size());
        let circles = self.maps.list_head_circles(0.5).into_iter();
        match circles
            .min_by(|left, right| left.0.distance(center).total_cmp(&right.0.distance(center)))
        {
            Some((found_center, found_size))
                if found_center.distance(center) > size * 0.1
                    || (found_size / size).ln().abs() > 0.15 =>
            {
                let centered = Self::new(
                    photo,
                    found_center,
                    found_size.clamp(size * 0.7, size * 1.5),
                );
                if centered.compute_confidence() > self.compute_confidence() - 0.06 {
                    centered
                } else {
                    self
                }
            }
            _ => self,
        }
    }
}

/// Analyzes each possible head in `search`, and returns the distinct ones, best first.
/// The networks can take a person for a pet, so heads at `human_faces` are skipped.
pub fn detect_heads(photo: &Photo, search: &PetMaps, human_faces: &[Rect]) -> Vec<HeadDetection> {
    let mut circles = search.list_head_circles(0.3);
    // The head map often shows only one of two pets clearly, and a turned head hardly at all.
    let pet_area = search
        .get_probability(channel::MASK)
        .threshold(0.5)
        .measure_area() as f64;
    let size = circles.first().map_or(
        pet_area.sqrt() * 0.5 * STRIDE * search.window.get_scale(),
        |&(_, size)| size,
    );
    for (channel, minimum_score) in FAINT_HEAD_SCORES.into_iter().filter(|_| pet_area > 0.0) {
        for peak in search.find_peaks(channel, 3, 6.0) {
            if peak.score > minimum_score
                && circles
                    .iter()
                    .all(|(center, _)| center.distance(peak.position) > size * 0.85)
            {
                circles.push((peak.position, size));
            }
        }
    }
    circles
        .iter_mut()
        .for_each(|(_, diameter)| *diameter = diameter.max(size * 0.75));
    // A head that fills the photo is larger than any that the body network knows.
    let bounds = photo.get_bounds();
    if pet_area * (STRIDE * search.window.get_scale()).powi(2) > bounds.area() * CLOSE_UP_SHARE
        && human_faces.is_empty()
    {
        circles.insert(
            circles.len().min(1),
            (bounds.center(), bounds.size().min_side() * 1.1),
        );
    }
    let is_human = |center: Point| {
        human_faces
            .iter()
            .any(|face| face.center().distance(center) < face.height() * 0.7)
    };
    let circles = circles
        .into_iter()
        .filter(|(center, _)| !is_human(*center))
        .take(MAXIMUM_HEAD_COUNT);
    let mut candidates: Vec<HeadDetection> = circles
        .map(|(center, size)| HeadDetection::new(photo, center, size).recenter(photo))
        .collect();
    candidates.sort_by(|left, right| {
        right
            .compute_confidence()
            .total_cmp(&left.compute_confidence())
    });
    let mut heads: Vec<HeadDetection> = Vec::new();
    for candidate in candidates {
        let is_distinct = |head: &HeadDetection| {
            let size = head.get_size().max(candidate.get_size());
            head.get_center().distance(candidate.get_center()) > size * 0.7
                && head.nose.position.distance(candidate.nose.position) > size * 0.4
        };
        if heads.iter().all(is_distinct) && !is_human(candidate.get_center()) {
            heads.push(candidate);
        }
    }
    heads
}
