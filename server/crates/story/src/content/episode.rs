//! The scripts that tell a prompt's events.

use std::collections::BTreeMap;

use serde::Deserialize;

use super::{LeveledText, Pack, Passage, PremiseKind, Structure, Template};

/// Stands for the episode's goal in `Script::task`.
pub const GOAL_PLACEHOLDER: &str = "GOAL";

/// How an episode fits among the others of a book.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum ScriptRole {
    /// It is finished before the next episode starts: baking a cake.
    Task,
    /// A trouble can interrupt it, and its first page can stand alone: a picnic.
    Occasion,
    /// It needs a solution, which is its own or a later episode's.
    Trouble,
    /// It has one page.
    Minor,
}

/// One kind of event, with several tellings. Lists of script ids describe the next episode.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Script {
    #[serde(skip)]
    pub id: String,
    pub role: ScriptRole,
    /// The episode with the highest is told in full.
    #[serde(default)]
    pub stakes: u8,
    /// The verb phrase for an episode without a usable clause.
    pub task: String,
    /// The premise whose packs the episode uses.
    pub premise: Option<PremiseKind>,
    /// The premises whose plots tell such an event.
    #[serde(default)]
    pub plots: Vec<PremiseKind>,
    /// The premises whose plots can follow from such an event, once a sentence has stated it.
    #[serde(default)]
    pub precedes_plots: Vec<PremiseKind>,
    /// The id of the setting pack to use when the prompt names no place.
    pub setting: Option<String>,
    /// The episodes that become a sentence after the first page, if they need one.
    #[serde(default)]
    pub continued_by: Vec<String>,
    /// The episodes that become a sentence after the result, if they need one.
    #[serde(default)]
    pub concluded_by: Vec<String>,
    /// The episodes that replace a trouble's own solution, or that a frame's own pages tell.
    #[serde(default)]
    pub resolved_by: Vec<String>,
    /// The script fits any verb, and so only the parent's clause says what happens.
    #[serde(default)]
    pub is_general: bool,
    /// Episodes with lower stakes get no pages. Its first page states their clauses.
    #[serde(default)]
    pub is_frame: bool,
    /// The script cheers for the event, and so takes only a clause that `is_harmless` accepts.
    #[serde(default)]
    pub needs_harmless_verb: bool,
    /// The episode is left out unless its clause brings in a new character or thing.
    #[serde(default)]
    pub is_optional: bool,
    /// A plot conveys the event just by having its place or its vehicle.
    #[serde(default)]
    pub is_scenic: bool,
    /// The event is a lasting fact, which is only stated when other events follow it.
    #[serde(default)]
    pub is_standing: bool,
    #[serde(default)]
    pub is_nocturnal: bool,
    /// The goal is the place where the episode ends.
    #[serde(default)]
    pub is_journey: bool,
    /// The goal is a character, even when the prompt has it as a thing or not at all.
    #[serde(default)]
    pub has_character_goal: bool,
    /// The goal joins the party afterward.
    #[serde(default)]
    pub makes_friend: bool,
    /// The values of the script's own slots. The first case that matches comes before the later ones.
    #[serde(default)]
    pub cases: Vec<ScriptCase>,
    pub tellings: Vec<Telling>,
}

#[derive(Debug, Deserialize)]
#[serde(from = "CaseSource")]
pub struct ScriptCase {
    /// The episode's clause or goal, or a frame's prompt, must have one of these. An empty list always matches.
    pub words: Vec<String>,
    /// Leveled text with slots of its own, by slot.
    pub lines: BTreeMap<String, LeveledText>,
    pub pack: Pack,
}

#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
struct CaseSource {
    words: Vec<String>,
    lines: BTreeMap<String, LeveledText>,
    phrases: BTreeMap<String, String>,
    nouns: BTreeMap<String, String>,
}

impl From<CaseSource> for ScriptCase {
    fn from(source: CaseSource) -> Self {
        let mut pack = Pack::from_nouns(source.nouns);
        pack.phrases = source.phrases;
        Self {
            words: source.words,
            lines: source.lines,
            pack,
        }
    }
}

/// A story of one event. Only the book's main episode has its `setup`, `complication` and `ending`.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Telling {
    /// Absent for a minor script.
    pub outline: Option<Outline>,
    /// The first page of the book, which is true before any of its events.
    pub setup: Option<Passage>,
    pub start: Passage,
    /// In a trouble, the first of these is a failed attempt that can stand alone.
    #[serde(default)]
    pub complication: Vec<Passage>,
    #[serde(default)]
    pub result: Vec<Passage>,
    /// The last page of the book, which can follow later events.
    pub ending: Option<Passage>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Outline {
    pub structure: Structure,
    /// Slots that must be bound.
    #[serde(default)]
    pub requires: Vec<String>,
    /// Slots that must not be bound.
    #[serde(default)]
    pub forbids: Vec<String>,
    /// Words that the setup and the ending share.
    pub motif: Template,
    pub title: Template,
    /// The sentence of the summary that follows the prompt's own events.
    pub teaser: Template,
}

impl Telling {
    /// Returns the common prefix of the ids of its passages.
    pub fn get_id(&self) -> &str {
        let id = &self.start.id;
        id.rsplit_once('/').map_or(id, |(prefix, _)| prefix)
    }
}

impl Script {
    pub fn is_trouble(&self) -> bool {
        self.role == ScriptRole::Trouble
    }

    pub fn is_minor(&self) -> bool {
        self.role == ScriptRole::Minor
    }

    pub fn list_passages(&self) -> impl Iterator<Item = &Passage> {
        self.tellings.iter().flat_map(|telling| {
            (telling.setup.iter().chain([&telling.start]))
                .chain(&telling.complication)
                .chain(&telling.result)
                .chain(&telling.ending)
        })
    }

    pub fn assign_ids(&mut self, id: &str) {
        id.clone_into(&mut self.id);
        for (telling, telling_number) in self.tellings.iter_mut().zip(1..) {
            let passages = (telling.setup.iter_mut().chain([&mut telling.start]))
                .chain(&mut telling.complication)
                .chain(&mut telling.result)
                .chain(&mut telling.ending);
            for (passage, page_number) in passages.zip(1..) {
                passage.id = format!("script/{id}-{telling_number}/{page_number}");
            }
        }
    }
}
