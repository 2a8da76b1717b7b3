//! Decides whether a plot is about a prompt: it must tell every event that matters.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink, ConcernKind};

use crate::{
    content::{Content, Plot, PremiseKind, Script, Topic},
    premise::{Premise, has_complaint, is_concern_detail},
    prompt_index::PromptIndex,
    storyline::{Episode, Storyline, is_passive},
    text::{contains_inflected_term, pad_words},
};

const NAUGHTINESS_CUE: &str = "about_naughtiness";

/// What a plot makes of one event.
enum Treatment {
    Told,
    /// The first page states it, and the plot is about what follows from it.
    Caused,
    /// The plot has the event's place or vehicle, or the event changes the story little.
    Implied,
    /// The first page states it, as what came before the plot.
    Stated,
    Omitted,
}

pub struct PlotCheck<'a> {
    pub premise: &'a Premise,
    pub storyline: &'a Storyline<'a>,
    pub index: &'a PromptIndex<'a>,
    pub content: &'a Content,
}

impl PlotCheck<'_> {
    /// Returns the indexes of the clauses that the first page must state, or `None` when the plot
    /// is about something other than the prompt.
    pub fn list_backstory(&self, plot: &Plot) -> Option<Vec<usize>> {
        let (premise, storyline) = (self.premise, self.storyline);
        let clauses = &self.index.prompt.clauses;
        let main_script = storyline.get_main_episode().script;
        match premise.kind {
            // "The new kid at school is a time traveler" is no worry.
            PremiseKind::Situation
                if main_script.is_frame && !has_complaint(self.index, self.content) =>
            {
                return None;
            }
            PremiseKind::Farewell
            | PremiseKind::Situation
            | PremiseKind::Concern(ConcernKind::Bereavement) => {
                return Some(Vec::new());
            }
            PremiseKind::Concern(_) => {
                let is_detail = |clause_index: &usize| {
                    is_concern_detail(&clauses[*clause_index], premise, self.index)
                };
                return Some((0..clauses.len()).filter(is_detail).collect());
            }
            _ => {}
        }
        if main_script.is_frame && premise.topic_index.is_none() {
            return None;
        }
        // The trouble of any other plot would not leave a calm story calm.
        if main_script.id == self.content.episode_rules.defaults.calm
            && !main_script.plots.contains(&premise.kind)
            && premise.topic_index.is_none()
        {
            return None;
        }
        let own_clause = premise
            .clause_index
            .map(|clause_index| &clauses[clause_index]);
        // The plots for naughtiness put it right, and do not cheer for it.
        let cheers_for_task =
            repeats_task(premise.kind) && !plot.requires.iter().any(|slot| slot == NAUGHTINESS_CUE);
        if cheers_for_task && own_clause.is_some_and(|clause| !self.index.is_harmless(clause)) {
            return None;
        }
        let is_event = |clause_index: &usize| {
            (storyline.events.iter()).any(|event| event.clause_indexes.contains(clause_index))
        };
        let mut backstory = storyline.backstory.clone();
        backstory.retain(|clause_index| {
            !is_event(clause_index)
                && premise.clause_index != Some(*clause_index)
                && !self.is_named_by_plot(&clauses[*clause_index], None, plot)
        });
        if (storyline.omissions.iter()).any(|clause_index| self.is_neglected(*clause_index, plot)) {
            return None;
        }
        let mut is_about_event = storyline.events.is_empty();
        for event in &storyline.events {
            match self.assess_event(event, plot) {
                Treatment::Told => is_about_event = true,
                Treatment::Caused => {
                    is_about_event = true;
                    backstory.extend(&event.clause_indexes);
                }
                Treatment::Implied => {}
                Treatment::Stated => backstory.extend(&event.clause_indexes),
                Treatment::Omitted => return None,
            }
        }
        backstory.sort_unstable();
        // "When it rains" means nothing without the clause that it qualifies.
        let is_independent = |clause_index: &usize| {
            !clauses[*clause_index]
                .link
                .is_some_and(ClauseLink::is_dependent)
                || (clause_index.checked_sub(1)).is_some_and(|host| backstory.contains(&host))
        };
        let backstory = backstory.iter().copied().filter(is_independent).collect();
        (is_about_event && self.has_right_lead()).then_some(backstory)
    }

    /// A plot must not be about a character whom the prompt's own lead only comes across.
    fn has_right_lead(&self) -> bool {
        let premise = self.premise;
        self.storyline.events.is_empty()
            || premise.topic_index.is_some()
            || self.storyline.party.contains(&premise.subject_index)
            || premise.goal_index == Some(premise.subject_index)
    }

    fn assess_event(&self, event: &Episode, plot: &Plot) -> Treatment {
        let (premise, script) = (self.premise, event.script);
        let Some((clause_index, clause)) = event
            .clause_indexes
            .first()
            .zip(event.get_clause(self.index))
        else {
            return Treatment::Implied;
        };
        let is_own_clause = premise.clause_index == Some(*clause_index);
        let is_earlier = premise.clause_index.is_none_or(|own| *clause_index < own);
        let has_same_goal = is_own_clause
            || match premise.goal_index {
                Some(_) => event.goal_index == premise.goal_index,
                None => premise.clause_index.is_none() || script.is_scenic,
            };
        // A plot that serves several premises is written for its first.
        let is_listed = !event.is_script_only
            && script.plots.contains(&premise.kind)
            && (plot.premises.first()).is_none_or(|kind| script.plots.contains(kind));
        // A search without a precondition is a quest for what the lead has never had.
        if script.is_trouble() && premise.kind == PremiseKind::Seek && plot.requires.is_empty() {
            return Treatment::Omitted;
        }
        if is_own_clause && is_cause_of_own_plot(premise.kind, clause) {
            return match is_listed {
                true => Treatment::Caused,
                false => Treatment::Omitted,
            };
        }
        // What happens on a boat or a train cannot be told in a plot that has neither.
        let is_voyage = script.premise == Some(PremiseKind::Ride);
        // The search that follows a loss does not tell how the thing was first found.
        let precedes_loss = is_earlier
            && (premise.clause_index)
                .is_some_and(|own| self.index.prompt.clauses[own].action == "lose");
        if is_listed && has_same_goal && precedes_loss {
            return Treatment::Stated;
        }
        if (is_listed && has_same_goal)
            || (is_own_clause
                && script.is_general
                && !script.is_trouble()
                && is_scriptless(premise.kind))
            || self.is_named_by_plot(clause, Some(script), plot)
        {
            Treatment::Told
        } else if is_earlier && script.precedes_plots.contains(&premise.kind) {
            Treatment::Stated
        } else if self.index.is_trivial(clause)
            || (script.is_scenic && !is_voyage && (is_earlier || script.is_minor()))
        {
            Treatment::Implied
        } else {
            Treatment::Omitted
        }
    }

    /// Tells whether the plot misses the point of a clause that no script tells.
    fn is_neglected(&self, clause_index: usize, plot: &Plot) -> bool {
        let (premise, clause) = (self.premise, &self.index.prompt.clauses[clause_index]);
        if premise.topic_index.is_some() {
            return clause.is_well_formed && !self.is_named_by_plot(clause, None, plot);
        }
        // "Gets won at the fair" has the verb of a contest, but is not one.
        premise.clause_index == Some(clause_index)
            && is_passive(clause)
            && !is_scriptless(premise.kind)
    }

    /// Tells whether the plot's topic or one of its required cues tells the clause, which `script`
    /// tells otherwise.
    fn is_named_by_plot(&self, clause: &Clause, script: Option<&Script>, plot: &Plot) -> bool {
        let (index, content) = (self.index, self.content);
        if let Some(topic) = self.premise.get_topic(content) {
            return is_told_by_topic(clause, script, topic, index);
        }
        // The tooth plots tell the loose tooth, its loss and the tooth fairy's visit.
        if self.premise.kind == PremiseKind::Tooth {
            return contains_inflected_term(&index.format_clause_words(clause), "tooth");
        }
        let words = match script.is_none_or(|script| script.is_general || script.is_scenic) {
            true => index.format_clause_words(clause),
            false => pad_words(&format!("{0} {0}s", clause.action)),
        };
        let cues = (plot.requires.iter()).filter_map(|slot| content.cues.get(slot));
        cues.flatten()
            .any(|term| contains_inflected_term(&words, term))
    }
}

/// A topic does not tell a clause just by sharing a noun with it: plots about flying a kite are not
/// about a kite in a tree.
fn is_told_by_topic(
    clause: &Clause,
    script: Option<&Script>,
    topic: &Topic,
    index: &PromptIndex,
) -> bool {
    let has_topic_word = index.has_clause_term(clause, topic.list_words());
    let has_verb = topic.verbs.contains(&clause.action)
        && !(topic.is_verb_required && matches!(clause.kind, ClauseKind::Fear | ClauseKind::Lack));
    let names_event = !topic.is_verb_required && index.has_event_term(clause, topic.list_words());
    match script {
        Some(script) if script.is_frame && !script.is_general => {
            names_event
                && (topic.words.len() > 1 || topic.list_words().any(|word| *word == clause.action))
        }
        Some(script) if script.is_trouble() => {
            names_event || (has_verb && !topic.is_verb_required && index.is_activity(clause))
        }
        Some(script) if !script.is_scenic && !script.is_optional => {
            has_verb || names_event || is_object_named(clause, topic, index)
        }
        _ => has_verb || (has_topic_word && !topic.is_verb_required),
    }
}

/// "Goes fishing" and "has a snowball fight" are what their objects are.
fn is_object_named(clause: &Clause, topic: &Topic, index: &PromptIndex) -> bool {
    let terms: Vec<&String> = topic.list_words().collect();
    let is_named = |object: usize| index.entities[object].has_any_term(&terms);
    !topic.is_verb_required
        && index.is_implicit(clause)
        && index.find_direct_object(clause).is_some_and(is_named)
}

/// Tells whether the plots of `kind` tell events that have no script of their own.
fn is_scriptless(kind: PremiseKind) -> bool {
    use PremiseKind::*;
    matches!(
        kind,
        Become
            | Care
            | Checkup
            | Childhood
            | Dwelling
            | Gift
            | HomeAlone
            | Laundry
            | Lesson
            | OffThePage
            | Sleep
            | Tooth
            | Torn
            | Wake
    )
}

/// Tells whether the plots of `kind` repeat the parent's verb phrase as something to be proud of.
fn repeats_task(kind: PremiseKind) -> bool {
    use PremiseKind::{Childhood, Habit, HomeAlone, Learn, Lesson, Mission, Outing, Play};
    matches!(
        kind,
        Childhood | Habit | HomeAlone | Learn | Lesson | Mission | Outing | Play
    )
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
