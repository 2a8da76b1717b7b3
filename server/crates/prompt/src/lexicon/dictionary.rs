//! General English, imported by `scripts/import-dictionary.mjs`. It keeps real words from being
//! corrected or questioned, and gives their parts of speech.

use std::collections::HashMap;

use super::{
    NounEntry, NounOrigin,
    inflection::{list_stems, pluralize_noun},
};
use crate::{NounClass, data};

#[derive(Debug, Default, Clone, Copy, PartialEq)]
pub struct PartsOfSpeech {
    pub is_noun: bool,
    pub is_verb: bool,
    pub is_adjective: bool,
    pub is_adverb: bool,
}

pub struct Dictionary {
    entries: HashMap<String, (PartsOfSpeech, Option<NounClass>)>,
}

impl Dictionary {
    /// A line is a word, its tags (`n`, `v`, `j` for adjective, `r` for adverb) and its noun class.
    pub fn load() -> Self {
        let parse_line = |line: &str| {
            let mut fields = line.split('\t');
            let word = fields.next().unwrap_or_default().to_owned();
            let tags = fields.next().unwrap_or_default();
            let parts_of_speech = PartsOfSpeech {
                is_noun: tags.contains('n'),
                is_verb: tags.contains('v'),
                is_adjective: tags.contains('j'),
                is_adverb: tags.contains('r'),
            };
            let class = fields.next().and_then(|class| class.parse().ok());
            (word, (parts_of_speech, class))
        };
        let entries = data::read_text("dictionary.tsv")
            .lines()
            .map(parse_line)
            .collect();
        Self { entries }
    }

    pub fn contains(&self, word: &str) -> bool {
        self.entries.contains_key(word)
    }

    pub fn get(&self, word: &str) -> PartsOfSpeech {
        self.entries
            .get(word)
            .map(|entry| entry.0)
            .unwrap_or_default()
    }

    pub fn find_noun(&self, word: &str) -> Option<NounEntry> {
        let singular = list_stems(word)
            .into_iter()
            .filter(|stem| pluralize_noun(stem) == word)
            .chain([word.to_owned()])
            .find(|candidate| self.get(candidate).is_noun)?;
        let class = match self.entries[&singular] {
            // WordNet's first sense of such a word is often an obscure animal: a "plug" is a horse.
            (parts, Some(NounClass::Animal)) if parts.is_verb => NounClass::Thing,
            (_, class) => class.unwrap_or(NounClass::Abstract),
        };
        let mut entry = NounEntry::new(&singular, class, NounOrigin::Dictionary);
        entry.noun.is_plural = singular != word;
        entry.noun.is_mass =
            !entry.noun.is_plural && (class == NounClass::Material || word.ends_with("ness"));
        Some(entry)
    }
}
