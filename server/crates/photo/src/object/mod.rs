//! Toys, vehicles, large animals and other single objects.

mod chassis;
mod detect;
mod illustration;
mod panel;
mod toy;
mod vehicle;

use kurbo::Rect;

pub use self::detect::ObjectDetection;
pub use self::illustration::Illustration;
use self::{toy::Toy, vehicle::Vehicle};
use crate::photo::{Photo, Window};
use crate::subject::Subject;
use crate::subject_mask::{ColorWeights, refine_mask_with_weights};

const WINDOW_SIDE: usize = 600;
/// From this vehicle score an object is a machine, whose mask often misses wings and wheels.
const MACHINE_SCORE: f32 = 0.4;
/// From this score a machine is a full-size vehicle, which needs its road or rails.
const LIKELY_VEHICLE_SCORE: f32 = 0.8;
/// From this score a vehicle is redrawn from its windows and wheels.
pub const CERTAIN_VEHICLE_SCORE: f32 = 0.92;
const MINIMUM_MACHINE_CONFIDENCE: f32 = 0.7;
/// The network misses thin arms and legs, so color may overrule its surest background.
const TOY_LOWEST_LOGIT: f32 = -1.8;
/// A toy has a few colors of its own. A machine mirrors its surroundings.
const TOY_COLOR_WEIGHTS: ColorWeights = ColorWeights {
    subject: 1.2,
    background: 1.1,
};
const MACHINE_COLOR_WEIGHTS: ColorWeights = ColorWeights {
    subject: 0.2,
    background: 0.1,
};

/// Analyzes the object of `detection`.
/// Returns `None` when nothing remains of the object's mask, and for a machine that is better
/// drawn as a scene.
pub fn analyze_object(photo: &Photo, detection: &ObjectDetection) -> Option<Box<dyn Subject>> {
    let is_machine = detection.vehicle_score > MACHINE_SCORE;
    // A square window has room for the outstretched arms that the network misses.
    let side = detection.bounds.size().max_side() * 1.1;
    let square = Rect::from_center_size(detection.bounds.center(), (side, side));
    let (bounds, color_weights, lowest_logit) = match is_machine {
        true => (detection.bounds, MACHINE_COLOR_WEIGHTS, f32::MIN),
        false => (square, TOY_COLOR_WEIGHTS, TOY_LOWEST_LOGIT),
    };
    let window = Window::from_bounds(bounds.intersect(photo.get_bounds()), WINDOW_SIDE);
    let lab = photo.sample(&window).to_lab();
    let logits = detection
        .project_mask(photo, &window)
        .map(|logit| logit.max(lowest_logit));
    let mask = refine_mask_with_weights(&logits, &lab, color_weights)
        .open(2.5)
        .retain_large_components(0.3);
    mask.find_bounding_box()?;

    if detection.vehicle_score > CERTAIN_VEHICLE_SCORE
        && let Some(vehicle) = Vehicle::new(window, &mask, detection)
    {
        return Some(Box::new(vehicle));
    }

    let is_mask_doubtful = is_machine && detection.confidence < MINIMUM_MACHINE_CONFIDENCE;
    if is_mask_doubtful || detection.vehicle_score > LIKELY_VEHICLE_SCORE {
        return None;
    }
    Some(Box::new(Toy::new(window, &lab, &mask)))
}
