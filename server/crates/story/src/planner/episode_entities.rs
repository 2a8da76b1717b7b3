//! Gives the characters and things of an episode their slots.

use crayonberry_prompt::Clause;

use super::{
    Planner,
    characters::{bind_guests, bind_party},
    episodes::Progress,
    nouns::create_singular,
};
use crate::{bindings::Bindings, content::PremiseKind, entity::Entity, storyline::Episode};

impl Planner<'_> {
    /// Binds the party with the doer as its lead, `other` to a character whom the clause names,
    /// and `stranger` to that one or to a resident.
    pub(super) fn bind_episode_cast(
        &self,
        episode: &Episode,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        let script = episode.script;
        bind_guests(progress.guest_indexes.iter().copied(), bindings);
        if script.has_character_goal {
            let goal_index = (bindings.get_index("goal"))
                .or(progress.stranger_index)
                .or(bindings.get_index("third"));
            if let Some(goal_index) = goal_index {
                bindings.entities[goal_index] = bindings.entities[goal_index]
                    .clone()
                    .into_character()
                    .with_pack_properties(&self.content.creatures);
                bindings.bind_index("goal", goal_index);
            }
        }
        let goal_index = bindings.get_index("goal");
        let mut party = move_to_front(&progress.party, episode.doer_index);
        party.retain(|member| Some(*member) != goal_index || progress.party[..2].contains(member));
        bind_party(&party, bindings);
        if let Some(role) = self.get_role() {
            bindings.bind_entity("role", create_singular(role));
        }
        let mut others = (self.get_clause().into_iter())
            .flat_map(|clause| clause.cast_indexes.iter().copied())
            .filter(|cast_index| Some(*cast_index) != goal_index && *cast_index != party[0]);
        let other_index = (others.clone().find(|other| !party.contains(other))).or(episode
            .stranger_index
            .filter(|other| !party.contains(other)));
        bindings.bind_optional("other", other_index);
        let stranger_index = other_index.or(bindings.get_index("first"));
        bindings.bind_optional("stranger", stranger_index);
        // Whoever does the giving is not its recipient.
        let giver_indexes = (self.get_clause()).map_or(Vec::new(), Clause::list_subject_indexes);
        let member_index = others.rfind(|other| !giver_indexes.contains(other));
        let recipient_index = (other_index.or(member_index))
            .or(progress.stranger_index)
            .or(stranger_index);
        bindings.bind_optional("recipient", recipient_index);
        let goal_character = goal_index.filter(|goal| bindings.entities[*goal].actor.is_some());
        progress.stranger_index = goal_character.or(other_index).or(progress.stranger_index);
        if let Some(friend_index) =
            goal_character.filter(|goal| script.makes_friend && !progress.party.contains(goal))
        {
            progress.party.insert(2, friend_index);
        }
    }

    /// Binds the clause's things other than the goal, and `earlier_thing` to the previous goal.
    pub(super) fn bind_episode_things(
        &self,
        episode: &Episode,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        let index = self.index;
        let mentions: Vec<usize> = (self.get_clause().into_iter())
            .flat_map(|clause| index.list_mentions(clause))
            .collect();
        let find_thing = |indexes: &[usize], properties: &[&str]| {
            indexes.iter().copied().find(|entity_index| {
                Some(*entity_index) != episode.goal_index
                    && index.entities[*entity_index].has_any_property(properties)
            })
        };
        let target_properties = ["portable", "vehicle", "thing", "nature", "material"];
        bindings.bind_optional("target", find_thing(&mentions, &target_properties));
        bindings.bind_optional("stuff", find_thing(&mentions, &["material"]));
        let object_indexes: Vec<usize> = index.list_object_indexes().collect();
        bindings.bind_optional("snack", find_thing(&mentions, &["food"]));
        bindings.bind_optional("weather", find_thing(&mentions, &["weather"]));
        bindings.bind_optional("extra", find_thing(&object_indexes, &["portable"]));
        bindings.bind_optional("earlier_thing", progress.thing_index);
        let goal_with = |property| {
            (episode.goal_index).filter(|goal| index.entities[*goal].has_property(property))
        };
        bindings.bind_optional("weather", goal_with("weather"));
        progress.thing_index = goal_with("concrete").or(progress.thing_index);
        let is_ridden = episode.script.premise == Some(PremiseKind::Ride);
        let vehicles = &self.content.episode_rules.vehicles;
        let implied_vehicle = (self.get_clause()).and_then(|clause| vehicles.get(&clause.action));
        progress.vehicle_index = (episode.goal_index.filter(|_| is_ridden))
            .or(goal_with("vehicle"))
            .or(find_thing(&mentions, &["vehicle"]))
            .or(progress.vehicle_index)
            .or(find_thing(&object_indexes, &["vehicle"]).filter(|_| episode.script.is_journey))
            .or_else(|| Some(bindings.add_entity(Entity::from_notation(implied_vehicle?))));
        bindings.bind_optional("vehicle", progress.vehicle_index);
    }

    /// Binds the pack of the prompt's vehicle, or of the one that the script supplies.
    pub(super) fn bind_episode_vehicle(&self, progress: &mut Progress, bindings: &mut Bindings) {
        progress.vehicle_index = bindings.get_index("vehicle");
        if let Some(vehicle_index) = progress.vehicle_index {
            self.bind_vehicle(vehicle_index, bindings);
        }
    }
}

/// Returns `party` with `member_index` first, if it is a member.
pub(super) fn move_to_front(party: &[usize], member_index: Option<usize>) -> Vec<usize> {
    let mut party = party.to_vec();
    if let Some(position) = party
        .iter()
        .position(|member| Some(*member) == member_index)
    {
        party[..=position].rotate_right(1);
    }
    party
}
