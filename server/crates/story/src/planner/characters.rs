//! Completes the cast with the setting's residents, and binds the character slots.

use crayonberry_prompt::{CastKind, Noun};
use crayonberry_types::{AgeGroup, DetailLevel, Outfit};
use rand::seq::{IndexedRandom, IteratorRandom, SliceRandom};

use super::{Planner, casting::Casting};
use crate::{
    bindings::{Bindings, PARTY_SLOTS},
    content::{Pack, PremiseKind},
    entity::Entity,
    premise::get_job,
    text::format_list,
};

const GUEST_SLOTS: [&str; 3] = ["first", "second", "third"];
/// The pack nouns that are drawn as characters.
const CHARACTER_SLOTS: [&str; 3] = ["critter", "toy", "hatchling"];

impl<'a> Planner<'a> {
    /// Returns the entity indexes of the complete party.
    pub(super) fn bind_characters(
        &mut self,
        casting: Casting,
        setting_pack: &Pack,
        bindings: &mut Bindings,
    ) -> Vec<usize> {
        let Casting { mut party, guests } = casting;
        let group_members = [self.list_sleepers(), self.list_group_members()].concat();
        let mut extras: Vec<usize> = group_members
            .into_iter()
            .map(|entity| bindings.add_entity(entity))
            .collect();
        extras.extend(self.add_residents(setting_pack, bindings));
        if !can_talk(party.get(1), bindings) {
            let pal_index = if self.premise.kind.is_concern() {
                self.add_guide(bindings)
            } else if self.needs_human_pal(&bindings.entities[party[0]]) {
                self.add_friend(bindings)
            } else if self.premise.kind == PremiseKind::Sleep && !extras.is_empty() {
                Some(extras.remove(0))
            } else {
                extras.pop()
            };
            party.splice(1..1, pal_index);
        }
        self.rename_companions(&party, bindings);
        bind_guests(guests.into_iter().chain(extras), bindings);
        bind_party(&party, bindings);
        for (slot, preferred_slot, default_slot) in [
            ("confidant", "grownup", "pal"),
            ("culprit", "culprit", "critter"),
            ("recipient", "recipient", "critter"),
        ] {
            bindings.bind_optional(
                slot,
                bindings
                    .get_index(preferred_slot)
                    .or(bindings.get_index(default_slot)),
            );
        }
        party
    }

    /// Makes characters of the packs' creatures, and returns the entity indexes of new residents.
    pub(super) fn add_residents(
        &mut self,
        setting_pack: &Pack,
        bindings: &mut Bindings,
    ) -> Vec<usize> {
        let creatures = &self.content.creatures;
        for slot in CHARACTER_SLOTS {
            if let Some(index) = bindings.get_index(slot) {
                bindings.entities[index] = bindings.entities[index]
                    .clone()
                    .into_character()
                    .with_pack_properties(creatures);
            }
        }
        let residents = self.list_residents(setting_pack).into_iter();
        residents
            .map(|resident| bindings.add_entity(resident.with_pack_properties(creatures)))
            .collect()
    }

    /// Returns people to meet in place of the residents, when the story is about an older child's
    /// everyday world.
    pub(super) fn add_neighbors(
        &mut self,
        setting_pack: &Pack,
        bindings: &mut Bindings,
    ) -> Vec<usize> {
        // A place that needs a special outfit, such as the moon, has no passers-by.
        if !self.is_realistic() || setting_pack.outfit.is_some() {
            return Vec::new();
        }
        let neighbors = self.content.connectives.neighbors.iter();
        let allowed: Vec<&String> =
            (neighbors.filter(|notation| !self.exclusions.matches_text(notation))).collect();
        allowed
            .sample(&mut self.rng, GUEST_SLOTS.len())
            .map(|notation| bindings.add_entity(Entity::from_notation(notation)))
            .collect()
    }

    /// Tells whether the reader is old enough to find a talking animal babyish, and asked for none.
    fn is_realistic(&self) -> bool {
        let cast = &self.index.entities[..self.index.prompt.cast.len()];
        let is_talker = |member: &Entity| {
            matches!(
                member.kind,
                Some(CastKind::Animal | CastKind::Creature | CastKind::Toy | CastKind::Drawing)
            ) && !member.has_property("pet")
        };
        self.index.level == DetailLevel::Detailed && !cast.iter().any(is_talker)
    }

    fn needs_human_pal(&self, lead: &Entity) -> bool {
        let is_older_child = self.is_realistic()
            || (self.index.level == DetailLevel::Detailed && lead.has_property("person"));
        let topic = self.premise.get_topic(self.content);
        topic.is_some_and(|topic| topic.has_human_pal)
            || (is_older_child && self.premise.kind != PremiseKind::Meet)
    }

    fn add_friend(&mut self, bindings: &mut Bindings) -> Option<usize> {
        let friend = Entity::create_friend(self.select_unused_name(bindings)?);
        Some(bindings.add_entity(friend))
    }

    /// Returns a name for an invented child.
    pub(super) fn select_unused_name(&mut self, bindings: &Bindings) -> Option<&'a str> {
        let is_unused = |name: &&String| bindings.entities.iter().all(|other| other.name != **name);
        let names = self.content.connectives.friend_names.iter();
        (names.filter(is_unused).choose(&mut self.rng)).map(String::as_str)
    }

    fn rename_companions(&mut self, party: &[usize], bindings: &mut Bindings) {
        if matches!(self.premise.kind, PremiseKind::Alive | PremiseKind::Meet) {
            return;
        }
        let is_unused = |name: &&String| {
            self.index
                .entities
                .iter()
                .all(|entity| entity.name != **name)
        };
        let names: Vec<&String> = self
            .content
            .vocabulary
            .pal_names
            .iter()
            .filter(is_unused)
            .collect();
        let mut names = names.sample(&mut self.rng, party.len());
        for index in party.iter().skip(1) {
            let member = self.index.prompt.cast.get(*index);
            let entity = &mut bindings.entities[*index];
            // A resident, or one of a group whose other members also appear, needs a name.
            let needs_name =
                member.map_or(!entity.has_property("named"), |member| member.is_plural());
            if self.premise.kind == PremiseKind::Role && member.and_then(get_job).is_some() {
                // The lead is the story's pirate, so the prompt's is "the old pirate".
                *entity = entity.create_group_member("old");
            } else if let Some(name) = names.next().filter(|_| needs_name) {
                *entity = entity.with_name(name);
            }
        }
    }

    /// In a bedtime story, the prompt's trucks and toys go to sleep too.
    fn list_sleepers(&mut self) -> Vec<Entity> {
        let can_sleep = |noun: &&Noun| {
            self.premise.kind == PremiseKind::Sleep && noun.is_plural && noun.asset_id.is_some()
        };
        let nouns: Vec<&Noun> = self.index.prompt.objects.iter().filter(can_sleep).collect();
        let adjectives = self
            .content
            .vocabulary
            .group_adjectives
            .sample(&mut self.rng, GUEST_SLOTS.len());
        let create_sleeper = |(noun, adjective): (&&Noun, &String)| {
            let noun = Noun {
                is_plural: false,
                ..(*noun).clone()
            };
            Entity::from_noun(&noun)
                .create_group_member(adjective)
                .into_character()
        };
        nouns
            .iter()
            .cycle()
            .zip(adjectives)
            .map(create_sleeper)
            .collect()
    }

    /// "A tall dinosaur" and "a shy dinosaur", when the prompt has "dinosaurs".
    fn list_group_members(&mut self) -> Vec<Entity> {
        let cast = &self.index.prompt.cast;
        let group_indexes: Vec<usize> = (0..cast.len())
            .filter(|index| cast[*index].is_plural() && Some(*index) != self.premise.goal_index)
            .collect();
        let adjectives = self
            .content
            .vocabulary
            .group_adjectives
            .sample(&mut self.rng, GUEST_SLOTS.len());
        let members = group_indexes.iter().cycle().zip(adjectives);
        members
            .map(|(index, adjective)| self.index.entities[*index].create_group_member(adjective))
            .collect()
    }

    /// Returns enough residents for the guests and a pal, from the default pack if necessary.
    fn list_residents(&mut self, setting_pack: &Pack) -> Vec<Entity> {
        let mut residents: Vec<Entity> = Vec::new();
        for pack in [setting_pack, &self.content.settings.default_pack] {
            let source = pack.nouns.get("residents").map_or("", String::as_str);
            let mut notations: Vec<&str> = source.split('|').collect();
            notations.shuffle(&mut self.rng);
            for notation in notations {
                if residents.len() > GUEST_SLOTS.len() {
                    return residents;
                }
                let resident = Entity::from_notation(notation);
                let is_duplicate = residents
                    .iter()
                    .any(|other| other.noun.asset_id == resident.noun.asset_id);
                if !is_duplicate
                    && !self.is_in_cast(&resident.noun)
                    && !self.exclusions.matches_text(notation)
                {
                    residents.push(resident.into_character());
                }
            }
        }
        residents
    }
}

fn can_talk(entity_index: Option<&usize>, bindings: &Bindings) -> bool {
    entity_index
        .is_some_and(|index| bindings.entities[*index].get_age_group() != Some(AgeGroup::Baby))
}

pub fn bind_guests(entity_indexes: impl IntoIterator<Item = usize>, bindings: &mut Bindings) {
    for (slot, index) in GUEST_SLOTS.into_iter().zip(entity_indexes) {
        bindings.bind_index(slot, index);
    }
}

/// Binds the slots of the party's members. `buddy` is the third member, or else the pal.
pub fn bind_party(party: &[usize], bindings: &mut Bindings) {
    for (position, slot) in PARTY_SLOTS.into_iter().enumerate() {
        bindings.unbind(slot);
        bindings.bind_optional(slot, party.get(position).copied());
    }
    let buddy_position = if can_talk(party.get(2), bindings) {
        2
    } else {
        1
    };
    bindings.bind_optional("buddy", party.get(buddy_position).copied());
    // `elder` is the grown-up of the party, or else the pal, and `junior` is the other of the two.
    let is_grownup = |member: &usize| bindings.entities[*member].has_property("grownup");
    let elder_position = party.iter().position(is_grownup).unwrap_or(1);
    bindings.bind_optional("elder", party.get(elder_position).copied());
    bindings.bind_optional(
        "junior",
        party.get(usize::from(elder_position == 0)).copied(),
    );
    let references: Vec<String> = party
        .iter()
        .map(|member| bindings.entities[*member].reference.clone())
        .collect();
    bindings.bind_phrase("party", format_list(&references));
}

/// The place's outfit, such as a spacesuit, comes before the activity's.
pub fn dress_lead(activity_outfit: Option<Outfit>, bindings: &mut Bindings) {
    let lead_index = bindings
        .get_index("lead")
        .filter(|_| bindings.get_outfit().is_none());
    let actor = lead_index.and_then(|index| bindings.entities[index].actor.as_mut());
    if let Some(actor) = actor.filter(|actor| actor.outfit == Outfit::Everyday) {
        actor.outfit = activity_outfit.unwrap_or_default();
    }
}
