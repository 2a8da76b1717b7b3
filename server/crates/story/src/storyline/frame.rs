//! Folds a prompt's events into the one whose script is a frame.

use crayonberry_prompt::CastMember;

use super::Episode;
use crate::{content::Script, prompt_index::PromptIndex};

/// Returns the frame with the other events as its preamble, continuation and conclusion, or `None`
/// when `events` has no frame whose stakes are the highest. An event in the script's `resolved_by` is
/// left out, since the frame's own pages tell it, unless it is the solution of a trouble.
pub fn fold_into_frame<'a>(events: &[Episode<'a>], index: &PromptIndex) -> Option<Episode<'a>> {
    // `max_by_key` returns the last maximum, and the first frame sets up the later ones.
    let (position, frame) = (events.iter().enumerate().rev())
        .max_by_key(|(_, event)| event.script.stakes)
        .filter(|(_, event)| can_be_frame(event.script))?;
    let is_solved = |event: &Episode| frame.script.resolved_by.contains(&event.script.id);
    if frame.script.is_trouble() && events[position + 1..].iter().any(is_solved) {
        return None;
    }
    let mut frame = frame.clone();
    let is_printable =
        |event: &&Episode| (event.get_clause(index)).is_some_and(|clause| clause.is_well_formed);
    for event in events[..position].iter().filter(is_printable) {
        frame.preamble.extend(&event.clause_indexes);
    }
    let script = frame.script;
    let tells_conclusion = (script.list_passages())
        .any(|passage| passage.get_text(index.level).has_slot("conclusion"));
    for event in events[position + 1..].iter().filter(is_printable) {
        let id = &event.script.id;
        if script.resolved_by.contains(id) {
            continue;
        }
        match tells_conclusion || script.concluded_by.contains(id) {
            true => frame.conclusion.extend(&event.clause_indexes),
            false => frame.continuation.extend(&event.clause_indexes),
        }
    }
    Some(frame)
}

/// A general script knows nothing of the other events, so that their own pages would not connect to it.
fn can_be_frame(script: &Script) -> bool {
    script.is_frame || (script.is_general && !script.is_minor())
}

/// A rival has a part of its own in a frame, and is never one of the party.
pub fn is_rival(member: &CastMember) -> bool {
    (member.relation.as_ref()).is_some_and(|relation| relation.ends_with("rival"))
}
