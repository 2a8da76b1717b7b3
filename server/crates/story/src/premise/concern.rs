//! The premises of a real-life concern, and whose concern it is.

use crayonberry_prompt::{Clause, ClauseKind, Concern, ConcernKind};

use super::{Premise, situation::find_situation_premise};
use crate::{
    content::{Content, PremiseKind},
    prompt_index::PromptIndex,
    text::list_words,
};

pub const CONCERN_SCORE: i32 = 1000;
pub(super) const FICTIONAL_CONCERN_SCORE: i32 = 140;
/// The subject of a clause with one of these verbs is not the one who is worried.
const HELPING_VERBS: [&str; 6] = ["help", "teach", "show", "comfort", "reassure", "take"];

pub fn list_concern_premises(index: &PromptIndex, content: &Content) -> Vec<Premise> {
    let premises = find_concern_premise(index, content).into_iter();
    (premises.chain(find_situation_premise(index, content))).collect()
}

/// Tells whether a clause says more about a concern than its plots do.
pub fn is_concern_detail(clause: &Clause, premise: &Premise, index: &PromptIndex) -> bool {
    let topic = (index.prompt.concern.as_ref()).and_then(|concern| concern.topic.as_deref());
    let is_new = |mention: usize| {
        let entity = &index.entities[mention];
        let is_generic = entity.has_any_property(&["person", "named", "home", "place", "building"]);
        (!is_generic || (entity.noun.is_proper && entity.actor.is_none()))
            && !topic.is_some_and(|topic| topic.contains(&entity.noun.singular))
    };
    let is_feeling = clause.is_negated
        || matches!(
            clause.kind,
            ClauseKind::Fear | ClauseKind::Lack | ClauseKind::Liking
        );
    // A concern without a subject is the child's, although the parser gives it to the hero.
    let is_misattributed = premise.subject_index != 0 && clause.list_subject_indexes() == [0];
    clause.kind != ClauseKind::Background
        && !is_misattributed
        && (is_feeling || index.list_mentions(clause).any(is_new))
}

/// Returns the subject of the clause that tells of a worry, or else of `topic_clause`, or else of
/// the first clause. It is the child when the prompt names nobody.
pub(super) fn find_worried_index(
    topic_clause: Option<&Clause>,
    index: &PromptIndex,
    content: &Content,
) -> usize {
    let clauses = &index.prompt.clauses;
    let signal_terms = &content.concern_vocabulary.signal_terms;
    let signal_clause = (clauses.iter()).find(|clause| index.has_clause_term(clause, signal_terms));
    let Some(clause) = signal_clause.or(topic_clause).or(clauses.first()) else {
        return index.child_index;
    };
    let subject_indexes = clause.list_subject_indexes();
    let is_child_involved = clause.cast_indexes.contains(&index.child_index);
    let is_helping = HELPING_VERBS.contains(&clause.verb.base.as_str());
    match subject_indexes.first() {
        _ if subject_indexes.contains(&index.child_index) => index.child_index,
        Some(subject_index) if !is_helping && is_named_in_prompt(*subject_index, index) => {
            let is_person = index.entities[*subject_index].has_property("person");
            // "Ava is mean to Mia" is Mia's worry, but "Rex is scared of Mia's drum" is Rex's.
            match is_child_involved && (is_person || signal_clause.is_none()) {
                true => index.child_index,
                false => *subject_index,
            }
        }
        _ => index.child_index,
    }
}

/// The parser makes the hero the subject of a clause that has none.
pub fn is_named_in_prompt(cast_index: usize, index: &PromptIndex) -> bool {
    let hero = &index.entities[0];
    let name_words = list_words(&hero.name);
    cast_index > 0
        || index.has_phrase(&name_words)
        || (!hero.noun.singular.is_empty() && index.has_phrase(&[hero.noun.get_head()]))
}

/// Tells whether the entity is a child with a name, who can lead a concern's plot.
pub(super) fn is_named_child(entity_index: usize, index: &PromptIndex) -> bool {
    index.is_young_person(entity_index) && index.entities[entity_index].has_property("named")
}

/// Tells whether the prompt says that something is the matter.
pub fn has_complaint(index: &PromptIndex, content: &Content) -> bool {
    let mut terms = content.concern_vocabulary.complaint_terms.iter();
    terms.any(|term| index.has_subject_term(term))
}

/// Returns the parser's concern, unless it is only where an adventure happens, as in "finds a
/// hidden room in her new house".
pub(super) fn find_real_concern<'a>(
    index: &PromptIndex<'a>,
    content: &Content,
) -> Option<&'a Concern> {
    let vocabulary = &content.concern_vocabulary;
    let is_adventure = |clause: &Clause| {
        clause.kind == ClauseKind::Event && vocabulary.adventure_verbs.contains(&clause.action)
    };
    let has_complaint = has_complaint(index, content);
    let clauses = &index.prompt.clauses;
    let is_only_fear = clauses.iter().all(|clause| clause.kind == ClauseKind::Fear);
    // "Is worried that the teacher will be cross" is not about the child's own anger.
    let is_misread = |concern: &&Concern| {
        concern.kind == ConcernKind::Anger && !clauses.is_empty() && is_only_fear
    };
    (index.prompt.concern.as_ref()).filter(|concern| {
        !is_misread(concern) && (has_complaint || !clauses.iter().any(is_adventure))
    })
}

fn find_concern_premise(index: &PromptIndex, content: &Content) -> Option<Premise> {
    let prompt = index.prompt;
    let Some(concern) = find_real_concern(index, content) else {
        // A creature's own worry has the same plots, with the child as its pal.
        let concern = prompt.fictional_concern.as_ref()?;
        let kind = PremiseKind::Concern(concern.kind);
        let premise = Premise::new(kind, FICTIONAL_CONCERN_SCORE, None);
        return Some(premise.with_subject(concern.cast_index?));
    };
    let is_child_named = (prompt.cast.get(index.child_index)).is_some_and(|one| one.is_in_prompt);
    let can_lead = |cast_index: &usize| {
        let is_saved_creature = *cast_index == 0 && index.entities[0].has_property("creature");
        Some(*cast_index) != concern.cast_index
            && concern.kind != ConcernKind::Bereavement
            && (is_saved_creature || (is_named_child(*cast_index, index) && !is_child_named))
    };
    let subject_index = Some(find_worried_index(None, index, content))
        .filter(can_lead)
        .unwrap_or(index.child_index);
    let is_peer = |cast_index: &usize| {
        concern.kind != ConcernKind::Bereavement
            && *cast_index != subject_index
            && *cast_index != index.child_index
            && index.is_young_person(*cast_index)
            && is_named_in_prompt(*cast_index, index)
    };
    let kind = match concern.kind {
        // A situation, or the clause that names the fear, gives the premise.
        ConcernKind::Fear => return None,
        ConcernKind::Moving if concern.cast_index.is_some() => PremiseKind::Farewell,
        kind => PremiseKind::Concern(kind),
    };
    let peer_index = (concern.cast_index).or((0..prompt.cast.len()).find(is_peer));
    Some(Premise::new(kind, CONCERN_SCORE, peer_index).with_subject(subject_index))
}
