//! Finger joints from MediaPipe's palm detector and hand model.

use std::f64::consts::FRAC_PI_2;

use kurbo::{Affine, Point, Rect, Vec2};

use crate::curve::{compute_bounds, transform_points};
use crate::{Photo, network::Network, photo::Window, raster::compute_sigmoid};

static PALM_DETECTOR: Network = Network::new(include_bytes!("../../../models/palm_detection.onnx"));
static HAND_MODEL: Network = Network::new(include_bytes!("../../../models/hand_landmark.onnx"));

const DETECTOR_SIDE: usize = 192;
const HAND_SIDE: usize = 224;
/// The stride of each anchor grid, and its number of anchors per cell.
const ANCHOR_GRIDS: [(usize, usize); 2] = [(8, 2), (16, 6)];
const VALUES_PER_ANCHOR: usize = 18;
const MINIMUM_PALM_SCORE: f32 = 0.3;
const MINIMUM_PRESENCE: f32 = 0.75;

pub const WRIST: usize = 0;
const MIDDLE_KNUCKLE: usize = 9;
/// The joints of the thumb and of each finger, from the root to the tip.
pub const FINGERS: [[usize; 4]; 5] = [
    [1, 2, 3, 4],
    [5, 6, 7, 8],
    [9, 10, 11, 12],
    [13, 14, 15, 16],
    [17, 18, 19, 20],
];

/// Where a hand may be, in photo pixels.
#[derive(Debug, Clone, Copy)]
pub struct HandRegion {
    pub center: Point,
    pub extent: f64,
    /// Points from the wrist to the fingers.
    pub direction: Vec2,
}

#[derive(Debug, Clone)]
pub struct Hand {
    pub joints: Vec<Point>,
    /// Each joint's distance from the camera relative to the wrist, in the unit of `joints`.
    pub depths: Vec<f64>,
}

/// Returns the regions of the palms within `bounds`, highest score first.
pub fn detect_palms(photo: &Photo, bounds: Rect) -> Vec<HandRegion> {
    let window = Window::from_square(
        bounds.center(),
        bounds.size().max_side(),
        0.0,
        DETECTOR_SIDE,
    );
    let outputs = PALM_DETECTOR.run(&photo.sample_padded(&window));
    let anchors = ANCHOR_GRIDS.into_iter().flat_map(|(stride, count)| {
        let side = DETECTOR_SIDE / stride;
        (0..side * side * count).map(move |index| {
            Vec2::new(
                (index / count % side) as f64 + 0.5,
                (index / count / side) as f64 + 0.5,
            ) * stride as f64
        })
    });
    let mut palms: Vec<(f32, HandRegion)> = Vec::new();
    for ((anchor, values), &logit) in anchors
        .zip(outputs[0].values.chunks_exact(VALUES_PER_ANCHOR))
        .zip(&outputs[1].values)
    {
        if compute_sigmoid(logit) > MINIMUM_PALM_SCORE {
            let read_point = |offset: usize| {
                window.to_photo
                    * (Point::new(values[offset].into(), values[offset + 1].into()) + anchor)
            };
            let direction = crate::curve::normalize_vector(read_point(8) - read_point(4));
            let size = f64::from(values[2]) * window.get_scale();
            palms.push((
                logit,
                HandRegion {
                    center: read_point(0) + direction * 0.5 * size,
                    extent: 2.6 * size,
                    direction,
                },
            ));
        }
    }
    palms.sort_by(|left, right| right.0.total_cmp(&left.0));
    palms.into_iter().map(|(_, region)| region).collect()
}

/// Returns the hand in `region`, in photo pixels, when the model is confident of it.
pub fn fit_hand(photo: &Photo, region: &HandRegion) -> Option<Hand> {
    let (estimate, _) = run_hand_model(photo, region).take_if(|(_, presence)| *presence > 0.15)?;
    let bounds = compute_bounds(&estimate.joints);
    let direction = estimate.joints[MIDDLE_KNUCKLE] - estimate.joints[WRIST];
    let refined = HandRegion {
        center: bounds.center(),
        extent: 1.9 * bounds.size().max_side(),
        direction,
    };
    run_hand_model(photo, &refined)
        .filter(|(_, presence)| *presence > MINIMUM_PRESENCE)
        .map(|(hand, _)| hand)
}

fn run_hand_model(photo: &Photo, region: &HandRegion) -> Option<(Hand, f32)> {
    if region.extent < 1.0 {
        return None;
    }
    let window = Window::from_square(
        region.center,
        region.extent,
        region.direction.atan2() + FRAC_PI_2,
        HAND_SIDE,
    );
    let outputs = HAND_MODEL.run(&photo.sample(&window));
    let rows = outputs[0].values.chunks_exact(3);
    let hand = Hand {
        joints: rows
            .clone()
            .map(|row| Point::new(row[0].into(), row[1].into()))
            .collect(),
        depths: rows.map(|row| row[2].into()).collect(),
    };
    Some((hand.apply_transform(window.to_photo), outputs[1].values[0]))
}

impl Hand {
    /// Returns the length of the palm in three dimensions, which foreshortening does not change.
    pub fn measure_palm(&self) -> f64 {
        let measure = |from: usize, to: usize| {
            self.joints[from]
                .distance(self.joints[to])
                .hypot(self.depths[from] - self.depths[to])
        };
        measure(WRIST, MIDDLE_KNUCKLE).max(1.45 * measure(FINGERS[1][0], FINGERS[4][0]))
    }

    pub fn apply_transform(&self, transform: Affine) -> Self {
        let scale = transform.determinant().abs().sqrt();
        Self {
            joints: transform_points(transform, &self.joints),
            depths: self.depths.iter().map(|depth| depth * scale).collect(),
        }
    }
}
