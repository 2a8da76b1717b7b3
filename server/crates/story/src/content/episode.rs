//! Episodes, the threads that join them into a book, and the rules that select them.

use std::collections::{BTreeMap, HashMap};

use serde::Deserialize;
use strum::{Display, VariantArray};

use super::{Passage, PremiseKind, Structure, Template};

/// What happens in one event of a prompt. Episodes for a prompt's bare nouns follow this order.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize, Display, VariantArray,
)]
#[serde(rename_all = "kebab-case")]
#[strum(serialize_all = "kebab-case")]
pub enum EpisodeKind {
    Travel,
    Portal,
    Explore,
    Meet,
    Ride,
    Discover,
    Make,
    Fishing,
    Play,
    Deed,
    Climb,
    Sneak,
    Trail,
    Conceal,
    Learn,
    Help,
    Chase,
    Alive,
    Wonder,
    Lose,
    Seek,
    Escape,
    Catch,
    Rescue,
    Escort,
    Stuck,
    Free,
    Stray,
    Homing,
    Separate,
    Reunite,
    Break,
    Fix,
    Remake,
    Mess,
    Clean,
    Storm,
    Shelter,
    Fright,
    Courage,
    Steal,
    Amends,
    Theft,
    Bargain,
    Snag,
    Recover,
    Confront,
    Aid,
    Befriend,
    Give,
    Perform,
    Compete,
    Triumph,
    Defeat,
    Feast,
    Celebrate,
    Insight,
    Return,
    Rest,
    /// One page that shows the place of a short story.
    Arrive,
    /// One page on which the party tells a short story to someone else.
    Recount,
    /// One page that leads up to an occasion, which a trouble then interrupts.
    Prepare,
    /// One page on which a stranger or a thing does something.
    News,
    /// One page that replaces a longer episode of the party's when the book is full.
    Brief,
}

/// A motif and a way of solving problems, with its own telling of every kind of episode.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Thread {
    #[serde(skip)]
    pub id: String,
    pub structure: Structure,
    pub motif: Template,
    pub title: Template,
    pub summary: Template,
    /// Noun slots, as in a pack.
    #[serde(default)]
    pub nouns: BTreeMap<String, String>,
    pub openings: Vec<Passage>,
    pub closings: Vec<Passage>,
    pub episodes: HashMap<EpisodeKind, Vec<EpisodeVariant>>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EpisodeVariant {
    pub pages: Vec<Passage>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EpisodeRules {
    /// The first rule that matches a clause decides its episode.
    pub clauses: Vec<ClauseRule>,
    /// The episode for a noun that no clause uses, by the first of its properties that is listed.
    pub nouns: Vec<(String, EpisodeKind)>,
    pub kinds: HashMap<EpisodeKind, EpisodeRole>,
    /// The kinds of episode that the whole plots of a premise tell anyway.
    pub told_by_plots: HashMap<PremiseKind, Vec<EpisodeKind>>,
    /// For the premises whose plots fit any verb: the kinds of episode that they tell well.
    pub suited_to_general_plots: HashMap<PremiseKind, Vec<EpisodeKind>>,
    /// The kinds of episode that one sentence can tell, as the cause of a whole plot.
    pub causes_of_plots: HashMap<PremiseKind, Vec<EpisodeKind>>,
    /// The vehicle that each verb implies or that reaches each background, when the prompt has none.
    pub vehicles: HashMap<String, String>,
}

impl EpisodeRules {
    pub fn get_role(&self, kind: EpisodeKind) -> &EpisodeRole {
        static DEFAULT_ROLE: EpisodeRole = EpisodeRole {
            stakes: 0,
            is_general: false,
            is_minor: false,
            task: None,
            topic: None,
            premise: None,
            remedy: None,
            resolved_by: Vec::new(),
        };
        self.kinds.get(&kind).unwrap_or(&DEFAULT_ROLE)
    }
}

/// What a kind of episode does in a book.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EpisodeRole {
    /// The episode with the highest gives the cover, and those with the lowest are shortened first.
    #[serde(default)]
    pub stakes: u8,
    /// Leaving the episode out changes a story little.
    #[serde(default)]
    pub is_minor: bool,
    /// The episode fits any verb, and so says little about this one.
    #[serde(default)]
    pub is_general: bool,
    /// The verb phrase for an episode without a usable clause. `GOAL` stands for its goal.
    pub task: Option<String>,
    /// What a title calls an episode that has no goal.
    pub topic: Option<String>,
    /// The premise whose packs the episode uses.
    pub premise: Option<PremiseKind>,
    /// For a trouble: the episode that is added unless one of `resolved_by` follows.
    pub remedy: Option<EpisodeKind>,
    #[serde(default)]
    pub resolved_by: Vec<EpisodeKind>,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum SubjectKind {
    #[default]
    Party,
    Stranger,
    Thing,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "kebab-case")]
pub enum GoalSource {
    /// The direct object, or else anything that the clause mentions, outside the party.
    #[default]
    Mention,
    /// The direct object only.
    Object,
    Subject,
    /// A member of the party, whom the episode is then about.
    PartyMember,
}

/// An empty list matches every clause.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ClauseRule {
    pub episode: EpisodeKind,
    #[serde(default)]
    pub subject: SubjectKind,
    /// Verbs, with or without their particle.
    #[serde(default)]
    pub verbs: Vec<String>,
    /// Phrases, of which the clause must have one.
    #[serde(default)]
    pub words: Vec<String>,
    /// Properties, of which the subject must have one.
    #[serde(default)]
    pub doer: Vec<String>,
    /// Properties, of which the goal must have one.
    #[serde(default)]
    pub goal: Vec<String>,
    #[serde(default)]
    pub goal_source: GoalSource,
    /// The rule also reads a state, a lack or a negated clause: "is stuck", "cannot find".
    #[serde(default)]
    pub reads_states: bool,
}
