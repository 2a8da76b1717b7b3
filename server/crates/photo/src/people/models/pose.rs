//! One person's joints from MediaPipe's pose model.

use kurbo::{Affine, Point, Vec2};

use crate::people::landmarks::FaceLandmarks;
use crate::raster::compute_sigmoid;
use crate::{Photo, network::Network, photo::Window};

static POSE: Network = Network::new(include_bytes!("../../../models/pose_landmark.onnx"));

const INPUT_SIDE: usize = 256;
const VALUES_PER_JOINT: usize = 5;
const MINIMUM_VISIBILITY: f32 = 0.6;
const NOSE: usize = 0;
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
}

#[derive(Debug, Clone)]
pub struct Skeleton {
    points: Vec<Point>,
    visibilities: Vec<f32>,
}

/// Estimates the skeleton, in photo pixels, of the upright person with `face`.
pub fn estimate_pose(photo: &Photo, face: &FaceLandmarks, youth: f64) -> Option<Skeleton> {
    // The model expects the hips at the center of a square that holds the whole body.
    let (head, size) = (face.get_center(), face.get_size());
    let hip_distance = ADULT_HIP_DISTANCE + (CHILD_HIP_DISTANCE - ADULT_HIP_DISTANCE) * youth;
    let window = Window::from_square(
        head + Vec2::new(0.0, hip_distance * size),
        2.5 * (hip_distance + 0.7) * size,
        0.0,
        INPUT_SIDE,
    );

    let outputs = POSE.run(&photo.sample_padded(&window));
    let rows = outputs[0].values.chunks_exact(VALUES_PER_JOINT);
    let skeleton = Skeleton {
        points: rows
            .clone()
            .map(|row| window.to_photo * Point::new(row[0].into(), row[1].into()))
            .collect(),
        visibilities: rows.map(|row| compute_sigmoid(row[3])).collect(),
    };
    let presence = outputs[1].values[0];
    let nose = face.to_photo * face.photographed_eyes.lerp(face.photographed_chin, 0.3);
    (presence > 0.5 && skeleton.points[NOSE].distance(nose) < MAXIMUM_NOSE_ERROR * size)
        .then_some(skeleton)
}

impl Skeleton {
    /// Returns the estimated position of `joint` on `side` (0 or 1), visible or not.
    pub fn locate(&self, joint: Joint, side: usize) -> Point {
        self.points[joint as usize + side]
    }

    /// Returns the two sides in the order that the viewer sees them.
    pub fn list_sides(&self) -> [usize; 2] {
        let [first, second] = [0, 1].map(|side| self.locate(Joint::Shoulder, side).x);
        if first < second { [0, 1] } else { [1, 0] }
    }

    pub fn find_visible(&self, joint: Joint, side: usize) -> Option<Point> {
        (self.visibilities[joint as usize + side] > MINIMUM_VISIBILITY)
            .then(|| self.locate(joint, side))
    }

    pub fn apply_transform(&self, transform: Affine) -> Self {
        Self {
            points: crate::curve::transform_points(transform, &self.points),
            visibilities: self.visibilities.clone(),
        }
    }
}
