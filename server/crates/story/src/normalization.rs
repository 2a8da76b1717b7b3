//! Rewrites clauses into the shapes that plots can use.

use crayonberry_prompt::{Clause, ClauseKind, ParsedPrompt, Segment, conjugate_verb};

pub fn normalize_prompt(prompt: &ParsedPrompt) -> ParsedPrompt {
    let mut prompt = prompt.clone();
    for clause in &mut prompt.clauses {
        if let Some(goal) = convert_help_to_goal(clause) {
            *clause = goal;
        }
    }
    prompt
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
