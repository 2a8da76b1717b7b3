//! Shows what the narration says that the actors do and feel.

use crayonberry_types::{Actor, Expression, Figure, Layout, Outfit, Placement, Pose, Scene};

use super::{
    cast::Cast,
    containers::{apply_container, board_vehicle, find_container_prop, put_in_container},
    looks::add_feature,
    places::move_scene,
    props::{add_prop, count_fixed_props, is_drawn, is_present},
    sentence::{Mention, Sentence},
};
use crate::content::{StagingCue, StagingRules};

const SINGULAR_PRONOUNS: [&str; 2] = ["he", "she"];
const PLURAL_PRONOUNS: [&str; 3] = ["they", "everyone", "everybody"];

/// An actor named in this many first words of a sentence is the one that a later "she" means.
const SUBJECT_WORD_COUNT: usize = 3;

/// The most words that name an actor: "Bean the dog".
const MAX_NAME_LENGTH: usize = 3;

/// What a phrase is said of.
pub enum Subject {
    /// Indexes of the scene's actors.
    Actors(Vec<usize>),
    /// An index of its props.
    Prop(usize),
    Unknown,
}

pub fn apply_actions(scene: &mut Scene, sentences: &[Sentence], cast: &Cast, rules: &StagingRules) {
    let mut pronoun_actor_index = 0;
    let authored_expressions: Vec<Expression> =
        scene.actors.iter().map(|actor| actor.expression).collect();
    for sentence in sentences.iter().filter(|sentence| !sentence.is_speech) {
        let mentions = sentence.list_mentions(rules);
        pronoun_actor_index = (sentence.words.iter().take(SUBJECT_WORD_COUNT))
            .find_map(|word| cast.find_actor(scene, word))
            .unwrap_or(pronoun_actor_index);
        let get_subject = |scene: &Scene, end| {
            find_subject(
                scene,
                sentence,
                &mentions,
                end,
                cast,
                pronoun_actor_index,
                rules,
            )
        };
        for mention in &mentions {
            let subject = get_subject(scene, mention.start);
            apply_clothing(scene, sentence, mention, &subject, rules);
            apply_container(scene, sentence, mention, &subject, rules);
        }
        for cue in &rules.cues {
            let Some(index) = sentence.find_narrated(&cue.phrases).filter(|_| {
                cue.backgrounds.is_empty() || cue.backgrounds.contains(&scene.background_id)
            }) else {
                continue;
            };
            let described =
                find_described(scene, sentence, &mentions, index, cast, rules).filter(|subject| {
                    match subject {
                        Subject::Actors(_) => cue.expression.is_some() || cue.feature.is_some(),
                        Subject::Prop(_) => cue.is_broken,
                        Subject::Unknown => false,
                    }
                });
            let is_described = described.is_some();
            let subject = described.unwrap_or_else(|| get_subject(scene, index));
            apply_cue(scene, cue, &subject, rules);
            if let (Subject::Actors(indexes), Some(expression)) = (subject, cue.expression) {
                for index in indexes {
                    // A page can end in laughter after its text has named a sorrow.
                    if is_described || authored_expressions[index] == Expression::Happy {
                        scene.actors[index].expression = expression;
                    }
                }
            }
        }
    }
}

/// What follows the adjective or verb at `index`: "a grumpy badger", "sobbed Mia", "broke a cup".
fn find_described(
    scene: &Scene,
    sentence: &Sentence,
    mentions: &[Mention],
    index: usize,
    cast: &Cast,
    rules: &StagingRules,
) -> Option<Subject> {
    let mut later_words = sentence.words[index + 1..].iter();
    let next_word = later_words.find(|word| index > 0 || !rules.determiners.contains(*word))?;
    if let Some(actor_index) = cast.find_actor(scene, next_word) {
        return Some(Subject::Actors(vec![actor_index]));
    }
    // A possessive can stand between a verb and the determiner of its object: "broke Dad's vase".
    let mention = mentions.iter().find(|mention| {
        let is_possessed = sentence.words[mention.start] == "s";
        (mention.start.saturating_sub(1 + usize::from(is_possessed))..mention.end).contains(&index)
    })?;
    Some(find_prop(scene, mention, rules))
}

fn find_prop(scene: &Scene, mention: &Mention, rules: &StagingRules) -> Subject {
    let asset_id = rules.find_asset_id(mention.noun);
    (scene.props.iter())
        .position(|prop| asset_id == Some(&prop.asset_id) && is_present(prop))
        .map_or(Subject::Unknown, Subject::Prop)
}

/// The actor or thing that is named last before the word at `end`, with any joined to it by "and".
fn find_subject(
    scene: &Scene,
    sentence: &Sentence,
    mentions: &[Mention],
    end: usize,
    cast: &Cast,
    pronoun_actor_index: usize,
    rules: &StagingRules,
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
            return find_prop(scene, mention, rules);
        }
        // "looked in the box" puts nobody in it, and "looked sad" is said of someone.
        let is_search = rules.search_verbs.contains(word)
            && mentions.iter().any(|mention| mention.start == end);
        if word == "it" || is_search {
            break;
        }
    }
    Subject::Unknown
}

/// Draws "Theo hugged Mum" as a hug of those two.
pub fn apply_hug(scene: &mut Scene, sentences: &[Sentence], cast: &Cast, rules: &StagingRules) {
    let pair = sentences.iter().find_map(|sentence| {
        let (before, after) = sentence
            .words
            .split_at(sentence.find_narrated(&rules.hug_verbs)?);
        let first_index = cast.find_actor(scene, before.last()?)?;
        let mut object_words = after.iter().skip(1).take(MAX_NAME_LENGTH);
        let second_index = object_words.find_map(|word| cast.find_actor(scene, word))?;
        (first_index != second_index).then_some([first_index, second_index])
    });
    let is_ungrouped = scene.layout == Layout::Wide
        && scene.props.iter().all(is_present)
        && scene
            .actors
            .iter()
            .all(|actor| actor.container_id.is_none());
    if let Some(pair) = pair.filter(|_| is_ungrouped) {
        let mut actors: Vec<(usize, Actor)> = scene.actors.drain(..).enumerate().collect();
        actors.sort_by_key(|(index, _)| !pair.contains(index));
        scene
            .actors
            .extend(actors.into_iter().map(|(_, actor)| actor));
        scene.layout = Layout::Hugging;
    }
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
    if let (Subject::Actors(indexes), Some(asset_id)) = (subject, rules.find_asset_id(mention.noun))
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
            add_feature(actor, feature);
        }
    }
}

fn apply_cue(scene: &mut Scene, cue: &StagingCue, subject: &Subject, rules: &StagingRules) {
    scene.weather = cue.weather.unwrap_or(scene.weather);
    // A cat that "sailed out" of a hole is not driving.
    let is_bystander = matches!(subject, Subject::Actors(indexes) if !indexes.contains(&0));
    if cue.is_riding && !is_bystander {
        board_vehicle(scene, subject, rules);
    }
    if let Subject::Prop(index) = *subject {
        let is_at_rest =
            index >= count_fixed_props(scene) && scene.props[index].placement == Placement::Natural;
        if cue.is_floating {
            scene.props[index].placement = Placement::Floating;
        } else if cue.is_broken && is_at_rest {
            scene.props[index].placement = Placement::Broken;
        }
    }
    let Subject::Actors(indexes) = subject else {
        return;
    };
    let container_id = match cue.is_boarding {
        true => find_container_prop(scene, rules, |_| true),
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
        if let Some(feature) = cue.feature {
            add_feature(actor, feature);
        }
    }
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

fn dress_person(actor: &mut Actor, outfit: Outfit) {
    if matches!(actor.figure, Figure::Person { .. }) {
        actor.outfit = outfit;
    }
}
