//! Binds the slots of a concern's plot that come from the parent's own words.

use crayonberry_prompt::{Clause, ClauseKind, ConcernKind, conjugate_verb};
use crayonberry_types::DetailLevel;

use super::{
    Planner,
    task::{bind_task, conjugate_phrase, format_fear, strip_suffixes},
};
use crate::{
    bindings::Bindings,
    content::{ClauseSource, PremiseKind, Topic},
    premise::{find_feared_event, is_concern_detail, list_sentences, names_situation},
    text::{count_words, list_words},
};

const MOURNING_WORDS: [&str; 9] = [
    "dies", "die", "passes", "misses", "miss", "asking", "asks", "cries", "crying",
];
const ACCEPTED_FOOD_MARKERS: [&str; 5] = [
    "only eat",
    "only eats",
    "only wants",
    "nothing but",
    "lives on",
];
/// The plots say these themselves.
const PASTIME_SUFFIXES: [&str; 6] = [
    " with her",
    " with him",
    " with them",
    " together",
    " every day",
    " all the time",
];
const FEELING_VERBS: [&str; 4] = ["hate", "feel", "miss", "think"];
/// The most words of one of the parent's sentences that a first page quotes, at the simplest
/// level and at the others.
const MAX_QUOTED_WORD_COUNTS: (usize, usize) = (11, 17);
/// A longer phrase after "moving to" has more in it than a place.
const MAX_DESTINATION_WORD_COUNT: usize = 3;

impl Planner<'_> {
    pub(super) fn bind_concern(&mut self, bindings: &mut Bindings) {
        let topic = self.premise.get_topic(self.content);
        self.bind_lines(&self.content.concern_vocabulary.lines, bindings);
        self.bind_concern_roles(bindings);
        self.bind_particulars(bindings);
        // In "only eats pasta", pasta is not the food that the child refuses.
        let is_about_food = self.premise.kind == PremiseKind::Concern(ConcernKind::PickyEating);
        if is_about_food && self.index.has_phrase(&ACCEPTED_FOOD_MARKERS) {
            bindings.unbind("token");
            self.bind_pack(
                self.content
                    .concerns
                    .find_or_default(&[ConcernKind::PickyEating.to_string()]),
                bindings,
            );
        }
        match topic {
            Some(topic) => {
                self.bind_source(bindings);
                self.bind_situation_details(topic, bindings);
            }
            None if self.premise.kind == PremiseKind::Concern(ConcernKind::Bereavement) => {
                self.bind_pastime(bindings)
            }
            None if self.premise.kind == PremiseKind::Farewell => self.bind_pastime(bindings),
            None => self.bind_concern_detail(bindings),
        }
    }

    /// Binds each particular to the prompt's value, or else the situation's, or else its default.
    fn bind_particulars(&self, bindings: &mut Bindings) {
        let topic = self.premise.get_topic(self.content);
        let has_term = |term: &String| self.index.has_subject_term(&list_words(term).join(" "));
        for (slot, particular) in &self.content.concern_vocabulary.particulars {
            let value = (particular.values.iter()).find(|terms| terms.iter().any(has_term));
            let phrase = (value.and_then(|terms| terms.first()))
                .or(topic.and_then(|topic| topic.phrases.get(slot)))
                .or(particular.default.as_ref());
            match phrase {
                Some(phrase) => bindings.bind_phrase(slot, phrase),
                None => bindings.unbind(slot),
            }
        }
        if let Some(destination) = self.find_destination() {
            bindings.bind_phrase("destination", destination);
        }
    }

    /// Returns "Australia" for "is moving to Australia".
    fn find_destination(&self) -> Option<String> {
        let mut clauses = self.index.prompt.clauses.iter();
        let clause = clauses.find(|clause| clause.action.starts_with("move"))?;
        let complement = format!(" {}", self.index.format_complement(clause));
        let (_, destination) = complement.split_once(" to ")?;
        let name_words =
            (destination.split(' ')).take_while(|word| word.starts_with(char::is_uppercase));
        let name = name_words.collect::<Vec<_>>().join(" ");
        (1..=MAX_DESTINATION_WORD_COUNT)
            .contains(&count_words(&name))
            .then_some(name)
    }

    /// Binds the parent's words for what is feared, done or visited.
    fn bind_source(&self, bindings: &mut Bindings) {
        let (index, Some(situation)) = (self.index, self.get_situation()) else {
            return;
        };
        if let Some(setting) = (index.prompt.settings.first()).filter(|_| situation.uses_setting) {
            let spot = match setting.phrase.split_once(' ') {
                Some(("a" | "an", words)) => format!("the {words}"),
                _ => setting.phrase.clone(),
            };
            bindings.bind_phrase("room", &setting.background_id);
            bindings.bind_phrase("in_spot", format!("{} {spot}", setting.preposition));
            bindings.bind_phrase("spot", spot);
        }
        let Some((source, clause)) = situation.source.zip(self.get_clause()) else {
            return;
        };
        let mut mentions = index.list_mentions(clause);
        let is_drawable = |mention: &usize| {
            *mention != self.premise.subject_index
                && *mention != 0
                && index.entities[*mention].noun.asset_id.is_some()
        };
        bindings.bind_optional("source", mentions.find(is_drawable));
        match source {
            ClauseSource::Fear => {
                bindings.bind_phrase("fear", format_fear(&index.format_complement(clause)))
            }
            ClauseSource::Habit | ClauseSource::Negation => {
                let task = index.format_narrated_task(clause);
                bind_task(task.trim_start_matches("refuse to "), bindings)
            }
            ClauseSource::Worry => {
                if let Some(event) = find_feared_event(clause, index) {
                    bindings.bind_phrase("feared_event", event);
                }
            }
            ClauseSource::Outing => {}
        }
    }

    /// Binds `detail` to the parent's sentence that states the situation, in place of its line
    /// `trouble`, and `extra_detail` to one that adds to it.
    fn bind_situation_details(&self, topic: &Topic, bindings: &mut Bindings) {
        let index = self.index;
        // A clause next to a misread one may be only half of its sentence.
        if !index
            .prompt
            .clauses
            .iter()
            .all(|clause| clause.is_well_formed)
        {
            return;
        }
        let is_statement = |sentence: &&[Clause]| {
            (sentence.iter()).any(|clause| names_situation(clause, topic, index))
        };
        let is_feeling = |clause: &Clause| {
            clause.kind == ClauseKind::Fear
                || clause.is_negated
                || FEELING_VERBS.contains(&clause.verb.base.as_str())
        };
        let is_addition = |sentence: &&[Clause]| {
            let has_object = |clause: &Clause| count_words(&index.format_complement(clause)) > 1;
            !is_statement(sentence)
                && (sentence.first()).is_some_and(|clause| is_feeling(clause) && has_object(clause))
        };
        let sentences = list_sentences(index).filter(|sentence| self.is_quotable(sentence));
        let quotations = [
            ("detail", sentences.clone().find(is_statement)),
            ("extra_detail", sentences.clone().find(is_addition)),
        ];
        for (slot, sentence) in quotations {
            if let Some(sentence) = sentence {
                bindings.bind_phrase(slot, index.format_sentences(&Vec::from_iter(sentence)));
            }
        }
    }

    /// Tells whether a child may hear the clauses, and whether they are about the lead or the figure.
    fn is_quotable(&self, sentence: &[Clause]) -> bool {
        let (index, vocabulary) = (self.index, &self.content.concern_vocabulary);
        let max_word_count = match index.level {
            DetailLevel::Simple => MAX_QUOTED_WORD_COUNTS.0,
            _ => MAX_QUOTED_WORD_COUNTS.1,
        };
        let is_printable = |clause: &Clause| {
            clause.is_well_formed
                && clause.kind != ClauseKind::Background
                && !index.has_clause_phrase(clause, &vocabulary.unquotable_terms)
        };
        let is_about_concern = |clause: &Clause| {
            let is_concerned = |cast_index: &usize| {
                *cast_index == self.premise.subject_index
                    || Some(*cast_index) == self.premise.goal_index
            };
            clause.list_subject_indexes().iter().any(is_concerned)
        };
        sentence.iter().all(is_printable)
            && sentence.first().is_some_and(is_about_concern)
            && count_words(&index.format_sentences(&Vec::from_iter(sentence))) <= max_word_count
    }

    /// Binds `detail` to the parent's sentences about the worry.
    fn bind_concern_detail(&self, bindings: &mut Bindings) {
        let (index, vocabulary) = (self.index, &self.content.concern_vocabulary);
        let quoted = index.prompt.clauses.iter().filter(|clause| {
            clause.is_well_formed
                && is_concern_detail(clause, &self.premise, index)
                && !index.has_clause_phrase(clause, &vocabulary.unquotable_terms)
        });
        let detail = index.format_sentences(&quoted.collect::<Vec<_>>());
        if !detail.is_empty() {
            bindings.bind_phrase("detail", detail);
        }
    }

    /// Returns "play football with her" for "misses playing football with her".
    fn find_missed_task(&self, clause: &Clause) -> Option<String> {
        let complement = self.index.format_complement(clause);
        let (gerund, object) = complement.split_once(' ').unwrap_or((&complement, ""));
        let mut verbs = self.content.episode_rules.harmless_verbs.iter();
        let verb = verbs.find(|verb| conjugate_verb(verb).gerund == gerund)?;
        (clause.action == "miss").then(|| format!("{verb} {object}").trim_end().to_owned())
    }

    /// Binds `pastime` to what the lead used to do with someone who has died or is moving away.
    fn bind_pastime(&self, bindings: &mut Bindings) {
        let index = self.index;
        let is_pastime = |clause: &&Clause| {
            let fits_concern = match self.premise.kind {
                PremiseKind::Farewell => {
                    index.is_harmless(clause) && !clause.action.starts_with("move")
                }
                _ => {
                    clause.kind != ClauseKind::Background
                        && !index.has_clause_phrase(clause, &MOURNING_WORDS)
                }
            };
            clause.is_well_formed && !clause.is_negated && index.is_activity(clause) && fits_concern
        };
        let clauses = &index.prompt.clauses;
        let stated =
            (clauses.iter().find(is_pastime)).map(|one| (one, index.format_task(one, None)));
        let missed = || {
            clauses
                .iter()
                .find_map(|one| Some((one, self.find_missed_task(one)?)))
        };
        let Some((clause, task)) = stated.or_else(missed) else {
            return bindings.unbind("pastime");
        };
        let company: Vec<String> = (0..index.prompt.cast.len())
            .map(|cast_index| format!(" with {}", index.format_mention(cast_index)))
            .chain(PASTIME_SUFFIXES.map(String::from))
            .collect();
        let task = strip_suffixes(task, &company);
        bindings.bind_phrase("pastime", conjugate_phrase(&task, |forms| forms.past));
        let mut mentions = index.list_mentions(clause);
        bindings.bind_optional(
            "pastime_prop",
            mentions.find(|one| index.entities[*one].actor.is_none()),
        );
    }
}
