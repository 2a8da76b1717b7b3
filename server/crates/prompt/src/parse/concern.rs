//! Recognizes real-life concerns by the patterns of `data/concerns.toml` and by a classifier.

use std::sync::LazyLock;

use serde::Deserialize;

use super::{
    concern_classifier::classify_concern,
    concern_subject::{find_worried_character, is_real_concern},
};
use crate::{
    CastMember, Clause, ClauseKind, Concern, ConcernKind, Exclusion, ParsedPrompt, Tense, data,
    text::{Pattern, PatternMatch, Token},
};

static RULES: LazyLock<ConcernRules> = LazyLock::new(|| data::read_toml("concerns.toml"));

/// In log-odds: from this score, the classifier's concern counts without a pattern.
const MIN_CLASSIFIER_SCORE: f32 = 0.7;
/// The same, in a prompt that has a complaint or a feeling.
const MIN_COMPLAINT_SCORE: f32 = -1.6;
/// From this score, it also outranks the patterns of other concerns.
const MIN_OVERRIDING_SCORE: f32 = 1.0;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ConcernRules {
    /// Wording that shows that something is hard or new.
    worries: Vec<Pattern>,
    /// In order of precedence.
    concerns: Vec<ConcernRule>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ConcernRule {
    pub kind: ConcernKind,
    label: String,
    #[serde(default)]
    pub subject: ConcernSubject,
    patterns: Vec<Pattern>,
    /// Any of these rules the concern out.
    #[serde(default)]
    unless: Vec<Pattern>,
    /// Lemmas that can be the concern's topic, best first.
    #[serde(default)]
    topics: Vec<String>,
    /// Lemmas of the cast member whom the concern is about, best first.
    #[serde(default)]
    pub cast: Vec<String>,
}

/// Who can be the subject of the clause that names a concern.
#[derive(Default, Clone, Copy, PartialEq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum ConcernSubject {
    /// "Granny is in hospital" is no concern of this kind.
    #[default]
    Child,
    /// A child or a parent.
    Household,
    Person,
    Anyone,
}

/// A concern that the wording suggests. Whether it is a real child's depends on the cast.
pub struct ConcernCue {
    pub rule: &'static ConcernRule,
    feeling: Option<String>,
    /// The prompt says that something is hard or new for someone.
    pub has_worry: bool,
    /// A pattern matched, and not only the classifier.
    pub is_direct: bool,
    /// The content words of the match, in lower case.
    pub words: Vec<String>,
    /// The words of the prompt up to the end of the match, in lower case.
    preceding_words: Vec<String>,
}

/// In order of precedence. A remark about something that is excluded is no cue.
pub fn list_concern_cues(tokens: &[Token], exclusions: &[Exclusion]) -> Vec<ConcernCue> {
    let is_excluded = |token: &Token| exclusions.iter().any(|own| token.has(&own.word));
    let remarks = tokens.split_inclusive(Token::is_boundary);
    let tokens: Vec<Token> = remarks
        .filter(|remark| !remark.iter().any(is_excluded))
        .flatten()
        .cloned()
        .collect();
    let has_complaint = tokens
        .iter()
        .any(|token| token.has_any(&["@complaint", "@feeling"]));
    let min_score = if has_complaint {
        MIN_COMPLAINT_SCORE
    } else {
        MIN_CLASSIFIER_SCORE
    };
    // A sad word alone must not make a book about a death.
    let likeliest = classify_concern(&tokens).filter(|(kind, score)| match kind {
        ConcernKind::Bereavement => *score > MIN_OVERRIDING_SCORE,
        _ => *score > min_score,
    });
    let is_likeliest = |kind| likeliest.is_some_and(|(own, _)| own == kind);
    let find_cue = |rule: &'static ConcernRule| {
        let span = find_match(&rule.patterns, &tokens);
        let is_cued = span.is_some() || is_likeliest(rule.kind);
        (is_cued && find_match(&rule.unless, &tokens).is_none())
            .then(|| create_cue(rule, span, &tokens))
    };
    let mut cues: Vec<ConcernCue> = RULES.concerns.iter().filter_map(find_cue).collect();
    let is_certain = likeliest.is_some_and(|(_, score)| score > MIN_OVERRIDING_SCORE);
    cues.sort_by_key(|cue| {
        let kind = cue.rule.kind;
        let is_preferred = kind == ConcernKind::Bereavement
            || (is_likeliest(kind) && (is_certain || cue.is_direct));
        (!is_preferred, kind == ConcernKind::Fear, !cue.is_direct)
    });
    cues
}

fn find_match(patterns: &[Pattern], tokens: &[Token]) -> Option<PatternMatch> {
    patterns
        .iter()
        .find_map(|pattern| pattern.find_from(tokens, 0))
}

/// Without the `span` of a pattern, the whole prompt is the cue.
fn create_cue(
    rule: &'static ConcernRule,
    span: Option<PatternMatch>,
    tokens: &[Token],
) -> ConcernCue {
    let is_direct = span.is_some();
    let span = span.unwrap_or(0..tokens.len());
    let get_word = |token: &Token| token.word.clone();
    let content = tokens[span.clone()]
        .iter()
        .filter(|token| !token.has("@function"));
    ConcernCue {
        rule,
        feeling: tokens
            .iter()
            .find(|token| token.has("@feeling"))
            .map(get_word),
        has_worry: find_match(&RULES.worries, tokens).is_some(),
        is_direct,
        words: content.map(get_word).collect(),
        preceding_words: tokens[..span.end].iter().map(get_word).collect(),
    }
}

pub fn apply_concern(cues: &[ConcernCue], parsed: &mut ParsedPrompt) {
    let Some(cue) = cues.iter().find(|cue| is_real_concern(cue, parsed)) else {
        parsed.fictional_concern = cues.iter().find_map(|cue| {
            let subject_index = find_worried_character(cue, parsed)?;
            Some(create_concern(cue, Some(subject_index), parsed))
        });
        return;
    };
    let rule = cue.rule;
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
    for clause in &mut parsed.clauses {
        if rule.kind == ConcernKind::Bereavement || is_unfit_to_quote(clause) {
            clause.kind = ClauseKind::Background;
        }
    }
    parsed.concern = Some(create_concern(cue, cast_index, parsed));
}

fn create_concern(cue: &ConcernCue, cast_index: Option<usize>, parsed: &ParsedPrompt) -> Concern {
    let mut topics = cue.rule.topics.iter();
    Concern {
        kind: cue.rule.kind,
        label: cue.rule.label.clone(),
        topic: topics.find_map(|lemma| find_topic(lemma, parsed)),
        cast_index,
        feeling: cue.feeling.clone(),
    }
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
