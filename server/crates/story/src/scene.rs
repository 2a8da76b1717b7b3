//! Resolves a passage's scene template against the book's bindings.

use crayonberry_types::{Actor, Expression, Layout, Pose, Scene, SceneProp};

use crate::{
    bindings::Bindings,
    content::{SceneItem, SceneTemplate, parse_keyword},
};

/// The scene composer guarantees room for this many actors.
pub const MAX_ACTOR_COUNT: usize = 4;

pub fn build_scene(
    template: &SceneTemplate,
    bindings: &Bindings,
    excluded_asset_ids: &[String],
) -> Scene {
    let background = template.background.as_deref().unwrap_or("background");
    let prompt_weather = bindings
        .get_entity("weather")
        .and_then(|entity| entity.weather);
    let mut scene = Scene {
        background_id: bindings
            .get_phrase(background)
            .unwrap_or(background)
            .to_owned(),
        layout: template.layout,
        is_night: template.is_night,
        weather: template.weather.or(prompt_weather).unwrap_or_default(),
        excluded_asset_ids: excluded_asset_ids.to_vec(),
        ..Scene::default()
    };
    let find_asset = |subject: &str| {
        find_asset_id(subject, bindings).filter(|id| !excluded_asset_ids.contains(id))
    };
    let mut expression = Expression::default();
    let mut drawn_indexes = Vec::new();
    for item in template.items.iter().chain(&list_followers(template)) {
        let entity_index = bindings.get_index(&item.subject);
        if entity_index.is_some() && drawn_indexes.contains(&entity_index) {
            continue;
        }
        drawn_indexes.push(entity_index);
        let character = bindings
            .get_entity(&item.subject)
            .and_then(|entity| entity.actor.as_ref());
        if let Some(actor) = character.filter(|_| item.count.is_none() && !item.is_ridden) {
            expression = item.expression.unwrap_or(expression);
            let held_prop_id = item.held_subject.as_deref().and_then(find_asset);
            let pose = (item.pose_slot.as_ref())
                .and_then(|slot| parse_keyword(bindings.get_phrase(slot)?))
                .unwrap_or(item.pose);
            scene.actors.push(Actor {
                pose: if held_prop_id.is_some() && pose == Pose::Standing {
                    Pose::Holding
                } else {
                    pose
                },
                expression,
                held_prop_id,
                ..actor.clone()
            });
        } else if let Some(asset_id) = find_asset(&item.subject) {
            add_prop(&mut scene, item, asset_id, bindings);
        }
    }
    scene.actors.truncate(MAX_ACTOR_COUNT);
    scene
}

/// The rest of the party appears wherever the lead and the pal are together.
fn list_followers(template: &SceneTemplate) -> Vec<SceneItem> {
    let find_item = |subject: &str| template.items.iter().find(|item| item.subject == subject);
    let Some((_, pal)) = find_item("lead").zip(find_item("pal")) else {
        return Vec::new();
    };
    let create_item = |subject: &str| SceneItem {
        subject: subject.to_owned(),
        pose: pal.pose,
        ..SceneItem::default()
    };
    ["follower", "second_follower"].map(create_item).to_vec()
}

fn add_prop(scene: &mut Scene, item: &SceneItem, asset_id: String, bindings: &Bindings) {
    let is_plural = bindings
        .get_entity(&item.subject)
        .is_some_and(|entity| entity.noun.is_plural);
    let prop = SceneProp {
        asset_id,
        count: item
            .count
            .unwrap_or(if is_plural && !item.is_ridden { 2 } else { 1 }),
        placement: item.placement,
    };
    if item.is_ridden {
        scene.props.insert(0, prop);
        if scene.layout != Layout::Sleeping {
            scene.layout = Layout::Riding;
        }
    } else {
        scene.props.push(prop);
    }
}

fn find_asset_id(subject: &str, bindings: &Bindings) -> Option<String> {
    match subject.strip_prefix('@') {
        Some(asset_id) => Some(asset_id.to_owned()),
        None => bindings.get_entity(subject)?.noun.asset_id.clone(),
    }
}
