//! Measures each person, and arranges the people in a picture.

use kurbo::{Affine, Point, Rect, Vec2};

use super::attributes::Attributes;
use super::body::Body;
use super::fabric::recognize_pattern;
use super::hairstyle::Hairstyle;
use super::outfit::Outfit;
use super::segmentation::{Segmentation, list_grid};
use super::skull::Skull;
use crate::people::faces::find_missed_face;
use crate::people::landmarks::{CHIN, FaceLandmarks};
use crate::people::models::face_classifier::classify_face;
use crate::people::models::head_classifier::classify_head;
use crate::people::models::parts::{Class, PartPrediction, fit_window, predict_parts};
use crate::people::models::pose::estimate_pose;
use crate::{Photo, photo::Window};

/// The area that the network sees of one head, in face coordinates.
const HEAD_AREA: Rect = Rect::new(-1.25, -1.25, 1.25, 1.75);
/// The sides of the network's input and of the grid of classes: for a portrait, and in a large group.
const HEAD_INPUT_SIDES: [f64; 2] = [192.0, 128.0];
const HEAD_GRID_SIDES: [usize; 2] = [256, 112];
const MAXIMUM_SMALL_GROUP_SIZE: usize = 4;
/// The area around a face where its arms and its neighbors can be, in face sizes.
const BUST_AREA: Rect = Rect::new(-3.2, -1.6, 3.2, 4.0);
const BODY_INPUT_SIDE: f64 = 288.0;
const BODY_GRID_SIDE: usize = 320;
/// The parts network also sees the mirror image of each head in a group of up to this size.
const MAXIMUM_MIRRORED_COUNT: usize = 2;
/// In radians. A head that is tilted further, as when lying down, is set upright.
const MAXIMUM_ROLL: f64 = 0.26;
const FEATURE_CONFIDENCE: f64 = 0.72;

/// One person, ready to draw.
pub struct Person {
    pub face: FaceLandmarks,
    pub attributes: Attributes,
    pub skull: Skull,
    pub hairstyle: Hairstyle,
    pub outfit: Outfit,
    pub body: Body,
    /// The side on which a ponytail hangs: 0 for the viewer's left, or 1.
    pub ponytail_side: usize,
    /// The tilt of the drawn head, in radians.
    pub roll: f64,
    /// The center of the head and the face size in the picture, in photo pixels.
    pub center: Point,
    pub size: f64,
    /// The mean face size of the group, by which all its faces get the same kind of features.
    pub typical_size: f64,
}

impl Person {
    /// Whether to draw lashes and lips. In doubt, a face has neither these nor masculine features.
    pub fn has_feminine_features(&self) -> bool {
        !self.attributes.has_mustache() && self.attributes.femininity > FEATURE_CONFIDENCE
    }

    /// Whether to draw heavy brows and a thick neck.
    pub fn has_masculine_features(&self) -> bool {
        self.attributes.has_mustache() || 1.0 - self.attributes.femininity > FEATURE_CONFIDENCE
    }

    /// Returns the transform from body coordinates to the picture.
    pub fn get_body_transform(&self) -> Affine {
        Affine::translate(self.center.to_vec2()) * Affine::scale(self.size)
    }

    /// Returns the transform from face coordinates to the picture.
    pub fn get_face_transform(&self) -> Affine {
        self.get_body_transform() * Affine::rotate(self.roll)
    }
}

/// Measures the people of `faces`, in the same order. A face without face skin, such as one on a
/// toy or printed on a shirt, is left out.
pub fn measure_people(photo: &Photo, faces: &[FaceLandmarks]) -> Vec<Person> {
    let areas = faces.iter().map(|face| {
        (Affine::translate(face.get_center().to_vec2()) * Affine::scale(face.get_size()))
            .transform_rect_bbox(BUST_AREA)
    });
    let area = areas
        .reduce(|left, right| left.union(right))
        .unwrap_or_default()
        .intersect(photo.get_bounds());
    let prediction = predict_parts(
        photo,
        fit_window(
            area,
            BODY_INPUT_SIDE.min(48.0 * area.size().max_side() / faces[0].get_size()),
        ),
    );
    let bodies = Segmentation::new(
        photo,
        &Window::from_bounds(area, BODY_GRID_SIDE),
        &[&prediction],
    );
    let missed_face = find_missed_face(photo, &prediction, faces);
    let faces: Vec<FaceLandmarks> = faces.iter().cloned().chain(missed_face).collect();
    faces
        .iter()
        .filter_map(|face| measure_person(photo, face, &faces, &prediction, &bodies))
        .collect()
}

fn measure_person(
    photo: &Photo,
    face: &FaceLandmarks,
    faces: &[FaceLandmarks],
    body_prediction: &PartPrediction,
    bodies: &Segmentation,
) -> Option<Person> {
    let (center, size) = (face.get_center(), face.get_size());
    let others: Vec<&FaceLandmarks> = faces
        .iter()
        .filter(|other| other.get_center() != center)
        .collect();
    let head_predictions = predict_head(photo, face, others.len());
    let predictions: Vec<&PartPrediction> =
        head_predictions.iter().chain([body_prediction]).collect();
    let head = segment_head(photo, face, &others, &predictions);
    let features = Rect::from_center_size(face.photographed_eyes + (0.0, 0.15), (0.35, 0.4));
    if head.measure_share(list_grid(features), &[Class::Face, Class::Skin]) < 0.3 {
        return None;
    }
    let uses_mirror = others.len() < MAXIMUM_SMALL_GROUP_SIZE;
    let attributes = Attributes::select(
        &classify_head(photo, face, &predictions, uses_mirror),
        &classify_face(photo, face, uses_mirror),
    );
    let face = &face.soften_proportions(attributes.youth, attributes.infancy);
    let skull = Skull::from_landmarks(face, attributes.youth);
    let aligned_head = head.warp(|point| face.measure_displacement(point));
    let hairstyle = Hairstyle::measure(&aligned_head, face, &skull, &attributes);

    let to_photo = Affine::translate(center.to_vec2()) * Affine::scale(size);
    let is_upright = face.get_roll().abs() < 2.5 * MAXIMUM_ROLL;
    // The pose model is slow, and the people of a group stand side by side anyway.
    let skeleton = (is_upright && others.is_empty())
        .then(|| estimate_pose(photo, face, attributes.youth))
        .flatten()
        .map(|skeleton| skeleton.apply_transform(to_photo.inverse()));
    // The tilt of a profile is mostly a nod.
    let roll = (0.8 * face.get_roll() * face.photographed_yaw.cos().powi(2))
        .clamp(-MAXIMUM_ROLL, MAXIMUM_ROLL);
    let body = Body::measure(
        &bodies.view_from(to_photo),
        skeleton.as_ref(),
        face.points[CHIN].x,
        roll,
        &attributes,
    );

    let chin = face.photographed_chin + Vec2::new(-0.15 * face.photographed_yaw.sin(), 0.0);
    let upright = Affine::rotate(if is_upright {
        -0.7 * face.get_roll()
    } else {
        0.0
    });
    let to_chin = Affine::translate(chin.to_vec2()) * upright;
    let pattern = recognize_pattern(photo, face.to_photo * to_chin, bodies);
    let outfit = Outfit::recognize(&head.view_from(to_chin), pattern, &attributes);
    Some(Person {
        face: face.clone(),
        attributes,
        skull,
        hairstyle,
        outfit,
        body,
        ponytail_side: face.get_near_side(),
        roll,
        center,
        size,
        typical_size: size,
    })
}

/// Returns `window`, which is in the face coordinates of `face`, as a window of the photo.
fn transform_window(face: &FaceLandmarks, window: Window) -> Window {
    Window {
        to_photo: face.to_photo * window.to_photo,
        ..window
    }
}

/// Runs the parts network on the head of `face`, which has `other_count` people beside it.
fn predict_head(photo: &Photo, face: &FaceLandmarks, other_count: usize) -> Vec<PartPrediction> {
    let side = HEAD_INPUT_SIDES[usize::from(other_count >= MAXIMUM_SMALL_GROUP_SIZE)];
    let input = transform_window(face, fit_window(HEAD_AREA, side));
    let windows = if other_count < MAXIMUM_MIRRORED_COUNT {
        vec![input, input.mirror()]
    } else {
        vec![input]
    };
    windows
        .into_iter()
        .map(|window| predict_parts(photo, window))
        .collect()
}

/// Returns the classes around `face`, in its face coordinates, without the heads of the `others`.
fn segment_head(
    photo: &Photo,
    face: &FaceLandmarks,
    others: &[&FaceLandmarks],
    predictions: &[&PartPrediction],
) -> Segmentation {
    let side = HEAD_GRID_SIDES[usize::from(others.len() >= MAXIMUM_SMALL_GROUP_SIZE)];
    let window = transform_window(face, Window::from_bounds(HEAD_AREA, side));
    let mut head = Segmentation::new(photo, &window, predictions).view_from(face.to_photo);

    // Hair hangs down, so a point belongs to the head that it is more nearly under.
    let measure_distance = |owner: &FaceLandmarks, point: Point| {
        let offset = (face.to_photo * point - owner.get_center()) / owner.get_size();
        offset
            .x
            .hypot(offset.y * if offset.y > 0.0 { 0.5 } else { 1.0 })
    };
    head.erase(|point| {
        others
            .iter()
            .any(|other| measure_distance(other, point) < measure_distance(face, point))
    });
    head
}
