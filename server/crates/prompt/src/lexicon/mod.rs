//! What the crate knows about words: curated nouns, word sets and a general dictionary.

mod dictionary;
mod inflection;
mod nouns;

use std::{
    collections::{BTreeMap, BTreeSet, HashMap},
    sync::LazyLock,
};

use dictionary::Dictionary;
pub use dictionary::PartsOfSpeech;
pub use inflection::{Conjugator, VerbForm, VerbReading};
pub use nouns::{NounEntry, NounOrigin, NounTable};
use serde::Deserialize;
use strum::VariantArray;

use crate::{NounClass, data};

pub static LEXICON: LazyLock<Lexicon> = LazyLock::new(Lexicon::load);

/// The numbers that are read as a year when nothing is counted: "opens into 1920".
const YEARS: std::ops::Range<u16> = 1001..3000;

/// Labels that are computed for a token, and not listed in a data file.
const COMPUTED_SETS: [&str; 14] = [
    "@word",
    "@name",
    "@emoji",
    "@capitalized",
    "@number",
    "@noun",
    "@plural",
    "@animate",
    "@function",
    "@unknown",
    "@manner-adverb",
    "@gerund",
    "@third-person",
    "@year",
];

/// A file of `data/words`. Each set is a list of words separated by white space.
#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
struct WordFile {
    /// Sets of grammatical words. Their members are also in `@function`.
    function: BTreeMap<String, String>,
    /// Sets whose members match only as they are written.
    exact: BTreeMap<String, String>,
    /// Sets whose members also match in the plural and in every verb form.
    inflected: BTreeMap<String, String>,
    expansions: HashMap<String, String>,
    emoji: HashMap<String, String>,
}

pub struct Lexicon {
    pub nouns: NounTable,
    pub conjugator: Conjugator,
    /// Every curated word form, sorted.
    pub spelling_targets: Vec<String>,
    /// Every form of the words that the safety check looks for behind a disguise, sorted.
    pub blocked_forms: Vec<String>,
    dictionary: Dictionary,
    set_names: BTreeSet<String>,
    exact_sets_by_word: HashMap<String, Vec<String>>,
    inflected_sets_by_word: HashMap<String, Vec<String>>,
    expansions: HashMap<String, String>,
    emoji_nouns: HashMap<String, String>,
}

impl Lexicon {
    fn load() -> Self {
        let class_sets = NounClass::VARIANTS.iter().map(|class| format!("@{class}"));
        let mut lexicon = Self {
            nouns: NounTable::load(),
            conjugator: Conjugator::load(),
            spelling_targets: Vec::new(),
            blocked_forms: Vec::new(),
            dictionary: Dictionary::load(),
            set_names: COMPUTED_SETS
                .map(String::from)
                .into_iter()
                .chain(class_sets)
                .collect(),
            exact_sets_by_word: HashMap::new(),
            inflected_sets_by_word: HashMap::new(),
            expansions: HashMap::new(),
            emoji_nouns: HashMap::new(),
        };
        for file in data::read_toml_directory::<WordFile>("words/") {
            lexicon.add_word_file(file);
        }
        lexicon.spelling_targets = lexicon.list_curated_forms();
        lexicon.blocked_forms = lexicon.list_blocked_forms();
        lexicon
    }

    fn add_word_file(&mut self, file: WordFile) {
        let function_words: Vec<&str> = file.function.values().map(String::as_str).collect();
        let function_set = ("function".to_owned(), function_words.join(" "));
        let exact_sets = file
            .function
            .into_iter()
            .chain(file.exact)
            .chain([function_set]);
        let mut index_set = |index: &mut HashMap<String, Vec<String>>, name: &str, words: &str| {
            for word in words.split_whitespace() {
                index
                    .entry(word.to_owned())
                    .or_default()
                    .push(format!("@{name}"));
            }
            self.set_names.insert(format!("@{name}"));
        };
        for (name, words) in exact_sets {
            index_set(&mut self.exact_sets_by_word, &name, &words);
        }
        for (name, words) in file.inflected {
            index_set(&mut self.inflected_sets_by_word, &name, &words);
        }
        self.expansions.extend(file.expansions);
        self.emoji_nouns.extend(file.emoji);
    }

    fn list_curated_forms(&self) -> Vec<String> {
        let mut forms: BTreeSet<String> = self.nouns.list_words().collect();
        for (word, sets) in self
            .exact_sets_by_word
            .iter()
            .chain(&self.inflected_sets_by_word)
        {
            let has_set = |name: &str| sets.iter().any(|set| set == name);
            if has_set("@verb") {
                let verb = self.conjugator.conjugate(word);
                forms.extend([verb.base, verb.third_person, verb.past, verb.gerund]);
            } else if has_set("@adjective") || has_set("@function") || has_set("@generic-noun") {
                forms.insert(word.clone());
            }
        }
        forms.into_iter().collect()
    }

    fn list_blocked_forms(&self) -> Vec<String> {
        let is_blocked = |sets: &[String]| sets.iter().any(|set| set.starts_with("@unsafe-"));
        let forms: BTreeSet<String> = self
            .inflected_sets_by_word
            .iter()
            .filter(|(_, sets)| is_blocked(sets))
            .map(|(word, _)| self.conjugator.conjugate(word))
            .flat_map(|verb| [verb.base, verb.third_person, verb.past, verb.gerund])
            .collect();
        forms.into_iter().collect()
    }

    pub fn has_set(&self, set_name: &str) -> bool {
        self.set_names.contains(set_name)
    }

    /// Whether the data files list exactly `word` in the set.
    pub fn is_in_set(&self, set_name: &str, word: &str) -> bool {
        [&self.exact_sets_by_word, &self.inflected_sets_by_word]
            .iter()
            .filter_map(|index| index.get(word))
            .any(|sets| sets.iter().any(|set| set == set_name))
    }

    /// Everything that a pattern can match in the lower-case `word`.
    pub fn list_labels(&self, word: &str) -> Vec<String> {
        let mut forms = vec![word.to_owned()];
        if !self.is_in_set("@function", word) && !self.is_in_set("@uninflected", word) {
            forms.extend(self.list_base_forms(word));
        }
        let inflected_sets = forms
            .iter()
            .filter_map(|form| self.inflected_sets_by_word.get(form));
        let sets = inflected_sets.chain(self.exact_sets_by_word.get(word));
        let mut labels: Vec<String> = sets.flatten().cloned().collect();
        labels.extend(forms);

        let noun = self.nouns.find(word).map(|entry| &entry.noun);
        let is_word = word.starts_with(char::is_alphanumeric);
        let suffix =
            word.trim_start_matches(|character| matches!(character, '0'..='9' | ',' | ':'));
        let is_number = is_word && suffix != word && ["", "st", "nd", "rd", "th"].contains(&suffix);
        let computed_labels = [
            ("@word", is_word),
            ("@number", is_number || self.is_in_set("@numeral", word)),
            ("@unknown", is_word && !is_number && !self.is_known(word)),
            (
                "@manner-adverb",
                word.ends_with("ly") && self.dictionary.get(word).is_adverb,
            ),
            (
                "@gerund",
                word.ends_with("ing") && self.describe_gerund(word).is_some(),
            ),
            (
                "@third-person",
                word.ends_with('s')
                    && (self.find_verb(word))
                        .is_some_and(|verb| verb.form == VerbForm::ThirdPerson),
            ),
            (
                "@year",
                word.parse().is_ok_and(|year| YEARS.contains(&year)),
            ),
            ("@noun", noun.is_some()),
            ("@plural", noun.is_some_and(|noun| noun.is_plural)),
            ("@animate", noun.is_some_and(|noun| noun.class.is_animate())),
        ];
        let applicable = computed_labels.into_iter().filter(|(_, applies)| *applies);
        labels.extend(applicable.map(|(label, _)| label.to_owned()));
        labels.extend(noun.map(|noun| format!("@{}", noun.class)));
        labels
    }

    fn list_base_forms(&self, word: &str) -> Vec<String> {
        let verb_bases = self
            .conjugator
            .analyze(word)
            .into_iter()
            .map(|reading| reading.base);
        let singular = self
            .nouns
            .find(word)
            .map(|entry| entry.noun.singular.to_lowercase());
        let mut forms: Vec<String> = verb_bases
            .chain(singular)
            .filter(|form| {
                form != word
                    && (!self.is_in_set("@function", form) || self.is_in_set("@verb", form))
            })
            .collect();
        forms.dedup();
        forms
    }

    /// The likeliest reading of `word` as a verb.
    pub fn find_verb(&self, word: &str) -> Option<VerbReading> {
        self.list_verb_readings(word).into_iter().next()
    }

    /// The readings of `word` as a curated verb, or else its first as a verb of the dictionary.
    pub fn list_verb_readings(&self, word: &str) -> Vec<VerbReading> {
        let readings = self.conjugator.analyze(word).into_iter();
        let (curated, others): (Vec<_>, Vec<_>) =
            readings.partition(|reading| self.is_in_set("@verb", &reading.base));
        if !curated.is_empty() {
            return curated;
        }
        let is_dictionary_verb = |reading: &VerbReading| self.dictionary.get(&reading.base).is_verb;
        Vec::from_iter(others.into_iter().find(is_dictionary_verb))
    }

    /// The base form of a verb, or else the singular of a noun.
    pub fn find_stem(&self, word: &str) -> String {
        match self.find_verb(word) {
            Some(verb) => verb.base,
            None => self.describe_noun(word).noun.singular.to_lowercase(),
        }
    }

    /// What `word` can be, counting its inflections.
    pub fn get_parts_of_speech(&self, word: &str) -> PartsOfSpeech {
        let listed = self.dictionary.get(word);
        PartsOfSpeech {
            is_noun: self.nouns.find(word).is_some() || self.dictionary.find_noun(word).is_some(),
            is_verb: self.find_verb(word).is_some(),
            is_adjective: listed.is_adjective || self.is_in_set("@adjective", word),
            is_adverb: listed.is_adverb,
        }
    }

    /// The entry for any noun: curated, a compound of a curated head, in the dictionary, or unknown.
    pub fn describe_noun(&self, word: &str) -> NounEntry {
        let curated = self.nouns.find(word).cloned();
        curated
            .or_else(|| self.describe_gerund(word))
            .or_else(|| self.dictionary.find_noun(word))
            .map(|entry| self.nouns.borrow_picture(entry))
            .unwrap_or_else(|| self.nouns.describe_unknown(word))
    }

    /// "juggling" as the name of a pastime.
    fn describe_gerund(&self, word: &str) -> Option<NounEntry> {
        self.find_verb(word)
            .filter(|reading| reading.form == VerbForm::Gerund)?;
        let mut entry = NounEntry::new(word, NounClass::Pastime, NounOrigin::Dictionary);
        entry.noun.is_mass = true;
        Some(entry)
    }

    /// The right form of a curated word that was inflected by the regular rule: "butterflys", "goed".
    pub fn find_irregular_form(&self, word: &str) -> Option<String> {
        inflection::list_stems(word).into_iter().find_map(|stem| {
            let noun = self.nouns.find(&stem).filter(|_| word.ends_with('s'));
            let verb = self
                .is_in_set("@verb", &stem)
                .then(|| self.conjugator.conjugate(&stem));
            let verb_form = verb.map(|verb| match word.chars().last() {
                Some('s') => verb.third_person,
                Some('d') => verb.past,
                _ => verb.gerund,
            });
            noun.map(|entry| entry.noun.plural.clone()).or(verb_form)
        })
    }

    pub fn is_curated(&self, word: &str) -> bool {
        self.spelling_targets
            .binary_search_by(|target| target.as_str().cmp(word))
            .is_ok()
    }

    pub fn is_known(&self, word: &str) -> bool {
        self.is_curated(word)
            || self.nouns.find(word).is_some()
            || self.dictionary.contains(word)
            || self.dictionary.find_noun(word).is_some()
            || self.find_verb(word).is_some()
            || self.is_in_set("@informal", word)
            || self.is_in_set("@calendar", word)
            || self.is_in_set("@nationality", word)
            || (word.contains('-') && word.split('-').all(|part| self.is_known(part)))
    }

    /// The full words for a contraction, an abbreviation or a frequent misspelling.
    pub fn get_expansion(&self, word: &str) -> Option<&str> {
        self.expansions.get(word).map(String::as_str)
    }

    /// The noun for an emoji whose Unicode name would mislead. Empty for a decorative emoji.
    pub fn get_emoji_noun(&self, emoji_name: &str) -> Option<&str> {
        self.emoji_nouns.get(emoji_name).map(String::as_str)
    }
}
