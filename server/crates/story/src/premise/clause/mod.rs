//! The premises that one clause of a prompt suggests.

mod readings;

use crayonberry_prompt::{CastKind, Clause, ClauseKind, Noun, NounClass};

use super::{ALTERNATIVE_SCORE, CLAUSE_SCORE, GENERAL_CLAUSE_SCORE, Premise, URGENT_CLAUSE_SCORE};
use crate::{
    content::{Content, PremiseKind as Kind},
    entity::{Entity, list_pack_keys},
    prompt_index::PromptIndex,
    text::{count_words, list_words},
};

const MAX_REFRAIN_WORD_COUNT: usize = 9;

/// A premise's kind and its goal.
type Reading = (Kind, Option<usize>);

struct Classifier<'a> {
    clause: &'a Clause,
    index: &'a PromptIndex<'a>,
    content: &'a Content,
    subject_index: Option<usize>,
    object_index: Option<usize>,
    /// The words of the complement, and the direct object's adjectives.
    words: Vec<String>,
}

pub fn classify_clause(clause: &Clause, index: &PromptIndex, content: &Content) -> Vec<Premise> {
    if clause.kind == ClauseKind::Background {
        return Vec::new();
    }
    let object_index = index
        .find_direct_object(clause)
        .filter(|object_index| *object_index > 0);
    let mut words = list_words(&index.format_complement(clause));
    words.extend(
        object_index
            .into_iter()
            .flat_map(|object_index| index.entities[object_index].noun.modifiers.clone()),
    );
    let subject_index = clause.list_subject_indexes().first().copied();
    let classifier = Classifier {
        clause,
        index,
        content,
        subject_index,
        object_index,
        words,
    };
    let specific = classifier
        .read_situation()
        .or_else(|| classifier.read_verb())
        .or_else(|| classifier.read_nouns());
    let mut premises: Vec<Premise> = specific
        .iter()
        .map(|(kind, goal_index)| Premise::new(*kind, get_score(*kind), *goal_index))
        .collect();
    if let Some((Kind::Mystery, goal_index @ Some(_))) = specific {
        premises.push(Premise::new(Kind::Seek, GENERAL_CLAUSE_SCORE, goal_index));
    }
    for (position, kind) in classifier.list_general_kinds().into_iter().enumerate() {
        let score = match specific {
            // A cow who surfs is as much about the cow as about the sport.
            Some((Kind::Sport | Kind::Perform, _)) if kind == Kind::Habit => CLAUSE_SCORE,
            None if position == 0 => GENERAL_CLAUSE_SCORE,
            _ => ALTERNATIVE_SCORE,
        };
        premises.push(Premise::new(kind, score, None));
    }
    premises
}

/// When a prompt has several clauses, the one with the most at stake becomes the plot.
fn get_score(kind: Kind) -> i32 {
    match kind {
        Kind::Alive | Kind::Mischief | Kind::Mystery => URGENT_CLAUSE_SCORE + 25,
        Kind::Fear
        | Kind::Lost
        | Kind::Rescue
        | Kind::Sleep
        | Kind::Stuck
        | Kind::Unwell
        | Kind::Wake => URGENT_CLAUSE_SCORE,
        Kind::Business | Kind::Chase | Kind::Explore | Kind::Visit => CLAUSE_SCORE + 12,
        Kind::Discover | Kind::Learn | Kind::Make | Kind::Seek => CLAUSE_SCORE + 3,
        Kind::Dwelling | Kind::Journey | Kind::Liking | Kind::Ride => GENERAL_CLAUSE_SCORE + 3,
        _ => CLAUSE_SCORE,
    }
}

impl Classifier<'_> {
    fn has_word(&self, candidates: &[&str]) -> bool {
        self.words
            .iter()
            .any(|word| candidates.contains(&word.as_str()))
    }

    fn has_action(&self, candidates: &[&str]) -> bool {
        candidates.contains(&self.clause.action.as_str())
    }

    fn get_object(&self) -> Option<&Entity> {
        self.object_index
            .map(|object_index| &self.index.entities[object_index])
    }

    fn find_mention(&self, accepts: impl Fn(&Noun) -> bool) -> Option<usize> {
        let is_accepted = |entity: &Entity| entity.actor.is_none() && accepts(&entity.noun);
        self.index
            .list_mentions(self.clause)
            .find(|mention| is_accepted(&self.index.entities[*mention]))
    }

    fn find_skill(&self) -> Option<usize> {
        self.find_mention(|noun| {
            let is_joined = self.has_action(&["join"])
                && self.content.skills.find(&list_pack_keys(noun)).is_some();
            is_joined || matches!(noun.class, NounClass::Pastime | NounClass::Instrument)
        })
    }

    fn is_learning(&self) -> bool {
        let clause = self.clause;
        let has_own_plots = self
            .content
            .vocabulary
            .find_premise(&clause.action)
            .is_some_and(|kind| kind != Kind::Ride);
        let wants_skill = clause.kind == ClauseKind::Goal
            && !has_own_plots
            && self.content.skills.find(&[&clause.action]).is_some();
        let is_attempt = wants_skill
            || clause.kind == ClauseKind::Lack
            || clause.verb.base == "learn"
            || self.has_word(&["learn"]);
        // A craft is learned by making the thing.
        let is_craft = self.object_index.is_some()
            && self.content.vocabulary.find_premise(&clause.action) == Some(Kind::Make);
        is_attempt
            && !is_craft
            && self.subject_index.is_some()
            && !self.has_action(&["have", "be", "find"])
    }

    /// Returns the kinds of plot that can take the clause's whole verb phrase, best first.
    fn list_general_kinds(&self) -> Vec<Kind> {
        let clause = self.clause;
        // Eating is no adventure for a person, but a creature that eats homework has a habit.
        let is_odd_diet = self.has_action(&["eat"])
            && self.subject_index.is_some_and(|subject_index| {
                self.index.prompt.cast[subject_index].kind != CastKind::Person
            });
        if is_odd_diet {
            return vec![Kind::Habit];
        }
        if self.index.is_implicit(clause)
            || self
                .content
                .vocabulary
                .stative_verbs
                .contains(&clause.action)
        {
            return Vec::new();
        }
        let Some(subject_index) = self.subject_index else {
            return if clause.is_ability {
                vec![Kind::Mission]
            } else {
                Vec::new()
            };
        };
        let is_person =
            subject_index == 0 || self.index.prompt.cast[subject_index].kind == CastKind::Person;
        match clause.kind {
            // These plots repeat the task on most pages, which only a short one can bear.
            ClauseKind::Goal | ClauseKind::Event
                if is_person
                    && count_words(&self.index.format_task(clause, None))
                        > MAX_REFRAIN_WORD_COUNT =>
            {
                vec![Kind::Mission]
            }
            ClauseKind::Goal => vec![Kind::Mission, Kind::Play],
            _ if clause.is_negated => Vec::new(),
            ClauseKind::Event | ClauseKind::Liking if is_person => vec![Kind::Play, Kind::Mission],
            ClauseKind::Event | ClauseKind::Liking | ClauseKind::State if !is_person => {
                vec![Kind::Habit, Kind::Play]
            }
            _ => Vec::new(),
        }
    }
}
