//! Facial landmarks from MediaPipe's attention face mesh.

use kurbo::{Affine, Point};

use super::detector::FaceBox;
use crate::curve::{compute_bounds, transform_points};
use crate::people::landmarks::{CHIN, EYES, FOREHEAD_TOP, FaceLandmarks, LIPS, TEMPLES};
use crate::{Photo, network::Network, photo::Window, raster::compute_sigmoid};

static MESH: Network = Network::new(include_bytes!("../../../models/face_landmark.onnx"));

const INPUT_SIDE: usize = 192;
/// The side of the model's crop, in face sizes.
const CROP_FACTOR: f64 = 1.5;

/// Returns the landmarks in photo pixels, and the probability that they lie on a human face.
pub fn fit_landmarks(photo: &Photo, face: &FaceBox) -> (FaceLandmarks, f32) {
    let window = Window::from_square(face.center, face.size * CROP_FACTOR, face.roll, INPUT_SIDE);
    let (estimate, _) = run_mesh(photo, &window);
    // A second pass, on a crop centered on the first estimate, is much more accurate.
    let bounds = compute_bounds(&estimate.points);
    let extent = bounds.size().max_side() * estimate.get_size() * CROP_FACTOR;
    let center = estimate.to_image * bounds.center();
    run_mesh(
        photo,
        &Window::from_square(center, extent, estimate.get_roll(), INPUT_SIDE),
    )
}

fn run_mesh(photo: &Photo, window: &Window) -> (FaceLandmarks, f32) {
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
    points.extend([read_points(4, 2)[0], read_points(5, 2)[0]]);

    let eye_corners = EYES.map(|eye| points[eye.upper_lid[0]]);
    let [left_temple, right_temple] = TEMPLES;
    let yaw = (get_depth(right_temple) - get_depth(left_temple))
        .atan2(points[left_temple].distance(points[right_temple]));
    let size = points[FOREHEAD_TOP]
        .distance(points[CHIN])
        .hypot(get_depth(FOREHEAD_TOP) - get_depth(CHIN));
    // The line through the eyes tilts and shortens as the head turns; the midline does not.
    let across = eye_corners[1]
        - eye_corners[0]
        - (points[CHIN] - points[FOREHEAD_TOP]).turn_90() * yaw.sin().abs();
    let to_window = Affine::translate(eye_corners[0].midpoint(eye_corners[1]).to_vec2())
        * Affine::rotate(across.atan2())
        * Affine::scale(size.max(1.0));
    let landmarks = FaceLandmarks {
        points: transform_points(to_window.inverse(), &points),
        to_image: window.to_photo * to_window,
        yaw,
    };
    (landmarks, compute_sigmoid(outputs[6].values[0]))
}
