//! Facial landmarks in a face's own coordinates, and the indices of the contours that are drawn.
//!
//! Pairs list the side on the viewer's left first.

use kurbo::{Affine, Point};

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
/// The outline of a face in profile, from the top of the forehead to the chin.
pub const MIDLINE: [usize; 18] = [
    10, 151, 9, 168, 6, 195, 5, 4, 1, 2, 164, 0, 13, 17, 18, 199, 175, 152,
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

/// Beyond this yaw, in radians, the far eye is hidden and the nose is part of the outline.
const PROFILE_YAW: f64 = 0.85;

/// In face coordinates the origin lies between the eyes, y points to the chin, and the unit is the
/// face size: the distance from the top of the forehead to the chin.
#[derive(Debug, Clone)]
pub struct FaceLandmarks {
    /// The 468 mesh points and the two iris centers, in face coordinates.
    pub points: Vec<Point>,
    /// Maps face coordinates to the pixels of the photo or of a window.
    pub to_image: Affine,
    /// In radians, positive when the face turns to the viewer's right.
    pub yaw: f64,
}

impl FaceLandmarks {
    /// Returns the face size in image pixels.
    pub fn get_size(&self) -> f64 {
        self.to_image.determinant().abs().sqrt()
    }

    /// Returns the clockwise tilt in radians.
    pub fn get_roll(&self) -> f64 {
        let [x, y, ..] = self.to_image.as_coeffs();
        y.atan2(x)
    }

    /// Returns the landmark at `index` in image pixels.
    pub fn locate(&self, index: usize) -> Point {
        self.to_image * self.points[index]
    }

    /// Returns the center of the skull in face coordinates. It lies behind a turned face.
    pub fn get_head_center(&self) -> Point {
        let [left, right] = TEMPLES.map(|index| self.points[index]);
        Point::new(left.midpoint(right).x, -0.02)
    }

    pub fn select_points(&self, indices: &[usize]) -> Vec<Point> {
        indices.iter().map(|&index| self.points[index]).collect()
    }

    /// Returns the index, in a pair, of the side that faces the viewer.
    pub fn get_near_side(&self) -> usize {
        usize::from(self.yaw < 0.0)
    }

    pub fn is_profile(&self) -> bool {
        self.yaw.abs() > PROFILE_YAW
    }

    pub fn apply_transform(&self, transform: Affine) -> Self {
        Self {
            to_image: transform * self.to_image,
            ..self.clone()
        }
    }
}
