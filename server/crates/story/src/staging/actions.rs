//! Shows what the narration says that the actors do, and what they are in.

use crayonberry_types::{
    Actor, AgeGroup, Expression, Figure, Layout, Outfit, Placement, Pose, Scene,
};

use super::{
    cast::Cast,
    places::move_scene,
    sentence::{Mention, Sentence},
    things::{add_prop, is_drawn, is_present},
};
use crate::content::{StagingCue, StagingRules};

const SINGULAR_PRONOUNS: [&str; 2] = ["he", "she"];
const PLURAL_PRONOUNS: [&str; 3] = ["they", "everyone", "everybody"];

/// An actor named in this many first words of a sentence is the one that a later "she" means.
const SUBJECT_WORD_COUNT: usize = 3;

/// The most words that name an actor: "Bean the dog".
const MAX_NAME_LENGTH: usize = 3;

/// What a phrase is said of.
enum Subject {
    /// Indexes of the scene's actors.
    Actors(Vec<usize>),
    /// An index of its props.
    Prop(usize),
    Unknown,
}

pub fn apply_actions(scene: &mut Scene, sentences: &[Sentence], cast: &Cast, rules: &StagingRules) {
    let mut pronoun_actor_index = 0;
    for sentence in sentences.iter().filter(|sentence| !sentence.is_speech) {
        let mentions = sentence.list_mentions(rules);
        pronoun_actor_index = (sentence.words.iter().take(SUBJECT_WORD_COUNT))
            .find_map(|word| cast.find_actor(scene, word))
            .unwrap_or(pronoun_actor_index);
        let get_subject = |scene: &Scene, end| {
            find_subject(scene, sentence, &mentions, end, cast, pronoun_actor_index)
        };
        for mention in &mentions {
            let subject = get_subject(scene, mention.start);
            apply_clothing(scene, sentence, mention, &subject, rules);
            apply_container(scene, sentence, mention, &subject, rules);
        }
        for cue in &rules.cues {
            let index = (cue.phrases.iter()).find_map(|phrase| sentence.find(phrase));
            if let Some(index) = index.filter(|&index| sentence.is_narrated_at(index))
                && (cue.backgrounds.is_empty() || cue.backgrounds.contains(&scene.background_id))
            {
                // An adjective is said of the noun after it: "a grumpy badger".
                let described_index =
                    (sentence.words.get(index + 1)).and_then(|word| cast.find_actor(scene, word));
                if let Some((actor_index, expression)) = described_index.zip(cue.expression) {
                    scene.actors[actor_index].expression = expression;
                } else {
                    let subject = get_subject(scene, index);
                    apply_cue(scene, cue, &subject, rules);
                }
            }
        }
    }
}

/// The actor or thing that is named last before the word at `end`, with any joined to it by "and".
fn find_subject(
    scene: &Scene,
    sentence: &Sentence,
    mentions: &[Mention],
    end: usize,
    cast: &Cast,
    pronoun_actor_index: usize,
) -> Subject {
    let words = &sentence.words;
    for (index, word) in words[..end].iter().enumerate().rev() {
        let is_possessive = words.get(index + 1).is_some_and(|next| next == "s");
        if let Some(actor_index) = cast.find_actor(scene, word).filter(|_| !is_possessive) {
            let partner_index = (words[..index].iter().rposition(|word| word == "and"))
                .filter(|position| index - position <= MAX_NAME_LENGTH)
                .and_then(|position| cast.find_actor(scene, sentence.get_word_before(position)?));
            return Subject::Actors(partner_index.into_iter().chain([actor_index]).collect());
        }
        if PLURAL_PRONOUNS.contains(&word.as_str()) {
            return Subject::Actors((0..scene.actors.len()).collect());
        }
        if SINGULAR_PRONOUNS.contains(&word.as_str()) && !scene.actors.is_empty() {
            return Subject::Actors(vec![pronoun_actor_index]);
        }
        if let Some(mention) = mentions.iter().find(|mention| mention.start == index) {
            let is_mentioned = |id: &String| mention.noun.asset_id.as_ref() == Some(id);
            return (scene.props.iter())
                .position(|prop| is_mentioned(&prop.asset_id) && is_present(prop))
                .map_or(Subject::Unknown, Subject::Prop);
        }
        // "looked in the box" puts nobody in it.
        if word == "it" || word.starts_with("look") || word.starts_with("pee") {
            break;
        }
    }
    Subject::Unknown
}

fn apply_clothing(
    scene: &mut Scene,
    sentence: &Sentence,
    mention: &Mention,
    subject: &Subject,
    rules: &StagingRules,
) {
    let is_worn = (rules.wearing_phrases.iter())
        .any(|phrase| sentence.has_phrase_before(mention.start, phrase));
    if let (Subject::Actors(indexes), Some(asset_id)) = (subject, &mention.noun.asset_id)
        && let Some(&feature) = rules.worn_assets.get(asset_id).filter(|_| is_worn)
    {
        scene
            .props
            .retain(|prop| !rules.are_equivalent(&prop.asset_id, asset_id));
        for &index in indexes {
            let actor = &mut scene.actors[index];
            actor
                .held_prop_id
                .take_if(|id| rules.are_equivalent(id, asset_id));
            if !actor.features.contains(&feature) {
                actor.features.push(feature);
            }
        }
    }
}

fn apply_container(
    scene: &mut Scene,
    sentence: &Sentence,
    mention: &Mention,
    subject: &Subject,
    rules: &StagingRules,
) {
    let (Some(asset_id), Some(link)) = (
        &mention.noun.asset_id,
        sentence.get_word_before(mention.start),
    ) else {
        return;
    };
    let Some(rule) = (rules.containers.iter())
        .find(|rule| rule.links.contains(link) && rule.assets.contains(asset_id))
    else {
        return;
    };
    let is_ambiguous = rule.is_for_things && sentence.find("they").is_some();
    if !is_ambiguous && put_in_container(scene, subject, rule.id.as_ref().unwrap_or(asset_id)) {
        scene.props.retain(|prop| prop.asset_id != *asset_id);
        if let Some(background_id) = &rule.background {
            move_scene(scene, background_id, &rules.places);
        }
    }
}

/// Returns whether it did. A scene that groups its actors already is left as it is.
fn put_in_container(scene: &mut Scene, subject: &Subject, container_id: &String) -> bool {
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

fn apply_cue(scene: &mut Scene, cue: &StagingCue, subject: &Subject, rules: &StagingRules) {
    scene.is_night |= cue.is_night;
    scene.weather = cue.weather.unwrap_or(scene.weather);
    if let Subject::Prop(index) = *subject
        && cue.is_floating
    {
        scene.props[index].placement = Placement::Floating;
    }
    let Subject::Actors(indexes) = subject else {
        return;
    };
    let container_id = match cue.is_boarding {
        true => find_container_prop(scene, rules),
        false => cue.container.clone(),
    };
    let is_contained = container_id.is_some_and(|id| put_in_container(scene, subject, &id));
    if let Some(background_id) = cue.background.as_ref().filter(|_| is_contained) {
        move_scene(scene, background_id, &rules.places);
    }
    if let Some(asset_id) = &cue.prop {
        add_prop(scene, asset_id, 1, Placement::Natural);
    }
    if let Some((asset_id, &index)) = cue.held.as_ref().zip(indexes.first()) {
        give_prop(scene, index, asset_id);
    }
    for &index in indexes {
        let actor = &mut scene.actors[index];
        if let Some(outfit) = cue.outfit.filter(|_| is_contained) {
            dress_person(actor, outfit);
        }
        if actor.pose == Pose::Standing {
            actor.pose = cue.pose.unwrap_or(actor.pose);
        }
        if actor.expression == Expression::Happy {
            actor.expression = cue.expression.unwrap_or(actor.expression);
        }
    }
}

fn find_container_prop(scene: &Scene, rules: &StagingRules) -> Option<String> {
    let is_container = |id| (rules.containers.iter()).any(|rule| rule.assets.contains(id));
    (scene.props.iter())
        .find(|prop| is_present(prop) && is_container(&prop.asset_id))
        .map(|prop| prop.asset_id.clone())
}

fn give_prop(scene: &mut Scene, actor_index: usize, asset_id: &String) {
    let actor = &scene.actors[actor_index];
    if actor.held_prop_id.is_some()
        || scene.layout == Layout::Riding
        || scene.excluded_asset_ids.contains(asset_id)
    {
        return;
    }
    scene.props.retain(|prop| prop.asset_id != *asset_id);
    if !is_drawn(scene, asset_id) {
        scene.actors[actor_index].held_prop_id = Some(asset_id.clone());
    }
}

/// Leaves a kitten in the mud, or a child in the bath, for as long as the pictures have it.
pub fn keep_occupants(
    scene: &mut Scene,
    previous_actors: &[Actor],
    sentences: &[Sentence],
    rules: &StagingRules,
) {
    let has_exit = (sentences.iter().filter(|sentence| !sentence.is_speech))
        .flat_map(|sentence| &sentence.words)
        .any(|word| rules.exit_words.contains(word));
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
                previous.figure == actor.figure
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

fn has_age_group(actor: &Actor, expected: AgeGroup) -> bool {
    matches!(actor.figure, Figure::Person { age_group, .. } if age_group == expected)
}

/// Puts people in a bath or a pool into swimsuits, and people asleep in a room into pajamas.
pub fn dress_occupants(scene: &mut Scene, rules: &StagingRules) {
    let vehicle_id = (scene.props.first())
        .filter(|_| scene.layout == Layout::Riding)
        .map(|prop| &prop.asset_id);
    let is_bedtime =
        scene.layout == Layout::Sleeping && rules.places.rooms.contains(&scene.background_id);
    for (index, actor) in scene.actors.iter_mut().enumerate() {
        let outfit = (actor.container_id.as_ref().or(vehicle_id)).and_then(|id| {
            rules
                .containers
                .iter()
                .find(|rule| rule.assets.contains(id))?
                .outfit
        });
        let is_asleep = is_bedtime && (index == 0 || actor.expression == Expression::Sleepy);
        let is_child = has_age_group(actor, AgeGroup::Child);
        let place_outfit = (rules.places.outfits.get(&scene.background_id).copied())
            .filter(|_| is_child && actor.outfit == Outfit::Everyday);
        if let Some(outfit) = outfit
            .or(is_asleep.then_some(Outfit::Pajamas))
            .or(place_outfit)
        {
            dress_person(actor, outfit);
        }
    }
}

fn dress_person(actor: &mut Actor, outfit: Outfit) {
    if matches!(actor.figure, Figure::Person { .. }) {
        actor.outfit = outfit;
    }
}
