//! The schema of `staging.toml`, which describes each field.

use std::collections::{BTreeMap, HashSet};

use crayonberry_types::{Expression, Feature, Outfit, Pose, Weather};
use serde::Deserialize;

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct StagingRules {
    pub unreal_phrases: Vec<String>,
    pub absent_phrases: Vec<String>,
    pub present_phrases: Vec<String>,
    pub visible_verbs: HashSet<String>,
    pub giant_adjectives: HashSet<String>,
    pub determiners: HashSet<String>,
    pub phrase_ends: HashSet<String>,
    pub vague_nouns: HashSet<String>,
    pub imagined_assets: Vec<String>,
    pub seats: Vec<String>,
    pub baby_seats: Vec<String>,
    pub exit_words: HashSet<String>,
    pub wearing_phrases: Vec<String>,
    /// Features by asset id.
    pub worn_assets: BTreeMap<String, Feature>,
    pub equivalent_assets: Vec<Vec<String>>,
    /// Asset ids by background id.
    pub implied_assets: BTreeMap<String, Vec<String>>,
    pub places: PlaceRules,
    pub containers: Vec<ContainerRule>,
    pub cues: Vec<StagingCue>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct PlaceRules {
    pub movable: Vec<String>,
    pub rooms: Vec<String>,
    pub links: Vec<String>,
    pub outdoors: String,
    pub outdoor_assets: Vec<String>,
    pub distant_assets: Vec<String>,
    /// Background ids by asset id.
    pub habitats: BTreeMap<String, String>,
    pub outfits: BTreeMap<String, Outfit>,
    /// Background ids by asset id.
    pub furniture: BTreeMap<String, String>,
    /// Nouns by background id.
    pub backgrounds: BTreeMap<String, Vec<String>>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ContainerRule {
    pub links: Vec<String>,
    pub assets: Vec<String>,
    /// The container's artwork, if it is not the noun's asset.
    pub id: Option<String>,
    /// What people wear in it.
    pub outfit: Option<Outfit>,
    pub background: Option<String>,
    /// It usually holds things, so "they" before it does not mean the actors.
    #[serde(default)]
    pub is_for_things: bool,
}

#[derive(Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct StagingCue {
    pub phrases: Vec<String>,
    /// The only backgrounds in which the cue applies. An empty list allows all.
    pub backgrounds: Vec<String>,
    pub container: Option<String>,
    pub outfit: Option<Outfit>,
    pub held: Option<String>,
    /// Replaces only a standing pose.
    pub pose: Option<Pose>,
    /// Replaces only a happy expression, unless the phrase is an adjective before the actor.
    pub expression: Option<Expression>,
    pub prop: Option<String>,
    pub background: Option<String>,
    pub weather: Option<Weather>,
    pub is_night: bool,
    /// Puts the actors in the first prop that is a container.
    pub is_boarding: bool,
    /// Lifts the prop that the phrase is said of.
    pub is_floating: bool,
}

impl StagingRules {
    pub fn are_equivalent(&self, first_id: &String, second_id: &String) -> bool {
        first_id == second_id
            || (self.equivalent_assets.iter())
                .any(|ids| ids.contains(first_id) && ids.contains(second_id))
    }

    pub fn list_asset_ids(&self) -> impl Iterator<Item = &String> {
        let containers = self.containers.iter();
        let cues = self.cues.iter();
        (self.implied_assets.values().flatten())
            .chain(self.equivalent_assets.iter().flatten())
            .chain(&self.imagined_assets)
            .chain(&self.seats)
            .chain(&self.baby_seats)
            .chain(self.worn_assets.keys())
            .chain(&self.places.outdoor_assets)
            .chain(&self.places.distant_assets)
            .chain(self.places.habitats.keys())
            .chain(self.places.furniture.keys())
            .chain(containers.flat_map(|rule| rule.assets.iter().chain(&rule.id)))
            .chain(cues.flat_map(|cue| cue.container.iter().chain(&cue.held).chain(&cue.prop)))
    }

    pub fn list_background_ids(&self) -> impl Iterator<Item = &String> {
        (self.implied_assets.keys())
            .chain(self.places.backgrounds.keys())
            .chain(self.places.habitats.values())
            .chain([&self.places.outdoors])
            .chain(self.containers.iter().flat_map(|rule| &rule.background))
            .chain(self.cues.iter().flat_map(|cue| &cue.background))
    }
}
