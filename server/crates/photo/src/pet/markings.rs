//! Measures the light and dark zones of a face. Lightness is that of CIELAB.

use kurbo::Affine;

use super::landmarks::Landmarks;
use crate::curve::{build_ellipse, transform_points};
use crate::photo::{Photo, Window};

const FACE_SIDE: usize = 64;
/// The face is sampled in a square of this many eye distances.
const FACE_EXTENT: f64 = 3.2;
/// Each zone is a ring of this radius, in eye distances.
const ZONE_RADIUS: f64 = 0.07;
const MINIMUM_WHITE_LIGHTNESS: f32 = 55.0;
const CHEEK_CONTRAST: f32 = 18.0;
const MARKING_CONTRAST: f32 = 24.0;
/// Light from one side also darkens half of a face, so a patch needs the most contrast.
const PATCH_CONTRAST: f32 = 32.0;

/// A side of the picture.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Side {
    Left,
    Right,
}

/// The lightness of the zones of a face. Pairs are left and right in the picture.
#[derive(Debug, Clone, Copy)]
pub struct FaceTones {
    pub forehead: f32,
    /// Beside the middle of the forehead.
    pub brows: [f32; 2],
    /// Between the eyes.
    pub bridge: f32,
    /// Above and outside each eye.
    pub temples: [f32; 2],
    /// Outside each eye.
    pub eye_corners: [f32; 2],
    pub cheeks: [f32; 2],
}

impl FaceTones {
    pub fn new(photo: &Photo, landmarks: &Landmarks) -> Self {
        let to_face = Affine::scale(FACE_EXTENT / FACE_SIDE as f64)
            .then_translate((-FACE_EXTENT / 2.0, -FACE_EXTENT / 2.0).into());
        let window = Window {
            to_photo: landmarks.frame * to_face,
            width: FACE_SIDE,
            height: FACE_SIDE,
        };
        let [lightness, ..] = photo.sample(&window).to_lab().channels;
        let measure_zone = |x: f64, y: f64| {
            let ring = build_ellipse((x, y), ZONE_RADIUS, ZONE_RADIUS);
            lightness.sample_mean(&transform_points(to_face.inverse(), &ring))
        };
        let x = landmarks.nose.x;
        Self {
            forehead: measure_zone(0.0, -0.55),
            brows: [-0.24, 0.24].map(|side| measure_zone(side, -0.3)),
            bridge: measure_zone(x * 0.3, 0.0),
            temples: [-0.56, 0.56].map(|side| measure_zone(side, -0.3)),
            eye_corners: [-0.72, 0.72].map(|side| measure_zone(side, 0.1)),
            cheeks: [-0.62, 0.62].map(|side| measure_zone(side + x * 0.2, 0.5)),
        }
    }

    pub fn has_wide_blaze(&self) -> bool {
        let [left, right] = self.temples;
        let brows = self.brows[0].midpoint(self.brows[1]);
        is_whiter(
            brows.min(self.forehead),
            left.midpoint(right),
            MARKING_CONTRAST,
        )
    }

    pub fn has_white_cheeks(&self) -> bool {
        is_whiter(
            self.cheeks[0].min(self.cheeks[1]),
            self.forehead,
            CHEEK_CONTRAST,
        )
    }

    pub fn has_eye_rings(&self) -> bool {
        let eye_corners = self.eye_corners[0].max(self.eye_corners[1]);
        is_whiter(
            self.forehead.min(self.bridge),
            eye_corners,
            MARKING_CONTRAST,
        )
    }

    /// Returns the side of the eye that lies in a dark patch, when only one does.
    pub fn find_patched_side(&self) -> Option<Side> {
        let [left, right] = self.temples;
        let side = if left < right {
            Side::Left
        } else {
            Side::Right
        };
        is_whiter(left.max(right), left.min(right), PATCH_CONTRAST).then_some(side)
    }
}

fn is_whiter(light: f32, dark: f32, contrast: f32) -> bool {
    light > MINIMUM_WHITE_LIGHTNESS && light - dark > contrast
}
