//! Decides how large each subject of a scene is drawn.

use kurbo::Size;

use super::subject::{Kind, Subject};
use crate::background::Environment;
use crate::level::get_parameters;
use crate::stage::{Stage, Viewpoint};
use crate::tags::Habitat;

/// Page units per artwork unit for an actor in close-up.
const CLOSE_UP_SCALE: f64 = 2.25;
/// A landmark is drawn smaller than the actors, being further away.
const LANDMARK_SCALE: f64 = 0.85;
/// The scale of what is on distant water, or on the ground seen from the air.
const DISTANCE_SCALE: f64 = 0.68;
/// Actors that are all smaller than a child are enlarged up to this size, in artwork units.
const MIN_LEAD_SIZE: f64 = 370.0;

/// The largest size of each kind of subject on an uncrowded page, in page units.
fn get_max_scale(subject: &Subject) -> f64 {
    let max_size = match (subject.kind, subject.habitat) {
        (Kind::CloseUpActor, _) => Size::new(800.0, 830.0),
        (Kind::Ensemble, Habitat::Air) => Size::new(840.0, 700.0),
        (Kind::Ensemble, _) => Size::new(880.0, 780.0),
        (Kind::Bed, _) => Size::new(800.0, 660.0),
        (Kind::Actor, Habitat::Ground) => Size::new(780.0, 790.0),
        (Kind::Actor, _) => Size::new(700.0, 540.0),
        (Kind::Landmark, Habitat::Ground) => Size::new(540.0, 620.0),
        (Kind::Landmark, _) => Size::new(460.0, 440.0),
        (Kind::Prop, _) => Size::new(330.0 * f64::from(subject.cluster_size).sqrt(), 360.0),
    };
    let size = subject.sprite.bounds().size();
    (max_size.width / size.width).min(max_size.height / size.height)
}

/// Returns page units per artwork unit for each subject. `shrink` is 1 on an uncrowded page; as it
/// falls, the least important subjects give way first.
pub(super) fn get_scales(stage: &Stage, subjects: &[Subject], shrink: f64) -> Vec<f64> {
    let get_length = |subject: &Subject| subject.sprite.bounds().size().max_side();
    // Actors of one kind share a scale, so that they keep their relative sizes.
    let get_shared_scale = |kind: Kind, preferred_scale: f64| {
        subjects
            .iter()
            .filter(|subject| subject.kind == kind)
            .map(get_max_scale)
            .fold(preferred_scale, f64::min)
    };
    let lead_size = subjects
        .iter()
        .filter(|subject| subject.kind.has_actors())
        .map(get_length)
        .reduce(f64::max);
    let base_scale = get_parameters(stage.level).actor_scale
        * lead_size.map_or(1.0, |size| (MIN_LEAD_SIZE / size).max(1.0));
    let ensemble_scale = get_shared_scale(
        Kind::Bed,
        get_shared_scale(Kind::Ensemble, 1.15 * base_scale),
    );
    let actor_scale = get_shared_scale(Kind::Actor, base_scale.min(ensemble_scale));
    // A single landmark is what the page is about, and has the room above a row of actors.
    let landmark_count: u8 = (subjects.iter())
        .filter(|subject| subject.kind == Kind::Landmark)
        .map(|subject| subject.copy_count)
        .sum();
    let landmark_exponent = if landmark_count == 1 { 0.45 } else { 0.85 };
    // Actors beside a vehicle or a bed shrink no faster than it does.
    let has_ensemble =
        (subjects.iter()).any(|subject| matches!(subject.kind, Kind::Ensemble | Kind::Bed));
    let actor_exponent = if has_ensemble { 0.45 } else { 0.8 };
    let has_water_surface = !matches!(
        stage.background.environment,
        Environment::Underwater | Environment::Space
    );

    subjects
        .iter()
        .map(|subject| {
            let is_distant = match subject.habitat {
                Habitat::Ground => stage.viewpoint == Viewpoint::Aerial,
                Habitat::Surface | Habitat::Water => has_water_surface,
                Habitat::Air => false,
            };
            let distance_scale = if is_distant { DISTANCE_SCALE } else { 1.0 };
            let crowding = f64::from(subject.copy_count * subject.cluster_size).powf(-0.25);
            match subject.kind {
                Kind::Actor => actor_scale * distance_scale * shrink.powf(actor_exponent),
                Kind::CloseUpActor => {
                    get_shared_scale(Kind::CloseUpActor, CLOSE_UP_SCALE) * shrink.powf(0.8)
                }
                // Swimmers are behind whoever stands on the shore.
                Kind::Ensemble
                    if subject.habitat == Habitat::Surface
                        && stage.viewpoint == Viewpoint::Ground =>
                {
                    ensemble_scale * distance_scale * shrink.powf(0.55)
                }
                Kind::Ensemble | Kind::Bed => ensemble_scale * shrink.powf(0.55),
                Kind::Landmark => {
                    (LANDMARK_SCALE * actor_scale).min(get_max_scale(subject))
                        * distance_scale
                        * crowding.powi(2)
                        * shrink.powf(landmark_exponent)
                }
                Kind::Prop => {
                    let min_scale = subject.min_size / get_length(subject) * shrink.powf(0.5);
                    (actor_scale * crowding * distance_scale * shrink)
                        .max(min_scale)
                        .min(get_max_scale(subject) * shrink.powf(0.8))
                }
            }
        })
        .collect()
}
