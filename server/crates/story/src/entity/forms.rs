//! The forms in which a passage can mention an entity.

use crayonberry_prompt::{CastKind, CastMember};
use crayonberry_types::{AgeGroup, Figure, Pronouns};

use super::Entity;
use crate::text::{capitalize, contains_term};

impl Entity {
    /// Returns `None` for a `form` that only a creature pack has.
    pub fn format(&self, form: &str) -> Option<String> {
        let noun = &self.noun;
        let possessive = format!("{}'s", self.reference);
        // Singular "they" would need its own verb forms, so such a character is called by name.
        let select_pronoun = |she: &str, he: &str, fallback: &str| match self.pronouns {
            Some(Pronouns::She) => she.to_owned(),
            Some(Pronouns::He) => he.to_owned(),
            Some(Pronouns::They) | None => fallback.to_owned(),
        };
        let select_number = |singular: &str, plural: &str| {
            String::from(if noun.is_plural { plural } else { singular })
        };
        Some(match form {
            "a" => self.introduction.clone(),
            "the" => self.reference.clone(),
            "name" => self.name.clone(),
            "bare" => noun.get_head().to_owned(),
            "full" => noun.format_bare(),
            "one" => noun.singular.clone(),
            "many" if noun.is_mass || noun.is_proper => noun.singular.clone(),
            "many" => noun.plural.clone(),
            "s" => possessive,
            "he" => select_pronoun("she", "he", &self.reference),
            "him" => select_pronoun("her", "him", &self.reference),
            "his" if self.name != self.reference && self.get_age_group().is_none() => {
                select_pronoun("her", "his", "its")
            }
            "his" => select_pronoun("her", "his", &possessive),
            "they" if self.actor.is_some() && self.name == self.reference => {
                return self.format("he");
            }
            "them" if self.actor.is_some() && self.name == self.reference => {
                return self.format("him");
            }
            "they" => select_number("it", "they"),
            "them" => select_number("it", "them"),
            _ => return None,
        })
    }
}

/// "Biscuit the dog", "his little sister Pia", "Nana".
pub(super) fn format_named_introduction(
    name: &str,
    member: &CastMember,
    owner: Option<&CastMember>,
) -> String {
    let species = member
        .species
        .as_ref()
        .filter(|species| !contains_term(name, &species.singular));
    if member.kind != CastKind::Person {
        return species.map_or(name.to_owned(), |species| {
            format!("{name} the {}", species.format_bare())
        });
    }
    let is_child = matches!(
        member.figure,
        Figure::Person {
            age_group: AgeGroup::Child | AgeGroup::Baby,
            ..
        }
    );
    let relation = member
        .relation
        .as_ref()
        .filter(|relation| is_child && !member.is_child && !contains_term(name, relation));
    match (relation, owner.and_then(|owner| owner.pronouns)) {
        (Some(relation), Some(Pronouns::She)) => format!("her {relation} {name}"),
        (Some(relation), Some(Pronouns::He)) => format!("his {relation} {name}"),
        (Some(relation), _) if !relation.ends_with("friend") => {
            format!("{} {name}", capitalize_cousin(relation))
        }
        _ => name.to_owned(),
    }
}

/// "Cousin" is a title before a name; "little sister" is not.
fn capitalize_cousin(relation: &str) -> String {
    if relation == "cousin" {
        capitalize(relation)
    } else {
        relation.to_owned()
    }
}
