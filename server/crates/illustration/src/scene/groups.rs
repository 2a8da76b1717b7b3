//! Turns the actors and props of a scene into subjects, as its layout prescribes.

use crayonberry_types::{DetailLevel, Expression, Layout, Placement, Scene, SceneProp};
use kurbo::Rect;

use super::hug::draw_hug;
use super::seating::{find_sleeping_place, find_vehicle, seat_in_set_piece, seat_on_mount};
use super::subject::{Kind, Subject};
use crate::asset::{draw_asset, get_asset_tags};
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::level::get_parameters;
use crate::library::SET_PIECES;
use crate::rig::{Character, Stance};
use crate::sprite::Sprite;
use crate::stage::{Stage, Viewpoint};
use crate::tags::{Habitat, Seating};

const MOUNT_SEAT_COUNT: usize = 2;
/// The largest prop that goes on a table or into a hand, in child heights.
const MAX_SMALL_PROP_SIZE: f64 = 0.6;
/// The size of the space that one prop takes on a table, in artwork units.
const TABLEWARE_SLOT_SIZE: f64 = 125.0;
const DEFAULT_TABLEWARE_ID: &str = "scenery-fruit-bowl";
const MAX_TABLEWARE_COUNT: usize = 6;
/// A second actor joins a close-up when it is at least this fraction of the first one's height.
const MIN_CLOSE_UP_HEIGHT_RATIO: f64 = 0.7;
/// A blanket lies flat, so the ground has to reach above it. As a fraction of the frame's height.
const SLEEPING_GROUND_FRACTION: f64 = 0.6;

/// Everything that a scene shows, the most important first.
#[derive(Default)]
pub(super) struct Cast {
    pub subjects: Vec<Subject>,
    /// Lies under the actors.
    pub floor_covering: Option<Sprite>,
}

/// The actors and props that are not yet part of a subject. Props keep their index in the scene.
struct Remaining<'a> {
    characters: Vec<&'a Character<'a>>,
    props: Vec<(usize, &'a SceneProp)>,
}

impl<'a> Remaining<'a> {
    fn take_prop(&mut self, predicate: impl Fn(&str) -> bool) -> Option<&'a SceneProp> {
        let position = self
            .props
            .iter()
            .position(|(_, prop)| predicate(&prop.asset_id))?;
        Some(self.props.remove(position).1)
    }
}

pub(super) fn create_cast(
    scene: &Scene,
    characters: &[Character],
    stage: &mut Stage,
) -> Result<Cast> {
    let max_prop_entries = get_parameters(stage.level).max_prop_entries;
    let mut remaining = Remaining {
        characters: characters.iter().collect(),
        props: scene
            .props
            .iter()
            .enumerate()
            .take(max_prop_entries)
            .collect(),
    };
    let mut cast = Cast::default();
    let mut stance = Stance::Free;
    let has_table = scene.props.iter().any(|prop| prop.asset_id == "table");
    match scene.layout {
        _ if characters.is_empty() => {}
        Layout::Wide => {}
        Layout::CloseUp => cast
            .subjects
            .extend(group_close_up(&mut remaining, stage.level)?),
        Layout::Riding => cast.subjects.extend(group_riders(&mut remaining, stage)?),
        Layout::Sleeping => cast.subjects.extend(group_sleepers(&mut remaining, stage)),
        Layout::Hugging => cast.subjects.extend(group_huggers(&mut remaining, stage)),
        Layout::Gathering if has_table || stage.background.environment == Environment::Indoor => {
            cast.subjects.push(group_at_table(&mut remaining, stage)?);
        }
        Layout::Gathering => {
            stance = Stance::Sitting;
            cast.floor_covering = remaining
                .take_prop(|id| id == "picnic-blanket")
                .map(|prop| SET_PIECES[&prop.asset_id].draw(stage.level));
        }
    }
    cast.subjects.extend(
        remaining
            .characters
            .iter()
            .map(|character| Subject::from_character(character, stance, stage)),
    );
    for (index, prop) in remaining.props {
        cast.subjects.push(Subject::from_prop(prop, index, stage)?);
    }
    Ok(cast)
}

/// Crops the first actor at the hips, and the second too if it is about as tall. Returns nothing
/// when too much else has to stand on the ground, which a close-up barely shows.
fn group_close_up(remaining: &mut Remaining, level: DetailLevel) -> Result<Vec<Subject>> {
    let draw_upper_body = |character: &Character| character.draw(Stance::Inside).into_sprite();
    let min_height =
        MIN_CLOSE_UP_HEIGHT_RATIO * draw_upper_body(remaining.characters[0]).bounds().height();
    let mut cropped: Vec<Character> = remaining
        .characters
        .iter()
        .take(2)
        .take_while(|character| character.is_biped() || character.is_cropped_at_bottom)
        .take_while(|character| draw_upper_body(character).bounds().height() >= min_height)
        .map(|&character| character.clone())
        .collect();

    let ground_props: Vec<&SceneProp> = remaining
        .props
        .iter()
        .map(|&(_, prop)| prop)
        .filter(|prop| is_small_ground_prop(prop))
        .collect();
    let ground_count = remaining.characters.len() - cropped.len()
        + ground_props
            .iter()
            .map(|prop| usize::from(prop.count.max(1)))
            .sum::<usize>();
    match (cropped.len(), ground_count, &ground_props[..]) {
        (1, 0..=2, _) | (2, 0, _) => {}
        (2, 1, [prop]) => {
            let Some(holder) = cropped[0].give_prop(&prop.asset_id, level)? else {
                return Ok(Vec::new());
            };
            cropped[0] = holder;
            remaining.props.retain(|(_, other)| other != prop);
        }
        _ => return Ok(Vec::new()),
    }
    remaining.characters.drain(..cropped.len());
    Ok(cropped
        .iter()
        .map(|character| {
            Subject::new(
                draw_upper_body(character),
                Kind::CloseUpActor,
                Habitat::Ground,
            )
        })
        .collect())
}

fn is_small_ground_prop(prop: &SceneProp) -> bool {
    prop.placement == Placement::Natural
        && get_asset_tags(&prop.asset_id)
            .is_some_and(|tags| tags.habitat == Habitat::Ground && tags.size <= MAX_SMALL_PROP_SIZE)
}

fn group_riders(remaining: &mut Remaining, stage: &mut Stage) -> Result<Option<Subject>> {
    let Some(prop) = remaining.take_prop(|_| true) else {
        return Ok(None);
    };
    let id = &prop.asset_id;
    let tags = get_asset_tags(id).ok_or_else(|| IllustrationError::UnknownAsset(id.clone()))?;
    let vehicle = find_vehicle(id);
    let habitat = match prop.placement {
        Placement::Floating => Habitat::Air,
        Placement::Natural => vehicle.map_or(tags.habitat, |vehicle| vehicle.tags.habitat),
    };
    if matches!(
        stage.background.environment,
        Environment::Outdoor | Environment::Sheltered
    ) {
        stage.viewpoint = match habitat {
            Habitat::Ground => Viewpoint::Ground,
            Habitat::Air => Viewpoint::Aerial,
            Habitat::Water | Habitat::Surface => Viewpoint::Afloat,
        };
    }
    // Swimmers travel beside the vehicle, and so does anyone for whom there is no seat.
    let seat_count = vehicle.map_or(MOUNT_SEAT_COUNT, |vehicle| {
        vehicle.tags.seat_count.unwrap_or(usize::MAX)
    });
    let mut riders = vec![remaining.characters.remove(0)];
    let passengers = remaining.characters.extract_if(.., |character| {
        character.habitat != Habitat::Water || character.is_biped()
    });
    riders.extend(passengers.take(seat_count - 1));

    let sprite = match vehicle {
        Some(vehicle) => {
            let stance = if vehicle.tags.seating == Seating::OnTop {
                Stance::OnTop
            } else {
                Stance::Inside
            };
            seat_in_set_piece(vehicle, &riders, stance, stage.level)
        }
        None => seat_on_mount(id, &riders, stage.level)?,
    };
    Ok(Some(
        Subject::new(sprite, Kind::Ensemble, habitat).adapt_to(stage),
    ))
}

/// Puts the first actor and every sleepy one to bed.
fn group_sleepers(remaining: &mut Remaining, stage: &mut Stage) -> Option<Subject> {
    let default_id = if stage.background.environment == Environment::Indoor {
        "bed"
    } else {
        "blanket"
    };
    remaining.take_prop(|id| id == "blanket");
    let id = remaining
        .take_prop(|id| find_sleeping_place(id).is_some())
        .map_or(default_id, |prop| &prop.asset_id);
    if id == "blanket" {
        stage.set_horizon(stage.frame.y1 - SLEEPING_GROUND_FRACTION * stage.frame.height());
    }
    stage.subject_ids.extend([id.to_owned(), "bed".to_owned()]);

    let mut sleepers = vec![remaining.characters.remove(0)];
    sleepers.extend(remaining.characters.extract_if(.., |character| {
        character.actor.expression == Expression::Sleepy
    }));
    let bed = seat_in_set_piece(
        find_sleeping_place(id)?,
        &sleepers,
        Stance::Asleep,
        stage.level,
    );
    Some(Subject::new(bed, Kind::Bed, Habitat::Ground))
}

fn group_huggers(remaining: &mut Remaining, stage: &Stage) -> Option<Subject> {
    let [first, second, ..] = remaining.characters[..] else {
        return None;
    };
    if first.is_cropped_at_bottom && !second.is_biped()
        || second.is_cropped_at_bottom && !first.is_biped()
    {
        return None;
    }
    remaining.characters.drain(..2);
    Some(draw_hug(first, second, stage))
}

/// Seats every actor behind a table, and lays the small props on it.
fn group_at_table(remaining: &mut Remaining, stage: &mut Stage) -> Result<Subject> {
    remaining.take_prop(|id| id == "table");
    stage.subject_ids.push("table".to_owned());
    let table = &SET_PIECES["table"];
    let seated = seat_in_set_piece(
        table,
        &std::mem::take(&mut remaining.characters),
        Stance::Inside,
        stage.level,
    );

    let mut tableware_ids: Vec<&str> = Vec::new();
    remaining.props.retain(|(_, prop)| {
        let count = usize::from(prop.count.max(1));
        let is_tableware =
            is_small_ground_prop(prop) && tableware_ids.len() + count <= MAX_TABLEWARE_COUNT;
        if is_tableware {
            // Each goes to alternate ends, which keeps the most important in the middle.
            for _ in 0..count {
                tableware_ids.insert(
                    if tableware_ids.len().is_multiple_of(2) {
                        0
                    } else {
                        tableware_ids.len()
                    },
                    &prop.asset_id,
                );
            }
        }
        !is_tableware
    });

    if tableware_ids.is_empty() {
        tableware_ids.push(DEFAULT_TABLEWARE_ID);
    }

    let surface_y = table.tags.surface.unwrap_or_default();
    let slot_width =
        (0.8 * seated.bounds().width() / tableware_ids.len() as f64).min(1.5 * TABLEWARE_SLOT_SIZE);
    let mut layers = vec![seated];
    for (index, id) in tableware_ids.iter().enumerate() {
        let center_x = (index as f64 - (tableware_ids.len() - 1) as f64 / 2.0) * slot_width;
        let half_width = 0.46 * slot_width.min(1.1 * TABLEWARE_SLOT_SIZE);
        let slot = Rect::new(
            center_x - half_width,
            surface_y - TABLEWARE_SLOT_SIZE,
            center_x + half_width,
            surface_y,
        );
        layers.push(draw_asset(id, stage.level)?.fit_into(slot).add_outline());
    }
    Ok(Subject::new(
        Sprite::stack(layers),
        Kind::Ensemble,
        Habitat::Ground,
    ))
}
