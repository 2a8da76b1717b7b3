//! Turns the actors and props of a scene into subjects, as its layout prescribes.

use crayonberry_types::{Expression, Layout, Placement, Scene, SceneProp};
use kurbo::{Point, Rect, Vec2};

use super::seating::{move_behind, seat_in_set_piece, seat_on_mount};
use super::subject::{Kind, Subject};
use crate::artwork::Artwork;
use crate::asset::{draw_asset, get_asset_tags, is_rideable};
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::level::get_parameters;
use crate::library::{SCENERY, SET_PIECES};
use crate::rig::{Character, Stance};
use crate::sprite::Sprite;
use crate::stage::{Stage, Viewpoint};
use crate::tags::{Facing, Habitat, Seating};

const SLEEPING_PLACE_IDS: [&str; 5] = ["bed", "crib", "sofa", "camping-tent", "cardboard-box"];
const MOUNT_SEAT_COUNT: usize = 2;
/// The largest prop that goes on a table, in child heights.
const MAX_TABLEWARE_SIZE: f64 = 0.6;
/// The size of the space that one prop takes on a table, in artwork units.
const TABLEWARE_SLOT_SIZE: f64 = 125.0;
const MAX_TABLEWARE_COUNT: usize = 6;
/// A hugger sits down for someone under this fraction of their height.
const SEATED_HUG_HEIGHT_RATIO: f64 = 0.8;
/// The mask cells that two huggers share, enough for their heads to touch.
const HUG_SHARED_CELL_COUNT: u32 = 26;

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

impl Remaining<'_> {
    fn take_prop(&mut self, predicate: impl Fn(&str) -> bool) -> Option<String> {
        let position = self
            .props
            .iter()
            .position(|(_, prop)| predicate(&prop.asset_id))?;
        Some(self.props.remove(position).1.asset_id.clone())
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
        Layout::CloseUp => cast.subjects.extend(group_close_up(&mut remaining)),
        Layout::Riding => cast.subjects.extend(group_riders(&mut remaining, stage)?),
        Layout::Sleeping => cast.subjects.push(group_sleepers(&mut remaining, stage)),
        Layout::Hugging => cast.subjects.extend(group_huggers(&mut remaining, stage)),
        Layout::Gathering if has_table || stage.background.environment == Environment::Indoor => {
            cast.subjects.push(group_at_table(&mut remaining, stage)?);
        }
        Layout::Gathering => {
            stance = Stance::Sitting;
            cast.floor_covering = remaining
                .take_prop(|id| id == "picnic-blanket")
                .map(|id| SET_PIECES[&id].draw(stage.level));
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

/// Crops the first actor at the hips, and the second too if it is about as tall.
fn group_close_up(remaining: &mut Remaining) -> Vec<Subject> {
    let mut subjects: Vec<Subject> = Vec::new();
    while let Some(character) = remaining.characters.first().filter(|_| subjects.len() < 2) {
        let sprite = character.draw(Stance::Inside).into_sprite();
        let is_tall = subjects
            .first()
            .is_none_or(|first| sprite.bounds().y0 < 0.85 * first.sprite.bounds().y0);
        if !(character.is_biped() || character.is_cropped_at_bottom) || !is_tall {
            break;
        }
        subjects.push(Subject::new(sprite, Kind::CloseUpActor, Habitat::Ground));
        remaining.characters.remove(0);
    }
    subjects
}

fn group_riders(remaining: &mut Remaining, stage: &mut Stage) -> Result<Option<Subject>> {
    let Some(&(_, prop)) = remaining.props.first() else {
        return Ok(None);
    };
    remaining.props.remove(0);
    let id = &prop.asset_id;
    let tags = get_asset_tags(id).ok_or_else(|| IllustrationError::UnknownAsset(id.clone()))?;
    let vehicle = is_rideable(id).then(|| get_variant(id, "riding"));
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
    // Actors that swim travel beside the vehicle, and so does anyone for whom there is no seat.
    let seat_count = vehicle.map_or(MOUNT_SEAT_COUNT, |vehicle| {
        vehicle.tags.seat_count.unwrap_or(usize::MAX)
    });
    let mut riders = vec![remaining.characters.remove(0)];
    let passengers = remaining.characters.extract_if(.., |character| {
        character.habitat != Habitat::Water || character.is_biped()
    });
    riders.extend(passengers.take(seat_count - 1));

    let sprite = match vehicle {
        Some(set_piece) => {
            let stance = if set_piece.tags.seating == Seating::OnTop {
                Stance::OnTop
            } else {
                Stance::Inside
            };
            seat_in_set_piece(set_piece, &riders, stance, stage.level)
        }
        None => seat_on_mount(id, &riders, stage.level)?,
    };
    Ok(Some(
        Subject::new(sprite, Kind::Ensemble, habitat).adapt_to(stage),
    ))
}

/// The drawing of a set piece for one use, such as a rocket in flight, or else its usual drawing.
fn get_variant(set_piece_id: &str, usage: &str) -> &'static Artwork {
    SCENERY
        .get(&format!("scenery-{usage}-{set_piece_id}"))
        .unwrap_or_else(|| &SET_PIECES[set_piece_id])
}

/// Puts the first actor and every sleepy one to bed.
fn group_sleepers(remaining: &mut Remaining, stage: &mut Stage) -> Subject {
    let default_id = if stage.background.environment == Environment::Indoor {
        "bed"
    } else {
        "blanket"
    };
    let id = remaining
        .take_prop(|id| SLEEPING_PLACE_IDS.contains(&id))
        .unwrap_or_else(|| default_id.to_owned());
    remaining.take_prop(|id| id == "blanket");
    let mut sleepers = vec![remaining.characters.remove(0)];
    sleepers.extend(remaining.characters.extract_if(.., |character| {
        character.actor.expression == Expression::Sleepy
    }));

    let sprite = seat_in_set_piece(
        get_variant(&id, "sleeping"),
        &sleepers,
        Stance::Asleep,
        stage.level,
    );
    stage.subject_ids.extend([id, "bed".to_owned()]);
    Subject::new(sprite, Kind::Ensemble, Habitat::Ground)
}

fn group_huggers(remaining: &mut Remaining, stage: &Stage) -> Option<Subject> {
    let [first, second, ..] = remaining.characters[..] else {
        return None;
    };
    if first.is_cropped_at_bottom && second.is_cropped_at_bottom {
        return None;
    }
    remaining.characters.drain(..2);
    let get_height = |character: &Character| character.draw(Stance::Hugging).body.bounds().height();
    let is_first_leading =
        (first.is_biped(), get_height(first)) >= (second.is_biped(), get_height(second));
    let (hugger, partner) = if is_first_leading {
        (first, second)
    } else {
        (second, first)
    };
    let is_partner_small = get_height(partner) < SEATED_HUG_HEIGHT_RATIO * get_height(hugger);
    let hugger_figure = hugger.draw(if is_partner_small || partner.is_baby() {
        Stance::HuggingSeated
    } else {
        Stance::Hugging
    });

    let hugger_bounds = hugger_figure.body.bounds();
    // The partner's arm is left out: it is behind the hugger's back.
    let partner_sprite = match partner.is_cropped_at_bottom {
        true => Subject::from_character(partner, Stance::Hugging, stage).sprite,
        false => partner.draw(Stance::Hugging).body,
    };
    let partner_sprite = partner_sprite
        .face(Facing::Left)
        .move_to(Point::new(0.0, hugger_bounds.y1));
    let moved_body = move_behind(
        hugger_figure.body.clone(),
        &partner_sprite,
        HUG_SHARED_CELL_COUNT,
    );
    let partner_sprite =
        partner_sprite.translate(Vec2::new(hugger_bounds.x0 - moved_body.bounds().x0, 0.0));

    let partner_bounds = partner_sprite.bounds();
    let hearts_anchor = Point::new(
        hugger_bounds.x1.midpoint(partner_bounds.x0),
        hugger_bounds.y0.min(partner_bounds.y0) - 6.0,
    );
    let hearts = SCENERY["scenery-hearts"]
        .draw(stage.level)
        .move_to(hearts_anchor);
    let sprite = Sprite::stack([
        hearts,
        hugger_figure.body,
        partner_sprite,
        hugger_figure.front_arms,
    ]);
    Some(Subject::new(sprite, Kind::Actor, Habitat::Ground))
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
        let is_tableware = prop.placement == Placement::Natural
            && tableware_ids.len() + count <= MAX_TABLEWARE_COUNT
            && get_asset_tags(&prop.asset_id).is_some_and(|tags| {
                tags.habitat == Habitat::Ground && tags.size <= MAX_TABLEWARE_SIZE
            });
        if is_tableware {
            tableware_ids.extend(std::iter::repeat_n(prop.asset_id.as_str(), count));
        }
        !is_tableware
    });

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
        layers.push(draw_asset(id, stage.level)?.fit_into(slot));
    }
    Ok(Subject::new(
        Sprite::stack(layers),
        Kind::Ensemble,
        Habitat::Ground,
    ))
}
