//! Story prompt parser, safety check and themes.
//!
//! A prompt passes through `safety`, then through the stages that `parse` lists. Vocabulary and
//! rules are the files of `data/`.

mod data;
mod lexicon;
mod model;
mod parse;
mod regression;
mod review;
mod safety;
mod syntax;
mod text;
mod themes;

use std::collections::BTreeSet;

use lexicon::LEXICON;
pub use model::*;
pub use parse::{create_child, list_concern_features, parse_prompt};
pub use regression::{ClassifierFeature, WeightSign};
pub use safety::{check_book_safety, check_safety, list_safety_features};
pub use themes::list_themes;

/// All forms of the verb with this base form.
pub fn conjugate_verb(base: &str) -> VerbForms {
    LEXICON.conjugator.conjugate(base)
}

/// The curated noun that `phrase` is a form of, ignoring case.
pub fn find_noun(phrase: &str) -> Option<&'static Noun> {
    LEXICON.nouns.find(phrase).map(|entry| &entry.noun)
}

/// Every rig creature, set piece and prop that the lexicon or a theme refers to.
pub fn list_asset_ids() -> BTreeSet<&'static str> {
    let entries = LEXICON.nouns.list_entries();
    let theme_ids = list_themes().iter().map(|theme| theme.prop_id.as_str());
    entries
        .filter_map(|entry| entry.noun.asset_id.as_deref())
        .chain(theme_ids)
        .collect()
}

/// Every background that the lexicon refers to.
pub fn list_background_ids() -> BTreeSet<&'static str> {
    let entries = LEXICON.nouns.list_entries();
    entries
        .filter_map(|entry| entry.background_id.as_deref())
        .collect()
}
