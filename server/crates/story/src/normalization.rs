//! Rewrites clauses into the shapes that plots can use.

use crayonberry_prompt::{Clause, ClauseKind, ParsedPrompt, Segment, conjugate_verb};

pub fn normalize_prompt(prompt: &ParsedPrompt) -> ParsedPrompt {
    let mut prompt = prompt.clone();
    prompt
        .clauses
        .retain(|clause| !is_light_verb_on_someone(clause));
    let event_count = prompt
        .clauses
        .iter()
        .filter(|clause| !matches!(clause.kind, ClauseKind::Liking | ClauseKind::Background))
        .count();
    let is_known = |cast_index: &usize| prompt.cast[*cast_index].name.is_some();
    for clause in &mut prompt.clauses {
        let is_whole_story = event_count == 1 && clause.list_subject_indexes().iter().any(is_known);
        let goal =
            convert_help_to_goal(clause).filter(|_| is_whole_story || clause.verb.base == "teach");
        if let Some(converted) = goal.or_else(|| convert_outing(clause)) {
            *clause = converted;
        }
    }
    prompt
}

/// "Does Ella" and "takes Hana" come from a misreading, and must never be printed.
fn is_light_verb_on_someone(clause: &Clause) -> bool {
    let is_someone = |segment: &Segment| match segment {
        Segment::Text(text) => ["and", ",", "too"].contains(&text.as_str()),
        _ => matches!(segment, Segment::Cast(_)),
    };
    let is_done =
        clause.action == "do" && matches!(clause.complement.first(), Some(Segment::Cast(_)));
    is_done
        || (["do", "take", "get"].contains(&clause.action.as_str())
            && clause.kind == ClauseKind::Event
            && clause.complement.iter().all(is_someone))
}

/// "Mia helps the dragon learn to fly" becomes "the dragon wants to learn to fly", because every
/// plot already makes the hero the helper.
fn convert_help_to_goal(clause: &Clause) -> Option<Clause> {
    let complement = merge_texts(&clause.complement);
    let [Segment::Cast(helped_index), Segment::Text(text), rest @ ..] = complement.as_slice()
    else {
        return None;
    };
    let infinitive = text.trim_start_matches("how ").trim_start_matches("to ");
    let verb = infinitive.split(' ').next()?;
    let is_preposition = [
        "in", "on", "at", "with", "who", "that", "out", "and", "across", "from", "home", "through",
    ]
    .contains(&verb);
    if !["help", "teach"].contains(&clause.verb.base.as_str())
        || is_preposition
        || clause.is_negated
    {
        return None;
    }
    Some(Clause {
        kind: ClauseKind::Goal,
        subject: vec![Segment::Cast(*helped_index)],
        is_subject_plural: false,
        cast_indexes: (clause.cast_indexes.iter().copied())
            .filter(|cast_index| !clause.list_subject_indexes().contains(cast_index))
            .collect(),
        verb: conjugate_verb(if clause.verb.base == "teach" {
            "learn"
        } else {
            "want"
        }),
        action: if clause.action == clause.verb.base {
            verb.to_owned()
        } else {
            clause.action.clone()
        },
        complement: [&[Segment::Text(format!("to {infinitive}"))], rest].concat(),
        ..clause.clone()
    })
}

/// "Grandpa takes Mia fishing" becomes "Grandpa and Mia go fishing".
fn convert_outing(clause: &Clause) -> Option<Clause> {
    let complement = merge_texts(&clause.complement);
    let [guest @ Segment::Cast(_), Segment::Text(text), ..] = complement.as_slice() else {
        return None;
    };
    let activity = text
        .split(' ')
        .next()
        .filter(|word| clause.verb.base == "take" && word.ends_with("ing"))?;
    Some(Clause {
        subject: [
            clause.subject.as_slice(),
            &[Segment::Text("and".to_owned()), guest.clone()],
        ]
        .concat(),
        is_subject_plural: true,
        verb: conjugate_verb("go"),
        action: format!("go {activity}"),
        complement: complement[1..].to_vec(),
        ..clause.clone()
    })
}

fn merge_texts(segments: &[Segment]) -> Vec<Segment> {
    let mut merged: Vec<Segment> = Vec::new();
    for segment in segments {
        match (merged.last_mut(), segment) {
            (
                Some(Segment::Text(text)),
                Segment::Text(next) | Segment::Tensed { present: next, .. },
            ) => *text = format!("{text} {next}"),
            _ => merged.push(segment.clone()),
        }
    }
    merged
}
