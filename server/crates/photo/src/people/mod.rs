//! Finds people and draws them from their parts, as an illustrator would.
//!
//! `models` wraps the networks, `analysis` turns their outputs into closed regions and curves,
//! and `drawing` draws those at a detail level.

mod analysis;
mod drawing;
mod landmarks;
mod models;

use crayonberry_types::PhotoOptions;
use kurbo::{Point, Rect};

use self::analysis::figure::Figure;
use self::analysis::portrait::{Portrait, build_portrait};
use self::landmarks::FaceLandmarks;
use self::models::{
    attributes::classify_face, detector::detect_face_boxes, mesh::fit_landmarks,
    pose::estimate_pose,
};
use crate::framing::{CroppedSides, Framing};
use crate::{Photo, photo::Window, sketch::Sketch, subject::Subject};

/// The mesh rejects pets and toys, but also some profiles, which a confident detector overrules.
const MINIMUM_PRESENCE: f32 = 0.7;
const CONFIDENT_DETECTOR_SCORE: f32 = 0.8;
/// A face smaller than this share of the largest one is a bystander's.
const MINIMUM_RELATIVE_FACE_SIZE: f64 = 0.48;
const MAXIMUM_PERSON_COUNT: usize = 14;
/// The pose model is the slowest, and small figures in a large group gain little from it.
const MAXIMUM_POSE_COUNT: usize = 7;
/// A side is cropped when the people touch it along this share of a face size.
const MINIMUM_CROPPED_LENGTH: f64 = 0.2;

pub struct Face {
    /// In photo pixels.
    pub bounds: Rect,
    pub score: f32,
    landmarks: FaceLandmarks,
}

pub struct People {
    portrait: Portrait,
}

/// Returns the human faces in `photo`.
pub fn detect_faces(photo: &Photo) -> Vec<Face> {
    let boxes = detect_face_boxes(photo)
        .into_iter()
        .take(2 * MAXIMUM_PERSON_COUNT);
    boxes
        .filter_map(|face| {
            let (landmarks, presence) = fit_landmarks(photo, &face);
            let is_face = presence > MINIMUM_PRESENCE || face.score > CONFIDENT_DETECTOR_SCORE;
            let bounds = Rect::from_center_size(face.center, (face.size, face.size));
            (is_face
                && photo
                    .get_bounds()
                    .contains(landmarks.to_image * Point::ZERO))
            .then_some(Face {
                bounds,
                score: face.score,
                landmarks,
            })
        })
        .collect()
}

/// Analyzes the people that `faces` belong to. Returns `None` when there is nobody to draw.
pub fn analyze_people(photo: &Photo, mut faces: Vec<Face>) -> Option<People> {
    faces.sort_by(|left, right| {
        right
            .landmarks
            .get_size()
            .total_cmp(&left.landmarks.get_size())
    });
    let minimum_size = faces.first()?.landmarks.get_size() * MINIMUM_RELATIVE_FACE_SIZE;
    let person_count = faces
        .iter()
        .filter(|face| face.landmarks.get_size() >= minimum_size)
        .count();
    let bystanders = faces.split_off(person_count.min(MAXIMUM_PERSON_COUNT));
    let bystander_faces: Vec<Point> = bystanders.iter().map(|face| face.bounds.center()).collect();

    let (mut figures, mut poses) = (Vec::new(), Vec::new());
    let all_bounds: Vec<Rect> = faces
        .iter()
        .chain(&bystanders)
        .map(|face| face.bounds)
        .collect();
    for Face {
        landmarks, bounds, ..
    } in faces
    {
        let other_faces: Vec<Rect> = all_bounds
            .iter()
            .copied()
            .filter(|&other| other != bounds)
            .collect();
        let attributes = classify_face(photo, &landmarks);
        let pose = (poses.len() < MAXIMUM_POSE_COUNT)
            .then(|| estimate_pose(photo, &landmarks, attributes.youth, &other_faces))
            .flatten();
        figures.push(Figure {
            face: landmarks,
            attributes,
            skeleton: pose.as_ref().map(|pose| pose.skeleton.clone()),
        });
        poses.push(pose);
    }
    let portrait = build_portrait(photo, &figures, &poses, &bystander_faces);
    (!portrait.outlines.is_empty()).then_some(People { portrait })
}

impl Subject for People {
    fn get_window(&self) -> Window {
        self.portrait.window
    }

    fn get_framing(&self) -> Framing {
        let mask = self.portrait.regions.map(|region| region.is_some());
        let minimum_count = (MINIMUM_CROPPED_LENGTH * self.portrait.face_size) as usize;
        let is_column_cropped =
            |x| (0..mask.height).filter(|&y| mask[(x, y)]).count() > minimum_count;
        let is_row_cropped = |y| (0..mask.width).filter(|&x| mask[(x, y)]).count() > minimum_count;
        let cropped_sides = CroppedSides {
            left: is_column_cropped(0),
            top: is_row_cropped(0),
            right: is_column_cropped(mask.width - 1),
            bottom: is_row_cropped(mask.height - 1),
        };
        Framing {
            cropped_sides,
            ..Framing::from_mask(&mask)
        }
    }

    fn draw(&self, sketch: &mut Sketch, options: &PhotoOptions) {
        drawing::draw_portrait(sketch, &self.portrait, options.has_glasses);
    }
}
