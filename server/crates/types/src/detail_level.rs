use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};
use utoipa::ToSchema;

/// The line weight and region count of a page, and the reading level of a story.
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
pub enum DetailLevel {
    Simple,
    Medium,
    Detailed,
}

impl DetailLevel {
    /// The default level for an age in years.
    pub fn from_age(age: u8) -> Self {
        match age {
            ..=4 => Self::Simple,
            5..=7 => Self::Medium,
            8.. => Self::Detailed,
        }
    }
}
