//! Cuts the words of a purpose out of one clause.

use crayonberry_prompt::{Clause, ClauseKind, Segment, VerbForms};

use crate::{content::ThreadRules, prompt_index::PREPOSITIONS};

/// Returns the clause without its purpose, and a clause whose complement is the purpose, which can
/// be empty. Returns `None` when the clause does not prepare something.
pub fn cut_purpose_phrase(clause: &Clause, rules: &ThreadRules) -> Option<(Clause, Clause)> {
    let action_verb = clause.action.split(' ').next().unwrap_or_default();
    let is_action_prepared = rules.preparing_verbs.contains(action_verb);
    let is_preparation = matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal)
        && (is_action_prepared || rules.preparing_verbs.contains(&clause.verb.base))
        && !clause.is_negated
        && !clause.list_subject_indexes().is_empty();
    if !is_preparation {
        return None;
    }
    let mut words = split_words(&clause.complement);
    let mut phrase: Vec<Segment> = Vec::new();
    if let Some(start) = (1..words.len()).find(|start| starts_with_marker(&words[*start..], rules))
    {
        let is_company =
            |end: &usize| is_word(&words[*end], "with") && !is_word(&words[end - 1], "share");
        let end = (start + 2..words.len()).find(is_company);
        phrase.extend(words.drain(start..end.unwrap_or(words.len())));
    }
    if has_indirect_object(&words) {
        phrase.insert(0, words.remove(0));
    }
    let is_gift = |segment: &Segment| rules.gift_words.iter().any(|word| is_word(segment, word));
    if words.iter().any(is_gift) && !rules.shopping_verbs.contains(action_verb) {
        return None;
    }
    let is_kept = |cast_index: &usize| {
        let mentions = [Segment::Cast(*cast_index), Segment::Possessive(*cast_index)];
        let is_in = |segments: &[Segment]| mentions.iter().any(|one| segments.contains(one));
        is_in(&clause.subject) || is_in(&words) || !is_in(&phrase)
    };
    let event = Clause {
        cast_indexes: clause
            .cast_indexes
            .iter()
            .copied()
            .filter(is_kept)
            .collect(),
        action: match is_action_prepared {
            true => clause.action.clone(),
            false => clause.verb.base.clone(),
        },
        complement: join_words(words),
        ..clause.clone()
    };
    let purpose = Clause {
        subject: Vec::new(),
        verb: VerbForms::default(),
        complement: join_words(phrase),
        ..clause.clone()
    };
    Some((event, purpose))
}

/// "Bakes Mum a cake" has one, and "trains Pudding to sit" and "builds a robot out of boxes" have none.
fn has_indirect_object(words: &[Segment]) -> bool {
    match words {
        [Segment::Cast(_), Segment::Text(next), ..] => {
            !PREPOSITIONS.contains(&next.as_str())
                && !["and", "how", "out", ","].contains(&next.as_str())
        }
        _ => false,
    }
}

fn starts_with_marker(words: &[Segment], rules: &ThreadRules) -> bool {
    rules.purpose_markers.iter().any(|marker| {
        let mut remaining = words.iter();
        (marker.split(' ')).all(|word| remaining.next().is_some_and(|next| is_word(next, word)))
    })
}

fn is_word(segment: &Segment, word: &str) -> bool {
    matches!(segment, Segment::Text(text) if text == word)
}

/// Returns the segments with one word in each text.
fn split_words(segments: &[Segment]) -> Vec<Segment> {
    let split = |segment: &Segment| match segment {
        Segment::Text(text) => (text.split(' '))
            .map(|word| Segment::Text(word.to_owned()))
            .collect(),
        _ => vec![segment.clone()],
    };
    segments.iter().flat_map(split).collect()
}

fn join_words(words: Vec<Segment>) -> Vec<Segment> {
    let mut segments: Vec<Segment> = Vec::new();
    for word in words {
        match (segments.last_mut(), word) {
            (Some(Segment::Text(text)), Segment::Text(next)) => *text = format!("{text} {next}"),
            (_, word) => segments.push(word),
        }
    }
    segments
}
