//! Analyzes a photo once for all detail levels.

use std::sync::OnceLock;

use crayonberry_types::{PhotoSubject, PhotoWarning};
use image::RgbImage;

use crate::detection::{Detection, PetDetection, detect_pets, detect_subject, select_plush_head};
use crate::drawing::{analyze_drawing, find_sheet};
use crate::object::{ObjectDetection, analyze_object};
use crate::people::{analyze_people, detect_faces};
use crate::pet::analyze_pets;
use crate::photo::Photo;
use crate::scene::{Scene, analyze_background, analyze_scene};
use crate::subject::Subject;
use crate::warnings::find_warnings;

/// The kind of subject, and its layers from back to front. There is at least one layer.
type Layers = (PhotoSubject, Vec<Box<dyn Subject>>);

/// Everything about a photo that does not depend on the detail level, the options or the seed.
pub struct PhotoAnalysis {
    /// The kind of subject that is drawn. It is never `Auto`.
    pub subject: PhotoSubject,
    pub warnings: Vec<PhotoWarning>,
    pub(crate) layers: Vec<Box<dyn Subject>>,
    image: RgbImage,
    background: OnceLock<Scene>,
}

impl PhotoAnalysis {
    /// Returns the photo without its subject. Few pages need it, so it is analyzed on first use.
    pub(crate) fn get_background(&self) -> &Scene {
        self.background
            .get_or_init(|| analyze_background(&Photo::new(self.image.clone())))
    }
}

/// Analyzes `photo` as `subject`, or detects the kind of subject when that is `Auto`.
/// A photo in which no such subject is found is drawn as a scene.
pub fn analyze_photo(photo: &Photo, subject: PhotoSubject) -> PhotoAnalysis {
    let detection = match subject {
        PhotoSubject::Auto => detect_subject(photo),
        PhotoSubject::Person => Detection::People {
            faces: detect_faces(photo),
            pets: None,
        },
        PhotoSubject::Pet => Detection::Pets(detect_pets(photo)),
        PhotoSubject::Toy => {
            ObjectDetection::new(photo).map_or(Detection::Scene, |object| Detection::Object {
                object,
                plush_head: select_plush_head(detect_pets(photo)),
            })
        }
        PhotoSubject::Drawing => find_sheet(photo).map_or(Detection::Scene, Detection::Drawing),
        PhotoSubject::Scene => Detection::Scene,
    };
    let (subject, layers) = build_layers(photo, detection)
        .unwrap_or_else(|| (PhotoSubject::Scene, vec![Box::new(analyze_scene(photo))]));
    PhotoAnalysis {
        subject,
        warnings: find_warnings(photo),
        layers,
        image: photo.as_image().clone(),
        background: OnceLock::new(),
    }
}

fn build_layers(photo: &Photo, detection: Detection) -> Option<Layers> {
    let build_pets = |pets: PetDetection| -> Box<dyn Subject> {
        Box::new(analyze_pets(photo, &pets.search, &pets.heads))
    };
    Some(match detection {
        Detection::People { faces, pets } => {
            let people: Box<dyn Subject> = Box::new(analyze_people(photo, faces)?);
            (
                PhotoSubject::Person,
                std::iter::once(people)
                    .chain(pets.map(build_pets))
                    .collect(),
            )
        }
        Detection::Pets(pets) => (PhotoSubject::Pet, vec![build_pets(pets)]),
        Detection::Object { object, plush_head } => (
            PhotoSubject::Toy,
            vec![analyze_object(photo, &object, plush_head.as_ref())?],
        ),
        Detection::Drawing(sheet) => (
            PhotoSubject::Drawing,
            vec![Box::new(analyze_drawing(photo, &sheet))],
        ),
        Detection::Scene => return None,
    })
}
