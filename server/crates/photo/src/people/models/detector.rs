//! Face boxes from MediaPipe's full-range face detector.

use kurbo::{Point, Vec2};

use crate::{Photo, network::Network, photo::Window, raster::compute_sigmoid};

static DETECTOR: Network = Network::new(include_bytes!("../../../models/face_detection.onnx"));

const INPUT_SIDE: usize = 192;
const ANCHOR_STRIDE: usize = 4;
const VALUES_PER_ANCHOR: usize = 16;
const MINIMUM_SCORE: f32 = 0.45;
/// Beside a face of this share of the photo, every face worth drawing is found without tiles.
const LARGE_FACE_SHARE: f64 = 0.16;
const TILE_SHARE: f64 = 0.58;
/// The detector misses a face that fills its input, so it also sees the photo from further away.
const ZOOM_OUT_FACTOR: f64 = 1.8;
/// The side of a close look at one face, in its sizes.
const CLOSE_UP_FACTOR: f64 = 4.0;

/// A square around a face, in photo pixels.
#[derive(Debug, Clone, Copy)]
pub struct FaceBox {
    pub center: Point,
    pub size: f64,
    /// The clockwise angle of the line through the eyes, in radians.
    pub roll: f64,
    pub score: f32,
}

/// Returns the distinct faces in `photo`, highest score first.
pub fn detect_face_boxes(photo: &Photo) -> Vec<FaceBox> {
    let bounds = photo.get_bounds();
    let extent = bounds.size().max_side();
    let mut boxes = detect_in_square(photo, bounds.center(), extent);
    let has_large_face = |boxes: &[FaceBox]| {
        boxes
            .iter()
            .any(|face| face.size > extent * LARGE_FACE_SHARE)
    };
    if boxes.is_empty() {
        boxes.extend(detect_in_square(
            photo,
            bounds.center(),
            extent * ZOOM_OUT_FACTOR,
        ));
    }
    if !has_large_face(&boxes) {
        let side = extent * TILE_SHARE;
        for y in list_tile_centers(bounds.height(), side) {
            for x in list_tile_centers(bounds.width(), side) {
                boxes.extend(detect_in_square(photo, Point::new(x, y), side));
            }
        }
    }
    suppress_duplicates(boxes)
}

fn list_tile_centers(length: f64, side: f64) -> Vec<f64> {
    if length <= side {
        vec![length / 2.0]
    } else {
        vec![side / 2.0, length - side / 2.0]
    }
}

/// Whether a close look finds a face of about `size` and `roll` at `center`.
pub fn has_face_at(photo: &Photo, center: Point, size: f64, roll: f64) -> bool {
    let window = Window::from_square(center, CLOSE_UP_FACTOR * size, roll, INPUT_SIDE);
    (detect_in_window(photo, &window).iter()).any(|face| face.center.distance(center) < 0.4 * size)
}

fn detect_in_square(photo: &Photo, center: Point, extent: f64) -> Vec<FaceBox> {
    detect_in_window(photo, &Window::from_square(center, extent, 0.0, INPUT_SIDE))
}

fn detect_in_window(photo: &Photo, window: &Window) -> Vec<FaceBox> {
    let input = photo
        .sample_padded(window)
        .map_channels(|channel| channel.map(|value| value * 2.0 - 1.0));
    let outputs = DETECTOR.run(&input);
    let column_count = INPUT_SIDE / ANCHOR_STRIDE;
    let anchors = outputs[0].values.chunks_exact(VALUES_PER_ANCHOR);
    let scores = outputs[1]
        .values
        .iter()
        .map(|&logit| compute_sigmoid(logit));
    anchors
        .zip(scores)
        .enumerate()
        .filter(|(_, (_, score))| *score > MINIMUM_SCORE)
        .map(|(index, (values, score))| {
            let cell = Vec2::new(
                (index % column_count) as f64 + 0.5,
                (index / column_count) as f64 + 0.5,
            );
            let read_point = |offset: usize| {
                let point = Point::new(values[offset].into(), values[offset + 1].into());
                window.to_photo * (point + cell * ANCHOR_STRIDE as f64)
            };
            FaceBox {
                center: read_point(0),
                size: f64::from(values[2]) * window.get_scale(),
                roll: (read_point(6) - read_point(4)).atan2(),
                score,
            }
        })
        .collect()
}

fn suppress_duplicates(mut boxes: Vec<FaceBox>) -> Vec<FaceBox> {
    boxes.sort_by(|left, right| right.score.total_cmp(&left.score));
    let mut distinct: Vec<FaceBox> = Vec::new();
    for face in boxes {
        let is_separate =
            |other: &FaceBox| face.center.distance(other.center) > 0.6 * face.size.max(other.size);
        if face.size > 0.0 && distinct.iter().all(is_separate) {
            distinct.push(face);
        }
    }
    distinct
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_box(x: f64, score: f32) -> FaceBox {
        FaceBox {
            center: Point::new(x, 0.0),
            size: 100.0,
            roll: 0.0,
            score,
        }
    }

    #[test]
    fn overlapping_boxes_reduce_to_the_highest_score() {
        let boxes = suppress_duplicates(vec![build_box(0.0, 0.6), build_box(20.0, 0.9)]);
        assert_eq!(
            boxes.iter().map(|face| face.score).collect::<Vec<_>>(),
            [0.9]
        );
    }

    #[test]
    fn faces_cheek_to_cheek_stay_separate() {
        assert_eq!(
            suppress_duplicates(vec![build_box(0.0, 0.6), build_box(80.0, 0.9)]).len(),
            2
        );
    }
}
