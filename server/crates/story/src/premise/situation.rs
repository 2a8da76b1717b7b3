//! Selects the one situation of `situations/` that a prompt is about.

use crayonberry_prompt::{
    CastKind, CastMember, Clause, ClauseKind, ClauseLink, Concern, ConcernKind,
};
use crayonberry_types::DetailLevel;

use super::{
    Premise,
    concern::{
        CONCERN_SCORE, FICTIONAL_CONCERN_SCORE, find_real_concern, find_worried_index,
        has_complaint, is_named_child, is_named_in_prompt,
    },
    situation_clauses::{find_feared_event, has_tensed_term, list_sentences, names_situation},
    topic::list_topic_premises,
};
use crate::{
    content::{ClauseSource, Content, Precedence, PremiseKind, Situation, SituationSubject, Topic},
    prompt_index::PromptIndex,
    text::{contains_inflected_term, count_words, pad_words},
};

/// So far above a concern's own plots that they are no candidates.
const SITUATION_SCORE: i32 = CONCERN_SCORE + 40;
/// Just below a concern's own plots, so that it replaces those that neglect the hero.
const SUPPLEMENT_SCORE: i32 = CONCERN_SCORE - 10;
/// A topic with at least this score is written for its words, and is better than a general situation.
const MIN_SPECIFIC_TOPIC_SCORE: i32 = 135;
/// A longer phrase of the parent's does not fit the lines of a general situation.
const MAX_SOURCE_WORD_COUNT: usize = 10;
/// The subject of these verbs is what is feared.
const FRIGHTENING_VERBS: [&str; 3] = ["scare", "frighten", "terrify"];

/// Why a situation fits a prompt. The last variant is the strongest reason.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Evidence {
    FallbackWords,
    GeneralWords,
    /// The parser found its concern, perhaps by the classifier alone.
    Concern,
    BroadWords,
    /// The words of a situation that tells one of the parser's concerns as a whole.
    ConcernWords,
    ConcernAndWords,
    SpecificWords,
}

struct Match {
    premise: Premise,
    evidence: Evidence,
    /// "Bites his nails when he is nervous about tests" is about nails.
    is_in_main_clause: bool,
    /// The number of characters of the longest term that matched in the first word list.
    term_length: usize,
}

pub fn find_situation_premise(index: &PromptIndex, content: &Content) -> Option<Premise> {
    let clauses = index.prompt.clauses.iter();
    let clause_words: String = clauses.map(|one| index.format_clause_words(one)).collect();
    let concern = find_real_concern(index, content).filter(|one| one.kind != ConcernKind::Fear);
    let matches = content.topics.iter().enumerate();
    let best = (matches.filter_map(|(topic_index, topic)| {
        let situation = topic.situation.as_ref()?;
        Matcher {
            topic,
            situation,
            index,
            content,
            clause_words: &clause_words,
            concern,
        }
        .find_match(topic_index)
    }))
    .max_by_key(|one| (one.evidence, one.is_in_main_clause, one.term_length))?;
    let has_specific_topic = || {
        let premises = list_topic_premises(index, content);
        (premises.iter()).any(|premise| premise.score >= MIN_SPECIFIC_TOPIC_SCORE)
    };
    (best.evidence > Evidence::GeneralWords || !has_specific_topic()).then_some(best.premise)
}

struct Matcher<'a> {
    topic: &'a Topic,
    situation: &'a Situation,
    index: &'a PromptIndex<'a>,
    content: &'a Content,
    /// The words of all clauses, with their spelling corrected, as from `pad_words`.
    clause_words: &'a str,
    concern: Option<&'a Concern>,
}

impl Matcher<'_> {
    fn find_match(&self, topic_index: usize) -> Option<Match> {
        let (index, situation) = (self.index, self.situation);
        let concern = self.concern;
        let has_concern_plots = concern.is_some_and(|one| Some(one.kind) == situation.concern);
        let term_length = self.measure_longest_term();
        let evidence = match (term_length, situation.precedence) {
            (None, _) => has_concern_plots.then_some(Evidence::Concern)?,
            // Its lines would leave out whatever the prompt names.
            (_, Precedence::Fallback) if self.names_concrete_noun() => return None,
            (_, Precedence::Fallback) => Evidence::FallbackWords,
            (_, Precedence::General) => Evidence::GeneralWords,
            (_, Precedence::Broad) => Evidence::BroadWords,
            _ if has_concern_plots => Evidence::ConcernAndWords,
            _ if situation.concern.is_some() => Evidence::ConcernWords,
            _ => Evidence::SpecificWords,
        };
        let is_ruled_out = match concern {
            Some(concern) => evidence <= Evidence::GeneralWords || self.is_parting(concern),
            None => self.is_adventure(),
        };
        if is_ruled_out || self.has_term(&self.topic.without) {
            return None;
        }
        let clause_index = match situation.source {
            Some(source) => Some(self.find_source_clause(source)?),
            None => self.find_topic_clause(),
        };
        let clause = clause_index.map(|clause_index| &index.prompt.clauses[clause_index]);
        let subject_index = self.find_lead(clause)?;
        let figure_index = self.find_figure(subject_index);
        // "Grandma is ill and Mia walks her dog" is not about an ill dog.
        let is_in_clause =
            |one: usize| clause.is_none_or(|clause| clause.cast_indexes.contains(&one));
        if situation.requires_figure && !figure_index.is_some_and(is_in_clause) {
            return None;
        }
        // The plots of the parser's concerns are written for young children.
        let score = match subject_index {
            _ if subject_index > 0 && !index.is_young_person(subject_index) => {
                FICTIONAL_CONCERN_SCORE
            }
            _ if situation.is_supplement => SUPPLEMENT_SCORE,
            _ if has_concern_plots && index.level != DetailLevel::Detailed => SUPPLEMENT_SCORE,
            _ => SITUATION_SCORE,
        };
        Some(Match {
            premise: Premise {
                clause_index,
                subject_index,
                topic_index: Some(topic_index),
                ..Premise::new(PremiseKind::Situation, score, figure_index)
            },
            evidence,
            is_in_main_clause: !(clause.and_then(|one| one.link))
                .is_some_and(ClauseLink::is_dependent),
            term_length: term_length.unwrap_or(0),
        })
    }

    /// A death and a friend's move always get their own plots.
    fn is_parting(&self, concern: &Concern) -> bool {
        match concern.kind {
            ConcernKind::Bereavement => self.has_term(&self.content.concern_vocabulary.death_terms),
            kind => kind == ConcernKind::Moving && concern.cast_index.is_some(),
        }
    }

    fn names_concrete_noun(&self) -> bool {
        let index = self.index;
        (index.list_object_indexes().map(|one| &index.entities[one])).any(|entity| {
            entity.has_property("concrete") && !entity.has_any_term(&self.topic.covers)
        })
    }

    fn has_term(&self, terms: &[impl AsRef<str>]) -> bool {
        (terms.iter().map(AsRef::as_ref)).any(|term| {
            self.index.has_subject_term(term) || contains_inflected_term(self.clause_words, term)
        })
    }

    /// Returns `None` unless the prompt has a term of every word list.
    fn measure_longest_term(&self) -> Option<usize> {
        let (first_terms, other_lists) = self.topic.words.split_first()?;
        let terms = (first_terms.iter()).filter(|term| self.has_term(&[term]));
        let length = terms.map(String::len).max()?;
        let is_complete = other_lists.iter().all(|terms| self.has_term(terms));
        (is_complete && (!self.situation.is_feared || self.is_object_of_fear())).then_some(length)
    }

    /// Neither "is scared of the dark and hugs her dog" nor "a dog who hates baths" is about a fear
    /// of dogs, but "saw a dog and is scared" is.
    fn is_object_of_fear(&self) -> bool {
        let (index, [object_terms, fear_terms @ ..]) = (self.index, self.topic.words.as_slice())
        else {
            return false;
        };
        let has_object = |clause: &Clause| {
            let is_stimulus = clause.list_subject_indexes().is_empty()
                || FRIGHTENING_VERBS.contains(&clause.action.as_str());
            let words = match is_stimulus {
                true => index.format_clause_words(clause),
                false => pad_words(&format!(
                    "{} {}",
                    index.format_complement(clause),
                    clause.action
                )),
            };
            object_terms
                .iter()
                .any(|term| contains_inflected_term(&words, term))
        };
        let is_feared = |sentence: &[Clause]| {
            let has_terms = |terms: &Vec<String>| {
                sentence
                    .iter()
                    .any(|clause| has_tensed_term(clause, terms, index))
            };
            let is_other_fear = |clause: &Clause| self.names_fear(clause) && !has_object(clause);
            sentence.iter().any(has_object)
                && fear_terms.last().is_none_or(has_terms)
                && !sentence.iter().any(is_other_fear)
        };
        let names_other_cause = |clause: &Clause| {
            let subject_indexes = clause.list_subject_indexes();
            let is_cause = |mention: usize| match subject_indexes.contains(&mention) {
                true => index.entities[mention].has_any_term(object_terms),
                false => true,
            };
            clause.is_well_formed
                && fear_terms
                    .last()
                    .is_some_and(|terms| has_tensed_term(clause, terms, index))
                && (index.list_mentions(clause).any(is_cause) || self.names_fear(clause))
        };
        list_sentences(index).any(is_feared) || !index.prompt.clauses.iter().any(names_other_cause)
    }

    fn names_fear(&self, clause: &Clause) -> bool {
        clause.kind == ClauseKind::Fear && self.index.has_clause_phrase(clause, &["of", "to"])
    }

    fn find_topic_clause(&self) -> Option<usize> {
        let mut clauses = self.index.prompt.clauses.iter();
        clauses.position(|clause| names_situation(clause, self.topic, self.index))
    }

    fn find_source_clause(&self, source: ClauseSource) -> Option<usize> {
        let index = self.index;
        let unquotable_terms = &self.content.concern_vocabulary.unquotable_terms;
        let fits_source = |clause: &Clause| match source {
            ClauseSource::Fear => self.names_fear(clause),
            ClauseSource::Habit => {
                ["keep", "stop"].contains(&clause.verb.base.as_str())
                    && clause.action != clause.verb.base
                    && !index.is_harmless(clause)
            }
            ClauseSource::Negation => {
                (clause.is_negated || clause.verb.base == "refuse")
                    && !["stop", "be", "find", "sleep"].contains(&clause.verb.base.as_str())
                    && index.is_activity(clause)
            }
            ClauseSource::Worry => find_feared_event(clause, index).is_some(),
            ClauseSource::Outing => clause.setting_index.is_some(),
        };
        index.prompt.clauses.iter().position(|clause| {
            let is_quotable = clause.is_well_formed
                && count_words(&index.format_complement(clause)) <= MAX_SOURCE_WORD_COUNT
                && !index.has_clause_phrase(clause, unquotable_terms);
            fits_source(clause) && (is_quotable || source == ClauseSource::Outing)
        })
    }

    /// Tells whether the prompt is make-believe, or has an event that the situation does not tell.
    fn is_adventure(&self) -> bool {
        let (index, vocabulary) = (self.index, &self.content.concern_vocabulary);
        let has_complaint = has_complaint(index, self.content);
        let is_general = self.situation.precedence <= Precedence::General;
        let is_untold_event = |clause: &Clause| {
            let is_turn = matches!(clause.link, Some(ClauseLink::But | ClauseLink::So));
            let is_told = || {
                let terms = self.topic.list_words().chain(&self.topic.covers);
                names_situation(clause, self.topic, index) || index.has_clause_term(clause, terms)
            };
            let is_plot = match vocabulary.adventure_verbs.contains(&clause.action) {
                true => !has_complaint || !is_told(),
                false => {
                    (is_general || is_turn || !has_complaint)
                        && index.is_harmless(clause)
                        && !is_told()
                }
            };
            is_plot
                && matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal)
                && !clause.is_negated
                && !index.is_implicit(clause)
        };
        let is_topic_word = |term: &String| self.topic.list_words().any(|word| word.contains(term));
        let is_invented_creature = |member: &CastMember| {
            member.kind == CastKind::Creature
                && !(member.species.as_ref()).is_some_and(|species| is_topic_word(&species.lemma))
        };
        let is_fantasy = |term: &String| index.has_subject_term(term) && !is_topic_word(term);
        index.prompt.clauses.iter().any(is_untold_event)
            || vocabulary.fantasy_terms.iter().any(is_fantasy)
            || (self.situation.subject != SituationSubject::Character
                && index.prompt.cast[1..].iter().any(is_invented_creature))
            || (!has_complaint && !index.prompt.cast.iter().any(|member| member.is_in_prompt))
    }

    /// Returns `None` when the worry belongs to someone for whom the situation is not written.
    fn find_lead(&self, clause: Option<&Clause>) -> Option<usize> {
        let (index, child_index) = (self.index, self.index.child_index);
        let worried_index = find_worried_index(clause, index, self.content);
        let worried = &index.entities[worried_index];
        let is_child_named =
            (index.prompt.cast.get(child_index)).is_some_and(|one| one.is_in_prompt);
        let is_fit_creature = || {
            let is_general = self.situation.precedence <= Precedence::General;
            !index.prompt.cast[worried_index].is_plural() && (worried_index == 0 || !is_general)
        };
        match self.situation.subject {
            SituationSubject::Other => {
                let is_about_child =
                    clause.is_some_and(|clause| clause.cast_indexes == [child_index]);
                (!is_about_child).then_some(child_index)
            }
            _ if self.describes_other(worried_index) => None,
            SituationSubject::Child | SituationSubject::Character
                if clause.is_some_and(|clause| self.is_about_other(clause, worried_index)) =>
            {
                None
            }
            _ if worried_index == child_index => Some(child_index),
            SituationSubject::Character if worried.has_property("creature") => {
                is_fit_creature().then_some(worried_index)
            }
            _ if worried.has_property("creature") => None,
            SituationSubject::Person => Some(child_index),
            _ if is_named_child(worried_index, index) && !is_child_named => Some(worried_index),
            _ => worried.has_property("child").then_some(child_index),
        }
    }

    /// Tells whether the situation's word is another character's adjective, as in "a shy hippo".
    fn describes_other(&self, lead_index: usize) -> bool {
        let cast = self.index.prompt.cast.iter().enumerate();
        let others = cast.filter(|(cast_index, _)| ![0, lead_index].contains(cast_index));
        let mut modifiers = others
            .filter(|(_, member)| member.kind != CastKind::Person)
            .flat_map(|(_, member)| member.species.iter().flat_map(|noun| &noun.modifiers));
        modifiers.any(|word| (self.topic.words.first()).is_some_and(|terms| terms.contains(word)))
    }

    /// Tells whether someone else is the subject of a clause that the lead has no part in.
    fn is_about_other(&self, clause: &Clause, lead_index: usize) -> bool {
        let mut subject_indexes = clause.list_subject_indexes().into_iter();
        // "The flush is too loud" is no habit of the child's.
        let is_about_thing = self.situation.subject == SituationSubject::Character
            && !self.situation.is_feared
            && subject_indexes.len() == 0
            && !clause.subject.is_empty();
        !clause.cast_indexes.contains(&lead_index)
            && (is_about_thing || subject_indexes.any(|one| is_named_in_prompt(one, self.index)))
    }

    /// Returns the character whom the situation is about, beside the lead.
    fn find_figure(&self, lead_index: usize) -> Option<usize> {
        let index = self.index;
        let is_figure = |cast_index: &usize| {
            let entity = &index.entities[*cast_index];
            let name = entity.name.to_lowercase();
            let has_word = |word: &String| name.split(' ').any(|part| part == word);
            *cast_index != lead_index
                && is_named_in_prompt(*cast_index, index)
                && (entity.has_any_term(&self.topic.goal_words)
                    || entity.has_any_property(&self.topic.goal_words)
                    || self.topic.goal_words.iter().any(has_word))
        };
        let topic_clause = (self.find_topic_clause()).map(|one| &index.prompt.clauses[one]);
        let subject_indexes = topic_clause.map(Clause::list_subject_indexes);
        (subject_indexes.into_iter().flatten())
            .chain(0..index.prompt.cast.len())
            .find(is_figure)
    }
}
