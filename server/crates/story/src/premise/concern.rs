//! The premises of a real-life concern.

use crayonberry_prompt::{CastKind, Clause, ClauseKind, ConcernKind};

use super::Premise;
use crate::{
    content::{Content, PremiseKind},
    prompt_index::PromptIndex,
    text::list_words,
};

const CONCERN_SCORE: i32 = 1000;
const FICTIONAL_CONCERN_SCORE: i32 = 140;

pub fn list_concern_premises(index: &PromptIndex, _content: &Content) -> Vec<Premise> {
    Vec::from_iter(find_concern_premise(index))
}

/// Tells whether a clause says more about a concern than its plots do.
pub fn is_concern_detail(clause: &Clause, premise: &Premise, index: &PromptIndex) -> bool {
    let topic = index
        .prompt
        .concern
        .as_ref()
        .and_then(|concern| concern.topic.as_deref());
    let is_new = |mention: usize| {
        let entity = &index.entities[mention];
        !entity.has_any_property(&["person", "named", "home", "place", "building"])
            && !topic.is_some_and(|topic| topic.contains(&entity.noun.singular))
    };
    let is_feeling = clause.is_negated
        || matches!(
            clause.kind,
            ClauseKind::Fear | ClauseKind::Lack | ClauseKind::Liking
        );
    // A concern without a subject is the child's, although the parser gives it to the hero.
    let is_misattributed = premise.subject_index != 0 && clause.list_subject_indexes() == [0];
    clause.kind != ClauseKind::Background
        && !is_misattributed
        && (is_feeling || index.list_mentions(clause).any(is_new))
}

fn find_concern_premise(index: &PromptIndex) -> Option<Premise> {
    let prompt = index.prompt;
    let Some(concern) = &prompt.concern else {
        // A creature's own worry has the same plots, with the child as its pal.
        let concern = prompt.fictional_concern.as_ref()?;
        let premise = Premise::new(
            PremiseKind::Concern(concern.kind),
            FICTIONAL_CONCERN_SCORE,
            None,
        );
        return Some(premise.with_subject(concern.cast_index?));
    };
    let is_candidate = |cast_index: &usize| {
        let is_saved_hero = *cast_index == 0
            && prompt.cast[0].kind != CastKind::Person
            && index.has_phrase(&[list_words(&index.entities[0].name).join(" ")])
            && concern.kind != ConcernKind::Bereavement;
        Some(*cast_index) != concern.cast_index
            && ((index.is_young_person(*cast_index) && prompt.cast[*cast_index].name.is_some())
                || is_saved_hero)
    };
    let subject_index = (prompt.clauses.iter().flat_map(Clause::list_subject_indexes))
        .chain((0..prompt.cast.len()).filter(|cast_index| prompt.cast[*cast_index].is_in_prompt))
        .find(is_candidate)
        .unwrap_or(index.child_index);
    if concern.kind == ConcernKind::Moving
        && let Some(friend_index) = concern.cast_index
    {
        return Some(Premise::new(
            PremiseKind::Farewell,
            CONCERN_SCORE,
            Some(friend_index),
        ));
    }
    if concern.kind == ConcernKind::Fear {
        // The clause that names the fear gives the same premise, with its object as the goal.
        return None;
    }
    let is_peer = |cast_index: &usize| {
        concern.kind != ConcernKind::Bereavement
            && *cast_index != subject_index
            && *cast_index != index.child_index
            && index.is_young_person(*cast_index)
    };
    let peer_index = concern.cast_index.or((1..prompt.cast.len()).find(is_peer));
    Some(
        Premise::new(
            PremiseKind::Concern(concern.kind),
            CONCERN_SCORE,
            peer_index,
        )
        .with_subject(subject_index),
    )
}
