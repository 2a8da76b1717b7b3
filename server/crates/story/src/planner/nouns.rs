//! Gives the prompt's own nouns their slots, in place of the packs' nouns.

use crayonberry_prompt::{ConcernKind, Noun, NounClass, find_noun};
use crayonberry_types::Weather;

use super::Planner;
use crate::{
    bindings::Bindings,
    content::PremiseKind,
    entity::{Entity, is_portable},
};

const HIDING_PLACES: [&str; 9] = [
    "couch", "sofa", "bed", "closet", "rug", "table", "cupboard", "shed", "porch",
];
const NIGHT_WORDS: [&str; 6] = [
    "night",
    "midnight",
    "overnight",
    "asleep",
    "sleeping",
    "sleeps",
];
const MOUNT_PACK_ID: &str = "mount";
const HIGH_PLACES: [&str; 5] = ["tree", "roof", "tower", "cliff", "ladder"];

impl Planner<'_> {
    pub(super) fn bind_prompt_nouns(&self, bindings: &mut Bindings) {
        let is_snack =
            |noun: &Noun| noun.class == NounClass::Food && (noun.is_plural || noun.is_mass);
        let is_stuff = |noun: &Noun| noun.class == NounClass::Material;
        let is_place = |noun: &Noun| match noun.class {
            NounClass::Place | NounClass::Building => true,
            // One can ride to a rainbow.
            NounClass::Nature => self.premise.kind == PremiseKind::Ride && !noun.is_mass,
            _ => false,
        };
        let is_weather = |noun: &Noun| {
            noun.weather
                .is_some_and(|weather| weather != Weather::Clear)
        };
        let is_extra = |noun: &Noun| {
            is_portable(noun)
                && !HIDING_PLACES.contains(&noun.lemma.as_str())
                && noun.class != NounClass::Food
        };
        bindings.bind_optional("snack", self.find_spare_object(is_snack));
        bindings.bind_optional("stuff", self.find_spare_object(is_stuff));
        bindings.bind_optional("marvel", self.find_spare_object(is_place));
        bindings.bind_optional("weather", self.find_spare_object(is_weather));
        bindings.bind_optional("extra", self.find_spare_object(is_extra));
        bindings.bind_optional(
            "clue",
            bindings
                .get_index("extra")
                .or(bindings.get_index("trinket")),
        );
        let is_furniture = |noun: &Noun| HIDING_PLACES.contains(&noun.lemma.as_str());
        bindings.bind_optional(
            "hideout",
            self.find_spare_object(is_furniture)
                .or(bindings.get_index("nook")),
        );
        if let PremiseKind::Concern(
            ConcernKind::Sharing
            | ConcernKind::PickyEating
            | ConcernKind::Pacifier
            | ConcernKind::Separation,
        ) = self.premise.kind
        {
            let is_one_thing = |noun: &Noun| {
                noun.class == NounClass::Food
                    || !noun.is_plural && (is_portable(noun) || noun.class == NounClass::Vehicle)
            };
            bindings.bind_optional("token", self.find_spare_object(is_one_thing));
        }
        if let Some(vehicle_index) = self.find_vehicle() {
            self.bind_vehicle(vehicle_index, bindings);
        }
        if let Some(role) = self.get_role() {
            bindings.bind_entity("role", create_singular(role));
        }
        if let Some(concern) = &self.index.prompt.concern {
            for (slot, phrase) in [("occasion", &concern.topic), ("feeling", &concern.feeling)] {
                if let Some(phrase) = phrase {
                    bindings.bind_phrase(slot, phrase);
                }
            }
        }
        if self.index.has_phrase(&NIGHT_WORDS) {
            bindings.bind_flag("at_night");
        }
        if let Some(index) = self
            .index
            .find_object(|noun| noun.class == NounClass::Occasion)
        {
            bindings.bind_phrase("occasion_name", &self.index.entities[index].noun.singular);
        }
        self.bind_goal(bindings);
    }

    /// Binds `vehicle` and its pack's phrases. A creature can be the vehicle too.
    pub(super) fn bind_vehicle(&self, entity_index: usize, bindings: &mut Bindings) {
        let vehicle = &mut bindings.entities[entity_index];
        // One vehicle is ridden, even when the prompt says "trains".
        if vehicle.noun.is_plural {
            *vehicle = create_singular(&vehicle.noun);
        }
        let keys = match vehicle.actor {
            Some(_) => vec![MOUNT_PACK_ID.to_owned()],
            None => {
                // Whatever is sailed goes like a boat.
                let vehicles = &self.content.episode_rules.vehicles;
                let implied = self
                    .get_clause()
                    .and_then(|clause| vehicles.get(&clause.action));
                let implied_keys = implied.map_or(Vec::new(), |notation| {
                    Entity::from_notation(notation).list_pack_keys()
                });
                [vehicle.list_pack_keys(), implied_keys].concat()
            }
        };
        let pack = self.content.vehicles.find_or_default(&keys);
        for slot in pack.phrases.keys() {
            bindings.unbind(slot);
        }
        self.bind_pack(pack, bindings);
        bindings.bind_index("vehicle", entity_index);
    }

    fn bind_goal(&self, bindings: &mut Bindings) {
        let default_index = bindings
            .get_index("loot")
            .filter(|_| self.premise.kind == PremiseKind::Mystery)
            .or(bindings.get_index("goal"));
        let Some(goal_index) = self.premise.goal_index.or(default_index) else {
            return;
        };
        bindings.bind_index("goal", goal_index);
        let goal = &mut bindings.entities[goal_index];
        match self.premise.kind {
            PremiseKind::Fix if goal.actor.is_none() => *goal = create_singular(&goal.noun),
            // The plot says that the character is lost, so its introduction does not.
            PremiseKind::Lost if goal.introduction == goal.noun.format_indefinite() => {
                goal.noun
                    .modifiers
                    .retain(|modifier| modifier != "lost" && modifier != "missing");
                goal.introduction = goal.noun.format_indefinite();
            }
            PremiseKind::Celebrate
                if self.index.find_honoree(goal_index) == Some(self.index.child_index)
                    && self.index.child_index == 0 =>
            {
                bindings.bind_flag("lead_is_honoree")
            }
            PremiseKind::Business => {
                let is_ware = |noun: &Noun| is_portable(noun) && !noun.is_mass;
                let ware = (self.find_spare_object(is_ware))
                    .map(|ware_index| &self.index.entities[ware_index].noun)
                    .or_else(|| find_named_thing(&self.index.entities[goal_index].noun));
                if let Some(ware) = ware {
                    bindings.bind_entity("ware", create_singular(ware));
                }
            }
            PremiseKind::Contest => {
                let has_pack = (self.content.contests.find(&self.list_contest_keys())).is_some();
                let entry = find_named_thing(&self.index.entities[goal_index].noun);
                if let Some(entry) = entry.filter(|_| !has_pack) {
                    bindings.bind_entity("entry", create_singular(entry));
                }
            }
            PremiseKind::Journey => bindings.bind_index("marvel", goal_index),
            PremiseKind::Stuck => self.bind_trap(bindings),
            _ => {}
        }
        let Entity { noun, actor, .. } = bindings.entities[goal_index].clone();
        if actor.is_some() {
            bindings.bind_flag("goal_is_character");
            bindings.bind_index("peer", goal_index);
        }
        if noun.lemma == "treasure" {
            bindings.bind_flag("goal_is_treasure");
        }
        if noun.is_plural || noun.is_mass {
            bindings.bind_flag("goal_is_many");
        } else if noun.singular.ends_with("egg") {
            bindings.bind_flag("goal_is_egg");
        }
    }

    /// Rules out the plots in which the character is stuck somewhere other than the prompt says.
    fn bind_trap(&self, bindings: &mut Bindings) {
        let mut mentions = self
            .get_clause()
            .into_iter()
            .flat_map(|clause| self.index.list_mentions(clause));
        let Some(trap_index) = mentions.find(|index| self.index.entities[*index].actor.is_none())
        else {
            return;
        };
        let trap = &self.index.entities[trap_index].noun;
        for (slot, is_suitable) in [
            ("mire", trap.is_mass),
            ("high", HIGH_PLACES.contains(&trap.lemma.as_str())),
        ] {
            if is_suitable {
                bindings.bind_index(slot, trap_index);
            } else {
                bindings.bind_flag(&format!("stuck_away_from_{slot}"));
            }
        }
    }
}

pub(super) fn create_singular(noun: &Noun) -> Entity {
    Entity::from_noun(&Noun {
        is_plural: false,
        ..noun.clone()
    })
}

/// Returns the thing that the name of a business or a contest mentions: "pizza" for "a pizza shop".
fn find_named_thing(venue: &Noun) -> Option<&'static Noun> {
    let name = venue.format_bare();
    let (modifiers, _) = name.rsplit_once(' ')?;
    let last_modifier = modifiers.rsplit(' ').next()?;
    (find_noun(modifiers).or_else(|| find_noun(last_modifier))).filter(|noun| is_portable(noun))
}
