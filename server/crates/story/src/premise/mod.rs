//! Decides what a prompt is about, and so which plots can tell it.

mod clause;

use crayonberry_prompt::{
    CastKind, CastMember, Clause, ClauseKind, ConcernKind, Noun, NounClass, ParsedPrompt, Tone,
};

use self::clause::classify_clause;
use crate::{
    content::{Content, PremiseKind},
    entity::list_pack_keys,
    prompt_index::PromptIndex,
};

// A plot's rank starts from the score of its premise.
const CONCERN_SCORE: i32 = 1000;
const EVENTS_SCORE: i32 = 135;
const URGENT_CLAUSE_SCORE: i32 = 115;
const CLAUSE_SCORE: i32 = 105;
const GENERAL_CLAUSE_SCORE: i32 = 92;
const STRONG_NOUN_SCORE: i32 = 85;
const NOUN_SCORE: i32 = 70;
const ALTERNATIVE_SCORE: i32 = 55;
const FALLBACK_SCORE: i32 = 35;

/// A noun that the parent wrote later matters less.
const POSITION_PENALTY: i32 = 5;

const MIN_EVENT_COUNT: usize = 3;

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
}

impl Premise {
    fn new(kind: PremiseKind, score: i32, goal_index: Option<usize>) -> Self {
        Self {
            kind,
            score,
            clause_index: None,
            subject_index: 0,
            goal_index,
        }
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
    if list_story_clauses(prompt)
        .filter(|clause| clause.kind == ClauseKind::Event && !index.is_implicit(clause))
        .count()
        >= MIN_EVENT_COUNT
    {
        premises.push(Premise::new(PremiseKind::Events, EVENTS_SCORE, None));
    }
    for (clause_index, clause) in prompt.clauses.iter().enumerate() {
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
    premises.extend(list_cast_premises(prompt));
    for (entity_index, position) in index.list_object_indexes().zip(0..) {
        let premises_of_noun = classify_noun(&index.entities[entity_index].noun, content);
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

pub fn is_portable(noun: &Noun) -> bool {
    use NounClass::{Clothing, Food, Instrument, Material, Nature, Plant, Thing, Toy};
    let is_small = match noun.class {
        Clothing | Food | Instrument | Plant | Thing | Toy => true,
        Material | Nature => !noun.is_mass && noun.weather.is_none(),
        _ => false,
    };
    is_small && !noun.is_unique && !noun.is_proper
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
    let concern = prompt.concern.as_ref()?;
    let is_candidate = |cast_index: &usize| {
        Some(*cast_index) != concern.cast_index && index.is_young_person(*cast_index)
    };
    let subject_index = (prompt.clauses.iter().flat_map(Clause::list_subject_indexes))
        .chain((0..prompt.cast.len()).filter(|cast_index| prompt.cast[*cast_index].is_in_prompt))
        .find(is_candidate)
        .unwrap_or(index.child_index);
    let is_friend = |cast_index: &usize| {
        prompt.cast[*cast_index]
            .relation
            .as_ref()
            .is_some_and(|relation| relation.ends_with("friend"))
    };
    if concern.kind == ConcernKind::Moving
        && let Some(friend_index) = (1..prompt.cast.len()).find(is_friend)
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
    let is_rival = |cast_index: &usize| {
        concern.kind == ConcernKind::Sharing
            && *cast_index != subject_index
            && index.is_young_person(*cast_index)
    };
    let peer_index = concern.cast_index.or((1..prompt.cast.len()).find(is_rival));
    Some(
        Premise::new(
            PremiseKind::Concern(concern.kind),
            CONCERN_SCORE,
            peer_index,
        )
        .with_subject(subject_index),
    )
}

fn list_cast_premises(prompt: &ParsedPrompt) -> Vec<Premise> {
    let mut premises = Vec::new();
    for (cast_index, member) in prompt.cast.iter().enumerate() {
        if let Some(role) = member
            .role
            .as_ref()
            .filter(|role| role.lemma != "baby" && role.class != NounClass::Animal)
        {
            premises.push(
                Premise::new(get_role_kind(role), STRONG_NOUN_SCORE, None).with_subject(cast_index),
            );
        } else if let Some(job) = get_job(member).filter(|_| {
            prompt
                .clauses
                .iter()
                .all(|clause| !clause.cast_indexes.contains(&cast_index))
        }) {
            premises.push(Premise::new(
                get_role_kind(job),
                STRONG_NOUN_SCORE - 5,
                None,
            ));
        }
        let has_adjective = |adjectives: &[&str]| {
            let modifiers = member.species.iter().flat_map(|species| &species.modifiers);
            modifiers
                .chain(&member.traits)
                .any(|adjective| adjectives.contains(&adjective.as_str()))
        };
        if has_adjective(&["sleepy", "tired"]) {
            premises.push(
                Premise::new(PremiseKind::Sleep, GENERAL_CLAUSE_SCORE, None)
                    .with_subject(cast_index),
            );
        } else if has_adjective(&["lonely", "shy", "grumpy"]) && cast_index > 0 {
            premises.push(
                Premise::new(PremiseKind::Friendship, STRONG_NOUN_SCORE, None)
                    .with_subject(cast_index),
            );
        } else if has_adjective(&["lost", "missing"]) && cast_index > 0 {
            premises.push(Premise::new(
                PremiseKind::Lost,
                GENERAL_CLAUSE_SCORE,
                Some(cast_index),
            ));
        }
        let is_stranger = cast_index > 0
            && member.name.is_none()
            && member.owner_index.is_none()
            && member.kind != CastKind::Person;
        if is_stranger
            && prompt.cast[..cast_index]
                .iter()
                .skip(1)
                .all(|earlier| earlier.name.is_some())
        {
            premises.push(Premise::new(
                PremiseKind::Meet,
                NOUN_SCORE + 2,
                Some(cast_index),
            ));
        }
    }
    premises
}

fn classify_noun(noun: &Noun, content: &Content) -> Vec<(PremiseKind, i32)> {
    let has_modifier = |modifiers: &[&str]| {
        noun.modifiers
            .iter()
            .any(|modifier| modifiers.contains(&modifier.as_str()))
    };
    match noun.class {
        NounClass::Vehicle => vec![(PremiseKind::Ride, STRONG_NOUN_SCORE)],
        NounClass::Occasion if content.occasions.find(&list_pack_keys(noun)).is_some() => {
            vec![(PremiseKind::Celebrate, STRONG_NOUN_SCORE + 12)]
        }
        NounClass::Pastime | NounClass::Instrument => {
            vec![(get_skill_kind(noun, content), STRONG_NOUN_SCORE)]
        }
        _ if ["mystery", "clue"].contains(&noun.lemma.as_str()) => {
            vec![(PremiseKind::Mystery, STRONG_NOUN_SCORE + 10)]
        }
        _ if noun.lemma == "treasure" || has_modifier(&["lost", "missing", "hidden", "buried"]) => {
            vec![(PremiseKind::Seek, STRONG_NOUN_SCORE + 2)]
        }
        _ if is_portable(noun)
            && has_modifier(&["magic", "magical", "enchanted", "mysterious"]) =>
        {
            vec![(PremiseKind::Discover, GENERAL_CLAUSE_SCORE + 2)]
        }
        _ if content.crafts.find(&[&noun.lemma]).is_some() => vec![
            (PremiseKind::Make, NOUN_SCORE + 6),
            (PremiseKind::Liking, NOUN_SCORE - 5),
        ],
        _ if is_portable(noun) => vec![
            (
                PremiseKind::Liking,
                NOUN_SCORE
                    + if noun.is_plural || noun.is_mass {
                        6
                    } else {
                        -6
                    },
            ),
            (PremiseKind::Seek, NOUN_SCORE),
        ],
        _ => Vec::new(),
    }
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
