//! Recognizes real-life concerns by the patterns of `data/concerns.toml`.

use std::sync::LazyLock;

use serde::Deserialize;

use crate::{
    CastKind, CastMember, Clause, ClauseKind, Concern, ConcernKind, ParsedPrompt, Tense, data,
    text::{Pattern, Token},
};

static RULES: LazyLock<ConcernRules> = LazyLock::new(|| data::read_toml("concerns.toml"));

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ConcernRules {
    /// In order of precedence.
    concerns: Vec<ConcernRule>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ConcernRule {
    kind: ConcernKind,
    label: String,
    patterns: Vec<Pattern>,
    /// Lemmas that can be the concern's topic, best first.
    #[serde(default)]
    topics: Vec<String>,
    /// Lemmas of the cast member whom the concern is about, best first.
    #[serde(default)]
    cast: Vec<String>,
}

/// A concern that the wording suggests. Whether it is a real child's depends on the cast.
pub struct ConcernCue {
    rule: &'static ConcernRule,
    feeling: Option<String>,
    /// The words of the cue's sentence up to its end, in lower case.
    preceding_words: Vec<String>,
}

pub fn find_concern_cue(tokens: &[Token]) -> Option<ConcernCue> {
    RULES.concerns.iter().find_map(|rule| {
        let span = rule
            .patterns
            .iter()
            .find_map(|pattern| pattern.find_from(tokens, 0))?;
        let feeling = tokens.iter().find(|token| token.has("@feeling"));
        Some(ConcernCue {
            rule,
            feeling: feeling.map(|token| token.word.clone()),
            preceding_words: tokens[..span.end]
                .iter()
                .map(|token| token.word.clone())
                .collect(),
        })
    })
}

pub fn apply_concern(cue: &ConcernCue, parsed: &mut ParsedPrompt) {
    let rule = cue.rule;
    if rule.kind != ConcernKind::Bereavement && is_about_fictional_character(parsed) {
        return;
    }
    let has_fear_clause = parsed
        .clauses
        .iter()
        .any(|clause| clause.kind == ClauseKind::Fear);
    if rule.kind == ConcernKind::Fear && !has_fear_clause {
        return;
    }
    let cast_index = match rule.kind {
        ConcernKind::Bereavement => find_deceased(cue, &parsed.cast),
        ConcernKind::Moving => find_moving_friend(parsed),
        _ => rule.cast.iter().find_map(|lemma| {
            let has_lemma = |member: &CastMember| {
                member
                    .species
                    .as_ref()
                    .is_some_and(|noun| noun.lemma == *lemma)
            };
            parsed
                .cast
                .iter()
                .skip(1)
                .position(has_lemma)
                .map(|index| index + 1)
        }),
    };
    let topic = rule
        .topics
        .iter()
        .find_map(|lemma| find_topic(lemma, parsed));
    for clause in &mut parsed.clauses {
        if rule.kind == ConcernKind::Bereavement || is_unfit_to_quote(clause) {
            clause.kind = ClauseKind::Background;
        }
    }
    parsed.concern = Some(Concern {
        kind: rule.kind,
        label: rule.label.clone(),
        topic,
        cast_index,
        feeling: cue.feeling.clone(),
    });
}

/// "A ghost who is scared of the dark" is a plot. "Ines is scared of the dark" is a concern.
fn is_about_fictional_character(parsed: &ParsedPrompt) -> bool {
    let first_subject = parsed
        .clauses
        .iter()
        .find(|clause| clause.kind == ClauseKind::Fear)
        .or(parsed.clauses.first())
        .and_then(|clause| clause.list_subject_indexes().first().copied());
    let only_character = || parsed.cast.iter().position(|member| member.is_in_prompt);
    first_subject.or_else(only_character).is_some_and(|index| {
        let member = &parsed.cast[index];
        let is_storybook_person =
            member.name.is_none() && member.outfit.is_some() && !parsed.clauses.is_empty();
        let is_saved = member.character_id.is_some();
        let is_feared = first_subject.is_none() && member.is_plural();
        (member.kind != CastKind::Person || is_storybook_person) && !is_saved && !is_feared
    })
}

/// The cast member who is mentioned last before the cue, other than the child.
fn find_deceased(cue: &ConcernCue, cast: &[CastMember]) -> Option<usize> {
    let is_called = |member: &CastMember, word: &str| {
        let species = member.species.iter().map(|noun| noun.get_head());
        let names = member.name.iter().map(String::as_str).chain(species);
        names
            .map(str::to_lowercase)
            .any(|name| name == word || name.ends_with(&format!(" {word}")))
    };
    let candidates = || {
        cast.iter()
            .enumerate()
            .filter(|(_, member)| !member.is_child)
    };
    let mentioned = cue
        .preceding_words
        .iter()
        .rev()
        .find_map(|word| candidates().find(|(_, member)| is_called(member, word)));
    let relative_or_pet = || candidates().find(|(_, member)| member.species.is_some());
    mentioned.or_else(relative_or_pet).map(|(index, _)| index)
}

/// The friend who moves away. Nobody when it is the child's own family that moves.
fn find_moving_friend(parsed: &ParsedPrompt) -> Option<usize> {
    let is_friend = |index: &usize| {
        let relation = parsed.cast[*index].relation.as_ref();
        relation.is_some_and(|relation| relation.ends_with("friend"))
    };
    let clauses = parsed.clauses.iter();
    let moves = clauses.filter(|clause| clause.action.starts_with("move"));
    moves.flat_map(Clause::list_subject_indexes).find(is_friend)
}

fn find_topic(lemma: &str, parsed: &ParsedPrompt) -> Option<String> {
    let setting = parsed
        .settings
        .iter()
        .find(|setting| setting.noun.lemma == lemma);
    let species = parsed
        .cast
        .iter()
        .filter_map(|member| member.species.as_ref());
    let noun = parsed
        .objects
        .iter()
        .chain(species)
        .find(|noun| noun.lemma == lemma);
    let noun_phrase = || noun.map(|noun| format!("the {}", noun.format_bare()));
    setting
        .map(|setting| setting.phrase.clone())
        .or_else(noun_phrase)
}

/// A complaint or a label that a child should not hear about themselves.
fn is_unfit_to_quote(clause: &Clause) -> bool {
    let text = clause.realize(Tense::Present, &mut |_| String::new());
    text.split(' ')
        .any(|word| Token::new(word).has("@reproach"))
}
