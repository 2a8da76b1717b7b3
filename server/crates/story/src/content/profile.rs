//! Profiles: the authored text of each noun. `profiles/nouns/classes.toml` describes the fields.

use std::collections::{BTreeMap, HashMap};

use crayonberry_prompt::{Noun, NounClass, find_noun};
use serde::Deserialize;

use super::LeveledText;
use crate::{entity::Entity, text::pluralize};

const DEFAULT_PROFILE_ID: &str = "default";
/// The form that gives one of `Profile::helps`.
pub const HELP_FORM: &str = "help";
/// At the simple level, a form with this suffix adds the text's second layer as another sentence.
pub const LONG_FORM_SUFFIX: &str = "_long";

#[derive(Debug, Default, Deserialize)]
#[serde(default)]
pub struct Profile {
    /// Comma-separated nouns and `class:` keys that select the profile, beside its id.
    words: String,
    /// The profile that supplies missing values. It is `default` when absent.
    extends: Option<String>,
    /// The id of the setting pack to use when the prompt names no place.
    home: Option<String>,
    /// Nouns of the lexicon that complete a story with too few nouns.
    company: Vec<String>,
    /// The number that the texts assume, when it is not the lexicon's.
    number: Option<Number>,
    /// The noun that makes a thing of a pastime or an occasion: "ball" for "tennis".
    head: Option<String>,
    /// What the noun does about each need, by the need's id.
    helps: BTreeMap<String, LeveledText>,
    #[serde(flatten)]
    texts: BTreeMap<String, LeveledText>,
}

#[derive(Debug, Clone, Copy, PartialEq, Deserialize)]
#[serde(rename_all = "kebab-case")]
enum Number {
    Singular,
    Plural,
}

/// A kind of trouble, such as the dark, that a noun can help with.
#[derive(Debug, Deserialize)]
pub struct Need {
    /// What a picture of the trouble shows: a slot of the setting, or a noun in pack notation.
    pub scenery: Option<String>,
    /// Flags of the settings in which the trouble cannot happen.
    #[serde(default)]
    pub forbids: Vec<String>,
    #[serde(flatten)]
    texts: BTreeMap<String, LeveledText>,
}

#[derive(Debug, Default)]
pub struct ProfileTable {
    profiles: BTreeMap<String, Profile>,
    profile_ids_by_word: HashMap<String, String>,
    needs: BTreeMap<String, Need>,
}

impl ProfileTable {
    pub fn new(
        profiles: BTreeMap<String, Profile>,
        needs: BTreeMap<String, Need>,
    ) -> Result<Self, String> {
        let mut profile_ids_by_word = HashMap::new();
        for (id, profile) in &profiles {
            let words = profile.words.split(", ").filter(|word| !word.is_empty());
            for word in words.chain([id.as_str()]).map(normalize_word) {
                if let Some(other_id) = profile_ids_by_word.insert(word.clone(), id.clone()) {
                    return Err(format!("word `{word}` selects `{id}` and `{other_id}`"));
                }
            }
        }
        let table = Self {
            profiles,
            profile_ids_by_word,
            needs,
        };
        for (id, profile) in &table.profiles {
            (table.validate_profile(profile))
                .map_err(|error| format!("profile `{id}`: {error}"))?;
        }
        Ok(table)
    }

    /// Returns the text of `form`, which is a field of the entity's profile or of its need. Without
    /// `need_id`, the need is the first that the entity can help with.
    pub fn find_text(
        &self,
        entity: &Entity,
        form: &str,
        need_id: Option<&str>,
    ) -> Option<&LeveledText> {
        let lineage = self.list_lineage(entity);
        if let Some(text) = lineage.iter().find_map(|profile| profile.texts.get(form)) {
            return Some(text);
        }
        let mut helps = lineage.iter().flat_map(|profile| &profile.helps);
        let (need_id, help) = helps.find(|(id, _)| need_id.is_none_or(|other| other == *id))?;
        match form {
            HELP_FORM => Some(help),
            _ => self.needs.get(need_id)?.texts.get(form),
        }
    }

    /// Returns the needs that the entity can help with: its own, rotated by `variant`, and then
    /// those of its ancestors.
    pub fn list_needs(&self, entity: &Entity, variant: usize) -> Vec<(&String, &Need)> {
        let lineage = self.list_lineage(entity).into_iter();
        let need_ids = lineage.flat_map(|profile| {
            let count = profile.helps.len();
            (profile.helps.keys().cycle())
                .skip(variant % count.max(1))
                .take(count)
        });
        need_ids
            .filter_map(|id| self.needs.get_key_value(id))
            .collect()
    }

    /// Lists every form that `find_text` can have a text for, with repeats.
    pub fn list_forms(&self) -> impl Iterator<Item = &str> {
        let profile_forms = self
            .profiles
            .values()
            .flat_map(|profile| profile.texts.keys());
        let need_forms = self.needs.values().flat_map(|need| need.texts.keys());
        (profile_forms.chain(need_forms).map(String::as_str)).chain([HELP_FORM])
    }

    pub fn find_home(&self, entity: &Entity) -> Option<&str> {
        (self.list_lineage(entity).into_iter()).find_map(|profile| profile.home.as_deref())
    }

    /// Returns the nouns that go with the entity.
    pub fn list_company(&self, entity: &Entity) -> &[String] {
        let lineage = self.list_lineage(entity).into_iter();
        lineage
            .map(|profile| profile.company.as_slice())
            .find(|company| !company.is_empty())
            .unwrap_or_default()
    }

    /// Tells whether a word of the entity, and not only its class, selects a profile.
    pub fn has_own_profile(&self, entity: &Entity) -> bool {
        self.find_word_profile(entity).is_some()
    }

    /// Tells whether the entity's own profile has texts, or makes it a thing that has. The profile
    /// of a place or an occasion does neither.
    pub fn has_own_texts(&self, entity: &Entity) -> bool {
        self.find_word_profile(entity).is_some_and(|profile| {
            !profile.texts.is_empty() || (profile.head.is_some() && profile.extends.is_some())
        })
    }

    /// Returns the entity with the number and the head noun that its profile's texts assume.
    pub fn adapt_entity(&self, entity: &Entity) -> Entity {
        if entity.actor.is_some() {
            return entity.clone();
        }
        let lineage = self.list_lineage(entity);
        let mut noun = entity.noun.clone();
        noun.is_plural = find_noun(&noun.singular).is_some_and(|entry| entry.is_plural);
        if let Some(head) = lineage.iter().find_map(|profile| profile.head.as_ref()) {
            noun.singular = format!("{} {head}", noun.singular);
            noun.plural = pluralize(&noun.singular);
            (noun.is_plural, noun.is_mass, noun.is_proper) = (false, false, false);
        }
        if let Some(number) = lineage.iter().find_map(|profile| profile.number) {
            noun.is_plural |= number == Number::Plural && !noun.is_mass;
            noun.is_mass &= number == Number::Plural;
        }
        let mut adapted = Entity::from_noun(&noun);
        if adapted.has_property("many") && !noun.is_proper && !noun.is_unique {
            adapted.introduction = format!("some {}", noun.format_bare());
        }
        adapted
    }

    /// Returns the entity's profile and its ancestors, nearest first.
    fn list_lineage(&self, entity: &Entity) -> Vec<&Profile> {
        let class_keys = [
            entity
                .get_age_group()
                .map(|group| format!("class:{group:?}")),
            Some(format!("class:{}", entity.noun.class)),
        ];
        let profile = (self.find_word_profile(entity))
            .or_else(|| class_keys.iter().flatten().find_map(|key| self.find(key)));
        let get_parent = |profile: &&Profile| self.profiles.get(profile.extends.as_ref()?);
        std::iter::successors(profile, get_parent)
            .chain(self.profiles.get(DEFAULT_PROFILE_ID))
            .collect()
    }

    /// A character's job comes before its species, so a superhero grandma has a superhero's texts.
    fn find_word_profile(&self, entity: &Entity) -> Option<&Profile> {
        let nouns = entity.role.iter().chain([&entity.noun]);
        (nouns.flat_map(list_words_of_noun)).find_map(|word| self.find(word))
    }

    fn find(&self, word: &str) -> Option<&Profile> {
        let id = self.profile_ids_by_word.get(&normalize_word(word))?;
        self.profiles.get(id)
    }

    fn validate_profile(&self, profile: &Profile) -> Result<(), String> {
        let default_profile = self.profiles.get(DEFAULT_PROFILE_ID);
        let has_default =
            |form: &String| default_profile.is_some_and(|other| other.texts.contains_key(form));
        if let Some(form) = profile.texts.keys().find(|form| !has_default(form)) {
            return Err(format!("field `{form}` has no default"));
        }
        if let Some(id) = (profile.helps.keys()).find(|id| !self.needs.contains_key(*id)) {
            return Err(format!("need `{id}` does not exist"));
        }
        if let Some(word) = (profile.company.iter()).find(|word| find_noun(word).is_none()) {
            return Err(format!("company `{word}` is not in the lexicon"));
        }
        match &profile.extends {
            Some(id) if !self.profiles.contains_key(id) => {
                Err(format!("parent `{id}` does not exist"))
            }
            _ => Ok(()),
        }
    }
}

fn normalize_word(word: &str) -> String {
    word.to_lowercase().replace('-', " ")
}

/// Returns the words that can select a profile, most specific first. A "snow goose" is a goose,
/// but a "paper crane" is no vehicle. A labrador is drawn as a dog because it is one.
fn list_words_of_noun(noun: &Noun) -> impl Iterator<Item = &str> {
    let has_same_class = |word: &&str| find_noun(word).is_some_and(|head| head.class == noun.class);
    let last_word = noun.singular.rsplit(' ').next().filter(has_same_class);
    let species = (noun.asset_id.as_deref())
        .filter(|_| noun.class == NounClass::Animal && noun.drawn_as.is_none());
    [noun.singular.as_str(), &noun.lemma]
        .into_iter()
        .chain(last_word)
        .chain(species)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::content::get_content;

    fn create_entity(word: &str) -> Entity {
        Entity::from_noun(find_noun(word).unwrap())
    }

    fn get_table() -> &'static ProfileTable {
        &get_content().unwrap().profiles
    }

    #[test]
    fn breed_has_the_profile_of_its_species() {
        let profile = get_table().find_word_profile(&create_entity("labrador"));
        assert!(std::ptr::eq(profile.unwrap(), &get_table().profiles["dog"]));
    }

    #[test]
    fn last_word_of_another_class_selects_no_profile() {
        assert!(!get_table().has_own_profile(&create_entity("paper crane")));
    }

    #[test]
    fn pastime_is_adapted_to_the_thing_that_it_uses() {
        let entity = get_table().adapt_entity(&create_entity("tennis"));
        assert_eq!(entity.introduction, "a tennis ball");
    }

    #[test]
    fn field_without_a_default_is_rejected() {
        let profiles = toml::from_str("[default]\n[cat]\npurr = 'Prr'").unwrap();
        assert!(ProfileTable::new(profiles, BTreeMap::new()).is_err());
    }

    #[test]
    fn every_need_has_the_same_texts() {
        let mut needs = get_table().needs.values();
        let first_need = needs.next().unwrap();
        assert!(needs.all(|need| need.texts.keys().eq(first_need.texts.keys())));
    }
}
