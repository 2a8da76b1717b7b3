//! Decides where a story takes place.

use crayonberry_prompt::{NounClass, Setting};
use rand::seq::IndexedRandom;

use super::Planner;
use crate::{
    bindings::Bindings,
    content::{Pack, PremiseKind},
};

impl<'a> Planner<'a> {
    /// Binds the prompt's own place, if it has one, and returns the setting's pack.
    pub(super) fn bind_setting(&mut self, packs: &[&Pack], bindings: &mut Bindings) -> &'a Pack {
        let is_location = |(entity_index, setting): &(usize, &Setting)| {
            Some(*entity_index) != self.premise.goal_index && setting.phrase != "home"
        };
        let settings = self
            .index
            .list_setting_indexes()
            .zip(&self.index.prompt.settings);
        let mut locations: Vec<(usize, &Setting)> = settings.filter(is_location).collect();
        if self.premise.kind == PremiseKind::Explore && self.get_clause().is_some() {
            // A door in the library that leads to a jungle starts a story in the jungle.
            locations.drain(..locations.len().saturating_sub(1));
        }
        // Shrinking changes what a place is like.
        let action_pack = self
            .get_clause()
            .filter(|_| self.premise.kind == PremiseKind::Explore)
            .and_then(|clause| self.content.settings.find(&[&clause.action]));
        // A concern's arc has rooms of its own.
        let Some((entity_index, setting)) = locations.first().filter(|_| !self.is_concern()) else {
            return action_pack.unwrap_or_else(|| self.infer_setting(packs));
        };
        bindings.bind_index("setting", *entity_index);
        if let Some((second_index, _)) = locations.get(1) {
            bindings.bind_index("marvel", *second_index);
        }
        let place = match setting.phrase.split_once(' ') {
            Some(("a" | "an", words)) => format!("the {words}"),
            _ => setting.phrase.clone(),
        };
        bindings.bind_phrase("place", &place);
        let has_sea_creature = packs
            .iter()
            .any(|pack| pack.home.as_deref() == Some("underwater"));
        if setting.background_id == "ocean" && has_sea_creature {
            bindings.bind_phrase("in_place", format!("in {place}"));
            return self.content.settings.find_or_default(&["underwater"]);
        }
        bindings.bind_phrase("in_place", format!("{} {place}", setting.preposition));
        bindings.bind_phrase("background", &setting.background_id);
        let keys = [
            &setting.noun.singular,
            &setting.noun.lemma,
            &setting.background_id,
        ];
        action_pack.unwrap_or(self.content.settings.find_or_default(&keys))
    }

    fn infer_setting(&mut self, packs: &[&Pack]) -> &'a Pack {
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
        if !self.is_concern() {
            let nouns = prompt
                .objects
                .iter()
                .filter(|noun| noun.class != NounClass::Building);
            // "A school choir" is at school.
            keys.extend(nouns.flat_map(|noun| {
                noun.modifiers
                    .iter()
                    .map(String::as_str)
                    .chain(noun.singular.split(' '))
            }));
        }
        keys.extend(packs.iter().filter_map(|pack| pack.home.as_deref()));
        if matches!(self.premise.kind, PremiseKind::Alive | PremiseKind::Sleep) {
            keys.push("bedroom");
        }
        let default_ids = &self.content.vocabulary.default_settings;
        keys.extend(
            default_ids
                .sample(self.rng, default_ids.len())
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
