//! The authored content, read from the crate's `content` directory and validated once.

mod assets;
mod episode;
mod episode_rules;
mod forms;
mod pack;
mod plot;
mod portrait;
mod profile;
mod scene_template;
mod situation;
mod staging;
mod template;
mod thread;
mod topic;
mod wording;

use std::{
    collections::{BTreeMap, HashMap, HashSet},
    sync::LazyLock,
};

use rust_embed::Embed;
use serde::{Deserialize, de::DeserializeOwned};

pub use self::{
    assets::*, episode::*, episode_rules::*, pack::*, plot::*, portrait::*, profile::*,
    scene_template::*, situation::*, staging::*, template::*, thread::*, topic::*, wording::*,
};
use crate::StoryError;

const RULES_PATH: &str = "episodes/rules.toml";

#[derive(Embed)]
#[folder = "content"]
struct ContentFiles;

pub struct Content {
    pub plots: Vec<Plot>,
    pub topics: Vec<Topic>,
    pub scripts: BTreeMap<String, Script>,
    pub episode_rules: EpisodeRules,
    pub portraits: Portraits,
    pub profiles: ProfileTable,
    pub threads: Threads,
    pub concern_vocabulary: ConcernVocabulary,
    pub connectives: Connectives,
    pub vocabulary: Vocabulary,
    pub wording: Wording,
    pub staging: StagingRules,
    pub settings: PackTable,
    pub creatures: PackTable,
    pub crafts: PackTable,
    pub skills: PackTable,
    pub vehicles: PackTable,
    pub roles: PackTable,
    pub businesses: PackTable,
    pub occasions: PackTable,
    pub concerns: PackTable,
    pub fears: PackTable,
    pub chores: PackTable,
    pub contests: PackTable,
    /// Flags for plots, each with the words of a prompt that bind it.
    pub cues: BTreeMap<String, Vec<String>>,
}

/// The words between and around the passages.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Connectives {
    /// The verb phrase of an episode that has neither a usable clause nor a task of its kind.
    pub fallback_task: String,
    /// Names for a child who is the pal of an older reader.
    pub friend_names: Vec<String>,
    /// The people whom an older reader's lead meets, in the notation of a pack's nouns.
    pub neighbors: Vec<String>,
    pub introductions: Introductions,
    pub links: Links,
}

/// Single sentences for a first page. Each book of a run takes a different one.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Introductions {
    pub lead: Vec<Template>,
    pub pal: Vec<Template>,
    /// For the toy that a concern's plot adds as the pal.
    pub toy: Vec<Template>,
    pub party: Vec<Template>,
}

/// The words that lead into an episode, by how it follows the previous one.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Links {
    pub first: Vec<String>,
    pub first_at_night: Vec<String>,
    pub next: Vec<String>,
    pub trouble: Vec<String>,
    pub result: Vec<String>,
    /// For the episode that solves the previous one's trouble.
    pub remedy: Vec<String>,
    /// For the episode that a wish or a purpose has announced.
    pub due: String,
    /// The words between a subject and the task that it starts: "decided to".
    pub intents: Vec<String>,
    /// Verbs that say how a story ends, which a frame's opening puts after `outcome_intent`.
    pub outcome_verbs: Vec<String>,
    pub outcome_intent: String,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Vocabulary {
    /// The premise that each verb lemma suggests.
    pub verbs: Vec<VerbGroup>,
    pub triggers: Vec<Trigger>,
    /// Verbs that a plot conveys without quoting their clause.
    pub implicit_verbs: Vec<String>,
    /// Verbs that name no activity, so that their clause cannot be a plot's task.
    pub stative_verbs: Vec<String>,
    /// Verbs of a character's note that tell what the character is like.
    pub habit_verbs: Vec<String>,
    /// The setting pack of each premise whose plots happen in one place.
    pub premise_settings: HashMap<PremiseKind, String>,
    /// Words that say nothing about a sentence's subject matter.
    pub function_words: HashSet<String>,
    /// Names for a pal whom the prompt does not supply.
    pub pal_names: Vec<String>,
    /// Adjectives that tell the members of a group apart.
    pub group_adjectives: Vec<String>,
    /// Settings for a prompt that suggests none.
    pub default_settings: Vec<String>,
}

impl Vocabulary {
    pub fn find_premise(&self, verb: &str) -> Option<PremiseKind> {
        let has_verb = |group: &&VerbGroup| group.lemmas.iter().any(|lemma| lemma == verb);
        self.verbs.iter().find(has_verb).map(|group| group.premise)
    }
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct VerbGroup {
    pub premise: PremiseKind,
    pub lemmas: Vec<String>,
}

/// Phrases that suggest a premise. `subject`, `goal` and `company` list entity properties, of
/// which one must hold.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Trigger {
    pub premise: PremiseKind,
    pub score: i32,
    /// When empty, the trigger applies to every prompt.
    #[serde(default)]
    pub phrases: Vec<String>,
    pub subject: Vec<String>,
    /// Something else that the prompt must mention.
    #[serde(default)]
    pub company: Vec<String>,
    #[serde(default)]
    pub goal: Vec<String>,
    /// The goal is the noun that contains one of `phrases`.
    #[serde(default)]
    pub is_goal_matched: bool,
    #[serde(default)]
    pub requires_goal: bool,
    /// The plot's task is a clause other than the one that contains the phrase.
    #[serde(default)]
    pub has_task: bool,
}

pub fn get_content() -> Result<&'static Content, StoryError> {
    static CONTENT: LazyLock<Result<Content, StoryError>> = LazyLock::new(load_content);
    CONTENT.as_ref().map_err(Clone::clone)
}

fn load_content() -> Result<Content, StoryError> {
    let mut portraits: Portraits = load_file("portraits.toml")?;
    portraits.assign_passage_ids();
    let mut episode_rules: EpisodeRules = load_file(RULES_PATH)?;
    let frame_rules: FrameRules = load_file("episodes/frames.toml")?;
    episode_rules.clauses.splice(0..0, frame_rules.clauses);
    episode_rules
        .expand_sets()
        .map_err(|message| StoryError::InvalidContent {
            path: RULES_PATH.to_owned(),
            message,
        })?;
    let content = Content {
        plots: load_plots()?,
        topics: load_topics()?,
        scripts: load_scripts(&episode_rules)?,
        episode_rules,
        portraits,
        profiles: load_profiles()?,
        threads: Threads::load()?,
        concern_vocabulary: load_concern_vocabulary()?,
        connectives: load_file("connectives.toml")?,
        vocabulary: load_file("vocabulary.toml")?,
        wording: load_file("wording.toml")?,
        staging: load_file("staging.toml")?,
        settings: load_file("packs/settings.toml")?,
        creatures: load_file("packs/creatures.toml")?,
        crafts: load_file("packs/crafts.toml")?,
        skills: load_file("packs/skills.toml")?,
        vehicles: load_file("packs/vehicles.toml")?,
        roles: load_file("packs/roles.toml")?,
        businesses: load_file("packs/businesses.toml")?,
        occasions: load_file("packs/occasions.toml")?,
        concerns: load_file("packs/concerns.toml")?,
        fears: load_file("packs/fears.toml")?,
        chores: load_file("packs/chores.toml")?,
        contests: load_file("packs/contests.toml")?,
        cues: load_file("cues.toml")?,
    };
    forms::validate_forms(&content)?;
    Ok(content)
}

fn load_plots() -> Result<Vec<Plot>, StoryError> {
    let mut plots = BTreeMap::new();
    for path in list_files("plots/") {
        for (id, mut plot) in load_file::<BTreeMap<String, Plot>>(&path)? {
            plot.id = id.clone();
            assign_passage_ids(&mut plot.pages, &id);
            if plots.insert(id.clone(), plot).is_some() {
                return Err(create_error(&path, format!("duplicate plot id `{id}`")));
            }
        }
    }
    Ok(plots.into_values().collect())
}

fn load_profiles() -> Result<ProfileTable, StoryError> {
    const DIRECTORY: &str = "profiles/nouns/";
    let mut profiles = BTreeMap::new();
    for path in list_files(DIRECTORY) {
        for (id, profile) in load_file::<BTreeMap<String, Profile>>(&path)? {
            if profiles.insert(id.clone(), profile).is_some() {
                return Err(create_error(&path, format!("duplicate profile id `{id}`")));
            }
        }
    }
    ProfileTable::new(profiles, load_file("profiles/needs.toml")?)
        .map_err(|message| create_error(DIRECTORY, message))
}

fn load_topics() -> Result<Vec<Topic>, StoryError> {
    let topics: BTreeMap<String, Topic> = load_file("topics.toml")?;
    Ok(topics
        .into_iter()
        .chain(situation::load_situations()?)
        .map(|(id, topic)| topic.resolve(id))
        .collect())
}

fn load_scripts(rules: &EpisodeRules) -> Result<BTreeMap<String, Script>, StoryError> {
    const DIRECTORY: &str = "episodes/scripts/";
    let mut scripts = BTreeMap::new();
    for path in list_files(DIRECTORY) {
        let mut script: Script = load_file(&path)?;
        script.assign_ids(path.trim_start_matches(DIRECTORY).trim_end_matches(".toml"));
        scripts.insert(script.id.clone(), script);
    }
    let related_ids = scripts.values().flat_map(|script: &Script| {
        (script.continued_by.iter().chain(&script.concluded_by)).chain(&script.resolved_by)
    });
    let unknown_id = (rules.list_script_ids().chain(related_ids))
        .find(|id| !scripts.contains_key(*id))
        .cloned();
    match unknown_id {
        Some(id) => Err(create_error(
            RULES_PATH,
            format!("no script has the id `{id}`"),
        )),
        None => Ok(scripts),
    }
}

fn assign_passage_ids(passages: &mut [Passage], prefix: &str) {
    for (index, passage) in passages.iter_mut().enumerate() {
        passage.id = format!("{prefix}/{}", index + 1);
    }
}

/// Returns sorted paths, so that a seed gives the same books on every file system.
fn list_files(directory: &str) -> Vec<String> {
    let mut paths: Vec<String> = ContentFiles::iter()
        .filter(|path| path.starts_with(directory))
        .map(String::from)
        .collect();
    paths.sort();
    paths
}

fn load_file<T: DeserializeOwned>(path: &str) -> Result<T, StoryError> {
    let file = ContentFiles::get(path).ok_or_else(|| create_error(path, "file not found"))?;
    toml::from_slice(&file.data).map_err(|error| create_error(path, error))
}

fn create_error(path: &str, message: impl ToString) -> StoryError {
    StoryError::InvalidContent {
        path: path.to_owned(),
        message: message.to_string(),
    }
}
