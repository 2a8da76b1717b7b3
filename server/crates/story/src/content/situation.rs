//! Situations: topics for real-life concerns, in families that share three plots.

use std::collections::BTreeMap;

use crayonberry_prompt::ConcernKind;
use serde::Deserialize;
use toml::{Table, Value};

use super::{LeveledText, Topic, create_error, list_files, load_file};
use crate::StoryError;

const DIRECTORY: &str = "situations/";
const SHARED_PATH: &str = "concerns.toml";
/// The table of a family's file whose fields every situation of the family inherits.
const DEFAULT_ID: &str = "default";
/// Starts a term that stands for one of `ConcernVocabulary::term_groups`.
const GROUP_PREFIX: char = '@';

/// The fields that a situation has beside those of any topic.
#[derive(Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Situation {
    pub precedence: Precedence,
    /// The parser's concern that also selects the situation, whatever its words.
    pub concern: Option<ConcernKind>,
    /// A topic has plots for it, which rank first unless they neglect the hero.
    pub is_supplement: bool,
    pub subject: SituationSubject,
    /// The first word list names what is feared, so a clause of fear must have one of its terms.
    pub is_feared: bool,
    /// The clause whose own words the lines repeat, which the prompt must have.
    pub source: Option<ClauseSource>,
    /// It takes place where a pet or a relative cannot come along.
    pub is_unaccompanied: bool,
    /// The prompt's place replaces the phrases `room`, `spot` and `in_spot`.
    pub uses_setting: bool,
    /// The prompt must have a character with one of the topic's `goal_words`.
    pub requires_figure: bool,
    /// Slots that take the entity of the first bound slot of their list.
    pub aliases: BTreeMap<String, Vec<String>>,
}

/// Decides between situations that match the same prompt. The last variant wins.
#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum Precedence {
    /// Its lines fit any worry.
    Fallback,
    /// Its lines repeat the parent's words.
    General,
    /// Its words are common in prompts about other situations.
    Broad,
    #[default]
    Specific,
}

/// Who may be the subject of the clause that names a situation.
#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum SituationSubject {
    #[default]
    Child,
    /// A child, a pet, a toy, a drawing or a creature.
    Character,
    /// Any person. The child is the lead.
    Person,
    /// Anyone but the child, who is the lead.
    Other,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum ClauseSource {
    /// "is scared of buttons" binds `fear`.
    Fear,
    /// "keeps licking the window" binds `task`.
    Habit,
    /// "won't water the plants" and "can't whistle" bind `task`.
    Negation,
    /// "is worried that it will rain" binds `feared_event`.
    Worry,
    /// Any clause with a place.
    Outing,
}

/// What all concerns share.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ConcernVocabulary {
    pub term_groups: BTreeMap<String, Vec<String>>,
    /// Terms of a clause that tell whose worry it is.
    pub signal_terms: Vec<String>,
    /// Terms that tell that something is the matter.
    pub complaint_terms: Vec<String>,
    /// Terms that make a prompt make-believe.
    pub fantasy_terms: Vec<String>,
    /// Actions that make a prompt an adventure in which someone happens to be worried.
    pub adventure_verbs: Vec<String>,
    /// Terms that tell that someone has died, and that the child does not only wonder about it.
    pub death_terms: Vec<String>,
    /// A clause with one of these is never printed.
    pub unquotable_terms: Vec<String>,
    /// Terms that tell that the pal comes along.
    pub escort_terms: Vec<String>,
    /// Terms of the clause whose subject fetches the child.
    pub collection_terms: Vec<String>,
    pub lines: BTreeMap<String, LeveledText>,
    pub particulars: BTreeMap<String, Particular>,
}

/// A slot whose phrase depends on the words of the prompt.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Particular {
    pub default: Option<String>,
    /// Each phrase, followed by the other terms that select it. The first that matches is bound.
    pub values: Vec<Vec<String>>,
}

pub fn load_concern_vocabulary() -> Result<ConcernVocabulary, StoryError> {
    let mut vocabulary: ConcernVocabulary = load_file(SHARED_PATH)?;
    vocabulary.signal_terms = expand_terms(&vocabulary.signal_terms, &vocabulary)?;
    vocabulary.complaint_terms = expand_terms(&vocabulary.complaint_terms, &vocabulary)?;
    Ok(vocabulary)
}

/// Returns each situation with its id. The plots of a family have its file name as their `topic`.
pub fn load_situations() -> Result<Vec<(String, Topic)>, StoryError> {
    let vocabulary = load_concern_vocabulary()?;
    let expand = |terms: &Vec<String>| expand_terms(terms, &vocabulary);
    let mut situations = Vec::new();
    for path in list_files(DIRECTORY) {
        let family = path.trim_start_matches(DIRECTORY).trim_end_matches(".toml");
        let mut tables: Table = load_file(&path)?;
        let default_fields = (tables.remove(DEFAULT_ID))
            .ok_or_else(|| create_error(&path, format!("missing table `{DEFAULT_ID}`")))?;
        for (id, fields) in tables {
            let mut topic: Topic = merge_values(default_fields.clone(), fields)
                .try_into()
                .map_err(|error| create_error(&path, format!("situation `{id}`: {error}")))?;
            topic.plots = family.to_owned();
            topic.words = topic.words.iter().map(expand).collect::<Result<_, _>>()?;
            topic.goal_words = expand(&topic.goal_words)?;
            topic.situation.get_or_insert_default();
            situations.push((id, topic));
        }
    }
    Ok(situations)
}

fn expand_terms(
    terms: &[String],
    vocabulary: &ConcernVocabulary,
) -> Result<Vec<String>, StoryError> {
    let mut expanded = Vec::new();
    for term in terms {
        match term.strip_prefix(GROUP_PREFIX) {
            Some(name) => {
                let group = (vocabulary.term_groups.get(name))
                    .ok_or_else(|| create_error(SHARED_PATH, format!("no term group `{name}`")))?;
                expanded.extend(expand_terms(group, vocabulary)?);
            }
            None => expanded.push(term.clone()),
        }
    }
    Ok(expanded)
}

/// Merges two tables recursively. Any other `value` replaces `default_value`.
fn merge_values(default_value: Value, value: Value) -> Value {
    match (default_value, value) {
        (Value::Table(mut merged), Value::Table(fields)) => {
            for (key, field) in fields {
                let field = match merged.remove(&key) {
                    Some(default_field) => merge_values(default_field, field),
                    None => field,
                };
                merged.insert(key, field);
            }
            Value::Table(merged)
        }
        (_, value) => value,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn situation_keeps_the_default_fields_that_it_does_not_set() {
        let parse = |source: &str| Value::Table(source.parse().unwrap());
        assert_eq!(
            merge_values(parse("a.b = 1\na.c = 2"), parse("a.c = 3")),
            parse("a.b = 1\na.c = 3")
        );
    }

    #[test]
    fn situations_of_a_family_have_the_same_lines() {
        let situations = load_situations().unwrap();
        // A general situation takes these from the prompt.
        let is_authored = |slot: &&String| !["fear", "task"].contains(&slot.as_str());
        let list_slots =
            |topic: &Topic| Vec::from_iter(topic.lines.keys().filter(is_authored).cloned());
        for pair in situations.windows(2) {
            if let [(_, previous), (id, next)] = pair
                && previous.plots == next.plots
            {
                assert_eq!(list_slots(previous), list_slots(next), "{id}");
            }
        }
    }

    #[test]
    fn unknown_term_group_is_an_error() {
        let vocabulary = load_concern_vocabulary().unwrap();
        assert!(expand_terms(&["@nothing".to_owned()], &vocabulary).is_err());
    }
}
