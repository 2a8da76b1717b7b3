//! One person's joints and silhouette from MediaPipe's pose model.

use kurbo::{Affine, Point, Rect, Vec2};

use crate::people::landmarks::{FaceLandmarks, NOSE_TIP};
use crate::raster::{Plane, compute_sigmoid};
use crate::{Photo, network::Network, photo::Window};

static POSE: Network = Network::new(include_bytes!("../../../models/pose_landmark.onnx"));

const INPUT_SIDE: usize = 256;
const VALUES_PER_JOINT: usize = 5;
const NOSE: usize = 0;
/// The distance from the eyes to the hips, in face sizes.
const ADULT_HIP_DISTANCE: f64 = 3.5;
const CHILD_HIP_DISTANCE: f64 = 2.6;
/// A pose whose nose is further than this from the face's, in face sizes, is someone else's.
const MAXIMUM_NOSE_ERROR: f64 = 0.45;

/// A joint that exists on both sides of the body. The value is the index of the left one.
#[derive(Debug, Clone, Copy)]
pub enum Joint {
    Shoulder = 11,
    Elbow = 13,
    Wrist = 15,
    LittleFinger = 17,
    IndexFinger = 19,
    Hip = 23,
    Knee = 25,
    Ankle = 27,
}

#[derive(Debug, Clone)]
pub struct Skeleton {
    points: Vec<Point>,
    visibilities: Vec<f32>,
}

pub struct Pose {
    /// In photo pixels.
    pub skeleton: Skeleton,
    window: Window,
    mask: Plane,
}

/// Estimates the pose of the person whose `face` is given in photo pixels.
pub fn estimate_pose(
    photo: &Photo,
    face: &FaceLandmarks,
    youth: f64,
    other_faces: &[Rect],
) -> Option<Pose> {
    // The model expects the hips at the center of a square that holds the whole body.
    let size = face.get_size();
    let hip_distance = ADULT_HIP_DISTANCE + (CHILD_HIP_DISTANCE - ADULT_HIP_DISTANCE) * youth;
    // A small tilt is the head's own; a large one means that the body lies down.
    let roll = face.get_roll();
    let angle = if roll.abs() > 0.7 { roll } else { roll * 0.3 };
    let center = face.to_image * face.get_head_center()
        + Vec2::from_angle(angle).turn_90() * hip_distance * size;
    let window = Window::from_square(center, 2.5 * (hip_distance + 0.7) * size, angle, INPUT_SIDE);

    // The model follows the most prominent face, so the others are blanked out.
    let own_head = face.to_image * face.get_head_center();
    let visibility = Plane::from_points(INPUT_SIDE, INPUT_SIDE, |point| {
        let point = window.to_photo * point;
        let is_on_other = |other: &Rect| {
            point.distance(other.center()) < (0.9 * other.width()).min(point.distance(own_head))
        };
        f32::from(!other_faces.iter().any(is_on_other))
    });
    let input = photo
        .sample_padded(&window)
        .map_channels(|channel| channel.zip_map(&visibility, |value, weight| value * weight));
    let outputs = POSE.run(&input);
    let rows = outputs[0].values.chunks_exact(VALUES_PER_JOINT);
    let skeleton = Skeleton {
        points: rows
            .clone()
            .map(|row| window.to_photo * Point::new(row[0].into(), row[1].into()))
            .collect(),
        visibilities: rows.map(|row| compute_sigmoid(row[3])).collect(),
    };
    let is_same_person =
        skeleton.points[NOSE].distance(face.locate(NOSE_TIP)) < MAXIMUM_NOSE_ERROR * size;
    (outputs[1].values[0] > 0.5 && is_same_person).then(|| Pose {
        skeleton,
        window,
        mask: outputs[2].get_plane(0).map(compute_sigmoid),
    })
}

impl Pose {
    /// Returns the probability that each pixel of `window` shows this person.
    pub fn project_mask(&self, window: &Window) -> Plane {
        window.project(&self.mask, &self.window, 0.0)
    }
}

impl Skeleton {
    /// Returns the estimated position of `joint` on `side` (0 or 1), visible or not.
    pub fn locate(&self, joint: Joint, side: usize) -> Point {
        self.points[joint as usize + side]
    }

    pub fn find_visible(&self, joint: Joint, side: usize) -> Option<Point> {
        (self.visibilities[joint as usize + side] > 0.6).then(|| self.locate(joint, side))
    }

    pub fn apply_transform(&self, transform: Affine) -> Self {
        Self {
            points: crate::curve::transform_points(transform, &self.points),
            visibilities: self.visibilities.clone(),
        }
    }
}
