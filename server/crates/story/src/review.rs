//! Adds to a prompt's review the clauses that its books would leave out.

use crayonberry_prompt::{Clause, ParsedPrompt, Tense, conjugate_verb};
use crayonberry_types::{PromptReview, StoryInput, TopicKind};

use crate::{
    StoryError, content::get_content, normalization::normalize_prompt, prompt_index::PromptIndex,
    purpose::separate_purpose, ranking::find_best_premise, storyline::build_storyline,
};

/// Returns what the parent sees before spending a credit. No book is written.
pub fn review_prompt(
    input: &StoryInput,
    prompt: &ParsedPrompt,
) -> Result<PromptReview, StoryError> {
    let mut review = prompt.to_review();
    if prompt.rejection.is_some() {
        return Ok(review);
    }
    let content = get_content()?;
    let separation = separate_purpose(input, normalize_prompt(prompt), content);
    let index = PromptIndex::new(&separation.input, &separation.prompt, content);
    let storyline = build_storyline(&index, content);
    if storyline.omissions.is_empty() {
        return Ok(review);
    }
    let premise = find_best_premise(&index, &storyline, content);
    // The plots of a concern or a topic tell its clauses in words of their own.
    let is_told = |clause_index: usize| {
        premise.is_some_and(|premise| {
            premise.kind.is_concern()
                || premise.topic_index.is_some()
                || premise.clause_index == Some(clause_index)
        })
    };
    for clause_index in (storyline.omissions.iter()).filter(|clause_index| !is_told(**clause_index))
    {
        report_omission(&index.prompt.clauses[*clause_index], &index, &mut review);
    }
    Ok(review)
}

fn report_omission(clause: &Clause, index: &PromptIndex, review: &mut PromptReview) {
    let verb = clause.action.split(' ').next().unwrap_or_default();
    let gerund = conjugate_verb(verb).gerund;
    (review.topics)
        .retain(|topic| topic.kind != TopicKind::Activity || !topic.label.starts_with(&gerund));
    let (_, predicate) = index.format_parts(clause, Tense::Present);
    review.unused_phrases.push(predicate);
}
