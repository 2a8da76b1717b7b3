//! Reads a prompt without an event as an ensemble: nouns that all need a part in the story.

mod ranking;

use crayonberry_prompt::{Clause, ClauseKind, NounClass, Tone};
use crayonberry_types::DetailLevel;

pub use self::ranking::add_ensemble_candidates;
use crate::{
    content::{Content, Plot},
    entity::Entity,
    prompt_index::PromptIndex,
};

/// Words that imply an event without being the verb of a clause.
const EVENT_WORDS: [&str; 14] = [
    "lost", "missing", "runaway", "stolen", "broken", "stuck", "vs", "versus", "chase", "rescue",
    "race", "contest", "case of", "mystery",
];
const HAVE_FORMS: [&str; 5] = ["has", "have", "had", "having", "got"];
const BEDTIME_WORDS: [&str; 7] = [
    "bedtime",
    "sleepy",
    "sleep",
    "goodnight",
    "good night",
    "night night",
    "lullaby",
];
const NIGHT_WORDS: [&str; 5] = ["night", "midnight", "nighttime", "spooky", "moonlight"];

/// The flags of the plots that are written for exactly one member, and for exactly two.
const SIZE_FLAGS: [&str; 2] = ["is_solo", "is_pair"];
const SIMPLE_LEVEL_FLAG: &str = "is_simple";

/// Entity indexes of the prompt's nouns, by their part.
#[derive(Debug, Default)]
pub struct Ensemble {
    /// The characters and things that act through their profiles.
    pub member_indexes: Vec<usize>,
    /// A child who shares the hero's part.
    pub pal_index: Option<usize>,
    pub place_index: Option<usize>,
    pub occasion_index: Option<usize>,
}

impl Ensemble {
    pub fn new(index: &PromptIndex, content: &Content) -> Self {
        let is_friend = |cast_index: &usize| {
            index.is_young_person(*cast_index)
                && index.entities[*cast_index].has_any_property(&["named", "relative"])
        };
        let pal_index = (Some(index.child_index).filter(|child_index| *child_index > 0))
            .or_else(|| (1..index.prompt.cast.len()).find(is_friend));
        let mut ensemble = Self {
            pal_index,
            ..Self::default()
        };
        for entity_index in index.list_prompt_indexes().skip(1) {
            let entity = &index.entities[entity_index];
            let is_setting = index.list_setting_indexes().contains(&entity_index);
            let has_own_texts = content.profiles.has_own_texts(entity);
            match entity.noun.class {
                _ if Some(entity_index) == pal_index || entity.has_property("home") => {}
                _ if is_setting && !(has_own_texts && ensemble.is_sight(entity, index)) => {
                    ensemble.place_index.get_or_insert(entity_index);
                }
                NounClass::Occasion if content.profiles.has_own_profile(entity) => {
                    ensemble.occasion_index.get_or_insert(entity_index);
                }
                _ if has_own_texts || can_act(entity) => ensemble.member_indexes.push(entity_index),
                _ => {}
            }
        }
        ensemble
    }

    /// Returns the flags that a plot can test, require or forbid.
    pub fn list_flags(&self, index: &PromptIndex) -> Vec<&'static str> {
        let members = || (self.member_indexes.iter()).map(|member| &index.entities[*member]);
        let member_count = self.member_indexes.len();
        let lively_count = members()
            .filter(|member| member.has_any_property(&["character", "vehicle"]))
            .count();
        let has_owner = members().any(|member| member.has_property("character"));
        let [solo_flag, pair_flag] = SIZE_FLAGS;
        let conditions = [
            (solo_flag, member_count == 1),
            (pair_flag, member_count == 2),
            ("is_bedtime", find_tone(index) == Some(Tone::Bedtime)),
            (SIMPLE_LEVEL_FLAG, index.level == DetailLevel::Simple),
            (
                "is_character_and_thing",
                has_owner && members().map(is_possession).eq([false, true]),
            ),
            ("has_family_member", members().any(is_family)),
            // At least half of the members can run, hide and plot by themselves.
            ("is_lively", 2 * lively_count >= member_count),
        ];
        (conditions.into_iter())
            .filter_map(|(flag, holds)| holds.then_some(flag))
            .collect()
    }

    /// Tells whether the story looks at `setting` and does not happen in it: "volcanoes", a car
    /// wash, or the moon at bedtime.
    fn is_sight(&self, setting: &Entity, index: &PromptIndex) -> bool {
        self.place_index.is_some()
            || setting.noun.is_plural
            || setting.noun.class == NounClass::Building
            || (setting.noun.is_unique
                && setting.noun.class == NounClass::Nature
                && is_at_night(index))
    }

    fn list_noun_indexes(&self) -> impl Iterator<Item = usize> {
        (self.member_indexes.iter().copied())
            .chain(self.place_index)
            .chain(self.occasion_index)
    }
}

/// Tells whether the entity belongs in the hero's life, so that it is never a stranger or a parcel.
fn is_family(entity: &Entity) -> bool {
    entity.has_any_property(&["relative", "pet"])
        || (entity.has_property("named") && entity.has_property("person"))
}

/// Tells whether the entity is a thing that a character could find or be given.
fn is_possession(entity: &Entity) -> bool {
    !entity.has_any_property(&["character", "nature", "building", "place"])
}

/// Tells whether the texts of the entity's class suit it. An idea or a game cannot roll away, and a
/// noun without a picture may be either.
fn can_act(entity: &Entity) -> bool {
    let is_tangible = entity.has_property("concrete") && !entity.has_property("body-part");
    entity.actor.is_some() || (is_tangible && entity.noun.asset_id.is_some())
}

/// Tells whether the plot has parts for the prompt's one or two members, and for no others.
pub fn has_fixed_size(plot: &Plot) -> bool {
    (plot.requires.iter()).any(|flag| SIZE_FLAGS.contains(&flag.as_str()))
}

/// Tells whether the prompt only names nouns, says who likes them, or says what a character is.
fn is_eventless(index: &PromptIndex) -> bool {
    let prompt = index.prompt;
    let is_definition = |clause: &Clause| {
        let subject = (clause.list_subject_indexes().first()).map(|index| &prompt.cast[*index]);
        let species = subject.and_then(|member| member.name.as_ref().and(member.species.as_ref()));
        clause.action == "be"
            && species.is_some_and(|noun| index.has_clause_term(clause, [&noun.singular]))
    };
    let is_static = |clause: &Clause| {
        let is_liking = clause.kind == ClauseKind::Liking && clause.action == clause.verb.base;
        // The parser reads "Zara with a kite" as "Zara has a kite".
        let is_ownership = clause.action == "have" && !index.has_phrase(&HAVE_FORMS);
        !clause.is_negated && (is_liking || is_ownership || is_definition(clause))
    };
    prompt.concern.is_none()
        && prompt.fictional_concern.is_none()
        && !index.has_phrase(&EVENT_WORDS)
        && (prompt.is_activity_implied || prompt.clauses.iter().all(is_static))
}

/// Returns the prompt's tone, or the one that its words suggest.
fn find_tone(index: &PromptIndex) -> Option<Tone> {
    (index.prompt.tone)
        .or_else(|| index.has_phrase(&BEDTIME_WORDS).then_some(Tone::Bedtime))
        .or_else(|| index.has_phrase(&NIGHT_WORDS).then_some(Tone::Mysterious))
}

pub fn is_at_night(index: &PromptIndex) -> bool {
    find_tone(index) == Some(Tone::Bedtime) || index.has_phrase(&NIGHT_WORDS)
}
