//! Folds a prompt's events into the one whose script is a frame.

use crayonberry_prompt::CastMember;

use super::Episode;
use crate::prompt_index::PromptIndex;

/// Returns the frame with the other events as its preamble, continuation and conclusion, or `None`
/// when `events` has no frame whose stakes are the highest.
pub fn fold_into_frame<'a>(events: &[Episode<'a>], index: &PromptIndex) -> Option<Episode<'a>> {
    // `max_by_key` returns the last maximum, and the first frame sets up the later ones.
    let (position, frame) = (events.iter().enumerate().rev())
        .max_by_key(|(_, event)| event.script.stakes)
        .filter(|(_, event)| event.script.is_frame)?;
    let mut frame = frame.clone();
    let is_printable =
        |event: &&Episode| (event.get_clause(index)).is_some_and(|clause| clause.is_well_formed);
    for event in events[..position].iter().filter(is_printable) {
        frame.preamble.extend(&event.clause_indexes);
    }
    let script = frame.script;
    for event in events[position + 1..].iter().filter(is_printable) {
        let id = &event.script.id;
        if script.concluded_by.contains(id) {
            frame.conclusion.extend(&event.clause_indexes);
        } else if !script.resolved_by.contains(id) {
            frame.continuation.extend(&event.clause_indexes);
        }
    }
    Some(frame)
}

/// A rival has a part of its own in a frame, and is never one of the party.
pub fn is_rival(member: &CastMember) -> bool {
    (member.relation.as_ref()).is_some_and(|relation| relation.ends_with("rival"))
}
