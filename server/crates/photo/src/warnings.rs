//! Recognizes photos that are likely to give a poor page.

use crayonberry_types::PhotoWarning;

use crate::photo::{Photo, Window};
use crate::raster::compute_percentile;

const SAMPLE_SIDE: usize = 384;
/// The brightest twentieth of a usable photo exceeds this channel value, from 0 to 255.
const MINIMUM_HIGHLIGHT: f32 = 70.0;
/// The strongest edges of a photo with any content exceed this many Lab units per pixel.
const MINIMUM_EDGE_STRENGTH: f32 = 0.8;
/// A further blur weakens the strongest edges of a sharp photo by at least this factor.
const MINIMUM_SHARPNESS: f32 = 1.45;
/// Only the strongest edges count, so a soft background or a sparse drawing is no fault.
const EDGE_PERCENTILE: f32 = 0.997;

pub fn find_warnings(photo: &Photo) -> Vec<PhotoWarning> {
    let values = photo
        .as_image()
        .pixels()
        .step_by(31)
        .map(|pixel| f32::from(pixel.0.into_iter().fold(0, u8::max)));
    if compute_percentile(values.collect(), 0.95) < MINIMUM_HIGHLIGHT {
        return vec![PhotoWarning::TooDark];
    }
    let lab = photo
        .sample(&Window::from_bounds(photo.get_bounds(), SAMPLE_SIDE))
        .to_lab();
    let [fine, coarse] = [0.5, 2.0].map(|sigma| {
        compute_percentile(
            lab.blur(sigma).compute_gradient_magnitude().values,
            EDGE_PERCENTILE,
        )
    });
    if coarse < MINIMUM_EDGE_STRENGTH {
        vec![PhotoWarning::Empty]
    } else if fine < coarse * MINIMUM_SHARPNESS {
        vec![PhotoWarning::Blurred]
    } else {
        Vec::new()
    }
}
