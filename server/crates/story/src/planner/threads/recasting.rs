//! Gives the part of an invented character to a character of the prompt who has none.

use super::usage::Usage;
use crate::{
    bindings::PARTY_SLOTS,
    content::Structure,
    plan::Plan,
    planner::{Planner, characters::bind_party},
};

/// The slots of the parts that any character can play, largest first.
const OPEN_SLOTS: [&str; 4] = ["pal", "first", "second", "third"];
/// The slot of a part that is written for a small creature.
const CRITTER_SLOT: &str = "critter";
/// The slots whose phrases name the characters of a clause.
const CLAUSE_SLOTS: [&str; 3] = ["event", "intent", "statement"];

impl Planner<'_> {
    /// Returns whether the plan changed.
    pub(super) fn recast_characters(&self, plan: &mut Plan, usage: &Usage) -> bool {
        let mut has_changed = false;
        for cast_index in (1..self.index.prompt.cast.len()).rev() {
            let entity = &plan.bindings.entities[cast_index];
            let mention_count = usage.count_mentions(entity);
            let mut party = plan.list_party();
            let is_follower = party.iter().skip(2).any(|member| *member == cast_index);
            let is_free = match is_follower {
                true => mention_count <= 1 && self.can_join_later(plan, usage),
                false => mention_count == 0 && !party.contains(&cast_index),
            };
            if !is_free || !self.is_entity_allowed(cast_index) || entity.has_property("baby") {
                continue;
            }
            let is_small = entity.has_property("creature") && !entity.has_property("huge");
            let slots = OPEN_SLOTS.into_iter().skip(usize::from(is_follower));
            let mut slots = slots.chain(is_small.then_some(CRITTER_SLOT));
            let Some(invented_index) = slots.find_map(|slot| self.find_invented(slot, plan, usage))
            else {
                continue;
            };
            plan.replace_entity(invented_index, cast_index);
            if is_follower {
                party.retain(|member| *member != cast_index);
                bind_party(&party, &mut plan.bindings);
            }
            has_changed = true;
        }
        has_changed
    }

    /// In a plot whose helpers arrive one by one, a member of the party can be one of them.
    fn can_join_later(&self, plan: &Plan, usage: &Usage) -> bool {
        let mut naming_slots = CLAUSE_SLOTS.iter().chain(&PARTY_SLOTS[2..]);
        plan.premise_kind.is_some()
            && plan.structure == Structure::CumulativeChain
            && !naming_slots.any(|slot| usage.has_slot(slot))
    }

    /// Returns the entity index of the invented character who has `slot` on some page.
    fn find_invented(&self, slot: &str, plan: &Plan, usage: &Usage) -> Option<usize> {
        let page = (usage.pages.iter()).find(|page| page.template.has_slot(slot))?;
        let section_slots = &plan.sections[page.section_index].slots;
        let entity_index = (section_slots.get_index(slot)).or(plan.bindings.get_index(slot))?;
        let entity = &plan.bindings.entities[entity_index];
        // A member of one of the prompt's groups has a kind.
        (entity_index >= self.index.entities.len() && entity.kind.is_none()).then_some(entity_index)
    }
}
