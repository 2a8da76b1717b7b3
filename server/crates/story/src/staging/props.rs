//! Edits the list of a picture's props.

use crayonberry_types::{Figure, Layout, Placement, Pose, Scene, SceneProp};

use super::sentence::Sentence;
use crate::{content::StagingRules, scene::MAX_PROP_COUNT};

/// Whether a word of `asset_id` is among `words`, as for a "kite" and unlike for a "mop" drawn as a broom.
pub fn is_named_by(asset_id: &str, words: &[String]) -> bool {
    let get_stem = |word: &'_ str| word.trim_end_matches('s').to_owned();
    (asset_id.split('-').map(get_stem))
        .any(|part| part.len() > 2 && words.iter().any(|word| get_stem(word) == part))
}

pub fn is_named_in(asset_id: &str, sentences: &[Sentence]) -> bool {
    (sentences.iter()).any(|sentence| is_named_by(asset_id, &sentence.words))
}

pub fn is_present(prop: &SceneProp) -> bool {
    prop.placement != Placement::Imagined
}

pub fn is_drawn(scene: &Scene, asset_id: &str) -> bool {
    let is_asset = |id: &Option<String>| id.as_deref() == Some(asset_id);
    (scene.props.iter()).any(|prop| prop.asset_id == asset_id || is_asset(&prop.container_id))
        || scene.actors.iter().any(|actor| {
            is_asset(&actor.held_prop_id)
                || is_asset(&actor.container_id)
                || matches!(&actor.figure, Figure::Asset { id } if id == asset_id)
        })
}

/// Adds a prop, unless the picture has it or the parent has excluded it.
pub fn add_prop(scene: &mut Scene, asset_id: &str, count: u8, placement: Placement) {
    if !is_drawn(scene, asset_id) && !scene.excluded_asset_ids.iter().any(|id| id == asset_id) {
        scene.props.push(SceneProp {
            asset_id: asset_id.to_owned(),
            count,
            placement,
            container_id: None,
        });
    }
}

/// The number of leading props whose position has a meaning: a riding scene's first is its vehicle.
pub fn count_fixed_props(scene: &Scene) -> usize {
    usize::from(scene.layout == Layout::Riding).min(scene.props.len())
}

/// The first prop is drawn largest.
pub fn move_to_front(scene: &mut Scene, asset_id: &str) {
    let fixed_count = count_fixed_props(scene);
    scene.props[fixed_count..].sort_by_key(|prop| prop.asset_id != asset_id);
}

/// Takes a door or a tree out of a hand, and makes it the first prop.
pub fn put_down_fixed_assets(scene: &mut Scene, rules: &StagingRules) {
    for index in 0..scene.actors.len() {
        let actor = &mut scene.actors[index];
        if let Some(asset_id) = (actor.held_prop_id).take_if(|id| rules.fixed_assets.contains(id)) {
            if actor.pose == Pose::Holding {
                actor.pose = Pose::Reaching;
            }
            add_prop(scene, &asset_id, 1, Placement::Natural);
            move_to_front(scene, &asset_id);
        }
    }
}

/// Drops what the background or a hand shows already, and the surplus props, first those that the text omits.
pub fn select_props(scene: &mut Scene, sentences: &[Sentence], rules: &StagingRules) {
    let mut props = scene.props.split_off(count_fixed_props(scene));
    if let Some(implied_ids) = rules.implied_assets.get(&scene.background_id) {
        props.retain(|prop| !implied_ids.contains(&prop.asset_id));
    }
    let mut drawn_ids: Vec<String> = (scene.actors.iter())
        .flat_map(|actor| actor.held_prop_id.iter().chain(&actor.container_id))
        .chain(scene.props.iter().map(|vehicle| &vehicle.asset_id))
        .cloned()
        .collect();
    props.retain(|prop| {
        // Several of a thing can lie beside the one that is held.
        let is_drawn = drawn_ids.iter().any(|id| match *id == prop.asset_id {
            true => prop.count <= 1,
            false => rules.are_equivalent(id, &prop.asset_id),
        });
        drawn_ids.push(prop.asset_id.clone());
        !is_drawn
    });
    for prop in &mut props {
        if rules.imagined_assets.contains(&prop.asset_id) && prop.placement == Placement::Natural {
            prop.placement = Placement::Imagined;
        }
    }
    if let Some((_, others)) = props.split_first_mut() {
        others.sort_by_key(|prop| !is_named_in(&prop.asset_id, sentences));
    }
    scene.props.append(&mut props);
    scene.props.truncate(MAX_PROP_COUNT);
    // Only a figure that stands or sits by itself has a thought bubble.
    if scene.layout == Layout::CloseUp && !scene.props.iter().all(is_present) {
        scene.layout = Layout::Wide;
    }
}
