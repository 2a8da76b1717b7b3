//! Finds people and draws them as an illustrator would: from measured parts, not by tracing.
//!
//! `models` wraps the networks, `analysis` measures each person with them, `layout` arranges the
//! picture, and `drawing` draws it at a detail level.

mod analysis;
mod drawing;
mod landmarks;
mod layout;
mod models;
#[cfg(test)]
mod tests;

use crayonberry_types::PhotoOptions;
use kurbo::{Affine, Rect};

use self::analysis::portrait::{Person, measure_people};
use self::landmarks::FaceLandmarks;
use self::models::detector::{FaceBox, detect_face_boxes};
use self::models::mesh::fit_landmarks;
use self::models::parts::{fit_window, predict_parts};
use crate::{Photo, framing::Framing, photo::Window, sketch::Sketch, subject::Subject};

/// The mesh rejects pets and toys, but also some profiles, which a confident detector overrules.
const MINIMUM_PRESENCE: f32 = 0.7;
const CONFIDENT_DETECTOR_SCORE: f32 = 0.8;
/// A face smaller than this share of the largest one is a bystander's.
const MINIMUM_RELATIVE_FACE_SIZE: f64 = 0.55;
const MAXIMUM_PERSON_COUNT: usize = 12;
const MAXIMUM_PRINT_SCORE: f32 = 0.75;
const SKIN_SEARCH_SIDE: f64 = 224.0;

pub struct Face {
    /// In photo pixels.
    pub bounds: Rect,
    pub score: f32,
    landmarks: FaceLandmarks,
}

pub struct People {
    /// Largest face first.
    people: Vec<Person>,
    window: Window,
    framing: Framing,
}

/// Returns the human faces in `photo`.
pub fn detect_faces(photo: &Photo) -> Vec<Face> {
    let boxes = detect_face_boxes(photo)
        .into_iter()
        .take(MAXIMUM_PERSON_COUNT);
    boxes.filter_map(|face| fit_face(photo, &face)).collect()
}

fn fit_face(photo: &Photo, face: &FaceBox) -> Option<Face> {
    let (landmarks, presence) = fit_landmarks(photo, face);
    let is_face = presence > MINIMUM_PRESENCE || face.score > CONFIDENT_DETECTOR_SCORE;
    let is_in_photo = photo
        .get_bounds()
        .contains(landmarks.to_photo * landmarks.photographed_eyes);
    let bounds = Rect::from_center_size(face.center, (face.size, face.size));
    (is_face && is_in_photo).then_some(Face {
        bounds,
        score: face.score,
        landmarks,
    })
}

/// Looks for a face that the detector missed: one that is small, in profile or lying down.
fn find_face_by_skin(photo: &Photo) -> Option<Face> {
    let (center, size) =
        predict_parts(photo, fit_window(photo.get_bounds(), SKIN_SEARCH_SIDE)).find_face()?;
    [0.0, 0.6, -0.6, 1.4, -1.4].into_iter().find_map(|roll| {
        fit_face(
            photo,
            &FaceBox {
                center,
                size,
                roll,
                score: 0.0,
            },
        )
    })
}

/// A doubtful face on the chest of a clearer one is printed on that person's shirt.
fn is_printed_on(face: &Face, wearer: &Face) -> bool {
    let offset = (face.bounds.center() - wearer.bounds.center()) / wearer.bounds.height();
    face.score < MAXIMUM_PRINT_SCORE.min(wearer.score)
        && offset.x.abs() < 0.45
        && (1.3..3.0).contains(&offset.y)
}

/// Analyzes the people that `faces` belong to. Returns `None` when there is nobody to draw.
pub fn analyze_people(photo: &Photo, mut faces: Vec<Face>) -> Option<People> {
    if faces.is_empty() {
        faces.push(find_face_by_skin(photo)?);
    }
    let faces = faces
        .iter()
        .filter(|face| !faces.iter().any(|wearer| is_printed_on(face, wearer)));
    let mut faces: Vec<FaceLandmarks> = faces.map(|face| face.landmarks.clone()).collect();
    faces.sort_by(|left, right| right.get_size().total_cmp(&left.get_size()));
    let minimum_size = faces[0].get_size() * MINIMUM_RELATIVE_FACE_SIZE;
    faces.retain(|face| face.get_size() >= minimum_size);

    let mut people = measure_people(photo, &faces);
    if people.is_empty() {
        return None;
    }
    layout::arrange_group(&mut people);
    let image = photo.as_image();
    let window = Window {
        to_photo: Affine::IDENTITY,
        width: image.width() as usize,
        height: image.height() as usize,
    };
    Some(People {
        framing: layout::frame_people(&people),
        people,
        window,
    })
}

impl Subject for People {
    fn get_window(&self) -> Window {
        self.window
    }

    fn get_framing(&self) -> Framing {
        self.framing
    }

    fn draw(&self, sketch: &mut Sketch, options: &PhotoOptions) {
        drawing::draw_people(
            sketch,
            &self.people,
            self.framing.bounds.y1,
            options.has_glasses,
        );
    }
}
