//! Binds every slot of a plot from the prompt and from the packs that the prompt selects.

use crayonberry_prompt::{Clause, Noun, NounClass};
use crayonberry_types::{Outfit, Weather};
use rand::seq::{IndexedRandom, SliceRandom};
use rand_chacha::ChaCha8Rng;

use crate::{
    bindings::Bindings,
    casting::{Casting, cast_characters},
    content::{Content, Pack, PremiseKind},
    entity::{Entity, list_pack_keys},
    exclusions::Exclusions,
    premise::{Premise, get_job, is_portable},
    prompt_index::PromptIndex,
    task::bind_clauses,
    text::format_list,
};

const GUEST_SLOTS: [&str; 3] = ["first", "second", "third"];

/// The pack slot that lists a setting's inhabitants.
const RESIDENTS_SLOT: &str = "residents";

pub struct Planner<'a> {
    pub index: &'a PromptIndex<'a>,
    pub content: &'a Content,
    pub exclusions: &'a Exclusions,
    pub premise: &'a Premise,
    /// Selects among a pack slot's alternatives. It differs between the books of a run.
    pub variant: usize,
    pub rng: &'a mut ChaCha8Rng,
}

impl<'a> Planner<'a> {
    pub fn bind_slots(mut self) -> Bindings {
        let mut bindings = Bindings::default();
        bindings.entities = self.index.entities.clone();
        let casting = cast_characters(self.index, self.premise, &mut bindings);
        let packs = self.select_packs(&casting);
        let setting_pack = self.bind_setting(&packs, &mut bindings);
        for pack in packs.iter().map(|(pack, _)| *pack).chain([setting_pack]) {
            self.bind_pack(pack, &mut bindings);
        }
        self.bind_prompt_nouns(&mut bindings);
        let party = self.bind_characters(casting, setting_pack, &mut bindings);
        bind_clauses(self.index, self.premise, &party, &mut bindings);
        let activity_outfit = packs
            .iter()
            .filter(|(_, is_relevant)| *is_relevant)
            .find_map(|(pack, _)| pack.outfit);
        dress_party(&party, setting_pack.outfit, activity_outfit, &mut bindings);
        bindings
    }

    fn get_clause(&self) -> Option<&'a Clause> {
        self.premise
            .clause_index
            .map(|index| &self.index.prompt.clauses[index])
    }

    fn get_role(&self) -> Option<&'a Noun> {
        let cast = &self.index.prompt.cast;
        let own_role = cast.get(self.premise.subject_index)?.role.as_ref();
        let is_about_role = matches!(self.premise.kind, PremiseKind::Role | PremiseKind::Mystery);
        own_role
            .or(cast.iter().find_map(get_job))
            .filter(|_| is_about_role)
    }

    fn find_vehicle(&self) -> Option<usize> {
        let is_vehicle =
            |index: &usize| self.index.entities[*index].noun.class == NounClass::Vehicle;
        match self.premise.kind {
            PremiseKind::Ride => self.premise.goal_index,
            _ => self
                .index
                .list_object_indexes()
                .filter(is_vehicle)
                .find(|index| Some(*index) != self.premise.goal_index),
        }
    }

    /// Returns one pack of each table, and whether it may choose the story's setting and outfit.
    fn select_packs(&self, casting: &Casting) -> Vec<(&'a Pack, bool)> {
        use PremiseKind as Kind;
        let (content, entities, kind) = (self.content, &self.index.entities, self.premise.kind);
        let list_keys = |index: Option<usize>| {
            index
                .map(|index| list_pack_keys(&entities[index].noun))
                .unwrap_or_default()
        };
        let goal_keys = list_keys(self.premise.goal_index);
        let mut activity_keys = goal_keys.clone();
        if let Some(clause) = self.get_clause() {
            // Drawing a cake is not baking, but making a cake is.
            let position = if kind == Kind::Make
                && !["make", "build", "create"].contains(&clause.action.as_str())
            {
                0
            } else {
                goal_keys.len().min(3)
            };
            activity_keys.insert(position, clause.action.clone());
        }
        let role_keys = self.get_role().map(list_pack_keys).unwrap_or_default();
        let concern_keys = match kind {
            Kind::Concern(concern) => vec![concern.to_string()],
            _ => Vec::new(),
        };
        let character_keys: Vec<String> = (self
            .premise
            .goal_index
            .iter()
            .chain(&casting.party)
            .chain(&casting.guests))
        .filter(|index| **index > 0 && entities[**index].get_age_group().is_none())
        .filter(|index| {
            !self
                .index
                .prompt
                .unknown_words
                .contains(&entities[**index].noun.singular)
        })
        .flat_map(|index| {
            [
                list_pack_keys(&entities[*index].noun),
                entities[*index].noun.modifiers.clone(),
            ]
            .concat()
        })
        .filter(|key| !key.starts_with("class:"))
        .collect();
        vec![
            (
                content.concerns.find_or_default(&concern_keys),
                !concern_keys.is_empty(),
            ),
            (
                content.roles.find_or_default(&role_keys),
                kind == Kind::Role,
            ),
            (
                content
                    .vehicles
                    .find_or_default(&list_keys(self.find_vehicle())),
                self.find_vehicle().is_some(),
            ),
            (
                content.crafts.find_or_default(&activity_keys),
                kind == Kind::Make,
            ),
            (
                content.businesses.find_or_default(&goal_keys),
                kind == Kind::Business,
            ),
            (content.creatures.find_or_default(&character_keys), true),
            (
                content.skills.find_or_default(&activity_keys),
                matches!(kind, Kind::Learn | Kind::Perform | Kind::Sport),
            ),
            (
                content.occasions.find_or_default(&goal_keys),
                kind == Kind::Celebrate,
            ),
        ]
    }

    fn bind_setting(&mut self, packs: &[(&Pack, bool)], bindings: &mut Bindings) -> &'a Pack {
        let (prompt, settings) = (self.index.prompt, &self.content.settings);
        let is_concern = matches!(self.premise.kind, PremiseKind::Concern(_));
        let mut named_settings =
            (self.index.list_setting_indexes().zip(&prompt.settings)).filter(|(index, setting)| {
                !is_concern && Some(*index) != self.premise.goal_index && setting.phrase != "home"
            });
        let Some((entity_index, setting)) = named_settings.next() else {
            let is_allowed = |id: &&String| {
                settings
                    .packs
                    .get(*id)
                    .and_then(|pack| pack.phrases.get("place"))
                    .is_some_and(|place| !self.exclusions.matches_text(place))
            };
            let home = packs
                .iter()
                .filter(|(_, is_relevant)| *is_relevant)
                .filter_map(|(pack, _)| pack.home.as_ref())
                .find(is_allowed);
            // "Camping" or a volcano to climb suggests a setting without being the place of the story.
            let is_climbed = self
                .get_clause()
                .is_some_and(|clause| clause.action == "climb");
            let climbed_id = prompt
                .settings
                .first()
                .filter(|_| is_climbed)
                .map(|setting| &setting.background_id);
            let suggestions: Vec<&String> = climbed_id
                .into_iter()
                .chain(
                    prompt
                        .objects
                        .iter()
                        .filter(|noun| noun.class != NounClass::Building)
                        .map(|noun| &noun.lemma),
                )
                .collect();
            if let Some(pack) = settings.find(&suggestions).filter(|_| !is_concern) {
                return pack;
            }
            let default_ids: Vec<&String> = self
                .content
                .vocabulary
                .default_settings
                .iter()
                .filter(is_allowed)
                .collect();
            let fallback_id = match self.premise.kind {
                PremiseKind::Sleep => Some("bedroom"),
                _ => default_ids.choose(self.rng).map(|id| id.as_str()),
            };
            return settings.find_or_default(home.map(String::as_str).or(fallback_id).as_slice());
        };
        let pack = settings.find_or_default(&[
            &setting.noun.singular,
            &setting.noun.lemma,
            &setting.background_id,
        ]);
        let place = match setting
            .phrase
            .strip_prefix("a ")
            .or(setting.phrase.strip_prefix("an "))
        {
            Some(words) => format!("the {words}"),
            None => setting.phrase.clone(),
        };
        bindings.bind_index("setting", entity_index);
        bindings.bind_phrase("in_place", format!("{} {place}", setting.preposition));
        bindings.bind_phrase("place", place);
        bindings.bind_phrase("background", &setting.background_id);
        if let Some((second_index, _)) = named_settings.next() {
            bindings.bind_index("marvel", second_index);
        }
        pack
    }

    /// Binds the pack's slots that are still unbound.
    fn bind_pack(&self, pack: &Pack, bindings: &mut Bindings) {
        for property in &pack.properties {
            bindings.bind_flag(property);
        }
        for (slot, alternatives) in &pack.phrases {
            if !bindings.is_bound(slot) {
                bindings.bind_phrase(slot, self.select_alternative(alternatives));
            }
        }
        for (slot, alternatives) in &pack.nouns {
            if !bindings.is_bound(slot) {
                bindings.bind_entity(
                    slot,
                    Entity::from_notation(self.select_alternative(alternatives)),
                );
            }
        }
    }

    fn select_alternative<'s>(&self, alternatives: &'s str) -> &'s str {
        let alternatives: Vec<&str> = alternatives.split('|').collect();
        let rotated = || {
            alternatives
                .iter()
                .cycle()
                .skip(self.variant % alternatives.len())
                .take(alternatives.len())
        };
        let is_free = |alternative: &&&str| {
            !self.exclusions.matches_text(alternative)
                && !self.is_in_cast(&Entity::from_notation(alternative))
        };
        rotated()
            .find(is_free)
            .or(rotated().next())
            .copied()
            .unwrap_or_default()
    }

    fn is_in_cast(&self, entity: &Entity) -> bool {
        let is_same = |other: &Entity| {
            other.noun.singular == entity.noun.singular
                || (other.noun.asset_id.is_some() && other.noun.asset_id == entity.noun.asset_id)
        };
        let goal = self
            .premise
            .goal_index
            .map(|index| &self.index.entities[index]);
        self.index.entities[..self.index.prompt.cast.len()]
            .iter()
            .chain(goal)
            .any(is_same)
    }

    /// Lets the prompt's own nouns replace the packs' nouns of the same kind.
    fn bind_prompt_nouns(&self, bindings: &mut Bindings) {
        let (index, goal_index) = (self.index, self.premise.goal_index);
        let find_spare = |accepts: &dyn Fn(&Noun) -> bool| {
            index.list_object_indexes().find(|object| {
                Some(*object) != goal_index && accepts(&index.entities[*object].noun)
            })
        };
        let slots = [
            ("goal", goal_index),
            ("vehicle", self.find_vehicle()),
            (
                "snack",
                find_spare(&|noun| {
                    noun.class == NounClass::Food && (noun.is_plural || noun.is_mass)
                }),
            ),
            (
                "stuff",
                find_spare(&|noun| noun.class == NounClass::Material),
            ),
            (
                "marvel",
                find_spare(&|noun| matches!(noun.class, NounClass::Place | NounClass::Building)),
            ),
            (
                "weather",
                find_spare(&|noun| {
                    noun.weather
                        .is_some_and(|weather| weather != Weather::Clear)
                }),
            ),
            (
                "extra",
                find_spare(&|noun| is_portable(noun) && noun.class != NounClass::Food),
            ),
        ];
        for (slot, entity_index) in slots {
            if let Some(entity_index) = entity_index {
                bindings.bind_index(slot, entity_index);
            }
        }
        self.bind_goal_details(bindings);
        if let Some(role) = self.get_role() {
            bindings.bind_entity(
                "role",
                Entity::from_noun(&Noun {
                    is_plural: false,
                    ..role.clone()
                }),
            );
        }
        if let Some(concern) = &index.prompt.concern {
            for (slot, phrase) in [("occasion", &concern.topic), ("feeling", &concern.feeling)] {
                phrase
                    .iter()
                    .for_each(|phrase| bindings.bind_phrase(slot, phrase));
            }
        }
    }

    fn bind_goal_details(&self, bindings: &mut Bindings) {
        let clue_index = bindings
            .get_index("extra")
            .or(bindings.get_index("trinket"));
        let default_goal_index = bindings
            .get_index("loot")
            .filter(|_| self.premise.kind == PremiseKind::Mystery);
        let goal_index = self.premise.goal_index.or(default_goal_index);
        let peer_index = goal_index.filter(|index| bindings.entities[*index].actor.is_some());
        let marvel_index = goal_index.filter(|_| self.premise.kind == PremiseKind::Journey);
        for (slot, entity_index) in [
            ("marvel", marvel_index),
            ("clue", clue_index),
            ("goal", goal_index),
            ("peer", peer_index),
        ] {
            entity_index
                .into_iter()
                .for_each(|entity_index| bindings.bind_index(slot, entity_index));
        }
        // One vehicle is ridden or repaired, even when the prompt says "trains".
        let repaired_index = goal_index.filter(|index| {
            self.premise.kind == PremiseKind::Fix && bindings.entities[*index].actor.is_none()
        });
        for entity_index in bindings
            .get_index("vehicle")
            .into_iter()
            .chain(repaired_index)
        {
            let noun = Noun {
                is_plural: false,
                ..bindings.entities[entity_index].noun.clone()
            };
            bindings.entities[entity_index] = Entity::from_noun(&noun);
        }
        // The plot says that the character is lost, so its introduction does not.
        if let Some(entity_index) = goal_index.filter(|_| self.premise.kind == PremiseKind::Lost) {
            let entity = &mut bindings.entities[entity_index];
            if entity.introduction.starts_with("a lost ")
                || entity.introduction.starts_with("a missing ")
            {
                entity.noun.modifiers.remove(0);
                entity.introduction = entity.noun.format_indefinite();
            }
        }
        if self.premise.kind == PremiseKind::Stuck {
            let trap_index = self.get_clause().and_then(|clause| {
                self.index
                    .list_mentions(clause)
                    .find(|index| self.index.entities[*index].actor.is_none())
            });
            if let Some(trap_index) = trap_index {
                let trap = &self.index.entities[trap_index].noun;
                let is_high =
                    ["tree", "roof", "tower", "cliff", "ladder"].contains(&trap.lemma.as_str());
                for (slot, is_suitable) in [("mire", trap.is_mass), ("high", is_high)] {
                    match is_suitable {
                        true => bindings.bind_index(slot, trap_index),
                        false => bindings.bind_flag(&format!("stuck_away_from_{slot}")),
                    }
                }
            }
        }
        let Some(goal) = bindings.get_entity("goal") else {
            return;
        };
        let flags = [
            ("goal_is_character", goal.actor.is_some()),
            ("goal_is_many", goal.noun.is_plural || goal.noun.is_mass),
            (
                "goal_is_toy",
                self.premise
                    .goal_index
                    .and_then(|index| self.index.prompt.cast.get(index))
                    .is_some_and(|member| member.kind == crayonberry_prompt::CastKind::Toy),
            ),
            (
                "goal_is_egg",
                goal.noun.singular.ends_with("egg") && !goal.noun.is_plural,
            ),
        ];
        flags
            .into_iter()
            .filter(|(_, is_set)| *is_set)
            .for_each(|(flag, _)| bindings.bind_flag(flag));
    }

    /// Returns the entity indexes of the complete party.
    fn bind_characters(
        &mut self,
        casting: Casting,
        setting_pack: &Pack,
        bindings: &mut Bindings,
    ) -> Vec<usize> {
        let Casting {
            mut party,
            mut guests,
        } = casting;
        for slot in ["critter", "toy", "hatchling"] {
            if let Some(entity_index) = bindings.get_index(slot) {
                bindings.entities[entity_index] =
                    bindings.entities[entity_index].clone().into_character();
            }
        }
        let mut extras = self
            .list_extras(setting_pack)
            .into_iter()
            .map(|entity| bindings.add_entity(entity))
            .collect::<Vec<_>>();
        let is_concern = matches!(self.premise.kind, PremiseKind::Concern(_));
        if party.len() == 1
            || (party.len() == 2
                && bindings.entities[party[1]].get_age_group()
                    == Some(crayonberry_types::AgeGroup::Baby))
        {
            let pal_index = if is_concern {
                bindings.get_index("toy")
            } else {
                extras.pop()
            };
            party.splice(1..1, pal_index);
        }
        if !is_concern && self.premise.kind != PremiseKind::Meet {
            self.name_pal(&party, bindings);
        }
        if self.premise.kind == PremiseKind::Role {
            // The lead is the pirate of the story, so the prompt's unnamed pirate is "the old pirate".
            for entity_index in party.iter().skip(1).filter(|index| {
                self.index
                    .prompt
                    .cast
                    .get(**index)
                    .and_then(get_job)
                    .is_some()
            }) {
                bindings.entities[*entity_index] =
                    bindings.entities[*entity_index].create_group_member("old");
            }
        }
        guests.extend(extras);
        for (slot, entity_index) in GUEST_SLOTS.into_iter().zip(guests) {
            bindings.bind_index(slot, entity_index);
        }
        let can_talk = |index: &&usize| {
            bindings.entities[**index].get_age_group() != Some(crayonberry_types::AgeGroup::Baby)
        };
        let buddy_index = party.get(2).filter(can_talk).or(party.get(1)).copied();
        let critter_index = bindings.get_index("critter");
        let slots = [
            ("lead", party.first().copied()),
            ("pal", party.get(1).copied()),
            ("buddy", buddy_index),
            (
                "confidant",
                bindings.get_index("grownup").or(party.get(1).copied()),
            ),
            ("follower", party.get(2).copied()),
            ("second_follower", party.get(3).copied()),
            ("culprit", bindings.get_index("culprit").or(critter_index)),
            (
                "recipient",
                bindings.get_index("recipient").or(critter_index),
            ),
        ];
        for (slot, entity_index) in slots {
            if let Some(entity_index) = entity_index {
                bindings.bind_index(slot, entity_index);
            }
        }
        let references: Vec<String> = party
            .iter()
            .map(|index| bindings.entities[*index].reference.clone())
            .collect();
        bindings.bind_phrase("party", format_list(&references));
        party
    }

    /// Names a pal who is a resident, or one of a group whose other members also appear.
    fn name_pal(&mut self, party: &[usize], bindings: &mut Bindings) {
        let needs_name = |pal_index: &&usize| match self.index.prompt.cast.get(**pal_index) {
            Some(member) => member.is_plural(),
            None => **pal_index != self.index.child_index,
        };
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
        if let Some((pal_index, name)) = party.get(1).filter(needs_name).zip(names.choose(self.rng))
        {
            bindings.entities[*pal_index] = bindings.entities[*pal_index].with_name(name);
        }
    }

    /// Returns members of a group in the prompt, then the setting's residents in random order.
    fn list_extras(&mut self, setting_pack: &Pack) -> Vec<Entity> {
        let notations = [setting_pack, &self.content.settings.default_pack]
            .map(|pack| pack.nouns.get(RESIDENTS_SLOT).map_or("", String::as_str));
        let mut residents: Vec<Entity> = Vec::new();
        for notations in notations {
            let mut candidates: Vec<&str> = notations
                .split('|')
                .filter(|notation| !self.exclusions.matches_text(notation))
                .collect();
            candidates.shuffle(self.rng);
            for resident in candidates.into_iter().map(Entity::from_notation) {
                let is_duplicate = residents
                    .iter()
                    .any(|other| other.reference == resident.reference);
                if !self.is_in_cast(&resident)
                    && !is_duplicate
                    && residents.len() <= GUEST_SLOTS.len()
                {
                    residents.push(resident.into_character());
                }
            }
        }
        let cast = &self.index.prompt.cast;
        let group_indexes: Vec<usize> = (0..cast.len())
            .filter(|index| cast[*index].is_plural() && Some(*index) != self.premise.goal_index)
            .collect();
        let adjectives = self
            .content
            .vocabulary
            .group_adjectives
            .sample(self.rng, GUEST_SLOTS.len());
        let members = group_indexes
            .iter()
            .cycle()
            .zip(adjectives)
            .map(|(index, adjective)| self.index.entities[*index].create_group_member(adjective));
        members.chain(residents).collect()
    }
}

/// A setting's outfit, such as a spacesuit, is for all people; an activity's is for the lead alone.
fn dress_party(
    party: &[usize],
    setting_outfit: Option<Outfit>,
    activity_outfit: Option<Outfit>,
    bindings: &mut Bindings,
) {
    for (position, entity_index) in party.iter().enumerate() {
        let entity = &mut bindings.entities[*entity_index];
        let is_person = entity.get_age_group().is_some();
        let outfit = setting_outfit
            .filter(|_| is_person)
            .or(activity_outfit.filter(|_| position == 0));
        if let Some(actor) = entity
            .actor
            .as_mut()
            .filter(|actor| actor.outfit == Outfit::Everyday)
        {
            actor.outfit = outfit.unwrap_or_default();
        }
    }
}
