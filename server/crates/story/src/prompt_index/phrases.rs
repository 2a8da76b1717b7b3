//! Turns a prompt's clauses into the phrases and sentences of a book.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink, Segment, Tense, conjugate_verb};
use crayonberry_types::Pronouns;

use super::PromptIndex;
use crate::text::capitalize;

impl PromptIndex<'_> {
    /// Returns the clauses as sentences without the last full stop. A dependent clause joins the previous one.
    pub fn format_sentences(&self, clauses: &[&Clause]) -> String {
        let mut text = String::new();
        for clause in clauses {
            let statement = self.format_statement(clause);
            text = match clause
                .link
                .filter(|link| link.is_dependent())
                .and_then(ClauseLink::get_conjunction)
            {
                _ if text.is_empty() => statement,
                Some(conjunction) => format!("{text} {conjunction} {statement}"),
                None => format!("{text}. {}", capitalize(&statement)),
            };
        }
        text
    }

    pub fn format_complement(&self, clause: &Clause) -> String {
        let mut clause = self.replace_own_possessives(clause, false);
        clause.kind = ClauseKind::Event;
        clause.verb.base.clear();
        clause.realize_infinitive(Tense::Past, &mut |index| self.format_mention(index))
    }

    /// "the dragon could not breathe fire".
    pub fn format_statement(&self, clause: &Clause) -> String {
        self.replace_own_possessives(clause, true)
            .realize(Tense::Past, &mut |index| self.format_mention(index))
    }

    /// Returns the subject and the predicate.
    pub fn format_parts(&self, clause: &Clause, tense: Tense) -> (String, String) {
        let clause = self.replace_own_possessives(clause, true);
        let mut format_mention = |index| self.format_mention(index);
        let predicate = clause.realize_predicate(tense, &mut format_mention);
        let statement = clause.realize(tense, &mut format_mention);
        (
            statement[..statement.len() - predicate.len()]
                .trim_end()
                .to_owned(),
            predicate,
        )
    }

    /// "lived in a castle".
    pub fn format_predicate(&self, clause: &Clause) -> String {
        self.replace_own_possessives(clause, true)
            .realize_predicate(Tense::Past, &mut |index| self.format_mention(index))
    }

    /// "fly" for "wants to learn to fly". It has no third-person possessive, so that a character can say it.
    pub fn format_task(&self, clause: &Clause, goal_index: Option<usize>) -> String {
        let mut format_mention = |index: usize| match goal_index {
            Some(goal_index) if goal_index == index => self.entities[index].reference.clone(),
            _ => self.format_mention(index),
        };
        let infinitive = self
            .replace_own_possessives(clause, false)
            .realize_infinitive(Tense::Past, &mut format_mention);
        let infinitive = [" his ", " her ", " its ", " their "]
            .iter()
            .fold(infinitive, |text, possessive| {
                text.replace(possessive, " the ")
            });
        remove_catenative(infinitive, clause)
    }

    /// As `format_task`, with the subject's own possessives: "follow his nose".
    pub fn format_narrated_task(&self, clause: &Clause) -> String {
        let infinitive = (self.replace_own_possessives(clause, true))
            .realize_infinitive(Tense::Past, &mut |index| self.format_mention(index));
        remove_catenative(infinitive, clause)
    }

    pub fn format_mention(&self, cast_index: usize) -> String {
        let member = &self.prompt.cast[cast_index];
        match &member.species {
            Some(species) if member.is_plural() => species.format_bare(),
            _ => self.entities[cast_index].reference.clone(),
        }
    }

    /// Turns "Mia rode Mia's bike" into "Mia rode her bike", or "the bike" without a pronoun.
    fn replace_own_possessives(&self, clause: &Clause, uses_pronouns: bool) -> Clause {
        let subject_indexes = clause.list_subject_indexes();
        let mut clause = clause.clone();
        for segment in &mut clause.complement {
            if let Segment::Possessive(index) = segment
                && subject_indexes.contains(index)
            {
                let determiner = match self.entities[*index].pronouns.filter(|_| uses_pronouns) {
                    Some(Pronouns::She) => "her",
                    Some(Pronouns::He) => "his",
                    Some(Pronouns::They) => "their",
                    None => "the",
                };
                *segment = Segment::Text(determiner.to_owned());
            }
        }
        clause
    }
}

/// Reduces "learn to fly" and "love flying" to "fly".
fn remove_catenative(infinitive: String, clause: &Clause) -> String {
    let prefixes = [
        "learn how to ",
        "learn to ",
        "try to ",
        "love to ",
        "like to ",
        "have to ",
        "need to ",
    ];
    if let Some(task) = prefixes
        .iter()
        .find_map(|prefix| infinitive.strip_prefix(prefix))
    {
        return task.to_owned();
    }
    // "loves dancing" and "keeps jumping" have the task as a gerund.
    let verb = clause.action.split(' ').next().unwrap_or_default();
    match infinitive.strip_prefix(&format!(
        "{} {}",
        clause.verb.base,
        conjugate_verb(verb).gerund
    )) {
        Some(rest) if clause.verb.base != "go" => format!("{verb}{rest}"),
        _ => infinitive,
    }
}
