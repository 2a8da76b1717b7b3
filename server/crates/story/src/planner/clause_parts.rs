//! Binds the parts of an episode's clause, so that a script can quote them separately.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink};

use super::{Planner, task::conjugate_phrase};
use crate::{
    bindings::Bindings,
    storyline::{Episode, is_rival},
    text::capitalize,
};

const DIRECT_OBJECT_SLOT: &str = "direct_object";
/// The words after each of these are bound to the slot `after_WORD`, up to the next one.
const DELIMITER_WORDS: [&str; 19] = [
    "from", "to", "into", "for", "with", "against", "as", "in", "on", "at", "through", "under",
    "about", "by", "than", "too", "before", "across", "over",
];

impl Planner<'_> {
    /// For "hides the goat from Dad", binds `predicate` ("hid the goat from Dad"), `infinitive`,
    /// `gerund`, `verb_base` ("hide"), `verb_past`, `verb_gerund`, `direct_object` ("the goat")
    /// and `after_from` ("Dad"). The last two also have a form with "the", as `definite_after_from`.
    pub(super) fn bind_clause_parts(&self, episode: &Episode, bindings: &mut Bindings) {
        if episode.script.is_frame || !episode.preamble.is_empty() {
            self.bind_frame_opening(episode, bindings);
        }
        let cast = &self.index.prompt.cast;
        bindings.bind_optional("rival", cast.iter().position(is_rival));
        self.bind_purpose_object(episode, bindings);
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
                bindings.bind_phrase(&format!("definite_{slot}"), make_definite(&phrase));
                bindings.bind_phrase(&slot, phrase);
            }
        }
        bindings.bind_phrase("infinitive", infinitive);
    }

    /// Binds `purpose_object` to "the end of the river" in "flies away to find the end of the river".
    fn bind_purpose_object(&self, episode: &Episode, bindings: &mut Bindings) {
        let is_purpose = |clause: &&Clause| {
            clause.is_well_formed
                && clause.kind == ClauseKind::Goal
                && clause.link == Some(ClauseLink::Because)
        };
        let purpose = (episode.clause_indexes.last())
            .and_then(|clause_index| self.index.prompt.clauses.get(clause_index + 1))
            .filter(is_purpose);
        let object = purpose.and_then(|clause| {
            let parts = split_complement(&self.index.format_narrated_task(clause), clause);
            parts
                .into_iter()
                .find(|(slot, _)| slot == DIRECT_OBJECT_SLOT)
        });
        if let Some((_, phrase)) = object {
            bindings.bind_phrase("purpose_object", phrase);
        }
    }

    /// A frame opens with the parent's own sentences, so `event` gets no linking words.
    fn bind_frame_opening(&self, episode: &Episode, bindings: &mut Bindings) {
        let preamble = self.format_clauses(&episode.preamble);
        for (slot, source_slot) in [("event", "statement"), ("intent", "intent")] {
            let sentence = bindings.get_phrase(source_slot).unwrap_or_default();
            let opening = match preamble.is_empty() {
                true => sentence.to_owned(),
                false => format!("{preamble}. {}", capitalize(sentence)),
            };
            bindings.bind_phrase(slot, opening);
        }
        if !preamble.is_empty() {
            bindings.bind_phrase("preamble", preamble);
        }
    }
}

fn bind_verb(clause: &Clause, bindings: &mut Bindings) {
    let verb = &clause.action;
    bindings.bind_phrase("verb_base", verb);
    bindings.bind_phrase("verb_past", conjugate_phrase(verb, |forms| forms.past));
    bindings.bind_phrase("verb_gerund", conjugate_phrase(verb, |forms| forms.gerund));
}

/// Returns "the bean" for "a bean", and `phrase` itself when it has no determiner to replace.
fn make_definite(phrase: &str) -> String {
    match phrase.split_once(' ') {
        Some(("a" | "an" | "some" | "his" | "her" | "their", rest)) => format!("the {rest}"),
        _ => phrase.to_owned(),
    }
}

/// Returns the slot and the phrase of each non-empty part of `task` after its verb.
/// "Out of" counts as "from".
fn split_complement(task: &str, clause: &Clause) -> Vec<(String, String)> {
    let is_action_word = |word: &&str| clause.action.split(' ').any(|part| part == *word);
    let mut parts = vec![(DIRECT_OBJECT_SLOT.to_owned(), Vec::new())];
    let task = task.replace(" out of ", " from ");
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
