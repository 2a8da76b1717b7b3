//! The schema of `assets/backgrounds/*.toml` and `assets/weather.toml`.

use std::sync::LazyLock;

use crayonberry_types::{DetailLevel, Weather};
use serde::Deserialize;

use crate::library::{Collection, load_toml_directory, load_toml_file};

pub(crate) static BACKGROUNDS: Collection<Background> =
    LazyLock::new(|| load_toml_directory("backgrounds"));

/// The sun, moon, clouds and weather of every outdoor background.
pub(crate) static WEATHER: LazyLock<Scenery> = LazyLock::new(|| load_toml_file("weather.toml"));

#[derive(Debug, Deserialize)]
#[serde(rename_all = "kebab-case", deny_unknown_fields)]
pub(crate) struct Background {
    /// The name that parents see. Only backgrounds with a name are offered for photo pages.
    pub name: Option<String>,
    pub environment: Environment,
    /// The height of the ground below the horizon, as a fraction of the frame's height.
    pub ground_fraction: f64,
    /// The top and bottom of open water, in page units below the horizon.
    pub water: Option<[f64; 2]>,
    /// How far below the horizon something that nothing stands on ends, such as a railway.
    #[serde(default)]
    pub obstacle_depth: f64,
    /// How far stalactites or leaves hang from the top of the frame. What flies stays below them.
    #[serde(default)]
    pub ceiling_depth: f64,
    #[serde(default)]
    pub backdrops: Vec<BackdropRule>,
    #[serde(default)]
    pub decorations: Vec<DecorationRule>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub(crate) struct Scenery {
    pub decorations: Vec<DecorationRule>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum Environment {
    /// Has a sky with weather.
    Outdoor,
    Indoor,
    Underwater,
    /// Has ground and no weather: a cave, or the surface of the moon.
    Sheltered,
    /// Has no ground.
    Space,
}

/// A panorama that spans the frame. The seed picks one of `ids`, pans it and may mirror it.
#[derive(Debug, Deserialize)]
#[serde(rename_all = "kebab-case", deny_unknown_fields)]
pub(crate) struct BackdropRule {
    pub ids: Vec<String>,
    /// Page units below the horizon.
    #[serde(default)]
    pub offset: f64,
    /// The lowest level that shows it.
    pub level: Option<DetailLevel>,
    #[serde(default)]
    pub anchor: BackdropAnchor,
    /// Whether decoration stays off it, as it does off a path.
    #[serde(default)]
    pub is_kept_clear: bool,
}

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum BackdropAnchor {
    /// The origin is on the horizon, at a random distance from the middle of the frame.
    #[default]
    Horizon,
    /// The origin is the middle of the frame's top edge.
    Top,
    /// The origin is the middle of the frame's bottom edge.
    Bottom,
}

/// Assets that are scattered over a zone, as far as the subjects leave room.
#[derive(Debug, Deserialize)]
#[serde(rename_all = "kebab-case", deny_unknown_fields)]
pub(crate) struct DecorationRule {
    pub ids: Vec<String>,
    pub zone: Zone,
    /// How many to place on a square page at the simple, medium and detailed level.
    pub counts: [u8; 3],
    pub scale: Option<f64>,
    /// The fraction of each that subjects may hide. Each zone has a default.
    pub max_hidden: Option<f64>,
    /// The fraction of each that may overlap other decoration. Each zone has a default.
    pub max_shared: Option<f64>,
    /// The largest random rotation, in degrees.
    #[serde(default)]
    pub max_rotation: f64,
    pub when: Option<Condition>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum Zone {
    /// Hangs from the top of the frame.
    Ceiling,
    /// The top of the sky.
    Zenith,
    /// The sky, or the wall of a room.
    Sky,
    /// Stands on the horizon, or against the wall of a room.
    Skyline,
    /// Stands in the middle distance, cut by the left or right side of the frame.
    Edge,
    Water,
    Ground,
    /// Grows from a bottom corner of the frame.
    Corner,
    /// Grows from the bottom of the frame.
    Foreground,
    /// Anywhere that is empty, as rain is.
    Anywhere,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub(crate) enum Condition {
    Day,
    Night,
    /// Daytime without rain or snow.
    Sunny,
    /// Nighttime without rain or snow.
    Starry,
    Rain,
    Snow,
    Wind,
    Rainbow,
}

impl Condition {
    pub fn is_met(self, is_night: bool, weather: Weather) -> bool {
        let is_overcast = matches!(weather, Weather::Rain | Weather::Snow);
        match self {
            Self::Day => !is_night,
            Self::Night => is_night,
            Self::Sunny => !is_night && !is_overcast,
            Self::Starry => is_night && !is_overcast,
            Self::Rain => weather == Weather::Rain,
            Self::Snow => weather == Weather::Snow,
            Self::Wind => weather == Weather::Wind,
            Self::Rainbow => weather == Weather::Rainbow,
        }
    }
}

pub fn has_background(id: &str) -> bool {
    BACKGROUNDS.contains_key(id)
}

pub fn list_background_ids() -> Vec<&'static str> {
    BACKGROUNDS.keys().map(String::as_str).collect()
}
