//! Plans a book that tells a storyline's episodes in one thread.

use crayonberry_prompt::{Clause, ClauseLink};
use rand::seq::IndexedRandom;

use super::{
    Planner,
    casting::Casting,
    characters::bind_party,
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
const NIGHT_PHRASES: [&str; 5] = [
    "at night",
    "one night",
    "every night",
    "midnight",
    "overnight",
];
const DEFAULT_CATCH: &str = "a big silver fish@fish";

/// What carries over from one episode to the next.
pub(super) struct Progress {
    /// The slots of the current place.
    pub place: Slots,
    pub setting_index: Option<usize>,
    /// The lead, the pal, and then everyone else who is with them.
    pub party: Vec<usize>,
    /// The stranger who takes the pal's part while the lead is lost.
    pub guide_index: Option<usize>,
    pub vehicle_index: Option<usize>,
    /// The thief and the loot of the last theft.
    pub theft: Option<(usize, usize)>,
    /// The last character whom the party came across.
    pub stranger_index: Option<usize>,
    /// The thing of the last clause, which its remedy shows too.
    pub target_index: Option<usize>,
    pub previous_kind: Option<Kind>,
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
        let ranked: Vec<&Episode> = positions
            .iter()
            .map(|position| &selected[*position].episode)
            .collect();
        self.bind_topics(&ranked, &mut bindings);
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

    /// Binds `topic` for the title and `memories` for the closing. The main episode is first.
    fn bind_topics(&self, episodes: &[&Episode], bindings: &mut Bindings) {
        let mut memories: Vec<String> = Vec::new();
        let goal_indexes = episodes.iter().filter_map(|episode| episode.goal_index);
        let topics = goal_indexes.chain(self.index.list_setting_indexes());
        for entity in topics.map(|entity_index| &bindings.entities[entity_index]) {
            if !memories.contains(&entity.reference)
                && !entity.has_any_property(&["abstract", "body-part", "home"])
            {
                memories.push(entity.reference.clone());
            }
        }
        memories.truncate(MEMORY_COUNT);
        let main_episode = episodes[0];
        let role_topic = self
            .content
            .episode_rules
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
    }

    pub(super) fn create_premise(&self, episode: &Episode) -> Premise {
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
