//! The premises that a phrase of the prompt suggests for a certain kind of character: "vet" for a pet.

use crayonberry_prompt::{Clause, ClauseKind};

use super::Premise;
use crate::{
    content::{Content, PremiseKind, Trigger, Vocabulary},
    prompt_index::PromptIndex,
};

/// "What Flop does at night" names no task.
const VAGUE_ACTIONS: [&str; 3] = ["do", "get up", "get up to"];

pub fn list_trigger_premises(index: &PromptIndex, content: &Content) -> Vec<Premise> {
    let triggers = content.vocabulary.triggers.iter();
    triggers
        .filter(|trigger| trigger.phrases.is_empty() || index.has_phrase(&trigger.phrases))
        .filter_map(|trigger| read_trigger(trigger, index, &content.vocabulary))
        .collect()
}

fn read_trigger(
    trigger: &Trigger,
    index: &PromptIndex,
    vocabulary: &Vocabulary,
) -> Option<Premise> {
    let prompt = index.prompt;
    let is_matched = |clause: &Clause| index.has_trigger(clause, trigger);
    let is_task = |clause: &Clause| {
        matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal)
            && !is_matched(clause)
            && !index.is_implicit(clause)
            && !clause.list_subject_indexes().is_empty()
            && index.is_activity(clause)
            && !VAGUE_ACTIONS.contains(&clause.action.as_str())
    };
    let clause_index = (prompt.clauses.iter()).position(|clause| {
        if trigger.has_task {
            is_task(clause)
        } else {
            is_matched(clause)
        }
    });
    let clause_subjects = clause_index
        .into_iter()
        .flat_map(|clause_index| prompt.clauses[clause_index].list_subject_indexes());
    let mentioned =
        (0..prompt.cast.len()).filter(|cast_index| prompt.cast[*cast_index].is_in_prompt);
    let subject_index = (clause_subjects.chain(mentioned).chain([0]))
        .find(|cast_index| index.entities[*cast_index].has_any_property(&trigger.subject))?;
    // Only the hero, or the character whom the prompt starts with, can have the story.
    let first_subjects = prompt.clauses.first().map(Clause::list_subject_indexes);
    let is_main_character = subject_index == 0
        || first_subjects
            .is_none_or(|subjects| subjects.is_empty() || subjects.contains(&subject_index));
    let find_other = |properties: &[String]| {
        (0..index.entities.len()).find(|entity_index| {
            *entity_index != subject_index
                && (*entity_index != index.child_index || index.child_index < prompt.cast.len())
                && index.entities[*entity_index].has_any_property(properties)
        })
    };
    let goal_index = match trigger.is_goal_matched {
        true => index.find_noun_with_phrase(&trigger.phrases),
        false => find_other(&trigger.goal).filter(|goal_index| *goal_index > 0),
    };
    let is_complete = clause_index.is_none_or(|clause_index| {
        suits_premise(
            &prompt.clauses[clause_index],
            trigger.premise,
            index,
            vocabulary,
        )
    }) && (is_main_character || trigger.has_task)
        && (goal_index.is_some() || !trigger.requires_goal)
        && (trigger.company.is_empty() || find_other(&trigger.company).is_some());
    is_complete.then_some(Premise {
        kind: trigger.premise,
        score: trigger.score,
        clause_index,
        subject_index,
        goal_index,
        topic_index: None,
    })
}

fn suits_premise(
    clause: &Clause,
    kind: PremiseKind,
    index: &PromptIndex,
    vocabulary: &Vocabulary,
) -> bool {
    match kind {
        // The plots for making have the steps of a craft, which a lesson's lack.
        PremiseKind::Lesson => {
            clause.verb.base == "learn"
                && vocabulary.find_premise(&clause.action) != Some(PremiseKind::Make)
        }
        // "Stops a meteor from hitting the school" is not a day at school.
        PremiseKind::Accompany => {
            index.is_implicit(clause)
                || !index
                    .find_direct_object(clause)
                    .is_some_and(|object| index.list_object_indexes().contains(&object))
        }
        _ => true,
    }
}
