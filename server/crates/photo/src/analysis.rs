//! Analyzes a photo once for all detail levels.

use std::sync::OnceLock;

use crayonberry_types::{PhotoSubject, PhotoWarning};
use image::RgbImage;

use crate::detection::{Companion, Detection, detect_pet, detect_subject, detect_toy};
use crate::drawing::{analyze_drawing, find_sheet};
use crate::layout_network::LayoutMaps;
use crate::people::{analyze_people, detect_faces};
use crate::pet::analyze_pets;
use crate::photo::Photo;
use crate::scene::{TracedScene, analyze_background, analyze_scene};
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
    background: OnceLock<TracedScene>,
}

impl PhotoAnalysis {
    /// Returns the photo without its subject. Few pages need it, so it is analyzed on first use.
    pub(crate) fn get_background(&self) -> &TracedScene {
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
            companion: None,
        },
        PhotoSubject::Pet => detect_pet(photo),
        PhotoSubject::Toy => detect_toy(photo),
        PhotoSubject::Drawing => find_sheet(photo)
            .map(Box::new)
            .map_or(Detection::Scene(None), Detection::Drawing),
        PhotoSubject::Scene => Detection::Scene(None),
    };
    let (subject, layers) = build_layers(photo, detection)
        .unwrap_or_else(|| build_scene_layers(photo, &LayoutMaps::from_photo(photo)));
    PhotoAnalysis {
        subject,
        warnings: find_warnings(photo),
        layers,
        image: photo.as_image().clone(),
        background: OnceLock::new(),
    }
}

fn build_scene_layers(photo: &Photo, maps: &LayoutMaps) -> Layers {
    (PhotoSubject::Scene, vec![analyze_scene(photo, maps)])
}

fn build_layers(photo: &Photo, detection: Detection) -> Option<Layers> {
    Some(match detection {
        Detection::People { faces, companion } => {
            let mut layers: Vec<Box<dyn Subject>> = vec![Box::new(analyze_people(photo, faces)?)];
            match companion {
                Some(Companion::Pets(pets)) => layers.push(Box::new(analyze_pets(photo, &pets))),
                Some(Companion::Toy(toy)) => layers.push(toy),
                None => {}
            }
            (PhotoSubject::Person, layers)
        }
        Detection::Pets(detection) => (
            PhotoSubject::Pet,
            vec![Box::new(analyze_pets(photo, &detection))],
        ),
        Detection::Object(object) => (PhotoSubject::Toy, vec![object]),
        Detection::Drawing(sheet) => (
            PhotoSubject::Drawing,
            vec![Box::new(analyze_drawing(photo, &sheet))],
        ),
        Detection::Scene(maps) => build_scene_layers(photo, &maps?),
    })
}
