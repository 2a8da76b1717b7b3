//! The replacements that vary a page's words and fit them to a book. `wording.toml` describes each list.

use std::collections::{HashMap, HashSet};

use crayonberry_types::Expression;
use serde::Deserialize;

/// Phrases, each with the one that replaces it.
pub type Replacements = Vec<(String, String)>;

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Wording {
    pub synonyms: Replacements,
    pub simple_synonyms: Replacements,
    pub older_synonyms: Replacements,
    pub sounds: HashSet<String>,
    pub richer_words: Replacements,
    pub longer_words: Replacements,
    pub formal_words: Replacements,
    pub plainer_words: Replacements,
    pub fuller_phrases: Replacements,
    pub distinct_phrases: Replacements,
    pub group_words: Replacements,
    pub night_words: Replacements,
    pub childish_exclamations: Vec<String>,
    pub speech_manners: HashMap<Expression, Vec<String>>,
}
