//! Toys, vehicles, large animals and other single objects.

mod detect;
mod illustration;
mod toy;

use kurbo::Rect;

pub use self::detect::ObjectDetection;
pub use self::illustration::{Illustration, list_template_kinds};
use self::toy::Toy;
use crate::photo::{Photo, Window};
use crate::subject::Subject;
use crate::subject_mask::{ColorWeights, refine_mask};

const WINDOW_SIDE: usize = 600;
/// The network misses thin arms and legs, so color may overrule its surest background.
const LOWEST_LOGIT: f32 = -1.8;
/// A toy has a few colors of its own.
const COLOR_WEIGHTS: ColorWeights = ColorWeights {
    subject: 1.2,
    background: 1.1,
};

/// Analyzes the object of `detection`. Returns `None` when nothing remains of its mask.
pub fn analyze_object(photo: &Photo, detection: &ObjectDetection) -> Option<Box<dyn Subject>> {
    // A square window has room for the outstretched arms that the network misses.
    let side = detection.bounds.size().max_side() * 1.1;
    let square = Rect::from_center_size(detection.bounds.center(), (side, side));
    let window = Window::from_bounds(square.intersect(photo.get_bounds()), WINDOW_SIDE);
    let lab = photo.sample(&window).to_lab();
    let logits = detection
        .project_mask(photo, &window)
        .map(|logit| logit.max(LOWEST_LOGIT));
    let mask = refine_mask(&logits, &lab, COLOR_WEIGHTS)
        .open(2.5)
        .retain_large_components(0.3);
    mask.find_bounding_box()?;
    Some(Box::new(Toy::new(window, &lab, &mask)))
}
