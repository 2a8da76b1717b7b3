//! Expands an excluded word to every term and picture that would show it.

use std::{
    collections::{BTreeMap, BTreeSet},
    sync::LazyLock,
};

use crate::{
    Exclusion, NounClass, conjugate_verb, data,
    lexicon::{LEXICON, NounEntry},
    text::Token,
};

static RELATED_TERMS: LazyLock<BTreeMap<String, Vec<String>>> =
    LazyLock::new(|| data::read_toml("related-terms.toml"));

/// Endings that keep the meaning of a noun: "ghostly", "stormy".
const DERIVING_ENDINGS: [&str; 5] = ["y", "ly", "ish", "ful", "like"];
/// A shorter noun starts other words by chance: "carpet" has no car.
const MIN_COMPOUND_START_LENGTH: usize = 4;

/// A term that the rest of the prompt asks for stays: "a ghost, but nothing scary".
pub fn create_exclusion(word: &str, remaining_tokens: &[Token]) -> Exclusion {
    let noun = LEXICON.describe_noun(word).noun;
    let own_terms = [word, &noun.singular, &noun.lemma].map(str::to_lowercase);
    let is_requested = |term: &str| remaining_tokens.iter().any(|token| token.has(term));
    let related_terms = own_terms.iter().filter_map(|term| RELATED_TERMS.get(term));
    let mut terms: BTreeSet<String> = related_terms
        .flatten()
        .filter(|term| !is_requested(term))
        .chain(&own_terms)
        .cloned()
        .collect();

    let is_member = |entry: &&NounEntry| {
        let names = [Some(&entry.noun.lemma), entry.hypernym.as_ref()];
        let is_kind =
            (names.into_iter().flatten()).any(|name| terms.contains(&name.to_lowercase()));
        let is_animal = noun.lemma == "animal"
            && entry.noun.class == NounClass::Animal
            && !LEXICON.is_in_set("@verb", &entry.noun.singular);
        let singular = entry.noun.singular.to_lowercase();
        own_terms.contains(&singular) || ((is_kind || is_animal) && !is_requested(&singular))
    };
    let entries: Vec<&NounEntry> = LEXICON.nouns.list_entries().filter(is_member).collect();
    let asset_ids = list_pictures(&entries, remaining_tokens);

    let derived_terms: Vec<String> = (terms.iter().flat_map(|term| list_verb_forms(term)))
        .chain(list_derived_words(&noun.singular.to_lowercase()))
        .filter(|term| !is_requested(term))
        .collect();
    terms.extend(derived_terms);
    terms.extend(
        entries
            .iter()
            .map(|entry| entry.noun.get_head().to_lowercase()),
    );
    Exclusion {
        word: word.to_owned(),
        terms: terms.into_iter().collect(),
        asset_ids,
    }
}

/// The assets that draw `entries`, except those that a requested noun needs too.
fn list_pictures(entries: &[&NounEntry], remaining_tokens: &[Token]) -> Vec<String> {
    let requested_ids: BTreeSet<&String> = remaining_tokens
        .iter()
        .filter_map(|token| LEXICON.nouns.find(&token.word))
        .filter(|requested| !entries.contains(requested))
        .filter_map(|requested| requested.noun.asset_id.as_ref())
        .collect();
    let excluded_ids: BTreeSet<&String> = entries
        .iter()
        .filter_map(|entry| entry.noun.asset_id.as_ref())
        .collect();
    excluded_ids
        .difference(&requested_ids)
        .map(|id| (*id).clone())
        .collect()
}

/// "rained" for "rain", but not "bore" for "bear".
fn list_verb_forms(word: &str) -> Vec<String> {
    let is_character =
        (LEXICON.nouns.find(word)).is_some_and(|entry| entry.noun.class.is_animate());
    let verb = LEXICON.find_verb(word).filter(|_| !is_character);
    let forms = verb.map(|verb| conjugate_verb(&verb.base));
    forms
        .into_iter()
        .flat_map(|forms| [forms.base, forms.third_person, forms.past, forms.gerund])
        .collect()
}

/// "snowy" and "snowball" for "snow".
fn list_derived_words(word: &str) -> Vec<String> {
    if word.len() < MIN_COMPOUND_START_LENGTH {
        return Vec::new();
    }
    let is_compound = |target: &&String| {
        let head = target.strip_prefix(word);
        head.is_some_and(|head| LEXICON.nouns.find(head).is_some())
    };
    let compounds = LEXICON.spelling_targets.iter().filter(is_compound).cloned();
    let adjectives = DERIVING_ENDINGS
        .iter()
        .map(|ending| format!("{word}{ending}"));
    adjectives
        .filter(|adjective| LEXICON.is_known(adjective))
        .chain(compounds)
        .collect()
}
