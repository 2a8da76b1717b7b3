//! Reads a prompt without an event as an ensemble: nouns that all need a part in the story.

mod cues;
mod parts;
mod ranking;

use crayonberry_prompt::{Noun, NounClass, Tone, find_noun};
use crayonberry_types::{DetailLevel, Outfit};

use self::cues::find_tone;
pub use self::{cues::is_at_night, parts::is_named_by_plot, ranking::add_ensemble_candidates};
use crate::{
    content::{Content, Plot},
    entity::Entity,
    prompt_index::PromptIndex,
};

/// The flags of the plots that are written for exactly one member, and for exactly two.
const SIZE_FLAGS: [&str; 2] = ["is_solo", "is_pair"];
const SIMPLE_LEVEL_FLAG: &str = "is_simple";

/// The prompt's nouns by their part, as indexes into `entities`.
#[derive(Debug, Default)]
pub struct Ensemble {
    /// Those of the prompt index, and then the nouns that the parser took for modifiers.
    pub entities: Vec<Entity>,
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
            entities: index.entities.clone(),
            pal_index,
            ..Self::default()
        };
        for entity_index in index.list_prompt_indexes().skip(1) {
            ensemble.add_modifier_nouns(entity_index, content);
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
        let is_thing = |member: &usize| ensemble.entities[*member].actor.is_none();
        ensemble.member_indexes.sort_by_key(is_thing);
        ensemble
    }

    /// Gives a part to the first noun of "a submarine trip", "beaver snowman" or "Christmas penguins".
    fn add_modifier_nouns(&mut self, host_index: usize, content: &Content) {
        let host = self.entities[host_index].clone();
        let modifiers = host.noun.modifiers.iter();
        let nouns = modifiers.filter_map(|word| find_noun(word));
        for noun in nouns.filter(|noun| is_separate_noun(noun, &host)) {
            let entity = create_member(noun, content);
            if (self.entities.iter()).any(|other| other.noun.lemma == noun.lemma) {
                continue;
            }
            if content.profiles.has_own_texts(&entity) {
                self.member_indexes.push(self.entities.len());
            } else if noun.class == NounClass::Occasion && content.profiles.has_own_profile(&entity)
            {
                self.occasion_index = Some(self.entities.len());
            } else {
                continue;
            }
            self.entities.push(entity);
            if host.actor.is_some() {
                let host = &mut self.entities[host_index];
                host.noun
                    .modifiers
                    .retain(|word| !word.eq_ignore_ascii_case(&noun.singular));
                host.introduction = host.noun.format_indefinite();
            }
        }
    }

    /// Returns the flags that a plot can test, require or forbid.
    pub fn list_flags(&self, index: &PromptIndex) -> Vec<&'static str> {
        let members = || (self.member_indexes.iter()).map(|member| &self.entities[*member]);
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
            (
                "has_food",
                members().any(|member| member.has_property("food")),
            ),
            // Fewer than half of the members can run, hide and plot by themselves.
            ("is_inert", 2 * lively_count < member_count),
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

    /// Leaves out the family, which every story takes along.
    fn list_noun_indexes(&self) -> impl Iterator<Item = usize> {
        (self.member_indexes.iter().copied())
            .filter(|member_index| !is_family(&self.entities[*member_index]))
            .chain(self.place_index)
            .chain(self.occasion_index)
    }
}

/// Returns a noun of the lexicon as a thing, or as a character when it is alive.
pub fn create_member(noun: &Noun, content: &Content) -> Entity {
    let mut entity = Entity::from_noun(noun);
    match noun.class {
        NounClass::Animal | NounClass::Creature => entity = entity.into_character(),
        NounClass::Person => {
            entity.actor = Entity::from_notation("a person@person-adult").actor;
            if let Some(actor) = &mut entity.actor {
                actor.outfit = noun.outfit.unwrap_or(Outfit::Everyday);
            }
        }
        _ => {}
    }
    entity.with_pack_properties(&content.creatures)
}

/// Tells whether `modifier` is a subject of its own. "A cheese sandwich" and "a robot dog" are each
/// one thing.
fn is_separate_noun(modifier: &Noun, host: &Entity) -> bool {
    use NounClass::{Abstract, Animal, Building, Nature, Occasion, Pastime, Place};
    match host.actor {
        Some(_) => {
            matches!(modifier.class, Animal | Occasion | Pastime)
                && host.introduction == host.noun.format_indefinite()
        }
        None => {
            matches!(host.noun.class, Abstract | Building | Occasion | Place)
                && !matches!(modifier.class, Building | Nature | Occasion | Place)
        }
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
