//! Puts actors and props in or on a bath, a tree, a seat or a vehicle.

use crayonberry_types::{Actor, AgeGroup, Layout, Placement, Pose, Scene};

use super::{
    actions::Subject,
    cast::{MAX_RIDER_COUNT, is_same_character},
    looks::has_age_group,
    places::move_scene,
    props::is_present,
    sentence::{Mention, Sentence},
};
use crate::content::{ContainerRule, StagingRules};

pub fn apply_container(
    scene: &mut Scene,
    sentence: &Sentence,
    mention: &Mention,
    subject: &Subject,
    rules: &StagingRules,
) {
    let (Some(asset_id), Some(link)) = (
        rules.find_asset_id(mention.noun),
        sentence.get_word_before(mention.start),
    ) else {
        return;
    };
    let Some(rule) = (rules.containers.iter())
        .find(|rule| rule.links.contains(link) && rule.assets.contains(asset_id))
    else {
        return;
    };
    let container_id = rule.id.as_ref().unwrap_or(asset_id);
    // An actor that the scene puts on a table is under it if the text says so.
    for actor in &mut scene.actors {
        if let Some(id) = actor.container_id.as_mut().filter(|id| *id == asset_id) {
            id.clone_from(container_id);
        }
    }
    let is_ambiguous = rule.is_for_things && sentence.find("they").is_some();
    if !is_ambiguous && put_in_container(scene, subject, container_id) {
        scene.props.retain(|prop| prop.asset_id != *asset_id);
        if let Some(background_id) = &rule.background {
            move_scene(scene, background_id, &rules.places);
        }
    }
}

/// Returns whether it did. A scene that groups its actors already is left as it is.
pub fn put_in_container(scene: &mut Scene, subject: &Subject, container_id: &String) -> bool {
    let is_grouped = !matches!(scene.layout, Layout::Wide | Layout::CloseUp)
        || scene
            .actors
            .iter()
            .any(|actor| actor.container_id.is_some())
        || scene.props.iter().any(|prop| prop.container_id.is_some());
    if is_grouped || scene.excluded_asset_ids.contains(container_id) {
        return false;
    }
    match subject {
        Subject::Actors(indexes) => {
            for &index in indexes {
                scene.actors[index].container_id = Some(container_id.clone());
            }
        }
        Subject::Prop(index) if scene.props[*index].asset_id != *container_id => {
            scene.props[*index].container_id = Some(container_id.clone());
        }
        _ => return false,
    }
    scene.layout = Layout::Wide;
    true
}

/// The first prop that one of the rules that satisfy `predicate` lists, unless it is a toy or broken.
pub fn find_container_prop(
    scene: &Scene,
    rules: &StagingRules,
    predicate: impl Fn(&ContainerRule) -> bool,
) -> Option<String> {
    let rules = rules.containers.iter().filter(|rule| predicate(rule));
    let asset_ids: Vec<&String> = rules.flat_map(|rule| &rule.assets).collect();
    (scene.props.iter())
        .filter(|prop| matches!(prop.placement, Placement::Natural | Placement::Floating))
        .map(|prop| &prop.asset_id)
        .find(|id| asset_ids.contains(id))
        .cloned()
}

/// Seats `subject`, or else every actor, in the picture's vehicle. Without room for all, one rides.
pub fn board_vehicle(scene: &mut Scene, subject: &Subject, rules: &StagingRules) {
    let Some(vehicle_id) = find_container_prop(scene, rules, |rule| rule.is_vehicle) else {
        return;
    };
    let has_one_seat = (rules.containers.iter())
        .any(|rule| rule.has_one_seat && rule.assets.contains(&vehicle_id));
    let mut indexes = match subject {
        Subject::Actors(indexes) => indexes.clone(),
        Subject::Prop(_) | Subject::Unknown => (0..scene.actors.len()).collect(),
    };
    if has_one_seat || indexes.len() > MAX_RIDER_COUNT {
        indexes.truncate(1);
    }
    put_in_container(scene, &Subject::Actors(indexes), &vehicle_id);
}

/// Leaves a kitten in the mud, or a child in the bath, for as long as the pictures have it.
pub fn keep_occupants(
    scene: &mut Scene,
    previous_actors: &[Actor],
    sentences: &[Sentence],
    rules: &StagingRules,
) {
    let has_exit = (sentences.iter().filter(|sentence| !sentence.is_speech))
        .any(|sentence| (rules.exit_phrases.iter()).any(|phrase| sentence.find(phrase).is_some()));
    let Some(container_id) = (previous_actors.iter())
        .find_map(|actor| actor.container_id.as_ref())
        .filter(|id| {
            !has_exit
                && scene
                    .props
                    .iter()
                    .any(|prop| prop.asset_id == **id && is_present(prop))
        })
    else {
        return;
    };
    let is_staying = |actor: &Actor| {
        !matches!(actor.pose, Pose::Walking | Pose::Running | Pose::Jumping)
            && previous_actors.iter().any(|previous| {
                is_same_character(previous, actor)
                    && previous.container_id.as_ref() == Some(container_id)
            })
    };
    put_actors_in_container(scene, is_staying, container_id);
}

fn put_actors_in_container(
    scene: &mut Scene,
    is_occupant: impl Fn(&Actor) -> bool,
    container_id: &String,
) {
    let indexes: Vec<usize> = (0..scene.actors.len())
        .filter(|&index| is_occupant(&scene.actors[index]))
        .collect();
    if !indexes.is_empty() {
        put_in_container(scene, &Subject::Actors(indexes), container_id);
    }
}

/// Puts sitting actors on the picture's seat, and a baby in its crib.
pub fn seat_actors(scene: &mut Scene, rules: &StagingRules) {
    let props = scene.props.iter().filter(|prop| is_present(prop));
    let asset_ids: Vec<String> = props.map(|prop| prop.asset_id.clone()).collect();
    for asset_id in asset_ids {
        let is_seated = |actor: &Actor| {
            (rules.seats.contains(&asset_id) && actor.pose == Pose::Sitting)
                || (rules.baby_seats.contains(&asset_id) && has_age_group(actor, AgeGroup::Baby))
        };
        put_actors_in_container(scene, is_seated, &asset_id);
    }
}
