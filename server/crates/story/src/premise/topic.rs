//! The premises that `topics.toml` defines.

use crayonberry_prompt::{Clause, ClauseKind};

use super::Premise;
use crate::{
    content::{Content, PremiseKind, Topic},
    prompt_index::PromptIndex,
};

pub fn list_topic_premises(index: &PromptIndex, content: &Content) -> Vec<Premise> {
    let has_any = |terms: &Vec<String>| terms.iter().any(|term| index.has_subject_term(term));
    let topics = content.topics.iter().enumerate();
    topics
        .filter(|(_, topic)| topic.situation.is_none())
        .filter(|(_, topic)| topic.words.iter().all(has_any) && !has_any(&topic.without))
        .filter_map(|(topic_index, topic)| {
            Some(Premise {
                topic_index: Some(topic_index),
                ..read_topic(topic, index)?
            })
        })
        .collect()
}

/// Returns the entity that `topic.company` asks for, other than the premise's subject and goal.
pub fn find_company(topic: &Topic, premise: &Premise, index: &PromptIndex) -> Option<usize> {
    index.list_prompt_indexes().find(|entity_index| {
        *entity_index != premise.subject_index
            && Some(*entity_index) != premise.goal_index
            && index.entities[*entity_index].has_any_property(&topic.company)
    })
}

fn has_topic_word(clause: &Clause, topic: &Topic, index: &PromptIndex) -> bool {
    index.has_clause_term(clause, topic.list_words())
}

fn read_topic(topic: &Topic, index: &PromptIndex) -> Option<Premise> {
    let prompt = index.prompt;
    let clause_index = prompt.clauses.iter().position(|clause| {
        clause.kind != ClauseKind::Background && has_topic_word(clause, topic, index)
    });
    let clause_subjects = clause_index
        .into_iter()
        .flat_map(|clause_index| prompt.clauses[clause_index].list_subject_indexes());
    let is_named_goal =
        |entity_index: &usize| index.entities[*entity_index].has_any_term(&topic.goal_words);
    let mentioned =
        (0..prompt.cast.len()).filter(|cast_index| prompt.cast[*cast_index].is_in_prompt);
    let subject_index = (clause_subjects.chain(mentioned))
        .filter(|cast_index| *cast_index == 0 || !is_named_goal(cast_index))
        .chain([0])
        .find(|cast_index| index.entities[*cast_index].has_any_property(&topic.subject))?;
    let mut others = index
        .list_prompt_indexes()
        .filter(|entity_index| *entity_index != subject_index && *entity_index != 0);
    let goal_index = others.clone().find(is_named_goal).or_else(|| {
        others.find(|entity_index| index.entities[*entity_index].has_any_property(&topic.goal))
    });
    let premise = Premise {
        clause_index,
        subject_index,
        ..Premise::new(PremiseKind::Topic, topic.score, goal_index)
    };
    let is_complete = (topic.goal.is_empty() || goal_index.is_some())
        && (topic.company.is_empty() || find_company(topic, &premise, index).is_some());
    is_complete.then_some(premise)
}
