//! Applies the clause rules of `episodes/rules.toml`.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink};

use super::{Episode, party::is_bare_help};
use crate::{
    content::{ClauseRule, EpisodeKind, EpisodeRules, GoalSource, SubjectKind},
    prompt_index::{PREPOSITIONS, PromptIndex},
};

const HABIT_ADVERBS: [&str; 4] = ["always", "often", "usually", "sometimes"];

/// Returns `None` for a standing fact. `is_opening` is true until the prompt's first event.
pub fn classify_clause(
    clause: &Clause,
    index: &PromptIndex,
    party: &[usize],
    rules: &EpisodeRules,
    is_opening: bool,
) -> Option<Episode> {
    let subject_indexes = clause.list_subject_indexes();
    let doer_index = party
        .iter()
        .copied()
        .find(|member| subject_indexes.contains(member));
    let subject_kind = match doer_index {
        Some(_) => SubjectKind::Party,
        None if subject_indexes.is_empty() => SubjectKind::Thing,
        None => SubjectKind::Stranger,
    };
    let create_episode = |kind, goal_index| Episode {
        doer_index,
        ..Episode::new(kind, goal_index)
    };
    if clause.kind == ClauseKind::Fear && subject_kind == SubjectKind::Party {
        let feared_index = index
            .list_mentions(clause)
            .find(|mention| !party.contains(mention));
        return Some(create_episode(EpisodeKind::Fright, feared_index));
    }
    let is_costume = clause.link == Some(ClauseLink::Relative) && clause.action == "wear";
    let is_job = clause.action == "become"
        && doer_index.is_some_and(|doer| {
            index
                .prompt
                .cast
                .get(doer)
                .is_some_and(|member| member.role.is_some())
        });
    let is_history = clause.verb.base == "use"
        && index.has_clause_phrase(clause, &["uses to", "use to", "used to"]);
    let is_habit = clause
        .adverb
        .as_deref()
        .is_some_and(|adverb| HABIT_ADVERBS.contains(&adverb))
        && clause.link != Some(ClauseLink::But);
    if is_history || is_habit || is_bare_help(clause) || (is_opening && (is_costume || is_job)) {
        return None;
    }
    // "Keeps popping the balloons" is a standing trouble, and not one event.
    if clause.verb.base == "keep" && clause.link == Some(ClauseLink::But) {
        return Some(create_episode(EpisodeKind::Snag, None));
    }
    let is_event =
        matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal) && !clause.is_negated;
    let apply_rule = |rule: &ClauseRule| {
        let subject_index = doer_index.or(index.find_subject(clause));
        let is_match = rule.subject == subject_kind
            && (is_event || rule.reads_states)
            && (rule.verbs.is_empty()
                || rule.verbs.iter().any(|verb| {
                    has_verb(clause, verb)
                        || (is_passive(clause)
                            && !rule.words.is_empty()
                            && clause.verb.base == *verb)
                }))
            && (rule.words.is_empty() || index.has_clause_phrase(clause, &rule.words))
            && (rule.doer.is_empty()
                || subject_index
                    .is_some_and(|subject| index.entities[subject].has_any_property(&rule.doer)));
        if !is_match {
            return None;
        }
        if rule.goal.is_empty() {
            return Some(create_episode(rule.episode, None));
        }
        let goal_index = find_goal(clause, rule, index, party)?;
        Some(match rule.goal_source {
            GoalSource::PartyMember => Episode {
                doer_index: Some(goal_index),
                ..Episode::new(rule.episode, None)
            },
            _ => create_episode(rule.episode, Some(goal_index)),
        })
    };
    rules.clauses.iter().find_map(apply_rule).or_else(|| {
        if clause.kind == ClauseKind::Lack
            && clause.is_ability
            && is_opening
            && doer_index.is_some()
        {
            return Some(create_episode(EpisodeKind::Learn, None));
        }
        let is_trouble = clause.is_negated
            || matches!(clause.kind, ClauseKind::Lack | ClauseKind::Fear)
            || clause.link == Some(ClauseLink::But);
        let kind = match subject_kind {
            // These episodes only have the parent's words to tell.
            _ if !clause.is_well_formed => return None,
            _ if !is_event && is_opening => return None,
            _ if is_trouble && !(is_event && subject_kind == SubjectKind::Party) => {
                EpisodeKind::Snag
            }
            SubjectKind::Party if clause.kind == ClauseKind::Goal && clause.action == "be" => {
                EpisodeKind::Learn
            }
            SubjectKind::Party if clause.kind == ClauseKind::Goal && !index.is_activity(clause) => {
                return None;
            }
            SubjectKind::Party if is_event && is_passive(clause) => EpisodeKind::Snag,
            SubjectKind::Thing
                if is_opening
                    && index
                        .find_subject(clause)
                        .is_some_and(|subject| index.list_object_indexes().contains(&subject)) =>
            {
                EpisodeKind::Wonder
            }
            SubjectKind::Thing if is_opening => return None,
            SubjectKind::Party if is_event && !index.is_activity(clause) => EpisodeKind::Brief,
            SubjectKind::Party if is_event => EpisodeKind::Deed,
            SubjectKind::Party => return None,
            _ => EpisodeKind::News,
        };
        let subject_index = index
            .find_subject(clause)
            .filter(|subject| !party.contains(subject));
        Some(create_episode(kind, subject_index))
    })
}

/// "blow" matches the action "blow away", and "blow away" matches only that.
fn has_verb(clause: &Clause, verb: &str) -> bool {
    let rest = clause.action.strip_prefix(verb);
    rest.is_some_and(|rest| rest.is_empty() || rest.starts_with(' '))
}

/// "Gets trapped" has the action "trap", which the subject does not do.
fn is_passive(clause: &Clause) -> bool {
    ["get", "be"].contains(&clause.verb.base.as_str()) && clause.action != clause.verb.base
}

fn find_goal(
    clause: &Clause,
    rule: &ClauseRule,
    index: &PromptIndex,
    party: &[usize],
) -> Option<usize> {
    let subject_index = index.find_subject(clause);
    let objects = index.find_direct_object(clause).into_iter();
    let mentions = objects.clone().chain(index.list_mentions(clause));
    let is_outside = |mention: &usize| !party.contains(mention) && Some(*mention) != subject_index;
    let mut candidates: Vec<usize> = match rule.goal_source {
        GoalSource::Subject => subject_index.into_iter().collect(),
        GoalSource::PartyMember => objects.filter(|object| party.contains(object)).collect(),
        // In "draws Zog a hat", the first object is the one who receives.
        GoalSource::Object
            if objects.clone().any(|object| party.contains(&object))
                && !index.has_clause_phrase(clause, &PREPOSITIONS) =>
        {
            mentions.filter(is_outside).collect()
        }
        GoalSource::Object => objects.filter(is_outside).collect(),
        GoalSource::Mention => mentions.filter(is_outside).collect(),
    };
    candidates.retain(|candidate| index.entities[*candidate].has_any_property(&rule.goal));
    candidates.first().copied()
}
