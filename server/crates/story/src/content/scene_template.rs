//! The notation of a passage's illustration: `"lead pointing curious, pal, high, night"`.

use crayonberry_types::{Expression, Feature, Layout, Outfit, Placement, Pose, Weather};
use serde::{
    Deserialize,
    de::value::{Error, StrDeserializer},
};

#[derive(Debug, Clone, Default, Deserialize)]
#[serde(try_from = "String")]
pub struct SceneTemplate {
    pub items: Vec<SceneItem>,
    pub layout: Layout,
    pub weather: Option<Weather>,
    pub is_night: bool,
    /// A background id, or a slot whose phrase is one. The story's setting is the default.
    pub background: Option<String>,
}

#[derive(Debug, Clone, Default)]
pub struct SceneItem {
    /// A slot name, or `@` and an asset id.
    pub subject: String,
    pub pose: Pose,
    /// A slot whose phrase is a pose, which replaces `pose`.
    pub pose_slot: Option<String>,
    /// The previous actor's expression is the default.
    pub expression: Option<Expression>,
    pub held_subject: Option<String>,
    /// What the item is in or on.
    pub container_subject: Option<String>,
    /// The slot of the character who has turned into this one.
    pub identity_slot: Option<String>,
    pub outfit: Option<Outfit>,
    pub feature: Option<Feature>,
    pub count: Option<u8>,
    pub placement: Placement,
    pub is_ridden: bool,
}

impl TryFrom<String> for SceneTemplate {
    type Error = String;

    fn try_from(source: String) -> Result<Self, String> {
        let mut scene = Self::default();
        for entry in source.split(", ") {
            if let Some(layout) = parse_keyword(entry) {
                scene.layout = layout;
            } else if let Some(weather) = parse_keyword(entry) {
                scene.weather = Some(weather);
            } else if entry == "night" {
                scene.is_night = true;
            } else if let Some(background) = entry.strip_prefix("in=") {
                scene.background = Some(background.to_owned());
            } else {
                scene.items.push(parse_item(entry)?);
            }
        }
        Ok(scene)
    }
}

fn parse_item(entry: &str) -> Result<SceneItem, String> {
    let mut words = entry.split(' ');
    let mut item = SceneItem {
        subject: words.next().unwrap_or_default().to_owned(),
        ..SceneItem::default()
    };
    for word in words {
        if let Some(pose) = parse_keyword(word) {
            item.pose = pose;
        } else if let Some(expression) = parse_keyword(word) {
            item.expression = Some(expression);
        } else if let Some(placement) = parse_keyword(word) {
            item.placement = placement;
        } else if let Ok(count) = word.parse() {
            item.count = Some(count);
        } else if let Some(held_subject) = word.strip_prefix("holds=") {
            item.held_subject = Some(held_subject.to_owned());
        } else if let Some(container_subject) = word.strip_prefix("on=") {
            item.container_subject = Some(container_subject.to_owned());
        } else if let Some(outfit) = word.strip_prefix("wears=").and_then(parse_keyword) {
            item.outfit = Some(outfit);
        } else if let Some(feature) = word.strip_prefix("wears=").and_then(parse_keyword) {
            item.feature = Some(feature);
        } else if let Some(identity_slot) = word.strip_prefix("is=") {
            item.identity_slot = Some(identity_slot.to_owned());
        } else if let Some(pose_slot) = word.strip_prefix("pose=") {
            item.pose_slot = Some(pose_slot.to_owned());
        } else if word == "ridden" {
            item.is_ridden = true;
        } else {
            return Err(format!("unknown modifier `{word}` in scene item `{entry}`"));
        }
    }
    Ok(item)
}

pub fn parse_keyword<'a, T: Deserialize<'a>>(word: &'a str) -> Option<T> {
    T::deserialize(StrDeserializer::<Error>::new(word)).ok()
}
