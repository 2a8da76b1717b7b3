//! Threads: the set-up and pay-off of a prompt's element that the main story has no part for.

use std::collections::{BTreeMap, HashSet};

use crayonberry_prompt::Tone;
use serde::Deserialize;
use strum::{Display, VariantArray};

use super::{Passage, Template, load_file};
use crate::StoryError;

/// The start of the id of every thread's passages.
pub const THREAD_ID_PREFIX: &str = "thread/";
const SETUP_ID_SUFFIX: &str = "setup";

/// Tells whether the id is of a set-up, which can be too short for a page of its own.
pub fn is_thread_setup(passage_id: &str) -> bool {
    passage_id.starts_with(THREAD_ID_PREFIX) && passage_id.ends_with(SETUP_ID_SUFFIX)
}

/// What a thread is about. A book without room for all of its threads keeps the earliest kinds.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Display, VariantArray)]
#[strum(serialize_all = "kebab-case")]
pub enum ThreadKind {
    /// The character for whom something is made: "for Mum's birthday".
    Recipient,
    /// The event for which something is prepared: "for the big race".
    Occasion,
    /// An event that follows the main one: "and then has ice cream".
    Sequel,
    /// What another character does: "a pangolin who repairs clocks".
    Habit,
    Tone,
    Trait,
    /// A member of the party who has no lines.
    Companion,
    /// A character outside the party who has no part.
    Visitor,
    Vehicle,
    Thing,
    Job,
    /// What a character loves.
    Interest,
    /// A place that the story never reaches.
    Destination,
    /// The place where the story happens, when no page names it.
    Setting,
    Color,
    /// A clause that the story tells without one of its nouns.
    Preface,
    /// A relative whom the story of a concern does not name.
    Comforter,
}

/// The threads of one kind.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ThreadTable {
    /// Each set-up is complete without its pay-off.
    #[serde(default)]
    pub is_payoff_optional: bool,
    /// Each pay-off is complete without its set-up, once the story has mentioned the focus.
    #[serde(default)]
    pub is_setup_optional: bool,
    /// An element takes the first that matches it and has a usable variant.
    pub threads: Vec<Thread>,
}

/// An empty list matches every element.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Thread {
    pub id: String,
    /// Terms, of which the element must have one.
    #[serde(default)]
    pub words: Vec<String>,
    /// Slots, of which one must be bound.
    #[serde(default)]
    pub requires_any: Vec<String>,
    /// Tones that ask for a tone's thread, as its `words` do.
    #[serde(default)]
    pub tones: Vec<Tone>,
    /// A story that has one of these on several pages needs no tone's thread.
    #[serde(default)]
    pub told_words: Vec<String>,
    /// Flags that the thread binds for the whole book.
    #[serde(default)]
    pub flags: Vec<String>,
    /// The pay-off is the book's last page.
    #[serde(default)]
    pub is_final: bool,
    pub variants: Vec<ThreadVariant>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ThreadVariant {
    /// Slots that must be bound.
    #[serde(default)]
    pub requires: Vec<String>,
    /// Slots that must not be bound.
    #[serde(default)]
    pub forbids: Vec<String>,
    /// A sentence for the book's summary.
    pub teaser: Option<Template>,
    pub setup: Option<Passage>,
    /// A line for the middle of the book, which is left out when no page has room for it.
    pub reminder: Option<Passage>,
    pub payoff: Option<Passage>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ThreadRules {
    /// Verbs whose result can be for someone or for an occasion.
    pub preparing_verbs: HashSet<String>,
    /// The words that start the purpose of such a verb.
    pub purpose_markers: Vec<String>,
    /// Verbs of a clause that states such a purpose.
    pub purpose_verbs: HashSet<String>,
    /// Things whose own plots tell whom they are for.
    pub gift_words: Vec<String>,
    /// Verbs that have no such plots.
    pub shopping_verbs: HashSet<String>,
    /// Verbs beside the harmless ones that a sequel can look forward to.
    pub sequel_verbs: HashSet<String>,
    /// Nouns that get no thread: dangerous things, times of day, and those too general to picture.
    pub ignored_words: Vec<String>,
    /// The words before a noun that the story is to be without.
    pub denial_markers: Vec<String>,
    /// The first words of a last page that does not depend on the page before it.
    pub closing_openers: Vec<String>,
    /// Phrases of a last page that looks back on the story from a later time.
    pub closing_phrases: Vec<String>,
    /// The first words of a page that depends on the last sentence before it.
    pub dependent_openers: Vec<String>,
}

#[derive(Debug)]
pub struct Threads {
    pub rules: ThreadRules,
    tables: BTreeMap<ThreadKind, ThreadTable>,
}

impl Threads {
    pub fn load() -> Result<Self, StoryError> {
        let mut tables = BTreeMap::new();
        for kind in ThreadKind::VARIANTS {
            let mut table: ThreadTable = load_file(&format!("threads/{kind}.toml"))?;
            (table.threads.iter_mut()).for_each(|thread| thread.assign_ids(*kind));
            tables.insert(*kind, table);
        }
        Ok(Self {
            rules: load_file("threads/rules.toml")?,
            tables,
        })
    }

    pub fn get_table(&self, kind: ThreadKind) -> &ThreadTable {
        &self.tables[&kind]
    }

    pub fn list_passages(&self) -> impl Iterator<Item = &Passage> {
        (self.tables.values().flat_map(|table| &table.threads))
            .flat_map(|thread| &thread.variants)
            .flat_map(ThreadVariant::list_passages)
    }
}

impl Thread {
    fn assign_ids(&mut self, kind: ThreadKind) {
        for (variant, number) in self.variants.iter_mut().zip(1..) {
            let parts = [
                (SETUP_ID_SUFFIX, &mut variant.setup),
                ("reminder", &mut variant.reminder),
                ("payoff", &mut variant.payoff),
            ];
            for (part, passage) in parts {
                if let Some(passage) = passage {
                    passage.id = format!("{THREAD_ID_PREFIX}{kind}-{}-{number}/{part}", self.id);
                }
            }
        }
    }
}

impl ThreadVariant {
    pub fn list_passages(&self) -> impl Iterator<Item = &Passage> {
        self.setup.iter().chain(&self.reminder).chain(&self.payoff)
    }
}
