//! Topics: premises that `topics.toml` defines by the words of a prompt.

use std::collections::BTreeMap;

use crayonberry_types::Outfit;
use serde::Deserialize;

use super::{LeveledText, Pack, Situation};

/// Above every clause premise and below every concern.
const DEFAULT_SCORE: i32 = 150;

/// `subject`, `company` and `goal` list entity properties, of which one must hold.
#[derive(Debug, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Topic {
    /// The `topic` value of the plots that tell it. It defaults to the topic's id.
    pub plots: String,
    /// The prompt must have one term of every list.
    pub words: Vec<Vec<String>>,
    /// The prompt must have none of these terms.
    pub without: Vec<String>,
    pub subject: Vec<String>,
    /// Another entity that the prompt must have. A character becomes the pal.
    pub company: Vec<String>,
    /// Another entity that the prompt must have, which becomes the goal.
    pub goal: Vec<String>,
    /// An entity with one of these terms is preferred as the goal.
    pub goal_words: Vec<String>,
    /// The actions of the clauses that the plots tell, beside those that contain one of `words`.
    pub verbs: Vec<String>,
    /// The plots tell only the events with one of `verbs`, whatever other words a clause has.
    pub is_verb_required: bool,
    /// The nouns, beside `words`, that the plots tell in other words.
    pub covers: Vec<String>,
    /// The id of the setting pack to use when the prompt names no place.
    pub home: Option<String>,
    pub outfit: Option<Outfit>,
    /// Without a companion in the prompt, the pal is a child and not a talking animal.
    pub has_human_pal: bool,
    pub score: i32,
    pub phrases: BTreeMap<String, String>,
    pub nouns: BTreeMap<String, String>,
    /// Present for a real-life concern of `situations/`.
    pub situation: Option<Situation>,
    /// Leveled words for the plots to include, by slot.
    pub lines: BTreeMap<String, LeveledText>,
    /// Noun slots that take the prompt's first thing with one of these properties, when it has one.
    pub prompt_nouns: BTreeMap<String, Vec<String>>,
    /// `home`, `outfit`, `phrases` and `nouns`, as a pack.
    #[serde(skip)]
    pub pack: Pack,
}

impl Default for Topic {
    fn default() -> Self {
        Self {
            plots: String::new(),
            words: Vec::new(),
            without: Vec::new(),
            subject: vec!["character".to_owned()],
            company: Vec::new(),
            goal: Vec::new(),
            goal_words: Vec::new(),
            verbs: Vec::new(),
            is_verb_required: false,
            covers: Vec::new(),
            home: None,
            outfit: None,
            has_human_pal: false,
            score: DEFAULT_SCORE,
            phrases: BTreeMap::new(),
            nouns: BTreeMap::new(),
            situation: None,
            lines: BTreeMap::new(),
            prompt_nouns: BTreeMap::new(),
            pack: Pack::default(),
        }
    }
}

impl Topic {
    /// Fills in the fields that depend on `id` or on other fields.
    pub fn resolve(mut self, id: String) -> Self {
        if self.plots.is_empty() {
            self.plots = id;
        }
        self.pack = Pack::from_nouns(self.nouns.clone());
        self.pack.phrases.clone_from(&self.phrases);
        self.pack.home.clone_from(&self.home);
        self.pack.outfit = self.outfit;
        self
    }

    pub fn list_words(&self) -> impl Iterator<Item = &String> {
        self.words.iter().flatten()
    }
}
