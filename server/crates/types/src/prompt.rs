use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};
use utoipa::ToSchema;

use crate::{Appearance, Pronouns, SavedCharacter};

/// Everything that a story is written from. A theme is its seed prompt.
#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StoryInput {
    pub child_name: String,
    pub child_age: u8,
    pub child_pronouns: Option<Pronouns>,
    pub child_appearance: Appearance,
    pub characters: Vec<SavedCharacter>,
    /// The id of one of `characters`. The child is the hero when it is absent.
    pub hero_character_id: Option<String>,
    pub prompt: String,
    pub word_definitions: Vec<WordDefinition>,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "camelCase")]
#[strum(serialize_all = "kebab-case")]
pub enum WordCategory {
    Animal,
    Person,
    Place,
    Vehicle,
    Thing,
}

/// The parent's answer to "What is a snorgle?".
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WordDefinition {
    pub word: String,
    pub category: WordCategory,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "camelCase")]
#[strum(serialize_all = "kebab-case")]
pub enum PromptStatus {
    Accepted,
    NeedsClarification,
    Refused,
}

/// Why a prompt was not accepted.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "camelCase")]
#[strum(serialize_all = "kebab-case")]
pub enum PromptRejection {
    NothingUsable,
    NotEnglish,
    UnsafeContent,
    PersonalDetails,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "camelCase")]
#[strum(serialize_all = "kebab-case")]
pub enum TopicKind {
    Character,
    Setting,
    Activity,
    Object,
    Concern,
    Tone,
}

/// One understood part of a prompt, such as "Biscuit the dog".
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PromptTopic {
    pub kind: TopicKind,
    pub label: String,
}

/// A noun that is drawn with the artwork of a similar one.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PictureApproximation {
    pub word: String,
    pub drawn_as: String,
}

/// What the parser understood of a prompt, shown before a credit is spent.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PromptReview {
    pub status: PromptStatus,
    pub rejection: Option<PromptRejection>,
    pub topics: Vec<PromptTopic>,
    pub exclusions: Vec<String>,
    pub unknown_words: Vec<String>,
    pub approximations: Vec<PictureApproximation>,
    pub unused_phrases: Vec<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Theme {
    pub id: String,
    pub title: String,
    pub age_min: u8,
    pub age_max: u8,
    pub seed_prompt: String,
    /// Search terms beside the title.
    pub keywords: Vec<String>,
    /// The id of the prop that pictures the theme.
    pub prop_id: String,
}
