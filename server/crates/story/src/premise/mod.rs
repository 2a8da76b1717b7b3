//! Decides what a prompt is about, and so which plots can tell it.

mod clause;
mod noun;
mod topic;
mod trigger;

use crayonberry_prompt::{
    CastKind, CastMember, Clause, ClauseKind, ClauseLink, ConcernKind, Noun, NounClass,
    ParsedPrompt, Tone,
};

pub use self::topic::{find_company, is_told_by_topic};
use self::{
    clause::classify_clause,
    noun::{classify_noun, list_cast_premises},
    topic::list_topic_premises,
    trigger::list_trigger_premises,
};
use crate::{
    content::{Content, PremiseKind, Topic},
    entity::{is_portable, list_pack_keys},
    prompt_index::PromptIndex,
    text::list_words,
};

// A plot's rank starts from the score of its premise.
const CONCERN_SCORE: i32 = 1000;
const FICTIONAL_CONCERN_SCORE: i32 = 140;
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
    premises.extend(find_concern_premise(index));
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

/// Returns the job of an unnamed character such as "a pirate", which the hero can share.
pub fn get_job(member: &CastMember) -> Option<&Noun> {
    let is_unnamed_person = member.name.is_none() && member.kind == CastKind::Person;
    member.species.as_ref().filter(|noun| {
        is_unnamed_person && noun.class == NounClass::Person && noun.outfit.is_some()
    })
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
