use serde::{Deserialize, Serialize};
use strum::VariantArray;

use crate::{Appearance, Pronouns};

/// What one illustration shows. The story planner writes it and the scene composer draws it.
#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Scene {
    pub background_id: String,
    pub layout: Layout,
    pub is_night: bool,
    pub weather: Weather,
    /// The first actor is the subject of the picture.
    pub actors: Vec<Actor>,
    /// Props and set pieces, most important first.
    pub props: Vec<SceneProp>,
    /// Props, set pieces and creatures that must not appear, even as decoration.
    pub excluded_asset_ids: Vec<String>,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Layout {
    #[default]
    Wide,
    CloseUp,
    /// The actors are in or on the first prop.
    Riding,
    Sleeping,
    /// The first two actors hug.
    Hugging,
    /// The actors sit around the props, as at a table or a picnic.
    Gathering,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Weather {
    #[default]
    Clear,
    Rain,
    Snow,
    Wind,
    Rainbow,
}

#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Actor {
    pub figure: Figure,
    pub outfit: Outfit,
    pub pose: Pose,
    pub expression: Expression,
    pub held_prop_id: Option<String>,
    /// The saved character that this actor is. Its cut-out, when one is supplied, replaces `figure`.
    pub character_id: Option<String>,
    #[serde(default)]
    pub features: Vec<Feature>,
    /// The asset that this actor is in or on, such as a bathtub or a tree. Actors that name the
    /// same one share it, and the others stand beside it.
    pub container_id: Option<String>,
    #[serde(default)]
    pub stature: Stature,
    /// Only the story generator reads it, so it is not stored.
    #[serde(skip)]
    pub identity: Identity,
}

/// Who an actor is in the text of its book.
#[derive(Debug, Default, Clone, PartialEq)]
pub struct Identity {
    /// The same on every page: "Mia", "the shy dinosaur".
    pub name: String,
    /// What it is, and its job: "big brother", "toy whale", "dog mail carrier".
    pub description: String,
    pub pronouns: Option<Pronouns>,
}

/// An actor's size relative to others of its kind.
#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Stature {
    #[default]
    Normal,
    /// A young animal, or a toy.
    Small,
    Giant,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum Figure {
    Person {
        age_group: AgeGroup,
        appearance: Appearance,
    },
    /// A creature of the rig when one has this id, otherwise the prop with this id.
    Asset { id: String },
}

impl Default for Figure {
    fn default() -> Self {
        Self::Person {
            age_group: AgeGroup::default(),
            appearance: Appearance::default(),
        }
    }
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum AgeGroup {
    Baby,
    #[default]
    Child,
    /// From about nine years.
    Preteen,
    Adult,
    Senior,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Outfit {
    #[default]
    Everyday,
    Dress,
    Overalls,
    Pajamas,
    Winter,
    Raincoat,
    Spacesuit,
    Diver,
    Pirate,
    Royal,
    Knight,
    Wizard,
    Superhero,
    Chef,
    Explorer,
    Doctor,
    Firefighter,
    Dancer,
    Sports,
    Swimsuit,
    Police,
    Builder,
    Santa,
    Cowboy,
    Sweater,
    Suit,
    MailCarrier,
    Scientist,
    Clown,
}

/// A described trait that is drawn on top of a figure and its outfit.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray)]
#[serde(rename_all = "kebab-case")]
pub enum Feature {
    Wings,
    Cape,
    Horns,
    UnicornHorn,
    Antennae,
    FloppyEars,
    OneEye,
    ThreeEyes,
    Glasses,
    EyePatch,
    Beard,
    Mustache,
    Freckles,
    Spots,
    Stripes,
    Bow,
    BowTie,
    Scarf,
    Crown,
    TopHat,
    Cap,
    PartyHat,
    SailorHat,
    SunHat,
    WoollyHat,
    BikeHelmet,
    Apron,
    Necktie,
    Necklace,
    HearingAid,
    Headphones,
    Sling,
    BarberCape,
    Patches,
    Mud,
    Wheels,
    ShaggyFur,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Pose {
    #[default]
    Standing,
    Waving,
    Pointing,
    Cheering,
    Walking,
    Running,
    Jumping,
    Dancing,
    Sitting,
    Thinking,
    Reaching,
    Holding,
    Flying,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Expression {
    #[default]
    Happy,
    Laughing,
    Surprised,
    Sad,
    Worried,
    Curious,
    Determined,
    Sleepy,
    Angry,
}

#[derive(Debug, Default, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SceneProp {
    pub asset_id: String,
    pub count: u8,
    pub placement: Placement,
    /// The asset that this prop is in or on, such as the tree that a kite is stuck in.
    pub container_id: Option<String>,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
pub enum Placement {
    /// On the ground, in the air or in the water, as the asset is tagged.
    #[default]
    Natural,
    /// In the air, whatever the asset's tag.
    Floating,
    /// In the thought bubble of the first actor, who is looking for it or wishes for it.
    Imagined,
    /// As `Natural`, and larger than the actors.
    Giant,
    /// A toy or a model of the asset, on the ground.
    Miniature,
    /// As `Natural`, and tilted and cracked.
    Broken,
}
