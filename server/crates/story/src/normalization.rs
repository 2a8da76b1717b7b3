//! Rewrites clauses into the shapes that plots can use.

use crayonberry_prompt::{
    CastKind, CastMember, Clause, ClauseKind, ParsedPrompt, Segment, conjugate_verb,
};

/// What only the one who is helped does.
const PERSONAL_VERBS: [&str; 9] = [
    "be", "become", "fall", "feel", "learn", "overcome", "remember", "sleep", "stop",
];

pub fn normalize_prompt(prompt: &ParsedPrompt) -> ParsedPrompt {
    let mut prompt = prompt.clone();
    let cast = &prompt.cast;
    (prompt.clauses).retain(|clause| !is_light_verb_on_someone(clause, cast));
    let event_count = prompt
        .clauses
        .iter()
        .filter(|clause| !matches!(clause.kind, ClauseKind::Liking | ClauseKind::Background))
        .count();
    let is_known = |cast_index: &usize| prompt.cast[*cast_index].name.is_some();
    let is_family = |cast_index: &usize| {
        let member = &prompt.cast[*cast_index];
        member.is_child
            || *cast_index == 0
            || (member.kind == CastKind::Person
                && (member.name.is_some() || member.relation.is_some()))
    };
    for clause in &mut prompt.clauses {
        let is_whole_story = event_count == 1 && clause.list_subject_indexes().iter().any(is_known);
        let goal =
            convert_help_to_goal(clause).filter(|_| is_whole_story || clause.verb.base == "teach");
        let joint_event =
            convert_help_to_joint_event(clause, is_family).filter(|_| event_count == 1);
        if let Some(converted) = joint_event.or(goal).or_else(|| convert_outing(clause)) {
            *clause = converted;
        }
    }
    prompt
}

/// "Does Ella" and "takes Hana" come from a misreading, and must never be printed.
fn is_light_verb_on_someone(clause: &Clause, cast: &[CastMember]) -> bool {
    let is_someone = |segment: &Segment| match segment {
        Segment::Text(text) => ["and", ",", "too"].contains(&text.as_str()),
        Segment::Cast(index) => {
            cast[*index].name.is_some() || cast[*index].kind == CastKind::Person
        }
        _ => false,
    };
    let is_done =
        clause.verb.base == "do" && matches!(clause.complement.first(), Some(Segment::Cast(_)));
    is_done
        || (["do", "take", "get", "make"].contains(&clause.action.as_str())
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
    // In "helps a lamb stuck on a bridge", what follows the lamb is no infinitive.
    if !["help", "teach"].contains(&clause.verb.base.as_str())
        || clause.action == "help"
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

/// "A swan helps Mia dance" becomes "Mia and the swan dance", and "Mia helps Dad wash the car"
/// becomes "Mia and Dad wash the car".
fn convert_help_to_joint_event(
    clause: &Clause,
    is_family: impl Fn(&usize) -> bool,
) -> Option<Clause> {
    let complement = merge_texts(&clause.complement);
    let [Segment::Cast(helped_index), Segment::Text(text), rest @ ..] = complement.as_slice()
    else {
        return None;
    };
    let verb = clause.action.split(' ').next()?;
    let remainder = text.trim_start_matches("to ").strip_prefix(verb)?.trim();
    let is_joint = clause.verb.base == "help"
        && !PERSONAL_VERBS.contains(&verb)
        && !clause.is_negated
        && is_family(helped_index)
        && !clause.list_subject_indexes().is_empty();
    let mut subjects = [clause.subject.clone(), vec![Segment::Cast(*helped_index)]];
    subjects.rotate_left(usize::from(*helped_index == 0));
    is_joint.then(|| Clause {
        subject: subjects.join(&Segment::Text("and".to_owned())),
        is_subject_plural: true,
        verb: conjugate_verb(verb),
        complement: [&[Segment::Text(remainder.to_owned())], rest].concat(),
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
