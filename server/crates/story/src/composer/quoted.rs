//! Places the clauses of the prompt that the plot itself does not tell.

use crayonberry_prompt::{Clause, ClauseKind, ConcernKind, Segment, conjugate_verb};
use crayonberry_types::BookPage;

use super::{Composer, asides::append_sentence};
use crate::{
    content::PremiseKind, planner::bind_illustration, realizer::Realizer, text::capitalize,
};

#[derive(Default)]
pub struct QuotedClauses {
    /// Stated at the start.
    pub backstory: Vec<Clause>,
    /// Predicates for what the party does next, stated near the end.
    sequels: Vec<String>,
    /// What others do next.
    twists: Vec<Clause>,
}

impl Composer<'_> {
    pub(super) fn sort_quoted_clauses(&self) -> QuotedClauses {
        let mut quoted = QuotedClauses::default();
        let kind = self.premise.kind;
        if matches!(
            kind,
            PremiseKind::Events
                | PremiseKind::Farewell
                | PremiseKind::Concern(ConcernKind::Bereavement)
        ) || self
            .plot
            .pages
            .iter()
            .any(|passage| passage.get_text(self.level).has_slot("detail"))
        {
            return quoted;
        }
        let party = ["lead", "pal", "follower"].map(|slot| self.bindings.get_index(slot));
        let main_index = self.premise.clause_index.unwrap_or(0);
        for (clause_index, clause) in self.index.prompt.clauses.iter().enumerate() {
            if !self.needs_quoting(clause_index, clause) {
                continue;
            }
            let is_by_party = clause
                .list_subject_indexes()
                .first()
                .is_some_and(|subject| party.contains(&Some(*subject)));
            let is_event = clause.kind == ClauseKind::Event;
            // What a creature in the party does is a habit of its own, and so belongs to its introduction.
            let is_by_person = clause
                .list_subject_indexes()
                .iter()
                .all(|subject| self.index.entities[*subject].get_age_group().is_some());
            let is_habit = (is_by_party && !is_by_person)
                || matches!(
                    kind,
                    PremiseKind::Alive | PremiseKind::Liking | PremiseKind::Habit
                );
            let is_later = is_event && clause_index > main_index && !is_habit;
            if is_later && is_by_party {
                quoted.sequels.push(self.index.format_predicate(clause));
            } else if is_later {
                quoted.twists.push(clause.clone());
            } else if let Some(project) = self
                .find_project(clause)
                .filter(|_| is_event && is_by_party && clause_index < main_index)
            {
                quoted.backstory.push(convert_to_progressive(clause));
                quoted.sequels.push(format!("finished {project}"));
            } else {
                quoted.backstory.push(clause.clone());
            }
        }
        quoted
    }

    fn needs_quoting(&self, clause_index: usize, clause: &Clause) -> bool {
        // These plots follow from their clause without telling it.
        let is_cause = match self.premise.kind {
            PremiseKind::Explore => true,
            PremiseKind::Seek => clause.action == "lose",
            PremiseKind::Chase => clause.list_subject_indexes().is_empty(),
            PremiseKind::Perform => clause.action == "join",
            _ => false,
        };
        let is_told = Some(clause_index) == self.premise.clause_index && !is_cause;
        // A concern without a subject is the child's, although the parser gives it to the hero.
        let is_misattributed = self.is_concern()
            && self.bindings.get_index("lead") != Some(0)
            && clause.list_subject_indexes() == [0];
        let is_goodnight = self.premise.kind == PremiseKind::Sleep && clause.action == "say";
        let is_amends = self.premise.kind == PremiseKind::Mischief
            && self
                .premise
                .clause_index
                .is_some_and(|main_index| clause_index > main_index);
        !(is_told
            || is_amends
            || is_misattributed
            || is_goodnight
            || self.index.is_implicit(clause)
            || clause.kind == ClauseKind::Background)
    }

    /// Returns the thing that the clause makes, when the plot interrupts the making of it.
    fn find_project(&self, clause: &Clause) -> Option<&str> {
        let is_interrupted = matches!(self.premise.kind, PremiseKind::Mystery | PremiseKind::Seek);
        let is_making =
            self.content.vocabulary.find_premise(&clause.action) == Some(PremiseKind::Make);
        let project_index = self.index.find_direct_object(clause).filter(|index| {
            is_interrupted && is_making && Some(*index) != self.premise.goal_index
        })?;
        Some(&self.bindings.entities[project_index].reference)
    }

    pub(super) fn realize_statements(&self, clauses: &[Clause], realizer: &mut Realizer) -> String {
        let realize = |clause: &Clause| {
            let statement =
                realizer.introduce_characters(&self.index.format_statement(clause), &self.bindings);
            format!("{}.", capitalize(&statement))
        };
        clauses.iter().map(realize).collect::<Vec<_>>().join(" ")
    }

    pub(super) fn add_later_clauses(
        &self,
        clauses: &QuotedClauses,
        pages: &mut Vec<BookPage>,
        realizer: &mut Realizer,
    ) {
        let kind = self.premise.kind;
        // These plots resolve on their last page, so nothing can follow from them earlier.
        let is_resolved_last = matches!(
            kind,
            PremiseKind::Make | PremiseKind::Mystery | PremiseKind::Seek
        );
        let resolution_index = pages.len() - if is_resolved_last { 1 } else { 2 };
        let mut bindings = self.bindings.clone();
        let sequels = &self.content.connectives.asides.sequel;
        for (position, predicate) in clauses.sequels.iter().enumerate() {
            bindings.bind_phrase("topic", predicate);
            let sentence = realizer.realize(
                &sequels[(self.variant + position) % sequels.len()],
                &bindings,
            );
            append_sentence(&mut pages[resolution_index], &sentence);
        }
        if clauses.twists.is_empty() {
            return;
        }
        // What a package does belongs to its journey, and what a thief does to the discovery.
        let host_index = match kind {
            PremiseKind::Deliver => Some(1),
            PremiseKind::Mystery => pages.iter().position(|page| self.shows_culprit(page)),
            _ => None,
        };
        if let Some(host_index) = host_index {
            return append_sentence(
                &mut pages[host_index],
                &self.realize_statements(&clauses.twists, realizer),
            );
        }
        let statements: Vec<String> = clauses
            .twists
            .iter()
            .map(|clause| self.index.format_statement(clause))
            .collect();
        bindings.bind_phrase("event", statements.join(". Then "));
        bind_illustration(
            self.index,
            &clauses.twists.iter().collect::<Vec<_>>(),
            "",
            &mut bindings,
        );
        let passage = self.select_variant(&self.content.connectives.twists);
        pages.insert(
            resolution_index + 1,
            self.realize_passage(passage, &bindings, realizer),
        );
    }

    fn shows_culprit(&self, page: &BookPage) -> bool {
        let culprit = self
            .bindings
            .get_entity("culprit")
            .and_then(|entity| entity.actor.as_ref());
        culprit.is_some_and(|culprit| {
            page.scene
                .actors
                .iter()
                .any(|actor| actor.figure == culprit.figure)
        })
    }
}

/// "They built a fort" becomes "They were building a fort".
fn convert_to_progressive(clause: &Clause) -> Clause {
    Clause {
        verb: conjugate_verb("be"),
        complement: [
            &[Segment::Text(clause.verb.gerund.clone())],
            clause.complement.as_slice(),
        ]
        .concat(),
        ..clause.clone()
    }
}
