//! Binds the parent's words for an episode, or plain ones when the parse is not certain.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink};
use crayonberry_types::DetailLevel;

use super::{
    Planner,
    task::{
        bind_task, conjugate_phrase, find_location, format_skill_task, list_company_suffixes,
        strip_suffixes,
    },
};
use crate::{
    bindings::{Bindings, PARTY_SLOTS},
    content::{GOAL_PLACEHOLDER, PremiseKind},
    readability::get_reading_limits,
    storyline::{Episode, Storyline},
    text::{capitalize, count_words},
};

/// Verbs after which a clause states a lasting fact, which takes no "one day".
const LASTING_VERBS: [&str; 8] = [
    "want", "wish", "dream", "hope", "need", "have", "keep", "stop",
];

impl<'a> Planner<'a> {
    /// Binds `task`, `statement`, `location`, `when`, and two ways to open the episode: `event`
    /// ("one day, Mia found a key") and `intent` ("one day, Mia decided to find a key").
    pub(super) fn bind_episode_clauses(
        &self,
        storyline: &Storyline,
        position: usize,
        names_place: bool,
        bindings: &mut Bindings,
    ) {
        let (index, episode) = (self.index, &storyline.episodes[position]);
        let clauses: Vec<&Clause> = (episode.clause_indexes.iter())
            .map(|clause_index| &index.prompt.clauses[*clause_index])
            .take_while(|clause| clause.is_well_formed)
            .collect();
        let clause = clauses.first().copied();
        let own_clause = clause.filter(|clause| {
            let lead_index = bindings.get_index("lead").unwrap_or_default();
            clause.list_subject_indexes().contains(&lead_index)
        });
        let task = match own_clause {
            Some(clause) => {
                let party = PARTY_SLOTS.map(|slot| bindings.get_index(slot));
                let party: Vec<usize> = party.into_iter().flatten().collect();
                let company = list_company_suffixes(index, &party, bindings);
                strip_suffixes(index.format_narrated_task(clause), &company)
            }
            None => self.format_plain_task(episode, bindings),
        };
        let is_alone = own_clause.is_some_and(|clause| {
            !clause.is_subject_plural && index.format_narrated_task(clause) == task
        });
        let subject = match bindings.get_entity("lead") {
            Some(lead) if is_alone => lead.reference.clone(),
            _ => "they".to_owned(),
        };
        let is_purpose = clause.is_some_and(|clause| clause.link == Some(ClauseLink::Because));
        let is_due = episode.is_deferred || is_purpose;
        let links = &self.content.connectives.links;
        // A frame opens with its statement, which must not give away the ending.
        let is_outcome = episode.script.is_frame
            && own_clause.is_some_and(|clause| links.outcome_verbs.contains(&clause.action));
        let statement = match (clause, bindings.get_entity("lead")) {
            (Some(_), Some(lead)) if is_outcome => {
                format!("{} {} {task}", lead.reference, links.outcome_intent)
            }
            (Some(_), _) if !is_due => index.format_sentences(&clauses),
            _ => format!("{subject} {}", conjugate_phrase(&task, |forms| forms.past)),
        };
        let location = clause.and_then(|clause| find_location(&index.format_complement(clause)));
        let is_placed = location.is_some() || clause.is_some_and(|c| c.setting_index.is_some());
        let link = self.format_link(storyline, position, names_place && !is_placed, bindings);
        let is_lasting = !is_due && clause.is_some_and(is_lasting_fact);
        let is_contrast = clause.is_some_and(|clause| clause.link == Some(ClauseLink::But));
        let event = match is_lasting {
            true if is_contrast => format!("but {statement}"),
            true => statement.clone(),
            false => self.join_link(&link, &statement),
        };
        let intent = match clause {
            Some(_) if is_lasting || own_clause.is_none() => event.clone(),
            _ if is_due => self.join_link(&links.due, &format!("it was time to {task}")),
            _ => {
                let verb = self.select_variant(&links.intents, position);
                // The first event says who "they" are.
                let party = (bindings.get_phrase("party")).filter(|_| position == 0 && !is_alone);
                (party.into_iter().chain([subject.as_str()]))
                    .map(|subject| self.join_link(&link, &format!("{subject} {verb} {task}")))
                    .find(|intent| !self.is_too_long(intent))
                    .unwrap_or_else(|| format!("time to {task}"))
            }
        };
        if let Some(location) = location {
            bindings.bind_phrase("location", location);
        }
        if clause.is_some() {
            bindings.bind_flag("is_quoted");
        }
        for (slot, phrase) in [
            ("statement", statement),
            ("event", event),
            ("intent", intent),
            ("when", link),
        ] {
            bindings.bind_phrase(slot, phrase);
        }
        bind_task(&task, bindings);
    }

    pub(super) fn format_clauses(&self, clause_indexes: &[usize]) -> String {
        let clauses: Vec<&Clause> = (clause_indexes.iter())
            .map(|clause_index| &self.index.prompt.clauses[*clause_index])
            .collect();
        self.index.format_sentences(&clauses)
    }

    /// Returns the clauses as sentences that follow a page's own.
    pub(super) fn format_postscript(&self, clause_indexes: &[usize]) -> String {
        let Some(first_index) = clause_indexes.first() else {
            return String::new();
        };
        let (first, text) = (
            &self.index.prompt.clauses[*first_index],
            self.format_clauses(clause_indexes),
        );
        match first.link {
            Some(ClauseLink::But) => format!("But {text}."),
            Some(ClauseLink::So) => format!("So {text}."),
            _ if is_lasting_fact(first) => format!("{}.", capitalize(&text)),
            _ => format!("Then {text}."),
        }
    }

    /// Returns the words that lead into an episode, which a subject follows.
    fn format_link(
        &self,
        storyline: &Storyline,
        position: usize,
        names_place: bool,
        bindings: &Bindings,
    ) -> String {
        let (links, episode) = (
            &self.content.connectives.links,
            &storyline.episodes[position],
        );
        let clause_link = self.get_clause().and_then(|clause| clause.link);
        let alternatives = match clause_link {
            _ if position == 0 && bindings.is_bound("is_night") => &links.first_at_night,
            _ if position == 0 => &links.first,
            Some(ClauseLink::So) => &links.result,
            _ if storyline.episodes[position - 1].is_resolved_later => &links.remedy,
            _ if episode.script.is_trouble() => &links.trouble,
            _ => &links.next,
        };
        let link = self.select_variant(alternatives, position);
        let names_place = names_place && self.index.level != DetailLevel::Simple;
        match bindings.get_phrase("in_place").filter(|_| names_place) {
            Some(in_place) if position == 0 => {
                format!("{} {in_place},", link.trim_end_matches(','))
            }
            Some(in_place) => format!("{}, {in_place},", link.trim_end_matches(',')),
            None => link.to_owned(),
        }
    }

    /// Leaves out the link when the sentence would be too long with it, or says "night" itself.
    fn join_link(&self, link: &str, statement: &str) -> String {
        let sentence = format!("{link} {statement}");
        match self.is_too_long(&sentence) || (link.contains("night") && statement.contains("night"))
        {
            true => statement.to_owned(),
            false => sentence,
        }
    }

    fn is_too_long(&self, sentence: &str) -> bool {
        count_words(sentence) > get_reading_limits(self.index.level).max_sentence_word_count
    }

    fn select_variant(&self, alternatives: &'a [String], position: usize) -> &'a str {
        &alternatives[(self.variant + position) % alternatives.len()]
    }

    fn format_plain_task(&self, episode: &Episode, bindings: &Bindings) -> String {
        let script = episode.script;
        let is_skill = matches!(
            script.premise,
            Some(PremiseKind::Sport | PremiseKind::Perform | PremiseKind::Learn)
        );
        let goal_words = match bindings.get_entity("goal") {
            _ if script.is_journey => bindings.get_phrase("place"),
            Some(goal) if goal.actor.is_some() => Some(goal.reference.as_str()),
            goal => goal.map(|goal| goal.introduction.as_str()),
        };
        (format_skill_task(bindings).filter(|_| is_skill))
            .or_else(|| Some(script.task.replace(GOAL_PLACEHOLDER, goal_words?)))
            .or_else(|| (!script.task.contains(GOAL_PLACEHOLDER)).then(|| script.task.clone()))
            .unwrap_or_else(|| self.content.connectives.fallback_task.clone())
    }
}

fn is_lasting_fact(clause: &Clause) -> bool {
    let is_possession = clause.verb.base == "have" && clause.kind == ClauseKind::Event;
    !matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal)
        || clause.is_negated
        || clause.is_ability
        || (LASTING_VERBS.contains(&clause.verb.base.as_str()) && !is_possession)
}
