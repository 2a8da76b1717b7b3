//! Resolves a passage's scene template against the book's bindings.

use std::cell::LazyCell;

use crayonberry_prompt::{Noun, NounClass, find_noun};
use crayonberry_types::{
    Actor, BookPage, Expression, Figure, Identity, Layout, Outfit, Placement, Pose, Scene,
    SceneProp,
};

use crate::{
    bindings::Bindings,
    content::{SceneItem, SceneTemplate, StagingRules, parse_keyword},
    entity::Entity,
    prompt_index::PromptIndex,
    staging::{self, Sentence, parse_sentences},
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
        let character = bindings.get_entity(&item.subject).and_then(create_actor);
        if let Some(mut actor) = character.filter(|_| item.count.is_none() && !item.is_ridden) {
            if let Some(entity) =
                (item.identity_slot.as_ref()).and_then(|slot| bindings.get_entity(slot))
            {
                actor.identity.name.clone_from(&entity.reference);
            }
            let feature = item
                .feature
                .filter(|feature| !actor.features.contains(feature));
            actor.features.extend(feature);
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
                ..actor
            });
        } else if let Some(asset_id) = find_asset(&item.subject) {
            add_prop(&mut scene, item, asset_id, bindings);
        }
    }
    scene.actors.truncate(MAX_ACTOR_COUNT);
    scene
}

/// Returns the actor of a character, with the identity by which staging follows it.
pub fn create_actor(entity: &Entity) -> Option<Actor> {
    let nouns = entity.role.iter().chain([&entity.noun]);
    let descriptions: Vec<String> = nouns.map(Noun::format_bare).collect();
    Some(Actor {
        identity: Identity {
            name: entity.reference.clone(),
            description: descriptions.join(" "),
            pronouns: entity.pronouns,
        },
        ..entity.actor.clone()?
    })
}

/// Adds the things that the page's narration names, and the characters who speak on it. The author
/// alone decides when `hidden_index` is seen, since a story often names what it is looking for.
pub fn add_mentioned_entities(
    page: &mut BookPage,
    bindings: &Bindings,
    index: &PromptIndex,
    hidden_index: Option<usize>,
    rules: &StagingRules,
) {
    let mut entity_indexes = bindings.list_entity_indexes();
    entity_indexes.extend(index.list_object_indexes());
    // `residents` holds only a sample of the setting's residents, who have entities of their own.
    let skipped_indexes = [
        hidden_index,
        bindings.get_index("setting"),
        bindings.get_index("residents"),
    ];
    entity_indexes.retain(|&entity_index| !skipped_indexes.contains(&Some(entity_index)));
    let sentences = LazyCell::new(|| parse_sentences(&page.text, rules));
    let scene = &mut page.scene;
    for entity in (entity_indexes.into_iter()).map(|entity_index| &bindings.entities[entity_index])
    {
        if entity.actor.is_some() {
            add_speaker(scene, entity, &page.text);
        } else if let Some(asset_id) = &entity.noun.asset_id
            && !matches!(entity.noun.class, NounClass::Abstract | NounClass::Occasion)
            && scene.props.len() < MAX_PROP_COUNT
            && page.text.contains(entity.noun.get_head())
            && is_narrated(&entity.noun, &sentences, rules)
        {
            let count = get_copy_count(&entity.noun);
            staging::add_prop(scene, asset_id, count, Placement::Natural);
        }
    }
}

/// How many copies of its asset show `noun`. A noun without a singular, such as "pajamas", is one.
pub fn get_copy_count(noun: &Noun) -> u8 {
    let is_pair = || find_noun(&noun.singular).is_some_and(|entry| entry.singular == entry.plural);
    if noun.is_plural && !is_pair() { 2 } else { 1 }
}

fn add_speaker(scene: &mut Scene, entity: &Entity, text: &str) {
    let is_speaker = text.contains(&entity.reference)
        && (["said", "asked", "cried"].iter())
            .any(|verb| text.contains(&format!("\" {verb} {}", entity.reference)));
    let is_drawn = (scene.actors.iter()).any(|actor| actor.identity.name == entity.reference);
    if is_speaker
        && !is_drawn
        && scene.actors.len() < MAX_ACTOR_COUNT
        && scene.layout == Layout::Wide
    {
        scene.actors.extend(create_actor(entity));
    }
}

/// Whether `noun` is the head of a narrated phrase, unlike in "like a bean" and "the fire engine".
fn is_narrated(noun: &Noun, sentences: &[Sentence], rules: &StagingRules) -> bool {
    let head = find_noun(&noun.singular).or_else(|| find_noun(noun.singular.rsplit(' ').next()?));
    (sentences
        .iter()
        .flat_map(|sentence| sentence.list_mentions(rules)))
    .any(|mention| head.is_some_and(|head| head.lemma == mention.noun.lemma))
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
    let noun_count = (bindings.get_entity(&item.subject))
        .filter(|_| !item.is_ridden)
        .map_or(1, |entity| get_copy_count(&entity.noun));
    let prop = SceneProp {
        asset_id,
        count: item.count.unwrap_or(noun_count),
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
