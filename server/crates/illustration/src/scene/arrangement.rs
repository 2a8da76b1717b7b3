//! Places the subjects of a scene, at the largest size at which they all fit.

use kurbo::{Affine, Point, Rect, Size};
use rand::RngExt;

use super::groups::Cast;
use super::subject::{Kind, Subject};
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::level::get_parameters;
use crate::sprite::Sprite;
use crate::stage::{Request, Role, Stage, Viewpoint};
use crate::tags::{Facing, Habitat};

/// Each attempt shrinks the subjects by this factor.
const SHRINK_FACTOR: f64 = 0.93;
const MAX_ATTEMPT_COUNT: i32 = 28;
/// Page units per artwork unit for an actor in close-up.
const CLOSE_UP_SCALE: f64 = 2.5;
/// A landmark is drawn smaller than the actors, being further away.
const LANDMARK_SCALE: f64 = 0.8;
/// A lone actor that is smaller than a child is enlarged up to this size, in artwork units.
const MIN_LEAD_SIZE: f64 = 370.0;
/// The distance from the bottom of the frame to the feet of the actors.
const BASELINE_MARGIN: f64 = 62.0;
/// How far behind the baseline an actor may stand.
const ACTOR_DEPTH_RANGE: f64 = 70.0;
/// How far a close-up actor's hips are below the frame, in artwork units.
const CLOSE_UP_OVERHANG: f64 = 8.0;

/// The largest size of each kind of subject on an uncrowded page, in page units.
fn get_max_size(kind: Kind, habitat: Habitat) -> Size {
    match (kind, habitat) {
        (Kind::CloseUpActor, _) => Size::new(800.0, 900.0),
        (Kind::Ensemble, _) => Size::new(850.0, 780.0),
        (Kind::Actor, Habitat::Ground) => Size::new(780.0, 790.0),
        (Kind::Actor, _) => Size::new(700.0, 540.0),
        (Kind::Landmark, Habitat::Ground) => Size::new(540.0, 620.0),
        (Kind::Landmark, _) => Size::new(460.0, 440.0),
        (Kind::Prop, _) => Size::new(380.0, 400.0),
    }
}

/// A subject at its size on the page, with the x coordinate that it should be near.
struct Slot<'a> {
    subject: &'a Subject,
    sprite: Sprite,
    size: Size,
    target_x: f64,
    facing: Facing,
}

pub(super) fn arrange(stage: &Stage, cast: &Cast) -> Result<Stage> {
    let mut stage = stage.clone();
    let is_mirrored = stage.random.random();
    (0..MAX_ATTEMPT_COUNT)
        .find_map(|attempt| {
            try_arrangement(
                stage.clone(),
                cast,
                SHRINK_FACTOR.powi(attempt),
                is_mirrored,
            )
        })
        .ok_or(IllustrationError::Overcrowded)
}

fn try_arrangement(mut stage: Stage, cast: &Cast, shrink: f64, is_mirrored: bool) -> Option<Stage> {
    let mut slots = create_slots(&stage, &cast.subjects, shrink);
    assign_targets(&mut slots, stage.frame);
    if is_mirrored {
        for slot in &mut slots {
            slot.target_x = 2.0 * stage.frame.center().x - slot.target_x;
            slot.facing = if slot.facing == Facing::Left {
                Facing::Right
            } else {
                Facing::Left
            };
        }
    }
    // Actors first, then landmarks, which they may partly hide, then props in the remaining gaps.
    slots.sort_by_key(|slot| {
        (
            !slot.subject.is_required,
            slot.subject.kind == Kind::Prop,
            slot.subject.kind == Kind::Landmark,
        )
    });
    for slot in slots {
        let mut request = create_request(&stage, &slot, cast.floor_covering.is_some());
        let sprite = slot.sprite.face(slot.facing);
        for _ in 0..slot.subject.copy_count {
            match stage.place_near(sprite.clone(), &request) {
                Some(bounds) => {
                    request.target = request
                        .target
                        .midpoint(Point::new(bounds.center().x, bounds.y1))
                }
                None if slot.subject.is_required => return None,
                None => break,
            }
        }
    }
    if let Some(covering) = &cast.floor_covering {
        let bounds = covering.bounds();
        let stretch = Affine::scale_non_uniform(
            0.96 * stage.frame.width() / bounds.width(),
            250.0 / bounds.height(),
        );
        let anchor = Point::new(stage.frame.center().x, stage.frame.y1 - 20.0);
        stage.add_floor_covering(covering.clone().transform(stretch).move_to(anchor));
    }
    Some(stage)
}

fn create_slots<'a>(stage: &Stage, subjects: &'a [Subject], shrink: f64) -> Vec<Slot<'a>> {
    let get_size = |subject: &Subject| subject.sprite.bounds().size();
    let get_max_scale = |subject: &Subject| {
        let (size, max_size) = (
            get_size(subject),
            get_max_size(subject.kind, subject.habitat),
        );
        (max_size.width / size.width).min(max_size.height / size.height)
    };
    // Actors of one kind share a scale, so that they keep their relative sizes.
    let get_shared_scale = |kind: Kind, preferred_scale: f64| {
        subjects
            .iter()
            .filter(|subject| subject.kind == kind)
            .map(get_max_scale)
            .fold(preferred_scale, f64::min)
    };
    let largest_actor_size = subjects
        .iter()
        .filter(|subject| !matches!(subject.kind, Kind::Landmark | Kind::Prop))
        .map(|subject| get_size(subject).max_side())
        .reduce(f64::max)
        .unwrap_or(MIN_LEAD_SIZE);
    let base_scale =
        get_parameters(stage.level).actor_scale * (MIN_LEAD_SIZE / largest_actor_size).max(1.0);
    let has_ensemble = subjects
        .iter()
        .any(|subject| subject.kind == Kind::Ensemble);
    let ensemble_scale = get_shared_scale(Kind::Ensemble, 1.15 * base_scale);
    let actor_scale = get_shared_scale(
        Kind::Actor,
        if has_ensemble {
            ensemble_scale.min(base_scale)
        } else {
            base_scale
        },
    );

    subjects
        .iter()
        .map(|subject| {
            let is_distant = stage.viewpoint != Viewpoint::Ground;
            let crowding = f64::from(subject.copy_count).powf(-0.25);
            let scale = match subject.kind {
                Kind::Actor => actor_scale * shrink,
                Kind::CloseUpActor => get_shared_scale(Kind::CloseUpActor, CLOSE_UP_SCALE) * shrink,
                // An ensemble holds the main actors, so the subjects around it give way first.
                Kind::Ensemble => ensemble_scale * shrink.powf(0.6),
                Kind::Landmark => {
                    let distance_scale = if is_distant { 0.6 } else { 1.0 };
                    (LANDMARK_SCALE * actor_scale).min(get_max_scale(subject))
                        * distance_scale
                        * crowding
                        * crowding
                        * shrink
                }
                Kind::Prop => {
                    let min_scale = subject.min_size / get_size(subject).max_side();
                    (actor_scale * crowding * shrink)
                        .max(min_scale * shrink.powf(0.7))
                        .min(get_max_scale(subject) * shrink)
                }
            };
            let sprite = subject.sprite.clone().scale(scale);
            Slot {
                subject,
                size: sprite.bounds().size(),
                sprite,
                target_x: stage.frame.center().x,
                facing: Facing::Right,
            }
        })
        .collect()
}

/// Spreads the subjects across the frame: the first actor on the left, then the props, then the
/// second actor, with further actors on alternating sides. Everyone faces the middle of the row.
fn assign_targets(slots: &mut [Slot], frame: Rect) {
    let (actors, props): (Vec<usize>, Vec<usize>) = (0..slots.len())
        .filter(|&index| slots[index].subject.is_required)
        .partition(|&index| !matches!(slots[index].subject.kind, Kind::Landmark | Kind::Prop));
    let (landmarks, props): (Vec<usize>, Vec<usize>) = props
        .into_iter()
        .partition(|&index| slots[index].subject.kind == Kind::Landmark);
    let mut left: Vec<usize> = actors.iter().copied().step_by(2).rev().collect();
    let mut right: Vec<usize> = actors.iter().copied().skip(1).step_by(2).collect();
    // Two actors stand together in front of a landmark, so that it has room.
    if !landmarks.is_empty()
        && actors.len() == 2
        && slots[actors[1]].size.height > 0.75 * slots[actors[0]].size.height
    {
        left.insert(0, right.remove(0));
    }
    let row: Vec<usize> = [&left[..], &props, &right, &landmarks].concat();

    // What is behind or above the actors needs only a part of its width in the row.
    let get_width = |slot: &Slot| match (slot.subject.kind, slot.subject.habitat) {
        (Kind::Landmark, _) => 0.75 * slot.size.width,
        (Kind::Prop, Habitat::Ground) => slot.size.width,
        (Kind::Prop, _) => 0.5 * slot.size.width,
        _ => slot.size.width,
    };
    let total_width: f64 = row.iter().map(|&index| get_width(&slots[index])).sum();
    let compression = (frame.width() / total_width).min(1.0);
    let gap = (frame.width() - total_width * compression) / (row.len() + 1) as f64;
    let mut x = frame.x0 + gap;
    for (position, &index) in row.iter().enumerate() {
        let width = get_width(&slots[index]) * compression;
        slots[index].target_x = x + width / 2.0;
        slots[index].facing = if position < left.len() {
            Facing::Right
        } else {
            Facing::Left
        };
        x += width + gap;
    }
    if let [index] = row[..]
        && slots[index].subject.kind != Kind::Ensemble
    {
        slots[index].target_x = frame.x0 + 0.41 * frame.width();
    }
}

fn create_request(stage: &Stage, slot: &Slot, has_floor_covering: bool) -> Request {
    let Subject { kind, habitat, .. } = *slot.subject;
    let height = slot.size.height;
    let baseline = stage.frame.y1 - BASELINE_MARGIN * if has_floor_covering { 1.8 } else { 1.0 };
    let mut y_range = stage.get_y_range(habitat, height);
    let environment = stage.background.environment;
    let is_airborne = habitat == Habitat::Air
        || environment == Environment::Space
        || (environment == Environment::Underwater && habitat != Habitat::Ground);
    let target_y = match kind {
        Kind::CloseUpActor => {
            let y = stage.frame.y1 + slot.sprite.bounds().y1 + CLOSE_UP_OVERHANG;
            y_range = y..=y;
            y
        }
        Kind::Landmark if is_airborne => stage.frame.y0 + 70.0 + height,
        Kind::Prop if is_airborne => stage.frame.y0 + 0.3 * stage.frame.height() + height / 2.0,
        _ if is_airborne => {
            y_range = *y_range.start()..=y_range.end().max(baseline - 110.0);
            stage.frame.center().y + height / 2.0
                - if environment == Environment::Space {
                    0.0
                } else {
                    50.0
                }
        }
        Kind::Landmark => {
            y_range.start()
                + if habitat == Habitat::Ground {
                    90.0
                } else {
                    40.0
                }
        }
        Kind::Prop => baseline + 14.0,
        Kind::Ensemble if habitat != Habitat::Ground => baseline - 30.0,
        Kind::Actor | Kind::Ensemble => {
            let is_beside_close_up = stage
                .items
                .iter()
                .any(|item| item.bounds.y1 > stage.frame.y1);
            if habitat == Habitat::Ground && !is_beside_close_up {
                y_range = y_range.start().max(baseline - ACTOR_DEPTH_RANGE)..=*y_range.end();
            }
            baseline
        }
    };
    let role = if kind == Kind::Landmark {
        Role::Landmark
    } else {
        Role::Foreground
    };
    Request {
        role,
        y_range,
        target: Point::new(slot.target_x, target_y),
    }
}
