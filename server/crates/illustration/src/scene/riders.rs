//! Decides who is in or on a vehicle, an animal or another container.

use crayonberry_types::{Placement, Pose};

use super::groups::Remaining;
use super::seating::{draw_row, find_vehicle, get_riding_stance, seat_in_set_piece, seat_on_mount};
use super::subject::{Kind, Subject};
use crate::asset::get_asset_tags;
use crate::background::Environment;
use crate::error::{IllustrationError, Result};
use crate::library::CREATURES;
use crate::rig::{Character, Stance};
use crate::stage::{Stage, Viewpoint};
use crate::tags::Habitat;

const MOUNT_SEAT_COUNT: usize = 2;

/// Seats the actors in or on the first prop, as far as there are seats.
pub(super) fn group_riders(
    remaining: &mut Remaining,
    stage: &mut Stage,
) -> Result<Option<Subject>> {
    let Some(prop) = remaining.take_prop(|_| true) else {
        return Ok(None);
    };
    let leader = remaining.characters.remove(0);
    let seat_count = get_seat_count(&prop.asset_id, leader);
    // Swimmers and ghosts travel beside the vehicle.
    let passengers = remaining
        .characters
        .extract_if(.., |character| match character.habitat {
            Habitat::Water => character.is_biped(),
            Habitat::Air => !character.is_biped() || character.actor.pose == Pose::Flying,
            Habitat::Ground | Habitat::Surface => true,
        });
    let passengers: Vec<&Character> = passengers.take(seat_count - 1).collect();
    // A small prop would be lost on an island, or on the ground far below.
    let is_off_ground =
        find_vehicle(&prop.asset_id).is_some_and(|vehicle| vehicle.tags.habitat != Habitat::Ground);
    let holder = remaining.give_prop(
        leader,
        |_| is_off_ground && passengers.len() < 2,
        stage.level,
    )?;
    let riders = [&[holder.as_ref().unwrap_or(leader)], &passengers[..]].concat();
    let subject = seat_riders(&prop.asset_id, prop.placement, &riders, stage)?;
    set_viewpoint(stage, subject.habitat);
    Ok(Some(subject.adapt_to(stage)))
}

/// Seats each actor that names a container, together with the others that name it.
pub(super) fn group_occupants(
    remaining: &mut Remaining,
    stage: &mut Stage,
) -> Result<Vec<Subject>> {
    let mut subjects = Vec::new();
    let mut drawn_ids = Vec::new();
    while let Some((first, id)) = (remaining.characters.iter())
        .find_map(|&character| Some((character, character.actor.container_id.as_ref()?)))
    {
        let seat_count = get_seat_count(id, first);
        // Each actor has a chair or a bicycle, but a picture has only one bus.
        if seat_count > 1 && drawn_ids.contains(&id) {
            break;
        }
        let occupants: Vec<&Character> = (remaining.characters)
            .extract_if(.., |character| {
                character.actor.container_id.as_ref() == Some(id)
            })
            .take(seat_count)
            .collect();
        remaining.take_prop(|other| other == id);
        drawn_ids.push(id);
        stage.subject_ids.push(id.clone());
        subjects.push(seat_riders(id, Placement::Natural, &occupants, stage)?);
    }
    if let ([subject], []) = (&subjects[..], &remaining.characters[..]) {
        set_viewpoint(stage, subject.habitat);
    }
    Ok(subjects
        .into_iter()
        .map(|subject| subject.adapt_to(stage))
        .collect())
}

fn get_seat_count(asset_id: &str, leader: &Character) -> usize {
    if let Some(vehicle) = find_vehicle(asset_id) {
        return vehicle.tags.seat_count.unwrap_or(usize::MAX);
    }
    // On a mount, a held prop takes the room of the second rider.
    (CREATURES.get(asset_id))
        .and_then(|creature| creature.tags.seat_count)
        .unwrap_or(MOUNT_SEAT_COUNT - usize::from(leader.actor.held_prop_id.is_some()))
}

fn seat_riders(
    asset_id: &str,
    placement: Placement,
    riders: &[&Character],
    stage: &Stage,
) -> Result<Subject> {
    let (sprite, habitat) = match find_vehicle(asset_id) {
        Some(vehicle) if vehicle.tags.is_water && stage.background.water.is_some() => {
            (draw_row(riders, Stance::Inside), Habitat::Surface)
        }
        Some(vehicle) => {
            let stance = get_riding_stance(vehicle.tags.seating);
            (
                seat_in_set_piece(vehicle, riders, stance, stage.level),
                vehicle.tags.habitat,
            )
        }
        None => {
            let tags = get_asset_tags(asset_id)
                .ok_or_else(|| IllustrationError::UnknownAsset(asset_id.to_owned()))?;
            (seat_on_mount(asset_id, riders, stage.level)?, tags.habitat)
        }
    };
    let habitat = match placement {
        Placement::Floating => Habitat::Air,
        _ => habitat,
    };
    Ok(Subject::new(sprite, Kind::Ensemble, habitat))
}

/// Outdoors, the picture follows its riders into the air or onto the water.
fn set_viewpoint(stage: &mut Stage, habitat: Habitat) {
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
}
