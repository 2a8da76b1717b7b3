//! Facial landmarks in a face's own coordinates, and the indices of the contours that are drawn.
//!
//! Pairs list the side on the viewer's left first.

use kurbo::{Affine, Point, Vec2};

pub const FOREHEAD_TOP: usize = 10;
pub const NOSE_TIP: usize = 4;
pub const NOSE_BASE: usize = 2;
pub const CHIN: usize = 152;
pub const TEMPLES: [usize; 2] = [234, 454];
/// Each side of the face, from the top of the forehead to the chin.
pub const FACE_SIDES: [[usize; 19]; 2] = [
    [
        10, 109, 67, 103, 54, 21, 162, 127, 234, 93, 132, 58, 172, 136, 150, 149, 176, 148, 152,
    ],
    [
        10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377,
        152,
    ],
];
/// The points that form the outline on the far side of a turned face.
pub const CHEEKS: [[usize; 8]; 2] = [
    [70, 105, 111, 117, 50, 187, 214, 211],
    [300, 334, 340, 346, 280, 411, 434, 431],
];

/// Contours run from the outer corner to the inner one.
#[derive(Clone, Copy)]
pub struct EyeIndices {
    pub upper_lid: [usize; 9],
    pub lower_lid: [usize; 9],
    pub brow_top: [usize; 5],
    pub brow_bottom: [usize; 5],
    pub iris: usize,
}

pub const EYES: [EyeIndices; 2] = [
    EyeIndices {
        upper_lid: [33, 246, 161, 160, 159, 158, 157, 173, 133],
        lower_lid: [33, 7, 163, 144, 145, 153, 154, 155, 133],
        brow_top: [70, 63, 105, 66, 107],
        brow_bottom: [46, 53, 52, 65, 55],
        iris: 468,
    },
    EyeIndices {
        upper_lid: [263, 466, 388, 387, 386, 385, 384, 398, 362],
        lower_lid: [263, 249, 390, 373, 374, 380, 381, 382, 362],
        brow_top: [300, 293, 334, 296, 336],
        brow_bottom: [276, 283, 282, 295, 285],
        iris: 469,
    },
];

/// Contours run from left to right.
pub struct LipIndices {
    pub outer_upper: [usize; 11],
    pub inner_upper: [usize; 11],
    pub inner_lower: [usize; 11],
    pub outer_lower: [usize; 11],
}

pub const LIPS: LipIndices = LipIndices {
    outer_upper: [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291],
    inner_upper: [78, 191, 80, 81, 82, 13, 312, 311, 310, 415, 308],
    inner_lower: [78, 95, 88, 178, 87, 14, 317, 402, 318, 324, 308],
    outer_lower: [61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291],
};

const ADULT_CHIN_Y: f64 = 0.67;
const CHILD_CHIN_Y: f64 = 0.575;
const BABY_CHIN_Y: f64 = 0.52;
/// The distance, in face sizes, over which a landmark moves its surroundings.
const INFLUENCE_RADIUS: f64 = 0.18;
/// The weight of staying in place, against a landmark at distance 0.
const REST_WEIGHT: f64 = 0.2;

/// A face, turned toward the viewer if the photo shows it from far aside, above or below.
///
/// In face coordinates the origin lies between the temples at eye level, y points to the chin,
/// and the unit is the face size: the distance from the top of the forehead to the chin.
#[derive(Debug, Clone)]
pub struct FaceLandmarks {
    /// The 468 mesh points and the two iris centers of the drawn face, in face coordinates.
    pub points: Vec<Point>,
    /// The drawn face's turn in radians, positive toward the viewer's right.
    pub yaw: f64,
    /// Maps face coordinates to photo pixels.
    pub to_photo: Affine,
    pub photographed_yaw: f64,
    /// `points` as the photo shows them, in face coordinates.
    pub photographed_points: Vec<Point>,
    /// The point between the eyes as the photo shows it, in face coordinates.
    pub photographed_eyes: Point,
    pub photographed_chin: Point,
}

impl FaceLandmarks {
    /// Returns the face size in photo pixels.
    pub fn get_size(&self) -> f64 {
        self.to_photo.determinant().abs().sqrt()
    }

    /// Returns the center of the head in photo pixels.
    pub fn get_center(&self) -> Point {
        self.to_photo * Point::ZERO
    }

    /// Returns the clockwise tilt in radians.
    pub fn get_roll(&self) -> f64 {
        let [x, y, ..] = self.to_photo.as_coeffs();
        y.atan2(x)
    }

    /// Shortens the nose and the chin, the more the greater `youth` and `infancy` (0 to 1) are.
    pub fn soften_proportions(&self, youth: f64, infancy: f64) -> Self {
        let target_chin_y = ADULT_CHIN_Y
            + (CHILD_CHIN_Y - ADULT_CHIN_Y) * youth
            + (BABY_CHIN_Y - CHILD_CHIN_Y) * infancy;
        let factor = (target_chin_y / self.points[CHIN].y)
            .powf(0.85)
            .clamp(0.76, 1.05);
        let points = self
            .points
            .iter()
            .map(|point| Point::new(point.x, point.y.min(0.0) + point.y.max(0.0) * factor));
        Self {
            points: points.collect(),
            ..self.clone()
        }
    }

    /// Returns the offset from `point` on or around the drawn face to the same spot in the photo.
    pub fn measure_displacement(&self, point: Point) -> Vec2 {
        let indices = FACE_SIDES.iter().flatten().step_by(2);
        let brows = EYES.iter().flat_map(|eye| eye.brow_top.iter().step_by(2));
        let (mut sum, mut total_weight) = (Vec2::ZERO, REST_WEIGHT);
        for &index in indices.chain(brows) {
            let distance = point.distance(self.points[index]) / INFLUENCE_RADIUS;
            let weight = (-0.5 * distance * distance).exp();
            sum += (self.photographed_points[index] - self.points[index]) * weight;
            total_weight += weight;
        }
        sum / total_weight
    }

    pub fn select_points(&self, indices: &[usize]) -> Vec<Point> {
        indices.iter().map(|&index| self.points[index]).collect()
    }

    /// Returns the index, in a pair, of the side that faces the viewer.
    pub fn get_near_side(&self) -> usize {
        usize::from(self.yaw < 0.0)
    }
}
