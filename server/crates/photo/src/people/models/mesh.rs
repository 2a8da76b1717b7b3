//! Facial landmarks from MediaPipe's attention face mesh.

use std::sync::LazyLock;

use image::{Rgb, RgbImage};
use kurbo::{Affine, Point, Vec2};

use super::detector::FaceBox;
use crate::people::landmarks::{CHIN, EYES, FOREHEAD_TOP, FaceLandmarks, LIPS, TEMPLES};
use crate::{Photo, network::Network, photo::Window, raster::compute_sigmoid};

static MESH: Network = Network::new(include_bytes!("../../../models/face_landmark.onnx"));

const INPUT_SIDE: usize = 192;
/// The side of the model's crop, in face sizes.
const CROP_FACTOR: f64 = 1.5;
/// A drawn face is turned at most this far, in radians: a three-quarter view.
const MAXIMUM_YAW: f64 = 0.2;
const MINIMUM_FACE_WIDTH: f64 = 0.88;
/// The shares of a turn and of a nod that the drawn face keeps.
const YAW_SHARE: f64 = 0.65;
const PITCH_SHARE: f64 = 0.2;

/// Between these photographed yaws, the face's far half is more and more a guess.
const GUESSED_YAWS: [f64; 2] = [0.55, 1.1];
/// The shares of a clear and of a wholly guessed face that are replaced by the average one.
const AVERAGE_SHARES: [f64; 2] = [0.12, 0.8];

/// x, y and the distance from the camera.
type Vector = [f64; 3];

/// The model gives an average face for a blank photo.
static AVERAGE_FACE: LazyLock<Vec<Vector>> = LazyLock::new(|| {
    let side = INPUT_SIDE as u32;
    let photo = Photo::new(RgbImage::from_pixel(side, side, Rgb([128; 3])));
    let (mesh, _) = predict_mesh(&photo, &Window::from_bounds(photo.get_bounds(), INPUT_SIDE));
    FaceAxes::measure(&mesh).project(&mesh)
});

/// The position, size and rotation of a mesh.
struct FaceAxes {
    pivot: Vector,
    size: f64,
    across: Vector,
    down: Vector,
}

impl FaceAxes {
    fn measure(mesh: &[Vector]) -> Self {
        let [left, right] = TEMPLES.map(|index| mesh[index]);
        let height = subtract(mesh[CHIN], mesh[FOREHEAD_TOP]);
        let across = normalize(subtract(right, left));
        Self {
            pivot: std::array::from_fn(|axis| left[axis].midpoint(right[axis])),
            size: dot(height, height).sqrt().max(1.0),
            across,
            down: normalize(subtract(
                height,
                across.map(|value| value * dot(height, across)),
            )),
        }
    }

    /// Returns `mesh` as seen from the front, in face sizes from the pivot.
    fn project(&self, mesh: &[Vector]) -> Vec<Vector> {
        let (across, down) = (self.across, self.down);
        let back: Vector = std::array::from_fn(|axis| {
            across[(axis + 1) % 3] * down[(axis + 2) % 3]
                - across[(axis + 2) % 3] * down[(axis + 1) % 3]
        });
        let project_point = |&point: &Vector| {
            [across, down, back].map(|axis| dot(subtract(point, self.pivot), axis) / self.size)
        };
        mesh.iter().map(project_point).collect()
    }
}

/// Returns the landmarks in photo pixels, and the probability that they lie on a human face.
pub fn estimate_landmarks(photo: &Photo, face: &FaceBox) -> (FaceLandmarks, f32) {
    let window = Window::from_square(face.center, face.size * CROP_FACTOR, face.roll, INPUT_SIDE);
    run_mesh(photo, &window)
}

/// Like `estimate_landmarks`, with a second pass on a crop centered on the first, which is more accurate.
pub fn fit_landmarks(photo: &Photo, face: &FaceBox) -> (FaceLandmarks, f32) {
    let (estimate, _) = estimate_landmarks(photo, face);
    let center = estimate.to_photo
        * estimate
            .photographed_eyes
            .lerp(estimate.photographed_chin, 0.28)
            .lerp(Point::new(0.0, 0.2), 0.3);
    run_mesh(
        photo,
        &Window::from_square(
            center,
            estimate.get_size() * CROP_FACTOR,
            estimate.get_roll(),
            INPUT_SIDE,
        ),
    )
}

/// Returns the average face in `face`, for a head whose own is hidden.
pub fn place_average_face(face: &FaceBox) -> FaceLandmarks {
    const MESH_SIZE: f64 = 100.0;
    let mesh: Vec<Vector> = (AVERAGE_FACE.iter())
        .map(|point| point.map(|value| MESH_SIZE * value))
        .collect();
    let to_photo = Affine::scale(face.size / MESH_SIZE)
        .then_rotate(face.roll)
        .then_translate(face.center.to_vec2());
    turn_to_viewer(&mesh, to_photo, 1.0)
}

fn run_mesh(photo: &Photo, window: &Window) -> (FaceLandmarks, f32) {
    let (mesh, presence) = predict_mesh(photo, window);
    (turn_to_viewer(&mesh, window.to_photo, presence), presence)
}

/// Returns the mesh in the pixels of `window`, and the probability that it lies on a face.
fn predict_mesh(photo: &Photo, window: &Window) -> (Vec<Vector>, f32) {
    let outputs = MESH.run(&photo.sample(window));
    let read_points = |output_index: usize, stride: usize| -> Vec<Point> {
        let rows = outputs[output_index].values.chunks_exact(stride);
        rows.map(|row| Point::new(row[0].into(), row[1].into()))
            .collect()
    };
    let mut points = read_points(0, 3);
    let get_depth = |index: usize| f64::from(outputs[0].values[index * 3 + 2]);

    // The refined outputs list each lower contour in full, then the upper one without its corners.
    let lips = read_points(1, 2);
    let contours = [
        (&lips[..20], &LIPS.outer_lower[..], &LIPS.outer_upper[1..10]),
        (&lips[20..], &LIPS.inner_lower[..], &LIPS.inner_upper[1..10]),
        (
            &read_points(2, 2)[..],
            &EYES[0].lower_lid[..],
            &EYES[0].upper_lid[1..8],
        ),
        (
            &read_points(3, 2)[..],
            &EYES[1].lower_lid[..],
            &EYES[1].upper_lid[1..8],
        ),
    ];
    for (refined, lower, upper) in contours {
        for (&index, &point) in lower.iter().chain(upper).zip(refined) {
            points[index] = point;
        }
    }
    let mut mesh: Vec<Vector> = points
        .iter()
        .enumerate()
        .map(|(index, point)| [point.x, point.y, get_depth(index)])
        .collect();
    for (eye, output_index) in EYES.iter().zip([4, 5]) {
        let iris = read_points(output_index, 2)[0];
        mesh.push([
            iris.x,
            iris.y,
            get_depth(eye.upper_lid[4]).midpoint(get_depth(eye.lower_lid[4])),
        ]);
    }
    (mesh, compute_sigmoid(outputs[6].values[0]))
}

/// Rotates `mesh`, in the pixels that `to_photo` maps from, into a nearly frontal view.
/// A profile, and a face with a low `presence`, is blended with the average face, since its mesh is distorted.
fn turn_to_viewer(mesh: &[Vector], to_photo: Affine, presence: f32) -> FaceLandmarks {
    let axes = FaceAxes::measure(mesh);
    let FaceAxes {
        pivot,
        size,
        across,
        down,
    } = axes;
    let photographed_yaw = across[2].asin();
    let yaw = (YAW_SHARE * photographed_yaw).clamp(-MAXIMUM_YAW, MAXIMUM_YAW);
    let pitch = PITCH_SHARE * down[2].asin();
    let [frontal_yaw, profile_yaw] = GUESSED_YAWS;
    let guessed_share = ((photographed_yaw.abs() - frontal_yaw) / (profile_yaw - frontal_yaw))
        .clamp(1.0 - f64::from(presence), 1.0);
    let average_share = AVERAGE_SHARES[0] + (AVERAGE_SHARES[1] - AVERAGE_SHARES[0]) * guessed_share;
    let frontal: Vec<Vector> = (axes.project(mesh).iter().zip(AVERAGE_FACE.iter()))
        .map(|(own, average)| {
            std::array::from_fn(|axis| own[axis] + average_share * (average[axis] - own[axis]))
        })
        .collect();
    // The mesh of a profile is too narrow, because its depth is a guess.
    let width = frontal[TEMPLES[1]][0] - frontal[TEMPLES[0]][0];
    let widening = (MINIMUM_FACE_WIDTH / width.max(0.1)).clamp(1.03, 1.12);
    let mut points: Vec<Point> = frontal
        .iter()
        .map(|&[x, y, z]| {
            Point::new(
                widening * x * yaw.cos() - z * yaw.sin(),
                y * pitch.cos() - z * pitch.sin(),
            )
        })
        .collect();
    let [left_eye, right_eye] = EYES.map(|eye| eye.upper_lid[0]);
    let eye_y = points[left_eye].midpoint(points[right_eye]).y;
    points.iter_mut().for_each(|point| point.y -= eye_y);

    // The line through the temples shortens as the head turns, and the midline then gives the tilt.
    let flatten = |[x, y, _]: Vector| Vec2::new(x, y);
    let roll = (flatten(across) * photographed_yaw.cos()
        - flatten(down).turn_90() * photographed_yaw.sin().abs())
    .atan2();
    let to_mesh = Affine::translate(flatten(pivot))
        * Affine::rotate(roll)
        * Affine::scale(size)
        * Affine::translate((0.0, eye_y));
    let locate = |index: usize| to_mesh.inverse() * flatten(mesh[index]).to_point();
    FaceLandmarks {
        points,
        yaw,
        to_photo: to_photo * to_mesh,
        photographed_yaw,
        photographed_points: (0..mesh.len()).map(locate).collect(),
        photographed_eyes: locate(left_eye).midpoint(locate(right_eye)),
        photographed_chin: locate(CHIN),
    }
}

fn subtract(left: Vector, right: Vector) -> Vector {
    std::array::from_fn(|axis| left[axis] - right[axis])
}

fn dot(left: Vector, right: Vector) -> f64 {
    (0..3).map(|axis| left[axis] * right[axis]).sum()
}

fn normalize(vector: Vector) -> Vector {
    let length = dot(vector, vector).sqrt().max(f64::EPSILON);
    vector.map(|value| value / length)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    /// Returns a mesh with only its temples, forehead and chin, turned by `yaw`.
    fn build_mesh(yaw: f64) -> Vec<Vector> {
        let mut mesh = vec![[0.0; 3]; 470];
        let landmarks = [
            (TEMPLES[0], [-40.0, 0.0, 0.0]),
            (TEMPLES[1], [40.0, 0.0, 0.0]),
            (FOREHEAD_TOP, [0.0, -35.0, -40.0]),
            (CHIN, [0.0, 65.0, -40.0]),
        ];
        for (index, [x, y, z]) in landmarks {
            mesh[index] = [
                x * yaw.cos() - z * yaw.sin(),
                y,
                x * yaw.sin() + z * yaw.cos(),
            ];
        }
        mesh
    }

    proptest! {
        #[test]
        fn photographed_yaw_is_recovered(yaw in -1.4..1.4) {
            prop_assert!((turn_to_viewer(&build_mesh(yaw), Affine::IDENTITY, 1.0).photographed_yaw - yaw).abs() < 1e-6);
        }

        #[test]
        fn drawn_chin_stays_between_the_temples(yaw in -1.4..1.4) {
            let points = turn_to_viewer(&build_mesh(yaw), Affine::IDENTITY, 1.0).points;
            prop_assert!((points[TEMPLES[0]].x..points[TEMPLES[1]].x).contains(&points[CHIN].x));
        }
    }
}
