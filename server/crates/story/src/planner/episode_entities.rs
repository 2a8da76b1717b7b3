//! Gives the characters and things of an episode their slots.

use crayonberry_types::Weather;

use super::{Planner, characters::bind_party, episodes::Progress};
use crate::{
    bindings::Bindings,
    content::EpisodeKind as Kind,
    entity::Entity,
    storyline::{Episode, Storyline},
};

const DEFAULT_WEATHER: &str = "the rain@cloud-with-rain";

impl Planner<'_> {
    pub(super) fn bind_episode_cast(
        &self,
        episode: &Episode,
        storyline: &Storyline,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        let mut party = progress.party.clone();
        if let Some(position) = party
            .iter()
            .position(|member| Some(*member) == episode.doer_index)
        {
            party[..=position].rotate_right(1);
        }
        if episode.kind == Kind::Separate {
            progress.guide_index = storyline.guide_index.or(bindings.get_index("critter"));
            progress.party.clone_from(&party);
        }
        bindings.bind_optional("guide", progress.guide_index);
        match (episode.kind, progress.guide_index) {
            (Kind::Reunite, _) => progress.guide_index = None,
            (Kind::Separate, _) | (_, None) => {}
            (_, Some(guide_index)) => party = vec![progress.party[0], guide_index],
        }
        let is_other = |cast_index: &usize| {
            Some(*cast_index) != episode.goal_index && Some(cast_index) != party.first()
        };
        let mut others = self
            .get_clause()
            .into_iter()
            .flat_map(|clause| clause.cast_indexes.iter().copied())
            .filter(is_other);
        let stranger_index = others
            .clone()
            .find(|cast_index| !party.contains(cast_index));
        if episode.kind == Kind::Give {
            // A delivery to a place is for someone who lives there.
            let resident_index = self
                .get_clause()
                .and_then(|clause| clause.setting_index)
                .and(bindings.get_index("first"));
            bindings.bind_optional(
                "recipient",
                stranger_index
                    .or(resident_index)
                    .or(others.next())
                    .or(party.last().copied()),
            );
        }
        if let Some(theft) = stranger_index
            .or(bindings.get_index("critter"))
            .zip(episode.goal_index)
            .filter(|_| episode.kind == Kind::Theft)
        {
            progress.theft = Some(theft);
        }
        if let Some((thief_index, loot_index)) = progress.theft {
            bindings.bind_index("culprit", thief_index);
            bindings.bind_index("loot", loot_index);
        }
        let culprit_index = progress
            .stranger_index
            .filter(|_| episode.kind == Kind::Remake);
        bindings.bind_optional("other", stranger_index.or(culprit_index));
        let goal_character = episode
            .goal_index
            .filter(|goal| bindings.entities[*goal].has_property("character"));
        let earlier_index = progress
            .stranger_index
            .filter(|_| episode.kind != Kind::Break);
        progress.stranger_index = goal_character.or(stranger_index).or(earlier_index);
        party.retain(|member| {
            Some(*member) != episode.goal_index || progress.party[..2].contains(member)
        });
        bind_party(&party, bindings);
        let makes_friend = [
            Kind::Meet,
            Kind::Befriend,
            Kind::Alive,
            Kind::Rescue,
            Kind::Help,
        ]
        .contains(&episode.kind);
        if let Some(friend_index) = episode
            .goal_index
            .filter(|goal| makes_friend && !progress.party.contains(goal))
        {
            bindings.entities[friend_index] =
                bindings.entities[friend_index].clone().into_character();
            progress.party.insert(2, friend_index);
        }
    }

    pub(super) fn bind_episode_things(
        &self,
        episode: &Episode,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        let mentions: Vec<usize> = self
            .get_clause()
            .into_iter()
            .flat_map(|clause| self.index.list_mentions(clause))
            .collect();
        let find_thing = |properties: &[&str]| {
            mentions.iter().copied().find(|mention| {
                Some(*mention) != episode.goal_index
                    && self.index.entities[*mention].has_any_property(properties)
            })
        };
        let is_sequel =
            episode.is_remedy || [Kind::Stuck, Kind::Free, Kind::Aid].contains(&episode.kind);
        progress.target_index = find_thing(&[
            "portable", "vehicle", "thing", "nature", "material", "pastime",
        ])
        .or(progress.target_index.filter(|_| is_sequel));
        bindings.bind_optional("target", progress.target_index);
        if episode.kind == Kind::Climb {
            progress.target_index = episode.goal_index.or(progress.target_index);
        }
        bindings.bind_optional("stuff", find_thing(&["material"]));
        bindings.bind_optional("snack", find_thing(&["food"]));
        let goal_with = |property| {
            episode.goal_index.filter(|goal| {
                self.index
                    .entities
                    .get(*goal)
                    .is_some_and(|entity| entity.has_property(property))
            })
        };
        bindings.bind_optional("weather", find_thing(&["weather"]).or(goal_with("weather")));
        if [Kind::Storm, Kind::Shelter].contains(&episode.kind) && !bindings.is_bound("weather") {
            let mut objects = self
                .index
                .list_object_indexes()
                .map(|index| &self.index.entities[index]);
            let rain = Entity {
                weather: Some(Weather::Rain),
                ..Entity::from_notation(DEFAULT_WEATHER)
            };
            bindings.bind_entity(
                "weather",
                objects
                    .find(|entity| entity.has_property("weather"))
                    .cloned()
                    .unwrap_or(rain),
            );
        }
        let mount_index = episode.goal_index.filter(|_| episode.kind == Kind::Ride);
        progress.vehicle_index = (mount_index
            .or(goal_with("vehicle"))
            .or(find_thing(&["vehicle"])))
        .or(progress.vehicle_index)
        .or(self.find_vehicle().filter(|_| {
            episode.kind == Kind::Travel
                && (episode.clause_indexes.is_empty() || progress.previous_kind.is_some())
        }));
        let vehicles = &self.content.episode_rules.vehicles;
        let by_verb = self
            .get_clause()
            .and_then(|clause| vehicles.get(&clause.action));
        let is_swimming = self.find_habitat_pack(&progress.party).is_some();
        let by_place = bindings
            .get_phrase("background")
            .and_then(|background| vehicles.get(background));
        let needed_vehicle =
            by_verb.or(by_place.filter(|_| episode.kind == Kind::Travel && !is_swimming));
        if let Some(notation) = needed_vehicle.filter(|_| progress.vehicle_index.is_none()) {
            progress.vehicle_index = Some(bindings.add_entity(Entity::from_notation(notation)));
        }
        if let Some(vehicle_index) = progress.vehicle_index {
            self.bind_vehicle(vehicle_index, bindings);
        }
    }
}
