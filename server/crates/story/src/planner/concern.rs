//! Binds the slots of a topic's or a concern's plot that come from the parent's own words.

use crayonberry_prompt::{Clause, ClauseKind, ConcernKind};

use super::{
    Planner,
    task::{conjugate_phrase, strip_suffixes},
};
use crate::{
    bindings::Bindings,
    content::PremiseKind,
    premise::{Premise, is_concern_detail},
    prompt_index::PromptIndex,
};

const MOURNING_WORDS: [&str; 9] = [
    "dies", "die", "passes", "misses", "miss", "asking", "asks", "cries", "crying",
];

impl Planner<'_> {
    pub(super) fn bind_particulars(&self, bindings: &mut Bindings) {
        let topic = self.premise.get_topic(self.content);
        for (slot, line) in topic.into_iter().flat_map(|topic| &topic.lines) {
            bindings.bind_template(slot, line.get(self.index.level).clone());
        }
        if self.premise.kind.is_concern() {
            bind_concern_clauses(self.index, &self.premise, bindings);
        }
    }
}

/// Binds `detail` to the parent's sentences about the worry, or `pastime` to what the lead used to
/// do with someone who has died.
fn bind_concern_clauses(index: &PromptIndex, premise: &Premise, bindings: &mut Bindings) {
    let mut clauses = index
        .prompt
        .clauses
        .iter()
        .filter(|clause| clause.is_well_formed);
    if premise.kind == PremiseKind::Concern(ConcernKind::Bereavement) {
        let is_pastime = |clause: &&Clause| {
            clause.kind != ClauseKind::Background
                && !clause.is_negated
                && index.is_activity(clause)
                && !index.has_clause_phrase(clause, &MOURNING_WORDS)
        };
        if let Some(clause) = clauses.find(is_pastime) {
            let company: Vec<String> = (0..index.prompt.cast.len())
                .map(|cast_index| format!(" with {}", index.format_mention(cast_index)))
                .chain([" together".to_owned()])
                .collect();
            let task = strip_suffixes(index.format_task(clause, None), &company);
            bindings.bind_phrase("pastime", conjugate_phrase(&task, |forms| forms.past));
        }
        return;
    }
    let quoted = clauses.filter(|clause| is_concern_detail(clause, premise, index));
    let detail = index.format_sentences(&quoted.collect::<Vec<_>>());
    if !detail.is_empty() {
        bindings.bind_phrase("detail", detail);
    }
}
