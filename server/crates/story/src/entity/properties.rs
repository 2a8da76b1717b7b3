//! The properties and terms by which content tests an entity.

use crayonberry_prompt::{CastKind, Noun, NounClass};
use crayonberry_types::{AgeGroup, Weather};

use super::Entity;
use crate::text::{contains_phrase, pad_words};

impl Entity {
    /// Tells whether one of `terms` is among the words of the entity's noun.
    pub fn has_any_term(&self, terms: &[impl AsRef<str>]) -> bool {
        let noun = &self.noun;
        let words = format!("{} {} {}", noun.format_bare(), noun.singular, noun.lemma);
        contains_phrase(&pad_words(&words), terms)
    }

    /// Tells whether the entity has one of `properties` and one of `terms`. An empty list holds.
    pub fn matches(&self, properties: &[String], terms: &[String]) -> bool {
        (properties.is_empty() || self.has_any_property(properties))
            && (terms.is_empty() || self.has_any_term(terms))
    }

    /// Tests a property that content can name, as in `[?lead.pet ...]`.
    pub fn has_property(&self, property: &str) -> bool {
        let (noun, age_group) = (&self.noun, self.get_age_group());
        let is_character = self.actor.is_some();
        let is_named = is_character && self.name == self.reference;
        let is_person = age_group.is_some() || self.kind == Some(CastKind::Person);
        match property {
            "character" => is_character,
            "object" => !is_character,
            "named" => is_named,
            "person" => is_person,
            "creature" => is_character && !is_person,
            "baby" => age_group == Some(AgeGroup::Baby),
            "child" => age_group == Some(AgeGroup::Child),
            "grownup" => matches!(age_group, Some(AgeGroup::Adult | AgeGroup::Senior)),
            "pet" => {
                self.kind == Some(CastKind::Animal)
                    && (is_named || self.introduction.contains('\''))
            }
            "toy" if is_character => self.kind == Some(CastKind::Toy),
            "worker" => self.role.is_some(),
            "drawing" => self.kind == Some(CastKind::Drawing),
            "concrete" => {
                !is_character
                    && !matches!(
                        noun.class,
                        NounClass::Abstract | NounClass::Occasion | NounClass::Pastime
                    )
            }
            "relative" => noun.class == NounClass::Relative,
            "friend" => is_named && self.kind.is_none() && noun.singular == "friend",
            "home" => noun.singular == "home",
            "many" => noun.is_plural || noun.is_mass,
            "portable" => !is_character && is_portable(noun),
            "weather" => matches!(
                self.weather,
                Some(Weather::Rain | Weather::Snow | Weather::Wind)
            ),
            _ => {
                (!is_character && property.parse() == Ok(noun.class))
                    || noun.has_property(property)
                    || self.pack_properties.iter().any(|other| other == property)
            }
        }
    }

    pub fn has_any_property(&self, properties: &[impl AsRef<str>]) -> bool {
        let mut properties = properties.iter();
        properties.any(|property| self.has_property(property.as_ref()))
    }
}

pub fn is_portable(noun: &Noun) -> bool {
    use NounClass::{Clothing, Food, Instrument, Material, Nature, Plant, Thing, Toy};
    let is_small = match noun.class {
        Clothing | Food | Instrument | Plant | Thing | Toy => true,
        Material | Nature => !noun.is_mass && noun.weather.is_none(),
        _ => false,
    };
    is_small && !noun.is_unique && !noun.is_proper && !noun.has_property("large")
}
