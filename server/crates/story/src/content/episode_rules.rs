//! The rules that select a script for each clause and noun of a prompt.

use std::collections::{HashMap, HashSet};

use serde::Deserialize;

/// Starts the name of a word set in a list of a rule.
const SET_PREFIX: char = '@';

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EpisodeRules {
    /// The only verbs that a story without knowledge of them may practice, repeat or cheer for.
    pub harmless_verbs: HashSet<String>,
    /// The harmless verbs whose direct object may be a person.
    pub social_verbs: HashSet<String>,
    /// Actions that only pass the time, when nothing follows them.
    pub trivial_actions: HashSet<String>,
    /// Verbs with a particle whose meaning is not that of the verb alone: "give up".
    pub idioms: HashSet<String>,
    /// Lists of words, which a list of a clause rule includes as "@name".
    pub sets: HashMap<String, Vec<String>>,
    /// The first rule that matches a clause decides its script.
    pub clauses: Vec<ClauseRule>,
    /// The first rule that matches a noun that no clause uses decides its script.
    pub nouns: Vec<NounRule>,
    pub defaults: DefaultScripts,
    /// The vehicle that each verb implies, when the prompt has none.
    pub vehicles: HashMap<String, String>,
}

/// The ids of the scripts that the engine adds by itself.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct DefaultScripts {
    /// For a prompt without any event or thing.
    pub empty: String,
    /// For a calm or a bedtime tone.
    pub calm: String,
    /// For a prompt that only says what is unusual about a creature.
    pub peculiarity: String,
    /// The scripts that only lead up to a later event, when the prompt has one.
    pub preliminaries: Vec<String>,
    /// The one page that replaces an episode when the book is full.
    pub shortened: String,
    /// Each minor script with the one that replaces it when a prompt has only minor events.
    pub promotions: HashMap<String, String>,
}

/// The rules that select frames. They come before those of `EpisodeRules`.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct FrameRules {
    pub clauses: Vec<ClauseRule>,
}

impl EpisodeRules {
    /// Replaces each "@name" in `clauses` with the words of that set. The error names an undefined set.
    pub fn expand_sets(&mut self) -> Result<(), String> {
        for list in self
            .clauses
            .iter_mut()
            .flat_map(ClauseRule::list_word_lists)
        {
            for word in std::mem::take(list) {
                match word
                    .strip_prefix(SET_PREFIX)
                    .map(|name| self.sets.get(name))
                {
                    None => list.push(word),
                    Some(Some(words)) => list.extend_from_slice(words),
                    Some(None) => return Err(format!("word set `{word}` is not defined")),
                }
            }
        }
        Ok(())
    }

    pub fn list_script_ids(&self) -> impl Iterator<Item = &String> {
        let defaults = &self.defaults;
        (self.clauses.iter().map(|rule| &rule.script))
            .chain(self.nouns.iter().map(|rule| &rule.script))
            .chain([
                &defaults.empty,
                &defaults.calm,
                &defaults.shortened,
                &defaults.peculiarity,
            ])
            .chain(&defaults.preliminaries)
            .chain(defaults.promotions.values())
    }
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum SubjectKind {
    #[default]
    Party,
    Stranger,
    Thing,
    Any,
}

/// The clauses that a rule reads.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum Mood {
    /// An event or a goal that is not negated.
    #[default]
    Event,
    Any,
    Fear,
    Liking,
    Goal,
    /// A lack or a negated clause.
    Denial,
    /// Something that is done to the subject: "gets rained on".
    Passive,
    /// A clause that follows "but".
    Contrast,
    /// "Keeps sneezing", "cannot stop sneezing".
    Repetition,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum GoalSource {
    /// The direct object, or else anything that the clause mentions, outside the party.
    #[default]
    Mention,
    /// The direct object only.
    Object,
    Subject,
    /// The goal of the previous event: the cake in "bakes a cake but uses salt".
    Previous,
    /// A member of the party, whom the episode is then about.
    PartyMember,
}

/// An empty list matches every clause.
#[derive(Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct ClauseRule {
    pub script: String,
    pub subject: SubjectKind,
    pub mood: Mood,
    /// The rule does not read a clause that comes before the prompt's first event.
    pub is_sequel: bool,
    /// Ids of scripts, of which the previous event must have one.
    pub follows: Vec<String>,
    /// Verbs, with or without their particle.
    pub verbs: Vec<String>,
    /// Terms, of which the clause must have one.
    pub words: Vec<String>,
    /// Terms, of which the clause must have none.
    pub without: Vec<String>,
    /// Terms, of which the prompt must have one.
    pub prompt_words: Vec<String>,
    /// Properties, of which the subject must have one.
    pub doer: Vec<String>,
    /// Properties, of which the goal must have one.
    pub goal: Vec<String>,
    /// Terms, of which the goal must have one.
    pub goal_words: Vec<String>,
    pub goal_source: GoalSource,
    /// The rule also matches a clause that has no such goal.
    pub is_goal_optional: bool,
    /// Nouns, of which the goal must be one. "space" is not the head of "space station".
    pub goal_heads: Vec<String>,
    /// Properties, of which the goal must have none.
    pub goal_without: Vec<String>,
    /// Prepositions, of which the goal must follow one.
    pub prepositions: Vec<String>,
    /// Terms, of which the subject must have one.
    pub doer_words: Vec<String>,
    /// Properties, of which the subject must have none.
    pub doer_without: Vec<String>,
    /// The clause must start with "who" or "that".
    pub is_relative: bool,
    /// The verb must have a direct object, or must have none.
    pub has_object: Option<bool>,
    /// A character must follow "to" or "for".
    pub has_recipient: bool,
    /// The plots that the script lists do not tell such a clause.
    pub is_script_only: bool,
}

impl ClauseRule {
    pub fn has_goal(&self) -> bool {
        !(self.goal.is_empty() && self.goal_words.is_empty() && self.goal_heads.is_empty())
    }

    fn list_word_lists(&mut self) -> [&mut Vec<String>; 7] {
        [
            &mut self.verbs,
            &mut self.words,
            &mut self.without,
            &mut self.prompt_words,
            &mut self.doer_words,
            &mut self.goal_words,
            &mut self.goal_heads,
        ]
    }
}

/// An empty list matches every noun.
#[derive(Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct NounRule {
    pub script: String,
    /// Properties, of which the noun must have one.
    pub goal: Vec<String>,
    /// Terms, of which the noun must have one.
    pub goal_words: Vec<String>,
}
