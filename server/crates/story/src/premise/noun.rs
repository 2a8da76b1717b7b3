//! The premises that a prompt's characters and things suggest, without any verb.

use crayonberry_prompt::{CastKind, Noun, NounClass, ParsedPrompt};

use super::{
    GENERAL_CLAUSE_SCORE, NOUN_SCORE, Premise, STRONG_NOUN_SCORE, get_job, get_role_kind,
    get_skill_kind,
};
use crate::{
    content::{Content, PremiseKind},
    entity::{is_portable, list_pack_keys},
};

pub fn list_cast_premises(prompt: &ParsedPrompt) -> Vec<Premise> {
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

pub fn classify_noun(noun: &Noun, content: &Content) -> Vec<(PremiseKind, i32)> {
    let has_modifier = |modifiers: &[&str]| {
        noun.modifiers
            .iter()
            .any(|modifier| modifiers.contains(&modifier.as_str()))
    };
    match noun.class {
        NounClass::Vehicle if has_modifier(&["sunken", "wrecked"]) => {
            vec![(PremiseKind::Journey, STRONG_NOUN_SCORE)]
        }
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
