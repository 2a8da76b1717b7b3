//! Finds the features that a character is drawn with, by the patterns of `data/features.toml`.

use std::{collections::HashMap, sync::LazyLock};

use crayonberry_types::{Feature, HairStyle};
use serde::Deserialize;
use strum::VariantArray;

use crate::{
    Clause, ParsedPrompt, Tense, data,
    text::{Pattern, Token, tokenize},
};

static RULES: LazyLock<FeatureRules> = LazyLock::new(|| data::read_toml("features.toml"));

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct FeatureRules {
    features: HashMap<Feature, Pattern>,
    hair_styles: HashMap<HairStyle, Pattern>,
}

/// What follows one of these is not part of a description: "a cat who steals hats", "no wings".
const DESCRIPTION_ENDS: [&str; 8] = [
    "no", "without", "love", "like", "steal", "chew", "want", "lose",
];

pub fn list_features(description: &[Token]) -> Vec<Feature> {
    let is_descriptive = |token: &&Token| !token.has_any(&DESCRIPTION_ENDS);
    let sentences = description.split_inclusive(|token| token.word == ".");
    let tokens: Vec<Token> = sentences
        .flat_map(|sentence| sentence.iter().take_while(is_descriptive))
        .cloned()
        .collect();
    let is_described = |feature: &Feature| {
        let pattern = RULES.features.get(feature);
        pattern.is_some_and(|pattern| pattern.find_from(&tokens, 0).is_some())
    };
    Feature::VARIANTS
        .iter()
        .copied()
        .filter(is_described)
        .collect()
}

/// The style whose words end first: "long curly hair" is curly.
pub fn find_hair_style(description: &[Token]) -> Option<HairStyle> {
    let styles = RULES.hair_styles.iter();
    let matches = styles
        .filter_map(|(style, pattern)| Some((pattern.find_from(description, 0)?.end, *style)));
    matches.min_by_key(|(end, _)| *end).map(|(_, style)| style)
}

/// Gives each unsaved character the features of its noun phrase, and those that it has or wears.
pub fn add_prompt_features(parsed: &mut ParsedPrompt) {
    let unsaved =
        (parsed.cast.iter_mut().enumerate()).filter(|(_, member)| member.character_id.is_none());
    for (index, member) in unsaved {
        let is_possession = |clause: &&Clause| {
            ["have", "wear"].contains(&clause.verb.base.as_str())
                && !clause.is_negated
                && clause.list_subject_indexes() == [index]
                && clause.action == clause.verb.base
        };
        let possessions = (parsed.clauses.iter().filter(is_possession))
            .map(|clause| clause.realize_predicate(Tense::Present, &mut |_| String::new()));
        let species = member.species.iter().map(|noun| noun.format_bare());
        let descriptions: Vec<String> = species.chain(possessions).collect();
        member.features = list_features(&tokenize(&descriptions.join(". ")));
    }
}
