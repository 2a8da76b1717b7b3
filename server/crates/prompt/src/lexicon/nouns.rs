//! The curated nouns of `data/nouns`.

use std::collections::{BTreeMap, HashMap};

use crayonberry_types::{AgeGroup, Outfit, Weather, WordCategory};
use serde::Deserialize;

use super::inflection::{list_stems, pluralize_noun};
use crate::{Noun, NounClass, data, text::remove_accents};

/// A compound's head is at least this long, so that "carpet" is not a pet.
const MIN_COMPOUND_HEAD_LENGTH: usize = 3;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct NounFile {
    class: NounClass,
    groups: Vec<NounGroup>,
    #[serde(default)]
    mass: Vec<String>,
    #[serde(default)]
    unique: Vec<String>,
    #[serde(default)]
    plural_only: Vec<String>,
    /// Irregular plurals, by singular.
    #[serde(default)]
    plurals: HashMap<String, String>,
    /// The lemmas of the groups that have each property.
    #[serde(default)]
    properties: BTreeMap<String, Vec<String>>,
}

/// Nouns that share a picture.
#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
struct NounGroup {
    /// Synonyms. The first is the lemma of all of them.
    words: Vec<String>,
    /// Kinds of the lemma, which the picture shows well enough.
    kinds: Vec<String>,
    /// Other things that the picture only resembles.
    similar: Vec<String>,
    /// Endings that make an invented word a kind of the lemma: "saurus".
    suffixes: Vec<String>,
    asset: Option<String>,
    background: Option<String>,
    preposition: Option<String>,
    outfit: Option<Outfit>,
    weather: Option<Weather>,
    age: Option<AgeGroup>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum NounOrigin {
    Curated,
    Dictionary,
    /// Classified by its ending or by the parent's answer.
    Inferred,
    Unknown,
}

#[derive(Debug, Clone, PartialEq)]
pub struct NounEntry {
    pub noun: Noun,
    pub origin: NounOrigin,
    pub background_id: Option<String>,
    pub preposition: Option<String>,
    pub age_group: Option<AgeGroup>,
    /// The lemma that this noun is a synonym or a kind of.
    pub hypernym: Option<String>,
}

impl NounEntry {
    pub fn new(singular: &str, class: NounClass, origin: NounOrigin) -> Self {
        let noun = Noun {
            lemma: singular.to_owned(),
            singular: singular.to_owned(),
            plural: pluralize_noun(singular),
            class,
            ..Noun::default()
        };
        Self {
            noun,
            origin,
            background_id: None,
            preposition: None,
            age_group: None,
            hypernym: None,
        }
    }

    /// Applies the parent's answer to "What is a snorgle?".
    pub fn define_as(&mut self, category: WordCategory) {
        self.origin = NounOrigin::Inferred;
        self.noun.drawn_as = None;
        (self.noun.class, self.noun.asset_id) = match category {
            WordCategory::Animal => (NounClass::Creature, None),
            WordCategory::Person => (NounClass::Person, None),
            WordCategory::Place => (NounClass::Place, None),
            WordCategory::Vehicle => (NounClass::Vehicle, Some("car".to_owned())),
            WordCategory::Thing => (NounClass::Thing, None),
        };
    }
}

#[derive(Default)]
pub struct NounTable {
    /// Singular and plural entries, by `create_key`.
    entries: HashMap<String, NounEntry>,
    lemmas_by_suffix: Vec<(String, String)>,
}

impl NounTable {
    pub fn load() -> Self {
        let mut table = Self::default();
        let mut plural_entries = Vec::new();
        for file in data::read_toml_directory::<NounFile>("nouns/") {
            for group in &file.groups {
                let suffixes = group.suffixes.iter();
                let lemma = || group.words[0].clone();
                table
                    .lemmas_by_suffix
                    .extend(suffixes.map(|suffix| (suffix.clone(), lemma())));
                for word in group.words.iter().chain(&group.kinds).chain(&group.similar) {
                    let entry = create_entry(word, group, &file);
                    plural_entries.push(entry.clone());
                    let earlier_entry = table.entries.insert(create_key(word), entry);
                    assert!(earlier_entry.is_none(), "noun {word} is defined twice");
                }
            }
        }
        // A plural never hides a word of its own: "glasses" is not the plural of "glass".
        for mut entry in plural_entries
            .into_iter()
            .filter(|entry| !entry.noun.is_proper)
        {
            (
                entry.noun.is_plural,
                entry.noun.is_mass,
                entry.noun.is_unique,
            ) = (true, false, false);
            table
                .entries
                .entry(create_key(&entry.noun.plural))
                .or_insert(entry);
        }
        table
    }

    /// Ignores case, accents, spaces and hyphens: "Ice-cream" finds "ice cream".
    pub fn find(&self, phrase: &str) -> Option<&NounEntry> {
        self.entries.get(&create_key(phrase))
    }

    pub fn list_entries(&self) -> impl Iterator<Item = &NounEntry> {
        self.entries.values()
    }

    /// Each word of each noun, in lower case.
    pub fn list_words(&self) -> impl Iterator<Item = String> {
        self.list_entries()
            .flat_map(|entry| entry.noun.get_head().split([' ', '-']))
            .map(str::to_lowercase)
    }

    /// Gives a dictionary noun the picture of its curated head, if they are of one class:
    /// "swordfish" is drawn as a fish.
    pub fn borrow_picture(&self, mut entry: NounEntry) -> NounEntry {
        if entry.origin == NounOrigin::Dictionary
            && let Some(head) = self.find_compound_head(&entry.noun.singular)
            && head.noun.class == entry.noun.class
        {
            entry.noun.asset_id = head.noun.asset_id.clone();
            entry.background_id = head.background_id.clone();
        }
        entry
    }

    /// An invented noun. Its ending classifies it if possible: "pizzasaurus", "dragonbunny".
    pub fn describe_unknown(&self, word: &str) -> NounEntry {
        let is_singular = |stem: &String| {
            pluralize_noun(stem) == word && !word.ends_with("us") && !word.ends_with("ss")
        };
        let singular = list_stems(word).into_iter().find(is_singular);
        let singular = singular.as_deref().unwrap_or(word);
        let mut entry = NounEntry::new(singular, NounClass::Thing, NounOrigin::Unknown);
        entry.noun.is_plural = singular != word;
        if let Some(head) = self.find_compound_head(singular) {
            entry.origin = NounOrigin::Inferred;
            entry.noun.class = head.noun.class;
            entry.noun.asset_id = head.noun.asset_id.clone();
            entry.noun.drawn_as = head
                .noun
                .asset_id
                .as_ref()
                .map(|_| head.noun.format_indefinite());
            entry.background_id = head.background_id.clone();
        }
        entry
    }

    fn find_compound_head(&self, word: &str) -> Option<&NounEntry> {
        let by_suffix = self
            .lemmas_by_suffix
            .iter()
            .find(|(suffix, _)| word.ends_with(suffix));
        by_suffix
            .and_then(|(_, lemma)| self.find(lemma))
            .or_else(|| {
                (MIN_COMPOUND_HEAD_LENGTH..word.len())
                    .filter_map(|index| word.split_at_checked(index))
                    .filter(|(start, head)| {
                        let has_noun_start = self.find(start).is_some();
                        head.len() >= MIN_COMPOUND_HEAD_LENGTH + usize::from(!has_noun_start)
                    })
                    .find_map(|(_, head)| self.find(head))
            })
    }
}

fn create_key(phrase: &str) -> String {
    let mut key = remove_accents(phrase).to_lowercase();
    key.retain(char::is_alphanumeric);
    key
}

fn create_entry(word: &String, group: &NounGroup, file: &NounFile) -> NounEntry {
    let mut entry = NounEntry::new(word, file.class, NounOrigin::Curated);
    let lemma = group.words.first().unwrap_or(word);
    let noun = &mut entry.noun;
    if group.words.contains(word) {
        noun.lemma = lemma.clone();
    }
    if group.similar.contains(word) {
        let article = match file.mass.contains(lemma) || file.plural_only.contains(lemma) {
            true => String::new(),
            false => format!("{} ", crate::select_indefinite_article(lemma)),
        };
        noun.drawn_as = Some(format!("{article}{lemma}"));
    } else {
        entry.hypernym = Some(lemma.clone());
    }
    noun.is_plural = file.plural_only.contains(word);
    noun.is_mass = file.mass.contains(word);
    noun.is_unique = file.unique.contains(word);
    // A capitalized animal or thing ("T. rex", "Christmas tree") still takes an article.
    let can_be_proper = matches!(file.class, NounClass::Place | NounClass::Occasion);
    noun.is_proper = can_be_proper && word.starts_with(char::is_uppercase) && !noun.is_unique;
    if let Some(plural) = file.plurals.get(word).or(noun.is_plural.then_some(word)) {
        noun.plural = plural.clone();
    }
    noun.properties = (file.properties.iter())
        .filter(|(_, lemmas)| lemmas.contains(lemma))
        .map(|(property, _)| property.clone())
        .collect();
    noun.asset_id = group.asset.clone();
    noun.outfit = group.outfit;
    noun.weather = group.weather;
    entry.background_id = group.background.clone();
    entry.preposition = group.preposition.clone();
    entry.age_group = group.age;
    entry
}
