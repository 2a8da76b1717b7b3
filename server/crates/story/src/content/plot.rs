//! Plots and their passages.

use crayonberry_prompt::{ConcernKind, Tone};
use crayonberry_types::DetailLevel;
use serde::Deserialize;
use strum::VariantArray;

use super::{LeveledText, SceneTemplate, Template, parse_fuller_text};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Deserialize, VariantArray)]
#[serde(rename_all = "kebab-case")]
pub enum Structure {
    RefrainOfThree,
    CumulativeChain,
    WindDown,
    LostAndFound,
    ThereAndBack,
    ThreeAttempts,
    MishapBecomesSolution,
    GentleMystery,
    PreparingAShow,
    UnlikelyFriend,
    SwappedRoles,
    Contest,
}

/// What a prompt asks the story to be about.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum PremiseKind {
    Accompany,
    Alive,
    Bath,
    Become,
    Business,
    Care,
    Celebrate,
    Chase,
    Checkup,
    Childhood,
    Collect,
    Contest,
    Deliver,
    Discover,
    Dwelling,
    /// Nouns without an event, which act through their profiles.
    Ensemble,
    Explore,
    Farewell,
    Fear,
    Fix,
    Friendship,
    Gift,
    Habit,
    HomeAlone,
    Journey,
    Laundry,
    Learn,
    LeftBehind,
    Lesson,
    Liking,
    Lost,
    Make,
    Meet,
    Mischief,
    Mission,
    Mystery,
    OffThePage,
    Outing,
    Perform,
    Play,
    Rescue,
    Ride,
    Role,
    Seek,
    /// One of `situations/`: a concern that a topic defines.
    Situation,
    Sleep,
    Sport,
    Stuck,
    Tooth,
    /// One of `topics.toml`.
    Topic,
    Torn,
    Transform,
    Unwell,
    Visit,
    Wake,
    Weather,
    #[serde(untagged)]
    Concern(ConcernKind),
}

impl PremiseKind {
    pub fn is_concern(self) -> bool {
        matches!(self, Self::Concern(_) | Self::Farewell | Self::Situation)
    }
}

#[derive(Debug, Clone, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Plot {
    #[serde(skip)]
    pub id: String,
    pub structure: Structure,
    #[serde(default)]
    pub premises: Vec<PremiseKind>,
    /// The topic that the plot tells, beside or in place of `premises`.
    pub topic: Option<String>,
    /// Slots that must be bound.
    #[serde(default)]
    pub requires: Vec<String>,
    /// Slots that must not be bound.
    #[serde(default)]
    pub forbids: Vec<String>,
    #[serde(default)]
    pub tones: Vec<Tone>,
    /// Words that the opening pages set up and the closing pages pay off.
    pub motif: Template,
    pub title: Template,
    pub summary: Template,
    pub cover: SceneTemplate,
    pub pages: Vec<Passage>,
}

/// One page at each of the three reading levels.
#[derive(Debug, Clone, Deserialize)]
#[serde(try_from = "PassageSource")]
pub struct Passage {
    pub id: String,
    /// A slot without which the page is left out.
    pub requires: Option<String>,
    pub scene: SceneTemplate,
    text: LeveledText,
    /// The medium text with one sentence of the detailed one, for a layered text that has such a sentence.
    pub fuller_text: Option<Template>,
}

/// A passage has a text for each level, or one layered `text`, whose first level `simple` can replace.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct PassageSource {
    requires: Option<String>,
    scene: SceneTemplate,
    text: Option<String>,
    simple: Option<Template>,
    medium: Option<Template>,
    detailed: Option<Template>,
}

impl TryFrom<PassageSource> for Passage {
    type Error = String;

    fn try_from(source: PassageSource) -> Result<Self, String> {
        let fuller_text = source.text.as_deref().and_then(parse_fuller_text);
        let layered = source.text.map(LeveledText::try_from).transpose()?;
        let text = match (layered, source.simple, source.medium, source.detailed) {
            (Some(text), None, None, None) => text,
            (Some(LeveledText([_, medium, detailed])), Some(simple), None, None)
            | (None, Some(simple), Some(medium), Some(detailed)) => {
                LeveledText([simple, medium, detailed])
            }
            _ => return Err("expected either `text` or `simple`, `medium` and `detailed`".into()),
        };
        Ok(Self {
            id: String::new(),
            requires: source.requires,
            scene: source.scene,
            text,
            fuller_text,
        })
    }
}

impl Passage {
    pub fn get_text(&self, level: DetailLevel) -> &Template {
        self.text.get(level)
    }
}
