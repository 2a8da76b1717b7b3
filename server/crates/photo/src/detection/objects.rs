//! Names the main object of a photo that shows no people and no clear pet.

use kurbo::Rect;

use super::Detection;
use super::pets::PET_KINDS;
use crate::classifier::{Classification, Kind, Trait, select_best};
use crate::detector::{BoxClass, DetectedBoxes};
use crate::layout_network::{LayoutMaps, Surface, VehicleView};
use crate::object::{
    Illustration, LAND_VEHICLES, ObjectDetection, ToyDetection, Vehicle, analyze_toys,
    list_template_kinds,
};
use crate::pet::{Region, sight_animals};
use crate::photo::Photo;
use crate::scene::SurfaceShares;

/// The detector knows few kinds, but boxes most animals and vehicles as one of these.
const OBJECT_CLASSES: [BoxClass; 5] = [
    BoxClass::Cat,
    BoxClass::Dog,
    BoxClass::Cattle,
    BoxClass::Vehicle,
    BoxClass::Car,
];
/// A vehicle is viewed with this margin, as a share of the longer side of its box.
const BOX_MARGIN_SHARE: f64 = 0.06;
/// A box below this share of the area of the mask's bounds holds another, smaller vehicle.
const MAIN_BOX_SHARE: f64 = 0.5;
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
pub const PERSON_BOX_SCORE: f32 = 0.45;
const PERSON_PROBABILITY: f32 = 0.44;
/// From this probability of one kind, an object outweighs a doubtful face.
const CERTAIN_PROBABILITY: f32 = 0.6;
/// From this probability, a plush toy needs no box, and outweighs a doubtful pet.
const LIKELY_PLUSH_PROBABILITY: f32 = 0.36;
/// An object with these probabilities, in all crops together and in the whole photo alone, is the
/// subject even when the layout network takes it for scenery, as it does with most boats.
const PROMINENT_PROBABILITIES: [f32; 2] = [0.85, 0.65];
/// With this share of water in the photo, a land vehicle is a boat from this probability of one.
const NAVIGABLE_WATER_SHARE: f32 = 0.12;
const AFLOAT_BOAT_PROBABILITY: f32 = 0.25;
const SEVERAL_PROBABILITY: f32 = 0.6;
/// The confidence of its mask that an object needs to be traced alone, without and with a box.
const TRACED_CONFIDENCES: [f32; 2] = [0.55, 0.36];
/// An object with a head of this score is traced however unclear its mask is.
const CLEAR_HEAD_SCORE: f32 = 0.55;
/// With such a head, an animal is a toy from this probability of a plush one.
const POSSIBLE_PLUSH_PROBABILITY: f32 = 0.15;
/// Outdoors, a thing is a building, a tree or a rock when less of its bounds shows an object.
/// One with a box or a certain kind needs half as much.
const MINIMUM_OBJECT_SHARE: f32 = 0.22;
/// An outdoor view with less than this share of objects has no main object.
const BARE_VIEW_OBJECT_SHARE: f32 = 0.04;
/// The land vehicles count as one kind from this probability together with a box, and from
/// the second without one.
const LAND_VEHICLE_PROBABILITY: f32 = 0.3;
const CERTAIN_VEHICLE_PROBABILITY: f32 = 0.8;
/// A toy car has this probability of no known kind up close, and of a vehicle in the whole photo.
const TOY_VEHICLE_PROBABILITY: f32 = 0.45;
/// A cat or a dog that the detector missed is a plush toy below this probability.
const UNDETECTED_PET_PROBABILITY: f32 = 0.42;

pub struct MainObject {
    detection: Option<ObjectDetection>,
    /// In photo pixels.
    bounds: Rect,
    /// The detector boxes a vehicle more exactly than the mask does.
    vehicle_bounds: Rect,
    /// The mean of up to four crops: the photo, its middle, the object network's and the detector's.
    classification: Classification,
    /// The whole photo alone.
    photo_view: Classification,
    has_object_box: bool,
    has_person_box: bool,
}

/// Returns whether `photo`, which `maps` cover, is an outdoor view with nothing worth classifying in it.
pub fn is_bare_view(photo: &Photo, boxes: &DetectedBoxes, maps: &LayoutMaps) -> bool {
    let shares = SurfaceShares::new(maps, photo.get_bounds());
    shares.is_outdoors()
        && shares.compute_share(&[Surface::Object]) < BARE_VIEW_OBJECT_SHARE
        && boxes.select(&OBJECT_CLASSES, CLEAR_BOX_SCORE).is_empty()
        && boxes
            .select(&[BoxClass::Person], PERSON_BOX_SCORE)
            .is_empty()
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
            vehicle_bounds: (find_large_box(&OBJECT_CLASSES, CLEAR_BOX_SCORE))
                .filter(|found| {
                    masked_bounds.is_none_or(|masked| found.area() > masked.area() * MAIN_BOX_SHARE)
                })
                .map(|bounds| bounds.inset(bounds.size().max_side() * BOX_MARGIN_SHARE))
                .or(masked_bounds)
                .unwrap_or(photo.get_bounds()),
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
        if self.has_object_box
            && (self.classification.compute_probability(&LAND_VEHICLES) > LAND_VEHICLE_PROBABILITY
                || self.may_be_toy_vehicle())
        {
            return select_best(LAND_VEHICLES.map(|kind| (kind, self.compute_probability(kind))));
        }
        let unknown = (self.classification).compute_probability(&[Kind::Person, Kind::Other]);
        let kinds = (PET_KINDS.into_iter().chain(LAND_VEHICLES))
            .chain([Kind::Airplane])
            .chain(list_template_kinds());
        select_best(kinds.map(|kind| (kind, self.compute_probability(kind))))
            .filter(|&kind| self.is_believable(kind))
            .filter(|_| 1.0 - unknown > MINIMUM_KNOWN_PROBABILITY)
    }

    fn may_be_toy_vehicle(&self) -> bool {
        self.compute_probability(Kind::Other) > TOY_VEHICLE_PROBABILITY
            && self.photo_view.compute_probability(&LAND_VEHICLES) > TOY_VEHICLE_PROBABILITY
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
                (probability > UNBOXED_KIND_PROBABILITY
                    || self.classification.compute_probability(similar_kinds)
                        > CERTAIN_VEHICLE_PROBABILITY)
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

    fn is_prominent(&self, kind: Kind) -> bool {
        self.classification.compute_probability(&[kind]) > PROMINENT_PROBABILITIES[0]
            && self.photo_view.compute_probability(&[kind]) > PROMINENT_PROBABILITIES[1]
    }

    /// Returns whether the object is probably a boat on the water that `maps` show.
    fn is_afloat(&self, photo: &Photo, maps: &LayoutMaps) -> bool {
        self.compute_probability(Kind::Boat) > AFLOAT_BOAT_PROBABILITY
            && SurfaceShares::new(maps, photo.get_bounds()).compute_share(&[Surface::Water])
                > NAVIGABLE_WATER_SHARE
    }

    /// Returns whether the object is part of the outdoor view that `maps` show.
    fn is_scenery(&self, photo: &Photo, maps: &LayoutMaps) -> bool {
        let minimum_share = match self.has_object_box || self.is_certain() {
            true => MINIMUM_OBJECT_SHARE / 2.0,
            false => MINIMUM_OBJECT_SHARE,
        };
        SurfaceShares::new(maps, photo.get_bounds()).is_outdoors()
            && SurfaceShares::new(maps, self.bounds).compute_share(&[Surface::Object])
                < minimum_share
    }

    /// `maps` cover the whole of `photo`.
    pub fn into_detection(self, photo: &Photo, maps: LayoutMaps) -> Detection {
        let kind = self.select_kind().map(|kind| {
            match LAND_VEHICLES.contains(&kind) && self.is_afloat(photo, &maps) {
                true => Kind::Boat,
                false => kind,
            }
        });
        if self.is_scenery(photo, &maps) && !kind.is_some_and(|kind| self.is_prominent(kind)) {
            return Detection::Scene(Some(maps));
        }
        let may_be_plush = self.compute_probability(Kind::Plush) > POSSIBLE_PLUSH_PROBABILITY
            || kind.is_some_and(|kind| {
                PET_KINDS.contains(&kind)
                    && !self.has_object_box
                    && self.compute_probability(kind) < UNDETECTED_PET_PROBABILITY
            });
        if kind.is_none() || may_be_plush {
            let toys = ToyDetection::new(photo, photo.get_bounds());
            let is_distinct = (self.detection.as_ref()).is_some_and(|object| {
                object.confidence > TRACED_CONFIDENCES[usize::from(self.has_object_box)]
            });
            if kind == Some(Kind::Plush)
                || toys.get_head_score() > CLEAR_HEAD_SCORE
                || kind.is_none() && is_distinct
            {
                return self.analyze_toys(photo, toys);
            }
        }
        match kind {
            Some(Kind::Cat | Kind::Dog) => {
                let region = Region::from_bounds(self.bounds);
                Detection::Pets(sight_animals(photo, &[region], &[]))
            }
            Some(kind) => self.illustrate(photo, kind),
            None => Detection::Scene(Some(maps)),
        }
    }

    /// Like `into_detection`, when the parent says that the object is a toy.
    pub fn into_toy_detection(self, photo: &Photo) -> Detection {
        match self
            .select_kind()
            .filter(|kind| self.is_certain() && !PET_KINDS.contains(kind))
        {
            Some(kind) => self.illustrate(photo, kind),
            None => self.analyze_toys(photo, ToyDetection::new(photo, photo.get_bounds())),
        }
    }

    fn analyze_toys(&self, photo: &Photo, toys: ToyDetection) -> Detection {
        analyze_toys(photo, toys, self.detection.as_ref(), &self.classification)
            .map_or(Detection::Scene(None), Detection::Object)
    }

    fn illustrate(&self, photo: &Photo, kind: Kind) -> Detection {
        let (bounds, classification) = (self.vehicle_bounds, &self.classification);
        if LAND_VEHICLES.contains(&kind) {
            return Detection::Object(Box::new(Vehicle::new(photo, bounds, classification)));
        }
        if kind == Kind::Airplane {
            let view = VehicleView::new(photo, bounds);
            return Detection::Object(Box::new(Illustration::from_aircraft(classification, &view)));
        }
        let points =
            (self.detection.as_ref()).map_or(Vec::new(), ObjectDetection::list_mask_points);
        match Illustration::new(kind, &self.classification, &points, self.are_several()) {
            Some(illustration) => Detection::Object(Box::new(illustration)),
            None => Detection::Scene(None),
        }
    }
}
