//! Decides how each character looks: its age, size, hair and clothes.

use crayonberry_prompt::{ParsedPrompt, find_noun};
use crayonberry_types::{
    Actor, AgeGroup, Book, Feature, Figure, HairStyle, Outfit, Pronouns, Scene, Stature, StoryInput,
};

use super::{
    cast::{is_same_character, list_characters},
    is_portrait,
    sentence::split_words,
};
use crate::{
    content::{Costume, LookRules},
    text::contains_phrase,
};

/// A child of at least this many years, and that child's friends, are drawn as preteens.
const MIN_PRETEEN_AGE: u8 = 9;

/// A character as the book first draws it, and as it is to be drawn.
struct Look {
    original: Actor,
    actor: Actor,
    /// The outfit of its note, which it wears at home.
    home_outfit: Outfit,
}

/// Gives each character one look for the whole book, which no other character has.
pub fn assign_looks(book: &mut Book, input: &StoryInput, prompt: &ParsedPrompt, rules: &LookRules) {
    let is_child = |actor: &Actor| actor.identity.name == input.child_name;
    let is_from_profile = |actor: &Actor| is_child(actor) || actor.character_id.is_some();
    let is_from_prompt = |actor: &Actor| {
        (prompt.cast.iter())
            .any(|member| member.format_reference(&prompt.cast) == actor.identity.name)
    };
    let mut characters = list_characters(book);
    // Of two characters that look alike, the later one changes.
    characters.sort_by_key(|actor| (!is_from_profile(actor), !is_from_prompt(actor)));
    let mut looks: Vec<Look> = Vec::new();
    for original in characters {
        let mut actor = original.clone();
        let note = (input.characters.iter())
            .find(|character| original.character_id.as_ref() == Some(&character.id))
            .map_or("", |character| &character.description);
        let note_costumes = list_costumes(&rules.clothes, &pad_split_words(note));
        let identity = &original.identity;
        let words = pad_split_words(&identity.description);
        set_age_group(
            &mut actor,
            &words,
            is_child(&original),
            input.child_age,
            rules,
        );
        if !is_from_profile(&original) {
            set_stature(&mut actor, &words, rules);
            set_gendered_hair(&mut actor, &pad_split_words(&identity.name), rules);
        }
        set_job_outfit(&mut actor, &words, rules);
        for costume in &note_costumes {
            put_on_costume(&mut actor, costume);
        }
        if !is_from_profile(&original) {
            let others: Vec<&Actor> = looks.iter().map(|look| &look.actor).collect();
            distinguish_from(&mut actor, &others, rules);
        }
        let home_outfit = note_costumes.iter().find_map(|costume| costume.outfit);
        looks.push(Look {
            original,
            actor,
            home_outfit: home_outfit.unwrap_or_default(),
        });
    }
    for page in &mut book.pages {
        let is_at_home = is_portrait(page);
        apply_looks(&mut page.scene, &looks, is_at_home);
    }
    apply_looks(&mut book.cover, &looks, false);
}

/// Returns the words of `text` in the form that `contains_phrase` takes.
fn pad_split_words(text: &str) -> String {
    format!(" {} ", split_words(text).join(" "))
}

fn list_costumes<'a>(costumes: &'a [Costume], words: &str) -> Vec<&'a Costume> {
    (costumes.iter())
        .filter(|costume| contains_phrase(words, &costume.words))
        .collect()
}

fn apply_looks(scene: &mut Scene, looks: &[Look], is_at_home: bool) {
    for actor in &mut scene.actors {
        let Some(look) = (looks.iter()).find(|look| is_same_character(&look.original, actor))
        else {
            continue;
        };
        // A character that the story transforms keeps its new figure.
        if actor.figure == look.original.figure {
            actor.figure.clone_from(&look.actor.figure);
            actor.stature = look.actor.stature;
        }
        if is_at_home && actor.outfit != Outfit::Pajamas {
            actor.outfit = look.home_outfit;
        } else if actor.outfit == look.original.outfit {
            actor.outfit = look.actor.outfit;
        }
        for &feature in &look.actor.features[look.original.features.len()..] {
            add_feature(actor, feature);
        }
    }
}

fn set_age_group(actor: &mut Actor, words: &str, is_child: bool, child_age: u8, rules: &LookRules) {
    let Figure::Person { age_group, .. } = &mut actor.figure else {
        return;
    };
    let has_word = |phrases: &[String]| !is_child && contains_phrase(words, phrases);
    *age_group = match *age_group {
        AgeGroup::Child if has_word(&rules.younger_words) => AgeGroup::Child,
        AgeGroup::Child if child_age >= MIN_PRETEEN_AGE || has_word(&rules.older_words) => {
            AgeGroup::Preteen
        }
        AgeGroup::Adult if has_word(&rules.senior_words) => AgeGroup::Senior,
        other => other,
    };
}

fn set_stature(actor: &mut Actor, words: &str, rules: &LookRules) {
    if contains_phrase(words, &rules.giant_words) {
        actor.stature = Stature::Giant;
    } else if !is_person(actor) && contains_phrase(words, &rules.small_words) {
        actor.stature = Stature::Small;
    }
}

/// An invented "Mr. Lee" or "old lady" has no pronouns, and its name says which hair suits it.
fn set_gendered_hair(actor: &mut Actor, name: &str, rules: &LookRules) {
    let mut hair_styles = rules.hair_styles.iter();
    if let Some(rule) = hair_styles.find(|rule| contains_phrase(name, &rule.words))
        && actor.identity.pronouns.is_none()
        && let Figure::Person { appearance, .. } = &mut actor.figure
    {
        appearance.hair_style = rule.styles.first().copied().unwrap_or_default();
        actor.identity.pronouns = rule.pronouns;
    }
}

fn set_job_outfit(actor: &mut Actor, words: &str, rules: &LookRules) {
    let job_outfit = words.split(' ').find_map(|word| find_noun(word)?.outfit);
    let costumes = list_costumes(&rules.jobs, words);
    if let Some(costume) = costumes.first() {
        if Some(actor.outfit) == job_outfit && costume.outfit.is_some() {
            actor.outfit = Outfit::Everyday;
        }
        put_on_costume(actor, costume);
    } else if is_grown_up(actor) && actor.outfit == Outfit::Everyday {
        actor.outfit = job_outfit.unwrap_or_default();
    }
}

/// An outfit that the story has chosen stays on.
fn put_on_costume(actor: &mut Actor, costume: &Costume) {
    if actor.outfit == Outfit::Everyday {
        actor.outfit = costume.outfit.unwrap_or_default();
    }
    if let Some(feature) = costume.feature {
        add_feature(actor, feature);
    }
}

pub fn add_feature(actor: &mut Actor, feature: Feature) {
    if !actor.features.contains(&feature) {
        actor.features.push(feature);
    }
}

/// Changes the hair and the clothes of a person, or marks a creature, if one of `others` has them.
fn distinguish_from(actor: &mut Actor, others: &[&Actor], rules: &LookRules) {
    let Figure::Person { appearance, .. } = actor.figure else {
        let is_twin =
            |other: &&&Actor| other.figure == actor.figure && other.stature == actor.stature;
        let twin_count = others.iter().filter(is_twin).count();
        let mark = (twin_count.checked_sub(1)).and_then(|index| rules.creature_marks.get(index));
        if let Some(&mark) = mark.filter(|_| actor.features.is_empty()) {
            actor.features.push(mark);
        }
        return;
    };
    let peers: Vec<&Actor> = (others.iter().copied())
        .filter(|other| is_person(other) && is_grown_up(other) == is_grown_up(actor))
        .collect();
    let pronouns = (actor.identity.pronouns).filter(|&pronouns| pronouns != Pronouns::They);
    let Some(rule) = (rules.hair_styles.iter()).find(|rule| rule.pronouns == pronouns) else {
        return;
    };
    let is_free = |style: &HairStyle| {
        !peers
            .iter()
            .any(|peer| get_hair_style(peer) == Some(*style))
    };
    let mut styles = std::iter::once(&appearance.hair_style)
        .chain(&rule.styles)
        .copied();
    if let (Some(style), Figure::Person { appearance, .. }) =
        (styles.find(is_free), &mut actor.figure)
    {
        appearance.hair_style = style;
    }
    let is_worn = |outfit: &Outfit| peers.iter().any(|peer| peer.outfit == *outfit);
    if rule.outfits.contains(&actor.outfit) && is_worn(&actor.outfit) {
        let mut outfits = rule.outfits.iter().copied();
        actor.outfit = outfits
            .find(|outfit| !is_worn(outfit))
            .unwrap_or(actor.outfit);
    }
}

fn get_hair_style(actor: &Actor) -> Option<HairStyle> {
    match actor.figure {
        Figure::Person { appearance, .. } => Some(appearance.hair_style),
        Figure::Asset { .. } => None,
    }
}

pub fn is_person(actor: &Actor) -> bool {
    matches!(actor.figure, Figure::Person { .. })
}

pub fn is_grown_up(actor: &Actor) -> bool {
    has_age_group(actor, AgeGroup::Adult) || has_age_group(actor, AgeGroup::Senior)
}

pub fn has_age_group(actor: &Actor, expected: AgeGroup) -> bool {
    matches!(actor.figure, Figure::Person { age_group, .. } if age_group == expected)
}
