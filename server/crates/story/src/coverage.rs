//! Measures how much of a prompt a book really tells.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink, ConcernKind};
use crayonberry_types::Book;

use crate::{
    content::{Content, EpisodeKind, PremiseKind, Topic},
    entity::Entity,
    premise::{Premise, is_concern_detail, is_told_by_topic},
    prompt_index::PromptIndex,
    storyline::{Episode, Storyline},
    text::contains_lowercase_term,
};

// These are subtracted from the scores of `premise`.
const OMITTED_EVENT_PENALTY: i32 = 85;
const OMITTED_MINOR_EVENT_PENALTY: i32 = 40;
/// For an event, a wish or a fear that the first page states and the plot then ignores.
const ABANDONED_CLAUSE_PENALTY: i32 = 65;
/// For a plot about a character whom the prompt's own lead only comes across.
const WRONG_LEAD_PENALTY: i32 = 55;
/// For a plot that fits any verb, when the verb has an episode of its own.
const GENERAL_PLOT_PENALTY: i32 = 65;
const STATED_CAUSE_PENALTY: i32 = 8;
const MISSING_NOUN_PENALTY: i32 = 60;
const IDLE_NOUN_PENALTY: i32 = 30;
const SINGLE_MENTION_PENALTY: i32 = 12;

/// A setting conveys these only when they come before the plot's own clause.
const JOURNEY_KINDS: [EpisodeKind; 2] = [EpisodeKind::Travel, EpisodeKind::Explore];

/// What a whole plot makes of the prompt's clauses.
#[derive(Default)]
pub struct ClauseCoverage {
    /// Indexes of the clauses that the first page must state.
    pub backstory: Vec<usize>,
    pub penalty: i32,
}

pub fn measure_clause_coverage(
    premise: &Premise,
    storyline: &Storyline,
    index: &PromptIndex,
    content: &Content,
) -> ClauseCoverage {
    let mut coverage = ClauseCoverage::default();
    if matches!(
        premise.kind,
        PremiseKind::Farewell | PremiseKind::Concern(ConcernKind::Bereavement)
    ) {
        return coverage;
    }
    let is_concern = matches!(premise.kind, PremiseKind::Concern(_));
    let topic = premise.get_topic(content);
    if !is_concern
        && topic.is_none()
        && !storyline.events.is_empty()
        && !storyline.party.contains(&premise.subject_index)
        && premise.goal_index != Some(premise.subject_index)
    {
        coverage.penalty += WRONG_LEAD_PENALTY;
    }
    let rules = &content.episode_rules;
    let triggers = content
        .vocabulary
        .triggers
        .iter()
        .filter(|trigger| trigger.premise == premise.kind);
    for (clause_index, clause) in index.prompt.clauses.iter().enumerate() {
        let event = storyline
            .events
            .iter()
            .find(|event| event.clause_indexes[0] == clause_index);
        let is_listed = |kinds: Option<&Vec<EpisodeKind>>| {
            event
                .zip(kinds)
                .is_some_and(|(event, kinds)| kinds.contains(&event.kind))
        };
        let is_main = premise.clause_index == Some(clause_index);
        let suited_kinds = rules.suited_to_general_plots.get(&premise.kind);
        if is_main && event.is_some() && suited_kinds.is_some() && !is_listed(suited_kinds) {
            coverage.penalty += GENERAL_PLOT_PENALTY;
        }
        let is_later = premise
            .clause_index
            .is_some_and(|main_index| clause_index > main_index);
        let is_told = clause.kind == ClauseKind::Background
            || topic.is_some_and(|topic| is_told_by_topic(clause, topic, index))
            || storyline.awakening_index == Some(clause_index)
            || (is_main && !is_cause_of_own_plot(premise.kind, clause))
            || (!is_main
                && triggers
                    .clone()
                    .any(|trigger| index.has_trigger(clause, trigger)))
            || (!is_main
                && event.is_some_and(|event| {
                    is_conveyed_by_slots(event, clause, index)
                        && !(is_later && JOURNEY_KINDS.contains(&event.kind))
                }))
            || (!is_main
                && is_listed(rules.told_by_plots.get(&premise.kind))
                && event.is_some_and(|event| has_same_goal(event, premise)));
        if is_told || (is_concern && !is_concern_detail(clause, premise, index)) {
            continue;
        }
        // "When it rains" means nothing without the clause that it qualifies.
        let is_host_stated = clause_index
            .checked_sub(1)
            .is_some_and(|host_index| coverage.backstory.contains(&host_index));
        if clause.link.is_some_and(ClauseLink::is_dependent) && !is_host_stated {
            continue;
        }
        let is_need = clause.is_well_formed
            && matches!(
                clause.kind,
                ClauseKind::Fear | ClauseKind::Goal | ClauseKind::Lack
            );
        let (is_stated, penalty) = match event {
            _ if is_main || is_concern => (true, 0),
            Some(_) if is_listed(rules.causes_of_plots.get(&premise.kind)) => {
                (true, STATED_CAUSE_PENALTY)
            }
            Some(event)
                if is_later
                    && !JOURNEY_KINDS.contains(&event.kind)
                    && rules.get_role(event.kind).is_minor =>
            {
                (false, OMITTED_MINOR_EVENT_PENALTY)
            }
            Some(_) if is_later => (false, OMITTED_EVENT_PENALTY),
            Some(_) => (true, ABANDONED_CLAUSE_PENALTY),
            None if is_need && !is_same_need(clause, premise, index) => {
                (true, ABANDONED_CLAUSE_PENALTY / 2)
            }
            None => (true, 0),
        };
        coverage.backstory.extend(is_stated.then_some(clause_index));
        coverage.penalty += penalty;
    }
    coverage
}

/// Tells whether the plots of `kind` follow from `clause` without telling it.
fn is_cause_of_own_plot(kind: PremiseKind, clause: &Clause) -> bool {
    match kind {
        PremiseKind::Explore => true,
        PremiseKind::Seek => clause.action == "lose",
        PremiseKind::Chase => clause.list_subject_indexes().is_empty(),
        PremiseKind::Perform => clause.action == "join",
        _ => false,
    }
}

/// Going somewhere only needs the place or the vehicle, which `compute_noun_penalty` looks for.
fn is_conveyed_by_slots(event: &Episode, clause: &Clause, index: &PromptIndex) -> bool {
    use EpisodeKind::{Celebrate, Explore, Return, Ride, Travel};
    [Travel, Explore, Return].contains(&event.kind)
        || (event.kind == Ride
            && event
                .goal_index
                .is_some_and(|goal| index.entities[goal].has_property("vehicle")))
        || (index.is_implicit(clause)
            && (event.goal_index.is_none() || event.kind == Celebrate)
            && !index.has_clause_phrase(clause, &["go", "goes"]))
}

fn has_same_goal(event: &Episode, premise: &Premise) -> bool {
    event.goal_index.is_none()
        || premise.goal_index.is_none()
        || event.goal_index == premise.goal_index
}

/// "Cannot swim" and "learns to swim" are one need.
fn is_same_need(clause: &Clause, premise: &Premise, index: &PromptIndex) -> bool {
    premise
        .clause_index
        .is_some_and(|main_index| index.prompt.clauses[main_index].action == clause.action)
}

/// Returns the penalty for the prompt's characters, things and places that the book lacks or
/// mentions on one page only.
pub fn compute_noun_penalty(
    book: &Book,
    index: &PromptIndex,
    topic: Option<&Topic>,
    idle_indexes: &[usize],
) -> i32 {
    let covered_terms: Vec<&String> = topic
        .into_iter()
        .flat_map(|topic| topic.list_words().chain(&topic.covers))
        .collect();
    let texts: Vec<String> = book
        .pages
        .iter()
        .map(|page| page.text.to_lowercase())
        .collect();
    let get_penalty = |(entity_index, entity): (usize, &Entity)| {
        let terms = entity.list_terms();
        let has_entity =
            |text: &&String| terms.iter().any(|term| contains_lowercase_term(text, term));
        match texts.iter().filter(has_entity).count() {
            _ if entity.has_any_property(&["abstract", "home"]) => 0,
            _ if entity.has_any_term(&covered_terms) => 0,
            0 => MISSING_NOUN_PENALTY,
            // The prompt's first thing is what it is about.
            _ if idle_indexes.first() == Some(&entity_index)
                && entity_index == index.list_object_indexes().start =>
            {
                MISSING_NOUN_PENALTY
            }
            _ if idle_indexes.contains(&entity_index) => IDLE_NOUN_PENALTY,
            1 => SINGLE_MENTION_PENALTY,
            _ => 0,
        }
    };
    index.entities[..index.list_setting_indexes().end]
        .iter()
        .enumerate()
        .map(get_penalty)
        .sum()
}
