//! Changes the background to where the text is.

use crayonberry_types::{Figure, Layout, Placement, Scene};

use super::{sentence::Sentence, things::is_present};
use crate::content::PlaceRules;

/// Moves the picture to the last place that the narration goes to, unless it names this one too.
pub fn follow_narration(scene: &mut Scene, sentences: &[Sentence], rules: &PlaceRules) {
    let mut background_ids = Vec::new();
    for sentence in sentences {
        for (background_id, nouns) in &rules.backgrounds {
            let is_destination = |noun: &String| {
                sentence.find(&format!("the {noun}")).is_some_and(|index| {
                    sentence.is_narrated_at(index)
                        && (sentence.get_word_before(index))
                            .is_some_and(|word| rules.links.contains(word))
                })
            };
            if nouns.iter().any(is_destination) {
                background_ids.push(background_id);
            }
        }
    }
    if let Some(background_id) = background_ids.last()
        && !background_ids.contains(&&scene.background_id)
        && scene.layout != Layout::Sleeping
    {
        move_scene(scene, background_id, rules);
    }
}

pub fn move_scene(scene: &mut Scene, background_id: &str, rules: &PlaceRules) {
    if rules.movable.contains(&scene.background_id) {
        background_id.clone_into(&mut scene.background_id);
    }
}

/// Takes a room's picture outdoors if it is about a car or a tree, and drops a minor one.
pub fn move_outdoor_assets(scene: &mut Scene, rules: &PlaceRules) {
    if !rules.rooms.contains(&scene.background_id) {
        return;
    }
    for prop in &mut scene.props {
        if rules.distant_assets.contains(&prop.asset_id) {
            prop.placement = Placement::Imagined;
        }
    }
    let containers = scene
        .actors
        .iter()
        .filter_map(|actor| actor.container_id.as_ref());
    let first_prop = (scene.props.first())
        .filter(|prop| is_present(prop) && scene.layout != Layout::Sleeping)
        .map(|prop| prop.container_id.as_ref().unwrap_or(&prop.asset_id));
    if containers
        .chain(first_prop)
        .any(|id| rules.outdoor_assets.contains(id))
    {
        scene.background_id.clone_from(&rules.outdoors);
    } else {
        (scene.props)
            .retain(|prop| !is_present(prop) || !rules.outdoor_assets.contains(&prop.asset_id));
    }
}

/// Keeps a snowman out of a summer garden.
pub fn move_to_habitat(scene: &mut Scene, rules: &PlaceRules) {
    let habitat_id = scene.actors.iter().find_map(|actor| match &actor.figure {
        Figure::Asset { id } => rules.habitats.get(id),
        Figure::Person { .. } => None,
    });
    if let Some(habitat_id) = habitat_id.filter(|_| !rules.rooms.contains(&scene.background_id)) {
        move_scene(scene, habitat_id, rules);
    }
}

/// Takes an outdoor picture indoors if it is about a bed or an oven.
pub fn move_furniture(scene: &mut Scene, rules: &PlaceRules) {
    let room_id = (scene.props.first())
        .filter(|prop| is_present(prop) && scene.layout == Layout::Wide)
        .and_then(|prop| rules.furniture.get(&prop.asset_id));
    if let Some(room_id) = room_id.filter(|_| !rules.rooms.contains(&scene.background_id)) {
        move_scene(scene, room_id, rules);
    }
}
