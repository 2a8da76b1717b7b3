//! Decides what a prompt is about, and so which plots can tell it.

mod clause;
mod concern;
mod noun;
mod situation;
mod situation_clauses;
mod topic;
mod trigger;

use crayonberry_prompt::{
    CastKind, CastMember, Clause, ClauseKind, ClauseLink, Noun, NounClass, ParsedPrompt, Tone,
};

use self::{
    clause::classify_clause,
    concern::list_concern_premises,
    noun::{classify_noun, list_cast_premises},
    topic::list_topic_premises,
    trigger::list_trigger_premises,
};
pub use self::{
    concern::{CONCERN_SCORE, has_complaint, is_concern_detail, is_named_in_prompt},
    situation_clauses::{find_feared_event, list_sentences, names_situation},
    topic::find_company,
};
use crate::{
    content::{Content, PremiseKind, Topic},
    entity::{is_portable, list_pack_keys},
    prompt_index::PromptIndex,
};

// A plot's rank starts from the score of its premise.
const URGENT_CLAUSE_SCORE: i32 = 115;
const CLAUSE_SCORE: i32 = 105;
const GENERAL_CLAUSE_SCORE: i32 = 92;
const STRONG_NOUN_SCORE: i32 = 85;
const NOUN_SCORE: i32 = 70;
const ALTERNATIVE_SCORE: i32 = 55;
const FALLBACK_SCORE: i32 = 35;

/// A noun that the parent wrote later matters less.
const POSITION_PENALTY: i32 = 5;

#[derive(Debug, Clone, Copy)]
pub struct Premise {
    pub kind: PremiseKind,
    pub score: i32,
    /// The clause that the plot tells. The other clauses are quoted around it.
    pub clause_index: Option<usize>,
    /// The cast member whose wish, fear or job it is.
    pub subject_index: usize,
    /// The entity that is sought, made, feared or met.
    pub goal_index: Option<usize>,
    /// An index into `Content::topics`, when `kind` is `Topic`.
    pub topic_index: Option<usize>,
}

impl Premise {
    pub fn new(kind: PremiseKind, score: i32, goal_index: Option<usize>) -> Self {
        Self {
            kind,
            score,
            clause_index: None,
            subject_index: 0,
            goal_index,
            topic_index: None,
        }
    }

    pub fn get_topic<'a>(&self, content: &'a Content) -> Option<&'a Topic> {
        content.topics.get(self.topic_index?)
    }

    fn with_subject(self, subject_index: usize) -> Self {
        Self {
            subject_index,
            ..self
        }
    }
}

pub fn list_premises(index: &PromptIndex, content: &Content) -> Vec<Premise> {
    let prompt = index.prompt;
    let mut premises = vec![Premise::new(PremiseKind::Explore, FALLBACK_SCORE, None)];
    premises.extend(list_concern_premises(index, content));
    for (clause_index, clause) in prompt.clauses.iter().enumerate() {
        if clause.link.is_some_and(ClauseLink::is_dependent) {
            continue;
        }
        let subject_index = clause.list_subject_indexes().first().copied().unwrap_or(0);
        premises.extend(
            classify_clause(clause, index, content)
                .into_iter()
                .map(|premise| Premise {
                    clause_index: Some(clause_index),
                    subject_index,
                    ..premise
                }),
        );
    }
    premises.extend(list_topic_premises(index, content));
    premises.extend(list_trigger_premises(index, content));
    premises.extend(list_cast_premises(prompt));
    for (entity_index, position) in index.list_object_indexes().zip(0..) {
        let mut premises_of_noun = classify_noun(&index.entities[entity_index].noun, content);
        // A thing that a clause already has a use for is not also lost or collected.
        if list_story_clauses(prompt).any(|clause| {
            index
                .list_mentions(clause)
                .any(|mention| mention == entity_index)
        }) {
            premises_of_noun.retain(|(kind, score)| {
                *score >= STRONG_NOUN_SCORE
                    || !matches!(kind, PremiseKind::Liking | PremiseKind::Seek)
            });
        }
        premises.extend(premises_of_noun.into_iter().map(|(kind, score)| {
            Premise::new(
                kind,
                score - POSITION_PENALTY * position,
                if kind == PremiseKind::Mystery {
                    index.find_object(is_portable)
                } else {
                    Some(entity_index)
                },
            )
        }));
    }
    if !prompt.settings.is_empty() {
        let is_visited = prompt
            .clauses
            .iter()
            .any(|clause| index.is_implicit(clause) && clause.setting_index.is_some());
        premises.push(Premise::new(
            PremiseKind::Explore,
            if is_visited {
                STRONG_NOUN_SCORE + 2
            } else {
                NOUN_SCORE
            },
            None,
        ));
    }
    let main_character_index = usize::from(!prompt.cast[0].is_in_prompt && prompt.cast.len() > 1);
    match prompt.tone {
        Some(Tone::Bedtime) => premises.push(
            Premise::new(PremiseKind::Sleep, GENERAL_CLAUSE_SCORE + 5, None)
                .with_subject(main_character_index),
        ),
        Some(Tone::Mysterious) => premises.push(Premise::new(
            PremiseKind::Mystery,
            STRONG_NOUN_SCORE,
            index.find_object(is_portable),
        )),
        _ => {}
    }
    premises
}

pub fn list_story_clauses(prompt: &ParsedPrompt) -> impl Iterator<Item = &Clause> {
    prompt
        .clauses
        .iter()
        .filter(|clause| clause.kind != ClauseKind::Background)
}

/// Returns the job of an unnamed character such as "a pirate", which the hero can share.
pub fn get_job(member: &CastMember) -> Option<&Noun> {
    let is_unnamed_person = member.name.is_none() && member.kind == CastKind::Person;
    member.species.as_ref().filter(|noun| {
        is_unnamed_person && noun.class == NounClass::Person && noun.outfit.is_some()
    })
}

fn get_role_kind(role: &Noun) -> PremiseKind {
    if ["detective", "spy"].contains(&role.lemma.as_str()) {
        PremiseKind::Mystery
    } else {
        PremiseKind::Role
    }
}

fn get_skill_kind(noun: &Noun, content: &Content) -> PremiseKind {
    let pack = content.skills.find_or_default(&list_pack_keys(noun));
    if pack
        .properties
        .iter()
        .any(|property| property == "performance")
    {
        PremiseKind::Perform
    } else {
        PremiseKind::Sport
    }
}
