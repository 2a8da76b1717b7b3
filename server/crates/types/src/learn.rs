use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};
use utoipa::ToSchema;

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
pub enum LearnCategory {
    Letters,
    Numbers,
    Foods,
    FindAndSeek,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LearnOptions {
    pub category: LearnCategory,
    /// A to Z, for the letters category. The seed selects one when it is absent.
    pub letter: Option<char>,
    /// 1 to 20, for the numbers category. The seed selects one when it is absent.
    pub number: Option<u8>,
}
