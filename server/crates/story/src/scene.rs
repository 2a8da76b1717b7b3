//! Resolves a passage's scene template against the book's bindings.

use crayonberry_types::{
    Actor, BookPage, Expression, Figure, Layout, Outfit, Pose, Scene, SceneProp,
};

use crate::{
    bindings::Bindings,
    content::{SceneItem, SceneTemplate, parse_keyword},
    prompt_index::PromptIndex,
    text::{contains_phrase, pad_words},
};

/// The scene composer guarantees room for this many actors.
pub const MAX_ACTOR_COUNT: usize = 4;
/// More props than this crowd a picture.
pub const MAX_PROP_COUNT: usize = 3;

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
        is_night: template.is_night || bindings.is_bound("is_night"),
        weather: template.weather.or(prompt_weather).unwrap_or_default(),
        excluded_asset_ids: excluded_asset_ids.to_vec(),
        ..Scene::default()
    };
    let find_asset = |subject: &str| {
        find_asset_id(subject, bindings).filter(|id| !excluded_asset_ids.contains(id))
    };
    let place_outfit = bindings
        .get_outfit()
        .filter(|_| template.background.is_none());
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
                container_id: item.container_subject.as_deref().and_then(find_asset),
                outfit: match (&actor.figure, item.outfit.unwrap_or(actor.outfit)) {
                    (Figure::Person { .. }, Outfit::Everyday) => place_outfit.unwrap_or_default(),
                    (_, outfit) => outfit,
                },
                ..actor.clone()
            });
        } else if let Some(asset_id) = find_asset(&item.subject) {
            add_prop(&mut scene, item, asset_id, bindings);
        }
    }
    scene.actors.truncate(MAX_ACTOR_COUNT);
    scene
}

/// Adds the things that the page's narration names, and the characters who speak on it. The author
/// alone decides when `hidden_index` is seen, since a story often names what it is looking for.
pub fn add_mentioned_entities(
    page: &mut BookPage,
    bindings: &Bindings,
    index: &PromptIndex,
    hidden_index: Option<usize>,
) {
    let narration = pad_words(
        &page
            .text
            .split('"')
            .step_by(2)
            .collect::<Vec<_>>()
            .join(" "),
    );
    let mut entity_indexes = bindings.list_entity_indexes();
    entity_indexes.extend(index.list_object_indexes());
    entity_indexes.retain(|entity_index| {
        Some(*entity_index) != hidden_index && Some(*entity_index) != bindings.get_index("setting")
    });
    // The slot holds only a sample of the setting's residents, who have entities of their own.
    entity_indexes.retain(|entity_index| Some(*entity_index) != bindings.get_index("residents"));
    let scene = &mut page.scene;
    for entity in entity_indexes
        .into_iter()
        .map(|entity_index| &bindings.entities[entity_index])
    {
        if let Some(actor) = &entity.actor {
            let is_speaker = page.text.contains(&entity.reference)
                && ["said", "asked", "cried"].iter().any(|verb| {
                    page.text
                        .contains(&format!("\" {verb} {}", entity.reference))
                });
            let is_drawn = scene
                .actors
                .iter()
                .any(|other| other.figure == actor.figure);
            if is_speaker
                && !is_drawn
                && scene.actors.len() < MAX_ACTOR_COUNT
                && scene.layout == Layout::Wide
            {
                scene.actors.push(actor.clone());
            }
        } else if let Some(asset_id) = entity
            .noun
            .asset_id
            .as_ref()
            .filter(|_| narration.contains(entity.noun.get_head()))
        {
            let drawn_ids = scene.props.iter().map(|prop| &prop.asset_id);
            let held_ids = scene
                .actors
                .iter()
                .filter_map(|actor| actor.held_prop_id.as_ref());
            let is_new = !drawn_ids
                .chain(held_ids)
                .chain(&scene.excluded_asset_ids)
                .any(|id| id == asset_id);
            let is_actor =
                |actor: &Actor| matches!(&actor.figure, Figure::Asset { id } if id == asset_id);
            let is_new = is_new && !scene.actors.iter().any(is_actor);
            let phrases = ["a", "an", "the", "some"]
                .map(|determiner| format!("{determiner} {}", entity.noun.format_bare()));
            let is_named = contains_phrase(&narration, &phrases)
                && !is_compound_modifier(&narration, &entity.noun.singular);
            if is_new && is_named && scene.props.len() < MAX_PROP_COUNT {
                scene.props.push(SceneProp {
                    asset_id: asset_id.clone(),
                    count: if entity.noun.is_plural { 2 } else { 1 },
                    ..SceneProp::default()
                });
            }
        }
    }
}

/// Whether `word` begins a longer noun of `narration`, as "fire" does in "fire engine".
fn is_compound_modifier(narration: &str, word: &str) -> bool {
    let words: Vec<&str> = narration.split_whitespace().collect();
    (words.windows(2))
        .any(|pair| pair[0] == word && crayonberry_prompt::find_noun(&pair.join(" ")).is_some())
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
        container_id: (item.container_subject.as_deref())
            .and_then(|subject| find_asset_id(subject, bindings)),
    };
    if item.count.is_none()
        && !item.is_ridden
        && scene
            .props
            .iter()
            .any(|other| other.asset_id == prop.asset_id)
    {
        return;
    }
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
