//! Decides where each episode takes place.

use super::{
    Planner,
    casting::Casting,
    characters::{bind_guests, bind_party},
    episodes::Progress,
};
use crate::{
    bindings::{Bindings, Slots},
    content::{EpisodeKind as Kind, Pack, PremiseKind},
    premise::Premise,
    storyline::{Episode, Storyline},
};

/// The setting of the first page when the story starts by leaving home.
const HOME_SETTING_ID: &str = "garden";
const FISHING_SETTING_ID: &str = "pond";

impl Planner<'_> {
    /// Binds the party, and returns the place where the story opens.
    pub(super) fn start_progress(
        &mut self,
        storyline: &Storyline,
        first_episode: &Episode,
        bindings: &mut Bindings,
    ) -> Progress {
        let book_slots = bindings.take_slots();
        let is_goal = |entity_index: &usize| {
            storyline
                .episodes
                .iter()
                .any(|episode| episode.goal_index == Some(*entity_index))
        };
        let is_destination = |entity_index: &usize| {
            let trails = storyline
                .episodes
                .iter()
                .filter(|episode| episode.kind == Kind::Trail);
            let mut clauses = trails
                .flat_map(|trail| &trail.clause_indexes)
                .map(|clause_index| &self.index.prompt.clauses[*clause_index]);
            is_goal(entity_index)
                || clauses.any(|clause| {
                    self.index
                        .list_mentions(clause)
                        .any(|mention| mention == *entity_index)
                })
        };
        let starts_by_leaving = first_episode.full_kind == Kind::Travel;
        let setting_index = (self.index.list_setting_indexes()).find(|entity_index| {
            !starts_by_leaving
                && !is_destination(entity_index)
                && !self.index.entities[*entity_index].has_property("home")
        });
        self.premise = self.create_premise(first_episode);
        let casting = Casting {
            party: storyline.party.clone(),
            guests: Vec::new(),
        };
        let guests = (1..self.index.prompt.cast.len()).collect();
        let everyone = Casting {
            party: storyline.party.clone(),
            guests,
        };
        let has_later_journey = storyline
            .episodes
            .iter()
            .any(|episode| episode.kind == Kind::Travel);
        let habitat_pack = self.find_habitat_pack(&storyline.party);
        let setting_pack = match setting_index {
            Some(entity_index) => {
                self.bind_location(entity_index, habitat_pack.is_some(), bindings)
            }
            None if storyline
                .episodes
                .iter()
                .any(|episode| episode.kind == Kind::Fishing) =>
            {
                self.content.settings.find_or_default(&[FISHING_SETTING_ID])
            }
            None if has_later_journey => {
                habitat_pack.unwrap_or(self.content.settings.find_or_default(&[HOME_SETTING_ID]))
            }
            None => habitat_pack
                .unwrap_or_else(|| self.infer_setting(&self.select_packs(&everyone).relevant)),
        };
        self.bind_setting_pack(setting_pack, bindings);
        self.premise = Premise::new(PremiseKind::Explore, 0, None);
        let party = self.bind_characters(casting, setting_pack, bindings);
        let place = bindings.take_slots();
        bindings.add_slots(&book_slots);
        bind_party(&party, bindings);
        Progress {
            place,
            setting_index,
            party,
            guide_index: None,
            vehicle_index: None,
            theft: None,
            stranger_index: None,
            target_index: None,
            previous_kind: None,
        }
    }

    /// Changes the place when the episode travels, or when its clause names another.
    pub(super) fn move_to_place(
        &mut self,
        episode: &Episode,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        // Shrinking changes what a place is like.
        let action_pack = self
            .get_clause()
            .and_then(|clause| self.content.settings.find(&[&clause.action]));
        if let Some(setting_pack) = action_pack.filter(|_| episode.kind == Kind::Wonder) {
            progress.place = self.bind_new_place(setting_pack, bindings);
            return;
        }
        // Whoever goes to see dinosaurs arrives where dinosaurs live.
        let host = self.get_goal().filter(|_| {
            episode.kind == Kind::Meet
                && self.index.prompt.settings.is_empty()
                && self
                    .get_clause()
                    .is_some_and(|clause| clause.verb.base != clause.action)
        });
        let home_id = host.and_then(|host| {
            self.content
                .creatures
                .find(&host.list_pack_keys())?
                .home
                .as_ref()
        });
        if let Some(setting_pack) = home_id.and_then(|id| self.content.settings.find(&[id])) {
            progress.place = self.bind_new_place(setting_pack, bindings);
            return;
        }
        if episode.kind == Kind::Prepare {
            return;
        }
        let is_journey = [Kind::Travel, Kind::Portal].contains(&episode.full_kind);
        let clause_setting = (self.get_clause().and_then(|clause| clause.setting_index))
            .map(|position| self.index.list_setting_indexes().start + position)
            .filter(|entity_index| {
                Some(*entity_index) != episode.goal_index && episode.kind != Kind::Escape
            });
        let destination = episode.goal_index.filter(|_| is_journey).or(clause_setting);
        let Some(entity_index) = destination.filter(|entity_index| {
            Some(*entity_index) != progress.setting_index
                && !self.index.entities[*entity_index].has_property("home")
        }) else {
            return;
        };
        let has_sea_creature = self.find_habitat_pack(&progress.party).is_some();
        let setting_pack = self.bind_location(entity_index, has_sea_creature, bindings);
        progress.place = self.bind_new_place(setting_pack, bindings);
        progress.setting_index = Some(entity_index);
        bindings.bind_flag("has_moved");
    }

    fn bind_new_place(&mut self, setting_pack: &Pack, bindings: &mut Bindings) -> Slots {
        self.bind_setting_pack(setting_pack, bindings);
        let residents = self.add_residents(setting_pack, bindings);
        bind_guests(residents, bindings);
        bindings.take_slots()
    }
}
