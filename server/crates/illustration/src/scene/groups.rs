//! Turns the actors and props of a scene into subjects, as its layout prescribes.

use crayonberry_types::{DetailLevel, Expression, Layout, Placement, Pose, Scene, SceneProp};

use super::hug::draw_hug;
use super::riders::{group_occupants, group_riders};
use super::seating::{find_sleeping_place, seat_in_set_piece};
use super::subject::{Kind, Subject};
use super::table::{group_at_table, group_on_side_table};
use crate::asset::get_asset_tags;
use crate::background::Environment;
use crate::error::Result;
use crate::level::get_parameters;
use crate::library::{SET_PIECES, find_static_asset};
use crate::rig::{Character, HANDHELD, Stance};
use crate::sprite::Sprite;
use crate::stage::{Stage, Viewpoint};
use crate::tags::Habitat;

/// The largest prop that goes on a table or into a hand, in child heights.
const MAX_SMALL_PROP_SIZE: f64 = 0.6;
/// A second actor joins a close-up when it is at least this fraction of the first one's height.
const MIN_CLOSE_UP_HEIGHT_RATIO: f64 = 0.7;

/// Everything that a scene shows, the most important first.
#[derive(Default)]
pub(super) struct Cast {
    pub subjects: Vec<Subject>,
    /// Lies under the actors.
    pub floor_covering: Option<Sprite>,
}

/// The actors and props that are not yet part of a subject. Props keep their index in the scene.
pub(super) struct Remaining<'a> {
    pub characters: Vec<&'a Character<'a>>,
    pub props: Vec<(usize, &'a SceneProp)>,
}

impl<'a> Remaining<'a> {
    pub fn take_prop(&mut self, predicate: impl Fn(&str) -> bool) -> Option<&'a SceneProp> {
        let position = self
            .props
            .iter()
            .position(|(_, prop)| predicate(&prop.asset_id))?;
        Some(self.props.remove(position).1)
    }

    /// Returns `character` holding the first small prop that satisfies `predicate`, if it has a
    /// free hand.
    pub fn give_prop<'b>(
        &mut self,
        character: &Character<'b>,
        predicate: impl Fn(&str) -> bool,
        level: DetailLevel,
    ) -> Result<Option<Character<'b>>> {
        let Some(position) = self.props.iter().position(|(_, prop)| {
            prop.count <= 1 && predicate(&prop.asset_id) && is_small_ground_prop(prop)
        }) else {
            return Ok(None);
        };
        let holder = character.give_prop(&self.props[position].1.asset_id, level)?;
        if holder.is_some() {
            self.props.remove(position);
        }
        Ok(holder)
    }
}

pub(super) fn create_cast(
    scene: &Scene,
    characters: &[Character],
    stage: &mut Stage,
) -> Result<Cast> {
    let max_prop_entries = get_parameters(stage.level).max_prop_entries;
    let is_indoors = stage.background.environment == Environment::Indoor;
    let (wall_props, props): (Vec<&SceneProp>, Vec<&SceneProp>) = (scene.props.iter())
        .filter(|prop| prop.placement != Placement::Imagined)
        .partition(|prop| {
            let artwork = find_static_asset(&prop.asset_id);
            is_indoors && artwork.is_some_and(|artwork| artwork.tags.is_wall_decoration)
        });
    stage.wall_decoration_ids = wall_props
        .iter()
        .map(|prop| prop.asset_id.clone())
        .collect();
    let mut remaining = Remaining {
        characters: characters.iter().collect(),
        props: props
            .into_iter()
            .enumerate()
            .take(max_prop_entries)
            .collect(),
    };
    let mut cast = Cast::default();
    let mut stance = Stance::Free;
    let has_table = scene.props.iter().any(|prop| prop.asset_id == "table");
    if !matches!(scene.layout, Layout::Sleeping | Layout::Riding) {
        cast.subjects = group_occupants(&mut remaining, stage)?;
    }
    match scene.layout {
        _ if characters.is_empty() || !cast.subjects.is_empty() => {}
        Layout::Wide => {
            let is_flight = characters.iter().all(|character| {
                character.actor.pose == Pose::Flying && character.habitat == Habitat::Air
            });
            if is_flight && stage.background.environment == Environment::Outdoor {
                stage.viewpoint = Viewpoint::Aerial;
            }
        }
        Layout::CloseUp => cast
            .subjects
            .extend(group_close_up(&mut remaining, stage.level)?),
        Layout::Riding => cast.subjects.extend(group_riders(&mut remaining, stage)?),
        Layout::Sleeping => cast.subjects.extend(group_sleepers(&mut remaining, stage)),
        Layout::Hugging => cast.subjects.extend(group_huggers(&mut remaining, stage)),
        Layout::Gathering if has_table || is_indoors => {
            cast.subjects.push(group_at_table(&mut remaining, stage)?);
        }
        Layout::Gathering => {
            stance = Stance::Sitting;
            cast.floor_covering = remaining
                .take_prop(|id| id == "picnic-blanket")
                .map(|prop| SET_PIECES[&prop.asset_id].draw(stage.level));
        }
    }
    for character in std::mem::take(&mut remaining.characters) {
        let holder = remaining.give_prop(character, |id| HANDHELD.ids.contains(id), stage.level)?;
        let character = holder.as_ref().unwrap_or(character);
        cast.subjects
            .push(Subject::from_character(character, stance, stage));
    }
    if is_indoors {
        cast.subjects
            .extend(group_on_side_table(&mut remaining, stage.level)?);
    }
    for (index, prop) in remaining.props {
        cast.subjects.push(Subject::from_prop(prop, index, stage)?);
    }
    Ok(cast)
}

/// Crops the first actor at the hips, and the second too if it is about as tall. Returns nothing
/// when too much else has to stand on the ground, which a close-up barely shows.
fn group_close_up(remaining: &mut Remaining, level: DetailLevel) -> Result<Vec<Subject>> {
    let draw_upper_body = |character: &Character| character.draw(Stance::Inside);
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
        (2, 1, [prop]) if !SET_PIECES.contains_key(&prop.asset_id) => {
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

pub(super) fn is_small_ground_prop(prop: &SceneProp) -> bool {
    prop.placement == Placement::Natural
        && prop.container_id.is_none()
        && get_asset_tags(&prop.asset_id)
            .is_some_and(|tags| tags.habitat == Habitat::Ground && tags.size <= MAX_SMALL_PROP_SIZE)
}

/// Puts the first actor to bed, with as many other sleepy ones as there is room for.
fn group_sleepers(remaining: &mut Remaining, stage: &mut Stage) -> Option<Subject> {
    let can_camp = matches!(
        stage.background.environment,
        Environment::Outdoor | Environment::Sheltered
    );
    let default_id = if can_camp { "camping-tent" } else { "bed" };
    // Every sleeping place is drawn with a blanket.
    remaining.take_prop(|id| id == "blanket");
    let id = remaining
        .take_prop(|id| find_sleeping_place(id).is_some())
        .map_or(default_id, |prop| &prop.asset_id);
    stage.subject_ids.extend([id.to_owned(), "bed".to_owned()]);
    let sleeping_place = find_sleeping_place(id)?;

    let mut sleepers = vec![remaining.characters.remove(0)];
    let others = remaining.characters.extract_if(.., |character| {
        character.actor.expression == Expression::Sleepy && !character.is_prop()
    });
    sleepers.extend(others.take(sleeping_place.tags.seat_count.unwrap_or(usize::MAX) - 1));
    let sprite = seat_in_set_piece(sleeping_place, &sleepers, Stance::Asleep, stage.level);
    Some(Subject::new(sprite, Kind::Bed, Habitat::Ground).adapt_to(stage))
}

fn group_huggers(remaining: &mut Remaining, stage: &Stage) -> Option<Subject> {
    let [first, second, ..] = remaining.characters[..] else {
        return None;
    };
    if !first.can_hug()
        || !second.can_hug()
        || first.is_cropped_at_bottom && !second.is_biped()
        || second.is_cropped_at_bottom && !first.is_biped()
    {
        return None;
    }
    remaining.characters.drain(..2);
    Some(draw_hug(first, second, stage))
}
