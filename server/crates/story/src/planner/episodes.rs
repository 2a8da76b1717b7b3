//! Plans a book that tells a storyline's episodes.

use super::{
    Planner,
    casting::Casting,
    selection::{Segment, Selector},
};
use crate::{
    bindings::{Bindings, Slots},
    content::{Outline, Passage, PremiseKind, Telling},
    plan::{Plan, Section},
    premise::Premise,
    scene::build_scene,
    storyline::{Episode, Storyline},
    text::{contains_inflected_term, pad_words},
};

const NIGHT_PHRASES: [&str; 7] = [
    "at night",
    "one night",
    "every night",
    "the night",
    "midnight",
    "overnight",
    "after dark",
];

/// What carries over from one episode to the next.
pub(super) struct Progress {
    /// The slots of the current place.
    pub place: Slots,
    /// The prompt's own place, while the party is there.
    pub setting_index: Option<usize>,
    /// The lead, the pal, and then everyone else who is with them.
    pub party: Vec<usize>,
    /// The prompt's characters who have no part of their own, and whom the party meets.
    pub guest_indexes: Vec<usize>,
    pub vehicle_index: Option<usize>,
    /// The last character whom the party came across.
    pub stranger_index: Option<usize>,
    /// The goal of the last episode that had a thing as its goal.
    pub thing_index: Option<usize>,
}

impl<'a> Planner<'a> {
    /// Returns `None` when the preconditions of `telling` do not hold. It is of the storyline's main episode. `avoided_ids` is as in `Selector`.
    pub fn plan_episodes(
        mut self,
        storyline: &Storyline<'a>,
        telling: &'a Telling,
        avoided_ids: [&[String]; 2],
    ) -> Option<Plan<'a>> {
        let Outline {
            structure,
            requires,
            forbids,
            motif,
            title,
            teaser,
        } = telling.outline.as_ref()?;
        let selector = Selector {
            storyline,
            main_telling: telling,
            shortened_script: &self.content.scripts[&self.content.episode_rules.defaults.shortened],
            avoided_ids,
            variant: self.variant,
        };
        // The setup, the ending, the portrait of a saved hero, and the pay-off of a purpose.
        let optional_pages = [self.index.child_index != 0, self.purpose.is_some()];
        let segments =
            selector.select_segments(2 + optional_pages.map(usize::from).iter().sum::<usize>());
        let mut bindings = self.create_bindings();
        let mut progress = self.start_progress(storyline, &mut bindings);
        let book_slots = bindings.take_slots();
        let first_place = progress.place.clone();
        let mut episode_slots = Vec::new();
        for position in 0..storyline.episodes.len() {
            self.bind_episode(storyline, position, &mut progress, &mut bindings);
            episode_slots.push(bindings.take_slots());
        }
        let main_slots = &episode_slots[storyline.main_position];
        // The setup happens in the first place, and can name the things of the main episode.
        bindings.add_slots(&first_place);
        bindings.add_missing_slots(main_slots);
        let setup_slots = bindings.take_slots();
        bindings.add_slots(&book_slots);
        let main_bindings = bindings.with_slots(main_slots);
        let is_bound = |slot: &String| main_bindings.is_bound(slot);
        if !requires.iter().all(is_bound) || forbids.iter().any(is_bound) {
            return None;
        }
        let level = self.index.level;
        let tells_conclusion = |page: &&Passage| page.get_text(level).has_slot("conclusion");
        let create_section = |segment: &Segment<'a>| Section {
            postscript: match segment.pages.iter().any(tells_conclusion) {
                true => String::new(),
                false => self.format_postscript(&segment.postscript),
            },
            ..Section::new(
                segment.pages.clone(),
                episode_slots[segment.position].clone(),
            )
        };
        let mut sections: Vec<Section> = segments.iter().map(create_section).collect();
        let setup = Section::new(telling.setup.iter().collect(), setup_slots);
        sections.insert(0, setup);
        // Nothing happens after everyone is asleep.
        let calm_id = &self.content.episode_rules.defaults.calm;
        let is_asleep = |segment: &&Segment| {
            segment.position != storyline.main_position
                && storyline.episodes[segment.position].script.id == *calm_id
        };
        sections.insert(
            sections.len() - segments.iter().rev().take_while(is_asleep).count(),
            Section::new(telling.ending.iter().collect(), main_slots.clone()),
        );
        let cover_page = telling.result.last().unwrap_or(&telling.start);
        Some(Plan {
            id: telling.get_id(),
            structure: *structure,
            premise_kind: None,
            title,
            synopsis: self.format_synopsis(storyline, &main_bindings),
            summary: teaser,
            motif,
            outline_slots: main_slots.clone(),
            cover: build_scene(
                &cover_page.scene,
                &main_bindings,
                &self.exclusions.asset_ids,
            ),
            backstory: storyline.backstory.clone(),
            bindings,
            sections,
        })
    }

    pub(super) fn create_premise(&self, episode: &Episode) -> Premise {
        let kind = episode.script.premise.unwrap_or(PremiseKind::Mission);
        Premise {
            clause_index: episode.clause_indexes.first().copied(),
            subject_index: episode.doer_index.unwrap_or_default(),
            ..Premise::new(kind, 0, episode.goal_index)
        }
    }

    /// Binds the slots of the episode at `position`. `bindings` must have none.
    fn bind_episode(
        &mut self,
        storyline: &Storyline,
        position: usize,
        progress: &mut Progress,
        bindings: &mut Bindings,
    ) {
        let episode = &storyline.episodes[position];
        self.premise = self.create_premise(episode);
        let has_moved = self.move_to_place(episode, progress, bindings);
        let is_destination = episode.script.is_journey && has_moved;
        bindings.bind_optional("goal", episode.goal_index);
        self.bind_episode_things(episode, progress, bindings);
        self.bind_script_cases(episode, bindings);
        bindings.add_missing_slots(&progress.place);
        for pack in self.select_packs(&Casting::default()).all {
            self.bind_pack(pack, bindings);
        }
        self.bind_episode_cast(episode, progress, bindings);
        self.bind_episode_vehicle(progress, bindings);
        for (flag, is_set) in [
            (
                "is_night",
                episode.script.is_nocturnal || self.index.has_phrase(&NIGHT_PHRASES),
            ),
            ("has_sequel", position + 1 < storyline.episodes.len()),
        ] {
            if is_set {
                bindings.bind_flag(flag);
            }
        }
        if !episode.conclusion.is_empty() {
            bindings.bind_phrase("conclusion", self.format_clauses(&episode.conclusion));
        }
        // A script's own place goes without saying.
        let is_place_new = position == 0 && episode.script.setting.is_none();
        let is_prompt_place = progress.setting_index.is_some() && (position == 0 || has_moved);
        let names_place = (is_place_new || is_prompt_place) && !is_destination;
        self.bind_episode_clauses(storyline, position, names_place, bindings);
        self.bind_clause_parts(episode, bindings);
        self.bind_frame_parts(episode, bindings);
    }

    fn bind_script_cases(&self, episode: &Episode, bindings: &mut Bindings) {
        let clauses = (episode.clause_indexes.iter().chain(&episode.continuation))
            .map(|clause_index| &self.index.prompt.clauses[*clause_index]);
        let words: String = (clauses.map(|clause| self.index.format_clause_words(clause)))
            .chain(self.get_goal().map(|goal| pad_words(&goal.introduction)))
            .collect();
        for case in &episode.script.cases {
            let has_term = |term: &String| {
                contains_inflected_term(&words, term)
                    || (episode.script.is_frame && self.index.has_subject_term(term))
            };
            if case.words.is_empty() || case.words.iter().any(has_term) {
                self.bind_pack(&case.pack, bindings);
                for (slot, line) in &case.lines {
                    if !bindings.is_bound(slot) {
                        bindings.bind_template(slot, line.get(self.index.level).clone());
                    }
                }
            }
        }
    }
}
