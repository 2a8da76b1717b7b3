//! The schema of `staging.toml`, which describes each field.

use std::collections::{BTreeMap, HashMap, HashSet};

use crayonberry_prompt::Noun;
use crayonberry_types::{Expression, Feature, HairStyle, Outfit, Pose, Pronouns, Weather};
use serde::Deserialize;

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct StagingRules {
    pub unreal_phrases: Vec<String>,
    pub absent_phrases: Vec<String>,
    pub present_phrases: Vec<String>,
    pub visible_verbs: HashSet<String>,
    pub giant_adjectives: HashSet<String>,
    pub toy_adjectives: HashSet<String>,
    pub search_verbs: HashSet<String>,
    pub hug_verbs: Vec<String>,
    pub gone_predicates: Vec<String>,
    pub gone_verbs: Vec<String>,
    pub repair_phrases: Vec<String>,
    pub determiners: HashSet<String>,
    pub phrase_ends: HashSet<String>,
    pub vague_nouns: HashSet<String>,
    pub imagined_assets: Vec<String>,
    pub fixed_assets: Vec<String>,
    pub seats: Vec<String>,
    pub baby_seats: Vec<String>,
    pub exit_phrases: Vec<String>,
    pub wearing_phrases: Vec<String>,
    /// Features by asset id.
    pub worn_assets: BTreeMap<String, Feature>,
    pub equivalent_assets: Vec<Vec<String>>,
    /// Asset ids by background id.
    pub implied_assets: BTreeMap<String, Vec<String>>,
    /// Asset ids by noun.
    pub drawings: HashMap<String, String>,
    pub looks: LookRules,
    pub sky: SkyRules,
    pub places: PlaceRules,
    pub containers: Vec<ContainerRule>,
    pub cues: Vec<StagingCue>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct LookRules {
    pub younger_words: Vec<String>,
    pub older_words: Vec<String>,
    pub senior_words: Vec<String>,
    pub small_words: Vec<String>,
    pub giant_words: Vec<String>,
    pub casual_outfits: Vec<Outfit>,
    pub creature_marks: Vec<Feature>,
    pub hair_styles: Vec<HairRule>,
    pub jobs: Vec<Costume>,
    pub clothes: Vec<Costume>,
}

/// The hair styles and outfits that tell people with `pronouns` apart, in order of preference.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct HairRule {
    pub pronouns: Option<Pronouns>,
    /// The words of a name that imply `pronouns`.
    #[serde(default)]
    pub words: Vec<String>,
    pub styles: Vec<HairStyle>,
    pub outfits: Vec<Outfit>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Costume {
    pub words: Vec<String>,
    pub outfit: Option<Outfit>,
    pub feature: Option<Feature>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct SkyRules {
    pub night_phrases: Vec<String>,
    pub day_phrases: Vec<String>,
    pub night_assets: Vec<String>,
    pub moonless_phrases: Vec<String>,
    pub moon_assets: Vec<String>,
    pub clearing_phrases: Vec<String>,
    pub replaced_assets: Vec<String>,
    pub views: Vec<WindowView>,
}

/// A room has the window `id` when it has one of `assets`, or `weather` and one of any `words`.
#[derive(Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct WindowView {
    pub id: String,
    pub assets: Vec<String>,
    pub weather: Option<Weather>,
    pub words: Vec<String>,
    /// Whether it is shown only at night.
    pub is_night: bool,
}

/// The background `id` is drawn instead of `replaces` in a book that has one of `words`.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct BackgroundVariant {
    pub id: String,
    pub replaces: String,
    pub words: Vec<String>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct PlaceRules {
    pub movable: Vec<String>,
    pub remote: Vec<String>,
    pub rooms: Vec<String>,
    pub halls: Vec<String>,
    pub links: Vec<String>,
    pub determiners: Vec<String>,
    pub variants: Vec<BackgroundVariant>,
    pub outdoors: String,
    pub default_room: String,
    pub outdoor_assets: Vec<String>,
    pub distant_assets: Vec<String>,
    /// Background ids by asset id.
    pub habitats: BTreeMap<String, String>,
    pub outfits: BTreeMap<String, Outfit>,
    /// Background ids by asset id.
    pub furniture: BTreeMap<String, String>,
    /// Background ids by asset id.
    pub fixtures: BTreeMap<String, String>,
    /// Nouns by background id.
    pub backgrounds: BTreeMap<String, Vec<String>>,
    /// Phrases by background id.
    pub phrases: BTreeMap<String, Vec<String>>,
    pub weather_outfits: HashMap<Weather, Outfit>,
}

impl PlaceRules {
    pub fn is_indoors(&self, background_id: &String) -> bool {
        self.rooms.contains(background_id) || self.halls.contains(background_id)
    }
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
    pub feature: Option<Feature>,
    pub background: Option<String>,
    #[serde(default)]
    pub is_vehicle: bool,
    #[serde(default)]
    pub has_one_seat: bool,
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
    pub feature: Option<Feature>,
    /// Puts the actors in the first prop that is a vehicle.
    pub is_riding: bool,
    /// Cracks the prop that the phrase is said of.
    pub is_broken: bool,
    /// Puts the actors in the first prop that is a container.
    pub is_boarding: bool,
    /// Lifts the prop that the phrase is said of.
    pub is_floating: bool,
}

impl StagingRules {
    /// The drawing that `noun` has apart from the other nouns of its group in the lexicon.
    pub fn find_drawing(&self, noun: &Noun) -> Option<&String> {
        let key = noun.singular.replace('-', "").to_lowercase();
        let modified_key = (noun.modifiers.last()).map(|modifier| format!("{modifier} {key}"));
        (modified_key.and_then(|key| self.drawings.get(&key))).or_else(|| self.drawings.get(&key))
    }

    pub fn find_asset_id<'a>(&'a self, noun: &'a Noun) -> Option<&'a String> {
        self.find_drawing(noun).or(noun.asset_id.as_ref())
    }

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
            .chain(&self.fixed_assets)
            .chain(&self.sky.night_assets)
            .chain(&self.sky.moon_assets)
            .chain(self.drawings.values())
            .chain((self.sky.views.iter()).flat_map(|view| view.assets.iter().chain([&view.id])))
            .chain(self.places.fixtures.keys())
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
            .chain(self.places.phrases.keys())
            .chain(self.places.fixtures.values())
            .chain(
                self.places
                    .variants
                    .iter()
                    .flat_map(|variant| [&variant.id, &variant.replaces]),
            )
            .chain(self.places.habitats.values())
            .chain([&self.places.outdoors])
            .chain(self.containers.iter().flat_map(|rule| &rule.background))
            .chain(self.cues.iter().flat_map(|cue| &cue.background))
    }
}
