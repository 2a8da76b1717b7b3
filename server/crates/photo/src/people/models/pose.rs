//! One person's joints from MediaPipe's pose model.

use kurbo::{Affine, Point, Vec2};

use crate::people::landmarks::FaceLandmarks;
use crate::raster::{Plane, compute_sigmoid};
use crate::{Photo, network::Network, photo::Window};

static POSE: Network = Network::new(include_bytes!("../../../models/pose_landmark.onnx"));

const INPUT_SIDE: usize = 256;
const VALUES_PER_JOINT: usize = 5;
const MINIMUM_VISIBILITY: f32 = 0.6;
const NOSE: usize = 0;
/// Two points that place the square for the next pass.
const BODY_CENTER: usize = 33;
const BODY_TOP: usize = 34;
/// The distance from the eyes to the hips, in face sizes.
const ADULT_HIP_DISTANCE: f64 = 3.9;
const CHILD_HIP_DISTANCE: f64 = 2.9;
/// A pose whose nose is further than this from the face's, in face sizes, is someone else's.
const MAXIMUM_NOSE_ERROR: f64 = 0.45;

/// A joint that exists on both sides of the body. The value is the index of the left one.
#[derive(Debug, Clone, Copy)]
pub enum Joint {
    Shoulder = 11,
    Elbow = 13,
    Wrist = 15,

    Hip = 23,
    Knee = 25,
    Ankle = 27,
}

#[derive(Debug, Clone)]
pub struct Skeleton {
    points: Vec<Point>,
    visibilities: Vec<f32>,
    /// The probability that the model saw a person.
    presence: f32,
}

/// Estimates the skeleton, in photo pixels, of the upright person with `face`.
pub fn estimate_pose(
    photo: &Photo,
    face: &FaceLandmarks,
    youth: f64,
    is_whole_body: bool,
    other_faces: &[&FaceLandmarks],
) -> Option<Skeleton> {
    // The model expects the hips at the center of a square that holds the whole body.
    let (head, size) = (face.get_center(), face.get_size());
    let hip_distance = ADULT_HIP_DISTANCE + (CHILD_HIP_DISTANCE - ADULT_HIP_DISTANCE) * youth;
    let window = Window::from_square(
        head + Vec2::new(0.0, hip_distance * size),
        2.5 * (hip_distance + 0.7) * size,
        0.0,
        INPUT_SIDE,
    );

    let estimate = run_pose_model(photo, &window, face, other_faces);
    // Legs need a second pass, on the square that the first one proposes. A bust does without.
    let skeleton = if is_whole_body {
        refine_skeleton(photo, &estimate, face)
    } else {
        estimate
    };
    let nose = face.to_photo * face.photographed_eyes.lerp(face.photographed_chin, 0.3);
    (skeleton.presence > 0.5 && skeleton.points[NOSE].distance(nose) < MAXIMUM_NOSE_ERROR * size)
        .then_some(skeleton)
}

fn refine_skeleton(photo: &Photo, estimate: &Skeleton, face: &FaceLandmarks) -> Skeleton {
    let axis = estimate.points[BODY_CENTER] - estimate.points[BODY_TOP];
    let window = Window::from_square(
        estimate.points[BODY_CENTER],
        2.5 * axis.hypot().max(face.get_size()),
        axis.atan2() - std::f64::consts::FRAC_PI_2,
        INPUT_SIDE,
    );
    run_pose_model(photo, &window, face, &[])
}

fn run_pose_model(
    photo: &Photo,
    window: &Window,
    face: &FaceLandmarks,
    other_faces: &[&FaceLandmarks],
) -> Skeleton {
    let head = face.get_center();
    // The model follows the most prominent face, so the others are blanked out.
    let visibility = Plane::from_points(INPUT_SIDE, INPUT_SIDE, |point| {
        let point = window.to_photo * point;
        let is_on_other = |other: &&FaceLandmarks| {
            point.distance(other.get_center()) < (0.8 * other.get_size()).min(point.distance(head))
        };
        f32::from(!other_faces.iter().any(is_on_other))
    });
    let input = photo
        .sample_padded(window)
        .map_channels(|channel| channel.zip_map(&visibility, |value, weight| value * weight));
    let outputs = POSE.run(&input);
    let rows = outputs[0].values.chunks_exact(VALUES_PER_JOINT);
    Skeleton {
        presence: outputs[1].values[0],
        points: rows
            .clone()
            .map(|row| window.to_photo * Point::new(row[0].into(), row[1].into()))
            .collect(),
        visibilities: rows.map(|row| compute_sigmoid(row[3])).collect(),
    }
}

impl Skeleton {
    /// Returns the estimated position of `joint` on `side` (0 or 1), visible or not.
    pub fn locate(&self, joint: Joint, side: usize) -> Point {
        self.points[joint as usize + side]
    }

    pub fn find_visible(&self, joint: Joint, side: usize) -> Option<Point> {
        (self.visibilities[joint as usize + side] > MINIMUM_VISIBILITY)
            .then(|| self.locate(joint, side))
    }

    pub fn apply_transform(&self, transform: Affine) -> Self {
        Self {
            points: crate::curve::transform_points(transform, &self.points),
            ..self.clone()
        }
    }
}
