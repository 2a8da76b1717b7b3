//! Decides what a photo shows, and analyzes it once for all detail levels.

use std::sync::OnceLock;

use crayonberry_types::{PhotoSubject, PhotoWarning};
use image::RgbImage;
use kurbo::Rect;

use crate::drawing::{analyze_drawing, find_sheet};
use crate::object::{ObjectDetection, analyze_object};
use crate::people::{self, Face};
use crate::pet::{HeadDetection, PetMaps, analyze_pets, detect_heads};
use crate::photo::Photo;
use crate::scene::{Scene, analyze_scene};
use crate::subject::Subject;
use crate::warnings::find_warnings;

/// The confidence from which a head is a pet's: alone, and beside a better pet.
const MINIMUM_PET_CONFIDENCE: f32 = 0.38;
const MINIMUM_COMPANION_CONFIDENCE: f32 = 0.6;
/// From this confidence, a pet's head overrules a doubtful human face that was found in it.
const CERTAIN_PET_CONFIDENCE: f32 = 0.76;
/// The face detector gives toys, pets and cars scores up to this.
const CERTAIN_FACE_SCORE: f32 = 0.62;
/// A face below this share of the photo needs a higher score.
const TINY_FACE_SHARE: f64 = 0.04;
const CERTAIN_TINY_FACE_SCORE: f32 = 0.7;
const MINIMUM_ANIMAL_SCORE: f32 = 0.1;
const CERTAIN_ANIMAL_SCORE: f32 = 0.45;
/// From this confidence, an object overrules a doubtful human face that was found on it.
const CERTAIN_OBJECT_CONFIDENCE: f32 = 0.8;
const MINIMUM_PLUSH_CONFIDENCE: f32 = 0.55;
const MINIMUM_OBJECT_CONFIDENCE: f32 = 0.18;
/// A face or head below this share of the largest one's size is a bystander's.
const MINIMUM_RELATIVE_SIZE: f64 = 0.38;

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
    /// Returns the whole photo as a scene. Few pages need it, so it is analyzed on first use.
    pub(crate) fn get_background(&self) -> &Scene {
        self.background.get_or_init(|| {
            let photo = Photo::new(self.image.clone());
            analyze_scene(&photo, photo.get_bounds())
        })
    }
}

/// Analyzes `photo` as `subject`, or detects the kind of subject when that is `Auto`.
/// A photo in which no such subject is found is drawn as an object, or else as a scene.
pub fn analyze_photo(photo: &Photo, subject: PhotoSubject) -> PhotoAnalysis {
    let found = match subject {
        PhotoSubject::Auto => detect_subject(photo),
        PhotoSubject::Person => find_people(photo, people::detect_faces(photo))
            .or_else(|| find_object(photo, None, 0.0)),
        PhotoSubject::Pet => Some(find_pets(photo)),
        PhotoSubject::Toy => find_object(
            photo,
            detect_heads(photo, &PetMaps::from_photo(photo), &[]).first(),
            0.0,
        ),
        PhotoSubject::Drawing => find_sheet(photo)
            .map(|sheet| build_layers(PhotoSubject::Drawing, analyze_drawing(photo, &sheet))),
        PhotoSubject::Scene => None,
    };
    let (subject, layers) = found.unwrap_or_else(|| {
        build_layers(
            PhotoSubject::Scene,
            analyze_scene(photo, photo.get_bounds()),
        )
    });
    PhotoAnalysis {
        subject,
        warnings: find_warnings(photo),
        layers,
        image: photo.as_image().clone(),
        background: OnceLock::new(),
    }
}

fn build_layers(kind: PhotoSubject, subject: impl Subject + 'static) -> Layers {
    (kind, vec![Box::new(subject)])
}

fn detect_subject(photo: &Photo) -> Option<Layers> {
    let mut faces = people::detect_faces(photo);
    let has_certain_face = faces.iter().any(|face| is_certain(photo, face));
    // A drawn face fools the face detector, so the sheet of paper decides first.
    if let Some(sheet) = find_sheet(photo)
        .filter(|sheet| sheet.is_line_drawing || sheet.is_colored_drawing && !has_certain_face)
    {
        return Some(build_layers(
            PhotoSubject::Drawing,
            analyze_drawing(photo, &sheet),
        ));
    }
    let search = PetMaps::from_photo(photo);
    let certain_faces: Vec<Rect> = faces
        .iter()
        .filter(|face| is_certain(photo, face))
        .map(|face| face.bounds)
        .collect();
    let mut heads = detect_heads(photo, &search, &certain_faces);
    if std::env::var("PHOTO_DEBUG").is_ok() {
        for head in &heads {
            eprintln!(
                "  head {:.2} (h {:.2} n {:.2} e {:.2?}) size {:.0} ",
                head.compute_confidence(),
                head.head_score,
                head.nose.score,
                head.eyes.iter().map(|eye| eye.score).collect::<Vec<_>>(),
                head.get_size()
            );
        }
        for face in &faces {
            eprintln!(" face {:.2} {:.0}", face.score, face.bounds.height());
        }
    } // DEBUG
    if has_certain_face {
        return find_family(photo, faces, &search, heads)
            .or_else(|| find_object(photo, None, MINIMUM_OBJECT_CONFIDENCE));
    }

    remove_doubtful_matches(photo, &mut faces, &mut heads);
    let object = ObjectDetection::new(photo);
    if std::env::var("PHOTO_DEBUG").is_ok() {
        eprintln!(
            "  object {:.2?}",
            object
                .as_ref()
                .map(|o| (o.confidence, o.vehicle_score, o.is_plush(), o.animal_score))
        );
    } // DEBUG
    if heads
        .first()
        .zip(object.as_ref())
        .is_some_and(|(head, object)| is_pet(head, object))
    {
        return Some(build_layers(
            PhotoSubject::Pet,
            analyze_pets(photo, &search, &select_pet_heads(heads)),
        ));
    }
    let object = object.filter(|object| object.confidence > MINIMUM_OBJECT_CONFIDENCE);
    if !object.as_ref().is_some_and(|object| {
        object.confidence > CERTAIN_OBJECT_CONFIDENCE && object.animal_score < MINIMUM_ANIMAL_SCORE
    }) && let Some(layers) = find_people(photo, faces)
    {
        return Some(layers);
    }
    let object = object?;
    build_object_layers(photo, &object, heads.first().filter(|_| object.is_plush()))
}

/// Returns whether `face` is a person's whatever else is found. A pet that is drawn as a person is
/// a small fault, and a person who is drawn as an animal is a grave one.
fn is_certain(photo: &Photo, face: &Face) -> bool {
    let is_tiny = face.bounds.height() < photo.get_bounds().size().max_side() * TINY_FACE_SHARE;
    face.score
        > if is_tiny {
            CERTAIN_TINY_FACE_SCORE
        } else {
            CERTAIN_FACE_SCORE
        }
}

/// Any blob can be drawn as a dog, so the head and the body must agree. The weaker the head, the
/// more the body must look like an animal's.
fn is_pet(head: &HeadDetection, body: &ObjectDetection) -> bool {
    let required_score = if head.compute_confidence() > CERTAIN_PET_CONFIDENCE {
        MINIMUM_ANIMAL_SCORE
    } else {
        CERTAIN_ANIMAL_SCORE
    };
    head.compute_confidence() > MINIMUM_PET_CONFIDENCE
        && body.animal_score > required_score
        && !body.is_plush()
}

/// Drops tiny faces. Where a doubtful face and a pet's head coincide, only a certain pet wins.
fn remove_doubtful_matches(photo: &Photo, faces: &mut Vec<Face>, heads: &mut Vec<HeadDetection>) {
    let is_same_head = |head: &HeadDetection, face: &Face| {
        face.bounds.center().distance(head.get_center()) < head.get_size() * 0.5
    };
    faces.retain(|face| {
        face.bounds.height() > photo.get_bounds().size().max_side() * TINY_FACE_SHARE
    });
    faces.retain(|face| {
        !heads.iter().any(|head| {
            head.compute_confidence() > CERTAIN_PET_CONFIDENCE && is_same_head(head, face)
        })
    });
    heads.retain(|head| !faces.iter().any(|face| is_same_head(head, face)));
}

/// Analyzes the people, and the pets that are with them.
fn find_family(
    photo: &Photo,
    faces: Vec<Face>,
    search: &PetMaps,
    mut heads: Vec<HeadDetection>,
) -> Option<Layers> {
    let face_size = faces
        .iter()
        .map(|face| face.bounds.height())
        .fold(0.0, f64::max);
    let (kind, mut layers) = find_people(photo, faces)?;
    heads.retain(|head| {
        head.compute_confidence() > CERTAIN_PET_CONFIDENCE && is_companion(head, face_size)
    });
    if !heads.is_empty() {
        layers.push(Box::new(analyze_pets(photo, search, &heads)));
    }
    Some((kind, layers))
}

fn is_companion(head: &HeadDetection, main_head_size: f64) -> bool {
    head.compute_confidence() > MINIMUM_COMPANION_CONFIDENCE
        && head.get_size() > main_head_size * MINIMUM_RELATIVE_SIZE
}

/// Keeps the best of `heads`, which is the first, and the others that are clearly pets too.
fn select_pet_heads(mut heads: Vec<HeadDetection>) -> Vec<HeadDetection> {
    let others = heads.split_off(1);
    let main_head_size = heads[0].get_size();
    heads.extend(
        others
            .into_iter()
            .filter(|head| is_companion(head, main_head_size)),
    );
    heads
}

fn find_people(photo: &Photo, faces: Vec<Face>) -> Option<Layers> {
    people::analyze_people(photo, faces).map(|people| build_layers(PhotoSubject::Person, people))
}

/// Always gives a pet, so that the parent can then tap its eyes and nose.
fn find_pets(photo: &Photo) -> Layers {
    let search = PetMaps::from_photo(photo);
    let mut heads = detect_heads(photo, &search, &[]);
    if heads.is_empty() {
        heads.push(HeadDetection::new(
            photo,
            photo.get_bounds().center(),
            photo.get_bounds().size().min_side() * 0.6,
        ));
    }
    build_layers(
        PhotoSubject::Pet,
        analyze_pets(photo, &search, &select_pet_heads(heads)),
    )
}

fn find_object(
    photo: &Photo,
    head: Option<&HeadDetection>,
    minimum_confidence: f32,
) -> Option<Layers> {
    let object =
        ObjectDetection::new(photo).filter(|object| object.confidence >= minimum_confidence)?;
    build_object_layers(photo, &object, head)
}

fn build_object_layers(
    photo: &Photo,
    object: &ObjectDetection,
    head: Option<&HeadDetection>,
) -> Option<Layers> {
    let head = head.filter(|head| head.compute_confidence() > MINIMUM_PLUSH_CONFIDENCE);
    Some((
        PhotoSubject::Toy,
        vec![analyze_object(photo, object, head)?],
    ))
}
