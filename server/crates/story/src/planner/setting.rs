//! Decides where a story takes place.

use crayonberry_prompt::NounClass;
use rand::seq::IndexedRandom;

use super::Planner;
use crate::{
    bindings::Bindings,
    content::{Pack, PremiseKind},
    entity::list_pack_keys,
};

const SKY_SETTING_ID: &str = "sky";
const SEA_SETTING_ID: &str = "underwater";

impl<'a> Planner<'a> {
    /// Binds the prompt's own place, if it has one, and returns the setting's pack.
    pub(super) fn bind_setting(
        &mut self,
        packs: &[&Pack],
        party: &[usize],
        bindings: &mut Bindings,
    ) -> &'a Pack {
        let (kind, settings) = (self.premise.kind, &self.content.settings);
        let is_location = |entity_index: &usize| {
            Some(*entity_index) != self.premise.goal_index
                && !self.index.entities[*entity_index].has_property("home")
        };
        let mut locations: Vec<usize> = self
            .index
            .list_setting_indexes()
            .filter(is_location)
            .collect();
        if kind == PremiseKind::Explore && self.get_clause().is_some() {
            // A door in the library that leads to a jungle starts a story in the jungle.
            locations.drain(..locations.len().saturating_sub(1));
        }
        // Shrinking changes what a place is like.
        let action_pack = (self.get_clause())
            .filter(|_| kind == PremiseKind::Explore)
            .and_then(|clause| settings.find(&[&clause.action]));
        if let Some(setting_id) = self.content.vocabulary.premise_settings.get(&kind) {
            return settings.find_or_default(&[setting_id]);
        }
        let characters: Vec<usize> = party
            .iter()
            .copied()
            .chain(self.premise.goal_index)
            .collect();
        let habitat_pack = self.find_habitat_pack(&characters);
        // A concern's plot has rooms of its own.
        let Some(entity_index) = locations.first().filter(|_| !kind.is_concern()) else {
            return action_pack
                .or(habitat_pack)
                .unwrap_or_else(|| self.infer_setting(packs));
        };
        bindings.bind_optional("marvel", locations.get(1).copied());
        let setting_pack = self.bind_location(*entity_index, habitat_pack.is_some(), bindings);
        action_pack.unwrap_or(setting_pack)
    }

    /// Binds the slots of one of the prompt's places, and returns its pack.
    pub(super) fn bind_location(
        &self,
        entity_index: usize,
        has_sea_creature: bool,
        bindings: &mut Bindings,
    ) -> &'a Pack {
        let (settings, noun) = (
            &self.content.settings,
            &self.index.entities[entity_index].noun,
        );
        bindings.bind_index("setting", entity_index);
        let position = entity_index.checked_sub(self.index.list_setting_indexes().start);
        let Some(setting) = position.and_then(|position| self.index.prompt.settings.get(position))
        else {
            bindings.bind_phrase("place", noun.format_definite());
            bindings.bind_phrase("in_place", format!("at {}", noun.format_definite()));
            let sky_key = (noun.class == NounClass::Nature).then(|| SKY_SETTING_ID.to_owned());
            let keys: Vec<String> = list_pack_keys(noun).into_iter().chain(sky_key).collect();
            return settings.find_or_default(&keys);
        };
        let place = match setting.phrase.split_once(' ') {
            Some(("a" | "an", words)) => format!("the {words}"),
            _ => setting.phrase.clone(),
        };
        bindings.bind_phrase("place", &place);
        if setting.background_id == "ocean" && has_sea_creature {
            bindings.bind_phrase("in_place", format!("in {place}"));
            return settings.find_or_default(&[SEA_SETTING_ID]);
        }
        bindings.bind_phrase("in_place", format!("{} {place}", setting.preposition));
        // The pack of the parent's own word has the best picture of it.
        settings
            .find(&[&noun.singular, &noun.lemma])
            .unwrap_or_else(|| {
                bindings.bind_phrase("background", &setting.background_id);
                settings.find_or_default(&[&setting.background_id])
            })
    }

    pub(super) fn bind_setting_pack(&self, setting_pack: &Pack, bindings: &mut Bindings) {
        self.bind_pack(setting_pack, bindings);
        bindings.bind_outfit(setting_pack.outfit);
    }

    /// Returns the sea when one of the characters cannot leave the water.
    pub(super) fn find_habitat_pack(&self, entity_indexes: &[usize]) -> Option<&'a Pack> {
        let mut characters = entity_indexes
            .iter()
            .filter_map(|entity_index| self.index.entities.get(*entity_index));
        (self.content.settings.find(&[SEA_SETTING_ID]))
            .filter(|_| characters.any(|entity| entity.has_property("aquatic")))
    }

    pub(super) fn infer_setting(&mut self, packs: &[&Pack]) -> &'a Pack {
        let (prompt, settings) = (self.index.prompt, &self.content.settings);
        let mut keys: Vec<&str> = Vec::new();
        // A volcano to climb, or "camping", suggests a setting without being the story's place.
        if self
            .get_clause()
            .is_some_and(|clause| clause.action == "climb")
        {
            keys.extend(
                prompt
                    .settings
                    .iter()
                    .map(|setting| setting.background_id.as_str()),
            );
        }
        let topic = self.premise.get_topic(self.content);
        keys.extend(topic.and_then(|topic| topic.home.as_deref()));
        if !self.premise.kind.is_concern() {
            // A bathtub that is sailed is not in the bathroom.
            let vehicle = self
                .find_vehicle()
                .map(|index| &self.index.entities[index].noun);
            let nouns = prompt
                .objects
                .iter()
                .filter(|noun| noun.class != NounClass::Building && Some(*noun) != vehicle);
            // "A school choir" is at school.
            keys.extend(nouns.flat_map(|noun| {
                noun.modifiers
                    .iter()
                    .map(String::as_str)
                    .chain(noun.singular.split(' '))
            }));
        }
        let occasions = prompt
            .objects
            .iter()
            .filter_map(|noun| self.content.occasions.find(&[&noun.singular]));
        keys.extend(
            occasions
                .chain(packs.iter().copied())
                .filter_map(|pack| pack.home.as_deref()),
        );
        if matches!(self.premise.kind, PremiseKind::Alive | PremiseKind::Sleep) {
            keys.push("bedroom");
        }
        // A saved hero's ordinary day happens at home.
        let hero = &self.index.entities[0];
        if hero.has_any_property(&["toy", "drawing"]) {
            keys.push("living-room");
        } else if hero.has_any_property(&["pet", "grownup"]) {
            keys.push("garden");
        }
        let default_ids = &self.content.vocabulary.default_settings;
        keys.extend(
            default_ids
                .sample(&mut self.rng, default_ids.len())
                .map(String::as_str),
        );
        let is_allowed = |pack: &&Pack| {
            pack.phrases
                .get("place")
                .is_some_and(|place| !self.exclusions.matches_text(place))
        };
        let mut candidates = keys.into_iter().filter_map(|key| settings.find(&[key]));
        candidates
            .find(is_allowed)
            .unwrap_or(&settings.default_pack)
    }
}
