use crayonberry_types::{Outfit, Weather};
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};

#[derive(
    Debug,
    Default,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
pub enum NounClass {
    Animal,
    /// A fantasy being or a robot.
    Creature,
    /// A job or a kind of person: pirate, teacher, girl.
    Person,
    /// A family member or a friend.
    Relative,
    Place,
    /// A place that can be built, opened or run: bakery, hotel, lighthouse.
    Building,
    Vehicle,
    Food,
    Toy,
    Clothing,
    Instrument,
    Plant,
    /// The sky and the weather: sun, cloud, storm.
    Nature,
    BodyPart,
    Material,
    /// A sport, a game or an art: ballet, soccer.
    Pastime,
    /// A holiday or an event: Halloween, picnic, race.
    Occasion,
    /// Something that cannot be held or drawn: hug, secret, song.
    Abstract,
    #[default]
    Thing,
}

impl NounClass {
    pub fn is_animate(self) -> bool {
        matches!(
            self,
            Self::Animal | Self::Creature | Self::Person | Self::Relative
        )
    }
}

/// A noun in the parent's own word, with its spelling corrected.
#[derive(Debug, Default, Clone, PartialEq, Serialize)]
pub struct Noun {
    /// The lexicon's head word ("dog" for "doggy"), or `singular` for a noun outside it.
    pub lemma: String,
    pub singular: String,
    pub plural: String,
    /// Adjectives and noun modifiers, in order: ["lost", "golden"].
    pub modifiers: Vec<String>,
    /// The parent wrote the plural, or the noun has no singular ("scissors").
    pub is_plural: bool,
    /// Takes no indefinite article: "bread", "ballet".
    pub is_mass: bool,
    /// Takes no article at all: "Mars", "Halloween".
    pub is_proper: bool,
    /// Always takes the definite article: "the sun".
    pub is_unique: bool,
    pub count: Option<u32>,
    pub class: NounClass,
    /// Finer distinctions than `class`: "large", "machine", "aircraft".
    pub properties: Vec<String>,
    /// The rig creature, set piece or prop that draws it.
    pub asset_id: Option<String>,
    /// What the asset shows, when that is only similar to the noun: "a lizard".
    pub drawn_as: Option<String>,
    pub outfit: Option<Outfit>,
    pub weather: Option<Weather>,
}

impl Noun {
    pub fn has_property(&self, property: &str) -> bool {
        self.properties.iter().any(|own| own == property)
    }

    /// The head in the parent's number: "crown", "socks".
    pub fn get_head(&self) -> &str {
        if self.is_plural {
            &self.plural
        } else {
            &self.singular
        }
    }

    /// "lost crown".
    pub fn format_bare(&self) -> String {
        let mut words: Vec<&str> = self.modifiers.iter().map(String::as_str).collect();
        words.push(self.get_head());
        words.join(" ")
    }

    /// "a lost crown", "socks", "bread", "the sun", "Mars".
    pub fn format_indefinite(&self) -> String {
        let bare = self.format_bare();
        if self.is_unique {
            format!("the {bare}")
        } else if self.is_plural || self.is_mass || self.is_proper {
            bare
        } else {
            format!("{} {bare}", select_indefinite_article(&bare))
        }
    }

    /// "the crown", "the socks", "Mars".
    pub fn format_definite(&self) -> String {
        if self.is_proper {
            self.get_head().to_owned()
        } else {
            format!("the {}", self.get_head())
        }
    }
}

/// "a" or "an", by the first sound of `phrase`.
pub fn select_indefinite_article(phrase: &str) -> &'static str {
    const CONSONANT_SOUND_PREFIXES: [&str; 13] = [
        "unic", "unif", "univ", "unio", "uniq", "unit", "uk", "uf", "us", "ut", "eu", "ewe", "one",
    ];
    const VOWEL_SOUND_PREFIXES: [&str; 7] =
        ["hour", "honest", "honor", "honour", "heir", "x-", "mri"];
    let phrase = phrase.to_lowercase();
    let has_prefix = |prefixes: &[&str]| prefixes.iter().any(|prefix| phrase.starts_with(prefix));
    let starts_with_vowel = phrase.starts_with(['a', 'e', 'i', 'o', 'u']);
    if has_prefix(&VOWEL_SOUND_PREFIXES)
        || (starts_with_vowel && !has_prefix(&CONSONANT_SOUND_PREFIXES))
    {
        "an"
    } else {
        "a"
    }
}
