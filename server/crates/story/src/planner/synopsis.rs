//! The first sentences of the summary of a book of episodes.

use crayonberry_prompt::{Clause, ClauseLink, Tense};

use super::Planner;
use crate::{
    bindings::Bindings,
    premise::list_story_clauses,
    prompt_index::PromptIndex,
    storyline::{Storyline, is_bare_help},
    text::capitalize,
};

/// The most clauses that a summary lists.
const MAX_CLAUSE_COUNT: usize = 4;

impl Planner<'_> {
    /// "Biscuit chases a squirrel and gets lost", or the main task when the prompt has no event.
    pub(super) fn format_synopsis(
        &self,
        storyline: &Storyline,
        main_bindings: &Bindings,
    ) -> String {
        let clauses = list_story_clauses(self.index.prompt)
            .filter(|clause| clause.is_well_formed && !is_bare_help(clause, &storyline.party));
        let synopsis = join_clauses(clauses.take(MAX_CLAUSE_COUNT), self.index);
        if !synopsis.is_empty() && !storyline.events.is_empty() {
            return synopsis;
        }
        let [party, task] = ["party", "task"].map(|slot| main_bindings.get_phrase(slot));
        format!("{} {}", party.unwrap_or_default(), task.unwrap_or_default())
    }
}

/// Puts two clauses in each sentence.
fn join_clauses<'c>(clauses: impl Iterator<Item = &'c Clause>, index: &PromptIndex) -> String {
    let mut synopsis = String::new();
    let mut previous: Option<&Clause> = None;
    for (position, clause) in clauses.enumerate() {
        let (subject, predicate) = index.format_parts(clause, Tense::Present);
        let conjunction = (clause.link.and_then(ClauseLink::get_conjunction)).unwrap_or("and");
        let is_reason = clause.link == Some(ClauseLink::Because);
        let is_same_subject = previous.is_some_and(|previous| previous.subject == clause.subject);
        synopsis = if position == 0 {
            format!("{subject} {predicate}")
        } else if is_same_subject && is_reason && clause.verb.base == "want" {
            format!("{synopsis} to {}", index.format_narrated_task(clause))
        } else if is_reason || clause.link.is_some_and(ClauseLink::is_dependent) {
            format!("{synopsis} {conjunction} {subject} {predicate}")
        } else if position % 2 == 0 {
            let opener = conjunction
                .strip_prefix("and")
                .map_or(conjunction, |_| "then");
            format!("{synopsis}. {} {subject} {predicate}", capitalize(opener))
        } else if is_same_subject && conjunction != "so" {
            format!("{synopsis} {conjunction} {predicate}")
        } else {
            format!("{synopsis}, {conjunction} {subject} {predicate}")
        };
        previous = Some(clause);
    }
    synopsis
}
