use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};
use utoipa::ToSchema;

#[derive(
    Debug,
    Default,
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
pub enum PhotoSubject {
    #[default]
    Auto,
    Person,
    Pet,
    Toy,
    Drawing,
    Scene,
}

/// What surrounds the subject of a photo page.
#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[serde(tag = "kind")]
pub enum PhotoBackground {
    /// A drawn scene or a decorated border, selected by the seed.
    #[default]
    Auto,
    /// The plain frame.
    None,
    /// The photo's own background, as line art.
    Original,
    /// The illustration background with this id.
    Drawn { id: String },
}

/// A position in the upright photo, in fractions (0 to 1) of its width and height.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct PhotoPoint {
    pub x: f32,
    pub y: f32,
}

/// The points that the parent tapped on a pet's face. The eyes may come in either order.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PetFacePoints {
    pub first_eye: PhotoPoint,
    pub second_eye: PhotoPoint,
    pub nose: PhotoPoint,
}

/// The parent's corrections to a photo page.
#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoOptions {
    pub subject: PhotoSubject,
    pub background: PhotoBackground,
    /// Draws glasses on the largest face, whether or not any were detected.
    pub has_glasses: bool,
    pub pet_face: Option<PetFacePoints>,
}

/// A property of a photo that is likely to give a poor page.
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
pub enum PhotoWarning {
    TooDark,
    Blurred,
    Empty,
}
