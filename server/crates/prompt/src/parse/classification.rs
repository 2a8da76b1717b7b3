//! Decides what a clause contributes to a plot.

use std::sync::LazyLock;

use serde::Deserialize;

use crate::{
    Clause, ClauseKind, Tense, data,
    text::{Pattern, tokenize},
};

static RULES: LazyLock<ClauseRules> = LazyLock::new(|| data::read_toml("clause-kinds.toml"));

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ClauseRules {
    /// In order of precedence.
    rules: Vec<ClauseRule>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ClauseRule {
    kind: ClauseKind,
    /// Matched at the start of the predicate, in the present tense.
    patterns: Vec<Pattern>,
}

pub fn classify_clause(clause: &Clause) -> ClauseKind {
    let tokens = tokenize(&clause.realize_predicate(Tense::Present, &mut |_| "someone".to_owned()));
    let is_match = |rule: &&ClauseRule| {
        rule.patterns
            .iter()
            .any(|pattern| pattern.match_at(&tokens, 0).is_some())
    };
    RULES
        .rules
        .iter()
        .find(is_match)
        .map_or(ClauseKind::Event, |rule| rule.kind)
}
