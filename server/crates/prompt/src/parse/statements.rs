//! Turns statements into clauses, in the order of the prompt.

use super::{
    classification::classify_clause,
    complement::{Complement, RelativeClause},
    discourse::{Discourse, Mention, Referent},
    verb_group::{VerbGroup, read_verb_group},
};
use crate::{
    Clause, ClauseKind, ClauseLink, Segment, conjugate_verb,
    lexicon::{LEXICON, VerbForm},
    syntax::{Predicate, Statement},
};

impl Discourse<'_> {
    /// `preamble` is what the parent says before asking for the story.
    pub fn read_prompt(&mut self, preamble: &[Statement], story: &[Statement]) {
        let statements = || preamble.iter().chain(story);
        self.has_single_phrase = statements().flat_map(Statement::list_phrases).count() == 1;
        let mut first_phrases =
            statements().filter_map(|statement| statement.list_phrases().next());
        self.has_third_person_subject = first_phrases.any(|phrase| {
            phrase.name.is_some() || matches!(phrase.pronoun.as_deref(), Some("he" | "she"))
        });
        self.is_in_preamble = !self.has_concern_cue
            && story
                .iter()
                .any(|statement| statement.list_phrases().next().is_some());
        self.read_statements(preamble);
        self.is_in_preamble = false;
        let preamble_setting_index = self.main_setting_index.take();
        self.follows_clause = false;
        if !preamble.is_empty() {
            self.focus_on_child();
        }
        self.read_statements(story);
        self.main_setting_index = self.main_setting_index.or(preamble_setting_index);
        self.add_implied_setting();
    }

    /// In "Nan taught her to knit. Maybe she knits a scarf", the story is about the child.
    fn focus_on_child(&mut self) {
        if self.parsed.cast[0].is_child && self.parsed.cast[0].is_in_prompt {
            self.start_clause(&self.create_mention(vec![Referent::Cast(0)]));
        }
    }

    pub fn read_statements(&mut self, statements: &[Statement]) {
        for statement in statements {
            self.read_statement(statement);
        }
    }

    fn read_statement(&mut self, statement: &Statement) {
        let Some(condition) = &statement.condition else {
            return self.read_main_statement(statement, statement.link);
        };
        let condition_index = self.parsed.clauses.len();
        self.read_main_statement(condition, statement.link);
        let main_index = self.parsed.clauses.len() - condition_index;
        self.read_main_statement(statement, None);
        link_condition(
            &mut self.parsed.clauses[condition_index..],
            main_index,
            condition.link,
        );
    }

    fn read_main_statement(&mut self, statement: &Statement, link: Option<ClauseLink>) {
        self.parsed
            .unused_phrases
            .extend_from_slice(&statement.skipped_words);
        let clause_count = self.parsed.clauses.len();
        let link = link.filter(|_| self.follows_clause);
        self.link = link;
        let subject = self.read_subjects(statement);
        if statement.is_echo {
            return self.join_latest_subject(subject);
        }
        // After the subject's own relative clause, the link no longer joins neighbors.
        let link = link.filter(|_| self.parsed.clauses.len() == clause_count);
        self.read_predicates(&subject, &statement.predicates, link);
        if let Some(referent) = subject.referents.first()
            && (!statement.predicates.is_empty() || matches!(referent, Referent::Cast(_)))
        {
            self.main_subject = subject;
        }
        self.follows_clause &= self.parsed.clauses.len() > clause_count;
    }

    /// "Biscuit hides and so does Mia" is told as "Biscuit and Mia hide".
    fn join_latest_subject(&mut self, addition: Mention) {
        let is_main = |clause: &&mut Clause| !clause.link.is_some_and(ClauseLink::is_dependent);
        let clause = self.parsed.clauses.iter_mut().rfind(is_main);
        let (Some(clause), [index]) = (clause, &addition.list_cast_indexes()[..]) else {
            return;
        };
        let subject_indexes = clause.list_subject_indexes();
        if subject_indexes.is_empty() || clause.cast_indexes.contains(index) {
            return;
        }
        clause.subject.push(Segment::Text("and".to_owned()));
        clause.subject.push(Segment::Cast(*index));
        clause.is_subject_plural = true;
        clause
            .cast_indexes
            .insert(subject_indexes.len().min(clause.cast_indexes.len()), *index);
    }

    pub fn read_relative_clauses(&mut self, relative_clauses: Vec<RelativeClause>) {
        for (antecedent, predicates) in relative_clauses {
            let subject = self.repeat_subject(&antecedent);
            self.read_predicates(&subject, predicates, Some(ClauseLink::Relative));
        }
    }

    fn read_predicates(
        &mut self,
        subject: &Mention,
        predicates: &[Predicate],
        first_link: Option<ClauseLink>,
    ) {
        let Some((first, others)) = predicates.split_first() else {
            return;
        };
        self.read_predicate(subject, first, first_link);
        for predicate in others {
            let link = predicate.link.filter(|_| self.follows_clause);
            self.read_predicate(&self.repeat_subject(subject), predicate, link);
        }
    }

    fn read_predicate(
        &mut self,
        subject: &Mention,
        predicate: &Predicate,
        link: Option<ClauseLink>,
    ) {
        self.start_clause(subject);
        let (mut group, parts) = read_verb_group(&predicate.parts, subject, self.has_concern_cue);
        let mut complement = self.read_complement(parts, &group);
        let relative_clauses = std::mem::take(&mut complement.relative_clauses);
        let mut subject = subject.clone();
        if let Some(agent) = complement.agent.take() {
            // "Mia is chased by a goose" is told as "the goose chases Mia".
            group.base.clone_from(&complement.action_verb);
            complement.segments.splice(0..0, subject.segments);
            self.clause_referents.splice(0..0, agent.referents.clone());
            subject = agent;
        }
        let is_well_formed = !predicate.is_doubtful && !subject.is_vague && !complement.is_vague;
        let clause = self.create_clause(subject, group, complement);
        let clause = clause.map(|clause| {
            match self.is_in_preamble && !is_narrated(predicate, clause.kind) {
                true => Clause {
                    kind: ClauseKind::Background,
                    ..clause
                },
                false => clause,
            }
        });
        self.follows_clause = clause.is_some();
        self.parsed.clauses.extend(clause.map(|clause| Clause {
            link,
            is_well_formed,
            ..clause
        }));
        self.finish_clause();
        self.read_relative_clauses(relative_clauses);
    }

    /// Returns nothing for a clause that a book has no use for.
    fn create_clause(
        &mut self,
        subject: Mention,
        group: VerbGroup,
        complement: Complement,
    ) -> Option<Clause> {
        let has_excluded_part = complement.has_excluded_word
            || subject.segments.is_empty()
            || self.is_excluded_word(&group.base);
        if has_excluded_part
            || complement.has_double_meaning
            || self.record_ownership(&subject, &group, &complement)
        {
            return None;
        }
        let is_light_verb = LEXICON.is_in_set("@light-verb", &complement.action_verb);
        let says_nothing = is_light_verb && !complement.has_content_word;
        let is_impersonal = self.clause_referents.is_empty();
        if (is_impersonal && says_nothing) || (group.base == "be" && complement.segments.is_empty())
        {
            return None;
        }
        let is_story_verb = LEXICON.is_in_set("@verb", &complement.action_verb)
            && !is_light_verb
            && !LEXICON.is_in_set("@conversation-verb", &complement.action_verb);
        // "Mia feels different" and "Mia never says please" are worries.
        let is_complaint = subject.is_third_person
            && (group.base == "feel" || group.adverb.as_deref() == Some("never"));
        self.has_topic |= is_story_verb
            || is_complaint
            || complement.has_trait
            || (subject.is_third_person && !says_nothing);

        self.has_topic |= complement.has_content_word
            && matches!(subject.segments.first(), Some(Segment::Text(text)) if text.starts_with("every"));

        let is_negative = subject.is_negative();
        let mut clause = assemble_clause(subject, group, complement, &self.clause_referents);
        clause.kind = match (self.mentions_parent, is_negative) {
            (true, _) => ClauseKind::Background,
            (_, true) => ClauseKind::Lack,
            _ => classify_clause(&clause),
        };
        // "No wolves, she is terrified of them" gives the reason for an exclusion.
        let is_reason = clause.kind == ClauseKind::Fear
            && self.clause_referents.len() <= 1
            && !self.parsed.exclusions.is_empty();
        // "she looked and looked".
        let is_repetition = self.parsed.clauses.last().is_some_and(|last| {
            (&last.subject, &last.verb, &last.complement, last.is_negated)
                == (
                    &clause.subject,
                    &clause.verb,
                    &clause.complement,
                    clause.is_negated,
                )
        });
        (!is_reason && !is_repetition).then_some(clause)
    }

    /// "has a cat called Marmalade" only introduces the cat. Returns whether the clause is such.
    fn record_ownership(
        &mut self,
        subject: &Mention,
        group: &VerbGroup,
        complement: &Complement,
    ) -> bool {
        let ("have", [Segment::Cast(owner_index)], [Segment::Cast(index)]) = (
            group.base.as_str(),
            &subject.segments[..],
            &complement.segments[..],
        ) else {
            return false;
        };
        let member = &mut self.parsed.cast[*index];
        let is_introduction = member.name.is_some() && !group.is_negated && index != owner_index;
        if is_introduction {
            member.owner_index.get_or_insert(*owner_index);
        }
        is_introduction
    }
}

/// A story is told in the simple present. "has just learned" and "waves every day" are real life.
fn is_narrated(predicate: &Predicate, kind: ClauseKind) -> bool {
    let is_simple_present = predicate.get_first_verb().is_some_and(|verb| {
        !verb.has_verb_form(VerbForm::Past) && !verb.token.has_any(&["@be", "@have"])
    });
    let is_habit = (predicate.parts.iter())
        .any(|part| part.has_any(&["every", "always", "often", "keep", "sometimes"]));
    match kind {
        ClauseKind::Liking | ClauseKind::Fear => true,
        ClauseKind::Event | ClauseKind::Goal => is_simple_present && !is_habit,
        _ => false,
    }
}

/// `clauses` are those of a subordinate clause and, from `main_index`, those of its main clause.
/// Events keep their order; any other condition moves behind the clause that it qualifies.
fn link_condition(clauses: &mut [Clause], main_index: usize, link: Option<ClauseLink>) {
    if main_index == 0 || main_index >= clauses.len() {
        return;
    }
    let is_event = clauses[0].kind == ClauseKind::Event;
    clauses[main_index].link = match link {
        Some(ClauseLink::Because) => Some(ClauseLink::So),
        Some(ClauseLink::But) => link,
        Some(ClauseLink::When | ClauseLink::After) if is_event => Some(ClauseLink::Then),
        _ => {
            clauses[main_index].link = std::mem::replace(&mut clauses[0].link, link);
            return clauses.rotate_left(main_index);
        }
    };
}

fn assemble_clause(
    subject: Mention,
    group: VerbGroup,
    complement: Complement,
    referents: &[Referent],
) -> Clause {
    let mut clause = Clause {
        kind: ClauseKind::Event,
        link: None,
        is_well_formed: false,
        subject: subject.segments,
        is_subject_plural: subject.is_plural,
        adverb: group.adverb,
        is_ability: group.is_ability,
        is_negated: group.is_negated,
        verb: conjugate_verb(&group.base),
        action: complement.action,
        complement: complement.segments,
        cast_indexes: Vec::new(),
        object_indexes: Vec::new(),
        setting_index: None,
    };
    for referent in referents {
        match *referent {
            Referent::Cast(index) if !clause.cast_indexes.contains(&index) => {
                clause.cast_indexes.push(index)
            }
            Referent::Object(index) if !clause.object_indexes.contains(&index) => {
                clause.object_indexes.push(index)
            }
            Referent::Setting(index) => clause.setting_index = Some(index),
            _ => {}
        }
    }
    clause
}
