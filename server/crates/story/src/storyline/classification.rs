//! Applies the clause rules of `episodes/rules.toml`.

use crayonberry_prompt::{Clause, ClauseKind, ClauseLink, Tense};

use super::Episode;
use crate::{
    content::{ClauseRule, Content, GoalSource, Mood, SubjectKind},
    prompt_index::{PREPOSITIONS, PromptIndex},
    text::contains_inflected_term,
};

struct Classifier<'a> {
    clause: &'a Clause,
    index: &'a PromptIndex<'a>,
    party: &'a [usize],
    subject_kind: SubjectKind,
    subject_index: Option<usize>,
    object_index: Option<usize>,
    previous_goal_index: Option<usize>,
    has_object: bool,
    is_idiom: bool,
    /// The clause in the present tense and its action, as from `pad_words`.
    padded_words: String,
}

/// Returns `None` for a standing fact. `previous` is the prompt's previous event.
pub fn classify_clause<'c>(
    clause: &Clause,
    index: &PromptIndex,
    party: &[usize],
    content: &'c Content,
    previous: Option<&Episode>,
) -> Option<Episode<'c>> {
    let is_sequel = previous.is_some();
    let follows = |rule: &ClauseRule| {
        rule.follows.is_empty()
            || previous.is_some_and(|event| rule.follows.contains(&event.script.id))
    };
    let is_costume = clause.link == Some(ClauseLink::Relative) && clause.action == "wear";
    let is_history = clause.verb.base == "use"
        && index.has_clause_phrase(clause, &["uses to", "use to", "used to"]);
    if is_history || (is_costume && !is_sequel) {
        return None;
    }
    let subject_indexes = clause.list_subject_indexes();
    let doer_index = (party.iter().copied()).find(|member| subject_indexes.contains(member));
    let object_index = index.find_direct_object(clause);
    let classifier = Classifier {
        clause,
        index,
        party,
        subject_kind: match doer_index {
            Some(_) => SubjectKind::Party,
            None if subject_indexes.is_empty() => SubjectKind::Thing,
            None => SubjectKind::Stranger,
        },
        subject_index: doer_index.or(index.find_subject(clause)),
        object_index,
        previous_goal_index: previous.and_then(|event| event.goal_index),
        has_object: index.has_direct_object(clause),
        is_idiom: content.episode_rules.idioms.contains(&clause.action),
        padded_words: index.format_clause_words(clause),
    };
    let rules = content.episode_rules.clauses.iter();
    rules
        .filter(|rule| {
            (is_sequel || !rule.is_sequel) && follows(rule) && classifier.matches_rule(rule)
        })
        .find_map(|rule| {
            let script = content.scripts.get(&rule.script)?;
            let needs_goal = rule.has_goal();
            let goal_index = classifier.find_goal(rule).filter(|_| needs_goal);
            // A general script only has the parent's words to tell.
            if (needs_goal && goal_index.is_none() && !rule.is_goal_optional)
                || (script.is_general && !clause.is_well_formed)
                || (script.needs_harmless_verb && !index.is_harmless(clause))
            {
                return None;
            }
            let (doer_index, goal_index) = match rule.goal_source {
                GoalSource::PartyMember => (goal_index, None),
                _ => (doer_index, goal_index),
            };
            Some(Episode {
                doer_index,
                is_script_only: rule.is_script_only,
                ..Episode::new(script, goal_index)
            })
        })
}

impl Classifier<'_> {
    fn matches_rule(&self, rule: &ClauseRule) -> bool {
        let (clause, index) = (self.clause, self.index);
        let has_term = |term: &String| contains_inflected_term(&self.padded_words, term);
        let has_verb = |verb: &String| {
            let has_own_action = match self.is_idiom {
                true => clause.action == *verb,
                false => has_action(clause, verb),
            };
            has_own_action
                || (!rule.words.is_empty() && clause.verb.base == *verb && !self.is_idiom)
        };
        let is_doer =
            |subject: usize| index.entities[subject].matches(&rule.doer, &rule.doer_words);
        [SubjectKind::Any, self.subject_kind].contains(&rule.subject)
            && self.has_mood(rule.mood)
            && (!rule.is_relative || clause.link == Some(ClauseLink::Relative))
            && !(self.subject_index)
                .is_some_and(|subject| index.entities[subject].has_any_property(&rule.doer_without))
            && (rule.verbs.is_empty() || rule.verbs.iter().any(has_verb))
            && (rule.words.is_empty() || rule.words.iter().any(has_term))
            && !rule.without.iter().any(has_term)
            && ((rule.doer.is_empty() && rule.doer_words.is_empty())
                || self.subject_index.is_some_and(is_doer))
            && rule
                .has_object
                .is_none_or(|expected| expected == self.has_object)
            && (!rule.has_recipient || self.has_recipient())
            && (rule.prompt_words.is_empty()
                || (rule.prompt_words.iter()).any(|term| index.has_subject_term(term)))
    }

    fn has_recipient(&self) -> bool {
        self.clause.cast_indexes.iter().any(|cast_index| {
            let preposition = self.index.find_preposition(self.clause, *cast_index);
            matches!(preposition.as_deref(), Some("to" | "for"))
        })
    }

    fn has_mood(&self, mood: Mood) -> bool {
        let clause = self.clause;
        match mood {
            Mood::Event => {
                matches!(clause.kind, ClauseKind::Event | ClauseKind::Goal)
                    && !clause.is_negated
                    && !is_passive(clause)
            }
            Mood::Any => true,
            Mood::Fear => clause.kind == ClauseKind::Fear,
            Mood::Liking => clause.kind == ClauseKind::Liking && !clause.is_negated,
            Mood::Goal => clause.kind == ClauseKind::Goal && !clause.is_negated,
            Mood::Denial => clause.is_negated || clause.kind == ClauseKind::Lack,
            Mood::Passive => is_passive(clause) && !clause.is_negated,
            Mood::Contrast => clause.link == Some(ClauseLink::But),
            Mood::Repetition => match clause.verb.base.as_str() {
                "keep" => clause.action != "keep",
                "stop" => clause.is_negated,
                _ => clause.adverb.as_deref() == Some("always"),
            },
        }
    }

    fn find_goal(&self, rule: &ClauseRule) -> Option<usize> {
        let (clause, index, party) = (self.clause, self.index, self.party);
        let objects = self.object_index.into_iter();
        let mentions = objects.clone().chain(index.list_mentions(clause));
        let is_outside =
            |mention: &usize| !party.contains(mention) && Some(*mention) != self.subject_index;
        let candidates: Vec<usize> = match rule.goal_source {
            GoalSource::Subject => self.subject_index.into_iter().collect(),
            GoalSource::Previous => self.previous_goal_index.into_iter().collect(),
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
        (candidates.into_iter()).find(|candidate| self.is_suitable_goal(*candidate, rule))
    }

    fn is_suitable_goal(&self, entity_index: usize, rule: &ClauseRule) -> bool {
        let entity = &self.index.entities[entity_index];
        let is_head = |head: &String| {
            [&entity.noun.singular, &entity.noun.lemma]
                .iter()
                .any(|word| word.eq_ignore_ascii_case(head))
        };
        let follows_preposition = || {
            (self.index.find_preposition(self.clause, entity_index))
                .is_some_and(|preposition| rule.prepositions.contains(&preposition))
        };
        entity.matches(&rule.goal, &rule.goal_words)
            && !entity.has_any_property(&rule.goal_without)
            && (rule.goal_heads.is_empty() || rule.goal_heads.iter().any(is_head))
            && (rule.prepositions.is_empty() || follows_preposition())
    }
}

/// "blow" matches the action "blow away", and "blow away" matches only that.
fn has_action(clause: &Clause, verb: &str) -> bool {
    let rest = clause.action.strip_prefix(verb);
    rest.is_some_and(|rest| rest.is_empty() || rest.starts_with(' '))
}

/// "Gets trapped" has the action "trap", which the subject does not do. "Gets to ride" is active.
pub fn is_passive(clause: &Clause) -> bool {
    let predicate = clause.realize_predicate(Tense::Past, &mut |_| String::new());
    ["get", "be"].contains(&clause.verb.base.as_str())
        && !has_action(clause, &clause.verb.base)
        && predicate
            .split(' ')
            .nth(1)
            .is_some_and(|word| word != "to" && !word.ends_with("ing"))
}
