//! Binds every slot of a plot from the prompt and from the packs that the prompt selects.

mod casting;
mod characters;
mod clause_parts;
mod concern;
mod concern_casting;
mod ensemble;
mod episode_clauses;
mod episode_entities;
mod episode_places;
mod episodes;
mod frame_parts;
mod nouns;
mod packs;
mod selection;
mod setting;
mod synopsis;
mod task;
mod threads;
mod topic;

use crayonberry_prompt::{Clause, Noun, NounClass};
use rand_chacha::ChaCha8Rng;

use self::{casting::cast_characters, characters::dress_lead, task::bind_clauses};
use crate::{
    bindings::{Bindings, Slots},
    content::{Content, Passage, Plot, PremiseKind, Trigger},
    entity::Entity,
    exclusions::Exclusions,
    plan::{Plan, Section},
    premise::{Premise, get_job},
    prompt_index::PromptIndex,
    purpose::Purpose,
    scene::build_scene,
};

pub struct Planner<'a> {
    pub index: &'a PromptIndex<'a>,
    pub content: &'a Content,
    pub exclusions: &'a Exclusions,
    /// What was cut from the prompt, for a thread to tell.
    pub purpose: Option<&'a Purpose>,
    /// In a book of episodes, this describes the episode that is being planned.
    pub premise: Premise,
    /// Selects among a pack slot's alternatives. It differs between the books of a run.
    pub variant: usize,
    /// The seed of the whole run.
    pub seed: u64,
    pub rng: ChaCha8Rng,
}

impl<'a> Planner<'a> {
    /// Returns `None` when the plot's preconditions do not hold.
    pub fn plan_plot(mut self, plot: &'a Plot, backstory: &[usize]) -> Option<Plan<'a>> {
        let bindings = match self.premise.kind {
            PremiseKind::Ensemble => self.bind_ensemble(plot),
            _ => self.bind_premise(),
        };
        let is_bound = |slot: &String| bindings.is_bound(slot);
        if !plot.requires.iter().all(is_bound) || plot.forbids.iter().any(is_bound) {
            return None;
        }
        let is_present = |passage: &&Passage| passage.requires.as_ref().is_none_or(is_bound);
        let passages = plot.pages.iter().filter(is_present).collect();
        Some(Plan {
            id: &plot.id,
            structure: plot.structure,
            premise_kind: Some(self.premise.kind),
            title: &plot.title,
            synopsis: String::new(),
            summary: &plot.summary,
            motif: &plot.motif,
            outline_slots: Slots::default(),
            cover: build_scene(&plot.cover, &bindings, &self.exclusions.asset_ids),
            backstory: backstory.to_vec(),
            bindings,
            sections: vec![Section::new(passages, Slots::default())],
        })
    }

    fn bind_premise(&mut self) -> Bindings {
        let mut bindings = self.create_bindings();
        let casting = match self.premise.kind.is_concern() {
            true => self.cast_concern(&mut bindings),
            false => cast_characters(self.index, self.content, &self.premise, &mut bindings),
        };
        let packs = self.select_packs(&casting);
        let setting_pack = self.bind_setting(&packs.relevant, &casting.party, &mut bindings);
        for pack in packs.all {
            self.bind_pack(pack, &mut bindings);
        }
        self.bind_setting_pack(setting_pack, &mut bindings);
        self.bind_prompt_nouns(&mut bindings);
        let party = self.bind_characters(casting, setting_pack, &mut bindings);
        bind_clauses(self.index, &self.premise, &party, &mut bindings);
        self.bind_topic(&mut bindings);
        dress_lead(
            packs.relevant.iter().find_map(|pack| pack.outfit),
            &mut bindings,
        );
        bindings
    }

    /// Returns the prompt's entities, with the slots that every book has.
    fn create_bindings(&self) -> Bindings {
        let mut bindings = Bindings::new(self.index.entities.clone());
        bindings.bind_index("hero", 0);
        bindings.bind_index("child", self.index.child_index);
        for flag in &self.index.cue_flags {
            bindings.bind_flag(flag);
        }
        bindings
    }

    fn get_clause(&self) -> Option<&'a Clause> {
        let clause_index = self.premise.clause_index?;
        Some(&self.index.prompt.clauses[clause_index])
    }

    fn get_goal(&self) -> Option<&'a Entity> {
        Some(&self.index.entities[self.premise.goal_index?])
    }

    fn get_role(&self) -> Option<&'a Noun> {
        if !matches!(
            self.premise.kind,
            PremiseKind::Role | PremiseKind::Mystery | PremiseKind::Topic
        ) {
            return None;
        }
        let cast = &self.index.prompt.cast;
        let own_role = cast.get(self.premise.subject_index)?.role.as_ref();
        own_role.or(cast.iter().find_map(get_job))
    }

    /// Returns the entity index of the first suitable object that is not the goal.
    fn find_spare_object(&self, accepts: impl Fn(&Noun) -> bool) -> Option<usize> {
        let mut object_indexes = self.index.list_object_indexes();
        object_indexes.find(|index| {
            let triggers = &self.content.vocabulary.triggers;
            let is_premise_word = |trigger: &Trigger| {
                trigger.premise == self.premise.kind
                    && self.index.find_noun_with_phrase(&trigger.phrases) == Some(*index)
            };
            Some(*index) != self.premise.goal_index
                && accepts(&self.index.entities[*index].noun)
                && !triggers.iter().any(is_premise_word)
        })
    }

    fn find_vehicle(&self) -> Option<usize> {
        match self.premise.kind {
            PremiseKind::Ride => self.premise.goal_index,
            _ => self.find_spare_object(|noun| noun.class == NounClass::Vehicle),
        }
    }

    /// Tells whether a pack's noun would be confused with a character or the goal of the prompt.
    fn is_in_cast(&self, noun: &Noun) -> bool {
        let is_same = |other: &Entity| {
            let has_same_asset = noun.asset_id.is_some() && other.noun.asset_id == noun.asset_id;
            has_same_asset || other.noun.singular == noun.singular
        };
        let cast = &self.index.entities[..self.index.prompt.cast.len()];
        cast.iter().chain(self.get_goal()).any(is_same)
    }
}
