//! Places the subjects of a scene, at the largest size at which they all fit.

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Rect, Size};
use rand::RngExt;

use super::depth::Depths;
use super::groups::Cast;
use super::sizing::get_scales;
use super::subject::{Kind, Subject};
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::sprite::Sprite;
use crate::stage::Stage;
use crate::tags::{Facing, Habitat};

/// Subjects that do not fit are shrunk by this factor.
const SHRINK_FACTOR: f64 = 0.93;
/// Later steps apply the factor twice, which bounds the time that a crowded page takes.
const FINE_SHRINK_COUNT: i32 = 5;
const MAX_SHRINK_COUNT: i32 = 36;
/// Subjects that fit shrink as far as this to make room for the key scenery of the background.
const MIN_SHRINK_FOR_SCENERY: f64 = 0.69;
/// Larger actors above a row of props would reach the top of the frame.
const MAX_SHRINK_ABOVE_PROPS: f64 = 0.87;
/// The distances of `PropRow::get_depth`, in page units.
const FRONT_ROW_DEPTH: f64 = 96.0;
const FRONT_ROW_GAP: f64 = 30.0;
const MAX_FRONT_ROW_DEPTH: f64 = 220.0;

#[derive(Clone, Copy, PartialEq, Eq)]
enum PropRow {
    BetweenActors,
    /// A step ahead of the actors, in the gaps between their legs.
    InFront,
    /// Below the actors' feet, which leaves them the whole width.
    Below,
}

impl PropRow {
    /// How far the actors step back for props of this height, in page units.
    fn get_depth(self, prop_height: f64) -> f64 {
        match self {
            Self::BetweenActors => 0.0,
            Self::InFront => FRONT_ROW_DEPTH,
            Self::Below => (prop_height + FRONT_ROW_GAP).min(MAX_FRONT_ROW_DEPTH),
        }
    }
}

#[derive(Clone, Copy)]
struct Attempt {
    /// 1 for full size.
    shrink: f64,
    prop_row: PropRow,
    /// Whether landmarks are placed before the actors, at the side of the frame.
    is_landmark_first: bool,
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
    let has_ground_props = cast.subjects.iter().any(Subject::is_resting_prop);
    let prop_rows: &[PropRow] = if has_ground_props {
        &[PropRow::BetweenActors, PropRow::InFront, PropRow::Below]
    } else {
        &[PropRow::BetweenActors]
    };
    let has_landmark = (cast.subjects.iter()).any(|subject| subject.kind == Kind::Landmark);
    let orders: &[bool] = if has_landmark {
        &[false, true]
    } else {
        &[false]
    };
    let variants: Vec<(PropRow, bool)> = (prop_rows.iter())
        .flat_map(|&prop_row| orders.iter().map(move |&order| (prop_row, order)))
        .collect();
    let mut arrangements = (0..FINE_SHRINK_COUNT)
        .chain((FINE_SHRINK_COUNT..MAX_SHRINK_COUNT).step_by(2))
        .flat_map(|shrink_count| {
            variants
                .iter()
                .map(move |&(prop_row, is_landmark_first)| Attempt {
                    shrink: SHRINK_FACTOR.powi(shrink_count),
                    prop_row,
                    is_landmark_first,
                    is_mirrored,
                })
        })
        .filter(|attempt| {
            attempt.prop_row != PropRow::Below || attempt.shrink <= MAX_SHRINK_ABOVE_PROPS
        })
        .filter_map(|attempt| {
            Some((
                attempt.shrink,
                try_arrangement(stage.clone(), cast, attempt)?,
            ))
        });
    let (largest_shrink, largest) = arrangements.next().ok_or(IllustrationError::Overcrowded)?;
    // A vehicle, a landmark or a close-up fills the page by itself.
    let needs_scenery = cast
        .subjects
        .iter()
        .all(|subject| matches!(subject.kind, Kind::Actor | Kind::Prop));
    if !needs_scenery
        || largest_shrink < MIN_SHRINK_FOR_SCENERY
        || largest.has_room_for_key_scenery()
    {
        return Ok(largest);
    }
    Ok(arrangements
        .take_while(|&(shrink, _)| shrink >= MIN_SHRINK_FOR_SCENERY)
        .map(|(_, stage)| stage)
        .find(Stage::has_room_for_key_scenery)
        .unwrap_or(largest))
}

fn try_arrangement(mut stage: Stage, cast: &Cast, attempt: Attempt) -> Option<Stage> {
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
    let prop_height = (slots.iter())
        .filter(|slot| slot.subject.is_resting_prop())
        .map(|slot| slot.size.height)
        .fold(0.0, f64::max);
    let depths = Depths::new(
        stage.frame,
        attempt.shrink,
        attempt.prop_row.get_depth(prop_height),
        cast.floor_covering.is_some(),
    );
    depths.raise_horizon(&mut stage);
    assign_targets(&mut slots, stage.frame, attempt);
    // Props go last, into the remaining gaps.
    slots.sort_by_key(|slot| {
        (
            !slot.subject.is_required,
            slot.subject.kind == Kind::Prop,
            (slot.subject.kind == Kind::Landmark) != attempt.is_landmark_first,
        )
    });

    let has_plain_ground = cast.floor_covering.is_none()
        && match stage.background.environment {
            Environment::Space => false,
            Environment::Indoor => stage.level == DetailLevel::Simple,
            _ => true,
        };
    for Slot {
        subject,
        sprite,
        target_x,
        facing,
        ..
    } in slots
    {
        let sprite = sprite.face(facing);
        let mut request = depths.create_request(&stage, subject, sprite.bounds(), target_x);
        for _ in 0..subject.copy_count {
            match stage.place_near(sprite.clone(), &request) {
                Some(bounds) => request.target = Point::new(bounds.center().x, bounds.y1),
                None if subject.is_required => return None,
                None => break,
            }
            if has_plain_ground && subject.habitat == Habitat::Ground && subject.has_ground_line {
                stage.add_ground_line();
            }
        }
    }
    if let Some(covering) = &cast.floor_covering {
        let (area, size) = (depths.get_floor_area(), covering.bounds().size());
        let stretch =
            Affine::scale_non_uniform(area.width() / size.width, area.height() / size.height);
        stage.add_floor_covering(
            covering
                .clone()
                .transform(stretch)
                .move_to(Point::new(area.center().x, area.y1)),
        );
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
                    (Kind::Landmark, _) => 0.85,
                    (Kind::Prop, _) if prop_row != PropRow::BetweenActors => 0.1,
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
        let center_x = match slots[index].subject.kind {
            Kind::Landmark if attempt.is_landmark_first => frame.width(),
            _ => x + width * compression / 2.0,
        };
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
