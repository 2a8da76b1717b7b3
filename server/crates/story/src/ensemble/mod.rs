//! Reads a prompt without an event as an ensemble: nouns that all need a part in the story.

mod ranking;

use crayonberry_prompt::{Clause, ClauseKind, NounClass, Tone};

pub use self::ranking::add_ensemble_candidates;
use crate::{content::Content, prompt_index::PromptIndex};

/// The verbs that only bring a clause's nouns together.
const LINKING_VERBS: [&str; 12] = [
    "be",
    "have",
    "love",
    "like",
    "adore",
    "enjoy",
    "go",
    "visit",
    "meet",
    "see",
    "play with",
    "live",
];
const NIGHT_WORDS: [&str; 5] = ["night", "midnight", "nighttime", "spooky", "moonlight"];

/// Entity indexes of the prompt's nouns, by their part.
#[derive(Debug, Default)]
pub struct Ensemble {
    /// The characters and things that act through their profiles.
    pub member_indexes: Vec<usize>,
    /// A child who shares the hero's part.
    pub pal_index: Option<usize>,
    pub place_index: Option<usize>,
    pub occasion_index: Option<usize>,
}

impl Ensemble {
    pub fn new(index: &PromptIndex, content: &Content) -> Self {
        let pal_index = (Some(index.child_index).filter(|child_index| *child_index > 0))
            .or_else(|| (1..index.prompt.cast.len()).find(|other| index.is_young_person(*other)));
        let mut ensemble = Self {
            pal_index,
            ..Self::default()
        };
        for entity_index in index.list_prompt_indexes().skip(1) {
            let entity = &index.entities[entity_index];
            let has_profile = content.profiles.has_own_profile(entity);
            match entity.noun.class {
                _ if Some(entity_index) == pal_index || entity.has_property("home") => {}
                // At bedtime the moon is in the sky, and is no place to stand.
                NounClass::Nature if ensemble.place_index.is_some() || is_at_night(index) => {
                    ensemble.member_indexes.push(entity_index)
                }
                _ if index.list_setting_indexes().contains(&entity_index) => {
                    ensemble.place_index.get_or_insert(entity_index);
                }
                NounClass::Abstract | NounClass::BodyPart | NounClass::Occasion
                    if !has_profile && entity.actor.is_none() => {}
                NounClass::Occasion => {
                    ensemble.occasion_index.get_or_insert(entity_index);
                }
                _ => ensemble.member_indexes.push(entity_index),
            }
        }
        ensemble
    }

    fn list_noun_indexes(&self) -> impl Iterator<Item = usize> {
        (self.member_indexes.iter().copied())
            .chain(self.place_index)
            .chain(self.occasion_index)
    }
}

/// Tells whether the prompt only names nouns, or says that someone likes, has or meets them.
fn is_eventless(index: &PromptIndex) -> bool {
    let prompt = index.prompt;
    let is_link = |clause: &Clause| {
        !clause.is_negated
            && !matches!(clause.kind, ClauseKind::Fear | ClauseKind::Lack)
            && LINKING_VERBS.contains(&clause.action.as_str())
    };
    prompt.concern.is_none()
        && prompt.fictional_concern.is_none()
        && (prompt.is_activity_implied || prompt.clauses.iter().all(is_link))
}

/// Returns the prompt's tone. A night that is not bedtime is mysterious.
pub fn find_tone(index: &PromptIndex) -> Option<Tone> {
    (index.prompt.tone).or_else(|| is_at_night(index).then_some(Tone::Mysterious))
}

pub fn is_at_night(index: &PromptIndex) -> bool {
    index.prompt.tone == Some(Tone::Bedtime) || index.has_phrase(&NIGHT_WORDS)
}
