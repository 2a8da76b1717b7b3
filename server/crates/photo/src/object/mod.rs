//! Toys, vehicles and other single objects.

mod chassis;
mod detect;
mod panel;
mod plush;
mod toy;
mod vehicle;

pub use self::detect::ObjectDetection;
use self::{plush::Plush, toy::Toy, vehicle::Vehicle};
use crate::lines::LineSettings;
use crate::pet::{Head, HeadDetection, Species};
use crate::photo::{Photo, Window};
use crate::subject::Subject;
use crate::subject_mask::refine_mask;

const WINDOW_SIDE: usize = 560;
/// From the first score an object gets straight lines, and from the second it is drawn as a vehicle.
const MACHINE_SCORE: f32 = 0.4;
const VEHICLE_SCORE: f32 = 0.8;
/// The network misses thin arms and legs, so color may overrule its surest background.
const LOWEST_LOGIT: f32 = -3.0;
/// A toy has a few colors of its own. A machine mirrors its surroundings.
const TOY_COLOR_WEIGHT: f32 = 1.2;
const MACHINE_COLOR_WEIGHT: f32 = 0.2;

/// Analyzes the object of `detection`. `head` is the face of a plush toy.
/// Returns `None` when nothing remains of the object's mask.
pub fn analyze_object(
    photo: &Photo,
    detection: &ObjectDetection,
    head: Option<&HeadDetection>,
) -> Option<Box<dyn Subject>> {
    let window = Window::from_bounds(detection.bounds.intersect(photo.get_bounds()), WINDOW_SIDE);
    let (settings, color_weight) = match detection.vehicle_score > MACHINE_SCORE {
        true => (LineSettings::RIGID, MACHINE_COLOR_WEIGHT),
        false => (LineSettings::MOLDED, TOY_COLOR_WEIGHT),
    };
    let lab = photo.sample(&window).to_lab();
    let logits = detection
        .project_mask(photo, &window)
        .map(|logit| logit.max(LOWEST_LOGIT));
    let mask = refine_mask(&logits, &lab, color_weight)
        .open(2.5)
        .retain_large_components(0.3);
    mask.find_bounding_box()?;
    if detection.vehicle_score > VEHICLE_SCORE
        && let Some(vehicle) = Vehicle::new(window, &mask, detection)
    {
        return Some(Box::new(vehicle));
    }
    if let Some(plush) = head.and_then(|head| {
        Plush::new(
            window,
            &mask,
            &Head::from_detection(head, &window, &lab, Species::Plush),
        )
    }) {
        return Some(Box::new(plush));
    }
    Some(Box::new(Toy::new(window, &lab, &mask, settings)))
}
