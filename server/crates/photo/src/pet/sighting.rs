//! Finds the head and the body of each animal in the regions that detection names.

use kurbo::{Point, Rect};

use super::PetDetection;
use super::appearance::Species;
use super::detect::{HeadDetection, detect_heads};
use super::maps::{PetMaps, channel};
use super::traits::PetTraits;
use crate::classifier::{Kind, Trait};
use crate::curve::{build_ellipse, compute_bounds, find_nearest_index, transform_points};
use crate::detector::measure_overlap;
use crate::photo::Photo;
use crate::raster::Mask;

/// A region is searched with this margin, as a share of its longer side.
const SEARCH_MARGIN_SHARE: f64 = 0.2;
/// A body may reach this share of its region's longer side beyond it.
const BODY_MARGIN_SHARE: f64 = 0.04;
/// A head with less confidence is not worth classifying.
const MINIMUM_HEAD_CONFIDENCE: f32 = 0.12;
/// A further head in one region needs this score, and a size in this range of the first one's.
const SECOND_PET_SCORE: f32 = 0.84;
const SECOND_HEAD_SIZES: std::ops::Range<f64> = 0.5..1.5;
/// Two regions show one animal when their heads are closer than this many head sizes.
const SAME_HEAD_DISTANCE: f64 = 0.7;
/// A region that shares this much with an earlier one needs a head of this confidence.
const SHARED_REGION_OVERLAP: f64 = 0.2;
const CLEAR_HEAD_CONFIDENCE: f32 = 0.55;
/// A head with less confidence may be another part of the animal, so its class is ignored.
const RELIABLE_HEAD_CONFIDENCE: f32 = 0.35;
/// The weight of the trait network between cat and dog, without and with a reliable head.
const TRAIT_WEIGHTS: [f32; 2] = [1.0, 2.5];

/// A part of the photo that holds at least one animal.
pub struct Region {
    /// In photo pixels.
    pub bounds: Rect,
    /// The log odds of a cat against a dog, from the detector and the classifier.
    pub cat_lead: f32,
}

/// One animal in the photo.
pub struct Sighting {
    pub species: Species,
    pub head: HeadDetection,
    /// The photo positions of the animal's pixels, head included.
    pub body: Vec<Point>,
    pub traits: PetTraits,
    pub hat_probability: f32,
}

impl Region {
    /// Returns a region that the detector says nothing about.
    pub fn from_bounds(bounds: Rect) -> Self {
        Self {
            bounds,
            cat_lead: 0.0,
        }
    }

    fn expand_bounds(&self, margin_share: f64) -> Rect {
        (self.bounds).inset(self.bounds.size().max_side() * margin_share)
    }
}

/// Returns at least one animal when there is a region. Heads at `human_faces` are skipped.
pub fn sight_animals(photo: &Photo, regions: &[Region], human_faces: &[Rect]) -> PetDetection {
    let mut sightings: Vec<Sighting> = Vec::new();
    for (index, region) in regions.iter().enumerate() {
        // The detector can box one animal twice, and the second box then holds no head of its own.
        let needs_head = (regions[..index].iter())
            .any(|earlier| measure_overlap(earlier.bounds, region.bounds) > SHARED_REGION_OVERLAP);
        for sighting in search_region(photo, region, human_faces) {
            let head = &sighting.head;
            let is_distinct = sightings.iter().all(|other| {
                let size = other.head.get_size().max(head.get_size());
                other.head.get_center().distance(head.get_center()) > size * SAME_HEAD_DISTANCE
            });
            if is_distinct && (!needs_head || head.compute_confidence() > CLEAR_HEAD_CONFIDENCE) {
                sightings.push(sighting);
            }
        }
    }
    PetDetection {
        sightings,
        is_beside_people: !human_faces.is_empty(),
    }
}

fn search_region(photo: &Photo, region: &Region, human_faces: &[Rect]) -> Vec<Sighting> {
    let search_bounds = (region.expand_bounds(SEARCH_MARGIN_SHARE)).intersect(photo.get_bounds());
    let search = PetMaps::from_bounds(photo, search_bounds);
    let heads = select_heads(photo, region, detect_heads(photo, &search, human_faces));
    let bodies = locate_bodies(&search, &heads, region.expand_bounds(BODY_MARGIN_SHARE));
    let is_alone = heads.len() == 1;
    let sightings = heads.into_iter().zip(bodies).map(|(head, body)| {
        let body_bounds = match is_alone {
            true => region.bounds,
            false => compute_bounds(&body),
        };
        let is_head_reliable = head.compute_confidence() > RELIABLE_HEAD_CONFIDENCE;
        let head_bounds = is_head_reliable.then(|| head.get_crop_bounds());
        let traits = PetTraits::new(photo, body_bounds, head_bounds);
        let cat_lead = traits.compute_cat_log_odds() * TRAIT_WEIGHTS[usize::from(is_head_reliable)]
            + region.cat_lead * f32::from(is_alone)
            + head.cat_lead;
        Sighting {
            species: match cat_lead > 0.0 {
                true => Species::Cat,
                false => Species::Dog,
            },
            hat_probability: match is_head_reliable {
                true => head.classify(photo).get_trait_probability(Trait::Hat),
                false => 0.0,
            },
            head,
            body,
            traits,
        }
    });
    sightings.collect()
}

/// Returns the believable ones of `heads`, best first, or else the middle of `region`.
fn select_heads(
    photo: &Photo,
    region: &Region,
    mut heads: Vec<HeadDetection>,
) -> Vec<HeadDetection> {
    let score_head = |head: &HeadDetection| {
        let kinds = [Kind::Cat, Kind::Dog, Kind::Plush];
        (head.compute_confidence()).midpoint(head.classify(photo).compute_probability(&kinds))
    };
    heads.retain(|head| {
        head.compute_confidence() > MINIMUM_HEAD_CONFIDENCE
            && region.bounds.contains(head.get_center())
            && !head.classify(photo).may_be_person()
    });
    heads.sort_by(|left, right| score_head(right).total_cmp(&score_head(left)));
    let mut heads = heads.into_iter();
    let best = heads.next().unwrap_or_else(|| {
        let size = region.bounds.size().min_side() * 0.55;
        HeadDetection::new(photo, region.bounds.center(), size)
    });
    let size = best.get_size();
    let others = heads.filter(|head| {
        SECOND_HEAD_SIZES.contains(&(head.get_size() / size)) && score_head(head) > SECOND_PET_SCORE
    });
    std::iter::once(best).chain(others).collect()
}

/// Returns the photo positions of the pixels of each head's animal within `bounds`.
fn locate_bodies(search: &PetMaps, heads: &[HeadDetection], bounds: Rect) -> Vec<Vec<Point>> {
    let window = &search.window;
    let mut is_head = Mask::new(window.width, window.height, false);
    for head in heads {
        let radius = head.get_size() / 2.0;
        let circle = build_ellipse(head.get_center(), radius, radius);
        is_head.fill_polygon(&transform_points(window.to_photo.inverse(), &circle));
    }
    let mask = search.project_logits(channel::MASK, window).threshold(0.0);
    let animals = mask.open(2.0).union(&is_head);
    let centers: Vec<Point> = heads.iter().map(HeadDetection::get_center).collect();
    let mut bodies: Vec<Vec<Point>> = centers.iter().map(|&center| vec![center]).collect();
    let points = transform_points(window.to_photo, &animals.list_points());
    for point in points.into_iter().filter(|&point| bounds.contains(point)) {
        if let Some(index) = find_nearest_index(&centers, point) {
            bodies[index].push(point);
        }
    }
    bodies
}
