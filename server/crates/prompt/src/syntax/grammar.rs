//! Loads `data/grammar.toml`, whose header describes the notation.

use std::{collections::BTreeMap, sync::LazyLock};

use serde::Deserialize;

use super::readings::Category;
use crate::{data, text::Pattern};

pub static GRAMMAR: LazyLock<Grammar> = LazyLock::new(Grammar::load);

const START_SYMBOL: &str = "Sentence";

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct GrammarFile {
    variables: BTreeMap<String, Vec<String>>,
    rules: BTreeMap<String, Vec<String>>,
}

pub struct Grammar {
    pub symbols: Vec<Symbol>,
    pub start_index: usize,
}

pub struct Symbol {
    /// The part of the name before the dot: "Predicate" of "Predicate.past".
    pub node_name: String,
    pub rules: Vec<Rule>,
}

#[derive(Default)]
pub struct Rule {
    pub cost: u32,
    pub elements: Vec<(Element, Repetition)>,
}

pub enum Element {
    /// An index into `Grammar::symbols`.
    Symbol(usize),
    Category(Category),
    Words(Pattern),
    DroppedWords(Pattern),
    ImpliedWord(String),
}

#[derive(Clone, Copy, PartialEq)]
pub enum Repetition {
    Once,
    AtMostOnce,
    AnyNumber,
}

impl Grammar {
    fn load() -> Self {
        let sources = expand_variables(data::read_toml("grammar.toml"));
        let names: Vec<&str> = sources.keys().map(String::as_str).collect();
        let create_symbol = |(name, rules): (&String, &Vec<String>)| {
            let parse_source = |source: &String| {
                parse_rule(source, &names)
                    .unwrap_or_else(|error| panic!("rule `{source}` of {name} is invalid: {error}"))
            };
            Symbol {
                node_name: name.split('.').next().unwrap_or(name).to_owned(),
                rules: rules.iter().map(parse_source).collect(),
            }
        };
        Self {
            symbols: sources.iter().map(create_symbol).collect(),
            start_index: names
                .binary_search(&START_SYMBOL)
                .expect("the grammar defines the start symbol"),
        }
    }
}

/// Repeats each rule for every value of the variables in it. Returns the rules by symbol name.
fn expand_variables(file: GrammarFile) -> BTreeMap<String, Vec<String>> {
    let mut rules: Vec<(String, String)> = Vec::new();
    for (name, sources) in file.rules {
        rules.extend(sources.into_iter().map(|source| (name.clone(), source)));
    }
    for (variable, values) in &file.variables {
        let placeholder = format!("{{{variable}}}");
        let expand_rule = |(name, source): (String, String)| {
            let has_variable = name.contains(&placeholder) || source.contains(&placeholder);
            let value_count = if has_variable { values.len() } else { 1 };
            let substitute = |value: &String| {
                (
                    name.replace(&placeholder, value),
                    source.replace(&placeholder, value),
                )
            };
            Vec::from_iter(values[..value_count].iter().map(substitute))
        };
        rules = rules.into_iter().flat_map(expand_rule).collect();
    }
    let mut sources_by_name: BTreeMap<String, Vec<String>> = BTreeMap::new();
    for (name, source) in rules {
        sources_by_name.entry(name).or_default().push(source);
    }
    sources_by_name
}

fn parse_rule(source: &str, symbol_names: &[&str]) -> Result<Rule, String> {
    let mut rule = Rule::default();
    for part in source.split_whitespace() {
        if let Some(cost) = part.strip_prefix('+') {
            rule.cost = cost.parse().map_err(|_| format!("invalid cost {part}"))?;
            continue;
        }
        let (element, repetition) = match (part.strip_suffix('?'), part.strip_suffix('*')) {
            (Some(element), _) => (element, Repetition::AtMostOnce),
            (_, Some(element)) => (element, Repetition::AnyNumber),
            _ => (part, Repetition::Once),
        };
        rule.elements
            .push((parse_element(element, symbol_names)?, repetition));
    }
    Ok(rule)
}

fn parse_element(source: &str, symbol_names: &[&str]) -> Result<Element, String> {
    Ok(match source {
        _ if let Ok(index) = symbol_names.binary_search(&source) => Element::Symbol(index),
        _ if source.starts_with(char::is_uppercase) => {
            let category = source.parse();
            Element::Category(category.map_err(|_| format!("undefined symbol {source}"))?)
        }
        _ if let Some(word) = source.strip_prefix('=') => Element::ImpliedWord(word.to_owned()),
        _ if let Some(words) = source.strip_prefix('-') => {
            Element::DroppedWords(words.to_owned().try_into()?)
        }
        _ => Element::Words(source.to_owned().try_into()?),
    })
}
