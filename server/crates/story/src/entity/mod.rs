//! Characters and things, with every form in which a passage can mention them.

mod forms;
mod properties;

use crayonberry_prompt::{CastKind, CastMember, Noun, NounClass, select_indefinite_article};
use crayonberry_types::{
    Actor, AgeGroup, Appearance, Figure, HairStyle, Outfit, Pronouns, Weather,
};

use self::forms::format_named_introduction;
pub use self::properties::is_portable;
use crate::{
    content::PackTable,
    text::{format_title, pluralize},
};

const INTENSIFIERS: [&str; 5] = ["very", "really", "super", "rather", "extremely"];
const NEUTRAL_HAIR_STYLES: [HairStyle; 3] = [HairStyle::Short, HairStyle::Curly, HairStyle::Bob];

#[derive(Debug, Clone, Default)]
pub struct Entity {
    /// The first mention: "a clumsy giraffe", "Biscuit the dog".
    pub introduction: String,
    /// Every later mention: "the giraffe", "Biscuit".
    pub reference: String,
    /// The form of address: "Giraffe", "Biscuit".
    pub name: String,
    pub noun: Noun,
    pub pronouns: Option<Pronouns>,
    /// Present for a character, which is drawn with a pose and an expression.
    pub actor: Option<Actor>,
    pub weather: Option<Weather>,
    /// What the prompt or the profile says that a character is.
    pub kind: Option<CastKind>,
    /// The job that a character has or wants.
    pub role: Option<Noun>,
    /// The properties of a live creature's pack, such as `flies`.
    pub pack_properties: Vec<String>,
}

impl Entity {
    pub fn from_noun(noun: &Noun) -> Self {
        Self {
            introduction: noun.format_indefinite(),
            reference: noun.format_definite(),
            name: format_title(noun.get_head()),
            weather: noun.weather,
            noun: noun.clone(),
            ..Self::default()
        }
    }

    /// Parses a pack's noun: a determiner (`a`, `an`, `the`, `some` for a mass noun, `many` for a
    /// plural), the words, and optionally `@` and an asset id, which defaults to the words.
    pub fn from_notation(notation: &str) -> Self {
        let (phrase, asset_id) = notation
            .split_once('@')
            .map_or((notation, None), |(phrase, id)| (phrase, Some(id)));
        let (determiner, words) = phrase.split_once(' ').unwrap_or(("", phrase));
        let asset_id = asset_id.map(|id| {
            if id.is_empty() {
                words.replace(' ', "-")
            } else {
                id.to_owned()
            }
        });
        let is_plural = determiner == "many";
        let actor = asset_id.as_deref().and_then(create_person);
        let entity = Self::from_noun(&Noun {
            lemma: words.to_owned(),
            singular: words.to_owned(),
            plural: if is_plural || determiner == "some" {
                words.to_owned()
            } else {
                pluralize(words)
            },
            is_plural,
            is_mass: determiner == "some",
            is_unique: determiner == "the",
            is_proper: determiner.is_empty(),
            asset_id: asset_id.filter(|_| actor.is_none()),
            ..Noun::default()
        });
        Self { actor, ..entity }
    }

    /// Turns a noun with an asset into a character.
    pub fn into_character(mut self) -> Self {
        let create_actor = |id| Actor {
            figure: Figure::Asset { id },
            ..Actor::default()
        };
        self.actor = self.actor.or(self.noun.asset_id.clone().map(create_actor));
        self
    }

    /// A group such as "dinosaurs" becomes one of its members.
    pub fn from_cast_member(member: &CastMember, cast: &[CastMember]) -> Self {
        let mut noun = member
            .species
            .clone()
            .or(member.role.clone())
            .unwrap_or_default();
        noun.is_plural = false;
        noun.is_mass = false;
        if let Figure::Asset { id } = &member.figure {
            noun.asset_id = Some(id.clone());
        }
        let mut entity = Self::from_noun(&noun);
        let owner = member.owner_index.and_then(|index| cast.get(index));
        if let Some(name) = &member.name {
            entity.introduction = format_named_introduction(name, member, owner);
            entity.reference = name.clone();
            entity.name = name.clone();
        } else if let Some(owner_name) = owner.map(|owner| owner.format_reference(cast)) {
            entity.introduction = format!("{owner_name}'s {}", noun.format_bare());
            if noun.class == NounClass::Relative && !noun.format_bare().contains("baby") {
                entity.reference = format!("{owner_name}'s {}", noun.singular);
            }
        } else if noun.singular.is_empty() {
            entity = Self::from_notation("a friend");
        }
        entity.kind = Some(member.kind);
        entity.role.clone_from(&member.role);
        entity.pronouns = member.pronouns.filter(|_| !member.is_plural());
        entity.actor = Some(Actor {
            figure: select_figure(member, cast),
            outfit: member.outfit.unwrap_or_default(),
            character_id: member.character_id.clone(),
            features: member.features.clone(),
            ..Actor::default()
        });
        entity
    }

    /// Another member of the same group: "a shy dinosaur", and later "the shy dinosaur".
    pub fn create_group_member(&self, adjective: &str) -> Self {
        let words = format!("{adjective} {}", self.noun.singular);
        Self {
            introduction: format!("{} {words}", select_indefinite_article(&words)),
            reference: format!("the {words}"),
            ..self.clone()
        }
    }

    /// "Pip the raccoon", and later "Pip".
    pub fn with_name(&self, name: &str) -> Self {
        Self {
            introduction: format!("{name} the {}", self.noun.format_bare()),
            reference: name.to_owned(),
            name: name.to_owned(),
            ..self.clone()
        }
    }

    /// A child who is called by `name` from the first mention.
    pub fn create_friend(name: &str) -> Self {
        Self {
            introduction: name.to_owned(),
            ..Self::from_notation("a friend@person-child").with_name(name)
        }
    }

    /// "A very grumpy old goat" becomes "an old goat".
    pub fn remove_modifier(&mut self, modifier: &str) {
        let (indefinite, bare) = (self.noun.format_indefinite(), self.noun.format_bare());
        let is_removed =
            |other: &String| other == modifier || INTENSIFIERS.contains(&other.as_str());
        self.noun.modifiers.retain(|other| !is_removed(other));
        self.introduction = match self.introduction == indefinite {
            true => self.noun.format_indefinite(),
            false => self.introduction.replace(&bare, &self.noun.format_bare()),
        };
    }

    pub fn get_age_group(&self) -> Option<AgeGroup> {
        match self.actor.as_ref()?.figure {
            Figure::Person { age_group, .. } => Some(age_group),
            Figure::Asset { .. } => None,
        }
    }

    /// A toy fish and a drawn bird have none of their species' properties.
    pub fn with_pack_properties(mut self, creatures: &PackTable) -> Self {
        if self.actor.is_some() && self.get_nature_key().is_none() {
            let pack = creatures.find_or_default(&self.list_pack_keys());
            self.pack_properties.clone_from(&pack.properties);
        }
        self
    }

    /// Returns the lower-case words that show that a text mentions the entity.
    pub fn list_terms(&self) -> Vec<String> {
        match self.has_property("named") {
            true => vec![self.name.to_lowercase()],
            false => vec![
                self.noun.singular.to_lowercase(),
                self.noun.plural.to_lowercase(),
            ],
        }
    }

    /// Returns the creature pack that replaces the species' pack for habits such as `joy`.
    pub fn get_nature_key(&self) -> Option<&'static str> {
        ["toy", "drawing"]
            .into_iter()
            .find(|key| self.actor.is_some() && self.has_property(key))
    }

    /// Returns the keys that select the entity's packs, most specific first.
    pub fn list_pack_keys(&self) -> Vec<String> {
        match self.get_age_group() {
            Some(age_group) => vec![format!("class:{age_group:?}")],
            None => list_pack_keys(&self.noun),
        }
    }
}

/// A person of unknown gender gets a hair style that suggests none. It depends on the member's
/// index in `cast`, so that siblings look different.
fn select_figure(member: &CastMember, cast: &[CastMember]) -> Figure {
    let mut figure = member.figure.clone();
    if let Figure::Person { appearance, .. } = &mut figure
        && member.pronouns.is_none()
        && !member.is_child
    {
        let cast_index = cast.iter().position(|other| other == member).unwrap_or(0);
        appearance.hair_style = NEUTRAL_HAIR_STYLES[cast_index % NEUTRAL_HAIR_STYLES.len()];
    }
    figure
}

/// Returns the person that a pack names in place of an asset id.
fn create_person(id: &str) -> Option<Actor> {
    let (age_group, hair_style, outfit) = match id {
        "person-baby" => (AgeGroup::Baby, HairStyle::Short, Outfit::Everyday),
        "person-child" => (AgeGroup::Child, HairStyle::Puffs, Outfit::Overalls),
        "person-adult" => (AgeGroup::Adult, HairStyle::Curly, Outfit::Everyday),
        "person-doctor" => (AgeGroup::Adult, HairStyle::Bun, Outfit::Doctor),
        _ => return None,
    };
    let appearance = Appearance {
        hair_style,
        ..Appearance::default()
    };
    Some(Actor {
        figure: Figure::Person {
            age_group,
            appearance,
        },
        outfit,
        ..Actor::default()
    })
}

pub fn list_pack_keys(noun: &Noun) -> Vec<String> {
    let last_word = noun.singular.rsplit(' ').next().unwrap_or_default();
    let mut keys = vec![
        noun.singular.clone(),
        noun.lemma.clone(),
        last_word.to_owned(),
    ];
    keys.extend(noun.asset_id.clone());
    keys.push(format!("class:{:?}", noun.class));
    keys
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn mass_noun_takes_no_indefinite_article() {
        assert_eq!(Entity::from_notation("some mud@puddle").introduction, "mud");
    }

    #[test]
    fn character_without_pronouns_is_called_by_name() {
        let member = CastMember {
            name: Some("Mia".to_owned()),
            ..CastMember::default()
        };
        let entity = Entity::from_cast_member(&member, &[]);
        assert_eq!(entity.format("he").as_deref(), Some("Mia"));
    }
}
