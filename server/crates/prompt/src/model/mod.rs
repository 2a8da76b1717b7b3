//! The result of parsing a prompt.

mod cast;
mod clause;
mod noun;

pub use cast::*;
pub use clause::*;
pub use noun::*;

use crayonberry_types::{PromptRejection, PromptStatus};
use serde::{Deserialize, Serialize};
use strum::{Display, VariantArray};

/// Everything that was understood of a prompt, in the order in which the parent wrote it.
#[derive(Debug, Default, Clone, PartialEq, Serialize)]
pub struct ParsedPrompt {
    /// When set, the other fields are empty.
    pub rejection: Option<PromptRejection>,
    /// The hero is first.
    pub cast: Vec<CastMember>,
    /// The main setting is first.
    pub settings: Vec<Setting>,
    /// Nouns that are neither cast members nor settings.
    pub objects: Vec<Noun>,
    pub clauses: Vec<Clause>,
    /// The prompt has no verb, and `clauses` holds what one does with its nouns.
    pub is_activity_implied: bool,
    pub concern: Option<Concern>,
    /// The worry of a character of the story: "a crocodile who won't brush his teeth". Its
    /// `cast_index` is that character.
    pub fictional_concern: Option<Concern>,
    pub exclusions: Vec<Exclusion>,
    pub tone: Option<Tone>,
    /// Adjectives that describe no particular noun, such as a favorite color.
    pub descriptors: Vec<String>,
    /// The words that the story must end with, such as "goodnight".
    pub closing_words: Option<String>,
    /// Nouns outside the lexicon that the parent has not defined.
    pub unknown_words: Vec<String>,
    /// Parts of the prompt that no other field represents.
    pub unused_phrases: Vec<String>,
}

impl ParsedPrompt {
    pub fn get_status(&self) -> PromptStatus {
        match self.rejection {
            None => PromptStatus::Accepted,
            Some(PromptRejection::NothingUsable | PromptRejection::NotEnglish) => {
                PromptStatus::NeedsClarification
            }
            Some(PromptRejection::UnsafeContent | PromptRejection::PersonalDetails) => {
                PromptStatus::Refused
            }
        }
    }
}

#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct Setting {
    pub noun: Noun,
    /// "in", "on", "at" or "under".
    pub preposition: String,
    /// The place with its determiner: "the moon", "Mars", "school", "Uncle Rafe's farm".
    pub phrase: String,
    pub background_id: String,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, Display, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
pub enum ConcernKind {
    FirstDay,
    Dentist,
    Doctor,
    Hospital,
    NewBaby,
    Moving,
    TwoHomes,
    Sharing,
    Dark,
    Bereavement,
    Potty,
    Shyness,
    Pacifier,
    Swimming,
    Haircut,
    Anger,
    PickyEating,
    Separation,
    Teasing,
    Glasses,
    Bedtime,
    Losing,
    Siblings,
    Sleepover,
    Toothbrushing,
    Tidying,
    Honesty,
    Flying,
    /// Any other fear. A clause of kind `Fear` names it.
    Fear,
}

/// A real-life matter that has its own story arc.
#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct Concern {
    pub kind: ConcernKind,
    /// The concern as the review shows it: "a first day".
    pub label: String,
    /// The parent's noun for it, with its determiner: "kindergarten", "the big toilet".
    pub topic: Option<String>,
    /// The cast member whom it is about: the one who died, the new baby, the friend who moves.
    pub cast_index: Option<usize>,
    /// The feeling that the parent named: "worried", "jealous".
    pub feeling: Option<String>,
}

/// Something that neither the text nor the pictures may contain.
#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct Exclusion {
    /// The parent's word.
    pub word: String,
    /// Lower-case singular and plural forms of the word, its synonyms and its kinds.
    pub terms: Vec<String>,
    pub asset_ids: Vec<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum Tone {
    Silly,
    Calm,
    Exciting,
    Bedtime,
    Mysterious,
}
