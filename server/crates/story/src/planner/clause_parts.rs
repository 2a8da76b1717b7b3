//! Binds the parts of an episode's clause, so that a script can quote them separately.

use crayonberry_prompt::Clause;

use super::{Planner, task::conjugate_phrase};
use crate::{bindings::Bindings, storyline::Episode, text::capitalize};

/// The words after each of these are bound to the slot `after_WORD`, up to the next one.
const DELIMITER_WORDS: [&str; 18] = [
    "from", "to", "into", "for", "with", "against", "as", "in", "on", "at", "through", "under",
    "about", "by", "than", "too", "before", "across",
];

impl Planner<'_> {
    /// For "hides the goat from Dad", binds `predicate` ("hid the goat from Dad"), `infinitive`,
    /// `gerund`, `verb_base` ("hide"), `verb_past`, `verb_gerund`, `direct_object` ("the goat")
    /// and `after_from` ("Dad"). Also puts the episode's preamble before `event` and `intent`.
    pub(super) fn bind_clause_parts(&self, episode: &Episode, bindings: &mut Bindings) {
        self.bind_preamble(episode, bindings);
        let clause = episode.get_clause(self.index);
        let Some(clause) = clause.filter(|clause| clause.is_well_formed) else {
            return;
        };
        let infinitive = self.index.format_task(clause, None);
        bindings.bind_phrase("predicate", self.index.format_predicate(clause));
        bindings.bind_phrase(
            "gerund",
            conjugate_phrase(&infinitive, |forms| forms.gerund),
        );
        bind_verb(clause, bindings);
        for (slot, phrase) in split_complement(&self.index.format_narrated_task(clause), clause) {
            if !bindings.is_bound(&slot) {
                bindings.bind_phrase(&slot, phrase);
            }
        }
        bindings.bind_phrase("infinitive", infinitive);
    }

    fn bind_preamble(&self, episode: &Episode, bindings: &mut Bindings) {
        if episode.preamble.is_empty() {
            return;
        }
        let preamble = self.format_clauses(&episode.preamble);
        let statement = bindings.get_phrase("statement").unwrap_or_default();
        let event = format!("{preamble}. {}", capitalize(statement));
        bindings.bind_phrase("intent", &event);
        bindings.bind_phrase("event", event);
        bindings.bind_phrase("preamble", preamble);
    }
}

fn bind_verb(clause: &Clause, bindings: &mut Bindings) {
    let verb = &clause.action;
    bindings.bind_phrase("verb_base", verb);
    bindings.bind_phrase("verb_past", conjugate_phrase(verb, |forms| forms.past));
    bindings.bind_phrase("verb_gerund", conjugate_phrase(verb, |forms| forms.gerund));
}

/// Returns the slot and the phrase of each non-empty part of `task` after its verb.
fn split_complement(task: &str, clause: &Clause) -> Vec<(String, String)> {
    let is_action_word = |word: &&str| clause.action.split(' ').any(|part| part == *word);
    let mut parts = vec![("direct_object".to_owned(), Vec::new())];
    for word in task.split(' ').skip(1).skip_while(is_action_word) {
        match parts.last_mut() {
            Some((_, words)) if !DELIMITER_WORDS.contains(&word) => words.push(word),
            _ => parts.push((format!("after_{word}"), Vec::new())),
        }
    }
    (parts.into_iter())
        .filter(|(_, words)| !words.is_empty())
        .map(|(slot, words)| (slot, words.join(" ")))
        .collect()
}
