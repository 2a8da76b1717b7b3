//! Places the subjects of a scene, at the largest size at which they all fit.

use kurbo::{Affine, Point, Rect, Size};
use rand::RngExt;

use super::groups::Cast;
use super::sizing::get_scales;
use super::subject::{Kind, Subject};
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::sprite::Sprite;
use crate::stage::{Request, Role, Stage, Viewpoint};
use crate::tags::{Facing, Habitat};

/// Subjects that do not fit are shrunk by this factor.
const SHRINK_FACTOR: f64 = 0.93;
const MAX_SHRINK_COUNT: i32 = 36;
/// The distance from the bottom of the frame to the feet of the actors.
const BASELINE_MARGIN: f64 = 62.0;
/// How far behind the baseline an actor may stand on an uncrowded page.
const ACTOR_DEPTH_RANGE: f64 = 60.0;
/// How far behind the baseline a small prop may stand on an uncrowded page.
const PROP_DEPTH_RANGE: f64 = 130.0;
/// How much further back things may stand, and how far the horizon rises, at a `shrink` of 0.
const CROWDED_DEPTH_GAIN: f64 = 420.0;
/// The highest horizon of a crowded page, as a fraction of the frame's height from the top.
const HIGHEST_HORIZON_FRACTION: f64 = 0.47;
/// How far a close-up actor's hips are below the frame.
const CLOSE_UP_OVERHANG: f64 = 8.0;
/// How far the actors step back to make room for a row of props in front of them.
const FRONT_ROW_DEPTH: f64 = 96.0;
const FLOOR_COVERING_HEIGHT: f64 = 250.0;

#[derive(Clone, Copy, PartialEq, Eq)]
enum PropRow {
    BetweenActors,
    /// Below the actors' feet, which leaves them the whole width.
    InFront,
}

#[derive(Clone, Copy)]
struct Attempt {
    /// 1 for full size.
    shrink: f64,
    prop_row: PropRow,
    is_mirrored: bool,
}

/// A subject at its size on the page, with the x coordinate that it should be near.
struct Slot<'a> {
    subject: &'a Subject,
    sprite: Sprite,
    size: Size,
    target_x: f64,
    facing: Facing,
}

pub(super) fn arrange(mut stage: Stage, cast: &Cast) -> Result<Stage> {
    let is_mirrored = stage.random.random();
    (0..MAX_SHRINK_COUNT)
        .flat_map(|shrink_count| {
            [PropRow::BetweenActors, PropRow::InFront].map(|prop_row| Attempt {
                shrink: SHRINK_FACTOR.powi(shrink_count),
                prop_row,
                is_mirrored,
            })
        })
        .find_map(|attempt| try_arrangement(stage.clone(), cast, attempt))
        .ok_or(IllustrationError::Overcrowded)
}

fn try_arrangement(mut stage: Stage, cast: &Cast, attempt: Attempt) -> Option<Stage> {
    // A crowded page gets more ground, which also lifts the scenery above the actors' heads.
    let extra_depth = CROWDED_DEPTH_GAIN * (1.0 - attempt.shrink);
    let front_row_depth = if attempt.prop_row == PropRow::InFront {
        FRONT_ROW_DEPTH
    } else {
        0.0
    };
    if stage.viewpoint != Viewpoint::Aerial {
        let highest_horizon = stage.frame.y0 + HIGHEST_HORIZON_FRACTION * stage.frame.height();
        stage.set_horizon(
            (stage.horizon() - extra_depth - front_row_depth / 2.0)
                .max(highest_horizon)
                .min(stage.horizon()),
        );
    }

    let mut slots: Vec<Slot> = cast
        .subjects
        .iter()
        .zip(get_scales(&stage, &cast.subjects, attempt.shrink))
        .map(|(subject, scale)| {
            let sprite = subject.sprite.clone().scale(scale);
            Slot {
                subject,
                size: sprite.bounds().size(),
                sprite,
                target_x: stage.frame.center().x,
                facing: Facing::Right,
            }
        })
        .collect();
    assign_targets(&mut slots, stage.frame, attempt);
    // Actors first, then landmarks, which they may partly hide, then props in the remaining gaps.
    slots.sort_by_key(|slot| {
        (
            !slot.subject.is_required,
            slot.subject.kind == Kind::Prop,
            slot.subject.kind == Kind::Landmark,
        )
    });

    let baseline = stage.frame.y1
        - BASELINE_MARGIN
            * if cast.floor_covering.is_some() {
                1.8
            } else {
                1.0
            };
    for slot in slots {
        // Smaller actors also stand further back, so that they stay near the middle of the page.
        let setback = if slot.subject.kind.has_actors() {
            front_row_depth + extra_depth / 4.0
        } else {
            0.0
        };
        let mut request = create_request(&stage, &slot, baseline - setback, extra_depth / 2.0);
        let sprite = slot.sprite.face(slot.facing);
        for _ in 0..slot.subject.copy_count {
            match stage.place_near(sprite.clone(), &request) {
                Some(bounds) => request.target = Point::new(bounds.center().x, bounds.y1),
                None if slot.subject.is_required => return None,
                None => break,
            }
        }
    }
    if let Some(covering) = &cast.floor_covering {
        let size = covering.bounds().size();
        let stretch = Affine::scale_non_uniform(
            0.96 * stage.frame.width() / size.width,
            (FLOOR_COVERING_HEIGHT + front_row_depth + extra_depth / 2.0) / size.height,
        );
        let anchor = Point::new(
            stage.frame.center().x,
            stage.frame.y1 - BASELINE_MARGIN / 3.0,
        );
        stage.add_floor_covering(covering.clone().transform(stretch).move_to(anchor));
    }
    Some(stage)
}

/// Spreads the subjects across the frame: the first actor on the left, then the props, then the
/// second actor, with further actors on alternating sides. Everyone faces the middle of the row.
fn assign_targets(slots: &mut [Slot], frame: Rect, attempt: Attempt) {
    let Attempt {
        prop_row,
        is_mirrored,
        ..
    } = attempt;
    let select = |predicate: fn(Kind) -> bool| -> Vec<usize> {
        (0..slots.len())
            .filter(|&index| {
                slots[index].subject.is_required && predicate(slots[index].subject.kind)
            })
            .collect()
    };
    let (actors, props, landmarks) = (
        select(Kind::has_actors),
        select(|kind| kind == Kind::Prop),
        select(|kind| kind == Kind::Landmark),
    );
    let mut left: Vec<usize> = actors.iter().copied().step_by(2).rev().collect();
    let mut right: Vec<usize> = actors.iter().copied().skip(1).step_by(2).collect();
    // Two tall actors stand together beside a landmark, so that neither hides it.
    if !landmarks.is_empty()
        && actors.len() == 2
        && slots[actors[1]].size.height > 0.75 * slots[actors[0]].size.height
    {
        left.insert(0, right.remove(0));
    }
    let row: Vec<usize> = [&left[..], &props, &right, &landmarks].concat();

    // What is behind or above the actors needs only a part of its width in the row.
    let widths: Vec<f64> = row
        .iter()
        .map(|&index| {
            let Slot { subject, size, .. } = slots[index];
            size.width
                * match (subject.kind, subject.habitat) {
                    (Kind::Landmark, _) if !right.is_empty() => 0.25,
                    (Kind::Landmark, _) => 0.75,
                    (Kind::Prop, _) if prop_row == PropRow::InFront => 0.1,
                    (Kind::Prop, Habitat::Ground) => 1.0,
                    (Kind::Prop, _) => 0.4,
                    _ => 1.0,
                }
        })
        .collect();
    let total_width: f64 = widths.iter().sum();
    let compression = (frame.width() / total_width).min(1.0);
    let gap = (frame.width() - total_width * compression) / (row.len() + 1) as f64;
    // A lone figure or bed stands off center, which leaves room for the background.
    let is_alone = matches!(row[..], [index] if slots[index].subject.kind != Kind::Ensemble);
    let mut x = if is_alone { 0.5 * gap } else { gap };
    for (position, (&index, width)) in row.iter().zip(widths).enumerate() {
        let center_x = x + width * compression / 2.0;
        slots[index].target_x = if is_mirrored {
            frame.x1 - center_x
        } else {
            frame.x0 + center_x
        };
        slots[index].facing = if (position < left.len()) != is_mirrored {
            Facing::Right
        } else {
            Facing::Left
        };
        x += width * compression + gap;
    }
}

fn create_request(stage: &Stage, slot: &Slot, baseline: f64, extra_depth: f64) -> Request {
    let Subject { kind, habitat, .. } = *slot.subject;
    let height = slot.size.height;
    let (mut top, mut bottom) = stage.get_y_range(habitat, height).into_inner();
    let is_airborne = match stage.background.environment {
        Environment::Space => true,
        Environment::Underwater => habitat != Habitat::Ground,
        _ => habitat == Habitat::Air,
    };
    let is_behind_close_up = stage
        .items
        .iter()
        .any(|item| item.bounds.y1 > stage.frame.y1);
    let target_y = match kind {
        Kind::CloseUpActor => {
            top = stage.frame.y1 + slot.sprite.bounds().y1 + CLOSE_UP_OVERHANG;
            bottom = top;
            top
        }
        Kind::Landmark if is_airborne => stage.frame.y0 + BASELINE_MARGIN + height,
        Kind::Prop if is_airborne => stage.frame.y0 + 0.3 * stage.frame.height() + height / 2.0,
        _ if is_airborne => {
            bottom = bottom.max(baseline - 2.0 * BASELINE_MARGIN);
            stage.frame.center().y + height / 2.0 - BASELINE_MARGIN
        }
        Kind::Landmark => top + BASELINE_MARGIN,
        _ if habitat != Habitat::Ground => baseline - BASELINE_MARGIN / 2.0,
        _ => {
            let depth_range = if kind == Kind::Prop || is_behind_close_up {
                PROP_DEPTH_RANGE
            } else {
                ACTOR_DEPTH_RANGE
            };
            top = top.max(baseline - depth_range - extra_depth);
            if kind != Kind::Prop {
                bottom = bottom.min(baseline + ACTOR_DEPTH_RANGE).max(top);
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
        y_range: top..=bottom,
        target: Point::new(slot.target_x, target_y),
    }
}
