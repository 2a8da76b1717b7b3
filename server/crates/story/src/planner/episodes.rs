//! Plans a book that tells a storyline's episodes in one thread.

use crayonberry_prompt::{Clause, ClauseLink};
use crayonberry_types::Weather;
use rand::seq::IndexedRandom;

use super::{
    Planner,
    casting::Casting,
    characters::{bind_guests, bind_party},
    selection::{SelectedEpisode, select_episodes},
};
use crate::{
    bindings::{Bindings, Slots},
    content::{EpisodeKind as Kind, Pack, Passage, PremiseKind, Thread},
    entity::Entity,
    plan::{Plan, Section},
    premise::Premise,
    scene::build_scene,
    storyline::{Episode, Storyline},
    text::format_list,
};

/// The number of goals that the last page recalls.
const MEMORY_COUNT: usize = 2;
/// The setting of the first page when the story starts by leaving home.
const HOME_SETTING_ID: &str = "garden";
const FISHING_SETTING_ID: &str = "pond";
const NIGHT_PHRASES: [&str; 5] = [
    "at night",
    "one night",
    "every night",
    "midnight",
    "overnight",
];
const DEFAULT_CATCH: &str = "a big silver fish@fish";
const DEFAULT_WEATHER: &str = "the rain@cloud-with-rain";

/// What carries over from one episode to the next.
struct Progress {
    /// The slots of the current place.
    place: Slots,
    setting_index: Option<usize>,
    /// The lead, the pal, and then everyone else who is with them.
    party: Vec<usize>,
    /// The stranger who takes the pal's part while the lead is lost.
    guide_index: Option<usize>,
    vehicle_index: Option<usize>,
    /// The thief and the loot of the last theft.
    theft: Option<(usize, usize)>,
    /// The last character whom the party came across.
    stranger_index: Option<usize>,
    /// The thing of the last clause, which its remedy shows too.
    target_index: Option<usize>,
    previous_kind: Option<Kind>,
}

impl<'a> Planner<'a> {
    pub fn plan_episodes(
        mut self,
        thread: &'a Thread,
        storyline: &Storyline,
        recent_passage_ids: &[String],
    ) -> Option<Plan<'a>> {
        let selected = select_episodes(
            self.index,
            &self.content.episode_rules,
            thread,
            storyline,
            recent_passage_ids,
            self.variant,
        )?;
        let mut bindings = self.create_bindings();
        let mut progress = self.start_progress(storyline, &storyline.episodes[0], &mut bindings);
        let book_slots = {
            let pack = Pack::from_nouns(thread.nouns.clone());
            self.bind_pack(&pack, &mut bindings);
            bindings.take_slots()
        };
        let select_passage = |passages: &'a [Passage], variant: usize| {
            let mut rotation = passages.iter().cycle().skip(variant).take(passages.len());
            rotation
                .clone()
                .find(|passage| !recent_passage_ids.contains(&passage.id))
                .or(rotation.next())
        };
        let opening = select_passage(&thread.openings, self.variant)?;
        let mut sections = vec![Section {
            passages: vec![opening],
            slots: progress.place.clone(),
        }];
        for (position, SelectedEpisode { episode, pages }) in selected.iter().enumerate() {
            self.bind_episode(episode, storyline, &mut progress, &mut bindings);
            if selected[position + 1..]
                .iter()
                .any(|later| !later.episode.clause_indexes.is_empty())
            {
                bindings.bind_flag("has_sequel");
            }
            let slots = bindings.take_slots();
            sections.push(Section {
                passages: pages.iter().collect(),
                slots,
            });
        }
        if progress.previous_kind != Some(Kind::Rest) {
            bindings.add_slots(&progress.place);
            bind_party(&progress.party, &mut bindings);
            let closing = select_passage(&thread.closings, self.variant)?;
            sections.push(Section {
                passages: vec![closing],
                slots: bindings.take_slots(),
            });
        }

        let rules = &self.content.episode_rules;
        let mut positions: Vec<usize> = (0..selected.len()).collect();
        positions.sort_by_key(|position| {
            std::cmp::Reverse(rules.get_role(selected[*position].episode.kind).stakes)
        });
        let main_section = &sections[positions[0] + 1];
        bindings.add_slots(&book_slots);
        let cover = build_scene(
            &main_section.passages.last()?.scene,
            &bindings.with_slots(&main_section.slots),
            &self.exclusions.asset_ids,
        );
        let mut memories: Vec<String> = Vec::new();
        let goal_indexes = positions
            .iter()
            .filter_map(|position| selected[*position].episode.goal_index);
        let topics = goal_indexes.chain(self.index.list_setting_indexes());
        for entity in topics.map(|entity_index| &bindings.entities[entity_index]) {
            if !memories.contains(&entity.reference)
                && !entity.has_any_property(&["abstract", "body-part", "home"])
            {
                memories.push(entity.reference.clone());
            }
        }
        memories.truncate(MEMORY_COUNT);
        let main_episode = &selected[positions[0]].episode;
        let role_topic = rules
            .get_role(main_episode.kind)
            .topic
            .as_ref()
            .filter(|_| main_episode.goal_index.is_none());
        bindings.bind_phrase(
            "topic",
            role_topic
                .or(memories.first())
                .unwrap_or(&self.content.connectives.fallback_topic),
        );
        if !memories.is_empty() {
            bindings.bind_phrase("memories", format_list(&memories));
        }
        bindings.bind_phrase(
            "highlight",
            bindings.get_phrase("topic").unwrap_or_default().to_owned(),
        );
        bindings.bind_phrase("synopsis", self.format_synopsis(storyline, &bindings));
        Some(Plan {
            id: &thread.id,
            structure: thread.structure,
            premise_kind: None,
            title: &thread.title,
            summary: &thread.summary,
            motif: &thread.motif,
            cover,
            backstory: storyline.backstory.clone(),
            bindings,
            sections,
        })
    }

    /// Binds the party, and returns the place where the story opens.
    fn start_progress(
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

    fn create_premise(&self, episode: &Episode) -> Premise {
        let kind = self
            .content
            .episode_rules
            .get_role(episode.full_kind)
            .premise;
        Premise {
            clause_index: episode.clause_indexes.first().copied(),
            ..Premise::new(kind.unwrap_or(PremiseKind::Mission), 0, episode.goal_index)
        }
    }

    /// Binds the slots of one episode. `bindings` must have none.
    fn bind_episode(
        &mut self,
        episode: &Episode,
        storyline: &Storyline,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        self.premise = self.create_premise(episode);
        let origin = progress.place.get_phrase("background").map(str::to_owned);
        self.move_to_place(episode, progress, bindings);
        let packs = self.select_packs(&Casting {
            party: Vec::new(),
            guests: Vec::new(),
        });
        bindings.add_slots(&progress.place);
        let contest_pack = self.content.contests.find(&self.list_contest_keys());
        if let Some(performance) = contest_pack.and_then(|pack| pack.phrases.get("performed")) {
            bindings.bind_phrase("feat", performance);
        }
        for pack in packs.all {
            self.bind_pack(pack, bindings);
        }
        bindings.bind_phrase("origin", origin.unwrap_or_default());
        let default_goal_index = match episode.kind {
            Kind::Meet | Kind::Befriend => progress
                .stranger_index
                .filter(|_| episode.kind == Kind::Befriend)
                .or(bindings.get_index("third")),
            Kind::Feast => bindings.get_index("snack"),
            Kind::Fishing => Some(bindings.add_entity(Entity::from_notation(DEFAULT_CATCH))),
            _ => None,
        };
        let episode = &Episode {
            goal_index: episode.goal_index.or(default_goal_index),
            ..episode.clone()
        };
        bindings.bind_optional("goal", episode.goal_index);
        self.bind_episode_cast(episode, storyline, progress, bindings);
        self.bind_episode_things(episode, progress, bindings);
        self.bind_episode_clauses(episode, &progress.party, bindings);
        let link = self.select_link(episode, progress.previous_kind);
        bindings.bind_phrase("when", link);
        if self.index.has_phrase(&NIGHT_PHRASES) {
            bindings.bind_flag("is_night");
        }
        progress.previous_kind = Some(episode.kind);
    }

    /// Changes the place when the episode travels, or when its clause names another.
    fn move_to_place(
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

    fn bind_episode_cast(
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

    fn bind_episode_things(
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

    /// Returns the words that lead into an episode.
    fn select_link(&mut self, episode: &Episode, previous_kind: Option<Kind>) -> &'a str {
        let (rules, links) = (&self.content.episode_rules, &self.content.connectives.links);
        let is_trouble = |kind| rules.get_role(kind).remedy.is_some();
        let is_result =
            self.get_clause().and_then(|clause: &Clause| clause.link) == Some(ClauseLink::So);
        let alternatives = match previous_kind {
            None if self.index.has_phrase(&NIGHT_PHRASES) => &links.first_at_night,
            None => &links.first,
            Some(kind) if is_trouble(episode.kind) && !is_trouble(kind) => &links.trouble,
            Some(_) if is_result => &links.result,
            Some(_) => &links.next,
        };
        alternatives
            .choose(&mut self.rng)
            .map_or("", String::as_str)
    }
}
