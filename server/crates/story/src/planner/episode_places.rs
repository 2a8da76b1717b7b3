//! Decides where each episode takes place.

use crayonberry_prompt::ClauseKind;

use super::{
    Planner,
    casting::Casting,
    characters::{bind_guests, bind_party},
    episode_entities::move_to_front,
    episodes::Progress,
};
use crate::{
    bindings::{Bindings, Slots},
    content::{Pack, PremiseKind},
    premise::Premise,
    storyline::{Episode, Storyline},
};

/// The setting of the first pages when the story leaves home later.
const HOME_SETTING_ID: &str = "garden";

impl<'a> Planner<'a> {
    /// Binds the party, and returns the place where the story opens.
    pub(super) fn start_progress(
        &mut self,
        storyline: &Storyline,
        bindings: &mut Bindings,
    ) -> Progress {
        let book_slots = bindings.take_slots();
        let (episodes, main_episode) = (&storyline.episodes, storyline.get_main_episode());
        let first_journey = episodes.iter().find(|episode| episode.script.is_journey);
        // A place is where the story opens, unless the party goes there or a later clause has it.
        let is_opening_place = |entity_index: &usize| {
            let is_later_place = |episode: &Episode| {
                (episode.script.is_journey || self.is_on_the_way(episode))
                    && (episode.goal_index == Some(*entity_index)
                        || self.find_clause_setting(episode) == Some(*entity_index))
            };
            !self.index.entities[*entity_index].has_property("home")
                && !episodes.iter().any(is_later_place)
                && (episodes[0].script.setting.is_none()
                    || self.find_clause_setting(&episodes[0]) == Some(*entity_index)
                    || !(episodes.iter())
                        .any(|episode| self.find_clause_setting(episode) == Some(*entity_index)))
        };
        let setting_index = self.index.list_setting_indexes().find(is_opening_place);
        self.premise = self.create_premise(&episodes[0]);
        let everyone = Casting {
            party: storyline.party.clone(),
            guests: (1..self.index.prompt.cast.len()).collect(),
        };
        let habitat_pack = self.find_habitat_pack(&storyline.party);
        let settings = &self.content.settings;
        let setting_pack = match setting_index {
            Some(entity_index) => {
                self.bind_location(entity_index, habitat_pack.is_some(), bindings)
            }
            None => habitat_pack
                .or(first_journey
                    .filter(|_| {
                        episodes[0].script.is_journey || episodes[0].script.setting.is_none()
                    })
                    .and_then(|_| settings.find(&[HOME_SETTING_ID])))
                .or(self.find_script_setting(&episodes[0]))
                .or(self
                    .find_script_setting(main_episode)
                    .filter(|_| main_episode.script.is_trouble()))
                .unwrap_or_else(|| self.infer_setting(&self.select_packs(&everyone).relevant)),
        };
        self.bind_setting_pack(setting_pack, bindings);
        self.premise = Premise::new(PremiseKind::Explore, 0, None);
        let casting = Casting {
            guests: Vec::new(),
            ..everyone
        };
        let party = self.bind_characters(casting, setting_pack, bindings);
        bind_guests(self.add_neighbors(setting_pack, bindings), bindings);
        // The first page is about whoever acts in the main episode.
        let opening_party = move_to_front(&party, main_episode.doer_index);
        bind_party(&opening_party, bindings);
        let place = bindings.take_slots();
        bindings.add_slots(&book_slots);
        bind_party(&opening_party, bindings);
        let has_no_part = |cast_index: &usize| {
            let has_part = |episode: &Episode| {
                episode.goal_index == Some(*cast_index)
                    || (episode.get_clause(self.index))
                        .is_some_and(|clause| clause.cast_indexes.contains(cast_index))
            };
            // The sharks that a child loves are not passers-by.
            let is_liked = self.index.prompt.clauses.iter().any(|clause| {
                clause.kind == ClauseKind::Liking && clause.cast_indexes.contains(cast_index)
            });
            !party.contains(cast_index) && !is_liked && !episodes.iter().any(has_part)
        };
        let guest_indexes = (1..self.index.prompt.cast.len())
            .filter(has_no_part)
            .collect();
        Progress {
            place,
            setting_index,
            party,
            guest_indexes,
            vehicle_index: None,
            stranger_index: None,
            thing_index: None,
        }
    }

    /// Changes the place when the episode travels, when its clause names another, or when its
    /// script needs another and the prompt has none. Returns whether it did.
    pub(super) fn move_to_place(
        &mut self,
        episode: &Episode,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) -> bool {
        let has_sea_creature = self.find_habitat_pack(&progress.party).is_some();
        let is_place = |entity_index: &usize| {
            !self.index.entities[*entity_index].has_any_property(&["home", "character", "portable"])
        };
        let goal_index = episode.goal_index;
        let destination = (goal_index.filter(|_| episode.script.is_journey))
            .filter(is_place)
            .or(self
                .find_clause_setting(episode)
                .filter(|place| Some(*place) != goal_index))
            .filter(is_place);
        let setting_pack = match destination {
            Some(_) if self.is_on_the_way(episode) => return false,
            Some(entity_index) if Some(entity_index) == progress.setting_index => return false,
            Some(entity_index) => self.bind_location(entity_index, has_sea_creature, bindings),
            None => {
                let is_free = progress.setting_index.is_none() && !has_sea_creature;
                let is_elsewhere = |pack: &&Pack| {
                    pack.phrases.get("background").map(String::as_str)
                        != progress.place.get_phrase("background")
                };
                match self.find_script_setting(episode).filter(is_elsewhere) {
                    Some(pack) if episode.script.is_journey => pack,
                    Some(pack) if is_free && !episode.script.is_trouble() => pack,
                    _ => return false,
                }
            }
        };
        progress.place = self.bind_new_place(setting_pack, bindings);
        progress.setting_index = destination;
        true
    }

    /// A ride to the shops does not happen in them.
    fn is_on_the_way(&self, episode: &Episode) -> bool {
        episode.script.premise == Some(PremiseKind::Ride)
            && (episode.get_clause(self.index))
                .is_some_and(|clause| self.index.has_clause_phrase(clause, &["to"]))
    }

    fn find_clause_setting(&self, episode: &Episode) -> Option<usize> {
        let position = episode.get_clause(self.index)?.setting_index?;
        Some(self.index.list_setting_indexes().start + position)
    }

    fn find_script_setting(&self, episode: &Episode) -> Option<&'a Pack> {
        let setting_id = episode.script.setting.as_ref()?;
        self.content.settings.find(&[setting_id])
    }

    fn bind_new_place(&mut self, setting_pack: &Pack, bindings: &mut Bindings) -> Slots {
        self.bind_setting_pack(setting_pack, bindings);
        bind_guests(self.add_residents(setting_pack, bindings), bindings);
        bind_guests(self.add_neighbors(setting_pack, bindings), bindings);
        bindings.take_slots()
    }
}
