//! Finds cats and dogs, and draws them from their parts.

mod body;
mod detect;
mod ears;
mod face;
mod fur;
mod head;
mod landmarks;
mod legs;
mod maps;
mod markings;
mod muzzle;
mod pose;
mod trunk;

use crayonberry_types::{PetFacePoints, PhotoOptions, PhotoPoint};
use kurbo::{Point, Rect, Size};

use self::body::{Animal, Sighting};
pub use self::detect::{HeadDetection, detect_heads};
use self::fur::Coat;
pub use self::head::Head;
pub use self::landmarks::Species;
use self::legs::VisibleLimbs;
pub use self::maps::PetMaps;
use self::maps::channel;
use crate::curve::compute_bounds;
use crate::framing::{CroppedSides, Framing};
use crate::photo::{Photo, Window};
use crate::raster::{ColorImage, Mask, Plane, flood_labels};
use crate::sketch::Sketch;
use crate::subject::Subject;
use crate::subject_mask::{locate_mask, refine_mask};

const WINDOW_SIDE: usize = 480;
/// The window leaves room for the paws and shoulders that the photo does not show.
const WINDOW_MARGIN_SHARE: f64 = 0.14;
const BODY_SIDE: usize = 224;
/// Fur takes the colors of its surroundings too often for color to count much.
const COLOR_WEIGHT: f32 = 0.35;

pub struct Pets {
    window: Window,
    photo_size: Size,
    /// Farthest first. Each animal is built from the sighting with the same index.
    animals: Vec<Animal>,
    sightings: Vec<Sighting>,
}

/// Analyzes the pets that own `detections`, which must not be empty.
pub fn analyze_pets(photo: &Photo, search: &PetMaps, detections: &[HeadDetection]) -> Pets {
    let bounds = locate_pets(search, detections);
    let window = Window::from_bounds(
        bounds.inset(bounds.size().max_side() * WINDOW_MARGIN_SHARE),
        WINDOW_SIDE,
    );
    let maps = PetMaps::from_body(photo, bounds, BODY_SIDE);
    let lab = photo.sample_padded(&window).to_lab();
    let mut heads: Vec<Head> = detections
        .iter()
        .map(|detection| Head::from_detection(detection, &window, &lab, detection.classify(&maps)))
        .collect();
    heads.sort_by(|left, right| left.get_center().y.total_cmp(&right.get_center().y));

    let [close, distant] = [&maps, search].map(|maps| maps.project_logits(channel::MASK, &window));
    let photo_bounds = window
        .to_photo
        .inverse()
        .transform_rect_bbox(photo.get_bounds());
    let is_in_photo = Mask::from_points(window.width, window.height, |point| {
        photo_bounds.contains(point)
    });
    let mask = refine_mask(
        &close.zip_map(&distant, |close, distant| close * 0.6 + distant * 0.4),
        &lab,
        COLOR_WEIGHT,
    )
    .intersect(&is_in_photo);
    let labels = separate_animals(&mask, &heads, &lab);
    let (sightings, animals) = (1..)
        .zip(heads)
        .map(|(label, head)| {
            let mask = labels.map(|other| other == label);
            let is_portrait = is_portrait(&mask, &head, photo_bounds.y1);
            let sighting = Sighting {
                limbs: VisibleLimbs::new(&maps, &window, &mask),
                coat: Coat::new(&lab, &mask),
                is_portrait,
                mask,
            };
            let animal = Animal::new(&sighting, head);
            (sighting, animal)
        })
        .unzip();
    Pets {
        window,
        photo_size: photo.get_bounds().size(),
        animals,
        sightings,
    }
}

/// Returns whether the photo's bottom edge, at `bottom`, cuts the animal at its shoulders.
fn is_portrait(mask: &Mask, head: &Head, bottom: f64) -> bool {
    let diameter = head.get_diameter();
    let cut_length = (0..mask.width)
        .filter(|&x| mask.get_nearest(Point::new(x as f64, bottom - diameter * 0.08)))
        .count() as f64;
    let is_compact = mask
        .find_bounding_box()
        .is_some_and(|bounds| bounds.width() < diameter * 2.6);
    is_compact && cut_length > diameter * 0.6 && bottom - compute_bounds(&head.face).y1 < diameter
}

/// Returns the bounds, in photo pixels, of the heads and of the bodies that they touch.
fn locate_pets(search: &PetMaps, detections: &[HeadDetection]) -> Rect {
    let head_boxes = detections.iter().map(|head| {
        Rect::from_center_size(
            head.get_center(),
            (head.get_size() * 1.5, head.get_size() * 1.5),
        )
    });
    let head_bounds = head_boxes
        .reduce(|bounds, next| bounds.union(next))
        .unwrap_or_default();
    let mask = search
        .project_logits(channel::MASK, &search.window)
        .threshold(-1.0);
    let mut seeds = mask.map(|_| false);
    let centers: Vec<Point> = detections
        .iter()
        .map(|head| search.window.to_photo.inverse() * head.get_center())
        .collect();
    seeds.set_points(&centers);
    let bodies = mask.retain_seeded_components(
        &seeds.dilate((head_bounds.size().min_side() * 0.5 / search.window.get_scale()) as f32),
    );
    locate_mask(&bodies, &search.window, 0.09)
        .map_or(head_bounds, |bounds| bounds.union(head_bounds))
}

/// Labels the pixels of `mask` from 1 by the head that they belong to, and 0 where none reaches.
fn separate_animals(mask: &Mask, heads: &[Head], lab: &ColorImage) -> Plane<u32> {
    let mut seeds = mask.map(|_| 0);
    for (label, head) in (1..).zip(heads) {
        for outline in head.list_outlines() {
            seeds = seeds.zip_map(
                &Mask::from_polygon(mask.width, mask.height, outline),
                |seed, is_inside| if is_inside { label } else { seed },
            );
        }
    }
    let is_head = seeds.map(|seed| seed > 0);
    // A collar can cut the mask in two, so parts near a head count as attached to it.
    let reach = heads.iter().map(Head::get_diameter).fold(0.0, f64::max) as f32 * 0.3;
    let animals = mask
        .union(&is_head)
        .retain_seeded_components(&is_head.dilate(reach));
    if heads.len() == 1 {
        return animals.map(u32::from);
    }
    // Distance from the heads dominates the cost, so a weak edge cannot hand one pet both bodies.
    let gradient = lab.blur(3.0).compute_gradient_magnitude();
    let distance_cost = is_head
        .compute_distance()
        .zip_map(&gradient, |distance, gradient| {
            distance / WINDOW_SIDE as f32 + gradient / 25.0
        });
    let cost = distance_cost.zip_map(
        &animals,
        |cost, is_animal| if is_animal { cost } else { 1.0 },
    );
    flood_labels(&seeds, &cost).zip_map(
        &animals,
        |label, is_animal| if is_animal { label } else { 0 },
    )
}

impl Pets {
    /// Returns the index of the animal whose head is nearest to `points`, and its corrected head.
    fn correct_head(&self, points: &PetFacePoints) -> Option<(usize, Head)> {
        let to_window = |point: PhotoPoint| {
            let [x, y] = [point.x, point.y].map(|fraction| f64::from(fraction.clamp(0.0, 1.0)));
            self.window.to_photo.inverse()
                * Point::new(x * self.photo_size.width, y * self.photo_size.height)
        };
        let (eyes, nose) = (
            [to_window(points.first_eye), to_window(points.second_eye)],
            to_window(points.nose),
        );
        let middle = eyes[0].midpoint(eyes[1]).midpoint(nose);
        let centers: Vec<Point> = self
            .animals
            .iter()
            .map(|animal| animal.head.get_center())
            .collect();
        let index = crate::curve::find_nearest_index(&centers, middle)
            .filter(|_| self.window.get_bounds().contains(middle))?;
        Some((
            index,
            self.animals[index].head.replace_landmarks(eyes, nose),
        ))
    }
}

impl Subject for Pets {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        let bounds = self
            .animals
            .iter()
            .map(Animal::get_bounds)
            .reduce(|bounds, next| bounds.union(next))
            .unwrap_or_default();
        let bottom = self
            .animals
            .iter()
            .any(|animal| animal.is_bust && animal.get_bounds().y1 == bounds.y1);
        Framing {
            bounds,
            cropped_sides: CroppedSides {
                bottom,
                ..CroppedSides::default()
            },
        }
    }

    fn draw(&self, sketch: &mut Sketch, options: &PhotoOptions) {
        let correction = options
            .pet_face
            .as_ref()
            .and_then(|points| self.correct_head(points));
        for (index, animal) in self.animals.iter().enumerate() {
            match &correction {
                Some((corrected_index, head)) if *corrected_index == index => {
                    Animal::new(&self.sightings[index], head.clone()).draw(sketch)
                }
                _ => animal.draw(sketch),
            }
        }
    }
}
