//! Finds cats and dogs, measures how they look, and draws them from artwork.

mod appearance;
mod assembly;
mod breeds;
mod coat;
mod detect;
mod ears;
mod landmarks;
mod lineup;
mod maps;
mod markings;
mod measure;
mod pattern;
mod posture;
mod sighting;
#[cfg(test)]
mod tests;
mod traits;

use crayonberry_types::{PetFacePoints, PhotoOptions, PhotoPoint};
use kurbo::{Affine, Point, Rect, Size};

use self::appearance::Appearance;
use self::assembly::assemble_pet;
use self::detect::HeadDetection;
use self::landmarks::Landmarks;
use self::lineup::{arrange_animals, coordinate_poses};
use self::measure::measure_appearance;
use self::sighting::Sighting;
pub use self::sighting::{Region, sight_animals};
use crate::artwork::Figure;
use crate::curve::find_nearest_index;
use crate::framing::{CroppedSides, Framing};
use crate::photo::{Photo, Window};
use crate::sketch::Sketch;
use crate::subject::Subject;

/// The size of a head, in artwork units.
const HEAD_SIZE: f64 = 250.0;

pub struct PetDetection {
    /// Best first. There is at least one.
    sightings: Vec<Sighting>,
    is_beside_people: bool,
}

/// The animals of one photo. The pixels of their window are artwork units.
pub struct Pets {
    window: Window,
    photo_size: Size,
    bounds: Rect,
    /// From left to right.
    animals: Vec<Animal>,
}

struct Animal {
    appearance: Appearance,
    /// In photo pixels.
    head_center: Point,
    /// Maps the animal's artwork to the window.
    placement: Affine,
}

pub fn analyze_pets(photo: &Photo, detection: &PetDetection) -> Pets {
    let mut sightings: Vec<(&HeadDetection, Appearance)> = (detection.sightings.iter())
        .map(|sighting| (&sighting.head, measure_appearance(photo, sighting)))
        .collect();
    sightings.sort_by(|left, right| left.0.get_center().x.total_cmp(&right.0.get_center().x));
    coordinate_poses(
        &mut Vec::from_iter(sightings.iter_mut().map(|(_, appearance)| appearance)),
        detection.is_beside_people,
    );

    let head_size = (sightings.iter().map(|(head, _)| head.get_size())).fold(0.0, f64::max);
    let sizes =
        (sightings.iter()).map(|(head, appearance)| (appearance, head.get_size() / head_size));
    let (placements, animal_bounds): (Vec<Affine>, Vec<Rect>) =
        arrange_animals(&Vec::from_iter(sizes)).into_iter().unzip();
    let bounds = (animal_bounds
        .into_iter()
        .reduce(|bounds, next| bounds.union(next)))
    .unwrap_or_default();
    let to_photo = Affine::translate(-bounds.center().to_vec2())
        .then_scale(head_size / HEAD_SIZE)
        .then_translate(detection.sightings[0].head.get_center().to_vec2());
    Pets {
        window: Window {
            to_photo,
            width: bounds.width() as usize,
            height: bounds.height() as usize,
        },
        photo_size: photo.get_bounds().size(),
        bounds,
        animals: (sightings.into_iter().zip(placements))
            .map(|((head, appearance), placement)| Animal {
                appearance,
                head_center: head.get_center(),
                placement,
            })
            .collect(),
    }
}

impl Pets {
    /// Returns the index of the animal whose head is nearest to `points`, and the face they describe.
    fn find_tapped_face(&self, points: &PetFacePoints) -> Option<(usize, Landmarks)> {
        let to_photo = |point: PhotoPoint| {
            let [x, y] = [point.x, point.y].map(|fraction| f64::from(fraction.clamp(0.0, 1.0)));
            Point::new(x * self.photo_size.width, y * self.photo_size.height)
        };
        let nose = to_photo(points.nose);
        let centers: Vec<Point> = self
            .animals
            .iter()
            .map(|animal| animal.head_center)
            .collect();
        let eyes = [points.first_eye, points.second_eye].map(to_photo);
        find_nearest_index(&centers, nose).zip(Landmarks::from_points(eyes, nose))
    }
}

impl Subject for Pets {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        Framing {
            bounds: self.bounds,
            cropped_sides: CroppedSides {
                bottom: (self.animals.iter()).any(|animal| animal.appearance.is_bust()),
                ..CroppedSides::default()
            },
        }
    }

    fn draw(&self, sketch: &mut Sketch, options: &PhotoOptions) {
        let tapped_face =
            (options.pet_face.as_ref()).and_then(|points| self.find_tapped_face(points));
        for (index, animal) in self.animals.iter().enumerate() {
            let mut appearance = animal.appearance.clone();
            if let Some((_, landmarks)) =
                tapped_face.filter(|&(tapped_index, _)| tapped_index == index)
            {
                appearance.gaze = landmarks.measure_gaze(appearance.species);
            }
            let level = Figure::select_level(sketch, animal.placement.determinant().sqrt());
            assemble_pet(&appearance, level).draw(sketch, animal.placement);
        }
    }
}
