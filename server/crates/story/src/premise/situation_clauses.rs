//! Reads what the clauses of a prompt say about a situation.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink};

use crate::{
    content::Topic,
    prompt_index::{PREPOSITIONS, PromptIndex},
    text::{contains_inflected_term, pad_words},
};

const MODAL_VERBS: [&str; 3] = ["would", "might", "could"];

/// Tells whether the clause has a term of the topic's first word list.
pub fn names_situation(clause: &Clause, topic: &Topic, index: &PromptIndex) -> bool {
    (topic.words.first()).is_some_and(|terms| has_tensed_term(clause, terms, index))
}

/// Returns each independent clause together with the clauses that qualify it.
pub fn list_sentences<'a>(index: &PromptIndex<'a>) -> impl Iterator<Item = &'a [Clause]> + Clone {
    index.prompt.clauses.chunk_by(|_, next| {
        (next.link).is_some_and(|link| link.is_dependent() || link == ClauseLink::Because)
    })
}

/// Tells whether the clause has one of `terms`, in the present or the past tense.
pub fn has_tensed_term(clause: &Clause, terms: &[String], index: &PromptIndex) -> bool {
    let mut words = index.format_clause_words(clause) + &pad_words(&index.format_predicate(clause));
    if clause.is_negated {
        // A term has the contraction that parents type: "doesn t speak".
        words += &words
            .replace(" cannot ", " can t ")
            .replace(" not ", "n t ");
    }
    (terms.iter()).any(|term| contains_inflected_term(&words, term))
}

/// Returns "it would rain" for "is worried that it will rain", with or without "that".
pub fn find_feared_event(clause: &Clause, index: &PromptIndex) -> Option<String> {
    let complement = index.format_complement(clause);
    let words: Vec<&str> = complement.split_whitespace().collect();
    let modal_position = words.iter().position(|word| MODAL_VERBS.contains(word))?;
    let start = words.iter().position(|word| *word == "that").unwrap_or(0) + 1;
    (clause.kind == ClauseKind::Fear && start < modal_position && !PREPOSITIONS.contains(&words[1]))
        .then(|| words[start..].join(" "))
}
