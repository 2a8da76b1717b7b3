//! Names the markings of a face by their artwork tags. Lightness is that of CIELAB.

use kurbo::{Affine, Point};

use super::appearance::Species;
use super::landmarks::Landmarks;
use crate::curve::{build_ellipse, transform_points};
use crate::photo::{Photo, Window};

const FACE_SIDE: usize = 64;
/// The face is sampled in a square of this many eye distances.
const FACE_EXTENT: f64 = 3.2;
/// Each zone is a ring of this radius, in eye distances.
const ZONE_RADIUS: f64 = 0.07;
const MINIMUM_WHITE_LIGHTNESS: f32 = 55.0;
const BLAZE_CONTRAST: f32 = 17.0;
const CHEEK_CONTRAST: f32 = 18.0;
/// The face of a colorpoint cat, such as a Siamese, is this much darker than its body.
const POINT_CONTRAST: f32 = 18.0;
const MASK_CONTRAST: f32 = 24.0;
/// Light from one side also darkens half of a face, so a patch needs the most contrast.
const PATCH_CONTRAST: f32 = 42.0;

/// The lightness of the zones of a face. Pairs are left and right in the picture.
#[derive(Debug, Clone, Copy)]
pub struct FaceTones {
    pub forehead: f32,
    /// Between the eyes.
    pub bridge: f32,
    /// Above and outside each eye.
    pub temples: [f32; 2],
    /// Outside each eye.
    pub eye_corners: [f32; 2],
    pub cheeks: [f32; 2],
    /// Beside the nose.
    pub lips: [f32; 2],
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
        let Point { x, y } = landmarks.nose;
        Self {
            forehead: measure_zone(0.0, -0.55),
            bridge: measure_zone(x * 0.3, 0.0),
            temples: [-0.56, 0.56].map(|side| measure_zone(side, -0.3)),
            eye_corners: [-0.72, 0.72].map(|side| measure_zone(side, 0.1)),
            cheeks: [-0.62, 0.62].map(|side| measure_zone(side + x * 0.2, 0.5)),
            lips: [-0.3, 0.3].map(|side| measure_zone(side + x * 0.9, y + 0.2)),
        }
    }

    /// Returns the tag of the face's most distinct marking. `coat_lightness` is that of the body.
    pub fn find_marking(&self, species: Species, coat_lightness: f32) -> Option<&'static str> {
        let [left, right] = self.temples;
        let (lighter_temple, lips) = (left.max(right), self.lips[0].midpoint(self.lips[1]));
        let is_whiter = |light: f32, dark: f32, contrast: f32| {
            light > MINIMUM_WHITE_LIGHTNESS && light - dark > contrast
        };
        let has_blaze = match species {
            Species::Cat => is_whiter(self.bridge.midpoint(lips), lighter_temple, MASK_CONTRAST),
            _ => is_whiter(self.bridge, lighter_temple, BLAZE_CONTRAST),
        };
        let cheeks = self.cheeks[0].min(self.cheeks[1]);
        let eye_corners = self.eye_corners[0].max(self.eye_corners[1]);
        let candidates = [
            (
                "eye-rings",
                species == Species::Plush
                    && is_whiter(self.forehead.min(self.bridge), eye_corners, MASK_CONTRAST),
            ),
            ("blaze", has_blaze),
            (
                "left-patch",
                is_whiter(right.min(self.bridge), left, PATCH_CONTRAST),
            ),
            (
                "right-patch",
                is_whiter(left.min(self.bridge), right, PATCH_CONTRAST),
            ),
            (
                "mask",
                left.midpoint(right) - self.lips[0].max(self.lips[1]) > MASK_CONTRAST,
            ),
            (
                "mask",
                species == Species::Cat && coat_lightness - self.bridge.max(lips) > POINT_CONTRAST,
            ),
            (
                "cheeks",
                species == Species::Dog && is_whiter(cheeks, self.forehead, CHEEK_CONTRAST),
            ),
        ];
        let marking = candidates.into_iter().find(|&(_, is_present)| is_present);
        marking.map(|(tag, _)| tag)
    }
}
