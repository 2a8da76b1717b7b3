//! Names the main object of a photo that shows no people and no clear pet.

use kurbo::Rect;

use super::Detection;
use super::pets::PET_KINDS;
use crate::classifier::{Classification, Kind, Trait, select_best};
use crate::detector::{BoxClass, DetectedBoxes};
use crate::object::{Illustration, ObjectDetection, list_template_kinds};
use crate::pet::{Region, sight_animals};
use crate::photo::Photo;

/// The detector knows few kinds, but boxes most animals and vehicles as one of these.
const OBJECT_CLASSES: [BoxClass; 5] = [
    BoxClass::Cat,
    BoxClass::Dog,
    BoxClass::Cattle,
    BoxClass::Vehicle,
    BoxClass::Car,
];
/// In a whole photo, these kinds pass for one another.
const LAND_VEHICLES: [Kind; 4] = [Kind::Car, Kind::Truck, Kind::Bus, Kind::Train];
const MINIMUM_BOX_SCORE: f32 = 0.12;
/// A box below this share of the photo's area is part of a scene.
const MINIMUM_AREA_SHARE: f64 = 0.06;
/// The detector has found no cat or dog, which scales the classifier's probability of one.
const UNDETECTED_PET_FACTOR: f32 = 0.6;
/// Families photograph these kinds less often than the horses, dogs and toys that pass for them.
const RARE_KIND_FACTOR: f32 = 0.7;
/// An object is traced unless the kinds with artwork have this probability together.
const MINIMUM_KNOWN_PROBABILITY: f32 = 0.62;
/// One of them must also have this probability when a box has `CLEAR_BOX_SCORE`.
const BOXED_KIND_PROBABILITY: f32 = 0.13;
const CLEAR_BOX_SCORE: f32 = 0.25;
/// Without such a box it needs these, in all crops together and in the whole photo alone. A
/// tower or a rock can look like an animal up close.
const UNBOXED_KIND_PROBABILITY: f32 = 0.5;
const UNBOXED_PHOTO_PROBABILITY: f32 = 0.32;
/// A box of a person with this score halves the probability that a photo needs to be searched for one.
const PERSON_BOX_SCORE: f32 = 0.45;
const PERSON_PROBABILITY: f32 = 0.44;
/// From this probability of one kind, an object outweighs a doubtful face.
const CERTAIN_PROBABILITY: f32 = 0.6;
/// From this probability, a plush toy needs no box, and outweighs a doubtful pet.
const LIKELY_PLUSH_PROBABILITY: f32 = 0.36;
/// A toy that the parent names is a plush one from this probability of any furry kind.
const FURRY_TOY_PROBABILITY: f32 = 0.4;
const SEVERAL_PROBABILITY: f32 = 0.6;
const MINIMUM_TRACED_CONFIDENCE: f32 = 0.55;

pub struct MainObject {
    detection: Option<ObjectDetection>,
    /// In photo pixels.
    bounds: Rect,
    /// The mean of up to four crops: the photo, its middle, the object network's and the detector's.
    classification: Classification,
    /// The whole photo alone.
    photo_view: Classification,
    has_object_box: bool,
    has_person_box: bool,
}

impl MainObject {
    pub fn new(photo: &Photo, boxes: &DetectedBoxes) -> Self {
        let detection = ObjectDetection::new(photo);
        let minimum_area = photo.get_bounds().area() * MINIMUM_AREA_SHARE;
        let find_large_box = |classes: &[BoxClass], minimum_score| {
            (boxes.select(classes, minimum_score).into_iter())
                .map(|found| found.bounds)
                .find(|bounds| bounds.area() > minimum_area)
        };
        let detected_bounds = find_large_box(&OBJECT_CLASSES, MINIMUM_BOX_SCORE);
        let side = photo.get_bounds().size().min_side();
        let middle = Rect::from_center_size(photo.get_bounds().center(), (side, side));
        let masked_bounds = (detection.as_ref()).map(ObjectDetection::get_tight_bounds);
        let photo_view = Classification::new(photo, photo.get_bounds());
        let mut classification = photo_view.clone();
        let crops = [Some(middle), masked_bounds, detected_bounds];
        for (index, bounds) in crops.into_iter().flatten().enumerate() {
            let weight = 1.0 / (index + 2) as f32;
            classification = classification.blend(&Classification::new(photo, bounds), weight);
        }
        Self {
            detection,
            bounds: (masked_bounds.or(detected_bounds)).unwrap_or(photo.get_bounds()),
            classification,
            photo_view,
            has_object_box: find_large_box(&OBJECT_CLASSES, CLEAR_BOX_SCORE).is_some(),
            has_person_box: find_large_box(&[BoxClass::Person], PERSON_BOX_SCORE).is_some(),
        }
    }

    pub fn may_be_person(&self) -> bool {
        let factor = if self.has_person_box { 2.0 } else { 1.0 };
        self.compute_probability(Kind::Person) * factor > PERSON_PROBABILITY
    }

    fn compute_probability(&self, kind: Kind) -> f32 {
        let factor = match kind {
            Kind::Cat | Kind::Dog => UNDETECTED_PET_FACTOR,
            Kind::Cow | Kind::Sheep | Kind::Bear | Kind::Giraffe => RARE_KIND_FACTOR,
            _ => 1.0,
        };
        self.classification.compute_probability(&[kind]) * factor
    }

    /// Returns the likeliest kind that has artwork, unless the object is probably of none.
    fn select_kind(&self) -> Option<Kind> {
        let unknown = (self.classification).compute_probability(&[Kind::Person, Kind::Other]);
        let kinds = PET_KINDS.into_iter().chain(list_template_kinds());
        select_best(kinds.map(|kind| (kind, self.compute_probability(kind))))
            .filter(|&kind| self.is_believable(kind))
            .filter(|_| 1.0 - unknown > MINIMUM_KNOWN_PROBABILITY)
    }

    fn is_believable(&self, kind: Kind) -> bool {
        let probability = self.compute_probability(kind);
        match (self.has_object_box, kind) {
            (true, _) => probability > BOXED_KIND_PROBABILITY,
            (false, Kind::Plush) => probability > LIKELY_PLUSH_PROBABILITY,
            (false, _) => {
                let similar_kinds = match LAND_VEHICLES.contains(&kind) {
                    true => &LAND_VEHICLES[..],
                    false => &[kind],
                };
                probability > UNBOXED_KIND_PROBABILITY
                    && self.photo_view.compute_probability(similar_kinds)
                        > UNBOXED_PHOTO_PROBABILITY
            }
        }
    }

    fn are_several(&self) -> bool {
        self.photo_view.get_trait_probability(Trait::Several) > SEVERAL_PROBABILITY
    }

    pub fn is_likely_plush_toy(&self) -> bool {
        self.select_kind() == Some(Kind::Plush)
            && self.compute_probability(Kind::Plush) > LIKELY_PLUSH_PROBABILITY
    }

    pub fn is_certain(&self) -> bool {
        (self.select_kind())
            .is_some_and(|kind| self.compute_probability(kind) > CERTAIN_PROBABILITY)
    }

    pub fn into_detection(self, photo: &Photo) -> Detection {
        match self.select_kind() {
            Some(kind) if PET_KINDS.contains(&kind) => self.sight(photo, kind == Kind::Plush),
            Some(kind) => self.illustrate(kind),
            None => (self.detection)
                .filter(|object| object.confidence > MINIMUM_TRACED_CONFIDENCE)
                .map_or(Detection::Scene, Detection::Object),
        }
    }

    /// Like `into_detection`, when the parent says that the object is a toy.
    pub fn into_toy_detection(self, photo: &Photo) -> Detection {
        if self.classification.compute_probability(&PET_KINDS) > FURRY_TOY_PROBABILITY {
            return self.sight(photo, true);
        }
        match self.select_kind().filter(|_| self.is_certain()) {
            Some(kind) => self.illustrate(kind),
            None => self.detection.map_or(Detection::Scene, Detection::Object),
        }
    }

    fn sight(&self, photo: &Photo, is_plush: bool) -> Detection {
        let region = Region::from_bounds(photo, self.bounds, is_plush);
        let mut animals = sight_animals(photo, &[region], &[]);
        animals.is_heap = is_plush && self.are_several();
        Detection::Pets(animals)
    }

    fn illustrate(&self, kind: Kind) -> Detection {
        let points =
            (self.detection.as_ref()).map_or(Vec::new(), ObjectDetection::list_mask_points);
        Illustration::new(kind, &self.classification, &points, self.are_several())
            .map_or(Detection::Scene, Detection::Illustration)
    }
}
