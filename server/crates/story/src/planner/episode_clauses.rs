//! Binds the parent's words for an episode, or plain ones when the parse is not certain.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink, Tense};

use super::{
    Planner,
    task::{
        bind_task, conjugate_phrase, find_location, format_skill_task, list_company_suffixes,
        strip_suffixes,
    },
};
use crate::{
    bindings::Bindings,
    content::EpisodeKind as Kind,
    premise::list_story_clauses,
    storyline::{Episode, Storyline},
    text::{capitalize, format_list},
};

/// The most clauses, or nouns, that a summary lists.
const SYNOPSIS_CLAUSE_COUNT: usize = 4;
const GOAL_PLACEHOLDER: &str = "GOAL";

impl Planner<'_> {
    /// Binds `task` and `statement`, and `location` and `fear` when the clause has them.
    pub(super) fn bind_episode_clauses(
        &self,
        episode: &Episode,
        party: &[usize],
        bindings: &mut Bindings,
    ) {
        let index = self.index;
        let clauses: Vec<&Clause> = (episode.clause_indexes.iter())
            .map(|clause_index| &index.prompt.clauses[*clause_index])
            .take_while(|clause| clause.is_well_formed)
            .collect();
        let lead_index = bindings.get_index("lead");
        let is_by_lead = |clause: &&&Clause| {
            clause
                .list_subject_indexes()
                .iter()
                .any(|subject| Some(*subject) == lead_index)
        };
        let task = match clauses.first().filter(is_by_lead) {
            Some(clause) => strip_suffixes(
                index.format_narrated_task(clause),
                &list_company_suffixes(index, party, bindings),
            ),
            None => self.format_plain_task(episode, bindings),
        };
        // An episode fulfills a wish, and does not restate it.
        let is_wish = clauses
            .first()
            .filter(is_by_lead)
            .is_some_and(|clause| clause.kind == ClauseKind::Goal);
        let statement = match clauses.is_empty() || is_wish {
            false => index.format_sentences(&clauses),
            true => {
                let subject = bindings
                    .get_entity("lead")
                    .map_or("they", |lead| &lead.reference);
                format!("{subject} {}", conjugate_phrase(&task, |forms| forms.past))
            }
        };
        if let Some(clause) = clauses.first() {
            bindings.bind_flag("is_quoted");
            let complement = index.format_complement(clause);
            if let Some(location) = find_location(&complement) {
                bindings.bind_phrase("location", location);
            }
        }
        if clauses.is_empty() || clauses.first().filter(is_by_lead).is_some() {
            bindings.bind_flag("is_by_lead");
        }
        bindings.bind_phrase("statement", statement);
        bind_task(&task, bindings);
    }

    fn format_plain_task(&self, episode: &Episode, bindings: &Bindings) -> String {
        // An episode that was shortened keeps the task of its own kind.
        let role = self.content.episode_rules.get_role(episode.full_kind);
        let goal = bindings.get_entity("goal");
        let skill_task = format_skill_task(bindings)
            .filter(|_| [Kind::Play, Kind::Perform, Kind::Learn].contains(&episode.full_kind));
        let goal_words = goal.map(|goal| match episode.is_remedy || goal.actor.is_some() {
            true => goal.reference.as_str(),
            false => goal.introduction.as_str(),
        });
        let goal_words = match episode.full_kind {
            Kind::Travel | Kind::Portal if episode.kind != Kind::Prepare => {
                bindings.get_phrase("place")
            }
            _ => goal_words,
        };
        let task = role
            .task
            .as_deref()
            .filter(|task| goal_words.is_some() || !task.contains(GOAL_PLACEHOLDER));
        skill_task
            .or(task.map(|task| task.replace(GOAL_PLACEHOLDER, goal_words.unwrap_or_default())))
            .unwrap_or_else(|| self.content.connectives.fallback_task.clone())
    }

    /// "Biscuit chases a squirrel and gets lost", or "Mia has a day with a crab and a kite".
    pub(super) fn format_synopsis(&self, storyline: &Storyline, bindings: &Bindings) -> String {
        let index = self.index;
        let clauses = list_story_clauses(index.prompt).filter(|clause| clause.is_well_formed);
        let mut synopsis = String::new();
        let mut previous: Option<&Clause> = None;
        for (position, clause) in clauses.take(SYNOPSIS_CLAUSE_COUNT).enumerate() {
            let (subject, predicate) = index.format_parts(clause, Tense::Present);
            let conjunction = clause
                .link
                .and_then(ClauseLink::get_conjunction)
                .unwrap_or("and");
            let is_dependent = clause
                .link
                .is_some_and(|link| link.is_dependent() || link == ClauseLink::Because);
            let is_same_subject =
                previous.is_some_and(|previous| previous.subject == clause.subject);
            synopsis = match position % 2 {
                _ if position == 0 => format!("{subject} {predicate}"),
                _ if is_same_subject
                    && clause.link == Some(ClauseLink::Because)
                    && clause.verb.base == "want" =>
                {
                    format!("{synopsis} to {}", index.format_narrated_task(clause))
                }
                _ if is_dependent => format!("{synopsis} {conjunction} {subject} {predicate}"),
                1 if is_same_subject => format!("{synopsis} {conjunction} {predicate}"),
                1 => format!("{synopsis}, {conjunction} {subject} {predicate}"),
                _ => format!(
                    "{synopsis}. {} {subject} {predicate}",
                    capitalize(
                        conjunction
                            .strip_prefix("and")
                            .map_or(conjunction, |_| "then")
                    )
                ),
            };
            previous = Some(clause);
        }
        if !synopsis.is_empty() {
            return synopsis;
        }
        let goal_indexes = storyline
            .episodes
            .iter()
            .filter(|episode| !episode.is_remedy)
            .filter_map(|episode| episode.goal_index);
        let goals: Vec<String> = goal_indexes
            .take(SYNOPSIS_CLAUSE_COUNT)
            .map(|goal_index| bindings.entities[goal_index].introduction.clone())
            .collect();
        let party = bindings.get_phrase("party").unwrap_or_default();
        format!("{party} have an adventure with {}", format_list(&goals))
    }
}
