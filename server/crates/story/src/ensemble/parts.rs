//! Decides whether a story that is not for an ensemble has a part for everything in the prompt.

use crayonberry_prompt::{Noun, NounClass, Tone};
use crayonberry_types::DetailLevel;

use super::{
    Ensemble,
    cues::{find_structure, find_tone, is_at_night},
};
use crate::{
    content::{Content, Node, Passage, Plot, PremiseKind, Structure, Topic},
    entity::Entity,
    premise::{Premise, find_company},
    prompt_index::PromptIndex,
    ranking::{Candidate, Source},
    storyline::Storyline,
    text::{contains_inflected_term, pad_words},
};

/// A noun that fewer pages name has no part.
const MIN_NAMING_PAGE_COUNT: usize = 2;

/// Tells whether the candidate has no part for one of the nouns, for the hero, or for the night.
pub fn is_partial(
    candidate: &Candidate,
    ensemble: &Ensemble,
    index: &PromptIndex,
    storyline: &Storyline,
    content: &Content,
) -> bool {
    let mut part_indexes = match &candidate.source {
        Source::Plot { plot, premise, .. } => {
            list_plot_parts(plot, premise, ensemble, index, content)
        }
        Source::Telling(..) => list_telling_parts(storyline, ensemble, index),
    };
    // On a journey, the first character travels with the hero.
    let is_traveler = |member_index: &&usize| {
        find_structure(index) == Some(Structure::ThereAndBack)
            && **member_index < index.prompt.cast.len()
    };
    part_indexes.extend(ensemble.member_indexes.iter().find(is_traveler));
    (ensemble.list_noun_indexes()).any(|noun_index| !part_indexes.contains(&noun_index))
        || lacks_night(candidate, index)
        || lacks_hero(candidate, storyline, index, content)
}

/// Tells whether the hero would only watch a creature do something that the parent did not ask for.
/// A pastime, an instrument, a job or a trait does ask, and so does a topic about that creature.
fn lacks_hero(
    candidate: &Candidate,
    storyline: &Storyline,
    index: &PromptIndex,
    content: &Content,
) -> bool {
    use PremiseKind::{Friendship, Role, Sleep};
    let is_requested = |premise: &Premise| {
        let subject = &index.entities[premise.subject_index];
        matches!(premise.kind, Friendship | Role | Sleep)
            || (premise.get_topic(content)).is_some_and(|topic| is_topic_word(subject, topic))
    };
    let lead_index = match &candidate.source {
        Source::Plot { premise, .. } if is_requested(premise) => return false,
        Source::Plot { premise, .. } => Some(premise.subject_index),
        Source::Telling(..) => storyline.get_main_episode().doer_index,
    };
    let is_skill = |noun: &Noun| matches!(noun.class, NounClass::Pastime | NounClass::Instrument);
    (index.prompt.is_activity_implied || index.prompt.clauses.is_empty())
        && lead_index.is_some_and(|lead_index| lead_index > 0)
        && index.find_object(is_skill).is_none()
}

/// Tells whether the prompt asks for a mysterious night, and the candidate is an ordinary day.
fn lacks_night(candidate: &Candidate, index: &PromptIndex) -> bool {
    let is_mysterious = match &candidate.source {
        Source::Plot { plot, .. } => plot.tones.contains(&Tone::Mysterious),
        Source::Telling(..) => false,
    };
    is_at_night(index) && find_tone(index) == Some(Tone::Mysterious) && !is_mysterious
}

/// Returns the entity indexes of the nouns that `plot` gives a part.
fn list_plot_parts(
    plot: &Plot,
    premise: &Premise,
    ensemble: &Ensemble,
    index: &PromptIndex,
    content: &Content,
) -> Vec<usize> {
    let mut indexes = vec![premise.subject_index];
    indexes.extend(premise.goal_index);
    let Some(topic) = premise.get_topic(content) else {
        indexes.extend(ensemble.place_index);
        indexes.extend(list_activity_parts(premise.clause_index, index));
        return indexes;
    };
    indexes.extend(find_company(topic, premise, index));
    // A topic conveys its place, its mud or snow and its own occasion without naming them.
    let has_word = |other: &usize| is_topic_word(&ensemble.entities[*other], topic);
    let is_covered =
        |other: &usize| has_word(other) || ensemble.entities[*other].has_any_term(&topic.covers);
    indexes.extend(ensemble.place_index.filter(is_covered));
    indexes.extend(ensemble.occasion_index.filter(has_word));
    let is_named =
        |member: &&usize| is_named_by_plot(&ensemble.entities[**member], plot, index.level);
    indexes.extend(ensemble.member_indexes.iter().filter(is_named));
    let is_scenery =
        |member: &&usize| ensemble.entities[**member].has_property("nature") && is_covered(member);
    indexes.extend(ensemble.member_indexes.iter().filter(is_scenery));
    indexes
}

/// Tells whether the plot's own text has a part for such a noun as `entity`.
pub fn is_named_by_plot(entity: &Entity, plot: &Plot, level: DetailLevel) -> bool {
    let word = entity.noun.singular.to_lowercase();
    let has_word = |node: &Node| match node {
        Node::Text(text) => {
            text.contains(&word) && contains_inflected_term(&pad_words(text), &word)
        }
        _ => false,
    };
    let has_mention = |page: &&Passage| page.get_text(level).nodes.iter().any(has_word);
    !word.is_empty() && plot.pages.iter().filter(has_mention).count() >= MIN_NAMING_PAGE_COUNT
}

fn list_telling_parts(
    storyline: &Storyline,
    ensemble: &Ensemble,
    index: &PromptIndex,
) -> Vec<usize> {
    let episode = storyline.get_main_episode();
    [episode.doer_index, episode.goal_index, ensemble.place_index]
        .into_iter()
        .flatten()
        .chain(list_activity_parts(
            episode.clause_indexes.first().copied(),
            index,
        ))
        .collect()
}

/// Returns the nouns of an implied activity: "ballet and crocodiles" is about dancing crocodiles.
fn list_activity_parts(clause_index: Option<usize>, index: &PromptIndex) -> Vec<usize> {
    let clause_index = clause_index.filter(|_| index.prompt.is_activity_implied);
    let clauses = clause_index
        .iter()
        .map(|position| &index.prompt.clauses[*position]);
    clauses
        .flat_map(|clause| index.list_mentions(clause))
        .collect()
}

/// Compares the head noun only, so that a "farm party" is no farm.
fn is_topic_word(entity: &Entity, topic: &Topic) -> bool {
    let words = pad_words(&format!("{} {}", entity.noun.singular, entity.noun.lemma));
    (topic.list_words()).any(|word| contains_inflected_term(&words, word))
}
